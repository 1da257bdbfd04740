import type { Point } from '@sulear/core/records';
import type { Overlay, OverlayLayer } from '../../platform/map/types';
import { colors, type ColorName } from '../../theme';
import { nameLayer, overlayOf, pointFeature } from './overlays';

/** Places on the route that are not stops, each with its name. */
export function namedDots(id: string, ink: ColorName, dots: (Point & { name: string })[]): Overlay {
  const layers: OverlayLayer[] = [
    {
      id: `${id}-dot`,
      type: 'circle',
      paint: {
        'circle-radius': 4,
        'circle-color': colors.shell,
        'circle-stroke-color': colors[ink],
        'circle-stroke-width': 3,
      },
    },
    nameLayer(`${id}-name`, ink, {
      'text-variable-anchor': ['bottom', 'top', 'right', 'left'],
      'text-radial-offset': 1.4,
    }),
  ];
  return overlayOf(
    id,
    layers,
    dots.map(dot => pointFeature(dot, { name: dot.name })),
  );
}
