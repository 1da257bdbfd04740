import { getEncoding } from 'encoding-sniffer/sniffer';
import { MAX_STOPS, MAX_TRIP_NAME } from '../records/index.ts';
import {
  asPart,
  Cancelled,
  Pacer,
  stopIfCancelled,
  type MeasuredSteps,
  type Signal,
} from '../steps/index.ts';
import { chooseStops, countStops } from './choose-stops.ts';
import { Contents } from './contents.ts';
import { GpxVisitor } from './gpx-visitor.ts';
import type { ImportedRoute, PlaceList, RouteFormat } from './imported-route.ts';
import { KmlVisitor } from './kml-visitor.ts';
import { lodgingOptions } from './lodging-options.ts';
import { MAX_ROUTE_FILE_BYTES, Refused, type RouteRefusal } from './refusal.ts';
import { isZip, unzipDocuments } from './unzip.ts';
import { cleanName } from './values.ts';
import { walkXml } from './xml-walk.ts';

export interface ReadOptions {
  /** Only suggests a name for the trip: the content decides the format. */
  fileName?: string;
  onProgress?: (share: number) => void;
  signal?: Signal;
}

export type RouteReading =
  | { outcome: 'read'; route: ImportedRoute }
  // Pins that are too many for stops can still be cut to the lodging near a trip.
  | ({ outcome: 'refused'; places?: PlaceList } & RouteRefusal)
  | { outcome: 'cancelled' };

// Enough for the XML declaration, and short of any <meta charset> in a placemark's description.
const SNIFFED_BYTES = 100;
/** These are slow to decode, and can be cut anywhere. */
const SINGLE_BYTE = /^(?:windows-125|iso-8859)/i;
const SINGLE_BYTES_PER_STEP = 2 ** 19;
/** A line with longer strokes than this cuts too many bends to measure a road by. */
const MOST_STROKE_KM = 1;
const PROLOG_CHARS = 65_536;
const PROLOG_MARKUP = /<!--[^]*?(?:-->|$)|<[?!][^<>]*>?|]\s*>/g;
// Early versions of Google Earth wrote no <kml> round the document.
const ROOT = /^\s*<(?:[\w.-]+:)?(gpx|kml|Document|Folder|Placemark)(?![\w:.-])/;

function* decode(bytes: Uint8Array): MeasuredSteps<string> {
  const encoding = getEncoding(bytes, { defaultEncoding: 'utf-8', maxBytes: SNIFFED_BYTES });
  const step = SINGLE_BYTE.test(encoding) ? SINGLE_BYTES_PER_STEP : bytes.length;
  let text = '';
  for (let at = 0; at < bytes.length; at += step) {
    try {
      text += new TextDecoder(encoding).decode(bytes.subarray(at, at + step));
    } catch {
      throw new Refused('unknownEncoding');
    }
    yield 0;
  }
  return text;
}

function* readDocument(bytes: Uint8Array, contents: Contents): MeasuredSteps<RouteFormat> {
  const xml = yield* decode(bytes);
  const root = ROOT.exec(xml.slice(0, PROLOG_CHARS).replace(PROLOG_MARKUP, ''))?.[1];
  if (!root) {
    throw new Refused(xml.trim() ? 'notRouteFile' : 'emptyFile');
  }
  yield* walkXml(xml, root === 'gpx' ? new GpxVisitor(contents) : new KmlVisitor(contents));
  return root === 'gpx' ? 'gpx' : 'kml';
}

function* readArchive(bytes: Uint8Array, contents: Contents): MeasuredSteps<RouteFormat> {
  const [main, ...others] = yield* asPart(unzipDocuments(bytes), 0, 0.3);
  if (!main) {
    throw new Refused('notRouteFile');
  }
  const shareAt = (index: number): number => 0.3 + (0.7 * index) / (others.length + 1);
  const format = yield* asPart(readDocument(main, contents), shareAt(0), shareAt(1));
  // A KMZ's other documents count if the main one links to them, as Organic Maps' does.
  if (format === 'gpx' || contents.hasLinks) {
    for (const [index, other] of others.entries()) {
      yield* asPart(readDocument(other, contents), shareAt(index + 1), shareAt(index + 2));
    }
  }
  return format;
}

function suggestName({ title, partTitle }: Contents, fileName: string): string {
  const name = title || partTitle || fileName;
  return cleanName(name.replace(/\.(gpx|kml|kmz)(\.\w{3})?$/i, ''), MAX_TRIP_NAME);
}

function* placesIn({ waypoints }: Contents): MeasuredSteps<PlaceList> {
  return { count: waypoints.length, lodgings: yield* asPart(lodgingOptions(waypoints), 0.95, 1) };
}

function* readRoute(bytes: Uint8Array, fileName: string): MeasuredSteps<RouteReading> {
  if (bytes.length > MAX_ROUTE_FILE_BYTES) {
    throw new Refused('tooLarge');
  }
  const contents = new Contents();
  const format = yield* asPart(
    (isZip(bytes) ? readArchive : readDocument)(bytes, contents),
    0,
    0.9,
  );
  if (countStops(contents.waypoints) > MAX_STOPS) {
    return { outcome: 'refused', cause: 'tooManyStops', places: yield* placesIn(contents) };
  }
  const { stops, line, summary } = yield* asPart(chooseStops(contents), 0.9, 0.95);
  const stopsMoved = stops.length !== contents.routePoints.length;
  const drawnKm = line?.drawnKm ?? 0;
  const route: ImportedRoute = {
    source: format,
    name: suggestName(contents, fileName),
    stops,
    skippedStops: contents.skippedStops,
    lodgings: contents.lodgings.map(lodging =>
      stopsMoved || !stops[lodging.stopIndex ?? 0] ? { ...lodging, stopIndex: null } : lodging,
    ),
    closures: contents.closures,
    trackKm:
      summary.journey && drawnKm > 0 && drawnKm <= summary.linePoints * MOST_STROKE_KM
        ? drawnKm
        : null,
    outline: line?.line ?? [],
    summary,
    places: summary.journey ? null : yield* placesIn(contents),
  };
  return { outcome: 'read', route };
}

/** Reads a GPX, KML or KMZ file in short turns, so that the screen stays alive meanwhile. */
export async function readRouteFile(
  bytes: Uint8Array,
  { fileName = '', onProgress, signal }: ReadOptions = {},
): Promise<RouteReading> {
  try {
    return await new Pacer().run(readRoute(bytes, fileName), (share = 0) => {
      onProgress?.(share);
      stopIfCancelled(signal);
    });
  } catch (error) {
    if (error instanceof Cancelled) {
      return { outcome: 'cancelled' };
    }
    if (error instanceof Refused) {
      return { outcome: 'refused', ...error.refusal };
    }
    throw error;
  }
}
