import { newId } from '../../platform/ids';
import { asPending, type LocalRecord } from '../db/record-queries';

/**
 * A trip's live records under new ids, with their references to each other following. They are
 * not validated again: one that the server refused must not cost the rest.
 */
export function rescueTrip(records: LocalRecord[]): LocalRecord[] {
  const live = records.filter(record => !record.deleted);
  const ids = new Map<unknown, string>(live.map(record => [record.id, newId()]));
  return live.map(record => {
    const fields = Object.entries(record.body!).map(([name, value]) => [
      name,
      name.endsWith('Id') ? (ids.get(value) ?? null) : value,
    ]);
    return asPending({
      ...record,
      id: ids.get(record.id)!,
      tripId: ids.get(record.tripId)!,
      body: Object.fromEntries(fields),
    });
  });
}
