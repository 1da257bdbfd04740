import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { create } from 'zustand';

/** A count, since one screen may gain the focus before the last has lost it. */
export const useCornerTitles = create<number>(() => 0);

/** Says that a title, not Back or Close, is in this screen's top corner, so a toast covers it whole. */
export function useCornerTitle(isInCorner: boolean): void {
  useFocusEffect(
    useCallback(() => {
      useCornerTitles.setState(count => count + Number(isInCorner));
      return () => useCornerTitles.setState(count => count - Number(isInCorner));
    }, [isInCorner]),
  );
}
