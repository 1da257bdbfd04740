import { Injectable } from '@nestjs/common';
import type { Reply } from '@sulear/core/contract';
import { Database, type Sql } from '../database/database.ts';
import { toPage, type Page, type Positioned } from './page.ts';
import { WRITTEN } from './written.ts';

const PAGE_SIZE = 50;

const REPLY = `${WRITTEN}, post_id AS "postId"`;

@Injectable()
export class RepliesRepository {
  constructor(private readonly database: Database) {}

  list(postId: string, after = '0'): Promise<Page<Reply>> {
    return this.oldestFirst('post_id', postId, after, PAGE_SIZE);
  }

  listBy(authorId: string, after: string, size = PAGE_SIZE): Promise<Page<Reply>> {
    return this.oldestFirst('author_id', authorId, after, size);
  }

  /** Gives nothing if the post is hidden or gone, or if the id is another reply's. */
  async put(
    sql: Sql,
    { id, postId, authorId, body }: Pick<Reply, 'id' | 'postId' | 'authorId' | 'body'>,
  ): Promise<Reply | undefined> {
    const { rows } = await sql.query<Reply>(
      `INSERT INTO replies (id, post_id, author_id, body)
       SELECT $1, posts.id, users.id, $4 FROM users, posts
       WHERE posts.id = $2 AND NOT hidden AND users.id = $3 FOR KEY SHARE
       ON CONFLICT (id) DO UPDATE SET body = $4
       WHERE replies.post_id = $2 AND replies.author_id = $3
       RETURNING ${REPLY}`,
      [id, postId, authorId, body],
    );
    return rows[0];
  }

  private async oldestFirst(
    column: 'post_id' | 'author_id',
    id: string,
    after: string,
    size: number,
  ): Promise<Page<Reply>> {
    const { rows } = await this.database.query<Positioned<Reply>>(
      `SELECT ${REPLY}, position FROM replies
       WHERE ${column} = $1 AND position > $2 ORDER BY position LIMIT $3`,
      [id, after, size + 1],
    );
    return toPage(rows, size);
  }
}
