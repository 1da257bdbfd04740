import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { tripScreen } from '../components/trips/trip-screen';
import { NewPostScreen } from '../screens/community/NewPostScreen';
import { ReplyScreen } from '../screens/community/ReplyScreen';
import { Converter } from '../screens/costs/Converter';
import { CountryEstimate } from '../screens/costs/estimate/CountryEstimate';
import { FuelEstimate } from '../screens/costs/estimate/FuelEstimate';
import { FuelPriceForm } from '../screens/costs/estimate/FuelPriceForm';
import { LodgingEstimate } from '../screens/costs/estimate/LodgingEstimate';
import { NightPricesForm } from '../screens/costs/estimate/NightPricesForm';
import { ReferencePrices } from '../screens/costs/estimate/ReferencePrices';
import { ExpenseForm } from '../screens/costs/ExpenseForm';
import { ProjectionDetail } from '../screens/costs/ProjectionDetail';
import { LodgingForm } from '../screens/lodging/LodgingForm';
import { ImportScreen } from '../screens/import/ImportScreen';
import { DraftStopScreen } from '../screens/plan/DraftStopScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { AccountFormScreen } from '../screens/settings/AccountFormScreen';
import { CreditsScreen } from '../screens/settings/CreditsScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { SignInAgainScreen } from '../screens/settings/SignInAgainScreen';
import { SubscriptionScreen } from '../screens/settings/SubscriptionScreen';
import { SyncScreen } from '../screens/settings/SyncScreen';
import { PlacePickerScreen } from '../screens/route/PlacePickerScreen';
import { RouteOptionsScreen } from '../screens/route/RouteOptionsScreen';
import { StopScreen } from '../screens/route/StopScreen';
import { TripFormScreen } from '../screens/trips/TripFormScreen';
import { ChecklistItemScreen } from '../screens/vehicle/ChecklistItemScreen';
import { screenOptions, Tabs } from './tabs';

/** Forms and other tasks, which cover the tabs until they are saved or closed. */
export const RootStack = createNativeStackNavigator({
  screenOptions: { ...screenOptions, animation: 'slide_from_bottom' },
  screens: {
    Tabs,
    TripForm: TripFormScreen,
    Stop: StopScreen,
    RouteOptions: RouteOptionsScreen,
    PlacePicker: PlacePickerScreen,
    ExpenseForm: tripScreen(ExpenseForm),
    Converter: tripScreen(Converter),
    Projection: tripScreen(ProjectionDetail),
    CountryEstimate: tripScreen(CountryEstimate),
    FuelEstimate: tripScreen(FuelEstimate),
    FuelPrice: tripScreen(FuelPriceForm),
    ReferencePrices: tripScreen(ReferencePrices),
    LodgingEstimate: tripScreen(LodgingEstimate),
    NightPrices: tripScreen(NightPricesForm),
    LodgingForm: tripScreen(LodgingForm),
    ChecklistItem: ChecklistItemScreen,
    Import: ImportScreen,
    DraftStop: DraftStopScreen,
    NewPost: NewPostScreen,
    Reply: ReplyScreen,
    Paywall: PaywallScreen,
    AccountForm: AccountFormScreen,
    Credits: CreditsScreen,
    Privacy: PrivacyScreen,
    SignInAgain: SignInAgainScreen,
    Subscription: SubscriptionScreen,
    Sync: SyncScreen,
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface RootNavigator extends RootStackType {}
}
