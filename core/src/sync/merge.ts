import type { StoredRecord } from '../contract/index.ts';
import { compareText, isSameValue, isTable, jsonOf, own, type Body } from '../records/index.ts';
import { fieldJson, withFields } from './fields.ts';
import { compareStamps, DELETED, latestTime, stampsOf } from './stamps.ts';

/** Two values that no stamp speaks for. */
function unite(a: unknown, b: unknown): unknown {
  if (isTable(a) && isTable(b)) {
    const keys = Object.keys({ ...a, ...b });
    return Object.fromEntries(keys.map(key => [key, unite(own(a, key), own(b, key))]));
  }
  return a === b || jsonOf(a) > jsonOf(b) ? a : b;
}

export function isSameVersion(a: StoredRecord, b: StoredRecord): boolean {
  return (
    a === b ||
    (a.updatedAt === b.updatedAt &&
      a.deleted === b.deleted &&
      isSameValue(stampsOf(a), stampsOf(b)) &&
      isSameValue(a.body, b.body))
  );
}

/**
 * Two versions of one record as one: each field goes to its later stamp, and a tie to the greater
 * JSON. Order and repeats change nothing. It gives `a` or `b` itself when the other adds nothing.
 */
export function mergeRecords(a: StoredRecord, b: StoredRecord): StoredRecord {
  if (a.gone || b.gone) {
    return a.gone ? a : b;
  }
  const [stampsA, stampsB] = [stampsOf(a), stampsOf(b)];
  const winners = Object.keys({ ...stampsA, ...stampsB })
    .map(field => {
      const first = { field, stamp: own(stampsA, field) ?? 0, body: a.body ?? {} };
      const second = { field, stamp: own(stampsB, field) ?? 0, body: b.body ?? {} };
      const lead =
        compareStamps(first.stamp, second.stamp) ||
        compareText(fieldJson(first.body, field), fieldJson(second.body, field));
      return lead >= 0 ? first : second;
    })
    .sort((x, y) => compareStamps(x.stamp, y.stamp) || compareText(x.field, y.field));
  const stamps = Object.fromEntries(winners.map(({ field, stamp }) => [field, stamp]));
  const lead = compareStamps(stampsA[DELETED] ?? 0, stampsB[DELETED] ?? 0);
  const merged = {
    ...a,
    updatedAt: latestTime(stamps),
    deleted: (lead >= 0 && a.deleted) || (lead <= 0 && b.deleted),
    body: (a.body ?? b.body) && withFields(unite(a.body ?? {}, b.body ?? {}) as Body, winners),
    stamps,
  };
  return [a, b].find(version => isSameVersion(version, merged)) ?? merged;
}
