import { z } from 'zod';
import { countryCodeSchema, idSchema, text } from '../records/index.ts';

export const POST_KINDS = ['report', 'tip', 'help'] as const;
export type PostKind = (typeof POST_KINDS)[number];

export const MAX_POST_TITLE = 100;
export const MAX_POST_BODY = 5000;
export const MAX_REPLY_BODY = 2000;
export const REPORTS_TO_HIDE = 3;

const resendIdSchema = idSchema
  .optional()
  .describe('Made by the client, so that sending again after a lost answer adds nothing twice');

export const newPostSchema = z.object({
  id: resendIdSchema,
  kind: z.enum(POST_KINDS),
  title: text(1, MAX_POST_TITLE),
  body: text(1, MAX_POST_BODY),
  countryCode: countryCodeSchema.nullable().default(null),
});
export type NewPost = z.infer<typeof newPostSchema>;

export const newReplySchema = z.object({ id: resendIdSchema, body: text(1, MAX_REPLY_BODY) });
export type NewReply = z.infer<typeof newReplySchema>;

const writtenSchema = z.object({
  id: idSchema,
  authorId: idSchema,
  authorName: z.string(),
  body: z.string(),
  createdAt: z.iso.datetime(),
});

export const postSchema = writtenSchema.extend({
  kind: z.enum(POST_KINDS),
  countryCode: countryCodeSchema.nullable(),
  title: z.string(),
  replyCount: z.int(),
});
export type Post = z.infer<typeof postSchema>;

export const replySchema = writtenSchema.extend({ postId: idSchema });
export type Reply = z.infer<typeof replySchema>;

/** A query parameter that may be left out or left empty. */
function parameter<Value>(schema: z.ZodType<Value>): z.ZodOptional<z.ZodType<Value | undefined>> {
  return z.preprocess(value => value || undefined, schema.optional()).optional();
}

export const pageQuerySchema = z.object({
  cursor: parameter(z.string().regex(/^\d{1,18}$/, 'badCursor')),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export const feedQuerySchema = pageQuerySchema.extend({
  kind: parameter(z.enum(POST_KINDS)),
  country: parameter(z.string().toUpperCase().pipe(countryCodeSchema)),
});
export type FeedQuery = z.infer<typeof feedQuerySchema>;

const nextPageSchema = z.string().nullable().describe('Asks for the next page; null on the last');

export const feedPageSchema = z.object({ posts: z.array(postSchema), cursor: nextPageSchema });
export type FeedPage = z.infer<typeof feedPageSchema>;

export const repliesPageSchema = z.object({
  replies: z.array(replySchema),
  cursor: nextPageSchema,
});
export type RepliesPage = z.infer<typeof repliesPageSchema>;

export const ownWritingSchema = z.object({
  posts: z.array(postSchema),
  replies: z.array(replySchema),
});
export type OwnWriting = z.infer<typeof ownWritingSchema>;

export const ownWritingQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^(\d{1,18}-\d{1,18})?$/, 'badCursor')
    .optional()
    .describe('Empty for the first page. Without it, the answer is whole or refused.'),
});

export const ownWritingPageSchema = ownWritingSchema.extend({ cursor: nextPageSchema });
export type OwnWritingPage = z.infer<typeof ownWritingPageSchema>;
