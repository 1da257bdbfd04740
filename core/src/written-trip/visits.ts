import {
  MAX_SEARCH_QUERY,
  type MatchRequest,
  type NameMatch,
  type Place,
} from '../contract/index.ts';
import { straightLineKm } from '../geo/index.ts';
import { foldName, foldWords } from '../places/index.ts';
import { MAX_PLACE_NAME, type Point } from '../records/index.ts';
import { cleanName } from '../route-file/index.ts';
import { mapInSteps, type Steps } from '../steps/index.ts';
import type { TimedMention, WrittenTrip } from './read-written-trip.ts';

export type ChosenPlace = Point & Pick<Place, 'name'> & Partial<Place>;

/** One stay at a place, however many lines tell of it. It is a row of the preview. */
export interface Visit extends TimedMention {
  /** It stays the same when better matches come. */
  key: string;
  /** Null when nothing matched, or the traveller left it out. */
  place: ChosenPlace | null;
  fit: NameMatch['fit'];
  offered: ChosenPlace[];
  /** The day of a line that starts from it. */
  leavesOnDay?: number;
}

/** Two maps put the middle of one town about this far apart. */
const SAME_TOWN_KM = 8;
/** The words before a link may not be its place, so their match is trusted less. */
const BESIDE_UNREAD_LINK = { close: 'doubtful', doubtful: 'none', none: 'none' } as const;

function isAskedAbout({ name, point }: TimedMention): boolean {
  return Boolean(point ?? cleanName(name, MAX_SEARCH_QUERY));
}

export function matchRequestOf({ mentions }: WrittenTrip): MatchRequest {
  return {
    stops: mentions
      .filter(isAskedAbout)
      .map(
        ({ name, point, isOnePlace }) =>
          point ?? { q: cleanName(name, MAX_SEARCH_QUERY), isOnePlace },
      ),
  };
}

function isSamePlace(a: Visit, b: Visit): boolean {
  if (!a.place || !b.place) {
    return a.place === b.place && a.name !== '' && foldName(a.name) === foldName(b.name);
  }
  const isNamesake = a.place.name !== '' && foldName(a.place.name) === foldName(b.place.name);
  return straightLineKm(a.place, b.place) <= (isNamesake ? SAME_TOWN_KM : 0);
}

/** Joins each run of visits to one place. The rows of our own CSV are stops already. */
export function joinVisits(visits: Visit[]): Visit[] {
  const joined: Visit[] = [];
  for (const visit of visits) {
    const last = joined.at(-1);
    if (!last || visit.own || !isSamePlace(last, visit)) {
      joined.push(visit);
      continue;
    }
    const lastDay = visit.timing?.lastDay ?? 0;
    joined[joined.length - 1] = {
      ...last,
      via: visit.via,
      notes: [...last.notes, ...visit.notes],
      nights: visit.nights === undefined ? last.nights : (last.nights ?? 0) + visit.nights,
      timing: last.timing && { ...last.timing, lastDay: Math.max(last.timing.lastDay, lastDay) },
      leavesOnDay: visit.leavesOnDay,
    };
  }
  return joined;
}

/** A link gives a whole address, of which the first part names the place. */
function pinnedName({ name, isOnePlace }: TimedMention): string {
  const short = isOnePlace ? name.split(/, | - /)[0]!.replace(/^[A-Z]\d{4}[A-Z]{0,3} /, '') : name;
  return cleanName(short, MAX_PLACE_NAME);
}

/** `matches` answer `matchRequestOf` the same trip. */
export function* visitsOf({ mentions }: WrittenTrip, matches: NameMatch[][]): Steps<Visit[]> {
  let asked = 0;
  const visits = yield* mapInSteps(mentions, (mention, index): Visit[] => {
    const { point } = mention;
    const parts = (isAskedAbout(mention) && matches[asked++]) || [];
    if (parts.length === 0) {
      const place = point && { ...point, name: pinnedName(mention) };
      return [
        {
          ...mention,
          key: `${index}`,
          place,
          fit: place ? 'close' : 'none',
          offered: place ? [place] : [],
        },
      ];
    }
    return parts.map(({ q, fit: byName, places }, at) => {
      const fit = mention.problem ? BESIDE_UNREAD_LINK[byName] : byName;
      const isLast = at === parts.length - 1;
      const place = (fit !== 'none' && places[0]) || null;
      // Of an address that came down to its town, the rest is worth keeping.
      const saysMore =
        fit === 'doubtful' && foldWords(q).length > foldWords(place?.name ?? q).length + 1;
      return {
        ...mention,
        key: `${index} ${at} ${q}`,
        name: q,
        notes: [...(saysMore ? [q] : []), ...(isLast ? mention.notes : [])],
        nights: isLast || mention.nights === 0 ? mention.nights : undefined,
        isOrigin: at === 0 && (mention.isOrigin || !isLast),
        place,
        fit: place ? fit : 'none',
        offered: places,
      };
    });
  });
  return joinVisits(
    visits
      .flat()
      .map(visit => ({ ...visit, leavesOnDay: visit.isOrigin ? visit.timing?.day : undefined })),
  );
}
