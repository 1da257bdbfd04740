import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { listen, LOOPBACK } from '../../../dev/stack/ports.ts';

/**
 * Stands in for an OpenAI-compatible server. It gives the queued replies in turn: text as the
 * message, an object as JSON, a number as an error status, or a promise of any of them.
 */
export async function startFakeModel() {
  const requests = [];
  const replies = [];
  const server = createServer(async (request, response) => {
    requests.push({ path: request.url, headers: request.headers, body: await json(request) });
    const reply = await replies.shift();
    const content = typeof reply === 'string' ? reply : JSON.stringify(reply);
    const choice = { index: 0, finish_reason: 'stop', message: { role: 'assistant', content } };
    const [status, body] =
      typeof reply === 'number'
        ? [reply, { error: { message: JSON.stringify(requests.at(-1).body), type: 'api_error' } }]
        : [200, { object: 'chat.completion', choices: [choice] }];
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  });
  return {
    url: `http://${LOOPBACK}:${await listen(server, 0)}`,
    requests,
    willReply(...queue) {
      requests.length = 0;
      replies.splice(0, Infinity, ...queue);
    },
    stop: () => server.close().closeAllConnections(),
  };
}
