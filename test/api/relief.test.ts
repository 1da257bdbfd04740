import { decodeTerrarium } from '@sulear/backend/map/terrarium.ts';
import { eachTile, tileRangesOf } from '@sulear/core/geo';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startApi } from '../support/api.ts';

let api;

beforeAll(async () => {
  api = await startApi();
});
afterAll(() => api.stop());

async function fetchTile({ z, x, y }) {
  return (await fetch(`${api.url}/map/terrain/${z}/${x}/${y}.png`)).bytes();
}

test('the style shades the Andes, and the open sea is flat', async () => {
  const { sources, layers } = (await api.get('/map/style.json')).body;
  expect(sources[layers.find(layer => layer.type === 'hillshade').source]).toMatchObject({
    encoding: 'terrarium',
    tiles: [`${api.url}/map/terrain/{z}/{x}/{y}.png`],
  });
  expect(Math.max(...decodeTerrarium(await fetchTile({ z: 6, x: 19, y: 36 })))).toBeGreaterThan(
    4500,
  );
  expect(new Set(decodeTerrarium(await fetchTile({ z: 6, x: 5, y: 36 })))).toEqual(new Set([0]));
});

test('a download counts the relief that MapLibre saves, one zoom deeper than the box', async () => {
  const box = { bbox: [-90, -34, -68, -30], minZoom: 4, maxZoom: 5 };
  const tilesOf = zooms => [...eachTile(tileRangesOf({ ...box, ...zooms }))];
  const sizes = await Promise.all([
    ...tilesOf({ minZoom: 5, maxZoom: 6 }).map(async tile => (await fetchTile(tile)).length),
    ...tilesOf().map(async ({ z, x, y }) => {
      const { headers } = await api.get(`/map/tiles/${z}/${x}/${y}.pbf`);
      return Number(headers.get('content-length'));
    }),
  ]);
  const { body } = await (await api.signIn()).post('/map/size', { boxes: [box] });
  expect(body).toMatchObject({
    tiles: sizes.length,
    bytes: sizes.reduce((sum, size) => sum + size),
  });
});

test.each([
  ['/no/such/terrain.mbtiles', 'there is no file'],
  [import.meta.filename, 'not a database'],
])('the API does not start on the terrain %s', async (MAP_TERRAIN, cause) => {
  await expect(startApi({ env: { MAP_TERRAIN } })).rejects.toThrow(
    new RegExp(`MAP_TERRAIN: .*${cause}`),
  );
});
