import type { Point } from '@sulear/core/records';
import type { Overlay, OverlayLayer } from '../../platform/map/types';
import { colors } from '../../theme';
import { overlayOf, pointFeature } from './overlays';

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
  return overlayOf('spot', LAYERS, spot ? [pointFeature(spot)] : []);
}
