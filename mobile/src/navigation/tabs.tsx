import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { FeedScreen } from '../screens/community/FeedScreen';
import { PostScreen } from '../screens/community/PostScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { OfflineMapsScreen } from '../screens/offline-maps/OfflineMapsScreen';
import { SavedMapsScreen } from '../screens/offline-maps/SavedMapsScreen';
import { DraftScreen } from '../screens/plan/DraftScreen';
import { PlanScreen } from '../screens/plan/PlanScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TripDetailScreen } from '../screens/trip-detail/TripDetailScreen';
import { MyTripsScreen } from '../screens/trips/MyTripsScreen';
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
