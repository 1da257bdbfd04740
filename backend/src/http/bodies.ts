import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings/settings.ts';
import { Refusal } from './refusal.ts';

/** The routes that carry a batch of records or a whole trip's geometry. */
const BULK_ROUTES = ['/sync', '/places/along', '/map/size'];

/** Validation costs by the value, and a few megabytes could hold millions of tiny ones. */
const MAX_JSON_VALUES = 100_000;

function hasTooManyValues(body: unknown): boolean {
  const values = [body];
  for (const value of values) {
    if (typeof value === 'object' && value) {
      const members = Array.isArray(value) ? value : Object.values(value);
      if (values.length + members.length > MAX_JSON_VALUES) {
        return true;
      }
      members.forEach(member => values.push(member));
    }
  }
  return false;
}

/** Bodies are JSON, of a size that fits their route. */
export function limitBodies(server: FastifyInstance, settings: Settings): void {
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.removeAllContentTypeParsers();
  server.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) =>
      parseJson(request, text, (error, body) =>
        hasTooManyValues(body)
          ? done(new Refusal('too_large', `The body holds more than ${MAX_JSON_VALUES} values.`))
          : done(error, body),
      ),
  );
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
