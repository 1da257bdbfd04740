import { MAP_FONTS } from '@sulear/core/contract';
import type { SavedPlace } from '@sulear/core/routing';
import { overlayOf, pointFeature } from '../../../components/map/overlays';
import type { Overlay, OverlayLayer } from '../../../platform/map/types';
import { colors } from '../../../theme';

const FIRST_ZOOM = 7;
const ALL_ZOOM = 14;
/** At zoom 0, where it is 64 points wide. */
const CELL_DEGREES = 45;

const LAYERS: OverlayLayer[] = [
  {
    id: 'service',
    type: 'symbol',
    filter: ['<=', ['get', 'fromZoom'], ['zoom']],
    layout: {
      'icon-image': ['get', 'kind'],
      // A sign stands over its place, and never pushes a town's name off the map.
      'icon-anchor': 'bottom',
      'icon-offset': [0, -6],
      'icon-ignore-placement': true,
      'text-field': ['step', ['zoom'], '', 15, ['get', 'name']],
      'text-font': [MAP_FONTS.regular],
      'text-size': 12,
      'text-anchor': 'top',
      'text-offset': [0, -0.3],
      'text-optional': true,
    },
    paint: {
      'text-color': colors.onShellMuted,
      'text-halo-color': colors.shell,
      'text-halo-width': 1,
    },
  },
];

/** A city's hundreds of stations appear zoom by zoom, one to each cell of a grid. */
export function serviceOverlay(services: SavedPlace[]): Overlay {
  const taken = new Set<string>();

  function firstFreeZoom({ lat, lon }: SavedPlace): number {
    for (let zoom = ALL_ZOOM - 1; zoom >= FIRST_ZOOM; zoom--) {
      const side = CELL_DEGREES / 2 ** zoom;
      const cell = `${zoom} ${Math.floor(lon / side)} ${Math.floor(lat / side)}`;
      if (taken.has(cell)) {
        return zoom + 1;
      }
      taken.add(cell);
    }
    return FIRST_ZOOM;
  }

  const features = services.map((place, service) =>
    pointFeature(place, {
      service,
      kind: place.kind,
      name: place.name,
      fromZoom: firstFreeZoom(place),
    }),
  );
  return overlayOf('services', LAYERS, features);
}
