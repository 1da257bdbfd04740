import { expect, it } from 'vitest';
import { countryAt } from '../../countries/index.ts';
import { HIGHLIGHTS } from '../../places/highlights/index.ts';
import { SUBJECTS } from '../prompt/vocabulary/index.ts';
import { CHARTED, RoadChart } from './road-chart.ts';
import { isSameSite } from './site.ts';

const namesOf = sites => sites.map(({ name }) => name);
const named = name => HIGHLIGHTS.find(site => site.name === name);

it('has each highlight once, in its own country', () => {
  expect(new Set(namesOf(HIGHLIGHTS)).size).toBe(HIGHLIGHTS.length);
  expect(HIGHLIGHTS.filter(a => HIGHLIGHTS.some(b => a !== b && isSameSite(a, b)))).toEqual([]);
  expect(HIGHLIGHTS.filter(site => countryAt(site.lon, site.lat) !== site.countryCode)).toEqual([]);
});

it('has words for every tag, and a highlight or town for every word', () => {
  const { areas, interests } = SUBJECTS;
  const withTowns = Object.keys(areas).filter(tag => areas[tag].towns.length);
  const tags = new Set([...HIGHLIGHTS.flatMap(site => site.tags), ...withTowns]);
  expect(tags).toEqual(
    new Set([...Object.keys(areas), ...interests.flatMap(one => one.tags), 'rough']),
  );
});

it('has measured driving times for every highlight that the map joins to another', () => {
  expect(namesOf(HIGHLIGHTS.filter(site => !CHARTED.includes(site)))).toEqual([]);
});

it('knows that neighbours across the ice field are days apart by road', () => {
  const chart = new RoadChart();
  const hours = (from, to) => chart.minutes(named(from), named(to)) / 60;
  expect(hours('El Chaltén', "Villa O'Higgins")).toBeGreaterThan(12);
  expect(hours('El Chaltén', 'El Calafate')).toBeLessThan(4);
});
