import { expect, it } from 'vitest';
import { kmBetween, toLonLat } from '../geo/index.ts';
import { buildItinerary } from '../itinerary/index.ts';
import {
  answersFor,
  makeLodging,
  makeStop,
  makeTrip,
  part,
  south,
} from '../itinerary/testing/trips.ts';
import { tripCorridors } from './index.ts';

const trip = makeTrip();
const kmOf = position => Math.round(kmBetween(toLonLat(south(0)), position));
const corridorsOf = (stops, roads, lodgings = []) =>
  tripCorridors(buildItinerary(trip, stops, answersFor(trip, stops, roads), lodgings));
const inKm = ({ roads, spots }) => ({
  roads: roads.map(road => [kmOf(road[0]), kmOf(road.at(-1))]),
  spots: spots.map(kmOf),
});

it('gives each stretch its roads, stops, borders and lodging, and the overview of the trip', () => {
  const corridors = corridorsOf(
    [makeStop('Río Gallegos', 0), makeStop('Ushuaia', 580)],
    [{ parts: [part('AR', 70), part('CL', 210), part('AR', 300)] }],
    [makeLodging('Camping', 570)],
  );
  expect(corridors.map(inKm)).toEqual([
    { roads: [[0, 70]], spots: [0, 70] },
    { roads: [[70, 280]], spots: [70, 280] },
    { roads: [[280, 580]], spots: [580, 280, 570] },
  ]);
  for (const { overview } of corridors) {
    expect(overview.bbox[1]).toBeCloseTo(south(630).lat);
    expect(overview.bbox[3]).toBeCloseTo(south(-50).lat);
  }
});

it('saves the ends of a straight line, but no road and no border along it', () => {
  const stops = [makeStop('Mendoza', 0), makeStop('Santiago', 300, { countryCode: 'CL' })];
  expect(corridorsOf(stops, [null]).map(inKm)).toEqual([
    { roads: [], spots: [0] },
    { roads: [], spots: [300] },
  ]);
});

it('saves lodging that is far from every stop', () => {
  const stops = [makeStop('Salta', 0), makeStop('Mendoza', 1200)];
  const lodgings = [makeLodging('On the way', 400), makeLodging('Far beyond', 2000)];
  expect(inKm(corridorsOf(stops, [{ parts: [part('AR', 1200)] }], lodgings)[0]).spots).toEqual([
    0, 1200, 400, 2000,
  ]);
});

it('has nothing to save for a trip with no stops', () => {
  expect(corridorsOf([], [])).toEqual([]);
});
