import { minBy } from 'es-toolkit/array/minBy';

/** Where a stop's card lies, from the top of the list's window. */
export interface CardFrame {
  top: number;
  height: number;
}

const EDGE = 56;
const FASTEST_PIXELS_PER_MS = 1.2;

/** The index of the stop whose place a card with its middle at `middle` takes. */
export function nearestCard(cards: CardFrame[], middle: number): number {
  return minBy([...cards.keys()], index =>
    Math.abs(cards[index]!.top + cards[index]!.height / 2 - middle),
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
  last: CardFrame,
): number {
  if (travel > 0 && last.top + last.height < visibleHeight - EDGE) {
    return 0;
  }
  const depth = travel < 0 ? EDGE - middle : middle - (visibleHeight - EDGE);
  const eagerness = Math.max(0, Math.min(1, depth / (2 * EDGE), Math.abs(travel) / EDGE));
  return Math.sign(travel) * eagerness ** 2 * FASTEST_PIXELS_PER_MS;
}
