import { expect, test } from 'vitest';
import { lookAt, mapInFront } from '../support/drawn-map.ts';
import { useProduct } from '../support/journey.ts';
import { seedTrip } from '../support/seed-trip.ts';
import { hasGeo, sharedPath } from '../support/shared.ts';
import { onceFound } from '../support/waits.ts';

// Only ../shared has streets. The sample's map has the highways, their numbers and the towns.
const product = useProduct(
  hasGeo ? { map: 'geo', env: { MAP_TILES: sharedPath('geo/andes-crossing.mbtiles') } } : {},
);

const MENDOZA = [-68.845, -32.889];
const USPALLATA = [-69.3475, -32.5925];
const SANTIAGO = [-70.6483, -33.4569];

// The camera centres on the part of the map that its buttons leave free.
const BUTTONS_HALF_WIDTH = 25;
const ABOVE_THE_DRAWER = { x: 170, y: 200 };

const VIEWS = [
  {
    center: SANTIAGO,
    zoom: 14,
    shows: hasGeo
      ? [
          { layer: 'transportation', class: 'minor' },
          { layer: 'transportation_name' },
          { layer: 'building' },
        ]
      : [{ layer: 'transportation' }],
  },
  {
    center: USPALLATA,
    zoom: 14,
    shows: [
      { layer: 'transportation' },
      { layer: 'place', name: 'Uspallata' },
      { layer: 'service', kind: 'fuel' },
    ],
  },
  {
    center: USPALLATA,
    zoom: hasGeo ? 14 : 9,
    shows: [{ layer: 'transportation_name', ref: expect.stringMatching(/7/) }],
  },
];

async function openTrip(phone) {
  await phone.tap('My Trips');
  await phone.page.getByTestId('trip').getByText('Andes').click();
  await phone.see(/1\sborder/);
}

async function phoneOnTrip(options = {}) {
  const user = await product.api.signIn();
  await seedTrip(user, { stops: ['Mendoza', 'Santiago'] });
  const phone = await product.signedInPhone({ email: user.email, ...options });
  await openTrip(phone);
  return phone;
}

async function restartWithNoSignal(phone) {
  await phone.setOffline(true);
  await (await phone.context.newCDPSession(phone.page)).send('Network.clearBrowserCache');
  await phone.restart();
  await openTrip(phone);
}

/** Adds up the bodies, as sent, of the cells and of the map's files that are fetched to be saved. */
function countDownload({ page }) {
  const sizes = [];
  page.on('requestfinished', request => {
    const counted = request
      .allHeaders()
      .then(headers => headers.pragma || request.url().includes('/map/cells/'));
    sizes.push(counted.then(async yes => (yes ? (await request.sizes()).responseBodySize : 0)));
  });
  return async () => {
    page.removeAllListeners('requestfinished');
    return (await Promise.all(sizes)).reduce((sum, size) => sum + size, 0);
  };
}

test('a downloaded trip draws and searches with no signal', async () => {
  const phone = await phoneOnTrip();
  await phone.tap('Download for offline');
  await phone.see(/3\d\d\skm not covered · 0\sMB of 2\sGB used/);
  const shownMB = Number(
    (await phone.control(/^Download all · /).innerText()).match(/([\d.]+)\sMB/)[1],
  );
  expect(await phone.accessibilityFaults()).toEqual([]);

  // Drawing the map in software would slow the download.
  const screen = phone.page.viewportSize();
  await phone.page.setViewportSize({ width: 320, height: 400 });
  const fetched = countDownload(phone);
  await phone.tap(/^Download all/);
  await phone.tap(/^Monthly/);
  await phone.tap('Start free trial');
  await phone.text('You’re covered').waitFor({ timeout: 240_000 });
  // The screen rounds to 0.1 MB, which is much of the sample's map.
  expect(Math.abs((await fetched()) / 1e6 - shownMB)).toBeLessThan(
    shownMB * 0.1 + (hasGeo ? 0 : 0.05),
  );

  await phone.page.setViewportSize(screen);
  await restartWithNoSignal(phone);
  for (const { center, zoom, shows } of VIEWS) {
    await expect
      .poll(await lookAt(phone, center, zoom))
      .toEqual(expect.arrayContaining(shows.map(feature => expect.objectContaining(feature))));
  }

  const drawn = await lookAt(phone, USPALLATA, 14);
  const fuel = async () => (await drawn()).find(({ kind }) => kind === 'fuel');
  const { name, at } = await onceFound(fuel);
  const map = await mapInFront(phone);
  await map.evaluate(
    (drawnMap, by) => drawnMap.panBy(by, { duration: 0 }).once('idle').then(Boolean),
    [at.x - ABOVE_THE_DRAWER.x, at.y - ABOVE_THE_DRAWER.y],
  );
  await phone.page.mouse.click(ABOVE_THE_DRAWER.x, ABOVE_THE_DRAWER.y - 16);
  // The sample puts a town's station and campsite on the very same spot.
  await phone.page
    .getByTestId('place-card')
    .getByText(hasGeo ? name || 'Fuel' : /^(Fuel|Campsite)/)
    .first()
    .waitFor();
  await phone.tap('Close');

  await phone.field('Search or tap the map').fill('Uspallata');
  await phone.page.keyboard.press('Enter');
  await phone.page.getByTestId('place-card').getByText('Argentina').waitFor();
  await phone.tap(/^(Add stop|Add at the end)/);
  await phone.tap('Download for offline');
  await phone.see(/^Ready · /);
  await phone.see(/[1-9]0*\sMB of 2\sGB used/);

  await phone.tap('Settings');
  await phone.tap(/^Offline Maps/);
  expect(await phone.accessibilityFaults()).toEqual([]);
  await phone.tap('Delete the maps of Andes');
  await phone.tap('Delete');
  await phone.see(/^0\sMB of 2\sGB used/);
});

