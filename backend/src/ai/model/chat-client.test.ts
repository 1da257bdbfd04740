import { createServer } from 'node:http';
import { afterAll, expect, it } from 'vitest';
import { listen, LOOPBACK } from '../../../../dev/stack/ports.ts';
import { z } from 'zod';
import { ChatClient } from './chat-client.ts';

const server = createServer((request, response) => {
  const content = JSON.stringify({ path: request.url });
  if (!request.url.startsWith('/silent')) {
    response.end(JSON.stringify({ choices: [{ message: { content } }] }));
  }
});
const origin = `http://${LOOPBACK}:${await listen(server, 0)}`;
afterAll(() => server.close().closeAllConnections());

function ask(path, AI_TIMEOUT_SECONDS = 25) {
  const question = { system: '', user: '', schema: z.object({ path: z.string() }) };
  const client = new ChatClient(origin + path, { AI_MODEL: 'any', AI_TIMEOUT_SECONDS });
  return client.ask(question, new AbortController().signal);
}

it.each(['', '/', '/v1', '/v1/', '/v1/chat/completions'])(
  'completes the address "%s"',
  async path => {
    expect(await ask(path)).toEqual({ path: '/v1/chat/completions' });
  },
);

it('keeps the path of a proxy', async () => {
  expect(await ask('/llm/v1')).toEqual({ path: '/llm/v1/chat/completions' });
});

it('gives up on a server that never answers', async () => {
  await expect(ask('/silent', 0.05)).rejects.toMatchObject({ code: 'unavailable' });
});
