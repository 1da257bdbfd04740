import { freeAllPacks } from '../jobs/map-downloads/packs';
import { forgetSharedFiles } from '../platform/share-file';
import type { Eraser } from './erase';
import { attachCommunity } from './community';
import { attachDraft } from './drafts';
import { attachLegs } from './legs';
import { attachLibrary } from './library';
import { attachMapRegions } from './map-regions';
import { attachMapSizes } from './map-sizes';
import { attachPlaces } from './places';
import { attachPosition } from './position';
import { attachRates } from './rates';
import { attachRoads } from './roads';
import { attachSubscription } from './subscription';
import { attachServerData } from './server-data';
import { attachSync } from './sync';
import type { Attach } from './workspace';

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
