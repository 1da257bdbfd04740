import { uniq } from 'es-toolkit/array/uniq';
import { defaultsOf, isTable, jsonOf, own, rulesOf, type Body } from '../records/index.ts';

// A field is what merges as one. Its name says which values it holds, so a version can merge
// fields and kinds that it has never heard of: "name" is one value, "lat+lon+countryCode" a group,
// and "countryFuelPrices.AR" one entry of a table.

export const VALUE_NAME = /^[A-Za-z]\w*$/;
export const FIELD_NAME = /^[A-Za-z]\w*(?:(?:\+[A-Za-z]\w*)*|\.[A-Za-z\d][\w-]*)$/;

/** The field that holds a value of the body. */
export function fieldOf(kind: string, key: string): string {
  return (
    rulesOf(kind)
      ?.groups?.find(group => group.includes(key))
      ?.join('+') ?? key
  );
}

/** The fields that a body has. A value whose default is an object is a table. */
export function fieldsIn(kind: string, body: Body): string[] {
  const rules = rulesOf(kind);
  const defaults = rules ? defaultsOf(rules.schema) : {};
  const fields = Object.entries(body).flatMap(([key, value]) =>
    isTable(defaults[key]) && isTable(value)
      ? Object.keys(value).map(entry => `${key}.${entry}`)
      : fieldOf(kind, key),
  );
  return uniq(fields).filter(field => field !== 'tripId');
}

function tableIn(body: Body, key: string): Body {
  const table = own(body, key);
  return isTable(table) ? table : {};
}

/** A field's values as text, to compare them. An absent value sorts first. */
export function fieldJson(body: Body, field: string): string {
  const [key, entry] = field.split('.') as [string, string?];
  return entry
    ? jsonOf(own(tableIn(body, key), entry))
    : key
        .split('+')
        .map(member => jsonOf(own(body, member)))
        .join(' ');
}

function copyValue(from: Body, to: Body, key: string): void {
  if (Object.hasOwn(from, key)) {
    to[key] = from[key];
  } else {
    delete to[key];
  }
}

/** `base` with each field as its source has it. Where two fields overlap, the later one counts. */
export function withFields(base: Body, sources: { field: string; body: Body }[]): Body {
  const result = { ...base };
  const copiedTables = new Set<unknown>();
  for (const { field, body } of sources) {
    const [key, entry] = field.split('.') as [string, string?];
    if (entry) {
      if (!copiedTables.has(result[key])) {
        copiedTables.add((result[key] = { ...tableIn(result, key) }));
      }
      copyValue(tableIn(body, key), tableIn(result, key), entry);
    } else {
      key.split('+').forEach(member => copyValue(body, result, member));
    }
  }
  return result;
}
