import type { Member } from '@sulear/core/contract';
import { isSameValue } from '@sulear/core/records';
import { create } from 'zustand';
import type { Workspace } from './workspace';

/**
 * How the account holds a trip. An heir owns one that another account made. A former member has only
 * a copy on this phone, and has yet to keep or discard it.
 */
export type Standing = 'maker' | 'heir' | 'companion' | 'former';

interface Sharing {
  standing: Standing;
  /** In the order in which they joined. Absent while the account has the trip to itself. */
  members?: Member[];
}

/** By the id of each trip, deleted ones included, as the last sync left it. */
export const useSharing = create<Readonly<Record<string, Sharing>>>(() => ({}));

export function standingOf(tripId: string, trips = useSharing.getState()): Standing {
  return trips[tripId]?.standing ?? 'maker';
}

export function useStanding(tripId: string): Standing {
  return useSharing(trips => standingOf(tripId, trips));
}

export function owns(standing: Standing): boolean {
  return standing === 'maker' || standing === 'heir';
}

function sharingOf({ book, userId }: Workspace, tripId: string): Sharing {
  if (book.progress.offeredTripIds.includes(tripId)) {
    return { standing: 'former' };
  }
  const { ownerId, members, inherited } = book.records.get(tripId)!;
  const asOwner = inherited ? 'heir' : 'maker';
  return {
    standing: members && ownerId !== userId ? 'companion' : asOwner,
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
