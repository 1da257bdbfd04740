import { expect, it } from 'vitest';
import { legAnswerSchema } from '../contract/index.ts';
import { readStoredLeg, writeStoredLeg } from './stored-leg.ts';
import { legOf, straightPath } from './testing/paths.ts';

const path = straightPath(
  [
    [90, 90],
    [20, 80, { surface: 'ferry' }],
    [90, 90],
  ],
  {
    countries: [['AR', 100], ['CL']],
    booths: [{ atKm: 20, name: 'Peaje "1"', charge: '900 ARS' }],
    heights: [
      [0, 7],
      [120.37, 4831],
      [200, 2445],
    ],
  },
);
const leg = { ...legOf(path, [['Salta', 'city', 1]]), offRoadKm: { from: 0, to: 0 }, build: 'b1' };

it('gives back a leg as it was stored, with no field name in its lists', () => {
  expect(new Set(leg.marks.map(mark => mark.kind)).size).toBe(4);
  for (const answer of [
    legAnswerSchema.parse(leg),
    { ...leg, heights: null },
    { state: 'noRoad' },
  ]) {
    expect(readStoredLeg(writeStoredLeg(answer))).toEqual(answer);
    expect(writeStoredLeg(answer)).not.toMatch(/"(atKm|minutes)"/);
  }
});

it('keeps fields that it has no layout for', () => {
  const later = { ...leg, weather: 'dry', spans: leg.spans.map(span => ({ ...span, lanes: 2 })) };
  expect(readStoredLeg(writeStoredLeg(later))).toEqual(later);
});

it('reads a leg of 1.0.0, from the phone or from a server, as one with no facts', () => {
  const stored = `{"state":"ok","distanceKm":9,"durationMin":8,"polyline":"??_ibE?",
    "parts":[{"countryCode":"AR","km":9,"minutes":8,"ferry":false}],"fuelAtKm":[2],
    "towns":[{"name":"Salta","lat":0,"lon":0,"atKm":0}],"offRoadKm":{"from":0,"to":0}}`;
  const expected = { ...JSON.parse(stored), spans: [], marks: [], heights: null, build: null };
  expect(readStoredLeg(stored)).toEqual(expected);
  expect(legAnswerSchema.parse(JSON.parse(stored))).toEqual(expected);
});

it("ignores a later server's kinds of mark and surface", () => {
  const later = {
    ...leg,
    marks: [{ kind: 'ford', atKm: 3 }, ...leg.marks],
    spans: [{ ...leg.spans[0], surface: 'ice' }],
  };
  expect(legAnswerSchema.parse(later)).toMatchObject({
    marks: leg.marks,
    spans: [{ surface: 'unknown' }],
  });
});
