import { MAP_FONTS } from '@sulear/core/contract';
import type { RoadLine, SavedPlace } from '@sulear/core/routing';
import { lineFeature, overlayOf, pointFeature } from '../../../components/map/overlays';
import type { Overlay, OverlayLayer } from '../../../platform/map/types';
import { colors } from '../../../theme';

type LinePaint = Extract<OverlayLayer, { type: 'line' }>['paint'];

const ROAD: LinePaint = {
  'line-color': colors.mapRoad,
  'line-width': [
    'interpolate',
    ['linear'],
    ['zoom'],
    6,
    0.8,
    12,
    ['-', 3, ['*', 0.75, ['get', 'rank']]],
  ],
};

const LAYERS: OverlayLayer[] = [
  { id: 'saved-road', type: 'line', filter: ['==', ['get', 'gravel'], false], paint: ROAD },
  {
    id: 'saved-gravel',
    type: 'line',
    filter: ['==', ['get', 'gravel'], true],
    paint: { ...ROAD, 'line-dasharray': [3, 2] },
  },
  {
    id: 'saved-town',
    type: 'symbol',
    filter: ['has', 'name'],
    layout: {
      'text-field': ['get', 'name'],
      'text-font': [MAP_FONTS.regular],
      'text-size': ['match', ['get', 'kind'], 'village', 12, 14],
      'symbol-sort-key': ['-', 0, ['get', 'population']],
    },
    paint: {
      'text-color': colors.onShellMuted,
      'text-halo-color': colors.shellRaised,
      'text-halo-width': 1.5,
    },
  },
];

export function savedRoadsOverlay(roads: RoadLine[], towns: SavedPlace[]): Overlay {
  return overlayOf('saved-roads', LAYERS, [
    ...roads.map(({ line, rank, surface }) =>
      lineFeature(line, { rank, gravel: surface === 'unpaved' }),
    ),
    ...towns.map(town =>
      pointFeature(town, { name: town.name, kind: town.kind, population: town.population }),
    ),
  ]);
}
