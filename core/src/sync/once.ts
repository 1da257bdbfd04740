import { v5 } from 'uuid';
import type { Stamp, StoredRecord } from '../contract/index.ts';
import { rulesOf, type Body, type ChildKind } from '../records/index.ts';
import { amendRecord, newRecord, setDeleted } from './edit.ts';
import { fieldOf } from './fields.ts';
import { mergeRecords } from './merge.ts';
import { DELETED, justOver, originOf, stampOf } from './stamps.ts';

/**
 * The id of a thing that a trip has once, such as a suggested item or a stay's own expense. Two
 * phones that add it make the same record. Undefined when the body is no such thing.
 */
export function onceId(kind: string, body: Body): string | undefined {
  const key = rulesOf(kind)?.once;
  return key && body[key] ? v5(`${kind}:${body[key]}`, body.tripId as string) : undefined;
}

/**
 * Adds such a thing, over the `existing` record of its id if there is one. Nobody typed its values,
 * so they beat no edit; one that was copied from another record has its stamp in `copied`.
 */
export function addOnce(
  kind: ChildKind,
  input: Body,
  existing: StoredRecord | undefined,
  time: number,
  copied: Partial<Record<string, Stamp>> = {},
): StoredRecord {
  if (existing && !existing.deleted) {
    return existing;
  }
  const stampFor = (field: string): Stamp =>
    Object.entries(copied).find(([key]) => fieldOf(kind, key) === field)?.[1] ?? 0;
  const added = newRecord(kind, onceId(kind, input)!, input, stampFor);
  return existing
    ? setDeleted(amendRecord(mergeRecords(existing, added), input), false, time)
    : added;
}

export function isOnceThing({ kind, deleted, body }: StoredRecord): boolean {
  const key = rulesOf(kind)?.once;
  return Boolean(key && !deleted && body?.[key]);
}

/**
 * 1.0.0 gave these things random ids. Where one meets the same thing added since, the newer is
 * merged into it and deleted. Gives those of a trip's records that change.
 */
export function foldTwins(records: readonly StoredRecord[]): StoredRecord[] {
  const things = new Map(records.filter(isOnceThing).map(record => [record.id, record]));
  return [...things.values()]
    .filter(old => originOf(stampOf(old, rulesOf(old.kind)!.once!)) === 'unstamped')
    .flatMap(old => {
      const twin = things.get(onceId(old.kind, old.body!)!);
      // An expense of another amount is a deposit, and so another thing.
      if (twin?.kind !== old.kind || twin === old || twin.body!.amount !== old.body!.amount) {
        return [];
      }
      const merged = mergeRecords(old, { ...twin, id: old.id });
      const folded = setDeleted(twin, true, justOver(stampOf(twin, DELETED), 'guessed'));
      return merged === old ? [folded] : [merged, folded];
    });
}
