import { expect, it } from 'vitest';
import { HIGHLIGHTS } from '../../places/highlights/index.ts';
import { toPlaceFile } from '../../places/place-file.ts';
import { PlaceIndex } from '../../places/place-index.ts';
import { PlacesService } from '../../places/places.service.ts';
import { readWish } from './wish.ts';

const TOWNS = ['Campinas', 'Japão', 'Descanso', 'Fernando de la Mora'].map((name, at) => {
  return { name, kind: 'city', countryCode: 'BR', region: null, lat: -at, lon: -50 };
});
const places = new PlacesService(new PlaceIndex(toPlaceFile(TOWNS)));
const wishOf = prompt => readWish({ prompt, vehicle: 'car', days: 10, country: 'BR' }, places);

/** What the wish names, leaving out all that is empty. */
function gistOf(prompt) {
  const { start, origin, end, roundTrip, places, regions, interests, avoid, unknownNames } =
    wishOf(prompt);
  const parts = { start, origin, end, roundTrip, places, regions, interests, avoid, unknownNames };
  return Object.entries(parts)
    .map(([key, value]) => [key, [value || []].flat().map(item => item.name ?? item)])
    .filter(([, names]) => names.length)
    .map(([key, names]) => `${key}: ${names.join(', ')}`)
    .join('; ');
}

it.each([
  ['de Campinas a Ushuaia', 'start: Campinas; end: Ushuaia'],
  ['Santiago to Mendoza', 'start: Santiago; end: Mendoza'],
  ['lima → nazca → cusco', 'start: Lima; end: Cusco; places: Nazca'],
  ['hasta Salta, saliendo de Rosario', 'start: Rosario; end: Salta'],
  [
    'saindo de SP pra Bonito e voltando por Foz',
    'start: São Paulo; roundTrip: true; places: Bonito, Foz do Iguaçu',
  ],
  ['from Quito to Cuenca and back', 'start: Quito; roundTrip: true; places: Cuenca'],
  ['do Paraná até o Atacama', 'origin: Paraná; regions: Atacama'],
  ['vinhos de Mendoza, Argentina', 'places: Mendoza; interests: vinhos'],
  ['sem pressa pela Patagonya', 'regions: Patagônia'],
  ['não posso perder Cuzco', 'places: Cusco'],
  ['sem filhos pelo Chile', 'regions: Chile'],
  ['férias no Peru', 'regions: Peru'],
  ['a week in Chile, no Santiago or Pucón', 'regions: Chile'],
  ['Uruguai sem pedágio nem estrada de terra', 'regions: Uruguai; avoid: tolls, unpaved'],
  ['a gente mora em Campinas e quer ver neve', 'start: Campinas; interests: neve'],
  ['praia, praias e mais praia', 'interests: praia'],
  ['Patagônia argentina e chilena', 'regions: Patagônia'],
  ['Peru and Bolivia, with Lake Titicaca', 'regions: Lake Titicaca, Peru, Bolivia'],
  [
    'el calafate e el chalten no inverno e no Chile',
    'places: El Calafate, El Chaltén; regions: Chile',
  ],
  ['o sul do Chile', 'regions: sul do Chile'],
  [
    'carretera austral completa',
    "places: Puerto Montt, Villa O'Higgins; regions: Carretera Austral",
  ],
  ['descanso num lugar bonito com a Vitória', ''],
  ['ir ao Japão ver Fernando', 'unknownNames: Japão, Fernando'],
  ['gramado, canela e xyzzqwv', 'places: Gramado, Canela; unknownNames: xyzzqwv'],
  ['Mendoza passando por xyzzqwv', 'places: Mendoza; unknownNames: xyzzqwv'],
  ['de Curitiba pra Ilha do Mel', 'start: Curitiba; unknownNames: Ilha do Mel'],
  ['cusco e arredores, até quinze dias', 'places: Cusco'],
  ['gramado e descansar', 'places: Gramado'],
  ['Salta, dormindo no caminho ou en el camino', 'places: Salta'],
  ['Salta saindo de moto de Curitiba', 'start: Curitiba; places: Salta'],
  ['descendo pela ruta 3 e subindo pela 40', 'roundTrip: true; regions: Ruta 3, Ruta 40'],
  ['subindo pela 40', 'regions: Ruta 40'],
])('reads "%s"', (prompt, gist) => {
  expect(gistOf(prompt)).toBe(gist);
});

const namesWhere = test => HIGHLIGHTS.filter(test).map(({ name }) => name);

it.each([
  ['Patagônia chilena', 'Torres del Paine', 'El Calafate'],
  ['Patagônia chilena', 'Coyhaique', 'Santiago'],
  ['o norte do Chile', 'Iquique', 'Pucón'],
  ['pantanal norte e Bolívia', 'Poconé', 'Miranda'],
  ['pantanal norte e Bolívia', 'Tupiza', 'Miranda'],
  ['Chile north to south', 'Punta Arenas', 'Lima'],
  ['southern Peru', 'Arequipa', 'Máncora'],
])('takes "%s" to hold %s but not %s', (prompt, inside, outside) => {
  const { regions } = wishOf(prompt);
  const names = namesWhere(site => regions.some(({ has }) => has(site)));
  expect(names).toContain(inside);
  expect(names).not.toContain(outside);
});

it('carries a negation along a list, and no farther', () => {
  const wish = wishOf('evitar Lima, Cusco e Puno, mas passar por Arequipa');
  expect(namesWhere(wish.isUnwanted).sort()).toEqual(['Cusco', 'Lima', 'Puno']);
  expect(wish.places).toMatchObject([{ name: 'Arequipa' }]);
});

it.each([
  ['15 dias, no máximo 6h de estrada por dia', 15, 6],
  ['quinze dias no Chile', 15, 8],
  ['vinte e cinco dias no Chile', 25, 8],
  ['two weeks, five hours a day', 14, 5],
  ['3 dias em Salta e 2 dias em Cachi, com calma', null, 5],
  ['Peru, 40 horas por dia', null, 8],
])('reads the days and hours of "%s"', (prompt, days, dailyHours) => {
  expect(wishOf(prompt)).toMatchObject({ days, dailyHours });
});
