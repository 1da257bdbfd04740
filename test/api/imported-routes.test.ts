import { decodePolyline, projectOnLine } from '@sulear/core/geo';
import { followLines, withWays } from '@sulear/core/imported-trip';
import { wantedPairs } from '@sulear/core/itinerary';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { contentOf, viewOf } from '../../core/src/itinerary/testing/views.ts';
import { kml, kmlLine } from '../../core/src/route-file/testing/documents.ts';
import { meantFile, routeOf } from '../../core/src/route-file/testing/read.ts';
import { startApi } from '../support/api.ts';
import { askLegs, errorOf } from '../support/legs.ts';
import { hasGeo } from '../support/shared.ts';

const CAR = { vehicleType: 'car', avoid: [] };

describe.skipIf(!hasGeo)('imported files on the roads of South America', () => {
  let api, traveller;
  beforeAll(async () => {
    api = await startApi({ map: 'geo' });
    traveller = await api.signIn();
  });
  afterAll(() => api?.stop());

  const route = pairs =>
    askLegs(
      traveller,
      pairs.map(({ from, to, via }) => ({ from, to, via })),
    );

  async function tripOf(file, { hasSignal = true } = {}) {
    const read = await routeOf(file);
    const stops = withWays((hasSignal ? await followLines(read.stops, CAR, route) : read).stops);
    const content = contentOf(
      CAR,
      stops.map(stop => ({ ...stop, way: null })),
    );
    stops.forEach(({ way }, index) => {
      content.stops[index].way = way ? { ...way, nextStopId: content.stops[index + 1].id } : null;
    });
    const pairs = wantedPairs(content.trip, content.stops);
    const answers = await route(pairs);
    const { itinerary } = viewOf(content, new Map(pairs.map(({ key }, at) => [key, answers[at]])));
    const { km, ferryKm, days } = itinerary.totals;
    return { km: km + ferryKm, days, legs: itinerary.legs, via: pairs.flatMap(pair => pair.via) };
  }

  it.each([
    ['mymaps-sights-layer-and-directions.kml', 2018, { via: [] }],
    ['line-with-two-inner-pins.kml', 357, {}],
    ['days-out-of-order.gpx', 2018, { days: 4 }],
    ['pin-at-zero.kml', 355, { days: 1 }],
  ])('%s is %i km', async (name, km, more) => {
    const { legs, ...trip } = await tripOf(meantFile(name));
    expect(legs.every(leg => leg.onRoad)).toBe(true);
    expect(errorOf(trip.km, km)).toBeLessThan(0.005);
    expect(trip).toMatchObject(more);
  });

  it.each(['mymaps-dragged-directions.kml', 'route-ends-and-scenic-track.gpx'])(
    '%s goes by Cachi and Molinos, also when saved with no signal',
    async name => {
      for (const hasSignal of [true, false]) {
        const { legs } = await tripOf(meantFile(name), { hasSignal });
        for (const town of [
          [-66.1625, -25.1203],
          [-66.2925, -25.4397],
        ]) {
          expect(projectOnLine(legs[0].course.measured(), town).offKm).toBeLessThan(2);
        }
      }
    },
  );

  it.each([
    ['Salta to San Pedro', { lat: -24.7821, lon: -65.4232 }, { lat: -22.9087, lon: -68.1997 }],
    [
      'Curitiba to Porto Alegre',
      { lat: -25.4284, lon: -49.2733 },
      { lat: -30.0346, lon: -51.2177 },
    ],
    [
      'Bariloche to El Calafate',
      { lat: -41.1335, lon: -71.3103 },
      { lat: -50.3379, lon: -72.2648 },
    ],
    ['Lima to Cusco', { lat: -12.0464, lon: -77.0428 }, { lat: -13.532, lon: -71.9675 }],
  ])('a recording of each way from %s is followed, by few points or none', async (_, from, to) => {
    const { body } = await traveller.post('/routes/ways', { vehicle: 'car', from, to });
    expect(body.ways.length).toBeGreaterThan(1);
    for (const [index, way] of body.ways.entries()) {
      // A receiver is some ten metres out.
      const recorded = decodePolyline(way.polyline).map(([lon, lat]) => [
        lon + 0.0001,
        lat - 0.00005,
      ]);
      const { km, via } = await tripOf(kml(kmlLine(recorded)));
      expect(errorOf(km, way.distanceKm), way.label?.name).toBeLessThan(0.02);
      expect(via.length).toBeLessThanOrEqual(index === 0 ? 0 : 8);
    }
  });
});
