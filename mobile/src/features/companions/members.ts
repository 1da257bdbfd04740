import type { Member, User } from '@sulear/core/contract';
import { useMemo } from 'react';
import { useSharing } from '../../data/sharing';
import { useSession } from '../account';

function alone(user: User | null): Member[] {
  return user ? [{ userId: user.id, displayName: user.displayName, role: 'owner' }] : [];
}

/** Who can open a trip, this account included, in the order in which they joined. It needs no signal. */
export function membersOf(tripId: string): Member[] {
  return useSharing.getState()[tripId]?.members ?? alone(useSession.getState().user);
}

export function useMembers(tripId: string): Member[] {
  const members = useSharing(trips => trips[tripId]?.members);
  const user = useSession(session => session.user);
  return useMemo(() => members ?? alone(user), [members, user]);
}
