import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { getPriority } from 'node:os';
import { json } from 'node:stream/consumers';
import pg from 'pg';
import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { listen, LOOPBACK } from '../../dev/stack/ports.ts';
import { startApi } from '../support/api.ts';
import { LONG_DRAFT, longLegs, shortLeg, ZIGZAG } from '../support/greedy.ts';
import { sync, tripRecord, trySync } from '../support/sync-records.ts';
import { workerPid } from '../support/worker-pid.ts';

/** Of one account's heavy requests: those in hand, and those that may wait. */
const HEAVY = { inHand: 4, waiting: 32 };
const SHORT_DRAFT = { prompt: 'praias do Uruguai', vehicle: 'car', days: 5, country: 'BR' };

let api;
let greedy;
let bystander;

function useApi(settings = () => ({})) {
  beforeAll(async () => void (api = await startApi({ env: await settings() })));
  beforeEach(async () => void ([greedy, bystander] = [await api.signIn(), await api.signIn()]));
  afterAll(() => api?.stop());
}

/** Opens requests as the greedy account. `answers` fills as they come. */
function open(count: number, path: string, bodyOf: () => object) {
  const line = new AbortController();
  const answers: Response[] = [];
  const all = Promise.allSettled(
    Array.from({ length: count }, async () => {
      const answer = await fetch(api.url + path, {
        method: 'POST',
        headers: { authorization: `Bearer ${greedy.token}`, 'content-type': 'application/json' },
        body: JSON.stringify(bodyOf()),
        signal: line.signal,
      });
      answers.push(answer);
      await answer.arrayBuffer();
    }),
  );
  onTestFinished(() => line.abort());
  return { answers, all, hangUp: () => line.abort() };
}

async function expectServed(user) {
  expect((await api.get('/health')).status).toBe(200);
  expect((await user.get('/places/search', { q: 'ushuaia' })).body[0].name).toBe('Ushuaia');
  expect((await sync(user, [tripRecord()])).results).toHaveLength(1);
}

/** Makes heavy work last for as long as a test needs. Gives the function that lets it go on. */
function holdWorker() {
  const pid = workerPid(api.pid);
  process.kill(pid, 'SIGSTOP');
  const resume = () => void process.kill(pid, 'SIGCONT');
  onTestFinished(resume);
  return resume;
}

const draftsLeft = async () => (await greedy.get('/ai/quota')).body.draftsLeft;

describe('on an engine that answers when it is let', () => {
  const ENGINE_TURNS = 16;
  const held = [];
  /** The latitude that each route ends at, in the order asked. */
  const asked = [];
  let isLet;

  const noRoad = response => response.writeHead(400).end('{"error_code":442}');
  const engine = http.createServer(async (request, response) => {
    asked.push((await json(request)).locations[1].lat);
    return isLet ? noRoad(response) : held.push(response);
  });
  function letAnswer() {
    isLet = true;
    held.splice(0).forEach(noRoad);
  }

  useApi(async () => ({ VALHALLA_URL: `http://${LOOPBACK}:${await listen(engine, 0)}` }));
  beforeEach(async () => {
    // Once the worker has answered this, it has heard that the last test's requests were hung up.
    await bystander.get('/geocode/reverse', { lat: -30, lon: -60 });
    isLet = false;
    asked.length = 0;
    // These run last to first, so after the test's own hang-ups.
    onTestFinished(letAnswer);
  });
  afterAll(() => engine.close());

  it('refuses only the account that keeps 230 requests open, and routes another next', async () => {
    const { answers } = open(230, '/routes/legs', longLegs);
    await expect.poll(() => answers.length).toBe(230 - HEAVY.inHand - HEAVY.waiting);
    const heard = answers.map(({ status, headers }) => `${status} ${headers.get('retry-after')}`);
    expect(new Set(heard)).toEqual(new Set(['429 2']));
    await expect.poll(() => asked.length).toBe(ENGINE_TURNS);

    const request = shortLeg();
    const leg = bystander.post('/routes/legs', request);
    await expectServed(bystander);
    await expectServed(greedy);
    await bystander.get('/geocode/reverse', request.pairs[0].to);
    noRoad(held.shift());
    await expect.poll(() => asked.slice(ENGINE_TURNS)).toEqual([request.pairs[0].to.lat]);
    noRoad(held.pop());
    expect((await leg).status).toBe(200);
  });

  it('routes no more for an account that has hung up, and serves it again', async () => {
    const { all, hangUp } = open(30, '/routes/legs', longLegs);
    await expect.poll(() => asked.length).toBe(ENGINE_TURNS);
    hangUp();
    await all;
    await expectServed(greedy);
    await greedy.get('/geocode/reverse', { lat: -30, lon: -60 });
    letAnswer();
    expect((await greedy.post('/routes/legs', shortLeg())).status).toBe(200);
    expect(asked).toHaveLength(ENGINE_TURNS + 1);
    expect(api.logs()).not.toContain('"error"');
  });

  it('stops a long draft that is hung up on before it routes anything, and gives it back', async () => {
    const resume = holdWorker();
    const { all, hangUp } = open(1, '/ai/draft', () => LONG_DRAFT);
    await expect.poll(draftsLeft).toBe(2);
    hangUp();
    await all;
    await expectServed(bystander);
    resume();
    await expect.poll(draftsLeft).toBe(3);
    expect(asked).toEqual([]);
  });

  it('gives back twelve abandoned drafts in an hour, and then makes that account wait', async () => {
    for (let round = 0; round < 4; round++) {
      const { hangUp } = open(3, '/ai/draft', () => SHORT_DRAFT);
      await expect.poll(draftsLeft).toBe(0);
      hangUp();
      await expectServed(bystander);
      await expect.poll(() => (held.splice(0).forEach(one => one.destroy()), draftsLeft())).toBe(3);
    }
    letAnswer();
    expect((await greedy.post('/ai/draft', SHORT_DRAFT)).body.code).toBe('rate_limited');
    expect(await draftsLeft()).toBe(3);
    expect((await bystander.post('/ai/draft', SHORT_DRAFT)).body.code).toBe('ai_failed');
  });
});

