// What es-toolkit has no function for.

/** Like `minBy`, but a cost of Infinity rules an item out. Null when none is left. */
export function leastBy<T>(items: Iterable<T>, cost: (item: T) => number): T | null {
  let best: T | null = null;
  let least = Infinity;
  for (const item of items) {
    const value = cost(item);
    if (value < least) {
      best = item;
      least = value;
    }
  }
  return best;
}

/**
 * `Map.groupBy`, which Hermes lacks. Unlike those of `groupBy`, its keys keep their order, and may be
 * objects, null or text that travellers type.
 */
export function groupInMap<T, Key>(items: Iterable<T>, keyOf: (item: T) => Key): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

/** The sum before each item, and last the sum of all. */
export function runningSums<T>(items: readonly T[], valueOf: (item: T) => number): number[] {
  const sums = [0];
  items.forEach((item, index) => sums.push(sums[index]! + valueOf(item)));
  return sums;
}

/** How many items lead a sorted list while `isBefore` holds. */
export function countBefore<T>(items: readonly T[], isBefore: (item: T) => boolean): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (isBefore(items[middle]!)) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

export function isSameList(a: readonly unknown[], b: readonly unknown[]): boolean {
  return a.length === b.length && a.every((item, index) => item === b[index]);
}

/** At most `most` of the items, spread over the whole list. */
export function evenlyChosen<T>(items: T[], most: number): T[] {
  return items.length <= most
    ? items
    : Array.from(
        { length: most },
        (_, at) => items[Math.floor(((at + 0.5) * items.length) / most)]!,
      );
}

/** Keeps the last value made for each object, and gives it again while its inputs are the very same. */
export function keptWhileSame<Key extends object, Value>(): (
  key: Key,
  inputs: readonly unknown[],
  make: () => Value,
) => Value {
  const kept = new WeakMap<Key, { inputs: readonly unknown[]; value: Value }>();
  return (key, inputs, make) => {
    let last = kept.get(key);
    if (!last || !isSameList(last.inputs, inputs)) {
      kept.set(key, (last = { inputs, value: make() }));
    }
    return last.value;
  };
}
