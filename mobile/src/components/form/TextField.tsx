import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, fonts, size, space, typography } from '../../theme';
import { Text } from '../ui/Text';
import { fieldBox, FieldFrame, type FieldProps } from './FieldFrame';

export interface TextFieldProps extends FieldProps, TextInputProps {
  prefix?: string;
  suffix?: string;
  /** An icon button at the end of the box. */
  action?: ReactNode;
}

export function TextField({
  name,
  label,
  optional,
  hint,
  prefix,
  suffix,
  action,
  style,
  onBlur,
  ...input
}: TextFieldProps): ReactNode {
  const { field, fieldState } = useController({ name });
  const [focused, setFocused] = useState(false);

  return (
    <FieldFrame label={label} optional={optional} hint={hint} problem={fieldState.error?.message}>
      <View
        style={[
          fieldBox.resting,
          focused && fieldBox.focused,
          fieldState.error && fieldBox.invalid,
        ]}>
        {prefix ? (
          <Text color="muted" style={styles.unit}>
            {prefix}
          </Text>
        ) : null}
        <TextInput
          ref={field.ref}
          aria-label={label}
          value={field.value}
          onChangeText={field.onChange}
          onFocus={() => setFocused(true)}
          onBlur={event => {
            setFocused(false);
            field.onBlur();
            onBlur?.(event);
          }}
          placeholderTextColor={colors.muted}
          style={[styles.input, input.multiline && styles.multiline, style]}
          {...input}
        />
        {suffix ? (
          <Text color="muted" style={styles.unit}>
            {suffix}
          </Text>
        ) : null}
        {action && <View style={styles.action}>{action}</View>}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.field - 2,
    paddingHorizontal: 0,
    fontFamily: fonts.regular,
    fontSize: typography.field.fontSize,
    color: colors.heading,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 112, paddingVertical: space.m, textAlignVertical: 'top' },
  unit: { flexShrink: 0 },
  action: { marginRight: -space.m },
});
