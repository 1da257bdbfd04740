import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { environmentSchema } from '@sulear/backend/settings/settings.ts';
import { expect, it } from 'vitest';
import { ROOT } from '../../dev/stack/paths.ts';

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
