import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

export const SOURCE = 'openmaptiles';

/** Greys only, bar a hint on parks and ice: white and hue are left to the route and its pins. */
export const COLORS = {
  land: '#212121',
  town: '#272727',
  wood: '#1F2320',
  park: '#1E2822',
  parkEdge: '#2F4036',
  ice: '#30363B',
  sand: '#282725',
  sunlit: '#6A6A6A',
  shadow: '#000000',
  water: '#000000',
  river: '#0B0B0B',
  building: '#2F2F2F',
  buildingEdge: '#383838',
  countryBorder: '#8C8C8C',
  stateBorder: '#4D4D4D',
  distantRoad: '#3D3D3D',
  mainRoad: '#707070',
  middleRoad: '#595959',
  street: '#454545',
  rail: '#3B3B3B',
  ferry: '#4F5F6E',
  strongLabel: '#C7C7C7',
  label: '#9E9E9E',
  faintLabel: '#8F8F8F',
  waterLabel: '#7E8F9F',
  parkLabel: '#86A090',
  halo: '#1A1A1A',
} as const;

/** The glyphs are Latin, so a Latin spelling goes before the local one. */
export const NAME: ExpressionSpecification = [
  'coalesce',
  ['get', 'name:pt'],
  ['get', 'name:latin'],
  ['get', 'name'],
  '',
];

export const IS_POINT = isGeometry('Point');
export const IS_LINE = isGeometry('LineString');
export const IS_AREA = isGeometry('Polygon');

function isGeometry(type: string): ExpressionSpecification {
  return ['match', ['geometry-type'], [type, `Multi${type}`], true, false];
}

export function from(layer: string): { source: string; 'source-layer': string } {
  return { source: SOURCE, 'source-layer': layer };
}

export function isClass(...classes: string[]): ExpressionSpecification {
  return ['match', ['get', 'class'], classes, true, false];
}

/** A value that eases between those given at whole zooms. */
export function byZoom(stops: Record<number, number | string>): ExpressionSpecification {
  const pairs = Object.entries(stops).flatMap(([zoom, value]) => [Number(zoom), value]);
  return ['interpolate', ['exponential', 1.3], ['zoom'], ...pairs] as ExpressionSpecification;
}
