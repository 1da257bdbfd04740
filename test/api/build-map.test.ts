import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { getPriority } from 'node:os';
import path from 'node:path';
import { buildMapData } from '@sulear/backend/map-build/build-map-data.ts';
import { MapData } from '@sulear/backend/map-data/map-data.ts';
import { once } from 'es-toolkit';
import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { listen } from '../../dev/stack/ports.ts';
import { startProgram } from '../../dev/stack/program.ts';
import { startApi } from '../support/api.ts';
import { backendCommand } from '../support/backend.ts';
import { askLeg, errorOf, partsOf } from '../support/legs.ts';
import { hasShared, sharedPath } from '../support/shared.ts';
import { tempDir } from '../support/temp-dir.ts';
import { toyExtract, toyPoint } from '../support/toy-extract.ts';

const roadOf = km => toyExtract([[{ highway: 'primary' }, [0, 0], [km, 0]]]);
const EXTRACT = roadOf(10);
const BUILDS_ALL = [
  'Building the place index',
  'Building the road facts',
  'Building the routing graph',
  'Building the road cells',
];

let dataDir;
let origin;
const published = () => new MapData({ MAP_DATA_DIR: dataDir });
const named = prefix => readdirSync(dataDir).filter(name => name.startsWith(prefix));

function save(name, bytes) {
  writeFileSync(path.join(dataDir, name), bytes);
  return path.join(dataDir, name);
}

async function build(extract) {
  const steps = [];
  await buildMapData({ extract, dataDir, roads: 'osm', onProgress: step => steps.push(step) });
  return steps.filter(step => step.startsWith('Building'));
}

const first = tempDir('first build');
const buildFirst = once(() =>
  buildMapData({ extract: save('old.osm.pbf', EXTRACT), dataDir: first.path, roads: 'osm' }),
);

/** Fills the folder as a build of EXTRACT would. */
async function withGoodData() {
  await buildFirst();
  cpSync(first.path, dataDir, { recursive: true });
  return published();
}

const command = (extract, options, ...flags) =>
  startProgram(
    'build-map',
    backendCommand('cli', 'build-map', extract, '--data-dir', dataDir, ...flags),
    options,
  );

const statuses = [];
const server = createServer((request, response) => {
  const answers = {
    '/roads': () =>
      request.headers['if-none-match'] === '"1"'
        ? response.writeHead(304).end()
        : response.writeHead(200, { etag: '"1"' }).end(EXTRACT),
    '/latest': () => response.writeHead(302, { location: '/roads' }).end(),
    '/andorra': () => response.end(readFileSync(sharedPath('geo/andorra.osm.pbf'))),
    '/login': () => response.end('<html>Welcome to the hotel</html>'),
    '/short': () => response.end(EXTRACT.subarray(0, -9)),
    '/dropped': () =>
      response
        .writeHead(200, { 'content-length': EXTRACT.length })
        .write(EXTRACT.subarray(0, 50), () => response.socket.end()),
  };
  (answers[request.url] ?? (() => response.writeHead(404).end()))();
  statuses.push(response.statusCode);
});

beforeAll(async () => {
  origin = `http://127.0.0.1:${await listen(server, 0)}`;
});
afterAll(() => server.close());
afterAll(first.remove);
beforeEach(() => {
  const dir = tempDir('map data');
  dataDir = dir.path;
  statuses.length = 0;
  return dir.remove;
});

it('says so when the data folder is a file', async () => {
  const extract = save('roads.osm.pbf', EXTRACT);
  await expect(buildMapData({ extract, dataDir: extract, roads: 'osm' })).rejects.toThrow(
    /^Could not make the folder .*roads/,
  );
});

it('tells the operator what to do when there is no map data', () => {
  expect(published).toThrow(/^MAP_DATA_DIR: .* holds no map data\. Run the build-map command/);
});

it('builds only what is missing, whatever the file is called', async () => {
  expect(await build(save('roads.osm.pbf', EXTRACT))).toEqual(BUILDS_ALL);
  const copy = save('roads (1)', EXTRACT);
  expect(await build(copy)).toEqual([]);
  rmSync(published().placesFile);
  expect(published).toThrow(/places-.* is missing/);
  expect(await build(copy)).toEqual(['Building the place index']);
});

it('builds once when asked twice at the same time', async () => {
  const extract = save('roads', EXTRACT);
  expect((await Promise.all([build(extract), build(extract)])).flat()).toEqual(BUILDS_ALL);
});

it("keeps the build that a running API reads, and the operator's own files", async () => {
  await withGoodData();
  const graphs = [];
  for (const km of [10, 20, 30, 30]) {
    await build(save('tiles-of-mine.pbf', roadOf(km)));
    graphs.push(path.basename(published().graphDir));
  }
  expect(named('graph-').sort()).toEqual([graphs[1], graphs[2]].sort());
  expect(named('tiles-')).toEqual(['tiles-of-mine.pbf']);
});

it('downloads a URL again only if it has changed', async () => {
  expect(await build(`${origin}/latest`)).toEqual(BUILDS_ALL);
  expect(await build(`${origin}/latest`)).toEqual([]);
  expect(statuses).toEqual([302, 200, 302, 304]);
});

