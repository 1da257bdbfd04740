import type { StoredRecord, SyncResult } from '@sulear/core/contract';
import { compareStamps, DELETED, markerOf, rejected, stampOf } from '@sulear/core/sync';
import { Refusal } from '../http/refusal.ts';
import type { Membership } from './members.repository.ts';

// Every "may this account touch that trip" is answered here.

type Role = 'owner' | 'companion';

const ALLOWED = {
  edit: ['owner', 'companion'],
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
    return { id, status: 'superseded', record: markerOf(tripId, member.gone) };
  }
  if (kind !== 'trip' || !deleted || may('delete', member)) {
    return undefined;
  }
  if (gone && storedTrip) {
    return { id, status: 'superseded', record: storedTrip };
  }
  // A companion's copy of a deleted trip carries the owner's delete, and may still bring changes.
  const lead = storedTrip && compareStamps(stampOf(sent, DELETED), stampOf(storedTrip, DELETED));
  const isKnownDelete = lead !== undefined && (storedTrip?.deleted ? lead <= 0 : lead < 0);
  return isKnownDelete ? undefined : rejected(id, 'forbidden');
}
