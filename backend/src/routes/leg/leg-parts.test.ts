import { KM_PER_DEGREE, measureLine } from '@sulear/core/geo';
import { expect, it } from 'vitest';
import { legParts } from './leg-parts.ts';

const road = {
  ...measureLine([
    [0, 0],
    [0, 100 / KM_PER_DEGREE],
  ]),
  sections: [
    { fromKm: 0, toKm: 10, minutes: 20, ferry: false },
    { fromKm: 10, toKm: 40, minutes: 20, ferry: false },
    { fromKm: 40, toKm: 60, minutes: 80, ferry: true },
    { fromKm: 60, toKm: 100, minutes: 30, ferry: false },
  ],
};
const runs = [
  { countryCode: 'AR', fromKm: 0, toKm: 55 },
  { countryCode: 'UY', fromKm: 55, toKm: 100 },
];

it('cuts at borders and at both ends of a ferry', () => {
  expect(legParts(road, runs, 'car')).toEqual([
    { countryCode: 'AR', km: 40, minutes: 40, ferry: false },
    { countryCode: 'AR', km: 15, minutes: 60, ferry: true },
    { countryCode: 'UY', km: 5, minutes: 20, ferry: true },
    { countryCode: 'UY', km: 40, minutes: 30, ferry: false },
  ]);
});

it('slows a motorhome, but not the ferry under it', () => {
  expect(legParts(road, runs, 'motorhome').map(part => part.minutes)).toEqual([48, 60, 20, 36]);
});

it('drives a rough track at 15 km/h, not at walking pace', () => {
  const track = { ...road, sections: [{ fromKm: 0, toKm: 30, minutes: 900, ferry: false }] };
  expect(legParts(track, runs, '4x4')).toMatchObject([{ km: 30, minutes: 120 }]);
});

it('takes three times as long on hairpins that double the length', () => {
  const [across, ahead] = [Math.sqrt(3) / 20, 1 / 20].map(km => km / KM_PER_DEGREE);
  const hairpins = measureLine(
    Array.from({ length: 201 }, (_, turn) => [(turn % 2) * across, turn * ahead]),
  );
  const whole = { fromKm: 0, toKm: hairpins.lengthKm };
  const pass = { ...hairpins, sections: [{ ...whole, minutes: 15, ferry: false }] };
  expect(legParts(pass, [{ ...whole, countryCode: 'PE' }], 'car')).toMatchObject([
    { km: 20, minutes: 45 },
  ]);
});
