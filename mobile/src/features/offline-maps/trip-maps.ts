import type { Itinerary } from '@sulear/core/itinerary';
import {
  isAllSaved,
  isUnderWay,
  needsUpdate,
  tripMaps,
  type MapRegion,
  type TripMaps,
} from '@sulear/core/offline-maps';
import { useDeferredValue, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useNetwork } from '../../data/network';
import { useServerMap } from '../../data/server-map';
import { newId } from '../../platform/ids';
import type { TripView } from '../trips';
import { useMapRegions } from './store';

/** `uncovered` was ready until the route changed. `old` covers the route, and has an update. */
export type MapsStatus = 'none' | 'partial' | 'uncovered' | 'downloading' | 'old' | 'ready';

export function useNeedsUpdate(regions: readonly MapRegion[]): boolean {
  return useServerMap(server => needsUpdate(regions, server));
}

export function useTripRegions(tripId: string): MapRegion[] {
  return useMapRegions(
    useShallow(({ regions }) => regions.filter(region => region.tripId === tripId)),
  );
}

export function useStreetDetail(tripId: string): boolean {
  return useMapRegions(state => state.detailedTripIds.includes(tripId));
}

export function useTripMaps({ content: { trip }, itinerary }: TripView): TripMaps {
  const regions = useTripRegions(trip.id);
  const streetDetail = useStreetDetail(trip.id);
  return useMemo(
    () => tripMaps(itinerary, regions, { streetDetail, newId }),
    [itinerary, regions, streetDetail],
  );
}

/** For an action: the trip's maps at this moment, and the regions of the other trips. */
export function currentMaps({
  content: { trip },
  itinerary,
}: TripView): TripMaps & { others: MapRegion[] } {
  const { regions, detailedTripIds } = useMapRegions.getState();
  const own = regions.filter(region => region.tripId === trip.id);
  return {
    ...tripMaps(itinerary, own, { streetDetail: detailedTripIds.includes(trip.id), newId }),
    others: regions.filter(region => region.tripId !== trip.id),
  };
}

/** One word for a trip's maps. It looks at the route only when every region is ready. */
export function mapsStatus(
  route: Itinerary,
  regions: MapRegion[],
  { isOld, online }: { isOld: boolean; online: boolean },
): MapsStatus {
  if (regions.length === 0) {
    return 'none';
  }
  // With no signal a download only waits, perhaps for days.
  if (online && regions.some(isUnderWay)) {
    return 'downloading';
  }
  if (regions.some(({ state }) => state !== 'ready')) {
    return 'partial';
  }
  const maps = tripMaps(route, regions, { streetDetail: false, newId });
  if (isAllSaved(route, maps)) {
    return isOld ? 'old' : 'ready';
  }
  return maps.stretches.some(({ status }) => status === 'outdated') ? 'uncovered' : 'partial';
}

export function useMapsStatus({ content: { trip }, itinerary }: TripView): MapsStatus {
  const regions = useTripRegions(trip.id);
  const isOld = useNeedsUpdate(regions);
  const online = useNetwork(network => network.online);
  const route = useDeferredValue(itinerary);
  return useMemo(
    () => mapsStatus(route, regions, { isOld, online }),
    [route, regions, isOld, online],
  );
}
