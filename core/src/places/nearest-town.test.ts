import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { nearestTown, PlaceGrid, SETTLEMENT_KINDS, townFinder } from './index.ts';

const degrees = fc.noBias(fc.nat(150_000)).map(units => units / 1e5);
const places = fc.record({
  lat: degrees,
  lon: degrees,
  kind: fc.constantFrom(...SETTLEMENT_KINDS),
  countryCode: fc.constantFrom('EC', 'CO'),
  population: fc.constantFrom(0, 300, 20_000, 2_000_000),
});

test.each([20, 300])('the finder agrees with nearestTown among %i towns', async numRuns => {
  const grid = new PlaceGrid();
  (await fc.sample(places, { seed: 1, numRuns })).forEach(town =>
    grid.add({ ...town, name: '', region: null }),
  );
  const townAt = townFinder(grid, 25);
  for (const { lon, lat, countryCode } of await fc.sample(places, { seed: 2, numRuns: 2000 })) {
    expect(townAt([lon, lat], countryCode)).toEqual(nearestTown(grid, [lon, lat], countryCode, 25));
  }
});
