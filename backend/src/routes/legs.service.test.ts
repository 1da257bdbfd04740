import { setImmediate as settle } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { LegsService, MAX_WAITING_LEGS } from './legs.service.ts';

const NO_ROAD = { state: 'noRoad' };

/** A service on an engine that answers only when told to. A pair is known by its latitude. */
function setUp(concurrency = 1) {
  const asked = [];
  const pending = [];
  const route = query => {
    asked.push(query.locations[0].lat);
    return new Promise((resolve, reject) => pending.push({ resolve, reject }));
  };
  const service = new LegsService({ engine: { concurrency, route } });
  const request = (lats, more) => ({
    vehicle: 'car',
    avoid: [],
    pairs: lats.map(lat => ({ from: { lat, lon: -60 }, to: { lat: -30, lon: -60 } })),
    ...more,
  });
  async function nextCall() {
    while (pending.length === 0) {
      await settle();
    }
    return pending.shift();
  }
  async function answer(count) {
    for (let done = 0; done < count; done++) {
      (await nextCall()).resolve(null);
    }
  }
  const ask = (lats, { account = 'ana', hangUp = new AbortController().signal, ...more } = {}) =>
    service.legs(request(lats, more), { account, hangUp });
  return { ask, asked, nextCall, answer };
}

it('takes turns between accounts, however many requests each makes', async () => {
  const { ask, asked, answer } = setUp();
  await Promise.all([
    ask([6, 5]),
    ask([4, 3]),
    ask([2]),
    ask([9, 8], { account: 'bia' }),
    answer(7),
  ]);
  expect(asked).toEqual([6, 9, 5, 8, 4, 3, 2]);
});

it('computes a pair once, however and whenever it is asked for', async () => {
  const { ask, asked, answer } = setUp(4);
  const [twice] = await Promise.all([
    ask([1, 1], { avoid: ['tolls', 'ferries'] }),
    ask([1], { avoid: ['ferries', 'tolls'] }),
    answer(1),
  ]);
  expect(twice).toEqual([NO_ROAD, NO_ROAD]);
  expect(await ask([1], { avoid: ['tolls', 'tolls', 'ferries'] })).toEqual([NO_ROAD]);
  expect(asked).toEqual([1]);
});

it('refuses new work when the queue is full, but still answers from the cache', async () => {
  const { ask, answer } = setUp();
  await Promise.all([ask([1]), answer(1)]);
  for (let request = 0; request <= MAX_WAITING_LEGS; request++) {
    void ask([2 + request / 1000]);
  }
  await expect(ask([5])).rejects.toMatchObject({ code: 'rate_limited' });
  expect(await ask([1])).toEqual([NO_ROAD]);
});

it('drops the rest of a request after a fault, and does not remember the fault', async () => {
  const { ask, asked, nextCall, answer } = setUp();
  const failing = ask([5, 4, 3, 2, 1]);
  (await nextCall()).reject(new Error('down'));
  await expect(failing).rejects.toMatchObject({ code: 'unavailable' });
  await Promise.all([ask([5]), answer(1)]);
  expect(asked).toEqual([5, 5]);
});

it('drops the waiting pairs of a caller who hung up', async () => {
  const { ask, asked, answer } = setUp();
  const hangUp = new AbortController();
  const abandoned = ask([3, 2, 1], { hangUp: hangUp.signal });
  hangUp.abort();
  await Promise.allSettled([abandoned, answer(1)]);
  await settle();
  expect(asked).toEqual([3]);
});
