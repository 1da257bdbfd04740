import * as fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { encodePolyline } from '../geo/index.ts';
import { contentOf, viewOf } from '../itinerary/testing/views.ts';
import { lodgingBodySchema } from '../records/index.ts';
import { writeTripCsv } from './index.ts';
import { outlineOf, SPREADSHEET, tripIn } from './testing/plans.ts';

const ROWS = Papa.parse(SPREADSHEET, { delimiter: ';' }).data;
const saved = (delimiter, rows = ROWS, more = {}) => Papa.unparse(rows, { delimiter, ...more });
const withDates = date => SPREADSHEET.replace(/(\d\d)\/03\/2027/g, (_, day) => date(day));

test('reads a spreadsheet with its nights, date and notes', () => {
  const trip = tripIn(Buffer.from(SPREADSHEET));
  expect(outlineOf(trip)).toBe(
    'Curitiba, Foz do Iguaçu 1, Corrientes 1, Salta 2, San Pedro de Atacama',
  );
  expect(trip).toMatchObject({
    name: 'Roteiro Atacama 2027',
    startDate: '2027-03-06',
    hasOwnDays: true,
  });
  expect(trip.stops.map(({ note }) => note)).toEqual([
    undefined,
    'Hotel do Centro\nsair 6h',
    'aduana',
    'descanso',
    'abastecer em Susques; levar água',
  ]);
});

test.each(
  Object.entries({
    'with commas': saved(','),
    'with bars': saved('|'),
    'with every cell quoted': saved(',', ROWS, { quotes: true }),
    'as copied rows': saved('\t'),
    'as copied rows with no headings': saved('\t', ROWS.slice(3)),
    'with its columns in another order': saved(
      ';',
      ROWS.map(row => [...row].reverse()),
    ),
    'with no title': saved(';', ROWS.slice(2)),
    "with Excel's hint": `sep=;\n${saved(';')}`,
    'with an empty first column': saved(
      ';',
      ROWS.map(row => ['', ...row]),
    ),
    'with its headings twice': saved(';', [...ROWS.slice(0, 5), ROWS[2], ...ROWS.slice(5)]),
    'with empty rows': SPREADSHEET.replaceAll('\n', `\n\n${';;;;;;\r\n'.repeat(90)}`),
    "with an old Mac's line ends": SPREADSHEET.replaceAll('\n', ''),
    'in Windows-1252': Buffer.from(SPREADSHEET.slice(1), 'latin1'),
    'in UTF-16': Buffer.from(SPREADSHEET, 'utf16le'),
    'in English': SPREADSHEET.replace(/Dia;.*/, 'DAY;Date;From;To;Distance (km);Lodging;Notes'),
    'with ISO dates': withDates(day => `2027-03-${day} 00:00:00`),
    'with American dates': withDates(day => `3/${Number(day)}/27`),
    'with named months': withDates(day => `${day}/mar`),
    'with dates as numbers': withDates(day => 46446 + Number(day)),
  }),
)('reads the same %s', (_, source) => {
  expect({ ...tripIn(source), name: '' }).toEqual({ ...tripIn(SPREADSHEET), name: '' });
});

