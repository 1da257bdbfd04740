import type { Certainty, Leg } from './types.ts';

/** Neither the server nor the saved roads have found its road. */
export function isUnrouted({ approximate }: Pick<Leg, 'approximate'>): boolean {
  return approximate !== null && approximate !== 'savedRoads';
}

export function addDoubt(sum: Certainty, leg: Leg): Certainty {
  sum.approximate ||= leg.approximate !== null;
  sum.atLeast ||= isUnrouted(leg);
  return sum;
}

export function certaintyOf(legs: readonly Leg[]): Certainty {
  return legs.reduce(addDoubt, { approximate: false, atLeast: false });
}
