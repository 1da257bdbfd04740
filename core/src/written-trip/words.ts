// How travellers word a plan, in Portuguese and English. Letters are spelt out as a range, since
// a pattern with many \p{L} takes hundreds of milliseconds to compile.
import { BRAZILIAN_STATES, countryCalled, foldName, foldWords } from '../places/index.ts';

const { raw } = String;

/** A pattern for any one of these whole words. An underscore stands for a space. */
function anyOf(words: string): string {
  return raw`(?:${words.trim().split(/\s+/).join('|').replaceAll('_', ' ')})(?![a-zà-ü\d'’])`;
}

const SLEEPS = raw`pernoit[a-zà-ü]+ dorm(?:ir|imos|e|indo|ida) sleep overnight`;
const DEPARTS = raw`sa[ií](?:da|r|ndo|mos|o)? part(?:ida|ir|indo|imos) in[ií]cio origem
  come[cç][a-zà-ü]+ leave leaving start(?:ing)?`;
const RESTS = raw`descans[a-zà-ü]+ (?:dias?_)?livres? folga passeios? city_tour rest(?:_day)? free_day`;

/** What leads up to the name of a place. */
export const LEAD = anyOf(raw`${SLEEPS} ${RESTS} ${DEPARTS} partiu
  cheg[a-zà-ü]+ destino(?:_final)? fim(?!_do_mundo) termin(?:a|ar|ando) rumo
  ida volt(?:a|ar|ando|amos)(?!_(?:redonda|grande)) retorn(?:o|ar|ando) trecho trajeto percurso
  paradas cidades [uú]ltimo_dia
  vamos vou pass(?:ar|amos) ir indo seg(?:uir|uimos|uindo|ue) fic(?:ar|amos|a|o) depois ent[aã]o por_fim
  de_l[aá] da[ií] aqui olha (?:ferry|balsa|barco|travessia)(?=_(?:to|para|pra|at[eé]|a)_)
  conhec(?:er|endo) visit(?:ar?|ando)? arriv(?:e|al) then back return drive stay`);
const LINK_WORD = anyOf(
  'de do da desde em no na para pra pro por at[eé] a ao à [aà]s e from to in at',
);
export const LEAD_IN = new RegExp(raw`^(?:(?:${LEAD}|${LINK_WORD})[ ,]*)+`, 'i');
export const TRAIL = new RegExp(
  raw`(?: (?:${LINK_WORD}|${anyOf(`${SLEEPS} ${RESTS}`)})){1,3}$`,
  'i',
);
export const SLEEP = new RegExp(raw`(?<![a-zà-ü])${anyOf(SLEEPS)}`, 'i');
export const DEPARTURE = new RegExp(`^${anyOf(DEPARTS)}`, 'i');
export const REST = new RegExp(`^${anyOf(RESTS)}`, 'i');

/** Alone, these say what a day or a link is for, although they are also part of many names. */
export const NO_NAME = new RegExp(
  `^${anyOf(`praias? beach compras shopping trilhas? trekking hike museus? museum vin[ií]colas? bodegas?
    cachoeiras centro cidade casa home ferry balsa barco travessia aduana fronteira border estrada
    rota route roteiro mapa link`)}$`,
  'i',
);
export const THROUGH = anyOf(
  raw`via(?!_(?:l[aá]ctea|del?)) passando(?:_(?:por|pel[oa]s?|em))? (?:com_)?parada_em pel[oa]s? through`,
);
export const ROAD =
  /^(?:rod(?:ovia)?|estrada|carretera|ruta|rota|route|[a-z]{2}[- ]?\d)(?![a-zà-ü])/i;

/** What begins a remark, whatever place it goes on to name. */
export const REMARK = anyOf(raw`obs observa[a-zà-ü]+ notas? notes? dicas? aten[cç][aã]o cuidado
  abastec[a-zà-ü]+ almo[cç][a-zà-ü]+ jantar? levar comprar trocar fazer reservar pagar lembrar acordar
  n[aã]o(?!-) sair_cedo`);
export const BED = anyOf(
  'hotel hostel hostal hoster[ií]a pousada posada hospedagem camping caba[nñ]as? airbnb lodging',
);
const STREET = anyOf('r rua av avenida calle rod rodovia ruta estrada pra[cç]a plaza posto');
/** A bare number after a name is its distance, unless the name is one that has a number. */
export const NUMBERED = new RegExp(`^(?:${BED}|${STREET}|parada |stop )|,| km `, 'i');
export const ADDRESS = new RegExp(raw`^(?:${BED}|${STREET})|\d{3}|^[^,]*,? \d\d(?:,| -)`, 'i');

/** A line that is no part of the journey: a greeting, or a sum. */
export const ASIDE = new RegExp(
  raw`^${anyOf(raw`(?:sub)?total totais soma m[eé]dia dist[aâ]ncia oi ol[aá] bom_dia boa_tarde
    boa_noite boa_viagem(?!,_ce) pessoal galera valeu abra[cç]os? abs obrigad[oa] hi hello thanks`)}`,
  'i',
);
export const TITLE = new RegExp(
  raw`(?<![a-zà-ü])${anyOf(raw`roteiro viagem expedi[cç][aã]o plano planejamento planilha cronograma
    itiner[aá]rio f[eé]rias trip itinerary plan (?<![\d/.-])20\d\d(?!_?km)`)}`,
  'i',
);

const COUNTS = [
  'uma?|one',
  'dois|duas|two',
  'tr[eê]s|three',
  'quatro|four',
  'cinco|five',
  'seis|six',
  'sete|seven',
];
const NIGHTS = new RegExp(
  raw`(?:(?:por|for) )?(?<![a-zà-ü\d/])(?:(\d{1,3}) ?|(?:${COUNTS.map(count => `(${count})`).join('|')}) )` +
    anyOf('noites? pernoites? di[aá]rias? d[ií]as? noches? nights? days? nts? n'),
  'i',
);

/** Takes "2 noites" or "dois dias" out of a text. */
export function takeNights(text: string): { nights?: number; rest: string } {
  const [found = '', figure, ...counts] = NIGHTS.exec(text) ?? [];
  const nights = figure ? Number(figure) : counts.findIndex(Boolean) + 1;
  return found ? { nights, rest: text.replace(found, '') } : { rest: text };
}

/** Cities have these states' names too. */
const ALSO_CITIES = ['sp', 'rj', 'pr', 'go'];
const STATES = new Set(
  [...BRAZILIAN_STATES].flatMap(([code, name]) =>
    ALSO_CITIES.includes(code) ? code : [code, foldName(name)],
  ),
);

/** Whether it is a country or a state, which says where a place is and is no stop itself. */
export function isTerritory(text: string): boolean {
  const folded = foldName(text);
  return STATES.has(folded) || countryCalled(folded) !== undefined;
}

/** "Foz" and "Foz do Iguaçu", or "Bariloche" and "San Carlos de Bariloche". */
export function isSameName(a: string, b: string): boolean {
  const [shorter, longer] = [a, b].map(foldWords).sort((x, y) => x.length - y.length);
  return shorter!.length > 0 && shorter!.every(word => longer!.includes(word));
}
