import { sumBy } from 'es-toolkit/math/sumBy';
import * as fc from 'fast-check';
import { v5 } from 'uuid';
import { lodgingBodySchema, stopBodySchema } from '../../records/index.ts';
import { onceId } from '../../sync/index.ts';
import { itineraryOf, routeStops } from '../index.ts';
import { anyRoad } from './roads.ts';
import { answersFor, makeStop, makeTrip, part, south } from './trips.ts';

const TRIP_ID = v5('trip', v5.URL);

/** A whole record from a few fields, with an id that the rules can store. */
export const savedStop = (fields, order) => ({
  ...stopBodySchema.parse({ ...fields, tripId: TRIP_ID, order: order * 1000 }),
  id: v5(String(order), TRIP_ID),
});

export const contentOf = (trip, stops, lists = {}) => ({
  trip: { ...makeTrip(trip), id: TRIP_ID, updatedAt: 0 },
  stops: stops.map(savedStop),
  lodgings: [],
  expenses: [],
  closures: [],
  crossingNotes: [],
  plannedCosts: [],
  travellers: [],
  repayments: [],
  ...lists,
});

export const viewOf = (content, answers) => ({
  content,
  answers,
  itinerary: itineraryOf(content, answers),
});

export const town = (name, atKm, fields = {}) => ({ name, atKm, kind: 'town', ...fields });

/** Stops at these km along one road, driven at a km a minute. `at` and `roads` go by index. */
export function along(kms, { at = {}, roads = {}, fields = {}, ...lists } = {}) {
  const content = contentOf(
    fields,
    kms.map((km, index) => makeStop(`s${index}`, km, at[index])),
    lists,
  );
  const answered = kms.slice(1).map((km, index) => {
    const [from, road] = [kms[index], roads[index]];
    const placed = each => ({ ...south(from + Math.sign(km - from) * each.atKm), ...each });
    const towns = (road?.towns ?? []).map(placed);
    return road === null ? null : { parts: [part('AR', Math.abs(km - from))], ...road, towns };
  });
  return viewOf(content, answersFor(content.trip, content.stops, answered));
}

/** The records after a `TripChange`, as the app writes it. */
export function withChange(content, change) {
  const updated = stop =>
    Object.assign(
      { ...stop },
      ...[...(change.stops ?? []), ...(change.amendedStops ?? [])].filter(
        ({ id }) => id === stop.id,
      ),
    );
  const withNew = (records, kind, schema, body) => {
    const added = body ? [{ ...schema.parse(body), id: onceId(kind, body) }] : [];
    const gone = [added[0]?.id, ...(change.removedIds ?? [])];
    return [...records.filter(({ id }) => !gone.includes(id)), ...added];
  };
  return {
    ...content,
    trip: { ...content.trip, ...change.trip },
    stops: withNew(content.stops.map(updated), 'stop', stopBodySchema, change.newStop),
    lodgings: withNew(content.lodgings, 'lodging', lodgingBodySchema, change.newLodging),
  };
}

/** The trip after a change made with no signal. */
export const changed = (view, change) => viewOf(withChange(view.content, change), view.answers);

/** The change that sets fields of the stop at `index` of the route. */
export const editOf = (view, index, fields) => ({
  stops: [{ id: routeStops(view.content.stops)[index].id, ...fields }],
});

export const nameOf = halt =>
  halt.kind === 'stop'
    ? halt.stop.name
    : (halt.stay?.lodging.name ?? halt.town?.name ?? 'roadside');

/** Such as "s0 → Susques 400", or "s1" for a day of rest. */
export const lineOf = ({ from, to, km, slices }) =>
  slices.length > 0 ? `${nameOf(from)} → ${nameOf(to)} ${km}` : nameOf(to);

/** What taking an offer must leave as it was: the days, and the date of each stop of `before`. */
export const calendarOf = ({ itinerary }, before) => [
  itinerary.totals.days,
  ...before.content.stops.map(({ id }) => itinerary.stops.find(({ stop }) => stop.id === id).date),
];

const anyTown = fc.record({
  share: fc.integer({ min: 0, max: 1000 }),
  kind: fc.constantFrom('city', 'town', 'village'),
  campsites: fc.constantFrom(0, 2),
});

export const anyTrip = fc
  .record({
    legs: fc.array(
      fc.record({
        road: anyRoad,
        towns: fc.array(anyTown, { maxLength: 12, size: 'max' }),
        nights: fc.constantFrom(null, null, null, 0, 1, 3),
        placeKind: fc.constantFrom(null, 'town', 'pass'),
      }),
      { minLength: 1, maxLength: 6 },
    ),
    dailyDrivingHours: fc.constantFrom(1, 3, 4.5, 6, 8),
    tankLitres: fc.constantFrom(2, 12, 30, 70),
  })
  .map(({ legs, ...fields }) => {
    const kms = [0];
    const at = [{ countryCode: legs[0].road.parts[0].countryCode }];
    const roads = legs.map(({ road, towns, ...stop }, index) => {
      const km = sumBy(road.parts, each => each.km);
      kms.push(kms[index] + km);
      at.push({ ...stop, countryCode: road.parts.at(-1).countryCode });
      const placed = towns.map(({ share, ...own }, n) =>
        town(`t${index}.${n}`, (km * share) / 1000, own),
      );
      // As the server gives them.
      const isApart = ({ atKm }, n, all) =>
        all.slice(0, n).every(other => Math.abs(other.atKm - atKm) >= 15);
      const isAshore = ({ atKm }) =>
        road.spans.some(
          span => span.surface !== 'ferry' && span.fromKm <= atKm && atKm <= span.toKm,
        );
      return {
        ...road,
        towns: placed
          .filter(isAshore)
          .filter(isApart)
          .sort((a, b) => a.atKm - b.atKm),
      };
    });
    // A failing case is printed as its input, and not as the whole itinerary.
    return {
      ...along(kms, { at, roads, fields }),
      [fc.toStringMethod]: () => JSON.stringify([kms, { at, roads, fields }]),
    };
  });
