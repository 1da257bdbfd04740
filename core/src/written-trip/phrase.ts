import { MAX_SEARCH_QUERY } from '../contract/index.ts';
import { findSpots, isMapLink, MAX_LINK_CHARS, type FoundSpots } from '../geo/index.ts';
import type { Mention, Phrase } from './lines.ts';
import {
  BED,
  isTerritory,
  LEAD,
  LEAD_IN,
  NO_NAME,
  NUMBERED,
  REMARK,
  REST,
  ROAD,
  SLEEP,
  takeNights,
  THROUGH,
  TRAIL,
} from './words.ts';

/** What stands before a piece. An arrow always leads to a place, and a pause may lead to a remark. */
type Joint = 'arrow' | 'word' | 'pause' | 'colon' | 'bracket';

interface Piece {
  joint: Joint;
  /** The joint as it was written. */
  mark: string;
  text: string;
}

const { raw } = String;
const ARROWS = /[-–—=]{0,3}>{1,3}|[→⇒⟶➔➜➝➞➡⮕▶►»⏩↔]|👉/gu;
/** The end of a tag, or of an aside such as <confirmar>, is no arrow. */
const ANGLED = /<(\/?[a-zà-ü][^<>]{0,300})>/gi;
const EMOJI = /[\u{1f000}-\u{1faff}\u2300-\u23ff\u25a0-\u27bf\u2b00-\u2bff]+/gu;
const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]|\ufe0f/g;
const JOINTS: Record<Joint, string> = {
  bracket: raw`[([][^()[\]]{0,300}[)\]]`,
  arrow: raw`→| [x×] |(?:[,.]| e| and) (?=${LEAD})`,
  word: ' (?:a|à|ao|at[eé]|para|pra|p/|to|hasta) ',
  colon: raw`:(?!\d)`,
  pause: raw` [-/+]|[-/] |[–—;|·•]|(?:[,.]| e) (?=${REMARK})|(?<!passando|com) (?=${THROUGH})`,
};
const JOINT = new RegExp(
  Object.values(JOINTS)
    .map(source => `(${source})`)
    .join('|'),
  'gi',
);
const ABOUT = raw`(?:[~≈±≥] ?|(?:aprox\.?|approx\.?|cerca de|pelo menos|no mínimo|at least) )?`;
const DISTANCE = new RegExp(raw`${ABOUT}\d[\d.,]{0,8} ?kms?\b`, 'gi');
const TIME =
  /(?<![a-zà-ü\d])\d\d?(?: ?(?:h|hs|hrs?|horas?)(?: ?\d\d(?: ?min)?)?|:\d\d ?h?| ?min)(?![a-zà-ü\d])/gi;
const PRICE = /(?:R|US|U|AR)?\$ ?\d[\d.,]{0,12}/gi;
const EDGES = /^[^\p{L}\d]+|(?<=[\p{L}\d])[^\p{L}\d]+$/gu;
const starts = (words: string): RegExp => new RegExp(`^${words} ?`, 'i');
const [STARTS_REMARK, STARTS_BED, STARTS_THROUGH] = [REMARK, BED, THROUGH].map(starts) as [
  RegExp,
  RegExp,
  RegExp,
];
const MOST_LINKS = 30;

