import { createServer } from 'node:http';
import { addDays, localDay } from '@sulear/core/calendar';
import { afterAll, expect, test } from 'vitest';
import { listen, LOOPBACK } from '../../dev/stack/ports.ts';
import { startApi } from '../support/api.ts';
import { figureOf, openSegment, phoneOnSegment, problemAt, shown } from '../support/costs.ts';
import { createTrip, useProduct } from '../support/journey.ts';
import { expenseRecord, tripRecord } from '../support/sync-records.ts';

const HOUR_MS = 3_600_000;
const published = { date: addDays(localDay(), -3), rates: { USD: 0.2, ARS: 250 } };
const source = createServer((_, response) => response.end(JSON.stringify(published)));
const env = { FX_URL: `http://${LOOPBACK}:${await listen(source, 0)}` };
afterAll(() => void source.close());

const product = useProduct({ env });

const expectFigure = (phone, name, value) =>
  expect.poll(() => figureOf(shown(phone, name))).toBe(value);

async function typeExpense(phone, amount, currency) {
  await phone.tap('Add expense');
  await phone.field('Amount').fill(amount);
  await phone.field('Currency').selectOption(currency);
}

async function budgetAndSpend100Dollars(phone) {
  await createTrip(phone, 'Andes');
  await phone.tap('Costs');
  await phone.field('Budget').fill('5.000');
  await phone.page.keyboard.press('Enter');
  expect(await phone.control(/^(Categories|Countries|Expenses|Fuel)/).count()).toBe(0);
  await typeExpense(phone, '100', 'USD');
  await phone.field('Exchange rate').fill('5.0');
  await expectFigure(phone, 'in-reais', 500);
  await phone.tap('Save');
}

test('acceptance check 6: Budget', async () => {
  const phone = await product.signedInPhone();
  await budgetAndSpend100Dollars(phone);
  await expectFigure(phone, 'spent', 500);
  await expectFigure(phone, 'remaining', 4500);
  expect(await phone.accessibilityFaults()).toEqual([]);

  await phone.tap(/^Edit the budget/);
  await phone.field('Budget').fill('420');
  await phone.tap('Save the budget');
  await expectFigure(phone, 'overspend', 80);
  const bar = phone.page.getByRole('progressbar', { name: 'Budget spent' });
  expect(await bar.locator('rect').last().getAttribute('fill')).toBe('#DC2626');

  await phone.tap(/^Edit the budget/);
  await phone.field('Budget').fill('');
  await phone.field('Budget').blur();
  await bar.waitFor({ state: 'detached' });
  await expectFigure(phone, 'spent', 500);
  expect(await phone.text(/Remaining|Over budget/).count()).toBe(0);
});

test('acceptance check 7: Stored rate', async () => {
  const phone = await product.newPhone();
  await phone.context.clock.setSystemTime(Date.now() - 25 * HOUR_MS);
  await Promise.all([phone.page.waitForResponse(/\/fx/), phone.signIn()]);
  await budgetAndSpend100Dollars(phone);
  await expectFigure(phone, 'spent', 500);

  // The API asks its source hourly, but a new copy asks at once and shares the answer.
  published.rates.USD = 0.16;
  const copy = await startApi({ databaseUrl: product.api.databaseUrl, env });
  await (await copy.signIn()).get('/fx').finally(() => copy.stop());
  await phone.context.clock.setSystemTime(Date.now());
  await Promise.all([phone.page.waitForResponse(/\/fx/), phone.restart()]);

  await openSegment(phone, 'Costs');
  await phone.tap('Converter');
  await phone.field('Local price').fill('100');
  await expectFigure(phone, 'in-reais', 625);
  expect(await phone.accessibilityFaults()).toEqual([]);
  await phone.tap('Close');
  await expectFigure(phone, 'spent', 500);

  await phone.tap('Expenses');
  await shown(phone, 'expense').click();
  await phone.see('The rate it was saved with');
  await phone.field('Currency').selectOption('ARS');
  await phone.field('Currency').selectOption('USD');
  await phone.field('Note').fill('Full tank');
  await phone.tap('Save');
  await shown(phone, 'expense').getByText('Full tank').waitFor();
  await expectFigure(phone, 'spent', 500);
  await expectFigure(phone, 'remaining', 4500);
});

test('with no signal, a fill-up takes two taps, bad input is named, and a delete is undone', async () => {
  const stops = ['Porto Alegre', { search: 'Mendoza', reachedOn: localDay() }, 'Santiago'];
  const phone = await phoneOnSegment(product, 'Costs', { stops });
  await phone.setOffline(true);
  await phone.tap('Add expense');
  await phone.see(/^Rate of .*, the latest on this phone/);
  await phone.page.keyboard.type('50000');
  expect(await phone.accessibilityFaults()).toEqual([]);
  await phone.tap('Save');
  await phone.control(/^Fuel R\$\s200\.00/).waitFor();
  await expectFigure(phone, 'spent', 200);

  await typeExpense(phone, '0', 'BOB');
  await phone.see('This phone has no rate for BOB');
  await phone.tap('Save');
  expect(await problemAt(phone, 'Amount')).toBe('Use a number above zero.');
  await phone.field('Amount').fill('90');
  await phone.tap('Save');
  expect(await problemAt(phone, 'Exchange rate')).toBe('Type the exchange rate.');
  await phone.field('Exchange rate').fill('1,8');
  await phone.tap('Food');
  await phone.tap('Save');
  await expectFigure(phone, 'spent', 250);
  await phone.control(/^Food R\$\s50\.00/).waitFor();

  await phone.tap('Expenses');
  const meal = shown(phone, 'expense').filter({ hasText: 'R$ 1 = 1.8 BOB' });
  await meal.click();
  await phone.tap('Delete expense');
  await phone.undo();
  await meal.waitFor();
  await shown(phone, 'expense').filter({ hasText: 'ARS' }).click();
  await phone.tap('Delete expense');
  await expectFigure(phone, 'spent', 50);
});

test('a long list under a form still draws only a screenful of rows', async () => {
  const expenses = Array(200).fill(expenseRecord(tripRecord()).body);
  const phone = await phoneOnSegment(product, 'Costs', { expenses });
  await phone.tap('Expenses');
  await phone.tap('Add expense');
  await phone.field('Amount').fill('10');
  await phone.tap('Save');
  await shown(phone, 'spent').waitFor();
  expect(await phone.page.getByTestId('expense').count()).toBeLessThan(50);
});
