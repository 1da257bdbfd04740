import type { Closure, TripContent } from '../records/index.ts';
import { isSameClosure } from './closures.ts';
import { itineraryOf } from './itinerary.ts';
import type { Answers } from './leg-answers.ts';
import type { Itinerary, Leg } from './types.ts';

export interface ClosurePreview {
  /** The trip with the closure. */
  itinerary: Itinerary;
  /** What the closure adds to it. */
  km: number;
  minutes: number;
  days: number;
  rerouted: Leg[];
  /** The legs that it leaves no road for. */
  stuck: Leg[];
}

/** Compares a trip with and without a closure, which it may already have. */
export function previewClosure(
  content: TripContent,
  answers: Answers,
  closure: Closure,
): ClosurePreview {
  const isIt = (other: Closure): boolean => isSameClosure(other, closure);
  const { closures } = content;
  const open = itineraryOf(
    { ...content, closures: closures.filter(other => !isIt(other)) },
    answers,
  );
  const itinerary = itineraryOf({ ...content, closures: [...closures, closure] }, answers);
  const added = (total: 'km' | 'minutes' | 'days'): number =>
    itinerary.totals[total] - open.totals[total];
  return {
    itinerary,
    km: added('km'),
    minutes: added('minutes'),
    days: added('days'),
    rerouted: itinerary.legs.filter(leg => !leg.noWayRound && leg.goesRound.some(isIt)),
    stuck: itinerary.legs.filter(
      leg => leg.noWayRound && [...leg.closedAt, ...leg.goesRound].some(isIt),
    ),
  };
}
