import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, space } from '../../theme';
import { useBottomClearance } from '../ui/use-content-padding';
import { Drawer, type DrawerProps } from './Drawer';

interface MapWithDrawerProps extends Omit<DrawerProps, 'heights'> {
  /** Draws the map and what floats on it, given how much of its foot the drawer covers. */
  renderMap: (coveredBottom: number) => ReactNode;
  /** Slides the drawer out of sight, to make way for a card. */
  stowed?: boolean;
}

// The header, and a heading with one card under it.
const LEAST_DRAWER = 276;
// The header with a row of switches, and four rows under the headings of two countries.
const ROOMY_DRAWER = 470;
const LEAST_STEP = 64;
const LEAST_MAP = 210;

export function MapWithDrawer({
  renderMap,
  stowed = false,
  ...drawer
}: MapWithDrawerProps): ReactNode {
  const { height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const clearance = useBottomClearance();
  const low = Math.round(Math.max(height * 0.44, clearance + LEAST_DRAWER));
  const wanted = Math.max(height * 0.6, clearance + ROOMY_DRAWER);
  const roomy = Math.round(Math.min(wanted, height - top - LEAST_MAP));
  const middle = roomy - low < LEAST_STEP ? low + 1 : roomy;
  const full = Math.max(middle + 1, height - top - space.s);
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(stowed ? full : 0) }],
  }));
  const isFull = drawer.rest === 'full' && !stowed;

  return (
    <View style={styles.screen}>
      {renderMap(drawer.rest === 'low' ? low : middle)}
      {isFull && <View style={[styles.lid, { height: top + space.s + radius.drawer }]} />}
      <Animated.View aria-hidden={stowed} style={[styles.drawer, slide]}>
        <Drawer heights={{ low, middle, full }} {...drawer} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.shell },
  // Hides the sliver of map over a full drawer.
  lid: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: colors.shell },
  drawer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
