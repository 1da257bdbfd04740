import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings/settings.ts';

/** The routes that carry a batch of records or a whole trip's geometry. */
const BULK_ROUTES = ['/sync', '/places/along', '/map/size'];

/** Bodies are JSON, of a size that fits their route. */
export function limitBodies(server: FastifyInstance, settings: Settings): void {
  server.removeContentTypeParser('text/plain');
  server.addHook('onRoute', route => {
    const isBulk = BULK_ROUTES.includes(route.url);
    route.bodyLimit = 1024 * (isBulk ? settings.MAX_BULK_BODY_KB : settings.MAX_BODY_KB);
  });
  // Many clients name a content type on a request with no body, which Fastify would refuse.
  server.addHook('onRequest', ({ headers }, _reply, done) => {
    if (!Number(headers['content-length']) && !headers['transfer-encoding']) {
      delete headers['content-type'];
    }
    done();
  });
}
