import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, existsSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { VectorTile } from '@mapbox/vector-tile';
import { eachTile, tileRange } from '@sulear/core/geo';
import { PbfReader } from 'pbf';
import { describe, expect, it, onTestFinished } from 'vitest';
import whichPolygon from 'which-polygon';
import { packagePath } from '../../settings/package-path.ts';
import { TileRepository } from '../../map/tile.repository.ts';
import { tilesPart } from './index.ts';
import { seaTiles } from './sea.ts';

const ANDORRA = packagePath('../../shared/geo/andorra.osm.pbf');
const hasTilemaker = !spawnSync('tilemaker', ['--help']).error;
const SLOW = { timeout: 600_000 };

function featuresOf(body, { z, x, y }, name) {
  const layer = body && new VectorTile(new PbfReader(gunzipSync(body))).layers[name];
  return Array.from({ length: layer?.length ?? 0 }, (_, at) =>
    layer.feature(at).toGeoJSON(x, y, z),
  );
}

it('floods the Atlantic and the Río de la Plata, and no town, at every zoom', SLOW, () => {
  const tiles = [...seaTiles([-57, -35.6, -54.4, -34], 11)];
  const [atlantic, plata, minas, canelones] = [
    [-54.5, -35.5],
    [-56.6, -35.1],
    [-55.23, -34.37],
    [-56.28, -34.52],
  ];
  for (let zoom = 0; zoom <= 11; zoom++) {
    const features = tiles
      .filter(tile => tile.z === zoom)
      .flatMap(tile => featuresOf(tile.body, tile, 'water'));
    const waterAt = whichPolygon({ type: 'FeatureCollection', features });
    expect([atlantic, plata, minas, canelones].map(point => waterAt(point)?.class)).toEqual([
      'ocean',
      'ocean',
      undefined,
      undefined,
    ]);
  }
});

describe.skipIf(!hasTilemaker || !existsSync(ANDORRA))('with tilemaker and ../shared', () => {
  it("makes Andorra's map, with labels and credit", SLOW, async () => {
    const dir = mkdtempSync(path.join(os.tmpdir(), 'sulear-tiles-'));
    onTestFinished(() => rmSync(dir, { recursive: true }));
    const tilesFile = path.join(dir, 'andorra.mbtiles');
    const stages = new Set();
    await tilesPart.build({
      extract: ANDORRA,
      out: tilesFile,
      scratchDir: dir,
      report: stage => stages.add(stage),
    });

    const tiles = new TileRepository(tilesFile);
    const values = (layer, key, zoom) =>
      [...eachTile([tileRange([1.42, 42.43, 1.78, 42.66], zoom)])]
        .flatMap(tile => featuresOf(tiles.find(tile), tile, layer))
        .map(feature => feature.properties[key]);
    expect([...stages].join()).toMatch(/^drawing the sea,reading the extract.*,writing tiles$/);
    expect(tiles.tileset).toEqual({
      minZoom: 0,
      maxZoom: 14,
      attribution: expect.stringContaining('OpenStreetMap'),
    });
    expect(values('place', 'name:pt', 8)).toContain('Andorra-a-Velha');
    expect(values('transportation_name', 'ref', 10)).toContain('CG-2');
    expect(values('transportation', 'surface', 13)).toContain('unpaved');
    expect(values('mountain_peak', 'name', 10)).toContain("Port d'Envalira");
    expect(values('boundary', 'admin_level', 4)).toContain(2);
    expect(values('water', 'class', 4)).toContain('ocean');
  });
});
