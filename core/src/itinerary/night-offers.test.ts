import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { offersFor, routeStops, takeOffer, wantedPairs } from './index.ts';
import { answersFor, part, south } from './testing/trips.ts';
import {
  along,
  anyTrip,
  calendarOf,
  changed,
  editOf,
  lineOf,
  town,
  viewOf,
} from './testing/views.ts';

const lines = view => view.itinerary.days.map(lineOf);
const offersOn = (view, day) => offersFor(view, view.itinerary.days[day - 1].to);
const sleepIn = (view, day, name) => {
  const { own, others } = offersOn(view, day);
  return changed(
    view,
    takeOffer(
      view,
      [own, ...others].find(offer => offer?.town.name === name),
    ),
  );
};
const withTowns = (km, kms) =>
  along([0, km], { roads: [{ towns: kms.map(atKm => town(`km ${atKm}`, atKm)) }] });

test('taking any offer changes no date, and puts that night in its town and country', () => {
  let taken = 0;
  const property = fc.property(anyTrip, view => {
    for (const night of view.itinerary.legs.flatMap(leg => leg.roadNights).slice(0, 6)) {
      const { own, others } = offersFor(view, night);
      for (const offer of [own ?? [], others].flat()) {
        const after = changed(view, takeOffer(view, offer));
        const { to, km } = after.itinerary.days[night.day - 1];
        expect(calendarOf(after, view)).toEqual(calendarOf(view, view));
        expect([to.stop.name, to.countryCode]).toEqual([offer.town.name, offer.countryCode]);
        expect(Math.abs(km - offer.before.km)).toBeLessThanOrEqual(5 + km / 20);
        taken++;
      }
    }
  });
  return fc.assert(property).then(() => expect(taken).toBeGreaterThan(200));
});

test('up to four other towns are offered, with the days before and after', () => {
  const { own, others } = offersOn(
    withTowns(800, [100, 300, 330, 370, 400, 440, 470, 500, 700]),
    1,
  );
  expect(own.town.name).toBe('km 400');
  expect(others.map(({ before, after }) => [before.km, after.minutes])).toEqual([
    [330, 470],
    [370, 430],
    [440, 360],
    [470, 330],
  ]);
});

test('a town ten hours off is offered only when there is no other, and still makes two days', () => {
  expect(offersOn(withTowns(900, [450, 590]), 1).others).toEqual([]);
  const view = withTowns(900, [590, 700]);
  expect(offersOn(view, 1).others.map(offer => [offer.town.name, offer.isLong])).toEqual([
    ['km 590', true],
  ]);
  expect(lines(sleepIn(view, 1, 'km 590'))).toEqual(['s0 → km 590 590', 'km 590 → s1 310']);
});

test('the other nights stay where they were, and can be picked in turn', () => {
  const view = withTowns(1030, [340, 500, 690, 760]);
  const first = sleepIn(view, 1, 'km 500');
  expect(lines(first)).toEqual(['s0 → km 500 500', 'km 500 → km 690 190', 'km 690 → s1 340']);
  expect(lines(sleepIn(first, 2, 'km 760')).slice(1)).toEqual([
    'km 500 → km 760 260',
    'km 760 → s1 270',
  ]);
});

test('the days hold when the new legs come back longer, but not under a new daily limit', () => {
  const { content } = sleepIn(withTowns(1020, [535]), 1, 'km 535');
  const roads = [550, 495].map(km => ({ parts: [part('AR', km)] }));
  const routed = viewOf(content, answersFor(content.trip, routeStops(content.stops), roads));
  expect(routed.itinerary.totals.days).toBe(2);
  expect(changed(routed, { trip: { dailyDrivingHours: 5 } }).itinerary.totals.days).toBe(4);
});

test('they hold when a quicker road leaves the town, but not once the next stop is moved nearer', () => {
  const { content } = sleepIn(withTowns(1200, [400, 800]), 1, 'km 400');
  const roads = [400, 520].map(km => ({ parts: [part('AR', km)] }));
  const daysOf = stops =>
    viewOf({ ...content, stops }, answersFor(content.trip, routeStops(stops), roads)).itinerary
      .totals.days;
  expect(daysOf(content.stops)).toBe(3);
  expect(
    daysOf(content.stops.map(stop => (stop.name === 's1' ? { ...stop, ...south(920) } : stop))),
  ).toBe(2);
});

test('with no signal, a town that lies off the bypass keeps the road and its fuel', () => {
  const view = along([0, 800], { roads: [{ towns: [town('Aside', 400, { lon: -68.04 })] }] });
  expect(sleepIn(view, 1, 'Aside').itinerary.legs.map(leg => leg.onRoad)).toEqual([true, true]);
});

test('the town of a drive-through gives that stop the night, and is not added again', () => {
  const view = along([0, 400, 800], { at: { 1: { nights: 0, placeKind: 'town' } } });
  expect(sleepIn(view, 1, 's1').itinerary.stops.map(stop => stop.nights)).toEqual([0, 1, 0]);
});

test('a night behind offers nothing', () => {
  const view = withTowns(800, [400, 450]);
  const arrived = changed(view, editOf(view, 1, { reachedOn: '2027-02-02' }));
  expect(offersOn(arrived, 1)).toEqual({ own: null, others: [] });
});

test('a half that comes back through another country is asked for again, along the road it had', () => {
  const { content } = sleepIn(withTowns(800, [400]), 1, 'km 400');
  const stops = routeStops(content.stops);
  const atHome = { parts: [part('AR', 400)] };
  const abroad = { parts: [part('AR', 50), part('BO', 200), part('AR', 50)] };
  const kept = answersFor(content.trip, stops, [atHome, atHome]);
  expect(wantedPairs(content.trip, stops, kept)).toHaveLength(2);

  const strayed = answersFor(content.trip, stops, [atHome, abroad]);
  const [, usual, held] = wantedPairs(content.trip, stops, strayed);
  expect(held.via.map(({ lat }) => lat)).toEqual(
    [500, 600, 700].map(km => expect.closeTo(south(km).lat, 2)),
  );
  const countriesWith = answer =>
    viewOf(content, new Map([...strayed, [held.key, answer]])).itinerary.stretches.map(
      stretch => stretch.countryCode,
    );
  expect(countriesWith(kept.get(usual.key))).toEqual(['AR']);
  expect(countriesWith({ state: 'noRoad' })).toEqual(['AR', 'BO', 'AR']);
});
