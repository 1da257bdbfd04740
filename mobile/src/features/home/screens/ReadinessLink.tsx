import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { space } from '../../../theme';

interface ReadinessLinkProps {
  icon: IconName;
  label: string;
  ready: boolean;
  onPress: () => void;
}

export function ReadinessLink({ icon, label, ready, onPress }: ReadinessLinkProps): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <Icon name={ready ? 'check-circle' : icon} size={18} color={ready ? 'heading' : 'body'} />
      <Text>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
