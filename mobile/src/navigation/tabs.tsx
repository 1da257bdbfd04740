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
import { TabBar } from './TabBar';

export const screenOptions = { headerShown: false };

const MAPS_SCREENS = { OfflineMaps: OfflineMapsScreen, SavedMaps: SavedMapsScreen };

const HomeTab = createNativeStackNavigator({
  screenOptions,
  screens: {
    Home: HomeScreen,
    Day: DayScreen,
    Crossing: CrossingScreen,
    Ahead: AheadScreen,
  },
});

const TripsTab = createNativeStackNavigator({
  screenOptions,
  screens: {
    MyTrips: MyTripsScreen,
    RecentlyDeleted: RecentlyDeletedScreen,
    TripDetail: TripDetailScreen,
    Leg: LegScreen,
    Day: DayScreen,
    Crossing: CrossingScreen,
    Ahead: AheadScreen,
    ...MAPS_SCREENS,
  },
});

const PlanTab = createNativeStackNavigator({
  screenOptions,
  screens: {
    NewDraft: NewDraftScreen,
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
  screens: { HomeTab, TripsTab, PlanTab, CommunityTab, SettingsTab },
});
