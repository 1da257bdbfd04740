// Serves the Jest run in mobile/ until that disconnects, with a traveller for each platform.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { addDays, localDay } from '@sulear/core/calendar';
import { startApi } from './api.ts';
import { seedTrip } from './seed-trip.ts';
import { tempDir } from './temp-dir.ts';

const date = addDays(localDay(), 1);
const TRIP = {
  name: 'Andes crossing',
  status: 'active',
  startDate: date,
  budgetBRL: '5000',
  kmPerLitre: '11',
  fuelPriceBRL: '6.2',
  tankLitres: 10,
  stops: [
    { search: 'Buenos Aires', reachedOn: date },
    { search: 'Mendoza', nights: 2 },
    'Santiago',
  ],
  expenses: [
    { amount: '100', currency: 'USD', rateToBRL: '5', amountBRL: '500', category: 'fuel', date },
  ],
  lodgings: [
    {
      type: 'camping',
      name: 'Camping del Río',
      lat: -32.88,
      lon: -68.85,
      nights: 2,
      currency: 'ARS',
    },
  ],
  checklist: [
    { section: 'Tyres', title: 'Spare wheel', done: true },
    { section: 'Tyres', title: 'Snow chains' },
  ],
};

const api = await startApi();

async function publish(author, route, fields) {
  const { status, body } = await author.post(route, { id: randomUUID(), ...fields });
  assert.equal(status, 201, JSON.stringify(body));
  return body;
}

async function traveller() {
  const account = await api.signIn();
  await account.patch('/account', { displayName: 'Overlander' });
  const post = await publish(account, '/posts', {
    kind: 'tip',
    title: 'Fill up in Uspallata',
    body: 'It is the last fuel before the pass.',
    countryCode: 'AR',
  });
  await publish(account, `/posts/${post.id}/replies`, { body: 'It opens at six.' });
  return {
    user: account.user,
    token: account.token,
    post,
    tripId: await seedTrip(account, TRIP),
    emptyTripId: await seedTrip(account, { name: 'Some day' }),
  };
}

const travellers = { ios: await traveller(), android: await traveller() };
process.once('disconnect', api.stop);
process.send(JSON.stringify({ url: api.url, folder: tempDir('jest').path, travellers }));
