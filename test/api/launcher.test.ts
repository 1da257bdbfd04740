import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import net from 'node:net';
import path from 'node:path';
import {
  afterAll,
  afterEach,
  beforeAll,
  beforeEach,
  expect,
  onTestFinished,
  test,
  vi,
} from 'vitest';
import { freePortBase, localUrl } from '../../dev/stack/addresses.ts';
import { isListening, listen } from '../../dev/stack/ports.ts';
import { startProgram, stopAllPrograms } from '../../dev/stack/program.ts';
import { prepareMap } from '../support/backend.ts';
import { createClient } from '../support/client.ts';
import { WITHOUT_OWN_SETTINGS } from '../support/environment.ts';
import { tempDir } from '../support/temp-dir.ts';

// Every start bundles the whole app.
vi.setConfig({ testTimeout: 600_000 });

const state = tempDir('state');
// Below the ports that other tests take, and apart from the other test runs on this machine.
const base = await freePortBase(10_000 + (process.pid % 90) * 10);
const [appUrl, apiUrl, inboxUrl] = [base, base + 1, base + 2].map(localUrl);
const envFile = path.join(state.path, 'env');
const env = {
  ...WITHOUT_OWN_SETTINGS,
  STATE_DIR: state.path,
  PORT_BASE: String(base),
  ENV_FILE: envFile,
  MAP: 'sample',
};

const launch = (target: string) =>
  startProgram(`make ${target}`, [process.execPath, `dev/stack/${target}.ts`], { env });

async function run(target: string) {
  const program = launch(target);
  return { code: await program.exited, output: program.logs() };
}

async function up() {
  const launcher = launch('up');
  await launcher.until(() => launcher.logs().includes(`Open ${appUrl}`));
  return launcher;
}

/** Of the app, the API, the inbox and PostgreSQL. */
async function countListening() {
  const log = readFileSync(path.join(state.path, 'postgres/data/postmaster.opts'), 'utf8');
  const ports = [base, base + 1, base + 2, Number(log.match(/port=(\d+)/)[1])];
  return (await Promise.all(ports.map(port => isListening(port)))).filter(Boolean).length;
}

async function signIn(email: string) {
  const api = createClient(apiUrl);
  const mail = async () => (await createClient(inboxUrl).get('/messages', { to: email })).body;
  await api.post('/auth/session', { email });
  await expect.poll(mail).toHaveLength(1);
  const [code] = (await mail())[0].text.match(/\d{6}/);
  return createClient(apiUrl, (await api.post('/auth/session', { email, code })).body.token);
}

beforeAll(async () => void (await prepareMap('sample')));
beforeEach(() => writeFileSync(envFile, ''));
afterEach(stopAllPrograms);
afterAll(() => state.remove());

test('serves the app, the API and the inbox, and keeps its data through "down"', async () => {
  const launcher = await up();
  expect((await fetch(appUrl)).headers.get('content-type')).toContain('text/html');
  const health = await fetch(`${apiUrl}/health`, { headers: { origin: appUrl } });
  expect(health.headers.get('access-control-allow-origin')).toBe(appUrl);
  expect(await health.json()).toMatchObject({ roads: 'sample' });
  const traveller = await signIn('down@example.com');
  expect(await countListening()).toBe(4);

  expect(await run('down')).toEqual({ code: 0, output: expect.stringContaining('has stopped') });
  expect(await countListening()).toBe(0);
  expect(await launcher.exited).toBe(0);

  await up();
  expect((await traveller.get('/account')).body.user.email).toBe('down@example.com');
});

test('a second start points to the first, which Ctrl-C stops', async () => {
  const launcher = await up();

  const output = expect.stringContaining(`already running at ${appUrl}`);
  expect(await run('up')).toEqual({ code: 0, output });
  expect(await countListening()).toBe(4);

  process.kill(launcher.pid, 'SIGINT');
  expect(await launcher.exited).toBe(0);
  expect(await countListening()).toBe(0);
});

test('a crash leaves nothing running and loses nothing', async () => {
  const launcher = await up();
  const traveller = await signIn('crash@example.com');

  await launcher.kill();
  await expect.poll(countListening).toBe(0);
  expect(await run('down')).toEqual({ code: 0, output: expect.stringContaining('not running') });

  await up();
  expect((await traveller.get('/account')).body.user.email).toBe('crash@example.com');
});

test('names a port that is taken, and the way round it', async () => {
  const other = net.createServer();
  await listen(other, base + 1);
  onTestFinished(async () => void (await once(other.close(), 'close')));

  const { code, output } = await run('up');

  expect(code).toBe(1);
  expect(output).toContain(`port ${base + 1}`);
  expect(output).toMatch(/PORT_BASE=\d+ make up/);
});

test.each([
  ['\uFEFFFX_URL=nowhere\r\nSMTP_URL=\r\n', 'FX_URL'],
  ['OSM_EXTRACT="no such.osm.pbf"', 'no file at no such.osm.pbf'],
])('stops and gives the cause when the env file holds %j', async (content, cause) => {
  writeFileSync(envFile, content);

  expect(await run('up')).toEqual({ code: 1, output: expect.stringContaining(cause) });
  expect(await isListening(base + 2)).toBe(false);
});
