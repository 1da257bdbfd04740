import { minBy } from 'es-toolkit/array/minBy';
import type { PlaceKind } from '../contract/index.ts';
import { isSameSpot, straightLineKm } from '../geo/index.ts';
import {
  dayOn,
  drivenKmOn,
  heightAt,
  JUST_PASSED_KM,
  LOOK_AHEAD_KM,
  LOOK_AROUND_KM,
  milestonesOf,
  placesAhead,
  roadInSight,
  standpointOf,
  type Crossing,
  type Fix,
  type Itinerary,
  type Milestone,
  type PlaceAhead,
  type PlannedStop,
  type Slice,
} from '../itinerary/index.ts';
import { groupInMap } from '../lists/index.ts';
import type { CalendarDay, Point } from '../records/index.ts';
import { BED_KINDS, HELP_KINDS, SERVICE_KINDS } from './kinds.ts';
import { placeKey, type CountedPlace } from './place-grid.ts';
import type { RoadsidePlace } from './roadside.ts';
import { foldName } from './spelling.ts';

const SERVICES_OF = {
  fuel: ['fuel'],
  sleep: BED_KINDS,
  help: HELP_KINDS,
} as const satisfies Record<string, readonly PlaceKind[]>;
type Need = keyof typeof SERVICES_OF;
export type AheadFilter = 'all' | 'towns' | Need;

/** A town with more services than this is one row, which opens to them. Tonight's beds never fold. */
const MOST_UNFOLDED = 3;
const STOP_IN_TOWN_KM = { anyName: 1, sameName: 25 };
const SAME_STATION_KM = 2;
const ON_THE_ROAD_KM = 0.2;
const KM_BETWEEN_VILLAGES = 15;
/** Below it nobody sleeps the worse, and farther from the road its height says little. */
const HEIGHT = { fromMetres: 2000, withinKm: 2 };

interface Placed {
  key: string;
  /** By road to its turn-off or, off the route, in a straight line. */
  km: number;
  offKm: number;
  /** Set where it is high. */
  metres: number | null;
  /** Its country, where the road only passes it on the other side of a border. */
  abroad?: string | null;
}

export interface ServiceRow extends Placed {
  kind: 'service';
  place: RoadsidePlace;
  /** Set at a station that little fuel follows. */
  fuel: Extract<Milestone, { kind: 'fuel' }> | null;
}

interface Holding extends Placed {
  /** Those in the town that the filter asks for. */
  services: ServiceRow[];
  /** Its services have no rows of their own until it is opened. */
  isFolded: boolean;
}

type TownRow = Holding & { kind: 'town'; place: CountedPlace };
type StopRow = Holding & { kind: 'stop'; stop: PlannedStop };
type CrossingRow = Placed & { kind: 'crossing'; crossing: Crossing };
export type RowAhead = ServiceRow | TownRow | StopRow | CrossingRow;

export interface Outlook {
  byRoad: boolean;
  /** The number of the road that the traveller is on. */
  road: string | null;
  /** Those that have something to show. */
  filters: AheadFilter[];
  /** The nearest first. Stops and crossings are among them under every filter. */
  rows: (filter: AheadFilter) => RowAhead[];
}

function serves({ place }: ServiceRow, need: Need): boolean {
  return SERVICES_OF[need].some(kind => kind === place.kind);
}

/** What the road is like where a place turns off it. */
function turnOffAt(
  slices: readonly Slice[],
  km: number,
): { metres: number; countryCode: string | null } | null {
  for (const slice of slices) {
    if (km <= drivenKmOn(slice)) {
      const { leg, fromKm } = slice;
      const driven = drivenKmOn({ leg, fromKm: 0, toKm: fromKm }) + km;
      const kmLeftOn = ({ toKm }: Slice): number => drivenKmOn({ leg, fromKm: 0, toKm }) - driven;
      const part = leg.parts.find(each => kmLeftOn(each) >= 0);
      return part
        ? {
            metres: heightAt(leg.course.heights ?? [], part.toKm - kmLeftOn(part)),
            countryCode: part.countryCode,
          }
        : null;
    }
    km -= drivenKmOn(slice);
  }
  return null;
}

