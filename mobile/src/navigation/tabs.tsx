import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { FeedScreen } from '../features/community/screens/FeedScreen';
import { PostScreen } from '../features/community/screens/PostScreen';
import { DraftScreen } from '../features/drafts/screens/DraftScreen';
import { PlanScreen } from '../features/drafts/screens/PlanScreen';
import { HomeScreen } from '../features/home/screens/HomeScreen';
import { MyTripsScreen } from '../features/my-trips/screens/MyTripsScreen';
import { OfflineMapsScreen } from '../features/offline-maps/screens/OfflineMapsScreen';
import { SavedMapsScreen } from '../features/offline-maps/screens/SavedMapsScreen';
import { SettingsScreen } from '../features/settings/screens/SettingsScreen';
import { TripDetailScreen } from '../features/trip-detail/screens/TripDetailScreen';
import { TabBar } from './TabBar';

export const screenOptions = { headerShown: false };

const MAPS_SCREENS = { OfflineMaps: OfflineMapsScreen, SavedMaps: SavedMapsScreen };

const TripsTab = createNativeStackNavigator({
  screenOptions,
  screens: {
    MyTrips: MyTripsScreen,
    TripDetail: TripDetailScreen,
    ...MAPS_SCREENS,
  },
});

const PlanTab = createNativeStackNavigator({
  screenOptions,
  screens: {
    Plan: PlanScreen,
    Draft: DraftScreen,
  },
});

const CommunityTab = createNativeStackNavigator({
  screenOptions,
  screens: {
    Feed: FeedScreen,
    Post: PostScreen,
  },
});

const SettingsTab = createNativeStackNavigator({
  screenOptions,
  screens: {
    Settings: SettingsScreen,
    ...MAPS_SCREENS,
  },
});

/** The tab bar stays on every screen listed here. */
export const Tabs = createBottomTabNavigator({
  screenOptions,
  tabBar: props => <TabBar {...props} />,
  screens: { HomeTab: HomeScreen, TripsTab, PlanTab, CommunityTab, SettingsTab },
});
