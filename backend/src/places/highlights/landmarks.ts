/** Passes and landmarks that are asked for by name, but that no draft offers unasked. */
export const LANDMARKS = `
AR Jujuy
  Paso de Jama | pass -23.23 -67.05 0 0
AR Salta
  Paso de Sico | pass -23.855 -67.24 0 0
  Abra del Acay | pass -24.435 -66.24 0 0
AR Catamarca
  Paso de San Francisco | pass -26.875 -68.29 0 0
AR San Juan
  Paso de Agua Negra | pass -30.20 -69.81 0 0
  Parque Provincial Ischigualasto | park -30.165 -67.84 0 0
AR Mendoza
  Paso Los Libertadores | pass -32.815 -70.06 0 0 | roads | Paso Cristo Redentor
  Paso Pehuenche | pass -35.98 -70.385 0 0
  Las Leñas | village -35.15 -70.08 0 0
AR Neuquén
  Paso Pino Hachado | pass -38.66 -70.885 0 0
  Paso Mamuil Malal | pass -39.585 -71.45 0 0
  Paso Cardenal Samoré | pass -40.71 -71.93 0 0
AR Chubut
  Parque Nacional Los Alerces | park -42.88 -71.62 0 0
AR Santa Cruz
  Paso Integración Austral | pass -52.13 -69.52 0 0 | ruta3 | Monte Aymond
AR Tierra del Fuego
  Paso Garibaldi | pass -54.69 -67.83 0 0
BO Oruro
  Paso Tambo Quemado | pass -18.285 -69.06 0 0
BO La Paz
  Lago Titicaca | sight -16.21 -68.845 0 0
PE Cusco
  Abra Málaga | pass -13.135 -72.31 0 0
  Valle Sagrado | sight -13.3047 -72.1158 0 0
BR Santa Catarina
  Serra do Corvo Branco | pass -28.06 -49.36 0 0
BR São Paulo
  Rastro da Serpente | pass -24.5094 -48.8425 0 0
BR Rio de Janeiro
  Cristo Redentor | sight -22.95 -43.21 0 0
`;
