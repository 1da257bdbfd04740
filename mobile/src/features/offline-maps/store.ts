import type { MapRegion } from '@sulear/core/offline-maps';
import { z } from 'zod';
import { create } from 'zustand';
import { workspace } from '../../data/workspace';
import { preference, type Preference } from '../../platform/preferences';

interface MapRegionsState {
  /** Of every trip, as stored. `useTripMaps` matches them to a route. */
  regions: readonly MapRegion[];
  /** The trips that have "Street detail all the way" on. */
  detailedTripIds: string[];
  /** The furthest that each region has got since it was last queued, in whole percent. */
  percents: Record<string, number>;
}

export const useMapRegions = create<MapRegionsState>(() => ({
  regions: [],
  detailedTripIds: [],
  percents: {},
}));

export function detailedTrips(userId: string): Preference<string[]> {
  return preference(`streetDetail.${userId}`, z.array(z.string()));
}

export async function setStreetDetail(tripId: string, wanted: boolean): Promise<void> {
  const others = useMapRegions.getState().detailedTripIds.filter(id => id !== tripId);
  const detailedTripIds = wanted ? [...others, tripId] : others;
  useMapRegions.setState({ detailedTripIds });
  await detailedTrips(workspace().userId).save(detailedTripIds);
}

export function percentSaved({ percents }: MapRegionsState, { id, progress }: MapRegion): number {
  return Math.max(percents[id] ?? 0, Math.floor(progress * 100));
}
