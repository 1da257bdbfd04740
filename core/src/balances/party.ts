import { groupInMap } from '../lists/index.ts';
import { foldName } from '../places/index.ts';
import { compareText, MAX_TRAVELLERS, type TravellerRecord } from '../records/index.ts';
import { onceId } from '../sync/index.ts';

export interface NamedAccount {
  userId: string;
  displayName: string;
}

/** One person, however many records phones have made of them. */
export interface Traveller {
  id: string;
  /** Null for one whose record has not reached this phone. */
  name: string | null;
  left: boolean;
  isFormerMember: boolean;
  /** The first gives the id and the name. A member's may not be stored yet. */
  records: TravellerRecord[];
}

/** The people of a trip. */
export interface Party {
  /** By name, those who left included. */
  travellers: Traveller[];
  /** Those who share a new expense. */
  present: Traveller[];
  /** Those present who have no account. */
  unclaimed: Traveller[];
  /** Members who may be one of the unclaimed, and so are no traveller until somebody says. */
  newcomers: NamedAccount[];
  byRecordId: ReadonlyMap<string, Traveller>;
}

/** The same for "João" and "joao". A name may be all emoji. */
export function nameKey(name: string): string {
  return foldName(name) || name.trim();
}

export function answersTo({ records }: Traveller, name: string): boolean {
  return records.some(record => nameKey(record.name) === nameKey(name));
}

export function hasAccount({ records }: Traveller): boolean {
  return records.some(({ userId }) => userId);
}

/** The record that every phone makes for a member. */
export function memberRecord(
  tripId: string,
  { userId, displayName }: NamedAccount,
): TravellerRecord {
  const body = { tripId, name: displayName, userId, followsAccount: true, addedFor: userId };
  return { ...body, sameAs: null, left: null, id: onceId('traveller', body)!, updatedAt: 0 };
}

/** Records are one person if somebody said so, or by their name unless two accounts have it. */
function samePeople(records: readonly TravellerRecord[]): TravellerRecord[][] {
  const groups = new Map(records.map(record => [record.id, [record]]));
  function unite(id: string, otherId: string | null): void {
    const [group, other] = [groups.get(id)!, groups.get(otherId ?? id)];
    if (other && other !== group) {
      other.push(...group);
      group.forEach(record => groups.set(record.id, other));
    }
  }
  records.forEach(({ id, sameAs }) => unite(id, sameAs));
  for (const namesakes of groupInMap(records, ({ name }) => nameKey(name)).values()) {
    if (namesakes.filter(({ userId }) => userId).length < 2) {
      namesakes.forEach(({ id }) => unite(id, namesakes[0]!.id));
    }
  }
  const rank = (record: TravellerRecord): number =>
    (record.sameAs ? 2 : 0) + Number(record.followsAccount);
  return [...new Set(groups.values())].map(group =>
    group.sort((a, b) => rank(a) - rank(b) || compareText(a.id, b.id)),
  );
}

function gather(all: readonly TravellerRecord[], members: readonly NamedAccount[]): Party {
  const travellers = samePeople(all)
    .map(records => {
      const { id, name, left } = records[0]!;
      const accounts = records.flatMap(({ userId }) => userId ?? []);
      const isFormerMember =
        accounts.length > 0 && !members.some(({ userId }) => accounts.includes(userId));
      return { id, name, left: left ?? isFormerMember, isFormerMember, records };
    })
    .sort((a, b) => compareText(nameKey(a.name), nameKey(b.name)) || compareText(a.id, b.id));
  const present = travellers.filter(({ left }) => !left);
  return {
    travellers,
    present,
    unclaimed: present.filter(traveller => !hasAccount(traveller)),
    newcomers: members.filter(member => !all.some(({ userId }) => userId === member.userId)),
    byRecordId: new Map(travellers.flatMap(each => each.records.map(({ id }) => [id, each]))),
  };
}

/** A member is a traveller at once, unless that could make two people of one who was named by hand. */
export function partyOf(
  tripId: string,
  stored: readonly TravellerRecord[],
  members: readonly NamedAccount[],
): Party {
  const records = stored.map(record => {
    const member = record.followsAccount && members.find(({ userId }) => userId === record.userId);
    return member ? { ...record, name: member.displayName } : record;
  });
  const { unclaimed, newcomers } = gather(records, members);
  const isOpen = unclaimed.some(
    named => newcomers.filter(({ displayName }) => answersTo(named, displayName)).length !== 1,
  );
  const isNamed = (member: NamedAccount): boolean =>
    unclaimed.some(named =>
      newcomers.every(other => answersTo(named, other.displayName) === (other === member)),
    );
  const placed = isOpen ? newcomers.filter(isNamed) : newcomers;
  return gather([...records, ...placed.map(member => memberRecord(tripId, member))], members);
}

/** How many are present. A trip with no `members` is not shared, and has its one account. */
export function headcount(
  tripId: string,
  stored: readonly TravellerRecord[],
  members: readonly NamedAccount[] | undefined,
): number {
  const { present } = partyOf(tripId, stored, members ?? []);
  return Math.min(MAX_TRAVELLERS, present.length + (members ? 0 : 1));
}

export function travellerOf(party: Party, recordId: string): Traveller {
  return (
    party.byRecordId.get(recordId) ?? {
      id: recordId,
      name: null,
      left: true,
      isFormerMember: false,
      records: [],
    }
  );
}

export function travellerWithAccount(party: Party, userId?: string): Traveller | undefined {
  return party.travellers.find(({ records }) => records.some(record => record.userId === userId));
}
