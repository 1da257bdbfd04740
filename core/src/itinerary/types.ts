import type { LegTown, MarkOf } from '../contract/index.ts';
import type {
  Avoidable,
  CalendarDay,
  ChosenWay,
  Closure,
  Lodging,
  Stop,
  TripContent,
} from '../records/index.ts';
import type { Course } from './course.ts';

// The fields of `Travel` are whole numbers, so what a screen shows adds up.
// `fromKm`, `toKm` and `atKm` are exact places along a leg, ferries included.

export interface Travel {
  /** Driven: ferries are beside it. */
  km: number;
  /** Of `km`, those that are unpaved. */
  gravelKm: number;
  /** Of `km`, those whose surface is not known, as on a leg with no facts. The rest is paved. */
  unknownKm: number;
  ferryKm: number;
  /** Under way, ferries included and waits not. */
  minutes: number;
}

/** How far a sum of legs can be trusted. */
export interface Certainty {
  /** An approximate leg is in it. */
  approximate: boolean;
  /** That leg does not follow saved roads either, so the true figure is likely higher. */
  atLeast: boolean;
}

export interface Totals extends Travel, Certainty {
  waitMinutes: number;
  nights: number;
}

export interface Dated {
  /** From 1. */
  day: number;
  date: CalendarDay | null;
}

/** A place that the trip comes to on a day, and where it may stay. */
interface Stopover extends Dated {
  /** Behind the last stop reached, those that really passed. */
  nights: number;
  /** Null when the road's heights are not known. */
  metres: number | null;
}

export interface PlannedStop extends Stopover {
  kind: 'stop';
  stop: Stop;
  /** Among the stops that are not skipped. */
  index: number;
  /** Its own or, until it has one, that of the road or the stop beside it. */
  countryCode: string | null;
  /** For its pinned date. */
  daysLate: number;
  /** It is marked, or it is the start and a later stop is. */
  reached: boolean;
  /** It is the last stop reached, or comes before that one. */
  behind: boolean;
}

export interface RoadFacts {
  /** The numbers of up to three roads that carry most of it, in driving order. */
  mainRoads: string[];
  tolls: MarkOf<'toll'>[];
  /** Null when the server has no terrain. */
  highest: { atKm: number; metres: number } | null;
}

export interface Leg extends Travel {
  key: string;
  from: PlannedStop;
  to: PlannedStop;
  /** Why it has no road from the server; null when it has one. */
  approximate: 'offline' | 'savedRoads' | 'noRoad' | null;
  /** False for a straight line, whose fuel is unknown. */
  onRoad: boolean;
  course: Course;
  /** Null when its course has none. That never means paved, low or free of tolls. */
  facts: RoadFacts | null;
  /** What the traveller chose for it. */
  way: ChosenWay | null;
  /** Its own, or else the trip's. */
  avoid: Avoidable[];
  /** The length of a much shorter way, until the traveller has chosen one. */
  shorterKm: number | null;
  /** The closures that it was routed round. */
  goesRound: Closure[];
  /** Those that its course still passes: it has no answer yet, or there is `noWayRound`. */
  closedAt: Closure[];
  noWayRound: boolean;
  parts: Part[];
  /** Countries that it crosses and neither of its stops is in. */
  through: string[];
  crossings: Crossing[];
  waitMinutes: number;
  /** Set for a pin more than 1 km from the road. */
  offRoadKm: { from: number | null; to: number | null };
  /** The longest of the days over the daily limit that end on it. */
  longDayMinutes: number | null;
  roadNights: RoadNight[];
  /** Those worth showing: the trip's longest, and any that strains the range. */
  fuelGaps: (FuelGap & { kmOnLeg: number })[];
}

/** Any length of one leg. */
export interface Slice {
  leg: Leg;
  fromKm: number;
  toKm: number;
}

/** A length of a leg in one country, either driven or on a ferry. */
export interface Part extends Slice, Travel {
  countryCode: string | null;
  ferry: boolean;
}

/** Somewhere that a day of a drive could end. */
export interface NightPlace {
  leg: Leg;
  /** Null at the stop that the leg leaves. On a ferry, the night is on board. */
  part: Part | null;
  atKm: number;
  /** Since the drive began, with typed waits. */
  minutes: number;
  countryCode: string | null;
  metres: number | null;
  town: LegTown | null;
  /** The entry beside the road that the night is spent at. */
  stay: Stay | null;
}

