import { EventEmitter } from 'node:events';

const events = new EventEmitter().setMaxListeners(0);

/** What the phone's system tells the app, for a test to set off. */
export const device = {
  watch(event, listener) {
    events.on(event, listener);
    return () => void events.off(event, listener);
  },
  setNetwork: (type: 'wifi' | 'cellular' | 'none') =>
    events.emit('network', { type, isConnected: type !== 'none' }),
  returnToApp: () => events.emit('appState', 'active'),
};
