import type { PlaceKind } from '../contract/index.ts';
import { SETTLEMENT_KINDS } from './prominence.ts';

// Every word here is folded.

/** Articles and links, which people drop, add and translate freely. */
export const FILLERS = new Set(
  'a al and as d da das de del do dos e el la las lo los o of os the y'.split(' '),
);

/** Words of a group stand for each other: translations and abbreviations. */
const GROUPS = `
  sao san santo sto saint; santa sta; porto puerto pto port; ponta punta pta; vila villa;
  cidade ciudad city; povoado pueblo; passo paso pass; fronteira frontera fronterizo border;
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
  comandante cmte cte; doutor doctor dr; balneario bal; senhora senora sra; nossa nuestra`;

const EQUIVALENTS = new Map(
  GROUPS.split(';')
    .map(group => group.trim().split(' '))
    .flatMap(group => group.map(word => [word, group] as const)),
);

/** The word's group, in a fixed order, or the word alone. */
export function equivalentsOf(word: string): readonly string[] {
  return EQUIVALENTS.get(word) ?? [word];
}

const GENERIC_WORDS: [kinds: readonly PlaceKind[], words: string][] = [
  [SETTLEMENT_KINDS, 'cidade povoado centro capital'],
  [['park'], 'parque nacional reserva natural provincial estadual monumento pn parna'],
  [['pass'], 'passo abra fronteira aduana complejo internacional'],
  [['fuel'], 'posto gasolina gasolinera servicio grifo fuel'],
  [['campsite'], 'camping campsite campground acampamento'],
  [['hotel', 'hostel'], 'hotel hoteis hoteles pousada posada hostal hosteria hospedagem hospedaje'],
  [['hostel'], 'hostel albergue'],
  [['hospital'], 'hospital hospitais hospitales'],
  [['mechanic'], 'mecanico mecanica mechanic oficina taller'],
  [['tyres'], 'borracharia borracheiro pneu gomeria vulcanizacion llanteria tyre tire'],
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
