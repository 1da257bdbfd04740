import assert from 'node:assert/strict';
import type { TestUser } from './api.ts';

/** Gives the invitation's id. */
export async function invite(owner: TestUser, tripId: string, email: string): Promise<string> {
  const { status, body } = await owner.post(`/trips/${tripId}/invitations`, { email });
  assert.equal(status, 202, body.message);
  return body.id;
}

/** Each user is invited and accepts, in this order. */
export async function share(owner: TestUser, tripId: string, ...users: TestUser[]) {
  for (const user of users) {
    const id = await invite(owner, tripId, user.email);
    const { status, body } = await user.post(`/invitations/${id}/accept`);
    assert.equal(status, 200, body.message);
  }
}

export function removeMember(caller: TestUser, tripId: string, { user }: TestUser) {
  return caller.delete(`/trips/${tripId}/members/${user.id}`);
}
