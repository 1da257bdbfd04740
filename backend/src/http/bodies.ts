import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings/settings.ts';
import { Refusal } from './refusal.ts';

/** The routes that carry a batch of records or a whole trip's geometry. */
const BULK_ROUTES = ['/sync', '/places/along', '/places/match', '/map/size'];

/** Parsing and validation cost by the value, and a few megabytes could hold millions of tiny ones. */
const MAX_JSON_VALUES = 100_000;

/** Every value but the outermost follows a bracket or a comma, so they are counted unparsed. */
function hasTooManyValues(json: string): boolean {
  // With its comma or closing bracket, a value takes two characters at least.
  if (json.length < 2 * MAX_JSON_VALUES) {
    return false;
  }
  let values = 1;
  let isInString = false;
  for (let at = 0; at < json.length && values <= MAX_JSON_VALUES; at++) {
    const character = json[at];
    if (character === '\\') {
      at++;
    } else if (character === '"') {
      isInString = !isInString;
    } else if (!isInString && (character === ',' || character === '[' || character === '{')) {
      values++;
    }
  }
  return values > MAX_JSON_VALUES;
}

/** Bodies are JSON, of a size that fits their route. */
export function limitBodies(server: FastifyInstance, settings: Settings): void {
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.removeAllContentTypeParsers();
  server.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) =>
      hasTooManyValues(text)
        ? done(new Refusal('too_large', `The body holds more than ${MAX_JSON_VALUES} values.`))
        : parseJson(request, text, done),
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
