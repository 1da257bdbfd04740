import { NativeModules } from 'react-native';

// Stands in for the native half of each library. Their JavaScript runs as it does on a phone,
// except where it is mocked at the end.

/** Answers as told, gives a subscription for an event, and otherwise does nothing. */
function nativeModule(answers = {}) {
  const fallback = name => (/^on[A-Z]/.test(name) ? () => ({ remove() {} }) : async () => {});
  return new Proxy(
    { getConstants: () => ({}), ...answers },
    { get: (known, name) => known[name] ?? fallback(String(name)) },
  );
}

const GPX = `<gpx>
  <wpt lat="-32.89" lon="-68.84"><name>Mendoza</name></wpt>
  <wpt lat="-32.59" lon="-69.35"><name>Uspallata</name></wpt>
</gpx>`;
const FILE = 'file:///cache/picked';
const SILENT = [
  ...[
    'Camera',
    'GeoJSONSource',
    'Images',
    'Log',
    'Network',
    'StaticMap',
    'TransformRequest',
    'VectorSource',
  ].map(name => `MLRN${name}Module`),
  ...['Time', 'MaterialDate', 'MaterialTime'].map(name => `RNC${name}Picker`),
  'RNGetRandomValues',
];
let keychainEntry = false;

Object.assign(NativeModules, Object.fromEntries(SILENT.map(name => [name, nativeModule()])), {
  MLRNLocationModule: nativeModule(),
  MLRNMapViewModule: nativeModule({
    /** What lies under the next tap, by layer. */
    tapped: {},
    // A phone gives the layers in no set order. This is the worst one: from the bottom up.
    async queryRenderedFeaturesWithBounds(_view, _box, layers) {
      return layers.flatMap(layer => this.tapped[layer] ?? []);
    },
  }),
  MLRNOfflineModule: nativeModule({ getPacks: async () => [] }),
  PermissionsAndroid: nativeModule({ checkPermission: async () => false }),
  ReactNativeFs: nativeModule({
    getConstants: () => ({ CachesDirectoryPath: '/cache' }),
    getFSInfo: async () => ({ freeSpace: 64e9 }),
    readFile: async () => btoa(GPX),
    stat: async () => ({ size: GPX.length }),
  }),
  RNCConfigModule: nativeModule({
    getConfig: () => ({ config: { API_URL: JSON.parse(process.env.TEST_SERVER).url } }),
  }),
  RNCDatePicker: nativeModule({ open: async () => ({ action: 'dismissedAction' }) }),
  RNDocumentPicker: nativeModule({
    pick: async () => [{ uri: FILE, name: 'Uspallata.gpx' }],
    keepLocalCopy: async () => [{ status: 'success', localUri: FILE }],
  }),
  RNKeychainManager: nativeModule({
    getGenericPasswordForOptions: async () => keychainEntry,
    setGenericPasswordForOptions: async (_, username, password) =>
      (keychainEntry = { username, password }),
    resetGenericPasswordForOptions: async () => (keychainEntry = false),
  }),
  RNShare: nativeModule({ open: async () => ({ success: false, message: 'CANCELED' }) }),
});

// op-sqlite's own build for Node, which is real SQLite.
jest.mock('@op-engineering/op-sqlite', () => ({
  async openAsync({ name }) {
    const { open } = jest.requireActual(
      '../../../../node_modules/@op-engineering/op-sqlite/node/dist',
    );
    const connection = open({ name, location: JSON.parse(process.env.TEST_SERVER).folder });
    return Object.assign(connection, { closeAsync: async () => connection.close() });
  },
}));

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-device-info', () =>
  jest.requireActual('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@sentry/react-native', () => ({ captureException() {} }));
