import type { Itinerary } from '@sulear/core/itinerary';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { colors, floating, radius, space } from '../../../../theme';
import { stopOnRoute } from './route-items';
import { StopCard } from './StopCard';
import type { StopDrag } from './use-stop-drag';

interface DraggedStopProps {
  drag: StopDrag;
  itinerary: Itinerary;
}

const MARK_HEIGHT = 4;

/** The copy that follows the finger, and the line where it would land. */
export function DraggedStop({
  drag: { lifted, cardTop, dropLineTop },
  itinerary,
}: DraggedStopProps): ReactNode {
  const card = useAnimatedStyle(() => ({ transform: [{ translateY: cardTop.get() }] }));
  const dropLine = useAnimatedStyle(() => ({ transform: [{ translateY: dropLineTop.get() }] }));
  return (
    lifted && (
      <View aria-hidden style={styles.layer}>
        <Animated.View style={[styles.dropLine, dropLine]} />
        <Animated.View style={[styles.card, card]}>
          <StopCard {...stopOnRoute(lifted, itinerary)} />
        </Animated.View>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  dropLine: {
    position: 'absolute',
    top: -MARK_HEIGHT / 2,
    left: space.s,
    right: space.s,
    height: MARK_HEIGHT,
    borderRadius: radius.pill,
    backgroundColor: colors.shell,
  },
  card: { ...floating, marginLeft: space.huge, marginRight: space.m, borderRadius: radius.card },
});
