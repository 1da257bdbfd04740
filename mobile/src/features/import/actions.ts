import { isAmong, placeInTrip, withWays, type TripPlace } from '@sulear/core/imported-trip';
import { isSameClosure, itineraryOf, lastReachedId, routeStops } from '@sulear/core/itinerary';
import { MAX_CLOSURES, MAX_STOP_NOTE, placeAt, type Stop, type Trip } from '@sulear/core/records';
import type { ImportedStop, ImportedTrip } from '@sulear/core/route-file';
import { Pacer } from '@sulear/core/steps';
import { chunk } from 'es-toolkit/array/chunk';
import { partition } from 'es-toolkit/array/partition';
import { RECORDS_PER_EDIT, type RecordEdit } from '../../data/db/record-edit';
import { contentOf, editRecords, useLibrary, type TripContent } from '../../data/library';
import { i18n } from '../../i18n';
import { useLegs } from '../legs';
import { stopCountSchema, undoOnStop, type Undo } from '../stops';
import { createTrip, offerUndo } from '../trips';
import { followLater } from './job';

/** A new trip, unless it has a `tripId`. */
export type Destination = Pick<Trip, 'name' | 'vehicleType'> & { tripId: string | null };

type Additions = Omit<ImportedTrip, 'source' | 'name'>;

/** What a stop of the trip gains from its imported twin. Nothing that it has is replaced. */
function gainsOf(own: Stop, { name, nights, plannedDate, note }: ImportedStop): Partial<Stop> {
  const notes = [own.note, note].filter(Boolean).join('\n');
  return {
    ...(!own.name && name && { name }),
    ...(own.nights === null && nights && { nights }),
    ...(!own.plannedDate && plannedDate && { plannedDate }),
    ...(note && !own.note?.includes(note) && notes.length <= MAX_STOP_NOTE && { note: notes }),
  };
}

/** Writes into one trip, and keeps what takes each write back. */
class TripWriter {
  readonly undos: Undo[] = [];
  /** Skipped stops too, in order. */
  private readonly listed: Stop[];

  constructor(
    private readonly edit: RecordEdit,
    private readonly content: TripContent,
  ) {
    this.listed = [...content.stops];
  }

  /** Gives the record that each imported stop has become. */
  addStops(stops: ImportedStop[], places: TripPlace[]): Stop[] {
    const { trip } = this.content;
    const route = routeStops(this.content.stops);
    const records = new Map<ImportedStop, Stop>();
    for (const { stop, index, isNew } of places) {
      records.set(stop, isNew ? this.insert(stop, route[index]) : route[index]!);
    }
    const saved = stops.map(stop => records.get(stop)!);
    stops.forEach((stop, index) => {
      const [own, next] = [saved[index]!, saved[index + 1]];
      const way = stop.way && next && { ...stop.way, nextStopId: next.id };
      const change = { ...gainsOf(own, stop), ...(way && { way }) };
      if (Object.keys(change).length > 0) {
        saved[index] = this.edit.update('stop', own.id, change);
        // Before any removal, since an edit brings a deleted stop back.
        this.undos.unshift(undoOnStop('update', own, change));
      }
    });
    if (trip.status === 'done' && places.some(place => place.isNew)) {
      this.edit.update('trip', trip.id, { status: 'active' });
      this.undos.push(later => later.update('trip', trip.id, { status: 'done' }));
    }
    return saved;
  }

  addRest({ skippedStops = [], lodgings = [], closures = [] }: Additions, saved: Stop[]): void {
    const { edit, content } = this;
    const tripId = content.trip.id;
    const [hasStop, hasLodging] = [isAmong(content.stops), isAmong(content.lodgings)];
    for (const stop of skippedStops.filter(each => !hasStop(each))) {
      this.insert({ ...stop, skipped: true }, saved[stop.beforeIndex]);
    }
    for (const lodging of lodgings.filter(each => !hasLodging(each))) {
      const stopId = saved[lodging.stopIndex ?? -1]?.id;
      this.created(edit.create('lodging', { ...lodging, tripId, stopId }));
    }
    const afterStopId = lastReachedId(content.stops);
    closures
      .filter(closure => !content.closures.some(own => isSameClosure(own, closure)))
      .slice(0, Math.max(0, MAX_CLOSURES - content.closures.length))
      .forEach(closure =>
        this.created(edit.create('closure', { ...closure, tripId, afterStopId })),
      );
  }

  private insert(fields: ImportedStop & { skipped?: true }, before: Stop | undefined): Stop {
    const { edit, listed } = this;
    stopCountSchema.parse(listed.length + 1);
    const indexOf = (id: string): number => listed.findIndex(stop => stop.id === id);
    const index = before ? indexOf(before.id) : listed.length;
    const rows = placeAt<Pick<Stop, 'id' | 'order'>>(listed, { id: '', order: 0 }, index);
    for (const { id, order } of rows.filter(row => row.id)) {
      listed[indexOf(id)] = edit.amend('stop', id, { order });
    }
    const { order } = rows.find(row => !row.id)!;
    const stop = edit.create('stop', { ...fields, way: null, tripId: this.content.trip.id, order });
    listed.splice(index, 0, stop);
    this.created(stop);
    return stop;
  }

  private created({ id }: { id: string }): void {
    this.undos.push(later => later.remove(id));
  }
}

function addPart(
  tripId: string,
  additions: Additions,
): Promise<{ name: string; undos: Undo[]; saved: Stop[] }> {
  const stops = withWays(additions.stops);
  return editRecords((edit, library) => {
    const content = contentOf(library, tripId);
    const writer = new TripWriter(edit, content);
    const places =
      stops.length > 0 ? placeInTrip(itineraryOf(content, useLegs.getState()), stops) : [];
    const saved = writer.addStops(stops, places);
    writer.addRest(additions, saved);
    return { name: content.trip.name, undos: writer.undos, saved };
  });
}

/** Adds what the trip lacks, with one Undo. If it is cut short, the same import adds the rest. */
export async function addToTrip(tripId: string, additions: Additions): Promise<void> {
  const [loose, atStops] = partition(
    additions.lodgings ?? [],
    ({ stopIndex }) => stopIndex === null,
  );
  const { name, undos, saved } = await addPart(tripId, { ...additions, lodgings: atStops });
  await followLater(additions.stops, saved);
  const parts = [undos];
  const pacer = new Pacer();
  for (const lodgings of chunk(loose, RECORDS_PER_EDIT)) {
    await pacer.rest();
    parts.push((await addPart(tripId, { stops: [], lodgings })).undos);
  }
  offerUndo(
    i18n.t('routeFiles.added', { name }),
    ...parts.map(
      (part): Undo =>
        (edit, library) =>
          part.forEach(undo => undo(edit, library)),
    ),
  );
}

/** The one way to save what was read. Gives the trip's id, or null if the Paywall was declined. */
export async function saveImport(
  imported: ImportedTrip,
  { tripId, name, vehicleType }: Destination,
): Promise<string | null> {
  if (tripId) {
    await addToTrip(tripId, imported);
    return tripId;
  }
  const { source, startDate, trackKm } = imported;
  const created = await createTrip({
    ...imported,
    trip: { ...imported.settings, name, vehicleType, source, startDate, trackKm },
    stops: withWays(imported.stops),
  });
  if (created) {
    await followLater(
      imported.stops,
      routeStops(contentOf(useLibrary.getState(), created.id).stops),
    );
  }
  return created?.id ?? null;
}
