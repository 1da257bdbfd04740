import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { measureLine, toLonLat } from '../geo/index.ts';
import {
  folder,
  gpx,
  gpxTrack,
  kml,
  kmlLine,
  placemark,
  point,
  windingRoad,
} from './testing/documents.ts';
import { meantFile, namesOf, read, routeOf } from './testing/read.ts';

const road = windingRoad(20_000);
const routeThrough = line => `<rte>${line.map(at => point('rtept', at)).join('')}</rte>`;
const waypointsBeside = count =>
  windingRoad(count)
    .map(([lon, lat], index) => point('wpt', [lon + 0.1, lat], `w${index}`))
    .join('');

/** Towns a degree apart: `a` to `e` southwards, and `x` and `y` to the east. */
const AT = {
  a: [-68, -30],
  b: [-68, -31],
  c: [-68, -32],
  d: [-68, -33],
  e: [-68, -34],
  x: [-67, -32],
  y: [-67, -31],
};
const lineBy = towns => kmlLine([...towns].map(town => AT[town]));
const pinsAt = towns => [...towns].map(town => placemark(AT[town], town)).join('');
const directions = (towns, name = '') => folder(lineBy(towns) + pinsAt(towns), name);
const routeBy = towns =>
  `<rte>${[...towns].map(town => point('rtept', AT[town], town)).join('')}</rte>`;
const orderOf = async file => (await namesOf(file)).map(name => name || '?').join('');
const positionsOf = async file => (await routeOf(file)).stops.map(toLonLat);
const hour = count => new Date(Date.UTC(2026, 1, 1, count)).toISOString();
const recording = (...visits) =>
  `<trk><trkseg>${visits.map(([at, when]) => point('trkpt', at, '', `<time>${hour(when)}</time>`)).join('')}</trkseg></trk>`;

describe('the sample files', () => {
  const [FOZ, SAN_PEDRO] = [
    [-54.5882, -25.5469],
    [-68.1997, -22.9087],
  ];
  const [CACHI, MOLINOS] = [
    [-66.1625, -25.1203],
    [-66.2925, -25.4397],
  ];

  test.each(
    Object.entries({
      'mymaps-sights-layer-and-directions.kml': [
        'Foz',
        'San Ignacio',
        'Salta',
        'Salinas Grandes',
        'San Pedro',
      ],
      'mymaps-layer-per-day.kml': ['Foz', 'Corrientes', 'Salta', 'San Pedro'],
      'line-with-two-inner-pins.kml': ['', 'Potrerillos', 'Uspallata', ''],
      'out-and-back.gpx': ['', 'Corrientes', 'Salta', 'Sáenz Peña', 'Posadas', ''],
      'stop-doubled-by-road-point.gpx': ['Mendoza', 'Uspallata', 'Santiago'],
      'typed-shaping-points.gpx': ['Foz', 'Sáenz Peña', 'Salta'],
      'pin-at-zero.kml': ['Mendoza', 'Santiago'],
      'name-in-extended-data.kml': ['Hotel Mendoza', 'Hotel Santiago'],
      'campsite-list.gpx': ['Camping 1', 'Camping 2', 'Camping 3', 'Camping 4'],
    }),
  )('%s gives its stops in order', async (name, stops) => {
    expect(await namesOf(meantFile(name))).toEqual(stops);
  });

  test.each([
    ['days-out-of-order.gpx', FOZ, SAN_PEDRO],
    ['line-with-two-inner-pins.kml', [-68.8458, -32.8895], [-70.6693, -33.4489]],
  ])('%s runs from the start of its line to the end', async (name, start, end) => {
    const positions = await positionsOf(meantFile(name));
    expect([positions[0], positions.at(-1)]).toEqual([start, end]);
  });

  test.each(['mymaps-dragged-directions.kml', 'route-ends-and-scenic-track.gpx'])(
    '%s passes Cachi and Molinos, with two stops',
    async name => {
      const { stops, trackKm } = await routeOf(meantFile(name));
      expect(stops).toMatchObject([{ name: 'Salta' }, { name: 'Cafayate' }]);
      expect(stops[0].via.map(toLonLat)).toEqual(expect.arrayContaining([CACHI, MOLINOS]));
      expect(trackKm).toBeNull();
    },
  );

  test('what is no stop is counted', async () => {
    expect((await routeOf(meantFile('pin-at-zero.kml'))).summary.skipped).toBe(1);
    const { stops, summary } = await routeOf(meantFile('typed-shaping-points.gpx'));
    expect([stops[0].via.length, summary.shaping]).toEqual([2, 2]);
  });

  test('a list of campsites is also offered as lodging options, with their notes', async () => {
    const { places } = await routeOf(meantFile('campsite-list.gpx'));
    expect(places.lodgings).toMatchObject(
      Array(4).fill({ type: 'camping', nights: 0, notes: 'Água e banho' }),
    );
  });
});

