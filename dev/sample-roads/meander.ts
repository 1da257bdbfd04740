import { crc32 } from 'node:zlib';
import {
  kmBetween,
  measureLine,
  RADIANS_PER_DEGREE,
  type Line,
  type LonLat,
} from '@sulear/core/geo';
import { sumBy } from 'es-toolkit/math/sumBy';

/** The usual straight between two bends on a plain. It shrinks as the road winds more. */
const PLAIN_STRAIGHT_KM = 3;
const SHORTEST_STRAIGHT_KM = 0.5;
const FEWEST_STRAIGHTS = 8;
/** The sweeps that steer the straights: wavelengths, counted in straights, and weights. */
const SWEEPS = [
  { wavelength: 29, weight: 0.7 },
  { wavelength: 15, weight: 1 },
  { wavelength: 8, weight: 0.8 },
  { wavelength: 4, weight: 0.6 },
];
/** In radians off the direct bearing. Any more, and a road could loop over itself. */
const WIDEST_HEADING = 1.7;
const HAIRPIN_RADIANS = 1;
const RADIANS_PER_VERTEX = 0.22;
const LENGTH_TOLERANCE = 0.002;
const MOST_ATTEMPTS = 8;

interface Straight {
  length: number;
  swing: number;
}

/** Park and Miller's generator, so that a link is drawn the same every time. */
function seededRandom(seed: string): () => number {
  const modulus = 2 ** 31 - 1;
  let state = (crc32(seed) % (modulus - 1)) + 1;
  return () => (state = (state * 48271) % modulus) / modulus;
}

function randomStraights(count: number, random: () => number): Straight[] {
  const sweeps = SWEEPS.map(({ wavelength, weight }) => ({
    weight,
    rate: (2 * Math.PI) / (Math.min(wavelength, count) * (0.8 + 0.4 * random())),
    phase: 2 * Math.PI * random(),
  }));
  const straights = Array.from({ length: count }, (_, index) => ({
    length: 0.3 + 2 * random() ** 2,
    swing: sweeps.reduce(
      (sum, { weight, rate, phase }) => sum + weight * Math.sin(rate * index + phase),
      2 * random() - 1,
    ),
  }));
  // Swings that all lean one way would turn the road without making it any longer.
  const lean =
    sumBy(straights, ({ length, swing }) => length * swing) /
    sumBy(straights, ({ length }) => length);
  return straights.map(({ length, swing }) => ({ length, swing: swing - lean }));
}

/** The corners of the straights on a plane, from the origin, and how far from direct they go. */
function walk(straights: Straight[], strength: number): { corners: Line; detour: number } {
  const corners: Line = [[0, 0]];
  let walked = 0;
  const advance = (length: number, heading: number): void => {
    const last = corners.at(-1)!;
    corners.push([last[0] + length * Math.cos(heading), last[1] + length * Math.sin(heading)]);
    walked += length;
  };
  let heading = 0;
  for (const { length, swing } of straights) {
    const turn = WIDEST_HEADING * Math.tanh(strength * swing) - heading;
    if (Math.abs(turn) > HAIRPIN_RADIANS) {
      // Taken in two halves, a hairpin is a U and not a spike.
      advance((Math.abs(turn) - HAIRPIN_RADIANS) / 3, heading + turn / 2);
    }
    heading += turn;
    advance(length, heading);
  }
  return { corners, detour: walked / Math.hypot(...corners.at(-1)!) };
}

/** Swings the straights just enough to make them `detour` times as long as the direct line. */
function walkWithDetour(straights: Straight[], detour: number): Line {
  let weak = 0;
  let strong = 4;
  while (strong - weak > 0.0002) {
    const strength = (weak + strong) / 2;
    if (walk(straights, strength).detour < detour) {
      weak = strength;
    } else {
      strong = strength;
    }
  }
  return walk(straights, weak).corners;
}

function mix(from: LonLat, to: LonLat, share: number): LonLat {
  return [from[0] + (to[0] - from[0]) * share, from[1] + (to[1] - from[1]) * share];
}

/** A parabola in place of the corner, with more vertices the sharper it is. */
function bend(before: LonLat, corner: LonLat, after: LonLat): Line {
  const turn =
    Math.atan2(after[1] - corner[1], after[0] - corner[0]) -
    Math.atan2(corner[1] - before[1], corner[0] - before[0]);
  const steps = Math.floor(Math.abs(turn) / RADIANS_PER_VERTEX) + 1;
  const entry = mix(corner, before, 0.4);
  const exit = mix(corner, after, 0.4);
  return Array.from({ length: steps + 1 }, (_, step) =>
    mix(mix(entry, corner, step / steps), mix(corner, exit, step / steps), step / steps),
  );
}

/** Rounds the corners, and turns and scales the walk so that it joins the two positions. */
function layOnMap(corners: Line, from: LonLat, to: LonLat): Line {
  const shrink = Math.cos(((from[1] + to[1]) / 2) * RADIANS_PER_DEGREE);
  const east = (to[0] - from[0]) * shrink;
  const north = to[1] - from[1];
  const [endX, endY] = corners.at(-1)!;
  const along = (east * endX + north * endY) / (endX ** 2 + endY ** 2);
  const across = (north * endX - east * endY) / (endX ** 2 + endY ** 2);
  const between = corners
    .slice(1, -1)
    .flatMap((corner, index) => bend(corners[index]!, corner, corners[index + 2]!))
    .map(([x, y]): LonLat => [
      from[0] + (x * along - y * across) / shrink,
      from[1] + x * across + y * along,
    ]);
  return [from, ...between, to];
}

/** A line of straights and bends that is `km` long and joins the two positions. */
export function meander(from: LonLat, to: LonLat, km: number): Line {
  const detour = km / kmBetween(from, to);
  const straightKm = Math.max(SHORTEST_STRAIGHT_KM, PLAIN_STRAIGHT_KM / detour ** 3);
  const count = Math.round(Math.max(FEWEST_STRAIGHTS * detour ** 2, km / straightKm));
  const random = seededRandom([from, to].join());

  let line = [from, to];
  let fits = detour < 1 + LENGTH_TOLERANCE;
  for (let draft = 0; draft < MOST_ATTEMPTS && !fits; draft++) {
    const straights = randomStraights(count, random);
    // Rounding the corners shortens the line, so each attempt aims higher by what was lost.
    let aim = detour;
    for (let attempt = 0; attempt < MOST_ATTEMPTS && !fits; attempt++) {
      line = layOnMap(walkWithDetour(straights, aim), from, to);
      const shortfall = km / measureLine(line).lengthKm;
      fits = Math.abs(shortfall - 1) < LENGTH_TOLERANCE;
      aim *= shortfall;
    }
  }
  return line;
}
