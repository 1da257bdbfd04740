import { matchRequestSchema } from '../../contract/index.ts';
import { gazetteerOf } from '../../places/index.ts';
import { atOnce } from '../../steps/index.ts';
import { matchNames, matchRequestOf, readWrittenTrip, tripOfVisits, visitsOf } from '../index.ts';

export const TODAY = '2027-01-09';

export const MESSAGE = `Roteiro 🏍️
Dia 1 - Curitiba x Foz do Iguaçu (640 km)
Dia 2 - Foz do Iguaçu x Corrientes
Dia 3 - Corrientes → Salta

Dia 5: Salta a San Pedro de Atacama
`;

export const SPREADSHEET = `\ufeffRoteiro Atacama 2027;;;;;;
;;;;;;
Dia;Data;Origem;Destino;Km;Hotel;Obs
1;06/03/2027;Curitiba;Foz do Iguaçu;640;Hotel do Centro;sair 6h
2;07/03/2027;Foz do Iguaçu;Corrientes-ARG;630;;aduana
3;08/03/2027;Corrientes-ARG;Salta;830;;
4;09/03/2027;Salta;Salta;0;;descanso
5;10/03/2027;Salta;San Pedro de Atacama-CHL;590;;"abastecer em Susques; levar água"
;;;Total;2.690;;
`.replaceAll('\n', '\r\n');

const PLACES = `Curitiba|BR|Paraná|city|1800000|-25.43|-49.27
Foz do Iguaçu|BR|Paraná|city|260000|-25.54|-54.58
Ji-Paraná|BR|Rondônia|city|130000|-10.88|-61.95
Volta Redonda|BR|Rio de Janeiro|city|270000|-22.52|-44.1
Descanso|BR|Santa Catarina|town|8000|-26.83|-53.5
Rio Grande|BR|Rio Grande do Sul|city|200000|-32.03|-52.1
Praia Grande|BR|São Paulo|city|330000|-24.01|-46.41
Pelotas|BR|Rio Grande do Sul|city|340000|-31.77|-52.34
Corrientes|AR|Corrientes|city|350000|-27.47|-58.83
Salta|AR|Salta|city|540000|-24.79|-65.41
Cachi|AR|Salta|village|2600|-25.12|-66.16
Cafayate|AR|Salta|town|14000|-26.07|-65.98
San Pedro|AR|Buenos Aires|town|47000|-33.68|-59.66
25 de Mayo|AR|La Pampa|town|8000|-37.77|-67.72
Mar del Plata|AR|Buenos Aires|city|600000|-38|-57.55
Río Grande|AR|Tierra del Fuego|town|67000|-53.79|-67.7
Valle de la Luna|CL|Antofagasta|sight|0|-22.92|-68.29
El Tatio|CL|Antofagasta|sight|0|-22.33|-68.01
Ushuaia|AR|Tierra del Fuego|town|57000|-54.81|-68.31
San Pedro de Atacama|CL|Antofagasta|town|5000|-22.91|-68.2`
  .split('\n')
  .map(row => {
    const [name, countryCode, region, kind, ...figures] = row.split('|');
    const [population, lat, lon] = figures.map(Number);
    return { name, countryCode, region, kind, population, lat, lon };
  });
const gazetteers = [gazetteerOf(PLACES)];

export function visitsIn(source) {
  const written = atOnce(readWrittenTrip(source, TODAY));
  if ('refusal' in written) {
    return written;
  }
  const request = matchRequestSchema.parse(matchRequestOf(written));
  const matches = atOnce(matchNames(gazetteers, request));
  return { title: written.title, visits: atOnce(visitsOf(written, matches)) };
}

/** The trip that a text or a file gives among a few known places, or its refusal. */
export function tripIn(source) {
  const { title, visits, refusal } = visitsIn(source);
  return refusal ? { refusal } : { ...tripOfVisits(title, visits), keys: undefined };
}

/** Such as "Curitiba, Salta 2": each stop, with its nights unless they are automatic. */
export function outlineOf({ stops, refusal }) {
  return (
    refusal ??
    stops.map(({ name, lat, nights }) => `${name || lat} ${nights ?? ''}`.trim()).join(', ')
  );
}
