import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { space } from '../../theme';

interface ReadinessLinkProps {
  icon: IconName;
  label: string;
  ready: boolean;
  tone?: 'warning';
  onPress: () => void;
}

export function ReadinessLink({
  icon,
  label,
  ready,
  tone,
  onPress,
}: ReadinessLinkProps): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <Icon
        name={ready ? 'check-circle' : icon}
        size={18}
        color={ready ? 'heading' : (tone ?? 'body')}
      />
      <Text color={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
