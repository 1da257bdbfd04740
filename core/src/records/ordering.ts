import { compareText } from './values.ts';

/** The room between neighbours, so that a move rewrites one row and syncs as one change. */
export const ORDER_GAP = 65_536;
const LEAST_NEW_GAP = 16;

export interface Ordered {
  id: string;
  order: number;
}

/** The id settles a tie, so that two phones that chose the same order agree. */
export function byOrder(a: Ordered, b: Ordered): number {
  return a.order - b.order || compareText(a.id, b.id);
}

/**
 * The rows to write so that `item`, new or moved, stands at `index` of the sorted `list`: only
 * itself, unless the gap there is used up. Then just its nearest neighbours make way, so that the
 * orders that another phone has given meanwhile still mean the same places.
 */
export function placeAt<T extends Ordered>(list: readonly T[], item: T, index: number): T[] {
  const rows = list.filter(other => other.id !== item.id);
  const at = Math.max(0, Math.min(index, rows.length));
  rows.splice(at, 0, item);
  for (let reach = 0; ; reach++) {
    const spread = rows.slice(Math.max(0, at - reach), at + reach + 1);
    const gaps = spread.length + 1;
    const before = rows[at - reach - 1]?.order;
    const high = rows[at + reach + 1]?.order ?? (before ?? 0) + gaps * ORDER_GAP;
    const low = before ?? high - gaps * ORDER_GAP;
    const step = (high - low) / gaps;
    if (step >= (reach === 0 ? 1 : LEAST_NEW_GAP)) {
      return spread.map((row, n) => ({ ...row, order: Math.floor(low + (n + 1) * step) }));
    }
  }
}