describe('a track', () => {
  test('gives its ends as stops, and its shape as points that are not listed', async () => {
    const { stops, trackKm } = await routeOf(gpx(gpxTrack(road)));
    expect(stops.map(toLonLat)).toEqual([road[0], road.at(-1)]);
    expect(stops[0].via.length).toBeGreaterThan(4);
    expect(trackKm).toBeCloseTo(measureLine(road).lengthKm, 3);
  });

  test('that comes back has a stop where it turns, and its home at both ends', async () => {
    const out = windingRoad(1000);
    const { stops } = await routeOf(
      gpx(point('wpt', out[0], 'home') + gpxTrack([...out, ...out.toReversed()])),
    );
    expect(stops).toMatchObject([
      { name: 'home' },
      { lat: out.at(-1)[1], nights: 0 },
      { name: 'home' },
    ]);
    expect(await positionsOf(kml(lineBy('acxya')))).toEqual([AT.a, AT.x, AT.a]);
  });

  test('has a stop where it stood for a night, and none where it paused', async () => {
    const [inTown, next] = [
      [-68.001, -31],
      [-68.001, -32],
    ];
    const first = recording([AT.a, 8], [AT.b, 18], [inTown, 32], [AT.c, 35]);
    const file = gpx(first + recording([next, 36], [AT.d, 40]));
    expect(await positionsOf(file)).toEqual([AT.a, AT.b, AT.d]);
  });

  test('gives at most 50 stops, however many days it has', async () => {
    const days = Array.from({ length: 80 }, (_, day) =>
      kmlLine(road.slice(day * 250, day * 250 + 251)),
    );
    expect(await positionsOf(kml(days.join('')))).toHaveLength(50);
  });

  test('leaves out of its length the gaps and the points without a fix', async () => {
    const [first, second] = [road.slice(0, 1000), road.slice(1200, 2200)];
    const { trackKm, summary } = await routeOf(
      gpx(gpxTrack(first.toSpliced(9, 0, [0, 0])) + gpxTrack(second)),
    );
    expect(trackKm).toBeCloseTo(measureLine(first).lengthKm + measureLine(second).lengthKm, 3);
    expect(summary.skipped).toBe(1);
  });

  test('puts waypoints at their place along it, and names an end after one', async () => {
    const waypoints = [
      [road[15_000], 'late'],
      [road[0], 'start'],
      [road[3000], 'early'],
    ];
    const file = gpx(waypoints.map(each => point('wpt', ...each)).join('') + gpxTrack(road));
    expect(await namesOf(file)).toEqual(['start', 'early', 'late', '']);
  });

  test('that is driven twice takes each pin on the pass of its time, in a long file too', async () => {
    const out = windingRoad(500);
    const visits = [...out, ...out.toReversed()].map((at, index) => [at, index]);
    const pins = [
      ['back', 899],
      ['far', 499],
      ['out', 300],
    ];
    const waypoints = pins.map(([name, when]) =>
      point('wpt', visits[when][0], name, `<time>${hour(when)}</time>`),
    );
    const placemarks = pins.map(([name, when]) =>
      placemark(visits[when][0], name, `<TimeStamp><when>${hour(when)}</when></TimeStamp>`),
    );
    const entries = [
      ...visits.map(([, when]) => `<when>${hour(when)}</when>`),
      ...visits.map(([at]) => `<gx:coord>${at.join(' ')}</gx:coord>`),
    ];
    for (const file of [
      gpx(waypoints.join('') + recording(...visits)),
      kml(`${placemarks.join('')}<Placemark><gx:Track>${entries.join('')}</gx:Track></Placemark>`),
    ]) {
      expect(await namesOf(file)).toEqual(['', 'out', 'far', 'back', '']);
    }
  });
});

