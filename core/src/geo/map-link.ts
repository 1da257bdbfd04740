import type { Point } from '../records/index.ts';
import { readPair, type PairProblem } from './coordinate-pair.ts';

/** A place as a link or a sentence gives it: by name, by position, or both. */
export interface LinkedPlace {
  name: string;
  point: Point | null;
  /** Where the road from here to the next one was dragged to. */
  via?: Point[];
}

export type LinkProblem =
  | PairProblem
  /** Only its own server can expand it. */
  | 'shortLink'
  /** A map of someone's own, whose places are not in its address. */
  | 'myMaps'
  | 'linkWithoutCoordinates';

export type LinkReading = { spots: LinkedPlace[] } | { problem: LinkProblem };

type Found = LinkedPlace | { problem: PairProblem } | null;

interface Link {
  /** Still escaped, since a name may hold an escaped slash. */
  path: string;
  /** All of it, unescaped. */
  text: string;
  /** The values of these parameters, in the order of the names. */
  values(...names: string[]): string[];
}

/** Four times what Google allows. */
const MOST_STOPS = 100;
const SHORT_LINK =
  /\b(?:goo\.gl|g\.co|g\.page|share\.google|bit\.ly|tinyurl\.com|t\.co|maps\.apple(?:\.com)?\/[pr])\//i;
const MY_MAPS = /\/maps\/(?:d\/|ms\b)|\/mymaps\b/i;
const WHERE_I_AM =
  /^(?:(?:my|your|current) location|(?:meu|seu) local|(?:minha|sua) localiza..o|(?:local|localiza..o) atual|(?:mi|tu) ubicaci.n)$/i;
const PLUS_CODE = /^[2-9CFGHJMPQRVWX]{4,8}\+[2-9CFGHJMPQRVWX]{2,3}\b[ ,-]*/i;

const DEGREES = '(-?\\d+(?:\\.\\d+)?)';
const pairAfter = (start: string, between: string): RegExp =>
  new RegExp(start + DEGREES + between + DEGREES, 'i');
const PINS = [pairAfter('^.*!3d', '!4d'), pairAfter('^geo:(?!0(?:\\.0+)?,0(?:\\.0+)?\\?)', ', ?')];
const CENTRES = [pairAfter('/@', ', ?'), pairAfter('#(?:map=)?[\\d.]+/', '/')];

const BASE_62 = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';
/** Codes whose bits halve the world, by longitude and by latitude in turn. */
const CELL_CODES = [
  {
    code: /waze\.com\/ul\/h([\da-z]{5,12})\b/i,
    digits: '0123456789bcdefghjkmnpqrstuvwxyz',
    first: 0,
  },
  { code: /(?:osm|openstreetmap)\.org\/go\/([\w~]{4,12})/i, digits: `${BASE_62}_~`, first: 0 },
  { code: /(?:omaps\.app|ge0\.me)\/[\w-]([\w-]{9})(?:\/|$)/i, digits: `${BASE_62}-_`, first: 1 },
];

function unescaped(text: string): string {
  return text.replace(/\+/g, ' ').replace(/(?:%[\da-f]{2})+/gi, escape => {
    try {
      return decodeURIComponent(escape);
    } catch {
      return escape;
    }
  });
}

