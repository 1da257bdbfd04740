import type { Way } from '@sulear/core/contract';
import { decodePolyline, measureLine, toLonLat, type Line } from '@sulear/core/geo';
import {
  distinctClosures,
  isSameClosure,
  lastReachedId,
  outlineOf,
  pairOf,
  routeStops,
  withWay,
  type Leg,
} from '@sulear/core/itinerary';
import {
  isSameValue,
  MAX_CLOSURES,
  type Avoidable,
  type BodyInputOf,
  type ChosenWay,
  type Closure,
  type Stop,
} from '@sulear/core/records';
import { z } from 'zod';
import { RecordGoneError, type RecordEdit } from '../../data/db/record-edit';
import { contentOf, editRecords, useLibrary } from '../../data/library';
import { keepLegs } from './job';
import { waysPair } from './ways';

const closureCountSchema = z.number().max(MAX_CLOSURES, `tooManyClosures:${MAX_CLOSURES}`);

/** Writes the ways that differ. They only follow from another edit, so any person's choice beats them. */
export function amendWays(edit: RecordEdit, before: Stop[], after: Stop[]): Stop[] {
  const ways = new Map(after.map(stop => [stop.id, stop.way]));
  const replaced = before.filter(({ id, way }) => ways.has(id) && ways.get(id) !== way);
  replaced.forEach(({ id }) => edit.amend('stop', id, { way: ways.get(id) }));
  return replaced;
}

/** Gives the leg's first stop as it was written. */
function saveWay({ from, to }: Leg, road: Line, choice: Omit<ChosenWay, 'outline'>): Promise<Stop> {
  const line = measureLine([toLonLat(from.stop), ...road, toLonLat(to.stop)]);
  const way = { ...choice, outline: outlineOf(line, choice.via) };
  return editRecords((edit, library) => {
    const stops = routeStops(contentOf(library, from.stop.tripId).stops);
    const index = stops.findIndex(stop => stop.id === from.stop.id);
    if (index < 0 || !stops[index + 1]) {
      throw new RecordGoneError();
    }
    const others = withWay(stops, index, way);
    const [chosen] = others.splice(index, 1);
    const written = edit.update('stop', from.stop.id, { way: chosen!.way });
    amendWays(edit, stops, others);
    return written;
  });
}

/** The way is kept as the leg's answer first, so it shows at once and nothing is asked for. */
export async function chooseWay(leg: Leg, { via, label, ...road }: Way): Promise<Stop> {
  const content = contentOf(useLibrary.getState(), leg.from.stop.tripId);
  const asked = waysPair(content, leg);
  const isUsual = via.length === 0;
  const { key } = isUsual ? asked : pairOf(asked.from, asked.to, { ...asked, via, closed: [] });
  await keepLegs([[key, road]]);
  // The points hold a way only under the rules that found it.
  const avoid = isUsual && isSameValue(leg.avoid, content.trip.avoid) ? null : leg.avoid;
  return saveWay(leg, decodePolyline(road.polyline), { via, avoid, label });
}

/** Null follows the trip. A chosen way is let go of, since it may take just what is to be avoided. */
export function setLegAvoid(leg: Leg, avoid: Avoidable[] | null): Promise<Stop> {
  return saveWay(leg, leg.course.measured().line, { via: [], avoid, label: null });
}

export function closeCrossing(
  tripId: string,
  crossing: Omit<BodyInputOf<'closure'>, 'tripId'>,
): Promise<Closure> {
  return editRecords((edit, library) => {
    const content = contentOf(library, tripId);
    const closures = distinctClosures(content.closures);
    const same = closures.find(closure => isSameClosure(closure, crossing));
    if (same) {
      return same;
    }
    closureCountSchema.parse(closures.length + 1);
    return edit.create('closure', {
      afterStopId: lastReachedId(content.stops),
      ...crossing,
      tripId,
    });
  });
}

/** Also takes back other phones' closures of the same crossing. */
export function reopenCrossing(closure: Closure): Promise<void> {
  return editRecords((edit, library) =>
    contentOf(library, closure.tripId)
      .closures.filter(other => isSameClosure(other, closure))
      .forEach(({ id }) => edit.remove(id)),
  );
}
