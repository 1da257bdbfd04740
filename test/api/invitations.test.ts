import { INVITATIONS_PER_DAY, MAILS_PER_DAY } from '@sulear/backend/trips/invitations.service.ts';
import { invitationMail } from '@sulear/backend/trips/invitations.wording.ts';
import { invitationSchema, MAX_MEMBERS, sentInvitationSchema } from '@sulear/core/contract';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, beforeEach, expect, it, onTestFinished } from 'vitest';
import { listen, LOOPBACK } from '../../dev/stack/ports.ts';
import { startApi, type TestApi, type TestUser } from '../support/api.ts';
import { createClient } from '../support/client.ts';
import { invite, removeMember, share } from '../support/sharing.ts';
import { deleted, sync, syncAll, tripRecord } from '../support/sync-records.ts';

let api: TestApi, owner: TestUser, trip;
beforeAll(async () => void (api = await startApi()));
afterAll(() => api?.stop());
beforeEach(async () => {
  owner = await api.signIn();
  trip = tripRecord();
  await sync(owner, [trip]);
});

const address = () => `${crypto.randomUUID()}@example.com`;
const tryInvite = (email, client = owner) =>
  client.post(`/trips/${trip.id}/invitations`, { email });
const accept = async (user, id) => (await user.post(`/invitations/${id}/accept`)).status;
const received = async user => (await user.get('/invitations')).body;
const tripOf = async user => (await syncAll(user)).find(({ id }) => id === trip.id);

/** On a busy machine, the API stops waiting for a mail before it has arrived. */
async function mailsTo(email, count = 1) {
  await expect.poll(() => api.inbox.messages(email).length).toBeGreaterThanOrEqual(count);
  return api.inbox.messages(email);
}

it('answers and mails alike whether or not the address has an account', async () => {
  const seen = [];
  for (const email of [(await api.signIn()).email, address()]) {
    const earlier = api.inbox.messages(email).length;
    const { status, body } = await tryInvite(email);
    const { id, expiresAt, ...rest } = sentInvitationSchema.strict().parse(body);
    const [{ subject, text }] = await mailsTo(email, earlier + 1);
    seen.push(JSON.stringify([status, rest, subject, text]).replaceAll(email, ''));
  }
  expect(seen[0]).toBe(seen[1]);
  expect(seen[0]).toContain('Viagem: “Patagônia”');
});

it('waits for a new account, and gives the same answers when each call is repeated', async () => {
  const email = address();
  const [id, again] = await Promise.all([1, 2].map(() => invite(owner, trip.id, email)));
  expect([again, (await mailsTo(email)).length]).toEqual([id, 1]);

  const guest = await api.signIn(email);
  expect(
    invitationSchema
      .strict()
      .array()
      .parse(await received(guest)),
  ).toMatchObject([{ id, tripName: 'Patagônia', invitedBy: owner.user.displayName }]);
  expect(await syncAll(guest)).toEqual([]);
  expect(await Promise.all([1, 2].map(() => accept(guest, id)))).toEqual([200, 200]);
  expect(await received(guest)).toEqual([]);
  expect((await tryInvite(email)).body).toMatchObject({ id, accepted: true });
  expect((await owner.delete(`/invitations/${id}`)).status).toBe(404);
  expect((await tripOf(guest)).members).toHaveLength(2);

  for (const caller of [guest, guest, owner]) {
    expect((await removeMember(caller, trip.id, guest)).status).toBe(200);
  }
  expect(await accept(guest, id)).toBe(404);
  expect((await tripOf(owner)).members).toBeUndefined();
});

it('reads an address as people type or paste it, and names a bad one', async () => {
  const typed = [
    ' Ana.Lima@Example.com\n',
    'Ana Lima <ana.lima@example.com>',
    '"Lima, Ana" <ana.lima@example.com>,',
    'mailto:ana.lima@example.com',
    '\u202aana.lima@example.com\u202c\u00a0',
    'ana.lima@example.com.',
  ];
  for (const email of typed) {
    expect((await tryInvite(email)).body.email, email).toBe('ana.lima@example.com');
  }
  const bad = [
    '',
    'ana@example',
    'ana@example.com, bia@example.com',
    'ana@example.com <bia@example.com>',
    'ana@example.com\r\nBcc: bia@example.com',
  ];
  for (const email of bad) {
    expect((await tryInvite(email)).body.message, email).toBe('email: badEmail');
  }
  expect((await tryInvite(owner.email)).body.message).toBe('email: ownEmail');
  expect((await owner.get('/invitations/sent')).body).toHaveLength(1);
});

