import { randomUUID } from 'node:crypto';
import { syncAnswerSchema } from '@sulear/core/contract';
import type { TestUser } from '../../../test/support/api.ts';
import { ApiError } from '../data/api/client';
import { RecordBook } from '../data/db/record-book';
import { openUserDatabase } from '../data/db/user-database';
import { SyncEngine } from '../data/sync/sync-engine';

export type SyncPhone = Awaited<ReturnType<typeof syncPhone>>;

/** The app's records and sync engine, with a SQLite file, a clock and a network of their own. */
export async function syncPhone(user: Pick<TestUser, 'post'>) {
  const db = await openUserDatabase(randomUUID());
  const now = () => phone.clock;

  async function deliver(request) {
    const { status, body } = await user.post('/sync', request);
    if (status !== 200) {
      throw new ApiError(body.code);
    }
    return syncAnswerSchema.parse(body);
  }

  const phone = {
    db,
    clock: 1_000,
    book: await RecordBook.open(db, now),
    requests: [],
    deliver,
    /** `network` stands between the engine and `deliver`. */
    sync(network = deliver) {
      const transport = request => (phone.requests.push(request), network(request));
      return new SyncEngine(phone.book, transport, now).run(new AbortController().signal);
    },
    /** Forgets all that is not on disk. */
    async restart() {
      phone.book = await RecordBook.open(db, now);
    },
  };
  return phone;
}
