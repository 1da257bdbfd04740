import type { MatchRequest, NameMatch } from '@sulear/core/contract';
import { MAX_ROUTE_FILE_BYTES } from '@sulear/core/route-file';
import { Pacer } from '@sulear/core/steps';
import {
  matchNames,
  matchRequestOf,
  readWrittenTrip,
  visitsOf,
  type Visit,
  type WrittenReading,
  type WrittenTrip,
} from '@sulear/core/written-trip';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';
import type { PickedFile } from '../../platform/pick-file';
import { useToday } from '../../platform/today';
import { savedPlaces } from '../offline-maps';
import { savedFirst, type SavedFirstQuery } from '../places';
import { fetchMatches } from './api';

export interface Matched {
  visits: Visit[];
  /** Only the places saved on the phone were searched. */
  isPartial: boolean;
}

const pacer = new Pacer();

export async function readWriting(source: string | PickedFile): Promise<WrittenReading> {
  const isText = typeof source === 'string';
  const content = isText ? source : await source.read(MAX_ROUTE_FILE_BYTES);
  if (content === null) {
    return { refusal: 'tooLarge' };
  }
  const reading = await pacer.run(readWrittenTrip(content, useToday.getState()));
  return isText || 'refusal' in reading || reading.title
    ? reading
    : { ...reading, title: source.name.replace(/\.\w+$/, '') };
}

export function useWriting(source: string | PickedFile): UseQueryResult<WrittenReading> {
  return useQuery({
    queryKey: ['writing', useId()],
    queryFn: () => readWriting(source),
    staleTime: Infinity,
    gcTime: 0,
  });
}

async function savedMatches(request: MatchRequest): Promise<NameMatch[][]> {
  const { gazetteers } = await savedPlaces();
  return pacer.run(matchNames(gazetteers, request));
}

export function matchQuery(written: WrittenTrip, id: string): SavedFirstQuery<Matched> {
  async function match(signal?: AbortSignal): Promise<Matched> {
    const request = matchRequestOf(written);
    const hasNames = request.stops.some(stop => 'q' in stop);
    const matches = hasNames
      ? await (signal ? fetchMatches(request, signal) : savedMatches(request))
      : [];
    return { visits: await pacer.run(visitsOf(written, matches)), isPartial: hasNames && !signal };
  }
  return savedFirst({
    queryKey: ['matches', id],
    fromServer: match,
    fromSaved: match,
    follow: (shown, next) => (next.isPartial ? shown : next),
  });
}

/** Saved places answer until the server does, which is asked again when the signal returns. */
export function useMatches(written: WrittenTrip): UseQueryResult<Matched> {
  return useQuery({
    ...matchQuery(written, useId()),
    staleTime: ({ state }) => (state.data?.isPartial ? 0 : Infinity),
    structuralSharing: false,
  });
}
