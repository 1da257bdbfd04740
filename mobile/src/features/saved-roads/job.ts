import { SavedRoads, type CellId } from '@sulear/core/routing';
import pLimit from 'p-limit';
import { startNetworkJob, type NetworkJob } from '../../data/network-job';
import { useServerMap } from '../../data/server-map';
import { workspace, type Attach } from '../../data/workspace';
import { reportError } from '../../platform/crash-reports';
import { newId } from '../../platform/ids';
import type { Sqlite } from '../../platform/sqlite';
import { fetchCell } from './api';
import {
  deleteCell,
  deleteOtherBuilds,
  insertCells,
  selectCell,
  selectStoredCells,
} from './queries';
import { useSavedRoads } from './store';

const CELLS_AT_ONCE = 6;

let mending: NetworkJob | undefined;

/** A reader of stored cells, with a memory of its own. It has a damaged cell fetched again. */
export function readerOfCells(
  db: Sqlite,
  build: string,
  cells: ReadonlySet<CellId>,
  onDamaged?: () => void,
): SavedRoads {
  return new SavedRoads({
    build,
    read: async cell => (cells.has(cell) ? selectCell(db, build, cell) : null),
    onDamaged: cell => {
      onDamaged?.();
      deleteCell(db, build, cell).then(mending?.wake, reportError);
    },
  });
}

function openRoads(build: string, cells: ReadonlySet<CellId>): void {
  const roads = readerOfCells(workspace().db, build, cells);
  useSavedRoads.setState({ roads, id: newId(), build, cells });
}

/** Says which of the stored cells are to be routed on. */
export function setCellsInUse({
  build,
  cells,
}: {
  build: string | null;
  cells: ReadonlySet<CellId>;
}): void {
  const before = useSavedRoads.getState();
  if (!build) {
    useSavedRoads.setState(useSavedRoads.getInitialState(), true);
  } else if (
    build !== before.build ||
    cells.size !== before.cells.size ||
    [...cells].some(cell => !before.cells.has(cell))
  ) {
    openRoads(build, cells);
    void mending?.wake();
  }
}

/** Stores those of the cells that the phone lacks, or throws. The build in use stays beside them. */
export async function saveCells(
  build: string,
  cells: ReadonlySet<CellId>,
  signal: AbortSignal,
  onProgress?: (share: number) => void,
): Promise<void> {
  await deleteOtherBuilds(workspace().db, [build, useSavedRoads.getState().build ?? build]);
  await fetchLacking(build, cells, signal, onProgress);
}

const fetchLacking: typeof saveCells = async (build, cells, signal, onProgress) => {
  const { db } = workspace();
  const stored = await selectStoredCells(db, build);
  const lacking = [...cells].filter(cell => !stored.has(cell));
  const failures: unknown[] = [];
  const arrived: [CellId, Uint8Array][] = [];
  let done = 0;

  // After a failure no more are begun, and those on their way are kept.
  async function fetchOne(cell: CellId): Promise<void> {
    if (failures.length === 0) {
      arrived.push([cell, await fetchCell(build, cell, signal)]);
    }
  }

  // A commit costs more than a cell, so all that came during one write share the next.
  async function storeArrived(): Promise<void> {
    const batch = arrived.splice(0);
    // Their maps may just have been deleted.
    if (signal.aborted) {
      throw new Error('The download was stopped.');
    }
    await insertCells(db, build, batch);
    done += batch.length;
    onProgress?.(done / lacking.length);
  }

  const fail = (error: unknown): void => void failures.push(error);
  const [fetching, storing] = [pLimit(CELLS_AT_ONCE), pLimit(1)];
  await Promise.all(
    lacking.map(async cell => {
      await fetching(() => fetchOne(cell).catch(fail));
      await storing(() => storeArrived().catch(fail));
    }),
  );
  if (failures.length > 0) {
    throw failures[0];
  }
  const inUse = useSavedRoads.getState();
  if (build === inUse.build && lacking.some(cell => inUse.cells.has(cell))) {
    openRoads(build, inUse.cells);
  }
};

/** Fetches again the cells that were found damaged. Once their build is gone, only an update can. */
export const attachSavedRoads: Attach = () => {
  const { stop } = (mending = startNetworkJob(async signal => {
    const { build, cells } = useSavedRoads.getState();
    if (build && build === useServerMap.getState().cellBuild) {
      await fetchLacking(build, cells, signal);
    }
  }));
  return async () => {
    await stop();
    useSavedRoads.setState(useSavedRoads.getInitialState(), true);
  };
};
