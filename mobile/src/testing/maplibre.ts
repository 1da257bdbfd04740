import { vi } from 'vitest';
import { OfflineManager as first } from '../../../node_modules/@maplibre/maplibre-react-native/src/modules/offline/OfflineManager';
import { offlineStorage } from './offline-module';

vi.mock(
  '../../../node_modules/@maplibre/maplibre-react-native/src/modules/offline/NativeOfflineModule',
  async () => ({
    default: (await import('./offline-module')).offlineModule,
  }),
);

export const maplibre = {
  OfflineManager: first,
  LocationManager: {
    requestPermissions: vi.fn(),
    setMinDisplacement: vi.fn(),
    addListener: vi.fn(),
    removeListener: vi.fn(),
  },
};

export function restartMaplibre() {
  offlineStorage.quit();
  maplibre.OfflineManager = new first.constructor();
}
