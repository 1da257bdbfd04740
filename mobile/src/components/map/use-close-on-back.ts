import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Android's Back closes what floats over the screen before it leaves the screen. */
export function useCloseOnBack(open: boolean, onClose: () => void): void {
  const listening = useIsFocused() && open && Platform.OS === 'android';
  const close = useEffectEvent(() => {
    onClose();
    return true;
  });
  useEffect(() => {
    const listener = listening
      ? BackHandler.addEventListener('hardwareBackPress', () => close())
      : null;
    return () => listener?.remove();
  }, [listening]);
}
