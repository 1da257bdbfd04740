import {
  measureLine,
  projectOnLine,
  straightLineKm,
  toLonLat,
  toPoint,
  type MeasuredLine,
} from '../geo/index.ts';
import { MAX_STOPS } from '../records/index.ts';
import type { Contents } from './contents.ts';
import type { ImportedStop, ImportSummary, RouteFormat } from './imported-route.ts';
import { asPart, type Steps } from './pacing.ts';
import { Refused } from './refusal.ts';
import { thin, toMeasuredLine, type Trace } from './trace.ts';

const MAX_THINNED_STOPS = 50;
const SAME_SPOT_KM = 0.002;
const SAME_NAME_KM = 0.1;

interface Placed {
  stop: ImportedStop;
  atKm: number;
}

/** The stops, and how many of them came from the route or track. */
interface Journey {
  stops: ImportedStop[];
  kept: number;
}

function isSameStop(stop: ImportedStop, waypoint: ImportedStop): boolean {
  const sameName = stop.name !== '' && stop.name === waypoint.name;
  return straightLineKm(stop, waypoint) <= (sameName ? SAME_NAME_KM : SAME_SPOT_KM);
}

/** Puts each waypoint that is not yet a stop at its place along `line`, between the two ends. */
function* addWaypoints(
  own: Placed[],
  line: MeasuredLine,
  waypoints: ImportedStop[],
): Steps<Journey> {
  const namedBy = new Map<Placed, ImportedStop>();
  const added: Placed[] = [];
  for (const [index, waypoint] of waypoints.entries()) {
    yield index / waypoints.length;
    const twins = own.filter(placed => isSameStop(placed.stop, waypoint) && !namedBy.has(placed));
    twins.filter(twin => !twin.stop.name).forEach(twin => namedBy.set(twin, waypoint));
    if (twins.length === 0) {
      added.push({ stop: waypoint, atKm: projectOnLine(line, toLonLat(waypoint)).atKm });
    }
  }
  const inner = [...own.slice(1, -1), ...added].sort((a, b) => a.atKm - b.atKm);
  const all = [own[0]!, ...inner, ...own.slice(1).slice(-1)];
  return { stops: all.map(placed => namedBy.get(placed) ?? placed.stop), kept: own.length };
}

function isInner(index: number, list: unknown[]): boolean {
  return index > 0 && index < list.length - 1;
}

function wholeRoute({ routeStops, waypoints, isOwnExport }: Contents): Steps<Journey> {
  const line = measureLine(routeStops.map(toLonLat));
  const own = routeStops.map((stop, index) => {
    // Other planners leave unnamed the points that only hold the route to a road.
    const onlyShapes = !isOwnExport && !stop.name && isInner(index, routeStops);
    return { stop: onlyShapes ? { ...stop, nights: 0 } : stop, atKm: line.kmAt[index]! };
  });
  return addWaypoints(own, line, waypoints);
}

function* thinned(trace: Trace, waypoints: ImportedStop[]): Steps<Journey> {
  const outline = trace.outline();
  const room = Math.max(2, Math.min(MAX_THINNED_STOPS, MAX_STOPS - waypoints.length));
  const vertices = yield* asPart(thin(outline, room), 0, 0.5);
  const own = vertices.map(({ name, position, atKm }, index) => ({
    stop: { name, ...toPoint(position), nights: isInner(index, vertices) ? 0 : null },
    atKm,
  }));
  const journey = yield* asPart(addWaypoints(own, toMeasuredLine(outline), waypoints), 0.5, 1);
  // Waypoints that fill a trip by themselves leave no room even for the ends.
  return journey.stops.length > MAX_STOPS
    ? { stops: [...new Set(journey.stops)].filter(stop => waypoints.includes(stop)), kept: 0 }
    : journey;
}

export function* chooseStops(
  contents: Contents,
  format: RouteFormat,
): Steps<{ stops: ImportedStop[]; journey: ImportSummary['journey'] }> {
  const { waypoints, maxStops } = contents;
  const kind = contents.route.pointCount > 0 ? 'route' : 'track';
  const points = contents[kind].pointCount;
  if (points === 0 && waypoints.length === 0) {
    throw new Refused(contents.whyNoPoints());
  }
  // On a drawn map the pins are the stops, and the lines only join them.
  if (points === 0 || (format === 'kml' && waypoints.length >= 2)) {
    return { stops: waypoints, journey: null };
  }
  const mayFit = kind === 'route' && points <= maxStops;
  const whole = mayFit ? yield* asPart(wholeRoute(contents), 0, 0.5) : null;
  const { stops, kept } =
    whole && whole.stops.length <= maxStops
      ? whole
      : yield* asPart(thinned(contents[kind], waypoints), 0.5, 1);
  return { stops, journey: { kind, points, kept } };
}
