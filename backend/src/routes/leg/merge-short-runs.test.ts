import { expect, it } from 'vitest';
import { mergeShortRuns } from './merge-short-runs.ts';

function parse(text) {
  let km = 0;
  return text.split(', ').map(run => {
    const [countryCode, length] = run.split(' ');
    return { countryCode, fromKm: km, toKm: (km += Number(length)) };
  });
}

it.each([
  ['a road that strays over the line', 'BR', 'BR', 'BR 50, PY 1, BR 2, PY 0.5, BR 40', 'BR 93.5'],
  ['a real visit', 'AR', 'AR', 'AR 70, CL 3, AR 295', 'AR 70, CL 3, AR 295'],
  ['twin towns', 'UY', 'BR', 'UY 1, BR 0.5', 'UY 1, BR 0.5'],
  ['a wavering crossing', 'BR', 'UY', 'BR 1, UY 0.25, BR 0.5, UY 500', 'BR 1.75, UY 500'],
  ['a stop whose nearest road is abroad', 'UY', 'UY', 'BR 0.25, UY 500', 'UY 500.25'],
  ['an arrival from just abroad', 'BR', 'BR', 'BR 500, UY 0.25', 'BR 500.25'],
  ['a corner of a third country', 'PY', 'AR', 'PY 30, BR 2, AR 40', 'PY 32, AR 40'],
  ['a short leg', 'UY', 'UY', 'BR 0.5', 'BR 0.5'],
])('handles %s', (_, from, to, runs, expected) => {
  expect(mergeShortRuns(parse(runs), { from, to })).toEqual(parse(expected));
});
