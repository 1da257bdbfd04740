import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { NewPostScreen, ReplyScreen } from '../features/community';
import { CompanionsScreen, InviteScreen, JoinScreen } from '../features/companions';
import {
  CategoryEstimate,
  Converter,
  CountryEstimate,
  ExpenseForm,
  FigureForm,
  ForecastDetail,
  FuelEstimate,
  FuelPriceForm,
  LodgingEstimate,
  NightPricesForm,
  PlannedCostForm,
  ReferencePrices,
} from '../features/costs';
import { CrossingNoteScreen, DetourScreen } from '../features/crossings';
import { NightScreen } from '../features/days';
import { DraftStopScreen } from '../features/drafts';
import { ImportScreen } from '../features/import';
import { LegOptionsScreen } from '../features/leg-detail';
import { LodgingForm } from '../features/lodging';
import { PastePreviewScreen, PasteScreen } from '../features/paste';
import { PlacePickerScreen } from '../features/places';
import { RouteOptionsScreen } from '../features/route';
import {
  AccountFormScreen,
  CreditsScreen,
  PrivacyScreen,
  SubscriptionScreen,
} from '../features/settings';
import {
  BalancesScreen,
  NewTravellerForm,
  RepaymentForm,
  TravellerForm,
  UnsplitForm,
} from '../features/split';
import { NightsScreen, StopScreen } from '../features/stops';
import { PaywallScreen } from '../features/subscription';
import { SignInAgainScreen, SyncScreen } from '../features/sync';
import { TripFormScreen, tripScreen } from '../features/trips';
import { ChecklistItemScreen } from '../features/vehicle';
import { lazy } from './lazy-screen';
import { screenOptions, Tabs } from './tabs';

/** Forms and other tasks, which cover the tabs until they are saved or closed. */
export const RootStack = createNativeStackNavigator({
  screenOptions: { ...screenOptions, animation: 'slide_from_bottom' },
  screens: {
    Tabs,
    TripForm: lazy(() => TripFormScreen),
    Companions: lazy(() => tripScreen(CompanionsScreen)),
    Invite: lazy(() => tripScreen(InviteScreen)),
    Join: lazy(() => JoinScreen),
    Stop: lazy(() => StopScreen),
    Nights: lazy(() => NightsScreen),
    Night: lazy(() => NightScreen),
    RouteOptions: lazy(() => RouteOptionsScreen),
    LegOptions: lazy(() => LegOptionsScreen),
    CrossingNote: lazy(() => CrossingNoteScreen),
    Detour: lazy(() => DetourScreen),
    PlacePicker: lazy(() => PlacePickerScreen),
    ExpenseForm: lazy(() => tripScreen(ExpenseForm)),
    Balances: lazy(() => tripScreen(BalancesScreen)),
    NewTraveller: lazy(() => tripScreen(NewTravellerForm)),
    Traveller: lazy(() => tripScreen(TravellerForm)),
    Repayment: lazy(() => tripScreen(RepaymentForm)),
    Unsplit: lazy(() => tripScreen(UnsplitForm)),
    Converter: lazy(() => tripScreen(Converter)),
    Forecast: lazy(() => tripScreen(ForecastDetail)),
    CategoryEstimate: lazy(() => tripScreen(CategoryEstimate)),
    Figure: lazy(() => tripScreen(FigureForm)),
    PlannedCost: lazy(() => tripScreen(PlannedCostForm)),
    CountryEstimate: lazy(() => tripScreen(CountryEstimate)),
    FuelEstimate: lazy(() => tripScreen(FuelEstimate)),
    FuelPrice: lazy(() => tripScreen(FuelPriceForm)),
    ReferencePrices: lazy(() => tripScreen(ReferencePrices)),
    LodgingEstimate: lazy(() => tripScreen(LodgingEstimate)),
    NightPrices: lazy(() => tripScreen(NightPricesForm)),
    LodgingForm: lazy(() => tripScreen(LodgingForm)),
    ChecklistItem: lazy(() => ChecklistItemScreen),
    Import: lazy(() => ImportScreen),
    Paste: lazy(() => PasteScreen),
    PastePreview: lazy(() => PastePreviewScreen),
    DraftStop: lazy(() => DraftStopScreen),
    NewPost: lazy(() => NewPostScreen),
    Reply: lazy(() => ReplyScreen),
    Paywall: lazy(() => PaywallScreen),
    AccountForm: lazy(() => AccountFormScreen),
    Credits: lazy(() => CreditsScreen),
    Privacy: lazy(() => PrivacyScreen),
    SignInAgain: lazy(() => SignInAgainScreen),
    Subscription: lazy(() => SubscriptionScreen),
    Sync: lazy(() => SyncScreen),
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface RootNavigator extends RootStackType {}
}
