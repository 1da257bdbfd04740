import { localDay } from '@sulear/core/calendar';
import { confirm, showToast } from '../../components/ui/feedback';
import { ApiError } from '../../data/api/client';
import { fetchHealth } from '../../data/api/health';
import { useDeletedTrips, useLibrary } from '../../data/library';
import { i18n } from '../../i18n';
import { shareFile } from '../../platform/share-file';
import { deleteAccount, fetchOwnWriting, signOut, useSession } from '../account';
import { activeEntitlement, useSubscription } from '../subscription';
import { syncBeforeLeaving } from '../sync';

/** Tells whether the file has everything: with no signal it lacks what only the server holds. */
export async function exportData(): Promise<boolean> {
  const community = await fetchOwnWriting().catch(error =>
    error instanceof ApiError ? null : Promise.reject(error),
  );
  const data = {
    exportedAt: new Date().toISOString(),
    account: useSession.getState().user,
    plan: activeEntitlement(useSubscription.getState()) ?? null,
    trips: Object.values(useLibrary.getState()).map(({ trip, ...lists }) => ({
      ...trip,
      ...lists,
    })),
    recentlyDeleted: Object.values(useDeletedTrips.getState()).map(
      ({ trip, unseenWork, ...rest }) => ({ ...trip, ...rest }),
    ),
    community,
  };
  await shareFile({
    name: `sulear-${localDay()}.json`,
    mimeType: 'application/json',
    text: JSON.stringify(data, null, 2),
  });
  return community !== null;
}

export async function exportAndTell(): Promise<void> {
  if (!(await exportData())) {
    showToast({ message: i18n.t('settings.exportedInPart') });
  }
}

/** It asks if changes are unsent, or if the server does not answer, since signing in needs it. */
export async function confirmAndSignOut(): Promise<void> {
  const [count, health] = await Promise.all([syncBeforeLeaving(), fetchHealth().catch(() => null)]);
  const warnings = [
    ...(health ? [] : [i18n.t('settings.noSignalMessage')]),
    ...(count > 0 ? [i18n.t('settings.unsentMessage')] : []),
  ];
  const question = {
    title: count > 0 ? i18n.t('settings.unsentTitle', { count }) : i18n.t('settings.noSignalTitle'),
    message: warnings.join(' '),
    confirmLabel: i18n.t('settings.signOutAnyway'),
    destructive: !health,
  };
  if (warnings.length === 0 || (await confirm(question))) {
    await signOut();
  }
}

export async function confirmAndDeleteAccount(): Promise<void> {
  const message = i18n.t('settings.deleteMessage');
  const subscribed = useSubscription.getState().grants.billing.active;
  const confirmed = await confirm({
    title: i18n.t('settings.deleteTitle'),
    message: subscribed ? `${message} ${i18n.t('settings.deleteKeepsPlan')}` : message,
    confirmLabel: i18n.t('settings.deleteConfirm'),
    destructive: true,
  });
  if (confirmed) {
    await deleteAccount();
  }
}
