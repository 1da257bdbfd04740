import { sumBy } from 'es-toolkit';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays } from '../calendar/index.ts';
import { estimate, forecast } from '../estimate/index.ts';
import {
  daysOffPlan,
  markReached,
  needsBed,
  oneMoreNight,
  openNights,
  sleepHere,
  todayOf,
} from './index.ts';
import { makeLodging, south } from './testing/trips.ts';
import { along, anyTrip, changed, editOf, lineOf, nameOf, town } from './testing/views.ts';

const feb = day => addDays('2027-01-31', day);
const lines = view => view.itinerary.days.map(lineOf);
const dates = view => view.itinerary.stops.map(({ date }) => Number(date.slice(-2)));
const todayIs = (view, day) => lineOf(todayOf(view, feb(day)).day);
const reach = (view, name, day) => {
  const { id } = view.content.stops.find(stop => stop.name === name);
  return changed(view, markReached(view.content, id, feb(day), feb(day)));
};
const stayOn = (view, day) => changed(view, oneMoreNight(view, feb(day)).change);
const campAt = (view, km, day, fix = null) => {
  const bed = {
    name: `Camp ${km}`,
    ...south(km),
    countryCode: 'AR',
    kind: 'campsite',
    type: 'camping',
  };
  return changed(view, sleepHere(view, bed, feb(day), fix));
};

/** Foz on the 1st for two nights, Salta on the 5th for two, Purmamarca on the 7th, Uyuni on the 8th. */
const plan = ({ at = {}, ...options } = {}) =>
  along([0, 400, 1600, 1800, 2100], {
    at: [
      { name: 'Curitiba' },
      { name: 'Foz', nights: 2 },
      { name: 'Salta', nights: 2 },
      { name: 'Purmamarca', nights: 1 },
      { name: 'Uyuni' },
    ].map((stop, index) => ({ ...stop, ...at[index] })),
    roads: { 1: { towns: [town('Posadas', 400), town('Quemado', 800)] } },
    ...options,
  });
const inFoz = reach(plan(), 'Foz', 1);

test('each morning has its drive, and the days before and after have none', () => {
  expect(todayOf(plan(), '2027-01-30')).toMatchObject({ day: null, startsIn: 2, question: null });
  expect([1, 2, 3, 5].map(day => todayIs(inFoz, day))).toEqual([
    'Curitiba → Foz 400',
    'Foz',
    'Foz → Posadas 400',
    'Quemado → Salta 400',
  ]);
  expect([plan(), inFoz].map(view => todayOf(view, feb(1)).hasArrived)).toEqual([false, true]);
  expect(todayOf(inFoz, feb(1)).nextDrive.date).toBe(feb(3));
});

describe('when a stop’s date passes unmarked', () => {
  test('the app asks, and changes nothing by itself', () => {
    expect(todayOf(inFoz, feb(5)).question).toBeNull();
    const { stop, later } = todayOf(inFoz, feb(8)).question;
    expect([stop, ...later].map(nameOf)).toEqual(['Salta', 'Purmamarca']);
    expect(oneMoreNight(inFoz, feb(6))).toBeNull();
    expect(todayOf(changed(inFoz, { trip: { status: 'done' } }), feb(8)).question).toBeNull();
  });

  test('"Not yet" makes it today’s, moves the later dates, and asks again the next morning', () => {
    const { notYet } = todayOf(inFoz, feb(7)).question;
    const late = changed(inFoz, notYet);
    expect(dates(late)).toEqual([1, 1, 7, 9, 10]);
    expect(todayIs(late, 7)).toBe('Quemado → Salta 400');
    expect(todayOf(late, feb(7))).toMatchObject({ question: null, daysBehind: 2 });
    expect(dates(changed(late, notYet))).toEqual(dates(late));
    expect(dates(changed(late, todayOf(late, feb(8)).question.notYet))).toEqual([1, 1, 8, 10, 11]);
  });

  test('whoever stayed on has the whole drive ahead, and no past night offers a bed or is still to pay', () => {
    const stayed = changed(inFoz, todayOf(inFoz, feb(6)).question.notLeft.change);
    const { content, itinerary } = stayed;
    expect([todayIs(stayed, 6), dates(stayed)]).toEqual(['Foz → Posadas 400', [1, 1, 8, 10, 11]]);
    expect(itinerary.days.find(day => needsBed(itinerary, day, feb(6))).date).toBe(feb(6));
    expect([...openNights(itinerary, feb(6)).keys()].map(nameOf)).toEqual(['Salta', 'Purmamarca']);
    const estimated = estimate(content.trip, itinerary, null);
    expect(forecast(stayed, estimated, null, feb(6)).categories.lodging).toMatchObject({
      plannedBRL: '800.00',
      toPayBRL: '400.00',
    });
  });

  test('not having left home puts the start off, and costs no night', () => {
    const late = changed(plan(), todayOf(plan(), feb(3)).question.notYet);
    expect([lines(late), dates(late)]).toEqual([lines(plan()), [3, 3, 7, 9, 10]]);
  });
});

