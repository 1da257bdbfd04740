import { clamp } from 'es-toolkit/math/clamp';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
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
const BAR = { height: HEIGHT, rx: HEIGHT / 2 };
/** Half of a stroke lies outside its shape. */
const HOLLOW_BAR = {
  ...BAR,
  y: 0.5,
  height: HEIGHT - 1,
  fill: colors.sheet,
  stroke: colors.outline,
};

const percent = (share: number): number => clamp(share || 0, 0, 1) * 100;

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
      aria-valuenow={Math.round(percent(share))}>
      <Svg width="100%" height={HEIGHT}>
        <Rect {...BAR} width="100%" fill={colors.hairline} />
        <Rect {...HOLLOW_BAR} width={`${percent(expectedShare)}%`} />
        <Rect {...BAR} width={`${percent(share)}%`} fill={colors[color]} />
      </Svg>
    </View>
  );
}