/** One line with single spaces, and without what cannot be seen. */
export function tidy(text: string): string {
  return text
    .slice(0, MAX_LINK_CHARS)
    .replace(INVISIBLE, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize();
}

/** Without a chat's marks for bold and italics, and with one sign for arrows and one for emoji. */
export function plain(text: string): string {
  return text
    .replace(/[*_`]/g, '')
    .replace(ANGLED, '($1)')
    .replace(ARROWS, '→')
    .replace(EMOJI, '•');
}

export function withoutEmoji(text: string): string {
  return tidy(text.replace(/[*_]/g, '').replace(EMOJI, ' '));
}

function piecesOf(text: string): Piece[] {
  const kinds = Object.keys(JOINTS) as Joint[];
  const pieces: Piece[] = [];
  let next = { joint: 'pause' as Joint, mark: '', at: 0 };

  function add(joint: Joint, mark: string, words: string): void {
    const previous = pieces.at(-1);
    const isPlacing = joint !== 'arrow' && joint !== 'word' && isTerritory(nameIn(words, false));
    if (previous && isPlacing && nameIn(previous.text)) {
      previous.text += `, ${words.trim()}`;
    } else if (words.trim()) {
      pieces.push({ joint, mark, text: words.trim() });
    }
  }

  for (const found of text.matchAll(JOINT)) {
    const [mark] = found;
    const joint = kinds[found.slice(1).findIndex(Boolean)]!;
    const words = text.slice(next.at, found.index);
    const at = found.index + mark.length;
    add(next.joint, next.mark, words);
    if (joint === 'bracket') {
      add(joint, ' ', mark.slice(1, -1));
    }
    const isArrowOpen = next.joint === 'arrow' && !words.trim();
    next = isArrowOpen
      ? { ...next, at }
      : { joint: joint === 'bracket' ? 'pause' : joint, mark, at };
  }
  add(next.joint, next.mark, text.slice(next.at));
  return pieces;
}

function withoutFigures(text: string): string {
  const { rest } = takeNights(text.replace(DISTANCE, ' ').replace(TIME, ' ').replace(PRICE, ' '));
  const words = rest.replace(/ +/g, ' ').replace(EDGES, '');
  return NUMBERED.test(words) || ROAD.test(words) ? words : words.replace(/ (?:\d\.)?\d{2,3}$/, '');
}

function nameIn(text: string, isLed = true): string {
  const words = withoutFigures(text);
  const name = (isLed ? words.replace(LEAD_IN, '') : words).replace(/(?<!,) .*/, tail =>
    tail.replace(TRAIL, ''),
  );
  const isName = /[a-zà-ü]{2}/i.test(name) && !STARTS_REMARK.test(words) && !NO_NAME.test(name);
  return isName ? name.replace(EDGES, '') : '';
}

/** Whether a piece with no place in it says more than its length or its nights. */
function isWorthNoting({ text, joint }: Piece): boolean {
  const words = withoutFigures(text);
  const hasDetail =
    text.search(TIME) >= 0 || [REST, STARTS_REMARK, NO_NAME].some(kind => kind.test(words));
  const isAside = Boolean(nameIn(text)) || (joint === 'bracket' && !SLEEP.test(words));
  return (
    text.search(PRICE) >= 0 ||
    /\d{4}/.test(words) ||
    (/[a-zà-ü]/i.test(words) && (hasDetail || isAside))
  );
}

/** Cuts at the pauses. */
function clausesOf(pieces: Piece[]): Piece[][] {
  const clauses: Piece[][] = [];
  for (const piece of pieces) {
    if (piece.joint === 'pause' || piece.joint === 'colon' || clauses.length === 0) {
      clauses.push([]);
    }
    clauses.at(-1)!.push(piece);
  }
  return clauses;
}

function readWords(text: string): Phrase {
  const phrase: Phrase = { mentions: [], notes: [] };
  const { mentions } = phrase;
  const clauses = clausesOf(piecesOf(plain(text)));
  const named = clauses.map(clause =>
    clause.filter(piece => piece.joint !== 'bracket' && nameIn(piece.text)),
  );
  const hasArrow = named.map(pieces => pieces.slice(1).some(({ joint }) => joint === 'arrow'));
  let hasLeg = hasArrow.includes(true);

  /** Gives the piece's nights and remark to the last place named. */
  function annotate(piece: Piece, isNamed: boolean): void {
    const owner = mentions.at(-1) ?? phrase;
    const sleeps = SLEEP.test(piece.text) ? 1 : undefined;
    const isCount = piece.joint === 'bracket' && owner !== phrase && /^\d$/.test(piece.text);
    const told = isCount ? Number(piece.text) : takeNights(piece.text).nights;
    owner.nights = told ?? owner.nights ?? sleeps;
    if (isNamed ? piece.text.search(PRICE) >= 0 : isWorthNoting(piece)) {
      owner.notes.push(piece.text);
    }
  }

  function take(piece: Piece): void {
    const isThrough = STARTS_THROUGH.test(piece.text);
    const name = nameIn(piece.text.replace(STARTS_THROUGH, ''));
    const isPlace = isThrough ? !ROAD.test(name) : piece.joint !== 'bracket';
    if (!name || !isPlace) {
      annotate(piece, false);
    } else if (isThrough) {
      const at = mentions.length > 1 ? -1 : mentions.length;
      mentions.splice(at, 0, { name, point: null, nights: 0, notes: [] });
    } else if (!isTerritory(name)) {
      const names =
        name.length > MAX_SEARCH_QUERY ? name.split(/, ?(?!\p{L}{2,3}(?:,|$))(?! )/u) : [name];
      const mayBeRemark = piece.joint === 'pause' && mentions.length > 0;
      mentions.push(...names.map(one => ({ name: one, point: null, notes: [], mayBeRemark })));
      annotate(piece, true);
    }
  }

  clauses.forEach((clause, at) => {
    const first = clause[0]!;
    const isLeg = named[at]!.length > 1;
    const followsPlace =
      mentions.length > 0 &&
      ((first.joint === 'colon' && named[at - 1]!.length > 0) ||
        isLeg ||
        STARTS_BED.test(first.text));
    const isRemark = !hasArrow[at] && !STARTS_THROUGH.test(first.text) && (hasLeg || followsPlace);
    if (isRemark || STARTS_REMARK.test(first.text)) {
      const words = clause.map(piece => (piece === first ? '' : piece.mark) + piece.text);
      annotate({ ...first, text: words.join('') }, false);
    } else {
      clause.forEach(take);
      hasLeg ||= isLeg;
    }
  });
  return phrase;
}

/** Gives a link's position to the name before it. Directions name all of their own stops. */
function placeSpots(phrase: Phrase, { reading, link }: FoundSpots): void {
  const { mentions } = phrase;
  const last = mentions.at(-1);
  if ('problem' in reading) {
    if (!link || isMapLink(link)) {
      const unnamed: Mention = { name: '', point: null, notes: [] };
      mentions.splice(-1, 1, { ...(last ?? unnamed), ...reading });
    }
    (mentions.at(-1) ?? phrase).notes.push(link);
    return;
  }
  const found = reading.spots.map((spot): Mention => ({ ...spot, isOnePlace: true, notes: [] }));
  const end = found.at(-1)!;
  const replaced = mentions.splice(found.length > 1 ? 0 : -1, Infinity, ...found);
  end.notes = replaced.flatMap(({ notes }) => notes);
  end.nights = last?.nights;
  end.name = (found.length === 1 && end.point && last?.name) || end.name;
  if (!last) {
    [end.nights, phrase.nights] = [phrase.nights, undefined];
  }
}

/** The places in a line or a cell, in order, each with the nights and remarks that follow it. */
export function readPhrase(text: string, linksLeft = MOST_LINKS): Phrase {
  const found = linksLeft > 0 && findSpots(text);
  if (!found) {
    return readWords(text);
  }
  const phrase = readWords(found.before);
  const ahead = /(?:→| x| a) ?$/i.test(plain(found.before)) ? phrase.mentions.splice(0) : [];
  placeSpots(phrase, found);
  phrase.mentions.unshift(...ahead);

  const after = readPhrase(found.after, linksLeft - 1);
  const last = phrase.mentions.at(-1);
  const owner = last ?? phrase;
  const goesOn =
    /^ ?(?:→|x )/i.test(plain(found.after)) ||
    after.mentions.some(one => one.isOnePlace || one.problem);
  owner.nights ??= after.nights ?? (goesOn ? undefined : after.mentions[0]?.nights);
  if (goesOn || after.mentions.length === 0) {
    owner.notes.push(...after.notes);
    phrase.mentions.push(...after.mentions);
  } else if (last && !last.name && !found.before.trim() && after.mentions.length === 1) {
    last.name = after.mentions[0]!.name;
    last.notes.push(...after.mentions[0]!.notes);
  } else {
    owner.notes.push(found.after.replace(/^[^\p{L}\d(]+/u, ''));
  }
  return phrase;
}
