import {
  MAX_SEARCH_QUERY,
  MAX_SEARCH_STOPS,
  PLACE_KINDS,
  type FoundPlace,
  type Place,
} from '@sulear/core/contract';
import {
  readCoordinates,
  type CoordinatesProblem,
  type CoordinatesReading,
} from '@sulear/core/geo';
import type { Point } from '@sulear/core/records';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { searchSavedPlaces } from '../offline-maps';
import { fetchPlaces } from './api';
import { savedPlacesFirst, type SavedFirstQuery } from './saved-first';

const TYPING_PAUSE_MS = 180;

export interface PickedPlace extends Point {
  /** Empty when no town is near, or none could be asked for. */
  name: string;
  countryCode: string | null;
  /** With no signal, the traveller left the country on offer as it was. */
  isCountryGuessed?: boolean;
  /** Set for a place that search found. */
  kind?: Place['kind'];
}

export type PlaceSearch =
  | { status: 'blank' | 'searching' }
  /** Nothing saved fits, and the server is late. */
  | { status: 'slow' }
  | { status: 'coordinates'; point: Point }
  | { status: 'badCoordinates'; problem: CoordinatesProblem }
  | { status: 'failed'; error: Error; retry: () => void }
  | {
      status: 'found';
      places: FoundPlace[];
      /** They answer what was typed a moment ago, so none can be chosen. */
      stale: boolean;
      /** Until it has answered, they are saved places alone. */
      server: 'answered' | 'awaited' | 'unreached';
    };

/** What results lean towards, and are measured from. */
export type SearchOrigin = Point & { name?: string };

const barePoint = ({ lat, lon }: Point): Point => ({ lat, lon });

/** As many as a search takes, spread evenly from the first to the last. */
function fewOf(stops: readonly Point[]): Point[] {
  const step = Math.max(1, (stops.length - 1) / (MAX_SEARCH_STOPS - 1));
  return stops.slice(0, MAX_SEARCH_STOPS).map((_, at) => barePoint(stops[Math.round(at * step)]!));
}

export function searchQuery(
  q: string,
  near?: Point,
  stops: readonly Point[] = [],
): SavedFirstQuery<FoundPlace[]> {
  const from = near && barePoint(near);
  const among = stops.length > 0 ? fewOf(stops) : undefined;
  return savedPlacesFirst({
    queryKey: ['places', q, from, among],
    fromServer: signal => fetchPlaces({ q, ...from, among, kinds: [...PLACE_KINDS] }, signal),
    fromSaved: () => searchSavedPlaces(q, from, among),
  });
}

function useAfterPause(text: string): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), text ? TYPING_PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}

/** Directions stand for where they lead. */
function readTyped(text: string): Exclude<CoordinatesReading, { spots: unknown }> {
  const reading = readCoordinates(text) ?? { name: text };
  if (!('spots' in reading)) {
    return reading;
  }
  const { name, point } = reading.spots.at(-1)!;
  return point ? { point } : { name };
}

/** Searches as the traveller types. `near` and the stops that the place may go among settle namesakes. */
export function usePlaceSearch(text: string, near?: Point, among?: readonly Point[]): PlaceSearch {
  const reading = readTyped(text);
  const name =
    'name' in reading ? Array.from(reading.name.trim()).slice(0, MAX_SEARCH_QUERY).join('') : '';
  const asked = useAfterPause(name);
  const query = searchQuery(asked, near, among);
  const { data, error, isFetching, isPlaceholderData, refetch } = useQuery({
    ...query,
    // A blank text has an answer too, or the last search's rows would come back with the next.
    queryFn: asked ? query.queryFn : () => [],
    placeholderData: keepPreviousData,
  });

  if (!('name' in reading)) {
    return 'point' in reading
      ? { status: 'coordinates', ...reading }
      : { status: 'badCoordinates', ...reading };
  }
  if (!name) {
    return { status: 'blank' };
  }
  const stale = asked !== name || isPlaceholderData;
  const places = data ?? [];
  if (places.length === 0 && (stale || isFetching)) {
    return { status: data && !stale ? 'slow' : 'searching' };
  }
  if (places.length === 0 && error) {
    return { status: 'failed', error, retry: () => void refetch() };
  }
  const unanswered = isFetching ? 'awaited' : error && 'unreached';
  return { status: 'found', places, stale, server: (!stale && unanswered) || 'answered' };
}
