import { expect, test } from 'vitest';
import { mapInFront } from '../support/drawn-map.ts';
import { addStop, createTrip, useProduct } from '../support/journey.ts';
import { phoneOnRoute, rows, TALL, totals } from '../support/route-screen.ts';

const product = useProduct();

const SEARCH = 'Search or tap the map';
const ROAD_DISTANCE = /^\d+ km \d+ (h|min)/;
const TAPS_IN_FIRST_RELEASE = 8;

test('acceptance check 2: Leg distances', async () => {
  const phone = await product.newPhone();
  const { page } = phone;
  await page.evaluate(
    `window.taps = 0; addEventListener('pointerdown', () => window.taps++, true)`,
  );
  async function tapAndType(label, words) {
    await phone.field(label).click();
    await page.keyboard.insertText(words);
  }
  async function expectNone(...names) {
    for (const name of names) {
      expect(await phone.control(name).or(phone.field(name)).count(), name).toBe(0);
    }
  }

  await phone.signIn();
  await phone.see('Create your first trip');
  await expectNone('Paste a plan');
  await phone.tap('New trip');
  await tapAndType('Name', 'Andes');
  await expectNone('Return date');
  await phone.tap('Create trip');
  await phone.see('add your first stop');
  await expectNone('Download for offline', 'Route options', 'Days');
  await tapAndType(SEARCH, 'mendoza');
  await phone.control('Add Mendoza at the end').first().click();
  await phone.see(/^1\sstop$/);
  await page.keyboard.type('santiago');
  await phone.control('Add Santiago at the end').first().click();

  await expect.poll(() => rows(phone, 'leg')).toEqual([expect.stringMatching(ROAD_DISTANCE)]);
  // The keyboard's keys are not counted, and its Enter sends the e-mail address.
  expect(await page.evaluate('window.taps')).toBe(TAPS_IN_FIRST_RELEASE);
  await expectNone('Days');
  // The straight line is 180 km.
  const km = parseInt((await rows(phone, 'leg'))[0]);
  expect(km).toBeGreaterThan(340);
  expect(km).toBeLessThan(385);
  expect((await rows(phone, 'stretch', 'stop-name', 'border')).join('\n')).toMatch(
    /ARGENTINA.*\nMendoza\n.*Libertadores \d+ km from Mendoza\n.*CHILE.*\nSantiago$/,
  );
  expect(await totals(phone)).toMatch(new RegExp(`^${km} km .* 1 day · 1 border$`));
  expect(await phone.accessibilityFaults()).toEqual([]);
});

test('the resting drawer shows four rows, under a map with the whole route', async () => {
  const phone = await product.signedInPhone();
  await createTrip(phone, 'Cuyo');
  for (const town of ['san luis', 'mendoza', 'uspallata']) {
    await addStop(phone, town);
  }
  await expect.poll(() => totals(phone)).toMatch(/^\d+ km/);
  const boxOf = locator => locator.boundingBox();
  const segments = phone.page.getByRole('tablist').first();
  const tabBar = await boxOf(phone.page.getByRole('tablist').last());
  const rowsInSight = async () => {
    // The list scrolls to the new stop in its own time.
    await phone.page.getByTestId('stretch').scrollIntoViewIfNeeded();
    const { y, height } = await boxOf(segments);
    const drawn = await phone.page.getByTestId(/^(stop|leg)$/).all();
    const boxes = await Promise.all(drawn.map(boxOf));
    return boxes.filter(box => box.y >= y + height && box.y + box.height <= tabBar.y).length;
  };
  await expect.poll(rowsInSight).toBeGreaterThanOrEqual(4);

  const map = await mapInFront(phone);
  await phone.page.waitForFunction(drawn => !drawn.isMoving(), map);
  const [north, south] = await map.evaluate(drawn => [
    drawn.project([-69.35, -32.59]).y,
    drawn.project([-66.34, -33.3]).y,
  ]);
  const search = await boxOf(phone.field(SEARCH));
  expect(north).toBeGreaterThan(search.y + search.height);
  expect(south).toBeLessThan((await boxOf(phone.control('Resize the panel'))).y);
});

test('acceptance check 3: Offline add', async () => {
  const phone = await phoneOnRoute(product, { stops: ['San Luis', 'Mendoza'] });
  await phone.see('Sample roads');
  await phone.setOffline(true);
  await phone.field(SEARCH).fill('santiago');
  await phone.see('No signal to search with');
  await phone.field(SEARCH).fill('-33.4569, -70.6483');
  await phone.page.getByTestId('place').click();
  expect(await phone.field('Country').inputValue()).toBe('AR');
  await phone.field('Country').selectOption('CL');
  expect(await phone.accessibilityFaults()).toEqual([]);
  await phone.tap('Add stop');
  await phone.see(/approx\. 1\d\d\skm/);

  await phone.restart();
  await phone.tap('My Trips');
  await phone.page.getByTestId('trip').click();
  await phone.see(/approx\. 1\d\d\skm/);
  await phone.see('No signal. The road comes when it returns.');
  await phone.see('Sample roads');
  expect(await totals(phone)).toMatch(/^at least .* 1 day$/);

  await phone.setOffline(false);
  await expect.poll(async () => (await rows(phone, 'leg'))[1]).toMatch(/^3\d\d km/);
  await expect.poll(() => rows(phone, 'stop-name')).toEqual(['San Luis', 'Mendoza', 'Santiago']);
  expect(await totals(phone)).not.toContain('at least');
});

