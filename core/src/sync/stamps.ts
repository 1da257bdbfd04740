import { ORIGINS, type Origin, type Stamp, type StoredRecord } from '../contract/index.ts';
import { own } from '../records/index.ts';
import { fieldOf, fieldsIn } from './fields.ts';

export type Stamps = Record<string, Stamp>;

/** The stamp of a record's `deleted`, which merges as a field does. */
export const DELETED = 'deleted';

export function timeOf(stamp: Stamp): number {
  return typeof stamp === 'number' ? stamp : stamp[0];
}

export function originOf(stamp: Stamp): Origin {
  return typeof stamp === 'number' ? 'chosen' : stamp[1];
}

export function stampAt(time: number, origin: Origin): Stamp {
  return origin === 'chosen' ? time : [time, origin];
}

/** What nobody typed loses to an unstamped value, whose clock nobody checked, and that to the rest. */
export function tierOf(stamp: Stamp): number {
  return originOf(stamp) === 'unstamped' ? 1 : 2 * Math.sign(timeOf(stamp));
}

/** Positive when `a` wins. */
export function compareStamps(a: Stamp, b: Stamp): number {
  return (
    tierOf(a) - tierOf(b) ||
    timeOf(a) - timeOf(b) ||
    ORIGINS.indexOf(originOf(a)) - ORIGINS.indexOf(originOf(b))
  );
}

/** The stamp, made just late enough to beat the one that it replaces. */
export function over(replaced: Stamp, stamp: Stamp): Stamp {
  return compareStamps(stamp, replaced) > 0
    ? stamp
    : stampAt(timeOf(replaced) + 1, originOf(stamp));
}

/** For the app's own change: it beats the value that it replaces, and no person's edit of that. */
export function justOver(replaced: Stamp, origin: 'guessed' | 'geocoded'): Stamp {
  const isUnstamped = originOf(replaced) === 'unstamped';
  return over(replaced, isUnstamped ? replaced : [timeOf(replaced), origin]);
}

/** Each value of a record with no stamps has the time of the whole. */
export function stampsOf({ kind, updatedAt, deleted, body, stamps }: StoredRecord): Stamps {
  if (stamps) {
    return stamps;
  }
  const fields = [...fieldsIn(kind, body ?? {}), ...(deleted || kind !== 'trip' ? [DELETED] : [])];
  return Object.fromEntries(fields.map(field => [field, [updatedAt, 'unstamped']]));
}

/** The stamp of a field, or of the field that holds a value. */
export function stampOf(record: StoredRecord, name: string): Stamp {
  return own(stampsOf(record), fieldOf(record.kind, name)) ?? 0;
}

export function latestTime(stamps: Stamps): number {
  return timeOf(Object.values(stamps).reduce((a, b) => (compareStamps(a, b) > 0 ? a : b), 0));
}

/** The record with new stamps for some fields. The others keep the ones that they had. */
export function restamp(record: StoredRecord, changed: Stamps, body = record.body): StoredRecord {
  const stamps = { ...stampsOf(record), ...changed };
  return { ...record, body, stamps, updatedAt: latestTime(stamps) };
}
