import { sumBy } from 'es-toolkit';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays } from '../calendar/index.ts';
import { crossingDay, crossingPlace, factsOfDay, warningsOf } from './index.ts';
import { roadOf } from './testing/roads.ts';
import { makeLodging, part } from './testing/trips.ts';
import { along, anyTrip, changed, editOf, lineOf, town, viewOf } from './testing/views.ts';

const lines = view => view.itinerary.days.map(lineOf);
const nights = view => view.itinerary.stops.map(stop => stop.nights);
const warnings = ({ itinerary }) =>
  itinerary.days.map(day => warningsOf(itinerary, day).map(({ kind }) => kind));
const withFuel = km => Array.from({ length: km / 50 + 1 }, (_, n) => n * 50);
const oneLeg = (km, towns, fields = {}, road = {}) =>
  along([0, km], {
    roads: [{ towns, fuelAtKm: withFuel(km), ...road }],
    fields: { vehicleType: 'car', ...fields },
  });

test('days add up to the trip in km, time and nights, and follow one another', () =>
  fc.assert(
    fc.property(anyTrip, ({ itinerary: { days, totals, legs } }) => {
      for (const field of ['km', 'gravelKm', 'unknownKm', 'ferryKm', 'minutes', 'waitMinutes']) {
        expect(sumBy(days, day => day[field])).toBe(totals[field]);
        expect(days.every(day => Number.isInteger(day[field]) && day[field] >= 0)).toBe(true);
      }
      expect(days.filter(day => day.hasNight)).toHaveLength(totals.nights);
      expect(
        sumBy(days, day => sumBy(day.slices, ({ fromKm, toKm }) => toKm - fromKm)),
      ).toBeCloseTo(sumBy(legs, leg => leg.course.lengthKm));
      days.forEach((day, index) => {
        expect([day.day, day.date]).toEqual([index + 1, addDays('2027-02-01', index)]);
        expect(day.from === (days[index - 1]?.to ?? legs[0].from)).toBe(true);
        expect(day.gravelKm + day.unknownKm).toBeLessThanOrEqual(day.km);
        expect(day.crossings.every(crossing => crossingDay(crossing).day === day.day)).toBe(true);
      });
    }),
  ));

test('no day that the app chooses is more than an hour over the limit, or two to get off a ferry', () =>
  fc.assert(
    fc.property(anyTrip, ({ content, itinerary }) => {
      const longest = Math.max(...itinerary.days.map(day => day.minutes));
      expect(longest).toBeLessThanOrEqual(
        content.trip.dailyDrivingHours * 60 + (itinerary.totals.ferryKm > 0 ? 120 : 60),
      );
    }),
  ));

test.each([
  [480, [false]],
  [540, [true]],
  [541, [false, false]],
  [1020, [true, true]],
  [1021, [false, false, false]],
])('%i minutes make these days long: %j', (minutes, long) => {
  expect(along([0, minutes]).itinerary.days.map(day => day.isLong)).toEqual(long);
});

test('a day has its roads, crossing, warnings and bed, and a stay has days of rest', () => {
  const road = roadOf(
    [
      { km: 100, ref: 'RN 9', fuel: 'Salta', metres: 2300 },
      { km: 200, ref: 'RN 52', fuel: 'Purmamarca', metres: 4800 },
      { km: 200, ref: '27-CH', country: 'CL', surface: 'unpaved', metres: 3600 },
    ],
    1200,
  );
  const view = along([0, 500, 550], {
    roads: [road, { parts: [part('CL', 50)], fuelAtKm: [0] }],
    at: { 1: { nights: 3, countryCode: 'CL' }, 2: { countryCode: 'CL' } },
    lodgings: [makeLodging('Hostal', 501, { nights: 2 })],
  });
  const { days } = view.itinerary;
  expect(lines(view)).toEqual(['s0 → s1 500', 's1', 's1', 's1 → s2 50']);
  expect(days.map(day => day.stay?.lodging.name)).toEqual([
    'Hostal',
    'Hostal',
    undefined,
    undefined,
  ]);
  expect(factsOfDay(days[0]).mainRoads).toEqual(['RN 9', 'RN 52', '27-CH']);
  expect(days[0].crossings.map(({ from, to }) => [from, to])).toEqual([['AR', 'CL']]);
  expect(warnings(view)).toEqual([
    ['long', 'gravel', 'height', 'fuelGap', 'highNight'],
    [],
    [],
    [],
  ]);
});

