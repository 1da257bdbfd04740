import { create } from 'zustand';
import type { FailureCode } from '../../data/api/client';
import type { LocalRecord } from '../../data/db/record-queries';

interface SyncState {
  running: boolean;
  /** Why the last run stopped short. */
  failure: FailureCode | 'device' | null;
  /** Changes that wait for the server, apart from those that it refused. */
  unsent: number;
  refused: LocalRecord[];
  syncedAt: number | null;
  /** The copies that this phone kept of erased trips, until the traveller has been told. */
  rescuedTripIds: string[];
  /** The copies of trips that the account is no longer on, until each is kept or discarded. */
  offeredTripIds: string[];
  /** The ids of trips that somebody else deleted, or a phone that had not seen all their changes. */
  untoldDeletions: string[];
}

export const useSync = create<SyncState>(() => ({
  running: false,
  failure: null,
  unsent: 0,
  refused: [],
  syncedAt: null,
  rescuedTripIds: [],
  offeredTripIds: [],
  untoldDeletions: [],
}));
