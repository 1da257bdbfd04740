import { randomUUID } from 'node:crypto';
import { KINDS } from '@sulear/core/records';
import { createRecord, markerOf } from '@sulear/core/sync';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startApi, type TestApi, type TestUser } from '../support/api.ts';
import { invite, removeMember, share } from '../support/sharing.ts';
import { deleted, sync, syncAll, tripRecord } from '../support/sync-records.ts';

const PARTS = ['owner', 'companion', 'invited', 'removed', 'stranger'];
const MEMBERS = ['owner', 'companion'];

/** For each route about a trip: the ways to call it, and the status that each of `PARTS` gets. */
const TRIP_ROUTES = {
  'POST /trips/{id}/invitations': [
    [
      [202, 403, 404, 404, 404],
      (user, { tripId }) => user.post(`/trips/${tripId}/invitations`, { email: 'bia@example.com' }),
    ],
  ],
  'POST /invitations/{id}/accept': [
    [
      [404, 404, 200, 404, 404],
      (user, { invitationId }) => user.post(`/invitations/${invitationId}/accept`),
    ],
  ],
  'DELETE /invitations/{id}': [
    [
      [204, 404, 204, 404, 404],
      (user, { invitationId }) => user.delete(`/invitations/${invitationId}`),
    ],
  ],
  'DELETE /trips/{id}/members/{userId}': [
    [[403, 403, 404, 404, 404], (user, { tripId }) => removeMember(user, tripId, people.owner)],
    [[200, 403, 404, 404, 404], (user, { tripId }) => removeMember(user, tripId, people.bystander)],
    [[403, 200, 404, 200, 404], (user, { tripId }) => removeMember(user, tripId, user)],
  ],
  'DELETE /trips/{id}': [
    [
      [204, 403, 404, 404, 404],
      async (user, { tripId, records }) => {
        await sync(people.owner, [deleted(records[0], 2000)]);
        return user.delete(`/trips/${tripId}`);
      },
    ],
  ],
};

const SECRET = 'Inside the trip';
/** A required value is the first of these that its schema takes, so a new kind needs no example. */
const VALUES = [SECRET, 1, '1', 'BRL', 'AR', 'AR CL', '2027-01-15', true, [], randomUUID()];

function sample(kind: string, tripId: string, id = kind === 'trip' ? tripId : randomUUID()) {
  if (!(kind in KINDS)) {
    const [body, stamps] = [{ tripId, text: SECRET }, { text: 1000 }];
    return { id, kind, tripId, updatedAt: 1000, deleted: false, body, stamps };
  }
  const values = Object.entries(KINDS[kind].schema.shape).map(([key, schema]) => [
    key,
    [undefined, ...(schema.options ?? []), ...VALUES].find(
      value => schema.safeParse(value).success,
    ),
  ]);
  // The invited person is told the trip's name.
  const own = kind === 'trip' ? { name: 'Andes' } : { tripId };
  return createRecord(kind, id, { ...Object.fromEntries(values), ...own }, 1000);
}

const everyKind = (tripId: string) =>
  [...Object.keys(KINDS), 'fromNewerVersion'].map(kind => sample(kind, tripId));
const scribbled = record => ({
  ...record,
  updatedAt: 2000,
  body: { ...record.body, scribble: true },
  stamps: { ...record.stamps, scribble: 2000 },
});

let api: TestApi, people: Record<string, TestUser>, routes: [string, object][];
beforeAll(async () => {
  api = await startApi();
  const signedIn = [...PARTS, 'bystander'].map(async part => [part, await api.signIn()]);
  people = Object.fromEntries(await Promise.all(signedIn));
  const { paths } = (await people.owner.get('/openapi.json')).body;
  routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, about]) => [`${method.toUpperCase()} ${path}`, about]),
  );
});
afterAll(() => api?.stop());

/** A trip with a record of each kind, in which everybody has their part. */
async function sharedTrip() {
  const { owner, companion, bystander, removed, invited } = people;
  const tripId = randomUUID();
  const records = everyKind(tripId);
  await api.sql(`UPDATE counted_invitations SET sender = ''`);
  await sync(owner, records);
  await share(owner, tripId, companion, bystander, removed);
  await removeMember(owner, tripId, removed);
  const invitationId = await invite(owner, tripId, invited.email);
  const seenBy = async user => (await syncAll(user)).filter(record => record.tripId === tripId);
  return { tripId, records, invitationId, seenBy };
}

const outcomes = async (user, records) =>
  (await sync(user, records)).results.map(
    ({ reason, record, status }) => reason ?? record?.gone ?? status,
  );

