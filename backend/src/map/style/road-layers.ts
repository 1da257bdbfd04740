import type {
  ExpressionSpecification,
  LineLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { RECIPE } from '@sulear/core/offline-maps';
import { byZoom, COLORS, from, IS_LINE, isClass } from './tokens.ts';

interface LineStyle {
  id: string;
  filter: ExpressionSpecification;
  minzoom: number;
  color: string | ExpressionSpecification;
  widths: Record<number, number>;
  dashes?: number[];
}

const IS_UNPAVED: ExpressionSpecification = ['==', ['get', 'surface'], 'unpaved'];
const IS_RAMP: ExpressionSpecification = ['==', ['get', 'ramp'], 1];

/** Least important first, which is the order of drawing. */
const ROADS: LineStyle[] = [
  {
    id: 'service-road',
    filter: isClass('service', 'pedestrian'),
    minzoom: 13,
    color: COLORS.distantRoad,
    widths: { 13: 0.5, 16: 3, 19: 10 },
  },
  {
    id: 'street',
    filter: isClass('minor'),
    minzoom: 11,
    color: byZoom({ 11: COLORS.building, 13: COLORS.street }),
    widths: { 11: 0.5, 14: 1.8, 16: 6, 19: 20 },
  },
  {
    id: 'tertiary-road',
    filter: ['any', isClass('tertiary'), IS_RAMP],
    minzoom: 8,
    color: byZoom({ 9: COLORS.distantRoad, 14: COLORS.middleRoad }),
    widths: { 8: 0.6, 12: 1.1, 16: 7, 19: 22 },
  },
  {
    id: 'secondary-road',
    filter: ['all', isClass('secondary'), ['!', IS_RAMP]],
    minzoom: 6,
    color: byZoom({ 6: COLORS.distantRoad, 10: COLORS.middleRoad }),
    widths: { 6: 0.6, 12: 1.5, 16: 8, 19: 24 },
  },
  {
    id: 'primary-road',
    filter: ['all', isClass('primary'), ['!', IS_RAMP]],
    minzoom: 5,
    color: byZoom({ 5: COLORS.distantRoad, 8: COLORS.middleRoad, 13: COLORS.mainRoad }),
    widths: { 5: 0.7, 12: 1.9, 16: 9, 19: 26 },
  },
  {
    id: 'highway',
    filter: ['all', isClass('motorway', 'trunk'), ['!', IS_RAMP]],
    minzoom: 4,
    color: byZoom({ 4: COLORS.distantRoad, 7: COLORS.mainRoad }),
    widths: { 4: 0.6, 8: 1.4, 12: 2.5, 16: 10, 19: 30 },
  },
];

const OTHER_LINES: LineStyle[] = [
  {
    id: 'ferry',
    filter: isClass('ferry'),
    minzoom: 5,
    color: COLORS.ferry,
    widths: { 5: 0.8, 14: 1.8 },
    dashes: [3, 3],
  },
  {
    id: 'railway',
    filter: ['all', isClass('rail'), ['!', ['has', 'service']]],
    minzoom: 10,
    color: COLORS.rail,
    widths: { 10: 0.6, 16: 1.6 },
  },
  {
    id: 'path',
    filter: isClass('path'),
    minzoom: 14,
    color: COLORS.street,
    widths: { 14: 0.8, 18: 2 },
    dashes: [1, 2],
  },
  {
    id: 'track',
    filter: isClass('track'),
    minzoom: 11,
    color: COLORS.middleRoad,
    widths: { 11: 0.6, 16: 2 },
    dashes: [3, 2],
  },
];

function lineLayer({ color, widths, dashes, ...layer }: LineStyle): LineLayerSpecification {
  return {
    ...layer,
    type: 'line',
    ...from('transportation'),
    filter: ['all', IS_LINE, layer.filter],
    layout: { 'line-cap': dashes ? 'butt' : 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': byZoom(widths),
      'line-opacity': ['match', ['get', 'brunnel'], 'tunnel', 0.45, 1],
      ...(dashes && { 'line-dasharray': dashes }),
    },
  };
}

function bySurface(road: LineStyle): LineStyle[] {
  return [
    {
      ...road,
      id: `${road.id}-unpaved`,
      filter: ['all', road.filter, IS_UNPAVED],
      dashes: [3, 1.5],
    },
    { ...road, filter: ['all', road.filter, ['!', IS_UNPAVED]] },
  ];
}

/**
 * MapLibre draws an enlarged tile only with the layers of its own zoom. Cut here, the overview's
 * coarse roads are left out when it is enlarged, and do not double the saved roads.
 */
function cutAtOverview(layer: LineLayerSpecification): LineLayerSpecification[] {
  const zoom = RECIPE.overview.maxZoom + 1;
  return layer.minzoom! < zoom
    ? [
        { ...layer, id: `${layer.id}-overview`, maxzoom: zoom },
        { ...layer, minzoom: zoom },
      ]
    : [layer];
}

const RUNWAY: LineLayerSpecification = {
  id: 'runway',
  type: 'line',
  ...from('aeroway'),
  filter: ['all', IS_LINE, isClass('runway')],
  paint: { 'line-color': COLORS.rail, 'line-width': byZoom({ 10: 1.5, 16: 30 }) },
};

export function roadLayers(hasSavedRoads: boolean): LineLayerSpecification[] {
  const roads = ROADS.flatMap(bySurface).map(lineLayer);
  return [
    RUNWAY,
    ...OTHER_LINES.map(lineLayer),
    ...(hasSavedRoads ? roads.flatMap(cutAtOverview) : roads),
  ];
}
