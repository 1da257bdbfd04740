import { expect, test } from 'vitest';
import { along } from '../../../../core/src/itinerary/testing/views';
import { mapsStatus } from './trip-maps';

test.each(['queued', 'downloading'])('a %s region is being saved only with a signal', state => {
  const statusIf = online =>
    mapsStatus(along([0, 200]).itinerary, [{ state: 'ready' }, { state }], {
      isOld: false,
      online,
    });
  expect([true, false].map(statusIf)).toEqual(['downloading', 'partial']);
});
