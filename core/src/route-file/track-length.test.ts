import { expect, test } from 'vitest';
import { kmIfUnlikeTrack } from './track-length.ts';

test.each([
  [{ km: 105 }, 100, null],
  [{ km: 106 }, 100, 106],
  [{ km: 94 }, 100, 94],
  [{ km: 60, ferryKm: 40 }, 100, null],
  [{ km: 70, approximate: true }, 100, null],
  [{ km: 3 }, 3.4, null],
])('a trip of %j against a track of %d km gives %s', (totals, trackKm, expected) => {
  expect(kmIfUnlikeTrack({ ferryKm: 0, approximate: false, ...totals }, trackKm)).toBe(expected);
});
