import { isoTime } from '../database/iso-time.ts';

/** The columns that posts and replies share. */
export const WRITTEN = `id, body, author_id AS "authorId", ${isoTime('created_at')} AS "createdAt",
  (SELECT display_name FROM users WHERE users.id = author_id) AS "authorName"`;

/** Each table of writing, with the column of `reports` that refers to it. */
export const REPORTED_AS = { posts: 'post_id', replies: 'reply_id' } as const;
export type WritingTable = keyof typeof REPORTED_AS;

/** A condition on the table: hidden, or with `all`, under any report that is not dismissed. */
export function awaitsReview(table: WritingTable, all: boolean): string {
  return all
    ? `hidden OR id IN (SELECT ${REPORTED_AS[table]} FROM reports WHERE NOT dismissed)`
    : 'hidden';
}
