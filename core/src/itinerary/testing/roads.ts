import { sumBy } from 'es-toolkit/math/sumBy';
import * as fc from 'fast-check';
import { buildItinerary } from '../index.ts';
import { answersFor, makeStop, makeTrip, south } from './trips.ts';

/**
 * A road's fields for `answersFor`, from lengths such as `{ km: 80, ref: 'RN 9', toll: '14.50' }`.
 * A length's toll or fuel is at its start, and its `metres` at its end.
 */
export function roadOf(lengths, startMetres = 0) {
  const road = { parts: [], spans: [], marks: [], fuelAtKm: [], heights: [[0, startMetres]] };
  let atKm = 0;
  let boarded;
  for (const length of lengths) {
    const last = road.parts.at(-1);
    const { km, minutes = km, ref = null, surface = 'paved', name = null, toll, fuel } = length;
    const { country = last?.countryCode ?? 'AR', metres = road.heights.at(-1)[1] } = length;
    const ferry = surface === 'ferry';
    const place = { atKm, ...south(atKm), name };
    if (last && last.countryCode !== country) {
      road.marks.push({ ...place, kind: 'border', from: last.countryCode, to: country });
    }
    if (ferry && last?.ferry) {
      boarded.km += km;
    } else if (ferry) {
      boarded = { ...place, kind: 'ferry', km };
      road.marks.push(boarded);
    }
    if (toll !== undefined && !ferry) {
      const price = toll && { amount: toll, currency: 'BRL' };
      road.marks.push({ ...place, kind: 'toll', near: null, price });
    }
    if (fuel && !ferry) {
      road.marks.push({ ...place, kind: 'fuel', name: null, near: fuel });
      road.fuelAtKm.push(atKm);
    }
    if (last?.countryCode === country && last.ferry === ferry) {
      last.km += km;
      last.minutes += minutes;
    } else {
      road.parts.push({ countryCode: country, km, minutes, ferry });
    }
    road.spans.push({ fromKm: atKm, toKm: atKm + km, minutes, ref, surface });
    atKm += km;
    road.heights.push([atKm, metres]);
  }
  return { ...road, build: 'test' };
}

export const anyRoad = fc
  .array(
    fc.record({
      km: fc.integer({ min: 31, max: 2000 }).map(tenths => tenths / 10),
      minutes: fc.integer({ min: 1, max: 200 }),
      country: fc.constantFrom('AR', 'AR', 'CL'),
      ref: fc.constantFrom(null, 'RN 9', 'RN 40', '27-CH', 'B-241'),
      surface: fc.constantFrom('paved', 'paved', 'unpaved', 'unknown', 'ferry'),
      metres: fc.integer({ min: 0, max: 5000 }),
      toll: fc.constantFrom(undefined, undefined, null, '14.50'),
      fuel: fc.constantFrom(undefined, 'Susques'),
    }),
    { minLength: 1, maxLength: 8 },
  )
  .map(lengths => roadOf(lengths));

const trip = makeTrip();

function stopsFor(roads) {
  let km = 0;
  const ends = roads.map(({ parts }, index) => {
    km += sumBy(parts, each => each.km);
    return makeStop(`s${index + 1}`, km, { countryCode: parts.at(-1).countryCode });
  });
  return [makeStop('s0', 0, { countryCode: roads[0].parts[0].countryCode }), ...ends];
}

/** The itinerary of these roads end to end, after an `edit` of its stops with no signal. */
export function drive(roads, edit = stops => stops) {
  const stops = stopsFor(roads);
  const edited = edit(stops).map((stop, order) => ({ ...stop, order }));
  return buildItinerary(trip, edited, answersFor(trip, stops, roads), []);
}
