import type { FlashListRef } from '@shopify/flash-list';
import type { PlannedStop } from '@sulear/core/itinerary';
import { useEffect, useState, type RefObject } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { attempt } from '../../../../components/ui/feedback';
import { useBottomClearance } from '../../../../components/ui/use-content-padding';
import { updateStop } from '../../../stops';
import { nearestCard, scrollSpeed, type CardFrame } from './drag-geometry';
import type { RouteItem } from './route-items';

type List = RefObject<FlashListRef<RouteItem> | null>;

/** From the top of the list's window: the dragged copy, and the line where it would land. */
interface Tops {
  cardTop: SharedValue<number>;
  dropLineTop: SharedValue<number>;
}

/**
 * Drags a copy of the card over the list, which only scrolls meanwhile. Rows are recycled as they
 * leave the screen, so the card itself could not be carried far.
 */
export class Hand {
  private held: { planned: PlannedStop; from: CardFrame; travel: number } | null = null;
  /** How much of the list's foot other things cover. */
  private covered = 0;

  constructor(
    private readonly list: List,
    private readonly tops: Tops,
    private readonly onLifted: (planned: PlannedStop | null) => void,
  ) {}

  keepClearOf(covered: number): void {
    this.covered = covered;
  }

  lift(planned: PlannedStop): void {
    this.held = { planned, from: this.cardsInWindow()[planned.index]!, travel: 0 };
    this.aim();
    this.onLifted(planned);
  }

  drag(travel: number): void {
    this.held &&= { ...this.held, travel };
  }

  drop(cancelled: boolean): void {
    const planned = this.held?.planned;
    if (planned && !cancelled && this.aim() !== planned.index) {
      void attempt(updateStop(planned.stop, { index: this.aim() }));
    }
    this.held = null;
    this.onLifted(null);
  }

  scrollAtEdges(elapsedMs: number): void {
    const view = this.list.current;
    if (view && this.held) {
      const { from, travel } = this.held;
      const speed = scrollSpeed(
        from.top + travel + from.height / 2,
        travel,
        this.heightInSight(),
        this.cardsInWindow().at(-1)!,
      );
      if (speed !== 0) {
        view.scrollToOffset({
          offset: Math.max(0, view.getAbsoluteLastScrollOffset() + speed * elapsedMs),
          animated: false,
        });
      }
      this.aim();
    }
  }

  private heightInSight(): number {
    return this.list.current!.getWindowSize().height - this.covered;
  }

  private cardsInWindow(): CardFrame[] {
    const view = this.list.current!;
    const shift = view.getFirstItemOffset() - view.getAbsoluteLastScrollOffset();
    return view.props.data!.flatMap((item, index) => {
      const layout = item.kind === 'stop' && view.getLayout(index);
      return layout ? [{ top: layout.y + shift, height: layout.height }] : [];
    });
  }

  /** Puts the copy and the drop line in place, and gives the index at which it would land. */
  private aim(): number {
    const { planned, from, travel } = this.held!;
    const cards = this.cardsInWindow();
    const index = nearestCard(cards, from.top + travel + from.height / 2);
    const { top, height } = cards[index]!;
    const lowest = this.heightInSight() - from.height / 2;
    this.tops.cardTop.set(Math.max(0, Math.min(from.top + travel, lowest)));
    this.tops.dropLineTop.set(index > planned.index ? top + height : top);
    return index;
  }
}

export interface StopDrag extends Tops {
  lifted: PlannedStop | null;
  /** The same one for as long as the list is shown. */
  hand: Hand;
}

export function useStopDrag(list: List): StopDrag {
  const [lifted, setLifted] = useState<PlannedStop | null>(null);
  const tops = { cardTop: useSharedValue(0), dropLineTop: useSharedValue(0) };
  const [hand] = useState(() => new Hand(list, tops, setLifted));
  const covered = useBottomClearance();
  useEffect(() => hand.keepClearOf(covered), [hand, covered]);

  useEffect(() => {
    if (!lifted) {
      return;
    }
    let before: number | undefined;
    let frame = requestAnimationFrame(function step(now) {
      hand.scrollAtEdges(now - (before ?? now));
      before = now;
      frame = requestAnimationFrame(step);
    });
    return () => cancelAnimationFrame(frame);
  }, [hand, lifted]);

  return { lifted, hand, ...tops };
}
