import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { createTrip, useProduct } from '../support/journey.ts';
import { seedTrip } from '../support/seed-trip.ts';

const product = useProduct();

async function exportData(phone) {
  const [file] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tap(/^Export my data/),
  ]);
  return JSON.parse(readFileSync(await file.path(), 'utf8'));
}

test('a traveller renames the account, starts a plan, exports and changes language', async () => {
  const user = await product.api.signIn();
  await seedTrip(user, { stops: ['Mendoza', 'Santiago'] });
  const tip = { kind: 'tip', title: 'Wind', body: 'Leave early' };
  const { body: theirs } = await (
    await product.api.signIn()
  ).post('/posts', { ...tip, title: 'Theirs' });
  const pagesOfTips = Array(45).fill(tip);
  await Promise.all(pagesOfTips.map(post => user.post('/posts', post)));
  await user.post(`/posts/${theirs.id}/replies`, { body: 'Thanks' });
  const phone = await product.signedInPhone({ email: user.email });
  await phone.tap('Settings');
  await phone.see('Synced');
  await phone.tap(/^Viajante/);
  await phone.field('Display name').fill('Ana & Zé');
  expect(await phone.accessibilityFaults()).toEqual([]);
  await phone.tap('Save');
  await phone.tap(/^Free plan/);
  await phone.tap('Start free trial');
  await phone.see('Free trial until');
  expect(await phone.accessibilityFaults()).toEqual([]);

  for (const [row, words] of [
    [/^Sulear Plus/, 'To change or cancel it'],
    ['Privacy', 'Stops and lodging, with their coordinates'],
    ['Data credits', '© OpenStreetMap contributors'],
  ]) {
    await phone.tap(row);
    await phone.see(words);
    expect(await phone.accessibilityFaults()).toEqual([]);
    await phone.tap('Close');
  }

  expect(await exportData(phone)).toMatchObject({
    account: { displayName: 'Ana & Zé', email: user.email },
    plan: { inTrial: true },
    trips: [{ name: 'Andes', stops: [{ name: 'Mendoza' }, { countryCode: 'CL' }] }],
    community: { posts: pagesOfTips, replies: [{ body: 'Thanks' }] },
  });

  await phone.tap('Português');
  await phone.see('Ajustes');
  await phone.restart();
  await phone.tap('Ajustes');
  await phone.see('Ana & Zé');
});

test('with no signal, nothing is lost by exporting, deleting the account or signing out', async () => {
  const phone = await product.signedInPhone();
  await phone.see('Synced');
  await phone.setOffline(true);
  await createTrip(phone, 'Unsent');
  await phone.tap('Settings');
  const [exported] = await Promise.all([exportData(phone), phone.see('the file lacks your posts')]);
  expect(exported).toMatchObject({ trips: [{ name: 'Unsent' }], community: null });
  await phone.tap('Delete account');
  await phone.tap('Delete everything');
  await phone.see('No connection');
  await phone.tap('Sign out');
  await phone.see('1 change is not synced');
  await phone.tap('Sign out anyway');
  await phone.control('Sign in').waitFor();

  await phone.setOffline(false);
  await phone.signIn(phone.email);
  await expect
    .poll(() => product.api.sql('SELECT body FROM records WHERE id = $1', [exported.trips[0].id]))
    .toMatchObject([{ body: { name: 'Unsent' } }]);
});
