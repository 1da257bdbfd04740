import { buildItinerary } from '@sulear/core/itinerary';
import { expect, test } from 'vitest';
import {
  makeLodging,
  makeStop,
  makeTrip,
} from '../../../../../core/src/itinerary/testing/trips.ts';
import { along, nameOf, town } from '../../../../../core/src/itinerary/testing/views.ts';
import { lodgingRows } from './lodging-rows';

const lineOf = row =>
  row.halt ? `${nameOf(row.halt)}: ${row.nights}` : (row.stay?.lodging.name ?? row.countryCode);

test('entries and the nights ahead without one go in trip order, under each country entered', () => {
  const stops = [
    makeStop('behind', 0, { nights: 1 }),
    makeStop('here', 200, { nights: 3, reachedOn: '2027-02-02' }),
    makeStop('over the pass', 400, { nights: 2, countryCode: 'CL' }),
    makeStop('back again', 600, { nights: 1 }),
  ];
  const lodgings = [
    makeLodging('last hotel', 601),
    makeLodging('an option', 399, { nights: 0 }),
    makeLodging('first hotel', 201),
    makeLodging('a lay-by', 260),
    makeLodging('wild camp', 540),
  ];
  const rows = lodgingRows(buildItinerary(makeTrip(), stops, new Map(), lodgings), '2026-01-01');
  expect(rows.map(lineOf)).toEqual([
    'AR',
    'first hotel',
    'here: 2',
    'a lay-by',
    'CL',
    'an option',
    'over the pass: 2',
    'AR',
    'wild camp',
    'last hotel',
  ]);
});

test('nights on the road stand among the rows until they are behind', () => {
  const roads = { 0: { towns: [town('Susques', 400), town('Jama', 800)] } };
  const { itinerary } = along([0, 1200], {
    roads,
    at: { 1: { nights: 2 } },
    fields: { startDate: '2027-01-01' },
  });
  expect(lodgingRows(itinerary, '2027-01-01').map(lineOf)).toEqual([
    'AR',
    'Susques: 1',
    'Jama: 1',
    's1: 2',
  ]);
  expect(lodgingRows(itinerary, '2027-01-02').map(lineOf)).toEqual(['AR', 'Jama: 1', 's1: 2']);
});

test('an entry far from the road has the date of leaving the stop before it', () => {
  const lodgings = [makeLodging('Laguna', 400, { lon: -67, nights: 2 })];
  const { itinerary } = along([0, 300, 600], { at: { 1: { nights: 2 } }, lodgings });
  const row = lodgingRows(itinerary, '2027-01-01').find(({ key }) => key === 'Laguna');
  expect(row.from.date).toBe('2027-02-03');
});
