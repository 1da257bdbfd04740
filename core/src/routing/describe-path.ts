import { sumBy } from 'es-toolkit/math/sumBy';
import type { RoadLeg } from '../contract/index.ts';
import { encodePolyline, type Line } from '../geo/index.ts';
import { visitedCountries } from '../itinerary/index.ts';
import type { VehicleType } from '../records/index.ts';
import { crossingMarks } from './crossings.ts';
import { byKm, roundKm, type Path, type PlacesNear } from './path.ts';
import { heightProfile } from './profile.ts';
import { roadside } from './roadside.ts';
import { simplify } from './simplify.ts';
import { spansAndParts } from './spans.ts';
import type { Steps } from '../steps/index.ts';
import { tollMarks } from './tolls.ts';

/** Raise it when the same map would give other legs, so that phones ask for theirs again. */
export const LEG_RULES_VERSION = 2;

const POINTS_PER_STEP = 1000;

interface Journey {
  vehicle: VehicleType;
  /** The countries of the two pins, which can differ from those of the road's ends. */
  fromCountry: string | null;
  toCountry: string | null;
}

/** All that a leg knows of the path that was found for it. */
export function* describePath(
  found: Path,
  near: PlacesNear,
  journey: Journey,
): Steps<Omit<RoadLeg, 'offRoadKm' | 'build'>> {
  const path = withoutBriefVisits(found, journey);
  const { spans, parts } = yield* spansAndParts(path, journey.vehicle);
  const { fuelAtKm, fuelMarks, towns } = yield* roadside(path, near);
  const { countryCode } = path.countries[0]!;
  return {
    state: 'ok',
    distanceKm: roundKm(path.lengthKm),
    durationMin: sumBy(parts, part => part.minutes),
    polyline: yield* encodeLine(yield* simplify(path)),
    parts: parts.length > 0 ? parts : [{ countryCode, km: 0, minutes: 0, ferry: false }],
    fuelAtKm,
    towns,
    spans,
    marks: [
      ...fuelMarks,
      ...(yield* tollMarks(path, near, journey.vehicle)),
      ...(yield* crossingMarks(path, near)),
    ].sort(byKm),
    heights: path.heights && (yield* heightProfile(path.heights)),
  };
}

/** A point is written as a step from the last, so each piece is encoded after that one. */
function* encodeLine(line: Line): Steps<string> {
  let encoded = encodePolyline([line[0]!]);
  for (let last = 0; last < line.length - 1; last += POINTS_PER_STEP) {
    const piece = encodePolyline(line.slice(last, last + POINTS_PER_STEP + 1));
    encoded += piece.slice(encodePolyline([line[last]!]).length);
    yield;
  }
  return encoded;
}

function withoutBriefVisits(path: Path, { fromCountry, toCountry }: Journey): Path {
  const countries = visitedCountries(
    path.countries.map(({ countryCode, fromKm, toKm }) => ({ countryCode, km: toKm - fromKm })),
    fromCountry ?? path.countries[0]!.countryCode,
    toCountry,
  ).map((countryCode, index) => ({ ...path.countries[index]!, countryCode }));
  return { ...path, countries };
}
