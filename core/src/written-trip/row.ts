import { findSpots, readPair } from '../geo/index.ts';
import type { Point } from '../records/index.ts';
import { withoutMarkup } from '../route-file/index.ts';
import type { Role } from './columns.ts';
import { readWhen, readWhenCell, type When } from './dates.ts';
import type { Phrase, WrittenLine } from './lines.ts';
import { readOwnRow } from './own-csv.ts';
import { readPhrase, tidy } from './phrase.ts';

/** A row's cells of one kind, but for the empty ones. */
type Cells = (role: Role) => string[];

/** What people and formulas leave in a cell that has nothing to say. */
const BLANK = /^(?:[-–—?.:= ]*|#?n\/?[ad]|null|none|nan|#[a-z]+[!?])$/i;

function withoutExponent(degrees = ''): string {
  return /\de[+-]?\d/i.test(degrees) ? Number(degrees.replace(',', '.')).toFixed(7) : degrees;
}

function pointOf(cells: Cells): Point | null {
  const [position = ''] = cells('position');
  const [, lon = cells('lon')[0], lat = cells('lat')[0]] =
    /^POINT ?\((\S+) ([^\s)]+)/i.exec(position) ?? [];
  const reading =
    readPair([lat, lon].map(withoutExponent).join('; ')) ?? findSpots(position)?.reading;
  const spot = reading && 'spots' in reading ? reading.spots.at(-1) : reading;
  const point = spot && 'point' in spot && spot.point;
  return point && (point.lat !== 0 || point.lon !== 0) ? point : null;
}

function whenOf(whens: When[]): When {
  return {
    days: whens.find(({ days }) => days.length > 0)?.days ?? [],
    dates: whens.flatMap(({ dates }) => dates).slice(0, 2),
    weekday: whens.find(({ weekday }) => weekday !== undefined)?.weekday,
  };
}

/** In a cell for one place, a comma leads to its province. */
function readPlaceCell(cell: string): Phrase {
  const phrase = readPhrase(tidy(cell));
  phrase.mentions.forEach(mention => (mention.isOnePlace ||= mention.name.includes(',')));
  return phrase;
}

/** Where the row ends. Beside its own position, a name is taken as it is written. */
function readArrival(name: string, point: Point | null, cells: Cells): Phrase & { when?: When } {
  const [own] = cells('own').map(readOwnRow);
  const isLeg = /→|-?> | x /i.test(name) || (name === cells('place')[0] && / [-a] /i.test(name));
  if (point && (own || !isLeg)) {
    return { mentions: [{ name, point, own, notes: [] }], notes: [] };
  }
  const { when, rest } = readWhen(tidy(name));
  const phrase = readPlaceCell(rest);
  const last = phrase.mentions.at(-1);
  if (last) {
    last.point = point ?? last.point;
    last.name = [last.name, ...(last.point ? [] : cells('territory'))].join(', ');
    last.isOnePlace ||= cells('territory').length > 0;
    last.own = own;
  }
  return { ...phrase, when };
}

/** A row's nights and notes are for the place where it ends. */
export function readRow(written: string[], roles: Role[], headings: string[]): WrittenLine {
  const isOwn = Boolean(written[roles.indexOf('own')]);
  const row = isOwn
    ? written
    : written.map(cell => withoutMarkup(cell).replace(BLANK, '').replaceAll('\u00a0', ' '));
  const cells: Cells = role => row.filter((cell, at) => cell && roles[at] === role);
  const point = pointOf(cells);
  const naming: Role[] = point ? ['to', 'spot', 'place'] : ['to', 'place', 'spot'];
  const [end = ''] = naming.flatMap(cells);
  const [from = ''] = cells('from');
  const arrival = readArrival(end, point, cells);
  const phrases = [
    readPlaceCell(from),
    ...cells('through').map(cell => readPhrase(tidy(cell))),
    arrival,
  ];
  const line: WrittenLine = {
    text: [from, end].filter(Boolean).join(' → '),
    when: whenOf(
      [...cells('when').map(cell => readWhenCell(tidy(cell))), arrival].flatMap(
        ({ when }) => when ?? [],
      ),
    ),
    mentions: phrases.flatMap(phrase => phrase.mentions),
    notes: [],
  };

  const labelled = row.flatMap((cell, at) =>
    cell && (roles[at] === 'other' || (naming.includes(roles[at]!) && !end.includes(cell)))
      ? [headings[at], cell].filter(Boolean).join(': ')
      : [],
  );
  const nights = parseInt(cells('nights')[0] ?? '', 10);
  const owner = line.mentions.at(-1) ?? line;
  owner.nights = nights >= 0 ? nights : (owner.nights ?? arrival.nights);
  owner.notes.push(
    ...arrival.notes,
    ...(isOwn ? [] : cells('bed')),
    ...cells('note'),
    ...labelled,
    ...(point ? [] : cells('position')),
  );
  return line;
}
