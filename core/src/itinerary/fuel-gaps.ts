import { Exact } from '../money/index.ts';
import type { TripBody } from '../records/index.ts';
import { drivenKmAt } from './legs.ts';
import type { FuelGap, Itinerary, Leg } from './types.ts';

const USABLE_SHARE = 0.8;
/** A gap that starts at the edge of a town does not fall on the leg that arrives there. */
const MIN_OVERLAP_KM = 5;

type Tank = Pick<TripBody, 'tankLitres' | 'kmPerLitre'>;

/** A gap on the trip's odometer. */
interface OdometerGap {
  fromKm: number;
  toKm: number;
  km: number;
  firstLeg: number;
  lastLeg: number;
  atLeast: boolean;
}

function spareLitres(km: number, { tankLitres, kmPerLitre }: Tank): number | null {
  if (!tankLitres || !kmPerLitre) {
    return null;
  }
  const short = Exact(km).div(kmPerLitre).minus(Exact(tankLitres).times(USABLE_SHARE));
  return short.gt(0) ? short.round(0, Exact.roundUp).toNumber() : null;
}

/** The gaps over `safeKm` in driving order or, when there are none, the longest. */
function findGaps(
  legs: readonly Leg[],
  odometer: readonly number[],
  safeKm: number,
): OdometerGap[] {
  const unsafe: OdometerGap[] = [];
  let longest: OdometerGap[] = [];
  let longestKm = 0;
  let fromKm = 0;
  let firstLeg = 0;
  let fromFuel = false;
  const reach = (toKm: number, lastLeg: number, fuel: boolean): void => {
    const km = Math.round(toKm - fromKm);
    if (km > safeKm || km > longestKm) {
      const found = { fromKm, toKm, km, firstLeg, lastLeg, atLeast: !(fromFuel && fuel) };
      longest = [found];
      longestKm = km;
      if (km > safeKm) {
        unsafe.push(found);
      }
    }
    fromKm = toKm;
    firstLeg = lastLeg;
    fromFuel = fuel;
  };
  legs.forEach((leg, index) => {
    if (!leg.onRoad) {
      fromKm = odometer[index + 1]!;
      firstLeg = index + 1;
      return;
    }
    for (const atKm of leg.course.fuelAtKm) {
      reach(odometer[index]! + drivenKmAt(leg, atKm), index, true);
    }
    if (!legs[index + 1]?.onRoad) {
      reach(odometer[index + 1]!, index, false);
    }
  });
  return unsafe.length > 0 ? unsafe : longest;
}

/** Puts the longest gap, and each that strains the range, on the legs where they fall. */
export function placeFuelGaps(
  legs: readonly Leg[],
  tank: Tank,
): Pick<Itinerary, 'longestFuelGap' | 'rangeKm'> {
  const range =
    tank.tankLitres && tank.kmPerLitre ? Exact(tank.kmPerLitre).times(tank.tankLitres) : null;
  const odometer = [0];
  legs.forEach((leg, index) =>
    odometer.push(odometer[index]! + drivenKmAt(leg, leg.course.lengthKm)),
  );

  let longestFuelGap: FuelGap | null = null;
  for (const found of findGaps(legs, odometer, range?.times(USABLE_SHARE).toNumber() ?? Infinity)) {
    const gap = { km: found.km, atLeast: found.atLeast, spareLitres: spareLitres(found.km, tank) };
    const crossed = legs.slice(found.firstLeg, found.lastLeg + 1);
    const overlap = ({ from, to }: Leg): number =>
      Math.min(found.toKm, odometer[to.index]!) - Math.max(found.fromKm, odometer[from.index]!);
    const enough = Math.min(MIN_OVERLAP_KM, Math.max(...crossed.map(overlap)));
    for (const leg of crossed.filter(each => overlap(each) >= enough)) {
      leg.fuelGaps.push({ ...gap, kmOnLeg: Math.round(overlap(leg)) });
    }
    if (!longestFuelGap || gap.km > longestFuelGap.km) {
      longestFuelGap = gap;
    }
  }
  return { longestFuelGap, rangeKm: range?.round().toNumber() ?? null };
}
