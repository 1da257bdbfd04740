import { mapSizeSchema, type MapSize, type MapSizeRequest } from '@sulear/core/contract';
import type { TileBox } from '@sulear/core/geo';
import { request } from '../../data/api/client';

const SIZE_TIMEOUT_MS = 30_000;

function bare({ bbox, minZoom, maxZoom }: TileBox): TileBox {
  return { bbox, minZoom, maxZoom };
}

export function fetchMapSize(
  { boxes, saved, cells }: MapSizeRequest,
  signal?: AbortSignal,
): Promise<MapSize> {
  return request(mapSizeSchema, {
    method: 'POST',
    url: '/map/size',
    data: { boxes: boxes.map(bare), saved: saved?.map(bare), cells },
    signal,
    timeout: SIZE_TIMEOUT_MS,
  });
}
