import { buildItinerary } from '@sulear/core/itinerary';
import { expect, test } from 'vitest';
import {
  makeLodging,
  makeStop,
  makeTrip,
} from '../../../../../core/src/itinerary/testing/trips.ts';
import { lodgingRows } from './lodging-rows';

test('entries and the nights ahead without one go by country, in route order', () => {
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
  expect(rows.map(row => (row.kind === 'open' ? `${row.key}: ${row.nights}` : row.key))).toEqual([
    'country AR',
    'first hotel',
    'here: 2',
    'a lay-by',
    'wild camp',
    'last hotel',
    'country CL',
    'an option',
    'over the pass: 2',
  ]);
});
