import { VEHICLE_TYPES } from '@sulear/core/records';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { median } from '../bench/measure.ts';
import { startApi } from '../support/api.ts';
import { askLeg, askLegs, errorOf, partsOf } from '../support/legs.ts';
import { routePublishedLegs, shareWithin } from '../support/published-legs.ts';
import { hasShared } from '../support/shared.ts';

const AT = {
  'the Atlantic': { lat: -35, lon: -45 },
  'Buenos Aires': { lat: -34.6132, lon: -58.3772 },
  Coyhaique: { lat: -45.5752, lon: -72.0662 },
  'Foz do Iguaçu': { lat: -25.5478, lon: -54.5881 },
  Livramento: { lat: -30.8908, lon: -55.5328 },
  Mendoza: { lat: -32.8908, lon: -68.8272 },
  Montevideo: { lat: -34.9033, lon: -56.1882 },
  'Ponta Porã': { lat: -22.5361, lon: -55.7256 },
  'Porto Alegre': { lat: -30.0328, lon: -51.2302 },
  'Puerto Montt': { lat: -41.4693, lon: -72.9424 },
  'Río Gallegos': { lat: -51.6226, lon: -69.2181 },
  Rivera: { lat: -30.9053, lon: -55.5508 },
  Salto: { lat: -31.3833, lon: -57.9667 },
  Santiago: { lat: -33.4569, lon: -70.6483 },
  'São Paulo': { lat: -23.5475, lon: -46.6361 },
  'Sete Quedas': { lat: -23.97, lon: -55.03 },
  Tacuarembó: { lat: -31.7169, lon: -55.9811 },
  Ushuaia: { lat: -54.8108, lon: -68.3159 },
};

let api;
let traveller;
const leg = (from, to, options) => askLeg(traveller, AT[from], AT[to], options);

function startOn(map) {
  beforeAll(async () => {
    api = await startApi({ map });
    traveller = await api.signIn();
  });
  afterAll(() => api.stop());
}

function behavesOnAnyMap() {
  it('follows the road over the Andes, with its countries, fuel and towns', async () => {
    const andes = await leg('Mendoza', 'Santiago');
    const uspallata = andes.towns.find(town => town.name === 'Uspallata');
    expect(errorOf(andes.distanceKm, 360)).toBeLessThan(0.05);
    expect(partsOf(andes)).toBe('AR, CL');
    expect(errorOf(andes.parts[0].km, 205)).toBeLessThan(0.05);
    expect(errorOf(uspallata.atKm, 120)).toBeLessThan(0.1);
    expect(andes.fuelAtKm.some(km => Math.abs(km - uspallata.atKm) < 3)).toBe(true);
  });

  it.each([
    ['Río Gallegos', 'Ushuaia', [], 'AR, CL, CL ferry, CL, AR'],
    [
      'Río Gallegos',
      'Ushuaia',
      ['ferries', 'tolls', 'unpaved', 'borders'],
      'AR, CL, CL ferry, CL, AR',
    ],
    ['Rivera', 'Livramento', [], 'UY, BR'],
    ['Rivera', 'Montevideo', [], 'UY'],
    ['Livramento', 'Montevideo', [], 'BR, UY'],
    ['Livramento', 'Porto Alegre', [], 'BR'],
    ['Foz do Iguaçu', 'Porto Alegre', [], 'BR'],
    ['Puerto Montt', 'Coyhaique', ['ferries'], 'CL, AR, CL'],
    ['Buenos Aires', 'Montevideo', ['ferries'], 'AR, UY'],
  ])('goes from %s to %s, avoiding %j, by %s', async (from, to, avoid, parts) => {
    expect(partsOf(await leg(from, to, { avoid }))).toBe(parts);
  });

  it('stays in Chile from Puerto Montt to Coyhaique, by ferry', async () => {
    expect(partsOf(await leg('Puerto Montt', 'Coyhaique'))).toMatch(/^CL(, CL ferry, CL)+$/);
  });

  it.each(VEHICLE_TYPES)('takes a %s from São Paulo to Ushuaia', async vehicle => {
    const { distanceKm, durationMin } = await leg('São Paulo', 'Ushuaia', { vehicle });
    const byCar = await leg('São Paulo', 'Ushuaia');
    expect(errorOf(distanceKm, 5300)).toBeLessThan(0.07);
    expect(durationMin / byCar.durationMin).toBeCloseTo(vehicle === 'motorhome' ? 1.2 : 1, 1);
  });

  it('answers each pair in its place, whatever has no road', async () => {
    const legs = await askLegs(traveller, [
      { from: AT['the Atlantic'], to: AT.Montevideo },
      { from: AT.Rivera, to: AT.Montevideo },
      { from: { lat: 90, lon: 180 }, to: { lat: -90, lon: -180 } },
      { from: AT['the Atlantic'], to: AT['the Atlantic'] },
      { from: AT.Santiago, to: AT['Buenos Aires'] },
    ]);
    expect(legs.map(one => (one.state === 'ok' ? partsOf(one) : one.state))).toEqual([
      'noRoad',
      'UY',
      'noRoad',
      'noRoad',
      'CL, AR',
    ]);
    expect(await askLegs(traveller, [])).toEqual([]);
  });

  it.each([0, 0.000001])('gives 0 km between points %d degrees apart', async apart => {
    expect(
      await askLeg(traveller, AT.Mendoza, { ...AT.Mendoza, lat: AT.Mendoza.lat + apart }),
    ).toMatchObject({
      distanceKm: 0,
      durationMin: 0,
      parts: [{ countryCode: 'AR' }],
    });
  });
}

