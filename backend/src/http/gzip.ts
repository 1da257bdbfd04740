import compress from '@fastify/compress';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';

/** Not legs: their polylines are packed already, and gzip would cost more than a cached answer. */
const GZIPPED_ROUTES = /^\/(sync|places\/along|posts)/;

/** Higher levels hardly shrink these answers further. Most leave the thread pool in one chunk. */
const ZLIB = { level: 4, chunkSize: 64 * 1024 };

function asksForGzip(request: FastifyRequest): boolean {
  return new Negotiator(request).encoding(['gzip']) === 'gzip';
}

/** Travellers are on weak roaming links, and these answers shrink several times over. */
export async function gzipLongAnswers(server: FastifyInstance): Promise<void> {
  server.addHook('onRoute', route => {
    route.compress = GZIPPED_ROUTES.test(route.url) && {};
  });
  // The plugin would read `gzip;q=0, *` as a yes.
  server.addHook('onRequest', (request, _reply, done) => {
    if (GZIPPED_ROUTES.test(request.url) && !asksForGzip(request)) {
      delete request.headers['accept-encoding'];
    }
    done();
  });
  await server.register(compress, { global: false, encodings: ['gzip'], zlibOptions: ZLIB });
}

/** Whether the client asked for gzip. It also tells caches that the answer depends on that. */
export function negotiateGzip(reply: FastifyReply): boolean {
  const vary = reply.getHeader('vary');
  reply.header('vary', vary ? `${vary}, Accept-Encoding` : 'Accept-Encoding');
  return asksForGzip(reply.request);
}
