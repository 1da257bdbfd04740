import { cellFault, type CellFault, type CellId } from '@sulear/core/routing';
import { z } from 'zod';
import { request } from '../../data/api/client';

// A large city's cell is about a megabyte, and several share the signal.
const CELL_TIMEOUT_MS = 120_000;
const TRIES = 3;

export class UnreadableCell extends Error {
  constructor(readonly fault: CellFault) {
    super(`A road cell is ${fault}.`);
  }
}

/** One that arrives damaged or cut off is asked for again, past any cache on the way. */
export async function fetchCell(
  build: string,
  cell: CellId,
  signal: AbortSignal,
  attempt = 1,
): Promise<Uint8Array> {
  const bytes = await request(z.instanceof(Uint8Array), {
    url: `/map/cells/${build}/${cell}`,
    params: attempt > 1 ? { again: Date.now() } : undefined,
    // Cells are open, like tiles. A token would tie them to the account, and cost a browser a preflight each.
    headers: { Authorization: false },
    signal,
    timeout: CELL_TIMEOUT_MS,
    responseType: 'arraybuffer',
    // A refusal is JSON, of which only the plain code is read.
    transformResponse(data: ArrayBuffer, headers) {
      const body = new Uint8Array(data);
      return headers.has('content-type', /json/) ? JSON.parse(String.fromCharCode(...body)) : body;
    },
  });
  const fault = await cellFault(bytes, build, cell);
  if (fault === 'damaged' && attempt < TRIES) {
    return fetchCell(build, cell, signal, attempt + 1);
  }
  if (fault) {
    throw new UnreadableCell(fault);
  }
  return bytes;
}
