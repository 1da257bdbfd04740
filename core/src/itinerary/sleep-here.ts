import { addDays } from '../calendar/index.ts';
import { straightLineKm } from '../geo/index.ts';
import { currencyOf } from '../money/index.ts';
import type { CalendarDay, LodgingType, Point, TripContent } from '../records/index.ts';
import { BED_REACH_KM, projectPin } from './course.ts';
import { canPass } from './legs.ts';
import { isFoundBed } from './night-places.ts';
import { whereOnRoute, type Fix } from './road-ahead.ts';
import { slotsFor } from './slots.ts';
import { TOWN_KM } from './stays.ts';
import { dayOn, lastHaltOn } from './today.ts';
import {
  addNightStop,
  placeName,
  stayUntil,
  type StopChange,
  type TripChange,
} from './trip-change.ts';
import type { Halt, Itinerary, Leg, PlannedStop, TripView } from './types.ts';

export interface Bed extends Point {
  name: string;
  countryCode: string | null;
  /** Its kind of place, as search gives it. */
  kind: string;
  type: LodgingType;
}

/** The first leg to pass the bed, or a following one while that passes nearer. */
function indexFor(itinerary: Itinerary, ahead: readonly Leg[], bed: Bed): number {
  let best: { leg: Leg; offKm: number } | undefined;
  for (const leg of ahead) {
    const offKm = canPass(leg, bed, BED_REACH_KM) ? projectPin(leg.course, bed).offKm : Infinity;
    if (offKm < (best ? best.offKm - 1 : BED_REACH_KM)) {
      best = { leg, offKm };
    } else if (best) {
      break;
    }
  }
  const isAhead = ({ index }: { index: number }): boolean =>
    ahead.some(leg => leg.to.index === index);
  return (best?.leg.to ?? slotsFor(itinerary, bed).find(isAhead))?.index ?? itinerary.stops.length;
}

/** What has the traveller sleep at one of the trip's stops tonight. */
function nightAt({ stop, index, behind, nights }: PlannedStop, today: CalendarDay): StopChange {
  const isThere = behind || index === 0;
  return {
    id: stop.id,
    ...(isThere ? { leavesOn: addDays(today, 1) } : { expectedOn: today }),
    ...(nights === 0 && !behind && { nights: 1 }),
  };
}

/** Where the traveller woke today, or has arrived since. Null when today is no day of the trip. */
function lastHalt({ itinerary }: TripView, today: CalendarDay): Halt | null {
  const day = dayOn(itinerary, today);
  const [start] = itinerary.stops;
  const isPutOff = start && !start.behind && (start.stop.leavesOn ?? today) > today;
  return day ? lastHaltOn(itinerary, day) : isPutOff ? start : null;
}

/** Tonight's entry is replaced by a second choice, unless the traveller has typed or paid for it. */
function lodgingKey({ lodgings, expenses }: TripContent, today: CalendarDay): string {
  const paidIds = new Set(expenses.map(expense => expense.lodgingId));
  const kept = lodgings.filter(({ id, cost, notes }) => cost || notes || paidIds.has(id));
  const taken = new Set(kept.map(lodging => lodging.addedFor));
  let key = today;
  while (taken.has(key)) {
    key += '+';
  }
  return key;
}

/**
 * Ends today at a bed: a stop of one night on the road ahead, and its lodging entry. In the town of
 * a stop, the entry goes to that stop. A second choice on the same day replaces the first.
 */
export function sleepHere(
  view: TripView,
  bed: Bed,
  today: CalendarDay,
  fix: Fix | null,
): TripChange {
  const { content, itinerary } = view;
  const { lat, lon, countryCode, type, kind: placeKind } = bed;
  const place = { name: placeName(bed.name), lat, lon, countryCode };
  const day = dayOn(itinerary, today);
  const woke = lastHalt(view, today);
  const here = fix && whereOnRoute(itinerary, fix, today);
  const from = here?.leg.from ?? (woke?.kind === 'night' ? woke.leg.from : itinerary.lastReached);
  const ahead = itinerary.legs.slice(from?.index);
  const index = indexFor(itinerary, ahead, bed);
  const lodgingAt = (stopId: string): TripChange['newLodging'] => ({
    ...place,
    tripId: content.trip.id,
    type,
    nights: 1,
    currency: currencyOf(countryCode),
    stopId,
    addedFor: lodgingKey(content, today),
  });

  const tonight = day?.hasNight && day.to.kind === 'stop' ? day.to : undefined;
  const firstChoice = itinerary.stops.find(
    each => isFoundBed(each) && each.stop.addedFor === today,
  );
  const town = [tonight, itinerary.stops[index], itinerary.stops[index - 1]].find(
    each => each && each !== firstChoice && straightLineKm(each.stop, bed) <= TOWN_KM,
  );
  if (town && town === tonight) {
    return { newLodging: lodgingAt(town.stop.id) };
  }

  // Whoever chose to stay on this morning has since moved on after all.
  const isStayingOn = woke && woke === (day?.to ?? woke) && woke !== town && woke !== firstChoice;
  const leave = isStayingOn ? stayUntil(content, woke, today) : {};
  const overruled = itinerary.stops
    .filter(each => each !== firstChoice && each !== town && !each.behind)
    .filter(({ stop, index: at }) => (at < index ? stop.expectedOn === today : stop.expectedOn));
  const stops = [
    ...(leave.stops ?? []),
    ...overruled.map(({ stop }) => ({ id: stop.id, expectedOn: null })),
  ];
  if (town) {
    return {
      ...leave,
      stops: [...stops, nightAt(town, today)],
      newLodging: lodgingAt(town.stop.id),
      removedIds: firstChoice ? [firstChoice.stop.id] : [],
    };
  }
  const note = firstChoice?.stop.note;
  const fields = { ...place, placeKind, note, expectedOn: today, addedFor: today };
  const { id, ...added } = addNightStop(content, fields, index);
  return { ...leave, stops, ...added, newLodging: lodgingAt(id) };
}
