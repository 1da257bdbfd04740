import { expect, test } from 'vitest';
import { figureOf, shown } from '../support/costs.ts';
import { useProduct } from '../support/journey.ts';
import { seedTrip } from '../support/seed-trip.ts';
import { expenseRecord, sync } from '../support/sync-records.ts';
import { openTrip, seePill, syncNow } from '../support/sync-screens.ts';

const product = useProduct();

const NEXT_YEAR = new Date().getFullYear() + 1;

/** One account's phones, both with its trip, and A with no signal. */
async function twoPhones() {
  const user = await product.api.signIn();
  const tripId = await seedTrip(user, { stops: ['Mendoza'] });
  const a = await product.signedInPhone({ email: user.email });
  const b = await product.signedInPhone({ email: user.email });
  await Promise.all([a, b].map(phone => seePill(phone, 'Synced')));
  await a.setOffline(true);
  return { user, tripId, a, b };
}

async function deleteTrip(phone, name) {
  await phone.tap('My Trips');
  await phone.tap(`Edit ${name}`);
  await phone.tap('Delete trip');
  await phone.tap('Delete');
}

test("A's budget and B's start date both stay, and sets added on both are listed once", async () => {
  const { a, b } = await twoPhones();
  await openTrip(a, 'Costs');
  await a.field('Budget').fill('5000');
  await a.page.keyboard.press('Enter');
  await a.tap('Vehicle');
  await b.tap('My Trips');
  await b.tap('Edit Andes');
  await b.field('Start date').fill(`${NEXT_YEAR}-02-01`);
  await b.tap('Save');
  await openTrip(b, 'Vehicle');
  for (const phone of [a, b]) {
    await phone.tap(/^Suggested set: Car/);
    await phone.seeNo('Suggested set');
    await phone.tap(/^Papers: Argentina/);
    await phone.see('Pending: 21');
  }
  await seePill(b, 'Synced');
  await a.setOffline(false);
  await seePill(a, 'Synced');
  await syncNow(b);
  await b.tap('Close');

  for (const phone of [a, b]) {
    await phone.see(/5,000/);
    await phone.tap('My Trips');
    await phone.see('Pending: 21');
    await phone.tap('My Trips');
    await phone.see(RegExp(`1\\sFeb\\s${NEXT_YEAR}`));
  }
});

test("a trip that A deleted is restored with B's 30 expenses, the one being typed included", async () => {
  const { user, tripId, a, b } = await twoPhones();
  await deleteTrip(a, 'Andes');
  await sync(
    user,
    Array.from({ length: 28 }, () => expenseRecord({ tripId })),
  );
  await b.tap('Add expense');
  await b.field('Amount').fill('100');
  await b.tap('Save');
  await seePill(b, 'Synced');
  await b.tap('Add expense');
  await b.field('Amount').fill('200');

  await b.setOffline(true);
  for (const phone of [a, b]) {
    await phone.setOffline(false);
    await phone.see('“Andes” was deleted on a phone that had not seen');
  }
  expect(await b.field('Amount').inputValue()).toBe('200');
  await b.tap('Save');
  await seePill(b, 'Synced');
  expect(await b.accessibilityFaults()).toEqual([]);
  await b.tap('Not now');
  await b.tap('My Trips');
  await b.tap(/^Recently deleted/);
  await b.see('30 expenses');
  await b.see('30 days left');
  await b.seeNo('was deleted on a phone');
  expect(await b.accessibilityFaults()).toEqual([]);

  await a.tap('Restore');
  await shown(a, 'trip').waitFor();
  await a.seeNo('Recently deleted');
  await seePill(a, 'Synced');
  await syncNow(b);
  await b.tap('Close');
  for (const phone of [a, b]) {
    await openTrip(phone, 'Costs');
    await expect.poll(() => figureOf(shown(phone, 'spent'))).toBeCloseTo(28 * 179.45 + 300, 0);
  }
});

test('restoring a second trip opens the Paywall, and Delete now needs a signal', async () => {
  const user = await product.api.signIn();
  await seedTrip(user, {});
  const tripId = await seedTrip(user, { name: 'Puna' });
  const phone = await product.signedInPhone({ email: user.email });
  await deleteTrip(phone, 'Puna');
  await phone.tap(/^Recently deleted/);
  await phone.tap('Restore Puna');
  await phone.see('7-day free trial');
  await phone.tap('Close');

  await phone.setOffline(true);
  await phone.tap('Delete now: Puna');
  await phone.tap('Delete for good');
  await phone.see('No connection');
  await phone.setOffline(false);
  await phone.tap('Delete now: Puna');
  await phone.tap('Delete for good');
  await shown(phone, 'trip').waitFor();
  await phone.seeNo('Recently deleted');
  expect(await product.api.sql('SELECT FROM records WHERE id = $1', [tripId])).toEqual([]);
});
