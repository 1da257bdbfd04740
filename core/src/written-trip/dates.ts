import { minBy } from 'es-toolkit/array/minBy';
import { addDays, daysBetween } from '../calendar/index.ts';
import type { CalendarDay } from '../records/index.ts';
import { mapInSteps, type Steps } from '../steps/index.ts';

/** With `isInFigures`, an American may have meant the day and the month the other way round. */
export interface WrittenDate {
  day: number;
  month: number;
  year?: number;
  isInFigures?: boolean;
}

/** What a line says of its time. Two days or two dates are a range. */
export interface When {
  days: number[];
  dates: WrittenDate[];
  weekday?: number;
}

export interface Timing {
  day: number;
  lastDay: number;
  date: CalendarDay | null;
}

/** Dates, sorted: whether they were written so, and the days from first to last. */
export interface Spread {
  dates: CalendarDay[];
  isOrdered: boolean;
  span: number;
}

// Spanish months are left out, since towns are named after them: 25 de Mayo, 9 de Julio.
const MONTHS = [
  'jan(?:eiro|uary)?',
  'fev(?:ereiro)?|feb(?:ruary)?',
  'mar[cç]o|march|mar(?! (?:del?|chiquita|azul)\\b(?! \\d))',
  'abr(?:il)?|apr(?:il)?',
  'maio?|may',
  'jun(?:ho|e)?',
  'jul(?:ho|y)?',
  'ago(?:sto)?|aug(?:ust)?',
  'set(?:embro)?|sep(?:t|tember)?',
  'out(?:ubro)?|oct(?:ober)?',
  'nov(?:embro|ember)?',
  'dez(?:embro)?|dec(?:ember)?',
];
const WEEKDAYS = [
  'dom(?:ingo)?|sun(?:day)?',
  'seg(?:unda)?|mon(?:day)?|lunes',
  'ter(?:[cç]a)?|tue(?:sday)?|martes',
  'qua(?:rta)?|wed(?:nesday)?|mi[eé]rcoles',
  'qui(?:nta)?|thu(?:rsday)?|jueves',
  'sex(?:ta)?|fri(?:day)?|viernes',
  's[aá]b(?:ado)?|sat(?:urday)?',
];
const whole = (sources: string[]): RegExp[] => sources.map(one => new RegExp(`^(?:${one})$`, 'i'));
const [MONTH_NAMES, WEEKDAY_NAMES] = [whole(MONTHS), whole(WEEKDAYS)];

const { raw } = String;
const END = raw`(?![a-zà-ü\d])`;
const MONTH = raw`(?:${MONTHS.join('|')})${END}\.?`;
const YEAR = raw`(?:(?:,? de |,? )20\d\d|[/-](?:20)?\d\d)${END}(?! ?km)`;
const DATE = [
  raw`20\d\d[-/.]\d\d?[-/.]\d\d?(?:T[\d:.]+Z?)?`,
  raw`\d\d?(?:\.\d\d?\.|-\d\d?-)(?:20)?\d\d`,
  raw`^[0-3]\d\.(?:0\d|1[0-2])`,
  raw`\d\d?/\d\d?(?:/(?:20)?\d\d)?(?! (?:dia|tanque|hora)\b(?! \d))`,
  raw`\d\d?(?:º|st|nd|rd|th)?(?: de |[ /.-])?${MONTH}(?:${YEAR})?`,
  raw`(?<!del )${MONTH} \d\d?(?:st|nd|rd|th)?(?:${YEAR})?`,
].join('|');
const UNTIL = ' ?(?:ao|at[eé]|and|a|à|e|to|[-–—]) ?';
const ONE_DATE = new RegExp(raw`(?<![a-zà-ü\d/.])(?:${DATE})${END}`, 'i');
const RANGE = {
  goesOn: new RegExp(`^${UNTIL}(?=\\w)`, 'i'),
  toDay: /^[-–](\d\d?)\b/,
  fromDay: /\b(\d\d?)(?: (?:a|e|at[eé]|to) |[-–])$/i,
};
const DAY_WORD = '(?:d[ií]as?|days?|noites?|nights?)';
const NOT_A_COUNT = raw`(?![\d/:]\d|\d| ?(?:km|h\b|noites?|nights?|de ))`;
const DAYS = new RegExp(
  raw`^(?:(?:${DAY_WORD} ?|d)(\d{1,3})(?![\d/])(?:(?:, ?\d{1,3})*(?: (?:a|ao|e|at[eé]|to|and) |[-–])(?:dia )?(\d{1,3})${NOT_A_COUNT})?` +
    raw`|(\d{1,3})[º°ªo]?(?:${UNTIL}(\d{1,3})[º°ªo]?)? ?(?:d[ií]a|(?<=[º°] ?)dias)(?! em )${END})`,
  'i',
);
/** With a word after it, it is part of a name: Segunda Angostura. */
const WEEKDAY = new RegExp(
  raw`^(${WEEKDAYS.join('|')})(?:[- ]feira)?\.?(?! ?(?!dia )[a-zà-ü])`,
  'i',
);
const ORDINALS = 'primeiro segundo terceiro quarto quinto sexto sétimo oitavo nono décimo'.split(
  ' ',
);
const ORDINAL_DAY = new RegExp(`^(?:${ORDINALS.join('|')})(?= dia)`, 'i');
const PUNCTUATION = /^(?:[\s.,:;|·•()[\]–—→]|-(?!\d))+/;

