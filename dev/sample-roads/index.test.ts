import { readFileSync, rmSync, statSync } from 'node:fs';
import { countryAt, countryRuns } from '@sulear/backend/countries/index.ts';
import { measureLine, positionAt } from '@sulear/core/geo';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { tempDir } from '../../test/support/temp-dir.ts';
import { readChart } from './chart.ts';
import { writeSampleMap } from './index.ts';
import { drawRoad } from './roads.ts';
import { readTiles } from './testing/tile-reader.ts';

const WRITING_TIMEOUT = 180_000;

const dir = tempDir('sample-roads');
const roads = readChart()
  .links.map(drawRoad)
  .map(road => ({ ...road, ...measureLine(road.line) }));
const namesOf = list => list.map(({ from, to }) => `${from.name} to ${to.name}`);
let files;
let map;

beforeAll(async () => {
  files = await writeSampleMap(dir.path);
  map = readTiles(files.tiles);
}, WRITING_TIMEOUT);

afterAll(() => {
  map.close();
  dir.remove();
});

describe('each road', () => {
  it('is as long as the chart says', () => {
    expect(
      namesOf(roads.filter(({ km, lengthKm }) => Math.abs(lengthKm - km) > 0.1 + km / 200)),
    ).toEqual([]);
  });

  it('stays in its country', () => {
    const strays = road =>
      countryRuns(road).some(
        run => run.countryCode !== road.country && run.toKm - run.fromKm > 0.5,
      ) ||
      [road.from, road.to].some(
        ({ notes, position }) => !notes.has('border') && countryAt(...position) !== road.country,
      );
    expect(namesOf(roads.filter(strays))).toEqual([]);
  });

  // The margins, in degrees, are how rough Natural Earth's shores are.
  it.each([
    ['ocean', 0.025],
    ['lake', 0.1],
  ])('stays out of the %s, unless it is a ferry', (water, margin) => {
    const steps = [0, -margin, margin];
    const isAshore = ([lon, lat]) =>
      steps.some(east => steps.some(north => map.groundAt([lon + east, lat + north]) !== water));
    const everyKm = road => Array.from({ length: road.km + 1 }, (_, km) => positionAt(road, km));
    expect(
      namesOf(roads.filter(road => road.roadClass !== 'ferry' && !everyKm(road).every(isAshore))),
    ).toEqual([]);
  });
});

describe('the base map', () => {
  it.each([
    ['the Pacific', [-75, -30], 'ocean'],
    ['the Strait of Magellan', [-70.65, -53.3], 'ocean'],
    ['Titicaca', [-69.4, -15.8], 'lake'],
    ['the Pampa', [-63, -36], 'land'],
    ['Chiloé', [-73.95, -42.5], 'land'],
  ])('draws %s', (_, position, ground) => {
    expect(map.groundAt(position)).toBe(ground);
  });

  it.each([
    ['boundary', 4, [-70, -33], { admin_level: 2 }],
    ['boundary', 6, [-51, -26.5], { admin_level: 4 }],
    ['waterway', 6, [-60.6, -32.9], { class: 'river' }],
    ['transportation', 9, [-69.53, -52.47], { class: 'ferry' }],
    ['transportation_name', 9, [-69.35, -32.59], { ref: 'RN 7' }],
    ['place', 2, [-56, -33], { class: 'country', 'name:pt': 'Uruguai' }],
    ['place', 5, [-57.64, -25.29], { name: 'Asunción', 'name:pt': 'Assunção' }],
  ])('has %s at zoom %i near %j', (layer, zoom, position, properties) => {
    expect(map.featuresNear(position, layer, zoom)).toContainEqual(
      expect.objectContaining(properties),
    );
  });
});

describe('writeSampleMap', () => {
  it('leaves current files alone', async () => {
    const { ino } = statSync(files.extract);
    expect(await writeSampleMap(dir.path)).toEqual(files);
    expect(statSync(files.extract).ino).toBe(ino);
  });

  it('writes a lost extract again, byte for byte', { timeout: WRITING_TIMEOUT }, async () => {
    const before = readFileSync(files.extract);
    rmSync(files.extract);
    await writeSampleMap(dir.path);
    expect(readFileSync(files.extract).equals(before)).toBe(true);
  });
});
