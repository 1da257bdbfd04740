import type { FlashListRef } from '@shopify/flash-list';
import type { Itinerary } from '@sulear/core/itinerary';
import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { RouteItem } from './route-items';

// Its leg or its country stays in sight over a stop.
const ROW_ABOVE = 40;
// Its road comes a moment later, with rows that would push it out of sight.
const FOLLOW_MS = 3000;

/** The last stop reached, until the trip is over. */
function currentStopId({ lastReached, nextStop }: Itinerary): string | undefined {
  return nextStop ? lastReached?.stop.id : undefined;
}

/** The one stop that was just added, moved by its buttons or reached. */
function changedStopId(
  before: Itinerary,
  itinerary: Itinerary,
  movingId: string | null,
): string | undefined {
  const indexes = new Map(before.stops.map(({ stop, index }) => [stop.id, index]));
  const placed = itinerary.stops.filter(
    ({ stop: { id }, index }) => !indexes.has(id) || (id === movingId && indexes.get(id) !== index),
  );
  if (placed.length === 1) {
    return placed[0]!.stop.id;
  }
  return currentStopId(itinerary) === currentStopId(before) ? undefined : currentStopId(itinerary);
}

/** Scrolls to a stop when it changes. Gives the function that shows where the traveller is. */
export function useKeepInSight(
  list: RefObject<FlashListRef<RouteItem> | null>,
  items: RouteItem[],
  itinerary: Itinerary,
  movingId: string | null,
): () => void {
  const seen = useRef(itinerary);
  const followed = useRef({ id: '', until: 0 });

  const indexOf = (stopId?: string): number => items.findIndex(item => item.key === stopId);

  function show(stopId: string | undefined, how: { viewOffset?: number; animated: boolean }): void {
    const index = indexOf(stopId);
    if (index >= 0) {
      void list.current?.scrollToIndex({ index, ...how });
    }
  }

  /** For a stop that has been shown. `show` would draw the rows on the way to it all over again. */
  function stayOn(stopId: string): void {
    const view = list.current;
    const layout = view?.getLayout(indexOf(stopId));
    if (view && layout) {
      const offset = Math.max(0, view.getFirstItemOffset() + layout.y - ROW_ABOVE);
      view.scrollToOffset({ offset, animated: false });
    }
  }

  const follow = useEffectEvent((before: Itinerary) => {
    const id = changedStopId(before, itinerary, movingId);
    if (id) {
      followed.current = { id, until: Date.now() + FOLLOW_MS };
      show(id, { viewOffset: -ROW_ABOVE, animated: true });
    } else if (Date.now() < followed.current.until) {
      stayOn(followed.current.id);
    }
  });
  useEffect(() => {
    follow(seen.current);
    seen.current = itinerary;
  }, [itinerary]);

  return () => show(currentStopId(itinerary), { animated: false });
}
