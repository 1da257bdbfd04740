import { bboxOf, type Bbox } from '@sulear/core/geo';
import { createOSMStream } from 'osm-pbf-parser-node';
import { MapDataError } from '../map-data-error.ts';

type Item =
  | { type?: undefined; bbox: Record<'left' | 'bottom' | 'right' | 'top', number> | null }
  | { type: 'node'; lon: number; lat: number }
  | { type: 'way' | 'relation' };

const NANODEGREES = 1e9;

/** The box in the extract's header or, where it has none, the box round its nodes. */
export async function readBounds(extract: string): Promise<Bbox> {
  let bounds: Bbox | null = null;
  for await (const item of createOSMStream(extract, { withTags: false }) as AsyncIterable<Item>) {
    if (item.type === 'node') {
      const [west, south, east, north]: Bbox = bounds ?? [item.lon, item.lat, item.lon, item.lat];
      bounds = bboxOf([
        [west, south],
        [east, north],
        [item.lon, item.lat],
      ]);
    } else if (item.type) {
      break;
    } else if (item.bbox) {
      const { left, bottom, right, top } = item.bbox;
      return [left, bottom, right, top].map(side => side / NANODEGREES) as Bbox;
    }
  }
  if (!bounds) {
    throw new MapDataError(`${extract} holds nothing to draw.`);
  }
  return bounds;
}
