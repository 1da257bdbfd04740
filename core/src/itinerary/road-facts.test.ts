import { sumBy } from 'es-toolkit';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { joinCourses, sliceCourse } from './course.ts';
import { factsOf, heightAt, legByRoad, marksOf, tollPrices } from './index.ts';
import { anyRoad, drive, roadOf } from './testing/roads.ts';
import { makeStop, part, south } from './testing/trips.ts';

const crossings = ({ stretches }) =>
  stretches.flatMap(({ rows }) => rows.filter(row => 'mark' in row));

const overJama = roadOf(
  [
    { km: 5, ref: 'RP 28' },
    { km: 95, ref: 'RN 9', toll: '14.50' },
    { km: 200, ref: 'RN 52', metres: 4200 },
    { km: 60, ref: '27-CH', country: 'CL', name: 'Paso de Jama', surface: 'unpaved', metres: 4830 },
    { km: 10, surface: 'ferry', name: 'Balsa', metres: 2400 },
    { km: 30, surface: 'unknown' },
  ],
  1200,
);

describe('a leg', () => {
  test('gives its main roads, surfaces, tolls and highest point', () => {
    const { legs, countries } = drive([overJama]);
    expect(legs[0]).toMatchObject({ km: 390, gravelKm: 60, unknownKm: 30, ferryKm: 10 });
    expect(legs[0].facts).toMatchObject({
      mainRoads: ['RN 9', 'RN 52', '27-CH'],
      tolls: [{ atKm: 5, price: { amount: '14.50' } }],
      highest: { atKm: 360, metres: 4830 },
    });
    expect(countries.map(country => country.gravelKm)).toEqual([0, 60]);
  });

  test('measured on another road keeps nothing of its own', () => {
    const other = { ...roadOf([{ km: 300, surface: 'unpaved', metres: 4500 }]), distanceKm: 300 };
    expect(legByRoad(drive([overJama]).legs[0], other)).toMatchObject({
      km: 300,
      minutes: 300,
      gravelKm: 300,
      ferryKm: 0,
      facts: { tolls: [], highest: { metres: 4500 } },
    });
  });

  test('driven back with no signal crosses the other way, and boards on the other shore', () => {
    const [ferry, border] = crossings(drive([overJama], stops => stops.toReversed()));
    expect(border.mark).toMatchObject({ name: 'Paso de Jama', atKm: 100, from: 'CL', to: 'AR' });
    expect(ferry.mark).toMatchObject({ name: 'Balsa', atKm: 30, km: 10 });
    expect(ferry.mark.lat).toBeCloseTo(south(370).lat, 3);
  });

  test('with no facts, wholly or in part, is never paved or free of tolls', () => {
    const stored = { parts: [part('CL', 100)] };
    const straight = drive([stored], () => [makeStop('a', 500), makeStop('b', 600)]);
    for (const { legs } of [drive([stored]), straight]) {
      expect(legs[0]).toMatchObject({ facts: null, km: 100, gravelKm: 0, unknownKm: 100 });
    }
    const [joined] = drive([overJama, stored], ([first, , last]) => [first, last]).legs;
    expect(joined).toMatchObject({ facts: null, gravelKm: 60, unknownKm: 130 });
    expect(joined.course.heights).toBeNull();
  });
});

test('tolls add up exactly in each currency, leaving out those with no price', () => {
  const prices = ['0.10 BRL', '2300 CLP', '0.20 BRL', '2300 CLP'].map(text => text.split(' '));
  const tolls = prices.map(([amount, currency]) => ({ price: { amount, currency } }));
  expect(tollPrices([...tolls, { price: null }])).toEqual([
    { amount: '0.3', currency: 'BRL' },
    { amount: '4600', currency: 'CLP' },
  ]);
});

