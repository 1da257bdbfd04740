export { attachPosition } from './store';
export { useMyPosition } from './screens/use-my-position';
