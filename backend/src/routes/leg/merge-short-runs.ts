import type { CountryRun } from '../../countries/index.ts';

const SHORTEST_VISIT_KM = 3;

/**
 * A road along a border strays over the line again and again, and none of that is a crossing.
 * Folds such runs into their neighbours, shortest first. The run at either end stays if it is in
 * the country of the stop there.
 */
export function mergeShortRuns(
  runs: readonly CountryRun[],
  stopCountries: { from: string | null; to: string | null },
): CountryRun[] {
  const merged = runs.map(run => ({ ...run }));
  const holdsStop = (run: CountryRun): boolean =>
    (run === merged[0] && run.countryCode === stopCountries.from) ||
    (run === merged.at(-1) && run.countryCode === stopCountries.to);

  while (merged.length > 1) {
    const [shortest] = merged
      .filter(run => lengthOf(run) < SHORTEST_VISIT_KM && !holdsStop(run))
      .sort((a, b) => lengthOf(a) - lengthOf(b));
    if (!shortest) {
      break;
    }
    dissolve(merged, merged.indexOf(shortest));
  }
  return merged;
}

function dissolve(runs: CountryRun[], index: number): void {
  const run = runs[index]!;
  const before = runs[index - 1];
  const after = runs[index + 1];
  if (!before) {
    after!.fromKm = run.fromKm;
    runs.shift();
  } else if (before.countryCode === after?.countryCode) {
    before.toKm = after.toKm;
    runs.splice(index, 2);
  } else {
    before.toKm = run.toKm;
    runs.splice(index, 1);
  }
}

function lengthOf(run: CountryRun): number {
  return run.toKm - run.fromKm;
}
