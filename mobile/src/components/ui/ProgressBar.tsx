import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { colors, type ColorName } from '../../theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  share: number;
  /** A lighter bar behind it, for what is expected. */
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
  const bars = [
    [1, 'hairline'],
    [expectedShare, 'outline'],
    [share, color],
  ] as const;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent(share))}>
      <Svg width="100%" height={HEIGHT}>
        {bars.map(([part, fill], layer) => (
          <Rect
            key={layer}
            width={`${percent(part)}%`}
            height={HEIGHT}
            rx={HEIGHT / 2}
            fill={colors[fill]}
          />
        ))}
      </Svg>
    </View>
  );
}
