import { PLACE_KINDS } from '@sulear/core/contract';
import { findPlaces, gazetteerOf, PlaceGrid } from '@sulear/core/places';
import { cellsIn } from '@sulear/core/routing';
import { beforeAll, describe, expect, it } from 'vitest';
import { prepareMap } from '../../support/backend.ts';
import { openBothSides } from '../../support/saved-roads.ts';
import { hasGeo } from '../../support/shared.ts';
import { readQueries, readTrips } from './queries.ts';

describe.skipIf(!hasGeo)('a phone that has saved all of South America', () => {
  let source;
  beforeAll(async () => {
    const roads = (await openBothSides(await prepareMap('geo'))).phone();
    const index = new PlaceGrid();
    for (const cell of cellsIn([-82, -56, -34, 13])) {
      (await roads.placesIn(cell)).forEach(place => index.add(place));
    }
    source = { index, gazetteers: [gazetteerOf(index.places)] };
  });

  const missesOf = queries =>
    queries
      .filter(({ query: { q, ...point }, isIntended }) => {
        const near = 'lat' in point ? point : null;
        return !isIntended(findPlaces(source, q, { near, kinds: PLACE_KINDS })[0]);
      })
      .map(({ query }) => query.q);

  it('finds the lines of plans', () => {
    expect(missesOf(readQueries('plans'))).toEqual([]);
  });

  it("knows a trip's next stop nine times in ten, though it has few other names", () => {
    const queries = [...readTrips('tuned'), ...readTrips('held-out')];
    const missed = missesOf(queries);
    expect(missed.length, missed.join('; ')).toBeLessThanOrEqual(queries.length * 0.1);
  });

  it.each([
    ['floripa', 'Florianópolis'],
    ['torres del paine', 'Torres del Paine'],
  ])('knows the highlight "%s"', (query, name) => {
    expect(findPlaces(source, query, { kinds: PLACE_KINDS })[0].name).toBe(name);
  });
});
