import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, floating, radius, space } from '../../theme';
import { useToastsAbove } from '../ui/toast-place';
import { useBottomClearance } from '../ui/use-content-padding';
import { useCloseOnBack } from './use-close-on-back';

interface FloatingCardProps extends ViewProps {
  onClose: () => void;
  /** Tells how much of the map's foot it covers. */
  onCover?: (height: number) => void;
}

/** A white card over the foot of a map, clear of the tab bar. */
export function FloatingCard({ onClose, onCover, style, ...rest }: FloatingCardProps): ReactNode {
  const bottom = useBottomClearance() + space.m;
  const [height, setHeight] = useState(0);
  useToastsAbove(bottom + height);
  useCloseOnBack(true, onClose);
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => {
        setHeight(layout.height);
        onCover?.(bottom + layout.height);
      }}
      style={[styles.card, { bottom }, style]}
      {...rest}
    />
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