describe('layers', () => {
  test.each([
    ['a way back over the same road', directions('abd') + directions('dcba'), 'abdcba'],
    [
      'a round trip with numbered days',
      directions('xa', 'Dia 3') + directions('ac', 'Dia 1') + directions('cx', 'Dia 2'),
      'acxa',
    ],
    [
      'an outing listed after the day that leaves its town',
      directions('ac') + directions('ce') + directions('cxyc'),
      'acxyce',
    ],
    ['an outing from the middle of a line', directions('ace') + directions('cxyc'), 'acxyce'],
    ['a side trip', directions('ace') + directions('cx'), 'acxe'],
    ['a missing day', directions('abc') + directions('de'), 'abcde'],
    ['a line drawn backwards', lineBy('abc') + lineBy('dc') + pinsAt('dcba'), 'abcd'],
    [
      'a round trip written as its stops and again as its road',
      lineBy('acx') + lineBy('xa') + lineBy('abcx') + lineBy('xya') + pinsAt('acxa'),
      'acxa',
    ],
    ['pins past the end of the directions', directions('abc') + folder(pinsAt('de')), 'abcde'],
    ['days with pins and no lines', folder(pinsAt('cde')) + folder(pinsAt('abc')), 'abcde'],
    ['hotels and sights with no lines', folder(pinsAt('ace')) + folder(pinsAt('bd')), 'abcde'],
    [
      'a way out and a way back with no lines',
      folder(pinsAt('ace')) + folder(pinsAt('dba')),
      'acedba',
    ],
  ])('make one trip of %s', async (_, layers, order) => {
    expect(await orderOf(kml(layers))).toBe(order);
  });

  test('give the same trip in whatever order its days are listed', async () => {
    const days = fc.shuffledSubarray(['ay', 'yx', 'xc', 'cd', 'de'], { minLength: 5 });
    await fc.assert(
      fc.asyncProperty(days, async listed => {
        expect(await orderOf(kml(listed.map(day => directions(day)).join('')))).toBe('ayxcde');
        expect(await orderOf(gpx(listed.map(routeBy).join('')))).toBe('ayxcde');
      }),
    );
  });

  test.each([
    ['a walk among the pins', pinsAt('aecx') + kmlLine([AT.c, [-68.02, -32]]), 'aecx'],
    ['a second way between two places', directions('ayxc') + lineBy('abc'), 'ayxc'],
  ])('leave out %s, and count it', async (_, layers, order) => {
    expect(await orderOf(kml(layers))).toBe(order);
    expect((await routeOf(kml(layers))).summary.sideLines).toBe(1);
  });

  test('never lose a pin, whatever the lines do', async () => {
    const towns = fc.string({
      unit: fc.constantFrom(...Object.keys(AT)),
      minLength: 1,
      maxLength: 5,
    });
    const layer = fc.tuple(towns, fc.option(towns, { nil: '' }));
    await fc.assert(
      fc.asyncProperty(fc.array(layer, { minLength: 1, maxLength: 5 }), async layers => {
        const file = kml(
          layers.map(([pins, line]) => folder(pinsAt(pins) + lineBy(line))).join(''),
        );
        const { stops } = await routeOf(file);
        expect(stops.map(stop => stop.name)).toEqual(
          expect.arrayContaining(layers.flatMap(([pins]) => [...pins])),
        );
        expect(
          stops.flatMap(stop => [stop, ...(stop.via ?? [])]).flatMap(toLonLat),
        ).not.toContainEqual(NaN);
      }),
      { numRuns: 200 },
    );
  });
});

