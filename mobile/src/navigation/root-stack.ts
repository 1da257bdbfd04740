import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { NewPostScreen, ReplyScreen } from '../features/community';
import { CompanionsScreen, InviteScreen } from '../features/companions';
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
import { screenOptions, Tabs } from './tabs';

/** Forms and other tasks, which cover the tabs until they are saved or closed. */
export const RootStack = createNativeStackNavigator({
  screenOptions: { ...screenOptions, animation: 'slide_from_bottom' },
  screens: {
    Tabs,
    TripForm: TripFormScreen,
    Companions: tripScreen(CompanionsScreen),
    Invite: tripScreen(InviteScreen),
    Stop: StopScreen,
    Nights: NightsScreen,
    Night: NightScreen,
    RouteOptions: RouteOptionsScreen,
    LegOptions: LegOptionsScreen,
    CrossingNote: CrossingNoteScreen,
    Detour: DetourScreen,
    PlacePicker: PlacePickerScreen,
    ExpenseForm: tripScreen(ExpenseForm),
    Balances: tripScreen(BalancesScreen),
    NewTraveller: tripScreen(NewTravellerForm),
    Traveller: tripScreen(TravellerForm),
    Repayment: tripScreen(RepaymentForm),
    Unsplit: tripScreen(UnsplitForm),
    Converter: tripScreen(Converter),
    Forecast: tripScreen(ForecastDetail),
    CategoryEstimate: tripScreen(CategoryEstimate),
    Figure: tripScreen(FigureForm),
    PlannedCost: tripScreen(PlannedCostForm),
    CountryEstimate: tripScreen(CountryEstimate),
    FuelEstimate: tripScreen(FuelEstimate),
    FuelPrice: tripScreen(FuelPriceForm),
    ReferencePrices: tripScreen(ReferencePrices),
    LodgingEstimate: tripScreen(LodgingEstimate),
    NightPrices: tripScreen(NightPricesForm),
    LodgingForm: tripScreen(LodgingForm),
    ChecklistItem: ChecklistItemScreen,
    Import: ImportScreen,
    Paste: PasteScreen,
    PastePreview: PastePreviewScreen,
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
