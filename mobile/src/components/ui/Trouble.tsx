import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Button } from './Button';
import { Column } from './Column';
import { Text } from './Text';

interface TroubleProps {
  message: string;
  onRetry: () => unknown;
}

/** Takes the whole screen when the app itself cannot go on. */
export function Trouble({ message, onRetry }: TroubleProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column grow gap="xl" style={styles.screen}>
      <Text role="alert" variant="drawerTitle" color="onShell">
        {message}
      </Text>
      <Button look="white" label={t('common.retry')} onPress={() => onRetry()} />
    </Column>
  );
}

const styles = StyleSheet.create({ screen: { justifyContent: 'center', padding: space.gutter } });
