import { sumBy } from 'es-toolkit/math/sumBy';
import { straightLineKm } from '../geo/index.ts';
import {
  compareText,
  type Closure,
  type CrossingNote,
  type CrossingPlace,
} from '../records/index.ts';
import { pointOnCourse } from './course.ts';
import type { Crossing, Dated, Itinerary, Leg, Stretch } from './types.ts';

/** A crossing's row is one. `atKm` is the `fromKm` of the part that it opens. */
interface CrossingAt {
  kind: Crossing['kind'];
  leg: Leg;
  atKm: number;
}

export type NoteOnCrossing = Pick<CrossingNote, 'waitMinutes' | 'text'>;

export interface Sides {
  left: Stretch;
  entered: Stretch;
}

interface FerryRide {
  fromKm: number;
  toKm: number;
  km: number;
  minutes: number;
}

/** The other carriageway, or the same border on a newer map, is no further off than this. */
const SAME_PLACE_KM = 3;

export function crossingsOf({ stretches }: Itinerary): Crossing[] {
  return stretches.flatMap(({ rows }) =>
    rows.filter(row => row.kind === 'border' || row.kind === 'ferry'),
  );
}

/** The whole ride, which a border on the water cuts into two parts. Null away from a ferry. */
export function ferryRideAt({ parts }: Leg, atKm: number): FerryRide | null {
  let first = parts.findIndex(part => part.ferry && part.fromKm <= atKm && atKm <= part.toKm);
  if (first < 0) {
    return null;
  }
  let last = first;
  while (parts[first - 1]?.ferry) {
    first--;
  }
  while (parts[last + 1]?.ferry) {
    last++;
  }
  const ride = parts.slice(first, last + 1);
  return {
    fromKm: parts[first]!.fromKm,
    toKm: parts[last]!.toKm,
    km: sumBy(ride, part => part.ferryKm),
    minutes: sumBy(ride, part => part.minutes),
  };
}

/** A later stop has been reached, whether or not the leg's own end was marked. */
export function isPassed({ leg }: CrossingAt): boolean {
  return leg.to.behind;
}

export function isBorderAboard({ kind, leg, atKm }: CrossingAt): boolean {
  return kind === 'border' && ferryRideAt(leg, atKm) !== null;
}

/** The part of a ferry's ride past a border. A ride is listed and paid once, where it is boarded. */
export function isRestOfRide({ kind, leg, atKm }: CrossingAt): boolean {
  return kind === 'ferry' && ferryRideAt(leg, atKm)?.fromKm !== atKm;
}

/** The stretches that a border parts. A ferry has them when a border falls on its ride. */
export function sidesOf({ stretches }: Itinerary, crossing: Crossing): Sides | null {
  const { kind, leg, atKm } = crossing;
  const ride = kind === 'ferry' && ferryRideAt(leg, atKm);
  const index = stretches.findIndex(({ rows }) => {
    const exit = rows.at(-1);
    if (exit?.kind !== 'border' || exit.leg !== leg) {
      return false;
    }
    return ride ? ride.fromKm <= exit.atKm && exit.atKm <= ride.toKm : exit === crossing;
  });
  return index < 0 ? null : { left: stretches[index]!, entered: stretches[index + 1]! };
}

/** How many times the trip has entered a stretch's country, that stretch included. */
export function entryNumber({ stretches }: Itinerary, entered: Stretch): number {
  return stretches
    .slice(1, stretches.indexOf(entered) + 1)
    .filter(stretch => stretch.countryCode === entered.countryCode).length;
}

function countriesBeside({ parts, from, to }: Leg, atKm: number): string {
  const passed = parts.filter(part => part.fromKm + part.toKm < 2 * atKm).length;
  const sides = [parts[passed - 1] ?? from, parts[passed] ?? to];
  return sides
    .map(side => side.countryCode ?? '?')
    .sort()
    .join(' ');
}

/** The same from both sides. Null on a straight line, where nobody knows where the border falls. */
export function crossingPlace({ kind, leg, atKm }: CrossingAt): CrossingPlace | null {
  if (!leg.onRoad) {
    return null;
  }
  const ride = ferryRideAt(leg, atKm);
  const km = ride ? (ride.fromKm + ride.toKm) / 2 : atKm;
  return {
    ...pointOnCourse(leg.course, km),
    between: kind === 'ferry' ? kind : countriesBeside(leg, atKm),
  };
}

/** The closure of a crossing that the leg still passes. */
export function closureAt({ closedAt }: Leg, place: CrossingPlace): Closure | undefined {
  return closedAt.find(closure => straightLineKm(closure, place) <= SAME_PLACE_KM);
}

/** Its place, rounded, so that two phones make the same record for it. */
export function crossingPlaceKey({ between, lat, lon }: CrossingPlace): string {
  return `${between} ${lat.toFixed(2)} ${lon.toFixed(2)}`;
}

export function isSameCrossing(a: CrossingPlace, b: CrossingPlace): boolean {
  return a.between === b.between && straightLineKm(a, b) <= SAME_PLACE_KM;
}

/** One record, unless two phones with different maps each made it. The latest is first. */
export function noteRecordsAt(
  notes: readonly CrossingNote[],
  place: CrossingPlace,
): CrossingNote[] {
  return notes
    .filter(note => isSameCrossing(note, place))
    .sort((a, b) => b.updatedAt - a.updatedAt || compareText(a.id, b.id));
}

export function noteAt(
  notes: readonly CrossingNote[],
  place: CrossingPlace | null,
): NoteOnCrossing {
  const records = place ? noteRecordsAt(notes, place) : [];
  return {
    waitMinutes: records.find(note => note.waitMinutes !== null)?.waitMinutes ?? null,
    text: [...new Set(records.map(note => note.text))].filter(Boolean).join('\n'),
  };
}

/** What the traveller typed for a crossing. A trip with no notes costs no geometry. */
export function findCrossingNote(
  notes: readonly CrossingNote[],
  crossing: CrossingAt,
): NoteOnCrossing {
  return noteAt(notes, notes.length > 0 ? crossingPlace(crossing) : null);
}

/** A crossing is on the day that ends at the next night or stop. */
export function crossingDay({ leg, atKm }: CrossingAt): Dated {
  return leg.roadNights.find(({ part }) => part && part.fromKm >= atKm) ?? leg.to;
}
