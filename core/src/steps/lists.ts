import type { Steps } from './steps.ts';

const ITEMS_PER_STEP = 256;

export function* eachInSteps<T>(
  items: Iterable<T>,
  visit: (item: T, index: number) => void,
): Steps<void> {
  let index = 0;
  for (const item of items) {
    visit(item, index);
    if (++index % ITEMS_PER_STEP === 0) {
      yield;
    }
  }
}

export function* mapInSteps<T, Mapped>(
  items: Iterable<T>,
  map: (item: T, index: number) => Mapped,
): Steps<Mapped[]> {
  const mapped: Mapped[] = [];
  yield* eachInSteps(items, (item, index) => mapped.push(map(item, index)));
  return mapped;
}

/** A sorted copy, in which equal items keep their order. */
export function* sortInSteps<T>(items: readonly T[], compare: (a: T, b: T) => number): Steps<T[]> {
  if (items.length <= ITEMS_PER_STEP) {
    return [...items].sort(compare);
  }
  const half = items.length >> 1;
  const left = yield* sortInSteps(items.slice(0, half), compare);
  const right = yield* sortInSteps(items.slice(half), compare);
  let l = 0;
  let r = 0;
  return yield* mapInSteps(items, () =>
    r === right.length || (l < left.length && compare(left[l]!, right[r]!) <= 0)
      ? left[l++]!
      : right[r++]!,
  );
}
