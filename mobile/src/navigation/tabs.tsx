import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { FeedScreen } from '../screens/community/FeedScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { PlanScreen } from '../screens/plan/PlanScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TripDetailScreen } from '../screens/trip-detail/TripDetailScreen';
import { MyTripsScreen } from '../screens/trips/MyTripsScreen';
import { TabBar } from './TabBar';

export const screenOptions = { headerShown: false };

const TripsTab = createNativeStackNavigator({
  screenOptions,
  screens: {
    MyTrips: MyTripsScreen,
    TripDetail: TripDetailScreen,
  },
});

const PlanTab = createNativeStackNavigator({
  screenOptions,
  screens: {
    Plan: PlanScreen,
  },
});

const CommunityTab = createNativeStackNavigator({
  screenOptions,
  screens: {
    Feed: FeedScreen,
  },
});

const SettingsTab = createNativeStackNavigator({
  screenOptions,
  screens: {
    Settings: SettingsScreen,
  },
});

/** The tab bar stays on every screen listed here. */
export const Tabs = createBottomTabNavigator({
  screenOptions,
  tabBar: props => <TabBar {...props} />,
  screens: { HomeTab: HomeScreen, TripsTab, PlanTab, CommunityTab, SettingsTab },
});
