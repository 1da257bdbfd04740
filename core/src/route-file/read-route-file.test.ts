import * as fc from 'fast-check';
import { zipSync } from 'fflate';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { measureLine } from '../geo/index.ts';
import { stopBodySchema } from '../records/index.ts';
import { MAX_ROUTE_FILE_BYTES } from './index.ts';
import {
  gpx,
  gpxTrack,
  kml,
  kmlLine,
  kmlTrack,
  placemark,
  point,
  utf8,
  windingRoad,
} from './testing/documents.ts';
import { namesOf, read, routeOf } from './testing/read.ts';

const AT = [-72.7, -42.9];
const named = name => gpx(point('wpt', AT, name));
const road = windingRoad(5000);

describe('text', () => {
  const file = named('Chaitén\n  São');
  const declaring = encoding => file.replace('UTF-8', encoding);

  test.each(
    Object.entries({
      CRLF: file.replaceAll('\n', '\r\n'),
      CR: file.replaceAll('\n', '\r'),
      'a byte-order mark': `\ufeff${file}`,
      'blank lines first': `\n\n${file}`,
      'padding last': `${file}\0\0\x1a`,
      'no declaration': file.slice(file.indexOf('<gpx')),
      'a doctype and comments': `${file.replace('<gpx', '<!DOCTYPE gpx><!-- <kml> --><gpx')}<!-- end -->`,
      'Latin-1': Buffer.from(declaring('ISO-8859-1'), 'latin1'),
      'UTF-16LE': Buffer.from(`\ufeff${file}`, 'utf16le'),
      'UTF-16BE with no mark': Buffer.from(declaring('UTF-16'), 'utf16le').swap16(),
    }),
  )('reads the same with %s', async (_, variant) => {
    expect(await namesOf(variant)).toEqual(['Chaitén São']);
  });

  test.each([
    ['<![CDATA[Água &amp; <Luz>]]> &amp;lt;', 'Água &amp; <Luz> &lt;'],
    ['S&atilde;o Jos&eacute; &ndash; Igua&ccedil;u, Vi&ntilde;a', 'São José – Iguaçu, Viña'],
    ['a\0b&#0;c', 'abc'],
    ['🏕'.repeat(9000), '🏕'.repeat(120)],
  ])('makes name %# fit for a stop', async (written, name) => {
    expect(await namesOf(named(written))).toEqual([name]);
  });

  test('suggests the title, then the track’s name, then the file’s', async () => {
    const nameOf = async file => (await routeOf(file, { fileName: 'Ruta 7.GPX.xml' })).name;
    const track = gpxTrack([AT]);
    expect(await nameOf(gpx(`<metadata><name>${'a'.repeat(99)}</name></metadata>${track}`))).toBe(
      'a'.repeat(60),
    );
    expect(await nameOf(gpx(`<metadata><author><name>x</name></author></metadata>${track}`))).toBe(
      'Travessia à Patagônia',
    );
    expect(await nameOf(named('x'))).toBe('Ruta 7');
  });
});

describe('a long file', () => {
  afterEach(() => vi.restoreAllMocks());

  test.each(
    Object.entries({
      'plain track points': gpx(gpxTrack(road)),
      'track points with extensions': gpx(
        gpxTrack(road, '<extensions><x:a><x:hr>9</x:hr></x:a></extensions>'),
      ),
      'track points that need the parser': gpx(
        gpxTrack(road, '<link href="a>b"/><!-- <trkpt lat="1" lon="1"/> -->'),
      ),
      'a KML line': kml(kmlLine(road)),
      'a KML line with spaced commas': kml(kmlLine(road, ' , ')),
      'a gx:Track': kml(kmlTrack(road)),
      'a KMZ': zipSync({ 'doc.kml': utf8(kml(kmlLine(road))) }),
    }),
  )('loses no point of %s', async (_, file) => {
    const { summary, trackKm } = await routeOf(file);
    expect(summary).toMatchObject({ linePoints: road.length, skipped: 0 });
    expect(trackKm).toBeCloseTo(measureLine(road).lengthKm, 3);
  });

  test('reads the same wherever its slices are cut', async () => {
    const pins = windingRoad(300).map((at, index) =>
      placemark(at, `A &amp; <![CDATA[<B>]]> ${index}`),
    );
    await fc.assert(
      fc.asyncProperty(fc.nat(40_000), async padding => {
        const file = kml(`<Folder>${' '.repeat(padding)}${pins.join('')}</Folder>`);
        expect(await namesOf(file)).toEqual(pins.map((_, index) => `A & <B> ${index}`));
      }),
    );
  });

  test('names the line of a fault far into it', async () => {
    const lines = gpx(gpxTrack(road)).split('\n');
    lines[3999] = lines[3999].replace('</ele>', '</elevation>');
    expect(await read(lines.join('\r\n'))).toMatchObject({ cause: 'badXml', line: 4000 });
  });

  test('reports rising progress, and stops when cancelled', async () => {
    let now = 0;
    vi.spyOn(Date, 'now').mockImplementation(() => (now += 10));
    const controller = new AbortController();
    const shares = [];
    const onProgress = share => shares.push(share) && share > 0.5 && controller.abort();

    const reading = await read(gpx(gpxTrack(road)), { onProgress, signal: controller.signal });

    expect(reading).toEqual({ outcome: 'cancelled' });
    expect(shares.length).toBeGreaterThan(10);
    expect(shares).toEqual(shares.toSorted((a, b) => a - b));
    expect(shares.at(-1)).toBeLessThan(0.6);
  });
});

