import { toPoint } from '@sulear/core/geo';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { readChart } from '../../dev/sample-roads/chart.ts';
import { startApi } from '../support/api.ts';
import { errorOf } from '../support/legs.ts';
import { routePublishedLegs } from '../support/published-legs.ts';
import { hasShared } from '../support/shared.ts';

const { places, links } = readChart();
let api;
let traveller;

beforeAll(async () => {
  api = await startApi();
  traveller = await api.signIn();
});
afterAll(() => api.stop());

async function legBetween(from, to, avoid = []) {
  const { body } = await traveller.post('/routes/legs', {
    vehicle: 'car',
    pairs: [{ from, to }],
    avoid,
  });
  return body.legs[0];
}

const pin = name => toPoint(places.find(place => place.name === name).position);
const quantile = (values, share) =>
  values.toSorted((a, b) => a - b)[Math.floor(values.length * share)];

describe('legs on the sample roads', () => {
  it.each([
    ['São Paulo', 'Foz do Iguaçu', 1050, 'BR'],
    ['Puerto Iguazú', 'Salta', 1440, 'AR'],
    ['Salta', 'San Pedro de Atacama', 590, 'AR CL'],
    ['San Pedro de Atacama', 'Uyuni', 520, 'CL BO'],
    ['Uyuni', 'Cusco', 1170, 'BO PE'],
    ['Asunción', 'Tarija', 1110, 'PY BO'],
    ['Porto Alegre', 'Montevideo', 810, 'BR UY'],
    ['Río Gallegos', 'Ushuaia', 580, 'AR CL ferry CL AR'],
    ["Villa O'Higgins", 'Coyhaique', 560, 'CL ferry CL'],
    ['Chaitén', 'Puerto Montt', 240, 'CL ferry CL ferry CL ferry CL'],
  ])('%s to %s is about %i km, by %s', async (from, to, km, way) => {
    const leg = await legBetween(pin(from), pin(to));
    expect(leg.parts.map(part => (part.ferry ? 'ferry' : part.countryCode)).join(' ')).toBe(way);
    expect(errorOf(leg.distanceKm, km)).toBeLessThan(0.05);
  });

  it.each([
    ['motorways', link => link.roadClass === 'motorway'],
    ['gravel', link => link.gravel],
    ['slow mountain roads', link => link.country === 'PE' && link.minutes > link.km],
  ])("takes the chart's time on %s", async (_, isOfKind) => {
    const errors = [];
    for (const { from, to, minutes } of links
      .filter(one => one.km > 30 && isOfKind(one))
      .slice(0, 20)) {
      const leg = await legBetween(toPoint(from.position), toPoint(to.position));
      errors.push(errorOf(leg.durationMin, minutes));
    }
    expect(quantile(errors, 0.8)).toBeLessThan(0.05);
  });

  it('finds fuel at the km that the chart marks', async () => {
    const { from, to, fuelAtKm } = links.find(one => one.fuelAtKm.length > 1);
    const leg = await legBetween(toPoint(from.position), toPoint(to.position));
    expect(leg.fuelAtKm.map(Math.round)).toEqual(expect.arrayContaining(fuelAtKm));
  });

  it('goes round the gravel when asked to', async () => {
    const ends = [pin('Cafayate'), pin('Cachi')];
    const [direct, paved] = [await legBetween(...ends), await legBetween(...ends, ['unpaved'])];
    expect(paved.distanceKm).toBeGreaterThan(direct.distanceKm * 1.5);
  });

  it('has no road beyond the chart', async () => {
    const manaus = { lat: -3.102, lon: -60.025 };
    expect(await legBetween(pin('Porto Velho'), manaus)).toMatchObject({ state: 'noRoad' });
  });
});

describe.skipIf(!hasShared)('the sample roads against published legs', () => {
  it('are within 5% in distance and 25% in time, at the median', async () => {
    const { coverage, kmErrors, timeErrors } = await routePublishedLegs(traveller);
    expect(coverage).toBeGreaterThan(0.8);
    expect(quantile(kmErrors, 0.5)).toBeLessThan(0.05);
    expect(quantile(timeErrors, 0.5)).toBeLessThan(0.25);
  });
});
