import { sumBy } from 'es-toolkit/math/sumBy';
import { strToU8 } from 'fflate';
import { kmBetween, toLonLat, type Line, type LonLat } from '../geo/index.ts';
import {
  MAX_TRIP_NAME,
  type ChosenWay,
  type LodgingBody,
  type LodgingType,
  type Point,
  type Stop,
} from '../records/index.ts';
import { mapInSteps, type Steps } from '../steps/index.ts';
import type { ImportedClosure } from './imported-route.ts';
import { CREATOR, waypointType } from './own-gpx.ts';
import { MAX_ROUTE_FILE_BYTES } from './refusal.ts';
import { writable } from './values.ts';

type ExportedStop = Pick<Stop, 'id' | 'name' | 'lat' | 'lon' | 'nights' | 'note'>;

export interface ExportedTrip {
  name: string;
  /** In the order of the journey. */
  stops: readonly ExportedStop[];
  skipped?: readonly { stop: ExportedStop; beforeIndex: number }[];
  /** For the leg that leaves each stop: its way, and the points that hold another app to its road. */
  legs?: readonly { way: ChosenWay | null; shaping: readonly Point[] }[];
  closures?: readonly ImportedClosure[];
  /** The line of each routed leg, in order. */
  roads: readonly Line[];
  lodgings: readonly Omit<LodgingBody, 'tripId'>[];
}

// About 4 MB. A trip whose notes leave less than that under the import limit gets fewer.
const MAX_TRACK_POINTS = 100_000;
/** With room for the ends of each leg, which are always kept. */
const TRACK_POINT_BYTES = 50;
const MAX_JOINT_KM = 0.5;

const GARMIN_SYMBOLS: Record<LodgingType, string> = {
  camping: 'Campground',
  lodging: 'Lodging',
  overnight: 'Parking Area',
};

const ESCAPES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '\r': '&#13;' };

/** One element for each value that is set, in the order given, since GPX prescribes one. */
function elements(values: Record<string, string | number | null>, prefix = ''): string {
  return Object.entries(values)
    .map(([name, value]) => {
      const text = writable(String(value ?? '')).replace(/[&<>\r]/g, found => ESCAPES[found]!);
      return text && `<${prefix}${name}>${text}</${prefix}${name}>`;
    })
    .join('');
}

function extensions(...groups: Record<string, string | number | null>[]): string {
  const content = groups.map(values => elements(values, 'sulear:')).join('');
  return content && `<extensions>${content}</extensions>`;
}

/** GPX allows no exponent, which JavaScript uses below a millionth. */
function decimal(degrees: number): string {
  return Math.abs(degrees) < 1e-6 ? degrees.toFixed(9) : String(degrees);
}

function coordinates([lon, lat]: LonLat): string {
  // GPX longitudes stop short of 180.
  return `lat="${decimal(lat)}" lon="${decimal(lon === 180 ? -180 : lon)}"`;
}

function waypoint(lodging: ExportedTrip['lodgings'][number], stopIds: string[]): string {
  const { name, notes, type, nights, cost, currency, rateToBRL, countryCode, stopId } = lodging;
  const stopIndex = stopId && stopIds.includes(stopId) ? stopIds.indexOf(stopId) : null;
  const content =
    elements({ name, desc: notes, sym: GARMIN_SYMBOLS[type], type: waypointType(type) }) +
    extensions({ nights, cost, currency, rateToBRL, countryCode, stopIndex });
  return `<wpt ${coordinates(toLonLat(lodging))}>${content}</wpt>`;
}

/** A navigator shows it on the map, and does not lead there. */
function skippedWaypoint(stop: ExportedStop, beforeIndex: number): string {
  const content =
    elements({ name: stop.name, desc: stop.note, type: waypointType('skipped') }) +
    extensions({ nights: stop.nights, beforeIndex });
  return `<wpt ${coordinates(toLonLat(stop))}>${content}</wpt>`;
}

