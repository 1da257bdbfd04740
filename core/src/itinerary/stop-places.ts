import { TOWN_KINDS, type LegTown } from '../contract/index.ts';
import { heightAt, type Course } from './course.ts';
import type { Leg } from './types.ts';

/** Along the road, a town this near a stop is where that stop is. */
export const SAME_TOWN_KM = 5;

const WAYSIDE_KINDS = new Set([
  'pass',
  'border',
  'sight',
  'viewpoint',
  'fuel',
  'museum',
  'airport',
]);
const WAYSIDE_NAME =
  /^(pass?o|abra|portezuelo|mirador|mirante|aduana|alfândega|frontei?ra)\b|\b(fronterizo|viewpoint|border|pass)\b/i;
/** A road that is this much lower on both sides of a stop goes over a pass there. */
const SUMMIT = { km: 10, metres: 150 };

export function metresAt({ heights }: Course, atKm: number): number | null {
  return heights && heightAt(heights, atKm);
}

function mappedTown({ course: before }: Leg, { course: after }: Leg): LegTown | null {
  const last = before.towns[before.towns.length - 1];
  const next = after.towns[0];
  if (last && before.lengthKm - last.atKm < SAME_TOWN_KM) {
    return last;
  }
  return next && next.atKm < SAME_TOWN_KM ? next : null;
}

/** The stop between two legs as a town of the second. Null when it is in none. */
export function townAtStop(arriving: Leg, leaving: Leg): LegTown | null {
  const { name, lat, lon, placeKind } = leaving.from.stop;
  const mapped = mappedTown(arriving, leaving);
  const kind = mapped?.kind ?? TOWN_KINDS.find(each => each === placeKind);
  return mapped || kind
    ? { ...mapped, name: name || (mapped?.name ?? ''), lat, lon, atKm: 0, kind }
    : null;
}

function isOnSummit({ course: before, to }: Leg, { course: after }: Leg): boolean {
  return [metresAt(before, before.lengthKm - SUMMIT.km), metresAt(after, SUMMIT.km)].every(
    metres => metres !== null && metres <= (to.metres ?? 0) - SUMMIT.metres,
  );
}

function isAtBorder(arriving: Leg, leaving: Leg): boolean {
  const isNear = ({ crossings }: Leg, km: number): boolean =>
    crossings.some(({ kind, atKm }) => kind === 'border' && Math.abs(atKm - km) < SAME_TOWN_KM);
  return isNear(arriving, arriving.course.lengthKm) || isNear(leaving, 0);
}

/**
 * Whether the stop between two legs is a pass, a border or a viewpoint, where nobody means to sleep.
 * A stop with no kind is told by its name and its road. Many towns are named after a pass.
 */
export function isWayside(arriving: Leg, leaving: Leg): boolean {
  const { name, placeKind } = leaving.from.stop;
  const town = mappedTown(arriving, leaving);
  if (!arriving.onRoad || !leaving.onRoad || town?.kind === 'city' || town?.kind === 'town') {
    return false;
  }
  if (placeKind) {
    return WAYSIDE_KINDS.has(placeKind);
  }
  return town
    ? town.name !== name && WAYSIDE_NAME.test(name)
    : WAYSIDE_NAME.test(name) || isAtBorder(arriving, leaving) || isOnSummit(arriving, leaving);
}
