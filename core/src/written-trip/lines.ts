import type { CoordinatesProblem, LinkedPlace } from '../geo/index.ts';
import { MAX_STOPS } from '../records/index.ts';
import type { When } from './dates.ts';
import type { OwnRow } from './own-csv.ts';

/** Room for a trip of the most stops, with a few lines of notes for each. */
export const MAX_LINES = 10 * MAX_STOPS;

export type WrittenRefusal =
  'tooLarge' | 'tooManyStops' | 'notText' | 'longRow' | 'mixedDates' | 'noPlaces';

export class Refused extends Error {
  readonly refusal: WrittenRefusal;

  constructor(refusal: WrittenRefusal) {
    super(refusal);
    this.refusal = refusal;
  }
}

/** A place as one line names it. */
export interface Mention extends LinkedPlace {
  /** Its commas part an address, and not a list. */
  isOnePlace?: boolean;
  /** Only a pause parts it from the name before, so it is about that place if it matches none. */
  mayBeRemark?: boolean;
  nights?: number;
  notes: string[];
  /** Why the link or the coordinates beside it gave no position. */
  problem?: CoordinatesProblem;
  own?: OwnRow;
}

/** What a line or a cell says. Its own nights and notes are for the place named before it. */
export interface Phrase {
  mentions: Mention[];
  nights?: number;
  notes: string[];
}

/** A line of a message, or a row of a table. */
export interface WrittenLine extends Phrase {
  text: string;
  when: When;
  /** It only gives the day of the lines below it. */
  isHeading?: boolean;
}

export interface Writing {
  title: string;
  lines: WrittenLine[];
}
