import { waysAnswerSchema } from '@sulear/core/contract';
import { expect } from 'vitest';
import { askLegs } from './legs.ts';

/** Asks the API for a leg's ways, and checks that each one's points hold it in both directions. */
export async function askWays(traveller, from, to, options = {}) {
  const { status, body } = await traveller.post('/routes/ways', {
    vehicle: 'car',
    from,
    to,
    ...options,
  });
  expect(status).toBe(200);
  const { ways } = waysAnswerSchema.parse(body);
  expect(ways.length).toBeLessThanOrEqual(4);
  const names = ways.flatMap(way => way.label?.name ?? []);
  expect([...new Set(names)]).toEqual(names);
  for (const [index, { via, label, ...way }] of ways.entries()) {
    const pairs = [
      { from, to, via },
      { from: to, to: from, via: via.toReversed() },
    ];
    const [there, back] = await askLegs(traveller, pairs, options);
    expect(via.length > 0).toBe(index > 0);
    expect(there).toEqual(way);
    expect(
      Math.abs(back.distanceKm - way.distanceKm),
      `back by ${label?.name}`,
    ).toBeLessThanOrEqual(way.distanceKm * 0.03);
  }
  return ways;
}

export function crossingsOf(leg) {
  return leg.marks.filter(mark => mark.kind === 'border' || mark.kind === 'ferry');
}