function linkOf(address: string): Link {
  const parameters = [...address.matchAll(/[?&:](?:amp;)?(\w+)=([^&#]*)/g)];
  return {
    path: address.split(/[?#]/)[0]!,
    text: unescaped(address),
    values: (...names) =>
      names.flatMap(name =>
        parameters.flatMap(([, key, value]) =>
          key!.toLowerCase() === name ? unescaped(value!) : [],
        ),
      ),
  };
}

function spotAt(pair: string | undefined, name = ''): Found {
  const reading = pair ? readPair(pair) : null;
  return reading && ('point' in reading ? { name, point: reading.point } : reading);
}

/** Reads "Mendoza", "-32.9,-68.8", "-32.9,-68.8(Camping)", "Camping@-32.9,-68.8" and the like. */
function spotOf(value = ''): Found {
  const text = value.trim().replace(/^(?:loc:|ll\.|via:)|^'|'$/gi, '');
  const [, before = '', pair, after = ''] = /^(?:([^@]*)@)?([^(]*)(?:\((.*)\))?/.exec(text)!;
  const name = text.replace(PLUS_CODE, '');
  const isName = /\p{L}/u.test(name) && !WHERE_I_AM.test(name) && !/^place(?:_id:|\.)/i.test(name);
  return spotAt(pair!.trim(), (before || after).trim()) ?? (isName ? { name, point: null } : null);
}

function firstPair(patterns: RegExp[], text: string): string | undefined {
  return patterns.map(pattern => pattern.exec(text)?.slice(1).join('; ')).find(Boolean);
}

function decodeCell({ path }: Link): string | undefined {
  for (const { code, digits, first } of CELL_CODES) {
    const found = code.exec(path)?.[1];
    if (found) {
      const bits = [...(digits.includes('A') ? found : found.toLowerCase())].flatMap(digit => [
        ...digits.indexOf(digit).toString(2).padStart(Math.log2(digits.length), '0'),
      ]);
      const [lon, lat] = [360, 180].map((span, axis) => {
        const own = bits.filter((_, at) => (at + first) % 2 === axis).join('');
        return (((parseInt(own, 2) + 0.5) / 2 ** own.length - 0.5) * span).toFixed(5);
      });
      return bits.includes('-') ? undefined : `${lat}; ${lon}`;
    }
  }
  return undefined;
}

/** In Google's `data`, "1m5" opens a group of the next five fields. Gives those with that label. */
function groups(fields: string[], label: string): string[][] {
  const found: string[][] = [];
  for (let at = 0; at < fields.length; at++) {
    const [, own, size = 0] = /^(\d+m)(\d+)$/.exec(fields[at]!) ?? [];
    if (own === label) {
      found.push(fields.slice(at + 1, at + 1 + Number(size)));
    }
    at += Number(size);
  }
  return found;
}

function pointsIn(fields: string[], label: string): Point[] {
  return groups(fields, label).flatMap(([lon = '', lat = '']) => {
    const reading = lon.startsWith('1d') && readPair(`${lat.slice(2)}; ${lon.slice(2)}`);
    return reading && 'point' in reading ? reading.point : [];
  });
}

/** The path names the stops, and `data` has a group for each, blank ones too. */
function googleDirections({ path, text }: Link): Found[] {
  const names =
    /\/maps\/dir\/(.*?)(?:\/@|\/(?:data|am)=|$)/i.exec(path)?.[1]?.split('/', MOST_STOPS) ?? [];
  const data = /\bdata=!([^?&#]*)/.exec(text.toLowerCase())?.[1]?.split('!') ?? [];
  const details = groups(groups(groups(data, '4m').flat(), '4m').flat(), '1m');
  return names.map((name, at) => {
    const spot = spotOf(unescaped(name));
    const fields = details[at] ?? [];
    if (!spot || 'problem' in spot) {
      return spot;
    }
    const via = groups(fields, '3m').flatMap(drag => pointsIn(drag, '1m'));
    const point = spot.point ?? pointsIn(fields, '2m')[0] ?? null;
    return { ...spot, point, ...(via.length > 0 && { via }) };
  });
}

function directions(link: Link): Found[] {
  const stops = [
    ...link.values('origin', 'saddr', 'from', 'start').filter(value => !/^\d*$/.test(value)),
    // To Google, `source` is the page that the link came from.
    ...(/apple/i.test(link.path) ? link.values('source') : []),
    ...link.values('waypoints', 'waypoint').flatMap(value => value.split('|')),
    ...link.values('destination', 'daddr', 'to', 'end').flatMap(value => value.split(/ to:/i)),
    ...link.values('route', 'point').flatMap(value => value.split(';')),
  ];
  return [...googleDirections(link), ...stops.map(stop => spotOf(stop))].filter(Boolean);
}

function onePlace(link: Link): Found {
  const inPath = /\/maps\/(?:place|search)\/(?!@|data=)([^/]+)/i.exec(link.path)?.[1] ?? '';
  const asked = [unescaped(inPath), ...link.values('name', 'q', 'query', 'address')]
    .map(value => spotOf(value))
    .filter(found => found !== null);
  const name = asked.flatMap(found => ('name' in found && found.name) || [])[0] ?? '';
  const pins = [
    firstPair(PINS, link.text),
    link.values('mlat', 'mlon').join('; '),
    ...link.values('coordinate', 'pin', 'latlng'),
  ];
  // Beside a name, Google's and Waze's `ll` is the middle of the map, and Apple's is the pin.
  const marks = [
    link.values('lat', 'lon', 'lng').join('; '),
    decodeCell(link),
    ...(/google|waze/i.test(link.path) ? [] : link.values('ll')),
  ];
  const centres = [
    firstPair(CENTRES, link.text),
    ...link.values('ll', 'sll', 'center', 'viewpoint'),
  ];
  const hasUnreadPlace =
    link.values('cid', 'ftid', 'q', 'query', 'destination', 'daddr', 'to').some(Boolean) ||
    /\/maps\/(?:dir|place|placelists)\/|\.org\/(?:node|way|relation)\//i.test(link.path);
  return (
    [
      ...pins.map(pair => spotAt(pair, name)),
      ...asked.filter(found => 'problem' in found || found.point),
      ...marks.map(pair => spotAt(pair, name)),
      ...asked,
      ...(hasUnreadPlace ? [] : centres.map(pair => spotAt(pair))),
    ].find(Boolean) ?? null
  );
}

/** A booking page has a `destination` too, and a blog a `q`. */
export function isMapLink(address: string): boolean {
  const { path } = linkOf(address);
  return SHORT_LINK.test(path) || /^geo:|map|waze|osm|ge0\.me|navigation:/i.test(path);
}

/** The places that a link holds, in order. The middle of its map counts only if it has no other. */
export function readMapLink(address: string): LinkReading {
  const link = linkOf(address);
  if (MY_MAPS.test(link.path) || SHORT_LINK.test(link.path)) {
    return { problem: MY_MAPS.test(link.path) ? 'myMaps' : 'shortLink' };
  }
  const stops = directions(link);
  const spots: LinkedPlace[] = [];
  for (const found of stops.length > 0 ? stops : [onePlace(link)]) {
    if (found && 'problem' in found) {
      return found;
    }
    if (found && (found.point || isMapLink(address))) {
      spots.push(found);
    }
  }
  return spots.length > 0 ? { spots } : { problem: 'linkWithoutCoordinates' };
}