test.each(
  [
    [SPREADSHEET.toUpperCase(), outlineOf(tripIn(SPREADSHEET))],
    ['Cidade\nSalta\nCachi', 'Salta, Cachi'],
    [
      'Cidade,País,Noites\nRio Grande,AR,2\nPelotas,BR,0\nSalta,,',
      'Río Grande 2, Pelotas 0, Salta',
    ],
    ['Salta\t2\nCachi\t1', 'Salta 2, Cachi 1'],
    [
      'Data;Trecho\n6/3;Salta x Cachi\n7/3;Descanso\n8/3;Cachi - Cafayate',
      'Salta, Cachi 2, Cafayate',
    ],
    ['Dia;De;Para\n1;Salta;Cachi\n;Cachi;Cafayate\n2;;Salta', 'Salta, Cachi 0, Cafayate 1, Salta'],
    ['Cidade;Chegada;Saída\nSalta;06/03;08/03\nCachi;08/03;09/03', 'Salta 2, Cachi 1'],
    ['Origem;Saída;Destino;Chegada\nSalta;08:00;Cachi;13h', 'Salta, Cachi'],
    [
      'name,longitude,latitude\n"Camping - Rio, 2",-66.1,-25.2\nSalta,0,0',
      'Camping - Rio, 2, Salta',
    ],
    ['WKT,nome,descrição\n"POINT (-66.1 -25.2)",Mirante,', 'Mirante'],
    ['Mirante;-25,2;-66,1\nRio;-26,1;-66,2', 'Mirante, Rio'],
    [';;\n;;', 'noPlaces'],
    [saved(';', ROWS.slice(0, 3)), 'noPlaces'],
    ['Nome;Lat;Lon\n;-2,52E+01;-6,61E+01', '-25.2'],
    [`Cidade;Obs\nSalta;"${'a\n'.repeat(200_000)}`, 'longRow'],
    [Buffer.from('PK\x03\x04\x14\0\0\0'), 'notText'],
  ].map(([source, stops]) => ({ source, stops })),
)('reads $source', ({ source, stops }) => {
  expect(outlineOf(tripIn(source))).toBe(stops);
});

test.each(
  Object.entries({
    'days and dates': ROWS,
    'only days': ROWS.map(row => row.toSpliced(1, 1)),
    'only dates': ROWS.map(row => row.slice(1)),
    'dates with no year': ROWS.map(row => row.slice(1).map(cell => cell.replace('/2027', ''))),
  }),
)('rows with %s read the same in any order', async (_, rows) => {
  const days = rows.slice(3, 8);
  await fc.assert(
    fc.property(fc.shuffledSubarray(days, { minLength: days.length }), shuffled => {
      expect(tripIn(saved(';', rows.toSpliced(3, 5, ...shuffled)))).toEqual(
        tripIn(saved(';', rows)),
      );
    }),
    { numRuns: 30 },
  );
});

test.each([
  [
    'a row added last',
    'Data;Cidade|6/3;Salta|9/3;Cafayate|8/3;Cachi',
    'Salta 2, Cachi 1, Cafayate',
  ],
  ['New Year', 'Data;Cidade|2/1;Cafayate|30/12;Salta|31/12;Cachi', 'Salta 1, Cachi 2, Cafayate'],
  ['American dates', 'Date;City|3/14;Cafayate|3/11;Salta|3/12;Cachi', 'Salta 1, Cachi 2, Cafayate'],
  [
    'months, last first',
    'Data;Cidade|15/7;Cafayate|15/5;Cachi|15/3;Salta',
    'Salta 61, Cachi 61, Cafayate',
  ],
  [
    'a merged cell',
    'Dia;Cidade|2;Cachi|;Cafayate|3;Corrientes|1;Salta',
    'Salta 1, Cachi 0, Cafayate 1, Corrientes',
  ],
  [
    'two legs a day, last first',
    'Dia;De;Para|2;Cafayate;Corrientes|1;Cachi;Cafayate|1;Salta;Cachi',
    'Salta, Cachi 0, Cafayate 1, Corrientes',
  ],
])('rows go by their days, with %s', (_, rows, stops) => {
  expect(outlineOf(tripIn(rows.replaceAll('|', '\n')))).toBe(stops);
});

