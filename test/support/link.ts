import { createServer, request } from 'node:http';
import { buffer, json } from 'node:stream/consumers';
import { listen } from '../../dev/stack/ports.ts';

/** How map files fare: they never arrive, or get this status. */
type Fault = 'hang' | number;

const sound = () => ({
  cut: false,
  /** Requests for these paths get no answer, until the link is reset. */
  hangs: null as RegExp | null,
  /** It begins once this many more tiles have passed. */
  fault: null as { kind: Fault; afterTiles: number } | null,
  /** This many more requests for cells are refused, as by a busy server. */
  busyFor: 0,
  /** This many more cells arrive without their second half. */
  halvesCells: 0,
  /** Multiplies the sizes that the API tells. */
  sizeFactor: 1,
  /** The paths of the tiles and cells that passed. */
  tiles: [] as string[],
  cells: [] as string[],
  /** Of every answer's body, as sent. */
  bytes: 0,
  faults: 0,
});

/** The network between a phone and the API, on `port`: it counts what passes, and breaks on request. */
export async function startLink(port: number, apiUrl: string) {
  const hung = [];
  const server = createServer((asked, answer) => {
    const isTile = asked.url.startsWith('/map/tiles/');
    const isCell = asked.url.startsWith('/map/cells/');
    const [path] = asked.url.split('?');
    if (link.cut) {
      return asked.socket.destroy();
    }
    if (isCell && link.busyFor > 0) {
      link.busyFor--;
      return answer
        .writeHead(429, { 'content-type': 'application/json' })
        .end(JSON.stringify({ code: 'rate_limited', message: 'Busy' }));
    }
    if (link.hangs?.test(asked.url)) {
      return hung.push(asked.socket);
    }
    if (isTile && link.fault && link.fault.afterTiles-- <= 0) {
      link.faults++;
      return link.fault.kind === 'hang' || answer.writeHead(link.fault.kind).end();
    }
    const inflated = asked.url === '/map/size' && link.sizeFactor !== 1;
    const headers = { ...asked.headers, ...(inflated && { 'accept-encoding': 'identity' }) };
    const forwarded = request(
      link.apiUrl + asked.url,
      { method: asked.method, headers },
      async reply => {
        if (inflated) {
          const size = await json(reply);
          return answer.end(
            JSON.stringify({ ...size, bytes: Math.round(size.bytes * link.sizeFactor) }),
          );
        }
        if (isCell && link.halvesCells > 0) {
          link.halvesCells--;
          const cell = await buffer(reply);
          return answer.end(cell.subarray(0, cell.length / 2));
        }
        reply.on('data', chunk => (link.bytes += chunk.length));
        reply.pipe(answer.writeHead(reply.statusCode, reply.headers));
      },
    );
    link.tiles.push(...(isTile ? [path] : []));
    link.cells.push(...(isCell ? [path] : []));
    asked.pipe(forwarded).on('error', () => answer.destroy());
  });
  server.keepAliveTimeout = 0;
  await listen(server, port);

  const link = {
    ...sound(),
    apiUrl,
    /** Mends it, and forgets what passed. */
    reset() {
      Object.assign(link, sound());
      hung.splice(0).forEach(socket => socket.destroy());
    },
    close: () => server.close().closeAllConnections(),
  };
  return link;
}
