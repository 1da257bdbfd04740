import { randomUUID } from 'node:crypto';
import { referencePrices } from '@sulear/core/estimate';
import { buildItinerary } from '@sulear/core/itinerary';
import { afterEach, expect, test } from 'vitest';
import { attachLibrary, editRecords, useLibrary } from '../../data/library';
import { closeWorkspace, openWorkspace } from '../../data/workspace';
import { useRates } from '../money/store';
import { updateTrip } from '../trips/actions';
import { takeReferencePrices } from './estimate';

afterEach(closeWorkspace);

test('reference prices taken while the choice of diesel is being saved are for diesel', async () => {
  await openWorkspace(randomUUID(), [attachLibrary]);
  useRates.setState({ base: 'BRL', date: '2027-02-01', rates: { CLP: 180 }, fetchedAt: 0 }, true);
  const { tripId } = await editRecords(edit => {
    const { id } = edit.create('trip', { name: 'Atacama', vehicleType: 'motorhome' });
    const place = { name: 'Oasis', lat: -23, lon: -68, countryCode: 'CL' };
    return edit.create('stop', { ...place, tripId: id, order: 0 });
  });
  const content = useLibrary.getState()[tripId];
  const itinerary = buildItinerary(content.trip, content.stops, new Map(), []);

  const [, trip] = await Promise.all([
    updateTrip(tripId, { fuelKind: 'diesel' }),
    takeReferencePrices({ content, itinerary }),
  ]);
  const diesel = referencePrices('CL').find(({ fuelKind }) => fuelKind === 'diesel');
  expect(trip.countryFuelPrices.CL.pricePerLitre).toBe(diesel.pricePerLitre);
});
