import {
  acceptanceSchema,
  invitationSchema,
  removalSchema,
  sentInvitationSchema,
  type Acceptance,
  type Invitation,
  type NewInvitation,
  type Removal,
  type SentInvitation,
} from '@sulear/core/contract';
import { z } from 'zod';
import { request } from '../../data/api/client';

export function fetchReceived(signal?: AbortSignal): Promise<Invitation[]> {
  return request(invitationSchema.array(), { url: '/invitations', signal });
}

export function fetchSent(): Promise<SentInvitation[]> {
  return request(sentInvitationSchema.array(), { url: '/invitations/sent' });
}

export function postInvitation(tripId: string, data: NewInvitation): Promise<SentInvitation> {
  return request(sentInvitationSchema, {
    method: 'POST',
    url: `/trips/${tripId}/invitations`,
    data,
  });
}

export function postAcceptance(id: string): Promise<Acceptance> {
  return request(acceptanceSchema, { method: 'POST', url: `/invitations/${id}/accept`, data: {} });
}

export function deleteInvitation(id: string): Promise<void> {
  return request(z.void(), { method: 'DELETE', url: `/invitations/${id}` });
}

export function deleteMember(tripId: string, userId: string): Promise<Removal> {
  return request(removalSchema, { method: 'DELETE', url: `/trips/${tripId}/members/${userId}` });
}
