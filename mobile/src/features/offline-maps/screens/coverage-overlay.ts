import type { Bbox, Line } from '@sulear/core/geo';
import type { MapRegion } from '@sulear/core/offline-maps';
import { lineFeature, overlayOf } from '../../../components/map/overlays';
import { thinned, type Detail } from '../../../components/map/route-shapes';
import type { Overlay, OverlayLayer } from '../../../platform/map/types';
import { colors } from '../../../theme';
import type { RoadRange } from './use-coverage';

export const COVERAGE_COLORS = { covered: colors.onShell, uncovered: colors.muted } as const;

function roadLayer(id: string, kinds: string[], color: string, width: number): OverlayLayer {
  return {
    id: `coverage-${id}`,
    type: 'line',
    filter: ['in', ['get', 'kind'], ['literal', kinds]],
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': width },
  };
}

const LAYERS: OverlayLayer[] = [
  {
    id: 'coverage-off-route',
    type: 'line',
    filter: ['==', ['get', 'kind'], 'offRoute'],
    paint: { 'line-color': colors.onShellMuted, 'line-width': 1.5, 'line-dasharray': [3, 3] },
  },
  roadLayer('casing', ['covered', 'uncovered'], colors.shell, 8),
  roadLayer('uncovered', ['uncovered'], COVERAGE_COLORS.uncovered, 4),
  roadLayer('covered', ['covered'], COVERAGE_COLORS.covered, 4),
];

function outline([west, south, east, north]: Bbox): Line {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

export function coverageOverlay(
  ranges: RoadRange[],
  offRoute: MapRegion[],
  detail: Detail,
): Overlay {
  const features = [
    ...offRoute.map(({ bbox }) => lineFeature(outline(bbox), { kind: 'offRoute' })),
    ...ranges.map(({ line, covered }) =>
      lineFeature(thinned(line, detail), { kind: covered ? 'covered' : 'uncovered' }),
    ),
  ];
  return overlayOf('coverage', LAYERS, features);
}
