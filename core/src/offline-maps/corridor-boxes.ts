import {
  kmBetween,
  measuredOnce,
  sliceBbox,
  type Line,
  type LonLat,
  type MeasuredLine,
} from '../geo/index.ts';
import { boxOver, boxRound, type CorridorBox } from './box.ts';
import { bandCoverage, type KmRange } from './coverage.ts';
import { RECIPE, type RoadBand } from './recipe.ts';
import { SavedTiles } from './saved-tiles.ts';

/** What one region saves. */
export interface Corridor {
  /** Each is cut by itself, so a change to one leaves the boxes of the others as they were. */
  roads: Line[];
  /** Stops, borders and lodging entries. */
  spots: LonLat[];
  /** The whole trip's. Every region has it, so that any of them works alone. */
  overview: CorridorBox;
}

export interface CorridorOptions {
  streetDetail?: boolean;
  /** What these tiles already cover gets no box. */
  saved?: SavedTiles;
}

function equalRanges(lengthKm: number, atMostKm: number): KmRange[] {
  const count = Math.max(1, Math.ceil(lengthKm / atMostKm));
  return Array.from({ length: count }, (_, index) => ({
    fromKm: (lengthKm * index) / count,
    toKm: (lengthKm * (index + 1)) / count,
  }));
}

/**
 * Boxes go round the missing road only. A new stop moves its leg's cuts, and whole new boxes
 * would fetch new corners all along road that is already saved.
 */
function roadBoxes(road: MeasuredLine, band: RoadBand, saved: SavedTiles): CorridorBox[] {
  const boxOf = ({ fromKm, toKm }: KmRange): CorridorBox =>
    boxOver(sliceBbox(road, fromKm, toKm), band);
  const whole = equalRanges(road.lengthKm, band.kmPerBox);
  if (saved.isEmpty) {
    return whole.map(boxOf);
  }
  // Most roads were saved as they are, which spares following them from box to box.
  return whole.every(range => saved.covers(boxOf(range)))
    ? []
    : equalRanges(road.lengthKm, band.kmPerPatch)
        .flatMap(range => bandCoverage(road, range, band, saved))
        .filter(range => !range.covered)
        .map(boxOf);
}

function spotBoxes(spots: LonLat[], saved: SavedTiles): CorridorBox[] {
  const groups: LonLat[][] = [];
  for (const spot of spots.filter(spot => !saved.covers(boxRound([spot], RECIPE.spot)))) {
    const group = groups.find(([first]) => kmBetween(first!, spot) <= RECIPE.neighbourKm);
    if (group) {
      group.push(spot);
    } else {
      groups.push([spot]);
    }
  }
  return groups.map(group => boxRound(group, RECIPE.spot));
}

/** The boxes to download, widest view first, so that an interrupted download is already of use. */
export function corridorBoxes(
  { roads, spots, overview }: Corridor,
  { streetDetail = false, saved = new SavedTiles([]) }: CorridorOptions = {},
): CorridorBox[] {
  const measured = roads.map(measuredOnce);
  const along = (band: RoadBand): CorridorBox[] =>
    measured.flatMap(road => roadBoxes(road, band, saved));
  const boxes = [
    ...(saved.covers(overview) ? [] : [overview]),
    ...along(RECIPE.surroundings),
    ...along(RECIPE.road),
    ...spotBoxes(spots, saved),
    ...(streetDetail ? along(RECIPE.streets) : []),
  ];
  return [...new Map(boxes.map(box => [box.key, box])).values()];
}
