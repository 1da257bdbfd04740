import { renameSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { buildMapData } from '@sulear/backend/map-build/build-map-data.ts';
import { MapData } from '@sulear/backend/map-data/map-data.ts';
import { routerConfig } from '@sulear/backend/map-data/valhalla-config.ts';
import defaults from '@sulear/backend/map-data/valhalla-defaults.json' with { type: 'json' };
import { writeMbtiles } from '@sulear/backend/map/mbtiles.ts';
import { encodeTerrarium } from '@sulear/backend/map/terrarium.ts';
import { Actor } from '@valhallajs/valhallajs';
import { range } from 'es-toolkit';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { listen } from '../../dev/stack/ports.ts';
import { startApi } from '../support/api.ts';
import { askLeg, askLegs, partsOf } from '../support/legs.ts';
import { tempDir } from '../support/temp-dir.ts';
import { toyExtract, toyPoint } from '../support/toy-extract.ts';

const ROAD = { highway: 'primary', surface: 'asphalt', maxspeed: '80' };
const POST = { barrier: 'border_control' };
const BOOTH = { barrier: 'toll_booth', charge: '900 ARS', 'charge:motorcycle': '400 ARS' };
const GANTRY = { highway: 'toll_gantry', name: 'Pórtico 2' };

/** A way of 30 km with the thing to avoid in its middle, and a way of 60 km round that. */
const choice = (north, tags, post) => [
  [ROAD, [0, north], [5, north], [6, north]],
  [tags, [6, north], [10, north, post], [20, north, post], [24, north]],
  [ROAD, [24, north], [25, north], [30, north]],
  [ROAD, [5, north], [5, north + 15], [25, north + 15], [25, north]],
];
const NORTH = { ferries: 0, tolls: 20, unpaved: 40, gravelOnly: 60, borders: 80 };
/** 20 km eastwards in half circles of `bendKm` each, left and right in turn. */
function serpentine(north, bendKm) {
  const radius = bendKm / Math.PI;
  return range(1201).map(step => {
    const km = step / 60;
    const bend = Math.floor(km / bendKm);
    const angle = km / radius - bend * Math.PI;
    return [radius * (2 * bend + 1 - Math.cos(angle)), north + radius * Math.sin(km / radius)];
  });
}
const WINDING = {
  'no bends': [
    [0, -140],
    [20, -140],
  ],
  'long curves': serpentine(-150, 4),
  hairpins: serpentine(-160, 0.25),
};
const WAYS = [
  ...Object.values(WINDING).map(points => [ROAD, ...points]),
  ...choice(NORTH.ferries, { route: 'ferry', motor_vehicle: 'yes', duration: '00:15' }),
  ...choice(NORTH.tolls, { ...ROAD, toll: 'yes' }),
  ...choice(NORTH.unpaved, { ...ROAD, surface: 'gravel' }),
  ...choice(NORTH.gravelOnly, { ...ROAD, surface: 'gravel' }).slice(0, 3),
  ...choice(NORTH.borders, ROAD, POST).slice(0, 3),
  [ROAD, [5, 80], [5, 230], [25, 230], [25, 80]],
  [
    { highway: 'trunk', ref: 'RN5' },
    [0, -60],
    [4, -60, BOOTH],
    [4.1, -60, BOOTH],
    [7, -60, GANTRY],
    [10, -60],
  ],
  [{ highway: 'service' }, [8, -60.02], [9, -60.02, BOOTH]],
  [{ highway: 'secondary', ref: 'RP1' }, [10, -60], [15, -60]],
  [{ highway: 'secondary', ref: 'RP1', surface: 'sett' }, [15, -60], [20, -60]],
  [{ highway: 'primary', surface: 'compacted' }, [20, -60], [25, -60]],
  [{ highway: 'track' }, [25, -60], [30, -60]],
  ...choice(-100, { ...ROAD, tunnel: 'yes' }).slice(0, 3),
];

/** The toy's tile: a plain at 100 m, with a ridge of 900 m from north to south at km 13 to 17. */
const RIDGE = {
  z: 8,
  x: 83,
  y: 155,
  body: encodeTerrarium(
    new Int16Array(256 * 256).map((_, pixel) => (Math.abs((pixel % 256) - 81) <= 4 ? 900 : 100)),
  ),
};

const dir = tempDir('toy-map');
const env = { MAP_DATA_DIR: dir.path, MAP_TERRAIN: path.join(dir.path, 'terrain.mbtiles') };
let api;
let traveller;
let graphDir;

beforeAll(async () => {
  const extract = path.join(dir.path, 'toy.osm.pbf');
  writeFileSync(extract, toyExtract(WAYS));
  writeMbtiles(env.MAP_TERRAIN, {}, [RIDGE, { ...RIDGE, y: 156 }]);
  await buildMapData({ extract, dataDir: dir.path, roads: 'osm' });
  ({ graphDir } = new MapData(env));
  api = await startApi({ env });
  traveller = await api.signIn();
});
afterAll(async () => {
  await api.stop();
  dir.remove();
});

const across = (north, east = 30) => ({ from: toyPoint(0, north), to: toyPoint(east, north) });
const UNAVAILABLE = { status: 503, body: { code: 'unavailable' } };

describe.each(['car', 'motorcycle'])('what a %s avoids', vehicle => {
  const km = async (north, avoid) =>
    (await askLegs(traveller, [across(north)], { vehicle, avoid }))[0].distanceKm;

  it.each([
    ['ferries', 60],
    ['tolls', 60],
    ['unpaved', 60],
    ['borders', 330],
  ])('goes round %s only when asked', async (thing, longWayKm) => {
    expect(await km(NORTH[thing], [])).toBeCloseTo(30, -1);
    expect(await km(NORTH[thing], [thing])).toBeCloseTo(longWayKm, -1);
  });

  it('takes gravel where there is no other way', async () => {
    expect(await km(NORTH.gravelOnly, ['unpaved'])).toBeCloseTo(30, -1);
  });
});

// At the limit each takes 15 minutes. Over 2 km, the straight line is 90% of the curves' length and
// 64% of the hairpins', which the rule in docs/routing.md turns into 1.4 and 2.45 times as long.
it.each([
  ['no bends', 15],
  ['long curves', 21],
  ['hairpins', 37],
])('drives 20 km with %s in %i minutes', async (shape, minutes) => {
  const points = WINDING[shape];
  const leg = await askLeg(traveller, toyPoint(...points[0]), toyPoint(...points.at(-1)));
  expect(leg.distanceKm).toBeCloseTo(20, 0);
  expect(leg.durationMin).toBe(minutes);
});

describe('what a leg knows', () => {
  const legOn = async (north, options) => (await askLegs(traveller, [across(north)], options))[0];
  const roadsOf = leg =>
    leg.spans.map(({ toKm, ref, surface }) => [Math.round(toKm), ref, surface]);
  const topOf = leg => Math.max(...leg.heights.map(([, metres]) => metres));

  it('tells paved from unpaved, and from not mapped', async () => {
    expect(roadsOf(await legOn(-60))).toEqual([
      [10, 'RN 5', 'paved'],
      [15, 'RP 1', 'unknown'],
      [20, 'RP 1', 'paved'],
      [30, null, 'unpaved'],
    ]);
  });

  it('knows as much of a leg that is held to points on the way', async () => {
    const via = [2, 10, 17].map(east => toyPoint(east, -60.01));
    const [held] = await askLegs(traveller, [{ ...across(-60), via }]);
    expect(roadsOf(held)).toEqual(roadsOf(await legOn(-60)));
  });

  it('knows a leg that lies within one edge', async () => {
    const { spans } = await askLeg(traveller, toyPoint(21, -60), toyPoint(24, -60));
    expect(spans).toMatchObject([{ surface: 'unpaved' }]);
    expect(spans[0].minutes).toBeGreaterThan(1);
  });

  it.each([
    ['car', '900'],
    ['motorcycle', '400'],
  ])("prices a %s's tolls, and leaves out the booth beside the road", async (vehicle, amount) => {
    const { marks } = await legOn(-60, { vehicle });
    expect(marks.filter(mark => mark.kind === 'toll')).toMatchObject([
      { price: { amount, currency: 'ARS' } },
      { name: 'Pórtico 2', price: null },
    ]);
  });

  it('climbs a ridge, but not in a tunnel', async () => {
    expect([topOf(await legOn(-60)), topOf(await legOn(-100))]).toEqual([900, 100]);
  });

  it('names the build that /health names', async () => {
    const { build } = await legOn(-60);
    expect(build).toMatch(/\w/);
    expect((await api.get('/health')).body.build).toBe(build);
    expect(new MapData({ MAP_DATA_DIR: dir.path }).build).not.toBe(build);
  });
});

describe('a pin off the road', () => {
  it('says how far', async () => {
    const { offRoadKm } = await askLeg(traveller, toyPoint(0, 0), toyPoint(30, -12));
    expect(offRoadKm).toEqual({ from: 0, to: expect.closeTo(12, 1) });
  });

  it('has no road when the gaps are longer than the road', async () => {
    expect(await askLeg(traveller, toyPoint(0, -16), toyPoint(30, -16))).toMatchObject({
      state: 'noRoad',
    });
  });

  it('keeps a short road when the gaps are under 1 km', async () => {
    const { distanceKm } = await askLeg(traveller, toyPoint(1, -0.8), toyPoint(2, -0.8));
    expect(distanceKm).toBeCloseTo(1, 1);
  });

  it('has no road to a road that is not connected', async () => {
    expect(await askLeg(traveller, toyPoint(0, 0), toyPoint(0, NORTH.unpaved))).toMatchObject({
      state: 'noRoad',
    });
  });

  it('is reached by land, unless it lies on the line of a ferry', async () => {
    expect(partsOf(await askLeg(traveller, toyPoint(0, 0), toyPoint(9, -3)))).toBe('AR');
    expect(partsOf(await askLeg(traveller, toyPoint(0, 0), toyPoint(9, -0.2)))).toBe(
      'AR, AR ferry',
    );
  });
});

it('does not take a lost graph for a lack of roads', async () => {
  renameSync(graphDir, `${graphDir}.away`);
  onTestFinished(() => renameSync(`${graphDir}.away`, graphDir));
  expect(
    await traveller.post('/routes/legs', { vehicle: 'car', pairs: [across(900)] }),
  ).toMatchObject(UNAVAILABLE);
});

describe('a Valhalla server at VALHALLA_URL', () => {
  const ACTIONS = { '/fleet/route': 'route', '/fleet/trace_attributes': 'traceAttributes' };
  let remoteApi;
  let remote;
  let actor;
  let fault;

  // The package has no HTTP server, so this puts the real engine behind that server's protocol.
  const valhalla = createServer(async (request, response) => {
    const query = await json(request);
    if (fault) {
      fault(response);
    } else if (request.url in ACTIONS) {
      await actor[ACTIONS[request.url]](query).then(
        answer => response.end(JSON.stringify(answer)),
        ({ code, message, httpCode }) =>
          response.writeHead(httpCode).end(JSON.stringify({ error_code: code, error: message })),
      );
    } else {
      response.writeHead(404).end();
    }
  });

  beforeAll(async () => {
    const config = routerConfig(graphDir);
    config.service_limits.trace = defaults.service_limits.trace;
    actor = new Actor(config);
    const VALHALLA_URL = `http://127.0.0.1:${await listen(valhalla, 0)}/fleet/`;
    remoteApi = await startApi({ env: { ...env, VALHALLA_URL } });
    remote = await remoteApi.signIn();
  });
  afterAll(async () => {
    await remoteApi.stop();
    valhalla.close();
  });

  it('gives the same legs as the engine in process', async () => {
    const pairs = [...Object.values(NORTH), 500].map(north => across(north));
    expect(await askLegs(remote, pairs)).toEqual(await askLegs(traveller, pairs));
  });

  it('knows the roads of a leg longer than that server traces at once', async () => {
    const ask = user => askLegs(user, [across(NORTH.borders)], { avoid: ['borders'] });
    const [[far], [near]] = [await ask(remote), await ask(traveller)];
    expect(far.spans).toMatchObject([{ toKm: near.distanceKm, surface: 'paved' }]);
    expect(Math.abs(far.durationMin - near.durationMin)).toBeLessThanOrEqual(1);
  });

  it.each([
    ['hangs up', 26, response => response.destroy()],
    [
      'is behind a failing proxy',
      27,
      response => response.writeHead(502).end('<h1>Bad gateway</h1>'),
    ],
    ['reports a fault', 28, response => response.writeHead(400).end('{"error_code":499}')],
    ['answers something else', 29, response => response.end('{"trip":{"legs":[]}}')],
  ])('is unavailable while it %s, and works again afterwards', async (_, east, failure) => {
    const pairs = [across(NORTH.tolls, east)];
    fault = failure;
    const refused = await remote.post('/routes/legs', { vehicle: 'car', pairs });
    fault = undefined;
    expect(refused).toMatchObject(UNAVAILABLE);
    expect((await askLegs(remote, pairs))[0].distanceKm).toBeCloseTo(east, 0);
  });
});
