import { z } from 'zod';
import { epochMillisSchema, idSchema } from '../records/index.ts';
import { memberSchema } from './trips.ts';

export const SYNC_PROTOCOL = 2;
export const MAX_RECORDS_PER_PUSH = 200;
export const MAX_RECORDS_PER_PULL = 500;
export const RECENTLY_DELETED_DAYS = 30;

/** Where a value came from, the weakest first. "unstamped" is a record as 1.0.0 wrote it. */
export const ORIGINS = ['unstamped', 'guessed', 'geocoded', 'chosen'] as const;
export type Origin = (typeof ORIGINS)[number];

/** When a field last changed. A bare time is that of a value that a person chose. */
const stampSchema = z.union([
  epochMillisSchema,
  z.tuple([epochMillisSchema, z.enum(ORIGINS).exclude(['chosen'])]),
]);
export type Stamp = z.infer<typeof stampSchema>;

export const storedRecordSchema = z.object({
  id: idSchema,
  kind: z.string().regex(/^[a-z][A-Za-z]{0,39}$/, 'badName'),
  tripId: idSchema.describe("A trip's is its own id"),
  updatedAt: epochMillisSchema.describe('The time of its latest stamp'),
  deleted: z.boolean(),
  body: z.record(z.string(), z.unknown()).nullable().describe('Only a deleted record may lack it'),
  stamps: z
    .record(z.string(), stampSchema)
    .optional()
    .describe('By field: "name", "lat+lon+countryCode", "countryFuelPrices.AR" or "deleted"'),
  ownerId: idSchema.optional().describe("Its trip's owner, which the server sets on each trip"),
  members: z
    .array(memberSchema)
    .optional()
    .describe('Set by the server on a shared trip, in the order in which they joined'),
  inherited: z
    .boolean()
    .optional()
    .describe('Set by the server if its owner did not make the trip'),
  erasesAt: epochMillisSchema.optional().describe('Set by the server on a deleted trip'),
  gone: z
    .enum(['erased', 'removed'])
    .optional()
    .describe('Makes it a marker: the trip was erased, or the caller is no longer a member'),
  copyId: idSchema.optional().describe('In a "removed" marker: the id to give a copy of the trip'),
});
/** A record as the phone and the server store and exchange it. */
export type StoredRecord = z.infer<typeof storedRecordSchema>;

export const syncRequestSchema = z.object({
  protocol: z.int(),
  cursor: z.string().max(200).nullable().default(null).describe('From the last answer'),
  sentAt: epochMillisSchema.optional().describe('Now, by the clock that made the stamps'),
  records: z.array(z.unknown()).default([]).meta({
    description: "Shaped like the answer's records. Each is judged alone.",
    maxItems: MAX_RECORDS_PER_PUSH,
  }),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

/** Why a record was refused. The app words each. */
export const REJECTION_REASONS = [
  'invalid',
  'tooLarge',
  'idInUse',
  'accountFull',
  'wrongClock',
  'forbidden',
] as const;

const rejectionSchema = z.object({
  id: z.string().nullable(),
  status: z.literal('rejected'),
  // A newer server's reason must not make the whole answer unreadable.
  reason: z.enum(REJECTION_REASONS).catch('invalid'),
  field: z.string().optional().describe('With "invalid": the first bad field, such as "name"'),
  problem: z.string().optional().describe('With "invalid": its fault, such as "tooLong:60"'),
});
export type Rejection = z.infer<typeof rejectionSchema>;

const syncResultSchema = z.discriminatedUnion('status', [
  z.object({ id: idSchema, status: z.literal('accepted') }),
  z.object({
    id: idSchema,
    status: z.literal('superseded'),
    record: storedRecordSchema.describe("What the merge made of it, or its trip's marker"),
  }),
  rejectionSchema,
]);
export type SyncResult = z.infer<typeof syncResultSchema>;

export const syncAnswerSchema = z.object({
  results: z.array(syncResultSchema).describe('One for each record sent, in order'),
  records: z.array(storedRecordSchema).max(MAX_RECORDS_PER_PULL),
  cursor: z.string(),
  more: z.boolean(),
  serverTime: epochMillisSchema,
});
export type SyncAnswer = z.infer<typeof syncAnswerSchema>;
