import type { Closure, Stop } from '../records/index.ts';
import { closuresBinding, closuresOn } from './closures.ts';
import {
  NEAR_ROAD_KM,
  projectOnCourse,
  roadCourse,
  straightCourse,
  type Course,
} from './course.ts';
import { findLegAnswers, type Answers, type Pair } from './leg-answers.ts';
import { pointKey, type RoutingOptions } from './leg-key.ts';
import { ReplacedLegs } from './replaced-legs.ts';
import type { Leg } from './types.ts';

const NOTABLE_OFF_ROAD_KM = 1;

export type LegCourse = Pick<
  Leg,
  | 'key'
  | 'approximate'
  | 'onRoad'
  | 'course'
  | 'offRoadKm'
  | 'way'
  | 'avoid'
  | 'shorterKm'
  | 'goesRound'
  | 'closedAt'
  | 'noWayRound'
>;

function notable(offKm = 0): number | null {
  return offKm > NOTABLE_OFF_ROAD_KM ? offKm : null;
}

/** The best known course from each stop to the next. */
export function findLegCourses(
  trip: RoutingOptions,
  stops: readonly Stop[],
  answers: Answers,
  closures: Closure[],
): LegCourse[] {
  const legs = findLegAnswers(trip, stops, answers, closures);
  let replaced: ReplacedLegs | undefined;

  /** Of the old roads, one that keeps off the closures and to the chosen way is the best. */
  function borrow(pair: Pair): Course | null {
    replaced ??= new ReplacedLegs(
      answers,
      new Set(legs.map(({ pairs }) => pairs.at(-1)!.key)),
      new Set(stops.filter(stop => stop.addedFor).map(pointKey)),
    );
    return replaced.between(
      pair.from,
      pair.to,
      course =>
        2 * closuresOn(course, pair, closures).length +
        Number(pair.via.some(point => projectOnCourse(course, point).offKm > NEAR_ROAD_KM)),
    );
  }

  return legs.map(({ way, pairs, answer, road, goesRound }, index) => {
    const pair = pairs.at(-1)!;
    const course = road ? roadCourse(road) : answer ? null : borrow(pair);
    const source = road?.fromSavedRoads ? 'savedRoads' : null;
    const isChosen = way && (way.via.length > 0 || way.label);
    return {
      key: pair.key,
      approximate: answer ? (road ? source : 'noRoad') : 'offline',
      onRoad: course !== null,
      course: course ?? straightCourse(pair.from, pair.to),
      offRoadKm: { from: notable(road?.offRoadKm.from), to: notable(road?.offRoadKm.to) },
      way,
      avoid: pair.avoid,
      shorterKm: road === answer && !isChosen ? (road.shorterKm ?? null) : null,
      goesRound,
      closedAt:
        course && road !== answer
          ? closuresOn(course, pair, closuresBinding(closures, stops, index))
          : [],
      noWayRound: road !== null && answer?.state === 'noRoad',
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
