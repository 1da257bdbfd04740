// What a prompt can ask for besides single places. The keys are the tags of the highlights.

/** The Portuguese name, the English one, and then any others. */
export const AREAS: Record<string, string> = {
  patagonia: 'Patagônia, Patagonia, patagônico, patagonian',
  fuego: 'Terra do Fogo, Tierra del Fuego',
  austral: 'Carretera Austral, Carretera Austral, carreteira austral, estrada austral, aysén',
  lakeland:
    'Lagos Andinos, Lake District, região dos lagos andinos, región de los lagos, araucanía',
  ruta40: 'Ruta 40, Ruta 40, rota 40, route 40, rn 40, pela 40, la 40, la cuarenta',
  ruta3: 'Ruta 3, Ruta 3, rota 3, route 3, rn 3',
  cuyo: 'Cuyo, Cuyo',
  noa: `Noroeste Argentino, Northwest Argentina, noa, noroeste da argentina, noroeste de argentina,
    norte argentino, norte da argentina, norte de argentina, northern argentina, valles calchaquíes,
    north west argentina, northwestern argentina, north of argentina`,
  atacama: 'Atacama, Atacama, deserto do atacama, desierto de atacama, atacama desert',
  altiplano: 'Altiplano, Altiplano, puna',
  andes: 'Andes, Andes, cordilheira, cordillera, andino, andina, andean',
  titicaca: 'Lago Titicaca, Lake Titicaca, titicaca',
  sacred: 'Vale Sagrado, Sacred Valley, valle sagrado',
  inca: 'Terras incas, Inca lands, inca, incaico',
  missions: 'Missões, Jesuit missions, missões jesuíticas, misiones jesuíticas, jesuítica, jesuit',
  gaucha: 'Serra Gaúcha, Serra Gaúcha',
  catarinense: 'Serra Catarinense, Serra Catarinense',
  mantiqueira: 'Serra da Mantiqueira, Mantiqueira',
  costaVerde: `Costa Verde, Costa Verde, rio santos, litoral norte de são paulo, litoral norte de sp,
    litoral de são paulo, litoral de sp`,
  real: 'Estrada Real, Estrada Real',
  pantanal: 'Pantanal, Pantanal',
  chapadas: 'Chapadas, Chapadas, cerrado',
  emotions: 'Rota das Emoções, Rota das Emoções',
  amazon: 'Amazônia, Amazon, amazônica, selva, jungle, rainforest',
  panamerican: 'Pan-Americana, Pan-American Highway, panamericana, pan american, panamerican',
  interoceanic: 'Interoceânica, Interoceanic Highway, estrada do pacífico, transoceânica',
  transamazon: 'Transamazônica, Trans-Amazonian Highway, br 230',
  br319: 'BR-319, BR-319',
  br101: 'BR-101, BR-101',
  sun: 'Rota do Sol, Rota do Sol',
  romantic: 'Rota Romântica, Rota Romântica',
  sevenLakes:
    'Rota dos Sete Lagos, Seven Lakes, siete lagos, sete lagos, 7 lagos, ruta de los siete lagos',
  aparados: 'Cânions do Sul, Southern canyons, rota dos cânions, caminho dos cânions',
  european: 'Vale Europeu, Vale Europeu',
  spas: 'Circuito das Águas, Circuito das Águas',
  capixaba: 'Montanhas Capixabas, Montanhas Capixabas, serra capixaba, rota do lagarto',
  rioLakes: 'Região dos Lagos, Região dos Lagos, costa do sol',
  cordoba: 'Serras de Córdoba, Sierras de Córdoba, sierras cordobesas, altas cumbres',
  chiquitos: 'Chiquitania, Chiquitania',
  llanos: 'Los Llanos, Los Llanos, llanos',
  caribbean: 'Caribe, Caribbean, caribenho, caribenha, caribeño, caribeña',
};

/** Provinces abroad that are asked for as a whole, rather than by a town of the same name. */
export const PROVINCES = ['Chubut', 'Jujuy', 'Magallanes', 'Misiones', 'Rocha'];

/** Parts of Brazil by their states' codes, and of the continent by its countries'. Named as areas. */
export const BLOCS: Record<string, string> = {
  'rs sc pr': 'Sul do Brasil, Southern Brazil, sur de brasil, south of brazil, região sul',
  'sp rj mg es': 'Sudeste, Southeast Brazil',
  'ba se al pe pb rn ce pi ma': 'Nordeste, Northeast Brazil, nordestino, northeast of brazil',
  'ms mt go df': 'Centro-Oeste, Central Brazil, brasil central',
  'AR CL UY': 'Cone Sul, Southern Cone, cono sur, mercosul',
  'AR BO BR CL CO EC PE PY UY': 'América do Sul, South America, sudamérica, américa del sur',
};

