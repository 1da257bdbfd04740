import { randomUUID } from 'node:crypto';
import { MAX_STOPS, ORDER_GAP } from '@sulear/core/records';
import { afterEach, expect, test } from 'vitest';
import { describeFailure, useFeedback } from '../../components/ui/feedback';
import { attachLibrary, editRecords, useLibrary } from '../../data/library';
import { closeWorkspace, openWorkspace } from '../../data/workspace';
import { i18n } from '../../i18n';
import { addStop, reachToday, removeStop, updateStop } from './actions';

afterEach(closeWorkspace);

const place = name => ({ name, lat: -30, lon: -60 });
const undo = () => useFeedback.getState().toast.action.run();

async function tripWith(names) {
  await openWorkspace(randomUUID(), [attachLibrary]);
  const tripId = await editRecords(edit => {
    const { id } = edit.create('trip', { name: 'Pampa', vehicleType: 'car' });
    names.forEach((name, index) =>
      edit.create('stop', { ...place(name), tripId: id, order: index * ORDER_GAP }),
    );
    return id;
  });
  return { tripId, content: () => useLibrary.getState()[tripId] };
}

test('stops keep their places when many are squeezed into one gap at once', async () => {
  const { tripId, content } = await tripWith(['first', 'last']);
  const names = Array.from({ length: 40 }, (_, index) => String(index));
  await Promise.all(names.map(name => addStop(tripId, place(name), 1)));
  expect(content().stops.map(stop => stop.name)).toEqual(['first', ...names.reverse(), 'last']);
});

test('one stop past the limit is refused in words, even by Undo', async () => {
  await i18n.changeLanguage('en');
  const { tripId, content } = await tripWith(Array(MAX_STOPS - 1).fill('halt'));
  await addStop(tripId, place('the last that fits'));
  expect(await addStop(tripId, place('too many')).catch(describeFailure)).toMatch(
    /up to 500 stops/,
  );

  await removeStop(content().stops[0], 'deleted');
  await addStop(tripId, place('in its place'));
  expect(await undo().catch(describeFailure)).toMatch(/up to 500 stops/);
  expect(content().stops).toHaveLength(MAX_STOPS);
});

test('the trip’s status follows the stops reached, and taking one back clears the later ones', async () => {
  const { content } = await tripWith(['A', 'B', 'C']);
  const [, b, c] = content().stops;
  await updateStop(b, { reachedOn: '2027-02-02' });
  expect(content().trip.status).toBe('active');
  await updateStop(c, { reachedOn: '2027-02-03' });
  expect(content().trip.status).toBe('done');
  await updateStop(b, { reachedOn: null });
  expect(content().trip.status).toBe('planning');
  expect(content().stops.map(stop => stop.reachedOn)).toEqual([null, null, null]);
});

test('a last stop that is moved up and reached in one save does not end the trip', async () => {
  const { content } = await tripWith(['A', 'B', 'C']);
  await updateStop(content().stops[2], { index: 1, reachedOn: '2027-02-02' });
  expect(content().trip.status).toBe('active');
});

test('undoing an arrival gives the trip back the status that it had', async () => {
  const { tripId, content } = await tripWith(['A', 'B']);
  await editRecords(edit => edit.update('trip', tripId, { status: 'active' }));
  await reachToday(content().stops[1], 'reached');
  expect(content().trip.status).toBe('done');
  await undo();
  expect([content().trip.status, content().stops[1].reachedOn]).toEqual(['active', null]);
});
