import { localDay } from '@sulear/core/calendar';
import {
  hasWayLapsed,
  markReached,
  placeOnRoute,
  routeStops,
  withoutStop,
  type TripChange,
} from '@sulear/core/itinerary';
import {
  byOrder,
  MAX_STOPS,
  type BodyInputOf,
  type CalendarDay,
  type Stop,
} from '@sulear/core/records';
import { z } from 'zod';
import type { RecordEdit } from '../../data/db/record-edit';
import { contentOf, editRecords } from '../../data/library';
import { i18n } from '../../i18n';
import { amendWays } from '../legs';
import type { PickedPlace } from '../places';
import { offerUndo } from '../trips';
import { undoOnStop, writeChange, type Undo } from './write-change';

export type StopFields = Omit<BodyInputOf<'stop'>, 'tripId' | 'order'>;
export type NewStop = StopFields & Pick<PickedPlace, 'isCountryGuessed' | 'kind'>;

export const stopCountSchema = z.number().max(MAX_STOPS, `tooManyStops:${MAX_STOPS}`);

/** Gives the stops as they then stand. */
function putAt(edit: RecordEdit, stops: Stop[], stop: Stop, index: number): Stop[] {
  const moved = new Map(
    placeOnRoute(stops, stop, index).map(({ id, order }) => [
      id,
      id === stop.id
        ? edit.update('stop', id, { order, expectedOn: null })
        : edit.amend('stop', id, { order }),
    ]),
  );
  return [...stops.filter(({ id }) => !moved.has(id)), ...moved.values()].sort(byOrder);
}

/** Joins the ways on either side of a stop that leaves the route. */
function leaveRoute(edit: RecordEdit, stops: Stop[], stopId: string): Undo {
  const route = routeStops(stops);
  const index = route.findIndex(({ id }) => id === stopId);
  const rest = withoutStop(route, index);
  const undos = amendWays(edit, route, rest).map(before =>
    undoOnStop('amend', before, { way: rest.find(({ id }) => id === before.id)!.way }),
  );
  return (later, library) => undos.forEach(undo => undo(later, library));
}

/** Adds it at `index`, or else at the end, and gives its id. */
export async function addStop(tripId: string, fields: NewStop, index = Infinity): Promise<string> {
  const { id, lapsed } = await editRecords((edit, library) => {
    const { trip, stops } = contentOf(library, tripId);
    stopCountSchema.parse(stops.length + 1);
    if (trip.status === 'done') {
      edit.update('trip', tripId, { status: 'active' });
    }
    const stop = edit.create(
      'stop',
      { placeKind: fields.kind, ...fields, tripId, order: 0 },
      fields.isCountryGuessed ? ['countryCode'] : [],
    );
    return {
      id: stop.id,
      lapsed: hasWayLapsed(routeStops(stops), routeStops(putAt(edit, stops, stop, index))),
    };
  });
  if (lapsed) {
    offerUndo(i18n.t('stops.wayLapsed'), edit => edit.remove(id));
  }
  return id;
}

/** An `index` moves the stop there, or as near as the stops reached allow. */
export async function updateStop(
  { id, tripId }: Stop,
  { index, reachedOn, ...change }: Partial<StopFields> & { index?: number },
): Promise<void> {
  const lapsedFrom = await editRecords((edit, library) => {
    const content = contentOf(library, tripId);
    const stop = edit.update('stop', id, {
      // Typed nights replace those stayed on, and a moved pin may be another kind of place.
      ...(change.nights !== undefined && { leavesOn: null }),
      ...(change.lat !== undefined && { placeKind: null }),
      ...change,
      ...(reachedOn && { reachedOn }),
    });
    // If another phone deleted it while its form was open, this edit has brought it back.
    const listed = [...content.stops.filter(other => other.id !== id), stop].sort(byOrder);
    const stops = index === undefined ? listed : putAt(edit, listed, stop, index);
    if (reachedOn !== undefined) {
      writeChange(edit, content, markReached({ ...content, stops }, id, reachedOn, localDay()));
    }
    const route = routeStops(content.stops);
    return hasWayLapsed(route, routeStops(stops)) ? route : [];
  });
  const was = lapsedFrom.find(stop => stop.id === id);
  if (was) {
    const { name, lat, lon, countryCode, placeKind } = was;
    offerUndo(i18n.t('stops.wayLapsed'), (edit, library) => {
      const stop = edit.update('stop', id, {
        ...(change.name !== undefined && { name }),
        ...(change.lat !== undefined && { lat, lon, countryCode, placeKind }),
      });
      if (index !== undefined) {
        putAt(edit, contentOf(library, tripId).stops, stop, lapsedFrom.indexOf(was));
      }
    });
  }
}

/** Saves what a rule of the itinerary asks for, with one Undo. */
export async function changeTrip(
  tripId: string,
  change: TripChange,
  message: string,
): Promise<void> {
  const undo = await editRecords((edit, library) => {
    const content = contentOf(library, tripId);
    if (change.newStop) {
      stopCountSchema.parse(content.stops.length + 1);
    }
    const reopens = change.newStop && content.trip.status === 'done';
    return writeChange(
      edit,
      content,
      reopens ? { ...change, trip: { ...change.trip, status: 'active' } } : change,
    );
  });
  offerUndo(message, undo);
}

export async function reachStop(
  { id, tripId }: Stop,
  day: CalendarDay,
  message: string,
): Promise<void> {
  const undo = await editRecords((edit, library) => {
    const content = contentOf(library, tripId);
    return writeChange(edit, content, markReached(content, id, day, localDay()));
  });
  offerUndo(message, undo);
}

export async function skipStop(
  { id, tripId, skippedOn }: Stop,
  skipped: boolean,
  message: string,
): Promise<void> {
  const undoWays = await editRecords((edit, library) => {
    edit.update('stop', id, { skipped, skippedOn: skipped ? localDay() : null });
    return skipped ? leaveRoute(edit, contentOf(library, tripId).stops, id) : null;
  });
  offerUndo(message, (edit, library) => {
    edit.update('stop', id, { skipped: !skipped, skippedOn });
    undoWays?.(edit, library);
  });
}

/** Undo is refused if another stop has filled the trip meanwhile. */
export async function removeStop(stop: Stop, message: string): Promise<void> {
  const undoWays = await editRecords((edit, library) => {
    edit.remove(stop.id);
    return leaveRoute(edit, library[stop.tripId]?.stops ?? [], stop.id);
  });
  offerUndo(message, (edit, library) => {
    stopCountSchema.parse(contentOf(library, stop.tripId).stops.length + 1);
    edit.restore(stop.id);
    undoWays(edit, library);
  });
}
