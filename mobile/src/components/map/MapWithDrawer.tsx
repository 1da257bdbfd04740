import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '../../theme';
import { useBottomClearance } from '../ui/use-content-padding';
import { Drawer, type DrawerProps } from './Drawer';

interface MapWithDrawerProps extends Omit<DrawerProps, 'heights'> {
  /** Draws the map and what floats on it, given how much of its foot the drawer covers. */
  renderMap: (coveredBottom: number) => ReactNode;
}

const HEADER_ROOM = 170;
const LEAST_MAP = 240;

export function MapWithDrawer({ renderMap, ...drawer }: MapWithDrawerProps): ReactNode {
  const { height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const low = Math.round(Math.max(height * 0.38, useBottomClearance() + HEADER_ROOM));
  const middle = Math.round(Math.max(low + 1, Math.min(height * 0.62, height - top - LEAST_MAP)));
  const full = Math.max(middle + 1, height - top - space.s);

  return (
    <View style={styles.screen}>
      {renderMap(drawer.rest === 'low' ? low : middle)}
      <Drawer heights={{ low, middle, full }} {...drawer} />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: colors.shell } });
