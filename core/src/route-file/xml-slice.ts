import { MAX_XML_DEPTH, Refused } from './refusal.ts';

export const SLICE_CHARS = 8192;
const MAX_TAG_CHARS = 8192;

const TAG = /<\/?([^\s<>/"']+)(?=[\s/>])[^<>"']*(?:(?:"[^"]*"|'[^']*')[^<>"']*){0,256}>/y;
const TEXT = /(?:[^<&]|&#?\w{0,32};?)[^<&]{0,1024}/y;
const VERBATIM = [
  ['<![CDATA[', ']]>'],
  ['<!--', '-->'],
] as const;

export function lineAt(xml: string, index: number): number {
  const lineEnd = /\r\n?|\n/g;
  let line = 1;
  while (lineEnd.test(xml) && lineEnd.lastIndex <= index) {
    line++;
  }
  return line;
}

function indexAfter(xml: string, closer: string, from: number): number {
  const index = xml.indexOf(closer, from);
  if (index < 0) {
    throw new Refused('cutOff');
  }
  return index + closer.length;
}

function passTag(xml: string, at: number, openTags: string[]): number {
  TAG.lastIndex = at;
  const match = TAG.exec(xml);
  if (!match || match[0].length > MAX_TAG_CHARS) {
    throw xml.includes('>', at) ? new Refused('badXml', lineAt(xml, at)) : new Refused('cutOff');
  }
  const tag = match[0];
  if (tag[1] === '/') {
    openTags.pop();
  } else if (tag[1] !== '?' && !tag.endsWith('/>')) {
    openTags.push(match[1]!);
  }
  return at + tag.length;
}

/** The CDATA section or comment that begins at `at`. A comment has no text. */
export function verbatimAt(xml: string, at: number): { text: string; end: number } | null {
  const [opener, closer] = VERBATIM.find(([start]) => xml.startsWith(start, at)) ?? [];
  if (!opener || !closer) {
    return null;
  }
  const end = indexAfter(xml, closer, at + opener.length);
  return { text: opener === '<!--' ? '' : xml.slice(at + opener.length, end - closer.length), end };
}

function passDeclaration(xml: string, at: number): number {
  const verbatim = verbatimAt(xml, at);
  if (verbatim) {
    return verbatim.end;
  }
  const doctype = xml.slice(at, indexAfter(xml, '>', at));
  if (!doctype.startsWith('<!DOCTYPE') || doctype.length > MAX_TAG_CHARS) {
    throw new Refused('badXml', lineAt(xml, at));
  }
  if (doctype.includes('[')) {
    throw new Refused('declaresEntities');
  }
  return at + doctype.length;
}

function passToken(xml: string, at: number, openTags: string[]): number {
  if (xml[at] !== '<') {
    TEXT.lastIndex = at;
    TEXT.test(xml);
    return TEXT.lastIndex;
  }
  return xml[at + 1] === '!' ? passDeclaration(xml, at) : passTag(xml, at, openTags);
}

export function hasMarkup(text: string): boolean {
  return text.includes('<') || text.includes('&');
}

/** Whether a whole slice of nothing but text, such as a line's coordinates, follows a tag here. */
function startsLongText(xml: string, at: number): boolean {
  const end = at + SLICE_CHARS;
  return (
    xml[at] !== '<' && xml[at - 1] === '>' && end < xml.length && !hasMarkup(xml.slice(at, end))
  );
}

/**
 * Finds where the slice that begins at `start` can end without splitting a tag or an entity, by
 * choice just before a match of the sticky `preferred`. Gives the tags that are open there.
 */
export function cutSlice(
  xml: string,
  start: number,
  openAtStart: readonly string[],
  preferred: RegExp,
): { end: number; openAtEnd: string[] } {
  const openAtEnd = [...openAtStart];
  const limit = Math.min(xml.length, start + 2 * SLICE_CHARS);
  let end = start;
  do {
    const tokenEnd = passToken(xml, end, openAtEnd);
    // Long CDATA, comments and texts need no parser, which would copy them letter by letter.
    if (tokenEnd - end > SLICE_CHARS || startsLongText(xml, end)) {
      break;
    }
    end = tokenEnd;
    if (openAtEnd.length > MAX_XML_DEPTH) {
      throw new Refused('tooDeep');
    }
    preferred.lastIndex = end;
  } while (end < limit && (end < start + SLICE_CHARS || !preferred.test(xml)));
  // The open tags are repeated round every slice, so their length is limited too.
  if (openAtEnd.join('').length > MAX_TAG_CHARS) {
    throw new Refused('tooDeep');
  }
  return { end, openAtEnd };
}
