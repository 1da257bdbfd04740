import type { Point } from '@sulear/core/records';
import { Linking, Platform } from 'react-native';

/** Hands a place to the phone's own map app, which knows how to guide there. */
export async function openInMapApp({ lat, lon }: Point, name: string): Promise<void> {
  const at = `${lat.toFixed(6)},${lon.toFixed(6)}`;
  // Android ends the label at a bracket, which encodeURIComponent leaves as it is.
  const label = encodeURIComponent(name || at)
    .replaceAll('(', '%28')
    .replaceAll(')', '%29');
  await Linking.openURL(
    Platform.select({
      ios: `https://maps.apple.com/?ll=${at}&q=${label}`,
      android: `geo:${at}?q=${at}(${label})`,
      default: `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lon}`,
    }),
  );
}
