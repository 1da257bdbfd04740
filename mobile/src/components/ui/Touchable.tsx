import { useId, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { singleTap } from '../../platform/double-tap';
import { size } from '../../theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  /** Each of its quick taps counts, as on a stepper. */
  repeats?: boolean;
  children?: ReactNode;
}

/** Whatever is tapped is big enough for a thumb, shows the press, and acts once on a double tap. */
export function Touchable({
  style,
  disabled,
  repeats,
  onPress,
  ...rest
}: TouchableProps): ReactNode {
  const id = useId();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={onPress && singleTap(onPress, repeats ? id : undefined)}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
