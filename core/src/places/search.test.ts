import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { gazetteerOf, searchPlaces, slipsOf } from './index.ts';

const PLACES = [
  ['Montevideo', 'city', 'UY', 'Montevideo', -34.9, -56.2, 1_300_000],
  ['Santa Maria', 'city', 'BR', 'Rio Grande do Sul', -29.7, -53.8, 280_000],
  ['Santa Maria', 'town', 'BR', 'Rio Grande do Norte', -5.8, -35.7, 5000],
  ['Santa María', 'town', 'AR', 'Catamarca', -26.7, -66, 17_000],
  ['Assis', 'city', 'BR', 'São Paulo', -22.7, -50.4, 100_000],
  ['Assis Brasil', 'village', 'BR', 'Acre', -10.9, -69.6, 7000],
  ['Puerto Natales', 'town', 'CL', 'Magallanes', -51.7, -72.5, 19_000],
  ["Villa O'Higgins", 'village', 'CL', 'Aysén', -48.5, -72.6, 500],
  ['Coyhaique', 'town', 'CL', 'Aysén', -45.6, -72.1, 50_000],
  ['Osorno', 'city', 'CL', 'Los Lagos', -40.6, -73.1, 150_000],
  ['Parque Nacional Lanín', 'park', 'AR', 'Neuquén', -39.9, -71.4, 0],
  ['Jama', 'village', 'AR', 'Jujuy', -23.24, -67.02, 300],
  ['Paso de Jama', 'pass', 'AR', 'Jujuy', -23.23, -67.06, 0],
  ['Paso San Sebastián', 'pass', 'CL', 'Magallanes', -53.3, -68.6, 0],
  ['Tres Lagos', 'village', 'AR', 'Santa Cruz', -49.6, -71.45, 300],
  ['YPF', 'fuel', 'AR', 'Jujuy', -23.24, -67.02, 0],
  ['YPF', 'fuel', 'AR', 'Santa Cruz', -49.61, -71.48, 0],
  ['', 'campsite', 'AR', 'Santa Cruz', -49.6, -71.4, 0],
].map(([name, kind, countryCode, region, lat, lon, population]) => {
  return { name, kind, countryCode, region, lat, lon, population };
});
const GAZETTEER = gazetteerOf(PLACES);

const search = (query, options) =>
  searchPlaces([GAZETTEER], query, options).map(({ place }) => `${place.name}, ${place.region}`);

