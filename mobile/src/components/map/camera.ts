import { bboxOf, cornersOf, lineBbox, toLonLat, type Bbox } from '@sulear/core/geo';
import type { Point } from '@sulear/core/records';
import { clamp } from 'es-toolkit/math/clamp';
import type { MapCamera, MapView } from '../../platform/map/types';
import { space } from '../../theme';
import { strokesOf, type DrawnRoute } from './route-shapes';

const SOUTHERN_CONE: Bbox = [-76, -50, -44, -14];

// A lone pin shows with its town round it, not with one street.
const SMALLEST_VIEW_DEGREES = 0.06;
const A_DAYS_DRIVE_DEGREES = 3;

export function tripBounds(route: DrawnRoute): Bbox {
  const { stops } = route;
  const corners = strokesOf(route).flatMap(({ line }) => cornersOf(lineBbox(line)));
  if (stops.length === 1 && corners.length === 0) {
    return regionAround(stops[0]!.stop);
  }
  return bboxOf([...stops.map(({ stop }) => toLonLat(stop)), ...corners]) ?? SOUTHERN_CONE;
}

/** A box that reaches `degrees` from the point on every side. */
export function frameAround({ lat, lon }: Point, degrees = 0): Bbox {
  return [lon - degrees, lat - degrees, lon + degrees, lat + degrees];
}

/** A trip's first stop shows with room to tap the next one. */
export function regionAround(point: Point): Bbox {
  return frameAround(point, A_DAYS_DRIVE_DEGREES);
}

/** How much of each edge of the map other things cover. */
export type Covered = Record<'top' | 'right' | 'bottom', number>;

type Size = Record<'width' | 'height', number>;

const RADIANS = Math.PI / 180;
const mercatorY = (lat: number): number => Math.asinh(Math.tan(lat * RADIANS));
const latitudeAt = (y: number): number => Math.atan(Math.sinh(y)) / RADIANS;

/** In points, at zoom 0. */
export const WORLD_WIDTH = 512;

/** The lower right corner of what shows of a view whose foot is covered. */
export function cornerInSight({ zoom, bounds: [, south, east] }: MapView, bottom: number): Point {
  const rise = (2 * Math.PI * bottom) / (WORLD_WIDTH * 2 ** zoom);
  return { lat: latitudeAt(mercatorY(south) + rise), lon: east };
}

/**
 * The map never scrolls past the world's southern edge, even under a drawer: zoomed too far out,
 * it would show North America instead. This gives the middle of the box, as much as can be framed.
 */
function framablePart(box: Bbox, padding: MapCamera['padding'], screen: Size): Bbox {
  const [west, south, east, north] = box;
  const [low, high] = [mercatorY(south), mercatorY(north)];
  const [lon, y] = [(west + east) / 2, (low + high) / 2];
  const width = screen.width - padding.left - padding.right;
  const height = Math.max(1, screen.height - padding.top - padding.bottom);
  const leastScale = (padding.bottom + height / 2) / (Math.PI + y);
  const share = Math.min(width / ((east - west) * RADIANS), height / (high - low)) / leastScale;
  const [across, up] = [(east - lon) * share, (high - y) * share];
  return share < 1 ? [lon - across, latitudeAt(y - up), lon + across, latitudeAt(y + up)] : box;
}

/** Frames the bounds in the part of the map left showing. */
export function cameraOn(
  [west, south, east, north]: Bbox,
  { top, right, bottom }: Covered,
  screen: Size,
): MapCamera {
  const grow = Math.max(0, SMALLEST_VIEW_DEGREES - Math.max(east - west, north - south)) / 2;
  const onMap = (lat: number): number => clamp(lat, -85, 85);
  const box: Bbox = [west - grow, onMap(south) - grow, east + grow, onMap(north) + grow];
  const padding = {
    top: top + space.xl,
    bottom: bottom + space.xxl,
    left: space.huge,
    right: right + space.huge,
  };
  return { bounds: framablePart(box, padding, screen), padding };
}
