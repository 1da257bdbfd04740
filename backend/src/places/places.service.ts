import {
  ALONG_LIMITS,
  DEFAULT_PLACE_KINDS,
  type AlongRequest,
  type FoundPlace,
  type MatchRequest,
  type NameMatch,
  type PlaceKind,
  type PlaceOnLine,
  type ReverseAnswer,
  type SearchQuery,
} from '@sulear/core/contract';
import { decodePolyline, measureLine } from '@sulear/core/geo';
import {
  findPlaces,
  gazetteerOf,
  prominenceOf,
  searchPlaces,
  type Gazetteer,
  type PlaceMatch,
  type SearchOptions,
  nearestTown,
} from '@sulear/core/places';
import { matchNames } from '@sulear/core/written-trip';
import { byKm } from '@sulear/core/routing';
import type { Point } from '@sulear/core/records';
import { countryAt } from '../countries/index.ts';
import { giveWay, inSlices } from '../fair/caller.ts';
import { Refusal } from '../http/refusal.ts';
import { HIGHLIGHTS } from './highlights/index.ts';
import type { PlaceIndex } from './place-index.ts';

/** A search that names no kinds gets these under the closest kind that app 1.0.0 knows. */
const STAND_IN_KINDS = new Map<PlaceKind, PlaceKind>([
  ['neighbourhood', 'hamlet'],
  ['museum', 'sight'],
  ['airport', 'sight'],
  ['hotel', 'sight'],
  ['hostel', 'sight'],
]);

export class PlacesService {
  /** The highlights and the map data, which are searched as one. */
  private readonly gazetteers: Gazetteer[];

  constructor(private readonly index: PlaceIndex) {
    // A large city's nickname is as well known as the city, however few stars that has.
    const highlights = HIGHLIGHTS.map(highlight => {
      const { aliases, fame } = highlight;
      const twin = aliases?.length ? index.twinOf(highlight) : undefined;
      return twin && prominenceOf(twin) > fame! ? { ...twin, aliases, fame } : highlight;
    });
    this.gazetteers = [gazetteerOf(highlights), index.gazetteer];
  }

  /** For drafts, whose stops are never hotels or workshops. */
  match(query: string, options: SearchOptions): PlaceMatch[] {
    return searchPlaces(this.gazetteers, query, { kinds: DEFAULT_PLACE_KINDS, ...options });
  }

  search({ q, lat, lon, among, kinds }: SearchQuery): FoundPlace[] {
    const { gazetteers, index } = this;
    const near = lat === undefined || lon === undefined ? null : { lat, lon };
    const found = findPlaces({ gazetteers, index }, q, {
      near,
      among,
      kinds: kinds ?? [...DEFAULT_PLACE_KINDS, ...STAND_IN_KINDS.keys()],
    });
    return kinds
      ? found
      : found.map(place => ({ ...place, kind: STAND_IN_KINDS.get(place.kind) ?? place.kind }));
  }

  /** It gives way within each search. */
  async matchNames(request: MatchRequest, hangUp: AbortSignal): Promise<NameMatch[][]> {
    const steps = matchNames(this.gazetteers, request);
    for (;;) {
      const step = steps.next();
      if (step.done) {
        return step.value;
      }
      await giveWay(hangUp);
    }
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
