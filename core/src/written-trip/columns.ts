import { findSpots } from '../geo/index.ts';
import { foldName } from '../places/index.ts';
import type { Steps } from '../steps/index.ts';
import { isTimed, readWhenCell } from './dates.ts';
import { tidy } from './phrase.ts';
import { isTerritory } from './words.ts';

/** The folded headings of each kind of column. The first that fits counts. */
const HEADINGS = {
  own: /^sulear$/,
  lat: /^(?:lat|latitude?|y)\b/,
  lon: /^(?:lon|lng|long|longitude?|x)\b/,
  position: /^(?:coord|gps|link|url|mapa?\b|maps|google|waze|localizacao|posicao|wkt)/,
  figure:
    /^(?:kms?|quilom\w*|dist\w*|tempo|duracao|horas?|horario|time|hours|total|valor|preco|custo|cost|price|id)\b/,
  nights: /\b(?:noites?|nights?|noches?|diarias|pernoites|dias|days|estadia|permanencia)\b/,
  when: /^(?:dia|day|datas?|date|fecha|quando|check ?in)\b/,
  from: /^(?:de|from|desde|start|inicio)$|\b(?:origem|origen|origin|saida|partida|saindo)\b/,
  to: /^(?:para|ate|a|to|hasta|end|fim)$|\b(?:destinos?|destination|chegada|llegada|arrival)\b/,
  through: /^(?:via|passando|passa por)\b/,
  territory: /^(?:pais|country|uf|estado|state|provincia|province)$/,
  bed: /\b(?:hotel|hoteis|hospedagem|pousada|camping|acomodacao|alojami?ento|lodging)\b/,
  note: /^(?:obs|notas?\b|notes?\b|anotac|coment|comment|descri|detalhe|dicas?\b|remarks?\b)/,
  place:
    /^(?:cidades?|city|town|ciudad|municipio|trechos?|trajeto|percurso|rota|route|roteiro|itinerario|etapas?|leg)\b/,
  spot: /^(?:nome|name|nombre|title|titulo|paradas?|stops?|local|locais|localidade|lugar|place|location|pontos?|pernoite|onde)\b/,
};

/** Dates under these headings are not those of the journey, and must neither order nor date it. */
const PAPERWORK =
  /\b(?:pag[oa]r?|pagamento|da reserva|reservad[oa]|compra\w*|cancel\w*|venc\w+|prazo|atualiz\w+|paid|payment|booked|booking|due|deadline|created|updated|verified)\b/;

export type Role = keyof typeof HEADINGS | 'other';

type Content =
  'empty' | 'when' | 'count' | 'degrees' | 'figure' | 'position' | 'territory' | 'words';

const SAMPLE_ROWS = 12;
const MAX_HEADING = 60;
const PLACE_ROLES: Role[] = ['from', 'to', 'place', 'spot'];

function roleOf(heading: string): Role {
  const folded = heading.length > MAX_HEADING ? '' : foldName(heading);
  const roles = Object.keys(HEADINGS) as (keyof typeof HEADINGS)[];
  const isPair = /^lat\w* (?:e )?l(?:on|ng)/.test(folded);
  return isPair ? 'position' : (roles.find(role => HEADINGS[role].test(folded)) ?? 'other');
}

/** How many kinds of column a row names. None, if it holds a day or a link as a row of a plan does. */
export function headingCount(row: string[]): number {
  const isData = row.some(cell =>
    /^(?:dia |day |-)?\d[\d/.,:-]*$|:\/\//i.test(cell.slice(0, MAX_HEADING)),
  );
  return isData
    ? 0
    : new Set(
        row
          .filter(cell => !/\d|→| x |: ./i.test(cell.slice(0, MAX_HEADING)))
          .map(roleOf)
          .filter(role => role !== 'other'),
      ).size;
}

