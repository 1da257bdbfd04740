import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { pointSchema } from '../records/index.ts';
import { readCoordinates } from './typed-coordinates.ts';

test.each([
  '-25.51, -54.585',
  '-25.51,-54.585',
  '-25.51\t-54.585\n',
  '-25,51, -54,585',
  '-25,51,-54,585',
  '-25,51 -54,585',
  '-25,51; -54,585',
  '(-25.51, -54.585)',
  '"-25.51, -54.585"',
  '\u200e−25.51, –54.585.',
  '-25.51°, -54.585°',
  '25.51 S 54.585 W',
  '25,51° S, 54,585° O',
  '25.51s54.585w',
  'S25.51 W54.585',
  '54.585 W, 25.51 S',
  '25,51 sul 54,585 oeste',
  '25.51 Sur / 54.585 Oeste',
  `25°30'36"S 54°35'06.0"W`,
  `25º 30’ 36” S - 54º 35’ 06,0'' O`,
  '25°30′36″S, 54°35′6″W',
  `-25°30'36", -54°35'06"`,
  `S 25° 30.600' W 054° 35.100'`,
  'S25 30.6 W54 35.1',
  '25 30 36 S 54 35 6 W',
  'Lat: -25.51 Long: -54.585',
  'longitude -54,585, latitude -25,51',
  '{"lat": -25.51, "lng": -54.585}',
  'GPS: -25.51, -54.585',
  'geo:-25.51,-54.585,180;u=10',
  'geo:0,0?q=-25.51,-54.585(Camping)',
  'https://maps.google.com/?q=-25.51,-54.585',
  'Olha aqui https://maps.google.com/maps?q=-25.51%2C-54.585 que lugar',
  'https://www.google.com/maps/@-25.51,-54.585,15z',
  'https://www.google.com/maps/search/?api=1&query=-25.51%2C-54.585',
  'https://www.google.com/maps/search/-25.51,+-54.585?entry=tts',
  'https://www.google.com/maps/place/Foz/@-25.4,-54.7,12z/data=!4m6!3m5!8m2!3d-25.51!4d-54.585',
  `https://www.google.com/maps/place/25%C2%B030'36.0%22S+54%C2%B035'06.0%22W/@-25.4,-54.7,17z`,
  'https://www.openstreetmap.org/#map=14/-25.51/-54.585',
  'https://www.openstreetmap.org/?mlat=-25.51&mlon=-54.585#map=9/-25.4/-54.7',
  'https://waze.com/ul?ll=-25.51,-54.585&navigate=yes',
  'waze.com/ul?ll=-25.51,-54.585',
  'waze://?ll=-25.51,-54.585',
  'https://www.waze.com/pt-BR/live-map/directions?to=ll.-25.51%2C-54.585',
  'https://www.waze.com/live-map/directions?latlng=-25.51%2C-54.585',
  'https://osmand.net/go?lat=-25.51&lon=-54.585&z=15',
  'https://osmand.net/map?pin=-25.51,-54.585#9/-25.4/-54.7',
  'https://maps.apple.com/?ll=-25.51,-54.585&q=Camping',
  'https://maps.apple.com/place?address=Foz&coordinate=-25.51%2C-54.585&name=Camping',
  'https://maps.apple.com/?saddr=Current+Location&daddr=-25.51,-54.585',
  'https://maps.google.com/maps?ll=-20,-50&q=loc:-25.51,-54.585&source=embed',
  'google.navigation:q=-25.51,-54.585',
  'geo:-25.51,-54.585?q=Camping',
  'geo:0,0?q=-25.51,-54.585(Camping do Rio)',
  'https://www.google.com/maps/dir//Foz/@-20.4,-49.2,12z/data=!4m8!4m7!1m0!1m5!1m1!1s0x3:0x4!2m2!1d-54.585!2d-25.51',
  'Dormimos aqui https://maps.google.com/?q=-25.51,-54.585, muito bom',
  'Aqui (https://maps.google.com/?q=-25.51,-54.585).',
  'https://maps.app.goo.gl/abc123 -25.51, -54.585',
  'Camping Municipal -25.51, -54.585',
  'Fica em -25,51 -54,585 e custa R$ 40,00',
  `Camping 2: 25°30'36"S 54°35'06.0"W, na beira do rio`,
  '[09/01 10:32] Contato: -25.51, -54.585',
  '-25.51,-54.585,15z',
  '25.51* S, 54.585* W',
])('reads %s', text => {
  expect(readCoordinates(text)).toEqual({ point: { lat: -25.51, lon: -54.585 } });
});

test.each(['4,6 N 7,25 L', '4.6 norte, 7.25 este', '+4.6 +7.25', '4,6,7,25'])('reads %s', text => {
  expect(readCoordinates(text)).toEqual({ point: { lat: 4.6, lon: 7.25 } });
});

