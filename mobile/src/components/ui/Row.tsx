import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../theme';
import { styleForEach } from './style-for-each';

interface RowProps extends ViewProps {
  gap?: keyof typeof space;
  wrap?: boolean;
  /** Pushes the children to the two ends. */
  spread?: boolean;
}

export function Row({ gap = 's', wrap, spread, style, ...rest }: RowProps): ReactNode {
  return (
    <View
      style={[styles.row, gaps[gap], wrap && styles.wrap, spread && styles.spread, style]}
      {...rest}
    />
  );
}

const gaps = styleForEach(space, columnGap => ({ columnGap }));

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap', rowGap: space.xs },
  spread: { justifyContent: 'space-between' },
});
