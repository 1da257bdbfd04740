import { z } from 'zod';
import { toPoint, type LonLat } from '../geo/index.ts';
import { MAX_PLACE_NAME, MAX_STOPS } from '../records/index.ts';
import type { Contents } from './contents.ts';
import { extended, readNote } from './notes.ts';
import type { Trace } from './trace.ts';
import { cleanName, marksShaping, readJson, readPosition } from './values.ts';
import type { Attributes, Path, XmlVisitor } from './xml-walk.ts';

/** The start of "lon lat altitude", or of the same with commas. It matches any text. */
const COORD = /\s*([^\s,<]*)[\s,]*([^\s,<]*)/;
const PLAIN_TRACK_ENTRY = new RegExp(
  '\\s{0,256}<(gx:|)(?:when>([^<&]*)</\\1when' +
    `|coord>(?=${COORD.source})[^<&]*</\\1coord` +
    '|(angles|value)>[^<&]*</\\1\\5)>',
  'y',
);

// "lon,lat,altitude". People put spaces round the commas or leave the altitude out, so a number
// after a comma and a space is an altitude only if it does not begin the next tuple.
const TUPLE =
  /(?:^|[\s,])([^\s,]+)\s*,\s*([^\s,]+)(?:,[^\s,]+((?:,-?\d+){1,3}(?!\S))?|\s*,\s*[^\s,]+(?!\S|\s*,))?/g;
const MAX_TUPLE_CHARS = 256;

/** Over three whole numbers mean decimal commas, so nobody can tell where the latitude starts. */
function readTuple(lon = '', lat = '', afterAltitude = ''): LonLat | null {
  return afterAltitude && !lon.includes('.') ? null : readPosition(lon, lat);
}

const MAX_FIELDS = 100;
// The columns of a spreadsheet or a GIS layer, and Organic Maps' own elements.
const COLUMNS = {
  name: /^(?:name|customName|nome|nombre|title|t[ií]tulo)$/i,
  note: /^(?:descri|desc$|not[ae]s?$|obs|comm?ent)/i,
  category: /^(?:styleUrl|featureTypes|icon|type|tipo|categor)/i,
};
/** Google's saved places, once converted, keep their name in a column of JSON. */
const savedPlaceSchema = z.object({ name: z.string() });

interface Placemark {
  depth: number;
  /** The text of its elements, and of its data by column. */
  fields: Map<string, string>;
  data: Map<string, string>;
  points: (LonLat | null)[];
  /** It has an address or a Point, so it was meant as a place. */
  isPlace: boolean;
  traces: Set<Trace>;
}

function valuesOf({ fields, data }: Placemark, column: RegExp): string[] {
  return [...fields, ...data].flatMap(([key, text]) => (column.test(key) && text.trim()) || []);
}

function nameOf(placemark: Placemark): string {
  const inJson = (): string | undefined =>
    [...placemark.data.values()]
      .filter(text => text.trim().startsWith('{'))
      .flatMap(text => readJson(savedPlaceSchema, text)?.name ?? [])[0];
  return cleanName(valuesOf(placemark, COLUMNS.name)[0] ?? inJson() ?? '', MAX_PLACE_NAME);
}

export class KmlVisitor implements XmlVisitor {
  readonly plainPattern = PLAIN_TRACK_ENTRY;
  private readonly contents: Contents;
  /** The folders that are open, the innermost last. */
  private readonly layers: number[];
  private placemark: Placemark | null = null;
  private trace: Trace | null = null;
  /** A track lists its times apart from its positions. */
  private times: string[] = [];
  private coordCount = 0;
  private column: string | undefined;
  private isTranslation = false;
  private pending = '';

  constructor(contents: Contents) {
    this.contents = contents;
    this.layers = [contents.newLayer()];
  }

  plainElement(parentPath: Path, match: RegExpExecArray): void {
    if (parentPath[0] !== 'Track') {
      return;
    }
    if (match[2] !== undefined) {
      this.times.push(match[2]);
    } else if (match[3] !== undefined) {
      this.addTrackCoord(match[3], match[4]);
    }
  }

  open(path: Path, attributes: Attributes): void {
    const { contents, placemark } = this;
    const name = path[0];
    if (name === 'Placemark') {
      const [fields, data] = [new Map(), new Map()];
      this.placemark = {
        depth: path.length,
        fields,
        data,
        points: [],
        isPlace: false,
        traces: new Set(),
      };
    } else if (name === 'NetworkLink') {
      contents.hasLinks = true;
    } else if (name === 'Folder' || name === 'Document') {
      this.layers.push(contents.newLayer());
    } else if (placemark && (name === 'LineString' || name === 'Track')) {
      this.trace = contents.startTrace(contents.tracks, this.layers.at(-1)!);
      this.trace.isContinuation = placemark.traces.size > 0;
      placemark.traces.add(this.trace);
      [this.times, this.coordCount] = [[], 0];
    } else if (placemark && (name === 'Point' || name === 'address')) {
      placemark.isPlace = true;
      contents.hasAddresses ||= name === 'address';
    } else if (name === 'Data' || name === 'SimpleData') {
      this.column = attributes.name;
    } else if (name === 'lang') {
      this.isTranslation = attributes.code !== 'default';
    } else if (path.indexOf('description') > 0) {
      // HTML that is written as elements goes back to being text.
      this.text(path, `<${name}>`);
    }
  }

