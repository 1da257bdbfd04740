import { onceEach } from '@sulear/core/geo';
import { wantedPairs, type Pair } from '@sulear/core/itinerary';
import type { SavedRoads } from '@sulear/core/routing';
import { startNetworkJob } from '../../data/network-job';
import { whileWanted } from '../../data/while-wanted';
import { workspace, type Attach } from '../../data/workspace';
import { useSavedRoads } from '../saved-roads';
import { keepLegs } from './job';
import type { Routed } from './missing-legs';
import { useLegs } from './store';

/** The keys of the pairs that some saved roads could not answer. */
const beyond = onceEach<SavedRoads, Set<string>>(() => new Set());

/**
 * Answers from the saved roads each of the trips' pairs that has no answer. It never waits to see
 * whether the server will, and drops a pair that the server answers first or an edit does away with.
 */
export async function routeOnPhone(trips: () => Routed[], lifetime: AbortSignal): Promise<void> {
  const { roads } = useSavedRoads.getState();
  if (!roads) {
    return;
  }
  const unanswered = (): Pair[] => {
    const known = useLegs.getState();
    return (useSavedRoads.getState().roads === roads ? trips() : [])
      .flatMap(({ trip, stops, closures }) => wantedPairs(trip, stops, known, closures))
      .filter(({ key }) => !known.has(key) && !beyond(roads).has(key));
  };
  const watched = [workspace().book, useLegs, useSavedRoads];

  let pair: Pair | undefined;
  while (!lifetime.aborted && (pair = unanswered()[0])) {
    const { key, vehicleType: vehicle, ...question } = pair;
    const isWanted = (): boolean => unanswered().some(other => other.key === key);
    const answer = await whileWanted({ lifetime, isWanted, watched }, signal =>
      roads.route({ ...question, vehicle }, signal),
    );
    // Only the server knows every street, so "no road" is believed only of a way round a closure.
    if (answer.state === 'ok' || (answer.state === 'noRoad' && question.closed.length > 0)) {
      await keepLegs([[key, { ...answer, fromSavedRoads: true }]]);
    } else if (answer.state !== 'cancelled') {
      beyond(roads).add(key);
    }
  }
}

export const attachPhoneRouting: Attach = ({ book }) => {
  const job = startNetworkJob(signal => routeOnPhone(() => Object.values(book.library), signal));
  const watchers = [book, useLegs, useSavedRoads].map(store => store.subscribe(job.wake));
  return () => {
    watchers.forEach(unwatch => unwatch());
    return job.stop();
  };
};
