import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AheadScreen } from '../features/ahead';
import { FeedScreen, PostScreen } from '../features/community';
import { CrossingScreen } from '../features/crossings';
import { DayScreen } from '../features/days';
import { DraftScreen, NewDraftScreen } from '../features/drafts';
import { HomeScreen } from '../features/home';
import { LegScreen } from '../features/leg-detail';
import { MyTripsScreen, RecentlyDeletedScreen } from '../features/my-trips';
import { OfflineMapsScreen, SavedMapsScreen } from '../features/offline-maps';
import { SettingsScreen } from '../features/settings';
import { TripDetailScreen } from '../features/trip-detail';
import { lazy } from './lazy-screen';
import { TabBar } from './TabBar';

export const screenOptions = { headerShown: false };

const MAPS_SCREENS = {
  OfflineMaps: lazy(() => OfflineMapsScreen),
  SavedMaps: lazy(() => SavedMapsScreen),
};

const HomeTab = createNativeStackNavigator({
  screenOptions,
  screens: {
    Home: HomeScreen,
    Day: lazy(() => DayScreen),
    Crossing: lazy(() => CrossingScreen),
    Ahead: lazy(() => AheadScreen),
  },
});

const TripsTab = createNativeStackNavigator({
  screenOptions,
  screens: {
    MyTrips: lazy(() => MyTripsScreen),
    RecentlyDeleted: lazy(() => RecentlyDeletedScreen),
    TripDetail: lazy(() => TripDetailScreen),
    Leg: lazy(() => LegScreen),
    Day: lazy(() => DayScreen),
    Crossing: lazy(() => CrossingScreen),
    Ahead: lazy(() => AheadScreen),
    ...MAPS_SCREENS,
  },
});

const PlanTab = createNativeStackNavigator({
  screenOptions,
  screens: {
    NewDraft: lazy(() => NewDraftScreen),
    Draft: lazy(() => DraftScreen),
  },
});

const CommunityTab = createNativeStackNavigator({
  screenOptions,
  screens: {
    Feed: lazy(() => FeedScreen),
    Post: lazy(() => PostScreen),
  },
});

const SettingsTab = createNativeStackNavigator({
  screenOptions,
  screens: {
    Settings: lazy(() => SettingsScreen),
    ...MAPS_SCREENS,
  },
});

/** The tab bar stays on every screen listed here. */
export const Tabs = createBottomTabNavigator({
  screenOptions,
  tabBar: props => <TabBar {...props} />,
  screens: { HomeTab, TripsTab, PlanTab, CommunityTab, SettingsTab },
});
