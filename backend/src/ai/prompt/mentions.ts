import { prominenceOf, type PlaceMatch } from '@sulear/core/places';
import type { PlacesService } from '../../places/places.service.ts';
import { isSameSpot, toSpot, type Spot } from '../tour/spot.ts';
import { COMPANY, LEAD_INS, TWO_FACED } from './cues.ts';
import { meaningOf, misspeltRegion, type Meaning } from './lexicon.ts';
import {
  goesByOneWord,
  isNameLike,
  mayNameAPlace,
  runsAt,
  SHORTEST_MISSPELT_PLACE,
  wholeName,
} from './name-shapes.ts';
import { textOf, type Token } from './tokens.ts';

/** A run of tokens and what it means. */
export type Mention = { tokens: Token[] } & (
  Meaning | { type: 'place'; spot: Spot } | { type: 'word' }
);

/** Nearly any word names some hamlet, so the less it looks like a name, the larger the place. */
const LEAST_PROMINENCE = { proper: 2.2, ledUpTo: 3.9, misspelt: 4.5, bare: 4.9 };
/** Of the search's cost: a dropped article or a spelling by ear, and then a typo. */
const MOST_COST = { lowerCase: 0.8, proper: 2.2, misspelt: 3.4 };
/** Among namesakes, as much as a town three times as large. */
const HOME_ADVANTAGE = 0.5;
/** Forgiving a typo is the slow search, so a prompt gets only so many. */
const MAX_CORRECTIONS = 12;

/** Reads a prompt from left to right, taking the longest phrase or name at each point. */
export class MentionReader {
  private readonly mentions: Mention[] = [];
  private readonly spots: Spot[] = [];
  private corrections = 0;

  constructor(
    private readonly places: PlacesService,
    private readonly homeCountry: string,
  ) {}

  read(tokens: Token[]): Mention[] {
    for (let at = 0; at < tokens.length; at += this.mentions.at(-1)!.tokens.length) {
      const runs = runsAt(tokens, at);
      this.mentions.push(this.asWritten(runs) ?? this.asMisspelt(runs));
    }
    return this.mentions;
  }

  private isLedUpTo({ after }: Token): boolean {
    const before = this.mentions.at(-1);
    return after !== 'space' || before?.type !== 'word' || LEAD_INS.has(before.tokens[0]!.word);
  }

  /** In "com a Vitória" and "minha filha Rosário", the name is a person's. */
  private isCompanion({ after }: Token): boolean {
    const before = this.mentions.slice(-2).map(({ tokens }) => tokens.at(-1)!.word);
    return after === 'space' && COMPANY.test(before.join(' '));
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
    if (!mayNameAPlace(tokens) || this.isCompanion(tokens[0]!)) {
      return null;
    }
    const [first, last] = [tokens[0]!, tokens.at(-1)!];
    const isProper = last.proper && (first.proper || first.after === 'stop');
    // "Praias do Uruguai" is two subjects, even if some campsite is called that.
    const isMadeOfSubjects = tokens.every(({ word }) => LEAD_INS.has(word) || meaningOf([word]));
    const isLong = tokens.filter(isNameLike).length > 1;
    const look = isProper || isLong ? 'proper' : this.isLedUpTo(first) ? 'ledUpTo' : 'bare';
    if (look === 'bare' && TWO_FACED.has(last.word)) {
      return null;
    }
    const least = LEAST_PROMINENCE[isMadeOfSubjects ? 'bare' : look];
    const mostCost = isProper && !isMadeOfSubjects ? MOST_COST.proper : MOST_COST.lowerCase;
    return this.find(
      tokens,
      true,
      ({ place, cost }) => cost <= mostCost && prominenceOf(place) - cost >= least,
    );
  }

  private asMisspelt(runs: Token[][]): Mention {
    const single = runs.at(-1)!;
    const first = single[0]!;
    if (!isNameLike(first) || this.isCompanion(first) || !(first.proper || this.isLedUpTo(first))) {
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
    return (
      corrected || (first.proper ? { type: 'unknown', tokens } : { type: 'word', tokens: single })
    );
  }

  private find(
    tokens: Token[],
    literal: boolean,
    isConvincing: (match: PlaceMatch) => boolean,
  ): Mention | null {
    const rank = ({ score, place }: PlaceMatch): number =>
      score + (place.countryCode === this.homeCountry ? HOME_ADVANTAGE : 0) + (place.fame ? 1 : 0);
    const [best] = this.places
      .match(textOf(tokens), { literal, near: this.spots.at(-1), limit: 5 })
      .filter(match => match.place.kind !== 'fuel' && isConvincing(match))
      .filter(({ place }) => tokens.length > 1 || goesByOneWord(place, tokens[0]!.word))
      .sort((a, b) => rank(b) - rank(a));
    // A place named twice must be one spot, for a trip that ends where it began.
    const spot =
      best && (this.spots.find(seen => isSameSpot(seen, best.place)) ?? toSpot(best.place));
    if (!spot) {
      return null;
    }
    this.spots.push(spot);
    return { type: 'place', spot, tokens };
  }
}