test('with no start date there are only day numbers, and with a return date days to spare', () => {
  const daysOf = fields => along([0, 400, 800], { fields }).itinerary;
  const undated = daysOf({ startDate: null, returnDate: '2027-02-05' });
  expect(undated.days.map(({ day, date }) => [day, date])).toEqual([
    [1, null],
    [2, null],
  ]);
  expect(undated.daysToSpare).toBeNull();
  expect(daysOf({ returnDate: '2027-02-05' }).daysToSpare).toBe(3);
  expect(daysOf({ returnDate: '2027-02-01' }).daysToSpare).toBe(-1);
});

test('a skipped stop stays in the list and leaves the route, with its nights', () => {
  const view = along([0, 200, 400], { at: { 1: { nights: 2 } } });
  const skipped = changed(view, editOf(view, 1, { skipped: true }));
  expect(lines(skipped)).toEqual(['s0 → s2 400']);
  expect(skipped.itinerary.skipped).toMatchObject([{ stop: { name: 's1' }, beforeIndex: 1 }]);
});

describe('a night on the road', () => {
  test('halves the time and not the km, when a mountain follows a plain', () => {
    const road = roadOf([
      { km: 500, minutes: 300 },
      { km: 200, minutes: 400 },
    ]);
    const view = oneLeg(700, [town('Half the km', 350), town('Foothill', 520)], {}, road);
    expect(view.itinerary.days.map(day => [lineOf(day), day.minutes])).toEqual([
      ['s0 → Foothill 520', 340],
      ['Foothill → s1 180', 360],
    ]);
  });

  test('leans to a larger town, or to a campsite for campers, but not past the limit', () => {
    const towns = [
      town('Camp', 370, { kind: 'village', campsites: 1 }),
      town('Village', 400, { kind: 'village' }),
      town('City', 450, { kind: 'city' }),
    ];
    expect(lines(oneLeg(800, towns))[0]).toBe('s0 → City 450');
    expect(lines(oneLeg(800, towns, { lodgingStyle: 'camping' }))[0]).toBe('s0 → Camp 370');
    expect(lines(oneLeg(800, towns, { dailyDrivingHours: 7 }))[0]).toBe('s0 → Village 400');
  });

  test('is chosen with the next, so that neither is left with no town', () => {
    const towns = [town('Even', 430), town('Further', 480), town('Last', 990)];
    expect(lines(oneLeg(1300, towns))).toEqual([
      's0 → Further 480',
      'Further → Last 510',
      'Last → s1 310',
    ]);
  });

  test('says so when no town is in reach, and is not spent at the gates of the next stop', () => {
    const view = oneLeg(550, [town('Güer Aike', 525)]);
    expect(lines(view)[0]).toBe('s0 → roadside 275');
    expect(warnings(view)).toEqual([['noTown'], []]);
  });

  test('is in the country of its town, wherever half the time falls', () => {
    const parts = [part('AR', 350), part('CL', 450)];
    const { countries } = along([0, 800], {
      roads: [{ parts, towns: [town('Río Grande', 330)] }],
      at: { 1: { countryCode: 'CL' } },
    }).itinerary;
    expect(countries.map(each => [each.countryCode, each.nights])).toEqual([
      ['AR', 1],
      ['CL', 0],
    ]);
  });

  test('is not above 3,000 m after a low one, unless no lower place serves', () => {
    const heights = [
      [0, 1200],
      [250, 2300],
      [350, 3600],
      [700, 2400],
    ];
    const susques = town('Susques', 350, { kind: 'city' });
    const lower = oneLeg(
      700,
      [town('Purmamarca', 250, { kind: 'village' }), susques],
      {},
      { heights },
    );
    expect(lines(lower)[0]).toBe('s0 → Purmamarca 250');
    expect(warnings(oneLeg(700, [susques], {}, { heights }))).toEqual([['highNight'], []]);
  });

  test('is spent in the port, and not on a ferry of three hours', () => {
    const parts = [part('AR', 370), part('AR', 60, 200, true), part('AR', 355)];
    expect(lines(oneLeg(785, [town('Hornopirén', 370)], {}, { parts }))[0]).toBe(
      's0 → Hornopirén 370',
    );
  });

  test('is spent in a village near the end before it is spent by the roadside', () => {
    expect(lines(oneLeg(570, [town('Tres Lagos', 490)]))[0]).toBe('s0 → Tres Lagos 490');
  });

  test('is spent on board a ferry that takes days', () => {
    const view = oneLeg(300, [], {}, { parts: [part('AR', 300, 900, true)] });
    expect(view.itinerary.days.map(day => day.ferryKm)).toEqual([150, 150]);
    expect(warnings(view)).toEqual([[], []]);
  });

  test("goes to the traveller's own entry beside the road, and not to one far from it", () => {
    const withEntry = fields =>
      lines(
        along([0, 800], {
          roads: [{ towns: [town('Town', 400)] }],
          lodgings: [makeLodging('Estancia', 320, fields)],
        }),
      );
    expect(withEntry({ nights: 2 })).toEqual([
      's0 → Estancia 320',
      'Estancia',
      'Estancia → s1 480',
    ]);
    expect(withEntry({ lon: -66 })).toEqual(['s0 → Town 400', 'Town → s1 400']);
  });
});

