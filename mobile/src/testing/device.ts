import { EventEmitter } from 'node:events';

type Network = 'wifi' | 'cellular' | 'none';

const events = new EventEmitter().setMaxListeners(0);
let network: Network = 'wifi';

function watch(event, listener) {
  events.on(event, listener);
  return () => void events.off(event, listener);
}

const networkState = () => ({ type: network, isConnected: network !== 'none' });

export const NetInfo = {
  configure() {},
  addEventListener(listener) {
    listener(networkState());
    return watch('network', listener);
  },
};

export const AppState = {
  /** Unknown until a test leaves the app or sets it, so that no job polls unasked. */
  currentState: undefined,
  addEventListener: (_, listener) => ({ remove: watch('appState', listener) }),
};

/** What the phone's system tells the app, for a test to set off. */
export const device = {
  /** As on Android, one network is lost before the next is found. */
  setNetwork(next: Network) {
    for (network of new Set<Network>([next === network ? next : 'none', next])) {
      events.emit('network', networkState());
    }
  },
  leaveApp() {
    AppState.currentState = 'background';
    events.emit('appState', 'background');
  },
  returnToApp() {
    AppState.currentState &&= 'active';
    events.emit('appState', 'active');
  },
};
