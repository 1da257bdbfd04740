import { randomUUID } from 'node:crypto';
import { ledgerOf } from '@sulear/core/balances';
import { copyTrip } from '@sulear/core/sync';
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { viewOf } from '../../../../core/src/itinerary/testing/views.ts';
import { startSyncServer } from '../../../../test/support/sync-server.ts';
import { useFeedback } from '../../components/ui/feedback';
import { asOwnWork } from '../../data/db/record-queries';
import { attachLibrary } from '../../data/library';
import { workspace } from '../../data/workspace';
import { syncInTurn, syncPhone } from '../../testing/sync-phone';
import { useSession } from '../account/store';
import { addExpense, deleteExpense, updateExpense } from '../costs/actions';
import { expensesCsv } from '../costs/expenses-csv';
import { addLodging, logAsExpense } from '../lodging/actions';
import { createTrip, duplicateTrip, updateTrip } from '../trips/actions';
import {
  addRepayment,
  addTraveller,
  countTwins,
  deleteRepayment,
  mergeTravellers,
  placeMember,
  removeTraveller,
  renameTraveller,
  separateRecord,
  splitAll,
  updateRepayment,
} from './actions';
import { partyIn } from './party';

vi.mock('../../data/workspace');
vi.mock('../legs/job');

const date = '2027-02-01';
const reais = amount => ({ amount, currency: 'BRL', rateToBRL: '1' });

let server, time, rui, ana, tripId;
beforeAll(async () => void (server = await startSyncServer()));
afterAll(() => server.stop());

async function phoneOfNewAccount() {
  const trueTime = () => time;
  const user = await server.account(trueTime);
  return Object.assign(await syncPhone(user, { trueTime }), { user, userId: user.id });
}

/** Ten minutes on, on that phone, with what its screens would show. */
async function on(phone, action) {
  time += 600_000;
  vi.mocked(workspace).mockReturnValue(phone);
  useSession.setState({ user: { id: phone.userId, displayName: 'Viajante' } });
  const detach = await attachLibrary(phone);
  const content = phone.book.library[tripId];
  const party = content && partyIn(content);
  const who = name => party.travellers.find(traveller => traveller.name === name);
  const seen = content && { content, party, who, ...ledgerOf(party, content) };
  return Promise.resolve(action(seen)).finally(detach);
}

const spend = (phone, money, split?) =>
  on(phone, () => addExpense(tripId, { money, split, category: 'fuel', date }));
const name = (phone, typed) => on(phone, () => addTraveller(tripId, typed));
const repay = (phone, money, day = date) =>
  on(phone, ({ content, who }) =>
    addRepayment(
      tripId,
      { amountBRL: money.amount, ...money, fromId: who('Ana').id, toId: who('Rui').id, date: day },
      content.repayments,
    ),
  );
const balancesOn = phone =>
  on(phone, ({ balances }) => balances.map(each => `${each.traveller.name} ${each.balanceBRL}`));
const countOn = phone => phone.book.library[tripId].trip.travellers;

async function synced() {
  await syncInTurn(ana, rui, ana);
  expect([rui.book.pending.size, ana.book.pending.size]).toEqual([0, 0]);
  const balances = await balancesOn(rui);
  expect(await balancesOn(ana)).toEqual(balances);
  return balances;
}

async function anaJoins() {
  await rui.sync();
  await server.share(rui.user, tripId, ana.user);
  await synced();
}

const anaSaysWhoSheIs = () =>
  on(ana, ({ party, who }) => placeMember(tripId, party.newcomers[0], who('Ana').id));

beforeEach(async () => {
  time = Date.UTC(2027, 0, 1);
  [rui, ana] = [await phoneOfNewAccount(), await phoneOfNewAccount()];
  const trip = { name: 'Uyuni', vehicleType: 'motorcycle', travellers: 1 };
  ({ id: tripId } = await on(rui, () => createTrip({ trip })));
});

test('someone alone stores no traveller, and exports no payer', async () => {
  expect(await spend(rui, reais('90'))).toMatchObject({ payerId: null, sharerIds: [] });
  expect(rui.book.library[tripId].travellers).toEqual([]);
  expect(await on(rui, ({ content }) => expensesCsv(viewOf(content, new Map())))).not.toContain(
    'Quem pagou',
  );
});

test('members who pay apart, with nobody named, make the same two travellers', async () => {
  await anaJoins();
  expect(countOn(rui)).toBe(2);
  await spend(rui, reais('100'));
  await spend(ana, reais('40'));
  expect((await synced()).sort()).toEqual(['Viajante -30.00', 'Viajante 30.00']);
});

