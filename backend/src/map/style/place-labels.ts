import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import { BOLD, label, RANK, type Label, type LabelLayout } from './label.ts';
import { byZoom, COLORS, isClass } from './tokens.ts';

/** From this zoom a town's own streets show where it is, and its dot goes. */
const STREETS_ZOOM = 10;

const CAPITALS: LabelLayout = {
  'text-transform': 'uppercase',
  'text-letter-spacing': 0.12,
  'symbol-sort-key': RANK,
};

const IS_MAJOR: ExpressionSpecification = ['any', ['==', ['get', 'capital'], 2], ['<=', RANK, 2]];

function settlement(sizes: Record<number, number>): LabelLayout {
  return {
    'text-size': byZoom(sizes),
    'text-padding': 8,
    'text-anchor': ['step', ['zoom'], 'bottom', STREETS_ZOOM, 'center'],
    'text-offset': [0, -0.35],
    'icon-image': ['step', ['zoom'], 'dot', STREETS_ZOOM, ''],
    'symbol-sort-key': RANK,
  };
}

const PLACES: Omit<Label, 'layer'>[] = [
  {
    id: 'neighbourhood',
    filter: isClass('neighbourhood', 'quarter', 'isolated_dwelling', 'locality'),
    minzoom: 14,
    color: COLORS.faintLabel,
    layout: { 'text-padding': 40 },
  },
  {
    id: 'suburb',
    filter: isClass('suburb'),
    minzoom: 12,
    maxzoom: 16,
    color: COLORS.faintLabel,
    layout: { ...CAPITALS, 'text-padding': 20 },
  },
  { id: 'hamlet', filter: isClass('hamlet'), minzoom: 10, layout: settlement({ 12: 12, 15: 14 }) },
  {
    id: 'village',
    filter: isClass('village'),
    minzoom: 8,
    layout: { ...settlement({ 10: 12, 15: 16 }), 'text-padding': 14 },
  },
  {
    id: 'state',
    filter: isClass('state', 'province'),
    minzoom: 5,
    maxzoom: 8,
    color: COLORS.faintLabel,
    layout: CAPITALS,
  },
  {
    id: 'town-name',
    filter: isClass('town'),
    minzoom: 6,
    maxzoom: 16,
    color: byZoom({ 9: COLORS.label, 12: COLORS.strongLabel }),
    layout: { ...settlement({ 7: 12, 14: 17 }), 'text-padding': 14 },
  },
  {
    id: 'city',
    filter: ['all', isClass('city'), ['!', IS_MAJOR], ['<=', RANK, ['step', ['zoom'], 3, 4, 99]]],
    minzoom: 3,
    maxzoom: 14,
    color: byZoom({ 5: COLORS.label, 7: COLORS.strongLabel }),
    layout: settlement({ 5: 12, 8: 14, 13: 19 }),
  },
  {
    id: 'major-city',
    filter: ['all', isClass('city'), IS_MAJOR],
    minzoom: 3,
    maxzoom: 14,
    color: byZoom({ 3: COLORS.label, 6: COLORS.strongLabel }),
    layout: { ...settlement({ 3: 12, 8: 16, 13: 22 }), ...BOLD },
  },
  {
    id: 'country',
    filter: isClass('country'),
    minzoom: 1,
    maxzoom: 7,
    layout: {
      ...CAPITALS,
      ...BOLD,
      'text-size': byZoom({ 2: 12, 6: 16 }),
      'text-padding': byZoom({ 1: 12, 2: 2 }),
    },
  },
];

/** Where labels collide, the later layer wins. */
export const PLACE_LABELS = PLACES.map(place => label({ ...place, layer: 'place' }));
