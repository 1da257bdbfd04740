import { expect, it } from 'vitest';
import { clientOf } from './rate-limit.ts';

it.each([
  ['192.0.2.1', '::ffff:192.0.2.1', true],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.2', false],
  ['2001:db8::1', '2001:0DB8:0:0:ffff::2', true],
  ['2001:db8::1', '2001:db8:0:1::1', false],
])('counts %s and %s as one client: %s', (one, other, same) => {
  expect(clientOf(one) === clientOf(other)).toBe(same);
});
