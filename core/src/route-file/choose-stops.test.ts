import { expect, test } from 'vitest';
import { measureLine, projectOnLine, toLonLat } from '../geo/index.ts';
import { gpx, gpxTrack, kml, kmlLine, placemark, point, windingRoad } from './testing/documents.ts';
import { namesOf, routeOf } from './testing/read.ts';

const road = windingRoad(20_000);
const routeThrough = line => `<rte>${line.map(at => point('rtept', at)).join('')}</rte>`;
const waypointsBeside = count =>
  windingRoad(count)
    .map(([lon, lat], index) => point('wpt', [lon + 0.1, lat], `w${index}`))
    .join('');

test('thins a track to 50 stops that keep its ends, shape and length', async () => {
  const { stops, trackKm, summary } = await routeOf(gpx(gpxTrack(road)));
  const thinned = measureLine(stops.map(toLonLat));

  expect([thinned.line[0], thinned.line.at(-1)]).toEqual([road[0], road.at(-1)]);
  expect(stops.map(stop => stop.nights)).toEqual([null, ...Array(48).fill(0), null]);
  expect(Math.max(...road.map(at => projectOnLine(thinned, at).offKm))).toBeLessThan(6);
  expect(trackKm).toBeCloseTo(measureLine(road).lengthKm, 6);
  expect(summary.journey).toEqual({ kind: 'track', points: 20_000, kept: 50 });
});

test('keeps the far end of a track that comes back the same way', async () => {
  const out = windingRoad(1000);
  const { stops } = await routeOf(gpx(gpxTrack([...out, ...out.toReversed()])));
  expect(stops.map(toLonLat)).toContainEqual(out.at(-1));
});

test('leaves out the gaps between tracks and points without a fix', async () => {
  const days =
    gpxTrack([
      [-68, -30],
      [0, 0],
      [-68, -31],
    ]) +
    gpxTrack([
      [-68, -40],
      [-68, -41],
    ]);
  const { trackKm, summary } = await routeOf(gpx(days));
  expect(trackKm).toBeCloseTo(222.39, 1);
  expect(summary.skipped).toBe(1);
});

test('puts waypoints at their place along a track, and names an end after one', async () => {
  const waypoints = [
    [road[15_000], 'late'],
    [road[0], 'start'],
    [road[3000], 'early'],
  ];
  const { stops } = await routeOf(
    gpx(waypoints.map(each => point('wpt', ...each)).join('') + gpxTrack(road)),
  );
  expect(stops[0].name).toBe('start');
  expect(stops.filter(stop => stop.nights === null).map(stop => stop.name)).toEqual([
    'start',
    'early',
    'late',
    '',
  ]);
});

test('takes a KML line as the journey only when there are fewer than two pins', async () => {
  const onePin =
    kmlLine([
      [-68, -30],
      [-68, -32],
    ]) + placemark([-68, -31], 'a');
  expect(await namesOf(kml(onePin))).toEqual(['', 'a', '']);
  expect(await namesOf(kml(onePin + placemark([-68, -30], 'b')))).toEqual(['a', 'b']);
});

test('joins daily routes, and drives through the points that only shape them', async () => {
  const night = point('rtept', [-68, -33], 'night');
  const shaping = point('rtept', [-68, -31], 'RN40', '<extensions><x:ShapingPoint/></extensions>');
  const first = point('rtept', [-68, -30]) + shaping + point('rtept', [-68, -32]) + night;
  const { stops } = await routeOf(
    gpx(`<rte>${first}</rte><rte>${night}${point('rtept', [-68, -34])}</rte>`),
  );
  expect(stops.map(stop => stop.nights)).toEqual([null, 0, 0, null, null]);
});

test.each([
  [500, 0, 500],
  [501, 0, 50],
  [400, 200, 50],
  [400, 480, 20],
  [400, 500, 0],
])('of %i route points beside %i waypoints, keeps %i', async (points, waypoints, kept) => {
  const { stops, summary } = await routeOf(
    gpx(waypointsBeside(waypoints) + routeThrough(windingRoad(points))),
  );
  expect(summary).toEqual({ waypoints, journey: { kind: 'route', points, kept }, skipped: 0 });
  expect(stops).toHaveLength(waypoints + kept);
});

test('takes the length of a BaseCamp route from the road stored in it', async () => {
  const between = road.map(([lon, lat]) => `<gpxx:rpt lat="${lat}" lon="${lon}" />`).join('');
  const start = point('rtept', road[0], 'a', `<extensions>${between}</extensions>`);
  const { stops, trackKm } = await routeOf(
    gpx(`<rte>${start}${point('rtept', road.at(-1), 'b')}</rte>`),
  );
  expect(stops).toMatchObject([{ name: 'a' }, { name: 'b' }]);
  expect(trackKm).toBeCloseTo(measureLine(road).lengthKm, 6);
});
