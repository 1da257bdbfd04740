import { expect, test } from 'vitest';
import { nameAfterMove } from './moved-name';

const found = { name: 'Mendoza', lat: -32.9, lon: -68.8, isRenamed: false };
const renamed = { ...found, name: 'Casa da tia', isRenamed: true };
const at = (km, name, kind?) => ({ lat: found.lat - km / 111.2, lon: found.lon, name, kind });

test.each([
  ['a renamed stop, to a town', renamed, at(6, 'Godoy Cruz', 'city'), 'Casa da tia'],
  ['a renamed stop, to a tapped point', renamed, at(6, 'Godoy Cruz'), 'Casa da tia'],
  ['a renamed stop, with no signal', renamed, at(6, ''), 'Casa da tia'],
  ['a renamed stop, far', renamed, at(300, ''), 'Casa da tia'],
  ['any stop, within its area', found, at(6, ''), 'Mendoza'],
  ['a town, to another', found, at(6, 'Godoy Cruz', 'city'), 'Godoy Cruz'],
  ['a town, far and with no signal', found, at(300, ''), ''],
])('moving %s', (_, stop, place, name) => {
  expect(nameAfterMove(stop, place)).toBe(name);
});
