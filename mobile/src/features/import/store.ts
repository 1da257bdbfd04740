import { MAX_ROUTE_FILE_BYTES, readRouteFile, type RouteReading } from '@sulear/core/route-file';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { create } from 'zustand';
import { newId } from '../../platform/ids';
import { pickFile, type PickedFile } from '../../platform/pick-file';

type RouteFile = PickedFile & { id: string };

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
): [reading: UseQueryResult<RouteReading>, progress: number] {
  const [progress, onProgress] = useState(0);
  const reading = useQuery({
    queryKey: ['route-file', file.id],
    queryFn: async ({ signal }): Promise<RouteReading> => {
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
