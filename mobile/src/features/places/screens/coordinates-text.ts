import type { Point } from '@sulear/core/records';

/** With decimal points in either language, which is how every map app takes them. */
export function coordinatesText({ lat, lon }: Point): string {
  return `${lat.toFixed(4)}, ${lon.toFixed(4)}`;
}
