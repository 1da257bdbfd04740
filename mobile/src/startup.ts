import { attachLibrary } from './data/library';
import { watchNetwork } from './data/network';
import { attachServerData } from './data/server-data';
import { resumeSession, setUserStores, type UserStores } from './features/account/session';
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
import { resumeLanguage } from './features/settings/language';
import { attachSubscription } from './features/subscription/job';
import { useSubscription } from './features/subscription/store';
import { attachSync } from './features/sync/job';
import type { Billing } from './platform/billing';
import { forgetSharedFiles } from './platform/share-file';

export const USER_STORES: UserStores = {
  attachers: [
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
  ],
  erasers: [freeAllPacks, forgetSharedFiles],
};

export function startApp(billing: Billing | null): () => void {
  setUserStores(USER_STORES);
  useSubscription.setState({ billing });
  void resumeLanguage().finally(resumeSession);
  return watchNetwork();
}
