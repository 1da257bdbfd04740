import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../theme';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
}

/** A title on the black shell, over a white sheet. */
export function Screen({ children, ...header }: ScreenProps): ReactNode {
  return (
    <View style={styles.shell}>
      <ScreenHeader {...header} />
      <View style={styles.sheet}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  shell: { flex: 1, backgroundColor: colors.shell },
  sheet: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radius.drawer,
    borderTopRightRadius: radius.drawer,
    backgroundColor: colors.sheet,
  },
});
