import { sumBy } from 'es-toolkit';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { along, anyTrip } from '../../../../core/src/itinerary/testing/views';
import { dayRows } from './day-rows';

const { itinerary } = along([0, 400, 800], {
  at: { 0: { note: 'Keys' }, 1: { nights: 4, note: 'Cash' }, 2: { nights: 2 } },
  fields: { startDate: '2027-02-01' },
});

const outline = today =>
  dayRows(itinerary, today).map(({ first, last, behind, isToday, noted }) =>
    [`${first.day}-${last.day}`, behind && 'behind', isToday && 'today']
      .concat(noted.map(({ stop }) => stop.note))
      .filter(Boolean)
      .join(' '),
  );

test('days of rest are joined, and a note shows on the day that comes to its stop', () => {
  expect(outline('2027-01-01')).toEqual(['1-1 Keys Cash', '2-4', '5-5', '6-7']);
});

test('today begins a row, and takes over the note from the days behind', () => {
  expect(outline('2027-02-03')).toEqual([
    '1-1 behind',
    '2-2 behind',
    '3-4 today Cash',
    '5-5',
    '6-7',
  ]);
});

test('the plan as it is sent keeps the notes of stops already reached', () => {
  const view = along([0, 400, 800, 1200], {
    at: {
      1: { nights: 1, note: 'Cash', reachedOn: '2027-02-01' },
      2: { nights: 1, reachedOn: '2027-02-02' },
    },
    fields: { startDate: '2027-02-01' },
  });
  const notes = today => dayRows(view.itinerary, today).flatMap(row => row.noted);
  expect(notes('2027-01-01')).toEqual([]);
  expect(notes(null)).toMatchObject([{ stop: { note: 'Cash' } }]);
});

test('the rows hold each day and each km once', () =>
  fc.assert(
    fc.property(anyTrip, ({ itinerary }) => {
      const rows = dayRows(itinerary, '2027-02-03');
      expect(sumBy(rows, row => row.last.day - row.first.day + 1)).toBe(itinerary.totals.days);
      expect(sumBy(rows, row => row.first.km)).toBe(itinerary.totals.km);
    }),
  ));
