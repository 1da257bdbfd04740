import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface StopNumberProps {
  number: number;
  reached?: boolean;
}

export function StopNumber({ number, reached }: StopNumberProps): ReactNode {
  return (
    <View style={[styles.disc, reached && styles.reached]}>
      {reached ? (
        <Icon name="check-bold" size={16} color="onShell" />
      ) : (
        <Text variant="small" color="onShell">
          {number}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 28,
    minHeight: 28,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.shell,
  },
  reached: { backgroundColor: colors.muted },
});
