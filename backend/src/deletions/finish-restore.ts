import { chunk } from 'es-toolkit/array/chunk';
import { AccountService } from '../account/account.service.ts';
import { EntitlementsRepository } from '../account/entitlements.repository.ts';
import { EntitlementsService } from '../account/entitlements.service.ts';
import { UsersRepository } from '../account/users.repository.ts';
import type { Database } from '../database/database.ts';
import { Sweeper } from '../database/sweeper.ts';
import { PostsRepository } from '../posts/posts.repository.ts';
import { RepliesRepository } from '../posts/replies.repository.ts';
import { InvitationsRepository } from '../trips/invitations.repository.ts';
import { MembersRepository } from '../trips/members.repository.ts';
import { TripsRepository } from '../trips/trips.repository.ts';
import { TripsService } from '../trips/trips.service.ts';
import type { Deletion } from './deletions-file.ts';
import { DeletionsRepository } from './deletions.repository.ts';

const DELETIONS_PER_QUERY = 10_000;

/** Takes from a restored database what it should not have brought back. It can be run again. */
export async function finishRestore(
  database: Database,
  known: Deletion[],
): Promise<{ deletions: number; sessions: number }> {
  const deletions = new DeletionsRepository(database);
  const writing = { post: new PostsRepository(database), reply: new RepliesRepository(database) };
  const entitlements = new EntitlementsService(new EntitlementsRepository(database));
  const trips = new TripsService(
    database,
    new Sweeper(database),
    new TripsRepository(),
    new MembersRepository(),
    new InvitationsRepository(),
  );
  const accounts = new AccountService(new UsersRepository(database), entitlements, trips);

  const undone: Deletion[] = [];
  for (const batch of chunk(known, DELETIONS_PER_QUERY)) {
    undone.push(...(await deletions.undone(batch)));
  }
  for (const deletion of undone.sort((a, b) => Date.parse(a.at) - Date.parse(b.at))) {
    if ('tripId' in deletion) {
      await trips.repeatMarker(deletion.id, deletion.tripId, deletion.kind);
    } else {
      await (deletion.kind === 'account' ? accounts : writing[deletion.kind]).remove(deletion.id);
    }
  }
  // Last, so that the sessions of the accounts deleted above stay.
  return { deletions: undone.length, sessions: await deletions.endWaysIn() };
}