const ifHigh = (metres: number | null = null): number | null =>
  metres !== null && metres >= HEIGHT.fromMetres ? metres : null;

function placeOn(slices: readonly Slice[], { place, km, offKm }: PlaceAhead<CountedPlace>): Placed {
  const road = turnOffAt(slices, km);
  const isAbroad =
    offKm > ON_THE_ROAD_KM && road?.countryCode && road.countryCode !== place.countryCode;
  return {
    key: placeKey(place),
    km,
    offKm,
    metres: offKm <= HEIGHT.withinKm ? ifHigh(road?.metres) : null,
    abroad: isAbroad ? place.countryCode : null,
  };
}

/** Where villages follow each other closely, only one in so many km is a landmark. */
function landmarksOf(towns: PlaceAhead<CountedPlace>[]): PlaceAhead<CountedPlace>[] {
  let lastKm = -Infinity;
  return towns.filter(({ place, km }) => {
    const isLandmark = place.kind !== 'village' || km - lastKm >= KM_BETWEEN_VILLAGES;
    lastKm = isLandmark ? km : lastKm;
    return isLandmark;
  });
}

/** They start a little way back, so that the last station still warns one who stands at its pump. */
function milestonesAhead(itinerary: Itinerary, [first, ...rest]: Slice[]): Milestone[] {
  if (!first) {
    return [];
  }
  const backKm = Math.min(first.fromKm, JUST_PASSED_KM);
  return milestonesOf(itinerary, [{ ...first, fromKm: first.fromKm - backKm }, ...rest])
    .map(milestone => ({ ...milestone, km: Math.max(0, milestone.km - backKm) }))
    .filter(({ km }) => km <= LOOK_AHEAD_KM);
}

function stopsAhead(itinerary: Itinerary, slices: Slice[], here: Point | null): StopRow[] {
  let roadKm = 0;
  const stops =
    slices.length > 0 || !here
      ? slices.map(slice => ({ stop: slice.leg.to, km: (roadKm += drivenKmOn(slice)) }))
      : itinerary.stops
          .map(stop => ({ stop, km: straightLineKm(here, stop.stop) }))
          .filter(
            ({ stop, km }) => stop === itinerary.nextStop || (!stop.behind && km <= LOOK_AROUND_KM),
          );
  return stops.map(({ stop, km }) => ({
    kind: 'stop',
    key: stop.stop.id,
    stop,
    km,
    offKm: 0,
    metres: ifHigh(stop.metres),
    services: [],
    isFolded: false,
  }));
}

/** The stop that is in a town, on this visit to it and not on a later one. */
function stopIn(stops: StopRow[], town: CountedPlace, km: number): StopRow | undefined {
  return stops.find(({ stop: { stop }, km: stopKm }) => {
    if (Math.abs(stopKm - km) > STOP_IN_TOWN_KM.sameName) {
      return false;
    }
    const isNamesake = foldName(stop.name) === foldName(town.name);
    return straightLineKm(stop, town) <= STOP_IN_TOWN_KM[isNamesake ? 'sameName' : 'anyName'];
  });
}

