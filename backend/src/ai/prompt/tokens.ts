import { foldWords } from '@sulear/core/places';
import { maxBy } from 'es-toolkit/array/maxBy';
import { LANGUAGE_MARKERS } from './vocabulary/index.ts';

export type PromptLanguage = 'pt' | 'es' | 'en';

export interface Token {
  /** As typed. */
  text: string;
  /** Folded. */
  word: string;
  /** What parts it from the token before. */
  after: 'space' | 'comma' | 'arrow' | 'stop';
  /** It has a capital where the writer had the choice. */
  proper: boolean;
}

function partingOf(gap: string): Token['after'] {
  if (/[.!?;\n]/.test(gap)) {
    return 'stop';
  }
  if (/[>→–—]| - /.test(gap)) {
    return 'arrow';
  }
  return /[,:()/+&]/.test(gap) ? 'comma' : 'space';
}

export function tokenize(prompt: string): Token[] {
  const pieces = [...prompt.matchAll(/([^\p{L}\p{N}]*)(\d+x\d+|\d+|\p{L}[\p{L}\p{M}'’]*)/giu)];
  // In ALL CAPITALS or Title Case, a capital says nothing.
  const capitalsTell = !/^\P{Ll}*$|\s(Com|Pel[ao]|Em|Con|Por|With|Through|And)\s/u.test(prompt);
  return pieces.map(([, gap, text], at) => {
    const after = at ? partingOf(gap!) : 'stop';
    const proper = capitalsTell && after !== 'stop' && /^\p{Lu}/u.test(text!);
    return { text: text!, word: foldWords(text!).join(''), after, proper };
  });
}

export function languageOf(tokens: Token[]): PromptLanguage {
  const count = (language: PromptLanguage): number =>
    tokens.filter(({ word, proper }) => !proper && LANGUAGE_MARKERS[language].has(word)).length;
  return maxBy<PromptLanguage>(['pt', 'es', 'en'], count);
}

export function textOf(tokens: Token[]): string {
  return tokens.map(token => token.text).join(' ');
}
