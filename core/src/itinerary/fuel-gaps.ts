import { maxBy } from 'es-toolkit/array/maxBy';
import { round } from 'es-toolkit/math/round';
import { sumBy } from 'es-toolkit/math/sumBy';
import { onceEach } from '../geo/index.ts';
import { leastBy, runningSums } from '../lists/index.ts';
import { Exact } from '../money/index.ts';
import type { TripBody } from '../records/index.ts';
import type { Course } from './course.ts';
import { drivenKmAt, drivenKmOn } from './legs.ts';
import { marksOf } from './road-facts.ts';
import type { FuelGap, Itinerary, Leg, Slice, Station } from './types.ts';

export const USABLE_SHARE = 0.8;
/** Worth a word, whatever the tank. */
export const LONG_WITHOUT_FUEL_KM = 150;
/** A gap that starts at the edge of a town does not fall on the leg that arrives there. */
const MIN_OVERLAP_KM = 5;
const NEAR_TOWN_KM = 25;

type Tank = Pick<TripBody, 'tankLitres' | 'kmPerLitre'>;

/** A station, or an end of the known road. */
export interface Pump {
  leg: Leg;
  atKm: number;
  /** On the trip's odometer. */
  km: number;
  hasFuel: boolean;
}

export function odometerOf(legs: readonly Leg[]): number[] {
  return runningSums(legs, leg => drivenKmAt(leg, leg.course.lengthKm));
}

export function stationAt({ leg, atKm }: Pump): Station {
  const mark = marksOf(leg.course, 'fuel').find(each => each.atKm === atKm);
  const town = leastBy(mark ? [] : leg.course.towns, each => {
    const km = Math.abs(each.atKm - atKm);
    return km <= NEAR_TOWN_KM ? km : Infinity;
  });
  return { leg, atKm, name: mark?.name ?? null, near: mark?.near ?? town?.name ?? null };
}

/** The first rounding drops a float's error, which would add a litre to a whole number of them. */
function wholeLitresFor(km: number, { kmPerLitre }: Tank): number {
  return Math.ceil(round(km / Number(kmPerLitre), 9));
}

/** No two neighbouring stations of a course are farther apart. */
const widestWithin = onceEach(({ fuelAtKm }: Course) => ({
  km: Math.ceil(
    fuelAtKm.reduce((most, km, at) => Math.max(most, km - (fuelAtKm[at - 1] ?? km)), 0),
  ),
}));

/** The ends of the gaps over `leastKm` in driving order or, when there are none, of the longest. */
function findGaps(legs: readonly Leg[], leastKm: number): [Pump, Pump][] {
  const odometer = odometerOf(legs);
  const long: [Pump, Pump][] = [];
  let longest: [Pump, Pump][] = [];
  let longestKm = 0;
  // One object is written over, since a long trip passes thousands of stations.
  const last: Pump = { leg: legs[0]!, atKm: 0, km: 0, hasFuel: false };
  const reach = (leg: Leg, atKm: number, hasFuel: boolean): void => {
    const km = odometer[leg.from.index]! + drivenKmAt(leg, atKm);
    const gapKm = Math.round(km - last.km);
    if (gapKm > leastKm) {
      long.push([{ ...last }, { leg, atKm, km, hasFuel }]);
    } else if (gapKm > longestKm) {
      longest = [[{ ...last }, { leg, atKm, km, hasFuel }]];
      longestKm = gapKm;
    }
    last.leg = leg;
    last.atKm = atKm;
    last.km = km;
    last.hasFuel = hasFuel;
  };
  legs.forEach((leg, index) => {
    if (!leg.onRoad) {
      return;
    }
    if (!legs[index - 1]?.onRoad) {
      Object.assign(last, { leg, atKm: 0, km: odometer[index], hasFuel: false });
    }
    const { fuelAtKm } = leg.course;
    const notableKm = long.length > 0 ? leastKm : longestKm;
    if (fuelAtKm.length > 0 && widestWithin(leg.course).km <= notableKm) {
      reach(leg, fuelAtKm[0]!, true);
      last.atKm = fuelAtKm.at(-1)!;
      last.km = odometer[index]! + drivenKmAt(leg, last.atKm);
    } else {
      fuelAtKm.forEach(atKm => reach(leg, atKm, true));
    }
    if (!legs[index + 1]?.onRoad) {
      reach(leg, leg.course.lengthKm, false);
    }
  });
  return long.length > 0 ? long : longest;
}

/** Finds the gaps, and puts the longest and each that strains the range on the legs where they fall. */
export function placeFuelGaps(
  legs: readonly Leg[],
  tank: Tank,
): Pick<Itinerary, 'fuelGaps' | 'longestFuelGap' | 'rangeKm'> {
  const range =
    tank.tankLitres && tank.kmPerLitre ? Exact(tank.kmPerLitre).times(tank.tankLitres) : null;
  const safeKm = range?.times(USABLE_SHARE).toNumber() ?? Infinity;
  const leastKm = Math.min(safeKm, LONG_WITHOUT_FUEL_KM);
  const gaps = findGaps(legs, leastKm).map(([from, to]): FuelGap => {
    const km = Math.round(to.km - from.km);
    return {
      km,
      from: from.hasFuel ? stationAt(from) : null,
      to: to.hasFuel ? stationAt(to) : null,
      slices: legs.slice(from.leg.from.index, to.leg.to.index).map(leg => ({
        leg,
        fromKm: leg === from.leg ? from.atKm : 0,
        toKm: leg === to.leg ? to.atKm : leg.course.lengthKm,
      })),
      atLeast: !from.hasFuel || !to.hasFuel,
      spareLitres: km > safeKm ? wholeLitresFor(km - safeKm, tank) : null,
    };
  });

  const longestFuelGap = maxBy(gaps, gap => gap.km) ?? null;
  for (const gap of gaps.filter(each => each.km > safeKm || each === longestFuelGap)) {
    const enough = Math.min(MIN_OVERLAP_KM, Math.max(...gap.slices.map(drivenKmOn)));
    for (const slice of gap.slices.filter(each => drivenKmOn(each) >= enough)) {
      slice.leg.fuelGaps.push({ ...gap, kmOnLeg: Math.round(drivenKmOn(slice)) });
    }
  }
  return {
    fuelGaps: gaps.filter(gap => gap.km > leastKm),
    longestFuelGap,
    rangeKm: range?.round().toNumber() ?? null,
  };
}

/** The long gaps that fall on some length of the route. */
export function gapsOn({ fuelGaps }: Itinerary, slices: readonly Slice[]): FuelGap[] {
  const sharedKm = (gap: FuelGap): number =>
    sumBy(slices, ({ leg, fromKm, toKm }) => {
      const own = gap.slices[leg.from.index - gap.slices[0]!.leg.from.index];
      return own ? Math.max(0, Math.min(toKm, own.toKm) - Math.max(fromKm, own.fromKm)) : 0;
    });
  return fuelGaps.filter(gap => sharedKm(gap) >= Math.min(MIN_OVERLAP_KM, gap.km / 2));
}
