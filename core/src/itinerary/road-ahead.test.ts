import { describe, expect, test } from 'vitest';
import { bestInsertion, movedTo, placesAhead, roadAhead, slotsFor } from './index.ts';
import { south } from './testing/trips.ts';
import { along, nameOf } from './testing/views.ts';

const KMS = [0, 400, 600, 800, 1200];
const { itinerary: underWay } = along(KMS, {
  at: { 1: { reachedOn: '2027-02-01' }, 2: { nights: 0 } },
  roads: { 1: { fuelAtKm: [20] }, 2: { fuelAtKm: [30] } },
});
const { itinerary: thereAndBack } = along([0, 360, 0], {
  at: [{}, { name: 'Santiago', nights: 1 }, { name: 'Mendoza' }],
  roads: [{ fuelAtKm: [120, 280] }, { fuelAtKm: [80, 240] }],
});
const driven = (...kms) => kms.map(south).reduce(movedTo, null);
const summary = ({ stop, stopKm, fuelKm }) => [nameOf(stop), stopKm, fuelKm];

describe('the road ahead', () => {
  test('runs from a position or, with none, from the last stop reached', () => {
    expect(summary(roadAhead(underWay, south(450)))).toEqual(['s3', 350, 180]);
    expect(summary(roadAhead(underWay, null))).toEqual(['s3', 400, 20]);
    expect(roadAhead(underWay, { ...south(450), lon: -67 })).toBeNull();
  });

  test('on the way back from an unmarked Santiago leads to Mendoza, whatever the date', () => {
    expect(summary(roadAhead(thereAndBack, driven(151, 150), '2027-02-01'))).toEqual([
      'Mendoza',
      150,
      30,
    ]);
    expect(summary(roadAhead(thereAndBack, driven(149, 150), '2027-02-02'))).toEqual([
      'Santiago',
      210,
      130,
    ]);
  });

  test('keeps its direction while parked, and before any move follows today’s drive', () => {
    expect(summary(roadAhead(thereAndBack, driven(151, 150, 150.1, 150.2)))[0]).toBe('Mendoza');
    expect(summary(roadAhead(thereAndBack, driven(150), '2027-02-02'))[0]).toBe('Mendoza');
    expect(summary(roadAhead(thereAndBack, driven(150)))[0]).toBe('Santiago');
  });
});

describe('the places ahead', () => {
  const places = [
    { name: 'next leg', ...south(700) },
    { name: 'behind', ...south(430) },
    { name: 'past the stop', ...south(605) },
    { name: 'aside', ...south(500), lon: -68.045 },
    { name: 'another road', ...south(460), lon: -67.5 },
  ];
  const listed = (...input) => {
    const ahead = placesAhead(...input);
    return [
      ahead.byRoad,
      ...ahead.places.map(
        ({ place, km, offKm }) => `${place.name} ${Math.round(km)}+${Math.round(offKm)}`,
      ),
    ];
  };

  test('are by road km, each once', () => {
    expect(listed(underWay, south(450), places)).toEqual([
      true,
      'aside 50+5',
      'past the stop 155+0',
      'next leg 250+0',
    ]);
    expect(listed(underWay, null, places)[1]).toBe('behind 30+0');
  });

  test('are by distance off the route', () => {
    expect(listed(underWay, { ...south(450), lon: -67.5 }, places).slice(0, 3)).toEqual([
      false,
      'another road 10+0',
      'behind 59+0',
    ]);
  });

  test('that were just passed come again only on the way back', () => {
    const passed = [{ name: 'passed', ...south(100) }];
    expect(listed(thereAndBack, driven(149, 150), passed)).toEqual([true, 'passed 470+0']);
    expect(listed(thereAndBack, driven(151, 150), passed)).toEqual([true, 'passed 50+0']);
  });
});

describe('a new stop', () => {
  const { itinerary } = along(KMS);

  test('goes where it adds least, and may take any slot ahead', () => {
    expect(bestInsertion(itinerary, south(100))).toEqual({ index: 1, addedKm: 0 });
    expect(bestInsertion(underWay, south(100))).toEqual({ index: 2, addedKm: 600 });
    expect(slotsFor(underWay, south(1300)).map(slot => slot.index)).toEqual([5, 4, 3, 2]);
    expect(slotsFor(along([]).itinerary, south(0))).toEqual([{ index: 0, addedKm: 0 }]);
  });

  test('on a road driven twice has a slot on each way', () => {
    expect(slotsFor(thereAndBack, south(100)).slice(0, 2)).toEqual([
      { index: 1, addedKm: 0 },
      { index: 2, addedKm: 0 },
    ]);
  });

  test('that is the first again closes a loop, at the end', () => {
    expect(bestInsertion(itinerary, south(0))).toEqual({ index: 5, addedKm: 1200 });
    expect(bestInsertion(itinerary, south(2)).index).toBe(5);
  });
});
