import { straightLineKm } from '@sulear/core/geo';
import { prominenceOf, type PlaceMatch } from '@sulear/core/places';
import type { Site } from '../tour/site.ts';
import { meaningOf, misspeltRegion, type Meaning, type Subject } from './lexicon.ts';
import {
  isNameLike,
  looksLikeAName,
  mayNameAPlace,
  runsAt,
  SHORTEST_MISSPELT_PLACE,
  wholeName,
} from './name-shapes.ts';
import { LEAST_PROMINENCE, MOST_COST, type PlaceChooser } from './place-chooser.ts';
import { textOf, type Token } from './tokens.ts';
import { AND, LEAD_INS, NAME_OPENERS, TWO_FACED } from './vocabulary/index.ts';

/** A run of tokens and what it means. */
export type Mention = { tokens: Token[] } & (
  Meaning | { type: 'place'; site: Site } | { type: 'word' }
);

/** Forgiving a typo is the slow search, so a prompt gets only so many. */
const MAX_CORRECTIONS = 12;
const LONGEST_LIST_ITEM = 3;
const STRAY_KM = 800;

/** In "com a Vitória" and "minha filha Rosário", the name is a person's. */
const COMPANY =
  /\b(com [ao]|espos[ao]|marido|namorad[ao]|filh[ao]|hij[ao]|amig[ao]|wife|husband|son|daughter|friend)$/;

/** What follows these is a name, with or without its capital. */
const ANNOUNCEMENT =
  /\b(ate|hasta|via|rumo ao?|(saindo|partindo|saliendo) de|pass?a(r|ndo) por|(starting|leaving) from)$/;

function isAnd(mention: Mention | undefined): boolean {
  return mention?.type === 'word' && AND.has(mention.tokens[0]!.word);
}

/** Parts the mentions at punctuation, on both sides of "and", and before a cue. */
function listItemsOf(mentions: Mention[]): Mention[][] {
  const starts = mentions.flatMap((one, at) =>
    one.tokens[0]!.after !== 'space' || one.type === 'cue' || isAnd(one) || isAnd(mentions[at - 1])
      ? at
      : [],
  );
  return starts.map((start, at) => mentions.slice(start, starts[at + 1]));
}

/** In "gramado, canela e xyz", the places beside the last word show that it is meant as one too. */
function asUnknown(item: Mention[], list: Mention[][]): Mention | null {
  const tokens = item.flatMap(mention => mention.tokens);
  const at = list.indexOf(item);
  const [before, after] = [list[at - 1]?.at(-1), list[at + 1]?.[0]];
  const isListed = (one: Mention | undefined, later: Mention | undefined): boolean =>
    one?.type === 'place' && !one.tokens[0]!.proper && later!.tokens[0]!.after !== 'stop';
  return item.every(({ type }) => type === 'word') &&
    looksLikeAName(tokens) &&
    (isListed(before, item[0]) || isListed(after, after))
    ? { type: 'unknown', tokens }
    : null;
}

/** Reads a prompt from left to right, taking the longest phrase or name at each point. */
export class MentionReader {
  private readonly mentions: Mention[] = [];
  private corrections = 0;

  constructor(private readonly chooser: PlaceChooser) {}

  read(tokens: Token[]): Mention[] {
    for (let at = 0; at < tokens.length; at += this.mentions.at(-1)!.tokens.length) {
      const runs = runsAt(tokens, at);
      this.mentions.push(this.asWritten(runs) ?? this.asMisspelt(runs));
    }
    const items = listItemsOf(this.mentions).map(item => [this.asNeighbour(item) ?? item].flat());
    const entries = items.filter(item => !isAnd(item[0]));
    return items.flatMap(item => asUnknown(item, entries) ?? item);
  }

  /** In "trancoso, caraiva e itacare", the town shows that the two words before it are villages. */
  private asNeighbour(item: Mention[]): Mention | null {
    const tokens = item.flatMap(mention => mention.tokens);
    const isUnread =
      tokens.length <= LONGEST_LIST_ITEM &&
      item.some(mention => mention.type === 'word' && isNameLike(mention.tokens[0]!)) &&
      item.every(({ type }) => type !== 'place' && type !== 'cue');
    const site = isUnread && mayNameAPlace(tokens) && this.chooser.findNeighbour(tokens);
    return site ? { type: 'place', site, tokens } : null;
  }