test('Ana, named by hand, joins and stays one person', async () => {
  await on(rui, () => addTraveller(tripId, 'Ana', 'Rui'));
  await spend(rui, reais('100'));
  await anaJoins();
  await spend(rui, reais('20'));
  await anaSaysWhoSheIs();
  await spend(ana, reais('40'));
  expect(await synced()).toEqual(['Ana -40.00', 'Rui 40.00']);
  expect(countOn(rui)).toBe(2);
});

test("expenses from before anyone was named are split when asked, but yield to another phone's edit", async () => {
  const [kept, hers, dropped] = [
    await spend(rui, reais('100')),
    await spend(rui, reais('20')),
    await spend(rui, reais('7')),
  ];
  await on(rui, () => addTraveller(tripId, 'Ana', 'Rui'));
  await anaJoins();
  expect(await synced()).toEqual(['Ana 0.00', 'Rui 0.00']);
  await on(ana, ({ who }) =>
    updateExpense(hers.id, { split: { payerId: who('Ana').id, sharerIds: [who('Rui').id] } }),
  );
  await on(ana, () => deleteExpense(dropped));
  await on(rui, () => splitAll(tripId, new Set([kept.id, hers.id, dropped.id]), null));
  expect(await synced()).toEqual(['Ana -30.00', 'Rui 30.00']);
  await on(rui, useFeedback.getState().toast.action.run);
  expect(await synced()).toEqual(['Ana 20.00', 'Rui -20.00']);
});

