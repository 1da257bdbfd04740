import { vi } from 'vitest';
import { LocationManager } from '../../../node_modules/@maplibre/maplibre-react-native/src/modules/location/LocationManager';
import { OfflineManager as first } from '../../../node_modules/@maplibre/maplibre-react-native/src/modules/offline/OfflineManager';
import { offlineStorage } from './offline-module';

vi.mock(
  '../../../node_modules/@maplibre/maplibre-react-native/src/modules/offline/NativeOfflineModule',
  async () => ({
    default: (await import('./offline-module')).offlineModule,
  }),
);

vi.mock(
  '../../../node_modules/@maplibre/maplibre-react-native/src/modules/location/NativeLocationModule',
  async () => ({
    default: (await import('./location-module')).locationModule,
  }),
);

export const maplibre = { OfflineManager: first, LocationManager };

export function restartMaplibre() {
  offlineStorage.quit();
  maplibre.OfflineManager = new first.constructor();
}
