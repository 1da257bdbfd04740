export { MyTripsScreen } from './screens/MyTripsScreen';
export { RecentlyDeletedScreen } from './screens/RecentlyDeletedScreen';
