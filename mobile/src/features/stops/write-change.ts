import type { TripChange } from '@sulear/core/itinerary';
import type { Lodging, Stop } from '@sulear/core/records';
import { onceId } from '@sulear/core/sync';
import type { RecordEdit } from '../../data/db/record-edit';
import type { Library, TripContent } from '../../data/library';
import { valuesToRestore } from '../trips';

export type Undo = (later: RecordEdit, library: Library) => unknown;

/** Takes back the `written` values of a stop, apart from those that another phone has replaced. */
export function undoOnStop(how: 'update' | 'amend', before: Stop, written: Partial<Stop>): Undo {
  return (later, library) => {
    const now = library[before.tripId]?.stops.find(({ id }) => id === before.id);
    later[how]('stop', before.id, valuesToRestore(before, written, now));
  };
}

/** Writes a change, and gives the edit that takes it back. */
export function writeChange(edit: RecordEdit, content: TripContent, change: TripChange): Undo {
  const { trip, stops } = content;
  const undos: Undo[] = [];
  if (change.trip) {
    const written = change.trip;
    edit.update('trip', trip.id, written);
    undos.push((later, library) => {
      const now = library[trip.id]?.trip;
      later.update('trip', trip.id, valuesToRestore(trip, written, now, ['roadStays']));
    });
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
  for (const [kind, body, list, chosen] of [
    [
      'stop',
      change.newStop,
      'stops',
      ['name', 'lat', 'order', 'placeKind', 'drive', 'formerRoads'],
    ],
    ['lodging', change.newLodging, 'lodgings', ['name', 'lat', 'type', 'stopId']],
  ] as const) {
    if (body) {
      const id = onceId(kind, body)!;
      const recordIn = (records?: TripContent): Stop | Lodging | undefined =>
        records?.[list].find(record => record.id === id);
      const replaced = recordIn(content);
      const written = edit.chooseOnce(kind, body, chosen);
      undos.push((later, library) =>
        replaced
          ? later.update(kind, id, valuesToRestore(replaced, written, recordIn(library[trip.id])))
          : later.remove(id),
      );
    }
  }
  for (const id of change.removedIds ?? []) {
    edit.remove(id);
    undos.push(later => later.restore(id));
  }
  return (later, library) => undos.forEach(undo => undo(later, library));
}