export function outlookOf(
  itinerary: Itinerary,
  fix: Fix | null,
  places: readonly RoadsidePlace[],
  today: CalendarDay,
): Outlook {
  const slices = roadInSight(itinerary, fix, today);
  const milestones = milestonesAhead(itinerary, slices);
  const stops = stopsAhead(itinerary, slices, standpointOf(itinerary, fix));
  const isAt = (kinds: readonly PlaceKind[], { stop }: StopRow): boolean =>
    kinds.some(kind => kind === stop.stop.placeKind);
  // A station that is a stop keeps its own row too, which warns of a long way without fuel.
  const bedStops = stops.filter(stop => isAt(BED_KINDS, stop));
  const townStops = stops.filter(stop => !isAt(SERVICE_KINDS, stop));

  const towns: PlaceAhead<CountedPlace>[] = [];
  const services: ServiceRow[] = [];
  for (const { place, km, offKm } of placesAhead(itinerary, fix, places, today).places) {
    if (!SERVICE_KINDS.includes(place.kind)) {
      towns.push({ place, km, offKm });
    } else if (
      !bedStops.some(
        ({ stop: { stop } }) => stop.placeKind === place.kind && isSameSpot(stop, place),
      )
    ) {
      services.push({
        kind: 'service',
        place,
        fuel: null,
        ...placeOn(slices, { place, km, offKm }),
      });
    }
  }

  const crossings: CrossingRow[] = [];
  const stations = services.filter(row => serves(row, 'fuel'));
  for (const milestone of milestones) {
    if (milestone.kind === 'crossing') {
      const { crossing, km } = milestone;
      const metres = ifHigh(turnOffAt(slices, km)?.metres);
      crossings.push({ kind: 'crossing', key: crossing.key, crossing, km, offKm: 0, metres });
    } else if (milestone.kind === 'fuel' && milestone.next) {
      const near = stations.filter(({ km }) => Math.abs(km - milestone.km) <= SAME_STATION_KM);
      const { mark } = milestone;
      const station = minBy(near, row => (mark ? straightLineKm(mark, row.place) : row.offKm));
      if (station) {
        station.fuel = milestone;
      }
    }
  }

  const tonight = dayOn(itinerary, today)?.to;
  const endsToday = (row: TownRow | StopRow): boolean =>
    row.kind === 'stop'
      ? row.stop === tonight
      : tonight?.kind === 'night' && tonight.town?.name === row.place.name;

  function rows(filter: AheadFilter): RowAhead[] {
    const showsTowns = filter === 'all' || filter === 'towns';
    const wanted = showsTowns ? services : services.filter(row => serves(row, filter));
    const holders = new Map<string, TownRow | StopRow>(stops.map(row => [row.key, row]));
    const holderOf = (town: PlaceAhead<CountedPlace>): TownRow | StopRow => {
      const { place, km } = town;
      const known = holders.get(stopIn(townStops, place, km)?.key ?? placeKey(place));
      return (
        known ?? { kind: 'town', place, services: [], isFolded: false, ...placeOn(slices, town) }
      );
    };
    const listed = filter === 'all' ? landmarksOf(towns) : towns;
    (showsTowns ? listed : []).map(holderOf).forEach(row => holders.set(row.key, row));

    const loose: ServiceRow[] = [];
    const byTown = groupInMap(wanted, ({ place }) => place.isInTown && placeKey(place.town!));
    for (const [key, own] of byTown) {
      const holder = key && holderOf({ ...own[0]!, place: own[0]!.place.town! });
      const isFolded = holder
        ? filter === 'towns' ||
          (own.length > MOST_UNFOLDED && !(filter === 'sleep' && endsToday(holder)))
        : false;
      if (holder && (holders.has(holder.key) || (isFolded && filter !== 'towns'))) {
        holders.set(holder.key, {
          ...holder,
          services: [...holder.services, ...own],
          isFolded: isFolded || holder.isFolded,
        });
      }
      // A warning is never folded away.
      loose.push(...own.filter(row => filter !== 'towns' && (!isFolded || row.fuel?.isLast)));
    }
    return [...holders.values(), ...loose, ...crossings].sort((a, b) => a.km - b.km);
  }

  const has = (filter: AheadFilter): boolean =>
    filter === 'all' ||
    (filter === 'towns' ? towns.length > 0 : services.some(row => serves(row, filter)));
  const [here] = slices;
  return {
    byRoad: here !== undefined,
    road: here?.leg.course.spans.find(span => here.fromKm < span.toKm)?.ref ?? null,
    filters: (['all', 'fuel', 'sleep', 'towns', 'help'] as const).filter(has),
    rows,
  };
}
