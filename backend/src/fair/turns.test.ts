import { setImmediate as settle } from 'node:timers/promises';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { Turns } from './turns.ts';

/** Each `ask` gives a ticket whose state follows its turn. */
function setUp(limits) {
  const turns = new Turns(limits);
  const tickets = [];
  async function ask(account) {
    const hangUp = new AbortController();
    const ticket = { account, state: 'waiting', leave: () => hangUp.abort({ code: 'left' }) };
    tickets.push(ticket);
    turns.take({ account, hangUp: hangUp.signal }).then(
      end => {
        ticket.state = 'running';
        ticket.leave = () => {
          Object.assign(ticket, { state: 'done', leave() {} });
          end();
        };
      },
      ({ code }) => (ticket.state = code),
    );
    await settle();
    return ticket;
  }
  const askAll = accounts => Array.fromAsync(accounts, ask);
  const holding = state => tickets.filter(ticket => ticket.state === state);
  const accountsIn = state =>
    holding(state)
      .map(({ account }) => account)
      .join('');
  return { ask, askAll, tickets, holding, accountsIn };
}

it('lets a lone account use every turn, and gives the next free one to a newcomer', async () => {
  const { askAll, accountsIn } = setUp({ atOnce: 3 });
  const [first] = await askAll('aaaaaab');
  expect(accountsIn('running')).toBe('aaa');
  first.leave();
  await settle();
  expect(accountsIn('running')).toBe('aab');
});

it('refuses only the account whose own queue is full', async () => {
  const { askAll, accountsIn } = setUp({ atOnce: 1, waitingEach: 2 });
  await askAll('aaaaab');
  expect(accountsIn('rate_limited')).toBe('aa');
  expect(accountsIn('waiting')).toBe('aab');
});

it('makes room for newcomers at the cost of the longest queues', async () => {
  const { askAll, accountsIn } = setUp({ atOnce: 1, waiting: 6 });
  await askAll('aaaabbbbcd');
  expect(accountsIn('waiting')).toBe('aabbcd');
});

it('gives an account its assured turn while others hold all the rest', async () => {
  const { askAll, accountsIn } = setUp({ atOnce: 2, assuredEach: 1 });
  await askAll('aaabb');
  expect(accountsIn('running')).toBe('aab');
});

it('serves a newcomer within one round, however much the others have asked for', async () => {
  const { ask, askAll, holding } = setUp({ atOnce: 2 });
  await askAll('abcde'.repeat(20));
  const newcomer = await ask('z');
  while (newcomer.state === 'waiting') {
    holding('running')[0].leave();
    await settle();
  }
  expect(holding('done').length).toBeLessThanOrEqual(5);
});

it('keeps its limits, wastes no turn and strands nobody, whoever comes and goes', async () => {
  const steps = fc.array(fc.oneof(fc.constantFrom(...'aaabbc'), fc.nat()), { size: 'medium' });
  await fc.assert(
    fc.asyncProperty(steps, async steps => {
      const limits = { atOnce: 3, atOnceEach: 2, waiting: 5, waitingEach: 3 };
      const { ask, tickets, holding } = setUp(limits);
      const count = (state, account) =>
        holding(state).filter(one => one.account === account).length;
      for (const step of steps) {
        await (typeof step === 'string' ? ask(step) : tickets[step % tickets.length]?.leave());
        await settle();
        expect(holding('running').length).toBeLessThanOrEqual(3);
        expect(holding('waiting').length).toBeLessThanOrEqual(5);
        for (const account of 'abc') {
          const mustWait = count('running', account) === 2 || holding('running').length === 3;
          expect(count('running', account)).toBeLessThanOrEqual(2);
          expect(count('waiting', account)).toBeLessThanOrEqual(mustWait ? 3 : 0);
        }
      }
      while (holding('running').length > 0) {
        holding('running')[0].leave();
        await settle();
      }
      expect(holding('waiting')).toEqual([]);
    }),
  );
});
