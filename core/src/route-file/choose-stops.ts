import { bboxOf, kmBetween, toLonLat, toPoint, vertexBefore } from '../geo/index.ts';
import { evenlyChosen } from '../lists/index.ts';
import { MAX_STOPS, MAX_VIA } from '../records/index.ts';
import type { MeasuredSteps } from '../steps/index.ts';
import type { Contents, Pin } from './contents.ts';
import type { ImportedStop, ImportSummary } from './imported-route.ts';
import { joinLines, LEAST_DAY_KM, type JoinedLine } from './join-lines.ts';
import { stopsAlong } from './line-stops.ts';
import { isPassed, placeInOrder, placePins, withoutDoubles, type Placed } from './place-pins.ts';
import { Refused } from './refusal.ts';
import { inTurn, joinLayers, orderPins, stopsOfRoute } from './route-stops.ts';
import { thin } from './trace.ts';

/** Until its roads are known, a line is held at the bends that are this share of the leg. */
const BEND = { share: 0.03, leastKm: 0.2, among: 500 };
/** A line is the journey if it passes this share of the pins, or is half as long as they are spread. */
const MOST_PINS = 0.8;
/** A route with more points of any kind is a line. */
const MAX_ROUTE_POINTS = 4 * MAX_STOPS;

interface Choice extends Pick<ImportSummary, 'journey'> {
  placed: Placed[];
  line: JoinedLine | null;
}

export function countStops(pins: readonly Pin[]): number {
  return pins.filter(pin => !pin.isShaping).length;
}

/** Otherwise it is a walk, or a web of trails, on a map of pins. */
function isJourney(line: JoinedLine, pins: Placed[]): boolean {
  if (pins.length < 2) {
    return true;
  }
  if (!line.isChain && line.drawnKm < LEAST_DAY_KM) {
    return false;
  }
  const [west, south, east, north] = bboxOf(pins.map(pin => toLonLat(pin.stop)))!;
  return (
    line.lengthKm >= kmBetween([west, south], [east, north]) / 2 ||
    pins.filter(pin => isPassed(line, pin)).length >= pins.length * MOST_PINS
  );
}

function* fromPins(
  pins: readonly Pin[],
  line: JoinedLine | null,
  { layerNames }: Contents,
): MeasuredSteps<Choice> {
  if (line) {
    const layersFromKm = new Map(
      line.pieces.map(({ trace, first }) => [trace.layer, line.kmAt[first]!] as const).reverse(),
    );
    const onLine = yield* placePins(line, pins, layersFromKm);
    if (isJourney(line, onLine)) {
      const fromKm = (pin: Pin): number => layersFromKm.get(pin.layer) ?? 0;
      onLine.sort((a, b) => a.atKm - b.atKm || fromKm(a) - fromKm(b));
      const once = withoutDoubles(onLine, layer => layersFromKm.has(layer));
      return { placed: yield* stopsAlong(line, once), line, journey: 'line' };
    }
  }
  const ordered = yield* orderPins(pins, layerNames);
  return {
    placed: line ? yield* placeInOrder(line, ordered) : inTurn(ordered),
    line,
    journey: null,
  };
}

/** Other planners leave unnamed the points that a route only passes. */
function passedIfUnnamed(pin: Pin, index: number, all: Pin[]): Pin {
  const isInner = all[index - 1]?.layer === pin.layer && all[index + 1]?.layer === pin.layer;
  return isInner && !pin.stop.name
    ? { ...pin, stop: { ...pin.stop, nights: pin.stop.nights ?? 0 } }
    : pin;
}

