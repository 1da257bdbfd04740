import { expect } from 'vitest';
import type { Phone } from './phone.ts';

/** Looks until something is there, and gives it. A second look might find it gone again. */
export async function onceFound<Found>(look: () => Promise<Found> | Found) {
  let found: Found;
  await expect.poll(async () => (found = await look())).toBeTruthy();
  return found;
}

/** For what the app fetches at its launch and no screen shows yet, such as the rates. */
export async function untilAnswered({ page }: Phone, path: string) {
  await page.waitForFunction(
    path =>
      performance.getEntriesByType('resource').some(({ name }) => new URL(name).pathname === path),
    path,
  );
}
