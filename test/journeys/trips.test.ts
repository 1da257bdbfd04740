import { expect, test } from 'vitest';
import { createTrip, useProduct } from '../support/journey.ts';
import { untilAnswered } from '../support/waits.ts';

const product = useProduct();

const NEXT_YEAR = new Date().getFullYear() + 1;

test('a bad trip is refused at its fields, which keep what was typed', async () => {
  const phone = await product.signedInPhone();
  await createTrip(phone, 'a'.repeat(61), { 'Fuel consumption': '0,5', 'Fuel price': '-6' });
  await phone.see('Use at most 60 characters.');
  await phone.see('Use a number from 1 to 50.');
  await phone.see('This cannot be negative.');
  expect(await phone.accessibilityFaults()).toEqual([]);

  await phone.tap('Close');
  await phone.tap('Keep editing');
  expect(await phone.field('Fuel consumption').inputValue()).toBe('0,5');
});

test('a trip can be edited, survives a restart, and is deleted by a swipe', async () => {
  const phone = await product.signedInPhone();
  await createTrip(phone, 'Andes', { 'Start date': `${NEXT_YEAR}-02-01` });
  await phone.control('Costs').waitFor();
  await phone.tap('My Trips');
  await phone.tap('Edit Andes');
  await phone.field('Name').fill('Andes <b>& Atacama');
  await phone.tap('Active');
  await phone.tap('Save');
  await phone.see('Andes <b>& Atacama');

  await phone.restart();
  await phone.tap('My Trips');
  const card = phone.page.getByTestId('trip');
  expect(await card.innerText()).toMatch(
    RegExp(`Andes <b>& Atacama.*1\\sFeb\\s${NEXT_YEAR}.*Active`, 's'),
  );
  expect(await phone.accessibilityFaults()).toEqual([]);

  const { x, y } = await card.boundingBox();
  await phone.page.mouse.move(x + 250, y + 50);
  await phone.page.mouse.down();
  await phone.page.mouse.move(x + 60, y + 50, { steps: 10 });
  await phone.page.mouse.up();
  await phone.see('Delete “Andes <b>& Atacama”?');
  await phone.tap('Delete');
  await phone.see('No trips yet');
});

test('acceptance check 11: Paywall', async () => {
  const phone = await product.signedInPhone();
  await createTrip(phone, 'First');
  await phone.control('Costs').waitFor();
  await createTrip(phone, 'Second');
  await phone.see('7-day free trial');
  expect(await phone.accessibilityFaults()).toEqual([]);

  await phone.tap('Close');
  expect(await phone.field('Name').inputValue()).toBe('Second');
  await phone.tap('Create trip');
  await phone.tap(/^Monthly/);
  await phone.tap('Start free trial');

  await phone.page.getByRole('heading', { name: 'Second' }).waitFor();
  await phone.tap('My Trips');
  await expect.poll(() => phone.page.getByTestId('trip').count()).toBe(2);
});

test('the Paywall gives way to a plan that was bought on another phone', async () => {
  const other = await product.api.signIn();
  const phone = await product.signedInPhone({ email: other.email });
  await phone.tap('Settings');
  const freePlan = phone.control(/^Free plan/);
  await freePlan.waitFor();
  await untilAnswered(phone, '/account');
  await other.post('/dev/purchase', { plan: 'annual' });
  await freePlan.click();
  await phone.see(/Trial until/i);
});
