import {
  ALONG_LIMITS,
  DEFAULT_PLACE_KINDS,
  type AlongRequest,
  type FoundPlace,
  type PlaceOnLine,
  type ReverseAnswer,
  type SearchQuery,
} from '@sulear/core/contract';
import { decodePolyline, measureLine } from '@sulear/core/geo';
import {
  findPlaces,
  gazetteerOf,
  searchPlaces,
  type Gazetteer,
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

export class PlacesService {
  /** The highlights and the map data, which are searched as one. */
  private readonly gazetteers: Gazetteer[];

  constructor(private readonly index: PlaceIndex) {
    this.gazetteers = [gazetteerOf(HIGHLIGHTS), index.gazetteer];
  }

  /** For drafts, whose stops are never hotels or workshops. */
  match(query: string, options: SearchOptions): PlaceMatch[] {
    return searchPlaces(this.gazetteers, query, { kinds: DEFAULT_PLACE_KINDS, ...options });
  }

  search({ q, lat, lon, kinds }: SearchQuery): FoundPlace[] {
    const { gazetteers, index } = this;
    const near = lat === undefined || lon === undefined ? null : { lat, lon };
    return findPlaces({ gazetteers, index }, q, { near, kinds: kinds ?? DEFAULT_PLACE_KINDS });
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
}
