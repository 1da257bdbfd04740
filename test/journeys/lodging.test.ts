import { addDays, localDay } from '@sulear/core/calendar';
import { expect, test } from 'vitest';
import { figureOf, openSegment, phoneOnSegment, problemAt, shown } from '../support/costs.ts';
import { lookAt, untilGroundDrawn } from '../support/drawn-map.ts';
import { useProduct } from '../support/journey.ts';
import { seedTrip } from '../support/seed-trip.ts';
import { onceFound, untilAnswered } from '../support/waits.ts';

const product = useProduct();

const stay = (phone, name) => shown(phone, 'stay').filter({ hasText: name });
const untilRouted = phone =>
  shown(phone, 'totals')
    .getByText(/^[\d,]+\skm/)
    .waitFor();

async function startEntryAt(phone, search) {
  await phone.tap('Add lodging');
  await phone.tap(/^Coordinates/);
  await phone.field('Search or tap the map').fill(search);
  await phone.page.keyboard.press('Enter');
  await phone.tap('Use this place');
}

test('acceptance check 8: Lodging offline', async () => {
  const stops = [{ search: 'Mendoza', nights: 2 }, 'Santiago'];
  const phone = await phoneOnSegment(product, 'Lodging', { stops });
  await startEntryAt(phone, '-33.4372, -70.6345');
  await phone.field('Name').fill('Hostal Forestal');
  await phone.tap('Save');
  await phone.tap(/^Add lodging at .*Mendoza/);
  await phone.field('Name').fill('Posada del Sol');
  await phone.field('Notes').fill('Gate code 4471');
  expect(await phone.accessibilityFaults()).toEqual([]);
  await phone.tap('Save');
  await stay(phone, 'Posada del Sol').waitFor();

  await phone.setOffline(true);
  await phone.restart();
  await openSegment(phone, 'Lodging');
  await stay(phone, 'Posada del Sol').getByText('2 nights · Mendoza').waitFor();
  await stay(phone, 'Hostal Forestal').getByText('1 night · Santiago').waitFor();
  const inOrder = ['Argentina', 'Posada del Sol', 'Gate code 4471', 'Chile', 'Hostal Forestal'];
  const placeOf = async words => ({ words, ...(await phone.text(words).boundingBox()) });
  await expect
    .poll(async () => (await Promise.all(inOrder.map(placeOf))).sort((a, b) => a.y - b.y))
    .toMatchObject(inOrder.map(words => ({ words, y: expect.any(Number) })));
  expect(await phone.accessibilityFaults()).toEqual([]);
});

test('a mapped campsite replaces the guess, and its cost is logged once', async () => {
  const stops = [{ search: 'San Pedro de Atacama', nights: 3 }, 'Calama'];
  const phone = await phoneOnSegment(product, 'Lodging', { stops });
  await phone.see('3 nights with no place yet');
  expect(await phone.accessibilityFaults()).toEqual([]);
  await phone.tap(/^Add lodging at .*San Pedro/);
  await phone.tap(/^Places to sleep near/);
  await shown(phone, 'place').first().click();
  expect(await phone.field('Currency').inputValue()).toBe('CLP');
  await phone.field('Cost').fill('45000');
  await phone.field('Exchange rate').fill('180');
  await phone.tap('Save');
  await stay(phone, 'Camping · 3 nights').getByText('R$ 250.00').waitFor();

  await phone.control('Log as expense').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });
  await phone.see('In expenses');
  await phone.seeNo('Log as expense');
  await phone.tap('Costs');
  expect(await figureOf(shown(phone, 'spent'))).toBe(250);
  await phone.control(/^Lodging R\$\s250\.00 of about 250/).waitFor();

  await phone.tap('Lodging');
  await phone.text('Camping · 3 nights').click();
  await phone.field('Cost').fill('54000');
  await phone.tap('Save');
  await stay(phone, 'R$ 300.00').getByText('In expenses', { exact: true }).waitFor();
  await phone.text('Camping · 3 nights').click();
  await phone.field('Cost').fill('');
  await phone.tap('Save');
  await phone.see('R$ 300.00 in expenses');
});

