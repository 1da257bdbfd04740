import { openAsync, type Scalar } from '@op-engineering/op-sqlite';

export type Statement = [sql: string] | [sql: string, values: Scalar[]];

export interface Sqlite {
  select<Row>(sql: string, values?: Scalar[]): Promise<Row[]>;
  /** Runs the statements in one transaction. */
  write(statements: Statement[]): Promise<void>;
  close(): Promise<void>;
}

export async function openSqlite(name: string): Promise<Sqlite> {
  const connection = await openAsync({ name });
  // Otherwise deleted content stays readable in the file's free pages.
  await connection.execute('PRAGMA secure_delete = ON');
  // A large write keeps a scratch journal, and Android may have no folder where SQLite looks for one.
  await connection.execute('PRAGMA temp_store = MEMORY');
  return {
    select: async <Row>(sql: string, values?: Scalar[]) =>
      (await connection.execute(sql, values)).rows as Row[],
    write: async statements => {
      // The native side refuses an empty batch.
      if (statements.length > 0) {
        await connection.executeBatch(statements);
      }
    },
    close: () => connection.closeAsync(),
  };
}
