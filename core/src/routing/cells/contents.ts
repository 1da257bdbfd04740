import type { Height, Surface } from '../../contract/index.ts';
import { KM_PER_DEGREE, RADIANS_PER_DEGREE, type Line, type LonLat } from '../../geo/index.ts';
import type { KnownPlace } from '../../places/index.ts';
import type { Booth } from '../path.ts';
import { cellBox, type CellId } from './grid.ts';

/** What many edges of a cell have in common. */
export interface RoadKind {
  /** Null on the open sea. */
  countryCode: string | null;
  /** As mapped: a road's numbers, or a ferry's name. */
  ref: string | null;
  surface: Surface;
  /** 0 is a motorway, trunk or primary road, 1 a secondary or tertiary one, and 2 a lesser one. */
  rank: number;
  kmPerHour: number;
  /** From 0 for asphalt to 1 for a path. */
  roughness: number;
  toll: boolean;
  track: boolean;
  /** Gravel with a mapped speed limit, which is timed differently from other gravel. */
  hasLimit: boolean;
  /** The bits of ACCESS. */
  access: number;
}

/** May drive an edge from its start to its end. The next bit up is for the way back. */
export const ACCESS = { car: 1, motorcycle: 4 };

export const ANY_ONWARD = ACCESS.car | ACCESS.motorcycle;

export function reversedAccess(access: number): number {
  return ((access & ANY_ONWARD) << 1) | ((access >> 1) & ANY_ONWARD);
}

export interface Junction {
  /** Edges meet where their junctions have the same key. */
  key: number;
  position: LonLat;
  /** In metres. Null in a tunnel, on a bridge, or with no terrain. */
  height: number | null;
  isBorderPost?: boolean;
  booth?: Booth;
  /** Where a road leaves the cell. The cell on that side gives it the same number. */
  gate?: { side: number; number: number };
}

export interface CellEdge {
  from: Junction;
  to: Junction;
  road: RoadKind;
  metres: number;
  /** Of the streets round it, from 0 to 15. */
  density: number;
  /** Seconds that its turns, gates and crossroads count against it. They add nothing to its time. */
  penalty: number;
  /** Both leave out the edge's ends. */
  bends: Line;
  heights: Height[];
}

export interface SavedPlace extends KnownPlace {
  /** 0 when unknown. */
  population: number;
}

/**
 * A point is in a country if the way to it from `probe` ends inside that country's borders. The
 * last country needs none: it has all that is left.
 */
export interface CellCountries {
  probe: LonLat;
  countries: { countryCode: string; holdsProbe: boolean; borders: Line[] }[];
}

export interface CellContents extends CellCountries {
  edges: CellEdge[];
  hasHeights: boolean;
  places: SavedPlace[];
}

/** What a cell says of a junction, as bits. */
export const FLAG = { borderPost: 1, booth: 2, quay: 4, tollEnd: 8, offGround: 16 };

/** A position is stored in whole units from the cell's south-west corner, so to about 10 m. */
export const UNITS_PER_DEGREE = 10_000;
export const METRES_PER_UNIT = (KM_PER_DEGREE * 1000) / UNITS_PER_DEGREE;
/** What one step of each other stored number is worth. */
export const STEP = { lengthMetres: 10, heightMetres: 10, heightKm: 0.1, penaltySeconds: 4 };

export type RoadRow = [
  countryCode: string | null,
  ref: string | null,
  surface: Surface,
  rank: number,
  kmPerHour: number,
  roughness: number,
  toll: boolean,
  track: boolean,
  hasLimit: boolean,
  access: number,
];

/** The text of each section of a cell. Its numbers go beside it, in columns. */
export interface SectionText {
  graph: { roads: RoadRow[]; booths: [junction: number, Booth][] };
  shapes: { hasHeights: boolean };
  places: {
    names: string[];
    territories: [countryCode: string | null, region: string | null][];
    /** By position among the names. */
    famous?: Record<number, Pick<SavedPlace, 'fame' | 'aliases'>>;
  };
  countries: { probe: LonLat; countries: [countryCode: string, holdsProbe: boolean][] };
}

/** How much shorter a unit of longitude is than one of latitude, in the middle of a cell. */
export function shrinkOf(cell: CellId): number {
  return Math.cos((cellBox(cell)[1] + 0.5) * RADIANS_PER_DEGREE);
}
