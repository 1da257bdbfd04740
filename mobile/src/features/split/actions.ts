import {
  answersTo,
  freeTurn,
  memberRecord,
  nameKey,
  NO_SPLIT,
  splitOf,
  travellerOf,
  usualSplit,
  type CountedRepayment,
  type NamedAccount,
  type Party,
  type RepaymentFields,
  type Split,
  type Traveller,
} from '@sulear/core/balances';
import {
  isSameValue,
  type Repayment,
  type TravellerRecord,
  type TripContent,
} from '@sulear/core/records';
import type { RecordEdit } from '../../data/db/record-edit';
import { contentOf, editRecords } from '../../data/library';
import { i18n } from '../../i18n';
import { offerUndo } from '../trips';
import { nameOf, partyIn, type MyParty } from './party';

/** Stores what was only worked out from the members and their names, so that it outlasts both. */
function storeParty(edit: RecordEdit, { travellers: stored }: TripContent, party: Party): void {
  for (const traveller of party.travellers) {
    for (const record of traveller.records) {
      if (!stored.some(({ id }) => id === record.id)) {
        edit.addOnce('traveller', record);
      }
      const sameAs = record.sameAs ?? (record.id === traveller.id ? null : traveller.id);
      edit.amend('traveller', record.id, { name: record.name, sameAs });
    }
  }
}

function editParty<Result>(
  tripId: string,
  change: (edit: RecordEdit, party: MyParty, content: TripContent) => Result,
): Promise<Result> {
  return editRecords((edit, library) => {
    const content = contentOf(library, tripId);
    const party = partyIn(content);
    storeParty(edit, content, party);
    return change(edit, party, content);
  });
}

/** The split for an expense of this edit, the usual one unless `chosen`. Its people are stored with it. */
export function storeSplit(edit: RecordEdit, content: TripContent, chosen?: Split | null): Split {
  const party = partyIn(content);
  const split = chosen ?? usualSplit(party, party.me);
  if (split.sharerIds.length > 0) {
    storeParty(edit, content, party);
  }
  return split;
}

/** Whatever another phone did to one of these expenses meanwhile beats it. */
export async function splitAll(
  tripId: string,
  ids: ReadonlySet<string>,
  chosen: Split | null,
): Promise<void> {
  const { changed, split } = await editParty(tripId, (edit, party, { expenses }) => {
    const unsplit = expenses.filter(expense => ids.has(expense.id) && !splitOf(party, expense));
    const given = chosen ?? usualSplit(party, party.me);
    unsplit.forEach(({ id }) => edit.amend('expense', id, given));
    return { changed: new Set(unsplit.map(({ id }) => id)), split: given };
  });
  offerUndo(i18n.t('split.unsplit.done', { count: changed.size }), (edit, library) => {
    for (const { id, payerId, sharerIds } of contentOf(library, tripId).expenses) {
      if (changed.has(id) && isSameValue({ payerId, sharerIds }, split)) {
        edit.amend('expense', id, NO_SPLIT);
      }
    }
  });
}

function rename(edit: RecordEdit, party: Party, { id }: Traveller, name: string): void {
  edit.update('traveller', id, { name, followsAccount: false });
  // A namesake who was removed becomes this person, and must not take them off the trip.
  party.travellers
    .filter(other => other.id !== id && other.left && answersTo(other, name))
    .forEach(other => edit.update('traveller', other.id, { sameAs: id }));
}

function putBack(edit: RecordEdit, { id, isFormerMember }: Traveller): void {
  edit.update('traveller', id, { left: isFormerMember ? false : null });
}

/** The name of someone who left brings them back. */
export function addTraveller(tripId: string, name: string, myName?: string): Promise<void> {
  return editParty(tripId, (edit, party, { travellers }) => {
    if (myName && party.me) {
      rename(edit, party, party.me, myName);
    }
    const known = party.travellers.find(traveller => answersTo(traveller, name));
    const addedFor = nameKey(name);
    if (known) {
      putBack(edit, known);
    } else if (travellers.some(renamed => renamed.addedFor === addedFor)) {
      edit.create('traveller', { tripId, name });
    } else {
      edit.addOnce('traveller', { tripId, name, addedFor });
    }
  });
}

