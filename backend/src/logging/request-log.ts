import { Logger } from '@nestjs/common';
import type { FastifyInstance } from 'fastify';
import { isMapFile } from '../http/map-files.ts';

/** One line for each request, with the route's pattern and nothing that the client sent. */
export function logRequests(server: FastifyInstance): void {
  const logger = new Logger('Request');
  server.addHook('onResponse', (request, reply, done) => {
    if (!isMapFile(request)) {
      logger.log({
        method: request.method,
        route: request.routeOptions.url,
        status: reply.statusCode,
        ms: Math.round(reply.elapsedTime),
      });
    }
    done();
  });
}
