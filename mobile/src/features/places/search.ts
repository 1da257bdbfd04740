import { MAX_SEARCH_QUERY, type Place, type ReverseAnswer } from '@sulear/core/contract';
import { readCoordinates, type CoordinatesProblem } from '@sulear/core/geo';
import type { Point } from '@sulear/core/records';
import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useNetwork } from '../../data/network';
import { FROM_THE_MAP } from '../../data/server-map';
import { searchSavedPlaces } from '../offline-maps';
import { fetchPlaceAt, fetchPlaces } from './api';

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
  | { status: 'coordinates'; point: Point }
  | { status: 'badCoordinates'; problem: CoordinatesProblem }
  | { status: 'failed'; error: Error; retry: () => void }
  /** `stale` places answer what was typed a moment ago. */
  | { status: 'found'; places: Place[]; stale: boolean };

/** The server answers if it can, and else the places saved with the maps do. */
export function fromServerOrSaved(
  fromServer: () => Promise<Place[]>,
  fromSaved: () => Promise<Place[]>,
  signal: AbortSignal,
): Promise<Place[]> {
  const savedOr = async (otherwise: () => Promise<Place[]>): Promise<Place[]> => {
    const saved = await fromSaved();
    return saved.length > 0 ? saved : otherwise();
  };
  return useNetwork.getState().online
    ? fromServer().catch(error => (signal.aborted ? [] : savedOr(() => Promise.reject(error))))
    : savedOr(fromServer);
}

function findPlaces(q: string, near: Point | undefined, signal: AbortSignal): Promise<Place[]> {
  return fromServerOrSaved(
    () => fetchPlaces({ q, ...near }, signal),
    () => searchSavedPlaces(q, near),
    signal,
  );
}

function useAfterPause(text: string): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), text ? TYPING_PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}

/** Searches as the traveller types. Of namesakes, the one nearest to `near` comes first. */
export function usePlaceSearch(text: string, near?: Point): PlaceSearch {
  const reading = readCoordinates(text);
  const name = reading ? '' : Array.from(text.trim()).slice(0, MAX_SEARCH_QUERY).join('');
  const asked = useAfterPause(name);
  const from = near && { lat: near.lat, lon: near.lon };
  const { data, error, isPlaceholderData, refetch } = useQuery({
    queryKey: ['places', asked, from],
    meta: FROM_THE_MAP,
    queryFn: ({ signal }) => (asked ? findPlaces(asked, from, signal) : []),
    placeholderData: keepPreviousData,
  });

  if (reading) {
    return 'point' in reading
      ? { status: 'coordinates', ...reading }
      : { status: 'badCoordinates', ...reading };
  }
  if (!name) {
    return { status: 'blank' };
  }
  if (error) {
    return { status: 'failed', error, retry: () => void refetch() };
  }
  const stale = asked !== name || isPlaceholderData;
  return !data || (stale && data.length === 0)
    ? { status: 'searching' }
    : { status: 'found', places: data, stale };
}

/** The country and nearest town of a point. */
export function usePlaceAt(point: Point | null): UseQueryResult<ReverseAnswer> {
  return useQuery({
    queryKey: ['placeAt', point?.lat, point?.lon],
    meta: FROM_THE_MAP,
    queryFn: point ? ({ signal }) => fetchPlaceAt(point, signal) : skipToken,
    staleTime: Infinity,
  });
}
