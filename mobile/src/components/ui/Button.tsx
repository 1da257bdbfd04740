import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, size, space, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const INK = {
  black: 'onShell',
  white: 'shell',
  outline: 'heading',
  raised: 'onShell',
  plain: 'heading',
  danger: 'onShell',
  dangerPlain: 'danger',
} as const satisfies Record<string, ColorName>;

interface ButtonProps extends TouchableProps {
  label: string;
  /** `white` and `raised` stand on the black shell; the others on white. */
  look?: keyof typeof INK;
  icon?: IconName;
  small?: boolean;
  busy?: boolean;
}

export function Button({
  label,
  look = 'black',
  icon,
  small,
  busy,
  disabled,
  style,
  ...rest
}: ButtonProps): ReactNode {
  const ink = INK[look];
  const leading = look === 'black' || look === 'white' ? 'button' : 'cardTitle';
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, small ? styles.small : styles.large, looks[look], style]}
      {...rest}>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} size={small ? 18 : 22} />
      )}
      <Text variant={small ? 'strong' : leading} color={ink} centered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingVertical: space.s,
    borderRadius: radius.field,
  },
  large: { minHeight: size.button, paddingHorizontal: space.l },
  small: { paddingHorizontal: space.m },
});

const looks = StyleSheet.create({
  black: { backgroundColor: colors.shell },
  white: { backgroundColor: colors.sheet },
  outline: { backgroundColor: colors.sheet, borderWidth: 1, borderColor: colors.hairline },
  raised: {
    backgroundColor: colors.shellRaised,
    borderWidth: 1,
    borderColor: colors.shellHairline,
  },
  plain: {},
  danger: { backgroundColor: colors.danger },
  dangerPlain: {},
});
