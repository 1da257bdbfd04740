import { Logger } from '@nestjs/common';
import { expect, test, vi } from 'vitest';
import { readSomeSettings } from '../settings/settings.ts';
import { DeletionsService } from './deletions.service.ts';

vi.mock('./deletions-file.ts', () => ({
  appendDeletions: () => Promise.reject(new Error('EROFS: read-only file system')),
}));

const database = { transaction: vi.fn() };
const serviceWith = env => new DeletionsService(readSomeSettings(env, 'DELETIONS_FILE'), database);

test('a file that was asked for and cannot be written stops the start', async () => {
  const service = serviceWith({ DELETIONS_FILE: '/backups/deletions.jsonl' });
  await expect(service.onApplicationBootstrap()).rejects.toThrow(/^DELETIONS_FILE: .*EROFS/);
});

test('with none asked for, a read-only folder warns, and leaves deletions in the database', async () => {
  const warn = vi.spyOn(Logger.prototype, 'warn').mockImplementation(() => {});
  const service = serviceWith({});
  await service.onApplicationBootstrap();
  await service.beforeApplicationShutdown();
  expect(warn).toHaveBeenCalledExactlyOnceWith(expect.stringMatching(/^DELETIONS_FILE: /));
  expect(database.transaction).not.toHaveBeenCalled();
});
