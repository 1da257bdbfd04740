import { AppState } from 'react-native';
import { watchConnectivity } from '../platform/connectivity';
import { reportError } from '../platform/crash-reports';
import { ApiError, watchApi } from './api/client';

const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 60_000;

export interface NetworkJob {
  /** Runs it now, or once more after the run under way. Resolves when it rests; never rejects. */
  wake(): Promise<void>;
  /** Resolves once the run under way has ended. */
  stop(): Promise<void>;
}

/**
 * Runs `work` at the start, when woken, and when the network or the app comes back, backing off
 * while it fails. `work` finds what is missing by itself, so there is no queue to lose.
 */
export function startNetworkJob(work: (signal: AbortSignal) => Promise<void>): NetworkJob {
  const lifetime = new AbortController();
  let running: Promise<void> | null = null;
  let wanted = false;
  let cutOff = false;
  let retryMs = FIRST_RETRY_MS;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function runOnce(): Promise<void> {
    clearTimeout(retry);
    cutOff = false;
    try {
      await work(lifetime.signal);
      retryMs = FIRST_RETRY_MS;
    } catch (error) {
      if (lifetime.signal.aborted) {
        return;
      }
      if (error instanceof ApiError) {
        cutOff = error.code === 'offline' || error.code === 'unauthorized';
        retryMs = Math.max(retryMs, error.retryAfterMs);
      } else {
        reportError(error);
      }
      retry = setTimeout(wake, retryMs);
      retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
    }
  }

  async function runWhileWanted(): Promise<void> {
    do {
      wanted = false;
      await runOnce();
    } while (wanted && !lifetime.signal.aborted);
    running = null;
  }

  async function wake(): Promise<void> {
    if (!lifetime.signal.aborted) {
      wanted = true;
      await (running ??= Promise.resolve().then(runWhileWanted));
    }
  }

  const foreground = AppState.addEventListener('change', state => state === 'active' && wake());
  const unwatchNetwork = watchConnectivity(({ connected }) => connected && wake());
  // Passing a hotel's login page changes nothing that the phone reports, but any answer shows it.
  const unwatchApi = watchApi(failure => cutOff && !failure && wake());
  void wake();

  return {
    wake,
    stop: async () => {
      lifetime.abort();
      clearTimeout(retry);
      foreground.remove();
      unwatchNetwork();
      unwatchApi();
      await running;
    },
  };
}

/** For news that nothing on this phone would set off. It goes on until the result is called. */
export function eachMinuteInFront(look: () => unknown): () => void {
  const timer = setInterval(() => AppState.currentState === 'active' && look(), 60_000);
  return () => clearInterval(timer);
}
