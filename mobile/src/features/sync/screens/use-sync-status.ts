import { useTranslation } from 'react-i18next';
import type { IconName } from '../../../components/ui/Icon';
import { useNetwork } from '../../../data/network';
import { useSessionExpired } from '../../account';
import { useSync } from '../store';

const ICONS = {
  synced: 'cloud-check-outline',
  syncing: 'cloud-sync-outline',
  offline: 'cloud-off-outline',
  paused: 'cloud-lock-outline',
  failing: 'cloud-alert-outline',
  refused: 'cloud-alert-outline',
} as const satisfies Record<string, IconName>;

type State = keyof typeof ICONS;

interface SyncStatus {
  state: State;
  icon: IconName;
  /** "Offline · 3 to sync" */
  label: string;
  needsAttention: boolean;
}

function useSyncState(): State {
  const { failure, unsent, refused, syncedAt } = useSync();
  const online = useNetwork(network => network.online);
  if (useSessionExpired() || failure === 'update_required') {
    return 'paused';
  }
  if (!online || failure === 'offline') {
    return 'offline';
  }
  if (failure) {
    return 'failing';
  }
  if (unsent > 0 || syncedAt === null) {
    return 'syncing';
  }
  return refused.length > 0 ? 'refused' : 'synced';
}

/** Until a phone's first sync, an empty list does not mean that the account has no trips. */
export function useAwaitsFirstSync(): boolean {
  return useSync(({ syncedAt }) => syncedAt === null);
}

export function useSyncStatus(): SyncStatus {
  const { t } = useTranslation();
  const { unsent, refused } = useSync();
  const state = useSyncState();
  const name =
    state === 'refused'
      ? t('sync.refusedCount', { count: refused.length })
      : t(`sync.states.${state}`);
  return {
    state,
    icon: ICONS[state],
    label:
      unsent > 0 && state !== 'syncing' ? `${name} · ${t('sync.toSync', { count: unsent })}` : name,
    needsAttention: state === 'paused' || refused.length > 0,
  };
}
