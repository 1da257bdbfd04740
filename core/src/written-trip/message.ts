import { findSpots } from '../geo/index.ts';
import { foldName } from '../places/index.ts';
import { withoutMarkup } from '../route-file/index.ts';
import type { Steps } from '../steps/index.ts';
import { findDates, isTimed, readWhen } from './dates.ts';
import { MAX_LINES, Refused, type Mention, type Writing, type WrittenLine } from './lines.ts';
import { plain, readPhrase, tidy, withoutEmoji } from './phrase.ts';
import { ASIDE, BED, DEPARTURE, LEAD_IN, REMARK, TITLE } from './words.ts';

interface ReadLine extends WrittenLine {
  /** It begins with a day, a date or a weekday. */
  opensDay: boolean;
  /** What follows that, from its first word. */
  words: string;
}

/** What WhatsApp puts before each message that is copied or exported. */
const SENDER =
  /^(?:\[(?=[^\]]*\d:\d\d)[\d/.:, apm-]{5,30}\]|\d[\d/.]{5,9},? \d\d?:\d\d(?: ?[ap]m)? -) [^:→>]{1,40}: ?/i;
const BULLET =
  /^(?:[-–—•·*+#]+ (?:\[[ x]\])?|-(?=[a-zà-ü])|(?:\d\u20e3)+|(?:etapa|trecho|parada|stop|leg|semana|week) \d{1,3}(?: ?[-–:.)]|$)|\d{1,3}[º°]? ?[-–.)](?!\d|[a-zà-ü]{3}\b(?! [a-zà-ü])))/i;
/** A quotation, or the emoji of a note, a bed, fuel, a warning, money or a telephone. */
const NOTE_MARK = /^(?:> |[📝🛏🏨⛽⚠💰📞☎] ?)/u;
const LABELLED = new RegExp(`^(?:${BED} ?:|${REMARK})`, 'i');
/** It is a list's only when it counts on from the line above: 3 Lagoas is a town. */
const BARE_NUMBER =
  /^\d{1,3} (?!(?:de|a|e|dias?|noites?|jan|fev|mar(?! del)|abr|mai|jun|jul|ago|set|out|nov|dez)(?![a-zà-ü]))(?=[a-zà-ü])/i;
const LINE = /\S.*/g;
const DAY_WITHIN = / (?=dia \d+ ?[-–:])/i;

function readLine(text: string, isNumbered: boolean): ReadLine {
  const bare = text.replace(isNumbered ? BARE_NUMBER : BULLET, '').trim();
  // A link has figures and marks of its own, so only the words before it are read for a date.
  const wordsEnd = findSpots(bare)?.before.length ?? bare.length;
  const { when, rest } = readWhen(plain(bare.slice(0, wordsEnd)));
  const opensDay = isTimed(when);
  const { dates, before, after } = findDates(rest);
  const isOwnDate = when.dates.length === 0 && !/\([^)]*\p{L}{4}[^)]*$/u.test(before.slice(-100));
  const phrase = readPhrase((isOwnDate ? before + after : rest) + bare.slice(wordsEnd));
  const words = rest.replace(/^[^\p{L}\d]+/u, '');
  return { ...phrase, text, when: isOwnDate ? { ...when, dates } : when, opensDay, words };
}

function asNote({ text }: WrittenLine): WrittenLine {
  const note = text.replace(/^(?:[-•*>]|📝|obs\.?:) ?/i, '');
  return { text, when: { days: [], dates: [] }, mentions: [], notes: [note] };
}

/** "Camping X: link", under the line that names Camping X. Tells whether it was one. */
function pinEarlier({ text, mentions: found }: WrittenLine, earlier: Mention[]): boolean {
  const pin = found.at(-1);
  const names = found.map(({ name }) => foldName(name));
  const named = pin?.point && (found.length === 1 || text.startsWith('📍')) ? earlier : [];
  const same = named.filter(({ name, point }) => !point && foldName(name) === names[0]).at(-1);
  return Boolean(same && Object.assign(same, { point: pin!.point }));
}

/** A whole plan may be written on one line, with its title or a greeting before a colon. */
function partsOf(line: string, isFirst: boolean): string[] {
  const [, opening = '', plan = ''] = /^([^:]*): (.+)/.exec(line) ?? [];
  if (isFirst && (TITLE.test(opening) || ASIDE.test(opening)) && !/^\W*\d|dia \d/i.test(opening)) {
    return [opening, ...partsOf(plan, false)];
  }
  const days = line.split(DAY_WITHIN);
  return days.length > 2 || /^dia \d/i.test(line) ? days : [line];
}

function* shownLines(text: string): Generator<string> {
  for (const [written] of text.matchAll(LINE)) {
    yield* withoutMarkup(written.slice(0, 20_000)).match(LINE) ?? [''];
  }
}

function* readLines(text: string): Steps<ReadLine[]> {
  const lines: ReadLine[] = [];
  let numbered = 0;
  for (const written of shownLines(text)) {
    const line = tidy(written.replaceAll('\t', ' | ')).replace(SENDER, '');
    for (const part of partsOf(line, lines.length === 0)) {
      const isNumbered = BARE_NUMBER.test(part) && parseInt(part, 10) === numbered + 1;
      numbered += Number(isNumbered);
      if (lines.push(readLine(part, isNumbered)) > MAX_LINES) {
        throw new Refused('tooManyStops');
      }
      yield;
    }
  }
  return lines.filter(line => /[\p{L}\d]/u.test(line.text));
}

/** Numbers that skip, as 1, 2, 3, 5, count days and not lines. */
function withNumbersAsDays(lines: ReadLine[]): ReadLine[] {
  const numbers = lines.map(({ text }) => Number(BULLET.exec(text)?.[0].match(/^\d+/)?.[0]));
  const counted = numbers.filter(Boolean);
  const skips =
    counted.at(-1)! > counted.length && counted.every((one, at) => one > (counted[at - 1] ?? 0));
  const isLegs = lines.every(
    (line, at) => !line.opensDay && (!numbers[at] || line.mentions.length > 1),
  );
  return lines.map((line, at) =>
    skips && isLegs && numbers[at]
      ? { ...line, opensDay: true, when: { ...line.when, days: [numbers[at]] } }
      : line,
  );
}

/** Reads a list or a message. Where it goes by days, what stands under a day's places is a note. */
export function* readMessage(text: string): Steps<Writing> {
  const read = withNumbersAsDays(yield* readLines(text));
  const dayCount = read.filter(line => line.opensDay).length;
  const isByDays = dayCount > 1 || read.some(({ when }) => when.days.length > 0);
  const lines: WrittenLine[] = [];
  let title = '';
  let day: { mentions: Mention[]; isTold: boolean } | undefined;
  let last: Mention | undefined;

  function isTitle(line: ReadLine): boolean {
    const hasLink = line.mentions.some(one => one.isOnePlace ?? one.problem);
    const isSaid =
      TITLE.test(line.words) || (/^\*.*\*$/.test(line.text) && !/^\*/.test(read[1]?.text ?? '*'));
    const isOver = isByDays ? !DEPARTURE.test(line.words) : isSaid && line !== read.at(-1);
    return !last && !day && !hasLink && isOver;
  }

  function isRemark({ text: written, words, mentions, opensDay }: ReadLine): boolean {
    const [first, second] = mentions;
    const goesOn =
      second &&
      !second.isOnePlace &&
      (/→| x /i.test(words) || foldName(first!.name) === foldName(last?.name ?? ''));
    const arrives = day?.mentions.length === 1 && LEAD_IN.test(words);
    const isUnderDay = day?.isTold && first && !goesOn && !arrives;
    return !opensDay && (NOTE_MARK.test(written) || LABELLED.test(words) || Boolean(isUnderDay));
  }

  for (const line of read) {
    yield;
    const { mentions, opensDay } = line;
    day = isByDays && opensDay ? { mentions: [], isTold: mentions.length > 0 } : day;
    if (!opensDay && ASIDE.test(line.words) && !mentions.some(one => one.isOnePlace)) {
      continue;
    }
    if (isTitle(line)) {
      title ||= withoutEmoji(line.text).replace(/^.*(?:!|segue [oa]) |:$/gi, '');
      lines.push({ text: line.text, when: line.when, mentions: [], notes: [] });
    } else if (!opensDay && !NOTE_MARK.test(line.text) && pinEarlier(line, day?.mentions ?? [])) {
      continue;
    } else if (isRemark(line)) {
      // "Cachi: almoço" is about Cachi, wherever the day ends.
      const note = asNote(line);
      const [, about = '', remark] = /^([^:]*): (.*)/.exec(note.notes[0]!) ?? [];
      const owner = day?.mentions.find(({ name }) => name && foldName(name) === foldName(about));
      owner?.notes.push(remark!);
      lines.push(owner ? { ...note, notes: [] } : note);
    } else {
      lines.push({ ...line, isHeading: opensDay && mentions.length === 0 });
      last = mentions.at(-1) ?? last;
      day?.mentions.push(...mentions);
      day &&= { ...day, isTold: day.isTold || mentions.length > 1 };
    }
  }
  return { title, lines };
}
