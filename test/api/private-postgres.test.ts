import { readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { afterAll, afterEach, expect, test } from 'vitest';
import { startPostgres } from '../../dev/stack/postgres.ts';
import { startProgram, stopAllPrograms } from '../../dev/stack/program.ts';
import { query } from '../support/database.ts';
import { tempDir } from '../support/temp-dir.ts';

const dir = tempDir('pasta de férias');

afterEach(stopAllPrograms);
afterAll(() => dir.remove());

test('needs a password that only its owner can read', async () => {
  const url = new URL((await startPostgres(dir.path)).url);
  url.password = 'wrong';

  await expect(query(url.href, 'SELECT 1')).rejects.toThrow('password authentication failed');
  for (const file of ['password', 'url']) {
    expect(statSync(path.join(dir.path, file)).mode & 0o077).toBe(0);
  }
});

test('recovers its data after a crash, sparing the program that now has its pid', async () => {
  const crashed = await startPostgres(dir.path);
  await query(crashed.url, `CREATE TABLE towns AS SELECT 'Chuí' AS name`);
  await crashed.kill();
  const bystander = startProgram('The bystander', ['sleep', '600']);
  const pidFile = path.join(dir.path, 'data/postmaster.pid');
  writeFileSync(pidFile, readFileSync(pidFile, 'utf8').replace(/^\d+/, String(bystander.pid)));

  const { url } = await startPostgres(dir.path);

  expect(await query(url, 'SELECT upper(name) FROM towns')).toEqual([{ upper: 'CHUÍ' }]);
  expect(process.kill(bystander.pid, 0)).toBe(true);
});

test('takes over from a server that was left running', async () => {
  const leftover = await startPostgres(dir.path);

  const { url } = await startPostgres(dir.path);

  expect(await leftover.exited).toBe(0);
  expect(await query(url, 'SELECT 1 AS one')).toEqual([{ one: 1 }]);
});
