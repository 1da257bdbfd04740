import { tripBodySchema } from '../records/index.ts';

// These read a prompt's folded words, joined by spaces.

const NUMBER_WORDS = new Map(
  `1 um uma un una one a; 2 dois duas dos two; 3 tres three; 4 quatro cuatro four; 5 cinco five;
  6 seis six; 7 sete siete seven; 8 oito ocho eight; 9 nove nueve nine; 10 dez diez ten;
  11 onze eleven; 12 doze doce twelve; 13 treze trece thirteen; 14 catorze quatorze catorce fourteen;
  15 quinze quince fifteen; 16 dezesseis dieciseis sixteen; 17 dezessete diecisiete seventeen;
  18 dezoito dieciocho eighteen; 19 dezenove diecinueve nineteen; 20 vinte veinte twenty;
  30 trinta treinta thirty; 40 quarenta cuarenta forty; 50 cinquenta cincuenta fifty;
  60 sessenta sesenta sixty`
    .split(/;\s+/)
    .map(row => row.split(' '))
    .flatMap(([value, ...words]) => words.map(word => [word, Number(value)] as const)),
);

const WORDS = [...NUMBER_WORDS.keys()];
const TENS = WORDS.filter(word => numberOf(word) >= 20);
const NUMBER = `\\b(\\d{1,3}|(?:(?:${TENS.join('|')}) (?:[ey] )?)?(?:${WORDS.join('|')}))`;
const HOURS_A_DAY = new RegExp(
  `${NUMBER} (?:h|hs|hrs|horas?|hours?)(?: \\w+){0,3}? (?:(?:por|ao|al|a|per|each) (?:dia|day)|diarias|daily)\\b`,
);
const DURATION = new RegExp(`${NUMBER} (?:dias?|days?|(semanas?|weeks?))\\b`, 'g');
/** "Um dia quero ir" and "500 km a day" speak of no length. */
const ANY_DAY = /\b(?:um|un|one|a) (?:dia|day)\b(?! (?:em|en|in|trip)\b)/g;
/** "Com 2 dias em Bariloche" is a stay, and "daqui a 2 semanas" a date. */
const STAY_OR_DATE = new RegExp(
  `\\b(?:com|con|with|incluindo|incluyendo|including|sendo|ficando|parando|staying|stopping) ` +
    `(?:(?:uns|unos|about|for|pelo menos|al menos|at least) )?${NUMBER} (?:dias?|days?) (?:em|n[oa]s?|en|in|at)\\b|` +
    `\\b(?:daqui(?: a)?|cada|every) ${DURATION.source}`,
  'g',
);

/** After another subject, as in "Patagônia, 2 dias em Bariloche", so few days are a stay too. */
const SHORT_STAY =
  /(?<!\b(?:de|por|for|of|uns|unos|so|only|quero|quiero|want|pass?ar|ficar|viajar|spend)) (?:[1-4]|um|dois|dos|two|tres|three|quatro|cuatro|four) (?:dias?|days?) (?:em|n[oa]s?|en|in|at)\b/;

/** "25" or "vinte e cinco"; 0 for other words. */
export function numberOf(text: string): number {
  return (
    Number(text) || text.split(' ').reduce((sum, word) => sum + (NUMBER_WORDS.get(word) ?? 0), 0)
  );
}

/** "no máximo 5 horas por dia", if a trip can have that limit. */
export function dailyHoursIn(text: string): number | null {
  const hours = numberOf(HOURS_A_DAY.exec(text)?.[1] ?? '');
  return tripBodySchema.shape.dailyDrivingHours.safeParse(hours).data ?? null;
}

/** The length of the trip. Several lengths are those of its parts, and say nothing of the whole. */
export function daysIn(text: string): number | null {
  const rest = text.replace(HOURS_A_DAY, '').replace(STAY_OR_DATE, '').replace(ANY_DAY, '');
  const [only, another] = rest.matchAll(DURATION);
  return only && !another && !SHORT_STAY.test(rest) ? numberOf(only[1]!) * (only[2] ? 7 : 1) : null;
}
