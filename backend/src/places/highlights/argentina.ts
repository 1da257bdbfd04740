export const ARGENTINA = `
AR Ciudad de Buenos Aires
  Buenos Aires | city -34.6131 -58.3772 3 3 | cities food history | bsas; caba
AR Buenos Aires
  Mar del Plata | city -38.0004 -57.5562 1 2 | beach
  Bahía Blanca | city -38.7176 -62.2655 0 1
  Azul | town -36.7780 -59.8585 0 1
AR Entre Ríos
  Colón | town -32.2231 -58.1443 1 1 | springs
AR Santa Fe
  Rosario | city -32.9468 -60.6393 1 1 | cities
  Santa Fe | city -31.6488 -60.7087 0 1
AR Corrientes
  Corrientes | city -27.4678 -58.8344 0 1
  Esteros del Iberá | park -28.5356 -57.1743 2 2 | wildlife rough | en:Iberá Wetlands
AR Chaco
  Presidencia Roque Sáenz Peña | town -26.7909 -60.4413 0 1
AR Misiones
  Puerto Iguazú | town -25.5991 -54.5735 2 2 | parks waterfalls
  San Ignacio Miní | sight -27.2586 -55.5390 2 1 | history missions
AR Santiago del Estero
  Monte Quemado | town -25.8036 -62.8301 0 1
  Termas de Río Hondo | town -27.4936 -64.8597 1 1 | springs
AR Córdoba
  Córdoba | city -31.4065 -64.1885 2 2 | cities history
  Villa General Belgrano | town -31.9783 -64.5563 1 1 | food mountains
  Río Cuarto | city -33.1304 -64.3527 0 1
AR San Luis
  San Luis | city -33.2914 -66.3247 0 1
AR La Pampa
  Santa Rosa | city -36.6162 -64.2899 0 1
AR Jujuy
  Purmamarca | village -23.745 -65.50 3 2 | mountains desert noa andes | Cerro de los Siete Colores
  Humahuaca | town -23.2061 -65.3474 2 1 | mountains history noa andes | Quebrada de Humahuaca
  Salinas Grandes | sight -23.60 -65.88 2 0 | salt desert noa altiplano
AR Salta
  Salta | city -24.8065 -65.4200 2 2 | cities history food noa
  Cachi | village -25.1208 -66.1627 2 1 | mountains history roads noa ruta40 andes
  Cafayate | town -26.0729 -65.9777 2 2 | wine canyons noa ruta40
AR Tucumán
  Tafí del Valle | village -26.8519 -65.7107 1 1 | mountains noa
AR Catamarca
  Belén | town -27.6495 -67.0263 0 1 | ruta40
  Fiambalá | village -27.6722 -67.6187 1 1 | springs desert volcanoes noa andes
AR La Rioja
  La Rioja | city -29.4133 -66.8564 0 1
  Chilecito | town -29.1616 -67.4993 1 1 | mountains roads ruta40
  Parque Nacional Talampaya | park -29.785 -67.99 2 0 | canyons desert cuyo
AR San Juan
  San Juan | city -31.5373 -68.5257 1 1 | wine cuyo ruta40
AR Mendoza
  Mendoza | city -32.8895 -68.8458 3 3 | wine food cities cuyo ruta40
  Aconcagua | park -32.82 -69.94 2 0 | mountains hiking snow roads cuyo andes | Parque Provincial Aconcagua
  San Rafael | city -34.6153 -68.3324 1 2 | wine canyons cuyo
  Malargüe | town -35.4779 -69.5852 1 1 | snow volcanoes cuyo ruta40
AR Neuquén
  Neuquén | city -38.9508 -68.0592 0 1
  Chos Malal | town -37.3781 -70.2708 0 1 | ruta40
  San Martín de los Andes | town -40.1579 -71.3534 2 2 | lakes snow roads lakeland patagonia ruta40 andes | Ruta de los Siete Lagos; Rota dos Sete Lagos
  Villa La Angostura | town -40.7617 -71.6463 2 1 | lakes mountains lakeland patagonia ruta40
AR Río Negro
  San Carlos de Bariloche | city -41.1456 -71.3082 3 3 | parks lakes snow mountains hiking food lakeland patagonia ruta40 andes | Bariloche
  El Bolsón | town -41.9605 -71.5334 1 1 | hiking mountains lakeland patagonia ruta40
  Viedma | town -40.8152 -63.0004 0 1 | ruta3
  Las Grutas | village -40.80 -65.08 1 1 | beach patagonia ruta3
AR Chubut
  Puerto Madryn | town -42.7685 -65.0383 2 1 | wildlife whales patagonia ruta3
  Península Valdés | park -42.57 -64.28 2 2 | wildlife whales penguins patagonia ruta3
  Punta Tombo | sight -44.04 -65.23 1 0 | wildlife penguins patagonia ruta3
  Comodoro Rivadavia | city -45.8626 -67.4940 0 1 | ruta3
  Esquel | town -42.9115 -71.3195 1 1 | lakes snow lakeland patagonia ruta40
AR Santa Cruz
  Perito Moreno | village -46.5905 -70.9257 0 1 | ruta40
  Cueva de las Manos | sight -47.155 -70.66 1 0 | history canyons patagonia ruta40
  Gobernador Gregores | village -48.7506 -70.2474 0 1 | ruta40
  Puerto San Julián | town -49.3070 -67.7298 0 1 | ruta3
  Río Gallegos | city -51.6253 -69.2523 0 1 | ruta3
  El Chaltén | village -49.3299 -72.8860 3 2 | parks hiking mountains glaciers patagonia ruta40 andes | Fitz Roy
  El Calafate | town -50.3407 -72.2768 3 2 | glaciers lakes patagonia ruta40
  Glaciar Perito Moreno | sight -50.47 -73.03 3 0 | parks glaciers patagonia | en:Perito Moreno Glacier
AR Tierra del Fuego
  Río Grande | town -53.7877 -67.7097 0 1 | ruta3
  Ushuaia | city -54.8108 -68.3159 3 3 | mountains snow wildlife penguins patagonia fuego ruta3 | Fim do Mundo; Fin del Mundo; End of the World
  Parque Nacional Tierra del Fuego | park -54.855 -68.575 2 0 | hiking lakes patagonia fuego ruta3 | Bahía Lapataia
`;
