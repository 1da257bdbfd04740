import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { NewPostScreen } from '../features/community/screens/NewPostScreen';
import { ReplyScreen } from '../features/community/screens/ReplyScreen';
import { Converter } from '../features/costs/screens/Converter';
import { CountryEstimate } from '../features/costs/screens/estimate/CountryEstimate';
import { FuelEstimate } from '../features/costs/screens/estimate/FuelEstimate';
import { FuelPriceForm } from '../features/costs/screens/estimate/FuelPriceForm';
import { LodgingEstimate } from '../features/costs/screens/estimate/LodgingEstimate';
import { NightPricesForm } from '../features/costs/screens/estimate/NightPricesForm';
import { ReferencePrices } from '../features/costs/screens/estimate/ReferencePrices';
import { ExpenseForm } from '../features/costs/screens/ExpenseForm';
import { ProjectionDetail } from '../features/costs/screens/ProjectionDetail';
import { DraftStopScreen } from '../features/drafts/screens/DraftStopScreen';
import { ImportScreen } from '../features/import/screens/ImportScreen';
import { LodgingForm } from '../features/lodging/screens/LodgingForm';
import { PlacePickerScreen } from '../features/places/screens/PlacePickerScreen';
import { RouteOptionsScreen } from '../features/route/screens/RouteOptionsScreen';
import { AccountFormScreen } from '../features/settings/screens/AccountFormScreen';
import { CreditsScreen } from '../features/settings/screens/CreditsScreen';
import { PrivacyScreen } from '../features/settings/screens/PrivacyScreen';
import { SubscriptionScreen } from '../features/settings/screens/SubscriptionScreen';
import { StopScreen } from '../features/stops/screens/StopScreen';
import { PaywallScreen } from '../features/subscription/screens/PaywallScreen';
import { SignInAgainScreen } from '../features/sync/screens/SignInAgainScreen';
import { SyncScreen } from '../features/sync/screens/SyncScreen';
import { TripFormScreen } from '../features/trips/screens/TripFormScreen';
import { tripScreen } from '../features/trips/screens/WithTrip';
import { ChecklistItemScreen } from '../features/vehicle/screens/ChecklistItemScreen';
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
