// Measures the driving time between neighbouring highlights, for the planner of AI drafts.
// Run it after changing the catalogue, with MAP_DATA_DIR built from all of South America.
import { writeFile } from 'node:fs/promises';
import { MapData } from '@sulear/backend/map-data/map-data.ts';
import { HIGHLIGHTS, type Highlight } from '@sulear/backend/places/highlights/index.ts';
import { openLegSources } from '@sulear/backend/routes/leg/leg-sources.ts';
import { LegsService, MAX_WAITING_LEGS } from '@sulear/backend/routes/legs.service.ts';
import { readSomeSettings, type Settings } from '@sulear/backend/settings/settings.ts';
import type { LegAnswer } from '@sulear/core/contract';
import { straightLineKm } from '@sulear/core/geo';
import { chunk } from 'es-toolkit/array/chunk';
import { uniqBy } from 'es-toolkit/array/uniqBy';

const NEAREST = 10;
const DIRECTIONS = 12;
const FARTHEST_KM = 1300;
/** A link is left out when a way through a third highlight takes hardly longer. */
const SLACK = 1.03;

interface Link {
  from: Highlight;
  to: Highlight;
}

function directionOf({ from, to }: Link): number {
  return Math.floor((Math.atan2(to.lat - from.lat, to.lon - from.lon) / 2 / Math.PI) * DIRECTIONS);
}

/** To the nearest few, and to the nearest in each direction. */
function linksOf(from: Highlight): Link[] {
  const links = HIGHLIGHTS.filter(to => to !== from && straightLineKm(from, to) < FARTHEST_KM)
    .sort((a, b) => straightLineKm(from, a) - straightLineKm(from, b))
    .map(to => ({ from, to }));
  const firsts = [...Map.groupBy(links, directionOf).values()].map(group => group[0]!);
  return [...links.slice(0, NEAREST), ...firsts];
}

const mapData = new MapData(readSomeSettings(process.env, 'MAP_DATA_DIR') as Settings);
const router = new LegsService(await openLegSources(mapData));

const links = HIGHLIGHTS.flatMap(linksOf);
const pairs = uniqBy(links, ({ from, to }) => [from.name, to.name].sort().join());
const caller = { account: '', hangUp: new AbortController().signal };
const legs: LegAnswer[] = [];
for (const batch of chunk(pairs, MAX_WAITING_LEGS)) {
  legs.push(...(await router.legs({ vehicle: 'car', avoid: [], pairs: batch }, caller)));
}
const measured = legs
  .flatMap((leg, at) => (leg.state === 'ok' ? { ...pairs[at]!, minutes: leg.durationMin } : []))
  .sort((a, b) => a.minutes - b.minutes);

const known = new Map(HIGHLIGHTS.map(stop => [stop, new Map<Highlight, number>()]));
const chart: Record<string, Record<string, number>> = {};
for (const { from, to, minutes } of measured) {
  const through = [...known.get(from)!].map(
    ([third, first]) => first + (known.get(third)!.get(to) ?? Infinity),
  );
  let charted = Math.min(...through);
  if (charted > minutes * SLACK) {
    (chart[from.name] ??= {})[to.name] = charted = minutes;
  }
  known.get(from)!.set(to, charted);
  known.get(to)!.set(from, charted);
}

// One line for each highlight, so that a new measurement is easy to compare.
const rows = Object.entries(chart).map(
  row => `    ${row.map(part => JSON.stringify(part)).join(': ')}`,
);
await writeFile(
  new URL(import.meta.resolve('@sulear/backend/ai/tour/road-minutes.json')),
  `{
  "about": "Written by dev/measure-highlights.ts, from map data © OpenStreetMap contributors.",
  "minutes": {
${rows.sort().join(',\n')}
  }
}
`,
);
console.log(`Measured ${measured.length} legs between ${HIGHLIGHTS.length} highlights.`);
