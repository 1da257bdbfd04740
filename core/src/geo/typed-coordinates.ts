import type { Point } from '../records/index.ts';
import { findPair } from './coordinate-pair.ts';
import { readMapLink, type LinkProblem, type LinkReading, type LinkedPlace } from './map-link.ts';

export type CoordinatesProblem = LinkProblem;

export type CoordinatesReading =
  | { point: Point }
  /** A link that only names its place. */
  | { name: string }
  /** Directions. */
  | { spots: LinkedPlace[] }
  | { problem: CoordinatesProblem };

/** Directions through 25 stops, with the road dragged between them, fit in it. */
export const MAX_LINK_CHARS = 8000;

const LINK =
  /\b(?:[a-z]{2,13}:\/\/|geo:|www\.|maps\.[a-z]|google\.[a-z]|share\.google|goo\.gl|(?:[a-z\d]{1,20}\.){1,2}(?:com|org|net|app|me|ly|co)\/)(?:, (?=-?\d+\.\d)|\([^()]{0,120}\)|\S)+/i;

/** A sentence's own punctuation, and a chat's marks for bold and italics. */
function withoutTrail(link: string): string {
  const marks = link.includes('(') ? '.,;:!?*"”>]' : '.,;:!?*"”>])';
  let end = link.length;
  while (marks.includes(link[end - 1]!)) {
    end--;
  }
  return link.slice(0, end);
}

export interface FoundSpots {
  reading: LinkReading;
  /** Empty for bare coordinates. */
  link: string;
  /** The words around them. */
  before: string;
  after: string;
}

/** Finds the first link in a text, or else coordinates. */
export function findSpots(text: string): FoundSpots | null {
  if (text.length > MAX_LINK_CHARS) {
    return null;
  }
  const { 0: found = '', index = 0 } = LINK.exec(text) ?? {};
  const link = withoutTrail(found);
  const [before, after] = [text.slice(0, index), text.slice(index + link.length)];
  const ofLink = link ? { reading: readMapLink(link), link, before, after } : null;
  const pair = ofLink && 'spots' in ofLink.reading ? null : findPair(before + after);
  if (!pair) {
    return ofLink;
  }
  const { reading } = pair;
  const spots = 'point' in reading ? { spots: [{ name: '', ...reading }] } : reading;
  return { ...pair, reading: spots, link: '' };
}

/** Reads typed or pasted coordinates, or a map link. Null for any other text, such as a name. */
export function readCoordinates(text: string): CoordinatesReading | null {
  const reading = findSpots(text)?.reading ?? null;
  if (reading && 'spots' in reading && reading.spots.length === 1) {
    const { name, point } = reading.spots[0]!;
    return point ? { point } : { name };
  }
  return reading;
}
