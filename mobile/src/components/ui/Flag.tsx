import { memo, type ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { colors } from '../../theme';
import { Icon } from './Icon';

interface FlagProps {
  country: string | null;
}

const REGIONAL_INDICATOR_SHIFT = 0x1f1e6 - 'A'.charCodeAt(0);

export const Flag = memo(function Flag({ country }: FlagProps): ReactNode {
  if (!country) {
    return <Icon name="flag-outline" color="muted" />;
  }
  const letters = Array.from(country, letter => letter.charCodeAt(0) + REGIONAL_INDICATOR_SHIFT);
  return (
    <Text aria-hidden allowFontScaling={false} style={styles.flag}>
      {String.fromCodePoint(...letters)}
    </Text>
  );
});

const styles = StyleSheet.create({ flag: { fontSize: 18, lineHeight: 24, color: colors.heading } });
