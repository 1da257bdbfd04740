import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { colors, radius, space, spring } from '../../theme';

interface CapsuleMarkerProps {
  x: number;
  width: number;
}

export function CapsuleMarker({ x, width }: CapsuleMarkerProps): ReactNode {
  const place = useAnimatedStyle(() => ({
    width: withSpring(width, spring),
    transform: [{ translateX: withSpring(x, spring) }],
  }));
  return <Animated.View style={[styles.marker, place]} />;
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    left: 0,
    top: space.xs,
    bottom: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.shell,
  },
});
