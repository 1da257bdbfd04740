import { toPoint, type LonLat } from '../geo/index.ts';
import { MAX_PLACE_NAME, MAX_STOP_NOTE } from '../records/index.ts';
import type { Contents } from './contents.ts';
import type { ImportedStop } from './imported-route.ts';
import { extended, readNote } from './notes.ts';
import {
  CREATOR,
  readClosure,
  readLodging,
  readNights,
  readSkippedStop,
  readWay,
  type Fields,
} from './own-gpx.ts';
import type { Trace } from './trace.ts';
import { cleanName, cleanText, marksShaping, readPosition } from './values.ts';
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
  private readonly waypointLayer: number;
  private point: OpenPoint | null = null;
  /** The route or track that is open. */
  private trace: Trace | null = null;
  private title = '';
  private closure = '';
  /** calimoto writes the road itself as a route, and the stops as waypoints. */
  private hasRoadAsRoute = false;

  constructor(contents: Contents) {
    this.contents = contents;
    this.waypointLayer = contents.newLayer();
  }

  plainElement(_parentPath: Path, match: RegExpExecArray): void {
    this.addRoadPoint(match[1], readPosition(match[3] ?? match[4], match[2] ?? match[5]), match[0]);
  }

  open(path: Path, { lat, lon, creator = '' }: Attributes): void {
    const { contents } = this;
    const name = path[0];
    if (name === 'rpt') {
      this.addRoadPoint(name, readPosition(lon, lat));
    } else if (this.point) {
      this.point.isShaping ||= name === 'ShapingPoint';
    } else if (name === 'wpt' || name === 'rtept' || name === 'trkpt') {
      const position = readPosition(lon, lat);
      this.point = { position, depth: path.length, fields: new Map(), isShaping: false };
      // Now, since the road that leaves a route point is stored inside it.
      if (name === 'rtept' && position?.some(Boolean)) {
        this.trace?.add(position);
      }
    } else if (name === 'trkseg') {
      this.trace?.startSegment();
    } else if (name === 'rte' || name === 'trk') {
      const traces = name === 'rte' ? contents.routes : contents.tracks;
      this.trace = contents.startTrace(traces, contents.newLayer());
    } else if (name === 'gpx') {
      contents.isOwnExport = creator === CREATOR;
      this.hasRoadAsRoute = /calimoto/i.test(creator);
    }
  }

  text(path: Path, piece: string): void {
    const name = path[0]!;
    if (this.point) {
      const { fields, depth } = this.point;
      const isOwnExtension = path[1] === 'extensions' && name !== 'name' && name !== 'type';
      if ((path.length === depth + 1 || isOwnExtension) && fields.size < MAX_FIELDS) {
        fields.set(name, extended(fields.get(name) ?? '', piece));
      }
    } else if (name === 'name') {
      this.title = extended(this.title, piece);
    } else if (name === 'closure') {
      this.closure = extended(this.closure, piece);
    }
  }

  close(path: Path): void {
    const [name, parent] = path;
    if (this.point?.depth === path.length) {
      this.closePoint(this.point, name);
      this.point = null;
    } else if (name === 'name') {
      if (parent === 'metadata' || parent === 'gpx') {
        this.contents.title ||= this.title.trim();
      } else if (this.trace && (parent === 'rte' || parent === 'trk')) {
        this.contents.layerNames[this.trace.layer] = this.title;
        this.contents.partTitle ||= this.title.trim();
      }
      this.title = '';
    } else if (name === 'closure' && this.contents.isOwnExport) {
      this.contents.addClosure(readClosure(this.closure));
      this.closure = '';
    }
  }

  private addRoadPoint(tag: string | undefined, position: LonLat | null, time?: string): void {
    const { contents, trace } = this;
    if (!contents.isUsable(position)) {
      return;
    }
    if (tag !== 'trkpt') {
      contents.hasPlannedRoads = true;
    } else if (trace?.breaksOffAt(position)) {
      this.trace = contents.startTrace(contents.tracks, trace.layer);
      this.trace.isContinuation = true;
    }
    this.trace?.add(position, time);
  }

  private closePoint(point: OpenPoint, tag: string | undefined): void {
    const { contents } = this;
    const { position, fields } = point;
    const time = fields.get('time');
    if (tag === 'trkpt') {
      this.addRoadPoint(tag, position, time);
      return;
    }
    // Our own shaping points are for other apps. The stops and closures say the same more exactly.
    if (!contents.isUsable(position) || (point.isShaping && contents.isOwnExport)) {
      return;
    }
    const written = fields.get('name');
    const name = written ? cleanName(written, MAX_PLACE_NAME) : '';
    if (tag === 'rtept') {
      const isRoad = this.hasRoadAsRoute && !name;
      contents.hasPlannedRoads ||= isRoad;
      if (isRoad || !contents.hasRoomInRoute({ isNamedStop: name !== '' })) {
        return;
      }
    }
    const stop: ImportedStop = {
      name,
      ...toPoint(position),
      nights: readNights(fields),
      ...this.noteOf(name, fields),
    };
    const category = `${fields.get('type') ?? ''} ${fields.get('sym') ?? ''} ${fields.get('icon') ?? ''}`;
    const isShaping = point.isShaping || (!contents.isOwnExport && marksShaping(name, category));
    const pin = { stop, layer: this.waypointLayer, isShaping, category, time };
    if (tag === 'rtept') {
      const way = readWay(fields);
      const layer = this.trace?.layer ?? pin.layer;
      contents.addRoutePoint({ ...pin, layer, stop: way ? { ...stop, way } : stop });
      return;
    }
    const lodging = readLodging(stop, fields);
    const skipped = readSkippedStop(stop, fields);
    if (lodging) {
      contents.addLodging(lodging);
    } else if (skipped) {
      contents.addSkippedStop(skipped);
    } else {
      contents.waypoints.push(pin);
    }
  }

  /** Our own notes are plain text, whatever they look like. */
  private noteOf(name: string, fields: Fields): { note?: string } {
    if (!this.contents.isOwnExport) {
      return readNote(name, [fields.get('desc'), fields.get('cmt')]);
    }
    const note = cleanText(fields.get('desc') ?? '', MAX_STOP_NOTE);
    return note ? { note } : {};
  }
}
