import { expect, test } from 'vitest';
import { figureOf, numberIn, phoneOnSegment, problemAt, shown } from '../support/costs.ts';
import { useProduct } from '../support/journey.ts';

const product = useProduct();

const STOPS = [
  'São Paulo',
  'Foz do Iguaçu',
  'Salta',
  'San Pedro de Atacama',
  'Uyuni',
  'La Paz',
  'Cusco',
];
const COUNTRIES = ['Brazil', 'Argentina', 'Chile', 'Bolivia', 'Peru'];

const sum = values => values.reduce((total, value) => total + value, 0);
const figures = async elements => (await elements.allInnerTexts()).map(numberIn);

/** Does a line such as "457 km ÷ 10 km/L × CLP 1,444 ÷ 185.24" as a calculator would. */
function calculate(working) {
  const [first, ...steps] = working.split(/(?=[×÷])/);
  const result = steps.reduce(
    (value, step) => (step[0] === '×' ? value * numberIn(step) : value / numberIn(step)),
    numberIn(first),
  );
  return Math.round(Number((result * 100).toFixed(6))) / 100;
}

/** Opens each country, works out its lines from the screen, and adds them up to the totals. */
async function checkByHand(phone) {
  const parts = { fuel: [], nights: [] };
  for (const country of COUNTRIES) {
    const row = shown(phone, 'sum-row').filter({ hasText: country });
    const listed = await figureOf(row.getByTestId('amount'));
    await row.click();
    expect(await figureOf(shown(phone, 'country-total'))).toBe(listed);
    for (const [part, costs] of Object.entries(parts)) {
      const card = shown(phone, part);
      costs.push(sum((await card.getByTestId('working').allInnerTexts()).map(calculate)));
      expect(await figureOf(card.getByTestId('total'))).toBeCloseTo(costs.at(-1));
    }
    expect(parts.fuel.at(-1) + parts.nights.at(-1)).toBeCloseTo(listed);
    await phone.tap('Back');
  }
  const [fuel, lodging] = [sum(parts.fuel), sum(parts.nights)];
  const tile = name => figureOf(phone.control(name).getByText('R$'));
  expect(await tile(/^Fuel estimate/)).toBeCloseTo(fuel);
  expect(await tile(/^Lodging estimate/)).toBeCloseTo(lodging);
  expect(await figureOf(shown(phone, 'total'))).toBeCloseTo(fuel + lodging);
  return fuel + lodging;
}

/** The lines up to the stop reached add up to "so far", and "ahead" is the rest of the whole. */
async function checkSplit(card, whole) {
  await card.waitFor();
  const workings = (await card.getByTestId('working').allInnerTexts()).slice(0, -1);
  const [soFar, ahead] = (await figures(card.getByTestId('amount'))).slice(-2);
  expect(soFar).toBeGreaterThan(0);
  expect(sum(workings.map(calculate))).toBeCloseTo(soFar);
  expect(soFar + ahead).toBeCloseTo(whole);
}

test(
  'São Paulo to Cusco is priced by country, budgeted, and edited offline',
  { timeout: 360_000 },
  async () => {
    const phone = await phoneOnSegment(product, 'Costs', { stops: STOPS });
    const expectAccessible = async () => expect(await phone.accessibilityFaults()).toEqual([]);
    await phone.field('Consumption').fill('51');
    await phone.field('Price per litre').fill('6,19');
    await phone.tap('Estimate fuel');
    expect(await problemAt(phone, 'Consumption')).toBe('Use a number from 1 to 50.');
    await phone.field('Consumption').fill('9.5');
    await phone.tap('Estimate fuel');
    await phone.seeNo('at least');

    await phone.tap('Fuel prices by country');
    await phone.tap('Diesel');
    await phone.see('CLP 1,368/L');
    await phone.see('For local plates');
    await expectAccessible();
    await phone.tap('Use these prices');
    await phone.field('Budget').fill('9000');
    await phone.page.keyboard.press('Enter');
    const planned = await checkByHand(phone);
    const projected = shown(phone, 'sum-row').filter({ hasText: 'Projected' });
    expect(await figureOf(projected.getByText('under budget'))).toBeCloseTo(9000 - planned);
    await shown(phone, 'sum-row').filter({ hasText: 'Chile' }).click();
    await shown(phone, 'country-total').waitFor();
    await expectAccessible();
    await phone.tap('Back');

    await phone.setOffline(true);
    await phone.tap(/^Fuel estimate/);
    await expectAccessible();
    await phone.tap(/^Bolivia/);
    await phone.field('Price per litre').fill('12.5');
    await phone.field('Exchange rate').fill('1.9');
    await expectAccessible();
    await phone.tap('Save');
    await phone.see('R$ 1 = 1.9 BOB, your rate');
    await phone.tap('Back');

    await phone.tap(/^Lodging estimate/);
    await phone.see('Room for two R$ 280 · starting guess');
    await phone.tap('Increase: Travellers');
    await expectAccessible();
    await phone.tap('Night prices: Chile');
    await phone.field('Room for two, a night').fill('1,950');
    await expectAccessible();
    await phone.tap('Save');
    await phone.see('2 rooms × R$ 1,950.00');
    await phone.tap('Back');

    const withSaoPaulo = await figureOf(shown(phone, 'total'));
    await phone.tap('Route');
    await phone.tap(/São Paulo.*start/);
    await phone.tap('Delete stop');
    await phone.tap('Costs');
    const edited = await checkByHand(phone);
    expect(edited).toBeLessThan(withSaoPaulo - 500);
    await phone.tap(/^Projected.*over budget/);
    await phone.see('Without future food, tolls and ferries');
    const [fuel, lodging, rest, total, over] = await figures(
      shown(phone, 'projection').getByTestId('amount'),
    );
    expect([fuel + lodging + rest, total, over + 9000]).toEqual(
      Array(3).fill(expect.closeTo(edited)),
    );
    await phone.tap('Back');

    await phone.tap('Route');
    await phone.tap(/Salta.*night/);
    await phone.tap(/^Mark as reached/);
    await phone.tap('Save');
    await phone.tap('Costs');
    await phone.tap(/^Projected/);
    await checkSplit(shown(phone, 'fuel-split'), fuel);
    await checkSplit(shown(phone, 'lodging-split'), lodging);
    await expectAccessible();
    await phone.tap(/^Fuel R\$/);
    expect(await figureOf(shown(phone, 'fuel').getByTestId('amount').last())).toBe(fuel);
  },
);
