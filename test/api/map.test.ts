import { once } from 'node:events';
import http from 'node:http';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { gunzipSync, gzipSync } from 'node:zlib';
import { writeMbtiles } from '@sulear/backend/map/mbtiles.ts';
import { MAP_FONTS, PLACES_TO_SAVE } from '@sulear/core/contract';
import { eachTile, encodePolyline, tileRangesOf } from '@sulear/core/geo';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startApi } from '../support/api.ts';
import { tempDir } from '../support/temp-dir.ts';

const ORIGIN = 'https://app.example.com';
const STORED = { bbox: [-72, -35, -67, -31], minZoom: 2, maxZoom: 9 };
const SANTIAGO = '/map/tiles/9/155/306.pbf';
const dir = tempDir('map');
let api, user;

const pathOf = ({ z, x, y }) => `/map/tiles/${z}/${x}/${y}.pbf`;

beforeAll(async () => {
  const file = path.join(dir.path, 'map.mbtiles');
  const tiles = eachTile(tileRangesOf(STORED)).map(tile => ({
    ...tile,
    body: gzipSync(pathOf(tile).padEnd(tile.x * 3 + tile.y), { level: 0 }),
  }));
  // As files come: with no credit, and with the zooms of the file that they were cut from.
  writeMbtiles(file, { minzoom: '0', maxzoom: '14' }, tiles);
  api = await startApi({ env: { MAP_TILES: file, MAP_TERRAIN: '', CORS_ORIGINS: ORIGIN } });
  user = await api.signIn();
});
afterAll(async () => {
  await api.stop();
  dir.remove();
});

async function bytesSent(paths) {
  let bytes = 0;
  for (const path of paths) {
    const { status, headers } = await api.get(path);
    expect([200, 204]).toContain(status);
    bytes += Number(headers.get('content-length'));
  }
  return bytes;
}

test('a style can name its tiles by a build, and they are the same tiles', async () => {
  const { body } = await api.get('/map/style.json?build=a1');
  const path = pathOf({ z: 0, x: 0, y: 0 });
  const url = body.sources.openmaptiles.tiles[0].replace('{z}/{x}/{y}', '0/0/0');
  expect(url).toBe(`${api.url}${path}?build=a1`);
  expect(await (await fetch(url)).bytes()).toEqual(await (await fetch(api.url + path)).bytes());
  expect((await api.get('/map/style.json?build=a%26b')).status).toBe(400);
});

test('the style points at this server, with the true zooms and the credit', async () => {
  const { body } = await api.get('/map/style.json');
  expect(body.glyphs).toBe(`${api.url}/map/glyphs/{fontstack}/{range}.pbf`);
  expect(body.sprite).toBe(`${api.url}/map/sprites/sprite`);
  expect(body.sources.openmaptiles).toMatchObject({
    tiles: [`${api.url}/map/tiles/{z}/{x}/{y}.pbf`],
    minzoom: 2,
    maxzoom: 9,
    attribution: expect.stringContaining('© OpenStreetMap'),
  });
});

test('a tile goes out as stored, may be used when stale, and is not sent twice', async () => {
  const tile = await fetch(api.url + SANTIAGO, { headers: { origin: ORIGIN } });
  expect((await tile.text()).trim()).toBe(SANTIAGO);
  expect(Object.fromEntries(tile.headers)).toMatchObject({
    'access-control-allow-origin': ORIGIN,
    'cache-control': 'public, max-age=86400',
    'content-encoding': 'gzip',
  });
  const again = { headers: { 'if-none-match': tile.headers.get('etag') } };
  expect((await fetch(api.url + SANTIAGO, again)).status).toBe(304);
  expect((await fetch(`${api.url}/map/tiles/9/156/306.pbf`, again)).status).toBe(200);
});

describe('gzip', () => {
  const FILES = ['/map/style.json', '/map/glyphs/Geist%20Bold/0-255.pbf', SANTIAGO];

  /** Unlike `fetch`, it adds no header and decodes nothing. */
  async function get(path, encodings, more = {}) {
    const headers = {
      authorization: `Bearer ${user.token}`,
      ...more,
      ...(encodings && { 'accept-encoding': encodings }),
    };
    const [answer] = await once(http.get(api.url + path, { headers }), 'response');
    return { ...answer.headers, status: answer.statusCode, body: await buffer(answer) };
  }

  test.each([...FILES, '/posts'])('is sent for %s only when asked for', async path => {
    await user.post('/posts', { kind: 'tip', title: 'Vento', body: 'Muito. '.repeat(300) });
    const plain = await get(path);
    for (const encodings of [undefined, 'identity', 'br', 'gzip;q=0', 'gzip;q=0, *']) {
      const answer = await get(path, encodings);
      expect(answer['content-encoding'], encodings).toBeUndefined();
      expect(answer.body.equals(plain.body)).toBe(true);
    }
    // As Android, iOS and a client with no preference ask.
    for (const encodings of ['gzip', 'gzip, deflate, br', '*']) {
      const answer = await get(path, encodings);
      expect(answer['content-encoding'], encodings).toBe('gzip');
      expect(gunzipSync(answer.body).equals(plain.body)).toBe(true);
    }
  });

  test.each(FILES)('and plain %s are kept apart by caches', async path => {
    const [plain, zipped] = [await get(path), await get(path, 'gzip')];
    const again = (encodings, { etag }) => get(path, encodings, { 'if-none-match': etag });
    const answers = [plain, zipped, await again(undefined, zipped), await again(undefined, plain)];
    expect(answers.map(({ status }) => status)).toEqual([200, 200, 200, 304]);
    expect(new Set(answers.map(({ vary }) => vary))).toEqual(new Set(['Origin, Accept-Encoding']));
  });
});

