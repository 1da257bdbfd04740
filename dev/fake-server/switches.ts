import { setTimeout as sleep } from 'node:timers/promises';
import { errorSchema } from '@sulear/core/contract';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { refuse } from './refusals.ts';

const ROUTE = '/switches';

const switchesSchema = z.strictObject({
  delayMs: z.coerce.number().min(0).max(600_000).default(0),
  offline: z.stringbool().default(false),
  refuse: errorSchema.shape.code.optional(),
});

/** `POST /switches?offline=true` sets those given, and turns the others off. */
export function serveSwitches(server: FastifyInstance): void {
  let switches = switchesSchema.parse({});
  server.post(ROUTE, ({ query }) => (switches = switchesSchema.parse(query)));
  server.addHook('onRequest', async (request, reply) => {
    if (request.routeOptions.url === ROUTE) {
      return;
    }
    await sleep(switches.delayMs);
    if (switches.offline) {
      reply.hijack().raw.destroy();
    } else if (switches.refuse) {
      refuse(switches.refuse);
    }
  });
}
