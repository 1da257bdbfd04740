/** Long work in short steps. Each step yields the share that is done, from 0 to 1. */
export type Steps<T = void> = Generator<number, T, void>;

export interface Pacing {
  onProgress?: (share: number) => void;
  signal?: { readonly aborted: boolean };
}

// React Native runs timers once a frame, so shorter turns would mostly wait. Longer ones would
// leave no room, within 50 ms, for the step that ends the turn.
const TURN_MS = 24;

/** Makes `steps` the part of a larger job that runs from share `from` to share `to`. */
export function* asPart<T>(steps: Steps<T>, from: number, to: number): Steps<T> {
  let step = steps.next();
  while (!step.done) {
    yield from + (to - from) * step.value;
    step = steps.next();
  }
  return step.value;
}

/** Takes turns with the screen, which shares the thread. Gives null when cancelled. */
export async function runInTurns<T>(steps: Steps<T>, pacing: Pacing): Promise<T | null> {
  let turnStart = 0;
  while (!pacing.signal?.aborted) {
    const step = steps.next();
    if (step.done) {
      return step.value;
    }
    if (Date.now() - turnStart >= TURN_MS) {
      pacing.onProgress?.(step.value);
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      turnStart = Date.now();
    }
  }
  return null;
}
