import { localDay } from '@sulear/core/calendar';
import { expect, test } from 'vitest';
import { figureOf, phoneOnSegment, shown } from '../support/costs.ts';
import { useProduct } from '../support/journey.ts';

const product = useProduct();

test('three riders split their costs on one phone with no signal, and settle in dollars', async () => {
  const money = { amount: '90', currency: 'BRL', rateToBRL: '1', amountBRL: '90.00' };
  const expenses = [{ ...money, category: 'food', date: localDay() }];
  const phone = await phoneOnSegment(product, 'Costs', { expenses });
  const choose = (role, name) => phone.page.getByRole(role, { name, exact: true }).click();
  await shown(phone, 'spent').waitFor();
  expect(await shown(phone, 'balances').count()).toBe(0);
  await phone.setOffline(true);

  await phone.tap('More actions');
  await phone.tap('Companions');
  await phone.tap(/^Split costs/);
  await phone.tap('Add a traveller');
  await phone.field('Name').fill('Ana');
  await phone.field('Your name on this trip').fill('Rui');
  await phone.tap('Save');
  await phone.see('Rui (you)');
  await phone.tap('Add a traveller');
  await phone.field('Name').fill('ana');
  await phone.tap('Save');
  await phone.see('Someone on this trip has that name');
  await phone.field('Name').fill('Caio');
  await phone.tap('Save');
  await phone.tap('Say who paid');
  await phone.see(/^R\$\s30\.00 each/);
  await phone.tap('Save');
  await phone.see('Caio pays Rui');
  await phone.tap('Back');
  await phone.tap('Close');

  await phone.tap('Add expense');
  await phone.field('Amount').fill('36.000 CLP');
  await phone.field('Exchange rate').fill('180');
  await choose('radio', 'Ana');
  await choose('checkbox', 'Caio');
  await phone.see(/^R\$\s100\.00 each/);
  expect(await phone.accessibilityFaults()).toEqual([]);
  await phone.tap('Save');

  await phone.tap(/^You owe R\$\s40\.00/);
  await phone.tap(/^Rui pays Ana/);
  await phone.field('Currency').selectOption('USD');
  await phone.field('Exchange rate').fill('5.43');
  await phone.see(/^US\$\s7\.37 would settle it/);
  await phone.tap('Save');
  await phone.control(/^Rui paid Ana R\$\s40\.00.*US\$\s7\.37/).waitFor();
  await phone.control(/^Rui \(you\) settled up/).waitFor();
  expect(await phone.accessibilityFaults()).toEqual([]);

  await phone.tap(/^Caio owes/);
  await phone.tap('Remove from the split');
  await phone.control(/^Caio owes R\$\s30\.00.*No longer on the trip/).waitFor();
  await phone.tap('Back');
  await phone.see('You are settled up');
  expect(await figureOf(shown(phone, 'spent'))).toBe(290);
});
