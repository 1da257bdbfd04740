import { countryAt } from '@sulear/backend/countries/index.ts';
import { HIGHLIGHTS } from '@sulear/backend/places/highlights/index.ts';
import { localDay } from '@sulear/core/calendar';
import {
  cellPathSchema,
  draftRequestSchema,
  legsRequestSchema,
  mapSizeRequestSchema,
  matchRequestSchema,
  placeSchema,
  pointQuerySchema,
  reverseRequestSchema,
  SAMPLE_BUILD_PREFIX,
  searchQuerySchema,
  searchRequestSchema,
  waysRequestSchema,
  type DraftAnswer,
  type DraftQuota,
  type LegAnswer,
  type MapSize,
  type Place,
  type ReverseAnswer,
  type SearchQuery,
  type ShorterAnswer,
  type Way,
  type WaysRequest,
} from '@sulear/core/contract';
import { encodePolyline, measureLine, toLonLat } from '@sulear/core/geo';
import { gazetteerOf, searchPlaces } from '@sulear/core/places';
import type { Point } from '@sulear/core/records';
import { sealCell, writeCell } from '@sulear/core/routing';
import { atOnce } from '@sulear/core/steps';
import { matchNames } from '@sulear/core/written-trip';
import { uniq } from 'es-toolkit/array/uniq';
import type { FastifyInstance } from 'fastify';
import type { AccountOf, FakeAccount } from './accounts.ts';
import { refuse } from './refusals.ts';

const BUILD = `${SAMPLE_BUILD_PREFIX}fake`;
const CELL_BUILD = 'fake';
const EMPTY_CELL = writeCell(0, {});
const ROAD_PER_STRAIGHT_KM = 1.3;
const KM_PER_MINUTE = 1.25;
const RATES = {
  BRL: 1,
  USD: 0.2,
  EUR: 0.16,
  ARS: 250,
  CLP: 180,
  BOB: 1.25,
  PEN: 0.7,
  PYG: 1400,
  UYU: 8,
};
const MAX_DRAFT_STOPS = 4;

const gazetteer = gazetteerOf(HIGHLIGHTS);

function reverse({ lat, lon }: Point): ReverseAnswer {
  return { countryCode: countryAt(lon, lat), name: null };
}

function search({ q }: SearchQuery): Place[] {
  return searchPlaces([gazetteer], q, {}).map(({ place }) => placeSchema.parse(place));
}

function leg({ from, to, via = [] }: { from: Point; to: Point; via?: Point[] }): LegAnswer {
  const countries = uniq([from, to].map(end => reverse(end).countryCode));
  if (!countries.every(country => country !== null)) {
    return { state: 'noRoad', build: BUILD };
  }
  const line = [from, ...via, to].map(toLonLat);
  const distanceKm = measureLine(line).lengthKm * ROAD_PER_STRAIGHT_KM;
  const durationMin = Math.round(distanceKm / KM_PER_MINUTE);
  const share = { km: distanceKm / countries.length, minutes: durationMin / countries.length };
  return {
    state: 'ok',
    distanceKm,
    durationMin,
    polyline: encodePolyline(line),
    parts: countries.map(countryCode => ({ countryCode, ...share, ferry: false })),
    fuelAtKm: [],
    towns: [],
    spans: countries.map((_, index) => ({
      fromKm: index * share.km,
      toKm: (index + 1) * share.km,
      minutes: share.minutes,
      ref: null,
      surface: 'paved',
    })),
    marks: countries.slice(1).map(entered => ({
      kind: 'border',
      lat: (from.lat + to.lat) / 2,
      lon: (from.lon + to.lon) / 2,
      atKm: share.km,
      name: null,
      from: countries[0]!,
      to: entered,
    })),
    heights: null,
    build: BUILD,
    offRoadKm: { from: 0, to: 0 },
  };
}

/** The straight way, and one round a corner. */
function ways({ from, to }: WaysRequest): Way[] {
  const corner = { lat: from.lat, lon: to.lon };
  return [[], [corner]].flatMap((via, index) => {
    const road = leg({ from, to, via });
    const label = { kind: 'road' as const, name: `RN ${index + 1}`, ...(via[0] ?? from) };
    return road.state === 'ok' ? { ...road, via, label } : [];
  });
}

function quota({ draftsLeft, entitlement }: FakeAccount): DraftQuota {
  return { draftsLeft, period: entitlement.active ? 'day' : 'total' };
}

/** Roads, places, rates and drafts, in the right shapes and with made-up figures. It has no map. */
export function serveWorld(server: FastifyInstance, accountOf: AccountOf): void {
  server.get('/health', () => ({
    status: 'ok',
    roads: 'sample',
    build: BUILD,
    cellBuild: CELL_BUILD,
    tileBuild: null,
  }));
  server.post('/map/size', ({ body }): MapSize => ({
    tiles: 0,
    bytes: 0,
    placeBytes: 0,
    cellBytes: new Set(mapSizeRequestSchema.parse(body).cells).size * EMPTY_CELL.length,
    cellBuild: CELL_BUILD,
    styleBytes: 0,
    maxZoom: 0,
    build: BUILD,
    tileBuild: null,
  }));
  server.get('/map/cells/:build/:cell', ({ params }) => {
    const { build, cell } = cellPathSchema.parse(params);
    return build === CELL_BUILD ? sealCell(EMPTY_CELL, build, cell) : refuse('not_found');
  });
  server.get('/fx', () => ({ base: 'BRL', date: localDay(), rates: RATES }));
  server.post('/routes/legs', ({ body }) => ({
    legs: legsRequestSchema.parse(body).pairs.map(leg),
  }));
  server.post('/routes/ways', ({ body }) => ({ ways: ways(waysRequestSchema.parse(body)) }));
  server.post('/routes/shorter', ({ body }): ShorterAnswer => ({
    shorterKm: legsRequestSchema.parse(body).pairs.map(() => null),
  }));
  server.get('/geocode/reverse', ({ query }) => reverse(pointQuerySchema.parse(query)));
  server.post('/geocode/reverse', ({ body }) =>
    reverseRequestSchema.parse(body).points.map(reverse),
  );
  server.post('/places/along', () => []);
  server.post('/places/match', ({ body }) =>
    atOnce(matchNames([gazetteer], matchRequestSchema.parse(body))),
  );
  server.get('/places/search', ({ query }) => search(searchQuerySchema.parse(query)));
  server.post('/places/search', ({ body }) => search(searchRequestSchema.parse(body)));

  server.get('/ai/quota', request => quota(accountOf(request)));
  server.post('/ai/draft', (request): DraftAnswer => {
    const account = accountOf(request);
    const { days, country } = draftRequestSchema.parse(request.body);
    const stops = HIGHLIGHTS.filter(place => place.countryCode === country)
      .slice(0, Math.min(days + 1, MAX_DRAFT_STOPS))
      .map(({ name, lat, lon, countryCode }) => ({ name, lat, lon, countryCode, nights: 1 }));
    const name = stops[0]?.name ?? refuse('ai_failed');
    account.draftsLeft = account.draftsLeft > 0 ? account.draftsLeft - 1 : refuse('ai_quota');
    return {
      ...quota(account),
      draft: { name, planner: 'builtin', stops, days, dailyDrivingHours: 8, avoid: [], notes: [] },
    };
  });
}
