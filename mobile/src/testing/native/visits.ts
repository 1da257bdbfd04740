import { travellerBodySchema } from '@sulear/core/records';
import { Platform } from 'react-native';
import { useDeletedTrips, useLibrary } from '../../data/library';
import { useSharing } from '../../data/sharing';
import { useSessionExpired } from '../../features/account/store';
import { requestDraft, useDraft } from '../../features/drafts/store';
import { pickRouteFile } from '../../features/import/store';
import { pickPlace } from '../../features/places/screens/pick-place';
import { i18n } from '../../i18n';
import { RootStack } from '../../navigation/root-stack';
import { navigationRef } from '../../platform/navigation-ref';
import { useToday } from '../../platform/today';

export const { user, token, tripId, emptyTripId, post } = JSON.parse(process.env.TEST_SERVER)
  .travellers[Platform.OS];

/** Each screen of the navigators, as the route names that lead to it. */
export function screenPaths(navigator = RootStack): string[][] {
  return Object.entries(navigator.config.screens).flatMap(([name, entry]) => {
    const screen = entry.screen ?? entry;
    return screen.config ? screenPaths(screen).map(path => [name, ...path]) : [[name]];
  });
}

export function navigate([name, ...nested]: string[], params?: object) {
  navigationRef.navigate(
    name,
    nested.reduceRight((inner, screen) => ({ screen, params: inner }), params),
  );
}

/** The stores that visits pretend in. Each is put back after a visit. */
export const PRETENDED = [useLibrary, useDeletedTrips, useSharing, useToday, useSessionExpired];

const trip = () => useLibrary.getState()[tripId];

async function draft() {
  if (!useDraft.getState().kept) {
    await requestDraft({
      prompt: 'From Mendoza to Santiago',
      vehicle: '4x4',
      days: 5,
      country: 'AR',
    });
  }
  return useDraft.getState().kept.response;
}

/** The app's own words are a function, since each visit is made in both languages. */
type Words = string | (() => string);

interface Visit {
  /** Does what the app does before it opens the screen, and gives the screen's params. */
  prepare?: () => unknown;
  /** Text that shows once the screen has its data. */
  shows?: Words;
}

const PASS = { name: 'Los Libertadores', lat: -32.824, lon: -70.07 };

const translated = (key: string, values?: object) => () => i18n.t(key, values);
const plain = [{}];
const withNoTrips = { prepare: () => useLibrary.setState({}, true) };
const withDeletedTrips = (shows?: Words) => ({
  prepare() {
    const { [tripId]: full, [emptyTripId]: empty } = useLibrary.getState();
    useDeletedTrips.setState({
      [tripId]: { ...full, erasesAt: Date.now(), unseenWork: '1' },
      [emptyTripId]: { ...empty, erasesAt: null, unseenWork: null },
    });
    withNoTrips.prepare();
  },
  shows,
});
const ofTrip = (shows?: Words, more = () => ({})) => ({
  prepare: () => ({ tripId, ...more() }),
  shows,
});
/** An empty trip too, since a count of 0 is the likeliest text to land outside <Text>. */
const ofBothTrips = (shows?: Words, more = {}) => [
  ofTrip(shows, () => more),
  ofTrip(undefined, () => ({ ...more, tripId: emptyTripId })),
];
const sharedAs = (standing: string, shows: Words) => ({
  prepare() {
    const members = [
      { userId: user.id, displayName: 'Ana', role: 'owner' },
      { userId: emptyTripId, displayName: 'Bruno', role: 'companion' },
    ];
    useSharing.setState({ [tripId]: { standing, members } });
    return { tripId };
  },
  shows,
});
/** Ana paid the first expense, for herself and Bia. */
const withTravellers = (shows: Words, more = {}) => ({
  prepare() {
    const content = trip();
    const travellers = ['Ana', 'Bia'].map(name => ({
      ...travellerBodySchema.parse({ tripId, name }),
      id: name,
    }));
    const expenses = [{ ...content.expenses[0], payerId: 'Ana', sharerIds: ['Ana', 'Bia'] }];
    useLibrary.setState({ [tripId]: { ...content, travellers, expenses } });
    return { tripId, ...more };
  },
  shows,
});
/** Days that are past offer nothing. */
const beforeTheStart = ({ prepare, shows }) => ({
  prepare() {
    useToday.setState('2027-01-01', true);
    return prepare();
  },
  shows,
});

