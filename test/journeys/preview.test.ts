import { expect, test } from 'vitest';
import { createTrip, useProduct } from '../support/journey.ts';

const product = useProduct();

test('a page reloaded while its database is busy opens with all that it had', async () => {
  const phone = await product.signedInPhone();
  await phone.setOffline(true);
  await createTrip(phone, 'Andes');
  await phone.see('add your first stop');
  const database = phone.page.workers().find(worker => worker.url().includes('sqlite'));
  await database.evaluate('void setTimeout(() => { for (;;); })');

  await phone.restart();

  await phone.tap('My Trips');
  expect(await phone.page.getByTestId('trip').innerText()).toContain('Andes');
});
