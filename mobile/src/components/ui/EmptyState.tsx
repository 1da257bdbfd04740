import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../theme';
import { Column } from './Column';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title?: string;
  message: string;
  /** The next action. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <Column gap="m" style={styles.empty}>
      <View style={styles.disc}>
        <Icon name={icon} size={32} />
      </View>
      {title ? (
        <Text role="heading" variant="button" centered>
          {title}
        </Text>
      ) : null}
      <Text variant="field" color="body" centered style={styles.message}>
        {message}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  empty: { paddingVertical: space.xl },
  disc: {
    alignSelf: 'center',
    padding: space.l,
    borderRadius: radius.pill,
    backgroundColor: colors.well,
  },
  message: { paddingHorizontal: space.m, marginBottom: space.s },
});
