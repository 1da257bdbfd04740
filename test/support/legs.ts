import { legsAnswerSchema } from '@sulear/core/contract';
import { decodePolyline, measureLine } from '@sulear/core/geo';
import { expect } from 'vitest';

const sum = values => values.reduce((total, value) => total + value, 0);

/** Asks the API for legs, and checks what must hold of every one. */
export async function askLegs(traveller, pairs, options = {}) {
  const { status, body } = await traveller.post('/routes/legs', {
    vehicle: 'car',
    pairs,
    ...options,
  });
  expect(status).toBe(200);
  const { legs } = legsAnswerSchema.parse(body);
  expect(legs).toHaveLength(pairs.length);
  for (const leg of legs.filter(({ state }) => state === 'ok')) {
    const drawnKm = measureLine(decodePolyline(leg.polyline)).lengthKm;
    expect(sum(leg.parts.map(part => part.km))).toBeCloseTo(leg.distanceKm, 6);
    expect(sum(leg.parts.map(part => part.minutes))).toBe(leg.durationMin);
    expect(sum(leg.spans.map(span => span.minutes))).toBe(leg.durationMin);
    expect([0, ...leg.spans.map(span => span.toKm)]).toEqual([
      ...leg.spans.map(span => span.fromKm),
      leg.distanceKm,
    ]);
    expect(Math.abs(drawnKm - leg.distanceKm)).toBeLessThan(0.02 + leg.distanceKm * 0.002);
    for (const kms of [
      leg.fuelAtKm,
      ...[leg.towns, leg.marks].map(list => list.map(item => item.atKm)),
      leg.heights?.map(([km]) => km) ?? [],
    ]) {
      const withEnds = [0, ...kms, leg.distanceKm];
      expect(withEnds).toEqual(withEnds.toSorted((a, b) => a - b));
    }
  }
  return legs;
}

export async function askLeg(traveller, from, to, options = {}) {
  return (await askLegs(traveller, [{ from, to }], options))[0];
}

/** Such as "AR, CL, CL ferry, CL, AR". */
export function partsOf(leg) {
  return leg.parts.map(part => part.countryCode + (part.ferry ? ' ferry' : '')).join(', ');
}

export function errorOf(value, expected) {
  return Math.abs(value / expected - 1);
}
