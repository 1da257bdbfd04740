import { measureLine, toLonLat } from '@sulear/core/geo';
import { followLines, hoursToKeepDays, withWays } from '@sulear/core/imported-trip';
import { buildItinerary, type Itinerary } from '@sulear/core/itinerary';
import type { VehicleType } from '@sulear/core/records';
import type { ImportedStop, ImportedTrip } from '@sulear/core/route-file';
import { useQuery } from '@tanstack/react-query';
import { useMemo, useRef } from 'react';
import { queryClient } from '../../data/server-data';
import { newId } from '../../platform/ids';
import { fetchLegs, routeWholeTrip, type Legs } from '../legs';
import { previewTrip } from '../trips';

/** How long Save waits for the roads. Without them, a line is held by its main bends. */
const PATIENCE_MS = 8000;
/** Longer than this, the stops are a list in no order, whose roads would be megabytes for nothing. */
const MOST_ROUTED_KM = 50_000;

interface Routed {
  stops: ImportedStop[];
  legs: Legs;
}

export interface ImportRoads {
  /** In straight lines until the roads have come. */
  itinerary: Itinerary;
  settings: ImportedTrip['settings'];
  state: 'pending' | 'error' | 'success' | 'unasked';
  /** What to save. */
  settled: () => Promise<Routed>;
}

function recordsOf(
  { stops, closures, settings }: ImportedTrip,
  vehicleType: VehicleType,
): ReturnType<typeof previewTrip> {
  return previewTrip({
    trip: { ...settings, name: '-', vehicleType },
    stops: withWays(stops),
    closures,
  });
}

async function routeImport(
  imported: ImportedTrip,
  vehicleType: VehicleType,
  known: Legs,
  signal: AbortSignal,
): Promise<Routed> {
  const { trip } = recordsOf({ ...imported, stops: [] }, vehicleType);
  const { stops, answers } = await followLines(imported.stops, trip, pairs =>
    fetchLegs(pairs, signal),
  );
  const records = recordsOf({ ...imported, stops }, vehicleType);
  return { stops, legs: await routeWholeTrip(records, new Map([...known, ...answers]), signal) };
}

/** Routes a trip before it is saved, by the same rules as after. */
export function useImportRoads(imported: ImportedTrip, vehicleType: VehicleType): ImportRoads {
  const known = useRef<Legs>(new Map());
  const unrouted = useMemo(
    () => ({ id: newId(), stops: imported.stops, legs: new Map() as Legs }),
    [imported],
  );
  const query = {
    queryKey: ['import-roads', unrouted.id, vehicleType],
    queryFn: async ({ signal }: { signal: AbortSignal }): Promise<Routed> => {
      const routed = await routeImport(imported, vehicleType, known.current, signal);
      known.current = routed.legs;
      return routed;
    },
    structuralSharing: false,
    staleTime: Infinity,
    gcTime: 0,
  };
  const enabled = measureLine(imported.stops.map(toLonLat)).lengthKm <= MOST_ROUTED_KM;
  const { data: routed = unrouted, status } = useQuery({ ...query, enabled });
  const state = enabled ? status : 'unasked';

  const { itinerary, settings } = useMemo(() => {
    const { trip, stops, closures } = recordsOf({ ...imported, stops: routed.stops }, vehicleType);
    const usual = buildItinerary(trip, stops, routed.legs, [], closures);
    if (!imported.hasOwnDays) {
      return { itinerary: usual, settings: imported.settings };
    }
    const own = { dailyDrivingHours: hoursToKeepDays(usual, trip.dailyDrivingHours) };
    return {
      itinerary: buildItinerary({ ...trip, ...own }, stops, routed.legs, [], closures),
      settings: { ...imported.settings, ...own },
    };
  }, [imported, routed, vehicleType]);

  function settled(): Promise<Routed> {
    if (state !== 'pending' || !imported.stops.some(stop => stop.line)) {
      return Promise.resolve(routed);
    }
    return Promise.race([
      queryClient.fetchQuery(query).catch(() => routed),
      new Promise<Routed>(resolve => setTimeout(() => resolve(routed), PATIENCE_MS)),
    ]);
  }

  return { itinerary, settings, state, settled };
}
