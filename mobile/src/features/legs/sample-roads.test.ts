import { expect, test } from 'vitest';
import { z } from 'zod';
import { attachServerMap, useServerMap } from '../../data/server-map';
import { preference } from '../../platform/preferences';
import { device } from '../../testing/device';

test('a phone updated with no signal still knows that 1.0.0 routed on the sample roads', async () => {
  await preference('roads', z.string()).save('sample');
  device.setNetwork('none');
  const detach = await attachServerMap(undefined);
  expect(useServerMap.getState().roads).toBe('sample');
  await detach();
});
