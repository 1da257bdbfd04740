import { borderSuggestions, entryPapers, vehicleSuggestions } from '@sulear/core/checklist';
import { encodePolyline, toLonLat } from '@sulear/core/geo';
import {
  buildItinerary,
  itineraryOf,
  noteAt,
  oneMoreNight,
  sleepHere,
  legWays,
} from '@sulear/core/itinerary';
import { MAX_STOPS } from '@sulear/core/records';
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { routeOf } from '../../../../core/src/route-file/testing/read.ts';
import { startSyncServer } from '../../../../test/support/sync-server.ts';
import { useFeedback } from '../../components/ui/feedback';
import { attachLibrary } from '../../data/library';
import { workspace } from '../../data/workspace';
import { shareFile } from '../../platform/share-file';
import { syncInTurn, syncPhone } from '../../testing/sync-phone';
import { addExpense, updateExpense } from '../costs/actions';
import { changeNightPrices } from '../costs/estimate';
import { planCost } from '../costs/planned-costs';
import { saveCrossingNote } from '../crossings/actions';
import { exportTrip } from '../import/export-trip';
import { chooseWay, closeCrossing, reopenCrossing } from '../legs/actions';
import { addLodging, logAsExpense, updateLodging } from '../lodging/actions';
import { completePlaces } from '../places/job';
import { addStop, changeTrip, reachStop, removeStop, updateStop } from '../stops/actions';
import { leavePaywall } from '../subscription/actions';
import { createTrip, deleteTrip, restoreTrip, updateTrip } from '../trips/actions';
import {
  addSuggestions,
  deleteChecklistItem,
  tickChecklistItem,
  tickPaper,
  updateChecklistItem,
} from '../vehicle/actions';

vi.mock('../../data/workspace');
vi.mock('../legs/job');
vi.mock('../places/api', () => ({
  fetchPlacesAt: async points => points.map(() => ({ name: 'Los Andes', countryCode: 'CL' })),
}));

const DAY = 86_400_000;
const money = { amount: '48500', currency: 'ARS', rateToBRL: '0.0037' };
const JAMA = { between: 'AR CL', lat: -23.227, lon: -67.063 };
const town = name => ({ name, lat: -33, lon: -69, countryCode: 'AR' });

let server, time, a, b, tripId;
beforeAll(async () => void (server = await startSyncServer()));
afterAll(() => server.stop());

/** Ten minutes on, somebody takes one of the app's own actions on that phone. */
async function on(phone, action) {
  time += 600_000;
  vi.mocked(workspace).mockReturnValue(phone);
  const detach = await attachLibrary(phone);
  return Promise.resolve(action(phone.book.library[tripId])).finally(detach);
}

const spend = note => addExpense(tripId, { money, note, category: 'fuel', date: '2027-02-01' });
const undo = () => useFeedback.getState().toast.action.run();
function avoidOn([from, to], what) {
  const outline = encodePolyline([from, to].map(toLonLat));
  return updateStop(from, { way: { via: [], avoid: [what], outline, nextStopId: to.id } });
}
const geocode = phone =>
  on(phone, () => completePlaces(phone.book, new Map(), new AbortController().signal));

/** What both phones show once they have synced. */
async function synced() {
  await syncInTurn(b, a, b);
  expect(a.book.library).toEqual(b.book.library);
  return a.book.library[tripId];
}

