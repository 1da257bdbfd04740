import type { FlashListRef } from '@shopify/flash-list';
import type { Stop } from '@sulear/core/records';
import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { RouteItem } from './route-items';

/** Scrolls to a stop that has just been added, and follows the one that buttons are moving. */
export function useKeepInSight(
  list: RefObject<FlashListRef<RouteItem> | null>,
  items: RouteItem[],
  stops: Stop[],
  movingId: string | null,
): void {
  const seen = useRef(stops);
  const follow = useEffectEvent((before: Stop[]) => {
    const indexes = new Map(before.map(({ id }, index) => [id, index]));
    const [changed, ...others] = stops.filter(
      ({ id }, index) => !indexes.has(id) || (id === movingId && indexes.get(id) !== index),
    );
    if (changed && others.length === 0) {
      // The row above it is its leg, or its country.
      const index = items.findIndex(item => item.key === changed.id) - 1;
      void list.current?.scrollToIndex({ index, animated: true });
    }
  });
  useEffect(() => {
    follow(seen.current);
    seen.current = stops;
  }, [stops]);
}
