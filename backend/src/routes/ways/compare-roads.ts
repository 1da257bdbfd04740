import {
  measureLine,
  onceEach,
  positionAt,
  projectOnLine,
  type MeasuredLine,
} from '@sulear/core/geo';
import { isMuchShorter } from '@sulear/core/contract';
import type { KmRange } from '@sulear/core/routing';
import { sumBy } from 'es-toolkit/math/sumBy';
import { crossingsOn, shutPoints } from '../leg/crossings.ts';
import type { Road } from '../leg/road.ts';

/** Roads are compared in this many steps, and are apart where they are over a step from each other. */
const STEPS = 100;

/** How much longer and slower than the usual way another may be. */
const MOST = {
  byRoad: { length: 1.5, time: 1.7 },
  // The next pass can be hundreds of km along the range, and travellers do go there.
  byCrossing: { length: 3, time: 4, extraKm: 700 },
  shorter: { time: 2.5 },
};
/** How much of a way must be its own in one piece, unless it is a short cut or takes another crossing. */
const LEAST_OWN = { share: 0.25, km: 400 };
export const SHORT_CUT = 0.85;

const coarseLineOf = onceEach((road: MeasuredLine) =>
  measureLine(
    Array.from({ length: STEPS + 1 }, (_, step) =>
      positionAt(road, (road.lengthKm * step) / STEPS),
    ),
  ),
);

/** The lengths of a road that are apart from all the others. */
export function apartFrom(road: Road, others: readonly Road[]): KmRange[] {
  const stepKm = road.lengthKm / STEPS;
  const ranges: [first: number, last: number][] = [];
  coarseLineOf(road).line.forEach((position, step) => {
    if (others.every(other => projectOnLine(coarseLineOf(other), position).offKm > stepKm)) {
      const last = ranges.at(-1);
      if (last?.[1] === step - 1) {
        last[1] = step;
      } else {
        ranges.push([step, step]);
      }
    }
  });
  return ranges.map(([first, last]) => ({
    fromKm: Math.max(0, first - 0.5) * stepKm,
    toKm: Math.min(STEPS, last + 0.5) * stepKm,
  }));
}

export function kmOf(ranges: readonly KmRange[]): number {
  return sumBy(ranges, ({ fromKm, toKm }) => toKm - fromKm);
}

/** Tells whether `road` takes a border crossing or a ferry that `other` does not. */
function crossesElsewhere(road: Road, other: Road): boolean {
  return crossingsOn(road).some(crossing => shutPoints(other, [crossing]).length === 0);
}

/** Tells whether a traveller would weigh a road beside those on offer, of which the usual is first. */
export function isWorthOffering(road: Road, offered: readonly Road[]): boolean {
  const usual = offered[0]!;
  const minutesOf = ({ maneuvers }: Road): number => sumBy(maneuvers, maneuver => maneuver.minutes);
  const length = road.lengthKm / usual.lengthKm;
  const time = minutesOf(road) / minutesOf(usual);
  const { byRoad, byCrossing, shorter } = MOST;
  if (offered.every(other => isMuchShorter(road.lengthKm, other.lengthKm))) {
    return time <= shorter.time;
  }
  const isInReach =
    (length <= byRoad.length && time <= byRoad.time) ||
    (length <= byCrossing.length &&
      time <= byCrossing.time &&
      road.lengthKm - usual.lengthKm <= byCrossing.extraKm &&
      offered.every(other => crossesElsewhere(other, road)));
  const leastOwnKm = Math.min(LEAST_OWN.km, road.lengthKm * LEAST_OWN.share);
  return (
    isInReach &&
    (apartFrom(road, offered).some(range => kmOf([range]) >= leastOwnKm) ||
      offered.every(other => road.lengthKm <= other.lengthKm * SHORT_CUT) ||
      offered.every(other => crossesElsewhere(other, road) || crossesElsewhere(road, other)))
  );
}
