import { createWriteStream, existsSync } from 'node:fs';
import { readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { checkExtract } from './extract-file.ts';
import { MapDataError } from './map-data-error.ts';
import type { Report } from './progress.ts';

/** Where the kept download came from, and the headers that ask whether it has changed. */
interface Origin {
  url: string;
  conditions: Record<string, string>;
}

const NOT_MODIFIED = 304;

/** Downloads into the data folder, unless the copy there is still current. Returns the file. */
export async function downloadExtract(
  url: string,
  dataDir: string,
  workDir: string,
  report: Report,
): Promise<string> {
  const kept = path.join(dataDir, 'last-download.osm.pbf');
  const originFile = path.join(dataDir, 'last-download.json');
  const origin: Origin | null =
    existsSync(kept) && existsSync(originFile)
      ? JSON.parse(await readFile(originFile, 'utf8'))
      : null;

  const response = await request(url, origin?.url === url ? origin.conditions : {});
  if (response.status === NOT_MODIFIED) {
    return kept;
  }
  const partial = path.join(workDir, 'download');
  await pipeline(bodyOf(response, report), createWriteStream(partial)).catch((error: Error) => {
    throw new MapDataError(`The download of ${url} was cut off (${reason(error)}). Try again.`);
  });
  await checkExtract(partial, url);

  await rm(originFile, { force: true });
  await rename(partial, kept);
  await writeFile(partial, JSON.stringify({ url, conditions: conditionsOf(response) }));
  await rename(partial, originFile);
  return kept;
}

async function request(url: string, headers: Origin['conditions']): Promise<Response> {
  const response = await fetch(url, { headers }).catch((error: Error) => {
    throw new MapDataError(`Could not reach ${url} (${reason(error)}).`);
  });
  if (!response.ok && response.status !== NOT_MODIFIED) {
    await response.body?.cancel();
    throw new MapDataError(`${url} answered ${response.status} ${response.statusText}.`);
  }
  return response;
}

async function* bodyOf({ body, headers }: Response, report: Report): AsyncGenerator<Uint8Array> {
  const size = Number(headers.get('content-length')) || Infinity;
  let received = 0;
  for await (const chunk of body ?? []) {
    received += chunk.length;
    report('downloading', Math.min(1, received / size));
    yield chunk;
  }
}

function conditionsOf({ headers }: Response): Origin['conditions'] {
  const tag = headers.get('etag');
  const modified = headers.get('last-modified');
  return {
    ...(tag && { 'if-none-match': tag }),
    ...(modified && { 'if-modified-since': modified }),
  };
}

function reason(error: Error): string {
  return (error.cause instanceof Error && error.cause.message) || error.message;
}