describe('on the real engine', () => {
  useApi();

  it('charges once for a draft whose answer was lost, and again for any other', async () => {
    const request = { ...SHORT_DRAFT, id: randomUUID() };
    await greedy.post('/ai/draft', SHORT_DRAFT);
    await greedy.post('/ai/draft', { ...request, days: 6 });
    const { body: lost } = await greedy.post('/ai/draft', request);
    expect(lost.draftsLeft).toBe(0);
    expect((await greedy.post('/ai/draft', request)).body).toEqual(lost);
    expect((await greedy.post('/ai/draft', { ...request, days: 7 })).body.code).toBe('ai_quota');
    expect((await bystander.post('/ai/draft', request)).body.draftsLeft).toBe(2);
  });

  it("finds another's places before the last of eight zigzags", async () => {
    const resume = holdWorker();
    const { answers, all } = open(8, '/places/along', () => ZIGZAG);
    await expectServed(greedy);
    const places = bystander.post('/places/along', { ...ZIGZAG, withinKm: 1, kinds: ['city'] });
    await expectServed(bystander);
    resume();
    expect((await places).status).toBe(200);
    expect(answers.length).toBeLessThan(HEAVY.inHand);
    await all;
    expect(answers.map(({ status }) => status)).toEqual(Array(8).fill(200));
  });

  it("leaves others the database while one account's syncs are all stuck in it", async () => {
    const lock = new pg.Client(api.databaseUrl);
    await lock.connect();
    await lock.query('BEGIN');
    await lock.query('SELECT FROM users WHERE id = $1 FOR UPDATE', [greedy.user.id]);
    const stuck = Promise.all(Array.from({ length: 40 }, () => trySync(greedy, [tripRecord()])));
    const waitingForLock = `SELECT FROM pg_stat_activity
      WHERE datname = current_database() AND wait_event_type = 'Lock'`;
    await expect.poll(() => api.sql(waitingForLock)).toHaveLength(4);
    await expectServed(bystander);
    await lock.end();
    expect(new Set((await stuck).map(({ status }) => status))).toEqual(new Set([200]));
  });

  it('gives back the turns of uploads that broke off', async () => {
    const headers = {
      authorization: `Bearer ${greedy.token}`,
      'content-type': 'application/json',
      'content-length': 1000,
    };
    const uploads = Array.from({ length: 10 }, () =>
      http.request(`${api.url}/sync`, { method: 'POST', headers }).on('error', () => {}),
    );
    uploads.forEach(upload => upload.write('{"records":['));
    await expectServed(bystander);
    uploads.forEach(upload => upload.destroy());
    await expectServed(greedy);
  });

  it('reads no long body from a client without a session', async () => {
    const headers = { 'content-type': 'application/json', 'content-length': 4_000_000 };
    const upload = http.request(`${api.url}/map/size`, { method: 'POST', headers });
    upload.flushHeaders();
    const [answer] = await once(upload, 'response');
    expect(await json(answer)).toMatchObject({ code: 'unauthorized' });
    upload.destroy();
  });

  it('does heavy work below the API, but not so low that any other program starves it', () => {
    expect(getPriority(workerPid(api.pid))).toBe(Math.min(getPriority(api.pid) + 10, 19));
  });

  it('answers 503 for the work that a crashed worker had, and starts another', async () => {
    const pid = workerPid(api.pid);
    process.kill(pid, 'SIGSTOP');
    const cutShort = greedy.post('/ai/draft', SHORT_DRAFT);
    await expect.poll(draftsLeft).toBe(2);
    process.kill(pid, 'SIGKILL');
    expect((await cutShort).body.code).toBe('unavailable');
    expect((await greedy.post('/ai/draft', SHORT_DRAFT)).body.draftsLeft).toBe(2);
  });

  it('leaves no worker behind when the API is killed', async () => {
    const pid = workerPid(api.pid);
    await api.kill();
    await expect.poll(() => Promise.try(process.kill, pid, 0).catch(() => false)).toBe(false);
  });
});
