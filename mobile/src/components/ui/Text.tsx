import { memo, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { colors, typography, type ColorName } from '../../theme';
import { styleForEach } from './style-for-each';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  /** Takes the free width of its row, and wraps in it. */
  grow?: boolean;
  centered?: boolean;
}

export const Text = memo(function Text({
  variant = 'body',
  color,
  grow,
  centered,
  style,
  ...rest
}: TextProps): ReactNode {
  return (
    <NativeText
      style={[
        styles.text,
        variants[variant],
        color && inks[color],
        grow && styles.grow,
        centered && styles.centered,
        style,
      ]}
      {...rest}
    />
  );
});

const variants = StyleSheet.create(typography);
const inks = styleForEach(colors, color => ({ color }));

const styles = StyleSheet.create({
  text: { color: colors.heading, flexShrink: 1, minWidth: 0 },
  grow: { flexGrow: 1, flexBasis: 0 },
  centered: { textAlign: 'center' },
});
