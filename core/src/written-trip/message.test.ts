import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { stopBodySchema } from '../records/index.ts';
import { tripOfVisits } from './index.ts';
import { MESSAGE, outlineOf, tripIn, visitsIn } from './testing/plans.ts';

const ATACAMA = 'Curitiba, Foz do Iguaçu 1, Corrientes 1, Salta 2, San Pedro de Atacama';
const LEGS = [
  [1, 'Curitiba', 'Foz do Iguaçu'],
  [2, 'Foz', 'Corrientes'],
  [3, 'Corrientes', 'Salta'],
  [5, 'Salta', 'San Pedro de Atacama'],
];
const WEEKDAYS = ['', 'Sábado', 'Domingo', 'Segunda-feira', '', 'qua.'];
const written = line => LEGS.map(leg => line(...leg)).join('\n');
const stopsIn = text => outlineOf(tripIn(text));
const notesIn = text => tripIn(text).stops.map(({ note }) => note ?? '');

test('reads a message, however it is saved', () => {
  for (const text of [
    MESSAGE,
    MESSAGE.toUpperCase(),
    MESSAGE.toLowerCase(),
    MESSAGE.normalize('NFD'),
    MESSAGE.replaceAll('\n', '\r'),
    MESSAGE.replaceAll('\n', ' \r\n\r\n\t').replaceAll(' ', '\u00a0'),
    Buffer.from(`\ufeff${MESSAGE}`, 'utf16le'),
  ]) {
    expect(stopsIn(text)).toBe(ATACAMA);
    expect(notesIn(text).join('')).toBe('');
  }
  expect(tripIn(MESSAGE)).toMatchObject({ name: 'Roteiro', startDate: null, hasOwnDays: true });
});

test('a day that sets out from the end of a list does not drive the list again', () => {
  const text = 'Dia 1 - Curitiba, Foz do Iguaçu, Corrientes\nDia 2 - Corrientes > Salta';
  expect(tripIn(text).stops.map(({ name }) => name)).toEqual([
    'Curitiba',
    'Foz do Iguaçu',
    'Corrientes',
    'Salta',
  ]);
});

test.each(
  [
    (day, from, to) => `*Dia ${day}* ${from} ➡️ ${to}`,
    (day, from, to) => `${day}º dia: ${from} - ${to} - 640km`,
    (day, from, to) => `${day}° DIA – ${from} / ${to} = 1.200 km`,
    (day, from, to) => `${day} - ${from} x ${to} 640`,
    (day, from, to) =>
      `${['', 'Primeiro', 'Segundo', 'Terceiro', '', 'Quinto'][day]} dia: ${from} a ${to}`,
    (day, from, to) => `D${day} ${from}-${to}`,
    (day, from, to) => `Dia 0${day}) de ${from} até ${to} (~8h)`,
    (day, from, to) => `• Day ${day}: ${from} to ${to}`,
    (day, from, to) => `Dia ${day} ${from} 🇧🇷 🏍️ ${to} 🇦🇷`,
    (day, from, to) => `[09/01 10:32] Ana: Dia ${day} - ${from} > ${to}`,
    (day, from, to) => `09/01/2027 10:32 - +55 41 9999-0000: dia ${day} ${from} -> ${to}`,
    (day, from, to) => `📅 Dia ${day}\n${from} x ${to}\n640 km`,
    (day, from, to) => `Dia ${day}\nSaída: ${from}\nChegada: ${to}`,
    (day, from, to) => `Dia ${day} - Saímos de ${from} e chegamos em ${to}.`,
    (day, from, to) => `Dia ${day} | ${from} x ${to} | 640 km`,
  ].map(written),
)('reads the days of %j', text => {
  expect(stopsIn(text)).toBe(ATACAMA);
  expect(tripIn(text).startDate).toBeNull();
});

