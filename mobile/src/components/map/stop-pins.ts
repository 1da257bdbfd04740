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

/** A name goes to the right of its pin, unless the screen's edge is near on that side. */
function nameLayer(farEast: boolean): OverlayLayer {
  return {
    id: farEast ? 'pin-name-east' : 'pin-name',
    type: 'symbol',
    filter: ['==', ['get', 'farEast'], farEast],
    layout: {
      'text-field': ['get', 'name'],
      'text-font': [MAP_FONTS.bold],
      'text-size': 12,
      'text-max-width': 7,
      'text-variable-anchor': farEast
        ? ['top', 'bottom', 'right']
        : ['left', 'right', 'top', 'bottom'],
      'text-radial-offset': 1.45,
      'text-justify': 'auto',
    },
    paint: { 'text-color': colors.onShell, 'text-halo-color': colors.shell, 'text-halo-width': 2 },
  };
}

const LABELS: OverlayLayer[] = [
  nameLayer(false),
  nameLayer(true),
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
    const [west, south, east, north] = bboxOf(stops.map(({ stop }) => toLonLat(stop))) ?? WORLD;
    const lastQuarter = (west + east) / 2 + Math.max(east - west, north - south) / 4;
    this.clusters.load(
      stops.map(({ stop, index }) => ({
        type: 'Feature',
        properties: {
          stopId: stop.id,
          number: index + 1,
          name: stop.name,
          farEast: stop.lon > lastQuarter,
        },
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
