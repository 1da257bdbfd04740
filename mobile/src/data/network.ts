import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { watchConnectivity } from '../platform/connectivity';
import { watchApi } from './api/client';

interface NetworkState {
  /** False with no connection, and on one that does not reach the API. */
  online: boolean;
  mobileData: boolean;
}

export const useNetwork = create<NetworkState>(() => ({ online: true, mobileData: false }));

export function watchNetwork(): () => void {
  const watchers = [
    watchConnectivity(({ connected, mobileData }) =>
      useNetwork.setState({ online: connected, mobileData }),
    ),
    watchApi(
      failure => failure !== 'timeout' && useNetwork.setState({ online: failure !== 'offline' }),
    ),
    useNetwork.subscribe(({ online }) => onlineManager.setOnline(online)),
  ];
  return () => watchers.forEach(unwatch => unwatch());
}
