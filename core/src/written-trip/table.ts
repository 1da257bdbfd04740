import { csvRows } from '../csv/index.ts';
import { findSpots, readPair } from '../geo/index.ts';
import { leastBy } from '../itinerary/index.ts';
import type { Point } from '../records/index.ts';
import type { Steps } from '../steps/index.ts';
import { contentOf, headingCount, namesPlaces, rolesOf, type Role } from './columns.ts';
import { isTimed, readWhen, readWhenCell, type When } from './dates.ts';
import {
  MAX_LINES,
  Refused,
  type Mention,
  type Phrase,
  type Writing,
  type WrittenLine,
} from './lines.ts';
import { readOwnRow } from './own-csv.ts';
import { readPhrase, tidy, withoutEmoji } from './phrase.ts';
import { ASIDE } from './words.ts';

const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE = { chars: 6000, rows: 15 };
/** What people and formulas leave in a cell that has nothing to say. */
const BLANK = /^(?:[-–—?.:= ]*|#?n\/?[ad]|null|none|nan|#[a-z]+[!?])$/i;

/** The row that names the most kinds of column, or -1. A title may name one. */
function headingRow(rows: string[][]): number {
  const counts = rows.slice(0, SAMPLE.rows).map(headingCount);
  const dataAt = rows.findIndex(
    row =>
      row.filter(Boolean).length > 2 && headingCount(row) === 0 && /\d/.test(row[0] || row[1]!),
  );
  const most = Math.max(...counts.slice(0, dataAt < 0 ? undefined : dataAt));
  return most > 1 ? counts.indexOf(most) : -1;
}

/** How much the rows look like a table. Commas also part the names of a list, so they need more. */
function tableScore(rows: string[][], delimiter: string): number {
  const heading = rows[headingRow(rows)];
  const wide = rows.filter(row => row.filter(Boolean).length > (delimiter === ',' ? 2 : 1));
  if (heading && rows.length > 1) {
    const isTerse = heading.every(cell => cell.split(' ').length < 3) || headingCount(heading) > 2;
    return isTerse || delimiter !== ',' ? SAMPLE.rows + headingCount(heading) : 0;
  }
  const hasFigure = (row: string[]): boolean =>
    !/:\/\//.test(row[0]!) &&
    row.some(cell => ['when', 'count', 'degrees'].includes(contentOf(cell)));
  const telling = wide.filter(row => delimiter === '\t' || hasFigure(row.slice(0, 6)));
  const isEnough =
    telling.length * 2 > rows.length && (rows.length > 1 || hasFigure(rows[0]!.slice(0, 6)));
  return isEnough ? telling.length : 0;
}

/** Papa Parse's own guess goes by the first rows, which a title or decimal commas mislead. */
function* delimiterOf(text: string): Steps<string | null> {
  const start = text.lastIndexOf('\n', text.search(/[^\s;,|"]/)) + 1;
  const sample = text.slice(start, start + SAMPLE.chars);
  const scores = new Map<string, number>();
  for (const delimiter of DELIMITERS) {
    const rows = [...csvRows(sample, delimiter)].flat().slice(0, SAMPLE.rows);
    yield scores.set(delimiter, tableScore(rows, delimiter));
  }
  return leastBy(DELIMITERS, delimiter => -scores.get(delimiter)! || Infinity);
}

function pointOf(lat = '', lon = '', position = ''): Point | null {
  const wkt = /^POINT ?\((\S+) ([^\s)]+)/i.exec(position);
  const reading =
    readPair(wkt ? `${wkt[2]}; ${wkt[1]}` : `${lat}; ${lon}`) ?? findSpots(position)?.reading;
  const { point } = {
    point: null,
    ...(reading && 'spots' in reading ? reading.spots.at(-1) : reading),
  };
  return point && (point.lat !== 0 || point.lon !== 0) ? point : null;
}

function whenOf(whens: When[]): When {
  return {
    days: whens.find(({ days }) => days.length > 0)?.days ?? [],
    dates: whens.flatMap(({ dates }) => dates).slice(0, 2),
    weekday: whens.find(({ weekday }) => weekday !== undefined)?.weekday,
  };
}

function readRow(row: string[], roles: Role[], headings: string[]): WrittenLine {
  const cells = (role: Role): string[] => row.filter((cell, at) => cell && roles[at] === role);
  const [own] = cells('own').map(readOwnRow);
  const point = pointOf(cells('lat')[0], cells('lon')[0], cells('position')[0]);
  const naming: Role[] = point ? ['to', 'spot', 'place'] : ['to', 'place', 'spot'];
  const [end = '', ...unused] = naming.flatMap(cells);
  const [from = ''] = cells('from');
  const dated = readWhen(tidy(end));
  const phrases = [from, ...cells('through')].map(cell => readPhrase(tidy(cell)));
  const isLeg = !own && /→|>| x /i.test(end);
  const arrival: Phrase =
    point && !isLeg
      ? { mentions: [{ name: end, point, notes: [] }], notes: [] }
      : readPhrase(dated.rest);
  const mentions: Mention[] = [...phrases, arrival].flatMap(phrase => phrase.mentions);
  const last = arrival.mentions.at(-1);

  const remarks = row.flatMap((cell, at) => {
    const role = roles[at];
    if (role === 'note' || (role === 'bed' && !own) || (role === 'position' && !point)) {
      return cell;
    }
    const isExtra = cell && (role === 'other' || (unused.includes(cell) && cell !== end));
    return isExtra ? [headings[at], cell].filter(Boolean).join(': ') : [];
  });
  const nights = parseInt(cells('nights')[0] ?? '', 10);
  const line: WrittenLine = {
    text: [...cells('when'), [from, end].filter(Boolean).join(' → ')].filter(Boolean).join(' · '),
    when: whenOf([
      ...cells('when').map(cell => readWhenCell(tidy(cell)).when),
      ...(point ? [] : [dated.when]),
    ]),
    mentions,
    notes: [],
  };
  const owner = mentions.at(-1) ?? line;
  owner.notes.push(...arrival.notes, ...remarks);
  owner.nights = nights >= 0 ? nights : (owner.nights ?? arrival.nights);
  if (last) {
    const name = [last.name, ...(point || last.point ? [] : cells('territory'))].join(', ');
    Object.assign(last, { name, point: point ?? last.point, own });
  }
  mentions.forEach(
    mention =>
      (mention.isOnePlace ||=
        !cells('through')[0]?.includes(mention.name) &&
        !mention.point &&
        mention.name.includes(',')),
  );
  return line;
}

/** Reads a CSV, or rows copied from a spreadsheet. Null if the text is no table of places. */
export function* readTable(text: string): Steps<Writing | null> {
  const delimiter = yield* delimiterOf(text);
  const rows: string[][] = [];
  for (const some of delimiter ? csvRows(text, delimiter) : []) {
    if (rows.push(...some) > MAX_LINES) {
      throw new Refused('tooManyStops');
    }
    yield;
  }
  const filled = (row: string[]): string[] => row.filter(Boolean);
  const headingAt = headingRow(rows.slice(0, SAMPLE.rows));
  const headings = rows[headingAt] ?? [];
  const hasTitle = rows[1] && filled(rows[0]!).length === 1 && filled(rows[1]).length > 2;
  const body = rows.slice(headingAt < 0 ? Number(hasTitle ?? 0) : headingAt + 1);
  const roles = yield* rolesOf(headings, body);
  if (!namesPlaces(roles)) {
    return null;
  }
  const lines: WrittenLine[] = [];
  for (const written of body) {
    const row = roles.includes('own')
      ? written
      : written.map(cell => (BLANK.test(cell) ? '' : cell));
    const line = readRow(row, roles, headings);
    const isPlaced = isTimed(line.when) || line.mentions.some(({ point }) => point);
    const isSum =
      !isPlaced &&
      filled(row)
        .slice(0, 1)
        .some(cell => ASIDE.test(cell));
    if (!isSum && written.join() !== headings.join()) {
      lines.push(line);
    }
    yield;
  }
  return { title: headingAt > 0 || hasTitle ? withoutEmoji(filled(rows[0]!)[0]!) : '', lines };
}
