import { randomUUID } from 'node:crypto';
import { addDays, localDay } from '@sulear/core/calendar';
import { statusOf } from '@sulear/core/itinerary';
import { afterEach, expect, test, vi } from 'vitest';
import { attachLibrary, editRecords, useLibrary } from '../../data/library';
import { closeWorkspace, openWorkspace } from '../../data/workspace';
import { i18n } from '../../i18n';
import { requirePlan } from '../subscription';
import { duplicateTrip } from './actions';

vi.mock('../subscription', () => ({ requirePlan: vi.fn(async () => true) }));
afterEach(closeWorkspace);

const contentOf = tripId => useLibrary.getState()[tripId];

async function tripStarting(inDays) {
  await i18n.changeLanguage('en');
  await openWorkspace(randomUUID(), [attachLibrary]);
  const startDate = addDays(localDay(), inDays);
  const tripId = await editRecords(edit => {
    const tripId = edit.create('trip', {
      name: 'A'.repeat(60),
      vehicleType: '4x4',
      startDate,
      budgetBRL: '900',
    }).id;
    const place = { tripId, name: 'Salta', lat: -25, lon: -65 };
    const money = { tripId, amount: '10', currency: 'BRL', rateToBRL: '1', category: 'food' };
    const stopId = edit.create('stop', {
      ...place,
      order: 1,
      note: 'wine',
      reachedOn: inDays < 0 ? startDate : null,
    }).id;
    edit.create('lodging', { ...place, type: 'camping', nights: 2, currency: 'BRL', stopId });
    edit.create('plannedCost', { ...money, name: 'Tour', stopId });
    edit.create('expense', { ...money, amountBRL: '10', date: localDay() });
    edit.addOnce('checklistItem', {
      tripId,
      section: 'Tools',
      title: 'Jack',
      suggestion: 'jack',
      done: true,
    });
    return tripId;
  });
  return contentOf(tripId);
}

test('the copy of a trip under way is its plan, with nothing reached, paid or ticked', async () => {
  const original = await tripStarting(-3);
  const copy = contentOf(await duplicateTrip(original));
  const stopId = copy.stops[0].id;
  expect(copy).toMatchObject({
    trip: { name: `${'A'.repeat(53)} (copy)`, startDate: null, budgetBRL: '900' },
    stops: [{ note: 'wine', reachedOn: null }],
    lodgings: [{ stopId }],
    plannedCosts: [{ stopId }],
    expenses: [],
    checklist: [{ done: false }],
  });
  expect(statusOf(copy, localDay())).toBe('planning');
  expect(contentOf(original.trip.id)).toEqual(original);
});

test('the copy of a trip to come keeps its dates and ticks, as another way to make it', async () => {
  const original = await tripStarting(30);
  expect(contentOf(await duplicateTrip(original))).toMatchObject({
    trip: { startDate: original.trip.startDate },
    checklist: [{ done: true }],
  });
});

test('a declined Paywall makes no copy', async () => {
  vi.mocked(requirePlan).mockResolvedValueOnce(false);
  expect(await duplicateTrip(await tripStarting(30))).toBeNull();
  expect(Object.keys(useLibrary.getState())).toHaveLength(1);
});
