import { describe, expect, test } from 'vitest';
import {
  bestInsertion,
  dayOfTrip,
  daysInAll,
  homeTrip,
  buildItinerary,
  markReached,
  mayBeUnderWay,
  roadAhead,
  staysByCountry,
  stopChoices,
} from './index.ts';
import { answersFor, makeLodging, makeStop, makeTrip, part, south } from './testing/trips.ts';

/** Stops at these km along one road, driven at a km a minute. `at` and `roads` go by index. */
function along(kms, { at = {}, roads = {}, fields = {}, lodgings = [] } = {}) {
  const trip = makeTrip(fields);
  const stops = kms.map((km, order) => makeStop(`s${order}`, km, { order, ...at[order] }));
  const answered = kms
    .slice(1)
    .map((km, index) =>
      roads[index] === null
        ? null
        : { parts: [part('AR', Math.abs(km - kms[index]))], ...roads[index] },
    );
  return buildItinerary(trip, stops, answersFor(trip, stops, answered), lodgings);
}
const each = (itinerary, field) => itinerary.stops.map(stop => stop[field]);

describe('days', () => {
  test.each([
    [480, 1, false],
    [540, 1, true],
    [541, 2, false],
    [1020, 2, true],
    [1021, 3, false],
  ])('%i minutes take %i days', (minutes, days, long) => {
    expect(along([0, minutes]).drives[0]).toMatchObject({ days, long });
  });

  test('an automatic stop gets a night after half a day, when going on would add a day', () => {
    expect(each(along([0, 240, 600]), 'nights')).toEqual([0, 1, 0]);
    expect(each(along([0, 239, 600]), 'nights')).toEqual([0, 0, 0]);
    expect(each(along([0, 300, 540]), 'nights')).toEqual([0, 0, 0]);
    expect(each(along([0, 240, 600], { at: { 1: { nights: 0 } } }), 'day')).toEqual([1, 1, 2]);
  });

  test('a night on the road lies where its day ends, and offers the nearest town', () => {
    const towns = [200, 430].map(atKm => ({ name: `km ${atKm}`, atKm, ...south(atKm) }));
    const parts = [part('AR', 300), part('CL', 200), part('AR', 300)];
    const [night] = along([0, 800], { roads: [{ parts, towns }] }).legs[0].roadNights;
    expect(night).toMatchObject({
      countryCode: 'CL',
      atKm: 400,
      date: '2027-02-01',
      town: { name: 'km 430' },
    });
  });

  test('the town on offer may lie beyond a drive-through, but not at an end of the run', () => {
    const townAt = (name, atKm) => ({ towns: [{ name, atKm }] });
    const offer = roads =>
      along([0, 390, 410, 800], { roads, at: { 1: { nights: 0 }, 2: { nights: 0 } } }).legs[1]
        .roadNights[0];
    expect(offer({ 0: townAt('behind', 300), 2: townAt('ahead', 2) })).toMatchObject({
      town: { name: 'ahead' },
      townIndex: 3,
    });
    expect(offer({ 0: townAt('behind', 300) })).toMatchObject({ townIndex: 1 });
    expect(offer({ 0: townAt('start', 1), 2: townAt('end', 389) }).town).toBeNull();
  });

  test('with no start date there are only day numbers', () => {
    const itinerary = along([0, 400, 800], { fields: { startDate: null } });
    expect([each(itinerary, 'day'), each(itinerary, 'date')]).toEqual([
      [1, 1, 2],
      [null, null, null],
    ]);
  });
});

