import type { Height } from '@sulear/core/contract';
import { factsOf, heightAt, marksOf, sliceHeights, type Course } from '@sulear/core/itinerary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { Flag } from '../../../components/ui/Flag';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../i18n/format';
import { colors, space } from '../../../theme';

interface HeightProfileProps {
  course: Course;
  /** A place to point out. */
  pickedKm: number | null;
}

const GREATEST_RISE = 64;
const DOT = 4;
const INSET = DOT + 2;
/** Ground under the lowest point, where the flags stand. */
const FOOT = 26;
/** So that a plain looks flat. */
const LEAST_RANGE_METRES = 800;
const FLAGS_WIDTH = 56;
const LABEL_WIDTH = 64;

/** Nothing, for a course with no heights. */
export function HeightProfile({ course, pickedKm }: HeightProfileProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const screen = useWindowDimensions();
  const { heights, lengthKm, spans } = course;
  const highest = factsOf(course)?.highest;
  if (!heights || !highest || lengthKm === 0) {
    return null;
  }

  const width = screen.width - 2 * space.gutter;
  const lowest = Math.min(...heights.map(([, metres]) => metres));
  const range = Math.max(LEAST_RANGE_METRES, highest.metres - lowest);
  const x = (km: number): number => INSET + (km / lengthKm) * (width - 2 * INSET);
  const y = (metres: number): number => INSET + ((highest.metres - metres) / range) * GREATEST_RISE;
  const height = Math.round(y(lowest) + FOOT);
  const trace = (some: readonly Height[]): string =>
    `M${some.map(([km, metres]) => `${x(km).toFixed(1)} ${y(metres).toFixed(1)}`).join('L')}`;
  const centredOn = (km: number, boxWidth: number): { left: number; width: number } => ({
    left: Math.max(0, Math.min(width - boxWidth, x(km) - boxWidth / 2)),
    width: boxWidth,
  });

  const outline = trace(heights);
  const gravel = spans
    .filter(span => span.surface === 'unpaved')
    .map(span => trace(sliceHeights(heights, span.fromKm, span.toKm)));
  const borders = marksOf(course, 'border');
  const flagged = borders.filter(
    ({ atKm }, index) => index === 0 || x(atKm) - x(borders[index - 1]!.atKm) >= FLAGS_WIDTH,
  );
  const [from, to] = [heights[0]!, heights.at(-1)!].map(([, metres]) => format.metres(metres));
  const top = format.metres(highest.metres);

  return (
    <View
      accessible
      role="img"
      aria-label={t('legDetail.profile', { from, to, highest: top })}
      style={styles.profile}>
      <Text
        variant="small"
        centered
        style={centredOn(highest.atKm, LABEL_WIDTH * screen.fontScale)}>
        {top}
      </Text>
      <View>
        <Svg width={width} height={height} fill="none" strokeLinejoin="round">
          <Path d={`${outline}V${height}H${INSET}Z`} fill={colors.well} />
          {borders.map(({ atKm }) => (
            <Line
              key={atKm}
              x1={x(atKm)}
              x2={x(atKm)}
              y1={y(heightAt(heights, atKm))}
              y2={height}
              stroke={colors.outline}
              strokeDasharray="3 3"
            />
          ))}
          <Path d={outline} stroke={colors.shell} strokeWidth={2} />
          {gravel.length > 0 && (
            <Path d={gravel.join('')} stroke={colors.warning} strokeWidth={3} />
          )}
          <Circle cx={x(highest.atKm)} cy={y(highest.metres)} r={DOT} fill={colors.shell} />
          {pickedKm !== null && (
            <Circle
              cx={x(pickedKm)}
              cy={y(heightAt(heights, pickedKm))}
              r={DOT + 1}
              fill={colors.sheet}
              stroke={colors.shell}
              strokeWidth={2}
            />
          )}
        </Svg>
        {flagged.map(border => (
          <Row key={border.atKm} style={[styles.flags, centredOn(border.atKm, FLAGS_WIDTH)]}>
            <Flag country={border.from} />
            <Flag country={border.to} />
          </Row>
        ))}
      </View>
      <Row spread>
        <Text variant="caption">{from}</Text>
        <Text variant="caption">{to}</Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  profile: { marginTop: space.xs },
  flags: { position: 'absolute', bottom: 0, justifyContent: 'center' },
});