describe('searchPlaces', () => {
  it.each([
    ['MONTEVIDÉU', 'Montevideo, Montevideo'],
    ['monte', 'Montevideo, Montevideo'],
    ['montvide', 'Montevideo, Montevideo'],
    ['koiaike', 'Coyhaique, Aysén'],
    ['porto nat', 'Puerto Natales, Magallanes'],
    ['natales', 'Puerto Natales, Magallanes'],
    ['puertonatales', 'Puerto Natales, Magallanes'],
    ['vila o higgins', "Villa O'Higgins, Aysén"],
    ['lanin national park', 'Parque Nacional Lanín, Neuquén'],
    ['jama', 'Jama, Jujuy'],
    ['passo jama', 'Paso de Jama, Jujuy'],
    ['cidade de osorno', 'Osorno, Los Lagos'],
    ['osorno, los lagos', 'Osorno, Los Lagos'],
    ['osorno, patagonia', 'Osorno, Los Lagos'],
    ['santa maria', 'Santa Maria, Rio Grande do Sul'],
    ['sta. maria/RN', 'Santa Maria, Rio Grande do Norte'],
    ['santa maria, rio grande do norte, brasil', 'Santa Maria, Rio Grande do Norte'],
    ['santa maria na argentina', 'Santa María, Catamarca'],
    ['santa maria cata', 'Santa María, Catamarca'],
    ['assis brasil', 'Assis Brasil, Acre'],
    ['assis, brasil', 'Assis, São Paulo'],
    ['ypf tres lagos', 'YPF, Santa Cruz'],
    ['Santa Maria-ARG', 'Santa María, Catamarca'],
    ['ARG - Santa Maria', 'Santa María, Catamarca'],
    ['santa maria 🇦🇷', 'Santa María, Catamarca'],
    ['k4139 santa maria', 'Santa María, Catamarca'],
    ['Santa Maria, CP K4139ABC', 'Santa María, Catamarca'],
    ['Santa Maria, CEP 59.464-000', 'Santa Maria, Rio Grande do Norte'],
    ['puerto+nat', 'Puerto Natales, Magallanes'],
    ['5290000 Osorno', 'Osorno, Los Lagos'],
    ['(9301) Tres Lagos', 'Tres Lagos, Santa Cruz'],
    ['CG2X+2X Tres Lagos, Santa Cruz', 'Tres Lagos, Santa Cruz'],
    ['Natales, Magallanes y la Antártica Chilena, Chile', 'Puerto Natales, Magallanes'],
    ['Santa María, Valles Calchaquíes, Argentina', 'Santa María, Catamarca'],
    ['Montevideo 450, Osorno, Chile', 'Osorno, Los Lagos'],
    ['Rua Osorno 12 Assis SP', 'Assis, São Paulo'],
    ['Hotel Sin Mapa, Coyhaique', 'Coyhaique, Aysén'],
    ['YPF, Ruta 40 s/n, Z9301 Tres Lagos, Santa Cruz', 'YPF, Santa Cruz'],
    ['passo são sebastião', 'Paso San Sebastián, Magallanes'],
  ])('takes "%s" for %s', (query, intended) => {
    expect(search(query)[0]).toBe(intended);
  });

  it('leans towards the namesake nearby', () => {
    expect(search('santa maria', { near: { lat: -26.1, lon: -66 } })[0]).toBe(
      'Santa María, Catamarca',
    );
  });

  it.each([
    ['uyuni', 'Uyuni'],
    ['Uyuni, Bolívia', 'Uyuni'],
    ['lago del desierto', 'Lago del Desierto'],
    ['cidade velha', 'Ciudad Vieja'],
    ['poa', 'Porto Alegre'],
    ['Poá', 'Poá'],
    ['qqqzzz', undefined],
  ])('prefers what is called exactly "%s"', (query, intended) => {
    const rivals = [
      { name: 'Salar de Uyuni', kind: 'sight', fame: 6.3 },
      { name: 'Uyuni', fame: 5.5 },
      { name: 'Porto Alegre', fame: 5.1, aliases: ['poa'] },
      { name: 'Poá', population: 100_000 },
      { name: 'José C. Paz' },
      { name: 'Mano del Desierto', kind: 'sight', fame: 5.5 },
      { name: 'Lago del Desierto', kind: 'sight' },
      { name: 'Vila Velha', population: 500_000 },
      { name: 'Ciudad Vieja', kind: 'neighbourhood', fame: 2.8 },
    ].map((place, lat) => ({ kind: 'city', countryCode: 'BO', lat, lon: 0, ...place }));
    expect(searchPlaces([gazetteerOf(rivals)], query)[0]?.place.name).toBe(intended);
  });

  it('forgives every single typo', () => {
    expect(slipsOf('coyhaique').filter(slip => search(slip)[0] !== 'Coyhaique, Aysén')).toEqual([]);
  });

  it('neither completes nor corrects a literal query', () => {
    expect(['monte', 'montevidoe'].flatMap(query => search(query, { literal: true }))).toEqual([]);
  });

  it('lists once a place that two gazetteers hold', () => {
    expect(
      searchPlaces([GAZETTEER, gazetteerOf(PLACES), gazetteerOf([])], 'santa maria'),
    ).toHaveLength(3);
  });

  it('answers any text within the limit, and never with an unnamed place', async () => {
    await fc.assert(
      fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), query => {
        const found = searchPlaces([GAZETTEER], query, { limit: 2 });
        return found.length <= 2 && found.every(({ place }) => place.name);
      }),
    );
  });
});
