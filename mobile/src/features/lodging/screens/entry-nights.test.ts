import { addDays, localDay } from '@sulear/core/calendar';
import { expect, test } from 'vitest';
import { makeLodging } from '../../../../../core/src/itinerary/testing/trips.ts';
import { along } from '../../../../../core/src/itinerary/testing/views.ts';
import { addedForOf, nightsToOffer } from './entry-nights';

const reachedOn = addDays(localDay(), -3);
const fourthOfFiveNights = (lodgings = []) =>
  along([0, 200, 400], {
    fields: { startDate: reachedOn },
    at: { 1: { nights: 5, reachedOn } },
    lodgings,
  }).itinerary;

test('a new entry in the middle of a stay is offered only the nights that are left', () => {
  const itinerary = fourthOfFiveNights();
  expect(nightsToOffer(itinerary, itinerary.stops[1])).toBe(2);
});

test.each([
  [1, [4]],
  [2, [4, 5]],
  [5, [1, 2, 3, 4, 5]],
])('one of %i nights added then is the bed of days %j', (nights, days) => {
  const point = makeLodging('hotel', 200, { nights });
  const addedFor = addedForOf(fourthOfFiveNights(), { stopId: null, point, nights });
  const withBed = fourthOfFiveNights([{ ...point, addedFor }]).days.filter(day => day.stay);
  expect(withBed.map(({ day }) => day)).toEqual(days);
});