describe('the nights behind', () => {
  test('are fewer after an early arrival, which brings the later dates forward', () => {
    const early = reach(inFoz, 'Salta', 4);
    expect(lines(early).slice(1, 4)).toEqual(['Foz', 'Foz → Posadas 400', 'Posadas → Salta 800']);
    expect([dates(early), early.itinerary.daysBehind]).toEqual([[1, 1, 4, 6, 7], -1]);
  });

  test('come off a stay before they make a day that nobody could drive', () => {
    expect(lines(reach(inFoz, 'Salta', 3)).slice(1, 3)).toEqual([
      'Foz → Posadas 400',
      'Posadas → Salta 800',
    ]);
  });

  test('are more after a late one', () => {
    const late = reach(inFoz, 'Salta', 8);
    expect([late.itinerary.stops[1].nights, late.itinerary.totals.days]).toEqual([5, 11]);
  });

  test('are counted back from the first mark of a trip with no start date', () => {
    expect(dates(reach(plan({ fields: { startDate: null } }), 'Salta', 15))).toEqual([
      11, 11, 15, 17, 18,
    ]);
  });
});

describe('one more night', () => {
  test('is spent where the traveller woke or has arrived, at a stop or on the road', () => {
    expect([1, 2, 3, 4].map(day => nameOf(oneMoreNight(inFoz, feb(day)).at))).toEqual([
      'Foz',
      'Foz',
      'Foz',
      'Posadas',
    ]);
    expect(lines(stayOn(inFoz, 4)).slice(2, 5)).toEqual([
      'Foz → Posadas 400',
      'Posadas',
      'Posadas → Quemado 400',
    ]);
  });

  test.each([3, 4])(
    'is one night when two phones ask for it on day %i, and two when asked twice',
    day => {
      const { change } = oneMoreNight(inFoz, feb(day));
      expect(dates(changed(changed(inFoz, change), change))).toEqual([1, 1, 6, 8, 9]);
      expect(dates(stayOn(stayOn(inFoz, day), day))).toEqual([1, 1, 7, 9, 10]);
    },
  );

  const booked = reach(
    plan({
      at: { 2: { plannedDate: feb(6) }, 4: { plannedDate: feb(8) } },
      fields: { returnDate: feb(8) },
      lodgings: [makeLodging('Here', 400), makeLodging('Unpaid', 1600), makeLodging('Paid', 1800)],
      expenses: [{ lodgingId: 'Here' }, { lodgingId: 'Paid' }, { lodgingId: null }],
    }),
    'Foz',
    1,
  );
  const broken = (view, day) => {
    const { pinned, paid, daysOver } = oneMoreNight(view, feb(day));
    return [
      pinned.map(({ stop, daysLate }) => [nameOf(stop), daysLate]),
      paid.map(stay => stay.lodging.name),
      daysOver,
    ];
  };

  test('names the pinned dates, paid stays and return date that it would break, and no others', () => {
    expect(broken(booked, 2)).toEqual([[['Uyuni', 1]], ['Paid'], 1]);
  });

  test('breaks nothing for one who is a day early, and puts them back on plan', () => {
    const early = reach(booked, 'Salta', 4);
    expect(broken(early, 4)).toEqual([[], [], 0]);
    expect(stayOn(early, 4).itinerary.daysBehind).toBe(0);
  });
});

