import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '../../theme';
import { useBottomClearance } from '../ui/use-content-padding';
import { Drawer, type DrawerProps } from './Drawer';

interface MapWithDrawerProps extends Omit<DrawerProps, 'heights'> {
  /** Draws the map and what floats on it, given how much of its foot the drawer covers. */
  renderMap: (coveredBottom: number) => ReactNode;
  /** Slides the drawer out of sight, to make way for a card. */
  stowed?: boolean;
}

const HEADER_ROOM = 220;
const LEAST_MAP = 210;

export function MapWithDrawer({
  renderMap,
  stowed = false,
  ...drawer
}: MapWithDrawerProps): ReactNode {
  const { height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const low = Math.round(Math.max(height * 0.44, useBottomClearance() + HEADER_ROOM));
  const middle = Math.round(Math.max(low + 1, Math.min(height * 0.66, height - top - LEAST_MAP)));
  const full = Math.max(middle + 1, height - top - space.s);
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(stowed ? full : 0) }],
  }));

  return (
    <View style={styles.screen}>
      {renderMap(drawer.rest === 'low' ? low : middle)}
      <Animated.View aria-hidden={stowed} style={[styles.drawer, slide]}>
        <Drawer heights={{ low, middle, full }} {...drawer} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.shell },
  drawer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
