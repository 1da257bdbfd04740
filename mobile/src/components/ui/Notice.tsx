import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme';
import { Button } from './Button';
import { Column } from './Column';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** A remark that stays in place, with at most one thing to do about it. */
export function Notice({ message, tone = 'neutral', icon, action }: NoticeProps): ReactNode {
  const { ink, ground } = TONES[tone];
  return (
    <Column gap="s" style={[styles.notice, { backgroundColor: colors[ground] }]}>
      <Row style={styles.message}>
        <Icon
          name={icon ?? (tone === 'neutral' ? 'information-outline' : 'alert-outline')}
          size={20}
          color={ink}
        />
        <Text grow color={ink} role={tone === 'danger' ? 'alert' : undefined}>
          {message}
        </Text>
      </Row>
      {action && <Button small look="outline" {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.m, borderRadius: radius.field },
  message: { alignItems: 'flex-start' },
});
