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
  'https://www.google.com/maps/dir/-20.1,-50.2/-25.51,-54.585/@-23,-52,7z',
  'https://www.openstreetmap.org/#map=14/-25.51/-54.585',
  'https://www.openstreetmap.org/?mlat=-25.51&mlon=-54.585#map=9/-25.4/-54.7',
  'https://waze.com/ul?ll=-25.51,-54.585&navigate=yes',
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
  ['https://maps.app.goo.gl/abc123', 'linkWithoutCoordinates'],
  ['geo:0,0?q=Mendoza', 'linkWithoutCoordinates'],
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
])('leaves "%s" to the search by name', text => {
  expect(readCoordinates(text)).toBeNull();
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
