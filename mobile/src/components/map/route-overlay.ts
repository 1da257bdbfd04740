import type { Overlay, OverlayLayer } from '../../platform/map/types';
import { colors } from '../../theme';
import { lineFeature, overlayOf } from './overlays';
import { thinned, type Detail, type Stroke } from './route-shapes';

const ROUND = { 'line-cap': 'round', 'line-join': 'round' } as const;

const LAYERS: OverlayLayer[] = [
  {
    id: 'route-casing',
    type: 'line',
    filter: ['==', ['get', 'look'], 'road'],
    layout: ROUND,
    paint: { 'line-color': colors.shell, 'line-width': 7 },
  },
  {
    id: 'route-road',
    type: 'line',
    filter: ['==', ['get', 'look'], 'road'],
    layout: ROUND,
    paint: { 'line-color': colors.onShell, 'line-width': 3.5 },
  },
  {
    id: 'route-gravel',
    type: 'line',
    filter: ['==', ['get', 'look'], 'gravel'],
    layout: ROUND,
    paint: { 'line-color': colors.warningOnShell, 'line-width': 5 },
  },
  // Hollow, as on a paper map, so that colour is not all that tells it from asphalt.
  {
    id: 'route-gravel-core',
    type: 'line',
    filter: ['==', ['get', 'look'], 'gravel'],
    layout: ROUND,
    paint: { 'line-color': colors.shell, 'line-width': 1.75 },
  },
  {
    id: 'route-ferry',
    type: 'line',
    filter: ['==', ['get', 'look'], 'ferry'],
    layout: ROUND,
    paint: { 'line-color': colors.onShell, 'line-width': 3.5, 'line-dasharray': [0.01, 2] },
  },
  {
    id: 'route-approximate',
    type: 'line',
    filter: ['==', ['get', 'look'], 'approximate'],
    paint: { 'line-color': colors.warningOnShell, 'line-width': 3, 'line-dasharray': [2, 1.5] },
  },
];

export function routeOverlay(strokes: Stroke[], detail: Detail): Overlay {
  const features = strokes.map(({ look, line }) => lineFeature(thinned(line, detail), { look }));
  return overlayOf('route', LAYERS, features);
}
