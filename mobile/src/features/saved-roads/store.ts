import type { CellId, SavedRoads } from '@sulear/core/routing';
import { create } from 'zustand';

interface SavedRoadsState {
  /** Null with no cells. It is made anew whenever they change. */
  roads: SavedRoads | null;
  /** Names `roads`, for the key of whatever is read from it. */
  id: string | null;
  build: string | null;
  cells: ReadonlySet<CellId>;
}

export const useSavedRoads = create<SavedRoadsState>(() => ({
  roads: null,
  id: null,
  build: null,
  cells: new Set(),
}));
