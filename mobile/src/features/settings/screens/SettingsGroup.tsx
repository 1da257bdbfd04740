import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { colors } from '../../../theme';

interface SettingsGroupProps {
  children: ReactNode;
}

/** One card of rows, with hairlines between them. */
export function SettingsGroup({ children }: SettingsGroupProps): ReactNode {
  return (
    <Card style={styles.group}>
      {Children.map(children, (row, index) => (
        <View style={index > 0 && styles.divided}>{row}</View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, paddingVertical: 0 },
  divided: { borderTopWidth: 1, borderColor: colors.hairline },
});
