import { describe, expect, test } from 'vitest';
import { homeTrip, markReached, placeOnRoute, statusOf } from './index.ts';
import { makeStop } from './testing/trips.ts';
import { along, changed, nameOf, savedStop } from './testing/views.ts';

const TODAY = '2027-02-05';
const KMS = [0, 400, 800, 1200, 1600];
const underWay = along(KMS, {
  at: { 1: { reachedOn: '2027-02-01' }, 2: { reachedOn: '2027-02-03' } },
});
const mark = (view, index, day) =>
  changed(view, markReached(view.content, view.content.stops[index].id, day, TODAY));

describe('a trip is under way', () => {
  test('from its start date, or its first stop reached, until it is ended', () => {
    const status = options => statusOf(along(KMS, options).content, TODAY);
    expect([null, '2027-02-06', TODAY].map(startDate => status({ fields: { startDate } }))).toEqual(
      ['planning', 'planning', 'active'],
    );
    expect(status({ fields: { startDate: null }, at: { 1: { reachedOn: TODAY } } })).toBe('active');
    expect(status({ fields: { status: 'done' } })).toBe('done');
  });

  test('until its last stop is reached, and again once a stop is added after that', () => {
    const { content } = mark(underWay, 4, TODAY);
    expect(statusOf(content, TODAY)).toBe('done');
    const stops = [...content.stops, savedStop(makeStop('more', 2000), 5)];
    expect(statusOf({ ...content, stops }, TODAY)).toBe('active');
  });
});

test('Home shows the trip under way, else the next, else one left a month past its end', () => {
  const trips = [
    { name: 'began yesterday', startDate: '2027-02-04' },
    { name: 'began before it', startDate: '2027-02-03' },
    { name: 'should have ended last week', startDate: '2027-01-25' },
    { name: 'in March', startDate: '2027-03-01' },
    { name: 'in July', startDate: '2027-07-01' },
    { name: 'left in December', startDate: '2026-12-01' },
  ].map(fields => along(KMS, { fields }).content);
  trips.forEach(({ trip }, index) =>
    expect(homeTrip(trips.slice(index).reverse(), new Map(), TODAY).trip.name).toBe(trip.name),
  );
  expect(homeTrip([], new Map(), TODAY)).toBeNull();
});

test('a finished trip keeps Home until its nights at the last stop are over', () => {
  const at = { 1: { reachedOn: '2027-02-01', nights: 2 } };
  const trips = [
    along([0, 200], { at, fields: { name: 'finished', startDate: '2027-02-01' } }).content,
    along([0, 200], { fields: { name: 'in July', startDate: '2027-07-01' } }).content,
  ];
  const shown = ['01', '03', '04'].map(
    day => homeTrip(trips, new Map(), `2027-02-${day}`).trip.name,
  );
  expect(shown).toEqual(['finished', 'finished', 'in July']);
});

describe('reached', () => {
  test.each([
    [3, '2027-03-05', 'reachedInFuture'],
    [3, '2027-02-02', 'reachedBeforeEarlier'],
    [1, '2027-02-04', 'reachedAfterLater'],
  ])('is refused for stop %i on %s', (index, day, fault) => {
    expect(() => mark(underWay, index, day)).toThrow(fault);
  });

  test('belongs to one stop: another that was passed by is behind, and not visited', () => {
    const { stops } = mark(underWay, 4, TODAY).itinerary;
    expect([stops[3].reached, stops[3].behind]).toEqual([false, true]);
  });

  test('is taken back with the later marks, which reopens a trip that 1.0.0 finished', () => {
    const undone = mark(changed(underWay, { trip: { status: 'done' } }), 1, null);
    expect([undone.itinerary.lastReached, statusOf(undone.content, TODAY)]).toEqual([
      null,
      'active',
    ]);
  });

  test('on days out of turn, as a merge can leave them, still gives days in order', () => {
    const at = { 1: { reachedOn: '2027-02-04' }, 2: { reachedOn: '2027-02-02' } };
    expect(along(KMS, { at }).itinerary.stops.map(stop => stop.day)).toEqual([1, 2, 2, 3, 4]);
  });
});

describe('moving a stop', () => {
  const move = (from, to, view = underWay) => {
    const stops = placeOnRoute(view.content.stops, view.content.stops[from], to);
    return changed(view, { stops })
      .itinerary.stops.map(stop => nameOf(stop) + (stop.behind ? '✓' : ''))
      .join(' ');
  };

  test('above a reached one leaves it ahead, as the next', () => {
    expect(move(3, 2)).toBe('s0✓ s1✓ s2✓ s3 s4');
    expect(move(4, 0)).toBe('s0✓ s1✓ s2✓ s4 s3');
  });

  test('that is reached puts no other behind, and no mark out of turn', () => {
    expect([move(2, 4), move(2, 1), move(1, 3)]).toEqual(Array(3).fill('s0✓ s1✓ s2✓ s3 s4'));
  });

  test('counts only the stops that are not skipped', () => {
    expect(move(4, 2, along(KMS, { at: { 1: { skipped: true } } }))).toBe('s0 s2 s4 s3');
  });
});