test.each([
  ['91, -54', 'latitudeOutOfRange'],
  ['geo:-91,10', 'latitudeOutOfRange'],
  ['-25.5, -181', 'longitudeOutOfRange'],
  [`25°61'S 54°35'W`, 'badMinutes'],
  ['25 S 54 N', 'conflictingHemispheres'],
  ['-25 N 54 W', 'conflictingHemispheres'],
  ['https://maps.app.goo.gl/abc123', 'shortLink'],
  ['goo.gl/maps/abc123', 'shortLink'],
  ['https://maps.apple/p/abc123', 'shortLink'],
  ['https://www.google.com/maps/d/u/0/viewer?mid=abc&ll=-28.9%2C-59.3&z=5', 'myMaps'],
  ['https://maps.google.com/?cid=123&ll=-28.9,-59.3', 'linkWithoutCoordinates'],
  ['https://www.openstreetmap.org/node/123#map=5/-28.9/-59.3', 'linkWithoutCoordinates'],
  ['https://www.google.com/maps/dir///@-28.9,-59.3,6z', 'linkWithoutCoordinates'],
  ['https://example.com/hotels?destination=Salta', 'linkWithoutCoordinates'],
])('names the problem with %s', (text, problem) => {
  expect(readCoordinates(text)).toEqual({ problem });
});

test.each([
  '',
  'Mendoza',
  'Ruta 40',
  '25 de Mayo',
  'BR-116',
  '-25.51',
  '-25,51',
  '85851-000',
  '1,2,3',
  'Diária 120,00 150,00',
  'Sair 06.30 - 07.15',
])('leaves "%s" to the search by name', text => {
  expect(readCoordinates(text)).toBeNull();
});

test.each([
  ['https://waze.com/ul/h66nww4846', -32.5933, -69.3456],
  ['https://osm.org/go/0EEQjE--', 51.511, 0.055],
  ['https://omaps.app/8wAAAAAAAA/Name', 0, 0],
])('decodes %s', (text, lat, lon) => {
  const point = { lat: expect.closeTo(lat, 2.8), lon: expect.closeTo(lon, 2.8) };
  expect(readCoordinates(text)).toEqual({ point });
});

test.each([
  'https://www.google.com/maps/search/?api=1&query=Uspallata',
  'https://www.google.com/maps/place/Uspallata/@-28.9,-59.3,6z',
  'https://www.google.com/maps/dir//Uspallata/@-28.9,-59.3,6z',
  'https://www.google.com/maps/place/CM43%2BMQ+Uspallata',
  'https://maps.google.com/?q=Uspallata&ll=-28.9,-59.3',
  'https://maps.apple.com/?q=Uspallata&sll=-28.9,-59.3',
  'https://waze.com/ul?q=Uspallata&ll=-28.9,-59.3',
  'https://www.openstreetmap.org/search?query=Uspallata#map=6/-28.9/-59.3',
  'geo:0,0?q=Uspallata',
])('takes the name in %s, and not the middle of its map', text => {
  expect(readCoordinates(text)).toEqual({ name: 'Uspallata' });
});

const named = name => ({ name, point: null });
const at = (lat, lon, name = '') => ({ name, point: { lat, lon } });

test.each([
  'https://www.google.com.br/maps/dir/Salta/-25.12,-66.16/Cafayate/@-25.4,-65.9,9z?entry=ttu',
  `https://www.google.com/maps/dir/Salta/'-25.12,-66.16'/Cafayate/`,
  'https://www.google.com/maps/dir/?api=1&destination=Cafayate&origin=Salta&waypoints=-25.12,-66.16',
  'https://www.google.com/maps/dir/?api=1&destination=Cafayate&waypoints=Salta%7C-25.12,-66.16',
  'https://maps.google.com/maps?saddr=Salta&daddr=-25.12,-66.16+to:Cafayate&ll=-25.4,-65.9',
  'https://maps.apple.com/directions?source=Salta&destination=Cafayate&waypoint=-25.12,-66.16&start=3',
])('reads every stop of %s', text => {
  const spots = [named('Salta'), at(-25.12, -66.16), named('Cafayate')];
  expect(readCoordinates(text)).toEqual({ spots });
});

test.each([
  'https://www.openstreetmap.org/directions?route=-20.1%2C-50.2%3B-25.51%2C-54.585#map=6/-23/-52',
  'https://www.waze.com/live-map/directions?to=ll.-25.51%2C-54.585&from=ll.-20.1%2C-50.2',
  'https://www.google.com/maps/dir/-20.1,-50.2/-25.51,-54.585/@-23,-52,7z',
])('reads both ends of %s', text => {
  expect(readCoordinates(text)).toEqual({ spots: [at(-20.1, -50.2), at(-25.51, -54.585)] });
});

test('tells the points that a road was dragged to from its stops', () => {
  const link =
    'https://www.google.com/maps/dir/-24.78,-65.41/Cafayate/@-25.4,-65.9,9z/data=!3m1!4b1' +
    '!4m14!4m13!1m5!3m4!1m2!1d-66.16!2d-25.12!3s0x1:0x2!1m5!1m1!1s0x3:0x4!2m2!1d-65.97!2d-26.07!3e0';
  expect(readCoordinates(link)).toEqual({
    spots: [
      { ...at(-24.78, -65.41), via: [{ lat: -25.12, lon: -66.16 }] },
      at(-26.07, -65.97, 'Cafayate'),
    ],
  });
});

test('never gives a point that a stop could not hold', async () => {
  const piece = fc.constantFrom(...`-,.; °'"SWN%`, '25', '54.5', '91', '181', 'geo:', ', ');
  await fc.assert(
    fc.property(fc.array(piece), pieces => {
      const reading = readCoordinates(pieces.join(''));
      return !reading || 'problem' in reading || pointSchema.safeParse(reading.point).success;
    }),
    { numRuns: 3000 },
  );
});
