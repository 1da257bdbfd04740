import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { colors, radius, space } from '../../../theme';
import { useSyncStatus } from './use-sync-status';

/** How sync stands, for the black shell. */
export function SyncPill(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, label, needsAttention } = useSyncStatus();
  const ink = needsAttention ? 'warningOnShell' : 'onShell';
  return (
    <Touchable
      aria-label={t('sync.spoken', { status: label })}
      onPress={() => navigation.navigate('Sync')}
      style={styles.target}>
      <Row style={styles.pill}>
        <Icon name={icon} size={16} color={ink} />
        <Text variant="caption" color={ink}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1, justifyContent: 'center' },
  pill: {
    paddingHorizontal: space.m,
    paddingVertical: 6,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.shellHairline,
    backgroundColor: colors.shellRaised,
  },
});
