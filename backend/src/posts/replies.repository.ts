import { Injectable } from '@nestjs/common';
import type { Reply } from '@sulear/core/contract';
import { Database, type Sql } from '../database/database.ts';
import type { Page } from './page.ts';
import { WritingRepository, WRITTEN } from './writing.repository.ts';

const PAGE_SIZE = 50;

const REPLY = `${WRITTEN}, post_id AS "postId"`;

@Injectable()
export class RepliesRepository extends WritingRepository<Reply> {
  constructor(database: Database) {
    super(database, 'replies', REPLY, PAGE_SIZE);
  }

  list(postId: string, after = '0'): Promise<Page<Reply>> {
    return this.oldestFirst('post_id = $1 AND NOT hidden', postId, after);
  }

  /** Hidden or not. */
  async find(postId: string, id: string): Promise<Reply | undefined> {
    return (await this.where('post_id = $1 AND id = $2', [postId, id]))[0];
  }

  /** Adds nothing if the post is hidden or gone, or the id is taken. A resend is as a post's. */
  async put(
    sql: Sql,
    { id, postId, authorId, body }: Pick<Reply, 'id' | 'postId' | 'authorId' | 'body'>,
  ): Promise<void> {
    await sql.query(
      `INSERT INTO replies (id, post_id, author_id, body)
       SELECT $1, posts.id, users.id, $4 FROM users, posts
       WHERE posts.id = $2 AND NOT hidden AND users.id = $3
         AND NOT EXISTS (SELECT FROM posts WHERE id = $1) FOR KEY SHARE
       ON CONFLICT (id) DO UPDATE SET body = $4
       WHERE replies.post_id = $2 AND replies.author_id = $3
         AND NOT EXISTS (SELECT FROM reports WHERE reply_id = $1)`,
      [id, postId, authorId, body],
    );
  }
}
