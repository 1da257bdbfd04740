import { dailyHoursIn, daysIn } from '@sulear/core/prompt';
import type { DraftRequest } from '@sulear/core/contract';
import { AVOIDABLE, tripBodySchema, type Avoidable } from '@sulear/core/records';
import { HIGHLIGHTS } from '../../places/highlights/index.ts';
import type { PlacesService } from '../../places/places.service.ts';
import type { Spot } from '../tour/spot.ts';
import type { Cue } from './cues.ts';
import type { Subject } from './lexicon.ts';
import { MentionReader, type Mention } from './mentions.ts';
import { castMentions, type Cast, type Role } from './roles.ts';
import { languageOf, textOf, tokenize, type PromptLanguage } from './tokens.ts';

const USUAL_HOURS = tripBodySchema.shape.dailyDrivingHours.parse(undefined);
const RELAXED_HOURS = 5;
/** Whoever names only a start for so few days means to come home. */
const LONG_WEEKEND_DAYS = 4;
/** "The north of" a region is this share of its length. */
const COMPASS_SHARE = 0.45;

/** A region or an interest, named for the traveller. */
export interface Theme {
  name: string;
  has: (spot: Spot) => boolean;
}

/** What a prompt asks for. */
export interface Wish {
  /** To name things in. */
  language: PromptLanguage;
  start: Spot | null;
  /** Where to start, when that is a region rather than a place. */
  origin: Theme | null;
  end: Spot | null;
  roundTrip: boolean;
  /** Besides the start and the end. */
  places: Spot[];
  regions: Theme[];
  interests: Theme[];
  isUnwanted: (spot: Spot) => boolean;
  avoid: Avoidable[];
  dailyHours: number;
  days: number | null;
  unknownNames: string[];
}

function themeOf(subject: Cast & Subject, language: string): Theme {
  const name = subject.nameIn?.(language) ?? textOf(subject.tokens);
  if (!subject.compass || subject.type === 'interest') {
    return { name, has: subject.has };
  }
  const sign = subject.compass === 'north' ? 1 : -1;
  const heights = HIGHLIGHTS.filter(subject.has).map(spot => spot.lat * sign);
  const [top, bottom] = [Math.max(...heights), Math.min(...heights)];
  const limit = top - (top - bottom) * COMPASS_SHARE;
  return { name, has: spot => subject.has(spot) && spot.lat * sign >= limit };
}

/** A country that overlaps an area narrows it, as in "Patagônia chilena"; any other is added. */
function combine(areas: Theme[], territories: Theme[]): Theme[] {
  const overlap = (a: Theme, b: Theme): boolean =>
    HIGHLIGHTS.some(spot => a.has(spot) && b.has(spot));
  const narrowed = areas.map(area => {
    const parts = territories.filter(territory => overlap(area, territory));
    const has = (spot: Spot): boolean => area.has(spot) && parts.some(part => part.has(spot));
    return parts.length ? { ...area, has } : area;
  });
  return [...narrowed, ...territories.filter(part => !areas.some(area => overlap(area, part)))];
}

function hasCue(mentions: Mention[], cue: Cue | Avoidable): boolean {
  return mentions.some(mention => mention.type === 'cue' && mention.cue === cue);
}

export function readWish(request: DraftRequest, places: PlacesService): Wish {
  const tokens = tokenize(request.prompt);
  const text = tokens.map(token => token.word).join(' ');
  const written = languageOf(tokens);
  const language = request.language ?? written;
  const mentions = new MentionReader(places, request.country).read(tokens);
  const cast = castMentions(mentions, written);

  const castAs = (...roles: Role[]): Cast[] => cast.filter(({ role }) => roles.includes(role));
  const spotsOf = (some: Cast[]): Spot[] =>
    some.flatMap(one => (one.type === 'place' ? one.spot : []));
  const themesOf = (some: Cast[], ...types: Subject['type'][]): Theme[] =>
    some.flatMap(one => ('has' in one && types.includes(one.type) ? themeOf(one, language) : []));

  const [wanted, unwanted] = [castAs('start', 'visit', 'end', 'back'), castAs('not')];
  const start = spotsOf(castAs('start'))[0] ?? spotsOf(castAs('back'))[0] ?? null;
  const last = spotsOf(castAs('end')).at(-1) ?? null;
  const isOuting = start !== null && (last ? last === start : request.days <= LONG_WEEKEND_DAYS);
  const roundTrip = isOuting || hasCue(mentions, 'back');
  const end = roundTrip ? null : last;
  const unwantedSpots = spotsOf(unwanted);
  const unwantedThemes = themesOf(unwanted, 'area', 'territory', 'interest');
  const avoided = {
    ferries: false,
    tolls: false,
    unpaved: hasCue(wanted, 'paved'),
    borders: hasCue(mentions, 'home') || themesOf(unwanted, 'territory').length > 0,
  };

  return {
    language,
    start,
    origin: themesOf(castAs('start'), 'area', 'territory')[0] ?? null,
    end,
    roundTrip,
    places: [...new Set(spotsOf(wanted))].filter(spot => spot !== start && spot !== end),
    regions: combine(themesOf(wanted, 'area'), themesOf(castAs('visit', 'end'), 'territory')),
    interests: themesOf(wanted, 'interest'),
    isUnwanted: spot => unwantedSpots.includes(spot) || unwantedThemes.some(({ has }) => has(spot)),
    avoid: AVOIDABLE.filter(kind => avoided[kind] || hasCue(unwanted, kind)),
    dailyHours: dailyHoursIn(text) ?? (hasCue(wanted, 'relaxed') ? RELAXED_HOURS : USUAL_HOURS),
    days: daysIn(text),
    unknownNames: wanted.filter(({ type }) => type === 'unknown').map(one => textOf(one.tokens)),
  };
}