describe.each([
  ['is right', 0, 0],
  ['is a day ahead', DAY, DAY],
  ['is a day behind', -DAY, -DAY],
  ['jumps a day ahead', 0, DAY],
  ['jumps a day back', 0, -DAY],
])("when A's clock %s", (_, firstError, laterError) => {
  beforeEach(async () => {
    time = Date.UTC(2027, 0, 1);
    const trueTime = () => time;
    const user = await server.account(trueTime);
    [a, b] = [await syncPhone(user, { trueTime }), await syncPhone(user, { trueTime })];
    a.clockError = firstError;
    const stops = ['Mendoza', 'Uspallata', 'Santiago'].map(town);
    ({ id: tripId } = await on(a, () =>
      createTrip({ trip: { name: 'Andes', vehicleType: 'car' }, stops }),
    ));
    await syncInTurn(a, b);
    a.clockError = laterError;
  });

  test('a way chosen on one phone is shared round a stop that the other added on it', async () => {
    const [first, onTheWay, second] = [-69.5, -70, -70.5].map(lon => ({ lat: -32, lon }));
    await on(a, ({ stops }) => updateStop(stops[2], { lon: -71 }));
    await on(a, ({ trip, stops }) => {
      const polyline = encodePolyline([stops[1], first, second, stops[2]].map(toLonLat));
      const { legs } = buildItinerary(trip, stops, new Map(), []);
      return chooseWay(legs[1], { via: [first, second], label: null, polyline });
    });
    await on(b, () => addStop(tripId, { ...town('Barreal'), ...onTheWay }, 2));
    const ways = legWays((await synced()).stops);
    expect(ways.map(way => way?.via)).toEqual([undefined, [first], [second]]);
  });

  test('a crossing that both closed is reopened at once, and another closure stays', async () => {
    await on(a, () => closeCrossing(tripId, { lat: -32.81, lon: -70.07 }));
    await on(b, () => closeCrossing(tripId, { lat: -35.98, lon: -70.39, name: 'Pehuenche' }));
    const twin = await on(b, () => closeCrossing(tripId, { lat: -32.8101, lon: -70.07 }));
    await synced();
    await on(b, () => reopenCrossing(twin));
    expect((await synced()).closures).toMatchObject([{ name: 'Pehuenche' }]);
  });

  test("A's budget and B's start date both stay", async () => {
    await on(a, () => updateTrip(tripId, { budgetBRL: '5000' }));
    await on(b, () => updateTrip(tripId, { startDate: '2027-02-01' }));
    expect((await synced()).trip).toMatchObject({ budgetBRL: '5000', startDate: '2027-02-01' });
  });

  test("A's wait and B's note on one border make one record", async () => {
    await on(a, () => saveCrossingNote(tripId, JAMA, { waitMinutes: 180 }));
    await on(b, () => saveCrossingNote(tripId, JAMA, { text: 'Opens at 9' }));
    expect((await synced()).crossingNotes).toMatchObject([
      { waitMinutes: 180, text: 'Opens at 9' },
    ]);
  });

  test("a ferry's fare typed on both is one cost, at the later amount", async () => {
    const crossing = { between: 'ferry', lat: -52.47, lon: -69.54 };
    const fare = { name: 'Ferry', currency: 'BRL', rateToBRL: '1', category: 'tolls', crossing };
    await on(a, () => planCost(tripId, { ...fare, amount: '130' }));
    await on(b, () => planCost(tripId, { ...fare, amount: '120' }));
    expect((await synced()).plannedCosts).toMatchObject([{ amount: '120' }]);
  });

  test('notes made on maps that place a border apart read as one, and are cleared as one', async () => {
    const moved = { ...JAMA, lon: -67.073 };
    await on(a, () => saveCrossingNote(tripId, JAMA, { waitMinutes: 180, text: 'Eat the fruit' }));
    await on(b, () => saveCrossingNote(tripId, moved, { text: 'Opens at 9' }));
    expect(noteAt((await synced()).crossingNotes, JAMA)).toEqual({
      waitMinutes: 180,
      text: 'Opens at 9\nEat the fruit',
    });
    await on(b, () => saveCrossingNote(tripId, moved, { waitMinutes: null, text: '' }));
    expect(noteAt((await synced()).crossingNotes, JAMA)).toEqual({ waitMinutes: null, text: '' });
  });

  test('a paper ticked at the border on A is ticked in the set that B adds later', async () => {
    const papers = entryPapers('CL', a.book.library[tripId], 1);
    await on(a, () => tickPaper(tripId, papers[0], papers, true));
    await on(b, () => addSuggestions(tripId, listed => borderSuggestions('CL', 'car', listed)));
    const { checklist } = await synced();
    expect(checklist).toHaveLength(10);
    expect(checklist.filter(item => item.done)).toMatchObject([{ suggestion: 'soapex' }]);
  });

  describe("with Chile's papers on A's checklist", () => {
    const addPapers = () =>
      addSuggestions(tripId, listed => borderSuggestions('CL', 'car', listed));
    const paper = (content, key) => entryPapers('CL', content, 1).find(each => each.key === key);
    const remove = key => content => deleteChecklistItem(paper(content, key).item);
    beforeEach(async () => void (await on(a, addPapers)));

    test('one deleted on each phone stays gone from the set and from the border', async () => {
      await on(a, remove('vest'));
      await on(b, addPapers);
      await on(b, remove('ownerConsent'));
      const content = await synced();
      expect(content.checklist).toHaveLength(8);
      expect(entryPapers('CL', content, 1)).toHaveLength(8);
      expect(await on(a, addPapers)).toEqual([]);
      await on(b, undo);
      expect(paper(await synced(), 'ownerConsent').item).not.toBeNull();
    });

    test('a name typed on A outlasts the same paper added and ticked later on B', async () => {
      const title = 'SOAPEX, policy 4821';
      await on(a, content => updateChecklistItem(paper(content, 'soapex').item.id, { title }));
      await on(b, addPapers);
      await on(b, content => tickChecklistItem(paper(content, 'soapex').item.id, true));
      const content = await synced();
      expect(content.checklist).toHaveLength(10);
      expect(paper(content, 'soapex').item).toMatchObject({ title, renamed: true, done: true });
    });
  });

  test('the truly later of two edits of one field wins, whichever syncs last', async () => {
    await on(a, () => updateTrip(tripId, { name: 'Earlier' }));
    await on(b, () => updateTrip(tripId, { name: 'Later', travellers: 3 }));
    await on(a, () => updateTrip(tripId, { travellers: 4 }));
    expect((await synced()).trip).toMatchObject({ name: 'Later', travellers: 4 });
  });

  test('one more night on both is one night, and of two beds for it the later is kept', async () => {
    const today = '2027-02-01';
    const tap = (phone, rule) =>
      on(phone, content =>
        changeTrip(tripId, rule({ content, itinerary: itineraryOf(content, new Map()) }), 'Done'),
      );
    const bed = (name, lat) => ({ ...town(name), lat, kind: 'campsite', type: 'camping' });
    await on(a, () => updateTrip(tripId, { startDate: today }));
    await on(a, ({ stops }) => updateStop(stops[0], { nights: 1 }));
    await synced();
    await tap(a, view => oneMoreNight(view, today).change);
    await tap(b, view => oneMoreNight(view, today).change);
    expect(itineraryOf(await synced(), new Map()).totals.nights).toBe(2);

    await tap(a, view => sleepHere(view, bed('Zonda', -33.4), '2027-02-03', null));
    await tap(b, view => sleepHere(view, bed('Alerce', -33.2), '2027-02-03', null));
    const { stops, lodgings } = await synced();
    const added = stops.filter(stop => stop.addedFor);
    expect([...added, ...lodgings]).toMatchObject(Array(2).fill({ name: 'Alerce', lat: -33.2 }));
  });

  test("A's Arrived keeps B's budget and nights", async () => {
    await on(b, () => updateTrip(tripId, { budgetBRL: '5000' }));
    await on(b, ({ stops }) => updateStop(stops[1], { nights: 4 }));
    await on(a, ({ stops }) => reachStop(stops[1], '2026-02-01', 'Arrived'));
    const { trip, stops } = await synced();
    expect(trip).toMatchObject({ budgetBRL: '5000' });
    expect(stops[1]).toMatchObject({ nights: 4, reachedOn: expect.any(String) });
  });

  test.each([
    [
      'A deletes, then B logs',
      () => [
        [a, 'delete'],
        [b, 30],
      ],
    ],
    [
      'A logs, then B deletes',
      () => [
        [a, 1],
        [b, 'delete'],
      ],
    ],
    [
      'B deletes, then A logs',
      () => [
        [b, 'delete'],
        [a, 1],
      ],
    ],
  ])('%s: the expenses are announced, and restored with no Paywall', async (_, steps) => {
    let count = 0;
    for (const [phone, step] of steps()) {
      await on(phone, () =>
        step === 'delete'
          ? deleteTrip(tripId)
          : Promise.all(Array.from({ length: (count = step) }, () => spend('Nafta'))),
      );
    }
    expect(await synced()).toBeUndefined();
    for (const { book } of [a, b]) {
      expect(book.deletedTrips[tripId]).toMatchObject({
        unseenWork: expect.any(String),
        erasesAt: time + 30 * DAY,
      });
    }
    await on(a, () => createTrip({ trip: { name: 'The one free trip', vehicleType: 'car' } }));
    await on(a, () => restoreTrip(tripId));
    expect((await synced()).expenses).toHaveLength(count);
  });

  test('a trip deleted with all its work in sight is not announced, and counts when restored', async () => {
    await on(a, () => spend('Unsent'));
    await on(a, () => deleteTrip(tripId));
    await synced();
    expect(b.book.deletedTrips[tripId]).toMatchObject({
      unseenWork: null,
      expenses: [{ note: 'Unsent' }],
    });
    await on(b, () => createTrip({ trip: { name: 'The one free trip', vehicleType: 'car' } }));
    expect(await on(b, () => [restoreTrip(tripId), leavePaywall()][0])).toBe(false);
  });

  test('work that is still unsent after 30 days is kept as a copy', async () => {
    await on(b, () => deleteTrip(tripId));
    await b.sync();
    await on(a, () => spend('In the desert'));
    await server.trips.eraseLapsed(new Date((time += 30 * DAY)));
    await synced();
    const [copyId] = a.book.progress.rescuedTripIds;
    expect(b.book.library).toMatchObject({
      [copyId]: { stops: { length: 3 }, expenses: [{ note: 'In the desert' }] },
    });
    expect(b.book.deletedTrips).toEqual({});
  });

  test('geocoding mends a guess, and beats no typed name, chosen country or delete', async () => {
    for (const isCountryGuessed of [true, true, false]) {
      await on(a, () => addStop(tripId, { ...town(''), isCountryGuessed }));
    }
    await synced();
    await on(b, ({ stops }) => updateStop(stops[3], { name: 'Typed' }));
    await on(b, ({ stops }) => removeStop(stops[4], 'Deleted'));
    await geocode(a);
    expect((await synced()).stops.slice(3)).toMatchObject([
      { name: 'Typed', countryCode: 'CL' },
      { name: 'Los Andes', countryCode: 'AR' },
    ]);
  });

  test("the car's set and Argentina's papers, added on both, are 21 items, and stay ticked", async () => {
    async function addBoth() {
      await addSuggestions(tripId, listed => vehicleSuggestions('car', listed));
      await addSuggestions(tripId, listed => borderSuggestions('AR', 'car', listed));
    }
    await on(b, addBoth);
    await on(b, ({ checklist }) => tickChecklistItem(checklist[0].id, true));
    await on(a, addBoth);
    expect((await synced()).checklist.map(({ done }) => done)).toEqual([
      true,
      ...Array(20).fill(false),
    ]);
  });

  test('a stay logged on both is one expense, at the cost typed last', async () => {
    const camp = { ...town('Camping'), ...money, tripId, type: 'camping', nights: 1, cost: '9000' };
    await on(b, () => addLodging(camp));
    await synced();
    await on(b, ({ lodgings }) => updateLodging(lodgings[0], { cost: '12000' }));
    await on(b, ({ lodgings }) => logAsExpense(lodgings[0], '2027-01-01'));
    await on(b, ({ expenses }) => updateExpense(expenses[0].id, { note: 'Cash' }));
    await on(a, ({ lodgings }) => logAsExpense(lodgings[0], '2027-01-01'));
    expect((await synced()).expenses).toMatchObject([{ amount: '12000', note: 'Cash' }]);
  });

  test("a price for camping and another phone's for rooms both stay", async () => {
    await on(a, () => changeNightPrices(tripId, undefined, { camping: '30' }));
    await on(b, () => changeNightPrices(tripId, undefined, { lodging: '250' }));
    expect((await synced()).trip.nightPrices).toEqual({ camping: '30', lodging: '250' });
  });

  test("undoing a stop's delete keeps what the other phone typed meanwhile", async () => {
    await on(b, ({ stops }) => updateStop(stops[1], { nights: 4 }));
    await on(a, ({ stops }) => removeStop(stops[1], 'Deleted'));
    expect((await synced()).stops).toHaveLength(2);
    await on(a, undo);
    expect((await synced()).stops[1].nights).toBe(4);
  });

  test("undoing a stop's delete keeps a way that the other phone chose", async () => {
    await on(a, ({ stops }) => avoidOn(stops, 'tolls'));
    await on(a, ({ stops }) => avoidOn(stops.slice(1), 'tolls'));
    await synced();
    await on(b, ({ stops }) => avoidOn(stops, 'ferries'));
    await on(a, ({ stops }) => removeStop(stops[1], 'Deleted'));
    await synced();
    await on(a, undo);
    expect((await synced()).stops[0].way.avoid).toEqual(['ferries']);
  });

  test("undoing a stop's reordering keeps the name and pin that the other phone gave it", async () => {
    await on(a, ({ stops }) => avoidOn(stops, 'tolls'));
    await on(b, ({ stops }) => updateStop(stops[0], { name: 'Maipú', lat: -32.98, lon: -68.78 }));
    await on(a, ({ stops }) => updateStop(stops[0], { index: 2 }));
    await synced();
    await on(a, undo);
    expect((await synced()).stops[0]).toMatchObject({ name: 'Maipú', lat: -32.98 });
  });
});

