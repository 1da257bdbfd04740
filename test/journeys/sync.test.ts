import { expect, test } from 'vitest';
import { addStop, useProduct } from '../support/journey.ts';
import { seedTrip } from '../support/seed-trip.ts';
import { eraseTrip } from '../support/sync-records.ts';
import { openTrip, seePill, syncNow } from '../support/sync-screens.ts';

const product = useProduct();

async function accountWithTrip(trip = {}) {
  const user = await product.api.signIn();
  const checklist = ['Oil', 'Tyres'].map((title, order) => ({ section: 'Engine', title, order }));
  const tripId = await seedTrip(user, { checklist, ...trip });
  return { user, tripId, newPhone: () => product.signedInPhone({ email: user.email }) };
}

test('two phones edit one trip offline and end alike, and a third gets all of it', async () => {
  const { newPhone } = await accountWithTrip({ stops: ['Mendoza'] });
  const [first, second] = [await newPhone(), await newPhone()];
  for (const phone of [first, second]) {
    await seePill(phone, 'Synced');
    await phone.setOffline(true);
  }
  await openTrip(first, 'Route');
  await addStop(first, '-33.45, -70.67');
  await openTrip(second, 'Vehicle');
  await second.tap('Tyres');
  for (const [phone, name] of [
    [first, 'Earlier name'],
    [second, 'Later name'],
  ]) {
    await phone.tap('My Trips');
    await phone.tap('Edit Andes');
    await phone.field('Name').fill(name);
    await phone.tap('Save');
    await seePill(phone, 'Offline · 2 to sync');
  }

  await second.restart();
  for (const phone of [second, first]) {
    await phone.setOffline(false);
    await seePill(phone, 'Synced');
  }
  await syncNow(second);
  expect(await second.accessibilityFaults()).toEqual([]);
  await second.tap('Close');

  for (const phone of [first, second, await newPhone()]) {
    await openTrip(phone, 'Route');
    await phone.see('Later name');
    await phone.see(/^3\d\d\skm$/);
    await phone.tap('Vehicle');
    await phone.see('50%');
    await phone.context.close();
  }
});

test("a hotel's login page is no signal, and a trip erased meanwhile is kept", async () => {
  const { user, tripId, newPhone } = await accountWithTrip();
  const phone = await newPhone();
  await seePill(phone, 'Synced');
  const portal = { contentType: 'text/html', body: '<h1>Bienvenido</h1>' };
  await phone.context.route(`${product.api.url}/sync`, route => route.fulfill(portal));
  await eraseTrip(user, tripId);
  await openTrip(phone, 'Vehicle');
  await phone.tap('Oil');
  await seePill(phone, 'Offline · 1 to sync');

  await phone.context.unrouteAll();
  await phone.see('“Andes” was deleted for good');
  await phone.tap('Got it');
  await phone.seeNo('was deleted for good');
  await seePill(phone, 'Synced');
  await openTrip(phone, 'Vehicle');
  await phone.see('50%');
});

test('an old app or an expired session pauses sync, and nothing else', async () => {
  const { user, newPhone } = await accountWithTrip();
  const phone = await newPhone();
  await seePill(phone, 'Synced');
  await phone.context.route(`${product.api.url}/sync`, route =>
    route.continue({ postData: { protocol: 0 } }),
  );
  await syncNow(phone);
  await phone.see('Update Sulear to sync again');
  await phone.tap('Close');

  await product.api.sql('DELETE FROM sessions WHERE user_id = $1', [user.user.id]);
  await phone.context.unrouteAll();
  await openTrip(phone, 'Vehicle');
  await phone.tap('Oil');
  await phone.see('Session expired');
  await seePill(phone, 'Paused · 1 to sync');
  expect(await phone.accessibilityFaults()).toEqual([]);

  await phone.tap('Sign in again');
  await phone.seeNo('Session expired');
  expect(await phone.accessibilityFaults()).toEqual([]);
  const code = await product.api.mailedCode(user.email, () => phone.field('E-mail').press('Enter'));
  await phone.field('Code').fill(code);
  await phone.tap('Sign in');
  await seePill(phone, 'Synced');
});
