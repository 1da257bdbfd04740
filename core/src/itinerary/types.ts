import type { LegTown, MarkOf } from '../contract/index.ts';
import type {
  Avoidable,
  CalendarDay,
  ChosenWay,
  Closure,
  Lodging,
  Stop,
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

export interface Totals extends Travel {
  waitMinutes: number;
  nights: number;
  /** An approximate leg is in it. */
  atLeast: boolean;
}

export interface Dated {
  /** From 1, as planned. */
  day: number;
  date: CalendarDay | null;
}

export interface PlannedStop extends Dated {
  stop: Stop;
  index: number;
  /** Its own or, until it has one, that of the road or the stop beside it. */
  countryCode: string | null;
  nights: number;
  daysLate: number;
  reached: boolean;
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
  /** Why it has no road answer; null when it has one. */
  approximate: 'offline' | 'noRoad' | null;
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
  waitMinutes: number;
  /** Set for a pin more than 1 km from the road. */
  offRoadKm: { from: number | null; to: number | null };
  longDay: boolean;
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

/** The legs from one stop with a night to the next. */
export interface Drive {
  legs: Leg[];
  minutes: number;
  days: number;
  minutesPerDay: number;
  long: boolean;
}

export interface RoadNight extends Dated {
  leg: Leg;
  part: Part;
  countryCode: string | null;
  atKm: number;
  /** To offer as a stop with one night, at `townIndex` among the stops. */
  town: LegTown | null;
  townIndex: number;
}

/** Where a lodging entry falls in the trip. */
export interface Stay {
  lodging: Lodging;
  /** Null when it is far from every stop: offer to make it one. */
  stop: PlannedStop | null;
  nearestStop: PlannedStop | null;
  /** The night that it replaces, when it is far from every stop or at a drive-through. */
  roadNight: RoadNight | null;
}

export interface FuelGap {
  km: number;
  /** It ends where the known road does, not at fuel. */
  atLeast: boolean;
  /** Set when it is over 80% of the range: what to carry so as to keep a fifth of the tank. */
  spareLitres: number | null;
}

interface Crossing<Kind extends 'border' | 'ferry'> {
  kind: Kind;
  leg: Leg;
  atKm: number;
  /** Null on a leg with no facts, and at a border that only a stop's country implies. */
  mark: MarkOf<Kind> | null;
  /** Driven since the leg's start. */
  afterKm: number;
  waitMinutes: number;
}

export type Row = { key: string } & (
  | { kind: 'stop'; stop: PlannedStop }
  | { kind: 'leg'; leg: Leg }
  | { kind: 'night'; night: RoadNight }
  | ({ km: number; minutes: number } & Crossing<'ferry'>)
  | ({ from: string | null; to: string | null } & Crossing<'border'>)
);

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
  legs: Leg[];
  stretches: Stretch[];
  countries: CountryTotals[];
  totals: Totals & { days: number; borders: number };
  drives: Drive[];
  /** One for each closed crossing, however many phones closed it. */
  closures: Closure[];
  /** In route order. */
  stays: Stay[];
  longestFuelGap: FuelGap | null;
  rangeKm: number | null;
  lastReached: PlannedStop | null;
  nextStop: PlannedStop | null;
}
