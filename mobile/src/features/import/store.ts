import { pieceLine, type Itinerary } from '@sulear/core/itinerary';
import {
  gpxFileName,
  MAX_ROUTE_FILE_BYTES,
  readRouteFile,
  writeGpx,
} from '@sulear/core/route-file';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { create } from 'zustand';
import type { TripContent } from '../../data/library';
import { newId } from '../../platform/ids';
import { pickFile, type PickedFile } from '../../platform/pick-file';
import { shareFile } from '../../platform/share-file';

export type RouteFile = PickedFile & { id: string };
type Reading = Awaited<ReturnType<typeof readRouteFile>>;

export const usePickedRouteFile = create<{ file: RouteFile | null }>(() => ({ file: null }));

/** Tells whether the traveller picked one. */
export async function pickRouteFile(): Promise<boolean> {
  const file = await pickFile();
  if (file) {
    usePickedRouteFile.setState({ file: { ...file, id: newId() } });
  }
  return file !== null;
}

/** Reads the file, and stops reading when its screen is left. */
export function useRouteReading(
  file: RouteFile,
): [reading: UseQueryResult<Reading>, progress: number] {
  const [progress, onProgress] = useState(0);
  const reading = useQuery({
    queryKey: ['route-file', file.id],
    queryFn: async ({ signal }): Promise<Reading> => {
      const bytes = await file.read(MAX_ROUTE_FILE_BYTES);
      return bytes
        ? readRouteFile(bytes, { fileName: file.name, onProgress, signal })
        : { outcome: 'refused', cause: 'tooLarge' };
    },
    staleTime: Infinity,
    gcTime: 0,
  });
  return [reading, progress];
}

export function exportTrip(
  { trip, stops, lodgings }: TripContent,
  { legs }: Itinerary,
): Promise<void> {
  const roads = legs.filter(leg => leg.onRoad).map(leg => leg.pieces.flatMap(pieceLine));
  return shareFile({
    name: gpxFileName(trip.name),
    mimeType: 'application/gpx+xml',
    text: writeGpx({ name: trip.name, stops, roads, lodgings }),
  });
}
