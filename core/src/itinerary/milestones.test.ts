import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { milestonesOf, planFillUps, wholeLeg } from './index.ts';
import { anyRoad, drive, roadOf } from './testing/roads.ts';
import { part } from './testing/trips.ts';
import { anyTrip } from './testing/views.ts';

const outline = milestones => milestones.map(({ km, kind }) => `${km} ${kind}`);

const andes = drive([
  roadOf([
    { km: 20, fuel: 'Salta' },
    { km: 20, fuel: 'Güemes', toll: '14.50' },
    { km: 70, fuel: 'Purmamarca', metres: 4200 },
    { km: 30, fuel: 'Jama', metres: 4830 },
    { km: 40, country: 'CL', surface: 'unpaved', metres: 3000 },
    { km: 2 },
    { km: 18, surface: 'unpaved', metres: 2400 },
  ]),
  roadOf(
    [
      { km: 80, country: 'CL' },
      { km: 10, fuel: 'Calama' },
    ],
    2400,
  ),
]);

test('a leg lists fuel only where it is scarce, and counts to the next beyond its end', () => {
  const milestones = milestonesOf(andes, [wholeLeg(andes.legs[0])]);
  expect(milestones).toMatchObject([
    { km: 20, kind: 'toll' },
    { km: 40, mark: { near: 'Purmamarca' }, next: { km: 70 }, isLast: false },
    { km: 110, mark: { near: 'Jama' }, next: { km: 170, atLeast: false }, isLast: true },
    { km: 140, crossing: { kind: 'border', to: 'CL' } },
    { km: 140, kind: 'gravel', lengthKm: 58 },
    { km: 140, kind: 'highest', metres: 4830 },
  ]);
});

test('a length across a stop counts from its own start', () => {
  const slices = [{ leg: andes.legs[0], fromKm: 150, toKm: 200 }, wholeLeg(andes.legs[1])];
  expect(outline(milestonesOf(andes, slices))).toEqual(['0 gravel', '50 stop', '130 fuel']);
});

test('a ferry over a border is boarded once, and adds no km', () => {
  const river = drive([
    roadOf([
      { km: 4 },
      { km: 25, surface: 'ferry' },
      { km: 26, surface: 'ferry', country: 'UY' },
      { km: 30 },
      { km: 10, toll: null },
    ]),
  ]);
  expect(outline(milestonesOf(river, river.legs.map(wholeLeg)))).toEqual([
    '4 crossing',
    '4 crossing',
    '34 toll',
  ]);
});

test('a leg with no facts still lists its border, and one station of a town', () => {
  const old = drive([{ parts: [part('AR', 100), part('CL', 200)], fuelAtKm: [87, 90] }]);
  expect(milestonesOf(old, old.legs.map(wholeLeg))).toMatchObject([
    { kind: 'fuel', mark: null, next: { km: 210, atLeast: true } },
    { kind: 'crossing' },
  ]);
});

test('each fill-up is listed once along the days', () =>
  fc.assert(
    fc.property(anyTrip, ({ itinerary }) => {
      const fillUps = planFillUps(itinerary, []);
      const listed = itinerary.days
        .filter(day => day.slices.length > 0)
        .flatMap(day => milestonesOf(itinerary, day.slices, fillUps))
        .flatMap(({ fillUp }) => (fillUp ? fillUps.indexOf(fillUp) : []));
      expect(listed).toEqual([...fillUps.keys()]);
    }),
  ));

test('two halves of a leg meet each crossing, toll and station once', () =>
  fc.assert(
    fc.property(anyRoad, fc.nat(), (road, at) => {
      const itinerary = drive([road]);
      const whole = wholeLeg(itinerary.legs[0]);
      const cutKm = road.spans[at % road.spans.length].fromKm;
      const met = slice =>
        milestonesOf(itinerary, [slice]).flatMap(each => each.mark ?? each.crossing?.key ?? []);
      expect([...met({ ...whole, toKm: cutKm }), ...met({ ...whole, fromKm: cutKm })]).toEqual(
        met(whole),
      );
    }),
  ));
