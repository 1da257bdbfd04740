import { countBefore } from '../lists/index.ts';
import {
  odometerOf,
  stationAt,
  USABLE_SHARE,
  LONG_WITHOUT_FUEL_KM,
  type Pump,
} from './fuel-gaps.ts';
import { drivenKmAt } from './legs.ts';
import { marksOf } from './road-facts.ts';
import type { Crossing, Day, Itinerary, Leg, Station } from './types.ts';

/** Only one station in so many km has a name. */
const NAMED_EVERY_KM = 25;
/** A tank filled this recently is still full. */
const JUST_FILLED_KM = 25;

export interface FillUp extends Station {
  day: Day;
  /** Driven since that day began. */
  km: number;
  /** To the next fill-up, or to where the known road ends. */
  nextKm: number;
  /** The tank runs low, a long gap follows, or fuel costs more over the next border. */
  reason: 'range' | 'gap' | 'dearer';
}

type Fill = Pick<FillUp, 'reason'> & { pump: Pump };

/** The stations of each unbroken length of known road, between its two ends. */
function knownRoads(legs: readonly Leg[], odometer: readonly number[], safeKm: number): Pump[][] {
  const roads: Pump[][] = [];
  for (const leg of legs.filter(each => each.onRoad)) {
    const { course, from, to } = leg;
    const pump = (atKm: number, hasFuel: boolean): Pump => ({
      leg,
      atKm,
      km: odometer[from.index]! + drivenKmAt(leg, atKm),
      hasFuel,
    });
    if (!legs[from.index - 1]?.onRoad) {
      roads.push([pump(0, false)]);
    }
    const road = roads[roads.length - 1]!;
    const named = safeKm > NAMED_EVERY_KM ? marksOf(course, 'fuel').map(mark => mark.atKm) : [];
    (named.length > 0 ? named : course.fuelAtKm).forEach(atKm => road.push(pump(atKm, true)));
    if (!legs[to.index]?.onRoad) {
      road.push(pump(course.lengthKm, false));
    }
  }
  return roads;
}

/** The trip starts with a full tank. Either side of a straight line, nothing can be counted on. */
function fillsOn(
  road: readonly Pump[],
  legCount: number,
  safeKm: number,
  dearerAtKm: readonly number[],
): Fill[] {
  const hasRange = safeKm < Infinity;
  const fills: Fill[] = [];
  let filledAtKm = road[0]!.leg.from.index === 0 ? 0 : -Infinity;
  for (let index = 1; index < road.length - 1; index++) {
    const [pump, next] = [road[index]!, road[index + 1]!];
    const isLastKnown = !next.hasFuel && next.leg.to.index < legCount;
    const isDue = hasRange && next.km - filledAtKm > safeKm && pump.km > filledAtKm;
    const isWorthIt = pump.km - filledAtKm > JUST_FILLED_KM;
    const isBeforeGap =
      isLastKnown || Math.round(next.km - pump.km) > Math.min(safeKm, LONG_WITHOUT_FUEL_KM);
    const borderKm = dearerAtKm[countBefore(dearerAtKm, km => km < pump.km)] ?? Infinity;
    if (isBeforeGap && (isDue || (isWorthIt && (isLastKnown || !hasRange)))) {
      fills.push({ pump, reason: 'gap' });
    } else if (
      (borderKm < next.km || (borderKm === next.km && !next.hasFuel)) &&
      (isDue || isWorthIt)
    ) {
      fills.push({ pump, reason: 'dearer' });
    } else if (isDue) {
      fills.push({ pump, reason: 'range' });
    }
    filledAtKm = fills[fills.length - 1]?.pump.km ?? filledAtKm;
  }
  return fills;
}

/** Where to fill up, in driving order. `dearer` are the borders past which fuel costs more. */
export function planFillUps(
  { legs, days, rangeKm }: Itinerary,
  dearer: readonly Crossing[],
): FillUp[] {
  const odometer = odometerOf(legs);
  const kmAt = (leg: Leg, atKm: number): number =>
    odometer[leg.from.index]! + drivenKmAt(leg, atKm);
  const safeKm = (rangeKm ?? Infinity) * USABLE_SHARE;
  const dearerAtKm = dearer.map(({ leg, atKm }) => kmAt(leg, atKm));
  const mornings = days
    .filter(day => day.slices.length > 0)
    .map(day => ({ day, km: kmAt(day.slices[0]!.leg, day.slices[0]!.fromKm) }));

  return knownRoads(legs, odometer, safeKm).flatMap(road =>
    fillsOn(road, legs.length, safeKm, dearerAtKm).map(({ pump, reason }, index, fills) => {
      const morning = mornings[countBefore(mornings, ({ km }) => km <= pump.km) - 1]!;
      const next = fills[index + 1]?.pump ?? road[road.length - 1]!;
      return {
        ...stationAt(pump),
        day: morning.day,
        km: Math.round(pump.km - morning.km),
        nextKm: Math.round(next.km - pump.km),
        reason,
      };
    }),
  );
}
