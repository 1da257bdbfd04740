import { measureLine, sliceLine, type Line, type MeasuredLine } from '@sulear/core/geo';
import { sumBy, type Itinerary, type Piece } from '@sulear/core/itinerary';
import { lineCoverage, savedBoxesOf, SavedTiles } from '@sulear/core/offline-maps';
import { useDeferredValue, useMemo } from 'react';
import { drawnLine } from '../../../components/map/route-shapes';
import { useMapRegions } from '../store';

export interface RoadPart {
  line: Line;
  km: number;
  covered: boolean;
}

function partsOf(piece: Piece, road: MeasuredLine, saved: SavedTiles): RoadPart[] {
  return lineCoverage(road, saved).map(({ fromKm, toKm, covered }) => ({
    line: sliceLine(road, fromKm, toKm),
    km: (piece.km * (toKm - fromKm)) / (road.lengthKm || 1),
    covered,
  }));
}

/** Each stretch's known road, split by whether any trip's saved maps cover it. */
export function useCoverage(plan: Itinerary): RoadPart[][] {
  const regions = useDeferredValue(useMapRegions(state => state.regions));
  const roads = useMemo(
    () =>
      plan.stretches.map(({ pieces }) =>
        pieces
          .filter(piece => piece.leg.onRoad)
          .map(piece => ({ piece, road: measureLine(drawnLine(piece, 'region')) })),
      ),
    [plan],
  );
  return useMemo(() => {
    const saved = new SavedTiles(savedBoxesOf(regions));
    return roads.map(stretch => stretch.flatMap(({ piece, road }) => partsOf(piece, road, saved)));
  }, [roads, regions]);
}

export function uncoveredKm(parts: RoadPart[]): number {
  return Math.round(sumBy(parts, part => (part.covered ? 0 : part.km)));
}
