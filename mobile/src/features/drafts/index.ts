export { attachDraft } from './store';
export { DraftScreen } from './screens/DraftScreen';
export { DraftStopScreen } from './screens/DraftStopScreen';
export { NewDraftScreen } from './screens/NewDraftScreen';
