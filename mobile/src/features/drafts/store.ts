import {
  draftSchema,
  type DraftQuota,
  type DraftRequest,
  type DraftStop,
} from '@sulear/core/contract';
import { buildItinerary, wantedPairs, type Itinerary } from '@sulear/core/itinerary';
import { VEHICLE_TYPES, type Trip } from '@sulear/core/records';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { NIL } from 'uuid';
import { z } from 'zod';
import { create } from 'zustand';
import { queryClient } from '../../data/server-data';
import { FROM_THE_MAP } from '../../data/server-map';
import { workspace, type Attach } from '../../data/workspace';
import { newId } from '../../platform/ids';
import { preference, type Preference } from '../../platform/preferences';
import { routeWholeTrip, type Legs } from '../legs';
import { activeEntitlement, useSubscription } from '../subscription';
import { createTrip, previewTrip, type NewTrip } from '../trips';
import { fetchDraft, fetchDraftQuota } from './api';

const aiDraftSchema = z.object({
  id: z.string(),
  prompt: z.string(),
  vehicle: z.enum(VEHICLE_TYPES),
  response: draftSchema,
  /** The response's stops, as the traveller has edited them. */
  stops: draftSchema.shape.stops,
  createdAt: z.number(),
});
export type AiDraft = z.infer<typeof aiDraftSchema>;

/** The last draft, with the traveller's edits. Drafts are scarce, so it outlives a force-quit. */
export const useDraft = create<{ kept: AiDraft | null }>(() => ({ kept: null }));

function savedDraft(userId: string): Preference<AiDraft> {
  return preference(`draft.${userId}`, aiDraftSchema);
}

export const attachDraft: Attach = async ({ userId }) => {
  useDraft.setState({ kept: await savedDraft(userId).read() });
  return () => useDraft.setState({ kept: null });
};

function keep(kept: AiDraft): Promise<void> {
  useDraft.setState({ kept });
  return savedDraft(workspace().userId).save(kept);
}

export function useDraftQuota(): UseQueryResult<DraftQuota> {
  const subscribed = useSubscription(state => activeEntitlement(state) !== undefined);
  return useQuery({ queryKey: ['draft-quota', subscribed], queryFn: fetchDraftQuota });
}

export async function requestDraft(wish: DraftRequest, signal?: AbortSignal): Promise<void> {
  const asker = workspace();
  // It changes only once a draft arrives, so asking again for one lost on the way is free.
  const id = useDraft.getState().kept?.id ?? NIL;
  const { draft } = await fetchDraft({ ...wish, id }, signal).finally(
    () => void queryClient.invalidateQueries({ queryKey: ['draft-quota'] }),
  );
  if (workspace() === asker) {
    await keep({
      id: newId(),
      prompt: wish.prompt,
      vehicle: wish.vehicle,
      response: draft,
      stops: draft.stops,
      createdAt: Date.now(),
    });
  }
}

export async function editDraftStops(change: (stops: DraftStop[]) => DraftStop[]): Promise<void> {
  const { kept } = useDraft.getState();
  if (kept) {
    await keep({ ...kept, stops: change(kept.stops) });
  }
}

/** Gives a way to undo it, which leaves alone a draft that has changed since. */
export async function removeDraftStop(stop: DraftStop): Promise<() => Promise<void>> {
  const before = useDraft.getState().kept;
  await editDraftStops(stops => stops.filter(other => other !== stop));
  const after = useDraft.getState().kept;
  return async () => {
    if (before && useDraft.getState().kept === after) {
      await keep(before);
    }
  };
}

function tripOf({
  vehicle,
  stops,
  response: { name, dailyDrivingHours, avoid },
}: AiDraft): NewTrip {
  return { trip: { name, vehicleType: vehicle, dailyDrivingHours, avoid, source: 'ai' }, stops };
}

const NO_LEGS: Legs = new Map();

/** The draft's days and legs, by the same rules as a saved trip's. */
export function useDraftItinerary(draft: AiDraft): Itinerary {
  const { trip, stops } = useMemo(() => previewTrip(tripOf(draft)), [draft]);
  const { data: legs = NO_LEGS } = useQuery({
    queryKey: ['draft-legs', wantedPairs(trip, stops).map(pair => pair.key)],
    meta: FROM_THE_MAP,
    queryFn: ({ signal }) => routeWholeTrip({ trip, stops }, NO_LEGS, signal),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
  return useMemo(() => buildItinerary(trip, stops, legs, []), [trip, stops, legs]);
}

export function createTripFromDraft(draft: AiDraft): Promise<Trip | null> {
  return createTrip(tripOf(draft));
}
