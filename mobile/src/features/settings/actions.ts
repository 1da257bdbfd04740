import { localDay } from '@sulear/core/calendar';
import { confirm, showToast } from '../../components/ui/feedback';
import { ApiError } from '../../data/api/client';
import { fetchHealth } from '../../data/api/health';
import { useDeletedTrips, useLibrary, type TripContent } from '../../data/library';
import { owns, useSharing } from '../../data/sharing';
import { i18n } from '../../i18n';
import { shareFile } from '../../platform/share-file';
import { deleteAccount, fetchOwnWriting, signOut, useSession } from '../account';
import { fetchInvitations, membersOf } from '../companions';
import { activeEntitlement, useSubscription } from '../subscription';
import { syncBriefly } from '../sync';

function ifReachable<Answer>(call: Promise<Answer>): Promise<Answer | null> {
  return call.catch(error => (error instanceof ApiError ? null : Promise.reject(error)));
}

/** The trip has a `travellers` of its own, which is their number. */
function exported({ trip, travellers, ...rest }: TripContent): object {
  return { ...trip, ...rest, namedTravellers: travellers, members: membersOf(trip.id) };
}

/** Tells whether the file has everything: with no signal it lacks what only the server holds. */
export async function exportData(): Promise<boolean> {
  const [community, invitations] = await Promise.all([
    ifReachable(fetchOwnWriting()),
    ifReachable(fetchInvitations()),
  ]);
  const data = {
    exportedAt: new Date().toISOString(),
    account: useSession.getState().user,
    plan: activeEntitlement(useSubscription.getState()) ?? null,
    trips: Object.values(useLibrary.getState()).map(exported),
    recentlyDeleted: Object.values(useDeletedTrips.getState()).map(({ unseenWork, ...deleted }) =>
      exported(deleted),
    ),
    invitations,
    community,
  };
  await shareFile({
    name: `sulear-${localDay()}.json`,
    mimeType: 'application/json',
    text: JSON.stringify(data, null, 2),
  });
  return community !== null && invitations !== null;
}

export async function exportAndTell(): Promise<void> {
  if (!(await exportData())) {
    showToast({ message: i18n.t('settings.exportedInPart') });
  }
}

/** It asks if changes are unsent, or if the server does not answer, since signing in needs it. */
export async function confirmAndSignOut(): Promise<void> {
  const [count, health] = await Promise.all([syncBriefly(), fetchHealth().catch(() => null)]);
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

/** What becomes of the account's shared trips, in sentences. */
function fateOfSharedTrips(): string[] {
  const trips = { ...useDeletedTrips.getState(), ...useLibrary.getState() };
  const shared = Object.entries(useSharing.getState()).filter(([, { members }]) => members);
  const handovers = shared
    .filter(([, { standing }]) => owns(standing))
    .map(([id, { members }]) =>
      i18n.t('settings.deleteHandsOver', {
        name: trips[id]!.trip.name,
        heir: members![1]!.displayName,
      }),
    );
  return shared.length > 0 ? [i18n.t('settings.deleteKeepsShared'), ...handovers] : [];
}

/** The question follows a wait, and must not spring up under a finger on another screen. */
export async function confirmAndDeleteAccount(isInFront = (): boolean => true): Promise<void> {
  // Companions get the last changes, and the question names those who are on each trip now.
  await syncBriefly();
  if (!isInFront()) {
    return;
  }
  const subscribed = useSubscription.getState().grants.billing.active;
  const paragraphs = [
    i18n.t('settings.deleteMessage'),
    fateOfSharedTrips().join(' '),
    subscribed && i18n.t('settings.deleteKeepsPlan'),
  ];
  const confirmed = await confirm({
    title: i18n.t('settings.deleteTitle'),
    message: paragraphs.filter(Boolean).join('\n\n'),
    confirmLabel: i18n.t('settings.deleteConfirm'),
    destructive: true,
  });
  if (confirmed) {
    await deleteAccount();
  }
}
