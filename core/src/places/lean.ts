import type { Place } from '../contract/index.ts';
import { KM_PER_DEGREE, RADIANS_PER_DEGREE, straightLineKm } from '../geo/index.ts';
import type { Point } from '../records/index.ts';
import { LOCAL_KINDS } from './kinds.ts';
import type { KnownPlace } from './prominence.ts';

/** Where the trip is, which settles namesakes. */
export interface Whereabouts {
  /** The stop before, or any other point that results should lean towards. */
  near?: Point | null;
  /**
   * Stops in order, between any two of which the place may go. When `near` is the last of them and
   * not the way home, the trip more likely goes on from there, and the others count for little.
   */
  among?: readonly Point[];
  /** That of `near`. Of two namesakes as far from it, the one across no border is likelier. */
  countryCode?: string | null;
}

/** The pull on a place beside the trip, and the distance at which that halves. */
const PULL = { most: 3, halvesAtKm: 200 };
/** Up to this cost a name is only short or unfinished, and is pulled in full. */
const UNDOUBTED_COST = 1.8;
/** People shorten the names of places near them, so for those the pull is this much stronger. */
const PULL_ON_SHORT_FORMS = 1.3;
/** Against a place that is days away, and the distance at which it is half of that. */
const TOO_FAR = { most: 2.5, halfAtKm: 800 };
const ABROAD = 0.3;
/** From here up, people set out for a place from ever farther, and 1 higher from anywhere. */
const RENOWN = { fame: 4.2, prominence: 5.1 };
/** Added to the distance from stops that are not where the traveller is looking. */
const HANDICAP_KM = { leftBehind: 900, nextTown: 100 };
const SAME_TOWN_KM = 30;
/** After this many legs this short, the next is unlikely to cross the continent. */
const SHORT_LEGS = { count: 3, mostKm: 400, renownShare: 0.5 };
/** A place on the way between two stops counts as this much nearer to them. */
const ON_THE_WAY = 4;

type Vector = [x: number, y: number, z: number];

function inSpace({ lat, lon }: Point): Vector {
  const [north, east] = [lat * RADIANS_PER_DEGREE, lon * RADIANS_PER_DEGREE];
  return [Math.cos(north) * Math.cos(east), Math.cos(north) * Math.sin(east), Math.sin(north)];
}

/** Through the earth, which is near enough, and spares trigonometry for every stop of every place. */
function chordKm(a: Vector, b: Vector): number {
  const [x, y, z] = [a[0] - b[0], a[1] - b[1], a[2] - b[2]];
  return (Math.sqrt(x * x + y * y + z * z) * KM_PER_DEGREE) / RADIANS_PER_DEGREE;
}

function kmAmong(points: readonly Point[]): (place: Point) => number {
  const stops = points.map(inSpace);
  const legsKm = stops.slice(1).map((stop, at) => chordKm(stops[at]!, stop));
  return point => {
    const place = inSpace(point);
    let before = chordKm(stops[0]!, place);
    let least = legsKm.length > 0 ? Infinity : before;
    for (let at = 0; at < legsKm.length; at++) {
      const after = chordKm(stops[at + 1]!, place);
      const detourKm = before + after - legsKm[at]!;
      least = Math.min(least, detourKm + Math.min(before, after) / ON_THE_WAY);
      before = after;
    }
    return least;
  };
}

interface Lean {
  /** How far a place counts as being from the trip. */
  kmOf: (place: Place) => number;
  /** The least that this can be at a latitude, which rules most places out cheaply. */
  leastKmAt: (lat: number) => number;
  /** What is left of a far place's renown. By default, all. */
  renownShare?: number;
}

function goesTownByTown(stops: readonly Point[]): boolean {
  const { count, mostKm } = SHORT_LEGS;
  const last = stops.slice(-count - 1);
  return (
    last.length > count &&
    last.slice(1).every((stop, at) => straightLineKm(last[at]!, stop) <= mostKm)
  );
}

/** Null when nothing is known of the trip. */
export function leanOf({ near, among = [] }: Whereabouts): Lean | null {
  const fromStops = among.length > 0 ? kmAmong(among) : null;
  if (!near) {
    return fromStops && { kmOf: fromStops, leastKmAt: () => 0 };
  }
  const towardsNear = (handicapKm: number): Lean => ({
    kmOf(place) {
      const km = straightLineKm(near, place);
      return km <= handicapKm ? km : Math.min(km, handicapKm + fromStops!(place));
    },
    leastKmAt: lat => Math.min(handicapKm, Math.abs(lat - near.lat) * KM_PER_DEGREE),
  });
  if (!fromStops) {
    return towardsNear(Infinity);
  }
  const goesOn =
    straightLineKm(near, among[among.length - 1]!) === 0 &&
    (among.length === 1 || straightLineKm(near, among[0]!) > SAME_TOWN_KM);
  if (goesOn) {
    const renownShare = goesTownByTown(among) ? SHORT_LEGS.renownShare : 1;
    return { ...towardsNear(HANDICAP_KM.leftBehind), renownShare };
  }
  const inTown = towardsNear(HANDICAP_KM.nextTown);
  return {
    kmOf: place => (LOCAL_KINDS.includes(place.kind) ? inTown.kmOf(place) : fromStops(place)),
    leastKmAt: () => 0,
  };
}

/** A doubtful name is pulled less, or every town nearby would pass for a typo of the far one. */
export function pullAt(km: number, cost: number, isShortForm = false): number {
  const doubt = 1.25 * Math.max(0, cost - UNDOUBTED_COST);
  const most = isShortForm ? PULL.most * PULL_ON_SHORT_FORMS : PULL.most;
  return most / (1 + doubt) / (1 + km / PULL.halvesAtKm);
}

/** From 0 to 1, for a place that is typed from anywhere. A part of its name has half of it. */
export function renownOf(
  { fame = 0 }: KnownPlace,
  prominence: number,
  isShortForm: boolean,
): number {
  const renown = Math.max(0, fame - RENOWN.fame, prominence - RENOWN.prominence);
  return Math.min(1, renown) / (isShortForm ? 2 : 1);
}

/** Against a place of no renown. */
export function costOfGoing(km: number, isAbroad: boolean): number {
  return (TOO_FAR.most * km ** 2) / (km ** 2 + TOO_FAR.halfAtKm ** 2) + (isAbroad ? ABROAD : 0);
}