test('two phones that each add the last stop that fits both keep theirs, also through an export', async () => {
  time = Date.now();
  const user = await server.account();
  [a, b] = [await syncPhone(user), await syncPhone(user)];
  const stops = Array(MAX_STOPS - 1).fill(town('Halt'));
  ({ id: tripId } = await on(b, () =>
    createTrip({ trip: { name: 'Long', vehicleType: 'car' }, stops }),
  ));
  await synced();
  await on(a, () => addStop(tripId, town('From A')));
  await on(b, () => addStop(tripId, town('From B')));
  await synced();
  await on(a, ({ stops }) => updateStop(stops[0], { name: 'Between', index: MAX_STOPS - 1 }));
  expect(
    (await synced()).stops
      .slice(MAX_STOPS - 2)
      .map(({ name }) => name)
      .join(),
  ).toMatch(/^From .,Between,From .$/);

  await on(a, content =>
    exportTrip(content, buildItinerary(content.trip, content.stops, new Map(), [])),
  );
  const imported = await routeOf(vi.mocked(shareFile).mock.lastCall[0].text);
  const namesIn = ({ stops }) => stops.map(({ name }) => name);
  const exported = namesIn(a.book.library[tripId]);
  await on(a, () => deleteTrip(tripId));
  ({ id: tripId } = await on(a, () =>
    createTrip({ ...imported, trip: { name: 'Again', vehicleType: 'car' } }),
  ));
  expect(namesIn(await synced())).toEqual(exported);
});
