export const CHILE = `
CL Arica y Parinacota
  Arica | city -18.4755 -70.3006 1 1 | beach desert
  Parque Nacional Lauca | park -18.24 -69.18 2 0 | volcanoes wildlife lakes altiplano andes | Lago Chungará
CL Tarapacá
  Iquique | city -20.2133 -70.1503 1 2 | beach desert atacama
CL Antofagasta
  San Pedro de Atacama | town -22.9111 -68.2011 3 4 | desert salt stars volcanoes atacama andes | Deserto do Atacama
  Valle de la Luna | sight -22.925 -68.26 2 0 | desert atacama | pt:Vale da Lua
  Géiseres del Tatio | sight -22.335 -68.01 2 0 | springs volcanoes atacama altiplano | pt:Gêiseres del Tatio; en:El Tatio Geysers
  Laguna Miscanti | sight -23.73 -67.79 1 0 | lakes atacama altiplano | Lagunas Altiplánicas
  Antofagasta | city -23.6509 -70.3975 1 1 | desert atacama
  Mano del Desierto | sight -24.16 -70.155 2 0 | desert roads atacama | pt:Mão do Deserto; en:Hand of the Desert
CL Atacama
  Copiapó | city -27.3674 -70.3322 0 1
  Bahía Inglesa | village -27.105 -70.855 1 1 | beach atacama
CL Coquimbo
  La Serena | city -29.9059 -71.2501 1 1 | beach
  Valle de Elqui | sight -30.125 -70.495 2 2 | stars wine | pt:Vale do Elqui; en:Elqui Valley
CL Valparaíso
  Valparaíso | city -33.0360 -71.6296 3 2 | cities history food | Valpo
  Viña del Mar | city -33.0246 -71.5518 1 1 | beach
  Portillo | sight -32.835 -70.13 2 0 | snow mountains roads andes | Los Caracoles
CL Metropolitana de Santiago
  Santiago | city -33.4569 -70.6483 3 2 | cities food wine | Santiago de Chile; Santiago do Chile
  Cajón del Maipo | sight -33.6391 -70.3532 1 1 | mountains springs hiking andes
  Valle Nevado | sight -33.355 -70.25 1 0 | snow andes
CL O'Higgins
  Valle de Colchagua | sight -34.6388 -71.3658 2 2 | wine food | pt:Vale de Colchagua; en:Colchagua Valley
  Pichilemu | town -34.3833 -72.0000 1 2 | beach surf
CL Ñuble
  Chillán | city -36.6066 -72.1034 0 1
CL Araucanía
  Parque Nacional Conguillío | park -38.65 -71.64 1 1 | volcanoes hiking lakeland
  Pucón | town -39.2822 -71.9543 3 2 | volcanoes springs lakes hiking snow lakeland andes
CL Los Ríos
  Valdivia | city -39.8142 -73.2459 1 1 | food history lakeland
CL Los Lagos
  Puerto Varas | town -41.3195 -72.9854 2 2 | lakes volcanoes waterfalls lakeland patagonia
  Puerto Montt | city -41.4693 -72.9424 1 1 | food lakeland austral
  Chiloé | sight -42.4721 -73.7732 2 2 | history food penguins lakeland
  Chaitén | village -42.9160 -72.7063 1 1 | volcanoes hiking austral patagonia | Parque Pumalín
  Futaleufú | village -43.1849 -71.8672 1 1 | mountains austral patagonia
CL Aysén
  Puyuhuapi | village -44.325 -72.56 2 1 | parks glaciers springs roads austral patagonia | Parque Nacional Queulat
  Coyhaique | town -45.5752 -72.0662 1 1 | mountains austral patagonia
  Villa Cerro Castillo | village -46.12 -72.16 1 1 | hiking mountains austral patagonia
  Puerto Río Tranquilo | village -46.625 -72.675 3 2 | lakes glaciers roads austral patagonia | Capillas de Mármol; Capelas de Mármore; Marble Caves
  Cochrane | village -47.2557 -72.5695 1 1 | wildlife austral patagonia
  Caleta Tortel | village -47.80 -73.53 2 1 | history austral patagonia
  Villa O'Higgins | village -48.47 -72.56 2 1 | glaciers roads austral patagonia
CL Magallanes
  Torres del Paine | park -51.06 -73.00 3 2 | hiking mountains glaciers lakes wildlife patagonia andes
  Puerto Natales | town -51.7299 -72.5060 2 1 | mountains food patagonia
  Punta Arenas | city -53.1628 -70.9092 1 1 | wildlife penguins history patagonia
  Parque Pingüino Rey | park -53.46 -69.31 1 0 | wildlife penguins patagonia fuego
`;
