import { existsSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { DEFAULT_PLACE_KINDS, PLACE_KINDS } from '@sulear/core/contract';
import { searchPlaces } from '@sulear/core/places';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { encodeOsmPbf } from '../../../../dev/sample-roads/osm-pbf.ts';
import { readQueries } from '../../../../test/api/places/queries.ts';
import { hasGeo, sharedPath } from '../../../../test/support/shared.ts';
import { tempDir } from '../../../../test/support/temp-dir.ts';
import { PlaceIndex } from '../../places/place-index.ts';
import { PlacesService } from '../../places/places.service.ts';
import { placesPart } from './index.ts';
import { describeTags } from './osm-tags.ts';

const BUILD_TIMEOUT = 120_000;
const dir = tempDir('places');
afterAll(dir.remove);

function fileOf(name, bytes) {
  writeFileSync(path.join(dir.path, name), bytes);
  return path.join(dir.path, name);
}

let index;

async function build(extract) {
  await placesPart.build({ extract, out: path.join(dir.path, 'places'), report() {} });
  index = await PlaceIndex.load(path.join(dir.path, 'places'));
}

const first = query => searchPlaces([index.gazetteer], query)[0]?.place;

describe('the place index of a small extract', () => {
  const nodes = [
    [-71.3, -41.14, { place: 'city', name: 'Bariloche', 'name:pt': 'Brasiloche' }],
    [-70.0001, -45.0001, { amenity: 'fuel' }],
    [-70, -45],
    [-70.0002, -45],
    [-70.0002, -45.0002],
    [-70.02, -45, { amenity: 'fuel', access: 'private' }],
    [-70.01, -45, { tourism: 'camp_site' }],
    [-70.03, -45, { tourism: 'viewpoint' }],
    [-70.04, -45, { mountain_pass: 'yes', name: 'Abra Ventosa' }],
    [-69, -44, { tourism: 'hotel', name: 'Hotel Viento' }],
    [-69.0003, -44, { tourism: 'hotel', name: 'Hotel Austral' }],
    [-69.0003, -44.0003, { tourism: 'motel', name: 'Cupido' }],
    [-69.01, -44, { shop: 'car_repair', name: 'Gomería El Clavo' }],
    [-69.02, -44, { shop: 'car_repair' }],
    [-69.03, -44, { tourism: 'chalet' }],
    [-69.031, -44.001],
    [-69.04, -44, { tourism: 'hostel', name: 'Mochila' }],
    [-68.01, -43, { amenity: 'fuel', name: 'GNC del Sur', 'fuel:cng': 'yes' }],
    [-68.02, -43, { amenity: 'fuel', name: 'Sol', 'fuel:cng': 'yes', 'fuel:diesel': 'no' }],
    [-68.03, -43, { amenity: 'fuel', name: 'Shell GNC', 'fuel:cng': 'yes' }],
    [-68.04, -43, { amenity: 'fuel', name: 'GNC Dual', 'fuel:cng': 'yes', 'fuel:diesel': 'yes' }],
  ].map(([lon, lat, tags], at) => ({ id: at + 1, position: [lon, lat], tags }));
  const extract = encodeOsmPbf(nodes, [
    { id: 1, nodeIds: [3, 4, 5, 3], tags: { amenity: 'fuel', brand: 'YPF' } },
    { id: 2, nodeIds: [3, 6, 5, 99, 3], tags: { leisure: 'nature_reserve', name: 'Estepa' } },
    { id: 3, nodeIds: [97, 98, 99], tags: { leisure: 'nature_reserve', name: 'Cut off' } },
    { id: 4, nodeIds: [10, 11, 12, 10], tags: { tourism: 'hotel', name: 'Viento' } },
    { id: 5, nodeIds: [15, 16, 15], tags: { amenity: 'hospital' } },
    { id: 6, nodeIds: [15, 16, 15], tags: { amenity: 'hospital', name: 'Hospital Rural' } },
  ]);
  beforeAll(() => build(fileOf('small.osm.pbf', extract)), BUILD_TIMEOUT);

  it('keeps public services named or not, each once, and areas at their middle', () => {
    expect(index.around([-70, -45], 10, PLACE_KINDS)).toMatchObject([
      { kind: 'fuel', name: 'YPF', countryCode: 'AR', region: 'Chubut' },
      { kind: 'campsite', name: '' },
      { kind: 'park', name: 'Estepa', lon: -70.01, lat: -45.0001 },
      { kind: 'pass', name: 'Abra Ventosa' },
    ]);
  });

  it('leaves out a station that sells only natural gas', () => {
    expect(index.around([-68, -43], 10, ['fuel'])).toMatchObject([
      { name: 'Shell GNC' },
      { name: 'GNC Dual' },
    ]);
  });

  it('keeps hotels that are neighbours apart, and knows a tyre shop by its name', () => {
    expect(index.around([-69, -44], 10, PLACE_KINDS)).toMatchObject([
      { kind: 'hotel', name: 'Hotel Viento' },
      { kind: 'hotel', name: 'Hotel Austral' },
      { kind: 'tyres', name: 'Gomería El Clavo' },
      { kind: 'mechanic', name: '' },
      { kind: 'hospital', name: 'Hospital Rural' },
      { kind: 'hostel', name: 'Mochila' },
    ]);
  });

  it.each(['hotel austral', 'hotel', 'mochila', 'hospital', 'borracharia'])(
    'answers "%s" with a new kind only when asked for it',
    q => {
      const service = new PlacesService(index);
      const query = { q, lat: -44, lon: -69 };
      const isNew = ({ kind }) => !DEFAULT_PLACE_KINDS.includes(kind);
      expect(service.search(query).filter(isNew)).toEqual([]);
      expect(service.match(q, {}).filter(({ place }) => isNew(place))).toEqual([]);
      expect(service.search({ ...query, kinds: PLACE_KINDS }).some(isNew)).toBe(true);
    },
  );

  it('gives a hotel as a sight to a search that names no kinds', () => {
    expect(new PlacesService(index).search({ q: 'hotel austral' })[0]).toMatchObject({
      name: 'Hotel Austral',
      kind: 'sight',
    });
  });

  it("merges a town with GeoNames' under its longer name", () => {
    const [town, twin] = index.around([-71.3, -41.14], 5, ['city', 'town']);
    expect(twin).toBeUndefined();
    expect(town).toMatchObject({ name: 'Bariloche', region: 'Río Negro' });
    expect(town.population).toBeGreaterThan(50_000);
    expect(['san carlos de bariloche', 'brasiloche'].map(query => first(query).name)).toEqual([
      'Bariloche',
      'Bariloche',
    ]);
  });

  it('adds the towns of South America beyond the extract', () => {
    expect(first('manaus')).toMatchObject({ kind: 'city', countryCode: 'BR', region: 'Amazonas' });
  });

  it('writes nothing from an extract that was cut short', async () => {
    const out = path.join(dir.path, 'never');
    await expect(
      placesPart.build({
        extract: fileOf('cut.osm.pbf', extract.subarray(0, -9)),
        out,
        report() {},
      }),
    ).rejects.toThrow();
    expect(existsSync(out)).toBe(false);
  });
});

describe.skipIf(!hasGeo)('the place index of Andorra', () => {
  beforeAll(() => build(sharedPath('geo', 'andorra.osm.pbf')), BUILD_TIMEOUT);

  it('has its towns, passes, fuel and campsites', () => {
    expect(first('andora la vela')).toMatchObject({ name: 'Andorra la Vella', countryCode: 'AD' });
    expect(first("port d'envalira")).toMatchObject({ kind: 'pass' });
    expect(index.around([1.55, 42.53], 20, ['fuel']).length).toBeGreaterThan(10);
    expect(index.around([1.55, 42.53], 20, ['campsite'])).toHaveLength(3);
  });

  it('has the parks drawn as a way and as a multipolygon', () => {
    expect(first('vall de sorteny')).toMatchObject({ kind: 'park', lat: expect.closeTo(42.62, 1) });
    expect(first("l'alt pirineu")).toMatchObject({ kind: 'park', countryCode: 'ES' });
  });
});

describe.skipIf(!hasGeo)('the place index of Uruguay', () => {
  let service;
  beforeAll(async () => {
    await build(sharedPath('geo', 'uruguay.osm.pbf'));
    service = new PlacesService(index);
  }, 3 * BUILD_TIMEOUT);

  it.each(readQueries('uruguay'))('finds $query.q', ({ query, isIntended }) => {
    expect(service.search({ ...query, kinds: PLACE_KINDS })[0]).toSatisfy(isIntended);
    expect(service.search(query)[0]).toSatisfy(isIntended);
  });

  it('names a point in a neighbourhood after its city', async () => {
    const [oldTown] = service.search({ q: 'ciudad vieja' });
    expect(await service.reverse([oldTown], new AbortController().signal)).toEqual([
      { countryCode: 'UY', name: 'Montevideo' },
    ]);
  });
});

it.each([
  [{ place: 'suburb' }, 'neighbourhood'],
  [{ type: 'boundary', boundary: 'administrative', admin_level: '10' }, 'neighbourhood'],
  [{ boundary: 'administrative', admin_level: '10' }, undefined],
  [{ type: 'boundary', boundary: 'administrative', admin_level: '8' }, undefined],
  [{ type: 'multipolygon', tourism: 'museum' }, 'museum'],
  [{ aeroway: 'aerodrome', iata: 'XYZ' }, 'airport'],
  [{ aeroway: 'aerodrome', name: 'Fazenda Boa Vista' }, undefined],
])('takes %j for the kind %s', (tags, kind) => {
  expect(describeTags({ name: 'Name', ...tags })?.kind).toBe(kind);
});

it.each([
  ['12345', 12_345],
  ['1.234.567', 1_234_567],
  ['12 345 (2010)', 12_345],
  ['~800', 800],
  ['500;620', 500],
  ['many', 0],
])('reads a population of "%s"', (population, people) => {
  expect(describeTags({ place: 'town', name: 'Town', population }).population).toBe(people);
});
