import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, floating, radius, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  look?: 'plain' | 'outline' | 'floating';
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  look = 'plain',
  color,
  style,
  ...rest
}: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} style={[styles.plain, styles[look], style]} {...rest}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  plain: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  outline: { backgroundColor: colors.sheet, borderWidth: 1, borderColor: colors.hairline },
  floating: { backgroundColor: colors.sheet, ...floating },
});