function* choose(contents: Contents): MeasuredSteps<Choice> {
  const { routePoints, routes, tracks, layerNames, maxStops } = contents;
  if (
    contents.isOwnExport &&
    routePoints.length > 0 &&
    routePoints.length <= maxStops &&
    contents.waypoints.length === 0
  ) {
    return { placed: inTurn(routePoints), line: null, journey: 'route' };
  }
  const waypoints =
    contents.waypoints.length > MAX_ROUTE_POINTS
      ? contents.waypoints.filter(pin => !pin.isShaping)
      : contents.waypoints;
  const track = yield* joinLines(tracks, layerNames);
  const road = function* (): MeasuredSteps<JoinedLine | null> {
    return track ?? (yield* joinLines(routes, layerNames));
  };
  const line = contents.hasPlannedRoads ? yield* road() : track;
  if (routePoints.length <= MAX_ROUTE_POINTS && countStops(routePoints) <= MAX_STOPS) {
    const points = (yield* joinLayers(routePoints.map(passedIfUnnamed), layerNames)).flat();
    if (points.length < (line ? 2 : 1)) {
      return yield* fromPins([...points, ...waypoints], line, contents);
    }
    const placed = yield* stopsOfRoute(points, waypoints, line);
    if (countStops(placed) <= MAX_STOPS) {
      return { placed, line, journey: 'route' };
    }
  }
  const named = routePoints.filter(pin => pin.stop.name && !pin.isShaping);
  const fit = named.length + countStops(waypoints) <= MAX_STOPS;
  const choice = yield* fromPins([...(fit ? named : []), ...waypoints], yield* road(), contents);
  return { ...choice, journey: 'longRoute' };
}

/** What the line draws between two stops, and the bends that hold a leg to it. */
function* legAlong(
  line: JoinedLine,
  from: Placed,
  to: Placed,
): MeasuredSteps<Partial<ImportedStop>> {
  // The road from a pin beside the line may join it farther on.
  const [fromKm, toKm] = [from.atKm + from.offKm, to.atKm - to.offKm];
  const inner = line.vertices
    .slice(vertexBefore(line, fromKm), vertexBefore(line, toKm) + 1)
    .filter(({ atKm }) => atKm > fromKm + BEND.leastKm && atKm < toKm - BEND.leastKm);
  if (inner.length === 0) {
    return {};
  }
  const [start, end] = [from, to].map(({ stop, atKm }) => ({ position: toLonLat(stop), atKm }));
  const bendKm = Math.max(BEND.leastKm, (toKm - fromKm) * BEND.share);
  const bends = yield* thin([start!, ...evenlyChosen(inner, BEND.among), end!], MAX_VIA, bendKm);
  return {
    line: inner.map(vertex => vertex.position),
    via: bends.map(vertex => toPoint(vertex.position)),
  };
}

/** The stops that a file means, in order, each with what holds its leg to the file's road. */
export function* chooseStops(
  contents: Contents,
): MeasuredSteps<{ stops: ImportedStop[]; line: JoinedLine | null; summary: ImportSummary }> {
  const { waypoints, routePoints, routes, tracks, skipped } = contents;
  if (
    waypoints.length + routePoints.length === 0 &&
    [...routes, ...tracks].every(trace => trace.pointCount === 0)
  ) {
    throw new Refused(contents.whyNoPoints());
  }
  const { placed, line, journey } = yield* choose(contents);
  const listed = [...placed.keys()].filter(
    at => !placed[at]!.isShaping || at === 0 || at === placed.length - 1,
  );
  const stops: ImportedStop[] = [];
  for (const [turn, at] of listed.entries()) {
    yield 0;
    const [from, to] = [placed[at]!, placed[listed[turn + 1]!]];
    const shaping = placed
      .slice(at + 1, listed[turn + 1])
      .map(({ stop }) => toPoint(toLonLat(stop)));
    const isDrawn =
      line && to && (journey === 'line' || (isPassed(line, from) && isPassed(line, to)));
    stops.push({
      ...from.stop,
      ...(isDrawn && (yield* legAlong(line, from, to))),
      ...(shaping.length > 0 && { via: evenlyChosen(shaping, MAX_VIA) }),
    });
  }
  const isFollowed = journey !== null || stops.some(stop => stop.line);
  const sideLines = line ? line.sideLines + (isFollowed ? 0 : line.pieces.length) : 0;
  return {
    stops,
    line: isFollowed ? line : null,
    summary: {
      journey,
      waypoints: countStops(waypoints),
      shaping: placed.length - listed.length,
      linePoints: line?.pointCount ?? 0,
      sideLines,
      skipped,
    },
  };
}
