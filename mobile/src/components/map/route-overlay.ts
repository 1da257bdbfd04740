import type { Overlay, OverlayLayer } from '../../platform/map/types';
import { colors } from '../../theme';
import { overlayOf } from './overlays';
import { drawnLine, type Detail, type DrawnRoute } from './route-shapes';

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

export function routeOverlay({ legs }: DrawnRoute, detail: Detail): Overlay {
  const features = legs.flatMap(leg =>
    leg.parts.map(part => ({
      type: 'Feature' as const,
      properties: { look: leg.approximate ? 'approximate' : part.ferry ? 'ferry' : 'road' },
      geometry: { type: 'LineString' as const, coordinates: drawnLine(part, detail) },
    })),
  );
  return overlayOf('route', LAYERS, features);
}
