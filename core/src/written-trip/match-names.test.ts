import { expect, test } from 'vitest';
import { gazetteerOf } from '../places/index.ts';
import { atOnce } from '../steps/index.ts';
import { matchNames } from './index.ts';

const PLACES = [
  ['Chiclayo', 'PE', 'city', 550_000, -6.8, -79.8],
  ['Piura', 'PE', 'city', 480_000, -5.2, -80.6],
  ['Olmos', 'PE', 'town', 15_000, -6, -79.7],
  ['Chulucanas', 'PE', 'town', 40_000, -5.1, -80.2],
  ['Buenos Aires', 'PE', 'hamlet', 0, -5.5, -80],
  ['Buenos Aires', 'AR', 'city', 3_000_000, -34.6, -58.4],
  ['Huaraz', 'PE', 'town', 100_000, -9.5, -77.5],
  ['Caraz', 'PE', 'town', 15_000, -9, -77.8],
].map(([name, countryCode, kind, population, lat, lon]) => ({
  name,
  countryCode,
  kind,
  population,
  lat,
  lon,
  region: null,
}));

function matchesOf(plan) {
  const stops = plan.split(' > ').map(q => ({ q, isOnePlace: true }));
  return atOnce(matchNames([gazetteerOf(PLACES)], { stops })).flat();
}

test.each([
  ['Olmos > Buenos Aires > Chulucanas', 'PE'],
  ['Chiclayo > Olmos > Buenos Aires > Piura', 'PE'],
  ['Olmos > Buenos Aires, Argentina > Chulucanas', 'AR'],
  ['Chulucanas > Buenos Aires > Chulucanas', 'AR'],
  ['Chiclayo > Buenos Aires > Piura', 'AR'],
  ['Huaraz > Buenos Aires > Caraz', 'AR'],
])('a hamlet beats its famous namesake only on the way of a plan of towns: %s', (plan, country) => {
  const { places } = matchesOf(plan).find(({ q }) => q.startsWith('Buenos'));
  expect(places[0].countryCode).toBe(country);
});

test('the hamlet is marked for a look, with the city on offer', () => {
  expect(matchesOf('Olmos > Buenos Aires > Chulucanas')[1]).toMatchObject({
    fit: 'doubtful',
    places: [{ kind: 'hamlet' }, { kind: 'city' }],
  });
});
