import { isMuchShorter } from '@sulear/core/contract';
import { leastRoadKm } from '@sulear/core/geo';
import { beforeSkips, type Pair } from '@sulear/core/itinerary';
import pLimit from 'p-limit';
import { ApiError } from '../../data/api/client';
import type { RecordBook } from '../../data/db/record-book';
import { startNetworkJob, type NetworkJob } from '../../data/network-job';
import { noticeBuilds, useServerMap } from '../../data/server-map';
import { workspace, type Attach } from '../../data/workspace';
import { reportError } from '../../platform/crash-reports';
import { fetchShorterKm } from './api';
import { fetchMissingLegs, nextBatch, unusedLegs } from './missing-legs';
import { saveLegs, selectLegs, type LegEntry } from './queries';
import { useLegs, useRoutingFailed, type Legs } from './store';

let job: NetworkJob | undefined;
/** Since the server last named its map. Its copies differ in mid-upgrade, which must not set off a loop. */
const justAnswered = new Set<string>();

const inTurn = pLimit(1);

/** `choose` sees the legs as every earlier change has left them. */
function changeLegs(choose: (known: Legs) => LegEntry[], forgotten: string[] = []): Promise<void> {
  const { db } = workspace();
  return inTurn(async () => {
    const saved = choose(useLegs.getState());
    await saveLegs(db, saved, forgotten);
    const legs = new Map([...useLegs.getState(), ...saved]);
    forgotten.forEach(key => legs.delete(key));
    useLegs.setState(legs, true);
  });
}

/** An answer from the saved roads never takes another's place, however the two race. */
export function keepLegs(answers: LegEntry[], forgotten?: string[]): Promise<void> {
  return changeLegs(
    known => answers.filter(([key, answer]) => !answer.fromSavedRoads || !known.has(key)),
    forgotten,
  );
}

/** The next answers: those that are missing first, then those that another map gave. */
async function fetchNextLegs({ library }: RecordBook, signal: AbortSignal): Promise<LegEntry[]> {
  const known = useLegs.getState();
  const current = Object.values(library);
  // Early or late is measured on the roads of skipped stops, which this phone may never have had.
  const trips = [...current, ...current.flatMap(trip => beforeSkips(trip, known) ?? [])];
  const { build } = useServerMap.getState();
  const missing = await fetchMissingLegs(trips, known, signal);
  noticeBuilds(missing[0]?.[1]);
  return missing.length > 0 || !build
    ? missing
    : fetchMissingLegs(
        trips,
        known,
        signal,
        ({ key }) => known.get(key)?.build !== build && !justAnswered.has(key),
      );
}

async function fillLegs(book: RecordBook, signal: AbortSignal): Promise<void> {
  let answers;
  while ((answers = await fetchNextLegs(book, signal)).length > 0) {
    answers.forEach(([key]) => justAnswered.add(key));
    await keepLegs(answers);
  }
}

function mayHaveShorterWay({ key, from, to, via }: Pair): boolean {
  const road = useLegs.getState().get(key);
  return (
    road?.state === 'ok' &&
    !road.fromSavedRoads &&
    !('shorterKm' in road) &&
    via.length === 0 &&
    isMuchShorter(leastRoadKm(from, to), road.distanceKm)
  );
}

/** Asked once for each winding leg, after the legs have come, so that no distance waits for it. */
async function fillShorterWays(book: RecordBook, signal: AbortSignal): Promise<void> {
  const known = useLegs.getState();
  const pairs = nextBatch(Object.values(book.library), known, mayHaveShorterWay);
  if (pairs.length > 0) {
    const lengths = await fetchShorterKm(pairs, signal);
    await changeLegs(now =>
      pairs
        .map(({ key }, index): LegEntry => [key, { ...known.get(key)!, shorterKm: lengths[index] }])
        .filter(([key]) => now.get(key) === known.get(key)),
    );
    await fillShorterWays(book, signal);
  }
}

export const attachLegs: Attach = async ({ db, book }) => {
  useLegs.setState(new Map(await selectLegs(db)), true);
  // Old roads are dropped only at launch: until then an Undo may want one back, with no signal.
  const unused = unusedLegs(book, useLegs.getState());
  const dropping = unused.length > 0 && keepLegs([], unused).catch(reportError);
  const shorterJob = startNetworkJob(signal => fillShorterWays(book, signal));
  job = startNetworkJob(async signal => {
    try {
      await fillLegs(book, signal);
      useRoutingFailed.setState(false, true);
      void shorterJob.wake();
    } catch (error) {
      useRoutingFailed.setState(error instanceof ApiError && error.code !== 'offline', true);
      throw error;
    }
  });
  const unsubscribe = book.subscribe(job.wake);
  const unwatchMap = useServerMap.subscribe(() => {
    justAnswered.clear();
    void job?.wake();
  });
  return async () => {
    unsubscribe();
    unwatchMap();
    await Promise.all([dropping, job?.stop(), shorterJob.stop()]);
    useLegs.setState(new Map(), true);
  };
};

/** Asks again for a leg that had no road. */
export async function retryLeg(key: string): Promise<void> {
  await keepLegs([], [key]);
  await job?.wake();
}
