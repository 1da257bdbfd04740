export const OTHER_COUNTRIES = `
UY Rocha
  Punta del Diablo | village -34.045 -53.545 2 2 | beach surf
  Cabo Polonio | park -34.36 -53.84 2 1 | beach desert wildlife
  La Pedrera | village -34.59 -54.13 1 1 | beach surf
  La Paloma | town -34.6627 -54.1645 1 1 | beach surf whales
UY Maldonado
  José Ignacio | village -34.84 -54.64 1 1 | beach food
  Punta del Este | town -34.9475 -54.9338 3 2 | beach food
  Piriápolis | town -34.8629 -55.2747 1 1 | beach
UY Montevideo
  Montevideo | city -34.9033 -56.1882 3 2 | cities food history | pt:Montevidéu
UY Colonia
  Colonia del Sacramento | town -34.4626 -57.8398 3 1 | history | pt:Colônia do Sacramento; Colonia
  Carmelo | town -34.0002 -58.2840 1 1 | wine
UY Salto
  Termas del Daymán | village -31.46 -57.905 1 2 | springs
PY Asunción
  Asunción | city -25.2865 -57.6470 2 2 | cities history | pt:Assunção
PY Cordillera
  San Bernardino | town -25.3107 -57.2963 1 1 | lakes
PY Alto Paraná
  Ciudad del Este | city -25.5036 -54.6507 1 1 | cities shopping
PY Itapúa
  Encarnación | city -27.3318 -55.8666 1 1 | beach missions
  Ruinas de Trinidad | sight -27.13 -55.70 2 0 | history missions
BO Potosí
  Uyuni | town -20.4597 -66.8250 2 1 | salt desert altiplano
  Salar de Uyuni | sight -20.32 -66.99 3 2 | salt desert stars altiplano andes | Uyuni Salt Flats
  Laguna Colorada | sight -22.18 -67.81 2 1 | lakes desert wildlife volcanoes altiplano andes rough | Reserva Eduardo Avaroa
  Tupiza | town -21.4434 -65.7188 1 1 | canyons
  Potosí | city -19.5836 -65.7531 2 1 | history altiplano andes
BO Tarija
  Tarija | city -21.5355 -64.7296 1 1 | wine
BO Chuquisaca
  Sucre | city -19.0333 -65.2627 2 2 | history cities
BO Santa Cruz
  Santa Cruz de la Sierra | city -17.7863 -63.1812 1 1 | cities
  San José de Chiquitos | town -17.84 -60.74 1 1 | history
  Samaipata | village -18.1775 -63.8756 1 1 | history hiking
BO Cochabamba
  Cochabamba | city -17.3819 -66.1599 1 1 | food
BO Oruro
  Oruro | city -17.9715 -67.0932 0 1
BO La Paz
  La Paz | city -16.5000 -68.1500 3 2 | cities mountains altiplano andes
  Coroico | town -16.1939 -67.7300 2 1 | roads | Estrada da Morte; Camino de la Muerte; Death Road
  Copacabana | town -16.1699 -69.0792 2 2 | lakes history titicaca altiplano
PE Puno
  Puno | city -15.8400 -70.0220 2 2 | lakes titicaca altiplano andes | Uros
PE Cusco
  Cusco | city -13.5319 -71.9670 3 3 | history cities food inca andes | Cuzco
  Pisac | town -13.4225 -71.8467 2 1 | history sacred inca
  Salineras de Maras | sight -13.30 -72.155 1 0 | salt history sacred inca | pt:Salinas de Maras
  Ollantaytambo | town -13.2572 -72.2631 2 1 | history sacred inca andes
  Machu Picchu (Hidroeléctrica) | sight -13.175 -72.555 3 2 | history hiking mountains inca andes | Machu Picchu; Aguas Calientes
  Vinicunca | sight -13.87 -71.29 2 0 | mountains hiking andes rough | pt:Montanha Colorida; en:Rainbow Mountain; Montaña de Siete Colores
PE Madre de Dios
  Puerto Maldonado | city -12.5895 -69.1995 1 2 | wildlife amazon | Interoceânica; Estrada do Pacífico
PE Apurímac
  Abancay | town -13.6343 -72.8838 0 1
PE Arequipa
  Arequipa | city -16.3990 -71.5375 3 2 | history food volcanoes cities andes
  Cañón del Colca | sight -15.61 -71.905 2 1 | canyons wildlife hiking springs andes | pt:Cânion do Colca; en:Colca Canyon; Valle del Colca
  Camaná | town -16.6238 -72.7105 0 1
PE Ayacucho
  Puquio | town -14.7000 -74.1333 0 1
PE Ica
  Nazca | town -14.8310 -74.9390 2 1 | history desert | Líneas de Nazca; Linhas de Nazca; Nazca Lines
  Huacachina | village -14.09 -75.765 2 1 | desert
  Paracas | town -13.8667 -76.2667 2 1 | wildlife beach desert penguins
PE Lima
  Lima | city -12.0432 -77.0282 3 2 | cities food history surf
PE Áncash
  Huaraz | city -9.5261 -77.5287 2 3 | parks hiking mountains glaciers lakes andes | Cordillera Blanca
PE La Libertad
  Trujillo | city -8.1160 -79.0300 1 1 | history surf beach
PE Amazonas
  Chachapoyas | town -6.2317 -77.8690 1 2 | history waterfalls
PE Piura
  Máncora | town -4.1078 -81.0475 2 2 | beach surf
EC Azuay
  Cuenca | city -2.8953 -78.9963 2 2 | history cities andes
EC Tungurahua
  Baños de Agua Santa | town -1.3970 -78.4229 2 2 | springs waterfalls volcanoes andes | Baños
EC Cotopaxi
  Quilotoa | sight -0.865 -78.915 2 1 | volcanoes lakes hiking andes
EC Santa Elena
  Montañita | village -1.825 -80.755 1 2 | beach surf
EC Pichincha
  Quito | city -0.2298 -78.5250 3 2 | history cities volcanoes andes
CO Nariño
  Pasto | city 1.2146 -77.2785 0 1
CO Cauca
  Popayán | city 2.4382 -76.6132 1 1 | history
CO Quindío
  Salento | town 4.6376 -75.5700 2 2 | hiking food mountains | Eje Cafetero
CO Bogotá
  Bogotá | city 4.6097 -74.0817 2 2 | cities history
CO Antioquia
  Medellín | city 6.2450 -75.5715 2 2 | cities
CO Bolívar
  Cartagena | city 10.3982 -75.4933 3 3 | history beach | Cartagena de Indias
CO Magdalena
  Santa Marta | city 11.2386 -74.1943 2 2 | beach hiking
VE Bolívar
  Gran Sabana | sight 4.6023 -61.1103 2 3 | waterfalls hiking mountains | Monte Roraima
  Ciudad Bolívar | city 8.1237 -63.5469 1 1 | history
VE Mérida
  Mérida | city 8.5790 -71.1692 2 2 | mountains hiking andes
GY Demerara-Mahaica
  Georgetown | city 6.8045 -58.1553 1 2 | cities history
SR Paramaribo
  Paramaribo | city 5.8664 -55.1668 1 2 | cities history
GF Guyane
  Cayenne | town 4.9381 -52.3346 1 2 | cities | pt:Caiena
`;
