import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { freePort, LOOPBACK } from './ports.ts';
import { startProgram, type Program } from './program.ts';
import { setUp } from './setup.ts';

const USER = 'sulear';
const STARTING_OR_STOPPING = '57P03';
const DISPOSABLE = ['fsync=off', 'full_page_writes=off', 'max_connections=300'];

export interface PostgresOptions {
  /** Any free port by default. Pass the old one to restart a cluster under its clients. */
  port?: number;
  /** Trades safety from a power cut for speed. */
  disposable?: boolean;
}

export interface Postgres extends Program {
  port: number;
  /** The superuser's address of the `postgres` database. */
  url: string;
}

/** Runs the private cluster in `dir`, creating it on first use. */
export async function startPostgres(dir: string, options: PostgresOptions = {}): Promise<Postgres> {
  const binDir = setUp('postgres-dir');
  const dataDir = path.resolve(dir, 'data');
  const passwordFile = path.resolve(dir, 'password');
  if (!existsSync(dataDir)) {
    await createCluster(binDir, dataDir, passwordFile);
  }
  const password = await readFile(passwordFile, 'utf8');
  await clearCrash(dataDir, password);

  const port = options.port ?? (await freePort());
  const settings = [
    `port=${port}`,
    `listen_addresses=${LOOPBACK}`,
    'unix_socket_directories=',
    ...(options.disposable ? DISPOSABLE : []),
  ];
  const server = run(binDir, 'postgres', ['-D', dataDir, ...settings.map(pair => `--${pair}`)]);
  const url = clusterUrl(password, port);
  await server.until(async () => (await probe(url)) === 'ready');
  // For operator commands, since the port changes at each start.
  await writeFile(path.resolve(dir, 'url'), url, { mode: 0o600 });
  return { ...server, port, url };
}

function run(binDir: string, program: string, args: string[]): Program {
  // PostgreSQL refuses root. In a user namespace, root has another name and keeps its files.
  const disguise = process.getuid?.() === 0 ? ['unshare', '--user', '--map-user=nobody'] : [];
  return startProgram('PostgreSQL', [...disguise, path.join(binDir, program), ...args], {
    env: { LC_ALL: 'C' },
    stopSignal: 'INT',
  });
}

function clusterUrl(password: string, port: number): string {
  return `postgres://${USER}:${password}@${LOOPBACK}:${port}/postgres`;
}

/** Builds aside and renames, so that an interrupted start leaves no half-made cluster. */
async function createCluster(binDir: string, dataDir: string, passwordFile: string): Promise<void> {
  const draft = `${dataDir}.new`;
  await mkdir(path.dirname(dataDir), { recursive: true });
  await rm(draft, { recursive: true, force: true });
  await writeFile(passwordFile, randomBytes(24).toString('hex'), { mode: 0o600 });
  const initdb = run(binDir, 'initdb', [
    `--pgdata=${draft}`,
    `--username=${USER}`,
    `--pwfile=${passwordFile}`,
    '--auth=scram-sha-256',
    '--encoding=UTF8',
    `--locale=${process.platform === 'darwin' ? 'en_US.UTF-8' : 'C.UTF-8'}`,
    '--no-sync',
  ]);
  if ((await initdb.exited) !== 0) {
    throw initdb.failure();
  }
  await rename(draft, dataDir);
}

/**
 * Sees off a server that a crash left running, and removes its pid file. That pid may be another
 * program's by now, so it is signalled only while the server accepts this cluster's password.
 */
async function clearCrash(dataDir: string, password: string): Promise<void> {
  const pidFile = path.join(dataDir, 'postmaster.pid');
  const [pid, , , port] = (await readFile(pidFile, 'utf8').catch(() => '')).split('\n');
  while (port) {
    const state = await probe(clusterUrl(password, Number(port)));
    if (state === 'absent') {
      break;
    }
    if (state === 'ready') {
      process.kill(Number(pid), 'SIGINT');
    }
    await sleep(100);
  }
  await rm(pidFile, { force: true });
}

async function probe(url: string): Promise<'ready' | 'busy' | 'absent'> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  client.on('error', () => undefined);
  try {
    await client.connect();
    await client.end();
    return 'ready';
  } catch (error) {
    return (error as pg.DatabaseError).code === STARTING_OR_STOPPING ? 'busy' : 'absent';
  }
}
