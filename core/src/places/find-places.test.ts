import { expect, test } from 'vitest';
import { PLACE_KINDS, placesOnLineSchema, placesSchema } from '../contract/index.ts';
import { atOnce } from '../steps/index.ts';
import { findPlaces, fromIndexPages, gazetteerOf, PlaceGrid, toIndexPages } from './index.ts';

const CAPITAL = { lat: -34.9, lon: -56.2 };
const place = (name, kind, lat, lon) => ({
  ...{ name, kind, lat, lon },
  ...{ countryCode: 'UY', region: null, population: 0 },
});
const PLACES = [
  place('Montevideo', 'city', -34.9, -56.2),
  place('Salto', 'city', -31.39, -57.96),
  place('Posadas', 'city', -27.37, -55.9),
  place('Piriápolis', 'town', -34.86, -55.27),
  place('Colonia Lavalleja', 'village', -31.1, -57.03),
  ...Array.from({ length: 12 }, (_, at) =>
    place('Hotel Colonia', 'hotel', -34.9, -56.2 + at / 200),
  ),
  place('Los Cedros', 'hotel', -31.39, -57.961),
  place('Hotel Salto', 'hotel', -31.39, -57.98),
  place('Camping', 'campsite', -34.8, -56.2),
  place('Camping', 'campsite', -34.85, -55.27),
  place('', 'campsite', -34.86, -55.28),
  place('El Clavo', 'tyres', -34.87, -55.27),
  place('Belén', 'village', -15, -70),
  ...Array.from({ length: 12 }, (_, at) =>
    place('Belén', 'neighbourhood', -34.9 + at / 10, -56.21),
  ),
  place('Museo del Carnaval', 'museum', -34.901, -56.21),
  place('Aeropuerto de Melilla', 'airport', -34.8, -56.25),
  { ...place('Aeropuerto Internacional de Carrasco', 'airport', -34.84, -56), fame: 3.2 },
];
const index = new PlaceGrid();
PLACES.forEach(each => index.add(each));
const source = { index, gazetteers: [gazetteerOf(PLACES)] };
const find = (query, near = CAPITAL) => findPlaces(source, query, { near, kinds: PLACE_KINDS });
const names = (...search) => find(...search).map(({ name }) => name);

test.each(['colonia', 'colo'])('hotels next door do not hide a far village from "%s"', query => {
  expect(names(query).slice(0, 2)).toEqual(['Colonia Lavalleja', 'Hotel Colonia']);
});

test.each([
  ['hotel colonia', ['Hotel Colonia']],
  ['hotel salto', ['Hotel Salto', 'Los Cedros']],
  ['hotéis em salto', ['Los Cedros', 'Hotel Salto']],
  ['posadas', ['Posadas', 'Hotel Colonia']],
  ['los cedros', ['Los Cedros']],
  ['borracharia piriapolis', ['El Clavo']],
  ['salto hotels', ['Hotel Salto', 'Los Cedros']],
  ['Hotel Sin Mapa, Uruguay 650, Salto', ['Salto']],
  ['museu do carnaval', ['Museo del Carnaval']],
  ['museums in montevideo', ['Museo del Carnaval']],
  ['aeroporto de montevideu', ['Aeropuerto Internacional de Carrasco', 'Aeropuerto de Melilla']],
  ['melilla airport', ['Aeropuerto de Melilla']],
])('"%s" gives %j', (query, expected) => {
  expect(names(query).slice(0, expected.length)).toEqual(expected);
});

test('neighbourhoods leave room for a far village, and are the town of nothing', () => {
  expect(find('belen').map(({ kind }) => kind)).toContain('village');
  expect(find('bairro belen')[0]).toMatchObject({ kind: 'neighbourhood', town: 'Montevideo' });
  expect(find('museu')[0].town).toBe('Montevideo');
});

test('a kind alone gives the nearest first, each once and with its town', () => {
  expect(find('camping', { lat: -34.86, lon: -55.28 })).toMatchObject([
    { name: 'Piriápolis', kind: 'campsite' },
    { name: 'Camping', town: 'Piriápolis' },
    { name: 'Camping', town: 'Montevideo' },
  ]);
});

test("the app leaves out a later server's kinds, and keeps the rest of the answer", () => {
  const answer = ['spaceport', 'hotel'].map(kind => ({ ...PLACES[0], kind, atKm: 0, offKm: 0 }));
  expect(placesSchema.parse(answer)).toMatchObject([{ kind: 'hotel' }]);
  expect(placesOnLineSchema.parse(answer)).toMatchObject([{ kind: 'hotel' }]);
});

test.each([0, 3000])('an index of %i places comes back from its pages as it was', count => {
  const places = Array.from({ length: count }, (_, at) => {
    const { name, ...rest } = PLACES[at % PLACES.length];
    return { ...rest, name: `${name} ${at}`, region: 'Salto', population: at };
  });
  const indexed = { places, index: gazetteerOf(places).index };
  expect(atOnce(fromIndexPages(atOnce(toIndexPages(indexed))))).toEqual(indexed);
});
