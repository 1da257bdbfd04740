import { expect, test } from 'vitest';
import { useProduct } from '../support/journey.ts';
import { seedTrip } from '../support/seed-trip.ts';

const product = useProduct();

const ITEMS = ['Jack', 'Rope', 'Shovel', 'Tent', 'Winch'];

/** A finger on each control in turn, where they stood at first, with touches dated 150 ms apart. */
async function tapQuickly(phone, ...names) {
  const spots = [];
  for (const name of names) {
    await phone.control(name).hover();
    const { x, y, width, height } = await phone.control(name).boundingBox();
    spots.push({ x: x + width / 2, y: y + height / 2 });
  }
  const input = await phone.context.newCDPSession(phone.page);
  let timestamp = Date.now() / 1000;
  const touch = (type, ...touchPoints) =>
    input.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp: (timestamp += 0.075) });
  for (const spot of spots) {
    // Sent together, or a page that is slow to take the first would make a long press of them.
    await Promise.all([touch('touchStart', spot), touch('touchEnd')]);
    await phone.page.waitForTimeout(250);
  }
}

test('a double tap is one action, while quick ticks and steps all count', async () => {
  const user = await product.api.signIn();
  await seedTrip(user, { checklist: ITEMS.map(title => ({ section: 'gear', title })) });
  const phone = await product.signedInPhone({ email: user.email, context: { hasTouch: true } });
  await phone.tap(/^Vehicle/);

  await tapQuickly(phone, 'Delete Jack', 'Delete Jack');
  await phone.seeNo('Jack');
  await phone.undo();
  await phone.see('Jack');
  expect(await phone.page.getByRole('checkbox').count()).toBe(ITEMS.length);

  await tapQuickly(phone, 'Jack', 'Rope', 'Shovel', 'Shovel');
  await phone.see('60%');

  await phone.tap('Lodging');
  await phone.tap(/^Add lodging/);
  await tapQuickly(phone, ...Array(3).fill(/^Increase/));
  await phone.page.locator('[aria-live]:text-is("4"), input[value="4"]').waitFor();
});

test('the second tap on Create trip does not press what the next screen has there', async () => {
  const phone = await product.signedInPhone({ context: { hasTouch: true } });
  await phone.tap('New trip');
  await phone.field('Name').fill('Andes');
  await tapQuickly(phone, 'Create trip', 'Create trip');
  await phone.field('Search or tap the map').waitFor();
  expect(await phone.control('My Trips').getAttribute('aria-selected')).toBe('true');
});
