import { useRef, useState } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

interface Sighting {
  inSight: boolean;
  /** For the row, which must be a direct child of the list's header. */
  onLayout: (event: LayoutChangeEvent) => void;
  onListLayout: (event: LayoutChangeEvent) => void;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/** Whether the middle of a row shows, in a list padded by `top` whose foot is `covered`. */
export function useInSight({ top, covered }: { top: number; covered: number }): Sighting {
  const [inSight, setInSight] = useState(true);
  const measures = useRef({ middle: 0, scrolled: 0, listHeight: Infinity });

  function measure(change: Partial<typeof measures.current>): void {
    const { middle, scrolled, listHeight } = Object.assign(measures.current, change);
    const onScreen = top + middle - scrolled;
    setInSight(onScreen > 0 && onScreen < listHeight - covered);
  }

  return {
    inSight,
    onLayout: ({ nativeEvent: { layout } }) => measure({ middle: layout.y + layout.height / 2 }),
    onListLayout: ({ nativeEvent: { layout } }) => measure({ listHeight: layout.height }),
    onScroll: ({ nativeEvent: { contentOffset } }) => measure({ scrolled: contentOffset.y }),
  };
}