describe('an automatic stop', () => {
  test('gets a night after half a day, when going on would add a day', () => {
    expect(nights(along([0, 240, 600]))).toEqual([0, 1, 0]);
    expect(
      nights(
        along([0, 239, 600], {
          roads: { 1: { towns: [town('Halfway', 61, { kind: 'city', campsites: 1 })] } },
        }),
      ),
    ).toEqual([0, 0, 0]);
    expect(nights(along([0, 300, 540]))).toEqual([0, 0, 0]);
    expect(nights(along([0, 240, 600], { at: { 1: { nights: 0 } } }))).toEqual([0, 0, 0]);
  });

  const overThePass = (pass, towns, onward = {}) =>
    lines(
      along([0, 450, 620, 900], {
        at: { 1: pass, 2: { name: 'San Pedro' } },
        roads: [
          {
            towns,
            heights: [
              [0, 2600],
              [430, 2700],
              [450, 3200],
            ],
          },
          onward,
        ],
      }),
    );
  const inTown = ['s0 → Susques 330', 'Susques → San Pedro 290', 'San Pedro → s3 280'];

  test.each([
    ['a pass', { placeKind: 'pass' }],
    ['a viewpoint', { placeKind: 'sight' }],
    ["1.0.0's pass, by its name", { name: 'Paso de Jama' }],
    [
      'a pin on a summit',
      {},
      {
        heights: [
          [0, 3200],
          [20, 2700],
          [170, 2400],
        ],
      },
    ],
    ['a pin at a border', {}, { parts: [part('AR', 1), part('CL', 160), part('AR', 9)] }],
  ])('at %s gives its night to a town', (_, pass, onward) => {
    expect(overThePass(pass, [town('Susques', 330)], onward)).toEqual(inTown);
  });

  test('keeps it when no town serves, or when it is a town named after a pass', () => {
    expect(overThePass({ name: 'Paso Sico' }, [])[0]).toBe('s0 → Paso Sico 450');
    const name = 'Paso de Indios';
    const towns = [town('Susques', 330), town(name, 450, { kind: 'village' })];
    expect(overThePass({ name }, towns)[0]).toBe('s0 → Paso de Indios 450');
  });

  test('high up gives its night to a lower town that serves', () => {
    const heights = [
      [0, 1200],
      [250, 2600],
      [350, 3700],
    ];
    const view = along([0, 350, 700], { roads: [{ heights, towns: [town('Tilcara', 250)] }] });
    expect(lines(view)).toEqual(['s0 → Tilcara 250', 'Tilcara → s2 450']);
  });
});

describe('a wait at a border', () => {
  const view = along([0, 500], {
    roads: [{ parts: [part('AR', 300), part('CL', 200)], towns: [town('Before', 280)] }],
    at: { 1: { countryCode: 'CL' } },
  });
  const place = crossingPlace(view.itinerary.legs[0].crossings[0]);
  const typed = waitMinutes =>
    viewOf({ ...view.content, crossingNotes: [{ ...place, waitMinutes }] }, view.answers);

  test('counts towards the day only once the traveller has typed it', () => {
    expect(lines(view)).toEqual(['s0 → s1 500']);
    expect(lines(typed(180))).toEqual(['s0 → Before 280', 'Before → s1 220']);
    expect(typed(180).itinerary.days.map(day => day.waitMinutes)).toEqual([0, 180]);
    expect(typed(0).itinerary.totals.waitMinutes).toBe(0);
  });

  test('of a whole day loses no km', () => {
    const { days, totals } = typed(1440).itinerary;
    expect([sumBy(days, day => day.km), totals.waitMinutes]).toEqual([500, 1440]);
    expect(days.length).toBe(2);
  });
});
