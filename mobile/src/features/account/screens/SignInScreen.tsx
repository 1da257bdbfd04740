import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHandler,
  Platform,
  StatusBar,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../components/ui/IconButton';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import { colors, space } from '../../../theme';
import { SignInSteps } from './SignInSteps';
import { Welcome } from './Welcome';

const DISC_MS = 600;

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const [stage, setStage] = useState<'welcome' | 'steps' | 'cancelled'>('welcome');
  const { width, height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const open = stage === 'steps';

  const cancel = useCallback(() => {
    setStage('cancelled');
    return true;
  }, []);

  useEffect(() => {
    const back =
      open && Platform.OS === 'android'
        ? BackHandler.addEventListener('hardwareBackPress', cancel)
        : null;
    return () => back?.remove();
  }, [open, cancel]);

  const across = Math.hypot(width, height);
  const disc = { width: across, height: across, borderRadius: across / 2, margin: -across / 2 };
  const growth = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(open ? 1 : 0, { duration: DISC_MS }) }],
  }));

  return (
    <View style={[styles.screen, { paddingTop: top + space.m }]}>
      <Animated.View style={[styles.disc, disc, growth]} />
      {open ? (
        <>
          <StatusBar barStyle="dark-content" />
          <IconButton
            icon="close"
            label={t('common.cancel')}
            onPress={cancel}
            style={styles.cancel}
          />
          <ScrollContent keyboardAccessory={space.huge * 2}>
            <SignInSteps />
          </ScrollContent>
        </>
      ) : (
        <Welcome cancelled={stage === 'cancelled'} onSignIn={() => setStage('steps')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.shell },
  disc: { position: 'absolute', left: '50%', top: '50%', backgroundColor: colors.sheet },
  cancel: { alignSelf: 'flex-start', marginLeft: space.s },
});
