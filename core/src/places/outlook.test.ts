import { expect, test } from 'vitest';
import { movedTo, sleepHere } from '../itinerary/index.ts';
import { roadOf } from '../itinerary/testing/roads.ts';
import { south } from '../itinerary/testing/trips.ts';
import { along, changed, town } from '../itinerary/testing/views.ts';
import { atOnce } from '../steps/index.ts';
import { gatherRoadside, lodgingTypeAt, lookoutOf, outlookOf, PlaceGrid } from './index.ts';

const TODAY = '2027-03-12';
const ROAD = {
  ...roadOf([
    { km: 100, ref: 'RN 52', metres: 3600 },
    { km: 150, fuel: 'Susques', metres: 4200 },
    { km: 150, country: 'CL', name: 'Paso de Jama', metres: 2400 },
  ]),
  towns: [town('Susques', 99.5)],
};
const JAMA = along([0, 400], {
  at: { 1: { countryCode: 'CL' } },
  roads: [ROAD],
  fields: { startDate: TODAY },
});

const beside = (km, eastKm = 0) => ({ ...south(km), lon: south(km).lon + eastKm / 111 });
const place = (name, kind, km, eastKm) => ({
  ...{ name, kind, ...beside(km, eastKm) },
  ...{ countryCode: 'AR', region: null, population: 0 },
});
const CAMPSITE = place('Salinas', 'campsite', 60, 2);
const PLACES = [
  place('Behind', 'campsite', 10),
  CAMPSITE,
  place('Far off', 'hotel', 70, 30),
  place('Susques', 'town', 99.5),
  place('YPF', 'fuel', 100),
  ...[1, 2, 3, 4].map(at => place(`Hotel ${at}`, 'hotel', 99.5 + at / 10)),
];

function look(fix, { saved = [], fetched = [], view: { itinerary } = JAMA } = {}) {
  const grid = new PlaceGrid();
  saved.forEach(each => grid.add(each));
  const roadside = atOnce(gatherRoadside(lookoutOf(itinerary, fix, TODAY), grid, fetched));
  const outlook = outlookOf(itinerary, fix, roadside.places, TODAY);
  const nameOf = row =>
    row.stop?.stop.name ?? row.crossing?.mark.name ?? (row.place.name || row.place.kind);
  const lines = filter => outlook.rows(filter).map(row => `${nameOf(row)} ${Math.round(row.km)}`);
  return { ...outlook, ...roadside, lines };
}

test("with no signal and no saved maps, it has the leg's own towns and fuel", () => {
  const ahead = look(beside(20.2));
  expect(ahead).toMatchObject({
    road: 'RN 52',
    isSurveyed: false,
    filters: ['all', 'fuel', 'towns'],
  });
  expect(ahead.lines('all')).toEqual(['Susques 79', 'fuel 80', 'Paso de Jama 230', 's1 380']);
});

test("a place is listed once, and a town's many services fold into it, but for the last fuel", () => {
  const ahead = look(beside(20.2), { saved: PLACES, fetched: PLACES });
  expect(ahead.filters).toEqual(['all', 'fuel', 'sleep', 'towns']);
  expect(ahead.lines('all')).toEqual([
    'Salinas 40',
    'Susques 79',
    'YPF 80',
    'Paso de Jama 230',
    's1 380',
  ]);
  expect(ahead.lines('towns')).toEqual(['Susques 79', 'Paso de Jama 230', 's1 380']);
  expect(ahead.rows('sleep').slice(0, 2)).toMatchObject([
    { offKm: expect.closeTo(2, 1) },
    { isFolded: true, metres: expect.closeTo(3600, -2), services: { length: 4 } },
  ]);
});

test('a string of villages does not crowd out the rest, and Towns has them all', () => {
  const saved = [30, 32, 35, 50].map(km => place(`v${km}`, 'village', km));
  const { lines } = look(beside(20), { saved });
  expect(lines('all').slice(0, 2)).toEqual(['v30 10', 'v50 30']);
  expect(lines('towns').slice(0, 4)).toEqual(['v30 10', 'v32 12', 'v35 15', 'v50 30']);
});

