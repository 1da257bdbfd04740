import cors from '@fastify/cors';
import { fastify, type FastifyInstance } from 'fastify';
import { serveAccounts, type SendCode } from './accounts.ts';
import { serveInvitations } from './invitations.ts';
import { servePosts } from './posts.ts';
import { answerFailure, refuse } from './refusals.ts';
import { serveSwitches } from './switches.ts';
import { serveSync } from './sync.ts';
import { serveWorld } from './world.ts';

const OPEN_ROUTES = ['/health', '/auth/session', '/switches', '/map/cells/:build/:cell'];

/** The API's contract from memory, with no database, routing engine or map. */
export async function createFakeServer(
  sendCode: SendCode,
  origin: string[],
): Promise<FastifyInstance> {
  const server = fastify({ forceCloseConnections: true });
  await server.register(cors, { origin, methods: ['GET', 'POST', 'PATCH', 'DELETE'] });
  server.setErrorHandler(answerFailure);
  server.setNotFoundHandler(() => refuse('not_found'));
  serveSwitches(server);
  const accountOf = serveAccounts(server, sendCode);
  server.addHook('onRequest', async request => {
    if (!request.is404 && !OPEN_ROUTES.includes(request.routeOptions.url!)) {
      accountOf(request);
    }
  });
  [serveSync, serveInvitations, servePosts, serveWorld].forEach(serve => serve(server, accountOf));
  return server;
}
