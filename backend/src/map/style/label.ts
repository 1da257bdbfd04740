import type {
  ExpressionSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { MAP_FONTS } from '@sulear/core/contract';
import { COLORS, from, NAME } from './tokens.ts';

export type LabelLayout = SymbolLayerSpecification['layout'];

export interface Label {
  id: string;
  layer: string;
  filter: ExpressionSpecification;
  minzoom: number;
  maxzoom?: number;
  color?: string | ExpressionSpecification;
  halo?: string;
  layout?: LabelLayout;
}

export const BOLD: LabelLayout = { 'text-font': [MAP_FONTS.bold] };

/** Tiles rank features from 1, the most important. */
export const RANK: ExpressionSpecification = ['coalesce', ['get', 'rank'], 10];

export function label({
  layer,
  color = COLORS.label,
  halo = COLORS.halo,
  layout,
  ...rest
}: Label): SymbolLayerSpecification {
  return {
    ...rest,
    type: 'symbol',
    ...from(layer),
    layout: {
      'text-field': NAME,
      'text-font': [MAP_FONTS.regular],
      'text-size': 12,
      'text-max-width': 8,
      ...layout,
    },
    paint: { 'text-color': color, 'text-halo-color': halo, 'text-halo-width': 1.4 },
  };
}
