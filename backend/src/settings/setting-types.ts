import { z } from 'zod';

/** A rate. 0 lifts it. */
export const limit = z.coerce.number().int().nonnegative();

export const size = z.coerce.number().int().positive();

export const origin = z
  .url({ protocol: /^https?$/, hostname: /^[^*]+$/, error: 'must list origins, with no wildcard' })
  .transform(url => new URL(url).origin);

export const proxy = z
  .union(
    [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'uniquelocal'])],
    'must list the addresses or CIDR ranges of your proxies, "loopback" or "uniquelocal"',
  )
  .refine(range => !range.endsWith('/0'), 'must not trust every address');

/** Comma-separated values. */
export function listOf<Item>(item: z.ZodType<Item, string>): z.ZodType<Item[], string> {
  return z
    .string()
    .transform(list => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(item));
}
