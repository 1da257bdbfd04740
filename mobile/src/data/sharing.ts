import type { Member } from '@sulear/core/contract';
import { isSameValue } from '@sulear/core/records';
import { create } from 'zustand';
import type { Workspace } from './workspace';

interface Sharing {
  /** In the order in which they joined. Absent while the account has the trip to itself. */
  members?: Member[];
}

/** By the id of each trip, deleted ones included, as the last sync left it. */
export const useSharing = create<Readonly<Record<string, Sharing>>>(() => ({}));

function sharingOf({ book }: Workspace, tripId: string): Sharing {
  const { ownerId, members } = book.records.get(tripId)!;
  return {
    members: members?.map(member => ({
      ...member,
      role: member.userId === ownerId ? 'owner' : 'companion',
    })),
  };
}

/** An entry that did not change keeps its identity, for memoizing. */
export function publishSharing(workspace: Workspace): void {
  const { library, deletedTrips } = workspace.book;
  const before = useSharing.getState();
  const entries = Object.keys({ ...library, ...deletedTrips }).map(tripId => {
    const sharing = sharingOf(workspace, tripId);
    return [tripId, isSameValue(sharing, before[tripId]) ? before[tripId] : sharing];
  });
  useSharing.setState(Object.fromEntries(entries), true);
}
