import { dailyHoursIn, daysIn } from '@sulear/core/prompt';
import type { DraftRequest } from '@sulear/core/contract';
import { straightLineKm } from '@sulear/core/geo';
import { AVOIDABLE, tripBodySchema, type Avoidable } from '@sulear/core/records';
import { uniq } from 'es-toolkit/array/uniq';
import type { PlacesService } from '../../places/places.service.ts';
import type { Site } from '../tour/site.ts';
import { MentionReader, type Mention } from './mentions.ts';
import { PlaceChooser } from './place-chooser.ts';
import { castMentions, type Cast, type Role } from './roles.ts';
import { regionsOf, themesOf, type Theme } from './themes.ts';
import { languageOf, textOf, tokenize, type PromptLanguage } from './tokens.ts';
import { AND, type Cue } from './vocabulary/index.ts';

const USUAL_HOURS = tripBodySchema.shape.dailyDrivingHours.parse(undefined);
const RELAXED_HOURS = 5;
/** Whoever names only a start for so few days means to come home. */
const LONG_WEEKEND_DAYS = 4;
const BACK_BY = /\b(volt|volv|vuelta|regres|retorn|return|back)\w* (por|pel[oa]s?|via|through)\b/;
/** In "descendo pela Ruta 3 e subindo pela 40", the way up is the way back. */
const UP_BY = /\bsubi\w* (por|pel[oa]s?)\b/;
const DOWN_AND_UP = /\b(descendo|descer|bajando|bajar) (por|pel[oa]s?) .* subi/;
const TOWARDS = /\b(ate|hasta|hacia|rumo|ao|al|para|pra|pro|to)( (a|o|ao|el|la|the))?$/;

/** What a prompt asks for. */
export interface Wish {
  /** To name things in. */
  language: PromptLanguage;
  start: Site | null;
  /** Where to start, when that is a region rather than a place. */
  origin: Theme | null;
  end: Site | null;
  roundTrip: boolean;
  /** What a round trip leaves for the way back. */
  isHomeward: (site: Site) => boolean;
  /** It is a trip to somewhere rather than in it, so getting there is part of it. */
  isJourney: boolean;
  /** Besides the start and the end. */
  places: Site[];
  regions: Theme[];
  /** Those of the roads and areas named. */
  towns: Site[];
  interests: Theme[];
  /** The interests that may lie outside the regions, as in "Missões e cataratas". */
  sideInterests: Theme[];
  isUnwanted: (site: Site) => boolean;
  avoid: Avoidable[];
  dailyHours: number;
  days: number | null;
  unknownNames: string[];
}

function sitesOf(cast: Cast[]): Site[] {
  return cast.flatMap(one => (one.type === 'place' ? one.site : []));
}

function isAnyOf(cast: Cast[], language: string): (site: Site) => boolean {
  const sites = sitesOf(cast);
  const themes = themesOf(cast, ['area', 'territory', 'interest'], language);
  return site => sites.includes(site) || themes.some(({ has }) => has(site));
}

function hasCue(mentions: Mention[], cue: Cue | Avoidable): boolean {
  return mentions.some(mention => mention.type === 'cue' && mention.cue === cue);
}

function avoidedBy(mentions: Mention[], wanted: Cast[], unwanted: Cast[]): Avoidable[] {
  const implied: Partial<Record<Avoidable, boolean>> = {
    unpaved: hasCue(wanted, 'paved'),
    borders: hasCue(mentions, 'home') || unwanted.some(({ type }) => type === 'territory'),
  };
  return AVOIDABLE.filter(kind => implied[kind] || hasCue(unwanted, kind));
}

function liesBetween(from: Site, to: Site, site: Site): boolean {
  return Math.max(straightLineKm(from, site), straightLineKm(site, to)) < straightLineKm(from, to);
}

export function readWish(request: DraftRequest, places: PlacesService): Wish {
  const tokens = tokenize(request.prompt);
  const text = tokens.map(token => token.word).join(' ');
  const chooser = new PlaceChooser(places, request.country);
  const mentions = new MentionReader(chooser).read(tokens);
  // The articles in "el calafate e el chalten" say nothing of the writer's language.
  const written = languageOf(mentions.flatMap(one => (one.type === 'place' ? [] : one.tokens)));
  const language = request.language ?? written;
  const cast = castMentions(mentions, written);

  const castAs = (...roles: Role[]): Cast[] => cast.filter(({ role }) => roles.includes(role));

  const [wanted, unwanted] = [castAs('start', 'visit', 'end', 'back'), castAs('not')];
  const start = sitesOf(castAs('start'))[0] ?? sitesOf(castAs('back'))[0] ?? null;
  const last = sitesOf(castAs('end')).at(-1) ?? null;
  const isOuting = start !== null && (last ? last === start : request.days <= LONG_WEEKEND_DAYS);
  const backBy = DOWN_AND_UP.test(text) ? UP_BY : BACK_BY;
  const homeward = wanted.filter(({ lead, tokens }) =>
    backBy.test([...lead, tokens[0]!.word].join(' ')),
  );
  const roundTrip = isOuting || homeward.length > 0 || hasCue(mentions, 'back');
  const end = roundTrip ? null : last;
  const roads = wanted.map(one => (one.type === 'area' ? chooser.townsOf(one) : []));
  const roadEnds = hasCue(wanted, 'whole')
    ? roads.flatMap(towns => (towns.length > 1 ? [towns[0]!, towns.at(-1)!] : []))
    : [];
  // The router takes the quickest way, so only a road's towns can hold a trip to that road.
  const goal = last ?? sitesOf(castAs('visit')).at(-1);
  const waypoints = roads.flat().filter(town => start && goal && liesBetween(start, goal, town));
  const regions = regionsOf(wanted, language);
  const besides = wanted.filter(
    ({ lead }, at) => AND.has(lead[0] ?? '') && wanted[at - 1]?.type !== 'interest',
  );

  return {
    language,
    start,
    origin: themesOf(castAs('start'), ['area', 'territory'], language)[0] ?? null,
    end,
    roundTrip,
    isHomeward: isAnyOf(homeward, language),
    isJourney: wanted.some(
      ({ type, lead }) =>
        ['place', 'area', 'territory'].includes(type) && TOWARDS.test(lead.join(' ')),
    ),
    places: uniq([...sitesOf(wanted), ...roadEnds, ...waypoints]).filter(
      site => site !== start && site !== end,
    ),
    regions,
    towns: uniq(roads.flat()),
    interests: themesOf(wanted, ['interest'], language),
    sideInterests: themesOf(regions.length ? besides : wanted, ['interest'], language),
    isUnwanted: isAnyOf(unwanted, language),
    avoid: avoidedBy(mentions, wanted, unwanted),
    dailyHours: dailyHoursIn(text) ?? (hasCue(wanted, 'relaxed') ? RELAXED_HOURS : USUAL_HOURS),
    days: daysIn(text),
    unknownNames: wanted.filter(({ type }) => type === 'unknown').map(one => textOf(one.tokens)),
  };
}
