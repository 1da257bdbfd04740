import { z } from 'zod';
import { epochMillisSchema, idSchema, RECORD_KINDS, type StoredRecord } from '../records/index.ts';

export const SYNC_PROTOCOL = 1;
export const MAX_RECORDS_PER_PUSH = 200;
export const MAX_RECORDS_PER_PULL = 500;

export const storedRecordSchema = z.object({
  id: idSchema,
  kind: z.enum(RECORD_KINDS),
  tripId: idSchema.describe("A trip's is its own id"),
  updatedAt: epochMillisSchema,
  deleted: z.boolean(),
  body: z.record(z.string(), z.unknown()).nullable().describe('Null in a tombstone'),
}) satisfies z.ZodType<StoredRecord>;

export const syncRequestSchema = z.object({
  protocol: z.int(),
  cursor: z.string().max(200).nullable().default(null).describe('From the last answer'),
  records: z.array(z.unknown()).default([]).meta({
    description: "Shaped like the answer's records. Each is judged alone.",
    maxItems: MAX_RECORDS_PER_PUSH,
  }),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

/** Why a record was refused. The app words each. */
export const REJECTION_REASONS = ['invalid', 'tooLarge', 'idInUse', 'accountFull'] as const;

const rejectionSchema = z.object({
  id: z.string().nullable(),
  status: z.literal('rejected'),
  reason: z.enum(REJECTION_REASONS),
  field: z.string().optional().describe('With "invalid": the first bad field, such as "name"'),
  problem: z.string().optional().describe('With "invalid": its fault, such as "tooLong:60"'),
});
export type Rejection = z.infer<typeof rejectionSchema>;

const syncResultSchema = z.discriminatedUnion('status', [
  z.object({ id: idSchema, status: z.literal('accepted') }),
  z.object({
    id: idSchema,
    status: z.literal('superseded'),
    record: storedRecordSchema.describe("The stored copy, or the tombstone of the record's trip"),
  }),
  rejectionSchema,
]);
export type SyncResult = z.infer<typeof syncResultSchema>;

export const syncAnswerSchema = z.object({
  results: z.array(syncResultSchema).describe('One for each record sent, in order'),
  records: z.array(storedRecordSchema).max(MAX_RECORDS_PER_PULL),
  cursor: z.string(),
  more: z.boolean(),
});
export type SyncAnswer = z.infer<typeof syncAnswerSchema>;
