import type { Closure, TripContent } from '../records/index.ts';
import { isSameClosure } from './closures.ts';
import { itineraryOf } from './itinerary.ts';
import type { Answers } from './leg-answers.ts';
import { canPass } from './legs.ts';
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
  /** False while a leg that it may bear on has no answer. */
  isKnown: boolean;
}

/** A road that is still unknown is taken to stray from its leg by up to this share of the length. */
const MOST_STRAYING = 0.25;

/** Whether a leg with no answer may turn out to pass a spot. */
function mayComeBy(leg: Leg, spot: Closure): boolean {
  const keepsItsRoad = leg.closedAt.length === 0 && (leg.onRoad || leg.to.behind);
  return !keepsItsRoad && canPass(leg, spot, leg.course.lengthKm * MOST_STRAYING);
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
    isKnown: !itinerary.legs.some(
      leg => leg.approximate === 'offline' && (leg.closedAt.some(isIt) || mayComeBy(leg, closure)),
    ),
  };
}
