import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '../../theme';

/** The height at the foot of this screen that the home bar and the floating tab bar cover. */
export function useBottomClearance(): number {
  const underTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return Math.max(useSafeAreaInsets().bottom, space.m) + (underTabs ? size.tabBar : 0);
}

/** The `contentContainerStyle` of a screen's list: gutters, and an end that scrolls into view. */
export function useContentPadding(): ViewStyle {
  return {
    paddingHorizontal: space.gutter,
    paddingTop: space.gutter,
    paddingBottom: useBottomClearance() + space.gutter,
  };
}