it('lists every route that names a trip or an invitation', () => {
  const aboutTrips = routes.filter(
    ([route, { parameters, requestBody }]) =>
      /(trips|invitations)\/\{/.test(route) ||
      /tripId/i.test(JSON.stringify([parameters, requestBody])),
  );
  expect(aboutTrips.map(([route]) => route).sort()).toEqual(Object.keys(TRIP_ROUTES).sort());
});

describe.each(PARTS)('the %s', part => {
  const isMember = MEMBERS.includes(part);

  it('learns from no route what is not theirs to see', async () => {
    const user = people[part];
    const { tripId, invitationId } = await sharedTrip();
    const answers = [await syncAll(user)];
    for (const [route] of routes.filter(([route]) => route.startsWith('GET'))) {
      for (const path of new Set(
        [tripId, invitationId].map(id => route.slice(4).replace(/\{\w+\}/g, id)),
      )) {
        answers.push((await user.get(path)).body);
      }
    }
    const addresses = Object.values(people).flatMap(other => (other === user ? [] : other.email));
    const seen = [SECRET, ...addresses].filter(text => JSON.stringify(answers).includes(text));
    const typed = part === 'owner' ? [people.invited.email] : [];
    expect(seen).toEqual(isMember ? [SECRET, ...typed] : []);
  });

  it('reads, edits, adds and deletes each kind only as a member', async () => {
    const user = people[part];
    const { tripId, records, seenBy } = await sharedTrip();
    const before = await seenBy(people.owner);
    const marker = part === 'removed' ? [markerOf(tripId, 'removed', expect.any(String))] : [];
    expect(await seenBy(user)).toEqual(isMember ? before : marker);

    const [trip, ...children] = records.map(scribbled);
    const added = everyKind(tripId).slice(1);
    const changes = [trip, ...children, ...added, ...children.map(child => deleted(child, 3000))];
    const named = record => ({ ...record, ownerId: people.owner.user.id });
    const refusal = part === 'removed' ? 'removed' : 'forbidden';
    expect(await outcomes(user, [...changes, deleted(trip, 3000)].map(named))).toEqual([
      ...changes.map(() => (isMember ? 'accepted' : refusal)),
      part === 'owner' ? 'accepted' : refusal,
    ]);
    const after = await seenBy(people.owner);
    expect(after).toEqual(isMember ? expect.arrayContaining(added) : before);

    await sync(user, [markerOf(tripId, 'erased')]);
    expect(await seenBy(people.owner)).toEqual(
      part === 'owner' ? [markerOf(tripId, 'erased')] : after,
    );
  });

  it('gains nothing by reusing ids, or by naming itself the owner', async () => {
    const user = people[part];
    const { records, seenBy } = await sharedTrip();
    const before = await seenBy(people.owner);
    const [trip, ...children] = records;
    const own = tripRecord();
    const moved = children.map(({ kind, id }) => scribbled(sample(kind, own.id, id)));
    expect(await outcomes(user, [own, ...moved])).toEqual([
      'accepted',
      ...moved.map(() => (isMember ? 'idInUse' : 'accepted')),
    ]);
    const members = [{ userId: user.user.id, displayName: 'Me' }];
    await sync(user, [{ ...trip, ownerId: user.user.id, members }]);

    expect(await seenBy(people.owner)).toEqual(before);
    expect(await seenBy(user)).toHaveLength(isMember ? records.length : 1);
  });

  const calls = Object.entries(TRIP_ROUTES).flatMap(([route, ways]) =>
    ways.map(([statuses, call]) => [statuses[PARTS.indexOf(part)], route, call]),
  );
  it.for(calls)('gets %i from %s', async ([status, , call]) => {
    const trip = await sharedTrip();
    const access = () =>
      api.sql(
        `SELECT user_id::text, gone FROM trip_members WHERE trip_id = $1 UNION
         SELECT email, accepted::text FROM trip_invitations WHERE trip_id = $1 ORDER BY 1`,
        [trip.tripId],
      );
    const before = await access();
    expect((await call(people[part], trip)).status).toBe(status);
    if (status >= 400) {
      expect(await access()).toEqual(before);
    }
  });
});

it('lets no other trip bring an account a second record with one of its ids', async () => {
  const { owner, removed } = people;
  const { records, seenBy } = await sharedTrip();
  const before = await seenBy(owner);
  const [joined, offered] = [tripRecord(), tripRecord()];
  const twinsIn = ({ id: tripId }) => records.map(({ id }) => sample('stop', tripId, id));
  await sync(removed, [joined]);
  await share(removed, joined.id, owner);
  expect(await outcomes(removed, twinsIn(joined))).toEqual(records.map(() => 'idInUse'));

  await sync(removed, [offered, ...twinsIn(offered)]);
  const id = await invite(removed, offered.id, owner.email);
  expect((await owner.post(`/invitations/${id}/accept`)).status).toBe(403);
  expect(await seenBy(owner)).toEqual(before);
});
