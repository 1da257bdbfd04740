import type {
  ExpressionSpecification,
  FillLayerSpecification,
  HillshadeLayerSpecification,
  LayerSpecification,
  LineLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { byZoom, COLORS, from, IS_AREA, isClass } from './tokens.ts';

const IS_SEASONAL: ExpressionSpecification = ['==', ['get', 'intermittent'], 1];
const IS_ON_LAND: ExpressionSpecification = ['!=', ['get', 'maritime'], 1];
const IS_IN_THE_OPEN: ExpressionSpecification = ['!=', ['get', 'brunnel'], 'tunnel'];

function area(
  id: keyof typeof COLORS,
  layer: string,
  filter: ExpressionSpecification,
): FillLayerSpecification {
  return { id, type: 'fill', ...from(layer), filter, paint: { 'fill-color': COLORS[id] } };
}

export const LAND_LAYERS: LayerSpecification[] = [
  { id: 'land', type: 'background', paint: { 'background-color': COLORS.land } },
  area('wood', 'landcover', isClass('wood')),
  {
    ...area('park', 'park', IS_AREA),
    paint: { 'fill-color': COLORS.park, 'fill-opacity': byZoom({ 5: 0, 7: 0.8 }) },
  },
  area('town', 'landuse', isClass('residential', 'commercial', 'retail', 'industrial')),
  {
    ...area('park', 'landcover', ['match', ['get', 'subclass'], ['park', 'garden'], true, false]),
    id: 'town-park',
  },
  area('sand', 'landcover', isClass('sand')),
  area('ice', 'landcover', isClass('ice')),
];

/** Over woods and ice, which would hide it. Close up its pixels are only smudges, so it fades. */
export const RELIEF_LAYER: HillshadeLayerSpecification = {
  id: 'relief',
  type: 'hillshade',
  source: 'terrain',
  maxzoom: 14,
  paint: {
    'hillshade-highlight-color': COLORS.sunlit,
    'hillshade-shadow-color': COLORS.shadow,
    'hillshade-exaggeration': byZoom({ 10: 0.5, 14: 0 }),
  },
};

export const GROUND_LAYERS: LayerSpecification[] = [
  {
    id: 'park-edge',
    type: 'line',
    ...from('park'),
    minzoom: 9,
    filter: IS_AREA,
    paint: { 'line-color': COLORS.parkEdge, 'line-width': byZoom({ 9: 0.5, 14: 1.2 }) },
  },
  {
    id: 'stream',
    type: 'line',
    ...from('waterway'),
    minzoom: 12,
    filter: ['all', isClass('stream', 'canal'), IS_IN_THE_OPEN],
    paint: { 'line-color': COLORS.river, 'line-width': byZoom({ 12: 0.5, 16: 2 }) },
  },
  {
    id: 'river',
    type: 'line',
    ...from('waterway'),
    filter: ['all', isClass('river'), IS_IN_THE_OPEN],
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': COLORS.river, 'line-width': byZoom({ 3: 0.6, 10: 1.4, 16: 5 }) },
  },
  // Salt flats and dry lakes can be driven on, so they must not read as open water.
  { ...area('sand', 'water', IS_SEASONAL), id: 'seasonal-water' },
  area('water', 'water', ['all', ['!', isClass('ocean')], ['!', IS_SEASONAL], IS_IN_THE_OPEN]),
  {
    ...area('building', 'building', IS_AREA),
    minzoom: 13,
    paint: {
      'fill-color': COLORS.building,
      'fill-outline-color': byZoom({ 14: COLORS.building, 16: COLORS.buildingEdge }),
      'fill-opacity': byZoom({ 13: 0, 14: 1 }),
    },
  },
];

/** From here roads have the grey of a border, which then needs dashes to stand apart. */
const DASHED_BORDER_ZOOM = 6;

const COUNTRY_BORDER: Omit<LineLayerSpecification, 'id'> = {
  type: 'line',
  ...from('boundary'),
  filter: ['all', ['==', ['get', 'admin_level'], 2], IS_ON_LAND],
  layout: { 'line-join': 'round' },
};

export const BORDER_LAYERS: LayerSpecification[] = [
  {
    id: 'state-border',
    type: 'line',
    ...from('boundary'),
    minzoom: 3,
    filter: ['all', ['match', ['get', 'admin_level'], [3, 4], true, false], IS_ON_LAND],
    paint: {
      'line-color': COLORS.stateBorder,
      'line-width': byZoom({ 3: 0.6, 12: 1.4 }),
      'line-dasharray': [4, 3],
    },
  },
  {
    ...COUNTRY_BORDER,
    id: 'distant-country-border',
    maxzoom: DASHED_BORDER_ZOOM,
    paint: {
      'line-color': byZoom({ 0: COLORS.stateBorder, 5: COLORS.countryBorder }),
      'line-width': byZoom({ 0: 0.6, 5: 1 }),
    },
  },
  {
    ...COUNTRY_BORDER,
    id: 'country-border-band',
    minzoom: 4,
    paint: {
      'line-color': COLORS.countryBorder,
      'line-opacity': byZoom({ 4: 0, 6: 0.14 }),
      'line-width': byZoom({ 4: 5, 14: 14 }),
    },
  },
  {
    ...COUNTRY_BORDER,
    id: 'country-border',
    minzoom: DASHED_BORDER_ZOOM,
    paint: {
      'line-color': COLORS.countryBorder,
      'line-width': 1.2,
      'line-dasharray': [5, 2, 1, 2],
    },
  },
  // Over the borders, since not every file marks those at sea.
  { ...area('water', 'water', isClass('ocean')), id: 'sea' },
];
