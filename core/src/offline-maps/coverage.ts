import { sliceBbox, widenBox, type Bbox, type MeasuredLine } from '../geo/index.ts';
import { boxOver } from './box.ts';
import { RECIPE, type Band } from './recipe.ts';
import type { SavedTiles } from './saved-tiles.ts';

export interface KmRange {
  fromKm: number;
  toKm: number;
}

export interface CoverageRange extends KmRange {
  covered: boolean;
}

/** Road shorter than this is not halved again: if part of it is missing, all of it is. */
const FINEST_KM = 0.5;

const UNDER_THE_WHEELS: Band = { minZoom: 0, maxZoom: RECIPE.road.maxZoom, marginKm: 0 };

/** Whether the band lacks something that is within its margin of everywhere in the box. */
function lacksAllOver([west, south, east, north]: Bbox, band: Band, saved: SavedTiles): boolean {
  const bbox = widenBox([east, north, west, south], band.marginKm);
  return bbox[0] <= bbox[2] && bbox[1] <= bbox[3] && !saved.covers({ ...band, bbox });
}

/** Splits a range of a line, in order, by whether the band round it is saved. */
export function bandCoverage(
  line: MeasuredLine,
  whole: KmRange,
  band: Band,
  saved: SavedTiles,
): CoverageRange[] {
  const ranges: CoverageRange[] = [];
  const visit = (fromKm: number, toKm: number): void => {
    const road = sliceBbox(line, fromKm, toKm);
    const box = boxOver(road, band);
    const covered = saved.covers(box);
    const previous = ranges[ranges.length - 1];
    if (
      !covered &&
      toKm - fromKm > FINEST_KM &&
      !lacksAllOver(road, band, saved) &&
      saved.touches(box)
    ) {
      visit(fromKm, (fromKm + toKm) / 2);
      visit((fromKm + toKm) / 2, toKm);
    } else if (previous?.covered === covered) {
      previous.toKm = toKm;
    } else {
      ranges.push({ fromKm, toKm, covered });
    }
  };
  visit(whole.fromKm, whole.toKm);
  return ranges;
}

/** "Am I covered?": the whole line, split by whether the map under it is saved down to side roads. */
export function lineCoverage(line: MeasuredLine, saved: SavedTiles): CoverageRange[] {
  return bandCoverage(line, { fromKm: 0, toKm: line.lengthKm }, UNDER_THE_WHEELS, saved);
}
