import { LocationManager, type GeolocationPosition } from '@maplibre/maplibre-react-native';
import type { Point } from '@sulear/core/records';
import { PermissionsAndroid, Platform } from 'react-native';

// Above zero, it also keeps iOS from reporting each turn of the compass.
const LEAST_MOVE_METRES = 25;

/** After a refusal: whether the phone's settings allow it now. iOS then answers without asking. */
export function isPositionAllowedAgain(): Promise<boolean> {
  return Platform.OS === 'android'
    ? PermissionsAndroid.check('android.permission.ACCESS_COARSE_LOCATION')
    : LocationManager.requestPermissions();
}

export async function askForPosition(): Promise<boolean> {
  // MapLibre's first no is not to be trusted. On Android it may be "approximate only". On iOS it may
  // come while the prompt is still open, and asking again then waits for the traveller.
  return (await LocationManager.requestPermissions()) || isPositionAllowedAgain();
}

export function watchPosition(listener: (position: Point) => void): () => void {
  // A new listener is at once given the last position of an earlier watch, which may be days old.
  let fresh = false;
  const report = ({ coords }: GeolocationPosition): unknown =>
    fresh && listener({ lat: coords.latitude, lon: coords.longitude });
  LocationManager.setMinDisplacement(LEAST_MOVE_METRES);
  LocationManager.addListener(report);
  fresh = true;
  return () => LocationManager.removeListener(report);
}