function routePoint(point: Point, content: string): string {
  return `<rtept ${coordinates(toLonLat(point))}>${content}</rtept>\n`;
}

function route({ name, stops, legs = [], closures = [] }: ExportedTrip): string {
  const points = stops.flatMap((stop, index) => {
    const { way = null, shaping = [] } = legs[index] ?? {};
    const own = extensions({ nights: stop.nights, way: way && JSON.stringify(way) });
    return [
      routePoint(stop, elements({ name: stop.name, desc: stop.note }) + own),
      ...shaping.map(point => routePoint(point, '<extensions><trp:ShapingPoint/></extensions>')),
    ];
  });
  const closed = extensions(
    ...closures.map(closure => ({
      closure: JSON.stringify(closure, ['lat', 'lon', 'type', 'name']),
    })),
  );
  return `<rte>${elements({ name })}${closed}\n${points.join('')}</rte>`;
}

/** Legs that meet share a segment, because OsmAnd follows one segment at a time. */
function segmentsOf(roads: readonly Line[], maxPoints: number): Line[] {
  const stride = Math.ceil(sumBy(roads, road => road.length) / maxPoints);
  const segments: Line[][] = [];
  for (const road of roads.filter(each => each.length > 1)) {
    const kept = road.filter((_, index) => index % stride === 0 || index === road.length - 1);
    const segment = segments.at(-1);
    if (segment && kmBetween(segment.at(-1)!.at(-1)!, road[0]!) <= MAX_JOINT_KM) {
      segment.push(kept);
    } else {
      segments.push([kept]);
    }
  }
  return segments.map(legs => legs.flat());
}

function trackPoint(at: LonLat): string {
  const toMetre = (degrees: number): number => Math.round(degrees * 1e5) / 1e5;
  return `<trkpt ${coordinates([toMetre(at[0]), toMetre(at[1])])}/>\n`;
}

function* track({ name, roads }: ExportedTrip, roomBytes: number): Steps<string> {
  const maxPoints = Math.max(1, Math.min(MAX_TRACK_POINTS, roomBytes / TRACK_POINT_BYTES));
  let segments = '';
  for (const line of segmentsOf(roads, maxPoints)) {
    segments += `<trkseg>\n${(yield* mapInSteps(line, trackPoint)).join('')}</trkseg>`;
  }
  return segments && `<trk>${elements({ name })}${segments}</trk>`;
}

/** The trip as GPX 1.1, to be saved as UTF-8. */
export function* writeGpx(trip: ExportedTrip): Steps<string> {
  const stopIds = trip.stops.map(stop => stop.id);
  const plan = [
    '<?xml version="1.0" encoding="UTF-8"?>',
    `<gpx version="1.1" creator="${CREATOR}" xmlns="http://www.topografix.com/GPX/1/1"`,
    '  xmlns:sulear="urn:sulear:gpx:1" xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance"',
    '  xmlns:trp="http://www.garmin.com/xmlschemas/TripExtensions/v1"',
    '  xsi:schemaLocation="http://www.topografix.com/GPX/1/1 http://www.topografix.com/GPX/1/1/gpx.xsd">',
    `<metadata>${elements({ name: trip.name })}</metadata>`,
    ...trip.lodgings.map(lodging => waypoint(lodging, stopIds)),
    ...(trip.skipped ?? []).map(({ stop, beforeIndex }) => skippedWaypoint(stop, beforeIndex)),
    route(trip),
  ].join('\n');
  return `${plan}\n${yield* track(trip, MAX_ROUTE_FILE_BYTES - strToU8(plan).length)}</gpx>\n`;
}

/** A name that is safe in a path, in a file URL and on a navigator's memory card. */
export function exportFileName(title: string, extension: string): string {
  const unaccented = title.normalize('NFKD').replace(/[\u0300-\u036f]/g, '');
  const words = unaccented.slice(0, MAX_TRIP_NAME).match(/[A-Za-z0-9]+/g) ?? [];
  return `${[CREATOR, ...words].join('-')}.${extension}`;
}
