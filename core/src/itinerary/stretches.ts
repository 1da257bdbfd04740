import type { MarkOf } from '../contract/index.ts';
import { groupBy, leastBy, sumBy } from './lists.ts';
import { marksOf } from './road-facts.ts';
import type { CountryTotals, Leg, Part, PlannedStop, Stretch, Totals } from './types.ts';

const WAIT_MINUTES = 60;
/** A mark and the part that it opens are rounded apart. */
const NEAR_MARK_KM = 1;

function emptyStretch(countryCode: string | null): Stretch {
  return {
    countryCode,
    km: 0,
    gravelKm: 0,
    unknownKm: 0,
    ferryKm: 0,
    minutes: 0,
    waitMinutes: 0,
    nights: 0,
    atLeast: false,
    rows: [],
    stops: [],
    parts: [],
  };
}

function addStop(stretch: Stretch, stop: PlannedStop): void {
  stretch.rows.push({ kind: 'stop', key: stop.stop.id, stop });
  stretch.stops.push(stop);
  stretch.nights += stop.nights;
}

function addWait(stretch: Stretch, leg: Leg): number {
  stretch.waitMinutes += WAIT_MINUTES;
  leg.waitMinutes += WAIT_MINUTES;
  return WAIT_MINUTES;
}

function addPart(stretch: Stretch, part: Part): void {
  stretch.parts.push(part);
  stretch.km += part.km;
  stretch.gravelKm += part.gravelKm;
  stretch.unknownKm += part.unknownKm;
  stretch.ferryKm += part.ferryKm;
  stretch.minutes += part.minutes;
  stretch.atLeast ||= part.leg.approximate !== null;
  for (const night of part.leg.roadNights) {
    if (night.part === part) {
      stretch.rows.push({ kind: 'night', key: `night:${night.day}`, night });
      stretch.nights++;
    }
  }
}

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

function addLeg(stretches: Stretch[], leg: Leg): void {
  const { id } = leg.from.stop;
  let stretch = stretches[stretches.length - 1]!;
  let afterKm = 0;
  const enter = (to: string | null, position: number): void => {
    const from = stretch.countryCode;
    if (to !== from) {
      const key = `border:${id}:${position}`;
      const waitMinutes = addWait(stretch, leg);
      const atKm = leg.parts[position]?.fromKm ?? leg.course.lengthKm;
      const mark = borderMark(leg, to, atKm);
      stretch.rows.push({ kind: 'border', key, leg, atKm, mark, from, to, afterKm, waitMinutes });
      stretch = emptyStretch(to);
      stretches.push(stretch);
    }
  };
  stretch.rows.push({ kind: 'leg', key: `leg:${id}`, leg });
  leg.parts.forEach((part, position) => {
    enter(part.countryCode, position);
    if (part.ferry) {
      const { ferryKm: km, minutes, fromKm: atKm } = part;
      const mark = ferryMark(part);
      const key = `ferry:${id}:${position}`;
      // A ferry that crosses a border is boarded once.
      const waitMinutes = leg.parts[position - 1]?.ferry ? 0 : addWait(stretch, leg);
      stretch.rows.push({ kind: 'ferry', key, leg, atKm, mark, km, minutes, afterKm, waitMinutes });
    }
    addPart(stretch, part);
    afterKm += part.km;
  });
  enter(leg.to.countryCode, leg.parts.length);
  addStop(stretch, leg.to);
}

export function cutIntoStretches(start: PlannedStop, legs: readonly Leg[]): Stretch[] {
  const first = emptyStretch(start.countryCode);
  addStop(first, start);
  const stretches = [first];
  legs.forEach(leg => addLeg(stretches, leg));
  return stretches;
}

export function addUp(totals: readonly Totals[]): Totals {
  return {
    km: sumBy(totals, each => each.km),
    gravelKm: sumBy(totals, each => each.gravelKm),
    unknownKm: sumBy(totals, each => each.unknownKm),
    ferryKm: sumBy(totals, each => each.ferryKm),
    minutes: sumBy(totals, each => each.minutes),
    waitMinutes: sumBy(totals, each => each.waitMinutes),
    nights: sumBy(totals, each => each.nights),
    atLeast: totals.some(each => each.atLeast),
  };
}

/** In the order in which the trip first enters them. */
export function addUpByCountry(stretches: readonly Stretch[]): CountryTotals[] {
  return [...groupBy(stretches, stretch => stretch.countryCode)].map(([countryCode, own]) => ({
    countryCode,
    ...addUp(own),
  }));
}
