import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildItinerary } from '../itinerary/index.ts';
import { answersFor, makeStop, makeTrip, part } from '../itinerary/testing/trips.ts';
import { cellsNear } from '../routing/index.ts';
import {
  boxesOf,
  canDownload,
  cellsOf,
  cellsToFetch,
  corridorBoxes,
  isAllSaved,
  queuedRegion,
  SavedTiles,
  shortageOf,
  tripCorridors,
  tripMaps,
  withCells,
} from './index.ts';

let lastId = 0;
const newId = () => String(++lastId);

/** Stops at these km down one road, which is in Argentina but for the km range `chile`. */
function itineraryOf(kms, { chile = [0, 0], routed = true } = {}) {
  const trip = makeTrip();
  const countryAt = km => (km > chile[0] && km < chile[1] ? 'CL' : 'AR');
  const stops = kms.map((km, order) =>
    makeStop(`S${order}`, km, { order, countryCode: countryAt(km) }),
  );
  const roads = kms.slice(1).map((to, index) => {
    const from = kms[index];
    const borders = chile.filter(km => (km - from) * (km - to) < 0);
    const cuts = [from, ...(from < to ? borders : borders.reverse()), to];
    const parts = cuts
      .slice(1)
      .map((km, at) => part(countryAt((km + cuts[at]) / 2), Math.abs(km - cuts[at])));
    return routed ? { parts } : null;
  });
  return buildItinerary(trip, stops, answersFor(trip, stops, roads), []);
}

const mapsOf = (itinerary, regions, streetDetail = false) =>
  tripMaps(itinerary, regions, { streetDetail, newId });
const statuses = (...call) => mapsOf(...call).stretches.map(({ status }) => status);
const keysOf = regions =>
  boxesOf(regions)
    .map(({ key }) => key)
    .sort();

const finished = region => ({
  ...region,
  state: 'ready',
  boxes: region.boxes.map(box => ({ ...box, saved: true })),
});

function saveAll(itinerary, regions = []) {
  const { stretches, offRoute } = mapsOf(itinerary, regions);
  return [
    ...stretches.map(map =>
      canDownload(map) ? finished(queuedRegion('trip', map, newId)) : map.region,
    ),
    ...offRoute,
  ];
}

test('a stop at the end outdates only its stretch, and asks only for the cells that are new', () => {
  const options = { chile: [500, 9000] };
  const saved = saveAll(itineraryOf([100, 900], options));
  const [argentina, chile] = mapsOf(itineraryOf([100, 900, 1400], options), saved).stretches;

  expect([argentina.status, chile.status]).toEqual(['ready', 'outdated']);
  const had = cellsOf(boxesOf(saved));
  const secured = boxesOf(withCells(saved, had, 'old'));
  const added = cellsToFetch(chile.missing, secured, 'old');
  expect(added.filter(cell => had.has(cell))).toEqual([]);
  expect([...had, ...added]).toEqual(
    expect.arrayContaining(
      cellsNear(
        chile.stretch.parts.map(({ leg }) => leg.course.measured()),
        290,
      ),
    ),
  );
  expect(cellsToFetch(chile.missing, secured, 'new')).toHaveLength(had.size + added.length);
});

test('a route driven the other way needs nothing new', () => {
  const options = { chile: [500, 9000] };
  expect(
    statuses(itineraryOf([900, 100], options), saveAll(itineraryOf([100, 900], options))),
  ).toEqual(['ready', 'ready']);
});

test('a split stretch keeps its maps on both sides, and a merged one has those of both', () => {
  const [whole, split] = [
    itineraryOf([100, 3000]),
    itineraryOf([100, 3000], { chile: [1000, 2100] }),
  ];
  const afterSplit = mapsOf(split, saveAll(whole));
  expect(afterSplit.stretches.map(({ status }) => status)).toEqual([
    'outdated',
    'none',
    'outdated',
  ]);
  // Each side lacks only the streets round its new border.
  expect([0, 2].map(index => afterSplit.stretches[index].missing.length)).toEqual([1, 1]);
  expect(afterSplit.offRoute).toHaveLength(1);

  const afterMerge = mapsOf(whole, saveAll(split, afterSplit.regions));
  expect(afterMerge.stretches.map(({ status }) => status)).toEqual(['ready']);
  expect(afterMerge.offRoute.map(({ countryCode }) => countryCode)).toEqual(['CL']);
});

