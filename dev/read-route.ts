import { createReadStream } from 'node:fs';
import { resolve } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { TextDecoder } from '@exodus/bytes/encoding.js';
import { explainRefusal, MAX_ROUTE_FILE_BYTES, readRouteFile } from '@sulear/core/route-file';
import { routeRefusals } from '@sulear/mobile/src/features/import/refusal-strings.ts';
import i18next from 'i18next';

// Node 20's own decoder loses the curly quotes and dashes of Windows-1252.
Object.assign(globalThis, { TextDecoder });

const t = await i18next.init({ lng: 'en', resources: { en: { translation: routeRefusals.en } } });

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
    const { headline, figures } = explainRefusal(reading);
    return {
      refusal: t(`headlines.${headline}`, figures),
      cause: t(`causes.${reading.cause}`, figures),
    };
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
