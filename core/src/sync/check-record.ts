import type { z } from 'zod';
import { storedRecordSchema, type Rejection } from '../contract/index.ts';
import { bodySchemas, type StoredRecord } from '../records/index.ts';

/** As JSON. A full push of such records still fits the limit on a request's body. */
const MAX_BODY_CHARACTERS = 16_000;
const MAX_ECHOED_CHARACTERS = 100;

export function invalid(id: string | null, field: string, problem: string): Rejection {
  return { id, status: 'rejected', reason: 'invalid', field, problem };
}

function firstFault(id: string | null, error: z.ZodError): Rejection {
  const { path, message } = error.issues[0]!;
  return invalid(id, path.join('.').slice(0, MAX_ECHOED_CHARACTERS), message);
}

function idOf(sent: unknown): string | null {
  const id = (sent as { id?: unknown } | null)?.id;
  return typeof id === 'string' ? id.slice(0, MAX_ECHOED_CHARACTERS) : null;
}

/** A pushed record as it would be stored, or why it cannot be. */
export function checkRecord(sent: unknown): StoredRecord | Rejection {
  const { data: record, error } = storedRecordSchema.safeParse(sent);
  if (error) {
    return firstFault(idOf(sent), error);
  }
  const { id, kind, tripId } = record;
  if ((kind === 'trip') !== (tripId === id)) {
    return invalid(id, 'tripId', 'wrongTrip');
  }
  if (record.deleted) {
    return { ...record, body: null };
  }
  const body = bodySchemas[kind].safeParse(record.body);
  if (body.error) {
    return firstFault(id, body.error);
  }
  if ('tripId' in body.data && body.data.tripId !== tripId) {
    return invalid(id, 'tripId', 'wrongTrip');
  }
  if (JSON.stringify(body.data).length > MAX_BODY_CHARACTERS) {
    return { id, status: 'rejected', reason: 'tooLarge' };
  }
  return { ...record, body: body.data };
}
