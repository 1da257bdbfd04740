import {
  boxesOf,
  BYTES_PER_MB,
  canDownload,
  isUnderWay,
  queuedRegion,
  restOfUpdate,
  savedBoxesOf,
  shortageOf,
  type MapRegion,
  type Shortage,
} from '@sulear/core/offline-maps';
import pLimit from 'p-limit';
import { confirm } from '../../components/ui/feedback';
import { useNetwork } from '../../data/network';
import { useServerMap } from '../../data/server-map';
import { i18n } from '../../i18n';
import { useFormat } from '../../i18n/format';
import { freeSpace } from '../../platform/free-space';
import { newId } from '../../platform/ids';
import { requirePlan } from '../subscription';
import type { TripView } from '../trips';
import { storeRegions } from './job';
import { bytesToFetch, measure, securedBoxes } from './map-sizes';
import { setUpdate, useMapRegions } from './store';
import { currentMaps } from './trip-maps';

/** The regions that a download would queue, and all the others on the phone. */
interface Order {
  queued: MapRegion[];
  rest: MapRegion[];
}

// Two downloads asked for at once must not each be given the same free space.
const inTurn = pLimit(1);

function orderFor(trip: TripView, stretch?: number): Order {
  const { stretches, regions, others } = currentMaps(trip);
  const queued = stretches
    .filter(map => canDownload(map) && map.index === (stretch ?? map.index))
    .map(map => queuedRegion(trip.content.trip.id, map, newId));
  const untouched = regions.filter(region => !queued.some(({ id }) => id === region.id));
  return { queued, rest: [...others, ...untouched] };
}

async function findShortage({ queued, rest }: Order): Promise<Shortage | null> {
  const all = [...rest, ...queued];
  const saved = savedBoxesOf(all);
  const [total, coming, freeBytes] = await Promise.all([
    measure({ boxes: boxesOf(all) }),
    measure({ boxes: boxesOf(all.filter(isUnderWay)), saved }),
    freeSpace(),
  ]);
  return shortageOf({
    totalBytes: bytesToFetch(total, []),
    fetchBytes: bytesToFetch(coming, saved),
    freeBytes,
  });
}

async function bytesOf({ queued }: Order): Promise<number> {
  const saved = securedBoxes(useMapRegions.getState().regions);
  return bytesToFetch(await measure({ boxes: boxesOf(queued), saved }), saved);
}

function askAboutMobileData(bytes: number): Promise<boolean> {
  return confirm({
    title: i18n.t('offlineMaps.mobileData.title', {
      size: useFormat.getState().bytes(bytes),
    }),
    message: i18n.t('offlineMaps.mobileData.message'),
    confirmLabel: i18n.t('offlineMaps.mobileData.confirm'),
  });
}

async function placeOrder(trip: TripView, stretch?: number): Promise<Shortage | null> {
  const order = orderFor(trip, stretch);
  const [shortage, sizes] = await Promise.all([
    findShortage(order),
    Promise.all(
      order.queued.map(
        async region => [region.stretch, await measure({ boxes: region.boxes })] as const,
      ),
    ),
  ]);
  const mobileDataAllowed = useNetwork.getState().mobileData;
  if (
    shortage ||
    order.queued.length === 0 ||
    (mobileDataAllowed && !(await askAboutMobileData(await bytesOf(order))))
  ) {
    return shortage;
  }
  // Made again, because other downloads have moved on meanwhile.
  const { queued, rest } = orderFor(trip, stretch);
  const sized = queued.map(region => {
    const size = new Map(sizes).get(region.stretch);
    return {
      ...region,
      mobileDataAllowed,
      ...(size && { sizeMB: bytesToFetch(size, []) / BYTES_PER_MB }),
    };
  });
  await storeRegions([...rest, ...sized]);
  return null;
}

/**
 * Downloads, resumes or retries one stretch, or all that are not saved. It gives the shortage of
 * space that kept it from starting, if there was one.
 */
export async function downloadMaps(trip: TripView, stretch?: number): Promise<Shortage | null> {
  // What was begun on a plan can be finished after it lapses.
  const addsMaps = currentMaps(trip).stretches.some(
    ({ index, missing }) => index === (stretch ?? index) && missing.length > 0,
  );
  return !addsMaps || (await requirePlan('maps')) ? inTurn(placeOrder, trip, stretch) : null;
}

/** Starts, resumes or retries the update of all the saved maps. It adds no box, so it needs no plan. */
export async function updateMaps(): Promise<Shortage | null> {
  const { regions } = useMapRegions.getState();
  const [total, rest, freeBytes] = await Promise.all([
    measure({ boxes: boxesOf(regions).map(box => ({ ...box, saved: false })) }),
    measure(restOfUpdate(regions, useServerMap.getState())),
    freeSpace(),
  ]);
  const fetchBytes = rest.bytes + rest.cellBytes;
  const shortage = shortageOf({ totalBytes: bytesToFetch(total, []), fetchBytes, freeBytes });
  const mobileDataAllowed = useNetwork.getState().mobileData;
  if (!shortage && (!mobileDataAllowed || (await askAboutMobileData(fetchBytes)))) {
    await setUpdate({ state: 'queued', reason: null, mobileDataAllowed });
    await storeRegions(useMapRegions.getState().regions);
  }
  return shortage;
}

export function pauseUpdate(): Promise<void> {
  const { update } = useMapRegions.getState();
  return setUpdate(update && { ...update, state: 'paused' });
}

/** Pauses one stretch, or the whole trip. */
export function pauseMaps(trip: TripView, stretch?: number): Promise<void> {
  const { regions, others } = currentMaps(trip);
  const paused = regions.map((region): MapRegion =>
    isUnderWay(region) && region.stretch === (stretch ?? region.stretch)
      ? { ...region, state: 'paused' }
      : region,
  );
  return storeRegions([...others, ...paused]);
}

/** Deletes a region that `useTripMaps` gave. */
export function deleteRegion(trip: TripView, { stretch, countryCode }: MapRegion): Promise<void> {
  const { regions, others } = currentMaps(trip);
  const kept = regions.filter(
    region => region.stretch !== stretch || region.countryCode !== countryCode,
  );
  return storeRegions([...others, ...kept]);
}

export function deleteTripMaps(tripId: string): Promise<void> {
  return storeRegions(useMapRegions.getState().regions.filter(region => region.tripId !== tripId));
}
