import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { colors, radius, space } from '../../theme';
import { Card } from './Card';
import { Column } from './Column';
import { SlowNote } from './SlowNote';

interface SkeletonProps {
  cards?: number;
  linesPerCard?: number;
}

/** Pulsing cards that stand in for a list while it loads. */
export function Skeleton({ cards = 3, linesPerCard = 2 }: SkeletonProps): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.45, { duration: 700 }), -1, true)),
    [opacity],
  );
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Column gap="s">
      <SlowNote waiting />
      <Animated.View
        accessible
        role="progressbar"
        aria-label={t('common.loading')}
        style={[styles.list, pulse]}>
        {Array.from({ length: cards }, (_, card) => (
          <Card key={card}>
            {Array.from({ length: linesPerCard }, (_, line) => (
              <View key={line} style={[styles.line, line === 0 && styles.title]} />
            ))}
          </Card>
        ))}
      </Animated.View>
    </Column>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.m },
  line: { height: 14, borderRadius: radius.badge, backgroundColor: colors.hairline },
  title: { width: '55%', height: 18 },
});
