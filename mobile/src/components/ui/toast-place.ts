import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { create } from 'zustand';
import { size } from '../../theme';
import { useBottomClearance } from './use-content-padding';

/** A list, since one screen may gain the focus before the last has lost it. */
const useFooters = create<{ height: number }[]>(() => []);

/** Keeps toasts off the controls that are fixed in the lowest `height` points of this screen. */
export function useToastsAbove(height: number): void {
  useFocusEffect(
    useCallback(() => {
      const footer = { height };
      useFooters.setState(all => [...all, footer], true);
      return () => useFooters.setState(all => all.filter(other => other !== footer), true);
    }, [height]),
  );
}

/** How much of the screen's foot a toast leaves free: at least a tab bar's or a button's height. */
export function useToastClearance(): number {
  const least = useBottomClearance() + size.tabBar;
  const tallest = useFooters(all => Math.max(least, ...all.map(({ height }) => height)));
  return useKeyboardState(keyboard => keyboard.height) + tallest;
}
