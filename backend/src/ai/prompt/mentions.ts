import { BRAZILIAN_STATES, FILLERS, prominenceOf, type PlaceMatch } from '@sulear/core/places';
import type { PlacesService } from '../../places/places.service.ts';
import { isSameSpot, toSpot, type Spot } from '../tour/spot.ts';
import { AND, LEAD_INS, ORDINARY, TO } from './cues.ts';
import { LONGEST_PHRASE, meaningOf, misspeltRegion, type Meaning } from './lexicon.ts';
import { textOf, type Token } from './tokens.ts';

/** A run of tokens and what it means. `unknown` looks like a name; `word` is any other word. */
export type Mention = { tokens: Token[] } & (
  Meaning | { type: 'place'; spot: Spot } | { type: 'unknown' | 'word' }
);

/** Nearly any word names some hamlet, so the less it looks like a name, the larger the place. */
const LEAST_PROMINENCE = { proper: 2.2, ledUpTo: 3.9, misspelt: 4.5, bare: 4.9 };
/** Of the search's cost: a dropped article or a spelling by ear, and then a typo. */
const MOST_COST = { lowerCase: 0.8, proper: 2.2, misspelt: 3.4 };
/** Among namesakes, as much as a town three times as large. */
const HOME_ADVANTAGE = 0.5;
const SHORTEST_MISSPELT_PLACE = 6;
/** Forgiving a typo is the slow search, so a prompt gets only so many. */
const MAX_CORRECTIONS = 12;

function isNameLike({ word }: Token): boolean {
  return !ORDINARY.has(word) && !LEAD_INS.has(word) && !/^\d/.test(word);
}

/** The runs that start at a token and cross no punctuation, longest first. */
function runsAt(tokens: Token[], start: number): Token[][] {
  const runs = [tokens.slice(start, start + 1)];
  for (const next of tokens.slice(start + 1, start + LONGEST_PHRASE)) {
    const isStateCode = next.proper && BRAZILIAN_STATES.has(next.word);
    if (next.after !== 'space' && !isStateCode) {
      break;
    }
    runs.unshift([...runs[0]!, next]);
  }
  return runs;
}

function mayNameAPlace(run: Token[]): boolean {
  const [first, last] = [run[0]!, run.at(-1)!];
  const opensWell = !LEAD_INS.has(first.word) || /^(el|l[ao]s?|cidade|ciudad)$/.test(first.word);
  const closesWell = run.length > 1 ? !LEAD_INS.has(last.word) || last.proper : isNameLike(last);
  return opensWell && closesWell && !run.slice(0, -1).some(({ word }) => TO.has(word));
}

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
    if (!mayNameAPlace(tokens)) {
      return null;
    }
    const [first, last] = [tokens[0]!, tokens.at(-1)!];
    const isProper = last.proper && (first.proper || first.after === 'stop');
    // "Praias do Uruguai" is two subjects, even if some campsite is called that.
    const isMadeOfSubjects = tokens.every(({ word }) => LEAD_INS.has(word) || meaningOf([word]));
    const look = isProper ? 'proper' : this.isLedUpTo(first) ? 'ledUpTo' : 'bare';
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
    if (!isNameLike(first) || !(first.proper || this.isLedUpTo(first))) {
      return { type: 'word', tokens: single };
    }
    const region = misspeltRegion(first.word);
    if (region) {
      return { ...region, tokens: single };
    }
    const isPart = (token: Token): boolean =>
      first.proper ? token.proper : isNameLike(token) && !meaningOf([token.word]);
    const isLink = ({ word }: Token): boolean =>
      FILLERS.has(word) && !AND.has(word) && !TO.has(word);
    const tokens = runs.find(
      run => isPart(run.at(-1)!) && run.every(token => isPart(token) || isLink(token)),
    )!;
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
