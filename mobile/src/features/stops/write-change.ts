import type { TripChange } from '@sulear/core/itinerary';
import { isSameValue, type Stop } from '@sulear/core/records';
import { onceId } from '@sulear/core/sync';
import type { RecordEdit } from '../../data/db/record-edit';
import type { Library, TripContent } from '../../data/library';

export type Undo = (later: RecordEdit, library: Library) => unknown;

function earlierValues<T extends object>(record: T, change: object): Partial<T> {
  return Object.fromEntries(Object.entries(record).filter(([key]) => key in change)) as Partial<T>;
}

/** Takes back the `written` values of a stop, apart from those that another phone has replaced. */
export function undoOnStop(how: 'update' | 'amend', before: Stop, written: Partial<Stop>): Undo {
  return (later, library) => {
    const now = library[before.tripId]?.stops.find(({ id }) => id === before.id);
    const standing = Object.entries(written).filter(
      ([key, value]) => now && isSameValue(now[key as keyof Stop], value),
    );
    later[how]('stop', before.id, earlierValues(before, Object.fromEntries(standing)));
  };
}

/** Writes a change, and gives the edit that takes it back. */
export function writeChange(
  edit: RecordEdit,
  { trip, stops, lodgings }: TripContent,
  change: TripChange,
): Undo {
  const undos: Undo[] = [];
  if (change.trip) {
    const earlier = earlierValues(trip, change.trip);
    edit.update('trip', trip.id, change.trip);
    undos.push(later => later.update('trip', trip.id, earlier));
  }
  for (const [how, rows = []] of [
    ['update', change.stops],
    ['amend', change.amendedStops],
  ] as const) {
    for (const { id, ...values } of rows) {
      const before = stops.find(stop => stop.id === id);
      const written = edit[how]('stop', id, values);
      undos.push(undoOnStop(how, before ?? written, written));
    }
  }
  for (const [kind, body, records, chosen] of [
    ['stop', change.newStop, stops, ['name', 'lat', 'order', 'placeKind', 'drive']],
    ['lodging', change.newLodging, lodgings, ['name', 'lat', 'type', 'stopId']],
  ] as const) {
    if (body) {
      const id = onceId(kind, body)!;
      const replaced = records.find(record => record.id === id);
      edit.chooseOnce(kind, body, chosen);
      undos.push(later =>
        replaced ? later.update(kind, id, earlierValues(replaced, body)) : later.remove(id),
      );
    }
  }
  for (const id of change.removedIds ?? []) {
    edit.remove(id);
    undos.push(later => later.restore(id));
  }
  return (later, library) => undos.forEach(undo => undo(later, library));
}
