import type { PlaceKind } from '../contract/index.ts';
import { SETTLEMENT_KINDS } from './kinds.ts';

// Every word here is folded.

/** Articles and links, which people drop, add and translate freely. */
export const FILLERS = new Set(
  'a al and as d da das de del do dos e el la las lo los o of os the y'.split(' '),
);

/** Words of a group stand for each other: translations and abbreviations. */
const GROUPS = `
  sao san santo sto saint; santa sta; porto puerto pto port; ponta punta pta; vila villa;
  cidade ciudad cdad city; povoado pueblo; passo paso pass; fronteira frontera fronterizo border;
  lagoa laguna lagoon; lago lake; ilha isla island; serra sierra; vale valle valley; terra tierra;
  fogo fuego; vulcao volcan volcano; geleira glaciar glacier; baia bahia bay; praia playa beach;
  deserto desierto desert; lua luna moon; sol sun; novo nuevo; nova nueva; velho viejo; velha vieja;
  leste este; sul sur; bom buen bueno; boa buena; ponte puente bridge; pedra piedra; pedras piedras;
  parque park pq; nacional national; reserva reserve; mirante mirador viewpoint; monte mount cerro;
  cachoeira cascata cascada waterfall; cataratas falls; canion canon canyon; caverna cueva cave;
  montanha montana mountain; cores colores; sete siete 7; quatro cuatro 4; tres 3; prata plata;
  branca blanca; branco blanco; quentes calientes; ruinas ruins; geiser geiseres geyser geysers;
  assuncao asuncion; conceicao concepcion; encarnacao encarnacion; joao juan; iguacu iguazu;
  general gral gal; coronel cnel cel; presidente pres pte; governador gobernador gov gob gdor;
  comandante cmte cte; doutor doctor dr; balneario bal; senhora senora sra; nossa nuestra;
  forte fuerte fort; morte muerte; porta puerta; maio mayo; julho julio; arroio arroyo;
  areia arena; areias arenas; mao mano; maos manos; rei rey; igreja iglesia church; praca plaza;
  bairro barrio neighbourhood neighborhood; museu museo museum; aeroporto aeropuerto airport;
  internacional international; pousada posada; futebol futbol; engenheiro ingeniero eng ing;
  marechal mariscal mcal; tenente teniente tte; capitao capitan cap; almirante alte`;

const EQUIVALENTS = new Map(
  GROUPS.split(';')
    .map(group => group.trim().split(' '))
    .flatMap(group => group.map(word => [word, group] as const)),
);

/** The word's group, in a fixed order, or the word alone. */
export function equivalentsOf(word: string): readonly string[] {
  return EQUIVALENTS.get(word) ?? [word];
}

/** First words that people leave off a name: Natales, Gregores. */
export const TITLES = new Set(
  'porto vila general coronel comandante governador presidente presidencia balneario'
    .split(' ')
    .flatMap(equivalentsOf),
);

/** How Portuguese spells what Spanish spells another way: Integração, Sebastião, Montevidéu. */
const IN_SPANISH: [portuguese: RegExp, spanish: string][] = [
  [/([cs])ao$/, '$1ion'],
  [/(c|s)s?oes$/, '$1iones'],
  [/ao$/, 'on'],
  [/ao$/, 'an'],
  [/oes$/, 'ones'],
  [/dade$/, 'dad'],
  [/agem$/, 'aje'],
  [/eir(?=[ao]s?$)/, 'er'],
  [/eu$/, 'eo'],
  [/lh/, 'll'],
  [/nh/, 'n'],
];

/** What the word may be in a local name. Some of these are no words, and match nothing. */
export function translationsOf(word: string): string[] {
  const rules = IN_SPANISH.filter(([portuguese]) => portuguese.test(word));
  return [...equivalentsOf(word), ...rules.map(rule => word.replace(...rule))];
}

const GENERIC_WORDS: [kinds: readonly PlaceKind[], words: string][] = [
  [SETTLEMENT_KINDS, 'cidade povoado centro capital autonoma'],
  [['park'], 'parque nacional reserva natural provincial estadual monumento pn parna'],
  [['pass'], 'passo abra fronteira aduana complejo'],
  [['pass', 'airport'], 'internacional'],
  [['fuel'], 'posto gasolina gasolinera servicio grifo fuel'],
  [['campsite'], 'camping campsite campground acampamento'],
  [['hotel', 'hostel'], 'hotel hoteis hoteles pousada posada hostal hosteria hospedagem hospedaje'],
  [['hostel'], 'hostel albergue'],
  [['hospital'], 'hospital hospitais hospitales'],
  [['mechanic'], 'mecanico mecanica mechanic oficina taller'],
  [['tyres'], 'borracharia borracheiro pneu gomeria vulcanizacion llanteria tyre tire'],
  [['neighbourhood'], 'bairro'],
  [['museum'], 'museu'],
  [['airport'], 'aeroporto aerodromo'],
  [['sight', 'park'], 'lago lagoa vulcao geleira mirante cachoeira cataratas ruinas monte ilha'],
  [['sight', 'park'], 'praia canion salar deserto geiser termas'],
];

/** Words that say what a place is rather than which, with the kinds that they suit. */
export const GENERICS = new Map(
  GENERIC_WORDS.flatMap(([kinds, words]) =>
    words
      .split(' ')
      .flatMap(equivalentsOf)
      .map(word => [word, kinds] as const),
  ),
);

/** The kinds that a word asks for, in the singular or the plural. */
export function kindsMeantBy(word: string): readonly PlaceKind[] {
  return GENERICS.get(word) ?? GENERICS.get(word.replace(/s$/, '')) ?? [];
}
