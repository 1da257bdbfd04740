import type { TripChange } from '@sulear/core/itinerary';
import { onceId } from '@sulear/core/sync';
import type { RecordEdit } from '../../data/db/record-edit';
import type { TripContent } from '../../data/library';

function earlierValues<T extends object>(record: T, change: object): Partial<T> {
  return Object.fromEntries(Object.entries(record).filter(([key]) => key in change)) as Partial<T>;
}

/** Writes a change, and gives the edit that takes it back. */
export function writeChange(
  edit: RecordEdit,
  { trip, stops, lodgings }: TripContent,
  change: TripChange,
): (later: RecordEdit) => void {
  const undos: ((later: RecordEdit) => unknown)[] = [];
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
      const earlier = earlierValues(stops.find(stop => stop.id === id) ?? {}, values);
      edit[how]('stop', id, values);
      undos.push(later => later[how]('stop', id, earlier));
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
  return later => undos.forEach(undo => undo(later));
}