describe('on any roads', () => {
  const kmOf = ({ spans }, surface) =>
    sumBy(spans, span => (span.surface === surface ? span.toKm - span.fromKm : 0));
  const outline = marks =>
    marks.map(({ kind, atKm, to = '' }) => `${atKm.toFixed(3)} ${kind} ${to}`).sort();

  function expectSameRoad(course, original) {
    const onLand = ({ marks }) => marks.filter(mark => mark.kind !== 'ferry');
    expect(outline(onLand(course))).toEqual(outline(onLand(original)));
    expect(sumBy(marksOf(course, 'ferry'), mark => mark.km)).toBeCloseTo(kmOf(original, 'ferry'));
    expect(kmOf(course, 'unpaved')).toBeCloseTo(kmOf(original, 'unpaved'));
    expect(sumBy(course.spans, span => span.minutes)).toBeCloseTo(
      sumBy(original.parts, each => each.minutes),
    );
    course.spans.forEach((span, at) =>
      expect(span.toKm).toBeCloseTo(course.spans[at + 1]?.fromKm ?? original.lengthKm),
    );
    original.heights.forEach(([km, metres]) => expect(heightAt(course.heights, km)).toBe(metres));
    expect(factsOf(course).highest.metres).toBe(factsOf(original).highest.metres);
  }

  test('cutting a course anywhere, on a mark too, and joining it loses and doubles nothing', () =>
    fc.assert(
      fc.property(anyRoad, fc.nat(100), fc.boolean(), (road, at, onMark) => {
        const { course } = drive([road]).legs[0];
        const cutKm = onMark
          ? road.spans[at % road.spans.length].fromKm
          : course.lengthKm * (at / 100);
        const halves = [sliceCourse(course, 0, cutKm), sliceCourse(course, cutKm, course.lengthKm)];
        expectSameRoad(joinCourses(halves), course);
      }),
    ));

  test('a course driven backwards meets the same things from the other end', () =>
    fc.assert(
      fc.property(anyRoad, road => {
        const { course } = drive([road]).legs[0];
        const back = sliceCourse(course, course.lengthKm, 0);
        back.marks.forEach((mark, at) => {
          expect(mark.lat).toBeCloseTo(south(course.lengthKm - mark.atKm).lat, 3);
          expect(mark.atKm).toBeGreaterThanOrEqual(back.marks[at - 1]?.atKm ?? 0);
        });
        road.heights.forEach(([km, metres]) =>
          expect(heightAt(back.heights, course.lengthKm - km)).toBe(metres),
        );
        expectSameRoad(sliceCourse(back, back.lengthKm, 0), course);
      }),
    ));

  test('legs, stretches and countries add up to the gravel of the trip', () =>
    fc.assert(
      fc.property(fc.array(anyRoad, { minLength: 1, maxLength: 4 }), roads => {
        const { legs, stretches, countries, totals } = drive(roads);
        for (const shares of [legs, stretches, countries]) {
          expect(sumBy(shares, each => each.gravelKm)).toBe(totals.gravelKm);
          expect(sumBy(shares, each => each.unknownKm)).toBe(totals.unknownKm);
        }
        legs.forEach((leg, at) => {
          expect(leg.gravelKm + leg.unknownKm).toBeLessThanOrEqual(leg.km);
          expect(Math.abs(leg.gravelKm - kmOf(roads[at], 'unpaved'))).toBeLessThan(
            1.5 * leg.parts.length,
          );
        });
      }),
    ));

  test('every border and ferry has its mark, in both directions', () =>
    fc.assert(
      fc.property(anyRoad, fc.boolean(), (road, back) => {
        for (const row of crossings(drive([road], stops => (back ? stops.toReversed() : stops)))) {
          const { kind, from, to } = row;
          expect(row.mark).toMatchObject(kind === 'border' ? { kind, from, to } : { kind });
          expect(row.atKm).toBeGreaterThan(row.mark.atKm - 0.01);
          expect(row.atKm).toBeLessThan(row.mark.atKm + (row.mark.km ?? 0.01));
        }
      }),
    ));
});
