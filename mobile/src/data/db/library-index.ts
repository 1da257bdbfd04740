import {
  byOrder,
  type ChecklistItem,
  type Expense,
  type Lodging,
  type RecordKind,
  type RecordOf,
  type Stop,
  type StoredRecord,
  type Trip,
} from '@sulear/core/records';

export interface TripContent {
  trip: Trip;
  /** In route order. */
  stops: Stop[];
  /** Newest first. */
  expenses: Expense[];
  lodgings: Lodging[];
  checklist: ChecklistItem[];
}

/** The live trips, by id. A list that did not change keeps its identity, for memoizing. */
export type Library = Readonly<Record<string, TripContent>>;

function descending(a: string, b: string): number {
  return a < b ? 1 : -Number(a > b);
}

const ORDER: { [K in RecordKind]: (a: RecordOf<K>, b: RecordOf<K>) => number } = {
  trip: () => 0,
  stop: byOrder,
  expense: (a, b) =>
    descending(a.date, b.date) || b.updatedAt - a.updatedAt || descending(a.id, b.id),
  lodging: (a, b) => descending(a.id, b.id),
  checklistItem: byOrder,
};

interface Shelf {
  records: Map<string, unknown>;
  sorted: unknown[] | null;
}

/** Sorts records into their trips. A child whose trip has not arrived waits unseen. */
export class LibraryIndex {
  library: Library = {};
  private readonly shelves = new Map<string, Shelf>();

  apply(changed: StoredRecord[]): void {
    if (changed.length === 0) {
      return;
    }
    for (const { id, kind, tripId, updatedAt, body } of changed) {
      const shelf = this.shelf(tripId, kind);
      shelf.sorted = null;
      if (body) {
        shelf.records.set(id, { ...body, id, updatedAt });
      } else {
        shelf.records.delete(id);
      }
    }
    const library = { ...this.library };
    for (const tripId of new Set(changed.map(record => record.tripId))) {
      const [trip] = this.list(tripId, 'trip');
      if (trip) {
        library[tripId] = {
          trip,
          stops: this.list(tripId, 'stop'),
          expenses: this.list(tripId, 'expense'),
          lodgings: this.list(tripId, 'lodging'),
          checklist: this.list(tripId, 'checklistItem'),
        };
      } else {
        delete library[tripId];
      }
    }
    this.library = library;
  }

  private shelf(tripId: string, kind: RecordKind): Shelf {
    const key = `${tripId} ${kind}`;
    const shelf = this.shelves.get(key) ?? { records: new Map(), sorted: null };
    this.shelves.set(key, shelf);
    return shelf;
  }

  private list<K extends RecordKind>(tripId: string, kind: K): RecordOf<K>[] {
    const shelf = this.shelf(tripId, kind);
    shelf.sorted ??= ([...shelf.records.values()] as RecordOf<K>[]).sort(ORDER[kind]);
    return shelf.sorted as RecordOf<K>[];
  }
}
