import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../theme';

const SOUTHERN_CROSS = [
  { x: 284, y: 30, reach: 10 },
  { x: 270, y: 124, reach: 13 },
  { x: 240, y: 66, reach: 10 },
  { x: 314, y: 68, reach: 8 },
  { x: 296, y: 92, reach: 4 },
];

const STARS = SOUTHERN_CROSS.map(
  ({ x, y, reach }) =>
    `M${x} ${y - reach}Q${x} ${y} ${x + reach} ${y}Q${x} ${y} ${x} ${y + reach}` +
    `Q${x} ${y} ${x - reach} ${y}Q${x} ${y} ${x} ${y - reach}`,
).join('');

const FAR_RANGE =
  'M-200 230l70-50 60 26 70-22 30-18 26 14 62-74 44 52 20-14 50 56 44-30 26 16 42-40 46 44 80-30 120 70v30h-790z';
const SNOW = 'M118 106l24 28-13-4-8 13-9-14-17 5zM344 146l18 17-11-2-6 9-6-9-13 2z';
const NEAR_RANGE = 'M-200 262l120-44 80 8 52-22 60 26 40-10 56 22 60-20 44 8 78-20 90 20 110 32z';
const PLAIN = 'M-200 262q395-40 790 0v140h-790z';
const ROAD =
  'M208 242c-26 6-52 12-30 22 26 11 78 14 52 40-22 21-128 34-150 86h62c4-44 100-54 116-84 16-32-52-36-72-45-14-7 6-13 25-19z';

/** Sulear's picture: a road that runs to the Andes under the Southern Cross. Fills its parent. */
export function RoadSouth(): ReactNode {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 390 390" preserveAspectRatio="xMidYMax meet">
        <Path d={STARS} fill={colors.onShell} />
        <Path d={FAR_RANGE} fill={colors.shellHairline} />
        <Path d={SNOW} fill={colors.onShellMuted} />
        <Path d={NEAR_RANGE} fill={colors.shellRaised} />
        <Path d={PLAIN} fill={colors.shell} />
        <Path d={ROAD} fill={colors.onShell} />
      </Svg>
    </View>
  );
}
