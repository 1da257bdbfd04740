import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { useProduct } from '../support/journey.ts';

const product = useProduct();

const PLAN = `Roteiro Andes 🏍️
Dia 1 - Mendoza x Uspallata (120 km) - sair 6h
Dia 2 - Uspallata x Qwertyu
Dia 4 - Qwertyu → Santiago`;

test('a pasted plan is checked and saved, and its CSV imports back', async () => {
  const phone = await product.signedInPhone({ width: 320 });
  const rows = () => phone.page.getByTestId('visit').allInnerTexts();
  await phone.tap('My Trips');
  await phone.tap('Paste a plan');
  await phone.field('Your plan').fill(PLAN);
  await phone.setOffline(true);
  await phone.tap('Find the stops');
  await phone.see('Only the places saved with your maps were searched.');
  await phone.setOffline(false);
  await phone.see('Nothing matched “Qwertyu”.');

  await phone.tap(/Qwertyu Not found/);
  expect(await phone.accessibilityFaults()).toEqual([]);
  await phone.tap('Search or pick on the map');
  await phone.field('Search or tap the map').fill('Los Andes');
  await phone.page.keyboard.press('Enter');
  await phone.tap('Use this place');
  await phone.see('4 stops · 4 days');
  await phone.tap('Save');

  await phone.tap('More actions');
  await phone.tap('Send or export');
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tap('Export spreadsheet (CSV)'),
  ]);
  await phone.tap('More actions');
  await phone.tap('Duplicate trip');
  await phone.see(/free trial/i);
  await phone.tap('Close');

  await phone.tap('My Trips');
  const [chooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.tap('Import'),
  ]);
  const buffer = await readFile(await download.path());
  await chooser.setFiles({ name: download.suggestedFilename(), mimeType: 'text/csv', buffer });
  await expect
    .poll(async () => (await rows()).join())
    .toMatch(/Mendoza.*Uspallata.*1\snight.*sair 6h.*Los Andes.*2\snights.*Santiago/s);
  expect(await phone.field('Name').inputValue()).toBe('Roteiro Andes');
});

test('a plan with no title is named by its ends, once a late signal has found them', async () => {
  const phone = await product.signedInPhone();
  await phone.tap('My Trips');
  await phone.tap('Paste a plan');
  await phone.field('Your plan').fill('Mendoza x Uspallata');
  await phone.setOffline(true);
  await phone.tap('Find the stops');
  await phone.see('Only the places saved with your maps were searched.');
  await phone.setOffline(false);
  await expect.poll(() => phone.field('Name').inputValue()).toBe('Mendoza – Uspallata');
});