export function contentOf(written: string): Content {
  const cell = tidy(written.slice(0, 300));
  const { when, rest } = readWhenCell(cell);
  if (/^\d{1,2}(?:[.,]0+)?$/.test(cell)) {
    return 'count';
  }
  if (/^(?:[-−]\d{1,3}[.,]\d+|\d{1,3}[.,]\d{4,})$/.test(cell)) {
    return 'degrees';
  }
  if (isTimed(when) && !/[a-zà-ü]{3}/i.test(rest)) {
    return 'when';
  }
  if (findSpots(cell)?.before === '') {
    return 'position';
  }
  if (isTerritory(cell)) {
    return 'territory';
  }
  return /[a-zà-ü]{2}/i.test(cell.replace(/\d ?(?:kms?|hs|min|horas?)\b/gi, ''))
    ? 'words'
    : 'figure';
}

/** What most of a column's first cells hold. */
function columnContent(rows: string[][], column: number): Content {
  const cells = rows.flatMap(row => row[column] || []).slice(0, SAMPLE_ROWS);
  const contents = cells.map(contentOf);
  const countOf = (content: Content): number => contents.filter(one => one === content).length;
  return [...contents].sort((a, b) => countOf(b) - countOf(a))[0] ?? 'empty';
}

/** "Saída" may head places, dates or times, so what a column holds has the last word. */
function settled(heading: string, content: Content): Role {
  const role = roleOf(heading);
  if (content === 'when' && PAPERWORK.test(foldName(heading.slice(0, MAX_HEADING)))) {
    return 'figure';
  }
  if (PLACE_ROLES.includes(role) && content !== 'words' && content !== 'position') {
    return content === 'when' ? 'when' : 'figure';
  }
  if (role === 'when' && content === 'words') {
    return 'other';
  }
  const isTelling = content === 'when' || content === 'position' || content === 'territory';
  return role === 'other' && isTelling ? content : role;
}

/** Whether most rows begin where the row above ended. */
function isChained(rows: string[][], from: number, to: number): boolean {
  const start = (cell = ''): string => foldName(cell.slice(0, MAX_HEADING)).slice(0, 3);
  const pairs = rows.slice(1, SAMPLE_ROWS);
  const chained = pairs.filter((row, at) => row[from] && start(row[from]) === start(rows[at]![to]));
  return chained.length * 2 >= pairs.length;
}

/** What each column is for, by its heading or, with none, by what it holds. */
export function* rolesOf(headings: string[], rows: string[][]): Steps<Role[]> {
  if (headings.map(roleOf).includes('own')) {
    return headings.map(roleOf);
  }
  const contents: Content[] = [];
  const width = rows.reduce((most, row) => Math.max(most, row.length), 0);
  while (contents.length < width) {
    contents.push(columnContent(rows, contents.length));
    yield;
  }
  const roles = contents.map((content, at) => settled(headings[at] ?? '', content));
  const open = (content: Content): number[] =>
    [...roles.keys()].filter(at => roles[at] === 'other' && contents[at] === content);

  const [lat, lon] = open('degrees');
  if (lon !== undefined && !roles.includes('lat')) {
    [roles[lat!], roles[lon]] = ['lat', 'lon'];
  }
  const [first, second] = open('words');
  if (first !== undefined && !roles.some(role => PLACE_ROLES.includes(role))) {
    const isLeg = second !== undefined && isChained(rows, first, second);
    Object.assign(roles, isLeg ? { [first]: 'from', [second]: 'to' } : { [first]: 'place' });
  }
  if (headings.length === 0 && first !== undefined) {
    const [day, nights] = [
      open('count').find(at => at < first),
      open('count').find(at => at > first),
    ];
    // Before a lone name, a number is only its place in the list.
    Object.assign(
      roles,
      roles.includes('to') ? { [day ?? width]: 'when' } : { [nights ?? width]: 'nights' },
    );
  }
  return contents.map((content, at) =>
    roles[at] === 'other' && content !== 'words' ? 'figure' : roles[at]!,
  );
}

export function namesPlaces(roles: Role[]): boolean {
  return roles.some(role => [...PLACE_ROLES, 'position', 'lat'].includes(role));
}
