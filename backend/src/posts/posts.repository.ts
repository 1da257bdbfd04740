import { Injectable } from '@nestjs/common';
import type { FeedQuery, NewPost, Post } from '@sulear/core/contract';
import { Database, type Sql } from '../database/database.ts';
import { toPage, type Page, type Positioned } from './page.ts';
import { WritingRepository, WRITTEN } from './writing.repository.ts';

const PAGE_SIZE = 20;

// Replies are counted on reading, so no deleted account can leave the count wrong.
const POST = `${WRITTEN}, kind, title, country_code AS "countryCode",
  (SELECT count(*)::int FROM replies WHERE post_id = posts.id AND NOT hidden) AS "replyCount"`;

interface WritingSize {
  items: number;
  bodyBytes: number;
}

@Injectable()
export class PostsRepository extends WritingRepository<Post> {
  constructor(database: Database) {
    super(database, 'posts', POST, PAGE_SIZE);
  }

  /** Newest first. PostgreSQL plans with the values at hand, so each filter finds its index. */
  async list({ kind, country, cursor }: FeedQuery): Promise<Page<Post>> {
    const { rows } = await this.database.query<Positioned<Post>>(
      `SELECT ${POST}, position FROM posts
       WHERE NOT hidden
         AND ($1::text IS NULL OR kind = $1)
         AND ($2::text IS NULL OR country_code = $2)
         AND ($3::bigint IS NULL OR position < $3)
       ORDER BY position DESC LIMIT $4`,
      [kind, country, cursor, PAGE_SIZE + 1],
    );
    return toPage(rows, PAGE_SIZE);
  }

  async find(id: string, { orHidden = false } = {}): Promise<Post | undefined> {
    return (await this.where('id = $1 AND ($2 OR NOT hidden)', [id, orHidden]))[0];
  }

  /** Sizes up an author's posts and replies, at most `most` of each, without reading their text. */
  async measureWriting(authorId: string, most: number): Promise<WritingSize> {
    const { rows } = await this.database.query<WritingSize>(
      `SELECT count(*)::int AS items, coalesce(sum(bytes), 0)::int AS "bodyBytes" FROM (
         (SELECT octet_length(body) AS bytes FROM posts WHERE author_id = $1 LIMIT $2)
         UNION ALL (SELECT octet_length(body) FROM replies WHERE author_id = $1 LIMIT $2)
       ) AS written`,
      [authorId, most],
    );
    return rows[0]!;
  }

  /**
   * A resend may carry a mended text. It replaces the first, unless someone has reported that.
   * No post takes a reply's id, since an operator names either by its id alone.
   */
  async put(sql: Sql, id: string, authorId: string, post: NewPost): Promise<void> {
    await sql.query(
      `INSERT INTO posts (id, author_id, kind, country_code, title, body)
       SELECT $1, id, $3, $4, $5, $6 FROM users
       WHERE id = $2 AND NOT EXISTS (SELECT FROM replies WHERE id = $1) FOR KEY SHARE
       ON CONFLICT (id) DO UPDATE SET kind = $3, country_code = $4, title = $5, body = $6
       WHERE posts.author_id = $2 AND NOT EXISTS (SELECT FROM reports WHERE post_id = $1)`,
      [id, authorId, post.kind, post.countryCode, post.title, post.body],
    );
  }
}
