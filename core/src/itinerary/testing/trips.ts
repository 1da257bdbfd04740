import { encodePolyline, KM_PER_DEGREE, toLonLat } from '../../geo/index.ts';
import { tripBodySchema } from '../../records/index.ts';
import { legKey } from '../leg-key.ts';

export const makeTrip = (fields = {}) =>
  tripBodySchema.parse({
    name: 'Sul',
    vehicleType: 'motorhome',
    startDate: '2027-02-01',
    kmPerLitre: '10',
    fuelPriceBRL: '6.00',
    ...fields,
  });

/** A point so many km down one meridian. */
export const south = km => ({ lat: 5 - km / KM_PER_DEGREE, lon: -68 });

export const makeStop = (name, km, fields = {}) => ({
  id: name,
  name,
  order: km,
  ...south(km),
  countryCode: 'AR',
  plannedDate: null,
  nights: null,
  reachedOn: null,
  lodgingStyle: null,
  ...fields,
});

export const makeLodging = (name, km, fields = {}) => ({
  id: name,
  name,
  type: 'lodging',
  ...south(km),
  nights: 1,
  cost: null,
  currency: 'BRL',
  rateToBRL: null,
  countryCode: null,
  stopId: null,
  ...fields,
});

export const part = (countryCode, km, minutes = km, ferry = false) => ({
  countryCode,
  km,
  minutes,
  ferry,
});

/** Answers for consecutive stops. A road is its fields, at least `parts`; null leaves it unanswered. */
export function answersFor(trip, stops, roads) {
  const answers = new Map();
  roads.forEach((road, index) => {
    const ends = stops.slice(index, index + 2);
    if (road) {
      answers.set(legKey(ends[0], ends[1], trip), {
        state: 'ok',
        distanceKm: road.parts.reduce((sum, { km }) => sum + km, 0),
        durationMin: Math.round(road.parts.reduce((sum, { minutes }) => sum + minutes, 0)),
        polyline: encodePolyline(ends.map(toLonLat)),
        fuelAtKm: [],
        towns: [],
        spans: [],
        marks: [],
        heights: null,
        build: null,
        offRoadKm: { from: 0, to: 0 },
        ...road,
      });
    }
  });
  return answers;
}
