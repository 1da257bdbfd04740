import { csvRows } from '../csv/index.ts';
import { leastBy } from '../lists/index.ts';
import type { Steps } from '../steps/index.ts';
import { contentOf, headingCount, namesPlaces, rolesOf } from './columns.ts';
import { isTimed } from './dates.ts';
import { MAX_LINES, Refused, type Writing, type WrittenLine } from './lines.ts';
import { withoutEmoji } from './phrase.ts';
import { readRow } from './row.ts';
import { ASIDE } from './words.ts';

const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE = { chars: 6000, rows: 15, cells: 6 };
/** No sentence names this many kinds of column by chance. */
const SURE_HEADINGS = 4;

function filled(row: string[]): string[] {
  return row.filter(Boolean);
}

/** Of the rows above the first day, the one that names the most kinds of column. A title may name one. */
function headingRow(rows: string[][]): number {
  const counts = rows.slice(0, SAMPLE.rows).map(headingCount);
  const dataAt = counts.findIndex((count, at) => {
    const cells = filled(rows[at]!);
    return count === 0 && cells.length > 2 && /^\d/.test(cells[0]!);
  });
  const most = Math.max(...counts.slice(0, dataAt < 0 ? undefined : dataAt));
  return most > 1 ? counts.indexOf(most) : -1;
}

function hasFigure(row: string[]): boolean {
  const cells = row[0]!.includes('://') ? [] : row.slice(0, SAMPLE.cells);
  return cells.some(cell => ['when', 'count', 'degrees'].includes(contentOf(cell)));
}

/** How much the rows look like a table. Commas also part the names of a list, so they need more. */
function* tableScore(rows: string[][], delimiter: string): Steps<number> {
  const headingAt = headingRow(rows);
  const count = headingCount(rows[headingAt] ?? []);
  const below = rows.slice(headingAt + 1);
  const fitting = below.filter(row => row.length > 1 && headingCount(row) < count);
  if (count >= SURE_HEADINGS || fitting.length * 2 > below.length) {
    return SAMPLE.rows + count;
  }
  let telling = 0;
  for (const row of rows.filter(each => filled(each).length > (delimiter === ',' ? 2 : 1))) {
    yield;
    telling += Number((delimiter === '\t' && rows.length > 1) || hasFigure(row));
  }
  return telling * 2 > rows.length ? telling : 0;
}

/** Papa Parse's own guess goes by the first rows, which a title or decimal commas mislead. */
function* delimiterOf(text: string): Steps<string | null> {
  const start = text.lastIndexOf('\n', text.search(/[^\s;,|"]/)) + 1;
  const sample = text.slice(start, start + SAMPLE.chars);
  const scores = new Map<string, number>();
  for (const delimiter of DELIMITERS) {
    const rows = [...csvRows(sample, delimiter)].flat().slice(0, SAMPLE.rows);
    yield scores.set(delimiter, yield* tableScore(rows, delimiter));
  }
  return leastBy(DELIMITERS, delimiter => -scores.get(delimiter)! || Infinity);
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
  const headingAt = headingRow(rows);
  const headings = rows[headingAt] ?? [];
  const hasTitle = rows[1] && filled(rows[0]!).length === 1 && filled(rows[1]).length > 2;
  const body = rows.slice(headingAt < 0 ? Number(hasTitle ?? 0) : headingAt + 1);
  const roles = yield* rolesOf(headings, body);
  if (!namesPlaces(roles) && (headingAt < 0 || body.length > 0)) {
    return null;
  }
  const lines: WrittenLine[] = [];
  for (const row of body) {
    const line = readRow(row, roles, headings);
    const isPlaced = isTimed(line.when) || line.mentions.some(({ point }) => point);
    const isSum = !isPlaced && row.some(cell => ASIDE.test(cell));
    if (!isSum && row.join() !== headings.join()) {
      lines.push(line);
    }
    yield;
  }
  return { title: headingAt > 0 || hasTitle ? withoutEmoji(filled(rows[0]!)[0]!) : '', lines };
}
