import { describe, expect, test } from 'vitest';
import { countryOfStay, stopChoices } from './index.ts';
import { makeLodging, south } from './testing/trips.ts';
import { along as viewAlong, lineOf, town, viewOf } from './testing/views.ts';

const along = (...input) => viewAlong(...input).itinerary;
const each = (itinerary, field) => itinerary.stops.map(stop => stop[field]);

describe('lodging entries', () => {
  test('go to the nearest stop within 50 km, or the one picked, and give it their nights', () => {
    const lodgings = [
      makeLodging('picked', 0, { stopId: along([0, 200, 400]).stops[2].stop.id }),
      makeLodging('near', 249, { nights: 2 }),
      makeLodging('far', 251, { countryCode: 'CL' }),
    ];
    const itinerary = along([0, 200, 400], { lodgings });
    expect(each(itinerary, 'nights')).toEqual([0, 2, 1]);
    expect(
      itinerary.stays.map(stay => `${countryOfStay(stay)} ${stay.stop?.index}`).sort(),
    ).toEqual(['AR 1', 'AR 2', 'CL undefined']);
  });

  test('skip the visit that only drives through', () => {
    const itinerary = along([0, 200, 400, 200], {
      at: { 1: { nights: 0 } },
      lodgings: [makeLodging('inn', 201)],
    });
    expect(each(itinerary, 'nights')).toEqual([0, 0, 1, 1]);
    expect(itinerary.stays[0].stop.index).toBe(3);
  });

  test('take the night on the road as they are now, after each edit of them', () => {
    const { content, answers } = viewAlong([0, 900], { roads: [{ towns: [town('Midway', 450)] }] });
    const nightWith = (...lodgings) => {
      const { days, stays } = viewOf({ ...content, lodgings }, answers).itinerary;
      const night = days[0].to;
      expect(night.stay).toBe(stays.find(stay => stay.roadNight === night) ?? null);
      return lineOf(days[0]);
    };
    const inn = makeLodging('inn', 400);
    expect([
      nightWith(),
      nightWith(inn),
      nightWith(inn),
      nightWith({ ...inn, ...south(500) }),
      nightWith({ ...inn, nights: 0 }),
    ]).toEqual([
      's0 → Midway 450',
      's0 → inn 400',
      's0 → inn 400',
      's0 → inn 500',
      's0 → Midway 450',
    ]);
  });

  test('leave the route with a skipped stop, unless another stop serves them', () => {
    const at = { 1: { skipped: true } };
    const stopId = along([0, 400]).stops[1].stop.id;
    const daysWith = (kms, fields) =>
      along(kms, { at, lodgings: [makeLodging('inn', 401, { nights: 3, ...fields })] }).days.length;
    expect([
      daysWith([0, 400, 800], { stopId }),
      daysWith([0, 400, 800], {}),
      daysWith([0, 400, 420, 800], { stopId }),
      daysWith([0, 400, 420, 800], {}),
    ]).toEqual([2, 2, 2, 4]);
  });

  test('ask only when a town is visited twice', () => {
    const itinerary = along([0, 200, 400, 403, 202]);
    const choices = km => stopChoices(itinerary, south(km)).map(stop => stop.index);
    expect([choices(205), choices(404), choices(100)]).toEqual([[1, 4], [3], []]);
  });
});
