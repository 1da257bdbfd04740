import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { v5 } from 'uuid';
import { describe, expect, test } from 'vitest';
import { fromCentavos, rateOf, sumBRL, toCentavos } from '../money/index.ts';
import {
  debtIn,
  freeTurn,
  headcount,
  ledgerOf,
  memberRecord,
  partyOf,
  repaidBRL,
  sharesOf,
  travellerWithAccount,
  usualSplit,
} from './index.ts';

const TRIP = v5('trip', v5.URL);
const account = displayName => ({ userId: randomUUID(), displayName });
const [rui, stranger] = [account('Rui'), account('Viajante 4821')];
const own = (member, fields = {}) => ({ ...memberRecord(TRIP, member), ...fields });
const named = (id, fields = {}) => ({
  ...{ id, name: id, userId: null, followsAccount: false, sameAs: null, left: null },
  ...fields,
});
const paid = (payerId, amountBRL, sharerIds) => ({ payerId, amountBRL, sharerIds });
const repaid = (fromId, toId, amountBRL, fields = {}) => ({
  ...{ id: randomUUID(), fromId, toId, amount: amountBRL, currency: 'BRL', amountBRL },
  ...{ date: '2027-02-01', turn: 0, ...fields },
});
const namesOf = travellers => travellers.map(({ name }) => name);

function figures(records, expenses, repayments = [], members = []) {
  const { balances, debts } = ledgerOf(partyOf(TRIP, records, members), { expenses, repayments });
  return {
    balances: balances.map(({ traveller, balanceBRL }) => `${traveller.name} ${balanceBRL}`),
    debts: debts.map(({ from, to, amountBRL }) => `${from.name} > ${to.name} ${amountBRL}`),
  };
}

describe('who is on the trip', () => {
  test('someone alone splits nothing, and two members split with no setting up', () => {
    const alone = partyOf(TRIP, [], [rui]);
    expect(usualSplit(alone, alone.present[0])).toEqual({ payerId: null, sharerIds: [] });
    const two = partyOf(TRIP, [], [rui, stranger]);
    expect(usualSplit(two, travellerWithAccount(two, stranger.userId))).toEqual({
      payerId: own(stranger).id,
      sharerIds: [own(rui).id, own(stranger).id],
    });
  });

  test('one who joins under a name that was typed is that person', () => {
    const joao = account('joao');
    const party = partyOf(TRIP, [own(rui), named('João'), named('Ana')], [rui, joao]);
    expect(namesOf(party.present)).toEqual(['Ana', 'João', 'Rui']);
    expect(travellerWithAccount(party, joao.userId).id).toBe('João');
  });

  test('one who joins under another name is not counted until somebody says who it is', () => {
    const [records, members] = [
      [own(rui), named('Ana')],
      [rui, stranger],
    ];
    expect(partyOf(TRIP, records, members).newcomers).toEqual([stranger]);
    expect(headcount(TRIP, records, members)).toBe(2);
    expect(headcount(TRIP, [...records, own(stranger, { sameAs: 'Ana' })], members)).toBe(2);
    expect(headcount(TRIP, [...records, own(stranger)], members)).toBe(3);
  });

  test('two accounts of one name stay two people, and neither is taken for a third', () => {
    const members = [account('Ana'), account('Ana')];
    expect(partyOf(TRIP, [], members).present).toHaveLength(2);
    expect(partyOf(TRIP, [named('Ana')], members).newcomers).toEqual(members);
  });

  test("a name follows the account's until someone types one", () => {
    const renamed = [{ ...stranger, displayName: 'Bia' }];
    const typed = own(stranger, { name: 'Beatriz', followsAccount: false });
    expect(namesOf(partyOf(TRIP, [own(stranger)], renamed).present)).toEqual(['Bia']);
    expect(namesOf(partyOf(TRIP, [typed], renamed).present)).toEqual(['Beatriz']);
  });

  test('two records merged into each other are one person, with one share', () => {
    const records = [
      named('Beto', { sameAs: 'Roberto' }),
      named('Roberto', { sameAs: 'Beto' }),
      named('Ana'),
    ];
    expect(figures(records, [paid('Ana', '90', ['Ana', 'Beto', 'Roberto'])]).debts).toEqual([
      'Beto > Ana 45.00',
    ]);
  });

  test('someone whose record has not arrived keeps their share', () => {
    expect(figures([named('Ana')], [paid('Ana', '90', ['Ana', 'Caio'])]).balances).toEqual([
      'Ana 45.00',
      'null -45.00',
    ]);
  });
});

