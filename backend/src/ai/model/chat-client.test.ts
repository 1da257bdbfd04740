import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { afterAll, describe, expect, it } from 'vitest';
import { listen, LOOPBACK } from '../../../../dev/stack/ports.ts';
import { z } from 'zod';
import { ChatClient } from './chat-client.ts';

const QUESTION = { system: '', user: '', schema: z.object({ text: z.string() }) };
const saying = text => ({ message: { content: JSON.stringify({ text }) }, finish_reason: 'stop' });
const DRAFT = saying('draft');

/** Gives a choice, an error status, or nothing ever. */
let complete;
let models;
const server = createServer(async (request, response) => {
  if (request.url.endsWith('/v1/models')) {
    return response
      .writeHead(models ? 200 : 404)
      .end(JSON.stringify({ data: models?.map(id => ({ id })) }));
  }
  const reply = complete(await json(request), request.url);
  if (reply) {
    response.writeHead(Number(reply) || 200).end(JSON.stringify({ choices: [reply] }));
  }
});
const origin = `http://${LOOPBACK}:${await listen(server, 0)}`;
afterAll(() => server.close().closeAllConnections());

function clientOf(behaviour, { path = '', ...settings } = {}) {
  const client = new ChatClient(origin + path, {
    AI_MODEL: 'default',
    AI_TIMEOUT_SECONDS: 25,
    ...settings,
  });
  const requests = [];
  complete = (request, url) => requests.push(request) && behaviour(request, url);
  return { requests, ask: () => client.ask(QUESTION, new AbortController().signal) };
}

it.each([
  ...['', '/', '/v1', '/v1/', '/v1/chat/completions'].map(path => [path, '']),
  ['/llm/v1', '/llm'],
])('completes the address "%s"', async (path, prefix) => {
  const { ask } = clientOf((_, url) => saying(url), { path });
  expect(await ask()).toEqual({ text: `${prefix}/v1/chat/completions` });
});

it.each([undefined, 400, 500])('gives up on a server that always answers %s', async reply => {
  const { ask } = clientOf(() => reply, { AI_TIMEOUT_SECONDS: reply ? 25 : 0.05 });
  await expect(ask()).rejects.toMatchObject({ code: 'unavailable' });
});

it.each([
  ['default', ['Qwen/Qwen3-8B'], 'Qwen/Qwen3-8B'],
  ['default', ['nomic-embed-text:latest', 'gpt-oss:120b-cloud', 'qwen3:8b'], 'qwen3:8b'],
  ['default', ['other', 'default'], 'default'],
  ['default', undefined, 'default'],
  ['gemma3', ['qwen3:8b'], 'gemma3'],
])('with AI_MODEL=%s and a list of %j, asks for %s', async (AI_MODEL, listed, text) => {
  models = listed;
  expect(await clientOf(({ model }) => saying(model), { AI_MODEL }).ask()).toEqual({ text });
});

describe('a reasoning model', () => {
  const thinking = (request, message) =>
    request.max_tokens ? { message, finish_reason: 'length' } : DRAFT;
  const APART = { content: '', reasoning: 'Hm' };

  it.each([
    [
      'that only reasoning_effort stops',
      1,
      asked => (asked.reasoning_effort === 'none' ? DRAFT : thinking(asked, APART)),
    ],
    [
      'that only its template stops',
      1,
      asked =>
        asked.chat_template_kwargs?.enable_thinking === false ? DRAFT : thinking(asked, APART),
    ],
    [
      'whose answer is filed as thoughts',
      1,
      () => ({ ...DRAFT, message: { content: null, reasoning: DRAFT.message.content } }),
    ],
    ['that refuses no effort', 2, asked => (asked.reasoning_effort === 'none' ? 400 : DRAFT)],
    [
      'that always thinks',
      2,
      asked => thinking(asked, { content: '{"te', reasoning_content: 'Hm' }),
    ],
    ['that always thinks aloud', 2, asked => thinking(asked, { content: '<think>{"text": "hm"}' })],
    [
      'behind a server that refuses every switch',
      3,
      asked => (asked.chat_template_kwargs ? 422 : thinking(asked, APART)),
    ],
  ])('%s answers in %i calls, and the next time in one', async (_, calls, behaviour) => {
    const { ask, requests } = clientOf(behaviour);
    expect([await ask(), await ask()]).toEqual([{ text: 'draft' }, { text: 'draft' }]);
    expect(requests).toHaveLength(calls + 1);
  });
});

it('keeps the cap on a model that only repeats itself', async () => {
  const { ask, requests } = clientOf(() => ({
    message: { content: '{"text": "la la la' },
    finish_reason: 'length',
  }));
  expect(await ask()).toBeNull();
  expect(requests).toMatchObject([{ max_tokens: 4096 }]);
});
