/** Long work that yields wherever it may be paused. */
export type Steps<Result> = Generator<unknown, Result, void>;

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

  /** `check` is called after each rest, and may throw to give the work up. */
  async run<Result>(steps: Steps<Result>, check?: () => void): Promise<Result> {
    for (;;) {
      const rest = this.rest();
      if (rest) {
        await rest;
        check?.();
      } else {
        const step = steps.next();
        if (step.done) {
          return step.value;
        }
      }
    }
  }
}
