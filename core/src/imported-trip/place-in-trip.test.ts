import { expect, test } from 'vitest';
import { contentOf, viewOf } from '../itinerary/testing/views.ts';
import { atOnce } from '../steps/index.ts';
import { lodgingNear, placeInTrip } from './index.ts';

/** Towns `a` to `g` lie a degree apart southwards, and `x` and `y` far to the east. */
const town = name => ({
  name,
  nights: null,
  ...({ x: { lat: -33, lon: -63 }, y: { lat: -31, lon: -63 } }[name] ?? {
    lat: -30 - 'abcdefg'.indexOf(name),
    lon: -68,
  }),
});
const tripBy = (towns, reached = 0) =>
  viewOf(
    contentOf(
      {},
      [...towns].map((name, index) => ({
        ...town(name),
        reachedOn: index < reached ? '2026-02-01' : null,
      })),
    ),
    new Map(),
  ).itinerary;

test.each([
  ['an empty trip', '', 'cab', 'cab'],
  ['sights in any order', 'ae', 'dbc', 'abcde'],
  ['the same journey', 'acea', 'acea', 'acea'],
  ['the same journey with one more stop', 'acea', 'acexa', 'acexa'],
  ['the next part', 'abc', 'cde', 'abcde'],
  ['the way home', 'ace', 'edca', 'acedca'],
  ['the way home, from the next town on', 'ace', 'dba', 'acedba'],
  ['the way to its start', 'cde', 'abc', 'abcde'],
  ['an outing from one of its stops', 'acg', 'cxyc', 'acxycg'],
  ['a journey elsewhere', 'ab', 'gxy', 'abgxy'],
  ['a stop behind those reached', 'acd', 'b', 'acbd', 2],
])('adding %s', (_, own, imported, expected, reached) => {
  const places = placeInTrip(tripBy(own, reached), [...imported].map(town));
  const newBefore = index =>
    places.filter(place => place.isNew && place.index === index).map(place => place.stop.name);
  expect([...own, ''].flatMap((name, index) => [...newBefore(index), name]).join('')).toBe(
    expected,
  );
});

test.each([
  ['ae', ['b', 'e']],
  ['b', ['b']],
  ['', []],
])('lodging near the trip "%s" is %j', (own, names) => {
  const places = [...'xbeg'].map(town).map(place => ({ ...place, lon: place.lon + 0.2 }));
  const { lodgings } = atOnce(lodgingNear(tripBy(own), places));
  expect(lodgings.map(place => place.name).sort()).toEqual(names);
});
