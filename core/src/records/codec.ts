import stableJson from 'fast-json-stable-stringify';
import { z } from 'zod';
import { own } from './values.ts';

/** A record's values as they are stored, by whichever version wrote them. */
export type Body = Record<string, unknown>;

/** Gives undefined for a value that this version cannot show. */
type Reader = (stored: unknown) => unknown;

const CHOICE = /^[\w-]{1,40}$/;

export function isTable(value: unknown): value is Body {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** The same text wherever the value was stored: PostgreSQL reorders keys. Empty when absent. */
export function jsonOf(value: unknown): string {
  return stableJson(value) ?? '';
}

export function isSameValue(a: unknown, b: unknown): boolean {
  return a === b || (typeof a === 'object' && jsonOf(a) === jsonOf(b));
}

function perSchema<Result>(make: (schema: z.ZodObject) => Result): typeof make {
  const made = new WeakMap<z.ZodObject, Result>();
  return schema => made.get(schema) ?? made.set(schema, make(schema)).get(schema)!;
}

/** Undefined for a value that is required. */
export const defaultsOf = perSchema(({ shape }): Body =>
  Object.fromEntries(Object.keys(shape).map(key => [key, shape[key].safeParse(undefined).data])),
);

const objectReader = perSchema((schema): Reader => {
  const defaults = defaultsOf(schema);
  const readers = Object.keys(defaults).map(key => ({ key, read: readerOf(schema.shape[key]) }));
  return stored => {
    if (!isTable(stored)) {
      return undefined;
    }
    const shown: Body = {};
    for (const { key, read } of readers) {
      const value = read(stored[key]);
      shown[key] = value === undefined ? defaults[key] : value;
    }
    return shown;
  };
});

function readerOf(schema: z.core.$ZodType): Reader {
  if (schema instanceof z.ZodDefault || schema instanceof z.ZodPrefault) {
    return readerOf(schema.unwrap());
  }
  if (schema instanceof z.ZodNullable) {
    const read = readerOf(schema.unwrap());
    return stored => (stored === null ? null : read(stored));
  }
  if (schema instanceof z.ZodEnum) {
    const choices = new Set<unknown>(schema.options);
    const unknownAs = choices.has('other') ? 'other' : schema.meta()?.unknownAs;
    return stored => (stored === undefined || choices.has(stored) ? stored : unknownAs);
  }
  if (schema instanceof z.ZodArray) {
    const read = readerOf(schema.element);
    return stored =>
      Array.isArray(stored) ? stored.map(read).filter(item => item !== undefined) : undefined;
  }
  if (schema instanceof z.ZodRecord) {
    const read = readerOf(schema.valueType);
    return stored =>
      Object.fromEntries(
        Object.entries(isTable(stored) ? stored : {})
          .map(([key, entry]) => [key, read(entry)])
          .filter(([, entry]) => entry !== undefined),
      );
  }
  if (schema instanceof z.ZodObject) {
    return objectReader(schema);
  }
  const { type } = schema as z.ZodType;
  return ['string', 'number', 'boolean'].includes(type)
    ? stored => (typeof stored === type ? stored : undefined)
    : stored => stored;
}

/**
 * A stored body as this version shows it: with its defaults, and without what it does not know.
 * Limits are not checked again, so no merge and no other version can make a record unreadable.
 */
export function readBody<Schema extends z.ZodObject>(
  schema: Schema,
  stored: Body,
): z.output<Schema> {
  return objectReader(schema)(stored) as z.output<Schema>;
}

/** `next` in place of `shown`, along with all of `stored` that reading had left out. */
function keepUnknown(stored: unknown, shown: unknown, next: unknown): unknown {
  if (isSameValue(shown, next)) {
    return stored;
  }
  if (Array.isArray(stored) && Array.isArray(shown) && Array.isArray(next)) {
    return [...next, ...stored.filter(item => typeof item === 'string' && !shown.includes(item))];
  }
  if (isTable(shown) && isTable(next)) {
    // A table that was only shown by default gains just the entries that changed.
    const table = isTable(stored) ? stored : {};
    return Object.fromEntries(
      Object.keys({ ...table, ...next })
        .map(key => [key, keepUnknown(own(table, key), own(shown, key), own(next, key))])
        .filter(([, value]) => value !== undefined),
    );
  }
  return next;
}

/** A stored body after a change. Only the values that differ from those shown are checked or written. */
export function writeBody(schema: z.ZodObject, stored: Body, change: Body): Body {
  const shown = readBody(schema, stored);
  const next = { ...shown };
  for (const key of Object.keys(shown)) {
    if (change[key] !== undefined && !isSameValue(change[key], shown[key])) {
      next[key] = schema.shape[key].parse(change[key]);
    }
  }
  return keepUnknown(stored, shown, next) as Body;
}

/** The same check, four times as fast. It is made on first use, since only the server needs it. */
export const compiled = perSchema(schema => z.compile(schema)) as <Schema extends z.ZodObject>(
  schema: Schema,
) => Schema;

/** The first fault among the values that this version knows. A newer version's choice is none. */
export function faultIn(schema: z.ZodObject, stored: Body): z.core.$ZodIssue | undefined {
  const { error } = compiled(schema).safeParse(stored);
  return error?.issues.find(({ code, path }) => {
    const value = path.reduce<unknown>((parent, key) => (parent as Body)?.[key as string], stored);
    return !(code === 'invalid_value' && typeof value === 'string' && CHOICE.test(value));
  });
}
