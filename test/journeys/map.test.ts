import { expect, test } from 'vitest';
import { lookAt, mapInFront } from '../support/drawn-map.ts';
import { useProduct } from '../support/journey.ts';
import { seedTrip } from '../support/seed-trip.ts';
import { onceFound } from '../support/waits.ts';

const product = useProduct();

test('on a signal that hangs the route draws and takes taps, and the map comes in under it', async () => {
  const user = await product.api.signIn();
  await seedTrip(user, { stops: ['Mendoza', 'Uspallata', 'Santiago'] });
  const phone = await product.newPhone();
  const signal = Promise.withResolvers();
  await phone.context.route('**/style.json', route => signal.promise.then(() => route.continue()));
  await phone.signIn(user.email);
  await phone.tap('My Trips');
  await phone.page.getByTestId('trip').click();
  await phone.page
    .getByTestId('totals')
    .getByText(/^\d+\skm/)
    .waitFor();

  const drawn = await lookAt(phone, [-69.35, -45], 3);
  const map = await mapInFront(phone);
  async function tapPin(isMeant) {
    const pin = async () => (await drawn()).find(it => it.layer === 'pin-disc' && isMeant(it));
    const { x, y } = (await onceFound(pin)).at;
    await phone.page.mouse.click(x, y);
  }
  await tapPin(pin => pin.cluster);
  await tapPin(pin => pin.name === 'Uspallata');
  await phone.page.getByRole('heading', { name: 'Uspallata' }).waitFor();
  expect(await map.evaluate(map => map.getLayersOrder())).not.toContain('base-water');

  signal.resolve();
  await expect
    .poll(() => map.evaluate(map => map.getLayersOrder()))
    .toEqual(expect.arrayContaining(['base-water', 'route-road', 'pin-disc']));
});
