import { mapSizeSchema, type MapSize } from '@sulear/core/contract';
import type { TileBox } from '@sulear/core/geo';
import { request } from './client';

const SIZE_TIMEOUT_MS = 30_000;

function bare(boxes: readonly TileBox[]): TileBox[] {
  return boxes.map(({ bbox, minZoom, maxZoom }) => ({ bbox, minZoom, maxZoom }));
}

/** The size of the tiles of `boxes` that `saved` lacks. */
export function fetchMapSize(
  boxes: readonly TileBox[],
  saved: readonly TileBox[],
  signal?: AbortSignal,
): Promise<MapSize> {
  return request(mapSizeSchema, {
    method: 'POST',
    url: '/map/size',
    data: { boxes: bare(boxes), saved: bare(saved) },
    signal,
    timeout: SIZE_TIMEOUT_MS,
  });
}
