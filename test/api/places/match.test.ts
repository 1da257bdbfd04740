import { readFileSync } from 'node:fs';
import { MAX_NAMES_PER_MATCH } from '@sulear/core/contract';
import { readCoordinates, straightLineKm } from '@sulear/core/geo';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { MESSAGE, outlineOf, SPREADSHEET } from '../../../core/src/written-trip/testing/plans.ts';
import { startApi } from '../../support/api.ts';
import { paste } from '../../support/paste.ts';
import { hasShared, sharedPath } from '../../support/shared.ts';

let api, user;

beforeAll(async () => {
  api = await startApi({ map: hasShared ? 'geo' : 'sample' });
  user = await api.signIn();
});
afterAll(() => api?.stop());

const ATACAMA = 'Curitiba, Foz do Iguaçu 1, Corrientes 1, Salta 2, San Pedro de Atacama';

it.each([MESSAGE, MESSAGE.toUpperCase(), SPREADSHEET, SPREADSHEET.toLowerCase()])(
  'finds the stops of a plan: %#',
  async text => {
    expect(outlineOf(await paste(user, text))).toBe(ATACAMA);
  },
);

it('answers for each name, each part of a list and no point', async () => {
  const stops = [{ lat: -32.9, lon: -68.8 }, { q: 'Uspallata e Santiago' }, { q: 'Xyzzyq' }];
  expect((await user.post('/places/match', { stops })).body).toMatchObject([
    [],
    [
      { q: 'Uspallata', fit: 'close' },
      { q: 'Santiago', fit: 'close' },
    ],
    [{ q: 'Xyzzyq', fit: 'none' }],
  ]);
});

it('refuses more names than a trip could have', async () => {
  const stops = Array(MAX_NAMES_PER_MATCH + 1).fill({ q: 'Salta' });
  expect((await user.post('/places/match', { stops })).status).toBe(400);
});

describe.skipIf(!hasShared)('on real places', () => {
  const planFile = name => readFileSync(sharedPath('route-files/plans', name));

  it.each(['message.txt', 'spreadsheet.csv'])('reads %s', async name => {
    expect(outlineOf(await paste(user, planFile(name)))).toBe(ATACAMA);
  });

  it('reads every pasted link and position', async () => {
    const told = [];
    for (const { input, expected } of JSON.parse(String(planFile('pasted.json')))) {
      const trip = await paste(user, input);
      if (typeof expected === 'string') {
        told.push(outlineOf(trip) || readCoordinates(input).problem);
      } else {
        expect(trip.stops, input).toHaveLength(1);
        expect(straightLineKm(trip.stops[0], expected), input).toBeLessThan(0.02);
        expect(straightLineKm(readCoordinates(input).point, expected), input).toBeLessThan(0.02);
      }
    }
    expect(told).toEqual([
      'Curitiba, Uspallata',
      '-25.43, -32.5933',
      'myMaps',
      'Uspallata',
      'Mendoza, Uspallata',
    ]);
  });

  it.each([
    ['rio grande\nushuaia', 'AR AR'],
    ['pelotas\nrio grande\nchui', 'BR BR BR'],
    ['purmamarca\nsan pedro\ncalama', 'AR CL CL'],
    ['rosario\nsan pedro\nbuenos aires', 'AR AR AR'],
    ['paysandu\nmercedes\ncolonia', 'UY UY UY'],
    ['Curitiba\nUshuaia\nCuritiba', 'BR AR BR'],
  ])('settles the namesakes of %j', async (text, countries) => {
    const { stops } = await paste(user, text);
    expect(stops.map(stop => stop.countryCode).join(' ')).toBe(countries);
  });
});
