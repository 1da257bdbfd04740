import type { ReactNode, Ref } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { space } from '../../theme';
import { useContentPadding } from './use-content-padding';

interface ScrollContentProps {
  ref?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
  /** The height of whatever rides on the keyboard, which a focused field must clear too. */
  keyboardAccessory?: number;
  style?: StyleProp<ViewStyle>;
}

/** A screen's scrolling body, which keeps the focused field and its error above the keyboard. */
export function ScrollContent({
  ref,
  children,
  keyboardAccessory = 0,
  style,
}: ScrollContentProps): ReactNode {
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={keyboardAccessory + space.huge}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[useContentPadding(), styles.content, style]}>
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: space.m } });