test('the way out and the way back by one road can each be deleted', () => {
  const itinerary = itineraryOf([100, 900, 100], { chile: [500, 9000] });
  const saved = saveAll(itinerary);
  expect(statuses(itinerary, saved.slice(1))).toEqual(['none', 'ready', 'ready']);
  expect(statuses(itinerary, saved.slice(0, 2))).toEqual(['ready', 'ready', 'none']);
});

test('street detail outdates what was saved without it', () => {
  const itinerary = itineraryOf([100, 400]);
  expect(statuses(itinerary, saveAll(itinerary), true)).toEqual(['outdated']);
});

test('a leg with no road is never all saved, and keeps the maps along it', () => {
  const itinerary = itineraryOf([100, 2000], { routed: false });
  const maps = mapsOf(itinerary, saveAll(itineraryOf([100, 2000])));
  expect([isAllSaved(itinerary, maps), maps.offRoute]).toEqual([false, []]);
});

test('no map is called off the route until the new road is known', () => {
  const saved = saveAll(itineraryOf([100, 3000]));
  const waiting = mapsOf(itineraryOf([100, 600], { routed: false }), saved);
  expect([waiting.offRoute, keysOf(waiting.regions)]).toEqual([[], keysOf(saved)]);
  expect(mapsOf(itineraryOf([100, 600]), saved).offRoute).toHaveLength(1);
});

test('through any changes of route no saved box is lost, and a download covers each stretch alone', async () => {
  const route = fc.uniqueArray(fc.integer({ min: 1, max: 3000 }), { minLength: 1, maxLength: 5 });
  await fc.assert(
    fc.property(fc.array(route, { minLength: 2, maxLength: 4 }), routes => {
      let regions = [];
      for (const kms of routes) {
        const itinerary = itineraryOf(kms, { chile: [1000.5, 1800.5] });
        expect(keysOf(mapsOf(itinerary, regions).regions)).toEqual(keysOf(regions));

        regions = saveAll(itinerary, regions);
        const maps = mapsOf(itinerary, regions);
        expect(isAllSaved(itinerary, maps)).toBe(true);
        expect(new Set(regions.map(({ id }) => id)).size).toBe(regions.length);
        tripCorridors(itinerary).forEach((corridor, index) => {
          const { region } = maps.stretches[index];
          const lacking = corridorBoxes(corridor, { saved: new SavedTiles(region.boxes) });
          expect(lacking.filter(box => box !== corridor.overview)).toEqual([]);
          const afterDelete = maps.regions.filter(other => other !== region);
          expect(statuses(itinerary, afterDelete)).toEqual(
            itinerary.stretches.map((_, at) => (at === index ? 'none' : 'ready')),
          );
        });
      }
    }),
    { numRuns: 30 },
  );
});

test('a download that just fits is let through, and a byte more is not', () => {
  const demand = { totalBytes: 2e9, fetchBytes: 10e6, freeBytes: 60e6 };
  expect(shortageOf(demand)).toBeNull();
  expect(shortageOf({ ...demand, totalBytes: 2e9 + 1 })).toEqual({ of: 'cap', bytesToFree: 1e6 });
  expect(shortageOf({ ...demand, freeBytes: 60e6 - 1 })).toEqual({ of: 'phone', bytesToFree: 1e6 });
});

test('an edit works out again only the stretch whose road or stops it changed', () => {
  const trip = makeTrip();
  const stops = [100, 400, 700, 900].map((km, order) =>
    makeStop(`S${order}`, km, { order, countryCode: order < 2 ? 'AR' : 'CL' }),
  );
  const roads = [[part('AR', 300)], [part('AR', 100), part('CL', 200)], [part('CL', 200)]];
  const answers = answersFor(
    trip,
    stops,
    roads.map(parts => ({ parts })),
  );
  const missingWith = known =>
    mapsOf(buildItinerary(trip, stops, new Map(known), []), []).stretches.map(map => map.missing);

  const [before, after] = [missingWith([...answers].slice(0, 2)), missingWith(answers)];
  expect(after[0]).toBe(before[0]);
  expect(after[1]).not.toEqual(before[1]);
  expect(after).toEqual(missingWith(structuredClone(answers)));
});
