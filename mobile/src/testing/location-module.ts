import { EventEmitter } from 'node:events';

// Stands in for MLRNLocationModule and for Android's permissions. The library's own
// LocationManager runs on top.

type Choice = 'unasked' | 'precise' | 'approximate' | 'refused';

const events = new EventEmitter();
const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';

const untouched = () => ({
  choice: 'unasked' as Choice,
  isPrompting: false,
  isWatching: false,
  isJustLoaded: true,
});

const isAllowed = (permission = COARSE) =>
  location.choice === 'precise' || (location.choice === 'approximate' && permission === COARSE);

/** The phone's side of location, for a test to read and to act on. */
export const location = {
  ...untouched(),
  reset: () => void Object.assign(location, untouched()),
  /** In the prompt, or in the phone's settings. */
  choose(choice: Choice) {
    Object.assign(location, { choice, isPrompting: false });
    events.emit('choice');
  },
  moveTo({ lat, lon }) {
    if (location.isWatching && isAllowed()) {
      events.emit('fix', { coords: { latitude: lat, longitude: lon } });
    }
  },
};

async function prompt() {
  if (location.choice === 'unasked') {
    location.isPrompting = true;
    await new Promise(resolve => events.once('choice', resolve));
  }
}

export const PermissionsAndroid = {
  PERMISSIONS: { ACCESS_FINE_LOCATION: FINE, ACCESS_COARSE_LOCATION: COARSE },
  RESULTS: { GRANTED: 'granted' },
  check: async permission => isAllowed(permission),
  async requestMultiple(names) {
    await prompt();
    return Object.fromEntries(names.map(name => [name, isAllowed(name) ? 'granted' : 'denied']));
  },
};

export const locationModule = {
  /** Only iOS calls it. A module that was just loaded takes its own first status for the answer. */
  async requestPermissions() {
    const answer = prompt();
    await (location.isJustLoaded || answer);
    location.isJustLoaded = false;
    if (!isAllowed()) {
      throw new Error('Request denied');
    }
  },
  start() {
    location.isWatching = true;
    // As on iOS.
    void prompt();
  },
  stop: () => void (location.isWatching = false),
  setMinDisplacement() {},
  onUpdate(listener) {
    events.on('fix', listener);
    return { remove: () => events.off('fix', listener) };
  },
};
