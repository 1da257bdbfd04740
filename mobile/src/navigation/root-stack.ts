import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { TripFormScreen } from '../screens/trips/TripFormScreen';
import { screenOptions, Tabs } from './tabs';

/** Forms and other tasks, which cover the tabs until they are saved or closed. */
export const RootStack = createNativeStackNavigator({
  screenOptions: { ...screenOptions, animation: 'slide_from_bottom' },
  screens: {
    Tabs,
    TripForm: TripFormScreen,
    Paywall: PaywallScreen,
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface RootNavigator extends RootStackType {}
}
