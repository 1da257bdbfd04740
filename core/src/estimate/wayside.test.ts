import { expect, test } from 'vitest';
import { buildItinerary } from '../itinerary/index.ts';
import { answersFor, makeLodging, makeStop, makeTrip, part } from '../itinerary/testing/trips.ts';
import { estimate } from './index.ts';

/** Two days to a stop at km 900, a night there, then 200 km more. Each guessed night is R$ 80. */
function lodgingWithBedAt(km) {
  const trip = makeTrip();
  const kms = [0, 400, 900, 1000, 1100];
  const stops = kms.map(at => makeStop(`km ${at}`, at, { nights: at === 900 ? 1 : 0 }));
  const roads = kms.slice(1).map((at, index) => ({ parts: [part('AR', at - kms[index])] }));
  const bed = makeLodging('bed', km, { cost: '200' });
  const itinerary = buildItinerary(trip, stops, answersFor(trip, stops, roads), [bed]);
  return estimate(trip, itinerary, null).lodging;
}

test('an entry at a drive-through replaces the night on the road there', () => {
  expect(lodgingWithBedAt(420)).toMatchObject({ nights: 2, costBRL: '280.00' });
});

test('it replaces no night of another day', () => {
  expect(lodgingWithBedAt(1000)).toMatchObject({ nights: 2, costBRL: '360.00' });
});
