import { encodePolyline, measureLine, roughLine, toLonLat, type Line } from '../geo/index.ts';
import { partLine, type Stretch } from '../itinerary/index.ts';
import type { CorridorBox } from './box.ts';
import { overlap } from './ground.ts';
import { RECIPE } from './recipe.ts';

function lineOf({ parts, stops }: Stretch): Line {
  return parts.length > 0
    ? parts.flatMap(partLine)
    : [...stops, ...stops].map(({ stop }) => toLonLat(stop));
}

/** The line of a stretch where new road and stop boxes lie. Other boxes bring no places. */
export function newRoad(stretch: Stretch, missing: CorridorBox[]): string | null {
  const zoom = RECIPE.road.maxZoom;
  const boxes = missing.filter(box => box.minZoom <= zoom && zoom <= box.maxZoom);
  const line = boxes.length > 0 ? roughLine(measureLine(lineOf(stretch))) : [];
  const isNew = line.map(at => boxes.some(box => overlap([...at, ...at], box.bbox)));
  return isNew.includes(true)
    ? encodePolyline(line.slice(Math.max(0, isNew.indexOf(true) - 1), isNew.lastIndexOf(true) + 2))
    : null;
}