  text(path: Path, piece: string): void {
    const [name, parent] = path;
    if (name === 'coordinates' && parent === 'LineString') {
      this.pending += piece;
      this.addLineTuples(this.pending.length - MAX_TUPLE_CHARS);
    } else if (name === 'coordinates' || parent === 'Track' || !this.placemark) {
      this.pending = extended(this.pending, piece);
    } else if (name !== 'displayName' && !(name === 'lang' && this.isTranslation)) {
      this.addFieldText(this.placemark, path, piece);
    }
  }

  close([name, parent]: Path): void {
    if (name === 'Placemark' && this.placemark) {
      this.closePlacemark(this.placemark);
    } else if (name === 'Folder' || name === 'Document') {
      this.layers.pop();
    } else if (name === 'Data' || name === 'SimpleData') {
      this.column = undefined;
    } else if (name === 'name' && (parent === 'Document' || parent === 'Folder')) {
      this.nameLayer(parent, cleanName(this.pending, MAX_PLACE_NAME));
    } else if (name === 'when' && parent === 'Track') {
      this.times.push(this.pending);
    } else if (name === 'coord' && parent === 'Track') {
      const [, lon, lat] = COORD.exec(this.pending)!;
      this.addTrackCoord(lon, lat);
    } else if (name === 'coordinates' && parent === 'LineString') {
      this.addLineTuples(this.pending.length);
    } else if (name === 'coordinates' && parent === 'Point') {
      this.addPoint();
    }
    if (parent !== 'name') {
      this.pending = '';
    }
  }

  private addFieldText({ depth, fields, data }: Placemark, path: Path, piece: string): void {
    const [child, grandchild] = [path[path.length - depth - 1], path[path.length - depth - 2]];
    const [texts, key] =
      child === 'ExtendedData' ? [data, this.column ?? grandchild] : [fields, child];
    if (key && texts.size < MAX_FIELDS) {
      texts.set(key, extended(texts.get(key) ?? '', piece));
    }
  }

  private nameLayer(kind: 'Document' | 'Folder', name: string): void {
    if (kind === 'Document') {
      this.contents.title ||= name;
    } else {
      this.contents.partTitle ||= name;
      this.contents.layerNames[this.layers.at(-1)!] = name;
    }
  }

  private closePlacemark(placemark: Placemark): void {
    const { contents } = this;
    const { fields, points, isPlace, traces } = placemark;
    const name = nameOf(placemark);
    const layer = this.layers.at(-1)!;
    const category = [...valuesOf(placemark, COLUMNS.category), contents.layerNames[layer]].join(
      ' ',
    );
    const note = readNote(name, valuesOf(placemark, COLUMNS.note));
    const about = {
      layer,
      category,
      isShaping: marksShaping(name, category),
      time: fields.get('TimeStamp'),
    };
    for (const position of points.filter(point => contents.isUsable(point))) {
      contents.waypoints.push({
        ...about,
        stop: { name, ...toPoint(position), nights: null, ...note },
      });
    }
    traces.forEach(trace => (trace.name = name));
    if (traces.size > 0) {
      contents.partTitle ||= name;
    } else if (isPlace && points.length === 0) {
      contents.skipped++;
    }
    this.placemark = this.trace = null;
  }

  private addPoint(): void {
    const [lon, lat, , extra] = this.pending
      .trim()
      .split(this.pending.includes(',') ? ',' : /\s+/, 4);
    // One more than a trip holds is enough to refuse them.
    if (this.placemark && this.placemark.points.length <= MAX_STOPS) {
      this.placemark.points.push(readTuple(lon, lat, extra));
    }
  }

  private addTrackCoord(lon?: string, lat?: string): void {
    const time = this.times[this.coordCount++] ?? this.times.at(-1);
    // An empty one marks a pause in the recording.
    if (lon) {
      this.addLinePoint(readPosition(lon, lat), time);
    }
  }

  private addLinePoint(position: LonLat | null, time?: string): void {
    if (this.contents.isUsable(position)) {
      this.trace?.add(position, time);
    }
  }

  /** Takes the tuples that start before `limit`. Later ones may go on in the next piece. */
  private addLineTuples(limit: number): void {
    const text = this.pending;
    let taken = 0;
    TUPLE.lastIndex = 0;
    let tuple = TUPLE.exec(text);
    for (; tuple && tuple.index < limit; tuple = TUPLE.exec(text)) {
      this.addLinePoint(readTuple(tuple[1], tuple[2], tuple[3]));
      taken = TUPLE.lastIndex;
    }
    this.pending = text.slice(tuple?.index ?? Math.max(taken, limit));
  }
}
