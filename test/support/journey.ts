import { afterAll, afterEach, beforeAll, expect } from 'vitest';
import type { Phone } from './phone.ts';
import { startProduct, type Product } from './product.ts';

/** A journey's page lives too briefly to repay their work. */
const WITHOUT_OPTIMIZERS =
  '--js-flags=--no-maglev --no-turbofan --no-wasm-tier-up --no-wasm-dynamic-tiering';

async function wordsInFront(phone: Phone) {
  return (await phone.text(/\w/).allInnerTexts()).join(' | ');
}

/** Runs the product for one file or `describe`. A test fails if a phone logged an error. */
export function useProduct(options?: Parameters<typeof startProduct>[0]) {
  const product = {} as Product;
  const browserArgs = [WITHOUT_OPTIMIZERS, ...(options?.browserArgs ?? [])];
  beforeAll(
    async () => void Object.assign(product, await startProduct({ ...options, browserArgs })),
  );
  afterAll(() => product.stop?.());
  afterEach(async ({ task: { result } }) => {
    const phones = product.phones.splice(0);
    if (result.state === 'fail') {
      const screens = await Promise.all(phones.map(phone => wordsInFront(phone).catch(String)));
      result.errors.at(-1).message += screens.map(words => `\nOn the screen: ${words}`).join('');
    }
    await Promise.all(phones.map(phone => phone.context.close()));
    expect(phones.flatMap(phone => phone.errors)).toEqual([]);
  });
  return product;
}

/** From any tab to the new trip's Route segment, or to the Paywall. `fields` are by label. */
export async function createTrip(phone: Phone, name: string, fields: Record<string, string> = {}) {
  await phone.tap('My Trips');
  await phone.tap('My Trips');
  await phone.tap('New trip');
  for (const [label, value] of Object.entries({ Name: name, ...fields })) {
    await phone.field(label).fill(value);
  }
  await phone.tap('Create trip');
}

/** On the Route segment: finds a name or coordinates, and adds the best match at the end. */
export async function addStop(phone: Phone, search: string) {
  await phone.field('Search or tap the map').fill(search);
  await phone.page.keyboard.press('Enter');
  await phone.tap(/^(Add stop|Add at the end)/);
  await phone.page.getByTestId('place-card').waitFor({ state: 'detached' });
}
