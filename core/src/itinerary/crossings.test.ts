import { describe, expect, it } from 'vitest';
import {
  crossingDay,
  crossingPlace,
  crossingsOf,
  entryNumber,
  ferryRideAt,
  findCrossingNote,
  isBorderAboard,
  isPassed,
  isRestOfRide,
  sidesOf,
} from './crossings.ts';
import { buildItinerary } from './itinerary.ts';
import { answersFor, makeStop, makeTrip, part } from './testing/trips.ts';

const trip = makeTrip();

/** 1,000 km from Argentina into Chile by `there`, and home again by the same parts. */
function thereAndBack(there) {
  const stops = [
    makeStop('Salta', 0),
    makeStop('Calama', 1000, { countryCode: 'CL', nights: 2 }),
    makeStop('Home', 0, { order: 2000 }),
  ];
  const roads = there ? [{ parts: there }, { parts: [...there].reverse() }] : [];
  return buildItinerary(trip, stops, answersFor(trip, stops, roads), []);
}

const borderAt = km => crossingsOf(thereAndBack([part('AR', km), part('CL', 1000 - km)]));
const noteOn = (crossing, fields) => ({
  id: 'a',
  updatedAt: 1,
  waitMinutes: null,
  text: '',
  ...crossingPlace(crossing),
  ...fields,
});

describe('a note on a border', () => {
  const notes = [noteOn(borderAt(400)[0], { waitMinutes: 180 })];
  const waits = crossings =>
    crossings.map(crossing => findCrossingNote(notes, crossing).waitMinutes);

  it('holds on the way back, and where a new map moves the line', () => {
    expect(waits(borderAt(400))).toEqual([180, 180]);
    expect(waits(borderAt(402))).toEqual([180, 180]);
  });

  it('holds when the stops round it change', () => {
    const stops = [makeStop('Susques', 300), makeStop('Toconao', 500, { countryCode: 'CL' })];
    const answers = answersFor(trip, stops, [{ parts: [part('AR', 100), part('CL', 100)] }]);
    expect(waits(crossingsOf(buildItinerary(trip, stops, answers, [])))).toEqual([180]);
  });

  it('is not lent to another pass, or to a border with no known place', () => {
    expect(waits(borderAt(410))).toEqual([null, null]);
    expect(waits(crossingsOf(thereAndBack(null)))).toEqual([null, null]);
  });
});

it('counts the entries to each country, and not the start in one', () => {
  const itinerary = thereAndBack([
    part('AR', 300),
    part('CL', 200),
    part('AR', 200),
    part('CL', 300),
  ]);
  const entries = crossingsOf(itinerary).map(border => sidesOf(itinerary, border).entered);
  expect(entries.map(entered => entered.countryCode + entryNumber(itinerary, entered)).join()).toBe(
    'CL1,AR1,CL2,AR2,CL3,AR3',
  );
});

describe('a ferry over a border', () => {
  const itinerary = thereAndBack([
    part('AR', 400),
    part('AR', 40, 60, true),
    part('CL', 11, 15, true),
    part('CL', 549),
  ]);
  const crossings = crossingsOf(itinerary);
  const [ferry, border] = crossings;

  it('is one ride, which enters the other country', () => {
    expect(ferryRideAt(ferry.leg, ferry.atKm)).toEqual({
      fromKm: 400,
      toKm: 451,
      km: 51,
      minutes: 75,
    });
    expect(sidesOf(itinerary, ferry).entered.countryCode).toBe('CL');
    expect(sidesOf(itinerary, crossings[3]).entered.countryCode).toBe('AR');
  });

  it('is boarded once each way', () => {
    const boarded = crossings.filter(each => !isBorderAboard(each) && !isRestOfRide(each));
    expect(boarded.map(({ kind, atKm }) => `${kind} ${atKm}`)).toEqual(['ferry 400', 'ferry 549']);
  });

  it("keeps its note from either shore, apart from the border's", () => {
    const notes = [noteOn(ferry, { text: 'Booked' }), noteOn(border, { text: 'Stamp' })];
    expect(crossings.map(crossing => findCrossingNote(notes, crossing).text).join(' ')).toBe(
      'Booked Stamp Booked Booked Stamp Booked',
    );
  });
});

it('dates a crossing by the nights before it', () => {
  // 1,000 minutes are two days, with a night half way.
  expect(borderAt(100).map(crossingDay)).toMatchObject([
    { day: 1, date: '2027-02-01' },
    { day: 5, date: '2027-02-05' },
  ]);
  expect(borderAt(600).map(crossingDay)).toMatchObject([{ day: 2 }, { day: 4 }]);
});

it('a border is passed once any later stop is reached, although the next one is unmarked', () => {
  const passedOnReaching = name => {
    const stops = ['AR', 'CL', 'CL', 'PE'].map((countryCode, at) =>
      makeStop(`s${at}`, at * 200, {
        countryCode,
        reachedOn: name === `s${at}` ? '2027-02-01' : null,
      }),
    );
    return crossingsOf(buildItinerary(trip, stops, new Map(), [])).map(isPassed);
  };
  expect(['s0', 's2', 's3'].map(passedOnReaching)).toEqual([
    [false, false],
    [true, false],
    [true, true],
  ]);
});
