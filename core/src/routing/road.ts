import { uniq } from 'es-toolkit/array/uniq';
import {
  kmBetween,
  measureLine,
  placesInOrder,
  positionAt,
  projectOnLine,
  sliceLine,
  straightLineKm,
  toLonLat,
  type LonLat,
  type MeasuredLine,
} from '../geo/index.ts';
import { visitedCountries, type CrossedCourse } from '../itinerary/index.ts';
import type { Avoidable, Point, VehicleType } from '../records/index.ts';
import type { CountryRun, KmRange } from './path.ts';

export interface Pin extends Point {
  /** Join the nearest road on land, even where a ferry passes closer. */
  onLand?: boolean;
  /** Join the road nearest to this point, instead of the one nearest to the pin. */
  joinNear?: Point;
}

export interface LegQuestion {
  from: Pin;
  to: Pin;
  vehicle: VehicleType;
  avoid: readonly Avoidable[];
  via?: readonly Point[];
  closed?: readonly Point[];
  /** The points at which roads were found to meet `closed`. Only these go to the engine. */
  shut?: readonly Point[];
  /** Weigh length far above time. */
  shortest?: boolean;
  /** A ferry on the way crosses a border, so ferries must also make up for its formalities. */
  borderFerry?: boolean;
}

export interface FoundRoad extends MeasuredLine {
  /** They need cover only its ferries. */
  maneuvers: (KmRange & { ferry: boolean })[];
  offRoadKm: { from: number; to: number };
  /** Where it passes the points that it was held to, if the search knows. */
  viaAtKm?: number[];
}

/** All that differs between the server and the phone in how a leg's road is chosen. */
export interface RoadSearch<Road extends FoundRoad> {
  /** The best road for the question just as it is put. */
  find(question: LegQuestion): Promise<Road | null>;
  countryAt(position: LonLat): Promise<string | null>;
  /** The points at which closures stop a road. */
  shutPoints(road: Road, closed: readonly Point[]): Promise<Point[]>;
  /** A last try at a way round the closures on `open`, for an engine that can miss one. */
  goRoundOtherwise?(question: LegQuestion, open: Road): Promise<Road | null>;
}

/** Any road this near will do, so that a point holds either carriageway, and both directions. */
export const VIA_REACH_KM = 0.2;
/**
 * A search leaves secondary roads out when it is over 20 km from both ends, and with them most gravel
 * passes. One for another way looks this far. Streets are left out as ever.
 */
export const WIDE_SEARCH_KM = 300;

const TURN = { probeKm: 0.5, withinKm: 20, asideKm: 0.04 };

export function staysPut({ from, to, via }: LegQuestion): boolean {
  return straightLineKm(from, to) === 0 && !via?.length;
}

/** The road of a leg that `staysPut`. */
export function standingStill(point: Point): Omit<FoundRoad, 'maneuvers'> & { maneuvers: [] } {
  const line = [toLonLat(point), toLonLat(point)];
  return { ...measureLine(line), maneuvers: [], offRoadKm: { from: 0, to: 0 } };
}

export function offRoadKmOf(
  { line }: MeasuredLine,
  { from, to }: LegQuestion,
): FoundRoad['offRoadKm'] {
  return { from: kmBetween(toLonLat(from), line[0]!), to: kmBetween(toLonLat(to), line.at(-1)!) };
}

/** The same question with gravel allowed, or null if it already is. */
export function allowingGravel(question: LegQuestion): LegQuestion | null {
  const avoid = question.avoid.filter(thing => thing !== 'unpaved');
  return avoid.length < question.avoid.length ? { ...question, avoid } : null;
}

export function viaAtKm(road: FoundRoad, via: readonly Point[]): number[] {
  return road.viaAtKm ?? placesInOrder(road, via.map(toLonLat));
}

/** The points that a road reaches only to turn back, on the spot or by the other carriageway. */
export function turningPoints(road: FoundRoad, via: readonly Point[]): Point[] {
  const kms = viaAtKm(road, via);
  return via.filter((_, index) => {
    const km = kms[index]!;
    const onward = measureLine(sliceLine(road, km, km + TURN.withinKm));
    return projectOnLine(onward, positionAt(road, km - TURN.probeKm)).offKm < TURN.asideKm;
  });
}

/** As much of a leg as closures need, without the cost of describing its road. */
export function asCourse(road: FoundRoad, runs: readonly CountryRun[]): CrossedCourse {
  const countries = visitedCountries(
    runs.map(({ countryCode, fromKm, toKm }) => ({ countryCode, km: toKm - fromKm })),
    runs[0]?.countryCode ?? null,
    runs.at(-1)?.countryCode ?? null,
  );
  const ferries = road.maneuvers.filter(maneuver => maneuver.ferry);
  const ends = [...runs, ...ferries].flatMap(({ fromKm, toKm }) => [fromKm, toKm]);
  const cuts = uniq(ends).sort((a, b) => a - b);
  return {
    lengthKm: road.lengthKm,
    measured: () => road,
    parts: cuts.slice(1).map((toKm, index) => ({
      km: toKm - cuts[index]!,
      countryCode: countries[runs.findIndex(run => toKm <= run.toKm)] ?? null,
      ferry: ferries.some(ferry => ferry.fromKm < toKm && toKm <= ferry.toKm),
    })),
  };
}