/** The ways to open each screen. A screen that is missing here fails the test. */
export const VISITS: Record<string, Visit[]> = {
  Home: [{ shows: 'Andes crossing' }, withNoTrips],
  MyTrips: [{ shows: 'Andes crossing' }, withNoTrips, withDeletedTrips()],
  RecentlyDeleted: [withDeletedTrips('Andes crossing'), {}],
  TripForm: [{}, ofTrip('Andes crossing')],
  Companions: [
    ofTrip(translated('companions.invite')),
    ...['maker', 'companion'].map(standing => sharedAs(standing, 'Andes crossing')),
  ],
  Invite: [ofTrip(translated('companions.send'))],
  Join: [{ prepare: () => ({ invitation: { tripName: 'Puna' } }), shows: 'Puna' }],
  TripDetail: [
    ...ofBothTrips('Mendoza', { segment: 'route' }),
    ...ofBothTrips('Mendoza → Santiago', { segment: 'route', list: 'days' }).map(beforeTheStart),
    ...ofBothTrips('500', { segment: 'costs' }),
    ...ofBothTrips('Camping del Río', { segment: 'lodging' }),
    ...ofBothTrips('Snow chains', { segment: 'vehicle' }),
  ],
  Stop: [ofTrip('Mendoza', () => ({ stopId: trip().stops[1].id }))],
  Leg: [
    ofTrip(translated('legDetail.into', { country: 'Chile' }), () => ({
      stopId: trip().stops[1].id,
    })),
    ofTrip(translated('legDetail.gone'), () => ({ stopId: 'gone' })),
  ],
  Day: [
    ofTrip('Buenos Aires →', () => ({ day: 1 })),
    ofTrip('Camping del Río', () => ({ day: 3 })),
    ofTrip('→ Santiago', () => ({ day: 4 })),
    ofTrip('99', () => ({ day: 99 })),
  ],
  Night: [
    beforeTheStart(ofTrip('Buenos Aires', () => ({ day: 1 }))),
    ofTrip(undefined, () => ({ day: 99 })),
  ],
  Nights: [ofTrip('Mendoza', () => ({ stopId: trip().stops[1].id }))],
  LegOptions: [
    ofTrip(translated('routeOptions.avoid.tolls'), () => ({ stopId: trip().stops[1].id })),
  ],
  Crossing: [
    ofTrip('SOAPEX', () => ({ crossingKey: `border:${trip().stops[1].id}:1` })),
    ofTrip(translated('crossings.gone'), () => ({ crossingKey: 'gone' })),
  ],
  CrossingNote: [
    ofTrip(PASS.name, () => ({
      place: { ...PASS, between: 'AR CL' },
      name: PASS.name,
      focus: 'text',
    })),
  ],
  Detour: [ofTrip(PASS.name, () => ({ spot: { ...PASS, type: 'border' } }))],
  Ahead: ofBothTrips(translated('ahead.filters.towns')),
  RouteOptions: [ofTrip(), ofTrip(undefined, () => ({ only: 'range' }))],
  PlacePicker: [{ prepare: () => void pickPlace({ title: 'Campsite' }) }],
  ExpenseForm: [
    ofTrip(),
    ofTrip('100', () => ({ expenseId: trip().expenses[0].id })),
    ofTrip(undefined, () => ({ paysFor: trip().lodgings[0].id, deposit: true })),
    withTravellers(translated('split.paidBy')),
  ],
  Balances: [
    ofTrip(translated('split.add')),
    withTravellers(translated('split.pays', { from: 'Bia', to: 'Ana' })),
  ],
  NewTraveller: [ofTrip(translated('split.myName'))],
  Traveller: [withTravellers(translated('split.remove'), { travellerId: 'Ana' })],
  Repayment: [withTravellers('Bia')],
  Unsplit: [ofTrip(translated('split.unsplit.title'))],
  Converter: ofBothTrips(),
  Forecast: ofBothTrips(),
  CategoryEstimate: [
    ...ofBothTrips('Chile', { category: 'food' }),
    ...ofBothTrips(translated('figures.vehicles'), { category: 'tolls' }),
  ],
  Figure: [ofTrip('Chile', () => ({ figure: 'toll', countryCode: 'CL' }))],
  PlannedCost: ofBothTrips(),
  CountryEstimate: [ofTrip('Chile', () => ({ countryCode: 'CL' }))],
  FuelEstimate: ofBothTrips('Chile'),
  FuelPrice: [ofTrip('Chile', () => ({ countryCode: 'CL' }))],
  ReferencePrices: ofBothTrips('Chile'),
  LodgingEstimate: ofBothTrips('Argentina'),
  NightPrices: [ofTrip(), ofTrip('Chile', () => ({ countryCode: 'CL' }))],
  LodgingForm: [
    ...ofBothTrips(),
    ofTrip('Camping del Río', () => ({ lodgingId: trip().lodgings[0].id })),
    ofTrip(undefined, () => ({ day: 1 })),
  ],
  ChecklistItem: [ofTrip()],
  Import: [{ prepare: async () => void (await pickRouteFile()), shows: 'Uspallata' }],
  Paste: plain,
  PastePreview: [
    {
      prepare: () => ({ text: 'Dia 1 - Mendoza x Uspallata x Xyzzy\nDia 2 - Santiago' }),
      shows: 'Chile',
    },
    { prepare: () => ({ text: '?' }), shows: translated('paste.noPlaces') },
  ],
  OfflineMaps: ofBothTrips('Argentina'),
  SavedMaps: plain,
  NewDraft: plain,
  Draft: [{ prepare: async () => void (await draft()), shows: 'Mendoza' }],
  DraftStop: [
    { prepare: async () => ({ index: 0, stop: (await draft()).stops[0] }), shows: 'Mendoza' },
  ],
  Feed: [{ shows: post.title }],
  Post: [{ prepare: () => ({ postId: post.id }), shows: 'It opens at six.' }],
  NewPost: plain,
  Reply: [{ prepare: () => ({ post }) }],
  Paywall: plain,
  Settings: [{ shows: user.email }],
  AccountForm: plain,
  Credits: [{ shows: 'OpenStreetMap' }],
  Privacy: plain,
  SignInAgain: [{ prepare: () => useSessionExpired.setState(true, true), shows: user.email }],
  Subscription: plain,
  Sync: plain,
};
