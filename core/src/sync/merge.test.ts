import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { syncAnswerSchema } from '../contract/index.ts';
import { KINDS } from '../records/index.ts';
import {
  addOnce,
  amendRecord,
  checkRecord,
  createRecord,
  editRecord,
  geocodeRecord,
  mergePush,
  mergeRecords,
  setDeleted,
} from './index.ts';
import { stampsOf } from './stamps.ts';

const tripId = '11111111-1111-4111-8111-111111111111';
const id = '22222222-2222-4222-8222-222222222222';

const PLACES = [
  { lat: -26, lon: -70, countryCode: 'CL' },
  { lat: -33, lon: -66, countryCode: 'AR' },
  { lat: -9, lon: -60, countryCode: 'BR' },
];
const MONEY = [
  { amount: '100', currency: 'USD', rateToBRL: '5', amountBRL: '500' },
  { amount: '9000', currency: 'ARS', rateToBRL: '0.004', amountBRL: '36' },
];
const prices = camping => ({ camping, lodging: null });
const BODIES = {
  trip: { name: 'Andes', vehicleType: 'car' },
  stop: { tripId, order: 1, name: '', ...PLACES[0] },
  expense: { tripId, ...MONEY[0], category: 'lodging', date: '2027-02-01', lodgingId: id },
};
const CHANGES = {
  trip: [
    { name: 'Puna' },
    { budgetBRL: '5000' },
    { budgetBRL: null, avoid: ['tolls'] },
    { nightPrices: prices('30') },
    { countryNightPrices: { AR: prices('40') } },
    { countryNightPrices: { AR: prices('50'), CL: prices('60') } },
    { countryNightPrices: {} },
  ],
  stop: [...PLACES, { name: 'Bodega' }, { name: '' }, { nights: 4 }, { order: 7 }],
  expense: [...MONEY, { note: 'Cash' }, { note: null }, { date: '2027-02-02' }],
};

const created = (kind, time = 1, change = {}) =>
  createRecord(kind, kind === 'trip' ? tripId : id, { ...BODIES[kind], ...change }, time);
const unstamped = (kind, updatedAt, change = {}) => ({
  ...created(kind, 1, change),
  updatedAt,
  stamps: undefined,
});

/** What phones of any version could make of one record. So few times make many ties. */
function versionOf(kind) {
  const time = fc.integer({ min: 1, max: 4 });
  const change = fc.constantFrom(...CHANGES[kind]);
  const start = fc.constantFrom(
    (at, values) => created(kind, at, values),
    (at, values) => unstamped(kind, at, values),
    at => ({ ...unstamped(kind, at), deleted: true, body: null }),
    (at, values) =>
      kind === 'expense'
        ? { ...addOnce(kind, { ...BODIES[kind], ...values }, undefined, at), id }
        : created(kind),
  );
  const step = fc.constantFrom(
    (record, at, values) => editRecord(record, values, at),
    (record, _, values) => amendRecord(record, values),
    (record, at) => geocodeRecord(record, { name: `Town ${at}` }),
    (record, at) => setDeleted(record, !record.deleted, at),
  );
  return fc
    .tuple(start, time, change, fc.array(fc.tuple(step, time, change), { maxLength: 4 }))
    .map(([make, at, values, steps]) =>
      steps.reduce(
        (record, [take, ...how]) => (record.body ? take(record, ...how) : record),
        make(at, values),
      ),
    );
}

const content = record => ({ ...record, stamps: stampsOf(record), erasesAt: undefined });
const mergeAll = versions => versions.reduce(mergeRecords);

