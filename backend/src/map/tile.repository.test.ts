import { mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { writeMbtiles } from './mbtiles.ts';
import { TileRepository } from './tile.repository.ts';

it('is a blank map when there is no file', () => {
  const tiles = new TileRepository(null);
  expect(tiles.isBlank).toBe(true);
  expect(tiles.find({ z: 0, x: 0, y: 0 })).toBeUndefined();
});

it('names the setting when the file is something else', () => {
  expect(() => new TileRepository(import.meta.filename)).toThrow(
    /^MAP_TILES: .* is not an \.mbtiles/,
  );
});

it('refuses raster tiles', () => {
  const dir = mkdtempSync(path.join(os.tmpdir(), 'sulear-raster-'));
  onTestFinished(() => rmSync(dir, { recursive: true }));
  const tilesFile = path.join(dir, 'raster.mbtiles');
  writeMbtiles(tilesFile, { format: 'png' }, []);
  expect(() => new TileRepository(tilesFile)).toThrow('its format is png');
});
