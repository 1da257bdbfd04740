import { KM_PER_DEGREE, kmBetween, measureLine } from '../../geo/index.ts';
import { describePath } from '../describe-path.ts';
import { atOnce } from '../../steps/index.ts';

/** A straight road north. An edge is `[km, minutes, fields]`, and a country `[code, up to km]`. */
export function straightPath(edges, { countries = [['AR']], ...fields } = {}) {
  let km = 0;
  const placed = edges.map(([length, minutes, more]) => ({
    fromKm: km,
    toKm: (km += length),
    minutes,
    surface: 'paved',
    ref: null,
    ...more,
  }));
  return {
    ...measureLine([
      [0, 0],
      [0, km / KM_PER_DEGREE],
    ]),
    lengthKm: km,
    edges: placed,
    countries: countries.map(([countryCode, toKm = km], index) => ({
      countryCode,
      fromKm: countries[index - 1]?.[1] ?? 0,
      toKm,
    })),
    booths: [],
    heights: null,
    ...fields,
  };
}

/** The leg of a path. A place beside it is `[name, kind, km, fields]`. */
export function legOf(path, places = [], vehicle = 'car') {
  const all = places.map(([name, kind, atKm, { offKm = 0, ...more } = {}]) => {
    const position = { lat: atKm / KM_PER_DEGREE, lon: offKm / KM_PER_DEGREE };
    return { name, kind, atKm, offKm, ...position, population: 0, countryCode: 'AR', ...more };
  });
  const within = (list, km, kinds) =>
    list.filter(place => place.offKm <= km && kinds.includes(place.kind));
  const near = {
    eachAlong: (_, km, kinds) => within(all, km, kinds),
    around: (position, km, kinds) =>
      within(
        all.map(place => ({ ...place, offKm: kmBetween(position, [place.lon, place.lat]) })),
        km,
        kinds,
      ).sort((a, b) => a.offKm - b.offKm),
  };
  return atOnce(describePath(path, near, { vehicle, fromCountry: null, toCountry: null }));
}

export const marksOf = (leg, kind) => leg.marks.filter(mark => mark.kind === kind);