describe.each(Object.keys(BODIES))('the versions of one %s', kind => {
  const version = versionOf(kind);
  const holds = (...property) => fc.assert(fc.property(...property), { numRuns: 300 });

  it('merge alike in any order and grouping, and a repeat changes nothing', () => {
    return holds(version, version, version, (a, b, c) => {
      const all = mergeAll([a, b, c]);
      expect(content(mergeRecords(a, b))).toEqual(content(mergeRecords(b, a)));
      expect(content(mergeRecords(a, mergeRecords(b, c)))).toEqual(content(all));
      expect(mergeAll([all, c, a, b, all])).toBe(all);
    });
  });

  it('end the same on the server however they are batched, and never as a bad record', () => {
    return holds(
      fc.array(fc.array(version, { minLength: 1, maxLength: 3 }), { minLength: 1, maxLength: 3 }),
      pushes => {
        let stored = [];
        for (const push of pushes) {
          const { results, writes } = mergePush(push.map(checkRecord), {
            now: 9,
            stored,
            takeRoom: () => true,
          });
          expect(results.filter(({ status }) => status === 'rejected')).toEqual([]);
          stored = writes.length > 0 ? writes : stored;
        }
        expect(content(stored[0])).toEqual(content(mergeAll(pushes.flat().reverse())));
      },
    );
  });

  it('never mix the values of a group, even in a kind that is not known', () => {
    return holds(version, version, (a, b) => {
      const unknown = record => ({ ...content(record), kind: 'newer' });
      const { body } = mergeRecords(unknown(a), unknown(b));
      const groupIn = values => KINDS[kind].groups?.[0].map(key => values?.[key]);
      expect([groupIn(a.body), groupIn(b.body)]).toContainEqual(groupIn(body));
      expect(body).toEqual(mergeRecords(a, b).body);
    });
  });
});

describe('a merge', () => {
  const [trip, stop] = [created('trip', 100), created('stop', 100)];

  it("keeps each country's price, and the removal of one", () => {
    const priced = editRecord(trip, { countryNightPrices: { BO: prices('20') } }, 200);
    const a = editRecord(priced, { countryNightPrices: { AR: prices('40') } }, 300);
    const b = editRecord(
      priced,
      { countryNightPrices: { BO: prices('20'), CL: prices('60') } },
      400,
    );
    expect(mergeRecords(a, b).body.countryNightPrices).toEqual({
      AR: prices('40'),
      CL: prices('60'),
    });
  });

  it('does not let an edit freshen the other values of a record with no stamps', () => {
    const stale = editRecord(unstamped('trip', 10, { name: 'Old' }), { travellers: 3 }, 900);
    expect(mergeRecords(stale, unstamped('trip', 20, { name: 'New' })).body).toMatchObject({
      name: 'New',
      travellers: 3,
    });
  });

  it("revives a stop, whole, for a person's later edit and for nothing else", () => {
    const gone = setDeleted(editRecord(stop, { nights: 4 }, 200), true, 300);
    const lives = rival => !mergeRecords(gone, rival).deleted;
    expect(lives(editRecord(stop, { name: 'Earlier' }, 250))).toBe(false);
    expect(lives(amendRecord(stop, { order: 9 }))).toBe(false);
    expect(lives(geocodeRecord(stop, { name: 'Cafayate' }))).toBe(false);
    expect(mergeRecords(gone, editRecord(stop, { name: 'Later' }, 400))).toMatchObject({
      deleted: false,
      body: { name: 'Later', nights: 4 },
    });
  });

  it('revives a trip for no edit', () => {
    expect(
      mergeRecords(setDeleted(trip, true, 200), editRecord(trip, { name: 'Later' }, 300)).deleted,
    ).toBe(true);
  });

  it('ranks guessed, geocoded and chosen values of the same moment', () => {
    const guessed = createRecord('stop', id, BODIES.stop, 100, ['countryCode']);
    const geocoded = geocodeRecord(guessed, { countryCode: 'BO' });
    const chosen = editRecord(guessed, { countryCode: 'AR' }, 100);
    expect(mergeRecords(guessed, geocoded)).toMatchObject({
      updatedAt: 100,
      body: { countryCode: 'BO' },
    });
    expect(mergeRecords(geocoded, chosen).body.countryCode).toBe('AR');
  });

  it('keeps a typed name when another phone later nudges the pin and geocodes it', () => {
    const nudged = geocodeRecord(editRecord(stop, { lat: -26.01 }, 300), { name: 'Taltal' });
    expect(mergeRecords(nudged, editRecord(stop, { name: 'Camp' }, 200)).body).toMatchObject({
      name: 'Camp',
      lat: -26.01,
    });
  });
});

it('answers any JSON in place of a record with a rejection that fits the contract', () => {
  return fc.assert(
    fc.property(fc.jsonValue(), sent => {
      const [result] = syncAnswerSchema.shape.results.parse([checkRecord(sent)]);
      expect(result).toMatchObject({ status: 'rejected', reason: 'invalid' });
    }),
  );
});
