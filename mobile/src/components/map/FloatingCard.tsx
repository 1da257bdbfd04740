import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, floating, radius, space } from '../../theme';
import { useBottomClearance } from '../ui/use-content-padding';
import { useCloseOnBack } from './use-close-on-back';

interface FloatingCardProps extends ViewProps {
  onClose: () => void;
}

/** About how much of the map a card covers. */
export const CARD_ROOM = 220;

/** A white card over the foot of a map, clear of the tab bar. */
export function FloatingCard({ onClose, style, ...rest }: FloatingCardProps): ReactNode {
  useCloseOnBack(true, onClose);
  return (
    <View style={[styles.card, { bottom: useBottomClearance() + space.m }, style]} {...rest} />
  );
}

const styles = StyleSheet.create({
  card: {
    ...floating,
    position: 'absolute',
    left: space.l,
    right: space.l,
    gap: space.m,
    padding: space.l,
    borderRadius: radius.drawer,
    backgroundColor: colors.sheet,
  },
});
