import { randomUUID } from 'node:crypto';
import { buildItinerary } from '@sulear/core/itinerary';
import { expect } from 'vitest';
import { useLibrary } from '../data/library';
import { closeWorkspace, workspace } from '../data/workspace';
import { resumeSession, setUserStores, signIn } from '../features/account/session';
import { useLegs } from '../features/legs/store';
import { downloadMaps } from '../features/offline-maps/actions';
import { useMapRegions } from '../features/offline-maps/store';
import { currentMaps } from '../features/offline-maps/trip-maps';
import { useSubscription } from '../features/subscription/store';
import { createTrip } from '../features/trips/actions';
import { USER_STORES } from '../startup';
import { restartMaplibre } from './maplibre';

setUserStores(USER_STORES);

export const TOWNS = {
  mendoza: { name: 'Mendoza', lat: -32.8895, lon: -68.8458, countryCode: 'AR' },
  uspallata: { name: 'Uspallata', lat: -32.5935, lon: -69.3475, countryCode: 'AR' },
  santiago: { name: 'Santiago', lat: -33.4569, lon: -70.6483, countryCode: 'CL' },
  valparaiso: { name: 'Valparaíso', lat: -33.036, lon: -71.6296, countryCode: 'CL' },
};

export function setPaid(active: boolean) {
  const entitlement = { active, plan: active ? 'monthly' : null, inTrial: false, expiresAt: null };
  useSubscription.setState(({ grants }) => ({
    billing: { getEntitlement: async () => entitlement },
    grants: { ...grants, billing: entitlement },
  }));
}

export async function signInAfresh(api) {
  const email = `${randomUUID()}@example.com`;
  setPaid(true);
  await signIn(email, await api.requestCode(email), new AbortController().signal);
  setPaid(true);
  return { email, userId: workspace().userId };
}

/** Closing writes nothing that was not already written, so it leaves what a force-quit would. */
export async function forceQuit(meanwhile = () => {}) {
  await closeWorkspace();
  restartMaplibre();
  meanwhile();
  await resumeSession();
}

export function viewOf(id: string) {
  const content = useLibrary.getState()[id];
  return {
    content,
    itinerary: buildItinerary(
      content.trip,
      content.stops,
      useLegs.getState(),
      content.lodgings,
      content.closures,
    ),
  };
}

/** A trip on the signed-in phone, with a record of every state that each country's region takes. */
export async function planTrip(...stops) {
  const { id } = await createTrip({ trip: { name: 'Andes', vehicleType: 'car' }, stops });
  const states: Record<string, string[]> = {};
  useMapRegions.subscribe(({ regions }) => {
    for (const { countryCode, state, reason } of regions.filter(
      ({ tripId, stretch }) => tripId === id && stretch !== null,
    )) {
      const seen = (states[countryCode] ??= []);
      const now = reason ? `${state}: ${reason}` : state;
      if (seen.at(-1) !== now) {
        seen.push(now);
      }
    }
  });

  const trip = {
    id,
    states,
    get view() {
      return viewOf(id);
    },
    get maps() {
      return currentMaps(this.view);
    },
    statuses: () => trip.maps.stretches.map(({ status }) => status),
    reach: (...statuses) => expect.poll(trip.statuses, { timeout: 60_000 }).toEqual(statuses),
    routed: () =>
      expect
        .poll(() =>
          trip.view.itinerary.legs.some(leg => ['offline', 'savedRoads'].includes(leg.approximate)),
        )
        .toBe(false),
    download: (stretch?: number) => downloadMaps(trip.view, stretch),
    async saveAll() {
      await trip.download();
      await trip.reach(...trip.statuses().fill('ready'));
    },
  };
  await trip.routed();
  return trip;
}