/** The legs from one night at a stop to the next, as planned. */
export interface Drive {
  legs: Leg[];
  /** With typed waits. */
  minutes: number;
  /** Where each day but the last ends. */
  nights: NightPlace[];
}

export interface RoadNight extends Stopover, NightPlace {
  kind: 'night';
  drive: Drive;
}

/** Where a day begins or ends. */
export type Halt = PlannedStop | RoadNight;

export interface Day extends Dated, Travel, Certainty {
  from: Halt;
  to: Halt;
  /** Its length of the route. None on a day of rest. */
  slices: Slice[];
  /** The stops that it comes to. */
  stops: PlannedStop[];
  crossings: Crossing[];
  waitMinutes: number;
  /** With its typed waits, it is over the daily limit. */
  isLong: boolean;
  /** False on the trip's last day. */
  hasNight: boolean;
  /** The lodging entry for its night. */
  stay: Stay | null;
}

/** Where a lodging entry falls in the trip. */
export interface Stay {
  lodging: Lodging;
  /** Null when it is far from every stop: offer to make it one. */
  stop: PlannedStop | null;
  nearestStop: PlannedStop | null;
  /** The night that it replaces, when it is far from every stop or at a drive-through. */
  roadNight: RoadNight | null;
  /** It has left the route with its stop, so it has neither a `stop` nor a night. */
  isSkipped: boolean;
}

/** A place with fuel. On a leg with no facts it has no name. */
export interface Station {
  leg: Leg;
  atKm: number;
  name: string | null;
  near: string | null;
}

export interface FuelGap {
  km: number;
  /** Null where it ends with the known road, and not at fuel. */
  from: Station | null;
  to: Station | null;
  slices: Slice[];
  /** One of its ends is null. */
  atLeast: boolean;
  /** Set when it is over 80% of the range: what to carry so as to keep a fifth of the tank. */
  spareLitres: number | null;
}

interface CrossingOf<Kind extends 'border' | 'ferry'> {
  kind: Kind;
  key: string;
  leg: Leg;
  /** The part that it opens. Null for a border at the very end of the leg. */
  part: Part | null;
  atKm: number;
  /** Null on a leg with no facts, and at a border that only a stop's country implies. */
  mark: MarkOf<Kind> | null;
  /** Driven since the leg's start. */
  afterKm: number;
  waitMinutes: number;
  /** What the wait takes of the daily limit: nothing, unless the traveller typed it. */
  countedMinutes: number;
}

export type Crossing =
  | ({ km: number; minutes: number } & CrossingOf<'ferry'>)
  | ({ from: string | null; to: string | null } & CrossingOf<'border'>);

export type Row =
  | { kind: 'stop'; key: string; stop: PlannedStop }
  | { kind: 'leg'; key: string; leg: Leg }
  | { kind: 'night'; key: string; night: RoadNight }
  | Crossing;

export interface CountryTotals extends Totals {
  /** Null only while no stop or road of the trip has a country. */
  countryCode: string | null;
}

export interface Stretch extends CountryTotals {
  /** In driving order. All but the last stretch end with their border. */
  rows: Row[];
  stops: PlannedStop[];
  parts: Part[];
}

export interface Itinerary {
  stops: PlannedStop[];
  /** Each stands in the list before the stop of that index. */
  skipped: { stop: Stop; beforeIndex: number }[];
  legs: Leg[];
  stretches: Stretch[];
  countries: CountryTotals[];
  totals: Totals & { days: number; borders: number };
  drives: Drive[];
  days: Day[];
  /** Lost on the way so far, against the start date and the nights planned. Negative when early. */
  daysBehind: number;
  /** Between the last day and the return date. Negative when over, and null without both dates. */
  daysToSpare: number | null;
  /** One for each closed crossing, however many phones closed it. */
  closures: Closure[];
  /** In route order. */
  stays: Stay[];
  /** Those that are long or strain the range, in driving order. */
  fuelGaps: FuelGap[];
  longestFuelGap: FuelGap | null;
  rangeKm: number | null;
  lastReached: PlannedStop | null;
  nextStop: PlannedStop | null;
}

/** A trip's records, and what follows from them. */
export interface TripView {
  content: TripContent;
  itinerary: Itinerary;
}
