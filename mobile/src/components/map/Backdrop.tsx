import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { singleTap } from '../../platform/double-tap';
import { colors } from '../../theme';

interface BackdropProps {
  onPress: () => void;
}

/** Dims the screen behind something that a tap outside it closes. */
export function Backdrop({ onPress }: BackdropProps): ReactNode {
  return (
    <Pressable aria-hidden tabIndex={-1} onPress={singleTap(onPress)} style={styles.backdrop} />
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, zIndex: 1, backgroundColor: colors.scrim },
});