test('Río Gallegos to Ushuaia is Argentina, Chile with a ferry, and Argentina', async () => {
  const phone = await product.signedInPhone({ context: TALL });
  await createTrip(phone, 'Fim do Mundo');
  await phone.field(SEARCH).fill('rio gallegos');
  await phone.control('Add Río Gallegos at the end').waitFor();
  expect(await phone.accessibilityFaults()).toEqual([]);
  await phone.tap('Add Río Gallegos at the end');
  await phone.see(/^1\sstop$/);
  await phone.page.keyboard.type('ushuaya');
  await phone.tap('Add Ushuaia at the end');

  await expect
    .poll(() => rows(phone, 'stretch', 'stop-name', 'leg', 'border', 'ferry'))
    .toEqual(
      [
        /ARGENTINA/,
        /Río Gallegos/,
        /through Chile/,
        /Integración Austral \d+ km from Río Gallegos/,
        /CHILE.*transit/,
        /\d km by ferry · \d+ km from Río Gallegos/,
        /San Sebastián \d+ km from Río Gallegos/,
        /ARGENTINA/,
        /Ushuaia/,
      ].map(row => expect.stringMatching(row)),
    );
  const [argentina, chile, whole] = [
    ...(await rows(phone, 'by-country'))[0].matchAll(/(\d+) km ·/g),
  ].map(match => Number(match[1]));
  expect(argentina + chile).toBe(whole);
});

test('a stop is added where it adds least distance, or by a tap that leaves the map in place', async () => {
  const phone = await phoneOnRoute(product, { stops: ['Mendoza', 'Santiago'] });
  await phone.field(SEARCH).fill('uspallata');
  await phone.page.getByTestId('place').first().click();
  await phone.tap(/^Add on the way\s*Between Mendoza and Santiago/);
  await expect.poll(() => rows(phone, 'stop-name')).toEqual(['Mendoza', 'Uspallata', 'Santiago']);

  const map = await mapInFront(phone);
  const untilStill = () => phone.page.waitForFunction(drawn => !drawn.isMoving(), map);
  // Up to the tap the map follows the route, whose new roads may come at any moment.
  const atTap = await map.evaluateHandle(drawn => ({
    view: drawn.once('click').then(() => drawn.getBounds().toArray()),
  }));
  await untilStill();
  const { x, y } = await map.evaluate(drawn => drawn.project([-69.2, -33.4]));
  await phone.page.mouse.click(x, y);
  await phone.see(/Argentina · -33\.\d{4}, -69\.\d{4}/);
  await phone.tap(/^(Add stop|Add at the end)/);
  await expect.poll(() => totals(phone)).toMatch(/^\d.* 2 borders$/);
  await untilStill();
  expect(await map.evaluate(drawn => drawn.getBounds().toArray())).toEqual(
    await atTap.evaluate(({ view }) => view),
  );

  const showsSantiago = () => map.evaluate(drawn => drawn.getBounds().contains([-70.65, -33.44]));
  await phone.page.mouse.move(340, 200);
  await phone.page.mouse.down();
  await phone.page.mouse.move(40, 200, { steps: 4 });
  await phone.page.mouse.up();
  await expect.poll(showsSantiago).toBe(false);
  await phone.tap('Show the whole route');
  await expect.poll(showsSantiago).toBe(true);
});

test('bad places and a dead routing engine get a clear message, and lose nothing', async () => {
  const phone = await phoneOnRoute(product, { stops: ['San Luis', 'Mendoza'] });
  await phone.field(SEARCH).fill('91, -68.8');
  await phone.see('Latitude must be from -90 to 90.');
  await phone.field(SEARCH).fill('xkcdwombat');
  await phone.see('No place by that name');
  await phone.field(SEARCH).fill('-35.5, -40.5');
  await phone.page.keyboard.press('Enter');
  await phone.see('This point is out at sea');
  expect(await phone.control(/^Add /).count()).toBe(0);
  await phone.tap('Close');

  const lookUp = Promise.withResolvers<void>();
  await phone.page.route('**/geocode/reverse*', route =>
    lookUp.promise.then(() => route.continue()),
  );
  await addStop(phone, '-36.5, -41.5');
  lookUp.resolve();
  await phone.text('Out at sea: move or delete it').click();
  await phone.tap('Delete stop');

  let engineIsDown = true;
  await phone.page.route('**/routes/legs', route =>
    engineIsDown
      ? route.fulfill({
          status: 503,
          json: { code: 'unavailable', message: 'Down' },
          headers: { 'Access-Control-Allow-Origin': product.url },
        })
      : route.continue(),
  );
  await addStop(phone, 'santiago');
  await phone.see('The server could not work out the road');
  engineIsDown = false;
  await addStop(phone, '-3.1190, -60.0217');
  await phone.see('No road found between these stops');
  await phone.tap('How to load the full map');
  await phone.see('OSM_EXTRACT');
  await phone.tap('Close');
  const askedAgain = phone.page.waitForRequest('**/routes/legs');
  await phone.tap('Retry');
  expect((await askedAgain).postDataJSON().pairs).toMatchObject([{ to: { lat: -3.119 } }]);
});