describe('with Rui and Ana on their own phones', () => {
  beforeEach(async () => {
    await on(rui, () => addTraveller(tripId, 'Ana', 'Rui'));
    await anaJoins();
    await anaSaysWhoSheIs();
    await spend(rui, reais('200'));
    await synced();
  });

  test('both name Caio, who shares only what comes after, in three currencies', async () => {
    await name(rui, 'Caio');
    await name(ana, 'CAIO ');
    await spend(rui, { amount: '27000', currency: 'ARS', rateToBRL: '0.004' });
    await spend(ana, { amount: '20000', currency: 'CLP', rateToBRL: '0.005' });
    await on(rui, ({ who }) => renameTraveller(tripId, who('Caio').id, 'Caio Lima'));
    expect(await synced()).toEqual(['Ana -69.34', 'Caio Lima -69.33', 'Rui 138.67']);
    const csv = await on(ana, ({ content }) => expensesCsv(viewOf(content, new Map())));
    expect(csv).toContain('Quem pagou;Dividido entre');
    expect(csv).toContain(';100;Ana;Ana, Caio Lima, Rui');

    await name(ana, 'Caio');
    expect(countOn(ana)).toBe(4);
  });

  test('the estimate counts people added apart, and a larger number that was typed', async () => {
    await name(rui, 'Caio');
    await name(ana, 'Davi');
    await synced();
    expect([countOn(rui), countOn(ana)]).toEqual([4, 4]);
    const copyId = await on(ana, ({ content }) => duplicateTrip(content));
    expect(ana.book.library[copyId].trip.travellers).toBe(4);
    await on(rui, () => updateTrip(tripId, { travellers: 6 }));
    expect(countOn(rui)).toBe(6);
  });

  test('one person under two names is merged, and a wrong merge is taken back', async () => {
    await name(rui, 'Beto');
    await name(ana, 'Roberto');
    await spend(rui, reais('30'));
    await spend(ana, reais('60'));
    const apart = await synced();
    await on(rui, ({ who }) => mergeTravellers(tripId, who('Beto').id, who('Roberto').id));
    expect(await synced()).toEqual(['Ana -70.00', 'Roberto -30.00', 'Rui 100.00']);
    await on(ana, ({ who }) => separateRecord(who('Roberto').records[1]));
    expect(await synced()).toEqual(apart);
  });

  test('a couple who stop sharing a purse each keep their own account', async () => {
    await on(rui, ({ who }) => mergeTravellers(tripId, who('Ana').id, who('Rui').id));
    expect(await synced()).toEqual(['Rui 0.00']);
    await on(rui, ({ who }) =>
      separateRecord(who('Rui').records.find(each => each.name === 'Ana')),
    );
    await synced();
    await spend(ana, reais('40'));
    expect(await synced()).toEqual(['Ana -80.00', 'Rui 80.00']);
  });

  test('one removed while the other phone charged them keeps that share, and can come back', async () => {
    await name(rui, 'Caio');
    await synced();
    await on(rui, ({ who }) => removeTraveller(tripId, who('Caio')));
    expect(await balancesOn(rui)).toEqual(['Ana -100.00', 'Rui 100.00']);
    await spend(ana, reais('30'));
    await synced();
    await spend(ana, reais('10'));
    expect(await synced()).toEqual(['Ana -75.00', 'Caio -10.00', 'Rui 85.00']);
    expect(countOn(ana)).toBe(2);
    await name(ana, 'caio');
    await spend(ana, reais('3'));
    expect(await synced()).toEqual(['Ana -73.00', 'Caio -11.00', 'Rui 84.00']);
  });

  test('a member who leaves keeps her balance, and shares nothing more', async () => {
    await server.trips.removeMember(ana.userId, tripId, ana.userId);
    await rui.sync();
    await spend(rui, reais('50'));
    expect(await balancesOn(rui)).toEqual(['Ana -100.00', 'Rui 100.00']);
    expect(countOn(rui)).toBe(1);
  });

  test('a copy keeps who paid, who is who, and the odd centavos', async () => {
    await name(ana, 'Caio');
    await spend(ana, reais('0.05'));
    const before = await balancesOn(ana);
    const { book } = ana;
    const copies = copyTrip(book.records.get(tripId), book.recordsOf(tripId), randomUUID());
    await book.commit(() => ({ put: copies.map(asOwnWork) }));
    ({ tripId } = copies[0]);
    expect(await balancesOn(ana)).toEqual(before);
    expect(await on(ana, ({ party }) => party.me.name)).toBe('Ana');
  });

  test('a stay is paid by whoever logs it, and once if both do', async () => {
    const place = { name: 'Hostal', lat: -20.46, lon: -66.82, type: 'lodging', nights: 1 };
    const stay = await on(rui, () => addLodging({ ...place, ...reais('80'), cost: '80', tripId }));
    await synced();
    await on(ana, () => logAsExpense(stay, date));
    expect(await balancesOn(ana)).toEqual(['Ana -60.00', 'Rui 60.00']);
    await on(rui, () => logAsExpense(stay, date));
    expect(['Rui 60.00', 'Rui 140.00']).toContain((await synced())[1]);
  });

  test('a repayment that both record counts once, and goes as one', async () => {
    await repay(ana, reais('100'));
    await repay(rui, reais('100.00'), '2027-02-02');
    expect(await synced()).toEqual(['Ana 0.00', 'Rui 0.00']);
    expect(rui.book.library[tripId].expenses).toMatchObject([{ amountBRL: '200.00' }]);
    await on(rui, ({ repayments }) => deleteRepayment(repayments[0]));
    expect(await synced()).toEqual(['Ana -100.00', 'Rui 100.00']);
    await on(rui, useFeedback.getState().toast.action.run);
    await on(rui, ({ repayments }) =>
      updateRepayment(repayments[0], { ...reais('90'), amountBRL: '90' }),
    );
    expect(await synced()).toEqual(['Ana -10.00', 'Rui 10.00']);
  });

  test('one that each types in their own way counts once, unless they say that there were two', async () => {
    await repay(ana, reais('10'));
    await repay(ana, { amount: '18000', currency: 'CLP', rateToBRL: '0.005', amountBRL: '90.00' });
    await repay(rui, reais('95'), '2027-02-02');
    expect(await synced()).toEqual(['Ana 0.00', 'Rui 0.00']);
    await on(rui, ({ repayments }) => countTwins(repayments[0]));
    expect(await synced()).toEqual(['Ana 95.00', 'Rui -95.00']);
  });

  test('near sums count apart if one phone typed both, or they are days apart', async () => {
    await repay(ana, reais('20'));
    await repay(ana, reais('30'));
    await on(ana, ({ repayments }) =>
      updateRepayment(repayments[0], { ...reais('21'), amountBRL: '21' }),
    );
    await repay(rui, reais('19'), '2027-02-09');
    expect(await synced()).toEqual(['Ana -40.00', 'Rui 40.00']);
  });

  test('the same part, repaid in pesos again and again, counts each time', async () => {
    const pesos = { amount: '4000', currency: 'CLP', rateToBRL: '0.005', amountBRL: '20.00' };
    await repay(ana, pesos);
    await repay(ana, pesos);
    expect(await synced()).toEqual(['Ana -60.00', 'Rui 60.00']);
    await on(ana, useFeedback.getState().toast.action.run);
    expect(await synced()).toEqual(['Ana -80.00', 'Rui 80.00']);

    await repay(ana, pesos, '2027-02-05');
    await repay(rui, pesos, '2027-02-09');
    await synced();
    await on(rui, ({ repayments }) => countTwins(repayments[0]));
    expect(await synced()).toEqual(['Ana -40.00', 'Rui 40.00']);
  });
});