test.each([
  ['the way back is counted anew', 'Dia;Cidade|1;Salta|2;Cachi|1;Cafayate|2;Corrientes'],
  ['the days are those of the month', 'Dia;Cidade|18;Salta|29;Cachi|2;Cafayate|9;Corrientes'],
  [
    'January has the old year',
    'Data;Cidade|30/12/27;Salta|31/12/27;Cachi|1/1/27;Cafayate|2/1/27;Corrientes',
  ],
  ['those are far apart', 'Dia;Cidade|10;Salta|22;Cachi|3;Cafayate|12;Corrientes'],
  ['a count from 0 starts again', 'Dia;Cidade|0;Salta|1;Salta|2;Cachi|1;Cafayate|2;Corrientes'],
  [
    'a mistyped month falls within a long trip',
    'Data;Cidade|1/3;Salta|15/3;Salta|31/3;Cachi|2/3;Cafayate|5/4;Corrientes',
  ],
  ['a month is mistyped', 'Data;Cidade|16/3;Salta|17/3;Cachi|18/2;Cafayate|19/3;Corrientes'],
  [
    'the days are in order',
    'Dia;Data;Cidade|1;6/3;Salta|2;17/3;Cachi|3;8/3;Cafayate|4;9/3;Corrientes',
  ],
  [
    'each starts where the last ended',
    'Data;De;Para|6/3;Salta;Cachi|17/3;Cachi;Cafayate|8/3;Cafayate;Corrientes',
  ],
])('rows keep their order where %s', (_, rows) => {
  const { stops } = tripIn(rows.replaceAll('|', '\n'));
  expect(stops.map(({ name }) => name)).toEqual(['Salta', 'Cachi', 'Cafayate', 'Corrientes']);
});

const MEANT = '2027-03-10 Salta 2, Cachi 1, Cafayate 3, Corrientes';
const datedTrip = dates => {
  const towns = ['Salta', 'Cachi', 'Cafayate', 'Corrientes'];
  const trip = tripIn(
    ['Data;Cidade', ...dates.split(' ').map((date, at) => `${date};${towns[at]}`)].join('\n'),
  );
  return trip.refusal ?? `${trip.startDate} ${outlineOf(trip)}`;
};

test.each([
  ['03/10/2027 03/12/2027 13/03/2027 16/03/2027', MEANT],
  ['10/03/2027 12/03/2027 3/13/2027 3/16/2027', MEANT],
  ['10/03/2027 12/03/2027 13/03/2027 3/16/2027', MEANT],
  ['2027-10-03 2027-12-03 13/03/2027 16/03/2027', MEANT],
  ['46663 46724 13/03/2027 16/03/2027', MEANT],
  ['3-Oct 3-Dec 13/03 16/03', MEANT],
  ['03/out 03/dez 3/13 3/16', MEANT],
  ['12/10/27 12/12/27 13/12/27 16/12/27', 'mixedDates'],
  ['03/12/27 13/03/27 03/10/27 16/03/27', 'mixedDates'],
])('dates that Excel has partly turned round are put right, or refused: %s', (dates, trip) => {
  expect(datedTrip(dates)).toBe(trip);
});

test.each([
  ['30/03/27 31/03/27 04/01/27 04/02/27', '2027-03-30 Salta 1, Cachi 1, Cafayate 1, Corrientes'],
  ['12/10/27 12/11/27 13/12/27', '2027-12-10 Salta 1, Cachi 2, Cafayate'],
  ['05/03/27 20/05/27', '2027-03-05 Salta 76, Cachi'],
  ['13/3 14/3 3/4', '2027-03-13 Salta 1, Cachi 20, Cafayate'],
  ['14/3 16/3 8/3', '2027-03-08 Cafayate 6, Salta 2, Cachi'],
])('turned dates are told from long stays and added rows: %s', (dates, trip) => {
  expect(datedTrip(dates)).toBe(trip);
});

test.each(['Data da reserva', 'Pago em', 'Cancelamento grátis até', 'Date verified'])(
  'the dates under "%s" neither order nor date the trip',
  heading => {
    const trip = tripIn(`Cidade;Noites;${heading}\nSalta;3;05/12/2026\nCachi;2;01/12/2026`);
    expect([outlineOf(trip), trip.startDate]).toEqual(['Salta 3, Cachi 2', null]);
  },
);

test.each([
  ['<b>Salta</b>', undefined],
  ['Salta<br>Argentina', undefined],
  ['S&#97;lta&nbsp;<img src=x onerror=alert(1)>', undefined],
  ["<a href='https://example.com/a'>Salta</a>", 'https://example.com/a'],
  ['Salta <confirmar>', 'confirmar'],
  ['Salta - la linda', 'la linda'],
  ['Salta 😍 imperdível', 'imperdível'],
])('a city written as %j keeps its nights, told or dated', (cell, note) => {
  for (const rows of [
    `Cidade;Noites|Corrientes;1|"${cell}";3|Cachi;`,
    `Data;Cidade|6/3;Corrientes|7/3;"${cell}"|10/3;Cachi`,
  ]) {
    const trip = tripIn(rows.replaceAll('|', '\n'));
    expect([outlineOf(trip), trip.stops[1].note]).toEqual(['Corrientes 1, Salta 3, Cachi', note]);
  }
});

