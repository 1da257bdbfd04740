export { attachPosition } from './store';
export { showAhead } from './screens/show-ahead';
export { useMyPosition } from './screens/use-my-position';
