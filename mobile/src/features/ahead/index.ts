export { AheadScreen } from './screens/AheadScreen';
