import { cornersOf, lineBbox, toLonLat, type LonLat } from '../geo/index.ts';
import { partLine, type Itinerary, type Stay, type Stretch } from '../itinerary/index.ts';
import { boxRound } from './box.ts';
import type { Corridor } from './corridor-boxes.ts';
import { RECIPE } from './recipe.ts';

/** Where the road leaves a stretch for the next, if there is a next and the road is known. */
function exitOf({ rows, parts }: Stretch): LonLat[] {
  const border = rows[rows.length - 1];
  if (border?.kind !== 'border' || !border.leg.onRoad) {
    return [];
  }
  const approach = parts[parts.length - 1];
  return approach?.leg === border.leg
    ? partLine(approach).slice(-1)
    : [toLonLat(border.leg.from.stop)];
}

function isIn(stretch: Stretch, { stop, roadNight, nearestStop }: Stay): boolean {
  return !stop && roadNight?.part
    ? stretch.parts.includes(roadNight.part)
    : stretch.stops.some(own => own === (stop ?? nearestStop));
}

/** One corridor for each of the itinerary's stretches, in their order. */
export function tripCorridors({ stretches, stays }: Itinerary): Corridor[] {
  const corridors = stretches.map((stretch, index) => ({
    // A straight line is not where the road goes, so nothing is saved along it.
    roads: stretch.parts.filter(part => part.leg.onRoad).map(partLine),
    spots: [
      ...stretch.stops.map(({ stop }) => toLonLat(stop)),
      ...stretches.slice(Math.max(0, index - 1), index + 1).flatMap(exitOf),
      ...stays.filter(stay => isIn(stretch, stay)).map(stay => toLonLat(stay.lodging)),
    ],
  }));
  if (corridors.length === 0) {
    return [];
  }
  const everywhere = corridors.flatMap(({ roads, spots }) => [
    ...roads.map(lineBbox).flatMap(cornersOf),
    ...spots,
  ]);
  const overview = boxRound(everywhere, RECIPE.overview);
  return corridors.map(corridor => ({ ...corridor, overview }));
}
