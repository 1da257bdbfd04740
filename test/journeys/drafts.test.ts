import { expect, test } from 'vitest';
import { useProduct } from '../support/journey.ts';

const product = useProduct();

async function askFor(phone, prompt) {
  await phone.tap('Plan');
  await phone.field('Describe your dream trip').fill(prompt);
  await phone.see(/drafts? left/);
  await phone.tap('Suggest an itinerary');
}

test('acceptance check 10: AI draft', async () => {
  const user = await product.api.signIn();
  const phone = await product.signedInPhone({ email: user.email });
  await askFor(phone, '10 days in Patagonia by 4x4');
  await phone.see('built-in planner');
  expect(await phone.accessibilityFaults()).toEqual([]);
  await phone
    .control(/^Edit /)
    .first()
    .click();
  await phone.field('Name').fill('');
  await phone.tap('Save');
  await phone.see('Check: Name');
  expect(await phone.accessibilityFaults()).toEqual([]);
  await phone.field('Name').fill('Base camp');
  await phone.tap('Save');
  await phone.control('Edit Base camp').waitFor();

  await phone.restart();
  await phone.tap('Plan');
  await phone.see('2 free drafts left');
  expect(await phone.accessibilityFaults()).toEqual([]);
  await phone.tap(/Base camp/);
  await phone.tap('Create trip');
  await phone.control('Costs').waitFor();
  await phone.see('Base camp');
  await phone.tap('Plan');
  await phone.see('Last suggestion');

  const syncedTrip = async () =>
    (await user.post('/sync', { protocol: 2 })).body.records.find(({ kind }) => kind === 'trip')
      ?.body;
  await expect.poll(syncedTrip).toMatchObject({ source: 'ai', vehicleType: '4x4' });
});

test('the description fills in only the fields that the traveller has not set', async () => {
  const phone = await product.signedInPhone();
  const describeTrip = text => phone.field('Describe your dream trip').fill(text);
  const days = () => phone.field('Days').inputValue();
  await phone.tap('Plan');
  await describeTrip('15 dias de moto');
  await expect.poll(days).toBe('15');
  await describeTrip('Um dia quero conhecer Ushuaia');
  await expect.poll(days).toBe('10');

  await phone.field('Days').fill('25');
  await phone.tap('Motorhome');
  await describeTrip('2 dias em Bariloche, alugando uma moto');
  await phone.see('You wrote 2 days');
  expect(await days()).toBe('25');
  expect(await phone.control('Motorhome').isChecked()).toBe(true);
});

test('the last free draft, lost on its way to the phone, comes at the next try', async () => {
  const user = await product.api.signIn();
  const wish = { prompt: 'praias do Uruguai', vehicle: 'car', days: 5, country: 'UY' };
  await Promise.all([1, 2].map(() => user.post('/ai/draft', wish)));
  const phone = await product.signedInPhone({ email: user.email });
  const loseAnswer = route => route.fetch().then(() => route.abort());
  await phone.page.route('**/ai/draft', loseAnswer, { times: 1 });
  await askFor(phone, wish.prompt);
  await expect.poll(async () => (await user.get('/ai/quota')).body.draftsLeft).toBe(0);
  await phone.see(/No connection/);

  await phone.tap('Suggest an itinerary');
  await phone.see('built-in planner');
});

test('with the free drafts used up, a purchase lets the same request go on', async () => {
  const user = await product.api.signIn();
  const wish = { prompt: 'praias do Uruguai', vehicle: 'car', days: 5, country: 'UY' };
  await Promise.all([1, 2, 3].map(() => user.post('/ai/draft', wish)));
  const phone = await product.signedInPhone({ email: user.email });
  await askFor(phone, wish.prompt);
  await phone.see('You have used your 3 free drafts');
  await phone.tap('Start free trial');
  await phone.see('built-in planner');
  const removals = phone.control(/^Remove /);
  const first = await removals.first().getAttribute('aria-label');
  await phone.tap(first);
  await phone.undo();
  await phone.control(first).waitFor();
  const restore = phone.control('Restore the suggestion');
  while (!(await restore.isVisible())) {
    const name = await removals.first().getAttribute('aria-label');
    await phone.tap(name);
    await phone.control(name).waitFor({ state: 'detached' });
    await removals.or(restore).first().waitFor();
  }
  expect(await phone.control('Create trip').isDisabled()).toBe(true);
  await restore.click();
  await phone.control(first).waitFor();
  await phone.tap('Plan');
  await phone.see(/drafts left today/);
});
