import { pointOnCourse, type FuelGap } from '@sulear/core/itinerary';
import { namedDots } from '../../../components/map/named-dots';
import { lineFeature, overlayOf } from '../../../components/map/overlays';
import { strokesOf } from '../../../components/map/route-shapes';
import type { Overlay, OverlayLayer } from '../../../platform/map/types';
import { colors } from '../../../theme';
import { stationName } from '../fuel';

/** There the stop's own pin names the place. */
const AT_STOP_KM = 5;

const BAND: OverlayLayer[] = [
  {
    id: 'fuel-gap-band',
    type: 'line',
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': colors.warning, 'line-width': 13 },
  },
];

/** It goes under the route, which keeps its own look. */
export function gapBands(gaps: FuelGap[]): Overlay {
  const strokes = gaps.flatMap(({ slices }) => strokesOf({ slices }));
  return overlayOf(
    'fuel-gaps',
    BAND,
    strokes.map(({ line }) => lineFeature(line, {})),
  );
}

export function gapEnds(gaps: FuelGap[]): Overlay {
  const ends = gaps.flatMap(({ from, to }) => [from, to]).filter(end => end !== null);
  const dots = ends.map(({ leg: { course }, atKm, ...names }) => {
    const isAtStop = Math.min(atKm, course.lengthKm - atKm) < AT_STOP_KM;
    return {
      ...pointOnCourse(course, atKm),
      name: isAtStop ? '' : (names.near ?? stationName(names)),
    };
  });
  return namedDots('fuel-gap-end', 'warningOnShell', dots);
}
