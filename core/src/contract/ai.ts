import { z } from 'zod';
import {
  AVOIDABLE,
  countryCodeSchema,
  integerBetween,
  pointSchema,
  text,
  VEHICLE_TYPES,
} from '../records/index.ts';

export const FREE_DRAFTS = 3;
export const SUBSCRIBER_DRAFTS_PER_DAY = 30;
export const MAX_DRAFT_DAYS = 180;
export const MAX_PROMPT = 1000;

export const draftRequestSchema = z.object({
  id: z.uuid().optional().describe('With it, asking again after a lost answer costs no draft'),
  prompt: text(10, MAX_PROMPT),
  vehicle: z.enum(VEHICLE_TYPES),
  days: integerBetween(1, MAX_DRAFT_DAYS),
  country: countryCodeSchema.describe('Where the trip starts, unless the prompt names a place'),
  language: z.enum(['pt', 'en']).optional().describe("Of the names; by default the prompt's"),
});
export type DraftRequest = z.infer<typeof draftRequestSchema>;

const draftNoteSchema = z.discriminatedUnion('code', [
  z
    .object({
      code: z.enum(['notFound', 'noRoad', 'noTime', 'notThere']),
      names: z.array(z.string()),
    })
    .describe(
      'Left out: no such place is known, no road reaches it, it does not fit the days, or ' +
        'the planner knows nothing of the kind in that part',
    ),
  z
    .object({ code: z.literal('nothingRecognised') })
    .describe("The prompt named no known place or interest, so these are the country's highlights"),
  z
    .object({ code: z.literal('startsElsewhere'), countryCode: countryCodeSchema })
    .describe('The start country is too far for these days, so the draft starts in this one'),
  z
    .object({ code: z.literal('otherDaysInPrompt'), days: z.int() })
    .describe("The prompt speaks of this many days; the draft follows the request's"),
  z
    .object({ code: z.literal('spareDays'), days: z.int() })
    .describe('This many days are left over'),
]);
export type DraftNote = z.infer<typeof draftNoteSchema>;

const draftStopSchema = pointSchema.extend({
  name: z.string(),
  countryCode: countryCodeSchema,
  nights: z.int().describe('0 is a drive-through'),
});
export type DraftStop = z.infer<typeof draftStopSchema>;

export const draftSchema = z.object({
  name: z.string(),
  planner: z.enum(['model', 'builtin']),
  stops: z.array(draftStopSchema),
  days: z.int().describe('What the stops take by the rules of a trip; never more than was asked'),
  dailyDrivingHours: z.number().describe('The limit that the days were counted with'),
  avoid: z.array(z.enum(AVOIDABLE)).describe('What the legs were routed to avoid'),
  notes: z.array(draftNoteSchema),
});
export type Draft = z.infer<typeof draftSchema>;

export const draftQuotaSchema = z.object({
  draftsLeft: z.int(),
  period: z.enum(['total', 'day']).describe("A subscriber's drafts renew each day"),
});
export type DraftQuota = z.infer<typeof draftQuotaSchema>;

export const draftAnswerSchema = draftQuotaSchema.extend({ draft: draftSchema });
export type DraftAnswer = z.infer<typeof draftAnswerSchema>;
