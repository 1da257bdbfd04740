import { readFileSync } from 'node:fs';
import { foldName } from '@sulear/core/places';
import { sumBy } from 'es-toolkit';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startApi } from '../support/api.ts';
import { askLeg } from '../support/legs.ts';
import { hasShared, sharedPath } from '../support/shared.ts';

const at = (lat, lon) => ({ lat: Number(lat), lon: Number(lon) });
const marksOf = (leg, kind) => leg.marks.filter(mark => mark.kind === kind);
const topOf = leg => Math.max(...leg.heights.map(([, metres]) => metres));
const gravelKmOf = leg =>
  sumBy(leg.spans, ({ surface, fromKm, toKm }) => (surface === 'unpaved' ? toKm - fromKm : 0));

function legsOn(map) {
  let api, traveller;
  beforeAll(async () => {
    api = await startApi({ map });
    traveller = await api.signIn();
  });
  afterAll(() => api.stop());
  return (from, to, options) => askLeg(traveller, from, to, options);
}

describe('on the sample roads', () => {
  const legOf = legsOn('sample');

  it('knows the gravel, the height and the border of Paso Sico', async () => {
    const leg = await legOf(at(-24.221, -66.32), at(-23.59, -67.89));
    expect(new Set(leg.spans.map(span => span.ref))).toEqual(new Set(['RN 51', 'Ruta 23']));
    expect(gravelKmOf(leg)).toBeCloseTo(132, -1);
    expect(topOf(leg)).toBeCloseTo(4580, -2);
    expect(marksOf(leg, 'border')).toMatchObject([{ name: 'Paso Sico', from: 'AR', to: 'CL' }]);
  });

  it('charges a motorcycle less than a car from São Paulo to Curitiba', async () => {
    const costFor = async vehicle => {
      const leg = await legOf(at(-23.55, -46.64), at(-25.43, -49.27), { vehicle });
      return sumBy(marksOf(leg, 'toll'), toll => Number(toll.price.amount));
    };
    expect(await costFor('motorcycle')).toBeLessThan(await costFor('car'));
  });
});

describe.skipIf(!hasShared)('on the roads of South America', () => {
  const legOf = legsOn('geo');
  const csv = hasShared ? readFileSync(sharedPath('reference/road-facts.csv'), 'utf8') : '';
  const rows = csv
    .trim()
    .split('\n')
    .slice(1)
    .map(row => row.split(','));

  it.each(rows)(
    '%s',
    async (_, fromLat, fromLon, toLat, toLon, top, gravel, tolls, cost, borders) => {
      const leg = await legOf(at(fromLat, fromLon), at(toLat, toLon));
      const prices = marksOf(leg, 'toll').flatMap(toll => toll.price ?? []);
      const [, amount = 0, currency] = /^([\d.]+) (\w+)/.exec(cost) ?? [];
      if (top) {
        expect(Math.abs(topOf(leg) - top)).toBeLessThanOrEqual(100);
      }
      if (gravel) {
        expect(Math.abs(gravelKmOf(leg) - gravel)).toBeLessThanOrEqual(Math.max(0.5, gravel / 10));
      }
      if (tolls) {
        expect(marksOf(leg, 'toll')).toHaveLength(Number(tolls));
        expect(sumBy(prices, price => Number(price.amount))).toBeCloseTo(Number(amount), 6);
        expect(prices.filter(price => price.currency !== currency)).toEqual([]);
        expect(prices.length < Number(tolls)).toBe(cost.includes('unpriced'));
      }
      expect(marksOf(leg, 'border').map(border => foldName(border.name))).toEqual(
        borders
          .split('; ')
          .filter(Boolean)
          .map(name => expect.stringContaining(foldName(name))),
      );
    },
  );

  it('takes from 3 h 30 to 5 h 15 over the winding gravel from Tortel to Villa O’Higgins', async () => {
    const { durationMin } = await legOf(at(-47.8, -73.53), at(-48.468, -72.56));
    expect(durationMin).toBeGreaterThan(210);
    expect(durationMin).toBeLessThan(315);
  });

  it.each([
    ['Chuí – Chuy', at(-33.52, -53.37), at(-34.2, -53.86)],
    ['Foz do Iguaçu – Ciudad del Este', at(-25.54, -54.58), at(-25.28, -57.63)],
    ['Iñapari – Assis Brasil', at(-12.59, -69.19), at(-9.97, -67.81)],
    ['Colonia del Sacramento – Buenos Aires', at(-34.47, -57.84), at(-34.6, -58.38)],
  ])('names %s, which has no named post, after its two sides', async (name, from, to) => {
    expect(marksOf(await legOf(from, to), 'border')).toMatchObject([{ name }]);
  });
});
