import { readFileSync } from 'node:fs';
import { addDays, localDay } from '@sulear/core/calendar';
import { expect, test } from 'vitest';
import { openSegment, phoneOnSegment, phoneWithRates, shown } from '../support/costs.ts';
import { useProduct } from '../support/journey.ts';

const product = useProduct();

test('fill-ups keep their currency, question absurd figures, and offer the real consumption', async () => {
  const stops = [{ search: 'Mendoza', nights: 2 }, 'Santiago'];
  const trip = { stops, startDate: localDay(), kmPerLitre: '12', fuelPriceBRL: '6' };
  const phone = await phoneWithRates(product, trip);
  await phone.tap('Add expense');
  await phone.field('Currency').selectOption('ARS');
  await phone.field('Amount').fill('80.000');
  await phone.field('Exchange rate').fill('0.4');
  await phone.field('Odometer').fill('45.300');
  await phone.tap('Save');
  await phone.see('Is this rate right?');
  await phone.tap('Correct it');
  await phone.field('Exchange rate').fill('400');
  await phone.tap('Save');
  await phone.see(/^Fuel: R\$\s200\.00 added/);

  await phone.tap('Add expense');
  await phone.field('Amount').fill('84000');
  await phone.tap('Use your last rate: R$ 1 = 400 ARS');
  await phone.field('Litres').fill('4');
  await phone.field('Odometer').fill('45700');
  await phone.tap('Save');
  await phone.see(/^R\$\s52\.50 a litre\?/);
  await phone.tap('Correct it');
  await phone.field('Litres').fill('40');
  expect(await phone.accessibilityFaults()).toEqual([]);
  await phone.tap('Save');
  await phone.see(/^Fuel: R\$\s210\.00 added/);

  // A plain one takes the amount and two taps from Home.
  await phone.tap('Add expense');
  await phone.field('Amount').waitFor();
  await phone.page.keyboard.type('1000');
  await phone.tap('Save');
  await phone.see(/^Fuel: R\$\s\d\.\d\d added/);

  await openSegment(phone, 'Costs');
  await phone.tap(/Fuel estimate: /);
  await phone.see(/^400\skm ÷ 40\sL/);
  expect(await phone.field('Consumption').inputValue()).toBe('12');
  expect(await phone.accessibilityFaults()).toEqual([]);
  await phone.tap(/^Use 10\skm\/L/);
  await phone.tap(/^Use ARS\s2,100 a litre/);
  await phone.see(/10\skm\/L ×\sARS\s2,100 ÷\s400/);
});

test('a stay is paid late or in two parts, and all goes out as a Brazilian CSV', async () => {
  const today = localDay();
  const startDate = addDays(today, -8);
  const stops = [{ search: 'Mendoza', nights: 12 }, 'Santiago'];
  const room = { type: 'lodging', nights: 2, currency: 'CLP', rateToBRL: '0.005', cost: '90000' };
  const lodgings = [
    { ...room, name: 'Posada', lat: -32.9, lon: -68.85, currency: 'ARS' },
    { ...room, name: 'Hostal Forestal', lat: -33.44, lon: -70.63 },
  ];
  const trip = { stops, lodgings, startDate };
  const phone = await phoneWithRates(product, trip, { language: 'pt', width: 320 });
  await phone.tap('Anotar gasto');
  await phone.field('Referente a').selectOption({ index: 2 });
  await phone.field('Valor').fill('30.000');
  await phone.field('Observação').fill('=sinal; por Pix');
  expect(await phone.control('Um sinal').getAttribute('aria-checked')).toBe('true');
  expect(await phone.accessibilityFaults()).toEqual([]);
  await phone.tap('Salvar');

  await phone.tap('Viagens');
  await shown(phone, 'trip').click();
  await phone.tap('Pernoites');
  const logPastStay = shown(phone, 'stay').getByRole('button', { name: 'Anotar gasto' });
  await logPastStay.click();
  await logPastStay.waitFor({ state: 'detached' });
  await phone.see(/^Falta pagar CLP\s60\.000/);
  await phone.tap('Anotar o restante');
  await phone.field('Cotação').fill('250');
  await phone.tap('Salvar');
  await phone.see(/^R\$\s390,00 nos gastos/);
  await phone.seeNo('Anotar o restante');

  await phone.tap('Custos');
  await phone.tap('Gastos');
  await phone.text(/^Gastos$/).click();
  const [file] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tap('Exportar em CSV'),
  ]);
  expect(file.suggestedFilename()).toBe('Sulear-Gastos-Andes.csv');
  expect(readFileSync(await file.path(), 'utf8').split('\r\n')).toEqual([
    '\ufeffData;País;Categoria;Valor;Moeda;Reais por unidade;Em reais;Litros;Odômetro (km);Referente a;Observação',
    `${startDate};Argentina;Pernoites;90000;ARS;0,005;450;;;Posada;Posada`,
    `${today};Chile;Pernoites;30000;CLP;0,005;150;;;Hostal Forestal;"'=sinal; por Pix"`,
    `${today};Chile;Pernoites;60000;CLP;0,004;240;;;Hostal Forestal;Hostal Forestal`,
  ]);
});

test('a stay paid ahead is counted once, though "Pays for" was missed', async () => {
  const price = { cost: '450', currency: 'BRL', rateToBRL: '1' };
  const phone = await phoneOnSegment(product, 'Costs', {
    startDate: localDay(),
    stops: [{ search: 'Mendoza', nights: 3 }, 'Santiago'],
    lodgings: [{ ...price, type: 'lodging', nights: 2, name: 'Hostal', lat: -33.44, lon: -70.63 }],
  });
  await phone.control(/^Lodging R\$\s0\.00 of about 1,290/).waitFor();
  await phone.tap('Add expense');
  await phone.field('Currency').selectOption('BRL');
  await phone.field('Amount').fill('450');
  await phone.tap('Lodging');
  await phone.tap('Save');
  await phone.see('Does this pay for Hostal?');
  await phone.tap('Yes, it does');
  await phone.control(/^Lodging R\$\s450\.00 of about 1,290/).waitFor();
});
