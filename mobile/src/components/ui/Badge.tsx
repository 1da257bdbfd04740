import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export const Badge = memo(function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const { ink, ground } = TONES[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[ground] }]}>
      {icon && <Icon name={icon} size={14} color={ink} />}
      <Text variant="small" color={ink}>
        {label}
      </Text>
    </Row>
  );
});

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    borderRadius: radius.badge,
  },
});