describe('a route', () => {
  test.each([
    ['RN40', '<extensions><x:ShapingPoint/></extensions>'],
    ['RN40', '<type>shaping</type>'],
    ['RN40', '<sym>pass_place</sym><type>Shaping</type>'],
    ['Shaping Point 3', ''],
  ])('passes a point named "%s" with %s, and does not list it', async (name, mark) => {
    const points = tag =>
      point(tag, AT.a, 'a') + point(tag, AT.x, name, mark) + point(tag, AT.e, 'e');
    for (const body of [
      `<rte>${points('rtept')}</rte>`,
      points('wpt'),
      `${points('wpt')}<rte>${points('rtept')}</rte>`,
    ]) {
      expect((await routeOf(gpx(body))).stops).toMatchObject([
        { via: [{ lon: -67, lat: -32 }] },
        { name: 'e' },
      ]);
    }
  });

  test('drives through its unnamed points, and leaves out one at 0, 0', async () => {
    const { stops, summary } = await routeOf(gpx(routeThrough([AT.a, AT.b, [0, 0], AT.c])));
    expect([stops.map(stop => stop.nights), summary.skipped]).toEqual([[null, 0, null], 1]);
  });

  test('for each day has a night at the join, named or not', async () => {
    const { stops } = await routeOf(
      gpx(routeThrough([AT.a, AT.b, AT.c]) + routeThrough([AT.c, AT.d, AT.e])),
    );
    expect(stops.map(stop => stop.nights)).toEqual([null, 0, null, 0, null]);
  });

  test('from calimoto is the road, and its waypoints are the stops', async () => {
    const line = windingRoad(400);
    const file = gpx(point('wpt', line[200], 'w') + routeThrough(line));
    expect(await orderOf(file.replace('"test"', '"calimoto"'))).toBe('?w?');
  });

  test.each([
    [500, 0, 500],
    [501, 0, 2],
    [400, 200, 202],
    [400, 500, 500],
  ])('of %i points beside %i waypoints gives %i stops', async (points, waypoints, count) => {
    const names = await namesOf(
      gpx(waypointsBeside(waypoints) + routeThrough(windingRoad(points))),
    );
    expect([names.length, names.filter(Boolean).length]).toEqual([count, waypoints]);
  });

  test('from BaseCamp follows the road stored in it', async () => {
    const between = road.map(([lon, lat]) => `<gpxx:rpt lat="${lat}" lon="${lon}" />`).join('');
    const start = point('rtept', road[0], 'a', `<extensions>${between}</extensions>`);
    const { stops, trackKm } = await routeOf(
      gpx(`<rte>${start}${point('rtept', road.at(-1), 'b')}</rte>`),
    );
    expect(stops).toMatchObject([{ name: 'a' }, { name: 'b' }]);
    expect(stops[0].via.length).toBeGreaterThan(4);
    expect(trackKm).toBeCloseTo(measureLine(road).lengthKm, 3);
  });
});

test('thousands of places are too many for stops, and those to sleep at are still offered', async () => {
  const kinds = ['Established Campground', 'Wild Camping', 'Hostel', 'Fuel Station'];
  const list = windingRoad(2000).map((at, index) =>
    point('wpt', at, `p${index}`, `<type>${kinds[index % 4]}</type>`),
  );
  const { cause, places } = await read(gpx(list.join('')));
  expect([cause, places.count, places.lodgings.length]).toEqual(['tooManyStops', 2000, 1500]);
  expect(places.lodgings.slice(0, 3).map(place => place.type)).toEqual([
    'camping',
    'overnight',
    'lodging',
  ]);
});

test.each([
  ['1º dia', '2º dia', '10º dia'],
  ['D1', 'D2', 'D10'],
  ['01 Salta', '02 - Cachi', '3. Cafayate'],
  ['2026-12-30', '2026-12-31 08:10', 'Track 2027-01-02'],
  ['Dia 30/12/26', 'Dia 31/12/26', 'Dia 02/01/27'],
  ['Ida', 'Ida pela serra', 'Volta'],
])('a round trip starts with the layer called %s, wherever that is listed', async (...names) => {
  const [first, second, third] = ['ac', 'cx', 'xa'].map((day, at) => directions(day, names[at]));
  expect(await orderOf(kml(third + first + second))).toBe('acxa');
});

test('one day drawn backwards does not turn the trip round, even if it is the longest', async () => {
  const days = ['ab', 'db', 'de'].map(lineBy).join('') + kmlLine([AT.e, [-68, -34.5]]);
  expect((await positionsOf(kml(days)))[0]).toEqual(AT.a);
});

test('the segments of one track go by their times', async () => {
  const day = (from, to, start) => recording([AT[from], start], [AT[to], start + 3]);
  const days = day('b', 'c', 24) + day('a', 'b', 0) + day('c', 'd', 48);
  expect(await positionsOf(gpx(days.replaceAll('</trk><trk>', '')))).toEqual(
    [...'abcd'].map(town => AT[town]),
  );
});

test('one wild fix is no part of a track', async () => {
  const clean = await routeOf(gpx(gpxTrack(road)));
  const wild = await routeOf(gpx(gpxTrack(road.toSpliced(9000, 0, [-60, -30]))));
  expect([wild.stops, wild.trackKm]).toEqual([clean.stops, clean.trackKm]);
});
