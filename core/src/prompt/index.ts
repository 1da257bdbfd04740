import { tripBodySchema } from '@sulear/core/records';

// These read a prompt's folded words, joined by spaces.

const NUMBER_WORDS = [
  'um uma un una one a',
  'dois duas dos two',
  'tres three',
  'quatro cuatro four',
  'cinco five',
  'seis six',
  'sete siete seven',
  'oito ocho eight',
  'nove nueve nine',
  'dez diez ten',
].map(words => words.split(' '));

const NUMBER = `\\b(\\d{1,3}|${NUMBER_WORDS.flat().join('|')})`;
const HOURS_A_DAY = new RegExp(
  `${NUMBER} (?:h|hs|hrs|horas?|hours?)(?: \\w+){0,3}? (?:(?:por|ao|al|a|per|each) (?:dia|day)|diarias|daily)\\b`,
);
const DURATION = new RegExp(`${NUMBER} (?:dias?|days?|(semanas?|weeks?))\\b`, 'g');

function numberOf(word: string): number {
  return Number(word) || NUMBER_WORDS.findIndex(words => words.includes(word)) + 1;
}

/** "no máximo 5 horas por dia", if a trip can have that limit. */
export function dailyHoursIn(text: string): number | null {
  const hours = numberOf(HOURS_A_DAY.exec(text)?.[1] ?? '');
  return tripBodySchema.shape.dailyDrivingHours.safeParse(hours).data ?? null;
}

/** The length of the trip. Several lengths are those of its parts, and say nothing of the whole. */
export function daysIn(text: string): number | null {
  const [only, another] = text.replace(HOURS_A_DAY, '').matchAll(DURATION);
  return only && !another ? numberOf(only[1]!) * (only[2] ? 7 : 1) : null;
}