test.each(
  [
    (day, from, to) => `${day + 5}/03 - ${from} x ${to}`,
    (day, from, to) => `Dia ${day + 5}/3/27 (${WEEKDAYS[day]}): ${from} x ${to}`,
    (day, from, to) => `${WEEKDAYS[day]}, ${day + 5} de março - ${from} a ${to}`,
    (day, from, to) => `${String(day + 5).padStart(2, '0')}.03 ${from}/${to}`,
    (day, from, to) => `Mar ${day + 5}, 2027: ${from} to ${to}`,
    (day, from, to) => `3/${day + 5}/2027 ${from} x ${to}`,
    (day, from, to) => `${from} x ${to} (${day + 5}/mar)`,
    (day, from, to) => `${day === 1 ? 'Saída 06/03\n' : ''}Dia ${day} ${from} x ${to}`,
  ].map(written),
)('reads the dates of %j', text => {
  expect([stopsIn(text), tripIn(text).startDate]).toEqual([ATACAMA, '2027-03-06']);
});

test.each(
  [
    [written((day, from, to) => `${WEEKDAYS[day]}: ${from} x ${to}`), ATACAMA],
    [MESSAGE.replaceAll('\n', ' '), ATACAMA],
    [`Bom dia, pessoal!\nRumo ao Atacama\n${MESSAGE}Total: 2.690 km\nAbraço`, ATACAMA],
    [MESSAGE.replace('\n\n', '\nDia 4 - Descanso\n'), ATACAMA],
    [MESSAGE.replace('\n\n', '\nDia 4 - dia livre em Salta\n'), ATACAMA],
    [MESSAGE.replace('\n\n', '\nDia 4 - Trem das nuvens\n'), ATACAMA],
    [`${MESSAGE}Dias 6 a 8 - San Pedro`, `${ATACAMA} 3`],
    [
      '1. Curitiba - PR\n2. Salta (AR) - duas noites\n3) Cachi 1 noite',
      'Curitiba, Salta 2, Cachi 1',
    ],
    ['1️⃣ Curitiba/PR\n2️⃣ 3 dias em Salta\n3️⃣ Cafayate, Salta', 'Curitiba, Salta 3, Cafayate'],
    ['BRASIL\n- Curitiba\nARGENTINA\n- Salta\n2 noites\n- Cachi', 'Curitiba, Salta 2, Cachi'],
    ['Roteiro: Curitiba, Cafayate, Salta e Cachi', 'Curitiba, Cafayate, Salta, Cachi'],
    ['Curitiba - PR x Foz do Iguaçu - PR x Salta-ARG', 'Curitiba, Foz do Iguaçu, Salta'],
    [
      'Vamos sair de Curitiba, dormir em Foz e depois seguir para Salta',
      'Curitiba, Foz do Iguaçu 1, Salta',
    ],
    ['Salta x Cafayate via Cachi', 'Salta, Cachi 0, Cafayate'],
    ['Salta x Cafayate (pela Ruta 68)', 'Salta, Cafayate'],
    [
      'Dia 1: Salta x Cachi x Cafayate\nDia 2: Cafayate x Salta',
      'Salta, Cachi 0, Cafayate 1, Salta',
    ],
    [
      '1 Volta Redonda\n2 Ji-Paraná\n25 de Mayo\n3 Mar del Plata',
      'Volta Redonda, Ji-Paraná, 25 de Mayo, Mar del Plata',
    ],
    ['30/12 Salta x Cachi\n02/01 Cachi x Cafayate', 'Salta, Cachi 3, Cafayate'],
    ['06 a 08/03 Salta\n08/03 a 11/03 Cachi', 'Salta 2, Cachi 3'],
    ['Salta\nRua das Flores, 123, Cafayate, Salta, Argentina', 'Salta, Cafayate'],
    ['Salta\nCamping do Rio -25.2, -66.1 (2 noites)\n-26.1, -66', 'Salta, Camping do Rio 2, -26.1'],
    ['Dormimos aqui https://maps.google.com/?q=-32.59,-69.34, muito bom', '-32.59 1'],
    [
      'Dia 1 https://www.google.com/maps/dir/Curitiba,+PR/Corrientes/\nDia 3 https://www.google.com/maps/dir/Corrientes/Cachi,+Salta/Salta',
      'Curitiba, Corrientes 2, Cachi 0, Salta',
    ],
    [MESSAGE.replaceAll(/(Dia.*)/g, '$1; hotel no centro'), ATACAMA],
    [`${MESSAGE}Obs: ver hotel; saída cedo`, ATACAMA],
    ['Saída: Salta; Destino: Cachi\nSaída: Cachi; Destino: Cafayate', 'Salta, Cachi, Cafayate'],
    ['Corrientes\nSalta se der tempo', 'Corrientes, Salta'],
    ['Bom dia!\n123', 'noPlaces'],
    ['Salta x Cachi\n'.repeat(800), 'tooManyStops'],
  ].map(([text, stops]) => ({ text, stops })),
)('reads $text', ({ text, stops }) => {
  expect(stopsIn(text)).toBe(stops);
});

