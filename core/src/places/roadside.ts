import { TOWN_KINDS, type PlaceKind } from '../contract/index.ts';
import {
  bboxOf,
  kmBetween,
  onceEach,
  roughLine,
  toLonLat,
  widenBox,
  type Bbox,
  type Line,
} from '../geo/index.ts';
import {
  BESIDE_ROAD_KM,
  canPass,
  LOOK_AROUND_KM,
  marksOf,
  pointOnCourse,
  roadInSight,
  standpointOf,
  type Fix,
  type Itinerary,
  type Leg,
} from '../itinerary/index.ts';
import { groupInMap } from '../lists/index.ts';
import type { CalendarDay, Point } from '../records/index.ts';
import { eachInSteps, type Steps } from '../steps/index.ts';
import { SERVICE_KINDS, SETTLEMENT_KINDS } from './kinds.ts';
import { isInTown, townFinder } from './nearest-town.ts';
import { PlaceGrid, type CountedPlace } from './place-grid.ts';

/** What to ask for along a rough line, which cuts the road's bends by up to a km. */
export const ROADSIDE = {
  kinds: [...SETTLEMENT_KINDS, ...SERVICE_KINDS],
  withinKm: BESIDE_ROAD_KM + 1,
};

const KM_IN_A_GROUP = 1000;
const MOST_GROUPS = 3;
const VERTICES_IN_A_BOX = 10;
/** A position is rounded to a whole degree, which moves it by less than this. */
const ROUNDING_KM = 60;
const NAMING_REACH_KM = 25;
/** A leg may know a station only by its turn-off. */
const SAME_AS_THE_LEGS_KM = 2;

export interface RoadsidePlace extends CountedPlace {
  /** For a service, the settlement that it is in or nearest to. */
  town: CountedPlace | null;
  isInTown: boolean;
}

/** Where to look for the places ahead. It stays the same for hundreds of km. */
export interface Lookout {
  legs: Leg[];
  /** They follow from the stops alone, so a server that is sent one learns no position. */
  lines: Line[];
  /** Set off the route. It is for saved places only. */
  around: Bbox | null;
}

/** Whole legs, counted off from the trip's start. */
const groupsOf = onceEach((legs: readonly Leg[]): Leg[][] => {
  let km = 0;
  return [
    ...groupInMap(legs, leg => Math.floor(((km += leg.km) - leg.km) / KM_IN_A_GROUP)).values(),
  ];
});

const lineOf = onceEach((legs: Leg[]) => legs.flatMap(leg => roughLine(leg.course.measured())));

function passesNear(legs: Leg[], point: Point): boolean {
  return (
    legs.some(leg => canPass(leg, point, LOOK_AROUND_KM)) &&
    lineOf(legs).some(vertex => kmBetween(vertex, toLonLat(point)) <= LOOK_AROUND_KM)
  );
}

export function lookoutOf(itinerary: Itinerary, fix: Fix | null, today: CalendarDay): Lookout {
  const inSight = new Set(roadInSight(itinerary, fix, today).map(slice => slice.leg));
  const here = inSight.size > 0 ? null : standpointOf(itinerary, fix);
  const groups = groupsOf(itinerary.legs)
    .filter(legs => (here ? passesNear(legs, here) : legs.some(leg => inSight.has(leg))))
    .slice(0, MOST_GROUPS);
  const loneStops = itinerary.legs.length > 0 ? [] : itinerary.stops;
  const rounded = here && bboxOf([[Math.round(here.lon), Math.round(here.lat)]]);
  return {
    legs: groups.flat(),
    lines: [...groups.map(lineOf), ...loneStops.map(({ stop }) => [stop, stop].map(toLonLat))],
    around: rounded && widenBox(rounded, LOOK_AROUND_KM + ROUNDING_KM),
  };
}

/** The towns and fuel that came with a leg's road, which need neither a signal nor saved maps. */
function placesOfLeg({ course, parts }: Leg): CountedPlace[] {
  const placeAt = (
    atKm: number,
    { lat, lon }: Point,
    kind: PlaceKind,
    name: string,
  ): CountedPlace => {
    const countryCode =
      (parts.find(part => atKm <= part.toKm) ?? parts.at(-1))?.countryCode ?? null;
    return { name, lat, lon, kind, countryCode, region: null, population: 0 };
  };
  const marks = new Map(marksOf(course, 'fuel').map(mark => [mark.atKm, mark]));
  return [
    ...course.towns.map(town => placeAt(town.atKm, town, town.kind ?? 'town', town.name)),
    ...course.fuelAtKm.map(atKm => {
      const mark = marks.get(atKm);
      return placeAt(atKm, mark ?? pointOnCourse(course, atKm), 'fuel', mark?.name ?? '');
    }),
  ];
}

function boxesAlong(line: Line): Bbox[] {
  const boxes: Bbox[] = [];
  for (let first = 0; first < line.length - 1; first += VERTICES_IN_A_BOX) {
    const box = bboxOf(line.slice(first, first + VERTICES_IN_A_BOX + 1))!;
    boxes.push(widenBox(box, ROADSIDE.withinKm));
  }
  return boxes;
}

/** The ground whose places a lookout takes in. */
export function groundOfLookout({ lines, around }: Lookout): Bbox[] {
  return [...lines.flatMap(boxesAlong), ...(around ? [around] : [])];
}

export interface Roadside {
  places: RoadsidePlace[];
  /** False when its only services are the legs' own fuel. */
  isSurveyed: boolean;
}

/** The towns and services of a lookout, each once: saved, from the server, and the legs' own. */
export function* gatherRoadside(
  lookout: Lookout,
  saved: PlaceGrid,
  fetched: readonly CountedPlace[],
): Steps<Roadside> {
  const heard = new PlaceGrid();
  yield* eachInSteps(fetched, place => heard.add(place));
  const grid = new PlaceGrid();
  for (const box of groundOfLookout(lookout)) {
    for (const source of [saved, heard]) {
      yield* eachInSteps(source.inBox(box, ROADSIDE.kinds), place => grid.add(place));
      yield;
    }
  }
  const isSurveyed = grid.places.some(({ kind }) => SERVICE_KINDS.includes(kind));

  const missing: CountedPlace[] = [];
  for (const place of lookout.legs.flatMap(placesOfLeg)) {
    const kinds = place.kind === 'fuel' ? [place.kind] : TOWN_KINDS;
    if (grid.around(toLonLat(place), SAME_AS_THE_LEGS_KM, kinds).length === 0) {
      missing.push(place);
    }
    yield;
  }
  missing.forEach(place => grid.add(place));

  const townAt = townFinder(grid, NAMING_REACH_KM);
  const places: RoadsidePlace[] = [];
  for (const place of grid.places.filter(({ kind }) => kind !== 'hamlet')) {
    const town =
      place.countryCode && SERVICE_KINDS.includes(place.kind)
        ? townAt(toLonLat(place), place.countryCode)
        : null;
    places.push({ ...place, town, isInTown: town !== null && isInTown(town) });
    yield;
  }
  return { places, isSurveyed };
}
