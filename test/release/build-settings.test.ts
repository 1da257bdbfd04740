import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { ROOT } from '../../dev/stack/paths.ts';
import { tempDir } from '../support/temp-dir.ts';
import { run } from './run.ts';

const GOOD = 'API_URL=https://api.sulear.test\n';
const EXAMPLE = readFileSync(path.join(ROOT, 'mobile/.env.example'), 'utf8');

const dir = tempDir('build-settings');
afterAll(dir.remove);

function check(variant: string, settings: string, env = {}) {
  const file = path.join(dir.path, 'settings');
  writeFileSync(file, settings);
  return run([process.execPath, 'mobile/scripts/check-settings.js', variant], {
    env: { ENVFILE: file, ...env },
  });
}

it.for([
  ['Debug', EXAMPLE],
  ['DebugOptimized', EXAMPLE],
  ['Release', GOOD],
  ['Release', 'API_URL = https://api.sulear.test\r\nSENTRY_DSN=https://key@sentry.test/1\r\n'],
])('lets a %s build go on with good settings', async ([variant, settings]) => {
  await expect(check(variant, settings)).resolves.toBe('');
});

it.for([
  ['no address', '', /API_URL must be an https address/],
  ['a blank address', 'API_URL=', /API_URL must be an https address/],
  ['the example', EXAMPLE, /API_URL must be an https address/],
  ['crash reports in the clear', `${GOOD}SENTRY_DSN=http://key@sentry.test/1`, /SENTRY_DSN must/],
  ['a comment that would join the address', 'API_URL=https://a.test # live', /Line 1 of/],
])('stops a release with %s', async ([, settings, message]) => {
  await expect(check('Release', settings)).rejects.toThrow(message);
});

it("stops any build whose file holds a server's setting, and does not print it", async () => {
  const error = await check('Debug', `${GOOD}AI_API_KEY=hush`).catch(error => error);
  expect(error.message).toMatch(/Line 2 of .* would be built into the app/);
  expect(error.message).not.toContain('hush');
});

it('stops a build that has no settings file, and a release from another entry point', async () => {
  await expect(check('Debug', GOOD, { ENVFILE: '.env.absent' })).rejects.toThrow(/is missing/);
  await expect(check('Release', GOOD, { ENTRY_FILE: 'other.js' })).rejects.toThrow(/ENTRY_FILE/);
});
