import { BRAZILIAN_STATES, COUNTRY_NAMES, foldWords, slipsOf } from '@sulear/core/places';
import type { Site } from '../tour/site.ts';
import { CUES, SUBJECTS, type AreaTown, type Cue } from './vocabulary/index.ts';

/** Something asked for that many sites could satisfy. */
export interface Subject {
  /** An area may cross borders; a territory is a country or a state. */
  type: 'area' | 'territory' | 'interest';
  has: (site: Site) => boolean;
  /** Missing where the traveller's own word serves. */
  nameIn?: (language: string) => string | undefined;
  /** In order along its road. */
  towns?: AreaTown[];
}

/** `unknown` is a name of somewhere that no draft can go. */
export type Meaning = Subject | { type: 'cue'; cue: Cue } | { type: 'unknown' };

/** States named like their capital, or like a preposition, are read as those. */
const SHADOWED_STATES = ['sp', 'rj', 'pa'];
const SHORTEST_MISSPELT_NAME = 7;
export const LONGEST_PHRASE = 6;

const meanings = new Map<string, Meaning>();

function keyOf(words: string[]): string {
  return words.map(word => (word.length > 3 ? word.replace(/s$/, '') : word)).join(' ');
}

function define(phrases: string[], meaning: Meaning): void {
  for (const words of phrases.map(foldWords)) {
    meanings.set(keyOf(words), meaning);
  }
}

function defineArea(names: string[], has: Subject['has'], towns?: AreaTown[]): void {
  const [pt, en] = names;
  define(names, { type: 'area', has, towns, nameIn: language => ({ pt, en })[language] });
}

/** By a country's code in upper case, or a Brazilian state's in lower. */
function isIn(code: string, { countryCode, region }: Site): boolean {
  return countryCode === code || (countryCode === 'BR' && region === BRAZILIAN_STATES.get(code));
}

function defineTerritory(code: string, names: string[], nameIn: Subject['nameIn']): void {
  const phrases = names.concat(SUBJECTS.demonyms[code] ?? []);
  define(phrases, { type: 'territory', has: site => isIn(code, site), nameIn });
}

/** The world's countries, lest a village called Japão be taken for the one asked for. */
function farawayNames(): string[] {
  const letters = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
  const codes = letters.flatMap(first => letters.map(second => first + second));
  return ['pt', 'es', 'en']
    .map(language => new Intl.DisplayNames(language, { type: 'region', fallback: 'none' }))
    .flatMap(names => codes.flatMap(code => names.of(code) ?? []))
    .filter(name => !/^S(an|ão)/.test(name))
    .flatMap(name => name.split(','));
}

define([...farawayNames(), ...SUBJECTS.faraway], { type: 'unknown' });
for (const [cue, phrases] of Object.entries(CUES)) {
  define(phrases, { type: 'cue', cue: cue as Cue });
}
for (const { tags, names } of SUBJECTS.interests) {
  define(names, { type: 'interest', has: site => tags.some(tag => site.tags.includes(tag)) });
}
for (const [tag, { names, towns }] of Object.entries(SUBJECTS.areas)) {
  const isTown = (site: Site): boolean =>
    towns.some(({ name, code }) => site.name === name && isIn(code, site));
  defineArea(names, site => site.tags.includes(tag) || isTown(site), towns);
}
for (const name of SUBJECTS.provinces) {
  define([name], { type: 'area', has: site => site.region === name, nameIn: () => name });
}
for (const { codes, names } of SUBJECTS.blocs) {
  defineArea(names, site => codes.some(code => isIn(code, site)));
}
for (const [code, names] of Object.entries(COUNTRY_NAMES)) {
  defineTerritory(code, names, language =>
    new Intl.DisplayNames(language, { type: 'region' }).of(code)!,
  );
}
for (const [code, name] of BRAZILIAN_STATES) {
  defineTerritory(code, SHADOWED_STATES.includes(code) ? [] : [name], () => name);
}

export function meaningOf(words: string[]): Meaning | undefined {
  return meanings.get(keyOf(words));
}

/** The area or territory that a long word misses by one letter. */
export function misspeltRegion(word: string): Meaning | undefined {
  return (word.length >= SHORTEST_MISSPELT_NAME && word.length < 20 ? slipsOf(word) : [])
    .map(slip => meanings.get(slip))
    .find(meaning => meaning?.type === 'area' || meaning?.type === 'territory');
}
