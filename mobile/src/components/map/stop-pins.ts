import { MAP_FONTS } from '@sulear/core/contract';
import { bboxOf, type Bbox, type LonLat } from '@sulear/core/geo';
import type { PlannedStop } from '@sulear/core/itinerary';
import { isSameList } from '@sulear/core/lists';
import type { Stop } from '@sulear/core/records';
import type { Feature } from 'geojson';
import Supercluster from 'supercluster';
import type { MapView, Overlay, OverlayLayer } from '../../platform/map/types';
import { colors } from '../../theme';
import { WORLD_WIDTH } from './camera';
import { nameLayer, overlayOf, pointFeature } from './overlays';

const DISCS: OverlayLayer[] = [
  {
    id: 'pin-disc',
    type: 'circle',
    paint: {
      'circle-radius': ['case', ['has', 'cluster'], 12, 11],
      'circle-color': [
        'case',
        ['has', 'cluster'],
        colors.shell,
        ['get', 'reached'],
        colors.onShellMuted,
        colors.onShell,
      ],
      'circle-stroke-color': ['case', ['has', 'cluster'], colors.onShell, colors.shell],
      'circle-stroke-width': 2,
    },
  },
];

/** By the edge of the screen that a pin is near: its name never runs towards it. */
const NAME_ANCHORS = {
  west: ['left', 'top-left', 'bottom-left'],
  east: ['right', 'top-right', 'bottom-right'],
  neither: ['left', 'right', 'top', 'bottom'],
} as const;
type Edge = keyof typeof NAME_ANCHORS;

const NAME_ROOM = 120;

/** Null off the screen, where half a name would show. */
function edgeNear(
  lon: number,
  { zoom, bounds: [west, , east] }: MapView,
  coveredRight: number,
): Edge | null {
  const degreesPerPoint = 360 / (WORLD_WIDTH * 2 ** zoom);
  const roomLeft = (lon - west) / degreesPerPoint;
  const roomRight = (east - lon) / degreesPerPoint - coveredRight;
  if (lon < west || lon > east) {
    return null;
  }
  if (Math.min(roomLeft, roomRight) >= NAME_ROOM) {
    return 'neither';
  }
  return roomLeft < roomRight ? 'west' : 'east';
}

function namesNear(edge: Edge): OverlayLayer {
  const names = nameLayer(`pin-name-${edge}`, 'onShell', {
    'text-max-width': 7,
    'text-variable-anchor': [...NAME_ANCHORS[edge]],
    'text-radial-offset': 1.45,
    'text-justify': 'auto',
    'symbol-sort-key': ['get', 'rank'],
  });
  return { ...names, filter: ['==', ['get', 'edge'], edge] };
}

const LABELS: OverlayLayer[] = [
  namesNear('west'),
  namesNear('east'),
  namesNear('neither'),
  {
    id: 'pin-number',
    type: 'symbol',
    layout: {
      'text-field': ['to-string', ['get', 'number']],
      'text-font': [MAP_FONTS.bold],
      'text-size': 12,
      'symbol-sort-key': ['get', 'number'],
    },
    paint: { 'text-color': ['case', ['has', 'cluster'], colors.onShell, colors.shell] },
  },
];

const LAYERS = [...DISCS, ...LABELS];

export const WORLD: Bbox = [-180, -90, 180, 90];

/** A place that the trip comes back to has one pin, that of the next visit. */
function oneVisitEach(stops: PlannedStop[]): PlannedStop[] {
  const visits = new Map<string, PlannedStop>();
  for (const planned of stops) {
    const place = `${planned.stop.lat} ${planned.stop.lon}`;
    if (visits.get(place)?.reached !== false) {
      visits.set(place, planned);
    }
  }
  return [...visits.values()];
}

/** The trip's two ends count for more than a stop for one night, and less than a stay. */
const END_AS_NIGHTS = 1.5;

/** Named before unnamed, then by the length of the stay. */
function mainFirst(stops: PlannedStop[]): PlannedStop[] {
  const weigh = (planned: PlannedStop): number => {
    const isEnd = planned === stops[0] || planned === stops.at(-1);
    return planned.stop.name ? Math.max(planned.nights, isEnd ? END_AS_NIGHTS : 0) : -1;
  };
  return oneVisitEach(stops).sort((a, b) => weigh(b) - weigh(a) || a.index - b.index);
}

/** About three lines, which the low map on Home has room for. */
const LONGEST_LABEL = 24;

function labelOf(name: string): string {
  const letters = Array.from(name);
  return letters.length > LONGEST_LABEL
    ? `${letters
        .slice(0, LONGEST_LABEL - 1)
        .join('')
        .trim()}…`
    : name;
}

/** The pin among a tap's features, whatever lies over it. */
export function pinAt(features: Feature[]): { stopId?: string; cluster_id?: number } {
  return features.find(({ properties }) => properties?.stopId)?.properties ?? {};
}

let last: { stops: Stop[]; clusters: Supercluster } | undefined;

/** The last are kept, since a new road or a second map of the trip has the same stops. */
function clustersOf(stops: Stop[]): Supercluster {
  if (!last || !isSameList(last.stops, stops)) {
    const clusters = new Supercluster({
      radius: 24,
      maxZoom: 11,
      reduce: (cluster, { rank }) => {
        cluster.rank = Math.min(cluster.rank, rank);
      },
    }).load(stops.map((stop, rank) => pointFeature(stop, { rank })));
    last = { stops, clusters };
  }
  return last.clusters;
}

/** A trip's numbered pins. Those that would cover each other show as the main one of them. */
export class StopPins {
  private readonly ranked: PlannedStop[];
  private readonly clusters: Supercluster;

  constructor(stops: PlannedStop[]) {
    this.ranked = mainFirst(stops);
    this.clusters = clustersOf(this.ranked.map(({ stop }) => stop));
  }

  overlayIn(view: MapView, coveredRight: number): Overlay {
    const pins = this.clusters.getClusters(WORLD, Math.floor(view.zoom)).map(({ properties }) => {
      const { stop, index, reached } = this.ranked[properties.rank]!;
      const name = labelOf(stop.name);
      return pointFeature(stop, {
        ...properties,
        stopId: stop.id,
        number: index + 1,
        name: properties.cluster ? `${name}\u00a0+${properties.point_count - 1}` : name,
        reached,
        edge: edgeNear(stop.lon, view, coveredRight),
      });
    });
    return overlayOf('pins', LAYERS, pins);
  }

  boundsOfCluster(clusterId: number): Bbox | null {
    return bboxOf(
      this.clusters.getLeaves(clusterId, Infinity).map(leaf => leaf.geometry.coordinates as LonLat),
    );
  }
}
