import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, floating, radius, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  look?: 'plain' | 'outline' | 'floating';
  color?: ColorName;
  busy?: boolean;
}

export function IconButton({
  icon,
  label,
  look = 'plain',
  color = 'heading',
  busy,
  disabled,
  style,
  ...rest
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.plain, styles[look], style]}
      {...rest}>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon name={icon} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  plain: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  outline: { backgroundColor: colors.sheet, borderWidth: 1, borderColor: colors.hairline },
  floating: { backgroundColor: colors.sheet, ...floating },
});
