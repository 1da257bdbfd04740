import { cpSync, mkdirSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildMapData } from '@sulear/backend/map-build/build-map-data.ts';
import { graphArchive } from '@sulear/backend/map-data/graph-archive.ts';
import { MapData } from '@sulear/backend/map-data/map-data.ts';
import { LocalValhalla } from '@sulear/backend/routes/engine/local-valhalla.ts';
import { routeQuery } from '@sulear/backend/routes/engine/route-query.ts';
import { extract as untar, list } from 'tar';
import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { startApi } from '../support/api.ts';
import { cityPoint, crowdedTileMap } from '../support/city.ts';
import { askLegs, errorOf } from '../support/legs.ts';
import { tempDir } from '../support/temp-dir.ts';
import { toyExtract, toyPoint } from '../support/toy-extract.ts';
import { workerPid } from '../support/worker-pid.ts';

describe('a graph tile of over 40 MB', () => {
  let env;
  beforeAll(async () => void (env = await crowdedTileMap()));

  it('is routed through, street by street', async () => {
    const sizes = [];
    const file = graphArchive(new MapData(env).graphDir);
    await list({ file, onReadEntry: entry => sizes.push(entry.size) });
    expect(Math.max(...sizes)).toBeGreaterThan(40 * 2 ** 20);

    const api = await startApi({ env });
    onTestFinished(() => api.stop());
    const legs = await askLegs(await api.signIn(), [
      { from: cityPoint(5, 5), to: cityPoint(14, 14) },
      { from: cityPoint(22, 1), to: cityPoint(1, 27) },
      { from: cityPoint(10, 10), to: cityPoint(10, 11) },
    ]);
    // A driver goes a little out of the way for an avenue.
    for (const [index, blocksKm] of [9 + 9, 21 + 26, 1].entries()) {
      expect(errorOf(legs[index].distanceKm, blocksKm)).toBeLessThan(0.15);
    }
  });
});

describe('a graph that is not as it was built', () => {
  const dir = tempDir('graph');
  const [extract, whole, dataDir] = ['road.osm.pbf', 'whole', 'map'].map(name =>
    path.join(dir.path, name),
  );
  const env = { MAP_DATA_DIR: dataDir };
  const graphDir = () => new MapData(env).graphDir;
  const build = () => buildMapData({ extract, dataDir, roads: 'osm' });
  const along = km => ({ from: toyPoint(0, 0), to: toyPoint(km, 0) });
  const QUERY = routeQuery({ ...along(10), vehicle: 'car', avoid: [] });
  const A_ROAD = { shape: expect.any(String) };

  const DAMAGE = {
    'is removed': file => rmSync(file),
    'is emptied': file => truncateSync(file),
    'is cut off inside a block': file => truncateSync(file, 1500),
    'is cut off after its index': file => truncateSync(file, 1024),
    'has zeros in a tile': file => writeFileSync(file, readFileSync(file).fill(0, 1536, 2048)),
  };

  beforeAll(async () => {
    writeFileSync(extract, toyExtract([[{ highway: 'primary' }, [0, 0], [10, 0]]]));
    await buildMapData({ extract, dataDir: whole, roads: 'osm' });
  });
  beforeEach(() => {
    rmSync(dataDir, { recursive: true, force: true });
    cpSync(whole, dataDir, { recursive: true, preserveTimestamps: true });
  });
  afterAll(dir.remove);

  it.each(Object.entries(DAMAGE))('is a fault when it %s, until build-map', async (_, damage) => {
    const running = await LocalValhalla.open(graphDir());
    damage(graphArchive(graphDir()));
    await expect(running.route(QUERY)).rejects.toThrow('tiles.tar');
    await expect(LocalValhalla.open(graphDir())).rejects.toThrow(/^MAP_DATA_DIR: .*build-map/);

    await build();
    expect(await (await LocalValhalla.open(graphDir())).route(QUERY)).toMatchObject(A_ROAD);
    await expect(running.route(QUERY), 'it still maps the old file').rejects.toThrow('changed');
  });

  it('makes a running API ask phones to try again, and a starting one say why not', async () => {
    const api = await startApi({ env });
    onTestFinished(() => api.stop());
    const traveller = await api.signIn();
    const ask = km => traveller.post('/routes/legs', { vehicle: 'car', pairs: [along(km)] });
    expect((await ask(10)).body.legs).toMatchObject([{ state: 'ok' }]);

    DAMAGE['is cut off after its index'](graphArchive(graphDir()));
    expect(await ask(9)).toMatchObject({ status: 503, body: { code: 'unavailable' } });
    await expect.poll(api.logs).toContain('GRAPH_CHANGED');
    await expect(startApi({ env })).rejects.toThrow(/is cut off or damaged.*sulear build-map$/m);
  });

  it('makes an API unhealthy for as long as it keeps its worker from starting again', async () => {
    const api = await startApi({ env });
    onTestFinished(() => api.stop());
    const traveller = await api.signIn();

    DAMAGE['is emptied'](graphArchive(graphDir()));
    process.kill(workerPid(api.pid), 'SIGKILL');
    await expect.poll(async () => (await api.get('/health')).status).toBe(503);
    expect(await api.get('/health')).toMatchObject({ status: 503, body: { code: 'unavailable' } });

    await build();
    await expect.poll(async () => (await api.get('/health')).status).toBe(200);
    expect(await askLegs(traveller, [along(10)])).toMatchObject([{ state: 'ok' }]);
  });

  it('asks for build-map when 1.0.0 made it, unless another server routes', async () => {
    const manifest = path.join(dataDir, 'current.json');
    const packed = graphDir();
    const loose = packed.replace(/-v\d+$/, '-v2');
    mkdirSync(loose);
    await untar({ file: graphArchive(packed), cwd: loose });
    rmSync(packed, { recursive: true });
    writeFileSync(
      manifest,
      readFileSync(manifest, 'utf8').replace(path.basename(packed), path.basename(loose)),
    );
    await expect(LocalValhalla.open(loose)).rejects.toThrow(/earlier version.*sulear build-map$/);

    const api = await startApi({ env: { ...env, VALHALLA_URL: 'http://valhalla.invalid' } });
    onTestFinished(() => api.stop());
    expect((await api.get('/health')).status).toBe(200);

    await build();
    expect(await (await LocalValhalla.open(graphDir())).route(QUERY)).toMatchObject(A_ROAD);
  });
});