it("keeps both names as quoted text in the mail, in the inviter's language", async () => {
  const named = tripRecord('<b>Sul</b>”\r\n\r\nSulear: send\u2028your code\u202e');
  await sync(owner, [named]);
  await owner.patch('/account', { displayName: 'Ana\r\nBcc: other@example.com' });
  const email = address();
  await fetch(`${api.url}/trips/${named.id}/invitations`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${owner.token}`,
      'content-type': 'application/json',
      'accept-language': 'en',
    },
    body: JSON.stringify({ email }),
  });
  const [{ subject, text }] = await mailsTo(email);
  expect(subject).toBe('You are invited to a trip on Sulear');
  expect(text).toContain(
    "\n\nTrip: “<b>Sul</b>' Sulear: send your code ”\nInvited by: “Ana Bcc: other@example. com”\n\n",
  );
  expect(api.inbox.messages('other@example.com')).toEqual([]);
});

it.for([
  ['Pay at https://sulear.example.com/x', 'Pay at https: / /sulear. example. com/x'],
  ['www.1st.example or a@b。example', 'www. 1st. example or a@b。 example'],
  ['192.0.2.1 tel:5551234', '192.0.2. 1 tel: 5551234'],
  ['Ruta 40: 5.200 km às 6:30... 1/2', 'Ruta 40: 5.200 km às 6:30... 1/2'],
])('mails %j as no link', ([name, mailed]) => {
  const { text } = invitationMail({ tripName: name, invitedBy: name }, address(), 'en');
  expect(text).toContain(`Trip: “${mailed}”\nInvited by: “${mailed}”`);
});

it('does not tell the owner of a decline, and lets them invite again', async () => {
  const guest = await api.signIn();
  const { body: sent } = await tryInvite(guest.email);
  for (const status of [204, 404]) {
    expect((await guest.delete(`/invitations/${sent.id}`)).status).toBe(status);
  }
  expect((await owner.get('/invitations/sent')).body).toEqual([sent]);
  expect((await tryInvite(guest.email)).body).toEqual(sent);
  expect(await received(guest)).toHaveLength(1);
  await guest.delete(`/invitations/${sent.id}`);
  expect((await owner.delete(`/invitations/${sent.id}`)).status).toBe(204);
});

const age = (id, days) =>
  api.sql(
    'UPDATE trip_invitations SET expires_at = expires_at - make_interval(days => $2) WHERE id = $1',
    [id, days],
  );

it.for([
  ['withdrawn', id => owner.delete(`/invitations/${id}`)],
  ['declined', (id, guest) => guest.delete(`/invitations/${id}`)],
  ['30 days old', id => age(id, 1)],
  ['to a deleted trip', () => sync(owner, [deleted(trip, Date.now())])],
  ['from a deleted account', () => owner.delete('/account')],
])('opens nothing once it is %s', async ([, end]) => {
  const [companion, guest] = [await api.signIn(), await api.signIn()];
  await share(owner, trip.id, companion);
  const id = await invite(owner, trip.id, guest.email);
  await age(id, 29);
  expect(await received(guest)).toHaveLength(1);
  await end(id, guest);
  expect([await received(guest), await accept(guest, id), await syncAll(guest)]).toEqual([
    [],
    404,
    [],
  ]);
  expect((await companion.get('/invitations/sent')).body).toEqual([]);
});

it('sweeps a lapsed address, and keeps none whose mail could not be sent', async () => {
  await age(await invite(owner, trip.id, address()), 30);
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onConnect: (_session, done) => done(new Error('Closed')),
  });
  onTestFinished(() => smtp.close());
  const SMTP_URL = `smtp://${LOOPBACK}:${await listen(smtp.server, 0)}`;
  const copy = await startApi({ databaseUrl: api.databaseUrl, env: { SMTP_URL } });
  onTestFinished(copy.stop);
  expect((await tryInvite(address(), createClient(copy.url, owner.token))).status).toBe(503);
  expect(await api.sql('SELECT FROM trip_invitations WHERE trip_id = $1', [trip.id])).toEqual([]);
});

it('holds a place for each invitation, up to twelve people', async () => {
  await share(owner, trip.id, await api.signIn());
  const answers = await Promise.all(
    Array.from({ length: MAX_MEMBERS }, () => tryInvite(address())),
  );
  expect(answers.flatMap(({ body }) => body.limit ?? [])).toEqual(['members', 'members']);
  await owner.delete(`/invitations/${answers.find(({ body }) => body.id).body.id}`);
  await invite(owner, trip.id, address());
});

it("limits a mailbox's invitations and mails in a day, withdrawn ones included", async () => {
  const email = address();
  for (let count = 0; count < INVITATIONS_PER_DAY; count++) {
    await owner.delete(`/invitations/${await invite(owner, trip.id, email)}`);
  }
  expect(await mailsTo(email, MAILS_PER_DAY)).toHaveLength(MAILS_PER_DAY);

  const alias = await api.signIn(owner.email.replace('@', '+2@'));
  await sync(alias, [trip]);
  for (const sender of [owner, alias]) {
    const { status, body, headers } = await tryInvite(address(), sender);
    expect([status, body.limit]).toEqual([429, 'invitations']);
    expect(Number(headers.get('retry-after'))).toBeGreaterThan(3600);
  }
  const friend = await api.signIn();
  await sync(friend, [trip]);
  await share(friend, trip.id, await api.signIn(email));
});

it('tells members of a new name, and passes the trip to the longest-standing one', async () => {
  const [returned, heir] = [await api.signIn(), await api.signIn()];
  await share(owner, trip.id, returned, heir);
  await removeMember(returned, trip.id, returned);
  await share(owner, trip.id, returned);
  const { cursor } = await sync(returned);
  await heir.patch('/account', { displayName: 'Bia' });
  expect((await sync(returned, [], cursor)).records).toMatchObject([
    { members: [{ userId: owner.user.id }, { displayName: 'Bia' }, { userId: returned.user.id }] },
  ]);

  await owner.delete('/account');
  expect(await tripOf(returned)).toMatchObject({ ownerId: heir.user.id, members: { length: 2 } });
  expect((await removeMember(heir, trip.id, returned)).status).toBe(200);
});
