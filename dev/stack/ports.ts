import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import net from 'node:net';

export const LOOPBACK = '127.0.0.1';

/** Starts a server on loopback and gives its port. Port 0 takes any free one. */
export async function listen(server: net.Server, port: number): Promise<number> {
  await once(server.listen(port, LOOPBACK), 'listening');
  return (server.address() as net.AddressInfo).port;
}

/** Below the range that the system hands out, so that it stays free until its server starts. */
export async function freePort(): Promise<number> {
  const server = net.createServer();
  const port = await listen(server, randomInt(11_000, 32_000)).catch(() => null);
  if (port === null) {
    return freePort();
  }
  await once(server.close(), 'close');
  return port;
}

export async function isListening(port: number, host = LOOPBACK): Promise<boolean> {
  const socket = net.connect(port, host);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}
