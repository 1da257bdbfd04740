import { mapSizeSchema, type MapSize } from '@sulear/core/contract';
import { onceEach } from '@sulear/core/geo';
import {
  boxesOf,
  BYTES_PER_MB,
  cellsOf,
  cellsToFetch,
  comesWithCells,
  isUnderWay,
  needsUpdate,
  restOfUpdate,
  savedBoxesOf,
  unsavedOf,
  type AnyBox,
  type MapRegion,
  type ServerBuilds,
  type StretchMap,
} from '@sulear/core/offline-maps';
import type { CellId } from '@sulear/core/routing';
import { skipToken, useQuery } from '@tanstack/react-query';
import { str as crc32 } from 'crc-32';
import { sumBy } from 'es-toolkit/math/sumBy';
import { z } from 'zod';
import { create } from 'zustand';
import { FROM_THE_MAP, isSameMap, useServerMap } from '../../data/server-map';
import type { Attach } from '../../data/workspace';
import { reportError } from '../../platform/crash-reports';
import { preference, type Preference } from '../../platform/preferences';
import { fetchMapSize } from './api';
import { percentSaved, useMapRegions } from './store';

type Boxes = AnyBox[];
type Question = { boxes: Boxes; saved?: Boxes; cells?: CellId[] };
type Sizes = Record<string, MapSize>;

const SIZES_KEPT = 200;
const FRESH_MS = 10 * 60_000;

/** The server's latest answers, so that sizes show at once, and with no signal. */
const useKnownSizes = create<Sizes>(() => ({}));
let stored: Preference<Sizes> | null = null;

export const attachMapSizes: Attach = async ({ userId }) => {
  stored = preference(`mapSizes.${userId}`, z.record(z.string(), mapSizeSchema));
  useKnownSizes.setState((await stored.read()) ?? {}, true);
  return () => (stored = null);
};

const idOfBoxes = onceEach((boxes: Boxes): number[] => {
  const keys = [...new Set(boxes.map(box => `${box.key} ${comesWithCells(box)}`))].sort();
  return [keys.length, crc32(keys.join())];
});

/** Short, since it is stored with the answer. */
function idOf({ boxes, saved = [], cells = [] }: Question): string {
  return [idOfBoxes(boxes), idOfBoxes(saved), crc32(cells.join())].join(' ');
}

function cellsToMeasure({ boxes, saved }: Question): CellId[] {
  return saved
    ? cellsToFetch(boxes, saved, useServerMap.getState().cellBuild)
    : [...cellsOf(boxes.filter(comesWithCells))];
}

/** A download fetches those again, so its size holds only until they are renewed. */
function countsOldCells({ boxes, saved, cells }: Question, { cellBuild }: ServerBuilds): boolean {
  const isOld = (box: AnyBox): boolean => Boolean(box.cellBuild) && box.cellBuild !== cellBuild;
  return !cells && saved !== undefined && (saved.some(isOld) || boxes.some(isOld));
}

/** Whether the known size of a question is still right, so that the server need not be asked. */
export function isMeasured(question: Question, server = useServerMap.getState()): boolean {
  const known = useKnownSizes.getState()[idOf(question)];
  return known !== undefined && isSameMap(known, server);
}

/** Asks the server for the size of the tiles and cells of `boxes` that `saved` lacks. */
export async function measure(question: Question): Promise<MapSize> {
  const asker = stored;
  const size = await fetchMapSize({
    ...question,
    cells: question.cells ?? cellsToMeasure(question),
  });
  if (stored === asker) {
    const id = idOf(question);
    const others = Object.entries(useKnownSizes.getState()).filter(([other]) => other !== id);
    const kept = countsOldCells(question, size) ? { ...size, cellBuild: null } : size;
    const sizes = Object.fromEntries([...others.slice(1 - SIZES_KEPT), [id, kept]]);
    useKnownSizes.setState(sizes, true);
    stored?.save(sizes).catch(reportError);
  }
  return size;
}

/** Undefined until the server has been asked once, and for nothing. */
function useMapSize(question: Question): MapSize | undefined {
  const id = question.boxes.length > 0 || question.cells?.length ? idOf(question) : '';
  const known = useKnownSizes(sizes => sizes[id]);
  const isCurrent = useServerMap(server => isMeasured(question, server));
  const hasOldCells = useServerMap(server => countsOldCells(question, server));
  useQuery({
    queryKey: ['mapSize', id, hasOldCells],
    meta: FROM_THE_MAP,
    queryFn: id && !isCurrent ? () => measure(question) : skipToken,
    staleTime: FRESH_MS,
    // The answer comes through the known sizes.
    notifyOnChangeProps: [],
  });
  return known;
}

/** The boxes that are saved or on their way. It holds still while a download runs. */
export const securedBoxes = onceEach((regions: readonly MapRegion[]): Boxes => [
  ...savedBoxesOf(regions.filter(region => !isUnderWay(region))),
  ...boxesOf(regions.filter(isUnderWay)),
]);

/** The style comes with the first map. */
export function bytesToFetch({ bytes, cellBytes, styleBytes }: MapSize, secured: Boxes): number {
  return bytes + cellBytes + (secured.length > 0 ? 0 : styleBytes);
}

/**
 * What downloading the stretches would fetch, beyond what the phone has or is getting. There is no
 * size to tell when other regions hold it all.
 */
export function useDownloadBytes(maps: StretchMap[]): number | undefined {
  const secured = securedBoxes(useMapRegions(state => state.regions));
  const size = useMapSize({ boxes: unsavedOf(maps), saved: secured });
  return (size && bytesToFetch(size, secured)) || undefined;
}

/** What is left of the update. It is not asked for at every box while that runs. */
export function useUpdateBytes(): number | undefined {
  const { regions, update } = useMapRegions();
  const server = useServerMap();
  const isOffered = needsUpdate(regions, server) && !(update && isUnderWay(update));
  const size = useMapSize(restOfUpdate(isOffered ? regions : [], server));
  return size && size.bytes + size.cellBytes;
}

/**
 * The space that some regions take, each tile counted once. Until the server has been asked about
 * just these regions, it is the sum of their sizes, which is more.
 */
export function useSpaceUsed(regions: readonly MapRegion[]): number {
  const size = useMapSize({ boxes: securedBoxes(regions) });
  const state = useMapRegions();
  const savedOf = (region: MapRegion): number =>
    (region.sizeMB * percentSaved(state, region)) / 100;
  const savedMB = sumBy(regions, savedOf);
  const securedMB = sumBy(regions, region =>
    isUnderWay(region) ? region.sizeMB : savedOf(region),
  );
  return size && securedMB > 0
    ? (bytesToFetch(size, []) * savedMB) / securedMB
    : savedMB * BYTES_PER_MB;
}

/** A region's size by itself. The stored one is only an estimate once a route change has split it. */
export function useRegionBytes(region: MapRegion | null): number {
  const size = useMapSize({ boxes: region?.boxes ?? [] });
  return size ? bytesToFetch(size, []) : (region?.sizeMB ?? 0) * BYTES_PER_MB;
}

/** The last zoom of the server's map, as it last said, if it has. */
export function useDeepestZoom(): number | undefined {
  return useKnownSizes(sizes => Object.values(sizes).at(-1)?.maxZoom);
}