test('without the download, the same views are empty and search finds nothing', async () => {
  const phone = await phoneOnTrip();
  await restartWithNoSignal(phone);
  for (const { center, zoom, shows } of VIEWS) {
    const drawn = await lookAt(phone, center, zoom);
    await expect.poll(drawn).toContainEqual(expect.objectContaining({ layer: 'route-road' }));
    expect(
      (await drawn()).filter(({ layer }) => shows.some(feature => feature.layer === layer)),
    ).toEqual([]);
  }
  await phone.field('Search or tap the map').fill('Uspallata');
  await phone.see('No signal to search with');

  await phone.field('Search or tap the map').fill('-36.82, -73.05');
  await phone.page.keyboard.press('Enter');
  await phone.tap(/^(Add stop|Add at the end)/);
  await phone.tap('Download for offline');
  await phone.see(/Santiago to .+ is not covered: its road is unknown/);
});

test('my position shows the road ahead, and is never sent', async () => {
  const geolocation = { longitude: USPALLATA[0], latitude: USPALLATA[1] };
  const phone = await phoneOnTrip({ context: { geolocation, permissions: ['geolocation'] } });
  const sent = [];
  phone.page.on('request', request => sent.push(request.url(), request.postData()));
  expect(await phone.text(/km to Santiago/).count()).toBe(0);

  await phone.tap('My position');
  await phone.see(/2[2-5]\d\skm to Santiago/);
  await phone.see('Next mapped fuel in');
  const topOf = async element => (await element.boundingBox()).y;
  expect(await topOf(phone.page.getByTestId('road-ahead'))).toBeLessThan(
    await topOf(phone.control('Route')),
  );
  await expect
    .poll(await lookAt(phone, USPALLATA, 9))
    .toContainEqual(expect.objectContaining({ layer: 'position-dot' }));
  expect(sent.join()).not.toContain('32.5925');

  await phone.restart();
  await openTrip(phone);
  expect(await phone.text(/km to Santiago/).count()).toBe(0);
});

test('a server whose map is still being built says so, and offers it once it is', async () => {
  const phone = await phoneOnTrip();
  async function reopen() {
    await phone.restart();
    await openTrip(phone);
    await phone.tap('Download for offline');
  }
  await phone.context.route(`${product.api.url}/health`, async route => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), tileBuild: null } });
  });
  await reopen();
  await phone.see('The server has no map to download yet');
  expect(await phone.control(/^Download/).count()).toBe(0);

  await phone.context.unrouteAll({ behavior: 'wait' });
  await reopen();
  await phone.see(/Download all.*B/);
});

test('with location denied, the button goes and the map centres on the first stop', async () => {
  const phone = await phoneOnTrip({ context: { permissions: [] } });
  const offCentre = async () =>
    (await mapInFront(phone)).evaluate(
      (map, stop) => Math.abs(map.project(stop).x - innerWidth / 2),
      MENDOZA,
    );

  await phone.tap('My position');
  await phone.see('Location is not allowed');
  await expect.poll(offCentre).toBeLessThan(BUTTONS_HALF_WIDTH);

  await phone.restart();
  await openTrip(phone);
  await expect.poll(offCentre).toBeLessThan(BUTTONS_HALF_WIDTH);
  expect(await phone.control('My position').count()).toBe(0);
});
