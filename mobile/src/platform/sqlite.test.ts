import { statSync, utimesSync } from 'node:fs';
import { expect, onTestFinished, test, vi } from 'vitest';
import { tempDir } from '../../../test/support/temp-dir.ts';
import { putRecords } from '../db/record-queries';
import { openUserDatabase } from '../db/user-database';

test('a large write needs no folder for scratch files, which Android may lack', async () => {
  const scratch = tempDir('sqlite-scratch');
  onTestFinished(scratch.remove);
  vi.stubEnv('SQLITE_TMPDIR', scratch.path);
  // SQLite unlinks a scratch file at once, so only the folder's date tells of it.
  utimesSync(scratch.path, 0, 0);
  const page = syncState =>
    Array.from({ length: 500 }, (_, index) => ({
      id: `stop ${index}`,
      kind: 'stop',
      tripId: 'trip',
      updatedAt: 1,
      body: { notes: 'x'.repeat(200) },
      syncState,
    }));

  const db = await openUserDatabase('scratch');
  await db.write([putRecords(page('pending'))]);
  await db.write([putRecords(page('synced'))]);
  await db.close();
  expect(statSync(scratch.path).mtimeMs).toBe(0);
});
