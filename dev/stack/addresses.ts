import { setTimeout as sleep } from 'node:timers/promises';
import { isListening } from './ports.ts';

const RELEASE_WAIT_MS = 2000;

export type Ports = Record<'app' | 'api' | 'inbox', number>;

export const localUrl = (port: number): string => `http://localhost:${port}`;

export function portsFrom(base: string | number = 3000): Ports {
  const app = Number(base);
  if (!Number.isInteger(app) || app < 1024 || app > 65_533) {
    throw new Error(`PORT_BASE must be a number from 1024 to 65533, not "${base}".`);
  }
  return { app, api: app + 1, inbox: app + 2 };
}

/** The first base, in steps of ten, whose ports are all free. */
export async function freePortBase(from: number): Promise<number> {
  return (await firstTaken(portsFrom(from))) ? freePortBase(from + 10) : from;
}

/** Waits a moment first: just after a crash, the last run's programs are still closing. */
export async function requireFree(ports: Ports): Promise<void> {
  const deadline = performance.now() + RELEASE_WAIT_MS;
  for (let taken; (taken = await firstTaken(ports)); await sleep(100)) {
    if (performance.now() > deadline) {
      throw new Error(
        `Another program is using port ${taken}. Stop it, or move Sulear to other ports:\n` +
          `  PORT_BASE=${await freePortBase(4100)} make up`,
      );
    }
  }
}

async function firstTaken(ports: Ports): Promise<number | undefined> {
  for (const port of Object.values(ports)) {
    // Browsers try ::1 first for "localhost", so a program there would answer in our place.
    if ((await isListening(port)) || (await isListening(port, '::1'))) {
      return port;
    }
  }
  return undefined;
}