test('remarks become notes, whatever places they name', () => {
  const text = `Dia 1 - Curitiba x Foz - sair 6h
Hotel: Central, R$ 200
almoço em Descanso
Dia 2 - Foz x Corrientes (reservar até 10/02), abastecer em Pelotas
https://example.com/hotel_a?x=1
Dia 3 - Salta: cidade linda`;
  expect(stopsIn(text)).toBe('Curitiba, Foz do Iguaçu 1, Corrientes 1, Salta');
  expect(notesIn(text)).toEqual([
    '',
    'sair 6h\nHotel: Central, R$ 200\nalmoço em Descanso',
    'reservar até 10/02\nabastecer em Pelotas\nhttps://example.com/hotel_a?x=1',
    'cidade linda',
  ]);
  expect(tripIn(text).startDate).toBeNull();
});

test('a date that does not follow from the start is pinned', () => {
  const { stops } = tripIn('Curitiba\nSalta\nUshuaia 15/03');
  expect(stops.map(stop => stop.plannedDate)).toEqual([undefined, undefined, '2027-03-15']);
  expect(tripIn('06/03 Salta (2 noites)\n12/03 Ushuaia').stops[1].plannedDate).toBe('2027-03-12');
});

test.each([
  ['rio grande\nUshuaia', 'Río Grande, Ushuaia'],
  ['Ushuaia\nrio grande', 'Ushuaia, Río Grande'],
  ['Pelotas\nrio grande\nMar del Plata', 'Pelotas, Rio Grande, Mar del Plata'],
  ['Mar del Plata\nrio grande\n-54.8, -68.3', 'Mar del Plata, Río Grande, -54.8'],
  ['Corrientes\nsan pedro\nMar del Plata', 'Corrientes, San Pedro, Mar del Plata'],
])('neighbours settle the namesake in %j', (text, stops) => {
  expect(stopsIn(text)).toBe(stops);
});

test('a line that matches nothing is named and kept as a note, until it is given a place', () => {
  const { visits } = visitsIn('Dia 1 Salta x Xyzzy\nDia 3 Xyzzy x Cafayatr');
  expect(visits.map(({ name, fit }) => `${name} ${fit}`)).toEqual([
    'Salta close',
    'Xyzzy none',
    'Cafayatr doubtful',
  ]);
  expect(tripOfVisits('', visits).stops[0]).toMatchObject({ note: 'Xyzzy', nights: null });
  visits[1].place = { name: 'Sítio', lat: -25, lon: -66 };
  expect(outlineOf(tripOfVisits('', visits))).toBe('Salta, Sítio 2, Cafayate');
});

test('a short link says why it matched nothing', () => {
  expect(visitsIn('Salta\nhttps://maps.app.goo.gl/abc').visits[1]).toMatchObject({
    fit: 'none',
    problem: 'shortLink',
  });
});

