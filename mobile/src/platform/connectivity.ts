import NetInfo from '@react-native-community/netinfo';

// By default NetInfo probes a Google address. Our own requests show whether the API is in reach.
NetInfo.configure({ reachabilityShouldRun: () => false });

export interface Connectivity {
  connected: boolean;
  mobileData: boolean;
}

/** Reports the present state soon after the call, and then each change. */
export function watchConnectivity(listener: (state: Connectivity) => void): () => void {
  return NetInfo.addEventListener(state =>
    listener({
      connected: state.isConnected !== false,
      mobileData: state.type === 'cellular' || state.details?.isConnectionExpensive === true,
    }),
  );
}
