import { isoTime } from '../database/iso-time.ts';

/** The columns that posts and replies share. */
export const WRITTEN = `id, body, author_id AS "authorId", ${isoTime('created_at')} AS "createdAt",
  (SELECT display_name FROM users WHERE users.id = author_id) AS "authorName"`;
