import type { Place, PlaceKind, ReverseAnswer } from '@sulear/core/contract';
import { encodePolyline, straightLineKm, toLonLat, widenBox } from '@sulear/core/geo';
import type { PlaceGrid } from '@sulear/core/places';
import type { Point } from '@sulear/core/records';
import { cellsIn } from '@sulear/core/routing';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchPlacesAlong } from '../../data/api/places-along';
import { savedPlacesIn } from '../offline-maps';
import { useSavedRoads } from '../saved-roads';
import { fetchPlaceAt } from './api';
import { savedFirst, savedPlacesFirst, type SavedFirstQuery } from './saved-first';

const MOST_NEARBY = 20;
/** As far as a point is named after a town, or takes a neighbour's country. */
export const NEIGHBOURS_WITHIN_KM = 50;

export type NearbyPlace = Place & { km: number };

function savedPlacesRound({ lat, lon }: Point, withinKm: number): Promise<PlaceGrid> {
  return savedPlacesIn(cellsIn(widenBox([lon, lat, lon, lat], withinKm)));
}

export function placesNearQuery(
  point: Point,
  kinds: readonly PlaceKind[],
  withinKm: number,
): SavedFirstQuery<NearbyPlace[]> {
  const position = toLonLat(point);
  const polyline = encodePolyline([position, position]);
  const nearest = (places: Place[]): NearbyPlace[] =>
    places
      .map(place => ({ ...place, km: straightLineKm(point, place) }))
      .sort((a, b) => a.km - b.km)
      .slice(0, MOST_NEARBY);
  return savedPlacesFirst({
    queryKey: ['placesNear', position, kinds, withinKm],
    fromServer: async signal =>
      nearest(await fetchPlacesAlong({ polyline, withinKm, kinds: [...kinds] }, signal)),
    fromSaved: async () =>
      nearest((await savedPlacesRound(point, withinKm)).around(position, withinKm, kinds)),
  });
}

/** The nearest places of some kinds. The point is sent, so it is never the phone's position. */
export function usePlacesNear(
  point: Point,
  kinds: readonly PlaceKind[],
  withinKm: number,
): UseQueryResult<NearbyPlace[]> {
  return useQuery(placesNearQuery(point, kinds, withinKm));
}

interface PointFacts {
  /** The server's, once it is in. */
  answer?: ReverseAnswer;
  /** What there is to guess from, once the server is late. */
  saved?: PlaceGrid;
  /** By the saved borders, where there are any. */
  savedCountry?: string | null;
}

/** The country and nearest town of a point. */
export function placeAtQuery(point: Point): SavedFirstQuery<PointFacts> {
  return savedFirst<PointFacts>({
    queryKey: ['placeAt', toLonLat(point)],
    fromServer: async signal => ({ answer: await fetchPlaceAt(point, signal) }),
    fromSaved: async () => ({
      saved: await savedPlacesRound(point, NEIGHBOURS_WITHIN_KM),
      savedCountry: await useSavedRoads.getState().roads?.countryAt(point),
    }),
    follow: (shown, next) => ({ ...shown, ...next }),
  });
}
