import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../theme';
import { styleForEach } from './style-for-each';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof space;
  grow?: boolean;
}

export function Column({ gap, grow, style, ...rest }: ColumnProps): ReactNode {
  return <View style={[gap && gaps[gap], grow && styles.grow, style]} {...rest} />;
}

const gaps = styleForEach(space, gap => ({ gap }));

const styles = StyleSheet.create({ grow: { flex: 1 } });
