import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test, vi } from 'vitest';
import { z } from 'zod';
import { config } from '../../platform/config';
import { request } from './client';

test('a call that is cut off at its time limit, as on Android, is slow and not offline', async () => {
  vi.useFakeTimers({ toFake: ['Date'] });
  const { hostname, port } = new URL(config.apiUrl);
  const server = createServer(({ url, socket }) => {
    vi.setSystemTime(Date.now() + Number(url.slice(1)));
    socket.destroy();
  }).listen(Number(port), hostname);
  onTestFinished(() => void server.close());
  await once(server, 'listening');

  await expect(request(z.void(), { url: '/200' })).rejects.toThrow('offline');
  await expect(request(z.void(), { url: '/10000' })).rejects.toThrow('timeout');
  await expect(request(z.void(), { url: '/10000', timeout: 60_000 })).rejects.toThrow('offline');
});
