import { randomUUID } from 'node:crypto';
import { syncAnswerSchema } from '@sulear/core/contract';
import { KINDS } from '@sulear/core/records';
import type { TestUser } from '../../../test/support/api.ts';
import { ApiError } from '../data/api/client';
import { RecordBook } from '../data/db/record-book';
import { openUserDatabase } from '../data/db/user-database';
import { SyncEngine } from '../data/sync/sync-engine';

export type SyncPhone = Awaited<ReturnType<typeof syncPhone>>;

/** The app's records and sync engine, with a SQLite file, a clock and a network of their own. */
export async function syncPhone(
  user: Pick<TestUser, 'post'>,
  { trueTime = () => Date.now() } = {},
) {
  const db = await openUserDatabase(randomUUID());
  // No test cuts the power, and waiting for the disk would be most of a simulation's time.
  for (const setting of [
    'synchronous = OFF',
    'journal_mode = MEMORY',
    'locking_mode = EXCLUSIVE',
  ]) {
    await db.select(`PRAGMA ${setting}`);
  }
  const deviceTime = () => trueTime() + phone.clockError;

  async function deliver(request) {
    const { status, body } = await user.post('/sync', request);
    if (status !== 200) {
      throw new ApiError(body.code);
    }
    return syncAnswerSchema.parse(body);
  }

  const phone = {
    db,
    kinds: KINDS,
    clockError: 0,
    book: await RecordBook.open(db, deviceTime),
    requests: [],
    deliver,
    /** `network` stands between the engine and `deliver`. */
    sync(network = deliver) {
      const transport = request => (phone.requests.push(request), network(request));
      return new SyncEngine(phone.book, transport).run(new AbortController().signal);
    },
    /** Forgets all that is not on disk. */
    async restart() {
      phone.book = await RecordBook.open(db, deviceTime);
    },
  };
  return phone;
}

export async function syncInTurn(...phones: SyncPhone[]) {
  for (const phone of phones) {
    await phone.sync();
  }
}