test('fuel across a border that the road only runs beside names its country', () => {
  const saved = [40, 300].map(km => ({ ...place('Copec', 'fuel', km, 3), countryCode: 'CL' }));
  const rows = look(beside(20), { saved }).rows('fuel');
  expect(rows.filter(row => row.place?.name === 'Copec').map(row => row.abroad)).toEqual([
    'CL',
    null,
  ]);
});

test('the last fuel still warns one who has stopped just past it', () => {
  expect(look(beside(100.4), { saved: PLACES }).rows('fuel')[0]).toMatchObject({
    km: 0,
    fuel: { isLast: true, next: { km: 300 } },
  });
});

test('with no position it starts from the last stop reached', () => {
  const view = along([0, 50, 200], { at: { 1: { reachedOn: TODAY } } });
  expect(look(null, { saved: PLACES, view }).lines('sleep')).toEqual([
    'Salinas 10',
    'Susques 50',
    's2 150',
  ]);
});

test('off the route it goes by distance, in every direction', () => {
  const ahead = look(beside(70, 30), { saved: PLACES });
  expect(ahead.byRoad).toBe(false);
  expect(ahead.lines('sleep')).toEqual([
    'Far off 0',
    'Salinas 30',
    'Susques 42',
    'Behind 67',
    's0 76',
    's1 331',
  ]);
});

test('a bed that was taken is listed once, as a stop', () => {
  const fix = beside(20);
  const view = changed(JAMA, sleepHere(JAMA, { ...CAMPSITE, type: 'camping' }, TODAY, fix));
  const rows = look(fix, { saved: PLACES, view }).rows('sleep');
  expect(rows.map(({ kind }) => kind)).toEqual(['stop', 'town', 'crossing', 'stop']);
});

test.each([
  ['car', null, ['camping', 'lodging', null, null]],
  ['motorhome', null, ['camping', 'lodging', 'overnight', null]],
  ['car', 'overnight', ['camping', 'lodging', 'overnight', null]],
])(
  'a fuel station is a bed only for those who sleep aboard: %s, %s',
  (vehicleType, lodgingStyle, types) => {
    const kinds = ['campsite', 'hostel', 'fuel', 'hospital'];
    expect(kinds.map(kind => lodgingTypeAt(kind, { vehicleType, lodgingStyle }))).toEqual(types);
  },
);

test('a night at a fuel station hides neither its town nor its pumps', () => {
  const fix = beside(20);
  const station = { ...place('YPF', 'fuel', 100), type: 'overnight' };
  const view = changed(JAMA, sleepHere(JAMA, station, TODAY, fix));
  const ahead = look(fix, { saved: PLACES, view });
  expect(ahead.lines('towns').slice(0, 2).join()).toMatch(/^Susques \d+,YPF/);
  expect(ahead.rows('fuel').filter(({ kind }) => kind === 'service')).toMatchObject([
    { place: { name: 'YPF' } },
  ]);
});

test('on the way back along the same road, what was behind is ahead', () => {
  const view = along([0, 200, 0]);
  const fix = [50, 49].map(km => beside(km)).reduce(movedTo, null);
  expect(look(fix, { saved: PLACES, view }).lines('sleep')).toEqual(['Behind 39', 's2 49']);
});

test('what the server is asked is the same wherever the traveller is on a drive', () => {
  const [first, ...others] = [null, beside(20), beside(390), beside(70, 30)].map(
    fix => lookoutOf(JAMA.itinerary, fix, TODAY).lines,
  );
  expect(others).toEqual([first, first, first]);
});

test('the beds of the town where today ends are not folded away from one who looks for a bed', () => {
  const view = along([0, 99.5], { fields: { startDate: TODAY } });
  const ahead = look(beside(20), { saved: PLACES, view });
  const hotels = filter => ahead.lines(filter).filter(line => line.startsWith('Hotel')).length;
  expect([hotels('sleep'), hotels('all')]).toEqual([4, 0]);
});