/** Other words for a country or a Brazilian state, by its code. */
export const DEMONYMS: Record<string, string> = {
  AR: 'argentino, argentine, argentinian',
  BO: 'boliviano, boliviana, bolivian',
  BR: 'brasileiro, brasileira, brasileño, brasileña, brazilian',
  CL: 'chileno, chilena, chilean',
  CO: 'colombiano, colombiana, colombian',
  EC: 'equatoriano, equatoriana, ecuatoriano, ecuatoriana, ecuadorian',
  PE: 'peruano, peruana, peruvian',
  PY: 'paraguaio, paraguaia, paraguayo, paraguaya, paraguayan',
  UY: 'uruguaio, uruguaia, uruguayo, uruguaya, uruguayan',
  ba: 'baiano, baiana',
  ce: 'cearense',
  es: 'capixaba',
  mg: 'minas, mineiro, mineira, mg',
  ms: 'ms',
  mt: 'mt',
  pr: 'paranaense, pr',
  rj: 'fluminense, estado do rio, estado do rio de janeiro',
  rs: 'gaúcho, gaúcha, rs',
  sc: 'catarinense, sc',
  sp: 'paulista, estado de são paulo, interior de são paulo, interior de sp',
};

/** By the tags that satisfy them. A plural in -s needs no entry of its own. */
export const INTERESTS: Record<string, string> = {
  beach: 'praia, litoral, mar, costa, playa, beach, beaches, coast, coastal, seaside, ocean',
  surf: 'surf, surfe, surfar, surfing, surfear, onda',
  'mountains volcanoes': 'montanha, serra, montaña, sierra, mountain, peak, highland',
  hiking:
    'trilha, caminhada, trekking, senderismo, sendero, caminata, hike, hiking, trail, escalada',
  glaciers: 'geleira, glaciar, glaciares, glacier, gelo, hielo, ice',
  snow: 'neve, nieve, snow, esqui, esquiar, ski, skiing',
  lakes: 'lago, lagoa, laguna, lake, lagoon',
  desert: 'deserto, desierto, desert, duna, dune',
  salt: 'salar, salares, salina, salt flat, deserto de sal',
  volcanoes: 'vulcão, vulcões, volcán, volcanes, volcano, volcanoes',
  springs: `terma, termal, termais, termales, águas quentes, hot spring, thermal, gêiser, gêiseres,
    geyser`,
  waterfalls: 'cachoeira, cascata, catarata, cascada, waterfall',
  canyons: 'cânion, cañón, cañones, canyon',
  wildlife: `fauna, animais, animales, animal, wildlife, vida selvagem, ave, pássaro, bird,
    birdwatching, onça, jaguar, flamingo, safari`,
  whales: 'baleia, ballena, whale',
  penguins: 'pinguim, pinguins, pingüino, penguin',
  stars: 'estrela, estrella, stargazing, astronomia, astronomy, observatório, céu estrelado',
  wine: 'vinho, vinícola, vinhedo, enoturismo, vino, bodega, viñedo, wine, winery, wineries, vineyard',
  food: `gastronomia, gastronômico, gastronômica, comida, culinária, queijo, cerveja, carne, churrasco,
    asado, parrilla, café, coffee, food, cuisine`,
  history: `história, histórico, histórica, cidade histórica, ciudades históricas, colonial, coloniais,
    coloniales, ruína, arqueologia, arqueológico, cultura, museu, museo, history, historic,
    historical, ruin, archaeology, culture, museum`,
  cities: 'capitais, capitales, capital cities, big cities, cidade grande, vida noturna, nightlife',
  'parks hiking waterfalls wildlife lakes': 'natureza, naturaleza, nature, ecoturismo, outdoors',
  shopping: 'compras, free shop, muamba, shopping',
  parks: 'parques nacionais, parques nacionales, national park',
  roads: 'curva, estrada cênica, estrada sinuosa, ruta escénica, scenic road, twisty, winding road',
};

/** Often asked for, and beyond every road of the continent. */
export const FARAWAY = `Europa, Europe, África, Ásia, Alasca, Alaska, EUA, Coreia, Korea, Galápagos,
  Ilha de Páscoa, Isla de Pascua, Easter Island, Fernando de Noronha, Noronha, Antártida, Antarctica,
  Disney, Miami, Nova York, New York, Cancún, Paris, Lisboa, London`;