describe('sleep here tonight', () => {
  test.each([
    ['short of', 1150, 'Posadas → Camp 1150 350'],
    ['beyond', 1300, 'Posadas → Camp 1300 500'],
  ])('ends today at a campsite %s the town planned, and leaves last night alone', (_, km, line) => {
    const camped = campAt(inFoz, km, 4, south(1100));
    const { day, daysBehind } = todayOf(camped, feb(4));
    expect([lineOf(day), day.stay.lodging.name, daysBehind]).toEqual([line, `Camp ${km}`, 0]);
    expect(dates(camped)).toEqual([1, 1, 4, 5, 7, 8]);
  });

  test('short of today’s stop makes the trip a day late', () => {
    const camped = campAt(inFoz, 1500, 5);
    expect([dates(camped), camped.itinerary.daysBehind]).toEqual([[1, 1, 5, 6, 8, 9], 1]);
  });

  test('is not late when a later automatic stop gives up its night, nor once it is skipped', () => {
    const planned = along([0, 400, 900]);
    const camped = campAt(planned, 300, 1);
    const roomy = along([0, 400, 650]);
    const caughtUp = campAt(roomy, 300, 1);
    const skipped = view => changed(view, editOf(view, 1, { skipped: true, skippedOn: feb(1) }));
    const endAndDelay = view => [dates(view).at(-1), daysOffPlan(view.content, view.answers)];
    expect(lines(caughtUp)).toEqual(['s0 → Camp 300 300', 'Camp 300 → s2 350']);
    expect([roomy, caughtUp, skipped(caughtUp)].map(endAndDelay)).toEqual([
      [2, 0],
      [2, 0],
      [2, 0],
    ]);
    expect([planned, camped, skipped(camped)].map(endAndDelay)).toEqual([
      [2, 0],
      [3, 1],
      [2, 0],
    ]);
  });

  test('in the town of a stop adds only the entry, for tonight', () => {
    const camped = campAt(inFoz, 404, 2);
    expect(lines(camped)).toEqual(lines(inFoz));
    expect(camped.itinerary.days.slice(0, 2).map(day => day.stay?.lodging.name)).toEqual([
      undefined,
      'Camp 404',
    ]);
    expect(dates(campAt(inFoz, 404, 3))).toEqual([1, 1, 6, 8, 9]);
    expect(dates(campAt(inFoz, 1597, 4))).toEqual([1, 1, 4, 6, 7]);
  });

  test('a second time replaces the first, and overrules one more night', () => {
    const camped = campAt(campAt(stayOn(inFoz, 4), 1150, 4), 1250, 4);
    expect(todayIs(camped, 4)).toBe('Posadas → Camp 1250 450');
    expect([camped.content.stops.length, camped.content.lodgings.length]).toEqual([6, 1]);
  });

  test('on a road driven twice goes on the way that is being driven', () => {
    const loop = along([0, 300, 0], { at: { 1: { nights: 1 } } });
    const names = view => view.itinerary.stops.map(nameOf);
    expect(names(campAt(loop, 100, 1, south(50)))).toEqual(['s0', 'Camp 100', 's1', 's2']);
    expect(names(campAt(loop, 100, 2, south(150)))).toEqual(['s0', 's1', 'Camp 100', 's2']);
  });
});

test('ten days can be lived, with an early arrival, an extra night, a skipped stop and a campsite', () => {
  let view = plan({ at: { 2: { nights: 3 } } });
  const evenings = {
    1: () => reach(view, 'Foz', 1),
    4: () => reach(view, 'Salta', 4),
    6: () => stayOn(view, 6),
    7: () => changed(view, editOf(view, 3, { skipped: true })),
    8: () => reach(campAt(view, 1950, 8, south(1900)), 'Camp 1950', 8),
    9: () => stayOn(view, 9),
  };
  const mornings = Array.from({ length: 10 }, (_, index) => {
    const { day, daysBehind, question } = todayOf(view, feb(index + 1));
    expect(question).toBeNull();
    view = evenings[index + 1]?.() ?? view;
    return `${lineOf(day)}, ${daysBehind}`;
  });
  expect(mornings).toEqual([
    'Curitiba → Foz 400, 0',
    'Foz, 0',
    'Foz → Posadas 400, 0',
    'Posadas → Quemado 400, 0',
    'Salta, -1',
    'Salta, -1',
    'Salta, 0',
    'Salta → Uyuni 500, 0',
    'Camp 1950 → Uyuni 150, 1',
    'Camp 1950 → Uyuni 150, 2',
  ]);
});

test('whatever is tapped, day after day, each tap does what it says and the days still add up', () =>
  fc.assert(
    fc.property(
      anyTrip,
      fc.array(fc.constantFrom('sleep', 'sleep', 'arrive', 'stay', 'camp'), {
        maxLength: 20,
        size: 'max',
      }),
      (start, taps) => {
        let [view, today] = [start, feb(1)];
        for (const tap of taps) {
          const { question } = todayOf(view, today);
          if (question) {
            view = changed(view, question.notYet);
            expect(view.itinerary.stops[question.stop.index].date).toBe(today);
            expect(todayOf(view, today).question).toBeNull();
          }
          const { content, itinerary } = view;
          const { nextStop, totals, lastReached, stops } = itinerary;
          if (!nextStop) {
            break;
          }
          if (tap === 'arrive') {
            view = changed(view, markReached(content, nextStop.stop.id, today, today));
            expect(view.itinerary.lastReached.date).toBe(today);
          } else if (tap === 'stay') {
            view = changed(view, oneMoreNight(view, today)?.change ?? {});
            const moved = todayOf({ content, itinerary }, today).day ? 1 : 0;
            expect(view.itinerary.days.at(-1).date).toBe(
              addDays(itinerary.days[totals.days - 1].date, moved),
            );
          } else if (tap === 'camp') {
            const lat = ((lastReached ?? stops[0]).stop.lat + nextStop.stop.lat) / 2;
            const bed = {
              name: 'Camp',
              lat,
              lon: -68,
              countryCode: 'AR',
              kind: 'campsite',
              type: 'camping',
            };
            view = changed(view, sleepHere(view, bed, today, bed));
            expect(todayOf(view, today).day.stay?.lodging.lat).toBe(lat);
          } else {
            today = addDays(today, 1);
          }
          expect(sumBy(view.itinerary.days, day => day.km)).toBe(view.itinerary.totals.km);
          expect(view.itinerary.days.length).toBe(view.itinerary.totals.nights + 1);
        }
      },
    ),
  ));
