import { createStaticNavigation, DarkTheme } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useSubscription } from '../features/subscription';
import { WithSyncBanner } from '../features/sync';
import { navigationRef } from '../platform/navigation-ref';
import { colors } from '../theme';
import { RootStack } from './root-stack';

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
