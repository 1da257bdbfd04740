import { localDay } from '@sulear/core/calendar';
import { buildItinerary, hasWayLapsed, markReached, withoutStop } from '@sulear/core/itinerary';
import {
  byOrder,
  MAX_STOPS,
  placeAt,
  type BodyInputOf,
  type CalendarDay,
  type Stop,
} from '@sulear/core/records';
import { z } from 'zod';
import type { RecordEdit } from '../../data/db/record-edit';
import { contentOf, editRecords, type TripContent } from '../../data/library';
import { i18n } from '../../i18n';
import { amendWays } from '../legs';
import type { PickedPlace } from '../places';
import { offerUndo } from '../trips';

export type StopFields = Omit<BodyInputOf<'stop'>, 'tripId' | 'order'>;
export type NewStop = StopFields & Pick<PickedPlace, 'isCountryGuessed'>;

const stopCountSchema = z.number().max(MAX_STOPS, `tooManyStops:${MAX_STOPS}`);

/** Gives the stops as they then stand. */
function putAt(edit: RecordEdit, stops: Stop[], stop: Stop, index: number): Stop[] {
  const moved = new Map(
    placeAt(stops, stop, index).map(({ id, order }) => [
      id,
      id === stop.id ? edit.update('stop', id, { order }) : edit.amend('stop', id, { order }),
    ]),
  );
  return stops.map(other => moved.get(other.id) ?? other).sort(byOrder);
}

function setReached(
  edit: RecordEdit,
  { trip, stops }: TripContent,
  stopId: string,
  day: CalendarDay | null,
): void {
  // Progress depends on the stops' order alone, so no roads are needed.
  const itinerary = buildItinerary(trip, stops, new Map(), []);
  const progress = markReached(
    itinerary,
    itinerary.stops.find(({ stop }) => stop.id === stopId)!,
    day,
  );
  progress.stops.forEach(({ id, reachedOn }) => edit.update('stop', id, { reachedOn }));
  if (progress.status !== trip.status) {
    edit.update('trip', trip.id, { status: progress.status });
  }
}

/** Adds it at `index`, or else at the end, and gives its id. */
export async function addStop(tripId: string, fields: NewStop, index = Infinity): Promise<string> {
  const { id, lapsed } = await editRecords((edit, library) => {
    const { stops } = contentOf(library, tripId);
    stopCountSchema.parse(stops.length + 1);
    const stop = edit.create(
      'stop',
      { ...fields, tripId, order: 0 },
      fields.isCountryGuessed ? ['countryCode'] : [],
    );
    return { id: stop.id, lapsed: hasWayLapsed(stops, putAt(edit, [...stops, stop], stop, index)) };
  });
  if (lapsed) {
    offerUndo(i18n.t('stops.wayLapsed'), edit => edit.remove(id));
  }
  return id;
}

/** An `index` moves the stop there. Reaching it, or taking that back, also sets the trip's status. */
export async function updateStop(
  { id, tripId }: Stop,
  { index, ...change }: Partial<StopFields> & { index?: number },
): Promise<void> {
  const lapsedFrom = await editRecords((edit, library) => {
    const content = contentOf(library, tripId);
    const stop = edit.update('stop', id, change);
    // If another phone deleted it while its form was open, this edit has brought it back.
    const listed = [...content.stops.filter(other => other.id !== id), stop].sort(byOrder);
    const stops = index === undefined ? listed : putAt(edit, listed, stop, index);
    if (change.reachedOn !== undefined) {
      setReached(edit, { ...content, stops }, id, change.reachedOn);
    }
    return hasWayLapsed(content.stops, stops) ? content.stops : [];
  });
  const was = lapsedFrom.find(stop => stop.id === id);
  if (was) {
    const { name, lat, lon, countryCode } = was;
    offerUndo(i18n.t('stops.wayLapsed'), (edit, library) => {
      const stop = edit.update('stop', id, { name, lat, lon, countryCode });
      if (index !== undefined) {
        putAt(edit, contentOf(library, tripId).stops, stop, lapsedFrom.indexOf(was));
      }
    });
  }
}

export async function reachToday({ id, tripId }: Stop, message: string): Promise<void> {
  const status = await editRecords((edit, library) => {
    const content = contentOf(library, tripId);
    setReached(edit, content, id, localDay());
    return content.trip.status;
  });
  offerUndo(message, edit => {
    edit.update('stop', id, { reachedOn: null });
    edit.update('trip', tripId, { status });
  });
}

/** Undo is refused if another stop has filled the trip meanwhile. */
export async function removeStop(stop: Stop, message: string): Promise<void> {
  const rewritten = await editRecords((edit, library) => {
    const stops = library[stop.tripId]?.stops ?? [];
    edit.remove(stop.id);
    return amendWays(
      edit,
      stops,
      withoutStop(
        stops,
        stops.findIndex(({ id }) => id === stop.id),
      ),
    );
  });
  offerUndo(message, (edit, library) => {
    stopCountSchema.parse(contentOf(library, stop.tripId).stops.length + 1);
    edit.restore(stop.id);
    rewritten.forEach(({ id, way }) => edit.amend('stop', id, { way }));
  });
}
