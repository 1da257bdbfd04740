import { copyFileSync, globSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { startInbox } from '../../dev/inbox/inbox.ts';
import { ROOT } from '../../dev/stack/paths.ts';
import { freePort, isListening, LOOPBACK } from '../../dev/stack/ports.ts';
import { startProgram } from '../../dev/stack/program.ts';
import { createClient } from '../support/client.ts';
import { createDatabase } from '../support/database.ts';
import { WITHOUT_OWN_SETTINGS } from '../support/environment.ts';
import { askLeg } from '../support/legs.ts';
import { pgDump, pgRestore } from '../support/operator.ts';
import { tempDir } from '../support/temp-dir.ts';
import { toyExtract, toyPoint } from '../support/toy-extract.ts';
import { run } from './run.ts';

const server = tempDir('packed');
const cwd = server.path;
const installed = path.join(cwd, 'node_modules/@sulear/backend');
let inbox;
let env;

const sulear = (...args: string[]) => run(['node_modules/.bin/sulear', ...args], { cwd, env });

beforeAll(async () => {
  await run(['npm', 'pack', '--workspace', 'backend', '--pack-destination', cwd]);
  // With the lockfile beside it, npm prefers the tested versions, which its cache already has.
  copyFileSync(path.join(ROOT, 'package-lock.json'), path.join(cwd, 'package-lock.json'));
  const tarball = globSync(path.join(cwd, '*.tgz'));
  await run(['npm', 'install', '--prefix', cwd, '--prefer-offline', '--no-audit', ...tarball], {
    cwd,
  });

  inbox = await startInbox();
  env = {
    ...WITHOUT_OWN_SETTINGS,
    NODE_PATH: undefined,
    PORT: String(await freePort()),
    PUBLIC_URL: 'https://api.sulear.test',
    DATABASE_URL: (await createDatabase()).url,
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'Sulear <no-reply@sulear.test>',
    MAP_DATA_DIR: 'map',
  };
  const bentRoad = [{ highway: 'primary' }, [0, 0], [30, 0], [30, 40]];
  writeFileSync(path.join(cwd, 'pampa.osm.pbf'), toyExtract([bentRoad]));
  await sulear('build-map', 'pampa.osm.pbf', '--tiles');
});

afterAll(async () => {
  await inbox?.stop();
  server.remove();
});

async function startProduction(settings = {}) {
  const options = { cwd, env: { ...env, ...settings } };
  const api = startProgram('The packed API', ['node_modules/.bin/sulear-api'], options);
  onTestFinished(api.stop);
  await api.until(() => isListening(Number(env.PORT)));
  return api;
}

async function signIn(email: string) {
  const url = `http://${LOOPBACK}:${env.PORT}`;
  const earlier = inbox.messages(email).length;
  await createClient(url).post('/auth/session', { email });
  await expect.poll(() => inbox.messages(email)).toHaveLength(earlier + 1);
  const [code] = inbox.messages(email)[0].text.match(/\b\d{6}\b/);
  const { body } = await createClient(url).post('/auth/session', { email, code });
  return createClient(url, body.token);
}

it('holds the backend and core, and no test or file from dev/', () => {
  const contents = readdirSync(installed).filter(name => name !== 'node_modules');
  expect(contents).toEqual(['dist', 'map-assets', 'migrations', 'package.json']);
  expect(readdirSync(path.dirname(installed))).toEqual(['backend']);

  const sources = globSync(path.join(installed, 'dist/*.map'))
    .flatMap(map => JSON.parse(readFileSync(map, 'utf8')).sources)
    .map(source => path.join('backend/dist', source));
  const folders = new Set(sources.map(source => source.split('/')[0]));
  expect([...folders].sort()).toEqual(['backend', 'core', 'node_modules']);
  expect(sources.filter(source => /\.test\.|\/testing\//.test(source))).toEqual([]);
});

it('routes a leg and serves the map that its own command built', async () => {
  const api = await startProduction();
  const traveller = await signIn('driver@example.com');
  expect((await traveller.get('/health')).body).toMatchObject({ status: 'ok', roads: 'osm' });

  const leg = await askLeg(traveller, toyPoint(0, 0), toyPoint(30, 40));
  expect(leg.distanceKm).toBeCloseTo(70, 0);

  for (const route of [
    '/map/style.json',
    '/fx?base=BRL',
    '/places/search?q=mendoza',
    '/openapi.json',
  ]) {
    expect((await traveller.get(route)).status, route).toBe(200);
  }
  const { body: style } = await traveller.get('/map/style.json');
  for (const url of [
    style.sources.openmaptiles.tiles[0].replace('{z}/{x}/{y}', '9/166/310'),
    style.glyphs.replace('{fontstack}/{range}', 'Geist Bold/0-255'),
    `${style.sprite}.png`,
  ]) {
    expect((await traveller.get(url.replace(env.PUBLIC_URL, ''))).status, url).toBe(200);
  }
  expect((await traveller.post('/dev/purchase', { plan: 'annual' })).status).toBe(404);

  await api.stop();
  expect(await api.exited).toBe(0);
});

it('comes back from a backup made as docs/operators.md says', async () => {
  const api = await startProduction();
  const traveller = await signIn('rider@example.com');
  await sulear('plan', 'grant', 'rider@example.com', 'annual');
  const { body: account } = await traveller.get('/account');
  expect(account.entitlement).toMatchObject({ active: true, plan: 'annual' });

  const dump = pgDump(env.DATABASE_URL);
  await sulear('plan', 'revoke', 'rider@example.com');
  await api.stop();

  const { url } = await createDatabase();
  pgRestore(url, dump);
  await run(['node_modules/.bin/sulear', 'finish-restore'], {
    cwd,
    env: { ...env, DATABASE_URL: url },
  });
  await startProduction({ DATABASE_URL: url });
  expect((await traveller.get('/account')).status).toBe(401);
  expect((await (await signIn('rider@example.com')).get('/account')).body).toEqual(account);
});
