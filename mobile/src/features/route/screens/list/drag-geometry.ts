import { leastBy } from '@sulear/core/itinerary';

/** Where a stop's card lies, from the top of the list's window. */
export interface Slot {
  top: number;
  height: number;
}

const EDGE = 56;
const FASTEST_PIXELS_PER_MS = 1.2;

/** The index of the stop whose place a card with its middle at `middle` takes. */
export function nearestSlot(slots: Slot[], middle: number): number {
  return leastBy(slots.keys(), index =>
    Math.abs(slots[index]!.top + slots[index]!.height / 2 - middle),
  )!;
}

/**
 * How fast the list scrolls, in pixels a millisecond, with a card's middle at `middle` of the part in
 * sight. Only the edge that it was dragged towards counts, so a card lifted at an edge stays put.
 * It goes no further than the last stop.
 */
export function scrollSpeed(
  middle: number,
  travel: number,
  visibleHeight: number,
  last: Slot,
): number {
  if (travel > 0 && last.top + last.height < visibleHeight - EDGE) {
    return 0;
  }
  const depth = travel < 0 ? EDGE - middle : middle - (visibleHeight - EDGE);
  const eagerness = Math.max(0, Math.min(1, depth / (2 * EDGE), Math.abs(travel) / EDGE));
  return Math.sign(travel) * eagerness ** 2 * FASTEST_PIXELS_PER_MS;
}
