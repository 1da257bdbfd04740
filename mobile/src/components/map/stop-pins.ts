import { MAP_FONTS } from '@sulear/core/contract';
import { bboxOf, toLonLat, type Bbox, type LonLat } from '@sulear/core/geo';
import type { PlannedStop } from '@sulear/core/itinerary';
import Supercluster from 'supercluster';
import type { Overlay, OverlayLayer } from '../../platform/map/types';
import { colors } from '../../theme';

const DISCS: OverlayLayer[] = [
  {
    id: 'pin-disc',
    type: 'circle',
    paint: {
      'circle-radius': ['case', ['has', 'cluster'], 16, 11],
      'circle-color': ['case', ['has', 'cluster'], colors.shell, colors.onShell],
      'circle-stroke-color': ['case', ['has', 'cluster'], colors.onShell, colors.shell],
      'circle-stroke-width': 2,
    },
  },
];

const LABELS: OverlayLayer[] = [
  {
    id: 'pin-name',
    type: 'symbol',
    filter: ['!', ['has', 'cluster']],
    layout: {
      'text-field': ['get', 'name'],
      'text-font': [MAP_FONTS.bold],
      'text-size': 12,
      'text-variable-anchor': ['left', 'right', 'top', 'bottom'],
      'text-radial-offset': 1.45,
      'text-justify': 'auto',
    },
    paint: {
      'text-color': colors.onShell,
      'text-halo-color': colors.shell,
      'text-halo-width': 1.5,
    },
  },
  {
    id: 'pin-number',
    type: 'symbol',
    layout: {
      'text-field': ['to-string', ['coalesce', ['get', 'point_count'], ['get', 'number']]],
      'text-font': [MAP_FONTS.bold],
      'text-size': 12,
      // Where a trip comes back to a place, the first visit's number shows.
      'symbol-sort-key': ['coalesce', ['get', 'number'], 0],
    },
    paint: { 'text-color': ['case', ['has', 'cluster'], colors.onShell, colors.shell] },
  },
];

const WORLD: Bbox = [-180, -90, 180, 90];

/** A trip's numbered pins, grouped wherever they would cover each other. */
export class StopPins {
  private readonly clusters = new Supercluster({ radius: 24, maxZoom: 11 });

  constructor(stops: PlannedStop[]) {
    this.clusters.load(
      stops.map(({ stop, index }) => ({
        type: 'Feature',
        properties: { stopId: stop.id, number: index + 1, name: stop.name },
        geometry: { type: 'Point', coordinates: toLonLat(stop) },
      })),
    );
  }

  /** Two overlays, because a source draws nothing while it waits for glyphs. */
  overlaysAt(zoom: number): Overlay[] {
    const data = {
      type: 'FeatureCollection' as const,
      features: this.clusters.getClusters(WORLD, zoom),
    };
    return [
      { id: 'pin-discs', data, layers: DISCS },
      { id: 'pin-labels', data, layers: LABELS },
    ];
  }

  boundsOfCluster(clusterId: number): Bbox | null {
    return bboxOf(
      this.clusters.getLeaves(clusterId, Infinity).map(leaf => leaf.geometry.coordinates as LonLat),
    );
  }
}
