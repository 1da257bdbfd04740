/** Where one phone stands. It belongs to the phone's data, so it outlives any one session. */
export interface Cursor {
  streamId: string;
  /** How many answers the stream has had. A database that remembers fewer was restored. */
  exchanges: number;
  revision: number;
}

const CURSOR = /^([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})\.(\d{1,15})\.(\d{1,15})$/;

export function writeCursor({ streamId, exchanges, revision }: Cursor): string {
  return `${streamId}.${exchanges}.${revision}`;
}

export function readCursor(text: string): Cursor | undefined {
  const [, streamId, exchanges, revision] = CURSOR.exec(text) ?? [];
  return streamId
    ? { streamId, exchanges: Number(exchanges), revision: Number(revision) }
    : undefined;
}
