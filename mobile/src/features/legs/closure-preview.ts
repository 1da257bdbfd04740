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
import { awaitsServer, routeWholeTrip } from './missing-legs';
import { routeOnPhone } from './phone-routing';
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
    const awaited = wantedPairs(trip, stops, legs, closures)
      .map(pair => pair.key)
      .filter(key => awaitsServer(legs, key));
    const soFar = previewClosure(content, legs, closure);
    const preview = soFar.isKnown ? soFar : undefined;
    return { routed: { ...content, closures }, awaited, preview };
  }, [content, legs, lat, lon]);

  const { error, refetch } = useQuery({
    queryKey: ['closure-legs', trial?.awaited],
    queryFn: async ({ signal }) => {
      const routed = await routeWholeTrip(trial!.routed, legs, signal);
      await keepLegs([...routed].filter(([key]) => awaitsServer(legs, key)));
      return null;
    },
    enabled: Boolean(trial?.awaited.length),
    gcTime: 0,
  });
  const onPhone = useQuery({
    queryKey: ['closure-legs-on-phone', trial?.awaited],
    queryFn: ({ signal }) => routeOnPhone(() => [trial!.routed], signal).then(() => null),
    enabled: trial !== null && !trial.preview,
    gcTime: 0,
  });
  return {
    preview: trial?.preview,
    error: onPhone.isFetching ? null : error,
    retry: () => void refetch(),
  };
}
