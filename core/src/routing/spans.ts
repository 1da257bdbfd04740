import type { LegPart, RoadLeg, Span } from '../contract/index.ts';
import type { VehicleType } from '../records/index.ts';
import { drivingMinutes, windowsIn } from './driving-time.ts';
import { roundKm, type Edge, type KmRange, type Path } from './path.ts';
import { thinReadings, type Reading } from './profile.ts';
import type { Steps } from '../steps/index.ts';

/** Shorter ones are roundabouts, slip roads and bridges, and count towards the road round them. */
const LEAST_SPAN_KM = 0.4;
/** A road is timed in steps of about 10 km: so many of the windows that its bends are measured in. */
const WINDOWS_PER_STEP = 5;
/** A span is cut where one speed for all of it would misplace the traveller by more than this. */
const PACE_TOLERANCE_MINUTES = 4;
/** Their national roads are mapped with a bare number. */
const RUTA_COUNTRIES = ['AR', 'BO', 'CL', 'CO', 'PY', 'UY'];

/** Edges that follow each other in one country, with one number and one surface. */
interface SameRoad extends Omit<Edge, 'minutes'> {
  countryCode: string;
}

/** A leg's spans, and the parts that they add up to. */
export function* spansAndParts(
  path: Path,
  vehicle: VehicleType,
): Steps<Pick<RoadLeg, 'spans' | 'parts'>> {
  const spans: Span[] = [];
  const parts: LegPart[] = [];
  const driveTo = stopwatchOn(path.edges, edge => edge.minutes);
  const slowedTo = stopwatchOn(path.edges, edge =>
    edge.surface === 'unpaved' && !edge.hasLimit ? edge.minutes : 0,
  );
  let elapsed = 0;
  for (const road of tidy(sameRoads(path))) {
    const { countryCode, surface, ref } = road;
    const ferry = surface === 'ferry';
    const times: Reading[] = [[road.fromKm, elapsed]];
    for (const { fromKm, toKm } of stepsOf(road, path.turnsAtKm)) {
      const piece = { fromKm, toKm, minutes: driveTo(toKm), slowedMinutes: slowedTo(toKm) };
      elapsed += ferry ? piece.minutes : drivingMinutes(path, piece, vehicle);
      times.push([toKm, elapsed]);
      yield;
    }
    // The running totals are rounded, and not each span, so that spans still add up to the whole.
    const cuts = (yield* thinReadings(times, PACE_TOLERANCE_MINUTES)).map(([atKm, minutes]) => ({
      km: roundKm(atKm),
      minutes: Math.round(minutes),
    }));
    if (parts.at(-1)?.countryCode !== countryCode || parts.at(-1)?.ferry !== ferry) {
      parts.push({ countryCode, km: 0, minutes: 0, ferry });
    }
    const part = parts.at(-1)!;
    cuts.slice(1).forEach((to, index) => {
      const from = cuts[index]!;
      const minutes = to.minutes - from.minutes;
      spans.push({ fromKm: from.km, toKm: to.km, minutes, ref, surface });
      part.km = roundKm(part.km + to.km - from.km);
      part.minutes += minutes;
    });
  }
  return { spans, parts };
}

/** A step never spans a turn, whose corner would count as a bend. */
function* stepsOf(road: KmRange, turnsAtKm: readonly number[] = []): Generator<KmRange> {
  let { fromKm } = road;
  for (const endKm of [...turnsAtKm.filter(km => km > road.fromKm && km < road.toKm), road.toKm]) {
    const stepKm = (WINDOWS_PER_STEP * (endKm - fromKm)) / windowsIn(endKm - fromKm);
    while (fromKm < endKm) {
      const toKm = Math.min(endKm, fromKm + stepKm);
      yield { fromKm, toKm };
      fromKm = toKm;
    }
  }
}

/** Gives the edges' minutes from the km asked for last to one further on. */
function stopwatchOn(
  edges: readonly Edge[],
  minutesOf: (edge: Edge) => number,
): (km: number) => number {
  let index = 0;
  let minutesBefore = 0;
  let reading = 0;
  return km => {
    const lastReading = reading;
    while (index < edges.length - 1 && edges[index]!.toKm <= km) {
      minutesBefore += minutesOf(edges[index++]!);
    }
    const { fromKm, toKm } = edges[index]!;
    const minutes = minutesOf(edges[index]!);
    reading = minutesBefore + (minutes * (km - fromKm)) / (toKm - fromKm || 1);
    return reading - lastReading;
  };
}

function sameRoads({ countries, edges }: Path): SameRoad[] {
  const roads: SameRoad[] = [];
  let index = 0;
  for (const run of countries) {
    for (let edge; (edge = edges[index]) && edge.fromKm < run.toKm; index++) {
      const fromKm = Math.max(run.fromKm, edge.fromKm);
      const toKm = Math.min(run.toKm, edge.toKm);
      if (toKm > fromKm) {
        const { surface, ref } = edge;
        append(roads, { countryCode: run.countryCode, fromKm, toKm, surface, ref });
      }
      if (edge.toKm > run.toKm) {
        break;
      }
    }
  }
  return roads;
}

function append(roads: SameRoad[], road: SameRoad): void {
  const last = roads.at(-1);
  if (last && inOnePart(last, road) && last.surface === road.surface && last.ref === road.ref) {
    last.toKm = road.toKm;
  } else {
    roads.push(road);
  }
}

function inOnePart(a: SameRoad, b: SameRoad): boolean {
  return a.countryCode === b.countryCode && (a.surface === 'ferry') === (b.surface === 'ferry');
}

/** The roads as a traveller would list them: by one number each, and without the scraps. */
function tidy(roads: readonly SameRoad[]): SameRoad[] {
  const kept: SameRoad[] = [];
  let scrapsKm = 0;
  for (const road of roads) {
    const last = kept.at(-1);
    scrapsKm += road.toKm - road.fromKm;
    if (last && inOnePart(last, road) && scrapsKm < LEAST_SPAN_KM) {
      last.toKm = road.toKm;
    } else {
      append(kept, { ...road, ref: roadNumber(road) });
      scrapsKm = 0;
    }
  }
  return kept;
}

/** As the signs have it: "RN 40" for "RN40", and "Ruta 5" for "5". A federal number goes first. */
function roadNumber({ ref, surface, countryCode }: SameRoad): string | null {
  const numbers = ref?.split(';').map(number => number.trim()) ?? [];
  const first = numbers.find(number => number.startsWith('BR-')) ?? numbers[0];
  if (!first || surface === 'ferry') {
    return null;
  }
  return RUTA_COUNTRIES.includes(countryCode)
    ? first.replace(/^(\d+)(-CH)?$/, 'Ruta $1').replace(/^(R[NP])(?=\d)/, '$1 ')
    : first;
}
