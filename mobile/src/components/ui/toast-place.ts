import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { create } from 'zustand';

/** A count, since one screen may gain the focus before the last has lost it. */
export const useCornerTitles = create<number>(() => 0);

/** Where a banner that pushes the screens down ends, or 0 with none. */
export const useBannerFoot = create<number>(() => 0);

/** Says that a title, not Back or Close, is in this screen's top corner, so a toast covers it whole. */
export function useCornerTitle(isInCorner: boolean): void {
  useFocusEffect(
    useCallback(() => {
      useCornerTitles.setState(count => count + Number(isInCorner));
      return () => useCornerTitles.setState(count => count - Number(isInCorner));
    }, [isInCorner]),
  );
}

/** Gives a banner the `onLayout` that keeps toasts below it while it shows. */
export function useToastsBelow(isShown: boolean): (event: LayoutChangeEvent) => void {
  useEffect(() => (isShown ? () => useBannerFoot.setState(0) : undefined), [isShown]);
  return ({ nativeEvent: { layout } }) => useBannerFoot.setState(layout.y + layout.height);
}
