import { expect, test } from 'vitest';
import { useProduct } from '../support/journey.ts';
import { phoneOnRoute, rows, totals } from '../support/route-screen.ts';

const product = useProduct();

const FIND_ANOTHER = 'Closed? Find another way';
const kmIn = text => Number(text.match(/([\d,]+) km/)[1].replace(',', ''));

test("a border has Vehicle's papers, and keeps its note while it is closed and reopened", async () => {
  const phone = await phoneOnRoute(product, { stops: ['Mendoza', 'Santiago'] });
  const usual = await totals(phone);
  await phone.tap(/Libertadores/);
  await phone.see(/Day 1 · \d+\skm from Mendoza · 3,\d{3}\sm/);
  await phone.tap('Add 10 to Vehicle');
  await phone.tap('SOAPEX insurance');
  await phone.see('1 of 10 ready');
  expect(await phone.accessibilityFaults()).toEqual([]);

  await phone.tap(/^Wait/);
  await phone.field('Wait, hours').fill('24');
  await phone.field('Minutes').fill('30');
  await phone.field('Your note').fill('Eat the <b>fruit</b> first');
  await phone.tap('Save');
  await phone.see('A wait is at most 24 h in all.');
  expect(await phone.accessibilityFaults()).toEqual([]);
  await phone.field('Wait, hours').fill('0');
  await phone.tap('Save');

  await phone.tap(FIND_ANOTHER);
  await phone.control('Take this way').waitFor();
  const addedKm = kmIn((await rows(phone, 'detour-cost'))[0]);
  expect(addedKm).toBeGreaterThan(200);
  expect(await phone.accessibilityFaults()).toEqual([]);
  await phone.tap('Take this way');
  await expect.poll(async () => kmIn(await totals(phone))).toBe(kmIn(usual) + addedKm);
  expect(await rows(phone, 'border')).toEqual([expect.not.stringMatching(/Libertadores|fruit/)]);
  expect(await phone.accessibilityFaults()).toEqual([]);

  await phone.setOffline(true);
  await phone.tap(/^Reopen .*Libertadores/);
  await expect.poll(() => totals(phone)).toBe(usual);
  await expect
    .poll(() => rows(phone, 'border', 'closure'))
    .toEqual([
      expect.stringMatching(/Libertadores \d+ km from Mendoza · 30 min wait Eat the <b>fruit/),
    ]);
  await phone.tap('Vehicle');
  await phone.see('Ready: 1 · Pending: 9');
});

test('a crossing is closed with no signal, and one with no way round keeps its road', async () => {
  const phone = await phoneOnRoute(product, { stops: ['Río Gallegos', 'Ushuaia'] });
  const usual = await totals(phone);
  await phone.setOffline(true);
  await phone.tap(/San Sebasti/);
  await phone.tap(FIND_ANOTHER);
  await phone.control('Retry').waitFor();
  await phone.tap('Mark as closed');
  await phone.see('The way round comes when the server answers.');

  await phone.setOffline(false);
  await phone.see('No other road was found, so this one stays.');
  expect(await totals(phone)).toBe(usual);
  await phone.tap(/^Reopen/);
  await phone.seeNo(/^Closed:/);
  await phone.tap(/San Sebasti/);
  await phone.tap(FIND_ANOTHER);
  await phone.see('No other road was found from Río Gallegos to Ushuaia');
  await phone.tap('Keep this road');
  await phone.control(FIND_ANOTHER).waitFor();
});

test('the resting drawer shows a stop, its leg, the border and the stop beyond it', async () => {
  const stops = ['Salta', 'San Pedro de Atacama', 'Uyuni'];
  const { page } = await phoneOnRoute(product, { stops }, {});
  const tabBar = await page.getByRole('tablist').last().boundingBox();
  const beyond = page.getByTestId('stop').filter({ hasText: 'San Pedro' });
  await expect
    .poll(() => beyond.boundingBox().then(({ y, height }) => y + height))
    .toBeLessThanOrEqual(tabBar.y);
});
