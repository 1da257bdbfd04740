import compress from '@fastify/compress';
import type { FastifyInstance } from 'fastify';

/** Not legs: their polylines are packed already, and gzip would cost more than a cached answer. */
const GZIPPED_ROUTES = /^\/(sync|places\/along|posts)/;

/** Travellers are on weak roaming links, and these answers shrink several times over. */
export async function gzipLongAnswers(server: FastifyInstance): Promise<void> {
  server.addHook('onRoute', route => {
    route.compress = GZIPPED_ROUTES.test(route.url) && {};
  });
  await server.register(compress, { global: false, encodings: ['gzip'] });
}
