import type { Place } from '@sulear/core/contract';
import { straightLineKm } from '@sulear/core/geo';
import { prominenceOf, SETTLEMENT_KINDS, type PlaceMatch } from '@sulear/core/places';
import { maxBy } from 'es-toolkit/array/maxBy';
import type { PlacesService } from '../../places/places.service.ts';
import { isSameSite, toSite, type Site } from '../tour/site.ts';
import type { Subject } from './lexicon.ts';
import { goesByOneWord } from './name-shapes.ts';
import { textOf, type Token } from './tokens.ts';

/** Nearly any word names some hamlet, so the less it looks like a name, the larger the place. */
export const LEAST_PROMINENCE = { proper: 2.2, ledUpTo: 3.9, misspelt: 4.5, bare: 4.9 };
/** Of the search's cost: a dropped article or a spelling by ear, and then a typo. */
export const MOST_COST = { lowerCase: 0.8, proper: 2.2, misspelt: 3.4 };
/** Among namesakes; 1 is as much as being ten times as large. */
const ADVANTAGE = { atHome: 0.5, town: 0.5, famous: 1.5, inRegion: 2 };
const NEIGHBOURHOOD_KM = 300;

interface Search {
  literal: boolean;
  /** Those that the name is listed under. */
  regions: Subject[];
  isConvincing: (match: PlaceMatch) => boolean;
}

/** The search gives a large city as the map has it, without the fame that the catalogue gives it. */
function withFame(match: PlaceMatch): PlaceMatch {
  const { place } = match;
  return place.kind === 'city'
    ? { ...match, place: { ...place, fame: toSite(place)?.fame } }
    : match;
}

function isNamesake({ place, cost }: PlaceMatch): boolean {
  return cost <= MOST_COST.lowerCase && prominenceOf(place) >= LEAST_PROMINENCE.proper;
}

function isFamousInShort({ place, cost }: PlaceMatch): boolean {
  return Boolean(place.fame) && cost <= MOST_COST.proper;
}

function liesIn(regions: Subject[], place: Place): boolean {
  const site = regions.length > 0 && toSite(place);
  return regions.some(({ has }) => site && has(site));
}

/** Decides which place a name in one prompt means, by the places found before it. */
export class PlaceChooser {
  private readonly found: Site[] = [];

  constructor(
    private readonly places: PlacesService,
    private readonly homeCountry: string,
  ) {}

  find(tokens: Token[], { literal, regions, isConvincing }: Search): Site | null {
    const matches = this.matchesOf(tokens, literal);
    // Once a well-known place shows that the words are a name, its lesser namesakes have a chance.
    const rivals = matches.filter(
      match =>
        isConvincing(match) ||
        isNamesake(match) ||
        (isFamousInShort(match) && (liesIn(regions, match.place) || this.isNeighbour(match.place))),
    );
    const best = rivals.some(isConvincing) && maxBy(rivals, one => this.rankOf(one, regions));
    return best ? this.siteOf(best.place) : null;
  }

  /** A small place, or part of a famous one's name, that counts for lying near those found. */
  findNeighbour(tokens: Token[]): Site | null {
    const best = this.matchesOf(tokens, true).find(
      match => (isNamesake(match) || isFamousInShort(match)) && this.isNeighbour(match.place),
    );
    return best ? this.siteOf(best.place) : null;
  }

  /** Those of an area's towns that the map has. */
  townsOf({ towns = [], has }: Subject): Site[] {
    return towns
      .flatMap(({ name, code }) =>
        this.places.match(`${name}, ${code}`, { literal: true, limit: 1 }),
      )
      .flatMap(({ place }) => this.siteOf(place) ?? [])
      .filter(has);
  }

  private isNeighbour(place: Place): boolean {
    return this.found.some(site => straightLineKm(site, place) < NEIGHBOURHOOD_KM);
  }

  private matchesOf(tokens: Token[], literal: boolean): PlaceMatch[] {
    return this.places
      .match(textOf(tokens), { literal, near: this.found.at(-1), limit: 5 })
      .filter(({ place }) => place.kind !== 'fuel')
      .filter(({ place }) => tokens.length > 1 || goesByOneWord(place, tokens[0]!))
      .map(withFame);
  }

  private rankOf({ place, score }: PlaceMatch, regions: Subject[]): number {
    return (
      score +
      (place.countryCode === this.homeCountry ? ADVANTAGE.atHome : 0) +
      (place.fame
        ? ADVANTAGE.famous
        : Number(SETTLEMENT_KINDS.includes(place.kind)) * ADVANTAGE.town) +
      (liesIn(regions, place) ? ADVANTAGE.inRegion : 0)
    );
  }

  /** A place named twice must be one site, for a trip that ends where it began. */
  private siteOf(place: Place): Site | null {
    const site = this.found.find(seen => isSameSite(seen, place)) ?? toSite(place);
    if (site) {
      this.found.push(site);
    }
    return site;
  }
}
