import type { z } from 'zod';
import { checklistItemBodySchema } from './checklist-item.ts';
import { expenseBodySchema } from './expense.ts';
import { lodgingBodySchema } from './lodging.ts';
import { stopBodySchema } from './stop.ts';
import { tripBodySchema } from './trip.ts';
import type { Stamp } from './values.ts';

export const CHILD_KINDS = ['stop', 'expense', 'lodging', 'checklistItem'] as const;
export const RECORD_KINDS = ['trip', ...CHILD_KINDS] as const;
export type ChildKind = (typeof CHILD_KINDS)[number];
export type RecordKind = (typeof RECORD_KINDS)[number];

export const bodySchemas = {
  trip: tripBodySchema,
  stop: stopBodySchema,
  expense: expenseBodySchema,
  lodging: lodgingBodySchema,
  checklistItem: checklistItemBodySchema,
} satisfies Record<RecordKind, z.ZodType>;

export type BodyOf<K extends RecordKind> = z.output<(typeof bodySchemas)[K]>;
/** A body before its defaults are filled in. */
export type BodyInputOf<K extends RecordKind> = z.input<(typeof bodySchemas)[K]>;
export type RecordOf<K extends RecordKind> = BodyOf<K> & Stamp;

/** A record as the phone and the server store and exchange it. A tombstone has no body. */
export interface StoredRecord extends Stamp {
  kind: RecordKind;
  /** A trip's is its own id. It outlives the body, so a tombstone still knows its trip. */
  tripId: string;
  deleted: boolean;
  body: Record<string, unknown> | null;
}
