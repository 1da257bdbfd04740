import { addDays, localDay } from '@sulear/core/calendar';
import { expect, test } from 'vitest';
import { mapInFront } from '../support/drawn-map.ts';
import { useProduct } from '../support/journey.ts';
import { openStop, phoneOnRoute, rows, totals } from '../support/route-screen.ts';

const product = useProduct();

const SEARCH = 'Search or tap the map';
const NOTE = 'Cash <b> at https://cambio.example/a?b=1&c=2, or +54 261 412 3456';

const dayCount = async phone => Number((await totals(phone)).match(/(\d+) days?/)[1]);

test('the days are listed, take other towns and typed nights, and are held to a return date', async () => {
  const startDate = addDays(localDay(), 30);
  const phone = await phoneOnRoute(product, {
    startDate,
    stops: ['Buenos Aires', { search: 'Mendoza', nights: 3 }, 'Santiago'],
  });
  await phone.setOffline(true);
  await openStop(phone, 'Mendoza');
  await phone.field('Note').fill(NOTE);
  await phone.tap('Save');

  await phone.tap(/other towns?$/);
  await phone.see('Between Buenos Aires and Mendoza');
  const towns = await rows(phone, 'town');
  expect(towns[0]).toMatch(/\d m .*Day 1 \d+ km · \d+ h.* Day 2 \d+ km · \d+ h/);
  expect(await phone.accessibilityFaults()).toEqual([]);
  await phone.tap('Close');

  await phone.tap('Days');
  await expect
    .poll(() => rows(phone, 'day'))
    .toEqual(
      [
        /^1 .* Buenos Aires → .* \d+ km \d+ h.* Suggested/,
        /^2 .* → Mendoza .*Cash <b> at .* No place yet 3 nights$/,
        /^3–4 .* In Mendoza/,
        /^5 .* Mendoza → Santiago 3\d\d km .* 🇦🇷 → 🇨🇱/,
      ].map(row => expect.stringMatching(row)),
    );
  expect(await phone.accessibilityFaults()).toEqual([]);
  await phone.page.evaluate('window.open = url => { window.opened = url; }');
  await phone.tap('https://cambio.example/a?b=1&c=2');
  expect(await phone.page.evaluate('window.opened')).toBe('https://cambio.example/a?b=1&c=2');

  await phone.tap(/other towns?$/);
  await expect.poll(() => rows(phone, 'town')).toEqual(towns);
  const other = phone.page.getByTestId('town').filter({ hasNotText: 'Suggested' }).first();
  const [town] = (await other.innerText()).split('\n');
  await other.click();
  await phone.see(`Buenos Aires → ${town}`);
  expect(await dayCount(phone)).toBe(5);

  await phone.tap(/^Set a return date/);
  await phone.field('Return date').fill(addDays(startDate, -1));
  await phone.tap('Save');
  await phone.see('This is before the start date.');
  await phone.field('Return date').fill(addDays(startDate, 6));
  await phone.tap('Save');
  await expect.poll(() => totals(phone)).toMatch(/5 days 2 days to spare$/);

  await phone.tap(/Change the nights in Mendoza/);
  await phone.field('Nights').fill('400');
  await phone.tap('Save');
  await phone.see('Use a number from 0 to 365.');
  expect(await phone.accessibilityFaults()).toEqual([]);
  await phone.field('Nights').fill('30');
  await phone.tap('Save');
  await expect.poll(() => totals(phone)).toMatch(/32 days 25 days over$/);
});

test('a day names and draws its fuel gap, and says where to fill up once it knows the tank', async () => {
  const phone = await phoneOnRoute(
    product,
    { stops: ['La Serena', { search: 'Copiapó', nights: 1 }, 'Fiambalá'] },
    {},
  );
  await phone.setOffline(true);
  await phone.tap('Days');
  await phone
    .control(/with no mapped fuel/)
    .last()
    .click();
  await phone.tap('Give your tank size to see where to fill up');
  await phone.field('Tank size').fill('15');
  await phone.field('Fuel consumption').fill('20');
  await phone.tap('Save');
  await expect
    .poll(async () => (await rows(phone, 'fuel-gap')).join())
    .toMatch(/no mapped fuel · carry \d+ L extra .+ → .+/);
  expect(await phone.accessibilityFaults()).toEqual([]);
  expect((await rows(phone, 'map-key')).join()).toContain('No fuel');
  await phone.page.getByTestId('fuel-gap').last().click();
  await phone.page.waitForFunction(
    map =>
      ['fuel-gap-band', 'fuel-gap-end-dot'].every(
        id => map.getLayer(id) && map.queryRenderedFeatures({ layers: [id] }).length > 0,
      ),
    await mapInFront(phone),
  );

  await phone.tap('Back');
  await phone.tap(/La Serena →/);
  await expect
    .poll(async () => (await rows(phone, 'milestone')).join())
    .toMatch(/Fill up: .+ km \d+/);
});

