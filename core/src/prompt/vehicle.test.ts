import { expect, test } from 'vitest';
import { foldName } from '../places/index.ts';
import { vehicleIn } from './vehicle.ts';

test.each([
  ['10 days in Patagonia by 4X4', '4x4'],
  ['Atacama de moto, com calma', 'motorcycle'],
  ['Uruguay en casa rodante', 'motorhome'],
  ['de motor-home até Cusco', 'motorhome'],
  ['Carretera Austral e Cartagena', null],
  ['de carro ou de moto', null],
])('"%s" is by %s', (prompt, vehicle) => {
  expect(vehicleIn(foldName(prompt))).toBe(vehicle);
});
