/**
 * How far a phone has pulled. It has every change up to `revision`. The changes since then come
 * trip by trip, and `paging` says where a pull of several pages has got to.
 */
export interface Position {
  revision: number;
  paging?: { upTo: number; tripKey: number; after: number };
}

/** Where one phone stands. It belongs to the phone's data, so it outlives any one session. */
export interface Cursor extends Position {
  streamId: string;
  /** How many answers the stream has had. A database that remembers fewer was restored. */
  exchanges: number;
}

const CURSOR = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}(\.\d{1,15}){2}((\.\d{1,15}){3})?$/;

export function writeCursor({ streamId, exchanges, revision, paging }: Cursor): string {
  const place = paging ? [paging.upTo, paging.tripKey, paging.after] : [];
  return [streamId, exchanges, revision, ...place].join('.');
}

export function readCursor(text: string): Cursor | undefined {
  if (!CURSOR.test(text)) {
    return undefined;
  }
  const [streamId = '', ...numbers] = text.split('.');
  const [exchanges = 0, revision = 0, upTo, tripKey = 0, after = 0] = numbers.map(Number);
  return { streamId, exchanges, revision, paging: upTo ? { upTo, tripKey, after } : undefined };
}
