import { setImmediate } from 'node:timers/promises';

/** Whom a piece of work is for. */
export interface Caller {
  /** Only for counting turns. It is never stored or logged with what was asked. */
  account: string;
  /** Fires when nobody waits for the answer any more. */
  hangUp: AbortSignal;
}

const SLICE_MS = 4;
let sliceEnd = 0;

/** For each step of a long computation: lets others run every few ms, and throws after a hang-up. */
export async function giveWay(hangUp: AbortSignal): Promise<void> {
  if (performance.now() >= sliceEnd) {
    await setImmediate();
    sliceEnd = performance.now() + SLICE_MS;
  }
  hangUp.throwIfAborted();
}

/** Visits many cheap items and gives way as it goes, without the cost of a promise for each. */
export async function inSlices<Item>(
  items: Iterable<Item>,
  hangUp: AbortSignal,
  visit: (item: Item) => void,
): Promise<void> {
  for (const item of items) {
    visit(item);
    if (performance.now() >= sliceEnd) {
      await giveWay(hangUp);
    }
  }
}
