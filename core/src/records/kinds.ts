import type { z } from 'zod';
import { checklistItemBodySchema } from './checklist-item.ts';
import { crossingNoteBodySchema } from './crossing-note.ts';
import { closureBodySchema } from './closure.ts';
import { expenseBodySchema } from './expense.ts';
import { lodgingBodySchema } from './lodging.ts';
import { byOrder } from './ordering.ts';
import { plannedCostBodySchema } from './planned-cost.ts';
import { repaymentBodySchema } from './repayment.ts';
import { stopBodySchema } from './stop.ts';
import { travellerBodySchema } from './traveller.ts';
import { tripBodySchema, type Trip } from './trip.ts';
import { compareText, own, type Saved } from './values.ts';

type KeyOf<Schema extends z.ZodObject> = keyof Schema['shape'] & string;

export interface KindRules<Schema extends z.ZodObject = z.ZodObject, List = string> {
  schema: Schema;
  /** Its list in `TripContent`, and the order of that list. */
  list: List;
  sort?(a: z.output<Schema> & Saved, b: z.output<Schema> & Saved): number;
  /** Values that only make sense together, and so merge as one field. */
  groups?: KeyOf<Schema>[][];
  /** The values that reverse geocoding fills in. */
  geocoded?: KeyOf<Schema>[];
  /** For what a trip has only once: the value that says which thing it is. See `onceId`. */
  once?: KeyOf<Schema>;
}

function kind<Schema extends z.ZodObject, const List>(
  rules: KindRules<Schema, List>,
): KindRules<Schema, List> {
  return rules;
}

/** Every kind of record. Storage, sync and `TripContent` all follow this table. */
export const KINDS = {
  trip: kind({ schema: tripBodySchema, list: 'trip' }),
  stop: kind({
    schema: stopBodySchema,
    list: 'stops',
    sort: byOrder,
    groups: [['lat', 'lon', 'countryCode']],
    geocoded: ['name', 'countryCode'],
    once: 'addedFor',
  }),
  closure: kind({ schema: closureBodySchema, list: 'closures', groups: [['lat', 'lon']] }),
  expense: kind({
    schema: expenseBodySchema,
    list: 'expenses',
    sort: (a, b) => compareText(b.date, a.date) || b.updatedAt - a.updatedAt,
    groups: [['amount', 'currency', 'rateToBRL', 'amountBRL']],
    once: 'lodgingId',
  }),
  plannedCost: kind({
    schema: plannedCostBodySchema,
    list: 'plannedCosts',
    sort: (a, b) => compareText(a.name, b.name) || compareText(a.id, b.id),
    groups: [
      ['amount', 'currency', 'rateToBRL', 'perPerson'],
      ['stopId', 'crossing'],
    ],
    once: 'fareAt',
  }),
  traveller: kind({
    schema: travellerBodySchema,
    list: 'travellers',
    groups: [['name', 'followsAccount']],
    once: 'addedFor',
  }),
  repayment: kind({
    schema: repaymentBodySchema,
    list: 'repayments',
    groups: [
      ['amount', 'currency', 'rateToBRL', 'amountBRL'],
      ['fromId', 'toId'],
    ],
  }),
  lodging: kind({
    schema: lodgingBodySchema,
    list: 'lodgings',
    groups: [
      ['lat', 'lon', 'countryCode'],
      ['cost', 'currency', 'rateToBRL'],
    ],
    geocoded: ['countryCode'],
    once: 'addedFor',
  }),
  crossingNote: kind({
    schema: crossingNoteBodySchema,
    list: 'crossingNotes',
    groups: [['lat', 'lon']],
    once: 'crossing',
  }),
  checklistItem: kind({
    schema: checklistItemBodySchema,
    list: 'checklist',
    sort: byOrder,
    groups: [['done', 'doneAt']],
    once: 'suggestion',
  }),
};

type Kinds = typeof KINDS;
export type RecordKind = keyof Kinds;
export type ChildKind = Exclude<RecordKind, 'trip'>;

export type BodyOf<K extends RecordKind> = z.output<Kinds[K]['schema']>;
/** A body before its defaults are filled in. */
export type BodyInputOf<K extends RecordKind> = z.input<Kinds[K]['schema']>;
export type RecordOf<K extends RecordKind> = BodyOf<K> & Saved;

/** A trip with the sorted list of each kind that it holds. */
export type TripContent = { trip: Trip } & { [K in ChildKind as Kinds[K]['list']]: RecordOf<K>[] };

/** Undefined for a kind that only a newer version knows. */
export function rulesOf(name: string): KindRules | undefined {
  return own(KINDS as unknown as Record<string, KindRules>, name);
}