test('the nights at the unknown end of a leg are not those of its start', () => {
  expect(outlineOf(tripIn('Trecho;Noites\nSalta → Xyzzy;3\nCachi;2'))).toBe('Salta, Cachi 2');
});

const anyText = fc
  .array(
    fc.constantFrom('Salta', ' x ', ';', ',', '"', '=1', '-', 'Total', 'Dia 2', '(ç)', '🍷', 'n/a'),
    { maxLength: 4 },
  )
  .map(parts => parts.join('').trim());
const anyStop = fc.record({
  name: anyText,
  lat: fc.constantFrom(-25, -25.123456, 4.5),
  lon: fc.constantFrom(-60, -66.654321),
  nights: fc.constantFrom(null, 0, 3),
  note: fc.option(anyText.map(text => `${text}a\n\n${text}a`)),
  plannedDate: fc.constantFrom(null, '2027-05-01'),
  placeKind: fc.constantFrom(null, 'pass'),
  countryCode: fc.constantFrom(null, 'AR'),
});

test('our own CSV imports back as the same trip', async () => {
  const anyFields = fc.record({
    startDate: fc.constantFrom(null, '2027-03-06'),
    dailyDrivingHours: fc.constantFrom(4.5, 8),
    vehicleType: fc.constantFrom('car', 'motorcycle'),
    avoid: fc.constantFrom([], ['tolls']),
  });
  await fc.assert(
    fc.property(
      anyFields,
      fc.array(anyStop, { minLength: 1 }),
      fc.constantFrom('pt', 'en'),
      ({ startDate, ...settings }, stops, language) => {
        const view = viewOf(
          contentOf({ name: 'Sul; "27"', startDate, ...settings }, stops),
          new Map(),
        );
        const trip = tripIn(Buffer.from(writeTripCsv(view, language)));
        expect(trip).toMatchObject({ name: 'Sul; "27"', startDate, settings });
        expect(trip.stops.map(stop => ({ ...stop, note: stop.note ?? null }))).toMatchObject(stops);
      },
    ),
  );
});

test('it keeps ways, lodging and skipped stops, and takes what was edited in the spreadsheet', () => {
  const stops = ['Salta', 'Cachi', 'Cafayate'].map((name, at) => ({
    name,
    lat: -25 - at,
    lon: -66,
    skipped: at === 1,
  }));
  const content = contentOf({}, stops);
  const way = {
    via: [{ lat: -26, lon: -66.5 }],
    avoid: [],
    label: null,
    outline: encodePolyline([
      [-66, -25],
      [-66.5, -26],
      [-66, -27],
    ]),
  };
  const lodging = {
    type: 'camping',
    name: 'Luz',
    nights: 2,
    currency: 'ARS',
    cost: '10.5',
    lat: -27,
    lon: -66,
  };
  content.stops[0].way = { ...way, nextStopId: content.stops[2].id };
  content.lodgings = [
    lodgingBodySchema.parse({ ...lodging, tripId: content.trip.id, stopId: content.stops[2].id }),
  ];
  const csv = writeTripCsv(viewOf(content, new Map()), 'pt');
  expect(tripIn(csv)).toMatchObject({
    stops: [
      { name: 'Salta', way: { via: way.via, avoid: [] } },
      { name: 'Cafayate', nights: null, note: undefined },
    ],
    skippedStops: [{ name: 'Cachi', beforeIndex: 1 }],
    lodgings: [{ ...lodging, stopIndex: 1 }],
  });
  const edited = `${csv.replace('Cafayate;;2', 'Cafayate;;4')}\r\n;;Corrientes;;1`;
  expect(outlineOf(tripIn(edited))).toBe('Salta, Cafayate 4, Corrientes 1');
});
