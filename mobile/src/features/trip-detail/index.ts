export { TripDetailScreen } from './screens/TripDetailScreen';
