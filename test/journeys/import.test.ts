import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { point } from '../../core/src/route-file/testing/documents.ts';
import { meantFile } from '../../core/src/route-file/testing/read.ts';
import { useProduct } from '../support/journey.ts';

const product = useProduct();

const gpx = body => `<?xml version="1.0"?><gpx version="1.1">${body}</gpx>`;
const THREE_WAYPOINTS = gpx(`
  <wpt lat="-32.89" lon="-68.83"><name>Mendoza &amp; vinhos 🍷</name></wpt>
  <wpt lat="-32.593" lon="-69.346"/>
  <wpt lat="-33.45" lon="-70.65"><name>Santiago</name></wpt>`);

async function chooseFile(phone, button, name, content) {
  const [chooser] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.tap(button)]);
  await chooser.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}

test('acceptance check 4: GPX import', async () => {
  const phone = await product.signedInPhone({ width: 320 });
  await phone.tap('My Trips');
  await chooseFile(phone, 'Import', 'andes.gpx', THREE_WAYPOINTS);
  await phone.see('All 3 waypoints are kept.');
  expect(await phone.accessibilityFaults()).toEqual([]);

  const name = phone.field('Name');
  await name.fill('');
  await phone.page.setViewportSize({ width: 320, height: 568 - 260 });
  await phone.page.keyboard.type('Over the Andes');
  const { y, height } = await name.boundingBox();
  expect(y).toBeGreaterThan(0);
  expect(y + height).toBeLessThan(568 - 260);
  expect(await phone.page.evaluate(`document.elementFromPoint(160, ${y + height / 2}).value`)).toBe(
    'Over the Andes',
  );

  await phone.tap('Save');
  await phone.page.setViewportSize({ width: 320, height: 568 });
  await phone.control('Costs').waitFor();
  await phone.tap('My Trips');
  await expect
    .poll(() => phone.page.getByTestId('trip').innerText())
    .toMatch(/Over the Andes.*3 stops/s);
});

test('acceptance check 5: Bad import', async () => {
  const phone = await product.signedInPhone();
  await phone.tap('My Trips');
  await chooseFile(phone, 'Import', 'empty.kml', '');
  await phone.see('No route points found');
  await phone.see('The file is empty.');
  expect(await phone.accessibilityFaults()).toEqual([]);

  await chooseFile(phone, 'Choose another file', 'huge.gpx', Buffer.alloc(11 * 2 ** 20));
  await phone.see('The file is over the 10 MB limit');
  await phone.tap('Close');
  await phone.see('No trips yet');
});

test('an import with no signal is named and routed later, and its export reads back', async () => {
  const phone = await product.signedInPhone();
  await phone.tap('My Trips');
  await phone.setOffline(true);
  await chooseFile(phone, 'Import', 'andes.gpx', THREE_WAYPOINTS);
  await phone.tap('Save');
  await phone.see('approx.');

  await phone.setOffline(false);
  await phone.see('Uspallata');
  await phone.seeNo('approx.');

  await phone.tap('More actions');
  await phone.tap('Send or export');
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tap('Export as GPX'),
  ]);
  const exported = await readFile(await download.path(), 'utf8');
  expect(exported).toMatch(/Mendoza &amp; vinhos 🍷.*Uspallata.*Santiago.*<trkpt/s);

  await phone.tap('My Trips');
  await chooseFile(phone, 'Import', download.suggestedFilename(), exported);
  await phone.see(/^3 stops/);
});

test('a file shows its length, and others add stops and campsites to its trip', async () => {
  const phone = await product.signedInPhone();
  await phone.tap('My Trips');
  await chooseFile(phone, 'Import', 'map.kml', meantFile('pin-at-zero.kml'));
  await phone.see('2 stops · 1 day');
  await phone.see(/^3\d\d\skm$/);
  await phone.see(/1 point had no usable coordinates/);
  await phone.tap('Save');
  await phone.control('Costs').waitFor();

  await phone.tap('My Trips');
  await chooseFile(phone, 'Import', 'line.kml', meantFile('line-with-two-inner-pins.kml'));
  await phone.tap('Stops in a trip');
  await phone.see('2 new stops go to their places along the route.');
  await phone.tap('Add to trip');
  await phone.see('Potrerillos');

  const campsite = (name, at) =>
    point('wpt', at, name, '<desc>Água e banho</desc><sym>Campground</sym>');
  const near = campsite('Camping Municipal', [-69.35, -32.6]);
  await phone.tap('My Trips');
  await chooseFile(
    phone,
    'Import',
    'all.gpx',
    gpx(campsite('Far', [-72, -13.5]).repeat(2999) + near),
  );
  await phone.see(/of the route: 1 of 3,000/);
  expect(await phone.accessibilityFaults()).toEqual([]);
  await phone.tap('Add to trip');
  await phone.see('Camping Municipal');

  await phone.tap('My Trips');
  await chooseFile(phone, 'Import', 'one.gpx', gpx(near));
  await phone.tap('Lodging options');
  await phone.see(/The trip has 1 of them already/);
  await phone.tap('Add to trip');
  await phone.see('No new place of this file is near that trip.');
});
