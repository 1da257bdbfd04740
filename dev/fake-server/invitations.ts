import { randomUUID } from 'node:crypto';
import { INVITATION_DAYS, newInvitationSchema, type SentInvitation } from '@sulear/core/contract';
import dayjs from 'dayjs';
import type { FastifyInstance } from 'fastify';
import type { AccountOf } from './accounts.ts';

interface ById {
  Params: { id: string };
}

/** An invitation can be made and withdrawn here, but reaches nobody. */
export function serveInvitations(server: FastifyInstance, accountOf: AccountOf): void {
  const sent = new Map<string, SentInvitation>();

  server.get('/invitations', () => []);
  server.get('/invitations/sent', request =>
    [...sent.values()].filter(({ tripId }) =>
      accountOf(request).log.some(({ id }) => id === tripId),
    ),
  );
  server.post<ById>('/trips/:id/invitations', ({ params, body }, reply) => {
    const { email } = newInvitationSchema.parse(body);
    const expiresAt = dayjs().add(INVITATION_DAYS, 'day').toISOString();
    const invitation = { id: randomUUID(), tripId: params.id, email, expiresAt, accepted: false };
    sent.set(invitation.id, invitation);
    return reply.code(202).send(invitation);
  });
  server.delete<ById>('/invitations/:id', ({ params }, reply) => {
    sent.delete(params.id);
    return reply.code(204).send();
  });
}