describe('on the way', () => {
  const kms = [0, 400, 600, 800, 1200];
  const late = along(kms, {
    at: { 1: { reachedOn: '2027-02-03' }, 2: { nights: 0 }, 3: { plannedDate: '2027-02-02' } },
    roads: { 1: { fuelAtKm: [20] }, 2: { fuelAtKm: [30] } },
  });

  test('a reached stop covers those before it and moves the later dates', () => {
    expect(each(late, 'reached')).toEqual([true, true, false, false, false]);
    expect(late.nextStop).toMatchObject({ index: 3, date: '2027-02-04', daysLate: 2 });
    expect(dayOfTrip(late, '2027-02-04')).toEqual({ day: 4, of: 5 });
    expect(daysInAll(late)).toBe(5);
  });

  test('a planned trip may be under way from its start date, and a finished one never', () => {
    const trips = [
      ['planning', '2027-02-01'],
      ['active', null],
      ['planning', '2027-02-02'],
      ['planning', null],
      ['done', '2027-02-01'],
    ];
    expect(
      trips.filter(([status, startDate]) => mayBeUnderWay({ status, startDate }, '2027-02-01')),
    ).toEqual(trips.slice(0, 2));
  });

  test('arriving early leaves no earlier stop with a later date', () => {
    const early = along(kms, { at: { 4: { reachedOn: '2027-02-01' } } });
    expect(new Set(each(early, 'date'))).toEqual(new Set(['2027-02-01']));
    expect(early.nextStop).toBeNull();
  });

  test('the status follows the stops reached', () => {
    expect(markReached(late, late.stops[3], '2027-02-04').status).toBe('active');
    expect(markReached(late, late.stops[4], '2027-02-05').status).toBe('done');
    expect(markReached(late, late.stops[0], null)).toMatchObject({
      status: 'planning',
      stops: [{ id: 's1', reachedOn: null }],
    });
  });

  test('dating an earlier stop leaves a finished trip done', () => {
    const done = along(kms, { at: { 4: { reachedOn: '2027-02-05' } } });
    expect(markReached(done, done.stops[1], '2027-02-02').status).toBe('done');
  });

  test('a new stop goes where it adds least, on the road ahead', () => {
    expect(bestInsertion(along(kms), south(100))).toEqual({ index: 1, addedKm: 0 });
    expect(bestInsertion(late, south(100))).toEqual({ index: 2, addedKm: 600 });
    expect(bestInsertion(late, south(1300))).toEqual({ index: 5, addedKm: 100 });
    expect(bestInsertion(along([]), south(0)).index).toBe(0);
  });

  test('a position gives the road distance to the next stop and fuel', () => {
    expect(roadAhead(late, south(450))).toMatchObject({
      stop: { index: 3 },
      stopKm: 350,
      fuelKm: 180,
    });
    expect(roadAhead(late, null)).toMatchObject({ stopKm: 400, fuelKm: 20 });
    expect(roadAhead(late, { ...south(450), lon: -67 })).toBeNull();
  });

  test('Home shows the latest active trip, else the next to start, else the last edited', () => {
    const trips = [
      ['active', null, 2],
      ['active', null, 1],
      ['planning', '2027-02-01', 3],
      ['planning', '2027-03-01', 4],
      ['done', null, 6],
      ['planning', '2026-01-01', 5],
    ].map(([status, startDate, updatedAt]) => ({ status, startDate, updatedAt }));
    trips.forEach((trip, index) => expect(homeTrip(trips.slice(index), '2027-02-01')).toBe(trip));
  });
});

describe('fuel gaps', () => {
  const roads = [{ fuelAtKm: [0, 100] }, { fuelAtKm: [150, 299] }, { fuelAtKm: [249, 300] }];
  const gaps = options =>
    along([0, 300, 600, 900], options).legs.map(leg =>
      leg.fuelGaps.map(gap => [gap.km, gap.spareLitres]),
    );

  test('the longest runs across a stop', () => {
    expect(gaps({ roads })).toEqual([[[350, null]], [[350, null]], []]);
  });

  test('each over 80% of the range says its spare litres', () => {
    expect(gaps({ roads, fields: { tankLitres: 30 } })).toEqual([
      [[350, 11]],
      [[350, 11]],
      [[250, 1]],
    ]);
  });

  test('a straight line is no gap, and a ferry burns nothing', () => {
    expect(along([0, 300, 2000], { roads: [roads[0], null] }).longestFuelGap).toMatchObject({
      km: 200,
      atLeast: true,
    });
    const parts = [part('AR', 40), part('AR', 200, 600, true), part('AR', 60)];
    expect(along([0, 300], { roads: [{ parts, fuelAtKm: [0, 300] }] }).longestFuelGap.km).toBe(100);
  });
});

describe('lodging entries', () => {
  test('go to the nearest stop within 50 km, or the one picked, and give it their nights', () => {
    const lodgings = [
      makeLodging('picked', 0, { stopId: 's2' }),
      makeLodging('near', 249, { nights: 2 }),
      makeLodging('far', 251, { countryCode: 'CL' }),
    ];
    const itinerary = along([0, 200, 400], { lodgings });
    expect(each(itinerary, 'nights')).toEqual([0, 2, 1]);
    expect(
      Object.fromEntries(
        staysByCountry(itinerary).map(({ countryCode, stays }) => [
          countryCode,
          stays.map(stay => stay.stop?.index),
        ]),
      ),
    ).toEqual({ AR: [1, 2], CL: [undefined] });
  });

  test('skip the visit that only drives through', () => {
    const itinerary = along([0, 200, 400, 200], {
      at: { 1: { nights: 0 } },
      lodgings: [makeLodging('inn', 201)],
    });
    expect(each(itinerary, 'nights')).toEqual([0, 0, 1, 1]);
    expect(itinerary.stays[0].stop.index).toBe(3);
  });

  test('ask only when a town is visited twice', () => {
    const itinerary = along([0, 200, 400, 403, 202]);
    const choices = km => stopChoices(itinerary, south(km)).map(stop => stop.index);
    expect([choices(205), choices(404), choices(100)]).toEqual([[1, 4], [3], []]);
  });
});
