export { CrossingScreen } from './screens/CrossingScreen';
export { showCrossing } from './screens/show-crossing';
