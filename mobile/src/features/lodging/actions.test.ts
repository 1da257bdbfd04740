import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { along, nameOf, town, viewOf } from '../../../../core/src/itinerary/testing/views.ts';
import { useFeedback } from '../../components/ui/feedback';
import { attachLibrary, editRecords, useLibrary } from '../../data/library';
import { closeWorkspace, openWorkspace } from '../../data/workspace';
import { updateExpense } from '../costs/actions';
import { addLodgingForNight, logAsExpense, updateLodging } from './actions';

const DEPOSIT = { amount: '10000', currency: 'ARS', rateToBRL: '0.004' };
let entry, logged;
const content = () => useLibrary.getState()[entry.tripId];
const change = fields => updateLodging(entry, fields);

beforeEach(async () => {
  await openWorkspace(randomUUID(), [attachLibrary]);
  entry = await editRecords(edit =>
    edit.create('lodging', {
      tripId: edit.create('trip', { name: 'Puna', vehicleType: 'motorhome' }).id,
      type: 'camping',
      name: 'By the river',
      lat: -25,
      lon: -65,
      nights: 1,
      cost: '30000',
      currency: 'ARS',
      rateToBRL: '0.004',
    }),
  );
  await logAsExpense(entry, '2027-01-01');
  [logged] = content().expenses;
});
afterEach(closeWorkspace);

test.each([
  [{ cost: '45000' }, { amount: '45000', amountBRL: '180.00' }],
  [{ rateToBRL: '0.005' }, { amount: '30000', amountBRL: '150.00' }],
  [
    { cost: '20', currency: 'USD', rateToBRL: '5' },
    { currency: 'USD', amountBRL: '100.00' },
  ],
])('a logged expense follows its entry to %o, unless that is undone', async (fields, expected) => {
  await change(fields);
  expect(content().expenses).toMatchObject([{ ...expected, id: logged.id, date: logged.date }]);

  await useFeedback.getState().toast.action.run();
  expect(content().expenses).toMatchObject([{ currency: 'ARS', amountBRL: '120.00' }]);
  expect(content().lodgings).toMatchObject([fields]);
});

test.each([{ notes: 'Hot showers' }, { cost: null, rateToBRL: null }, { cost: '0' }])(
  'money that was spent stays as it is after %o',
  async fields => {
    await change(fields);
    expect(content().expenses).toEqual([logged]);
  },
);

test('a note saved from a form that was opened earlier keeps the money changed meanwhile', async () => {
  await updateExpense(logged.id, { money: DEPOSIT });
  await change({ cost: '45000' });
  await updateExpense(logged.id, { note: 'Cash' });
  await change({ notes: 'Hot showers' });
  expect(content().expenses).toMatchObject([{ ...DEPOSIT, amountBRL: '40.00', note: 'Cash' }]);
  expect(content().lodgings).toMatchObject([{ cost: '45000', notes: 'Hot showers' }]);
});

test('an expense that was cut down to a deposit does not follow its entry', async () => {
  await updateExpense(logged.id, { money: DEPOSIT });
  await change({ cost: '45000' });
  expect(content().expenses).toMatchObject([{ amountBRL: '40.00' }]);
});

test('a stay that was settled and then costs more is owed on again', async () => {
  await updateExpense(logged.id, { money: DEPOSIT, paidInFull: true });
  await change({ cost: '45000' });
  expect(content().expenses).toMatchObject([{ amount: '10000', paidInFull: false }]);
});

test('an entry can be logged again once its expense pays for something else', async () => {
  await updateExpense(logged.id, { lodgingId: null });
  await logAsExpense(entry, '2027-01-02');
  expect(content().expenses.map(each => each.lodgingId)).toEqual([entry.id, null]);
});

test('a bed for the way back takes that night, on a road that is driven twice', async () => {
  const road = { towns: [town('Susques', 400)] };
  const planned = along([0, 800, 0], { roads: [road, road], at: { 1: { nights: 1 } } });
  const tripId = await editRecords(edit => {
    const { id } = edit.create('trip', {
      name: 'Jama',
      vehicleType: planned.content.trip.vehicleType,
    });
    planned.content.stops.forEach(stop => edit.create('stop', { ...stop, tripId: id }));
    return id;
  });
  const view = () => viewOf(useLibrary.getState()[tripId], planned.answers);
  const before = view();
  const night = before.itinerary.days[2].to;
  await addLodgingForNight(before, night, {
    ...entry,
    lat: night.town.lat,
    lon: night.town.lon,
    tripId,
  });
  expect(view().itinerary.days.map(day => day.stay?.lodging.name ?? nameOf(day.to))).toEqual([
    'Susques',
    's1',
    'By the river',
    's2',
  ]);
});
