import type { MapRegion } from '@sulear/core/offline-maps';
import { z } from 'zod';
import { create } from 'zustand';
import { workspace } from '../../data/workspace';
import { preference, type Preference } from '../../platform/preferences';

/** The update of all the saved maps, from when it is asked for until it is whole. */
export type MapUpdate = Pick<MapRegion, 'state' | 'reason' | 'mobileDataAllowed'>;

/** Stands for the update among the regions' ids. */
export const UPDATE_ID = 'update';

interface MapRegionsState {
  /** Of every trip, as stored. `useTripMaps` matches them to a route. */
  regions: readonly MapRegion[];
  update: MapUpdate | null;
  /** The trips that have "Street detail all the way" on. */
  detailedTripIds: string[];
  /** The furthest that each region has got since it was last queued, in whole percent. */
  percents: Record<string, number>;
}

export const useMapRegions = create<MapRegionsState>(() => ({
  regions: [],
  update: null,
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

export function storedUpdate(userId: string): Preference<MapUpdate | null> {
  return preference(`mapUpdate.${userId}`, z.custom<MapUpdate | null>());
}

export function setUpdate(update: MapUpdate | null): Promise<void> {
  const { percents } = useMapRegions.getState();
  useMapRegions.setState({ update, percents: update ? percents : { ...percents, [UPDATE_ID]: 0 } });
  return storedUpdate(workspace().userId).save(update);
}

/** Finer than a region's own `progress`, which moves box by box. */
export function showProgress(id: string, progress: number): void {
  const { percents } = useMapRegions.getState();
  const percent = Math.floor(progress * 100);
  if (percent > (percents[id] ?? 0)) {
    useMapRegions.setState({ percents: { ...percents, [id]: percent } });
  }
}

export function percentSaved({ percents }: MapRegionsState, { id, progress }: MapRegion): number {
  return Math.max(percents[id] ?? 0, Math.floor(progress * 100));
}
