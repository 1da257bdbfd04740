import type { Stamp, StoredRecord } from '../contract/index.ts';
import {
  defaultsOf,
  isSameValue,
  KINDS,
  rulesOf,
  writeBody,
  type Body,
  type RecordKind,
} from '../records/index.ts';
import { fieldJson, fieldOf, fieldsIn } from './fields.ts';
import { DELETED, justOver, originOf, over, restamp, stampOf, type Stamps } from './stamps.ts';

function stampChanges(
  kind: string,
  before: Body,
  after: Body,
  stampFor: (field: string) => Stamp,
): Stamps {
  const fields = new Set([...fieldsIn(kind, before), ...fieldsIn(kind, after)]);
  return Object.fromEntries(
    [...fields]
      .filter(field => fieldJson(before, field) !== fieldJson(after, field))
      .map(field => [field, stampFor(field)]),
  );
}

type StampFor = (field: string, body: Body) => Stamp;

/**
 * A new record. A field left at its default is neither stamped nor stored, since reading fills it
 * in: a record's size does not grow with the fields that it could have. Throws at a bad value.
 */
export function newRecord(
  kind: RecordKind,
  id: string,
  input: Body,
  stampFor: StampFor,
): StoredRecord {
  const { schema } = KINDS[kind];
  const defaults = defaultsOf(schema);
  const values: Body = schema.parse(input);
  const stamps = stampChanges(kind, defaults, values, field => stampFor(field, values));
  const body = Object.fromEntries(
    Object.entries(values).filter(
      ([key, value]) => fieldOf(kind, key) in stamps || !isSameValue(value, defaults[key]),
    ),
  );
  const tripId = (values.tripId as string | undefined) ?? id;
  return restamp({ id, kind, tripId, updatedAt: 0, deleted: false, body, stamps: {} }, stamps);
}

/** Stamps only the fields that differ, and gives the record itself when none does. */
function rewrite(record: StoredRecord, change: Body, stampFor: StampFor): StoredRecord {
  const { kind } = record;
  const body = writeBody(rulesOf(kind)!.schema, record.body!, change);
  return body === record.body
    ? record
    : restamp(
        record,
        stampChanges(kind, record.body!, body, field => stampFor(field, body)),
        body,
      );
}

/** A field with a blank or a guess in it gives way to what geocoding finds. */
function byPerson(kind: string, time: number, guesses: string[] = []): StampFor {
  const geocoded = rulesOf(kind)?.geocoded ?? [];
  return (field, body) =>
    geocoded.some(key => (!body[key] || guesses.includes(key)) && fieldOf(kind, key) === field)
      ? [time, 'guessed']
      : time;
}

/** A record that a person made. `guesses` names the values that the app offered unasked. */
export function createRecord(
  kind: RecordKind,
  id: string,
  input: Body,
  time: number,
  guesses?: string[],
): StoredRecord {
  return newRecord(kind, id, input, byPerson(kind, time, guesses));
}

export function setDeleted(record: StoredRecord, deleted: boolean, stamp: Stamp): StoredRecord {
  return { ...restamp(record, { [DELETED]: over(stampOf(record, DELETED), stamp) }), deleted };
}

/** A person's edit. It outweighs an earlier delete of anything but a trip. */
export function editRecord(record: StoredRecord, change: Body, time: number): StoredRecord {
  const stampFor = byPerson(record.kind, time);
  const edited = rewrite(record, change, (field, body) =>
    over(stampOf(record, field), stampFor(field, body)),
  );
  return edited === record || record.kind === 'trip' ? edited : setDeleted(edited, false, time);
}

/** The app's own change, such as renumbering. Any person's edit or delete beats it. */
export function amendRecord(record: StoredRecord, change: Body): StoredRecord {
  return rewrite(record, change, field => justOver(stampOf(record, field), 'guessed'));
}

/** The values that are still blank, or only a guess. */
export function awaitingGeocoding(record: StoredRecord): string[] {
  const { kind, body, stamps } = record;
  return (rulesOf(kind)?.geocoded ?? []).filter(
    key => !body?.[key] || (stamps && originOf(stampOf(record, key)) === 'guessed'),
  );
}

/** Each value found takes the time of the blank or guess that it replaces. */
export function geocodeRecord(record: StoredRecord, found: Body): StoredRecord {
  return awaitingGeocoding(record)
    .filter(key => found[key])
    .reduce(
      (filled, key) =>
        restamp(
          filled,
          { [fieldOf(record.kind, key)]: justOver(stampOf(record, key), 'geocoded') },
          writeBody(rulesOf(record.kind)!.schema, filled.body!, { [key]: found[key] }),
        ),
      record,
    );
}
