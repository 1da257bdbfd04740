import { randomUUID } from 'node:crypto';
import { payables, referencePrices } from '@sulear/core/estimate';
import { buildItinerary } from '@sulear/core/itinerary';
import { afterEach, expect, test } from 'vitest';
import { attachLibrary, editRecords, useLibrary } from '../../data/library';
import { closeWorkspace, openWorkspace } from '../../data/workspace';
import { useRates } from '../money/store';
import { addExpense } from './actions';
import { changeCount, chooseFuel, setFuelPriceIn, takeReferencePrices } from './estimate';
import { planCost, updatePlannedCost } from './planned-costs';

afterEach(closeWorkspace);

async function tripInChile() {
  await openWorkspace(randomUUID(), [attachLibrary]);
  useRates.setState({ base: 'BRL', date: '2027-02-01', rates: { CLP: 180 }, fetchedAt: 0 }, true);
  const { tripId } = await editRecords(edit => {
    const { id } = edit.create('trip', { name: 'Atacama', vehicleType: 'motorhome' });
    const place = { name: 'Oasis', lat: -23, lon: -68, countryCode: 'CL' };
    return edit.create('stop', { ...place, tripId: id, order: 0 });
  });
  const content = useLibrary.getState()[tripId];
  const itinerary = buildItinerary(content.trip, content.stops, new Map(), []);
  return { tripId, content, itinerary };
}

test('reference prices taken while the choice of diesel is being saved are for diesel', async () => {
  const { tripId, content, itinerary } = await tripInChile();
  const [, trip] = await Promise.all([
    chooseFuel(tripId, 'diesel'),
    takeReferencePrices({ content, itinerary }),
  ]);
  const diesel = referencePrices('CL').find(({ fuelKind }) => fuelKind === 'diesel');
  expect(trip.countryFuelPrices.CL.pricePerLitre).toBe(diesel.pricePerLitre);
});

test("choosing diesel after taking petrol's reference prices gives diesel's, and keeps a typed one", async () => {
  const { tripId, ...view } = await tripInChile();
  await setFuelPriceIn(tripId, 'AR', {
    pricePerLitre: '1900',
    currency: 'ARS',
    rateToBRL: '0.004',
  });
  expect((await takeReferencePrices(view)).countryFuelPrices.CL.pricePerLitre).toBe('1444');
  const { CL, AR } = (await chooseFuel(tripId, 'diesel')).countryFuelPrices;
  expect([CL.pricePerLitre, AR.pricePerLitre]).toEqual(['1368', '1900']);
});

test('a second vehicle added while the first is being saved counts too', async () => {
  const { tripId } = await tripInChile();
  const addVehicle = () => changeCount(tripId, 'vehicles', count => count + 1);
  const [, trip] = await Promise.all([addVehicle(), addVehicle()]);
  expect(trip.vehicles).toBe(3);
});

test('a second cost on a ferry does not replace its fare', async () => {
  const { tripId } = await tripInChile();
  const onFerry = {
    currency: 'BRL',
    category: 'tolls',
    crossing: { between: 'ferry', lat: -52.5, lon: -69.5 },
  };
  await planCost(tripId, { ...onFerry, name: 'Car', amount: '120' });
  await planCost(tripId, { ...onFerry, name: 'Passengers', amount: '15' });
  expect(useLibrary.getState()[tripId].plannedCosts.map(cost => cost.amount)).toEqual([
    '120',
    '15',
  ]);
});

test.each([
  [{ amount: '260' }, ['60.00']],
  [{ perPerson: true }, ['400.00']],
  [{ amount: '150' }, []],
  [{ name: 'Geysers' }, []],
])('a tour paid in full and then changed by %j leaves %j to pay', async (change, owed) => {
  const { tripId, itinerary } = await tripInChile();
  await editRecords(edit => edit.update('trip', tripId, { travellers: 3 }));
  const money = { amount: '200', currency: 'BRL', rateToBRL: '1' };
  const { id, category } = await planCost(tripId, { ...money, name: 'Tour', category: 'other' });
  await addExpense(tripId, {
    money,
    category,
    date: '2027-02-01',
    plannedCostId: id,
    paidInFull: true,
  });
  await updatePlannedCost(id, change);
  const content = useLibrary.getState()[tripId];
  expect(payables({ content, itinerary }).map(each => each.owedBRL)).toEqual(owed);
});
