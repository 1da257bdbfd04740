import { headcount } from '@sulear/core/balances';
import type { StoredRecord } from '@sulear/core/contract';
import {
  compareText,
  isSameValue,
  KINDS,
  readBody,
  rulesOf,
  type Body,
  type Saved,
  type TripContent,
} from '@sulear/core/records';
import { hasUnseenWork, tallyOf } from '@sulear/core/sync';

export type { TripContent };

/** The live trips, by id. A list that did not change keeps its identity, for memoizing. */
export type Library = Readonly<Record<string, TripContent>>;

export interface DeletedTrip extends TripContent {
  /** By the server's clock. Null until the server has heard of the delete. */
  erasesAt: number | null;
  /** Set if it was deleted without knowing of some of its changes, and different when more come. */
  unseenWork: string | null;
}

/** The trips in Recently deleted, by id. */
export type DeletedTrips = Readonly<Record<string, DeletedTrip>>;

type Shown = Body & Saved;

/** A record of a known kind, with a body, as screens see it. */
export function shownRecord({ id, kind, updatedAt, body }: StoredRecord): Shown {
  return Object.assign(readBody(rulesOf(kind)!.schema, body!), { id, updatedAt });
}

interface Shelf {
  records: Map<string, Shown>;
  sorted: Shown[] | null;
}

/** Sorts records into their trips. An unknown kind, or a child ahead of its trip, waits unseen. */
export class LibraryIndex {
  library: Library = {};
  deletedTrips: DeletedTrips = {};
  private readonly trips = new Map<string, StoredRecord>();
  private readonly shelves = new Map<string, Shelf>();

  constructor(private readonly recordsOf: (tripId: string) => StoredRecord[]) {}

  apply(changed: StoredRecord[]): void {
    if (changed.length === 0) {
      return;
    }
    changed.filter(({ kind }) => rulesOf(kind)).forEach(record => this.shelve(record));
    const library = { ...this.library };
    const deletedTrips = { ...this.deletedTrips };
    for (const tripId of new Set(changed.map(record => record.tripId))) {
      const trip = this.trips.get(tripId);
      if (trip && !trip.deleted) {
        library[tripId] = this.contentOf(tripId);
      } else {
        delete library[tripId];
      }
      if (trip?.body && trip.deleted) {
        deletedTrips[tripId] = this.asDeleted(trip);
      } else {
        delete deletedTrips[tripId];
      }
    }
    this.library = library;
    this.deletedTrips = deletedTrips;
  }

  private shelve(record: StoredRecord): void {
    const { id, kind, tripId, deleted, body } = record;
    const shelf = this.shelf(tripId, kind);
    shelf.sorted = null;
    if (kind === 'trip') {
      this.trips.set(id, record);
    }
    if (body && (kind === 'trip' || !deleted)) {
      shelf.records.set(id, shownRecord(record));
    } else {
      shelf.records.delete(id);
    }
  }

  private contentOf(tripId: string): TripContent {
    const lists = Object.entries(KINDS).map(([kind, { list }]) => [list, this.list(tripId, kind)]);
    return this.counted({ ...Object.fromEntries(lists), trip: this.list(tripId, 'trip')[0] });
  }

  /** Raises `trip.travellers` to those named. Stored, it would miss one of two who were added apart. */
  private counted(content: TripContent): TripContent {
    const { trip, travellers } = content;
    const { members } = this.trips.get(trip.id)!;
    const named = members || travellers[0] ? headcount(trip.id, travellers, members) : 0;
    if (named <= trip.travellers) {
      return content;
    }
    const [before, raised] = [this.library[trip.id]?.trip, { ...trip, travellers: named }];
    return { ...content, trip: before && isSameValue(before, raised) ? before : raised };
  }

  private asDeleted(trip: StoredRecord): DeletedTrip {
    const records = this.recordsOf(trip.id);
    return {
      ...this.contentOf(trip.id),
      erasesAt: trip.erasesAt ?? null,
      unseenWork: hasUnseenWork(trip, records) ? String(tallyOf(records)) : null,
    };
  }

  private shelf(tripId: string, kind: string): Shelf {
    const key = `${tripId} ${kind}`;
    const shelf = this.shelves.get(key) ?? { records: new Map(), sorted: null };
    this.shelves.set(key, shelf);
    return shelf;
  }

  private list(tripId: string, kind: string): Shown[] {
    const shelf = this.shelf(tripId, kind);
    const { sort } = rulesOf(kind)!;
    shelf.sorted ??= [...shelf.records.values()].sort(
      (a, b) => sort?.(a, b) || compareText(b.id, a.id),
    );
    return shelf.sorted;
  }
}
