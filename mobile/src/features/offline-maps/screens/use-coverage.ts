import { measuredOnce, sliceLine, type Line, type MeasuredLine } from '@sulear/core/geo';
import { sumBy, type Itinerary, type Part } from '@sulear/core/itinerary';
import { lineCoverage, savedBoxesOf, SavedTiles } from '@sulear/core/offline-maps';
import { useDeferredValue, useMemo } from 'react';
import { drawnLine } from '../../../components/map/route-shapes';
import { useMapRegions } from '../store';

export interface RoadRange {
  line: Line;
  km: number;
  covered: boolean;
}

function rangesOf(part: Part, road: MeasuredLine, saved: SavedTiles): RoadRange[] {
  return lineCoverage(road, saved).map(({ fromKm, toKm, covered }) => ({
    line: sliceLine(road, fromKm, toKm),
    km: (part.km * (toKm - fromKm)) / (road.lengthKm || 1),
    covered,
  }));
}

/** Each stretch's known road, split by whether any trip's saved maps cover it. */
export function useCoverage(itinerary: Itinerary): RoadRange[][] {
  const regions = useDeferredValue(useMapRegions(state => state.regions));
  const roads = useMemo(
    () =>
      itinerary.stretches.map(({ parts }) =>
        parts
          .filter(part => part.leg.onRoad)
          .map(part => ({ part, road: measuredOnce(drawnLine(part, 'region')) })),
      ),
    [itinerary],
  );
  return useMemo(() => {
    const saved = new SavedTiles(savedBoxesOf(regions));
    return roads.map(stretch => stretch.flatMap(({ part, road }) => rangesOf(part, road, saved)));
  }, [roads, regions]);
}

export function uncoveredKm(ranges: RoadRange[]): number {
  return Math.round(sumBy(ranges, range => (range.covered ? 0 : range.km)));
}
