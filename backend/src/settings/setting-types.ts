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

/** Text that is escaped already stays so. A `/`, `?`, `#` or stray `%` shows that it is not. */
function escapeOnce(text: string): string {
  try {
    return encodeURIComponent(/[/?#]/.test(text) ? text : decodeURIComponent(text));
  } catch {
    return encodeURIComponent(text);
  }
}

/**
 * People paste a password into a URL as it is, where a `/`, `?` or `#` would end the host. So the
 * password runs to the last `@`, unless that is in a value of a sound URL's query.
 */
export function escapeCredentials(url: string): string {
  const queryAt = URL.canParse(url) ? url.search(/\?[\w.]{2,}=|$/) : url.length;
  const escaped = url
    .slice(0, queryAt)
    .replace(
      /(?<=^\w+:\/\/)([^:/]*):(.*)@/,
      (_, user: string, password: string) => `${escapeOnce(user)}:${escapeOnce(password)}@`,
    );
  return escaped + url.slice(queryAt);
}

/** The URL of a server, which may hold a user and a password. */
export function serverUrl(protocol: RegExp, example: string): z.ZodType<string, string> {
  const error = `must look like ${example}, in single quotes if it holds a #`;
  return z
    .string()
    .transform(escapeCredentials)
    .pipe(z.url({ protocol, error, abort: true }).refine(url => !url.endsWith(':'), error));
}

/** Comma-separated values. */
export function listOf<Item>(item: z.ZodType<Item, string>): z.ZodType<Item[], string> {
  return z
    .string()
    .transform(list => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(item));
}
