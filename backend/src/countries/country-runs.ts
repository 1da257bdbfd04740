import { bboxOf, positionAt, type MeasuredLine } from '@sulear/core/geo';
import type { CountryRun } from '@sulear/core/routing';
import { countryAt } from './country-at.ts';
import { worldOutlines } from './world.ts';

/** Most of a road is far from any border, which one look-up settles for this many segments. */
const SEGMENTS_PER_LOOKUP = 64;

/**
 * The countries that a line passes through, in order, covering all of it. The high seas count
 * towards the country before them. Empty for a line that touches no country.
 */
export function countryRuns(measured: MeasuredLine): CountryRun[] {
  const runs: CountryRun[] = [];
  let fromKm = 0;
  for (const toKm of [...borderKms(measured), measured.lengthKm]) {
    const last = runs.at(-1);
    const countryCode = countryAt(...positionAt(measured, (fromKm + toKm) / 2));
    if (countryCode && countryCode !== last?.countryCode) {
      runs.push({ countryCode, fromKm: last?.toKm ?? 0, toKm });
    } else if (last) {
      last.toKm = toKm;
    }
    fromKm = toKm;
  }
  return runs;
}

function borderKms({ line, kmAt }: MeasuredLine): number[] {
  const lineBox = bboxOf(line)!;
  const nearby = worldOutlines().filter(outline => outline.overlaps(lineBox));
  const kms = new Set<number>();
  for (let first = 0; first < line.length - 1; first += SEGMENTS_PER_LOOKUP) {
    const last = Math.min(first + SEGMENTS_PER_LOOKUP, line.length - 1);
    const box = bboxOf(line.slice(first, last + 1))!;
    for (const outline of nearby.filter(candidate => candidate.mayEnter(box))) {
      for (let index = first; index < last; index++) {
        for (const share of outline.cuts(line[index]!, line[index + 1]!)) {
          kms.add(kmAt[index]! + share * (kmAt[index + 1]! - kmAt[index]!));
        }
      }
    }
  }
  return [...kms].sort((a, b) => a - b);
}
