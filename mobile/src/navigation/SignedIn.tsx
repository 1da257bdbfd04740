import { createStaticNavigation, DarkTheme } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { WithSyncBanner } from '../screens/settings/WithSyncBanner';
import { useSubscription } from '../stores/subscription';
import { colors } from '../theme';
import { RootStack } from './root-stack';
import { navigationRef } from './show-trip';

const Navigation = createStaticNavigation(RootStack);

const theme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.shell } };

export function SignedIn(): ReactNode {
  useEffect(
    () =>
      useSubscription.subscribe(({ waiting }, before) => {
        if (waiting && waiting !== before.waiting) {
          navigationRef.navigate('Paywall');
        }
      }),
    [],
  );

  return (
    <WithSyncBanner>
      <Navigation ref={navigationRef} theme={theme} documentTitle={{ enabled: false }} />
    </WithSyncBanner>
  );
}
