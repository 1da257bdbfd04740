import { sumBy } from 'es-toolkit/math/sumBy';
import { Unzip, UnzipInflate } from 'fflate';
import type { MeasuredSteps } from '../steps/index.ts';
import { MAX_ROUTE_FILE_BYTES, Refused } from './refusal.ts';

// Deflate expands about a thousandfold at most, so one push overshoots the limit by 2 MB at most.
const PUSH_BYTES = 2048;
const MAX_DOCUMENTS = 1000;
// Names that start with a dot are the resource forks that macOS adds.
const ROUTE_ENTRY = /(?:^|\/)[^./][^/]*\.(?:kml|gpx)$/i;

export function isZip(bytes: Uint8Array): boolean {
  return bytes[0] === 0x50 && bytes[1] === 0x4b;
}

function join(chunks: Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(sumBy(chunks, chunk => chunk.length));
  let at = 0;
  for (const chunk of chunks) {
    whole.set(chunk, at);
    at += chunk.length;
  }
  return whole;
}

/**
 * The route documents of an archive, the main one first. Pictures stay packed. It counts the bytes
 * that come out, because the sizes that an archive states can be false.
 */
export function* unzipDocuments(bytes: Uint8Array): MeasuredSteps<Uint8Array[]> {
  const documents: Uint8Array[][] = [];
  let size = 0;
  let finished = 0;
  const unzip = new Unzip(entry => {
    if (!ROUTE_ENTRY.test(entry.name)) {
      return;
    }
    const chunks: Uint8Array[] = [];
    documents.splice(entry.name === 'doc.kml' ? 0 : documents.length, 0, chunks);
    entry.ondata = (error, chunk, isLast) => {
      if (error) {
        throw error;
      }
      chunks.push(chunk);
      size += chunk.length;
      finished += Number(isLast);
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += PUSH_BYTES) {
    yield at / bytes.length;
    try {
      unzip.push(bytes.subarray(at, at + PUSH_BYTES), at + PUSH_BYTES >= bytes.length);
    } catch {
      throw new Refused('badZip');
    }
    if (size > MAX_ROUTE_FILE_BYTES) {
      throw new Refused('tooLargeUnzipped');
    }
    if (documents.length > MAX_DOCUMENTS) {
      throw new Refused('badZip');
    }
  }
  if (finished < documents.length) {
    throw new Refused('badZip');
  }
  return documents.map(join);
}
