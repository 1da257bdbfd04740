import {
  ALONG_LIMITS,
  placeSchema,
  type AlongRequest,
  type Place,
  type PlaceOnLine,
  type ReverseAnswer,
  type SearchQuery,
} from '@sulear/core/contract';
import { decodePolyline, measureLine } from '@sulear/core/geo';
import {
  foldName,
  gazetteerOf,
  searchPlaces,
  type PlaceMatch,
  type SearchOptions,
  nearestTown,
} from '@sulear/core/places';
import { byKm } from '@sulear/core/routing';
import type { Point } from '@sulear/core/records';
import { countryAt } from '../countries/index.ts';
import { inSlices } from '../fair/caller.ts';
import { Refusal } from '../http/refusal.ts';
import { HIGHLIGHTS } from './highlights/index.ts';
import type { PlaceIndex } from './place-index.ts';
import { readServiceQuery, servicesNear } from './services-near.ts';

const MAX_RESULTS = 10;

export class PlacesService {
  private readonly highlights = gazetteerOf(HIGHLIGHTS);

  constructor(private readonly index: PlaceIndex) {}

  /** Searches the highlights and the map data as one. */
  match(query: string, options: SearchOptions): PlaceMatch[] {
    return searchPlaces<Place>([this.highlights, this.index.gazetteer], query, options);
  }

  search({ q, lat, lon }: SearchQuery): Place[] {
    const near = lat === undefined || lon === undefined ? null : { lat, lon };
    const named = this.match(q, { near, limit: MAX_RESULTS }).map(({ place }) => place);
    return [...this.servicesFor(q, named[0], near), ...named]
      .slice(0, MAX_RESULTS)
      .map(place => placeSchema.parse(place));
  }

  async along(
    { polyline, withinKm, kinds }: AlongRequest,
    hangUp: AbortSignal,
  ): Promise<PlaceOnLine[]> {
    const line = measureLine(decodePolyline(polyline));
    if (!line.line.every(([lon, lat]) => Math.abs(lon) <= 180 && Math.abs(lat) <= 90)) {
      throw new Refusal('invalid_request', 'The polyline leaves the globe. Is its precision 5?');
    }
    if (line.lengthKm > ALONG_LIMITS.lineKm) {
      throw new Refusal('too_large', `The line is longer than ${ALONG_LIMITS.lineKm} km.`);
    }
    const found: PlaceOnLine[] = [];
    await inSlices(
      this.index.eachAlong(line, withinKm, kinds),
      hangUp,
      place => place && found.push(place),
    );
    return found.sort(byKm);
  }

  async reverse(points: Point[], hangUp: AbortSignal): Promise<ReverseAnswer[]> {
    const answers: ReverseAnswer[] = [];
    await inSlices(points, hangUp, ({ lat, lon }) => {
      const countryCode = countryAt(lon, lat);
      const town = countryCode ? nearestTown(this.index, [lon, lat], countryCode) : null;
      answers.push({ countryCode, name: town?.name ?? null });
    });
    return answers;
  }

  /** The campsites or fuel round a place, unless the query names one. */
  private servicesFor(query: string, best: Place | undefined, near: Point | null): Place[] {
    const wanted = readServiceQuery(query);
    if (!wanted || (best?.kind === wanted.kind && foldName(best.name).includes(wanted.where))) {
      return [];
    }
    return this.match(wanted.where, { near, limit: 1 }).flatMap(({ place }) =>
      servicesNear(this.index, place, wanted.kind, MAX_RESULTS - 1),
    );
  }
}
