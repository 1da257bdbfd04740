import { expect, test } from 'vitest';
import { createTrip, useProduct } from '../support/journey.ts';
import { seedTrip } from '../support/seed-trip.ts';

const product = useProduct();

test('acceptance check 9: Checklist', async () => {
  const phone = await product.signedInPhone();
  await createTrip(phone, 'Andes');
  await phone.tap('Vehicle');
  for (const item of ['Oil', 'Tyres', 'Brakes', 'Chains']) {
    await phone.tap('Add item');
    await phone.field('Item').fill(item);
    expect(await phone.accessibilityFaults()).toEqual([]);
    await phone.tap('Save');
  }
  await phone.tap('Tyres');
  await phone.see('25%');
  expect(await phone.accessibilityFaults()).toEqual([]);

  await phone.tap('Delete Oil');
  await phone.see('33%');
  await phone.undo();
  await phone.see('25%');
});

test('papers are offered for a country that is only driven through, and added once', async () => {
  const user = await product.api.signIn();
  await seedTrip(user, { name: 'South', stops: ['Río Gallegos', 'Ushuaia'] });
  const phone = await product.signedInPhone({ email: user.email });
  await phone.tap('My Trips');
  await phone.page.getByTestId('trip').click();
  await phone.tap('Vehicle');
  await phone.tap(/^Papers: Chile/);
  await phone.see('SOAPEX');
  await phone.seeNo('Papers: Chile');
  await phone.tap(/^Suggested set: Car/);
  await phone.seeNo('Suggested set');
  await expect.poll(() => phone.text('Vehicle registration').count()).toBe(1);

  await phone.tap(/^Delete .*SOAPEX/);
  await phone.seeNo('SOAPEX');
  await phone.tap(/^Edit .*licence/i);
  await phone.field('Item').fill('Both our licences');
  await phone.tap('Save');
  await phone.control('Both our licences').waitFor();
  expect(await phone.text('Papers: Chile').count()).toBe(0);

  await phone.tap('Settings');
  await phone.tap('Português');
  await phone.tap('Viagens');
  await phone.see('Documento do veículo');
  await phone.see('Both our licences');
});
