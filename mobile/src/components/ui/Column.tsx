import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../theme';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof space;
  grow?: boolean;
}

export function Column({ gap, grow, style, ...rest }: ColumnProps): ReactNode {
  return <View style={[gap && { gap: space[gap] }, grow && styles.grow, style]} {...rest} />;
}

const styles = StyleSheet.create({ grow: { flex: 1 } });
