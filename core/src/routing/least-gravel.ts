import { sumBy } from 'es-toolkit/math/sumBy';
import type { LegAnswer } from '../contract/index.ts';
import { allowingGravel, type LegQuestion } from './road.ts';

/** No more than the track to a stop, which is not worth a second search. */
const LITTLE_GRAVEL_KM = 2;

function gravelKm(leg: LegAnswer | undefined): number | null {
  return leg?.state === 'ok'
    ? sumBy(leg.spans, span => (span.surface === 'unpaved' ? span.toKm - span.fromKm : 0))
    : null;
}

/**
 * Told to avoid gravel, Valhalla refuses a short length in mid-leg but takes any length that
 * leaves or reaches a stop. Where that gives more gravel than the usual road, the usual one wins.
 */
export async function withLeastGravel<Found>(
  question: LegQuestion,
  find: (question: LegQuestion) => Promise<Found>,
  legOf: (found: Found) => LegAnswer | undefined,
): Promise<Found> {
  const avoiding = await find(question);
  const withGravel = allowingGravel(question);
  const km = gravelKm(legOf(avoiding)) ?? 0;
  if (!withGravel || question.via?.length || km <= LITTLE_GRAVEL_KM) {
    return avoiding;
  }
  const usual = await find(withGravel);
  return (gravelKm(legOf(usual)) ?? Infinity) < km - LITTLE_GRAVEL_KM ? usual : avoiding;
}
