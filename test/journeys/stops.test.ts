import { expect, test } from 'vitest';
import { addStop, createTrip, useProduct } from '../support/journey.ts';
import { openStop, phoneOnRoute, rows, TALL, totals } from '../support/route-screen.ts';
import { onceFound } from '../support/waits.ts';

const product = useProduct();

const TOWNS = [
  { name: 'Mendoza', lat: -32.889, lon: -68.845 },
  { name: 'Potrerillos', lat: -32.955, lon: -69.2 },
  { name: 'Uspallata', lat: -32.592, lon: -69.347 },
  { name: 'Los Andes', lat: -32.834, lon: -70.598 },
  { name: 'Santiago', lat: -33.438, lon: -70.65 },
];

async function gripOf(phone, name) {
  const { x, y, width, height } = await phone.control(`Reorder ${name}`).boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

test('reordering and deleting ask only for the legs that they change', async () => {
  const phone = await phoneOnRoute(product, { stops: TOWNS });
  const asked = [];
  const nameAt = ({ lat }) => TOWNS.find(town => town.lat === lat).name;
  phone.page.on('requestfinished', request => {
    if (request.url().endsWith('/routes/legs') && request.method() === 'POST') {
      asked.push(
        ...request.postDataJSON().pairs.map(({ from, to }) => `${nameAt(from)} > ${nameAt(to)}`),
      );
    }
  });
  async function expectRoute(names, pairs) {
    await expect.poll(async () => (await rows(phone, 'stop-name')).join(', ')).toBe(names);
    // A leg that lies along an old road has its distance before its own answer comes.
    await expect.poll(() => asked).toEqual(pairs);
    await expect.poll(() => totals(phone)).not.toContain('at least');
    expect(asked.splice(0)).toEqual(pairs);
  }

  const [from, to] = [await gripOf(phone, 'Mendoza'), await gripOf(phone, 'Potrerillos')];
  await phone.page.mouse.move(from.x, from.y);
  await phone.page.mouse.down();
  await phone.page.mouse.move(to.x, to.y, { steps: 8 });
  await phone.page.mouse.up();
  await expectRoute('Potrerillos, Mendoza, Uspallata, Los Andes, Santiago', [
    'Potrerillos > Mendoza',
    'Mendoza > Uspallata',
  ]);

  await phone.tap('Reorder Santiago');
  await phone.tap('Move up');
  await expectRoute('Potrerillos, Mendoza, Uspallata, Santiago, Los Andes', [
    'Uspallata > Santiago',
    'Santiago > Los Andes',
  ]);

  await phone.tap('Delete stop');
  await expectRoute('Potrerillos, Mendoza, Uspallata, Los Andes', []);

  await openStop(phone, 'Mendoza');
  await phone.tap('Delete stop');
  await phone.see('Mendoza deleted');
  await phone.undo();
  await expect
    .poll(() => rows(phone, 'stop-name'))
    .toEqual(['Potrerillos', 'Mendoza', 'Uspallata', 'Los Andes']);
});

test('a finger drags a stop to the far end of a long list, which scrolls by itself', async () => {
  const stops = Array.from({ length: 30 }, (_, index) => ({
    ...TOWNS[index % 3],
    name: `Halt ${index + 1}`,
    countryCode: 'AR',
  }));
  const phone = await phoneOnRoute(product, { stops }, { hasTouch: true });
  const screen = await phone.context.newCDPSession(phone.page);
  const touch = (type, ...touchPoints) =>
    screen.send('Input.dispatchTouchEvent', { type, touchPoints });

  const { x, y } = await gripOf(phone, 'Halt 1');
  await touch('touchStart', { x, y });
  for (let lower = y + 10; lower < 840; lower += 20) {
    await touch('touchMove', { x, y: lower });
  }
  await expect.poll(async () => (await gripOf(phone, 'Halt 30')).y).toBeLessThan(760);
  await touch('touchEnd');
  await expect
    .poll(async () => (await rows(phone, 'stop-name')).slice(-2))
    .toEqual(['Halt 30', 'Halt 1']);
});

test('nights, dates and progress follow each edit of a stop, with no signal', async () => {
  const phone = await phoneOnRoute(product, {
    startDate: '2021-02-01',
    stops: ['Buenos Aires', 'Mendoza', 'Santiago'],
  });
  await phone.setOffline(true);
  await expect.poll(() => rows(phone, 'night')).toEqual(['Night on the road Mon 1 Feb']);

  const drawerTop = async () => (await phone.control('Resize the panel').boundingBox()).y;
  await phone.tap('Resize the panel');
  await expect.poll(drawerTop).toBeLessThan(700);

  await openStop(phone, 'Mendoza');
  await phone.field('Name').fill('Bodegas <b>');
  await phone.field('Pinned date').fill('2021-02-02');
  await phone.tap('Increase: Nights');
  await phone.tap('Mark as reached Covers the stops before it. Later dates follow from it.');
  await phone.field('Reached on').fill('2021-02-04');
  expect(await phone.accessibilityFaults()).toEqual([]);
  await phone.tap('Save');
  await expect
    .poll(() => rows(phone, 'stop'))
    .toEqual(
      [
        'Buenos Aires Mon 1 Feb · start · reached',
        'Bodegas <b> Thu 4 Feb · 2 nights · reached · pinned for Tue 2 Feb 2 days late',
        '3 Santiago Sat 6 Feb · end',
      ].map(row => expect.stringContaining(row)),
    );
  expect(await drawerTop()).toBeLessThan(700);

  await phone.setOffline(false);
  await openStop(phone, 'Santiago');
  await phone.tap(/^Location/);
  await phone.field('Search or tap the map').fill('uspallata');
  await phone.page.keyboard.press('Enter');
  await phone.control('Use this place').waitFor();
  expect(await phone.accessibilityFaults()).toEqual([]);
  await phone.tap('Use this place');
  await phone.tap('Save');
  await expect
    .poll(async () => (await rows(phone, 'stop')).at(-1))
    .toContain('3 Uspallata Sat 6 Feb · end');
  expect(await rows(phone, 'border')).toEqual([]);

  await phone.tap('My Trips');
  await phone.see('Active');
});

test('route options change the days and warn of range, and a night on the road becomes a stop', async () => {
  const phone = await phoneOnRoute(product, {
    stops: ['La Serena', { search: 'Copiapó', nights: 1 }, 'Fiambalá'],
  });
  const gap = async () => (await rows(phone, 'leg')).join().match(/(\d+) km with no mapped fuel/);
  const gapKm = Number((await onceFound(gap))[1]);

  await phone.tap('More actions');
  expect(await phone.accessibilityFaults()).toEqual([]);
  await phone.tap('Route options');
  for (let hours = 8; hours > 2; hours--) {
    await phone.tap('Decrease: Daily driving limit');
  }
  await phone.field('Tank size').fill('0');
  await phone.field('Fuel consumption').fill('20');
  await phone.tap('Save');
  await phone.see('Use a number from 1 to 1,000.');
  expect(await phone.accessibilityFaults()).toEqual([]);
  await phone.field('Tank size').fill('15');
  await phone.tap('Save');

  const spareLitres = Math.ceil(gapKm / 20 - 12);
  await phone.see(`your range is 300 km. Carry ${spareLitres} L extra.`);
  const offer = phone.control(/^Sleep in /).first();
  const town = (await offer.innerText()).replace('Sleep in ', '');
  await offer.click();
  await expect
    .poll(() => rows(phone, 'stop'))
    .toContainEqual(expect.stringMatching(`\\d ${town} Day \\d · 1 night`));
});

test('the stops round it settle a namesake, for a stop that is moved and for a new one', async () => {
  const phone = await product.signedInPhone({ context: TALL });
  const names = async () => (await rows(phone, 'stop-name')).join(', ');
  await createTrip(phone, 'Fim do mundo');
  for (const search of ['Z9400 Río Gallegos', 'Rio Grande-BRA', 'ushuaia']) {
    await addStop(phone, search);
  }
  await expect.poll(names).toBe('Río Gallegos, Rio Grande, Ushuaia');

  await openStop(phone, 'Rio Grande');
  await phone.tap(/^Location/);
  await phone.field('Search or tap the map').fill('rio grande');
  await phone.page.keyboard.press('Enter');
  await phone.tap('Use this place');
  await phone.tap('Save');
  await expect.poll(names).toBe('Río Gallegos, Río Grande, Ushuaia');

  await addStop(phone, 'rio grande');
  await expect.poll(names).toBe('Río Gallegos, Río Grande, Ushuaia, Río Grande');
});
