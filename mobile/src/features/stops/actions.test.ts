import { randomUUID } from 'node:crypto';
import { addDays, localDay } from '@sulear/core/calendar';
import { itineraryOf, routeStops, sleepHere, statusOf } from '@sulear/core/itinerary';
import { MAX_STOPS, ORDER_GAP } from '@sulear/core/records';
import { afterEach, expect, test } from 'vitest';
import { describeFailure, useFeedback } from '../../components/ui/feedback';
import { attachLibrary, editRecords, useLibrary } from '../../data/library';
import { closeWorkspace, openWorkspace } from '../../data/workspace';
import { i18n } from '../../i18n';
import { createTrip } from '../trips';
import { addStop, changeTrip, reachStop, removeStop, skipStop, updateStop } from './actions';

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
  await updateStop(b, { reachedOn: '2026-02-02' });
  expect(statusOf(content(), localDay())).toBe('active');
  await updateStop(c, { reachedOn: '2026-02-03' });
  expect(statusOf(content(), localDay())).toBe('done');
  await updateStop(b, { reachedOn: null });
  expect(statusOf(content(), localDay())).toBe('planning');
  expect(content().stops.map(stop => stop.reachedOn)).toEqual([null, null, null]);
});

test('a last stop that is moved up and reached in one save does not end the trip', async () => {
  const { content } = await tripWith(['A', 'B', 'C']);
  await updateStop(content().stops[2], { index: 1, reachedOn: '2026-02-02' });
  expect(statusOf(content(), localDay())).toBe('active');
});

test('undoing an arrival gives the trip back the status that it had', async () => {
  const { tripId, content } = await tripWith(['A', 'B']);
  await editRecords(edit => edit.update('trip', tripId, { status: 'active' }));
  await reachStop(content().stops[1], '2026-02-01', 'reached');
  expect(statusOf(content(), localDay())).toBe('done');
  await undo();
  expect([statusOf(content(), localDay()), content().stops[1].reachedOn]).toEqual(['active', null]);
});

test('a day that has not come is refused in words, and nothing of that save is kept', async () => {
  await i18n.changeLanguage('en');
  const { content } = await tripWith(['A', 'B']);
  const saving = updateStop(content().stops[1], { name: 'C', reachedOn: addDays(localDay(), 30) });
  expect(await saving.catch(describeFailure)).toBe('That day has not come yet.');
  expect(content().stops[1]).toMatchObject({ name: 'B', reachedOn: null });
});

test('a stop added to a trip that was ended opens it again', async () => {
  const { tripId, content } = await tripWith(['A', 'B']);
  await editRecords(edit => edit.update('trip', tripId, { status: 'done' }));
  await addStop(tripId, place('C'));
  expect(statusOf(content(), localDay())).toBe('active');
});

test('a skipped stop keeps its place among new ones, and Undo puts it back on the route', async () => {
  const { tripId, content } = await tripWith(['A', 'B', 'C', 'E']);
  const route = () =>
    routeStops(content().stops)
      .map(stop => stop.name)
      .join('');
  await skipStop(content().stops[1], true, 'skipped');
  await addStop(tripId, place('D'), 2);
  expect([route(), content().stops[1].skippedOn]).toEqual(['ACDE', localDay()]);
  await undo();
  expect(route()).toBe('ABCDE');
});

test('imported skipped stops are listed where they stood', async () => {
  await openWorkspace(randomUUID(), [attachLibrary]);
  const { id } = await createTrip({
    trip: { name: 'Pampa', vehicleType: 'car' },
    stops: ['B', 'E'].map(place),
    skippedStops: Object.entries({ A: 0, C: 1, D: 1, F: 9 }).map(([name, beforeIndex]) => ({
      ...place(name),
      beforeIndex,
    })),
  });
  const { stops } = useLibrary.getState()[id];
  const names = list => list.map(stop => stop.name).join('');
  expect([names(stops), names(routeStops(stops))]).toEqual(['ABCDEF', 'BE']);
});

test('one Undo takes back a bed with its stop, or a second choice of bed', async () => {
  const { tripId, content } = await tripWith(['A']);
  await addStop(tripId, { ...place('B'), lat: -34 });
  await editRecords(edit => edit.update('trip', tripId, { startDate: localDay() }));
  const names = () => [...content().stops, ...content().lodgings].map(({ name }) => name);
  const sleepAt = (name, lat) => {
    const view = { content: content(), itinerary: itineraryOf(content(), new Map()) };
    const bed = { ...place(name), lat, countryCode: 'AR', kind: 'campsite', type: 'camping' };
    return changeTrip(tripId, sleepHere(view, bed, localDay(), null), 'added');
  };
  await sleepAt('Sol', -31);
  await undo();
  expect(names()).toEqual(['A', 'B']);
  await sleepAt('Luna', -32);
  await sleepAt('Mar', -33);
  expect(names()).toEqual(['A', 'Mar', 'B', 'Mar']);
  await undo();
  expect(names()).toEqual(['A', 'Luna', 'B', 'Luna']);
});

test('Undo leaves what has been changed on the trip since, as by another phone', async () => {
  const { tripId, content } = await tripWith(['A', 'B']);
  const setTrip = change => editRecords(edit => edit.update('trip', tripId, change));
  const [own, theirs] = [{ '2027-03-06': '2027-03-08' }, { '2027-03-10': '2027-03-12' }];
  await changeTrip(tripId, { trip: { roadStays: own, status: 'active' } }, 'stayed');
  await setTrip({ roadStays: { ...own, ...theirs }, status: 'done' });
  await undo();
  expect([content().trip.roadStays, content().trip.status]).toEqual([theirs, 'done']);

  const longer = { ...theirs, '2027-03-06': '2027-03-09' };
  await changeTrip(tripId, { trip: { roadStays: { ...theirs, ...own } } }, 'stayed');
  await setTrip({ roadStays: longer });
  await undo();
  expect(content().trip.roadStays).toEqual(longer);
});