test('a phone that never had rates picks a saved campsite with no signal, at a typed rate', async () => {
  const user = await product.api.signIn();
  await seedTrip(user, { stops: [{ search: 'San Pedro de Atacama', nights: 1 }, 'Calama'] });
  const phone = await product.newPhone();
  await phone.page.route(/\/fx\b/, route => route.abort());
  await phone.signIn(user.email);
  await openSegment(phone, 'Route');
  await untilRouted(phone);
  await phone.tap('Download for offline');
  await phone.tap(/^Download all/);
  await phone.tap('Start free trial');
  await phone.text('You’re covered').waitFor({ timeout: 240_000 });

  await phone.setOffline(true);
  await phone.restart();
  await openSegment(phone, 'Lodging');
  await phone.tap(/^Add lodging at .*San Pedro/);
  await phone.tap(/^Places to sleep near/);
  await shown(phone, 'place').first().click();
  await phone.field('Cost').fill('18000');
  await phone.see('This phone has no rate for CLP');
  await phone.tap('Save');
  expect(await problemAt(phone, 'Exchange rate')).toBe('Type the exchange rate.');
  await phone.field('Exchange rate').fill('180');
  await phone.tap('Save');
  await stay(phone, 'Camping · 1 night').getByText('R$ 100.00').waitFor();
});

test('a town visited twice asks which visit, and a far entry becomes a stop', async () => {
  const stops = ['Mendoza', { search: 'Santiago', nights: 2 }, 'Mendoza'];
  const phone = await phoneOnSegment(product, 'Lodging', { stops });
  await untilAnswered(phone, '/routes/legs');
  await startEntryAt(phone, '-32.9, -68.85');
  await phone.field('Name').fill('Hotel Plaza');
  await phone.tap('Save');
  await phone.see('Choose the visit.');
  await phone.tap(/^3\. Mendoza/);
  await phone.tap('Save');
  await stay(phone, 'Hotel Plaza').getByText('Day 3').waitFor();

  await startEntryAt(phone, 'Uspallata');
  await phone.see('Far from every stop');
  await phone.tap('Save');
  await stay(phone, 'from the nearest stop').waitFor();
  await untilGroundDrawn(phone);
  const drawn = await lookAt(phone, [-69.35, -33.9], 7);
  const pin = async () =>
    (await drawn()).find(({ layer, name }) => layer === 'lodging-dot' && name === 'Uspallata');
  const { x, y } = (await onceFound(pin)).at;
  await phone.page.mouse.click(x, y);
  await phone.tap('Increase: Nights');
  await phone.tap('Save');
  await phone.tap('Make it a stop');
  await phone.seeNo('from the nearest stop');
  await phone.tap('Route');
  await phone.control(/Uspallata.*2\snights/).waitFor();
});

test('an entry takes its stop’s nights, moves only when asked, and can take a night on the road', async () => {
  const stops = ['Santiago', { search: 'Mendoza', nights: 3 }, 'Valparaíso'];
  const startDate = addDays(localDay(), 30);
  const phone = await phoneOnSegment(product, 'Route', {
    stops,
    startDate,
    dailyDrivingHours: 4,
  });
  const onTheRoad = phone.control(/1 night on the road$/);
  await untilRouted(phone);
  await phone.tap('Lodging');

  await startEntryAt(phone, '-32.9, -68.85');
  await phone.field('Name').fill('Hotel Plaza');
  await phone.tap('Save');
  await stay(phone, 'Hotel Plaza').getByText('3 nights · Mendoza').click();
  await phone.field('Stop').selectOption({ index: 3 });
  await phone.see('Move it to Valparaíso?');
  await phone.tap('Move it');
  await phone.field('Cost').fill('90000');
  for (let night = 0; night < 3; night++) {
    await phone.tap('Decrease: Nights');
  }
  await phone.tap('Save');
  await stay(phone, 'Hotel Plaza').getByText('only an option · Valparaíso').waitFor();
  expect(await phone.control('Log as expense').count()).toBe(0);

  const open = await onTheRoad.count();
  const [, date] = (await onTheRoad.last().innerText()).match(/(.*) · 1 night/);
  await onTheRoad.last().click();
  await phone.field('Name').fill('Refugio');
  await phone.tap('Save');
  await stay(phone, 'Refugio').getByText(date).waitFor();
  await expect.poll(() => onTheRoad.count()).toBe(open - 1);
  expect(await phone.accessibilityFaults()).toEqual([]);
});
