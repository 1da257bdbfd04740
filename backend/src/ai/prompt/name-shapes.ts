import {
  BRAZILIAN_STATES,
  FILLERS,
  foldWords,
  GENERICS,
  slipsOf,
  soundOf,
  type KnownPlace,
} from '@sulear/core/places';
import { numberOf } from '@sulear/core/prompt';
import { LONGEST_PHRASE, meaningOf } from './lexicon.ts';
import type { Token } from './tokens.ts';
import { AND, LEAD_INS, NAME_OPENERS, OF, ORDINARY, TO } from './vocabulary/index.ts';

/** Any shorter word is one letter away from some town. */
export const SHORTEST_MISSPELT_PLACE = 6;
const VERB_ENDING = /([aei]r|ndo|mos|ing)$/;

export function isNameLike({ word }: Token): boolean {
  return !ORDINARY.has(word) && !LEAD_INS.has(word) && !/^\d/.test(word);
}

/** A few words, none of them an everyday one, that do not open with a verb or a number. */
export function looksLikeAName(tokens: Token[]): boolean {
  const [first, ...others] = tokens as [Token, ...Token[]];
  const rest = others.filter(({ word }) => !OF.has(word));
  const opensWell = isNameLike(first) || (rest.length > 0 && NAME_OPENERS.has(first.word));
  return (
    opensWell &&
    rest.length < 2 &&
    rest.every(isNameLike) &&
    !VERB_ENDING.test(first.word) &&
    !numberOf(first.word)
  );
}

/** The runs that start at a token and cross no punctuation, longest first. */
export function runsAt(tokens: Token[], start: number): Token[][] {
  const runs = [tokens.slice(start, start + 1)];
  for (const next of tokens.slice(start + 1, start + LONGEST_PHRASE)) {
    const isStateCode = next.text === next.word.toUpperCase() && BRAZILIAN_STATES.has(next.word);
    if (next.after !== 'space' && !isStateCode) {
      break;
    }
    runs.unshift([...runs[0]!, next]);
  }
  return runs;
}

export function mayNameAPlace(run: Token[]): boolean {
  const [first, last] = [run[0]!, run.at(-1)!];
  const opensWell = !LEAD_INS.has(first.word) || /^(el|l[ao]s?|cidade|ciudad)$/.test(first.word);
  const closesWell = run.length > 1 ? !LEAD_INS.has(last.word) || last.proper : isNameLike(last);
  return opensWell && closesWell && !run.slice(0, -1).some(({ word }) => TO.has(word));
}

/** The longest of the runs that could all be one name. */
export function wholeName(runs: Token[][]): Token[] {
  const { proper } = runs[0]![0]!;
  const isPart = (token: Token): boolean =>
    proper ? token.proper : isNameLike(token) && !meaningOf([token.word]);
  const isLink = ({ word }: Token): boolean => FILLERS.has(word) && !AND.has(word) && !TO.has(word);
  return runs.find(
    run => isPart(run.at(-1)!) && run.every(token => isPart(token) || isLink(token)),
  )!;
}

function resembles(word: string, other: string): boolean {
  return soundOf(word) === soundOf(other) || slipsOf(other).includes(word);
}

/**
 * One word may stand for San Salvador de Jujuy, but "Fernando" is not Fernando de la Mora, nor is
 * "camino" the town that is also known for the Camino de la Muerte.
 */
export function goesByOneWord(place: KnownPlace, { word, proper }: Token): boolean {
  const { name, aliases = [], fame } = place;
  if (fame && (proper || foldWords(name).some(part => resembles(word, part)))) {
    return true;
  }
  return [name, ...aliases].map(foldWords).some(words => {
    const isSurname = !fame && words.at(-1) === word && OF.has(words.at(-2) ?? '');
    const [only = '', more] = words.filter(
      part => !FILLERS.has(part) && !(fame && GENERICS.has(part)),
    );
    const isMisspelt = word.length >= SHORTEST_MISSPELT_PLACE && (proper || resembles(word, only));
    return isSurname || (!more && (only === word || isMisspelt));
  });
}
