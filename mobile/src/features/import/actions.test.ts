import { randomUUID } from 'node:crypto';
import { legWays } from '@sulear/core/itinerary';
import { MAX_STOPS } from '@sulear/core/records';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { useFeedback } from '../../components/ui/feedback';
import { attachLibrary, useLibrary } from '../../data/library';
import { closeWorkspace, openWorkspace } from '../../data/workspace';
import { addToTrip, saveImport } from './actions';

const stop = (name, lat, more = {}) => ({ name, lat, lon: -68, nights: null, ...more });
const content = () => useLibrary.getState()[tripId];
const bodies = () => content().stops.map(saved => ({ ...saved, updatedAt: 0 }));
const bend = { lat: -32.5, lon: -67.5 };
let tripId;

beforeEach(async () => {
  await openWorkspace(randomUUID(), [attachLibrary]);
  const stops = [stop('a', -30, { note: 'Mine' }), stop('c', -32, { nights: 3 })];
  tripId = await saveImport(
    { source: 'gpx', stops },
    { tripId: null, name: 'Sul', vehicleType: 'car' },
  );
});
afterEach(closeWorkspace);

test('a second import adds only what the trip lacks, and Undo takes all of it back', async () => {
  const before = bodies();
  const file = {
    stops: [
      stop('a', -30, { note: 'Theirs' }),
      stop('b', -31, { via: [{ lat: -31.5, lon: -68.2 }] }),
      stop('C, Argentina', -32.01, { nights: 1, via: [bend] }),
      stop('d', -33),
    ],
    lodgings: [
      { ...stop('Hotel', -33), type: 'lodging', nights: 0, currency: 'BRL', stopIndex: 3 },
    ],
  };
  await addToTrip(tripId, file);
  const undo = useFeedback.getState().toast.action.run;
  await addToTrip(tripId, file);

  const { stops, lodgings } = content();
  expect(stops).toMatchObject([
    { note: 'Mine\nTheirs' },
    { name: 'b' },
    { name: 'c', nights: 3 },
    { name: 'd' },
  ]);
  expect(legWays(stops)[2].via).toEqual([bend]);
  expect(lodgings).toMatchObject([{ stopId: stops[3].id }]);

  await undo();
  expect([bodies(), content().lodgings]).toEqual([before, []]);
});

test('many stops in one gap keep their order, and too many change nothing', async () => {
  const between = count =>
    Array.from({ length: count }, (_, index) => stop(`s${index}`, -30.1 - index / 300));
  await expect(addToTrip(tripId, { stops: between(MAX_STOPS) })).rejects.toThrow('tooManyStops');
  expect(content().stops).toHaveLength(2);
  await addToTrip(tripId, { stops: between(60) });
  expect(content().stops.slice(1, -1)).toMatchObject(between(60));
});

test('a long list of options is saved whole, and one Undo takes it back', async () => {
  const option = { type: 'camping', nights: 0, currency: 'BRL', stopIndex: null };
  const lodgings = Array.from({ length: 120 }, (_, index) => stop(`c${index}`, -31, option));
  await addToTrip(tripId, { stops: [], lodgings });
  expect(content().lodgings).toHaveLength(120);
  await useFeedback.getState().toast.action.run();
  expect(content().lodgings).toEqual([]);
});
