/** Phrases that say what to do with the places around them, or how to travel. */
export const CUES = {
  start: `saindo, sair, saio, saída, partindo, partir, partida, começando, começar, começa, iniciando,
    início, moro, moramos, sou de, somos de, estou em, desde, saliendo, salir, salida, partiendo,
    empezando, comenzando, from, start, starting, leaving, departing, beginning, live in,
    saímos, sai, sairemos, partimos, partiremos, mora, morando, vivo em, vivemos, estamos em,
    salgo, salimos, vivo en, vivimos, soy de, estoy en, estamos en, arrancando, based in, leave,
    vindo de, viniendo de`,
  end: `até, terminando, terminar, termina, acabando, chegando, chegar, chegada, rumo, destino, hasta,
    hacia, llegando, ending, end in, end at, finishing, finish, down to, up to`,
  back: `ida e volta, bate e volta, voltando, voltar, e volta, de volta, retornando, retorno, circuito,
    circular, ida y vuelta, volviendo, volver, regresando, regreso, round trip, roundtrip, loop,
    and back, back to, returning, return, voltamos,
    bate volta, ida volta, retornar, volvemos, regresar, back home, coming back`,
  not: `sem, não, nem, nada de, evitar, evitando, evite, exceto, menos, fora, pular, odeio, já conheço,
    já conhecemos, já fui, sin, ni, excepto, salvo, ya conozco, without, not, don't, nor, avoid,
    avoiding, skip, skipping, except, excluding, hate`,
  /** Ends a negation, or only looks like one, or like a place. */
  but: `mas, porém, só, apenas, pero, solo, but, just, only, pelo menos, ao menos, mais ou menos,
    al menos, por lo menos, não posso perder, não quero perder, não pode faltar, não abro mão,
    sem deixar de, sem esquecer, sem falta, não sei, não conheço, não conhecemos, não só,
    no puede faltar, sin dejar de, not miss, don't want to miss, without missing, not only,
    o natal, no natal, do natal, férias de natal`,
  relaxed: `sem pressa, sem correria, devagar, com calma, tranquila, tranquilo, dirigir pouco,
    sin prisa, sin apuro, despacio, con calma, slow, slowly, relaxed, leisurely, no rush, short drive`,
  whole: `ponta a ponta, inteira, inteiro, completa, completo, toda, punta a punta, entera, whole, entire,
    full, end to end`,
  ferries: 'balsa, ferry, ferries, ferryboat, transbordador, barcaza',
  tolls: 'pedágio, peaje, toll',
  unpaved: `rípio, estrada de terra, estrada de chão, cascalho, camino de tierra, gravel, dirt, unpaved,
    off road`,
  paved: 'asfalto, asfaltada, pavimento, pavimentada, paved, tarmac, asphalt',
  north: 'norte, north, northern',
  south: 'sul, sur, south, southern',
  home: 'sem sair, não sair, não quero sair, sin salir, without leaving',
};

export type Cue = keyof typeof CUES;

function wordSet(words: string): Set<string> {
  return new Set(words.split(/\s+/));
}

export const OF = wordSet('de do da del of');
export const TO = wordSet('a ao aos as al para pra pro to');
export const AND = wordSet('e ou y o and or');
export const IN = wordSet('em no na en in');

/** In "com a Vitória" and "minha filha Rosário", the name is a person's. */
export const COMPANY =
  /\b(com [ao]|espos[ao]|marido|namorad[ao]|filh[ao]|hij[ao]|amig[ao]|wife|husband|son|daughter|friend)$/;

/** What follows these is a name, with or without its capital. */
export const ANNOUNCEMENT =
  /\b(ate|hasta|via|rumo ao?|(saindo|partindo|saliendo) de|pass?a(r|ndo) por|(starting|leaving) from)$/;

/** Words that lead up to a place. A cue holds across them, and a name is likely after one. */
export const LEAD_INS = [OF, TO, AND, IN].reduce(
  (all, more) => all.union(more),
  wordSet(`o os el la los las the dos das nos nas at on por pelo pela pelos pelas via entre through
    across around between along by into near perto cerca cidade ciudad city regiao region
    quero queremos queria gostaria gosto gostamos ir indo passar passando ver conhecer conhecendo
    visitar visitando incluir incluindo entrar explorar cruzar cruzando fazer pegar pagar andar
    quiero gusta gustan me pasar pasando conocer recorrer incluyendo
    want like go going see seeing visit visiting include including explore cross crossing take
    depois tambem luego despues then also plus any`),
);

/** Everyday words that are well-known places only after a preposition, or with a capital. */
export const TWO_FACED = wordSet('bonito canela colonia fortaleza foz gramado lima pipa rio salta');

/** Everyday words that many names begin with. */
export const NAME_OPENERS = wordSet('barra campo ilha isla parque ponte porto puerto vale valle');

/** Everyday words that some town is named after, or that are written with a capital. */
export const ORDINARY =
  wordSet(`i eu um uma un una com con with que for my we our meu minha mi nossa
  dia dias day days semana semanas week weeks mes meses month noite noites fim viagem viaje trip
  road roteiro rota ruta route estrada tour volta vuelta passeio ferias feriado vacaciones holiday
  carro auto coche car moto motorcycle motorbike motorhome van kombi trailer camper rv jeep jipe 4x4
  bmw gs honda yamaha harley toyota hilux troller land rover defender suv
  aventura sossego alegria paisagem paisagens descanso turismo familia casal amigos
  camping sol lua mel luna paz paraiso feliz bela belo linda lindo bonita boa bom nova novo grande
  centro interior fronteira frontera capital parques floresta bosque vista
  sonho esperanza libertad liberdade oeste leste este se
  verao inverno outono primavera verano invierno summer winter carnaval pascoa reveillon christmas
  easter pacifico pacific atlantico atlantic janeiro fevereiro marco abril maio junho julho agosto
  setembro outubro novembro dezembro january february march april may june july august september
  october november december segunda terca quarta quinta sexta sabado domingo casa onde
  lugar lugares cidades ciudades pueblos alguma algumas alguns uns umas varios varias todos todas mesmo
  manha madrugada tarde arredores alrededores surroundings vilarejos terrestre barato sozinho sozinha
  muito muita pouco pouca mais etc oi ola hola hi hello obrigado obrigada gracias thanks please
  forte verde seguro general tierra fronteiras reserva parada entrada dentro`).union(NAME_OPENERS);
