import { attachLibrary } from './data/library';
import { watchNetwork } from './data/network';
import { attachServerData } from './data/server-data';
import { attachServerMap } from './data/server-map';
import { resumeSession, setUserStores, type UserStores } from './features/account';
import { attachCommunity } from './features/community';
import { attachInvitations } from './features/companions';
import { attachDraft } from './features/drafts';
import { attachImportedLines } from './features/import';
import { attachLegs, attachPhoneRouting } from './features/legs';
import { attachRates } from './features/money';
import {
  attachMapRegions,
  attachMapSizes,
  freeAllPacks,
  handOverMaps,
} from './features/offline-maps';
import { attachPlaces } from './features/places';
import { attachPosition } from './features/position';
import { attachSavedRoads } from './features/saved-roads';
import { resumeLanguage } from './features/settings';
import { attachSubscription, useSubscription } from './features/subscription';
import { attachSync } from './features/sync';
import type { Billing } from './platform/billing';
import { forgetSharedFiles } from './platform/share-file';
import { watchToday } from './platform/today';

export const USER_STORES: UserStores = {
  attachers: [
    attachLibrary,
    attachSync,
    attachServerMap,
    attachSavedRoads,
    attachLegs,
    attachPhoneRouting,
    attachCommunity,
    attachInvitations,
    attachDraft,
    attachImportedLines,
    attachMapRegions,
    attachMapSizes,
    attachPlaces,
    attachPosition,
    attachRates,
    attachServerData,
    attachSubscription,
  ],
  erasers: [freeAllPacks, forgetSharedFiles],
  handovers: [handOverMaps],
};

export function startApp(billing: Billing | null): () => void {
  setUserStores(USER_STORES);
  useSubscription.setState({ billing });
  void resumeLanguage().finally(resumeSession);
  const watches = [watchNetwork(), watchToday()];
  return () => watches.forEach(stop => stop());
}
