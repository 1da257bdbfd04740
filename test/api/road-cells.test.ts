import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { countryAt } from '@sulear/backend/countries/index.ts';
import { buildMapData } from '@sulear/backend/map-build/build-map-data.ts';
import { legAnswerSchema, TOWN_KINDS } from '@sulear/core/contract';
import { toLonLat } from '@sulear/core/geo';
import { cellAt, cellFault, SavedRoads } from '@sulear/core/routing';
import { sumBy } from 'es-toolkit';
import * as fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { startApi } from '../support/api.ts';
import { prepareMap } from '../support/backend.ts';
import { errorOf, partsOf } from '../support/legs.ts';
import { agreement, byCar, openBothSides, seededPairs } from '../support/saved-roads.ts';
import { hasShared } from '../support/shared.ts';
import { tempDir } from '../support/temp-dir.ts';
import { toyExtract, toyPoint } from '../support/toy-extract.ts';

const MENDOZA = { lat: -32.8895, lon: -68.8458 };
const SANTIAGO = { lat: -33.4489, lon: -70.6693 };
const MALARGUE = { lat: -35.4752, lon: -69.5853 };
const TALCA = { lat: -35.4264, lon: -71.6554 };
const SAO_PAULO = { lat: -23.5505, lon: -46.6333 };
const SAN_PEDRO = { lat: -22.911, lon: -68.2 };
const UYUNI = { lat: -20.46, lon: -66.825 };
const USHUAIA = { lat: -54.8019, lon: -68.303 };

const marks = (leg, kind) => leg.marks.filter(mark => mark.kind === kind);
const namesOf = (leg, kind) => marks(leg, kind).map(mark => mark.name);
const topOf = leg => Math.max(...leg.heights.map(([, metres]) => metres));

