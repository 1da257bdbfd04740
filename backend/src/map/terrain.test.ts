import { mkdtempSync, rmSync, statSync, truncateSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { PNG } from 'pngjs';
import { afterAll, expect, it } from 'vitest';
import { writeMbtiles } from './mbtiles.ts';
import { Terrain } from './terrain.ts';
import { encodeTerrarium } from './terrarium.ts';

const dir = mkdtempSync(path.join(os.tmpdir(), 'sulear-terrain-'));
afterAll(() => rmSync(dir, { recursive: true }));

/** The south-western quarter of the world, rising 10 m a pixel eastwards from 500 m under the sea. */
const SLOPE = encodeTerrarium(
  new Int16Array(256 * 256).map((_, pixel) => (pixel % 256) * 10 - 500),
);
let files = 0;

function fileOf(bodies, format = 'png') {
  const file = path.join(dir, `${files++}.mbtiles`);
  writeMbtiles(
    file,
    { format },
    bodies.map((body, x) => ({ z: 1, x, y: 1, body })),
  );
  return file;
}

function picture(size, rgba) {
  const png = new PNG({ width: size, height: size });
  png.data.fill(Buffer.from(rgba));
  return PNG.sync.write(png);
}

it('reads heights between pixels, and sea level both under water and where there is no tile', () => {
  const terrain = new Terrain(fileOf([SLOPE])).verified();
  expect(terrain.heightAt([-90, -30])).toBeCloseTo(775);
  expect(terrain.heightAt([-170, -30])).toBe(0);
  expect(terrain.heightAt([40, 30])).toBe(0);
});

it('shades nothing when there is no file', () => {
  expect(new Terrain(null).verified().relief).toBeNull();
});

it.each([
  ['vector tiles', [SLOPE], 'pbf', 'its format is pbf'],
  ['no tiles', [], 'png', 'it has no tiles'],
  ['a drawn map', [picture(256, [240, 238, 230, 255])], 'png', 'a picture'],
  ['Terrain-RGB', [picture(256, [1, 173, 176, 255])], 'png', 'Terrain-RGB'],
  ['larger tiles', [picture(512, [128, 0, 0, 255])], 'png', '512 by 512 pixels'],
  ['a cut-off tile', [SLOPE.subarray(0, -20), SLOPE], 'png', 'tile 1/0/1 is damaged'],
  ['a garbled tile', [Buffer.from(SLOPE).fill(7, 60, 70), SLOPE], 'png', 'tile 1/0/1 is damaged'],
])('refuses a file of %s, and says why', (_, bodies, format, cause) => {
  expect(() => new Terrain(fileOf(bodies, format)).verified()).toThrow(
    new RegExp(`^MAP_TERRAIN: .*${cause}`),
  );
});

it('refuses a file that is cut off, or is no database', () => {
  const cut = fileOf([SLOPE]);
  truncateSync(cut, statSync(cut).size / 2);
  expect(() => new Terrain(cut).verified()).toThrow(/^MAP_TERRAIN: .*malformed/);
  expect(() => new Terrain(import.meta.filename)).toThrow(/^MAP_TERRAIN: .*not a database/);
});
