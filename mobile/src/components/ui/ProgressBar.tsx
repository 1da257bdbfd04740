import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, type ColorName } from '../../theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  share: number;
  /** What is expected, drawn hollow so that it is not read as spent. */
  expectedShare?: number;
  color?: ColorName;
}

const HEIGHT = 8;

const percent = (share: number): number => Math.max(0, Math.min(1, share || 0)) * 100;

export function ProgressBar({
  label,
  share,
  expectedShare = 0,
  color = 'shell',
}: ProgressBarProps): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent(share))}
      style={styles.track}>
      {expectedShare > 0 && (
        <View style={[styles.bar, styles.expected, { width: `${percent(expectedShare)}%` }]} />
      )}
      <View style={[styles.bar, { width: `${percent(share)}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: HEIGHT, borderRadius: HEIGHT / 2, backgroundColor: colors.hairline },
  bar: { position: 'absolute', height: HEIGHT, borderRadius: HEIGHT / 2 },
  expected: { borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.sheet },
});
