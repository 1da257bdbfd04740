import type { LegAnswer, RoadLeg } from '../contract/index.ts';
import type { Stop } from '../records/index.ts';
import { roadCourse, straightCourse } from './course.ts';
import { legKey, type RoutingOptions } from './leg-key.ts';
import { ReplacedLegs } from './replaced-legs.ts';
import type { Leg } from './types.ts';

const NOTABLE_OFF_ROAD_KM = 1;

export type LegCourse = Pick<Leg, 'key' | 'approximate' | 'onRoad' | 'course' | 'offRoadKm'>;

function notable(offKm: number): number | null {
  return offKm > NOTABLE_OFF_ROAD_KM ? offKm : null;
}

function answeredCourse(key: string, answer: RoadLeg): LegCourse {
  const offRoadKm = { from: notable(answer.offRoadKm.from), to: notable(answer.offRoadKm.to) };
  return { key, approximate: null, onRoad: true, course: roadCourse(answer), offRoadKm };
}

/** The best known course from each stop to the next. */
export function findLegCourses(
  trip: RoutingOptions,
  stops: readonly Stop[],
  answers: ReadonlyMap<string, LegAnswer>,
): LegCourse[] {
  const keys = stops.slice(1).map((to, index) => legKey(stops[index]!, to, trip));
  let replaced: ReplacedLegs | undefined;
  return keys.map((key, index) => {
    const answer = answers.get(key);
    if (answer?.state === 'ok') {
      return answeredCourse(key, answer);
    }
    const from = stops[index]!;
    const to = stops[index + 1]!;
    const kept = answer
      ? null
      : (replaced ??= new ReplacedLegs(answers, new Set(keys))).between(from, to);
    return {
      key,
      approximate: answer ? 'noRoad' : 'offline',
      onRoad: kept !== null,
      course: kept ?? straightCourse(from, to),
      offRoadKm: { from: null, to: null },
    };
  });
}

/** A stop with no country yet borrows one, so that it opens no border of its own. */
export function stopCountries(
  stops: readonly Stop[],
  legCourses: readonly LegCourse[],
): (string | null)[] {
  const known = stops.map(
    (stop, index) =>
      stop.countryCode ??
      legCourses[index - 1]?.course.parts.at(-1)?.countryCode ??
      legCourses[index]?.course.parts[0]?.countryCode,
  );
  let last = known.find(Boolean) ?? null;
  return known.map(countryCode => (last = countryCode ?? last));
}
