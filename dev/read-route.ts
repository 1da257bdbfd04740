import { createReadStream } from 'node:fs';
import { resolve } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { TextDecoder } from '@exodus/bytes/encoding.js';
import { MAX_STOPS } from '@sulear/core/records';
import {
  MAX_IMPORTED_LODGINGS,
  MAX_ROUTE_FILE_BYTES,
  MAX_ROUTE_FILE_MB,
  readRouteFile,
  type RouteRefusalCause,
} from '@sulear/core/route-file';

// Node 20's own decoder loses the curly quotes and dashes of Windows-1252.
Object.assign(globalThis, { TextDecoder });

const NO_POINTS = 'No route points found';
const TOO_LARGE = `The file is over the ${MAX_ROUTE_FILE_MB} MB limit`;
const SPLIT_IT = 'Split it into several files.';

const WORDING: Record<RouteRefusalCause, [refusal: string, cause: string]> = {
  tooLarge: [TOO_LARGE, `It is larger than ${MAX_ROUTE_FILE_MB} MB. ${SPLIT_IT}`],
  tooLargeUnzipped: [TOO_LARGE, `It unzips to more than ${MAX_ROUTE_FILE_MB} MB. ${SPLIT_IT}`],
  tooManyStops: [
    `The file is over the limit of ${MAX_STOPS} waypoints`,
    `A trip holds up to ${MAX_STOPS} stops. ${SPLIT_IT}`,
  ],
  tooManyLodgings: [
    `The file is over the limit of ${MAX_IMPORTED_LODGINGS} lodging entries`,
    SPLIT_IT,
  ],
  emptyFile: [NO_POINTS, 'The file is empty.'],
  notRouteFile: [NO_POINTS, 'The file is not GPX, KML or KMZ.'],
  unknownEncoding: [NO_POINTS, 'Its text encoding is not supported. Save it as UTF-8.'],
  badZip: [NO_POINTS, 'The archive is damaged or incomplete. Download it again.'],
  badXml: [NO_POINTS, 'The XML is broken on line {line}.'],
  cutOff: [NO_POINTS, 'The file is cut off before its end. Download it again.'],
  declaresEntities: [NO_POINTS, 'The XML declares its own entities, which are not allowed.'],
  tooDeep: [NO_POINTS, 'The XML is nested too deeply.'],
  badCoordinates: [NO_POINTS, 'None of its points has valid coordinates.'],
  onlyAddresses: [NO_POINTS, 'Its places have addresses but no coordinates.'],
  onlyLinks: [NO_POINTS, 'It only links to another map. Export the map without a network link.'],
  noPoints: [NO_POINTS, 'The file has no waypoints, routes or tracks.'],
};

type Report =
  { stops: { name: string; lat: number; lon: number }[] } | { refusal: string; cause: string };

async function report(path: string): Promise<Report> {
  let bytes: Uint8Array;
  try {
    // One byte past the limit is enough for the reader to refuse a file of any size.
    bytes = await buffer(createReadStream(path, { end: MAX_ROUTE_FILE_BYTES }));
  } catch (error) {
    return { refusal: 'The file could not be opened', cause: (error as Error).message };
  }
  const reading = await readRouteFile(bytes);
  if ('cause' in reading) {
    const [refusal, cause] = WORDING[reading.cause];
    return { refusal, cause: cause.replace('{line}', String(reading.line)) };
  }
  const stops = reading.outcome === 'read' ? reading.route.stops : [];
  return { stops: stops.map(({ name, lat, lon }) => ({ name, lat, lon })) };
}

const files = process.argv.slice(2);
if (files.length === 0) {
  console.error('Usage: npm run -s read-route -- FILE...');
  process.exitCode = 2;
}
for (const file of files) {
  // npm moves to the root, and leaves the caller's folder in INIT_CWD.
  const result = await report(resolve(process.env.INIT_CWD ?? '', file));
  console.log(JSON.stringify(result));
  if ('refusal' in result) {
    process.exitCode = 1;
  }
}
