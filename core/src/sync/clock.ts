import type { StoredRecord } from '../contract/index.ts';
import { tallyOf, withWorkSeen, workSeen } from './deleted-trip.ts';
import { DELETED, originOf, restamp, stampAt, timeOf } from './stamps.ts';

/** Twice the time that a phone waits for an answer, so a slow signal never reads as a wrong clock. */
export const CLOCK_TOLERANCE_MS = 120_000;

/** What a phone knows of the server's time. */
export interface Clock {
  /** Added to the device's time. */
  offset: number;
  /** The last time that it gave. */
  latest: number;
  /** When the server last confirmed it. Any later stamp on the phone is its own, and unconfirmed. */
  checkedAt: number | null;
}

export const UNCHECKED_CLOCK: Clock = { offset: 0, latest: 0, checkedAt: null };

export interface RoundTrip {
  /** By the device's time. */
  leftAt: number;
  backAt: number;
  sentAt: number;
  serverTime: number;
}

export type Shift = (time: number) => number;

export function isClockWrong(sentAt: number, serverTime: number): boolean {
  return Math.abs(sentAt - serverTime) > CLOCK_TOLERANCE_MS;
}

/** The clock with the present as its `latest`. It runs on even if the device's is set back. */
export function tick(clock: Clock, deviceTime: number): Clock {
  const latest = Math.max(deviceTime + clock.offset, clock.latest + 1);
  return { ...clock, latest, offset: latest - deviceTime };
}

/** The clock after an answer and, if it was wrong or unchecked, how its stamps must move. */
export function correctClock(
  clock: Clock,
  { leftAt, backAt, sentAt, serverTime }: RoundTrip,
): { clock: Clock; shift?: Shift } {
  // The server read its time somewhere in the round trip. The least correction that fits is taken.
  const offset = Math.min(Math.max(clock.offset, serverTime - backAt), serverTime - leftAt);
  const wasChecked = clock.checkedAt !== null;
  if (wasChecked && !isClockWrong(sentAt, serverTime)) {
    const checkedAt = Math.max(serverTime, sentAt);
    return { clock: { offset, checkedAt, latest: Math.max(clock.latest, checkedAt) } };
  }
  const now = Math.max(serverTime, backAt + offset);
  const confirmed = Math.min(clock.checkedAt ?? 0, now - 1);
  const by = offset - clock.offset;
  const shift: Shift = time => {
    // A stamp in the past may be older than the clock's jump ahead. Moved back, it could lose to
    // the value that it replaced.
    const mayBeRight = wasChecked && by < 0 && time <= now;
    const fits = time + by > confirmed && time + by <= now;
    return time > confirmed && fits && !mayBeRight ? time + by : Math.min(time, now);
  };
  return { clock: { offset, checkedAt: serverTime, latest: now }, shift };
}

/**
 * Another phone's clock may lead the server's a little. Its stamps must still count as confirmed,
 * or a later shift here would freshen them.
 */
export function afterHearing(
  clock: Clock,
  heard: readonly StoredRecord[],
  serverTime: number,
): Clock {
  const times = heard.map(({ updatedAt }) => updatedAt).filter(at => !isClockWrong(at, serverTime));
  const checkedAt = Math.max(clock.checkedAt ?? 0, ...times);
  return { ...clock, checkedAt, latest: Math.max(clock.latest, checkedAt) };
}

function shiftRecord(record: StoredRecord, shift: Shift): StoredRecord {
  const moved = Object.entries(record.stamps ?? {})
    .filter(
      ([, stamp]) => originOf(stamp) !== 'unstamped' && shift(timeOf(stamp)) !== timeOf(stamp),
    )
    .map(([field, stamp]) => [field, stampAt(shift(timeOf(stamp)), originOf(stamp))]);
  return moved.length > 0 ? restamp(record, Object.fromEntries(moved)) : record;
}

/** Those of a phone's unsent records that a shift changes, as they then are. */
export function shiftRecords(unsent: readonly StoredRecord[], shift: Shift): StoredRecord[] {
  const shifted = unsent.map(record => shiftRecord(record, shift));
  return shifted.flatMap((record, at) => {
    const before = unsent[at]!;
    const seen = workSeen(record);
    if (seen === undefined || record.stamps?.[DELETED] === before.stamps?.[DELETED]) {
      return record === before ? [] : record;
    }
    // This phone deleted the trip, and the stamps that it had counted have moved.
    const tally = (all: readonly StoredRecord[]): bigint =>
      tallyOf(all.filter(({ tripId }) => tripId === record.id));
    return withWorkSeen(record, seen + tally(shifted) - tally(unsent));
  });
}
