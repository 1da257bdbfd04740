import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { MAX_RECORDS_PER_PUSH, SYNC_PROTOCOL } from '@sulear/core/contract';
import { ORDER_GAP } from '@sulear/core/records';
import { createRecord, deleteTripRecord } from '@sulear/core/sync';
import type { TestUser } from './api.ts';

/**
 * Stores a trip on the server, as another of the user's phones would. A stop is a search text,
 * or its fields with an optional `search`.
 */
export async function seedTrip(
  user: TestUser,
  {
    stops = [],
    expenses = [],
    lodgings = [],
    checklist = [],
    travellers = [],
    deleted = false,
    ...trip
  },
) {
  const tripId = randomUUID();
  const record = (kind, body, id = randomUUID()) =>
    createRecord(kind, id, { ...body, tripId }, Date.now());
  const stopRecord = async (stop, index) => {
    const { search, ...fields } = typeof stop === 'string' ? { search: stop } : stop;
    const place = search && (await user.get('/places/search', { q: search })).body[0];
    return record('stop', { ...place, ...fields, order: (index + 1) * ORDER_GAP });
  };
  const tripRecord = record('trip', { name: 'Andes', vehicleType: 'car', ...trip }, tripId);
  const records = [
    deleted ? deleteTripRecord(tripRecord, [], Date.now()) : tripRecord,
    ...(await Promise.all(stops.map(stopRecord))),
    ...expenses.map(body => record('expense', body)),
    ...lodgings.map(({ id, ...body }) => record('lodging', body, id)),
    ...checklist.map(body => record('checklistItem', body)),
    ...travellers.map(({ id, ...body }) => record('traveller', body, id)),
  ];
  let cursor = null;
  while (records.length > 0) {
    const { body } = await user.post('/sync', {
      protocol: SYNC_PROTOCOL,
      cursor,
      records: records.splice(0, MAX_RECORDS_PER_PUSH),
    });
    assert.deepEqual(
      body.results.filter(({ status }) => status !== 'accepted'),
      [],
    );
    cursor = body.cursor;
  }
  return tripId;
}
