export { MyTripsScreen } from './screens/MyTripsScreen';
