import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import { BOLD, label, RANK, type LabelLayout } from './label.ts';
import { byZoom, COLORS, IS_POINT, isClass, NAME } from './tokens.ts';

const IS_NAMED: ExpressionSpecification = ['!=', NAME, ''];

const ALONG_LINE: LabelLayout = { 'symbol-placement': 'line', 'text-max-angle': 30 };

/** A road with several numbers lists them with semicolons; the first is its own. */
const REF_LIST: ExpressionSpecification = ['concat', ['get', 'ref'], ';'];
const FIRST_REF_LENGTH: ExpressionSpecification = ['index-of', ';', REF_LIST];
const HAS_NUMBER: ExpressionSpecification = [
  'all',
  ['>', FIRST_REF_LENGTH, 0],
  ['<=', FIRST_REF_LENGTH, 9],
];

const SHIELD: LabelLayout = {
  ...BOLD,
  'symbol-placement': 'line',
  'symbol-spacing': 320,
  'text-field': ['slice', REF_LIST, 0, FIRST_REF_LENGTH],
  'text-rotation-alignment': 'viewport',
  // A shield stands upright, so even hairpins can carry one.
  'text-max-angle': 360,
  'text-padding': 26,
  'icon-image': 'shield',
  'icon-rotation-alignment': 'viewport',
  'icon-text-fit': 'both',
};

/** A mark on the spot, with the name and the height under it. */
function summit(mark: string): LabelLayout {
  const height: ExpressionSpecification = [
    'case',
    ['has', 'ele'],
    ['concat', '\n', ['get', 'ele'], ' m'],
    '',
  ];
  return {
    'text-field': ['concat', mark, '\n', NAME, height],
    'text-anchor': 'top',
    'text-offset': [0, -0.6],
    'text-max-width': 14,
    'text-padding': byZoom({ 8: 44, 13: 16 }),
    'symbol-sort-key': ['-', ['to-number', ['get', 'ele'], 0]],
  };
}

/** Where labels collide, the later layer wins. */
export const FEATURE_LABELS = [
  label({
    id: 'river-name',
    layer: 'waterway',
    filter: isClass('river'),
    minzoom: 11,
    color: COLORS.waterLabel,
    layout: { ...ALONG_LINE, 'symbol-spacing': 450, 'text-letter-spacing': 0.05 },
  }),
  label({
    id: 'lake-name',
    layer: 'water_name',
    filter: ['all', IS_POINT, ['!', isClass('ocean', 'sea')]],
    minzoom: 6,
    color: COLORS.waterLabel,
    halo: COLORS.water,
  }),
  label({
    id: 'sea-name',
    layer: 'water_name',
    filter: ['all', IS_POINT, ['step', ['zoom'], isClass('ocean'), 3, isClass('ocean', 'sea')]],
    minzoom: 1,
    color: COLORS.waterLabel,
    halo: COLORS.water,
    layout: { 'text-letter-spacing': 0.15, 'text-max-width': 6 },
  }),
  label({
    id: 'roadside-help',
    layer: 'poi',
    filter: isClass('fuel', 'campsite', 'lodging', 'hospital', 'police', 'car', 'grocery'),
    minzoom: 15,
    color: COLORS.faintLabel,
    layout: {
      'text-field': ['case', IS_NAMED, ['concat', '•\n', NAME], ''],
      'text-anchor': 'top',
      'text-offset': [0, -0.6],
      'text-padding': 18,
      'symbol-sort-key': RANK,
    },
  }),
  label({
    id: 'street-name',
    layer: 'transportation_name',
    filter: isClass('minor', 'track', 'pedestrian', 'ferry'),
    minzoom: 14,
    layout: ALONG_LINE,
  }),
  label({
    id: 'road-name',
    layer: 'transportation_name',
    filter: isClass('motorway', 'trunk', 'primary', 'secondary', 'tertiary'),
    minzoom: 13,
    color: COLORS.strongLabel,
    layout: { ...ALONG_LINE, 'text-size': byZoom({ 14: 12, 17: 14 }), 'text-padding': 6 },
  }),
  label({
    id: 'peak',
    layer: 'mountain_peak',
    filter: [
      'all',
      IS_POINT,
      IS_NAMED,
      isClass('peak', 'volcano'),
      ['<=', RANK, ['step', ['zoom'], 1, 11, 3, 13, 99]],
    ],
    minzoom: 8,
    color: COLORS.faintLabel,
    layout: summit('▲'),
  }),
  label({
    id: 'park-name',
    layer: 'park',
    filter: [
      'all',
      IS_POINT,
      ['step', ['zoom'], isClass('national_park', 'parque_nacional'), 9, true],
    ],
    minzoom: 7,
    color: COLORS.parkLabel,
    layout: { 'text-padding': 20, 'symbol-sort-key': RANK },
  }),
  label({
    id: 'side-road-number',
    layer: 'transportation_name',
    filter: [
      'all',
      HAS_NUMBER,
      ['step', ['zoom'], isClass('primary'), 11, isClass('primary', 'secondary', 'tertiary')],
    ],
    minzoom: 8,
    layout: SHIELD,
  }),
  label({
    id: 'highway-number',
    layer: 'transportation_name',
    filter: ['all', HAS_NUMBER, isClass('motorway', 'trunk')],
    minzoom: 7,
    color: COLORS.strongLabel,
    layout: SHIELD,
  }),
  label({
    id: 'pass',
    layer: 'mountain_peak',
    filter: ['all', IS_POINT, IS_NAMED, isClass('saddle')],
    minzoom: 7,
    layout: { ...summit(')('), 'text-padding': 12 },
  }),
];
