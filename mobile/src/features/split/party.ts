import {
  ledgerOf,
  partyOf,
  travellerWithAccount,
  type CountedRepayment,
  type Ledger,
  type Party,
  type Traveller,
} from '@sulear/core/balances';
import type { Member } from '@sulear/core/contract';
import type { TravellerRecord, TripContent } from '@sulear/core/records';
import { useMemo } from 'react';
import { i18n } from '../../i18n';
import type { Format } from '../../i18n/format';
import { useSession } from '../account';
import { membersOf, useMembers } from '../companions';

export interface MyParty extends Party {
  /** Undefined while this account is one of the newcomers. */
  me: Traveller | undefined;
}

function myParty(tripId: string, records: TravellerRecord[], members: Member[]): MyParty {
  const party = partyOf(tripId, records, members);
  return { ...party, me: travellerWithAccount(party, useSession.getState().user?.id) };
}

export function partyIn({ trip, travellers }: TripContent): MyParty {
  return myParty(trip.id, travellers, membersOf(trip.id));
}

export function useParty({ trip: { id }, travellers }: TripContent): MyParty {
  const members = useMembers(id);
  return useMemo(() => myParty(id, travellers, members), [id, travellers, members]);
}

export function useLedger(party: Party, { expenses, repayments }: TripContent): Ledger {
  return useMemo(() => ledgerOf(party, { expenses, repayments }), [party, expenses, repayments]);
}

export function nameOf({ name }: Traveller): string {
  return name ?? i18n.t('split.unknown');
}

/** For a list, where one's own name may be an account's that one never chose. */
export function labelOf({ me }: MyParty, traveller: Traveller): string {
  const name = nameOf(traveller);
  return traveller.id === me?.id ? i18n.t('split.you', { name }) : name;
}

export function choicesOf(
  party: MyParty,
  travellers: readonly Traveller[],
): { value: string; label: string }[] {
  return travellers.map(traveller => ({ value: traveller.id, label: labelOf(party, traveller) }));
}

export function twinsNote({ twins }: Pick<CountedRepayment, 'twins'>, format: Format): string {
  const sums = twins.map(({ amount, currency }) => format.roundMoney(amount, currency));
  return i18n.t('repayments.twins', { sums: sums.join(' / ') });
}
