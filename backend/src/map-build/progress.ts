/** Says what a job is doing and, where it knows, the share of that stage that is done (0 to 1). */
export type Report = (stage: string, share?: number) => void;

const QUIET_MILLIS = 5000;

/** Turns reports, however frequent, into lines for a log: one for each stage, and some within it. */
export function progressLines(say: (line: string) => void): Report {
  const start = performance.now();
  let last = { stage: '', percent: 0, at: start };
  return (stage, share = 0) => {
    const at = performance.now();
    const percent = Math.floor(100 * share);
    const isNew = stage !== last.stage;
    if (isNew || (percent > last.percent && at - last.at >= QUIET_MILLIS)) {
      say(`  ${clock(at - start)} ${stage}${isNew ? '' : `, ${percent}%`}`);
      last = { stage, percent, at };
    }
  };
}

function clock(millis: number): string {
  const seconds = Math.floor(millis / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
