import { vi } from 'vitest';

// Stands in for the native modules, so that the phone's logic runs on Node with real SQLite.

vi.mock('@op-engineering/op-sqlite', async importOriginal => {
  const { open } = await importOriginal();
  const { tempDir } = await import('./temp-dir.ts');
  const { asOnAPhone } = await import('../../mobile/src/testing/sqlite-connection');
  const location = tempDir('phone').path;
  return { openAsync: async ({ name }) => asOnAPhone(open({ name, location })) };
});

vi.mock('@react-native-async-storage/async-storage', () => {
  const items = new Map();
  return {
    createAsyncStorage: () => ({
      getItem: async key => items.get(key) ?? null,
      setItem: async (key, value) => void items.set(key, value),
      getAllKeys: async () => [...items.keys()],
      removeItem: async key => void items.delete(key),
    }),
  };
});

vi.mock('@react-native-community/netinfo', async () => ({
  default: (await import('../../mobile/src/testing/device')).NetInfo,
}));

vi.mock('react-native', async () => ({
  Platform: { OS: 'android' },
  AppState: (await import('../../mobile/src/testing/device')).AppState,
  PermissionsAndroid: (await import('../../mobile/src/testing/location-module')).PermissionsAndroid,
}));

vi.mock(
  '@maplibre/maplibre-react-native',
  async () => (await import('../../mobile/src/testing/maplibre')).maplibre,
);

vi.mock('../../mobile/src/platform/free-space', () => ({ freeSpace: vi.fn(async () => 64e9) }));

vi.mock('@sentry/react-native', () => ({ init: vi.fn(), captureException: vi.fn() }));

vi.mock('react-native-device-info', () => ({}));

vi.mock('../../mobile/src/platform/pick-file', () => ({ pickFile: vi.fn() }));
vi.mock('../../mobile/src/platform/share-file', () => ({
  shareFile: vi.fn(),
  shareText: vi.fn(),
  forgetSharedFiles: vi.fn(),
}));

vi.mock('react-native-keychain', () => {
  let entry = null;
  return {
    ACCESSIBLE: {},
    getGenericPassword: async () => entry,
    setGenericPassword: async (_, password) => (entry = { password }),
    resetGenericPassword: async () => (entry = null),
  };
});

vi.mock('react-native-get-random-values', () => ({}));

// A test that calls the API starts one on this address's port.
vi.mock('react-native-config', async () => {
  const { freePort, LOOPBACK } = await import('../../dev/stack/ports.ts');
  return { default: { API_URL: `http://${LOOPBACK}:${await freePort()}` } };
});
