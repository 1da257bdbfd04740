import { toPoint, type LonLat } from '../geo/index.ts';
import { MAX_PLACE_NAME, MAX_STOP_NOTE } from '../records/index.ts';
import type { Contents } from './contents.ts';
import type { ImportedStop } from './imported-route.ts';
import {
  CREATOR,
  readClosure,
  readLodging,
  readNights,
  readSkippedStop,
  readWay,
  type Fields,
} from './own-gpx.ts';
import { cleanName, cleanText, readPosition } from './values.ts';
import type { Attributes, Path, XmlVisitor } from './xml-walk.ts';

/** Balanced elements with no attributes or entities. `group` numbers the first capture in it. */
function plainContent(depth: number, group: number): string {
  if (depth === 0) {
    return '[^<&]*';
  }
  const inner = plainContent(depth - 1, group + 1);
  return `[^<&]*(?:<([A-Za-z][\\w:.-]*)(?: ?/>|>${inner}</\\${group}>)\\s*){0,24}`;
}

const DEGREES = '"([-\\d.]+)"';
const PLAIN_ROAD_POINT = new RegExp(
  '\\s{0,256}<(trkpt|gpxx:rpt)' +
    `\\s+(?:lat=${DEGREES}\\s+lon=${DEGREES}|lon=${DEGREES}\\s+lat=${DEGREES})` +
    `\\s*(?:/>|>${plainContent(3, 6)}</\\1>)`,
  'y',
);

const MAX_FIELDS = 100;

interface OpenPoint {
  position: LonLat | null;
  depth: number;
  fields: Fields;
  /** Garmin's mark for a point that only bends the route. */
  isShaping: boolean;
}

export class GpxVisitor implements XmlVisitor {
  readonly plainPattern = PLAIN_ROAD_POINT;
  private readonly contents: Contents;
  private point: OpenPoint | null = null;
  private title = '';
  private closure = '';
  private isRouteStart = false;

  constructor(contents: Contents) {
    this.contents = contents;
  }

  plainElement(_parentPath: Path, match: RegExpExecArray): void {
    this.addRoadPoint(match[1]!, match[3] ?? match[4], match[2] ?? match[5]);
  }

  open(path: Path, { lat, lon, creator }: Attributes): void {
    const name = path[0];
    if (name === 'trkpt' || name === 'rpt') {
      this.addRoadPoint(name, lon, lat);
    } else if (name === 'trkseg' || name === 'trk') {
      this.contents.track.startSegment();
    } else if (this.point) {
      this.point.isShaping ||= name === 'ShapingPoint';
    } else if (name === 'wpt' || name === 'rtept') {
      const position = readPosition(lon, lat);
      this.point = { position, depth: path.length, fields: new Map(), isShaping: false };
    } else if (name === 'rte') {
      this.isRouteStart = true;
      this.contents.plannedRoad.startSegment();
    } else if (name === 'gpx') {
      this.contents.isOwnExport = creator === CREATOR;
    }
  }

  text(path: Path, piece: string): void {
    const name = path[0]!;
    if (this.point) {
      const { fields, depth } = this.point;
      const isOwnExtension = path[1] === 'extensions' && name !== 'name' && name !== 'type';
      if ((path.length === depth + 1 || isOwnExtension) && fields.size < MAX_FIELDS) {
        fields.set(name, (fields.get(name) ?? '') + piece);
      }
    } else if (name === 'name') {
      this.title += piece;
    } else if (name === 'closure') {
      this.closure += piece;
    }
  }

  close(path: Path): void {
    const [name, parent] = path;
    if (this.point?.depth === path.length) {
      this.closePoint(this.point, name === 'rtept');
      this.point = null;
    } else if (name === 'name') {
      if (parent === 'metadata' || parent === 'gpx') {
        this.contents.title ||= this.title.trim();
      } else if (parent === 'rte' || parent === 'trk') {
        this.contents.partTitle ||= this.title.trim();
      }
      this.title = '';
    } else if (name === 'closure' && this.contents.isOwnExport) {
      this.contents.addClosure(readClosure(this.closure));
      this.closure = '';
    }
  }

  private addRoadPoint(tag: string, lon?: string, lat?: string): void {
    const { track, plannedRoad } = this.contents;
    this.contents.addTrackPoint(readPosition(lon, lat), tag === 'trkpt' ? track : plannedRoad);
  }

  private closePoint({ position, fields, isShaping }: OpenPoint, isOnRoute: boolean): void {
    if (!position) {
      this.contents.skipped++;
      return;
    }
    // Our own shaping points are for other apps. The stops and closures say the same more exactly.
    if (isShaping && this.contents.isOwnExport) {
      return;
    }
    const name = cleanName(fields.get('name') ?? '', MAX_PLACE_NAME);
    const stop: ImportedStop = {
      name,
      ...toPoint(position),
      nights: isShaping ? 0 : readNights(fields),
    };
    const note = cleanText(fields.get('desc') ?? '', MAX_STOP_NOTE);
    // Some programs repeat a point's name as its description.
    if (note && (note !== name || this.contents.isOwnExport)) {
      stop.note = note;
    }
    if (isOnRoute) {
      const way = readWay(fields);
      this.addRoutePoint(way ? { ...stop, way } : stop);
      return;
    }
    const lodging = readLodging(stop, fields);
    const skipped = readSkippedStop(stop, fields);
    if (lodging) {
      this.contents.addLodging(lodging);
    } else if (skipped) {
      this.contents.addSkippedStop(skipped);
    } else {
      this.contents.addWaypoint(stop);
    }
  }

  /** With a route for each day, one starts where the last ended, and that is a single stop. */
  private addRoutePoint(stop: ImportedStop): void {
    const last = this.isRouteStart ? this.contents.routeStops.at(-1) : undefined;
    this.isRouteStart = false;
    if (last?.lat !== stop.lat || last.lon !== stop.lon || last.name !== stop.name) {
      this.contents.addRoutePoint(stop);
    }
  }
}
