import type { Database } from '../database/database.ts';
import { isoTime } from '../database/iso-time.ts';
import { toPage, type Page, type Positioned } from './page.ts';

/** The columns that posts and replies share. */
export const WRITTEN = `id, body, author_id AS "authorId", ${isoTime('created_at')} AS "createdAt",
  (SELECT display_name FROM users WHERE users.id = author_id) AS "authorName"`;

/** Each table of writing, with the column of `reports` that refers to it. */
export const REPORTED_AS = { posts: 'post_id', replies: 'reply_id' } as const;
export type WritingTable = keyof typeof REPORTED_AS;

/** The queries that posts and replies share. */
export abstract class WritingRepository<Item extends object> {
  protected constructor(
    protected readonly database: Database,
    private readonly table: WritingTable,
    private readonly columns: string,
    private readonly pageSize: number,
  ) {}

  listBy(authorId: string, after: string, size?: number): Promise<Page<Item>> {
    return this.oldestFirst('author_id = $1', authorId, after, size);
  }

  /** The newest page of them. */
  listHiddenBy(authorId: string): Promise<Item[]> {
    return this.where('hidden AND author_id = $1 ORDER BY position DESC LIMIT $2', [
      authorId,
      this.pageSize,
    ]);
  }

  /** The hidden ones and, with `all`, those under any report that is not dismissed. */
  listForReview(all: boolean): Promise<Item[]> {
    const reported = `SELECT ${REPORTED_AS[this.table]} FROM reports WHERE NOT dismissed`;
    return this.where(`hidden OR ($1 AND id IN (${reported})) ORDER BY position`, [all]);
  }

  /** Returns whether there was one. Its reports, and a post's replies, go with it. */
  async remove(id: string): Promise<boolean> {
    const { rowCount } = await this.database.query(`DELETE FROM ${this.table} WHERE id = $1`, [id]);
    return rowCount === 1;
  }

  protected async where(clauses: string, values: unknown[]): Promise<Item[]> {
    const { rows } = await this.database.query<Item>(
      `SELECT ${this.columns} FROM ${this.table} WHERE ${clauses}`,
      values,
    );
    return rows;
  }

  protected async oldestFirst(
    condition: string,
    id: string,
    after: string,
    size = this.pageSize,
  ): Promise<Page<Item>> {
    const { rows } = await this.database.query<Positioned<Item>>(
      `SELECT ${this.columns}, position FROM ${this.table}
       WHERE ${condition} AND position > $2 ORDER BY position LIMIT $3`,
      [id, after, size + 1],
    );
    return toPage(rows, size);
  }
}