export function renameTraveller(tripId: string, id: string, name: string): Promise<void> {
  return editParty(tripId, (edit, party) => rename(edit, party, travellerOf(party, id), name));
}

export function putTravellerBack(tripId: string, id: string): Promise<void> {
  return editParty(tripId, (edit, party) => putBack(edit, travellerOf(party, id)));
}

/** Their expenses and balance stay. */
export async function removeTraveller(tripId: string, traveller: Traveller): Promise<void> {
  await editParty(tripId, edit => edit.update('traveller', traveller.id, { left: true }));
  offerUndo(i18n.t('split.removed', { name: nameOf(traveller) }), edit => putBack(edit, traveller));
}

/** No expense is rewritten, so those that other phones have yet to send follow too. */
export function mergeTravellers(tripId: string, id: string, intoId: string): Promise<void> {
  return editParty(tripId, (edit, party) => {
    for (const record of travellerOf(party, id).records) {
      edit.update('traveller', record.id, { sameAs: record.id === id ? intoId : id });
    }
  });
}

/** Takes a merge back. Each keeps the account that they had, and the expenses saved in their name. */
export function separateRecord({ tripId, id }: TravellerRecord): Promise<void> {
  return editParty(tripId, (edit, party) => {
    // Two phones may have merged them, each into the other.
    for (const each of [id, travellerOf(party, id).id]) {
      edit.update('traveller', each, { sameAs: null });
    }
  });
}

/** Says which traveller a newcomer is, or with null that they are none of those named. */
export async function placeMember(
  tripId: string,
  member: NamedAccount,
  sameAs: string | null,
): Promise<void> {
  await editParty(tripId, edit => {
    const { id } = edit.addOnce('traveller', memberRecord(tripId, member));
    edit.update('traveller', id, { sameAs });
  });
}

/** `seen` are those from before the form opened. One that arrived since may be this very payment. */
export async function addRepayment(
  tripId: string,
  fields: RepaymentFields,
  seen: readonly Repayment[],
): Promise<void> {
  const { id } = await editParty(tripId, (edit, party) =>
    edit.create('repayment', { ...fields, tripId, turn: freeTurn(party, seen, fields) }),
  );
  offerUndo(i18n.t('repayments.recorded'), edit => edit.remove(id));
}

export function recordIdsOf(repayment: CountedRepayment | undefined): string[] {
  return repayment ? [repayment, ...repayment.twins].map(({ id }) => id) : [];
}

/** Its twins go, or they would count beside it once it differs from them. */
export function updateRepayment(
  repayment: CountedRepayment,
  change: Partial<RepaymentFields>,
): Promise<void> {
  const { id, tripId, twins } = repayment;
  return editParty(tripId, (edit, party, { repayments }) => {
    const after = edit.update('repayment', id, change);
    twins.forEach(twin => edit.remove(twin.id));
    const others = repayments.filter(other => !recordIdsOf(repayment).includes(other.id));
    edit.update('repayment', id, { turn: freeTurn(party, others, after) });
  });
}

export async function deleteRepayment(repayment: CountedRepayment): Promise<void> {
  const ids = recordIdsOf(repayment);
  await editRecords(edit => ids.forEach(id => edit.remove(id)));
  offerUndo(i18n.t('repayments.deleted'), edit => ids.forEach(id => edit.restore(id)));
}

/** For when money really changed hands again. */
export function countTwins(repayment: CountedRepayment): Promise<void> {
  return editParty(repayment.tripId, (edit, party, { repayments }) => {
    const others = [...repayments];
    for (const twin of repayment.twins) {
      others.push(edit.update('repayment', twin.id, { turn: freeTurn(party, others, twin) }));
    }
  });
}
