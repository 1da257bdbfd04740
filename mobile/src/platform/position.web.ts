import type { Point } from '@sulear/core/records';

export async function isPositionAllowedAgain(): Promise<boolean> {
  return (await navigator.permissions.query({ name: 'geolocation' })).state === 'granted';
}

export function askForPosition(): Promise<boolean> {
  return new Promise(resolve =>
    navigator.geolocation.getCurrentPosition(
      () => resolve(true),
      error => resolve(error.code !== error.PERMISSION_DENIED),
      // It runs from the answer to the prompt, which is all that is wanted here.
      { timeout: 1 },
    ),
  );
}

export function watchPosition(listener: (position: Point) => void): () => void {
  const watch = navigator.geolocation.watchPosition(
    ({ coords }) => listener({ lat: coords.latitude, lon: coords.longitude }),
    null,
    { enableHighAccuracy: true },
  );
  return () => navigator.geolocation.clearWatch(watch);
}
