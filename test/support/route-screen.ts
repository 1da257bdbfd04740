import { expect } from 'vitest';
import type { Phone } from './phone.ts';
import type { Product } from './product.ts';
import { seedTrip } from './seed-trip.ts';

/** Tall enough for a short trip's whole list to be drawn beside its map. */
export const TALL = { viewport: { width: 390, height: 2000 } };

/** A phone on the Route segment of a synced trip whose roads have all come. */
export async function phoneOnRoute(product: Product, trip, context: object = TALL) {
  const user = await product.api.signIn();
  await seedTrip(user, trip);
  const phone = await product.signedInPhone({ email: user.email, context });
  await phone.tap('My Trips');
  await phone.page.getByTestId('trip').click();
  await expect.poll(() => totals(phone)).toMatch(/^[\d,]+ km/);
  // The drawer waits below the screen, with no room for rows, until it has been measured.
  await expect
    .poll(async () => (await phone.page.getByTestId('totals').boundingBox()).y)
    .toBeLessThan(phone.page.viewportSize().height);
  return phone;
}

const onOneLine = (text: string) =>
  text
    .replace(/\p{Private_Use}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();

export async function totals(phone: Phone) {
  return onOneLine(await phone.page.getByTestId('totals').innerText());
}

/** The drawn rows of these kinds from the top down. Recycling shuffles them in the document. */
export async function rows(phone: Phone, ...kinds: string[]) {
  const texts = await phone.page
    .getByTestId(new RegExp(`^(${kinds.join('|')})$`))
    .evaluateAll(found =>
      found
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map(row => row['innerText']),
    );
  return texts.map(onOneLine);
}

export function openStop(phone: Phone, name: string) {
  return phone.page.getByTestId('stop-name').getByText(name, { exact: true }).click();
}
