import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, space } from '../../theme';
import { Column } from './Column';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useBusy } from './use-busy';

interface SettingsRowProps {
  icon: IconName;
  title: string;
  detail?: string;
  tone?: 'warning' | 'danger';
  /** If it gives a promise, the row is busy until that ends, and a failure is shown. */
  onPress: () => void | Promise<unknown>;
}

export function SettingsRow({ icon, title, detail, tone, onPress }: SettingsRowProps): ReactNode {
  const [busy, whileBusy] = useBusy();

  async function press(): Promise<void> {
    const work = onPress();
    if (work) {
      await whileBusy(work);
    }
  }

  return (
    <Touchable aria-busy={busy} disabled={busy} onPress={press} style={styles.row}>
      <Icon name={icon} color={tone} />
      <Column grow>
        <Text variant="cardTitle" color={tone === 'danger' ? tone : undefined}>
          {title}
        </Text>
        {Boolean(detail) && (
          <Text variant="caption" color={tone}>
            {detail}
          </Text>
        )}
      </Column>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors.heading} />
      ) : (
        <Icon name="chevron-right" color="muted" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m, paddingVertical: 14 },
});
