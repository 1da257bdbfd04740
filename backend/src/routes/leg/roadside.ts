import type { LegTown, RoadLeg, PlaceOnLine } from '@sulear/core/contract';
import { byKm, type PlaceIndex } from '../../places/place-index.ts';
import type { Road } from './road.ts';
import { roundKm } from './round-km.ts';

const ROADSIDE_KM = 2;
/** A town is mapped by its centre, which a bypass keeps well away from. */
const TOWN_CENTRE_KM = 5;
const PEOPLE_TO_HAVE_FUEL = 10_000;
/** Closer than these, a second station or town tells the traveller nothing new. */
const FUEL_SPACING_KM = 1;
const TOWN_SPACING_KM = 15;

const SETTLEMENTS = ['city', 'town', 'village'];

/** Where along a road there is fuel, and a place to sleep. */
export function roadside(road: Road, index: PlaceIndex): Pick<RoadLeg, 'fuelAtKm' | 'towns'> {
  const ferries = road.sections.filter(section => section.ferry);
  const isSailedPast = ({ atKm }: PlaceOnLine): boolean =>
    ferries.some(({ fromKm, toKm }) => atKm > fromKm + ROADSIDE_KM && atKm < toKm - ROADSIDE_KM);
  const places = [
    ...index.along(road, TOWN_CENTRE_KM, ['city', 'town']),
    ...index.along(road, ROADSIDE_KM, ['village', 'fuel']),
  ].filter(place => !isSailedPast(place));
  return { fuelAtKm: fuelKms(places), towns: mainTowns(places) };
}

function fuelKms(places: PlaceOnLine[]): number[] {
  const kms: number[] = [];
  for (const { atKm } of places.filter(hasFuel).sort(byKm)) {
    if (atKm - (kms.at(-1) ?? -Infinity) >= FUEL_SPACING_KM) {
      kms.push(roundKm(atKm));
    }
  }
  return kms;
}

function hasFuel({ kind, population }: PlaceOnLine): boolean {
  return kind === 'fuel' || kind === 'city' || population >= PEOPLE_TO_HAVE_FUEL;
}

/** Of settlements that crowd together, only the largest. */
function mainTowns(places: PlaceOnLine[]): LegTown[] {
  const towns: LegTown[] = [];
  const settlements = places.filter(place => SETTLEMENTS.includes(place.kind)).sort(bySize);
  for (const { name, lat, lon, atKm } of settlements) {
    if (towns.every(town => Math.abs(town.atKm - atKm) >= TOWN_SPACING_KM)) {
      towns.push({ name, lat, lon, atKm: roundKm(atKm) });
    }
  }
  return towns.sort(byKm);
}

function bySize(a: PlaceOnLine, b: PlaceOnLine): number {
  return (
    SETTLEMENTS.indexOf(a.kind) - SETTLEMENTS.indexOf(b.kind) ||
    b.population - a.population ||
    a.offKm - b.offKm
  );
}
