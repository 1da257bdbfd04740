import type { Height, PlaceKind, PlaceOnLine, Surface } from '../contract/index.ts';
import { positionAt, roundedPoint, type MeasuredLine } from '../geo/index.ts';
import type { PlacesAround } from '../places/index.ts';
import type { Point } from '../records/index.ts';

export interface KmRange {
  fromKm: number;
  toKm: number;
}

/** A length of one road or ferry. */
export interface Edge extends KmRange {
  /** At the road's own speed, before its bends and the vehicle slow it. */
  minutes: number;
  surface: Surface;
  /** As mapped: a road's numbers, or a ferry's name. */
  ref: string | null;
  /** Its time comes from a mapped speed limit, and not from its class. */
  hasLimit?: boolean;
}

export interface CountryRun extends KmRange {
  countryCode: string;
}

/** A toll booth or gantry, with its tags as mapped. */
export interface Booth {
  name: string | null;
  charge: string | null;
}

/** What a search of the roads finds, in driving order. Its edges cover it, and so do its countries. */
export interface Path extends MeasuredLine {
  edges: Edge[];
  /** Where it turns at a junction, if the search knows. */
  turnsAtKm?: number[];
  countries: CountryRun[];
  booths: (Booth & { atKm: number })[];
  /** Of the road itself, from end to end and as finely as they are known. */
  heights: Height[] | null;
}

export interface PlacesNear extends PlacesAround {
  /** The places within `withinKm` of a line, each once, with a null for each step that finds none. */
  eachAlong(
    line: MeasuredLine,
    withinKm: number,
    kinds: readonly PlaceKind[],
  ): Iterable<PlaceOnLine | null>;
}

/** To ten metres. */
export function roundKm(km: number): number {
  return Math.round(km * 100) / 100;
}

export function byKm(a: { atKm: number }, b: { atKm: number }): number {
  return a.atKm - b.atKm;
}

/** Where a mark stands that is on the road itself, to about a metre. */
export function spotAt(path: Path, km: number): Point & { atKm: number } {
  return { ...roundedPoint(positionAt(path, km)), atKm: roundKm(km) };
}

export function countryAtKm({ countries }: Path, km: number): string {
  return (countries.find(run => km < run.toKm) ?? countries.at(-1)!).countryCode;
}

type Ferry = KmRange & { name: string | null };

/** Each ride on a ferry, from boarding to landing. */
export function ferriesOf({ edges }: Path): Ferry[] {
  const ferries: Ferry[] = [];
  for (const { surface, fromKm, toKm, ref } of edges) {
    if (surface === 'ferry' && toKm > fromKm) {
      const last = ferries.at(-1);
      if (last?.toKm === fromKm) {
        last.toKm = toKm;
      } else {
        ferries.push({ fromKm, toKm, name: ref });
      }
    }
  }
  return ferries;
}
