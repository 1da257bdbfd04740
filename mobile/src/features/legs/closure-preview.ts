import {
  lastReachedId,
  previewClosure,
  wantedPairs,
  type ClosurePreview,
} from '@sulear/core/itinerary';
import type { Closure, Point } from '@sulear/core/records';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { TripContent } from '../../data/library';
import { keepLegs } from './job';
import { routeWholeTrip } from './missing-legs';
import { useLegs } from './store';

export interface ClosurePreviewState {
  /** Undefined until every leg that it bears on is known. */
  preview: ClosurePreview | undefined;
  error: Error | null;
  retry: () => void;
}

/** What closing a spot would do to a trip. Its legs are kept, so closing it then asks for nothing. */
export function useClosurePreview(content: TripContent, spot: Point | null): ClosurePreviewState {
  const legs = useLegs();
  const { lat, lon } = spot ?? {};
  const trial = useMemo(() => {
    if (lat === undefined || lon === undefined) {
      return null;
    }
    const { trip, stops } = content;
    const closure: Closure = {
      id: '',
      updatedAt: Infinity,
      tripId: trip.id,
      type: 'other',
      name: null,
      afterStopId: lastReachedId(stops),
      lat,
      lon,
    };
    const closures = [...content.closures, closure];
    const missing = wantedPairs(trip, stops, legs, closures)
      .map(pair => pair.key)
      .filter(key => !legs.has(key));
    const preview = missing.length === 0 ? previewClosure(content, legs, closure) : undefined;
    return { closures, missing, preview };
  }, [content, legs, lat, lon]);

  const { error, refetch } = useQuery({
    queryKey: ['closure-legs', trial?.missing],
    queryFn: async ({ signal }) => {
      const routed = await routeWholeTrip({ ...content, closures: trial!.closures }, legs, signal);
      await keepLegs([...routed].filter(([key]) => !legs.has(key)));
      return null;
    },
    enabled: trial !== null && !trial.preview,
    gcTime: 0,
  });
  return { preview: trial?.preview, error, retry: () => void refetch() };
}
