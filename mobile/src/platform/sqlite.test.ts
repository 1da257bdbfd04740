import { expect, test } from 'vitest';
import { openSqlite } from './sqlite';

const MEMORY = 2;

test('a database needs no folder for scratch files, which Android may lack', async () => {
  const db = await openSqlite('scratch.sqlite');
  expect(await db.select('SELECT * FROM pragma_temp_store')).toEqual([{ temp_store: MEMORY }]);
  await db.close();
});
