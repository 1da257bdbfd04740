/** Long work that yields wherever it may be paused. */
export type Steps<Result> = Generator<unknown, Result, void>;
/** Each of these yields the share that is done, from 0 to 1. */
export type MeasuredSteps<Result = void> = Generator<number, Result, void>;

export type Signal = { readonly aborted: boolean };

export class Cancelled extends Error {}

export function stopIfCancelled(signal?: Signal): void {
  if (signal?.aborted) {
    throw new Cancelled();
  }
}

/** It leaves room, within 50 ms, for the step that ends the turn and for a slow phone. */
const TURN_MS = 16;

export function atOnce<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) {
      return step.value;
    }
  }
}

/** Makes `steps` the part of a larger job that runs from share `from` to share `to`. */
export function* asPart<Result>(
  steps: MeasuredSteps<Result>,
  from: number,
  to: number,
): MeasuredSteps<Result> {
  let step = steps.next();
  while (!step.done) {
    yield from + (to - from) * step.value;
    step = steps.next();
  }
  return step.value;
}

/** Takes turns with the screen. All the work that shares one pacer shares its turns. */
export class Pacer {
  private turn: { startedAt: number; ended: Promise<void> } | null = null;

  /** What to wait for once the turn is used up, and until then null. */
  rest(): Promise<void> | null {
    this.turn ??= {
      startedAt: Date.now(),
      ended: new Promise(resolve =>
        setTimeout(() => {
          this.turn = null;
          resolve();
        }, 0),
      ),
    };
    return Date.now() - this.turn.startedAt < TURN_MS ? null : this.turn.ended;
  }

  /** After each rest `check` is given what was last yielded, and may throw to give the work up. */
  async run<Result, Yielded>(
    steps: Generator<Yielded, Result, void>,
    check?: (last?: Yielded) => void,
  ): Promise<Result> {
    let last: Yielded | undefined;
    for (;;) {
      const rest = this.rest();
      if (rest) {
        await rest;
        check?.(last);
      } else {
        const step = steps.next();
        if (step.done) {
          return step.value;
        }
        last = step.value;
      }
    }
  }
}
