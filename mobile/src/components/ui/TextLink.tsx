import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { size, typography } from '../../theme';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface TextLinkProps extends TouchableProps {
  label: string;
  variant?: 'body' | 'caption';
}

/** A full target that takes only a line of a list. */
export function TextLink({ label, variant = 'body', style, ...rest }: TextLinkProps): ReactNode {
  const overhang = (size.target - typography[variant].lineHeight) / 2;
  return (
    <Touchable
      style={[styles.target, { paddingVertical: overhang, marginVertical: -overhang }, style]}
      {...rest}>
      <Text variant={variant} color="heading" style={styles.words}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1 },
  words: { textDecorationLine: 'underline' },
});
