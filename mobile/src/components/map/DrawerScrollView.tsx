import { useIsFocused } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewProps,
} from 'react-native-keyboard-controller';
import { DrawerContext } from './Drawer';

/** Keeps a field in the drawer above the keyboard, which can cover all of a lowered drawer. */
export function DrawerScrollView(props: KeyboardAwareScrollViewProps): ReactNode {
  const { rest, onRest } = useContext(DrawerContext)!;
  const inFront = useIsFocused();
  const raise = useEffectEvent(() => inFront && onRest('full'));
  useEffect(() => {
    const listener = Keyboard.addListener('keyboardDidShow', () => raise());
    return () => listener.remove();
  }, []);

  // Scrolled as well as raised, the field would end up under the drawer's header.
  return <KeyboardAwareScrollView enabled={rest === 'full'} {...props} />;
}
