import { crc32, gunzip } from 'node:zlib';
import type { FastifyReply } from 'fastify';
import { negotiateGzip } from '../http/gzip.ts';

/** A file of the map, as it is stored: gzipped or not. */
export interface Resource {
  type: string;
  body: Uint8Array;
}

export const PROTOBUF = 'application/x-protobuf';

/** With `must-revalidate` or `no-cache`, MapLibre would not draw an expired copy offline. */
const CACHE_CONTROL = 'public, max-age=86400';

function isGzipped(body: Uint8Array): boolean {
  return body[0] === 0x1f && body[1] === 0x8b;
}

/** An absent resource is a 204, which MapLibre stores as empty; a 404 it would report and skip. */
export function sendResource(
  reply: FastifyReply,
  resource: Resource | undefined,
  { isBlank = false } = {},
): void {
  // A phone that kept the blank map would go on showing it after the tiles have been built.
  reply.header('cache-control', isBlank ? 'no-store' : CACHE_CONTROL);
  if (!resource) {
    reply.code(204).send();
    return;
  }
  const { type, body } = resource;
  const sendsGzip = isGzipped(body) && negotiateGzip(reply);
  const unzips = isGzipped(body) && !sendsGzip;
  const etag = `"${body.length}-${crc32(body)}${unzips ? '-plain' : ''}"`;
  reply.header('etag', etag);
  if (reply.request.headers['if-none-match']?.includes(etag)) {
    reply.code(304).send();
  } else if (unzips) {
    gunzip(body, (error, plain) =>
      error
        ? reply.removeHeader('etag').header('cache-control', 'no-store').send(error)
        : reply.type(type).send(plain),
    );
  } else {
    reply
      .headers(sendsGzip ? { 'content-encoding': 'gzip' } : {})
      .type(type)
      .send(body);
  }
}
