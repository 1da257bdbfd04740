import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, space } from '../../theme';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card one button, which then must hold no other. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ onPress, style, ...rest }: CardProps): ReactNode {
  return onPress ? (
    <Touchable onPress={onPress} style={[styles.card, style]} {...rest} />
  ) : (
    <View style={[styles.card, style]} {...rest} />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.s,
    padding: space.l,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
});
