import { expect, test } from 'vitest';
import { foldName } from '../places/index.ts';
import { daysIn } from './index.ts';

test.each([
  ['Um dia quero conhecer Ushuaia', null],
  ['sonho de um dia ir ao Atacama', null],
  ['One day I want to see Cusco', null],
  ['Patagonia, 500 km a day', null],
  ['com 2 dias em Bariloche', null],
  ['Chile, ficando uns três dias no Atacama', null],
  ['Peru with at least 4 days in Cusco', null],
  ['Uruguai, saindo daqui a 2 semanas', null],
  ['Ruta 40, descansando a cada 3 dias', null],
  ['Um dia quero passar 20 dias na Patagônia', 20],
  ['25 dias de moto, com 2 dias em Bariloche', 25],
  ['viajar com a família 10 dias no Chile', 10],
  ['estou com 15 dias de férias', 15],
  ['Patagônia, 2 dias em Bariloche', null],
  ['Ushuaia e três dias em El Chaltén', null],
  ['quero passar 3 dias em Gramado', 3],
  ['De moto, 15 dias no Chile', 15],
  ['5 dias em Bariloche', 5],
  ['um dia em Gramado', 1],
  ['a week in Uruguay', 7],
])('"%s" is a trip of %s days', (prompt, days) => {
  expect(daysIn(foldName(prompt))).toBe(days);
});