describe('the sample roads on the phone', () => {
  let map;
  beforeAll(async () => {
    map = await openBothSides(await prepareMap('sample'));
  });

  it('agree with the server between any two towns', async () => {
    const roads = map.phone();
    const towns = map.sources.places
      .inBox([-72, -42, -46, -22])
      .filter(place => TOWN_KINDS.includes(place.kind) && place.population > 100_000);
    const answers = await Array.fromAsync(await seededPairs(towns, 60, 2027), (pair, index) => {
      const question = byCar({ ...pair, vehicle: index % 2 ? 'car' : 'motorcycle' });
      return Promise.all([map.server(question), roads.route(question)]);
    });
    expect(answers.filter(([, leg]) => leg.state === 'ok').length).toBeGreaterThan(40);
    const { median, within5, sameCountries } = agreement(answers);
    expect(median).toBeLessThan(0.01);
    expect(within5).toBeGreaterThanOrEqual(0.95);
    expect(sameCountries).toBeGreaterThanOrEqual(0.98);
  });

  it.each([
    ['through a tunnel under the Andes', { from: MENDOZA, to: SANTIAGO }],
    ['with tolls, three borders and a ferry', { from: SAO_PAULO, to: USHUAIA }],
    ['held to a way', { from: MENDOZA, to: SANTIAGO, via: [MALARGUE] }],
  ])('give all that the server knows of a leg %s', async (_, pair) => {
    const server = await map.server(pair);
    const phone = legAnswerSchema.parse(await map.phone().route(byCar(pair)));
    const factsOf = leg => ({
      parts: partsOf(leg),
      crossings: [...namesOf(leg, 'border'), ...namesOf(leg, 'ferry')],
      tolls: marks(leg, 'toll').map(({ name, price }) => [name, price]),
      towns: leg.towns.map(town => town.name),
      roads: new Set(leg.spans.filter(span => span.ref).map(span => `${span.ref} ${span.surface}`)),
      stations: leg.fuelAtKm.length,
    });
    expect(factsOf(phone)).toEqual(factsOf(server));
    expect(errorOf(phone.distanceKm, server.distanceKm)).toBeLessThan(0.002);
    expect(errorOf(phone.durationMin, server.durationMin)).toBeLessThan(0.03);
    expect(Math.abs(topOf(phone) - topOf(server))).toBeLessThan(50);
    expect(phone.build).toBeNull();
  });

  it('take as long as the server on gravel', async () => {
    const pair = { from: SAN_PEDRO, to: UYUNI };
    const [server, phone] = await Promise.all([map.server(pair), map.phone().route(byCar(pair))]);
    const gravel = server.spans.filter(span => span.surface === 'unpaved');
    expect(sumBy(gravel, span => span.toKm - span.fromKm)).toBeGreaterThan(150);
    expect(errorOf(phone.durationMin, server.durationMin)).toBeLessThan(0.03);
  });

  it("give a point the server's country", async () => {
    const roads = map.phone();
    expect(await roads.countryAt({ lat: -32.8247, lon: -69.9108 })).toBe('AR');
    const offset = fc.noBias(fc.integer({ min: -1000, max: 1000 })).map(steps => steps / 1000);
    // Where three countries meet, and where a border runs along the side of a cell.
    const centre = fc.constantFrom([-54.6, -25.6], [-67.2, -22.8], [-57.6, -30.2], [-71, -52]);
    const wrong = [];
    for (const [[lon, lat], east, north] of await fc.sample(
      fc.tuple(centre, offset, offset),
      1000,
    )) {
      const point = { lon: lon + east, lat: lat + north };
      if ((await roads.countryAt(point)) !== countryAt(point.lon, point.lat)) {
        wrong.push(point);
      }
    }
    // A saved border is good to about 20 m.
    const isOnTheLine = ({ lon, lat }) =>
      [-3e-4, 3e-4].some(by => countryAt(lon + by, lat + 3e-4) !== countryAt(lon - by, lat - 3e-4));
    expect(wrong.filter(point => !isOnTheLine(point))).toEqual([]);
    expect(await map.phone([]).countryAt(MENDOZA)).toBeNull();
  });

  it('are served by build, at the size that was told', async () => {
    const api = await startApi();
    onTestFinished(() => api.stop());
    const { cells } = await map.trip([MENDOZA, SANTIAGO]);
    const pacific = cellAt([-120, -30]);
    const wanted = [...cells, pacific];
    const size = await (await api.signIn()).post('/map/size', { boxes: [], cells: wanted });
    const { cellBuild: build, cellBytes } = size.body;
    expect((await api.get('/health')).body.cellBuild).toBe(build);

    const get = (name: string, headers = {}) => fetch(`${api.url}/map/cells/${name}`, { headers });
    const saved = new Map();
    for (const cell of wanted) {
      saved.set(cell, await (await get(`${build}/${cell}`)).bytes());
      expect(await cellFault(saved.get(cell), build, cell)).toBeNull();
    }
    expect(sumBy([...saved.values()], bytes => bytes.length)).toBe(cellBytes);
    const roads = new SavedRoads({ build, read: async cell => saved.get(cell) ?? null });
    expect(partsOf(await roads.route(byCar({ from: MALARGUE, to: TALCA })))).toBe('AR, CL');
    expect((await roads.route(byCar({ from: MENDOZA, to: USHUAIA }))).state).toBe('outside');

    const { headers } = await get(`${build}/${pacific}`);
    expect(headers.get('cache-control')).toMatch(/^public, max-age/);
    const again = await get(`${build}/${pacific}`, { 'if-none-match': headers.get('etag') });
    expect(again.status).toBe(304);
    expect((await get(`older/${pacific}`)).status).toBe(404);
    for (const cell of ['64800', '-1', '1.5', 'x']) {
      expect((await get(`${build}/${cell}`)).status).toBe(400);
    }
  });
});

