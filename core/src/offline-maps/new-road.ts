import { encodePolyline, measureLine, positionAt, toLonLat, type Line } from '../geo/index.ts';
import { partLine, type Stretch } from '../itinerary/index.ts';
import type { CorridorBox } from './box.ts';
import { overlap } from './ground.ts';
import { RECIPE } from './recipe.ts';

/** Places are wanted for tens of kilometres round, so a rough line finds them. */
const ROUGH_STEP_KM = 2;

function roughLine({ parts, stops }: Stretch): Line {
  const line = measureLine(
    parts.length > 0
      ? parts.flatMap(partLine)
      : [...stops, ...stops].map(({ stop }) => toLonLat(stop)),
  );
  const steps = Math.max(1, Math.ceil(line.lengthKm / ROUGH_STEP_KM));
  return Array.from({ length: steps + 1 }, (_, step) =>
    positionAt(line, (line.lengthKm * step) / steps),
  );
}

/** The line of a stretch where new road and stop boxes lie. Other boxes bring no places. */
export function newRoad(stretch: Stretch, missing: CorridorBox[]): string | null {
  const zoom = RECIPE.road.maxZoom;
  const boxes = missing.filter(box => box.minZoom <= zoom && zoom <= box.maxZoom);
  const line = boxes.length > 0 ? roughLine(stretch) : [];
  const isNew = line.map(at => boxes.some(box => overlap([...at, ...at], box.bbox)));
  return isNew.includes(true)
    ? encodePolyline(line.slice(Math.max(0, isNew.indexOf(true) - 1), isNew.lastIndexOf(true) + 2))
    : null;
}
