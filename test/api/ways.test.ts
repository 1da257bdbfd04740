import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildMapData } from '@sulear/backend/map-build/build-map-data.ts';
import { MAX_CLOSED } from '@sulear/core/contract';
import { MAX_VIA } from '@sulear/core/records';
import { sumBy } from 'es-toolkit';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startApi } from '../support/api.ts';
import { askLeg, askLegs } from '../support/legs.ts';
import { hasShared } from '../support/shared.ts';
import { tempDir } from '../support/temp-dir.ts';
import { toyExtract, toyPoint } from '../support/toy-extract.ts';
import { askWays, crossingsOf } from '../support/ways.ts';

const AT = {
  Cachi: { lat: -25.1203, lon: -66.1625 },
  Cafayate: { lat: -26.073, lon: -65.976 },
  'La Serena': { lat: -29.9027, lon: -71.2519 },
  Mendoza: { lat: -32.8908, lon: -68.8272 },
  Salta: { lat: -24.7859, lon: -65.4117 },
  'San Juan': { lat: -31.5375, lon: -68.5364 },
  'San Pedro': { lat: -22.9087, lon: -68.1997 },
  Santiago: { lat: -33.4569, lon: -70.6483 },
  Uyuni: { lat: -20.4597, lon: -66.825 },
};

let api;
let traveller;

function startOn(options) {
  beforeAll(async () => {
    api = await startApi(options);
    traveller = await api.signIn();
  });
  afterAll(() => api.stop());
}

const namesOf = ways => ways.map(way => way.label.name);

async function shorterKm(pairs, vehicle = 'car') {
  return (await traveller.post('/routes/shorter', { vehicle, pairs })).body.shorterKm;
}

describe('on a toy map', () => {
  const ROAD = { highway: 'primary', surface: 'asphalt', maxspeed: '80' };
  const ONE_WAY = { ...ROAD, oneway: 'yes', ref: 'RN 2' };
  const FERRY = { route: 'ferry', motor_vehicle: 'yes', duration: '00:10' };
  const dir = tempDir('toy-ways');
  beforeAll(async () => {
    const extract = path.join(dir.path, 'toy.osm.pbf');
    const stubs = north => [
      [ROAD, [0, north], [2, north]],
      [ROAD, [2, north], [5, north]],
      [ROAD, [55, north], [58, north]],
      [ROAD, [58, north], [60, north]],
    ];
    const ways = [
      // A straight road, and a dual carriageway to the north of it.
      ...stubs(0),
      [{ ...ROAD, ref: 'RN 1' }, [5, 0], [55, 0]],
      [ONE_WAY, [5, 0], [10, 8], [50, 8], [55, 0]],
      [ONE_WAY, [55, 0], [50, 8.06], [10, 8.06], [5, 0]],
      // A lake with two ferry lines, and a road round it.
      ...stubs(40),
      [ROAD, [5, 40], [25, 40], [25, 41]],
      [FERRY, [25, 40], [35, 40]],
      [FERRY, [25, 41], [35, 41]],
      [ROAD, [35, 41], [35, 40], [55, 40]],
      [ROAD, [5, 40], [5, 70], [55, 70], [55, 40]],
    ];
    writeFileSync(extract, toyExtract(ways));
    await buildMapData({ extract, dataDir: dir.path, roads: 'osm' });
    return () => dir.remove();
  });
  startOn({ env: { MAP_DATA_DIR: dir.path } });

  const [from, to] = [toyPoint(0, 0), toyPoint(60, 0)];
  const km = async (pair, closed = []) =>
    Math.round((await askLegs(traveller, [{ from, to, ...pair }], { closed }))[0].distanceKm);

  it('holds a dual carriageway in both directions', async () => {
    expect(namesOf(await askWays(traveller, from, to))).toEqual(['RN 1', 'RN 2']);
  });

  it('closes both carriageways', async () => {
    expect(await km({}, [toyPoint(30, 0)])).toBe(69);
    const closed = [toyPoint(30, 0), toyPoint(30, 8)];
    const pairs = [
      { from, to },
      { from: to, to: from },
    ];
    expect(await askLegs(traveller, pairs, { closed })).toMatchObject(
      Array(2).fill({ state: 'noRoad' }),
    );
    expect(await askWays(traveller, from, to, { closed })).toEqual([]);
  });

  it('reaches and leaves a stop on the closed road by its open end', async () => {
    const closed = [toyPoint(30, 0)];
    expect(await km({ to: toyPoint(29, 0) }, closed)).toBe(29);
    expect(await km({ to: toyPoint(31, 0) }, closed)).toBe(88);
    expect(await km({ from: toyPoint(29, 0) }, closed)).toBe(88);
  });

  it('goes round between two stops that are both on or beside the closed road', async () => {
    const closed = [toyPoint(30, 0)];
    const between = (a, b) => ({ from: toyPoint(a, 0), to: toyPoint(b, 0) });
    expect(await km(between(29, 31), closed)).toBe(107);
    expect(await km(between(31, 29), closed)).toBe(107);
    expect(await km(between(4, 31), closed)).toBe(84);
    expect(await km(between(56, 29), closed)).toBe(84);
    expect(await km(between(20, 29), closed)).toBe(9);
    expect(
      await askLegs(traveller, [between(29, 31)], { closed: [...closed, toyPoint(30, 8)] }),
    ).toMatchObject([{ state: 'noRoad' }]);
  });

  it('closes every line of a ferry', async () => {
    const pair = { from: toyPoint(0, 40), to: toyPoint(60, 40) };
    expect([await km(pair), await km(pair, [toyPoint(30, 40)])]).toEqual([60, 120]);
    expect(await km({ from: toyPoint(25, 40), to: toyPoint(35, 40) }, [toyPoint(30, 40)])).toBe(
      151,
    );
  });

  it("lets a pair avoid its own things in place of the request's", async () => {
    const pair = { from: toyPoint(0, 40), to: toyPoint(60, 40) };
    const legs = await askLegs(traveller, [pair, { ...pair, avoid: [] }], { avoid: ['ferries'] });
    expect(legs.map(leg => Math.round(leg.distanceKm))).toEqual([120, 60]);
  });

  it('follows points out and back, and still knows the road', async () => {
    const [leg] = await askLegs(traveller, [{ from, to: from, via: [toyPoint(20, 0)] }]);
    expect(Math.round(leg.distanceKm)).toBe(40);
    expect(leg.spans.map(span => span.ref)).toContain('RN 1');
  });

  it('takes points and closures up to their limits, and refuses more', async () => {
    const along = count => Array.from({ length: count }, (_, at) => toyPoint(11 + at / 3, 8));
    expect(await km({ via: along(MAX_VIA) })).toBe(69);
    expect(await km({}, along(MAX_CLOSED))).toBe(60);
    const farSide = { lat: 36, lon: 117 };
    for (const request of [
      { pairs: [{ from, to, via: along(MAX_VIA + 1) }] },
      { pairs: [{ from, to, via: [farSide] }] },
      { pairs: [{ from, to, via: [null] }] },
      { pairs: [{ from, to }], closed: along(MAX_CLOSED + 1) },
    ]) {
      const answer = await traveller.post('/routes/legs', { vehicle: 'car', ...request });
      expect(answer).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
    }
  });
});