test.each([
  [
    'Dia 1 Pelotas x Curitiba\nDia 2 praia\nDia 3 Curitiba x Foz',
    'Pelotas, Curitiba 2, Foz do Iguaçu',
  ],
  ['Day 1: Salta to Cachi\nDay 2: ferry to Cafayate', 'Salta, Cachi 1, Cafayate'],
  ['Lunes: Salta a Cachi\nMiércoles: Cachi a Cafayate', 'Salta, Cachi 2, Cafayate'],
  [
    'Dia 1 Salta x San Pedro de Atacama\nDia 2 Valle de la Luna\nDia 3 Tatio\nDia 5 San Pedro x Salta',
    'Salta, @ 1, Valle de la Luna 0, @ 1, El Tatio 0, @ 2, Salta'.replaceAll(
      '@',
      'San Pedro de Atacama',
    ),
  ],
  ['Mar 3-5 Salta\nMar 5-6 Cachi\nMar 6-9 Cafayate', 'Salta 2, Cachi 1, Cafayate 3'],
  ['Noite 1: Salta\nNoites 2 e 3: Cachi\nNoite 4: Cafayate', 'Salta 1, Cachi 2, Cafayate'],
  ['Foz\nfronteira\nConhecendo Corrientes\nvolta pra casa', 'Foz do Iguaçu, Corrientes'],
  ['06/03\nFoz x Corrientes\n\n(08/03)\nCorrientes x Salta', 'Foz do Iguaçu, Corrientes 2, Salta'],
  ['Salta (3 dias), Cachi (2), Cafayate (160)', 'Salta 3, Cachi 2, Cafayate'],
  ['Semana 1\n- [x] Salta\nSemana 2\n- [ ] Cachi', 'Salta, Cachi'],
  [
    'Dia 1 Corrientes x Salta\nDia 2 Salta x Cachi\nDia 3 Salta x Cafayate',
    'Corrientes, Salta 1, Cachi 0, Salta 1, Cafayate',
  ],
])('%j is %s, with nothing to check', (text, stops) => {
  expect(stopsIn(text)).toBe(stops);
  expect(visitsIn(text).visits.filter(({ fit }) => fit !== 'close')).toEqual([]);
});

test('a short link is told of, whatever words stand before it', () => {
  const after = words => visitsIn(`${words} https://maps.app.goo.gl/AbC123`).visits;
  expect(after('Olha a rota')).toMatchObject([{ place: null, problem: 'shortLink' }]);
  expect(after('Salta')).toMatchObject([{ fit: 'doubtful', problem: 'shortLink' }]);
});

test('a leap among short legs is to be checked', () => {
  const { visits } = visitsIn('Salta\nCachi\nCafayate\nMar del Plata');
  expect(visits.map(({ fit }) => fit)).toEqual(['close', 'close', 'close', 'doubtful']);
});

test('any text gives stops that can be saved, or a refusal', async () => {
  const piece = fc.constantFrom(
    ...'\n\n\t;,"()-:/ *\0\ud83d',
    ...[
      'Salta',
      'Cachi',
      ' x ',
      'Dia 1',
      'Dia 400',
      '31/02',
      '06/03',
      '999 noites',
      'via ',
      'Origem',
      'Data',
    ],
    ...['Noites', '-25.5', 'geo:', 'https://maps.google.com/?q=', 'sáb', '📝', 'PR', '46452'],
  );
  const schema = stopBodySchema.omit({ tripId: true, order: true });
  await fc.assert(
    fc.property(fc.array(piece, { maxLength: 30, size: 'max' }), pieces => {
      tripIn(pieces.join('')).stops?.forEach(stop => schema.parse(stop));
    }),
    { numRuns: 1000 },
  );
});

test.each([
  written((day, from, to) => `<b>Dia ${day}</b> - ${from} > <span class="x">${to}</span><br>`),
  written((day, from, to) => `<p>Dia ${day} - ${from} &gt; ${to}</p>`).replaceAll('\n', ''),
  `<html>\n<ul>\n${written((day, from, to) => `<li>Dia ${day}: ${from} x ${to}</li>`)}\n</ul>\n</html>`,
])('reads HTML as the text that it shows: %j', text => {
  expect([stopsIn(text), notesIn(text).join('')]).toEqual([ATACAMA, '']);
});

test('a note in HTML keeps its words and its link', () => {
  const note = 'Obs: <i>reservar</i> <a href="https://example.com/a">aqui</a>';
  expect(notesIn(`Salta\n${note}\nCachi <confirmar>`)).toEqual([
    'reservar aqui https://example.com/a',
    'confirmar',
  ]);
});
