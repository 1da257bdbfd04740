import { kmBetween, type LonLat } from '@sulear/core/geo';
import type { Feature } from 'geojson';
import type { Overlay } from './types';

/**
 * The features under a tap: the top overlay's first, and of each overlay's points the nearest.
 * A phone gives layers in the order of a hash, without their ids, so each overlay is asked apart.
 */
export async function tappedFeatures(
  overlays: Overlay[],
  tap: LonLat,
  query: (layers: string[]) => Feature[] | Promise<Feature[]>,
): Promise<Feature[]> {
  const distance = ({ geometry }: Feature): number =>
    geometry.type === 'Point' ? kmBetween(tap, geometry.coordinates as LonLat) : Number.MAX_VALUE;
  const found = await Promise.all(overlays.map(({ layers }) => query(layers.map(({ id }) => id))));
  return found.reverse().flatMap(features => features.sort((a, b) => distance(a) - distance(b)));
}
