import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test, vi } from 'vitest';
import { z } from 'zod';
import { config } from '../../platform/config';
import { request, setApiToken } from './client';

async function serve(answer) {
  const { hostname, port } = new URL(config.apiUrl);
  const server = createServer(answer).listen(Number(port), hostname);
  onTestFinished(() => void server.close());
  await once(server, 'listening');
}

/** Refuses so many calls, with a wait in seconds. Gives the tokens that calls came with. */
async function serveBusy(refusals, wait) {
  const tokens = [];
  await serve(({ headers }, response) => {
    response.setHeader('connection', 'close');
    if (tokens.push(headers.authorization) > refusals) {
      return response.writeHead(204).end();
    }
    response.writeHead(429, { 'retry-after': wait }).end('{"code":"rate_limited","message":""}');
  });
  return tokens;
}

test('a call that is cut off at its time limit, as on Android, is slow and not offline', async () => {
  vi.useFakeTimers({ toFake: ['Date'] });
  await serve(({ url, socket }) => {
    vi.setSystemTime(Date.now() + Number(url.slice(1)));
    socket.destroy();
  });

  await expect(request(z.void(), { url: '/200' })).rejects.toThrow('offline');
  await expect(request(z.void(), { url: '/10000' })).rejects.toThrow('timeout');
  await expect(request(z.void(), { url: '/10000', timeout: 60_000 })).rejects.toThrow('offline');
});

test.each([
  ['waits out a busy moment', 2, 0.01, 3, undefined],
  ['gives up on a server that stays busy', 9, 0.01, 5, 10],
  ['leaves a long wait to its caller', 1, 60, 1, 60_000],
])('a call %s', async (_, refusals, wait, calls, waitLeft) => {
  const tokens = await serveBusy(refusals, wait);
  expect(await request(z.void(), { url: '/' }).catch(error => error.retryAfterMs)).toBe(waitLeft);
  expect(tokens).toHaveLength(calls);
});

test('a refused call is not sent again for the account that has signed in since', async () => {
  const tokens = await serveBusy(1, 0.01);
  setApiToken('ana');
  const call = request(z.void(), { url: '/' });
  setApiToken('bia');
  await expect(call).rejects.toThrow('rate_limited');
  expect(tokens).toEqual(['Bearer ana']);
});
