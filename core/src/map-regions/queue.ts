import type { CorridorBox } from '../corridor/index.ts';
import { RECIPE } from '../corridor/recipe.ts';
import { encodePolyline, measureLine, positionAt, toLonLat, type Line } from '../geo/index.ts';
import { pieceLine, type Stretch } from '../itinerary/index.ts';
import { overlap } from './ground.ts';
import { withBoxes, type MapRegion } from './region.ts';
import type { StretchMap } from './trip-maps.ts';

/** Places are wanted for tens of kilometres round, so a rough line finds them. */
const ROUGH_STEP_KM = 2;

function roughLine({ pieces, stops }: Stretch): Line {
  const line = measureLine(
    pieces.length > 0
      ? pieces.flatMap(pieceLine)
      : [...stops, ...stops].map(({ stop }) => toLonLat(stop)),
  );
  const steps = Math.max(1, Math.ceil(line.lengthKm / ROUGH_STEP_KM));
  return Array.from({ length: steps + 1 }, (_, step) =>
    positionAt(line, (line.lengthKm * step) / steps),
  );
}

/** The part of a stretch that new road and stop boxes lie along. Other boxes bring no places. */
function newRoad(stretch: Stretch, missing: CorridorBox[]): Line {
  const zoom = RECIPE.road.maxZoom;
  const boxes = missing.filter(box => box.minZoom <= zoom && zoom <= box.maxZoom);
  const line = roughLine(stretch);
  const isNew = line.map(at => boxes.some(box => overlap([...at, ...at], box.bbox)));
  return isNew.includes(true)
    ? line.slice(Math.max(0, isNew.indexOf(true) - 1), isNew.lastIndexOf(true) + 2)
    : [];
}

/** The stretch's region, made if need be, with all that it lacks waiting to be fetched. */
export function queuedRegion(
  tripId: string,
  { index, stretch, region, kept, missing }: StretchMap,
  newId: () => string,
): MapRegion {
  const road = newRoad(stretch, missing);
  const batches = road.length > 0 ? [{ id: newId(), polyline: encodePolyline(road) }] : [];
  return withBoxes(
    {
      id: region?.id ?? newId(),
      tripId,
      countryCode: stretch.countryCode,
      stretch: index,
      sizeMB: region?.sizeMB ?? 0,
      state: 'queued',
      reason: null,
      mobileDataAllowed: false,
      places: [...(region?.places ?? []), ...batches],
    },
    [...kept, ...missing.map(box => ({ ...box, saved: false }))],
  );
}
