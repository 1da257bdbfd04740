/** The room between neighbours, so that a move rewrites one row and syncs as one change. */
export const ORDER_GAP = 65_536;

export interface Ordered {
  id: string;
  order: number;
}

/** The id settles a tie, so that two phones that chose the same order agree. */
export function byOrder(a: Ordered, b: Ordered): number {
  return a.order - b.order || (a.id < b.id ? -1 : Number(a.id > b.id));
}

/**
 * The rows to write so that `item`, new or moved, stands at `index` of the sorted `list`:
 * only itself, unless the gap there is used up.
 */
export function placeAt<T extends Ordered>(list: readonly T[], item: T, index: number): T[] {
  const others = list.filter(other => other.id !== item.id);
  const at = Math.max(0, Math.min(index, others.length));
  const before = others[at - 1]?.order;
  const after = others[at]?.order;
  if (after === undefined) {
    return [{ ...item, order: (before ?? 0) + ORDER_GAP }];
  }
  if (before === undefined) {
    return [{ ...item, order: after - ORDER_GAP }];
  }
  if (after - before >= 2) {
    return [{ ...item, order: Math.floor((before + after) / 2) }];
  }
  others.splice(at, 0, item);
  return others.map((row, position) => ({ ...row, order: (position + 1) * ORDER_GAP }));
}