describe('money', () => {
  const four = ['Ana', 'Bia', 'Caio', 'Davi'].map(name => named(name));

  test('the payer takes the first odd centavo', () => {
    const sharerIds = ['Ana', 'Bia', 'Caio'];
    expect(sharesOf(10_000, { payerId: 'Bia', sharerIds })).toEqual([3333, 3334, 3333]);
    expect(sharesOf(2, { payerId: 'Caio', sharerIds })).toEqual([1, 0, 1]);
    expect(sharesOf(1, { payerId: 'Davi', sharerIds })).toEqual([1, 0, 0]);
  });

  test('debts that match are paid directly', () => {
    const expenses = [paid('Davi', '30', ['Ana']), paid('Caio', '70', ['Bia'])];
    expect(figures(four, expenses).debts).toEqual(['Ana > Davi 30.00', 'Bia > Caio 70.00']);
  });

  test('a part of a payment leaves the other payments as they were', () => {
    const expenses = [paid('Caio', '100', ['Ana', 'Bia']), paid('Davi', '70', ['Ana'])];
    const [, ...others] = figures(four, expenses).debts;
    expect(figures(four, expenses, [repaid('Ana', 'Caio', '90')]).debts).toEqual([
      'Ana > Caio 10.00',
      ...others,
    ]);
  });

  test('a whole debt paid in another currency clears it, and a part counts at its rate', () => {
    const dollars = { currency: 'USD', rateToBRL: '5.43' };
    expect(debtIn('123.45', dollars)).toBe('22.73');
    expect(repaidBRL({ ...dollars, amount: '22.73' }, '123.45')).toBe('123.45');
    expect(repaidBRL({ ...dollars, amount: '20' }, '123.45')).toBe('108.60');
    const rateToBRL = rateOf({ direction: 'perReal', value: '180' });
    expect(debtIn('123.45', { currency: 'CLP', rateToBRL })).toBe('22221');
  });
});

describe('for any trip', () => {
  const IDS = [...'abcdefgh'];
  const anyId = fc.constantFrom(...IDS);
  const anySum = fc.oneof(fc.constantFrom(1, 5000), fc.integer({ min: 1, max: 1e9 }));
  const anyReais = anySum.map(fromCentavos);
  const anyRecord = fc.record({
    id: anyId,
    name: fc.constantFrom('Ana', 'ana', ...'BCDEFGHIJKLM'),
    sameAs: fc.option(anyId, { freq: 2 }),
    left: fc.option(fc.boolean()),
  });
  const anyTrip = fc.tuple(
    fc.uniqueArray(
      anyRecord.map(fields => named(fields.id, fields)),
      { selector: ({ id }) => id },
    ),
    fc.array(
      fc.record({
        payerId: fc.option(anyId),
        amountBRL: anyReais,
        sharerIds: fc.shuffledSubarray(IDS),
      }),
    ),
    fc.array(
      fc
        .tuple(anyId, anyId, anyReais, fc.record({ id: fc.uuid(), turn: fc.nat(1) }))
        .map(fields => repaid(...fields)),
    ),
  );

  test('shares add up to the expense, and differ by at most a centavo', () =>
    fc.assert(
      fc.property(anySum, anyId, fc.subarray(IDS, { minLength: 1 }), (sum, payerId, sharerIds) => {
        const shares = sharesOf(sum, { payerId, sharerIds });
        expect(shares.reduce((a, b) => a + b)).toBe(sum);
        expect(Math.max(...shares) - Math.min(...shares)).toBeLessThanOrEqual(1);
      }),
    ));

  test('balances add up to zero, and fewer payments than people clear them', () =>
    fc.assert(
      fc.property(anyTrip, ([records, expenses, earlier]) => {
        const party = partyOf(TRIP, records, []);
        const repayments = [...earlier];
        const { balances, debts } = ledgerOf(party, { expenses, repayments });
        const open = balances.map(({ balanceBRL }) => balanceBRL).filter(toCentavos);
        expect(sumBRL(open)).toBe('0.00');
        expect(debts.length).toBeLessThanOrEqual(Math.max(0, open.length - 1));
        for (const { from, to, amountBRL } of debts) {
          const payment = repaid(from.id, to.id, amountBRL);
          repayments.push({ ...payment, turn: freeTurn(party, repayments, payment) });
        }
        const after = ledgerOf(party, { expenses, repayments });
        expect(after.balances.filter(({ balanceBRL }) => balanceBRL !== '0.00')).toEqual([]);
      }),
    ));

  test('the order of the records changes nothing', () => {
    const shuffled = list => fc.shuffledSubarray(list, { minLength: list.length });
    const twice = anyTrip.chain(lists =>
      fc.tuple(fc.constant(lists), fc.tuple(...lists.map(shuffled))),
    );
    return fc.assert(
      fc.property(twice, ([lists, others]) => {
        expect(figures(...others, [stranger, rui])).toEqual(figures(...lists, [rui, stranger]));
      }),
    );
  });
});
