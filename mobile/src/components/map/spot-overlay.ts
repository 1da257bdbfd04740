import { toLonLat } from '@sulear/core/geo';
import type { Point } from '@sulear/core/records';
import type { Overlay, OverlayLayer } from '../../platform/map/types';
import { colors } from '../../theme';

const LAYERS: OverlayLayer[] = [
  {
    id: 'spot-halo',
    type: 'circle',
    paint: { 'circle-radius': 22, 'circle-color': colors.onShell, 'circle-opacity': 0.22 },
  },
  {
    id: 'spot-dot',
    type: 'circle',
    paint: {
      'circle-radius': 5,
      'circle-color': colors.shell,
      'circle-stroke-color': colors.onShell,
      'circle-stroke-width': 5,
    },
  },
];

/** Marks the point that the traveller is deciding about. */
export function spotOverlay(spot: Point | null): Overlay {
  const features = (spot ? [spot] : []).map(point => ({
    type: 'Feature' as const,
    properties: {},
    geometry: { type: 'Point' as const, coordinates: toLonLat(point) },
  }));
  return { id: 'spot', data: { type: 'FeatureCollection', features }, layers: LAYERS };
}
