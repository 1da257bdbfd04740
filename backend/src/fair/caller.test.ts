import { expect, it } from 'vitest';
import { inSlices } from './caller.ts';

it('lets other work run during an endless computation, and ends it at a hang-up', async () => {
  const line = new AbortController();
  const endless = { [Symbol.iterator]: () => ({ next: () => ({ done: false }) }) };
  const work = inSlices(endless, line.signal, () => {});
  setTimeout(() => line.abort('hung up'));
  await expect(work).rejects.toBe('hung up');
});