test('under way, the list opens at today, and a stop is skipped or reached only on a true day', async () => {
  const day = number => addDays(localDay(), number - 14);
  const stops = [
    { search: 'Buenos Aires', reachedOn: day(1) },
    ...['Mendoza', 'Uspallata', 'Santiago'].map(search => ({ search, nights: 4 })),
    { search: 'La Serena', nights: 2 },
    { search: 'Copiapó', nights: 2 },
  ];
  const phone = await phoneOnRoute(product, { startDate: day(1), stops }, {});
  await phone.tap('Days');
  const bar = await phone.control('Days').boundingBox();
  const today = phone.page.getByTestId('day').filter({ hasText: 'Today' });
  await expect.poll(async () => Math.abs((await today.boundingBox()).y - bar.y)).toBeLessThan(60);
  expect(await today.innerText()).toContain('Santiago → La Serena');
  await phone.page.setViewportSize({ width: 390, height: 2000 });
  const behind = async () => (await rows(phone, 'day')).filter(row => parseInt(row) < 14);
  await expect.poll(async () => (await behind()).length).toBe(7);
  expect((await behind()).join()).not.toMatch(/No place yet|Suggested|town/);

  await phone.tap('Countries');
  await expect.poll(() => rows(phone, 'night')).toEqual([expect.not.stringContaining('Sleep in')]);
  await openStop(phone, 'Mendoza');
  await phone.tap(/^Mark as reached/);
  await phone.field('Reached on').fill(day(45));
  await phone.tap('Save');
  await phone.see('Check: Reached on');
  await phone.see('That day has not come yet.');
  await phone.field('Reached on').fill(day(0));
  await phone.see('An earlier stop was reached after that day.');
  await phone.tap(/^Mark as reached/);
  await phone.tap(/^Skip this stop/);
  await phone.tap('Save');
  await expect.poll(() => rows(phone, 'skipped')).toEqual(['Mendoza Skipped Put back']);
  expect(await rows(phone, 'stop-name')).not.toContain('Mendoza');
  await phone.tap('Put back: Mendoza');
  await expect.poll(async () => (await rows(phone, 'stop-name'))[1]).toBe('Mendoza');
});

test('a loop closes at the end, a new stop takes the slot picked, and a typed name outlasts a move', async () => {
  const phone = await phoneOnRoute(product, { stops: ['Mendoza', 'Uspallata', 'Santiago'] });
  const names = async () => (await rows(phone, 'stop-name')).join(', ');
  async function find(search: string) {
    await phone.field(SEARCH).fill(search);
    await phone.page.keyboard.press('Enter');
  }
  await find('mendoza');
  await phone.tap('Add stop');
  await find('san luis');
  await phone.tap('Choose its place in the route');
  await phone.field('Place in the route').selectOption({ label: 'At the start' });
  await phone.tap('Add stop');
  await expect.poll(names).toBe('San Luis, Mendoza, Uspallata, Santiago, Mendoza');

  await openStop(phone, 'Uspallata');
  await phone.field('Name').fill('Casa da tia');
  await phone.tap('Save');
  for (const [search, offline] of [
    ['los andes', false],
    ['-32.6460, -69.3470', true],
  ] as const) {
    await phone.setOffline(offline);
    await openStop(phone, 'Casa da tia');
    await phone.tap(/^Location/);
    await find(search);
    await phone.tap('Use this place');
    expect(await phone.field('Name').inputValue()).toBe('Casa da tia');
    await phone.tap('Save');
  }
  await expect.poll(names).toContain('Mendoza, Casa da tia, Santiago');
});