test.each([
  ['tiles/9/0/0.pbf', 204],
  ['tiles/15/1/1.pbf', 204],
  ['tiles/9/512/0.pbf', 400],
  ['tiles/23/0/0.pbf', 400],
  ['tiles/9/-1/0.pbf', 400],
  ['tiles/1.5/0/0.pbf', 400],
  ['tiles/z/x/y.pbf', 400],
  ['glyphs/Geist Bold/20480-20735.pbf', 200],
  ['glyphs/Geist Bold/1-256.pbf', 400],
  ['glyphs/Arial/0-255.pbf', 400],
  ['sprites/other.png', 404],
])('/map/%s answers %i', async (path, status) => {
  expect((await api.get(`/map/${path}`)).status).toBe(status);
});

describe('POST /map/size', () => {
  const west = { bbox: [-74, -34, -69, -32], minZoom: 0, maxZoom: 14 };
  const east = { bbox: [-70.5, -33, -68, -29], minZoom: 7, maxZoom: 12 };
  const sizeOf = async request => (await user.post('/map/size', request)).body;
  const pathsOf = box =>
    new Set(eachTile(tileRangesOf(box).filter(({ zoom }) => zoom >= 2 && zoom <= 9)).map(pathOf));
  const download = async paths => ({ tiles: paths.size, bytes: await bytesSent(paths) });

  test('equals what a download of overlapping boxes fetches', async () => {
    expect(await sizeOf({ boxes: [west, east, west] })).toMatchObject(
      await download(pathsOf(west).union(pathsOf(east))),
    );
  });

  test('leaves out what is saved', async () => {
    expect(await sizeOf({ boxes: [west], saved: [east] })).toMatchObject(
      await download(pathsOf(west).difference(pathsOf(east))),
    );
  });

  test('gives the bytes of the style, the sprites and every glyph range', async () => {
    const glyphs = Object.values(MAP_FONTS).flatMap(font =>
      Array.from(
        { length: 256 },
        (_, at) => `/map/glyphs/${font}/${at * 256}-${at * 256 + 255}.pbf`,
      ),
    );
    const sprites = ['.json', '.png', '@2x.json', '@2x.png'].map(
      end => `/map/sprites/sprite${end}`,
    );
    const styleBytes = await bytesSent(['/map/style.json', ...sprites, ...glyphs]);
    expect(await sizeOf({ boxes: [] })).toMatchObject({ tiles: 0, bytes: 0, styleBytes });
    expect(styleBytes).toBeGreaterThan(100_000);
    expect(styleBytes).toBeLessThan(300_000);
  });

  test.each([
    ['a reversed box', [{ ...west, bbox: [-69, -34, -74, -32] }]],
    ['reversed zooms', [{ ...west, minZoom: 9, maxZoom: 8 }]],
    ['latitude 91', [{ ...west, bbox: [-74, -34, -69, 91] }]],
    ['too many boxes', Array(5001).fill(west)],
  ])('refuses %s', async (_, boxes) => {
    expect(await sizeOf({ boxes })).toMatchObject({ code: 'invalid_request' });
  });

  test('refuses too large an area', async () => {
    const boxes = Array(20).fill({ ...west, bbox: [-180, -90, 180, 90] });
    expect(await sizeOf({ boxes })).toMatchObject({ code: 'too_large' });
  });

  test('weighs the places along a road, which come gzipped', async () => {
    const polyline = encodePolyline([
      [-58.4, -34.6],
      [-68.8, -32.9],
      [-70.7, -33.4],
    ]);
    const answers = await Promise.all(
      PLACES_TO_SAVE.map(wanted => user.post('/places/along', { ...wanted, polyline })),
    );
    const sent = answers.reduce((sum, { body }) => sum + gzipSync(JSON.stringify(body)).length, 0);
    const { placeBytes } = await sizeOf({ boxes: [], roads: [polyline] });

    expect(answers.map(({ headers }) => new Headers(headers).get('content-encoding'))).toEqual([
      'gzip',
      'gzip',
    ]);
    expect(placeBytes / sent).toBeCloseTo(1, 0);
  });

  test('refuses too much road', async () => {
    const roads = Array(10).fill(
      encodePolyline([
        [-70, 10],
        [-70, -55],
      ]),
    );
    expect(await sizeOf({ boxes: [], roads })).toMatchObject({ code: 'too_large' });
  });

  test('needs a session', async () => {
    expect((await api.post('/map/size', { boxes: [] })).status).toBe(401);
  });
});
