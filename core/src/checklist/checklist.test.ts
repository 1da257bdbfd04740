import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { VEHICLE_TYPES } from '../records/index.ts';
import {
  borderSuggestions,
  entryPapers,
  readiness,
  suggestionId,
  vehicleSuggestions,
} from './index.ts';

const keys = suggestions => suggestions.map(({ key }) => key);

test('no series of suggested sets adds an item twice', async () => {
  const offer = fc.tuple(
    fc.constantFrom(...VEHICLE_TYPES),
    fc.option(fc.constantFrom('AR', 'CL', 'UY', 'PY', 'BO', 'PE', 'EC')),
  );
  await fc.assert(
    fc.property(fc.array(offer, { minLength: 1 }), offers => {
      const listed = [];
      for (const [vehicle, country] of offers) {
        const added = country
          ? borderSuggestions(country, vehicle, listed)
          : vehicleSuggestions(vehicle, listed);
        listed.push(...added.map(({ key }) => ({ suggestion: key })));
      }
      expect(listed.length).toBeGreaterThan(0);
      expect(new Set(listed.map(item => item.suggestion)).size).toBe(listed.length);
    }),
  );
});

test('each border asks for its own papers, and home for none', () => {
  expect(keys(borderSuggestions('CL', 'car', []))).toContain('soapex');
  expect(keys(borderSuggestions('AR', 'car', []))).toContain('triangles');
  expect(keys(borderSuggestions('AR', 'motorcycle', []))).not.toContain('triangles');
  expect(keys(borderSuggestions('EC', 'car', []))).toContain('identity');
  expect(borderSuggestions('BR', 'car', [])).toEqual([]);
});

test('a paper that ends on leaving is pending again at each later entry, and no other is', () => {
  const trip = { vehicleType: 'car', unwantedSuggestions: {} };
  const ticked = [];
  const pendingAt = entry =>
    keys(entryPapers('CL', { trip, checklist: ticked }, entry).filter(({ item }) => !item?.done));
  for (const entry of [1, 2]) {
    const added = borderSuggestions('CL', 'car', ticked, entry);
    ticked.push(...added.map(each => ({ suggestion: suggestionId(each), done: true })));
    expect(pendingAt(entry)).toEqual([]);
    expect(pendingAt(entry + 1)).toEqual(['chileImport', 'chileFood']);
  }
});

test.each([
  [0, 0, 0],
  [1, 4, 25],
  [2, 3, 67],
  [299, 300, 99],
  [5, 5, 100],
])('%i of %i ready is %i%%', (ready, count, percent) => {
  const items = Array.from({ length: count }, (_, index) => ({ done: index < ready }));
  expect(readiness(items)).toEqual({ ready, pending: count - ready, percent });
});