describe('legs on the sample roads', () => {
  startOn('sample');
  behavesOnAnyMap();

  const pair = { from: AT.Mendoza, to: AT.Santiago };
  it.each([
    ['latitude 91', { pairs: [{ ...pair, to: { lat: 91, lon: 0 } }] }],
    ['half a pair', { pairs: [{ from: pair.from }] }],
    ['51 pairs', { pairs: Array(51).fill(pair) }],
    ['an unknown vehicle', { vehicle: 'boat' }],
    ['an unknown thing to avoid', { avoid: ['rain'] }],
  ])('refuses %s', async (_, fault) => {
    const answer = await traveller.post('/routes/legs', {
      vehicle: 'car',
      pairs: [pair],
      ...fault,
    });
    expect(answer).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
  });

  it('logs no coordinate', async () => {
    await askLeg(traveller, { lat: -38.7654, lon: -41.2345 }, AT.Mendoza);
    expect(api.logs()).not.toMatch(/-38\.76|-41\.23|-32\.89|-68\.82/);
  });
});

describe.skipIf(!hasShared)('legs on the roads of South America', () => {
  startOn('geo');
  behavesOnAnyMap();

  it('counts no crossing on the road along the border with Paraguay', async () => {
    expect(partsOf(await leg('Ponta Porã', 'Sete Quedas'))).toBe('BR');
  });

  it.each(VEHICLE_TYPES)(
    'takes a %s by the shorter of two roads that take as long',
    async vehicle => {
      const { distanceKm } = await leg('Salto', 'Tacuarembó', { vehicle });
      expect(errorOf(distanceKm, 225)).toBeLessThan(0.05);
    },
  );

  it('weighs a border that is crossed by ferry', async () => {
    expect(partsOf(await leg('Porto Alegre', 'Buenos Aires'))).toBe('BR, AR');
    expect(partsOf(await leg('Porto Alegre', 'Ushuaia'))).toBe('BR, AR, CL, CL ferry, CL, AR');
    expect(partsOf(await leg('Montevideo', 'Buenos Aires'))).toBe('UY, UY ferry, AR ferry, AR');
  });

  it.each([
    ['Brazilian', 'Porto Alegre', { lat: -29.478, lon: -56.79 }, 'BR'],
    ['Uruguayan', 'Salto', { lat: -32.22, lon: -58.1 }, 'UY'],
  ])('reaches and leaves the %s bank without crossing the river', async (_, town, bank, parts) => {
    const legs = await askLegs(traveller, [
      { from: AT[town], to: bank },
      { from: bank, to: AT[town] },
    ]);
    expect(legs.map(partsOf)).toEqual([parts, parts]);
    expect(legs[0].offRoadKm.to).toBeGreaterThan(1);
  });

  it('agrees with published distances, times and countries', async () => {
    const { legs, coverage, kmErrors, timeErrors } = await routePublishedLegs(traveller);
    expect(coverage).toBe(1);
    for (const { name, parts, countries } of legs) {
      expect([parts[0].countryCode, parts.at(-1).countryCode], name).toEqual(countries);
    }
    expect(median(kmErrors)).toBeLessThanOrEqual(0.02);
    expect(shareWithin(kmErrors, 0.1)).toBeGreaterThanOrEqual(0.95);
    expect(shareWithin(timeErrors, 0.25)).toBeGreaterThanOrEqual(0.75);
  });
});
