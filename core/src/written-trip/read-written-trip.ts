import { takeWhile } from 'es-toolkit/array/takeWhile';
import { MAX_NAMES_PER_MATCH } from '../contract/index.ts';
import { csvText, RowTooLong } from '../csv/index.ts';
import type { CalendarDay } from '../records/index.ts';
import { MAX_ROUTE_FILE_BYTES } from '../route-file/index.ts';
import type { Steps } from '../steps/index.ts';
import { countDays, type Timing } from './dates.ts';
import { Refused, type Mention, type WrittenLine, type WrittenRefusal } from './lines.ts';
import { readMessage } from './message.ts';
import { unmixDates } from './mixed-dates.ts';
import { orderRows } from './order-rows.ts';
import { readTable } from './table.ts';
import { isSameName, isTerritory } from './words.ts';

/** A mention with its line, and what the lines below add to it. */
export interface TimedMention extends Mention {
  line: string;
  timing: Timing | null;
  /** Its line goes on from it to another place. */
  isOrigin: boolean;
}

export interface WrittenTrip {
  title: string;
  mentions: TimedMention[];
}

export type WrittenReading = WrittenTrip | { refusal: WrittenRefusal };

/** Excel's hint of the separator, or the heading of a table with one column. */
const FIRST_LINE =
  /^\ufeff?\s*"?(?:sep=.|cidades?|destinos?|paradas?|local|nome|name|city|stops?|places?)"?\s*[\r\n]/i;

/** A line with no day takes that of the heading above, or of the line above if no day lies between. */
function fillDays(lines: WrittenLine[], timings: (Timing | null)[]): void {
  const timed = [...lines.keys()].filter(at => timings[at]);
  timed.forEach((at, turn) => {
    const next = timed[turn + 1] ?? lines.length;
    if (lines[at]!.isHeading || (timings[next]?.day ?? Infinity) <= timings[at]!.lastDay + 1) {
      timings.fill(timings[at]!, at, next);
    }
  });
  if (lines[timed[0] ?? 0]?.when.days[0] === 1) {
    timings.fill(timings[timed[0]!]!, 0, timed[0]);
  }
}

/** Of a list such as "Cafayate, Cachi, Argentina", the one place that `name` means, with its region. */
function partNamed(list: string, name: string): string {
  const parts = list.split(/, ?/);
  const at = parts.findIndex(part => isSameName(part, name));
  return at < 0
    ? list
    : [parts[at], ...takeWhile(parts.slice(at + 1), part => isTerritory(part))].join(', ');
}

function* mentionsOf(lines: WrittenLine[], timings: (Timing | null)[]): Steps<TimedMention[]> {
  const all: TimedMention[] = [];
  const opening: string[] = [];
  for (const [at, { text, mentions, notes, nights, isHeading }] of lines.entries()) {
    const [last, timing] = [all.at(-1), timings[at] ?? null];
    (last?.notes ?? opening).push(...notes);
    if (last && nights !== undefined) {
      last.nights = (last.nights ?? 0) + nights;
    }
    const isRest = mentions.length === 0 && (notes.length > 0 || !isHeading);
    if (last?.timing && timing && isRest) {
      last.timing = { ...last.timing, lastDay: timing.lastDay };
    }
    mentions.forEach((mention, turn) => {
      const isOrigin = turn === 0 && mentions.length > 1;
      const isAgain =
        last &&
        !mention.point &&
        (isOrigin ? isSameName(last.name, mention.name) : last.name === mention.name);
      const { name: whole, point, isOnePlace } = isAgain ? last : mention;
      const name = isAgain && isOrigin && !isOnePlace ? partNamed(whole, mention.name) : whole;
      all.push({ ...mention, name, point, isOnePlace, line: text, timing, isOrigin });
    });
    yield;
  }
  all[0]?.notes.unshift(...opening);
  return all;
}

function* readText(written: string, today: CalendarDay): Steps<WrittenReading> {
  if (written.slice(0, 1000).split('\0').length > 3) {
    return { refusal: 'notText' };
  }
  const text = written.replace(FIRST_LINE, '');
  const table = yield* readTable(text);
  const { title, lines } = table
    ? { ...table, lines: yield* orderRows(yield* unmixDates(table.lines, today), today) }
    : yield* readMessage(text);
  const timings = yield* countDays(
    lines.map(({ when }) => when),
    title,
    today,
  );
  fillDays(lines, timings);
  const mentions = yield* mentionsOf(lines, timings);
  if (mentions.length === 0 || mentions.length > MAX_NAMES_PER_MATCH) {
    return { refusal: mentions.length === 0 ? 'noPlaces' : 'tooManyStops' };
  }
  return { title, mentions };
}

/** Reads a link, a list, a message or a table, as pasted or as a file's bytes. */
export function* readWrittenTrip(
  source: string | Uint8Array,
  today: CalendarDay,
): Steps<WrittenReading> {
  if (source.length > MAX_ROUTE_FILE_BYTES) {
    return { refusal: 'tooLarge' };
  }
  try {
    return yield* readText(typeof source === 'string' ? source : yield* csvText(source), today);
  } catch (error) {
    if (error instanceof Refused || error instanceof RowTooLong) {
      return { refusal: error instanceof Refused ? error.refusal : 'longRow' };
    }
    throw error;
  }
}
