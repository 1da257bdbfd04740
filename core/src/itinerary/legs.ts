import type { RoadLeg } from '../contract/index.ts';
import { onceEach, type Line } from '../geo/index.ts';
import { courseLine, roadCourse } from './course.ts';
import type { LegCourse } from './leg-courses.ts';
import { factsOf, shareOutSurfaces } from './road-facts.ts';
import type { Leg, Part, PlannedStop } from './types.ts';
import { visitedCountries } from './visits.ts';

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
      part = {
        leg,
        countryCode,
        ferry,
        fromKm,
        toKm: fromKm,
        km: 0,
        gravelKm: 0,
        unknownKm: 0,
        ferryKm: 0,
        minutes: 0,
      };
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

export function buildLeg(legCourse: LegCourse, from: PlannedStop, to: PlannedStop): Leg {
  const leg: Leg = {
    from,
    to,
    facts: factsOf(legCourse.course),
    km: 0,
    gravelKm: 0,
    unknownKm: 0,
    ferryKm: 0,
    minutes: 0,
    waitMinutes: 0,
    longDay: false,
    parts: [],
    through: [],
    roadNights: [],
    fuelGaps: [],
    ...legCourse,
  };
  leg.parts = cutIntoParts(leg);
  for (const { km, gravelKm, unknownKm, ferryKm, minutes, countryCode } of leg.parts) {
    leg.km += km;
    leg.gravelKm += gravelKm;
    leg.unknownKm += unknownKm;
    leg.ferryKm += ferryKm;
    leg.minutes += minutes;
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
