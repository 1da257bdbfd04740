import type { FlashListRef } from '@shopify/flash-list';
import type { PlannedStop } from '@sulear/core/itinerary';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { attempt } from '../../../../components/ui/feedback';
import { useBottomClearance } from '../../../../components/ui/use-content-padding';
import { updateStop } from '../../../stops';
import { nearestSlot, scrollSpeed, type Slot } from './drag-geometry';
import type { RouteItem } from './route-items';

export interface StopDrag {
  lifted: PlannedStop | null;
  /** From the top of the list's window: the dragged copy, and the line where it would land. */
  cardTop: SharedValue<number>;
  dropLineTop: SharedValue<number>;
  lift: (planned: PlannedStop) => void;
  drag: (travel: number) => void;
  drop: (cancelled: boolean) => void;
}

/**
 * Drags a copy of the card over the list, which only scrolls meanwhile. Rows are recycled as they
 * leave the screen, so the card itself could not be carried far.
 */
export function useStopDrag(
  list: RefObject<FlashListRef<RouteItem> | null>,
  items: RouteItem[],
): StopDrag {
  const [lifted, setLifted] = useState<PlannedStop | null>(null);
  const hand = useRef<{ planned: PlannedStop; from: Slot; travel: number }>(null);
  const cardTop = useSharedValue(0);
  const dropLineTop = useSharedValue(0);
  const covered = useBottomClearance();

  const heightInSight = (): number => list.current!.getWindowSize().height - covered;

  function slotsInWindow(): Slot[] {
    const view = list.current!;
    const shift = view.getFirstItemOffset() - view.getAbsoluteLastScrollOffset();
    return items.flatMap((item, index) => {
      const layout = item.kind === 'stop' && view.getLayout(index);
      return layout ? [{ top: layout.y + shift, height: layout.height }] : [];
    });
  }

  /** Puts the copy and the drop line in place, and gives the index at which it would land. */
  function aim(): number {
    const { planned, from, travel } = hand.current!;
    const slots = slotsInWindow();
    const index = nearestSlot(slots, from.top + travel + from.height / 2);
    const { top, height } = slots[index]!;
    cardTop.set(Math.max(0, Math.min(from.top + travel, heightInSight() - from.height / 2)));
    dropLineTop.set(index > planned.index ? top + height : top);
    return index;
  }

  const scrollAtEdges = useEffectEvent((elapsedMs: number) => {
    const view = list.current;
    if (view && hand.current) {
      const { from, travel } = hand.current;
      const speed = scrollSpeed(
        from.top + travel + from.height / 2,
        travel,
        heightInSight(),
        slotsInWindow().at(-1)!,
      );
      if (speed !== 0) {
        view.scrollToOffset({
          offset: Math.max(0, view.getAbsoluteLastScrollOffset() + speed * elapsedMs),
          animated: false,
        });
      }
      aim();
    }
  });

  useEffect(() => {
    if (!lifted) {
      return;
    }
    let before: number | undefined;
    let frame = requestAnimationFrame(function step(now) {
      scrollAtEdges(now - (before ?? now));
      before = now;
      frame = requestAnimationFrame(step);
    });
    return () => cancelAnimationFrame(frame);
  }, [lifted]);

  return {
    lifted,
    cardTop,
    dropLineTop,
    lift(planned) {
      hand.current = { planned, from: slotsInWindow()[planned.index]!, travel: 0 };
      aim();
      setLifted(planned);
    },
    drag(travel) {
      hand.current &&= { ...hand.current, travel };
    },
    drop(cancelled) {
      const planned = hand.current?.planned;
      if (planned && !cancelled && aim() !== planned.index) {
        void attempt(updateStop(planned.stop, { index: aim() }));
      }
      hand.current = null;
      setLifted(null);
    },
  };
}
