import {
  TOWN_KINDS,
  type LegTown,
  type MarkOf,
  type PlaceKind,
  type PlaceOnLine,
} from '../contract/index.ts';
import { toLonLat } from '../geo/index.ts';
import { nearestTown } from '../places/index.ts';
import type { Point } from '../records/index.ts';
import { byKm, countryAtKm, ferriesOf, roundKm, type Path, type PlacesNear } from './path.ts';
import type { Steps } from '../steps/index.ts';

const ROADSIDE_KM = 2;
/** A town is mapped by its centre, which a bypass keeps well away from. */
const TOWN_CENTRE_KM = 5;
const WANTED: [withinKm: number, kinds: PlaceKind[]][] = [
  [TOWN_CENTRE_KM, [...TOWN_KINDS]],
  [ROADSIDE_KM, ['fuel']],
];
const PEOPLE_TO_HAVE_BEDS = 2000;
const PEOPLE_TO_HAVE_FUEL = 10_000;
/** Closer than these, a second station or town tells the traveller nothing new. */
const FUEL_SPACING_KM = 1;
const FUEL_MARK_SPACING_KM = 25;
const TOWN_SPACING_KM = 15;
/** Farther from a town's centre, a thing is not said to be near it. */
const NEAR_KM = 25;

type Settlement = PlaceOnLine & { kind: (typeof TOWN_KINDS)[number] };

interface Roadside {
  fuelAtKm: number[];
  fuelMarks: MarkOf<'fuel'>[];
  towns: LegTown[];
}

/** Where along a road there is fuel, and a place to sleep. What lies over a border does not count. */
export function* roadside(path: Path, near: PlacesNear): Steps<Roadside> {
  const ferries = ferriesOf(path);
  const isInReach = ({ atKm, countryCode }: PlaceOnLine): boolean =>
    (countryCode === null || countryCode === countryAtKm(path, atKm)) &&
    !ferries.some(({ fromKm, toKm }) => atKm > fromKm + ROADSIDE_KM && atKm < toKm - ROADSIDE_KM);
  const places: PlaceOnLine[] = [];
  for (const [withinKm, kinds] of WANTED) {
    for (const place of near.eachAlong(path, withinKm, kinds)) {
      if (place && isWorthTheTurn(place) && isInReach(place)) {
        places.push(place);
      }
      yield;
    }
  }
  const stations = spacedStations(places);
  const fuelMarks: MarkOf<'fuel'>[] = [];
  for (const station of worthNaming(stations)) {
    yield;
    fuelMarks.push({
      kind: 'fuel',
      lat: station.lat,
      lon: station.lon,
      atKm: roundKm(station.atKm),
      ...(station.kind === 'fuel'
        ? { name: station.name || null, near: townNear(path, near, station) }
        : { name: null, near: station.name }),
    });
  }
  const towns: LegTown[] = [];
  for (const { name, lat, lon, atKm, kind, population } of yield* mainTowns(places)) {
    yield;
    const campsites = near.around([lon, lat], TOWN_CENTRE_KM, ['campsite']).length;
    towns.push({ name, lat, lon, atKm: roundKm(atKm), kind, population, campsites });
  }
  return { fuelAtKm: stations.map(station => roundKm(station.atKm)), fuelMarks, towns };
}

export function townNear(
  path: Path,
  near: PlacesNear,
  spot: Point & { atKm: number },
): string | null {
  const town = nearestTown(near, toLonLat(spot), countryAtKm(path, spot.atKm), NEAR_KM);
  return town?.name ?? null;
}

function spacedStations(places: PlaceOnLine[]): PlaceOnLine[] {
  const stations: PlaceOnLine[] = [];
  for (const place of places.filter(hasFuel).sort(byKm)) {
    if (place.atKm - (stations.at(-1)?.atKm ?? -Infinity) >= FUEL_SPACING_KM) {
      stations.push(place);
    }
  }
  return stations;
}

function isWorthTheTurn({ kind, population, offKm }: PlaceOnLine): boolean {
  return kind !== 'village' || population >= PEOPLE_TO_HAVE_BEDS || offKm <= ROADSIDE_KM;
}

function hasFuel({ kind, population }: PlaceOnLine): boolean {
  return kind === 'fuel' || kind === 'city' || population >= PEOPLE_TO_HAVE_FUEL;
}

/** Leaves a station out only where that opens no gap, so both ends of every real gap stay. */
function worthNaming(stations: PlaceOnLine[]): PlaceOnLine[] {
  let lastKm = -Infinity;
  return stations.filter(({ atKm }, index) => {
    const isNeeded = (stations[index + 1]?.atKm ?? Infinity) - lastKm > FUEL_MARK_SPACING_KM;
    lastKm = isNeeded ? atKm : lastKm;
    return isNeeded;
  });
}

/** Of settlements that crowd together, only the largest. */
function* mainTowns(places: PlaceOnLine[]): Steps<Settlement[]> {
  const towns: Settlement[] = [];
  for (const place of places.filter(isSettlement).sort(bySize)) {
    if (towns.every(town => Math.abs(town.atKm - place.atKm) >= TOWN_SPACING_KM)) {
      towns.push(place);
    }
    yield;
  }
  return towns.sort(byKm);
}

function isSettlement(place: PlaceOnLine): place is Settlement {
  return (TOWN_KINDS as readonly PlaceKind[]).includes(place.kind);
}

function bySize(a: Settlement, b: Settlement): number {
  return (
    TOWN_KINDS.indexOf(a.kind) - TOWN_KINDS.indexOf(b.kind) ||
    b.population - a.population ||
    a.offKm - b.offKm
  );
}
