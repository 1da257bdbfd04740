import { expect, test } from 'vitest';
import { cameraOn, cornerInSight } from './camera';

const CONTINENT = [-70, -55, -50, -3];
const framed = (bottom, screen) => cameraOn(CONTINENT, { top: 62, right: 36, bottom }, screen);
const y = lat => Math.log(Math.tan(Math.PI / 4 + (lat * Math.PI) / 360));

test('a route that fits over the drawer is framed whole', () => {
  expect(framed(371, { width: 390, height: 844 }).bounds).toEqual(CONTINENT);
});

test('the map zooms out only until the edge of the world meets the foot of the screen', () => {
  const { bounds, padding } = framed(322, { width: 320, height: 568 });
  const [west, south, east, north] = bounds;
  const scale = (568 - padding.top - padding.bottom) / (y(north) - y(south));
  expect((y(south) + Math.PI) * scale).toBeCloseTo(padding.bottom);
  expect((west + east) / 2).toBeCloseTo(-60);
});

test('the corner in sight is where the drawer begins', () => {
  const wholeWorld = { zoom: 1, bounds: [-180, -85.0511, 180, 85.0511] };
  const latitudes = [0, 256, 512].map(covered => cornerInSight(wholeWorld, covered).lat);
  expect(latitudes).toEqual([-85.0511, -66.5133, 0].map(lat => expect.closeTo(lat)));
});
