import type { Height, LegAnswer, RoadLeg } from '../contract/index.ts';
import { decodePolyline, encodePolyline } from '../geo/index.ts';

/** What a leg from 1.0.0 lacks. */
const NO_FACTS: Pick<RoadLeg, 'spans' | 'marks' | 'heights' | 'build'> = {
  spans: [],
  marks: [],
  heights: null,
  build: null,
};

const LISTS = ['parts', 'towns', 'spans', 'marks'] as const;

/**
 * Field names are half of a list's size, so an item with just these is stored as a row: its place
 * here, then its values. Phones hold those places, so add to the end and change nothing.
 */
const LAYOUTS = [
  'countryCode km minutes ferry',
  'name lat lon atKm kind population campsites',
  'fromKm toKm minutes ref surface',
  'kind lat lon atKm name near',
  'kind lat lon atKm name near price',
  'kind lat lon atKm name from to',
  'kind lat lon atKm name km',
].map(layout => layout.split(' '));

/** Heights are stored as a polyline of km and hundreds of metres. */
const HEIGHT_DECIMALS = 2;

type Item = Record<string, unknown>;
type Row = [layout: number, ...values: unknown[]];

function toRow(item: Item): Item | Row {
  const { length } = Object.keys(item);
  const layout = LAYOUTS.findIndex(
    names => names.length === length && names.every(name => name in item),
  );
  return layout < 0 ? item : [layout, ...LAYOUTS[layout]!.map(name => item[name])];
}

function fromRow(row: Item | Row): Item {
  if (!Array.isArray(row)) {
    return row;
  }
  const item: Item = {};
  LAYOUTS[row[0]]!.forEach((name, index) => (item[name] = row[index + 1]));
  return item;
}

export function writeStoredLeg(answer: LegAnswer): string {
  if (answer.state !== 'ok') {
    return JSON.stringify(answer);
  }
  const heights = answer.heights?.map(([km, metres]): Height => [km, metres / 100]);
  return JSON.stringify({
    ...answer,
    ...Object.fromEntries(LISTS.map(list => [list, answer[list].map(toRow)])),
    heights: heights && encodePolyline(heights, HEIGHT_DECIMALS),
  });
}

/** Reads what 1.0.0 stored too, which is the answer as it came. */
export function readStoredLeg(stored: string): LegAnswer {
  const answer = JSON.parse(stored);
  if (answer.state !== 'ok') {
    return answer;
  }
  const leg = { ...NO_FACTS, ...answer };
  LISTS.forEach(list => (leg[list] = leg[list].map(fromRow)));
  if (typeof leg.heights === 'string') {
    leg.heights = decodePolyline(leg.heights, HEIGHT_DECIMALS).map(([km, hundreds]) => [
      km,
      Math.round(hundreds * 100),
    ]);
  }
  return leg;
}