it('names what is wrong with a bad extract, and keeps the good data', async () => {
  const good = await withGoodData();
  const damaged = Buffer.from(EXTRACT).fill(7, EXTRACT.length - 20);
  for (const [extract, message] of [
    [path.join(dataDir, 'absent.osm.pbf'), /There is no file at .*absent/],
    [dataDir, /There is no file at/],
    [save('empty.osm.pbf', ''), /is not an OpenStreetMap extract/],
    [save('roads.osm', '<?xml version="1.0"?><osm/>'), /is not an OpenStreetMap extract/],
    [save('half.osm.pbf', EXTRACT.subarray(0, -9)), /is cut off or damaged/],
    [save('damaged.osm.pbf', damaged), /Could not build the place index/],
    [
      save('roadless.osm.pbf', toyExtract([], [[0, 0, { place: 'town', name: 'Sola' }]])),
      /no roads/,
    ],
    [`${origin}/absent`, /absent answered 404 Not Found/],
    [`${origin}/login`, /login is not an OpenStreetMap extract/],
    [`${origin}/short`, /short is cut off or damaged/],
    [`${origin}/dropped`, /dropped was cut off/],
  ]) {
    await expect.soft(build(extract), extract).rejects.toThrow(message);
    expect(published()).toEqual(good);
    expect(named('.building-')).toEqual([]);
  }
});

it('keeps the good data when the command is killed, and tidies up at the next run', async () => {
  const good = await withGoodData();
  const extract = save('new.osm.pbf', roadOf(20));

  const killed = command(extract, { onLine: line => line === BUILDS_ALL.at(-1) && killed.kill() });
  expect(await killed.exited).toBeNull();
  expect(published()).toEqual(good);
  expect(named('.building-')).toHaveLength(1);

  expect(await command(extract).exited).toBe(0);
  expect(published().graphDir).not.toBe(good.graphDir);
  expect(named('.building-')).toEqual([]);
});

it('leaves a server that routes and searches when it is killed during the tiles', async () => {
  const inUse = await withGoodData();
  const extract = save('new.osm.pbf', toyExtract([[{ highway: 'primary' }, [0, 0], [12, 16]]]));
  let priority;
  function onLine(line) {
    priority ??= getPriority(killed.pid);
    return line.endsWith('drawing the sea') && killed.kill();
  }
  const killed = command(extract, { onLine }, '--tiles');
  expect(await killed.exited).toBeNull();
  expect(priority, 'a running API comes first').toBe(19);
  expect(killed.logs()).toMatch(/finding places.*\(8 of 8\).*Roads and places are ready/s);

  const api = await startApi({ env: { MAP_DATA_DIR: dataDir } });
  onTestFinished(() => api.stop());
  const traveller = await api.signIn();
  const { distanceKm } = await askLeg(traveller, toyPoint(0, 0), toyPoint(12, 16));
  expect(distanceKm).toBeCloseTo(20, 0);
  expect((await traveller.get('/places/search', { q: 'mendoza' })).body[0].name).toBe('Mendoza');
  for (const [file, status] of [
    ['style.json', 200],
    ['tiles/0/0/0.pbf', 204],
  ]) {
    const blank = await fetch(`${api.url}/map/${file}`);
    expect([blank.status, blank.headers.get('cache-control')]).toEqual([status, 'no-store']);
  }
  expect((await api.get('/health')).body).toMatchObject({ status: 'ok', tileBuild: null });
  expect((await traveller.post('/map/size', { boxes: [] })).status).toBe(503);

  const resumed = command(extract, {}, '--tiles');
  expect(await resumed.exited).toBe(0);
  expect(resumed.logs().match(/^Building.*/gm)).toEqual(['Building the map tiles']);
  expect(published().tilesFile).toMatch(/tiles-.*mbtiles$/);
  expect(named('graph-'), 'an API may run since before both').toContain(
    path.basename(inUse.graphDir),
  );
});

it('says how to get a missing tilemaker before it downloads or builds anything', async () => {
  const failed = command(`${origin}/roads`, { env: { PATH: dataDir } }, '--tiles');
  expect(await failed.exited).toBe(1);
  expect(failed.logs()).toContain('apt install tilemaker');
  expect([statuses, readdirSync(dataDir)]).toEqual([[], []]);
});

it('ends the command with a message and no stack trace', async () => {
  const failed = command(`${origin}/absent`);
  expect(await failed.exited).toBe(1);
  expect(failed.logs()).toMatch(/absent answered 404 Not Found\.$/);
});

describe.skipIf(!hasShared)('an untouched extract of Andorra', () => {
  it('builds from a URL the same as from a file, and the API routes on it', async () => {
    expect(await command(`${origin}/andorra`).exited).toBe(0);
    expect(await build(sharedPath('geo/andorra.osm.pbf'))).toEqual([]);

    const api = await startApi({ env: { MAP_DATA_DIR: dataDir } });
    onTestFinished(() => api.stop());
    const toSoldeu = await askLeg(
      await api.signIn(),
      { lat: 42.5078, lon: 1.5211 },
      { lat: 42.5769, lon: 1.6677 },
    );
    expect(partsOf(toSoldeu)).toBe('AD');
    expect(errorOf(toSoldeu.distanceKm, 19)).toBeLessThan(0.1);
    expect(toSoldeu.fuelAtKm.length).toBeGreaterThan(1);
  });
});
