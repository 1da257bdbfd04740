import { readFileSync } from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import type { Mailbox } from './mailbox.ts';

const LOOPBACK_NAMES = ['localhost', '127.0.0.1', '[::1]'];

/** The inbox's page and its JSON. */
export function createWebServer(mailbox: Mailbox): http.Server {
  const page = readFileSync(path.join(import.meta.dirname, 'page.html'));

  return http.createServer((request, response) => {
    const send = (status: number, type: string, body: string | Buffer): void => {
      response.writeHead(status, {
        'content-type': `${type}; charset=utf-8`,
        'cache-control': 'no-store',
        'x-content-type-options': 'nosniff',
      });
      response.end(body);
    };

    // The mail holds sign-in codes, so no web site may read it, by its own name or by ours.
    const { host, origin } = request.headers;
    if (!isLocal(`http://${host}`) || (origin && !isLocal(origin))) {
      return send(403, 'text/plain', 'The inbox answers only pages of this machine.');
    }
    if (origin) {
      response.setHeader('access-control-allow-origin', origin);
    }

    // A plus typed in an address is a plus: addresses hold no spaces.
    const url = URL.parse(request.url!.replaceAll('+', '%2B'), `http://${host}`);
    if (url?.pathname === '/messages') {
      const limit = Number(url.searchParams.get('limit'));
      const messages = mailbox.newestFirst(url.searchParams.get('to') ?? '');
      send(
        200,
        'application/json',
        JSON.stringify(limit > 0 ? messages.slice(0, limit) : messages),
      );
    } else if (url?.pathname === '/') {
      send(200, 'text/html', page);
    } else {
      send(404, 'text/plain', 'Not found.');
    }
  });
}

function isLocal(address: string): boolean {
  return LOOPBACK_NAMES.includes(URL.parse(address)?.hostname ?? '');
}
