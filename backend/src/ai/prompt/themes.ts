import { HIGHLIGHTS } from '../../places/highlights/index.ts';
import type { Site } from '../tour/site.ts';
import type { Subject } from './lexicon.ts';
import type { Cast } from './roles.ts';
import { textOf } from './tokens.ts';
import { AND, IN, OF } from './vocabulary/index.ts';

/** "The north of" a region is this share of its length. */
const COMPASS_SHARE = 0.41;

/** A region or an interest, named for the traveller. */
export interface Theme {
  name: string;
  has: (site: Site) => boolean;
}

function themeOf(subject: Cast & Subject, language: string): Theme {
  const name = subject.nameIn?.(language) ?? textOf(subject.tokens);
  if (!subject.compass || subject.type === 'interest') {
    return { name, has: subject.has };
  }
  const sign = subject.compass.side === 'north' ? 1 : -1;
  const latitudes = HIGHLIGHTS.filter(subject.has).map(site => site.lat * sign);
  const [top, bottom] = [Math.max(...latitudes), Math.min(...latitudes)];
  const limit = latitudes.length ? top - (top - bottom) * COMPASS_SHARE : -Infinity;
  return {
    name: subject.compass.around(name),
    has: site => subject.has(site) && site.lat * sign >= limit,
  };
}

/** The subjects of these types, each once however often it is named. */
export function themesOf(cast: Cast[], types: Subject['type'][], language: string): Theme[] {
  const subjects = cast.flatMap(one => ('has' in one && types.includes(one.type) ? one : []));
  const isSame = (a: Cast & Subject, b: Cast & Subject): boolean =>
    a.has === b.has && a.compass?.side === b.compass?.side;
  return subjects
    .filter(subject => subject === subjects.find(other => isSame(subject, other)))
    .map(subject => themeOf(subject, language));
}

function overlap(a: Pick<Theme, 'has'>, b: Pick<Theme, 'has'>): boolean {
  return HIGHLIGHTS.some(site => a.has(site) && b.has(site));
}

/** The territories that only say which part of an area: "Patagônia argentina e chilena". */
function qualifiersOf(cast: Cast[], area: Cast & Subject): Cast[] {
  const at = cast.indexOf(area);
  const qualifies = (one: Cast | undefined): one is Cast =>
    one?.type === 'territory' && overlap(area, one);
  const before = cast[at - 1];
  const isAdjoined = !area.lead.length && area.tokens[0]!.after === 'space';
  const after: Cast[] = [];
  for (const next of cast.slice(at + 1)) {
    const isLink = (word: string): boolean =>
      OF.has(word) || IN.has(word) || (after.length > 0 && AND.has(word));
    if (!next.lead.every(isLink) || !qualifies(next)) {
      break;
    }
    after.push(next);
  }
  return isAdjoined && qualifies(before) ? [before, ...after] : after;
}

/** The areas, each narrowed to the territories named that it overlaps, and the other territories. */
export function regionsOf(cast: Cast[], language: string): Theme[] {
  const visited = cast.filter(({ role }) => role === 'visit' || role === 'end');
  const territories = themesOf(
    cast.filter(({ role }) => role === 'visit'),
    ['territory'],
    language,
  );
  const areas = themesOf(cast, ['area'], language).map(area => {
    const parts = territories.filter(territory => overlap(area, territory));
    const has = (site: Site): boolean => area.has(site) && parts.some(part => part.has(site));
    return parts.length ? { ...area, has } : area;
  });
  const qualifiers = cast.flatMap(one => (one.type === 'area' ? qualifiersOf(cast, one) : []));
  const others = visited.filter(one => !qualifiers.includes(one));
  return [...areas, ...themesOf(others, ['territory'], language)];
}
