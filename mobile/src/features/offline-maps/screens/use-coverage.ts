import { measuredOnce, onceEach, sliceLine, type Line } from '@sulear/core/geo';
import { partLine, type Part } from '@sulear/core/itinerary';
import { lineCoverage, savedBoxesOf, SavedTiles, type TripMaps } from '@sulear/core/offline-maps';
import { sumBy } from 'es-toolkit/math/sumBy';
import { useDeferredValue, useMemo } from 'react';
import { drawnLine } from '../../../components/map/route-shapes';
import { useMapRegions } from '../store';

export interface RoadRange {
  line: Line;
  km: number;
  covered: boolean;
}

function rangesOf(part: Part, saved: SavedTiles): RoadRange[] {
  const road = measuredOnce(drawnLine(part, 'region'));
  return lineCoverage(road, saved).map(({ fromKm, toKm, covered }) => ({
    line: sliceLine(road, fromKm, toKm),
    km: (part.km * (toKm - fromKm)) / (road.lengthKm || 1),
    covered,
  }));
}

/** Each stretch's known road, split by whether any trip's saved maps cover it. */
export function useCoverage({ stretches }: TripMaps): RoadRange[][] {
  const regions = useDeferredValue(useMapRegions(state => state.regions));
  const saved = useMemo(() => new SavedTiles(savedBoxesOf(regions)), [regions]);
  const rangesOnce = useMemo(() => onceEach((part: Part) => rangesOf(part, saved)), [saved]);
  return useMemo(
    () =>
      stretches.map(({ stretch, status }) =>
        stretch.parts
          .filter(part => part.leg.onRoad)
          .flatMap(part =>
            status === 'ready'
              ? { line: partLine(part), km: part.km, covered: true }
              : rangesOnce(part),
          ),
      ),
    [stretches, rangesOnce],
  );
}

export function uncoveredKm(ranges: RoadRange[]): number {
  return Math.round(sumBy(ranges, range => (range.covered ? 0 : range.km)));
}
