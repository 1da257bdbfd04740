import { expect, test } from 'vitest';
import { visitedCountries } from './visits.ts';

test.each([
  ['a road that strays over the line', 'BR', 'BR', 'BR 50, PY 1, BR 2, PY 0.5', 'BR BR BR BR'],
  ['two dips close together', 'BR', 'BR', 'BR 9, PY 2, BR 0.1, PY 2, BR 9', 'BR BR BR BR BR'],
  ['a real visit', 'AR', 'AR', 'AR 70, CL 3, AR 295', 'AR CL AR'],
  ['a visit in two parts', 'AR', 'AR', 'AR 70, CL 2, CL 2, AR 295', 'AR CL CL AR'],
  ['twin towns', 'UY', 'BR', 'UY 1, BR 0.5', 'UY BR'],
  ['a wavering crossing', 'BR', 'UY', 'BR 1, UY 0.25, BR 0.5, UY 500', 'BR BR BR UY'],
  ['a stop whose nearest road is abroad', 'UY', 'UY', 'BR 0.25, UY 500', 'UY UY'],
  ['a corner of a third country', 'PY', 'AR', 'PY 30, BR 2, AR 40', 'PY PY AR'],
  ['a hop along the far side of a border street', 'UY', 'UY', 'BR 0.5', 'UY'],
])('%s', (_, from, to, road, expected) => {
  const parts = road.split(', ').map(part => ({
    countryCode: part.slice(0, 2),
    km: Number(part.slice(3)),
  }));
  expect(visitedCountries(parts, from, to).join(' ')).toBe(expected);
});
