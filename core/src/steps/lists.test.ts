import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { atOnce, sortInSteps } from './index.ts';

test('sorting in steps gives what the built-in sort gives, ties included', async () => {
  const byKey = (a, b) => a.key - b.key;
  await fc.assert(
    fc.property(fc.array(fc.nat(50), { maxLength: 1500, size: 'max' }), keys => {
      const items = keys.map((key, at) => ({ key, at }));
      expect(atOnce(sortInSteps(items, byKey))).toEqual([...items].sort(byKey));
    }),
    { numRuns: 20 },
  );
});
