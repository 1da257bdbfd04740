import {
  BASIC_LATIN,
  COMMON_HTML,
  CURRENCY,
  EntityDecoder,
  LATIN_ACCENTS,
} from '@nodable/entities';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import type { MeasuredSteps } from '../steps/index.ts';
import { Refused } from './refusal.ts';
import { cutSlice, hasMarkup, lineAt, SLICE_CHARS, verbatimAt } from './xml-slice.ts';

export type Attributes = Partial<Record<string, string>>;
/** The element at hand, then its parent, and so on to the root, without namespace prefixes. */
export type Path = readonly string[];

export interface XmlVisitor {
  open(path: Path, attributes: Attributes): void;
  /** An element's text may come in several pieces. */
  text(path: Path, piece: string): void;
  close(path: Path): void;
  /**
   * A sticky pattern for the element that makes up the bulk of a long track. Runs of it go to
   * `plainElement` and skip the parser, so it must match only well-formed XML.
   */
  readonly plainPattern: RegExp;
  plainElement(parentPath: Path, match: RegExpExecArray): void;
}

type XmlNode = Record<string, unknown>;

const DECLARATION = /^\s*<\?xml\s[^<>]*>/;

const parser = new XMLParser({
  preserveOrder: true,
  removeNSPrefix: true,
  // Web sites write "S&atilde;o" in their exports, though XML has no such entity.
  entityDecoder: new EntityDecoder({
    namedEntities: { ...BASIC_LATIN, ...COMMON_HTML, ...CURRENCY, ...LATIN_ACCENTS },
  }),
  ignoreAttributes: false,
  attributeNamePrefix: '',
  ignorePiTags: true,
  parseTagValue: false,
  trimValues: false,
  jPath: false,
});

function parse(document: string, firstLine: () => number): XmlNode[] {
  const verdict = XMLValidator.validate(document);
  if (verdict !== true) {
    throw new Refused('badXml', firstLine() + verdict.err.line - 1);
  }
  try {
    return parser.parse(document) as XmlNode[];
  } catch {
    throw new Refused('badXml', firstLine());
  }
}

/** The text of one child of a well-formed element. */
export function childText(element: string, child: string): string {
  const [root] = parse(element.trim(), () => 1);
  const children = Object.values(root!)[0] as XmlNode[];
  const [content] = (children.find(node => child in node)?.[child] ?? []) as XmlNode[];
  return (content?.['#text'] ?? '') as string;
}

/** The first `resumed` levels were opened by an earlier slice; the last `unfinished` stay open. */
function visit(
  nodes: XmlNode[],
  parentPath: Path,
  visitor: XmlVisitor,
  resumed: number,
  unfinished: number,
): void {
  nodes.forEach((node, index) => {
    const name = Object.keys(node)[0]!;
    if (name === '#text') {
      visitor.text(parentPath, node[name] as string);
      return;
    }
    const path = [name, ...parentPath];
    const isResumed = resumed > 0 && index === 0;
    const isUnfinished = unfinished > 0 && index === nodes.length - 1;
    if (!isResumed) {
      visitor.open(path, (node[':@'] ?? {}) as Attributes);
    }
    const children = node[name] as XmlNode[];
    visit(children, path, visitor, isResumed ? resumed - 1 : 0, isUnfinished ? unfinished - 1 : 0);
    if (!isUnfinished) {
      visitor.close(path);
    }
  });
}

/** Hands over a long text, up to the next tag or entity, and gives where that is. */
function* skimText(
  xml: string,
  at: number,
  path: Path,
  visitor: XmlVisitor,
): MeasuredSteps<number> {
  let piece: string;
  do {
    const ahead = xml.slice(at, at + SLICE_CHARS);
    piece = hasMarkup(ahead) ? ahead.slice(0, ahead.search(/[<&]/)) : ahead;
    visitor.text(path, piece);
    at += piece.length;
    yield at / xml.length;
  } while (piece.length === SLICE_CHARS);
  return at;
}

/** Hands over the plain elements at the start of `ahead`, and gives their length. */
function skimElements(ahead: string, path: Path, visitor: XmlVisitor): number {
  const pattern = visitor.plainPattern;
  let length = 0;
  pattern.lastIndex = 0;
  for (let match = pattern.exec(ahead); match; match = pattern.exec(ahead)) {
    visitor.plainElement(path, match);
    length = pattern.lastIndex;
  }
  return length;
}

/**
 * The parser can only read a whole document at once, which would freeze a phone for seconds. So
 * it gets short slices, each made a document by repeating the tags that are open at its ends.
 */
export function* walkXml(xml: string, visitor: XmlVisitor): MeasuredSteps {
  let open: string[] = [];
  let path: Path = [];
  let at = DECLARATION.exec(xml)?.[0].length ?? 0;
  while (at < xml.length) {
    yield at / xml.length;
    const ahead = xml.slice(at, at + SLICE_CHARS);
    if (!hasMarkup(ahead)) {
      at = yield* skimText(xml, at, path, visitor);
      continue;
    }
    const skimmed = skimElements(ahead, path, visitor);
    if (skimmed > 0) {
      at += skimmed;
      continue;
    }
    const verbatim = verbatimAt(xml, at);
    if (verbatim) {
      for (let from = 0; from < verbatim.text.length; from += SLICE_CHARS) {
        visitor.text(path, verbatim.text.slice(from, from + SLICE_CHARS));
        yield (at + from) / xml.length;
      }
      at = verbatim.end;
      continue;
    }
    const { end, openAtEnd } = cutSlice(xml, at, open, visitor.plainPattern);
    const innermostFirst = [...openAtEnd].reverse();
    const openers = open.map(tag => `<${tag}>`).join('');
    const closers = innermostFirst.map(tag => `</${tag}>`).join('');
    // The outer element lets a slice hold nothing but a comment from before or after the root.
    const document = `<slice>${openers}${xml.slice(at, end)}${closers}</slice>`;
    const [slice] = parse(document, () => lineAt(xml, at));
    visit(slice!.slice as XmlNode[], [], visitor, open.length, openAtEnd.length);
    open = openAtEnd;
    path = innermostFirst.map(tag => tag.slice(tag.indexOf(':') + 1));
    at = end;
  }
  if (open.length > 0) {
    throw new Refused('cutOff');
  }
}