  private isLedUpTo({ after }: Token): boolean {
    const before = this.mentions.at(-1);
    return after !== 'space' || before?.type !== 'word' || LEAD_INS.has(before.tokens[0]!.word);
  }

  private follows(words: RegExp, { after }: Token): boolean {
    const before = this.mentions.slice(-2).flatMap(({ tokens }) => tokens.map(({ word }) => word));
    return after === 'space' && words.test(before.join(' '));
  }

  private asWritten(runs: Token[][]): Mention | null {
    for (const tokens of runs) {
      const meaning = meaningOf(tokens.map(token => token.word));
      const mention = meaning ? { ...meaning, tokens } : this.asPlace(tokens);
      if (mention) {
        return mention;
      }
    }
    return null;
  }

  private asPlace(tokens: Token[]): Mention | null {
    if (!mayNameAPlace(tokens) || this.follows(COMPANY, tokens[0]!)) {
      return null;
    }
    const [first, last] = [tokens[0]!, tokens.at(-1)!];
    const isProper = last.proper && (first.proper || first.after === 'stop');
    // "Praias do Uruguai" is two subjects, even if some campsite is called that.
    const isMadeOfSubjects = tokens.every(({ word }) => LEAD_INS.has(word) || meaningOf([word]));
    const isLong = tokens.filter(isNameLike).length > 1;
    const isName = isProper || isLong || this.follows(ANNOUNCEMENT, first);
    const look = isName ? 'proper' : this.isLedUpTo(first) ? 'ledUpTo' : 'bare';
    if (look === 'bare' && TWO_FACED.has(last.word)) {
      return null;
    }
    const least = LEAST_PROMINENCE[isMadeOfSubjects ? 'bare' : look];
    const leeway = isProper && !isMadeOfSubjects ? MOST_COST.proper : MOST_COST.lowerCase;
    // "Arraial e Cabo Frio" does not open with Arraial do Cabo.
    const mostCost = tokens.some(({ word }) => /^(e|y|and)$/.test(word)) ? 0 : leeway;
    return this.find(
      tokens,
      true,
      ({ place, cost }) => cost <= mostCost && prominenceOf(place) - cost >= least,
    );
  }

  private asMisspelt(runs: Token[][]): Mention {
    const single = runs.at(-1)!;
    const first = single[0]!;
    const opensAName =
      isNameLike(first) ||
      (first.proper && NAME_OPENERS.has(first.word) && wholeName(runs).length > 1);
    if (!opensAName || this.follows(COMPANY, first) || !(first.proper || this.isLedUpTo(first))) {
      return { type: 'word', tokens: single };
    }
    const region = misspeltRegion(first.word);
    if (region) {
      return { ...region, tokens: single };
    }
    const tokens = wholeName(runs);
    const least = first.proper ? LEAST_PROMINENCE.ledUpTo : LEAST_PROMINENCE.misspelt;
    const corrected =
      textOf(tokens).length >= SHORTEST_MISSPELT_PLACE &&
      this.corrections++ < MAX_CORRECTIONS &&
      this.find(
        tokens,
        false,
        ({ place, cost }) =>
          cost <= MOST_COST.misspelt &&
          (first.proper ? prominenceOf(place) : (place.fame ?? 0)) >= least,
      );
    const isName = first.proper || (this.follows(ANNOUNCEMENT, first) && looksLikeAName(tokens));
    return corrected || (isName ? { type: 'unknown', tokens } : { type: 'word', tokens: single });
  }

  private find(
    tokens: Token[],
    literal: boolean,
    isConvincing: (match: PlaceMatch) => boolean,
  ): Mention | null {
    const isListed = tokens[0]!.after === 'comma' || isAnd(this.mentions.at(-1));
    const regions = this.mentions.flatMap(one =>
      isListed && (one.type === 'area' || one.type === 'territory') ? one : [],
    );
    const site = this.chooser.find(tokens, { literal, regions, isConvincing });
    return (
      site &&
      (this.isStray(site, regions) ? { type: 'unknown', tokens } : { type: 'place', site, tokens })
    );
  }

  /** In "Paraná: Morretes e Vila Velha", the far city is only a namesake of what the map lacks. */
  private isStray(site: Site, regions: Subject[]): boolean {
    const before = this.mentions.findLast(one => !isAnd(one));
    return (
      !site.fame &&
      before?.type === 'place' &&
      regions.some(({ has }) => has(before.site)) &&
      !regions.some(({ has }) => has(site)) &&
      straightLineKm(before.site, site) > STRAY_KM
    );
  }
}
