import type { MarkOf } from '../contract/index.ts';
import { leastBy } from '../lists/index.ts';
import type { CrossingNote } from '../records/index.ts';
import { findCrossingNote } from './crossings.ts';
import { marksOf } from './road-facts.ts';
import type { Crossing, Leg, Part } from './types.ts';

const GUESSED_WAIT_MINUTES = 60;
/** A mark and the part that it opens are rounded apart. */
const NEAR_MARK_KM = 1;

type Common = Omit<Crossing, 'kind' | 'mark'>;

function borderMark(leg: Leg, to: string | null, atKm: number): MarkOf<'border'> | null {
  return leastBy(marksOf(leg.course, 'border'), mark => {
    const apartKm = Math.abs(mark.atKm - atKm);
    return mark.to === to && apartKm <= NEAR_MARK_KM ? apartKm : Infinity;
  });
}

function ferryMark({ leg, fromKm, toKm }: Part): MarkOf<'ferry'> | null {
  const middleKm = (fromKm + toKm) / 2;
  return leastBy(marksOf(leg.course, 'ferry'), ({ atKm, km }) => {
    const apartKm = Math.max(0, atKm - middleKm, middleKm - atKm - km);
    return apartKm <= NEAR_MARK_KM ? apartKm : Infinity;
  });
}

/** Gives a leg its borders and ferries, each with the wait that the traveller typed or the guess. */
export function placeCrossings(
  leg: Leg,
  notes: readonly CrossingNote[],
  dailyDrivingHours: number,
): void {
  let from = leg.from.countryCode;
  let afterKm = 0;

  function common(kind: Crossing['kind'], position: number): Common {
    const part = leg.parts[position] ?? null;
    const atKm = part?.fromKm ?? leg.course.lengthKm;
    // A ferry that crosses a border is boarded once.
    const isOnBoard = kind === 'ferry' && leg.parts[position - 1]?.ferry;
    const typed = isOnBoard ? null : findCrossingNote(notes, { kind, leg, atKm }).waitMinutes;
    const waitMinutes = isOnBoard ? 0 : (typed ?? GUESSED_WAIT_MINUTES);
    leg.waitMinutes += waitMinutes;
    // A wait goes on through the night, so the longest costs one day's driving.
    const countedMinutes = Math.min(typed ?? 0, Math.round(dailyDrivingHours * 60));
    const key = `${kind}:${leg.from.stop.id}:${position}`;
    return { key, leg, part, atKm, afterKm, waitMinutes, countedMinutes };
  }

  for (let position = 0; position <= leg.parts.length; position++) {
    const part = leg.parts[position];
    const to = (part ?? leg.to).countryCode;
    if (to !== from) {
      const border = common('border', position);
      const mark = borderMark(leg, to, border.atKm);
      leg.crossings.push({ ...border, kind: 'border', mark, from, to });
      from = to;
    }
    if (part?.ferry) {
      const { ferryKm: km, minutes } = part;
      const mark = ferryMark(part);
      leg.crossings.push({ ...common('ferry', position), kind: 'ferry', mark, km, minutes });
    }
    afterKm += part?.km ?? 0;
  }
}

/** The typed waits, all of them or those that are over once `part` has begun. */
export function typedWaits(crossings: readonly Crossing[], part?: Part): number {
  let minutes = 0;
  for (const crossing of crossings) {
    if (!part || crossing.atKm <= part.fromKm) {
      minutes += crossing.countedMinutes;
    }
  }
  return minutes;
}

/** What a leg or a day takes of the daily limit. */
export function countedMinutes({ minutes, crossings }: Pick<Leg, 'minutes' | 'crossings'>): number {
  return minutes + typedWaits(crossings);
}
