export { useRoadBack } from './road-back';
export { attachPosition, requestPosition, usePosition } from './store';
export { showAhead } from './screens/show-ahead';
export { useFollowPosition } from './screens/use-follow-position';
export { useMyPosition } from './screens/use-my-position';
export { useToStopWords } from './screens/use-to-stop-words';
