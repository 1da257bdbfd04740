import { Parser } from 'htmlparser2';
import { MAX_STOP_NOTE } from '../records/index.ts';
import { cleanText } from './values.ts';

/** Enough for a full note inside a table's markup. */
const MAX_FIELD_CHARS = 32_768;
const BASE64 = /[\w+/=\r\n]+/g;
// "Camping <Río>" and "km < 50" are plain text.
const HTML =
  /<\/?(?:a|b|body|br|div|em|font|h\d|hr|html|i|img|li|[ou]l|p|span|strong|table|t[dr]|u)[\s/>]|&#?\w{2,8};/i;
const BLOCK = /^(?:br|div|h\d|hr|li|p|table|tr)$/;
const UNSEEN = /^(?:script|style|title)$/;

/** A field's text with one more piece, less any embedded photo, and within a bound. */
export function extended(text: string, piece: string): string {
  if (text.length > MAX_FIELD_CHARS) {
    return text;
  }
  return piece.length > MAX_STOP_NOTE
    ? text + piece.replace(BASE64, run => (run.length > MAX_STOP_NOTE ? '' : run))
    : text + piece;
}

/** What a browser would show, with each link's address after its words. */
function plainText(html: string): string {
  let text = '';
  let link = '';
  let isUnseen = false;
  const gapFor = (tag: string): string => (BLOCK.test(tag) ? '\n' : /^t[dh]$/.test(tag) ? ' ' : '');
  new Parser({
    onopentag(tag, { href = '' }) {
      text += gapFor(tag);
      isUnseen = UNSEEN.test(tag);
      link = tag === 'a' ? href : link;
    },
    ontext(words) {
      text += isUnseen ? '' : words;
    },
    onclosetag(tag) {
      const hidesLink = tag === 'a' && /^https?:/.test(link) && !text.endsWith(link);
      text += hidesLink ? ` ${link} ` : gapFor(tag);
      isUnseen = false;
    },
  }).end(html);
  return text.replace(/\s+/g, gap => (gap.includes('\n') ? '\n' : ' '));
}

export function withoutMarkup(text: string): string {
  return HTML.test(text) ? plainText(text) : text;
}

/** One note from several texts. Programs repeat the name, or one text in two fields. */
export function joinNotes(name: string, texts: (string | null | undefined)[]): { note?: string } {
  const joined = texts.reduce<string>((note, text) => {
    if (!text || text === name || note.includes(text)) {
      return note;
    }
    return text.includes(note) ? text : `${note}\n${text}`;
  }, '');
  return joined ? { note: cleanText(joined, MAX_STOP_NOTE) } : {};
}

export function readNote(name: string, descriptions: (string | undefined)[]): { note?: string } {
  return joinNotes(
    name,
    descriptions.map(
      text => text && cleanText(withoutMarkup(text).replace(/\r\n?/g, '\n'), MAX_STOP_NOTE),
    ),
  );
}
