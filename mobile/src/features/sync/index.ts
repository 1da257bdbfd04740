export { confirmAndDiscardCopy, daysUntilErased, eraseTripNow, syncOrFail } from './actions';
export { attachSync, syncBriefly } from './job';
export { SignInAgainScreen } from './screens/SignInAgainScreen';
export { SyncPill } from './screens/SyncPill';
export { SyncScreen } from './screens/SyncScreen';
export { useAwaitsFirstSync, useSyncStatus } from './screens/use-sync-status';
export { WithSyncBanner } from './screens/WithSyncBanner';
