import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { watchConnectivity } from '../platform/connectivity';
import { watchApi } from './api/client';

interface NetworkState {
  /** False with no connection, and on one that does not reach the API. */
  online: boolean;
  /** The last request ran out of time. */
  weak: boolean;
  mobileData: boolean;
}

export const useNetwork = create<NetworkState>(() => ({
  online: true,
  weak: false,
  mobileData: false,
}));

export function watchNetwork(): () => void {
  const watchers = [
    watchConnectivity(({ connected, mobileData }) =>
      useNetwork.setState({ online: connected, mobileData }),
    ),
    watchApi(failure =>
      useNetwork.setState(
        failure === 'timeout' ? { weak: true } : { online: failure !== 'offline', weak: false },
      ),
    ),
    useNetwork.subscribe(({ online }) => onlineManager.setOnline(online)),
  ];
  return () => watchers.forEach(unwatch => unwatch());
}