function overTheAndes() {
  it('offers Jama and Sico from Salta to San Pedro', async () => {
    const ways = await askWays(traveller, AT.Salta, AT['San Pedro']);
    expect(ways[0].label.name).toMatch('Jama');
    expect(namesOf(ways).join()).toMatch('Sico');
  });

  it('takes another pass when Los Libertadores is closed, and changes no other leg', async () => {
    const pairs = [
      { from: AT.Mendoza, to: AT.Santiago },
      { from: AT.Santiago, to: AT.Mendoza },
      { from: AT.Mendoza, to: AT['San Juan'] },
    ];
    const open = await askLegs(traveller, pairs);
    const closed = crossingsOf(open[0]);
    const [there, back, other] = await askLegs(traveller, pairs, { closed });
    for (const leg of [there, back]) {
      expect(crossingsOf(leg)).toHaveLength(1);
      expect(leg.distanceKm).toBeGreaterThan(open[0].distanceKm + 300);
    }
    expect(other).toEqual(open[2]);
    const ways = await askWays(traveller, AT.Mendoza, AT.Santiago, { closed });
    expect(ways[0]).toMatchObject(there);
    expect(ways.flatMap(crossingsOf).map(mark => mark.name)).not.toContain(closed[0].name);
  });

  it('lets go of a chosen pass that is closed, and does not drive up to it', async () => {
    const [from, to] = [AT.Salta, AT['San Pedro']];
    const [jama, ...others] = await askWays(traveller, from, to);
    const sico = others.find(way => way.label.name.includes('Sico'));
    const [leg] = await askLegs(traveller, [{ from, to, via: sico.via }], {
      closed: crossingsOf(sico),
    });
    expect(crossingsOf(leg)[0].name).toMatch('Jama');
    expect(leg.distanceKm).toBeLessThan(jama.distanceKm * 1.05);
  });

  it('has one way for no distance, and none over the sea', async () => {
    expect(await askWays(traveller, AT.Salta, AT.Salta)).toHaveLength(1);
    expect(await askWays(traveller, AT.Salta, { lat: -35, lon: -45 })).toEqual([]);
  });
}

describe('on the sample roads', () => {
  startOn({ map: 'sample' });
  overTheAndes();
});

describe.skipIf(!hasShared)('on the continent', () => {
  startOn({ map: 'geo' });
  overTheAndes();

  describe.each(['car', 'motorcycle'])('by %s', vehicle => {
    it.each([
      ['San Juan', 'La Serena', /Agua Negra/],
      ['Cafayate', 'Cachi', /\b40$/],
      ['San Pedro', 'Uyuni', /Ollag[üu]e/],
    ])('%s to %s offers %s', async (from, to, name) => {
      const ways = await askWays(traveller, AT[from], AT[to], { vehicle });
      expect(namesOf(ways)).toEqual(expect.arrayContaining([expect.stringMatching(name)]));
    });
  });

  it('knows as much of a chosen way as of the same road taken round a closure', async () => {
    const [from, to] = [
      { lat: -41.1335, lon: -71.3103 },
      { lat: -40.574, lon: -73.1335 },
    ];
    const [usual, chosen] = await askWays(traveller, from, to);
    const round = await askLeg(traveller, from, to, { closed: crossingsOf(usual) });
    const roadsOf = ({ spans }) => [...new Set(spans.map(span => `${span.ref} ${span.surface}`))];
    const unknownKm = ({ spans }) =>
      sumBy(spans, span => (span.surface === 'unknown' ? span.toKm - span.fromKm : 0));
    expect(roadsOf(chosen)).toEqual(roadsOf(round));
    expect(unknownKm(chosen)).toBeCloseTo(unknownKm(round), 0);
  });

  it('tells of a much shorter way, by the length that the way has', async () => {
    const [usual, ruta40] = await askWays(traveller, AT.Cafayate, AT.Cachi);
    expect(usual).toMatchObject(await askLeg(traveller, AT.Cafayate, AT.Cachi));
    const pairs = [
      { from: AT.Cafayate, to: AT.Cachi },
      { from: AT.Mendoza, to: AT.Santiago },
    ];
    expect(await shorterKm(pairs)).toEqual([ruta40.distanceKm, null]);
  });
});
