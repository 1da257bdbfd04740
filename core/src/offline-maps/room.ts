export const BYTES_PER_MB = 1_000_000;

/** For all of an account's maps on one phone, counting each tile once. */
export const MAPS_CAP_BYTES = 2_000 * BYTES_PER_MB;

/** Left free, so that maps never keep the phone from saving an expense. */
export const SPARE_BYTES = 50 * BYTES_PER_MB;

export interface Shortage {
  of: 'cap' | 'phone';
  bytesToFree: number;
}

interface Demand {
  /** All the maps, once the download is done. */
  totalBytes: number;
  fetchBytes: number;
  freeBytes: number;
}

/** What keeps a download from starting. Where both do, the one that asks for more. */
export function shortageOf({ totalBytes, fetchBytes, freeBytes }: Demand): Shortage | null {
  const overCap = totalBytes - MAPS_CAP_BYTES;
  const bytesToFree = Math.max(overCap, fetchBytes + SPARE_BYTES - freeBytes);
  if (bytesToFree <= 0) {
    return null;
  }
  return {
    of: bytesToFree === overCap ? 'cap' : 'phone',
    bytesToFree: Math.ceil(bytesToFree / BYTES_PER_MB) * BYTES_PER_MB,
  };
}
