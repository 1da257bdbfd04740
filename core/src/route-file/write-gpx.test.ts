import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { atOnce } from '../steps/index.ts';
import { exportFileName, MAX_ROUTE_FILE_BYTES, writeGpx } from './index.ts';
import { utf8, windingRoad } from './testing/documents.ts';
import { routeOf } from './testing/read.ts';

const exported = (stops, more = {}) =>
  atOnce(
    writeGpx({
      name: 'Ida & volta',
      stops: stops.map((stop, index) => ({ ...stop, id: `stop-${index}` })),
      roads: [],
      lodgings: [],
      ...more,
    }),
  );

const stopsAlong = count =>
  windingRoad(count).map(([lon, lat]) => ({ name: '', lat, lon, nights: null }));

const camp = {
  type: 'camping',
  name: 'Camping <Río> 🏕',
  lat: -25,
  lon: -68,
  nights: 3,
  cost: '45000.50',
  currency: 'ARS',
  rateToBRL: '0.0041',
  notes: 'Ducha quente\nPortão fecha às 22h & meia',
  countryCode: 'AR',
};

test('import gives back the exported stops, in order, also where they repeat', async () => {
  const piece = fc.oneof(
    fc.constantFrom('&', '<', '>', '"', '&amp;', '&#65;', ']]>', '<!--', '👨‍👩‍👧', '  ', '007'),
    fc.string({ unit: 'grapheme', maxLength: 3 }),
  );
  const degrees = max =>
    fc.integer({ min: -max * 1e7, max: max * 1e7 - 1 }).map(value => value / 1e7);
  const place = fc.record({
    name: fc.array(piece, { maxLength: 6 }).map(pieces => pieces.join('').trim()),
    lat: degrees(90),
    lon: degrees(180),
    nights: fc.option(fc.nat(365)),
  });
  const journeys = fc
    .array(place, { minLength: 1 })
    .chain(places =>
      fc.array(fc.constantFrom(...places), { minLength: 1, maxLength: 200, size: 'max' }),
    );

  await fc.assert(
    fc.asyncProperty(journeys, async stops => {
      const route = await routeOf(
        exported(stops, { roads: [windingRoad(9)], lodgings: [{ ...camp, stopId: null }] }),
      );
      expect(route.stops).toEqual(stops);
    }),
  );
});

test.each([1, 2, 501, 5000])('lodging comes back as lodging beside %i stops', async count => {
  const stops = stopsAlong(count);
  const route = await routeOf(
    exported(stops, { lodgings: [{ ...camp, stopId: `stop-${count - 1}` }] }),
  );
  expect(route).toMatchObject({ name: 'Ida & volta', stops, trackKm: null });
  expect(route.lodgings).toEqual([{ ...camp, stopIndex: count - 1 }]);
});

test('a stop’s note comes back as typed, and from another program as plain text', async () => {
  const note = 'Trocar <b>dólares</b> & SOAPEX\nhttps://a.example/?x=1&y=2 ]]>';
  const [first, second] = stopsAlong(2);
  const file = exported([{ ...first, note }, second]);
  expect((await routeOf(file)).stops).toEqual([{ ...first, note }, second]);
  const { stops } = await routeOf(file.replace('creator="Sulear"', 'creator="Other"'));
  expect(stops[0].note).toBe(note.replace(/<\/?b>/g, ''));
});

test('a skipped stop comes back in its place, and is no point of the route', async () => {
  const [first, between, last] = stopsAlong(3);
  const stop = { ...between, name: 'Purmamarca', nights: 2, note: 'Cerro & feira' };
  const file = exported([first, last], { skipped: [{ stop, beforeIndex: 1 }] });
  const { stops, skippedStops } = await routeOf(file);
  expect([stops, skippedStops]).toEqual([[first, last], [{ ...stop, beforeIndex: 1 }]]);
});

test('lodging outlives a program that drops our extensions', async () => {
  const file = exported(stopsAlong(2), { lodgings: [{ ...camp, stopId: 'stop-1' }] });
  const { lodgings } = await routeOf(file.replace(/<extensions>.*<\/extensions>/, ''));
  expect(lodgings).toMatchObject([
    { type: 'camping', nights: 1, cost: null, currency: 'BRL', stopIndex: null },
  ]);
});

test('500 stops with a million road points and full notes stay under the import limit', async () => {
  const stops = stopsAlong(500).map(stop => ({ ...stop, note: '🏕'.repeat(2000) }));
  const road = windingRoad(1_000_000);
  const roads = stops.map((_, index) => road.slice(index * 2000, index * 2000 + 2001));
  const lodgings = stops.map(() => ({ ...camp, notes: '🏕'.repeat(2000), stopId: null }));
  const bytes = utf8(exported(stops, { roads, lodgings }));

  expect(bytes.length).toBeLessThan(MAX_ROUTE_FILE_BYTES);
  expect((await routeOf(bytes)).stops).toEqual(stops);
});

test('the track breaks only where a leg has no road', () => {
  const [a, b, c, d, e] = windingRoad(5);
  const file = exported(stopsAlong(5), {
    roads: [
      [a, b],
      [b, c],
      [d, e],
    ],
  });
  expect(file.match(/<trkseg>/g)).toHaveLength(2);
});

test('writes only numbers and characters that GPX allows', () => {
  expect(exported([{ name: 'a\x07b', lat: 1e-7, lon: 180, nights: null }])).toContain(
    '<rtept lat="0.000000100" lon="-180"><name>ab</name></rtept>',
  );
});

test.each([
  ['Patagônia: ida & volta 🏕', 'Sulear-Patagonia-ida-volta.gpx'],
  ['../../100%/x', 'Sulear-100-x.gpx'],
  ['🏕', 'Sulear.gpx'],
])('names the file of %s safely', (tripName, fileName) => {
  expect(exportFileName(tripName, 'gpx')).toBe(fileName);
});

describe('ways and closures', () => {
  const stops = stopsAlong(3);
  const via = [
    { lat: -24.2, lon: -66.3 },
    { lat: -23.9, lon: -67.2 },
  ];
  const label = { kind: 'border', name: 'Paso "Sico" <&>', ...via[1] };
  const way = { via, avoid: ['tolls'], label, outline: '~dsvC\\nx{mK_pR`~|F' };
  const closures = [{ lat: -23.2, lon: -67.06, type: 'border', name: 'Jama & <Co>' }];
  const file = exported(stops, {
    legs: [{ way, shaping: via }],
    closures: closures.map(closure => ({ ...closure, id: 'private', tripId: 'private' })),
    lodgings: [{ ...camp, stopId: 'stop-2' }],
  });

  test('come back as they were, with no stop for a shaping point', async () => {
    expect(file).not.toContain('private');
    const route = await routeOf(file);
    expect(route.stops).toEqual([{ ...stops[0], way }, ...stops.slice(1)]);
    expect(route).toMatchObject({ closures, lodgings: [{ stopIndex: 2 }] });
  });

  test('hold a reader that knows nothing of them to the way', async () => {
    const plain = file.replace(/<extensions>.*?<\/extensions>/g, '');
    expect((await routeOf(plain)).stops).toMatchObject([stops[0], ...via, ...stops.slice(1)]);
  });

  test('that are damaged cost no stop', async () => {
    const route = await routeOf(file.replaceAll('"lat":', '"lat":9'));
    expect([route.stops, route.closures]).toEqual([stops, []]);
  });
});
