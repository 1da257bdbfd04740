import { create } from 'zustand';
import { saveLegs, selectLegs, type LegEntry } from '../db/leg-queries';
import { fetchMissingLegs, unusedLegs, type Legs } from '../jobs/legs';
import { startNetworkJob, type NetworkJob } from '../jobs/network-job';
import { workspace, type Attach } from './workspace';

export const useLegs = create<Legs>(() => new Map());

let job: NetworkJob | undefined;

async function record(saved: LegEntry[], forgotten: string[]): Promise<void> {
  await saveLegs(workspace().db, saved, forgotten);
  const legs = new Map([...useLegs.getState(), ...saved]);
  forgotten.forEach(key => legs.delete(key));
  useLegs.setState(legs, true);
}

export const attachLegs: Attach = async ({ db, book }) => {
  useLegs.setState(new Map(await selectLegs(db)), true);
  job = startNetworkJob(async signal => {
    let answers;
    while (
      (answers = await fetchMissingLegs(book.library, useLegs.getState(), signal)).length > 0
    ) {
      // Old roads are dropped only here, with a signal, where an Undo can fetch them again.
      await record(answers, unusedLegs(book.library, new Map([...useLegs.getState(), ...answers])));
    }
  });
  const unsubscribe = book.subscribe(job.wake);
  return async () => {
    unsubscribe();
    await job?.stop();
    useLegs.setState(new Map(), true);
  };
};

/** Asks again for a leg that had no road. */
export async function retryLeg(key: string): Promise<void> {
  await record([], [key]);
  await job?.wake();
}
