import { bboxOf, toLonLat, type Bbox } from '@sulear/core/geo';
import { pieceLine, type Itinerary } from '@sulear/core/itinerary';
import type { MapCamera } from '../../platform/map/types';
import { space } from '../../theme';

const SOUTHERN_CONE: Bbox = [-76, -50, -44, -14];

// A lone pin shows with its town round it, not with one street.
const SMALLEST_SPAN_DEGREES = 0.06;

export function tripBounds({ stops, legs }: Itinerary): Bbox {
  const corners = legs
    .flatMap(leg => leg.pieces)
    .flatMap(piece => {
      const [west, south, east, north] = bboxOf(pieceLine(piece))!;
      return [
        { lon: west, lat: south },
        { lon: east, lat: north },
      ];
    });
  return bboxOf([...stops.map(({ stop }) => stop), ...corners].map(toLonLat)) ?? SOUTHERN_CONE;
}

/** Frames the bounds in the part of the map that `top` and `bottom` leave showing. */
export function cameraOn([west, south, east, north]: Bbox, top: number, bottom: number): MapCamera {
  const grow = Math.max(0, SMALLEST_SPAN_DEGREES - Math.max(east - west, north - south)) / 2;
  const onMap = (lat: number): number => Math.max(-85, Math.min(85, lat));
  return {
    bounds: [west - grow, onMap(south) - grow, east + grow, onMap(north) + grow],
    padding: {
      top: top + space.xl,
      bottom: bottom + space.xxl,
      left: space.huge,
      right: space.huge,
    },
  };
}
