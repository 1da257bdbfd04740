import { Injectable } from '@nestjs/common';
import type { Reply } from '@sulear/core/contract';
import { Database, type Sql } from '../database/database.ts';
import { toPage, type Page, type Positioned } from './page.ts';
import { awaitsReview, WRITTEN } from './written.ts';

const PAGE_SIZE = 50;

const REPLY = `${WRITTEN}, post_id AS "postId"`;

@Injectable()
export class RepliesRepository {
  constructor(private readonly database: Database) {}

  list(postId: string, after = '0'): Promise<Page<Reply>> {
    return this.oldestFirst('post_id = $1 AND NOT hidden', postId, after, PAGE_SIZE);
  }

  listBy(authorId: string, after: string, size = PAGE_SIZE): Promise<Page<Reply>> {
    return this.oldestFirst('author_id = $1', authorId, after, size);
  }

  /** The newest page of them. */
  async listHiddenBy(authorId: string): Promise<Reply[]> {
    const { rows } = await this.database.query<Reply>(
      `SELECT ${REPLY} FROM replies WHERE hidden AND author_id = $1 ORDER BY position DESC LIMIT $2`,
      [authorId, PAGE_SIZE],
    );
    return rows;
  }

  async listForReview(all: boolean): Promise<Reply[]> {
    const { rows } = await this.database.query<Reply>(
      `SELECT ${REPLY} FROM replies WHERE ${awaitsReview('replies', all)} ORDER BY position`,
    );
    return rows;
  }

  /** Hidden or not. */
  async find(postId: string, id: string): Promise<Reply | undefined> {
    const { rows } = await this.database.query<Reply>(
      `SELECT ${REPLY} FROM replies WHERE post_id = $1 AND id = $2`,
      [postId, id],
    );
    return rows[0];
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

  /** Returns whether there was such a reply. Its reports go with it. */
  async remove(id: string): Promise<boolean> {
    const { rowCount } = await this.database.query('DELETE FROM replies WHERE id = $1', [id]);
    return rowCount === 1;
  }

  private async oldestFirst(
    condition: string,
    id: string,
    after: string,
    size: number,
  ): Promise<Page<Reply>> {
    const { rows } = await this.database.query<Positioned<Reply>>(
      `SELECT ${REPLY}, position FROM replies
       WHERE ${condition} AND position > $2 ORDER BY position LIMIT $3`,
      [id, after, size + 1],
    );
    return toPage(rows, size);
  }
}
