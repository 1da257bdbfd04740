import { groupBy } from 'es-toolkit/array/groupBy';
import { maxBy } from 'es-toolkit/array/maxBy';
import { sumBy } from 'es-toolkit/math/sumBy';
import type { Mark, MarkOf, Surface } from '../contract/index.ts';
import { onceEach } from '../geo/index.ts';
import { countBefore, groupInMap, runningSums } from '../lists/index.ts';
import { Exact } from '../money/index.ts';
import { joinCourses, sliceCourse, type Course } from './course.ts';
import type { Leg, RoadFacts, Slice, Travel } from './types.ts';

const DRIVEN: Surface[] = ['paved', 'unpaved', 'unknown'];
const MAX_MAIN_ROADS = 3;
/** A road that carries less of a course only leads out of a town or into one. */
const MAIN_ROAD_SHARE = 0.08;

export function wholeLeg(leg: Leg): Slice {
  return { leg, fromKm: 0, toKm: leg.course.lengthKm };
}

/** One course for any length of the route. A whole leg gives its own, so work on it is kept. */
export function courseOf(slices: readonly Slice[]): Course {
  const courses = slices.map(({ leg: { course }, fromKm, toKm }) =>
    fromKm === 0 && toKm === course.lengthKm ? course : sliceCourse(course, fromKm, toKm),
  );
  return courses.length === 1 ? courses[0]! : joinCourses(courses);
}

export function marksOf<Kind extends Mark['kind']>(course: Course, kind: Kind): MarkOf<Kind>[] {
  return course.marks.filter((mark): mark is MarkOf<Kind> => mark.kind === kind);
}

/** For each surface that is driven, its km before each span. */
const surfaceSums = onceEach(({ spans }: Course) =>
  DRIVEN.map(surface =>
    runningSums(spans, span => (span.surface === surface ? span.toKm - span.fromKm : 0)),
  ),
);

function surfacesUpTo(course: Course, atKm: number): number[] {
  const passed = countBefore(course.spans, span => span.toKm <= atKm);
  const span = course.spans[passed];
  return surfaceSums(course).map(
    (sums, index) =>
      sums[passed]! +
      (span && span.surface === DRIVEN[index] ? Math.max(0, atKm - span.fromKm) : 0),
  );
}

/** Shares the whole `km` driven between two places by surface, so the shares never pass it. */
export function shareOutSurfaces(
  course: Course,
  { fromKm, toKm, km }: { fromKm: number; toKm: number; km: number },
): Pick<Travel, 'gravelKm' | 'unknownKm'> {
  const before = surfacesUpTo(course, fromKm);
  const [paved = 0, unpaved = 0, unknown = 0] = surfacesUpTo(course, toKm).map((sum, index) =>
    Math.max(0, sum - before[index]!),
  );
  const scale = km / (paved + unpaved + unknown || 1);
  const gravelKm = Math.round(unpaved * scale);
  return { gravelKm, unknownKm: Math.round((unpaved + unknown) * scale) - gravelKm };
}

function mainRoads({ spans }: Course): string[] {
  const driven = spans.filter(span => span.surface !== 'ferry');
  const lengthOf = (some: typeof driven): number => sumBy(some, span => span.toKm - span.fromKm);
  const enoughKm = lengthOf(driven) * MAIN_ROAD_SHARE;
  return [...groupInMap(driven, span => span.ref)]
    .flatMap(([ref, own]) => {
      const km = lengthOf(own);
      // By where most of it lies: a road may be touched long before it is followed.
      const middleKm = sumBy(own, ({ fromKm, toKm }) => (toKm ** 2 - fromKm ** 2) / 2) / km;
      return ref && km > enoughKm ? [{ ref, km, middleKm }] : [];
    })
    .sort((a, b) => b.km - a.km)
    .slice(0, MAX_MAIN_ROADS)
    .sort((a, b) => a.middleKm - b.middleKm)
    .map(road => road.ref);
}

const readFacts = onceEach((course: Course): RoadFacts => {
  const top = maxBy(course.heights ?? [], ([, metres]) => metres) ?? null;
  return {
    mainRoads: mainRoads(course),
    tolls: marksOf(course, 'toll'),
    highest: top && { atKm: top[0], metres: top[1] },
  };
});

export function factsOf(course: Course): RoadFacts | null {
  return course.hasFacts ? readFacts(course) : null;
}

type Price = NonNullable<MarkOf<'toll'>['price']>;

/** What one vehicle pays at the tolls that have a price, in each of their currencies. */
export function tollPrices(tolls: readonly MarkOf<'toll'>[]): Price[] {
  const prices = tolls.flatMap(toll => toll.price ?? []);
  return Object.entries(groupBy(prices, price => price.currency)).map(([currency, own]) => ({
    amount: own.reduce((sum, price) => sum.plus(price.amount), Exact(0)).toFixed(),
    currency,
  }));
}
