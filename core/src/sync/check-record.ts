import type { z } from 'zod';
import { storedRecordSchema, type Rejection, type StoredRecord } from '../contract/index.ts';
import { compiled, faultIn, isStorable, rulesOf } from '../records/index.ts';
import { markerOf } from './deleted-trip.ts';
import { FIELD_NAME, VALUE_NAME } from './fields.ts';
import { DELETED, latestTime, stampsOf } from './stamps.ts';

/** Of its body and stamps, as JSON. */
export const MAX_RECORD_CHARACTERS = 32_000;
const MAX_DEPTH = 8;
const MAX_ECHOED_CHARACTERS = 100;

export function rejected(id: string | null, reason: Rejection['reason']): Rejection {
  return { id, status: 'rejected', reason };
}

function invalid(id: string | null, field: string, problem: string): Rejection {
  return { ...rejected(id, 'invalid'), field: field.slice(0, MAX_ECHOED_CHARACTERS), problem };
}

function faulty(id: string | null, { path, message }: z.core.$ZodIssue): Rejection {
  return invalid(id, path.join('.'), message);
}

function idOf(sent: unknown): string | null {
  const id = (sent as { id?: unknown } | null)?.id;
  return typeof id === 'string' ? id.slice(0, MAX_ECHOED_CHARACTERS) : null;
}

/** What keeps any value, known or not, from being stored. */
function problemIn(value: unknown, depth: number): string | undefined {
  if (typeof value !== 'object' || value === null) {
    return typeof value === 'string' && !isStorable(value) ? 'badCharacter' : undefined;
  }
  return depth > MAX_DEPTH
    ? 'tooDeep'
    : Object.entries(value)
        .map(([key, member]) => problemIn(key, depth) ?? problemIn(member, depth + 1))
        .find(Boolean);
}

/** Checks the values that this version knows, and that the whole can be stored. */
export function faultInContent({
  id,
  kind,
  tripId,
  deleted,
  body,
  stamps,
}: StoredRecord): Rejection | undefined {
  if (!body && !deleted) {
    return invalid(id, 'body', 'required');
  }
  for (const key in body) {
    const problem = VALUE_NAME.test(key) && key !== DELETED ? problemIn(body[key], 1) : 'badName';
    if (problem) {
      return invalid(id, key, problem);
    }
  }
  if (JSON.stringify([body, stamps]).length > MAX_RECORD_CHARACTERS) {
    return rejected(id, 'tooLarge');
  }
  const rules = rulesOf(kind);
  const fault = body && rules && faultIn(rules.schema, body);
  if (fault) {
    return faulty(id, fault);
  }
  return (body?.tripId ?? tripId) === tripId ? undefined : invalid(id, 'tripId', 'wrongTrip');
}

/** A pushed record as it would be stored, or why it cannot be. */
export function checkRecord(sent: unknown): StoredRecord | Rejection {
  const { data: record, error } = compiled(storedRecordSchema).safeParse(sent);
  if (error) {
    return faulty(idOf(sent), error.issues[0]!);
  }
  const { id, kind, tripId, stamps, gone } = record;
  if ((kind === 'trip') !== (tripId === id)) {
    return invalid(id, 'tripId', 'wrongTrip');
  }
  if (gone) {
    return kind === 'trip' && gone === 'erased'
      ? markerOf(id, gone)
      : invalid(id, 'gone', 'badName');
  }
  const badName = Object.keys(stampsOf(record)).find(field => !FIELD_NAME.test(field));
  if (badName !== undefined) {
    return invalid(id, `stamps.${badName}`, 'badName');
  }
  const updatedAt = stamps ? latestTime(stamps) : record.updatedAt;
  // Whoever changed a value and left its stamp would otherwise see it win or lose by chance.
  if (record.updatedAt > updatedAt) {
    return invalid(id, 'updatedAt', 'laterThanStamps');
  }
  return faultInContent(record) ?? { ...record, updatedAt };
}
