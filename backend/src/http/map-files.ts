import type { FastifyRequest } from 'fastify';

/** Tiles, glyphs and the style. A download asks for thousands, so they are not counted or logged. */
export function isMapFile({ method, url }: FastifyRequest): boolean {
  return method === 'GET' && url.startsWith('/map/');
}
