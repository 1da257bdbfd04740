import { CellFile } from '@sulear/backend/map-data/cell-file.ts';
import { MapData } from '@sulear/backend/map-data/map-data.ts';
import { computeLeg } from '@sulear/backend/routes/leg/compute-leg.ts';
import { openLegSources } from '@sulear/backend/routes/leg/leg-sources.ts';
import { TOWN_KINDS } from '@sulear/core/contract';
import { decodePolyline, measureLine } from '@sulear/core/geo';
import { buildItinerary } from '@sulear/core/itinerary';
import { cellsOf, corridorBoxes, tripCorridors } from '@sulear/core/offline-maps';
import { SAVED_WITHIN_KM, SavedRoads } from '@sulear/core/routing';
import * as fc from 'fast-check';
import { answersFor, makeStop, makeTrip } from '../../core/src/itinerary/testing/trips.ts';

export const byCar = question => ({ vehicle: 'car', avoid: [], ...question });

/** The server's side and the phone's of one map, both in this process. */
export async function openBothSides(settings) {
  const mapData = new MapData(settings);
  const sources = await openLegSources(mapData);
  const cellFile = new CellFile(mapData.cellsFile);
  const server = question => computeLeg(byCar(question), sources);

  /** A phone that has saved these cells, or all. */
  function phone(cells?: number[]) {
    const saved = cells && new Set(cells);
    return new SavedRoads({
      build: cellFile.build,
      read: async cell => (saved && !saved.has(cell) ? null : cellFile.read(cell)),
      onDamaged() {},
    });
  }

  /** The cells that the app saves for a trip, and the towns that they are saved for. */
  async function trip(stops) {
    const legs = await Promise.all(stops.slice(1).map((to, at) => server({ from: stops[at], to })));
    const line = measureLine(legs.flatMap(leg => decodePolyline(leg.polyline)));
    const towns = () =>
      [...sources.places.eachAlong(line, SAVED_WITHIN_KM, TOWN_KINDS)].filter(Boolean);
    const plan = makeTrip();
    const records = stops.map((point, order) => makeStop(`S${order}`, order, point));
    const itinerary = buildItinerary(plan, records, answersFor(plan, records, legs), []);
    const boxes = tripCorridors(itinerary).flatMap(corridor => corridorBoxes(corridor));
    return { km: line.lengthKm, cells: [...cellsOf(boxes)], towns };
  }

  return { mapData, sources, cellFile, server, phone, trip };
}

export async function seededPairs(places, count: number, seed: number) {
  const place = fc.noBias(fc.nat(places.length - 1));
  const pointOf = index => ({ lat: places[index].lat, lon: places[index].lon });
  const pairs = await fc.sample(
    fc.tuple(place, place).filter(([from, to]) => from !== to),
    { numRuns: count, seed },
  );
  return pairs.map(([from, to]) => ({ from: pointOf(from), to: pointOf(to) }));
}

export const countriesOf = leg =>
  leg.parts
    ?.map(part => part.countryCode)
    .filter((code, index, codes) => code !== codes[index - 1])
    .join();

/** Of `[server's leg, phone's leg]`. Where only one of them has a road, the error is endless. */
export function agreement(answers) {
  const errors = answers
    .map(([server, phone]) =>
      server.distanceKm === phone.distanceKm
        ? 0
        : Math.abs(phone.distanceKm / server.distanceKm - 1) || Infinity,
    )
    .sort((a, b) => a - b);
  const same = answers.filter(([server, phone]) => countriesOf(server) === countriesOf(phone));
  return {
    median: errors[errors.length >> 1],
    within5: errors.filter(error => error <= 0.05).length / errors.length,
    sameCountries: same.length / answers.length,
  };
}
