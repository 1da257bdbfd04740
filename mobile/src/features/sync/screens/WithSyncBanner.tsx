import { useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../components/ui/Button';
import { attempt } from '../../../components/ui/feedback';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useDeletedTrips, useLibrary } from '../../../data/library';
import { useStanding } from '../../../data/sharing';
import { navigationRef } from '../../../platform/navigation-ref';
import { colors, radius, space } from '../../../theme';
import { useSessionExpired } from '../../account';
import { restoreAndTell, showRecentlyDeleted } from '../../trips';
import { confirmAndDiscardCopy, keepCopy } from '../actions';
import { acknowledgeRescue, dismissDeletion } from '../job';
import { useSync } from '../store';

interface WithSyncBannerProps {
  children: ReactNode;
}

interface Banner {
  message: string;
  label: string;
  onPress: () => void;
  /** The lesser of two answers. */
  other?: { label: string; onPress: () => void };
}

function watchRoute(listener: () => void): () => void {
  return navigationRef.addListener('state', listener);
}

function isSigningIn(): boolean {
  return navigationRef.isReady() && navigationRef.getCurrentRoute()?.name === 'SignInAgain';
}

function useBanner(): Banner | undefined {
  const { t } = useTranslation();
  const rescuedIds = useSync(sync => sync.rescuedTripIds);
  const rescued = useLibrary(library => rescuedIds.map(id => library[id]?.trip).find(Boolean));
  const offeredId = useSync(sync => sync.offeredTripIds[0] ?? '');
  const offered = useLibrary(library => library[offeredId]?.trip);
  const deletedId = useSync(sync => sync.untoldDeletions[0] ?? '');
  const deleted = useDeletedTrips(trips => trips[deletedId]?.trip);
  const isAnothers = useStanding(deletedId) === 'companion';
  const signingIn = useSyncExternalStore(watchRoute, isSigningIn);
  if (useSessionExpired() && !signingIn) {
    return {
      message: t('sync.expired'),
      label: t('sync.signInAgain'),
      onPress: () => navigationRef.navigate('SignInAgain'),
    };
  }
  if (offered) {
    return {
      message: t('sync.offer.message', { name: offered.name }),
      label: t('sync.offer.keep'),
      onPress: () => attempt(keepCopy(offered)),
      other: {
        label: t('sync.offer.discard'),
        onPress: () => attempt(confirmAndDiscardCopy(offered)),
      },
    };
  }
  if (deleted) {
    const dismiss = (): Promise<boolean> => attempt(dismissDeletion(deleted.id));
    const other = { label: t('sync.notNow'), onPress: dismiss };
    return isAnothers
      ? {
          message: t('sync.deletedByOwner', { name: deleted.name }),
          label: t('sync.view'),
          onPress: () => dismiss().then(showRecentlyDeleted),
          other,
        }
      : {
          message: t('sync.unseenWork', { name: deleted.name }),
          label: t('trips.restore'),
          onPress: () => attempt(restoreAndTell(deleted)),
          other,
        };
  }
  return (
    rescued && {
      message: t('sync.rescued', { name: rescued.name }),
      label: t('sync.gotIt'),
      onPress: () => attempt(acknowledgeRescue(rescued.id)),
    }
  );
}

/** Says what sync needs the traveller to know. It pushes the screens down, and so hides nothing. */
export function WithSyncBanner({ children }: WithSyncBannerProps): ReactNode {
  const insets = useSafeAreaInsets();
  const banner = useBanner();
  return (
    <>
      {banner && (
        <Row wrap style={[styles.banner, { marginTop: insets.top + space.s }]}>
          <Text
            role="alert"
            variant="caption"
            color="warningOnShell"
            grow
            style={banner.other && styles.ownLine}>
            {banner.message}
          </Text>
          {banner.other && <Button small look="raised" {...banner.other} />}
          <Button
            small
            look="white"
            label={banner.label}
            onPress={banner.onPress}
            style={!banner.other && styles.action}
          />
        </Row>
      )}
      <SafeAreaInsetsContext value={banner ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'flex-end',
    marginHorizontal: space.s,
    padding: space.s,
    paddingLeft: space.m,
    borderRadius: radius.card,
    backgroundColor: colors.shellRaised,
  },
  ownLine: { minWidth: '100%', paddingVertical: space.xs },
  action: { maxWidth: '45%' },
});
