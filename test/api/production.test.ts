import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { readManifest } from '@sulear/backend/map-data/manifest.ts';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import type { MapSettings } from '../../dev/stack/map-data.ts';
import { freePort, isListening, LOOPBACK } from '../../dev/stack/ports.ts';
import { startProgram, type Environment } from '../../dev/stack/program.ts';
import { backendCommand, prepareMap } from '../support/backend.ts';
import { createDatabase } from '../support/database.ts';
import { tempDir } from '../support/temp-dir.ts';

const realMap = tempDir('production-map');
let sample: MapSettings;
let safe: Environment;

beforeAll(async () => {
  sample = await prepareMap('sample');
  // The sample's files under a manifest that calls them real, as there may be no other extract.
  const parts = Object.entries(readManifest(sample.MAP_DATA_DIR)!.parts).map(([part, name]) => [
    part,
    path.resolve(sample.MAP_DATA_DIR, name),
  ]);
  const manifest = { roads: 'osm', parts: Object.fromEntries(parts), retired: [] };
  writeFileSync(path.join(realMap.path, 'current.json'), JSON.stringify(manifest));
  safe = {
    ...sample,
    MAP_DATA_DIR: realMap.path,
    DELETIONS_FILE: path.join(realMap.path, 'deletions.jsonl'),
    PUBLIC_URL: 'https://api.sulear.test',
    DATABASE_URL: (await createDatabase()).url,
    SMTP_URL: `smtp://${LOOPBACK}:${await freePort()}`,
    MAIL_FROM: 'Sulear <no-reply@sulear.test>',
  };
});
afterAll(() => realMap.remove());

function startProduction(env: Environment) {
  const api = startProgram('The API', backendCommand('api'), {
    env: { ...safe, ...env },
  });
  onTestFinished(api.kill);
  return api;
}

async function settingsRefused(env: Environment) {
  const api = startProduction(env);
  expect(await api.exited).toBe(1);
  expect(api.logs()).not.toContain('changeme');
  return api.logs().match(/^[A-Z_]+(?=: )/gm);
}

it('starts on safe settings, answers no other origin, and exits cleanly on a signal', async () => {
  const port = await freePort();
  const api = startProduction({ PORT: String(port) });
  await api.until(() => isListening(port));
  const health = await fetch(`http://${LOOPBACK}:${port}/health`, {
    headers: { origin: 'https://elsewhere.test' },
  });
  expect(await health.json()).toMatchObject({ status: 'ok', roads: 'osm' });
  expect(health.headers.has('access-control-allow-origin')).toBe(false);
  await api.stop();
  expect(await api.exited).toBe(0);
});

it('names every missing or unsafe setting at once', async () => {
  const bad = {
    PUBLIC_URL: 'http://api.sulear.test',
    DATABASE_URL: Object.assign(new URL(safe.DATABASE_URL!), { password: 'changeme' }).href,
    SMTP_URL: '',
    MAIL_FROM: 'Sulear',
    CORS_ORIGINS: '*',
    TRUST_PROXY: 'true',
    CODES_PER_EMAIL_PER_HOUR: '0',
    MAP_DATA_DIR: sample.MAP_DATA_DIR,
  };
  expect(await settingsRefused(bad)).toEqual(Object.keys(bad));
});

it('names a database that it cannot open', async () => {
  const DATABASE_URL = `${safe.DATABASE_URL}_missing`;
  expect(await settingsRefused({ DATABASE_URL })).toEqual(['DATABASE_URL']);
});
