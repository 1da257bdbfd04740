import { execSync, spawnSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { readComposeValues } from '@sulear/backend/settings/compose.ts';
import { environmentSchema, readSettings } from '@sulear/backend/settings/settings.ts';
import { expect, it, onTestFinished } from 'vitest';
import { ROOT } from '../../dev/stack/paths.ts';
import { tempDir } from '../support/temp-dir.ts';

const read = (file: string) => readFileSync(path.join(ROOT, file), 'utf8');
const example = read('.env.example');
const compose = read('compose.yaml');
const listed = [...example.matchAll(/^(?:# )?([A-Z_]+)=(.*)$/gm)];

it('lists in .env.example exactly the settings of the API, build-map and the compose file', () => {
  const ofCompose = compose.match(/(?<=\$\{)[A-Z_]+/g);
  const existing = new Set([...Object.keys(environmentSchema.shape), 'OSM_EXTRACT', ...ofCompose]);
  expect(listed.map(([, name]) => name).sort()).toEqual([...existing].sort());
});

it('shows the true default of each', () => {
  const shown = Object.fromEntries(listed.map(([, name, value]) => [name, value]));
  for (const [name, schema] of Object.entries(environmentSchema.shape)) {
    const { data: byDefault = '' } = schema.safeParse(undefined);
    expect(shown[name], name).toBe(String(byDefault));
  }
});

it('sets nothing, so that a copy of it leaves `make up` as it is', () => {
  expect(Object.values(parseEnv(example)).join('')).toBe('');
});

it('serves the graph with the version of Valhalla that builds it', () => {
  const { version } = JSON.parse(read('node_modules/@valhallajs/valhallajs/package.json'));
  expect(compose).toContain(`image: ghcr.io/valhalla/valhalla:${version}\n`);
});

// Reading the file needs no Docker engine.
const installed = ['docker compose', 'docker-compose'].filter(
  command => spawnSync(`${command} version`, { shell: true }).status === 0,
);

it.each(installed.slice(0, 1))('gets passwords whole through %s', command => {
  const dir = tempDir('compose');
  onTestFinished(() => dir.remove());
  const lines = [
    'PUBLIC_URL=https://api.sulear.test # behind the proxy',
    'MAIL_FROM="Sulear <no-reply@sulear.test>"',
    'SMTP_URL=smtps://ana:pa$word/1#@mail.test',
    "POSTGRES_PASSWORD='pa$word/2#'",
  ];
  writeFileSync(path.join(dir.path, 'compose.yaml'), compose);
  writeFileSync(path.join(dir.path, '.env'), example + lines.join('\r\n'));
  const printed = execSync(`${command} config --format json`, { cwd: dir.path, stdio: 'pipe' });
  // Compose prints each $ doubled.
  const { api, postgres } = JSON.parse(String(printed).replaceAll('$$', '$')).services;

  const settings = readSettings(readComposeValues(api.environment));
  const passwordIn = (url: string) => decodeURIComponent(new URL(url).password);
  expect(passwordIn(settings.SMTP_URL)).toBe('pa$word/1#');
  expect(passwordIn(settings.DATABASE_URL)).toBe('pa$word/2#');
  expect(postgres.environment.POSTGRES_PASSWORD).toBe('pa$word/2#');
  expect(settings.MAIL_FROM).toBe('Sulear <no-reply@sulear.test>');
});
