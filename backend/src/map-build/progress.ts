/** Says what a job is doing and, where it knows, the share of that stage that is done (0 to 1). */
export type Report = (stage: string, share?: number) => void;

const QUIET_MILLIS = 5000;

/** Turns reports, however frequent, into lines for a log: one for each stage, and some within it. */
export function progressLines(say: (line: string) => void): Report {
  const start = performance.now();
  let last = { stage: '', text: '', at: start };
  return (stage, share) => {
    const at = performance.now();
    const text = share ? `${stage}, ${Math.floor(100 * share)}%` : stage;
    if (stage !== last.stage || (text !== last.text && at - last.at >= QUIET_MILLIS)) {
      say(`  ${clock(at - start)} ${stage === last.stage ? text : stage}`);
      last = { stage, text, at };
    }
  };
}

function clock(millis: number): string {
  const seconds = Math.floor(millis / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
