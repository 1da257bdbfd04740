import type { Role, StoredRecord, SyncResult } from '@sulear/core/contract';
import { compareStamps, DELETED, markerOf, rejected, stampOf } from '@sulear/core/sync';
import { Refusal } from '../http/refusal.ts';
import type { FoundInvitation } from './invitations.repository.ts';
import type { Membership } from './members.repository.ts';

// Every "may this account touch that trip" is answered here.

const ALLOWED = {
  edit: ['owner', 'companion'],
  /** Restoring and erasing too. */
  delete: ['owner'],
  manageMembers: ['owner'],
  leave: ['companion'],
} satisfies Record<string, Role[]>;

export type TripAction = keyof typeof ALLOWED;

function may(action: TripAction, member: Membership | undefined): member is Membership {
  const roles: Role[] = ALLOWED[action];
  return (
    member !== undefined &&
    !member.gone &&
    roles.includes(member.ownerId === member.userId ? 'owner' : 'companion')
  );
}

/** A stranger hears the same whether or not the trip exists. */
export function demand(action: TripAction, member: Membership | undefined): Membership {
  if (!may('edit', member)) {
    throw new Refusal('not_found', 'You have no such trip.');
  }
  if (!may(action, member)) {
    throw new Refusal('forbidden', 'Your part in this trip does not allow that.');
  }
  return member;
}

export function noSuchInvitation(): Refusal {
  return new Refusal('not_found', 'You have no such invitation.');
}

/** The invited address may accept or dismiss it, and the trip's owner may dismiss it. */
export function demandInvitation(
  action: 'accept' | 'dismiss',
  userId: string,
  invitation: FoundInvitation | undefined,
): FoundInvitation {
  if (invitation?.isInvited || (action === 'dismiss' && invitation?.ownerId === userId)) {
    return invitation;
  }
  throw noSuchInvitation();
}

/** The result for a pushed record that must not be merged. `storedTrip` is given with a trip's. */
export function turnAway(
  userId: string,
  sent: StoredRecord,
  member: Membership | undefined,
  storedTrip: StoredRecord | undefined,
): SyncResult | undefined {
  const { id, tripId, kind, deleted, gone, ownerId = userId } = sent;
  if (!member) {
    // After a restored backup, a companion's phone must not make the trip its own.
    return ownerId === userId ? undefined : rejected(id, 'forbidden');
  }
  if (member.gone) {
    return { id, status: 'superseded', record: markerOf(tripId, member.gone, member.copyId) };
  }
  if (kind !== 'trip' || may('delete', member)) {
    return undefined;
  }
  if (gone && storedTrip) {
    return { id, status: 'superseded', record: storedTrip };
  }
  // A companion's version may carry a delete or a restore that the server knows of, and no other.
  const lead = storedTrip ? compareStamps(stampOf(sent, DELETED), stampOf(storedTrip, DELETED)) : 1;
  const isKnown = lead < 0 || (lead === 0 && (!deleted || storedTrip?.deleted));
  return isKnown ? undefined : rejected(id, 'forbidden');
}