test('reads decimal commas only where they are not also the separator', async () => {
  const commas = ['-72,7', '-42,9'];
  const stops = [{ lon: -72.7, lat: -42.9 }];
  expect(await routeOf(gpx(point('wpt', commas)))).toMatchObject({ stops });
  expect(await routeOf(kml(placemark([...AT, 0, 0])))).toMatchObject({ stops });
  expect(await read(kml(placemark(commas) + kmlLine([commas, commas])))).toMatchObject({
    cause: 'badCoordinates',
  });
});

test('reads the other documents of a KMZ only if the main one links to them', async () => {
  const kmz = main =>
    zipSync({
      '__MACOSX/._doc.kml': utf8('junk'),
      'files/Andes.KML': utf8(kml(placemark(AT, 'linked'))),
      'doc.kml': utf8(kml(main)),
    });
  expect(await namesOf(kmz(placemark(AT, 'main')))).toEqual(['main']);
  expect(
    await namesOf(kmz('<NetworkLink><Link><href>files/Andes.KML</href></Link></NetworkLink>')),
  ).toEqual(['linked']);
});

test.each(
  Object.entries({
    tooLarge: new Uint8Array(MAX_ROUTE_FILE_BYTES + 1),
    tooLargeUnzipped: zipSync({ 'doc.kml': new Uint8Array(MAX_ROUTE_FILE_BYTES + 1) }),
    tooManyStops: gpx(point('wpt', AT).repeat(501)),
    tooManyLodgings: gpx(point('wpt', AT, 'a', '<type>Sulear camping</type>').repeat(2001)),
    emptyFile: ' \n',
    notRouteFile: '<!doctype html><html><body>Sign in<br></body></html>',
    badZip: zipSync({ 'doc.kml': utf8(kml(kmlLine(road))) }).slice(0, 9000),
    badXml: named('a < b'),
    cutOff: gpx(gpxTrack(road)).slice(0, 100_000),
    declaresEntities: named('&a;').replace('<gpx', '<!DOCTYPE gpx [<!ENTITY a "b">]><gpx'),
    tooDeep: kml('<Folder>'.repeat(100) + '</Folder>'.repeat(100)),
    badCoordinates: gpx(point('wpt', [-72, 91]) + point('wpt', ['', ''])),
    onlyAddresses: kml('<Placemark><address>Cusco</address></Placemark>'),
    onlyLinks: kml('<NetworkLink/>'),
    noPoints: kml(''),
  }),
)('refuses with the cause %s', async (cause, file) => {
  expect(await read(file)).toMatchObject({ outcome: 'refused', cause });
});

test('gives only valid stops or a refusal for a damaged file', async () => {
  const line = windingRoad(8);
  const map = kml(placemark(AT, 'a') + kmlLine(line) + kmlTrack(line));
  const route = `<rte>${point('rtept', AT, 'b')}</rte>`;
  const samples = [map, gpx(point('wpt', AT, 'a') + route), gpx(gpxTrack(windingRoad(120)))].map(
    utf8,
  );
  const markup = [
    '<',
    '>',
    '&',
    '"',
    '/',
    '<!--',
    '<![CDATA[',
    '<?',
    '<!',
    '&#xD800;',
    '&#9999999;',
    '<__proto__/>',
    '<a:/>',
    '1e999',
    ',',
  ];
  const insert = fc.oneof(fc.uint8Array({ maxLength: 3 }), fc.constantFrom(...markup).map(utf8));
  const edits = fc.array(fc.tuple(fc.nat(), fc.nat(6), insert), { minLength: 1, maxLength: 3 });
  const stopsSchema = stopBodySchema
    .pick({ name: true, lat: true, lon: true, nights: true })
    .array()
    .min(1);

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...samples, zipSync({ 'doc.kml': utf8(map) })),
      edits,
      async (sample, changes) => {
        const bytes = [...sample];
        changes.forEach(([at, removed, added]) =>
          bytes.splice(at % bytes.length, removed, ...added),
        );
        const reading = await read(Uint8Array.from(bytes));
        return reading.outcome === 'refused' || stopsSchema.safeParse(reading.route.stops).success;
      },
    ),
    { numRuns: 1000 },
  );
});
