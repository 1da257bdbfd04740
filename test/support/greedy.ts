// The costliest requests that the API's limits allow.
import { MAX_DRAFT_DAYS, MAX_PAIRS_PER_REQUEST, PLACE_KINDS } from '@sulear/core/contract';
import { encodePolyline } from '@sulear/core/geo';

const SAO_PAULO = { lat: -23.55, lon: -46.63 };
const USHUAIA = { lat: -54.8, lon: -68.3 };
let nudge = 0;

/** Each start is moved a little more, so that no cache has seen the leg. */
export function newLegsBetween(from, to, count: number) {
  const pair = () => ({ from: { ...from, lat: from.lat + (nudge += 1e-9) }, to });
  return { vehicle: 'car', pairs: Array.from({ length: count }, pair) };
}

export const longLegs = () => newLegsBetween(SAO_PAULO, USHUAIA, MAX_PAIRS_PER_REQUEST);

export const shortLeg = () =>
  newLegsBetween({ lat: -32.89, lon: -68.85 }, { lat: -32.59, lon: -69.35 }, 1);

const TOWNS =
  `Lima,Salta,Natal,Arica,Sucre,Cusco,Puno,Tacna,Ica,Nazca,Piura,Oruro,Potosí,Tarija,Uyuni,
Tupiza,Calama,Iquique,Copiapó,Talca,Temuco,Osorno,Castro,Pucón,Valdivia,Chillán,Mendoza,Córdoba,Rosario,Jujuy,
Cafayate,Cachi,Tilcara,Neuquén,Esquel,Trelew,Viedma,Tandil,Ushuaia,Posadas,Formosa,Salto,Rivera,Melo,Rocha,Chuy,
Colonia,Pelotas,Bagé,Gramado,Canela,Torres,Lages,Blumenau,Curitiba,Londrina,Maringá,Santos,Bauru,Campinas,Paraty,
Vitória,Ilhéus,Aracaju,Maceió,Recife,Teresina,Belém,Palmas,Goiânia,Cuiabá,Bonito,Corumbá,Dourados,Uberaba,Franca,
Chapecó,Cascavel,Huaraz,Trujillo,Chiclayo,Arequipa,Ayacucho,Ovalle,Ancud`.replaceAll('\n', '');

/** 85 towns all over the continent. */
export const LONG_DRAFT = { prompt: TOWNS, vehicle: 'car', days: MAX_DRAFT_DAYS, country: 'BR' };

/** 48,000 km, to and fro across the most peopled part of the continent. */
export const ZIGZAG = {
  polyline: encodePolyline(
    Array.from({ length: 13 }, (_, at) => [at % 2 ? -40 : -77.5, -6 - at * 1.6]),
  ),
  withinKm: 50,
  kinds: PLACE_KINDS,
};
