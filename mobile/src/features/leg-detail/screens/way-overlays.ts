import type { Feature } from 'geojson';
import { lineFeature, nameLayer, overlayOf, pointFeature } from '../../../components/map/overlays';
import type { Overlay, OverlayLayer } from '../../../platform/map/types';
import { colors } from '../../../theme';
import type { WayChoice } from './use-way-choices';

const LINES: OverlayLayer[] = [
  {
    id: 'way-line',
    type: 'line',
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': colors.outline, 'line-width': 3 },
  },
];

const NAMES: OverlayLayer[] = [
  nameLayer('way-name', 'onShellMuted', {
    'text-variable-anchor': ['top', 'bottom', 'right', 'left'],
    'text-radial-offset': 0.6,
    // A name with no room around it waits for a closer zoom, since the cards name every way.
    'text-padding': 8,
  }),
];

export function wayLines(choices: WayChoice[]): Overlay {
  const lines = choices.map(({ leg, index }) =>
    lineFeature(leg.course.measured().line, { way: index }),
  );
  return overlayOf('way-lines', LINES, lines);
}

export function wayNames(choices: WayChoice[]): Overlay {
  const names = choices.flatMap(({ namedAt, name, index }) =>
    namedAt ? [pointFeature(namedAt, { way: index, name })] : [],
  );
  return overlayOf('way-names', NAMES, names);
}

/** The index of the way under a tap, or -1. Where the route or a pin covers it, it is not meant. */
export function wayAt([topmost]: Feature[]): number {
  return topmost?.properties?.way ?? -1;
}