/** The days that Excel counts from, for a date that lost its format. */
const SERIAL = { zero: '1899-12-30', pattern: /^[45]\d{4}(?:[.,]\d+)?$/ };
/** A date with no year is the next to come, unless the trip may be under way. */
const MOST_DAYS_AGO = 45;
const LONGEST_PAUSE_DAYS = 180;

function dateOf(text: string): WrittenDate {
  const [first, second, third] = text.match(/\d+/g)!.map(Number) as [number, number?, number?];
  const name = /[a-zç]{3,}/i.exec(text)?.[0];
  const inFull = (year?: number): number | undefined => year && 2000 + (year % 100);
  if (name) {
    const month = MONTH_NAMES.findIndex(one => one.test(name)) + 1;
    return { day: first, month, year: inFull(second) };
  }
  return first > 99
    ? { year: first, month: second!, day: third! }
    : { day: first, month: second!, year: inFull(third), isInFigures: true };
}

/** The first date or range of dates in a text, and the text around it. */
export function findDates(text: string): { dates: WrittenDate[]; before: string; after: string } {
  const found = ONE_DATE.exec(text);
  if (!found) {
    return { dates: [], before: text, after: '' };
  }
  const date = dateOf(found[0]);
  const dates = [date];
  let [before, after] = [text.slice(0, found.index), text.slice(found.index + found[0].length)];
  const second = RANGE.goesOn.test(after) && ONE_DATE.exec(after.replace(RANGE.goesOn, ''));
  const day = Number(RANGE.fromDay.exec(before)?.[1]);
  if (second && second.index === 0) {
    dates.push(dateOf(second[0]));
    after = second.input.slice(second[0].length);
  } else if (/^[a-z]/i.test(found[0]) && RANGE.toDay.test(after)) {
    dates.push({ ...date, day: Number(RANGE.toDay.exec(after)![1]) });
    after = after.replace(RANGE.toDay, '');
  } else if (day) {
    dates.unshift(
      day <= date.day ? { ...date, day } : { day, month: ((date.month + 10) % 12) + 1 },
    );
    before = before.replace(RANGE.fromDay, '');
  }
  return { dates, before: before.replace(/\b(?:(?:no |em )?dias?|de|em) $/i, ''), after };
}

/** Takes the day, date and weekday off the start of a line, in whatever order they stand. */
export function readWhen(line: string): { when: When; rest: string } {
  const when: When = { days: [], dates: [] };
  let rest = line;
  for (;;) {
    const text = rest
      .replace(PUNCTUATION, '')
      .replace(ORDINAL_DAY, word => `${ORDINALS.indexOf(word.toLowerCase()) + 1}º`);
    const { dates, before, after } = findDates(text);
    const [days, weekday] = [DAYS.exec(text), WEEKDAY.exec(text)];
    if (when.dates.length === 0 && dates.length > 0 && !before) {
      [when.dates, rest] = [dates, after];
    } else if (when.days.length === 0 && days) {
      when.days = days.slice(1).filter(Boolean).map(Number);
      rest = text.slice(days[0].length);
    } else if (when.weekday === undefined && weekday) {
      when.weekday = WEEKDAY_NAMES.findIndex(name => name.test(weekday[1]!));
      rest = text.slice(weekday[0].length);
    } else {
      return { when, rest };
    }
  }
}

