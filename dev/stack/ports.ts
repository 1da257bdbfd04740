import { randomInt } from 'node:crypto';
import dgram from 'node:dgram';
import { once } from 'node:events';
import net from 'node:net';

export const LOOPBACK = '127.0.0.1';

/** Starts a server on loopback and gives its port. Port 0 takes any free one. */
export async function listen(server: net.Server, port: number): Promise<number> {
  await once(server.listen(port, LOOPBACK), 'listening');
  return (server.address() as net.AddressInfo).port;
}

/**
 * A port that stays free until its server starts. It is below the range that the system hands out,
 * and this process keeps the UDP port of that number, so that no other caller chooses it meanwhile.
 */
export async function freePort(): Promise<number> {
  const port = randomInt(11_000, 32_000);
  const claim = dgram.createSocket('udp4').unref();
  const server = net.createServer();
  try {
    await once(claim.bind(port, LOOPBACK), 'listening');
    await listen(server, port);
  } catch {
    claim.close();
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
