import type { RoadLeg } from '../contract/index.ts';
import { onceEach, straightLineKm, type Line } from '../geo/index.ts';
import type { Point } from '../records/index.ts';
import { courseLine, roadCourse } from './course.ts';
import type { LegCourse } from './leg-courses.ts';
import { factsOf, shareOutSurfaces } from './road-facts.ts';
import type { Leg, Part, PlannedStop, Slice, Travel } from './types.ts';
import { visitedCountries } from './visits.ts';

export const NO_TRAVEL: Readonly<Travel> = {
  km: 0,
  gravelKm: 0,
  unknownKm: 0,
  ferryKm: 0,
  minutes: 0,
};

function cutIntoParts(leg: Leg): Part[] {
  const countries = visitedCountries(leg.course.parts, leg.from.countryCode, leg.to.countryCode);
  const parts: Part[] = [];
  let part: Part | undefined;
  let drivenKm = 0;
  let elapsed = 0;
  leg.course.parts.forEach(({ km, minutes, ferry }, index) => {
    const countryCode = countries[index] ?? null;
    if (part?.countryCode !== countryCode || part.ferry !== ferry) {
      const fromKm = part?.toKm ?? 0;
      part = { ...NO_TRAVEL, leg, countryCode, ferry, fromKm, toKm: fromKm };
      parts.push(part);
    }
    part.toKm += km;
    // Rounding the running totals makes the parts add up to the rounded leg.
    part.minutes += Math.round(elapsed + minutes) - Math.round(elapsed);
    elapsed += minutes;
    if (ferry) {
      part.ferryKm = Math.max(1, Math.round(part.toKm - part.fromKm));
    } else {
      part.km += Math.round(drivenKm + km) - Math.round(drivenKm);
      drivenKm += km;
    }
  });
  return parts.map(each => Object.assign(each, shareOutSurfaces(leg.course, each)));
}

export function addTravel(total: Travel, more: Travel): void {
  total.km += more.km;
  total.gravelKm += more.gravelKm;
  total.unknownKm += more.unknownKm;
  total.ferryKm += more.ferryKm;
  total.minutes += more.minutes;
}

export function buildLeg(legCourse: LegCourse, from: PlannedStop, to: PlannedStop): Leg {
  const leg: Leg = {
    ...legCourse,
    from,
    to,
    facts: factsOf(legCourse.course),
    ...NO_TRAVEL,
    waitMinutes: 0,
    longDayMinutes: null,
    crossings: [],
    parts: [],
    through: [],
    roadNights: [],
    fuelGaps: [],
  };
  leg.parts = cutIntoParts(leg);
  for (const part of leg.parts) {
    const { countryCode } = part;
    addTravel(leg, part);
    const atAnEnd = countryCode === from.countryCode || countryCode === to.countryCode;
    if (countryCode && !atAnEnd && !leg.through.includes(countryCode)) {
      leg.through.push(countryCode);
    }
  }
  return leg;
}

/** What a leg would measure on another road, to compare with its own. It has no days or fuel gaps. */
export function legByRoad({ key, from, to, avoid, offRoadKm }: Leg, road: RoadLeg): Leg {
  const answered = { key, approximate: null, onRoad: true, course: roadCourse(road), offRoadKm };
  const open = { goesRound: [], closedAt: [], noWayRound: false };
  return buildLeg({ ...answered, ...open, avoid, way: null, shorterKm: null }, from, to);
}

/** What the odometer adds between a leg's start and a place on it. */
export function drivenKmAt({ parts, ferryKm }: Leg, atKm: number): number {
  if (ferryKm === 0) {
    return atKm;
  }
  return parts.reduce(
    (km, part) =>
      part.ferry && part.fromKm < atKm ? km - (Math.min(atKm, part.toKm) - part.fromKm) : km,
    atKm,
  );
}

export function drivenKmOn({ leg, fromKm, toKm }: Slice): number {
  return drivenKmAt(leg, toKm) - drivenKmAt(leg, fromKm);
}

export function kmThrough({ from, to }: Leg, point: Point): number {
  return straightLineKm(from.stop, point) + straightLineKm(point, to.stop);
}

/** Whether the leg is long enough to come within `km` of a point. It spares decoding most roads. */
export function canPass(leg: Leg, point: Point, km: number): boolean {
  const slackKm = (leg.offRoadKm.from ?? 1) + (leg.offRoadKm.to ?? 1) + 2 * km;
  return kmThrough(leg, point) <= leg.course.lengthKm + slackKm;
}

// Parts are made anew at every edit, but an unchanged leg keeps its course.
const linesOf = onceEach(() => new Map<string, Line>());

/** Decoded on first use. An unchanged part gives the very same line, so work on it can be kept. */
export function partLine({ leg, fromKm, toKm }: Part): Line {
  const lines = linesOf(leg.course);
  const range = `${fromKm} ${toKm}`;
  const line = lines.get(range) ?? courseLine(leg.course, fromKm, toKm);
  lines.set(range, line);
  return line;
}