/** The same for a cell, where a bare number is a day. */
export function readWhenCell(cell: string): { when: When; rest: string } {
  return SERIAL.pattern.test(cell)
    ? readWhen(addDays(SERIAL.zero, parseInt(cell, 10)))
    : readWhen(cell.replace(/^(\d{1,3})(?:[º°]|[.,]0+)?(?=$|(?: [ae] |[-–])\d{1,3}$)/, 'dia $1'));
}

export function isTimed({ days, dates, weekday }: When): boolean {
  return days.length + dates.length > 0 || weekday !== undefined;
}

function calendarDay(year: number, month: number, day: number): CalendarDay | null {
  const date = new Date(Date.UTC(year, month - 1, day));
  return date.getUTCMonth() === month - 1 ? date.toISOString().slice(0, 10) : null;
}

/** A date with no year is the first that falls no more than `daysBack` before the one above it. */
function* inCalendar(
  whens: When[],
  from: CalendarDay,
  daysBack: number,
  monthFirst: boolean,
): Steps<CalendarDay[][]> {
  return yield* mapInSteps(whens, ({ dates }) =>
    dates.flatMap(({ day, month, year, isInFigures }) => {
      const order: [number, number] = monthFirst && isInFigures ? [day, month] : [month, day];
      const years = year ? [year] : [0, 1].map(more => parseInt(from, 10) + more);
      const date = years
        .map(each => calendarDay(each, ...order))
        .find(one => one && (year || one >= from));
      from = date ? addDays(date, -daysBack) : from;
      return date ?? [];
    }),
  );
}

export function spreadOf(reading: CalendarDay[][]): Spread {
  const dates = reading.flat().sort();
  const isOrdered = reading.flat().every((date, at) => date === dates[at]);
  return { dates, isOrdered, span: dates[0] ? daysBetween(dates[0], dates.at(-1)!) : 0 };
}

/** Day first, unless month first makes more of them real, or brings them closer together. */
function* likeliestDates(
  whens: When[],
  from: CalendarDay,
  daysBack = MOST_DAYS_AGO,
): Steps<CalendarDay[][]> {
  const readings = [
    yield* inCalendar(whens, from, daysBack, false),
    yield* inCalendar(whens, from, daysBack, true),
  ];
  return minBy(readings, reading => {
    const { dates, isOrdered, span } = spreadOf(reading);
    return (isOrdered || reading === readings[0] ? span : 1e5) - dates.length * 1e6;
  })!;
}

/** For lines in any order: a date with no year is the one nearest to that above it. */
export function nearestDates(whens: When[], today: CalendarDay): Steps<CalendarDay[][]> {
  return likeliestDates(whens, addDays(today, -MOST_DAYS_AGO), LONGEST_PAUSE_DAYS);
}

/** Puts the days, dates and weekdays of all lines on one count of days. */
export function* countDays(
  whens: When[],
  title: string,
  today: CalendarDay,
): Steps<(Timing | null)[]> {
  const year = /\b20\d\d\b/.exec(title)?.[0];
  const dates = yield* likeliestDates(
    whens,
    year ? `${year}-01-01` : addDays(today, -MOST_DAYS_AGO),
  );
  let dayZero: CalendarDay | undefined;
  let last: { day: number; weekday?: number } = { day: 0 };
  // Some plans number only the days that they drive.
  let unnumbered = 0;

  const spans = yield* mapInSteps(whens, ({ days: [number, lastNumber], weekday }, at) => {
    const [date, lastDate] = dates[at]!;
    const byDate = date && dayZero ? daysBetween(dayZero, date) : NaN;
    const isLikely = byDate >= last.day && byDate <= last.day + LONGEST_PAUSE_DAYS;
    let day;
    if (isLikely || number !== undefined) {
      day = isLikely ? byDate : number! + unnumbered;
    } else if (weekday !== undefined || (date && !dayZero)) {
      const isCounted = weekday !== undefined && last.weekday !== undefined;
      day = last.day + 1 + (isCounted ? (weekday - last.weekday! + 6) % 7 : 0);
    } else {
      return null;
    }
    unnumbered = day - (number ?? day - unnumbered);
    dayZero ??= date && addDays(date, -day);
    last = { day, weekday };
    const more = lastDate ? daysBetween(date!, lastDate) : (lastNumber ?? 0) - (number ?? 0);
    return { day, lastDay: day + Math.max(0, more) };
  });
  return yield* mapInSteps(
    spans,
    span => span && { ...span, date: dayZero ? addDays(dayZero, span.day) : null },
  );
}
