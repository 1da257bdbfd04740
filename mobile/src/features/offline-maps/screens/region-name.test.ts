import { beforeAll, expect, test } from 'vitest';
import { i18n } from '../../../i18n';
import { regionName } from './region-name';

beforeAll(async () => void (await i18n.changeLanguage('en')));

/** Each stretch is its stops' names, then that of the border that ends it. */
function namesOf(...lists) {
  const stretches = lists.map(([stops, border]) => ({
    stops: stops.map(name => ({ stop: { name } })),
    rows: [{ kind: 'border', mark: border && { name: border } }],
  }));
  return stretches.map((_, index) => regionName({ stretches }, index));
}

test('a region is named by its borders, or by its own side of one between two towns', () => {
  expect(namesOf([['Pelotas'], 'Chuí – Chuy'], [[], 'Puente San Martín'], [['Rosario']])).toEqual([
    'Pelotas to Chuí',
    'Chuy to Puente San Martín',
    'Puente San Martín to Rosario',
  ]);
});

test('a border with no name is still a border', () => {
  expect(namesOf([['Pelotas']], [[]], [['Rosario']])).toEqual([
    'Pelotas to border',
    'Border to border',
    'Border to Rosario',
  ]);
});
