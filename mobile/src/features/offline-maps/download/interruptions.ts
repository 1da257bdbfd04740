import { AppState } from 'react-native';
import { watchConnectivity, type Connectivity } from '../../../platform/connectivity';

/** Android reports no network at all between Wi-Fi and mobile data. */
const HANDOVER_MS = 3_000;

export interface Interruptions {
  /** Whether there was one. A new network is given a moment to show. */
  happened: () => Promise<boolean>;
  unwatch: () => void;
}

/** A phone drops its connections when the app is put away, and when it moves to another network. */
export function watchInterruptions(): Interruptions {
  let settle: (happened: boolean) => void;
  const outcome = new Promise<boolean>(resolve => (settle = resolve));
  let last: Connectivity | undefined;

  const unwatchNetwork = watchConnectivity(now => {
    if (last && now.connected && (!last.connected || last.mobileData !== now.mobileData)) {
      settle(true);
    }
    last = now;
  });
  const noteAbsence = (): void => void (AppState.currentState === 'background' && settle(true));
  const appState = AppState.addEventListener('change', noteAbsence);
  noteAbsence();

  return {
    happened() {
      const timer = setTimeout(() => settle(false), HANDOVER_MS);
      return outcome.finally(() => clearTimeout(timer));
    },
    unwatch() {
      unwatchNetwork();
      appState.remove();
    },
  };
}
