import { toPoint, type LonLat } from '../geo/index.ts';
import { MAX_PLACE_NAME } from '../records/index.ts';
import type { Contents } from './contents.ts';
import { cleanName, readPosition } from './values.ts';
import type { Path, XmlVisitor } from './xml-walk.ts';

const PLAIN_TRACK_ENTRY = /\s{0,256}<((?:gx:)?(?:(coord)|when|angles|value))>([^<&]*)<\/\1>/y;

// "lon,lat,altitude". People put spaces round the commas or leave the altitude out, so a number
// after a comma and a space is an altitude only if it does not begin the next tuple.
const TUPLE =
  /(?:^|[\s,])([^\s,]+)\s*,\s*([^\s,]+)(?:,[^\s,]+((?:,-?\d+){1,3}(?!\S))?|\s*,\s*[^\s,]+(?!\S|\s*,))?/g;
const MAX_TUPLE_CHARS = 256;

/** Over three whole numbers mean decimal commas, so nobody can tell where the latitude starts. */
function readTuple(lon = '', lat = '', afterAltitude = ''): LonLat | null {
  return afterAltitude && !lon.includes('.') ? null : readPosition(lon, lat);
}

interface Placemark {
  name: string;
  points: LonLat[];
  /** It has an address or a Point, so it was meant as a place. */
  isPlace: boolean;
  hasLine: boolean;
}

export class KmlVisitor implements XmlVisitor {
  readonly plainPattern = PLAIN_TRACK_ENTRY;
  private readonly contents: Contents;
  private placemark: Placemark | null = null;
  private pending = '';

  constructor(contents: Contents) {
    this.contents = contents;
  }

  plainElement(parentPath: Path, match: RegExpExecArray): void {
    if (match[2] && parentPath[0] === 'Track') {
      this.addTrackCoord(match[3]!);
    }
  }

  open(path: Path): void {
    const name = path[0];
    if (name === 'Placemark') {
      this.placemark = { name: '', points: [], isPlace: false, hasLine: false };
    } else if (name === 'NetworkLink') {
      this.contents.hasLinks = true;
    } else if (this.placemark && (name === 'LineString' || name === 'Track')) {
      this.placemark.hasLine = true;
      this.contents.track.startSegment();
    } else if (this.placemark && (name === 'Point' || name === 'address')) {
      this.placemark.isPlace = true;
      this.contents.hasAddresses ||= name === 'address';
    }
  }

  text(path: Path, piece: string): void {
    const name = path[0];
    if (name === 'name' || name === 'coord' || name === 'coordinates') {
      this.pending += piece;
      if (name === 'coordinates' && path[1] === 'LineString') {
        this.addLineTuples(this.pending.length - MAX_TUPLE_CHARS);
      }
    }
  }

  close([name, parent]: Path): void {
    if (name === 'Placemark' && this.placemark) {
      this.closePlacemark(this.placemark);
    } else if (name === 'name') {
      this.closeName(parent);
    } else if (name === 'coord' && parent === 'Track') {
      this.addTrackCoord(this.pending);
    } else if (name === 'coordinates' && parent === 'LineString') {
      this.addLineTuples(this.pending.length);
    } else if (name === 'coordinates' && parent === 'Point') {
      this.addPoint();
    }
    if (parent !== 'name') {
      this.pending = '';
    }
  }

  private closeName(parent: string | undefined): void {
    if (parent === 'Placemark' && this.placemark) {
      this.placemark.name = cleanName(this.pending, MAX_PLACE_NAME);
    } else if (parent === 'Document') {
      this.contents.title ||= this.pending.trim();
    } else if (parent === 'Folder') {
      this.contents.partTitle ||= this.pending.trim();
    }
  }

  private closePlacemark({ name, points, isPlace, hasLine }: Placemark): void {
    for (const position of points) {
      this.contents.addWaypoint({ name, ...toPoint(position), nights: null });
    }
    if (hasLine) {
      this.contents.partTitle ||= name;
    } else if (isPlace && points.length === 0) {
      this.contents.skipped++;
    }
    this.placemark = null;
  }

  private addPoint(): void {
    const [lon, lat, , extra] = this.pending
      .trim()
      .split(this.pending.includes(',') ? ',' : /\s+/, 4);
    const position = readTuple(lon, lat, extra);
    if (position) {
      this.placemark?.points.push(position);
    }
  }

  private addTrackCoord(text: string): void {
    const numbers = text.trim().split(/[\s,]+/, 2);
    // An empty one marks a pause in the recording.
    if (numbers[0]) {
      this.contents.addTrackPoint(readPosition(numbers[0], numbers[1]));
    }
  }

  /** Takes the tuples that start before `limit`. Later ones may go on in the next piece. */
  private addLineTuples(limit: number): void {
    const text = this.pending;
    let taken = 0;
    TUPLE.lastIndex = 0;
    let tuple = TUPLE.exec(text);
    for (; tuple && tuple.index < limit; tuple = TUPLE.exec(text)) {
      this.contents.addTrackPoint(readTuple(tuple[1], tuple[2], tuple[3]));
      taken = TUPLE.lastIndex;
    }
    this.pending = text.slice(tuple?.index ?? Math.max(taken, limit));
  }
}
