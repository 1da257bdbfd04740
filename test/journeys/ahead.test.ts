import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildMapData } from '@sulear/backend/map-build/build-map-data.ts';
import { localDay } from '@sulear/core/calendar';
import { beforeAll, expect, test } from 'vitest';
import { prepareMap } from '../support/backend.ts';
import { useProduct } from '../support/journey.ts';
import { seedTrip } from '../support/seed-trip.ts';
import { tempDir } from '../support/temp-dir.ts';
import { toyExtract, toyPoint } from '../support/toy-extract.ts';

// The sample roads have no hotels or help, so this road is made for the purpose.
const ROAD = [{ highway: 'primary', ref: 'RN 5' }, ...[0, 30, 60, 90, 120].map(km => [0, km])];
const PLACES = [
  [0.1, 0, { place: 'town', name: 'Largada' }],
  [0.1, 10, { tourism: 'camp_site', name: 'Camping' }],
  [2, 50, { tourism: 'camp_site', name: 'Los Sauces' }],
  [0.1, 80, { place: 'town', name: 'Meiocaminho' }],
  [0.05, 80.2, { amenity: 'fuel', name: 'YPF' }],
  [0.3, 80, { amenity: 'hospital' }],
  [0.4, 80, { tourism: 'hotel', name: 'Hotel Viento' }],
  [0.6, 80, { tourism: 'camp_site', name: 'Camping' }],
  [0.1, 120, { place: 'town', name: 'Chegada' }],
];
const HERE = toyPoint(0.013, 20.0437);
const ON_THE_ROAD = /On RN 5 · 100\skm to Chegada/;

const dir = tempDir('ahead');
const env = { MAP_DATA_DIR: dir.path };
beforeAll(async () => {
  const extract = path.join(dir.path, 'toy.osm.pbf');
  writeFileSync(extract, toyExtract([ROAD], PLACES));
  await buildMapData({ extract, dataDir: dir.path, roads: 'osm' });
  env.MAP_TILES = (await prepareMap('sample')).MAP_TILES;
  return () => dir.remove();
});
const product = useProduct({ env });

async function openTrip(phone) {
  await phone.tap('My Trips');
  await phone.page.getByTestId('trip').getByText('Andes').click();
}

async function openAhead(phone) {
  await openTrip(phone);
  await phone.tap('My position');
  await phone.tap(/km to Chegada/);
  await phone.see(ON_THE_ROAD);
}

test('what is ahead shows with a signal, with none, and on one that hangs', async () => {
  const user = await product.api.signIn();
  await seedTrip(user, { startDate: localDay(), stops: ['Largada', 'Chegada'] });
  const geolocation = { latitude: HERE.lat, longitude: HERE.lon };
  const context = { geolocation, permissions: ['geolocation'] };
  const phone = await product.signedInPhone({ email: user.email, context });
  const { page } = phone;
  const sent = [];
  page.on('request', request => sent.push(request.url(), request.postData()));
  const wordsOf = async rows =>
    (await rows.allInnerTexts()).map(text => text.replace(/[\p{Co}\s]+/gu, ' ').trim());
  const filters = () => wordsOf(page.getByRole('radiogroup', { name: 'Show' }).getByRole('radio'));

  await openAhead(phone);
  await expect.poll(filters).toEqual(['All', 'Fuel', 'Sleep', 'Towns', 'Help']);
  await phone.tap(/^Meiocaminho fuel · 2\splaces\sto\ssleep · hospital 60\skm/);
  await phone.see('Hotel Viento');
  await phone.tap(/^Los Sauces Campsite.* · 2\skm\soff\sthe\sroad 30\skm/);
  expect(await phone.accessibilityFaults()).toEqual([]);
  await phone.tap('Sleep here tonight');
  await phone.control(/^Los Sauces Tonight · Stop 2/).waitFor();
  await phone.undo();
  await phone.control(/^Los Sauces Campsite/).waitFor();
  await phone.control(/^Chegada Stop 2/).waitFor();
  // The leg's own road is fetched again, and must be back before the signal goes.
  await phone.see(ON_THE_ROAD);

  await phone.setOffline(true);
  await phone.restart();
  await openAhead(phone);
  await phone.see('save this trip’s maps when you have a signal');
  await phone.control(/^YPF Fuel in Meiocaminho/).waitFor();
  expect(await filters()).toEqual(['All', 'Fuel', 'Towns']);

  await phone.setOffline(false);
  await phone.see('Los Sauces');
  await phone.tap('Back');
  await phone.tap('Download for offline');
  await phone.tap(/^Download all/);
  await phone.tap(/^Monthly/);
  await phone.tap('Start free trial');
  await phone.text('You’re covered').waitFor({ timeout: 120_000 });

  const hung = [];
  await phone.context.route(`${product.api.url}/{places,geocode}/*`, route => hung.push(route));
  await phone.restart();
  await openAhead(phone);
  await phone.tap('Help');
  await phone.see('Hospital in Meiocaminho');
  await phone.tap('Back');

  const search = phone.field('Search or tap the map');
  await search.fill('camping');
  await phone.see('These are saved places. Looking for more…');
  expect(await wordsOf(page.getByTestId('place'))).toEqual([
    expect.stringContaining('Camping Campsite · 40 km · Meiocaminho'),
    expect.stringContaining('Los Sauces Campsite · 70 km'),
    expect.stringContaining('Camping Campsite · 110 km · Largada'),
  ]);
  await search.fill('manaus');
  expect(await page.getByRole('button', { name: /Camping/, disabled: false }).count()).toBe(0);
  await expect.poll(() => hung.at(-1).request().postData()).toContain('manaus');
  await hung.at(-1).continue();
  await phone.see(/Amazonas, Brazil/);

  const tapped = toyPoint(1, 81);
  await search.fill(`${tapped.lat.toFixed(4)}, ${tapped.lon.toFixed(4)}`);
  await page.keyboard.press('Enter');
  await page.getByTestId('place-card').getByRole('heading', { name: 'Meiocaminho' }).waitFor();
  // The saved roads know the country.
  await phone.see(/^Argentina ·/);
  await phone.seeNo('Its country is a guess');

  expect(sent.join()).not.toContain(String(HERE.lat).slice(0, 8));
});
