import { attachLibrary } from './data/library';
import { attachServerData } from './data/server-data';
import type { Attach } from './data/workspace';
import type { Eraser } from './features/account/erase';
import { attachCommunity } from './features/community/store';
import { attachDraft } from './features/drafts/store';
import { attachLegs } from './features/legs/job';
import { attachRoads } from './features/legs/roads';
import { attachRates } from './features/money/job';
import { freeAllPacks } from './features/offline-maps/download/packs';
import { attachMapRegions } from './features/offline-maps/job';
import { attachMapSizes } from './features/offline-maps/map-sizes';
import { attachPlaces } from './features/places/job';
import { attachPosition } from './features/position/store';
import { attachSubscription } from './features/subscription/job';
import { attachSync } from './features/sync/job';
import { forgetSharedFiles } from './platform/share-file';

/** Every store that holds a user's data, in the order that they open at sign-in. */
export const USER_STORES: Attach[] = [
  attachLibrary,
  attachSync,
  attachLegs,
  attachCommunity,
  attachDraft,
  attachMapRegions,
  attachMapSizes,
  attachPlaces,
  attachPosition,
  attachRates,
  attachRoads,
  attachServerData,
  attachSubscription,
];

/**
 * Erases what a deleted account left outside its database and preferences. Each runs with the
 * stores closed, and again if the app was quit meanwhile.
 */
export const USER_ERASERS: Eraser[] = [freeAllPacks, forgetSharedFiles];