describe('the cells of a toy extract', () => {
  const MAIN = { highway: 'primary' };
  const STREET = { highway: 'residential' };
  const CASES = [
    ['a one-way', { oneway: '-1' }, undefined, { car: 50, motorcycle: 50 }],
    ['a one-way in our favour', { oneway: 'yes' }, undefined, { car: 30, motorcycle: 30 }],
    ['a closed road', { access: 'no' }, undefined, { car: 50, motorcycle: 50 }],
    ['a ban on motorcycles', { motorcycle: 'no' }, undefined, { car: 30, motorcycle: 50 }],
    ['a ban on cars', { motorcar: 'no' }, undefined, { car: 50, motorcycle: 30 }],
    ['a bollard', {}, { barrier: 'bollard' }, { car: 50, motorcycle: 50 }],
  ].map(([name, tags, middle, km], index) => ({ name, tags, middle, km, north: 40 * index }));
  /** Each is a way of 30 km with the tags in its middle, and a way of 50 km round that. */
  const WAYS = CASES.flatMap(({ tags, middle, north }) => [
    [MAIN, [-15, north], [-10, north], [-9, north]],
    [{ ...MAIN, ...tags }, [-9, north], [1, north, middle], [9, north]],
    [MAIN, [9, north], [10, north], [15, north]],
    [MAIN, [-10, north], [-10, north + 10], [10, north + 10], [10, north]],
  ]);
  const dir = tempDir('toy-cells');
  const build = { extract: path.join(dir.path, 'toy.osm.pbf'), dataDir: dir.path, roads: 'osm' };
  let map;

  beforeAll(async () => {
    const streets = [-10, 10].map(east => [STREET, [east, 0], [east, -4], [east + 3, -8]]);
    const village = [13, -8.1, { place: 'village', name: 'Villa Lejana' }];
    writeFileSync(build.extract, toyExtract([...WAYS, ...streets], [village]));
    await buildMapData(build);
    map = await openBothSides({ MAP_DATA_DIR: dir.path });
  });
  afterAll(() => dir.remove());

  it.each(CASES)('keep to $name, as the server does', async ({ north, km }) => {
    for (const vehicle of ['car', 'motorcycle']) {
      const question = byCar({ from: toyPoint(-15, north), to: toyPoint(15, north), vehicle });
      const leg = await map.phone().route(question);
      expect(errorOf(leg.distanceKm, km[vehicle])).toBeLessThan(0.03);
      expect(leg.distanceKm).toBeCloseTo((await map.server(question)).distanceKm, 1);
      expect(leg.heights).toBeNull();
    }
  });

  it('hold the street that leads to a village, and not the one that leads nowhere', async () => {
    const legTo = east =>
      map.phone().route(byCar({ from: toyPoint(-15, 0), to: toyPoint(east, -8) }));
    expect((await legTo(13)).offRoadKm.to).toBeLessThan(0.02);
    const lines = await Array.fromAsync([-7, 13], east =>
      map.phone().linesIn(cellAt(toLonLat(toyPoint(east, -8)))),
    );
    expect(lines.map(own => own.filter(line => line.rank === 2).length)).toEqual([0, 1]);
  });

  it('are built again when their file is damaged', async () => {
    const { cellsFile } = map.mapData;
    const bytes = readFileSync(cellsFile);
    const cell = map.cellFile.read(cellAt(toLonLat(toyPoint(5, 5))));
    bytes[bytes.indexOf(cell.subarray(0, 24)) + 23] ^= 1;
    writeFileSync(cellsFile, bytes);
    const said = [];
    await buildMapData({ ...build, onProgress: line => said.push(line) });
    expect(said.filter(line => line.startsWith('Building'))).toEqual(['Building the road cells']);
  });
});

describe.skipIf(!hasShared)('the continent on the phone', () => {
  it('crosses by another pass within the cells of Mendoza to Santiago', async () => {
    const map = await openBothSides(await prepareMap('geo'));
    const roads = map.phone((await map.trip([MENDOZA, SANTIAGO])).cells);
    const pair = { from: MENDOZA, to: SANTIAGO };
    const [{ lat, lon }] = marks(await roads.route(byCar(pair)), 'border');
    const question = byCar({ ...pair, closed: [{ lat, lon }] });
    const round = await roads.route(question);
    expect(namesOf(round, 'border')).toEqual([expect.stringContaining('Pehuenche')]);
    expect(errorOf(round.distanceKm, (await map.server(question)).distanceKm)).toBeLessThan(0.02);

    const leg = await roads.route(byCar({ from: MALARGUE, to: TALCA }));
    expect(errorOf(leg.distanceKm, 302)).toBeLessThan(0.01);
    const places = await roads.placesIn(cellAt(toLonLat(MALARGUE)));
    expect(places.map(place => place.kind)).toEqual(expect.arrayContaining(['campsite', 'fuel']));
  });
});
