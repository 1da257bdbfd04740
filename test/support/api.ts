import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { startInbox } from '../../dev/inbox/inbox.ts';
import { LOCAL_SETTINGS, startApiServer } from '../../dev/stack/api.ts';
import type { MapSource } from '../../dev/stack/map-data.ts';
import { freePort, LOOPBACK } from '../../dev/stack/ports.ts';
import type { Environment } from '../../dev/stack/program.ts';
import { backendCommand, prepareMap } from './backend.ts';
import { createClient } from './client.ts';
import { createDatabase, query } from './database.ts';
import { WITHOUT_OWN_SETTINGS } from './environment.ts';
import { tempDir } from './temp-dir.ts';

export interface ApiOptions {
  /** Not built when `env` gives a MAP_DATA_DIR. */
  map?: MapSource;
  /** Settings, over the harness's own. */
  env?: Environment;
  /** A database to use and leave in place, instead of a fresh one. */
  databaseUrl?: string;
}

export type TestApi = Awaited<ReturnType<typeof startApi>>;
export type TestUser = Awaited<ReturnType<TestApi['signIn']>>;

/** The real API in a process of its own, with a fresh database and inbox. */
export async function startApi({ map = 'sample', env = {}, databaseUrl }: ApiOptions = {}) {
  const mapSettings = env.MAP_DATA_DIR ? {} : await prepareMap(map);
  const database = databaseUrl ? { url: databaseUrl, remove() {} } : await createDatabase();
  const inbox = await startInbox();
  const dir = tempDir('api');
  const deletionsFile = path.join(dir.path, 'deletions.jsonl');
  const cleanUp = () => Promise.all([inbox.stop(), database.remove(), dir.remove()]);

  const port = Number(env.PORT ?? (await freePort()));
  const url = `http://${LOOPBACK}:${port}`;
  const server = await startApiServer(port, {
    command: backendCommand('dev-api'),
    env: {
      ...WITHOUT_OWN_SETTINGS,
      ...LOCAL_SETTINGS,
      PUBLIC_URL: url,
      DATABASE_URL: database.url,
      DELETIONS_FILE: deletionsFile,
      SMTP_URL: inbox.smtpUrl,
      REQUESTS_PER_ACCOUNT_PER_MINUTE: '0',
      POSTS_PER_EMAIL_PER_DAY: '0',
      ...mapSettings,
      ...env,
    },
  }).catch(async error => {
    await cleanUp();
    throw error;
  });
  const anonymous = createClient(url);

  /** The sign-in code in the mail that `ask` causes, which may come after the API's answer. */
  async function mailedCode(email: string, ask: () => Promise<unknown>) {
    const [previous] = inbox.messages(email);
    await ask();
    await server.until(() => inbox.messages(email)[0] !== previous);
    return inbox.messages(email)[0].text.match(/\b\d{6}\b/)![0];
  }

  function requestCode(email: string) {
    return mailedCode(email, async () => {
      const { status, body } = await anonymous.post('/auth/session', { email });
      assert.equal(status, 202, `No code for ${email}: ${JSON.stringify(body)}`);
    });
  }

  async function signIn(email = `${randomUUID()}@example.com`) {
    const code = await requestCode(email);
    const { body } = await anonymous.post('/auth/session', { email, code });
    assert.ok(body.token, `No session for ${email}: ${JSON.stringify(body)}`);
    return {
      email,
      token: body.token as string,
      user: body.user,
      ...createClient(url, body.token),
    };
  }

  return {
    ...anonymous,
    url,
    databaseUrl: database.url,
    deletionsFile,
    inbox,
    pid: server.pid,
    logs: server.logs,
    mailedCode,
    requestCode,
    signIn,
    sql: (text: string, values?: unknown[]) => query(database.url, text, values),
    /** A crash: the database and inbox stay until `stop`. */
    kill: server.kill,
    async stop() {
      await server.stop();
      await cleanUp();
    },
  };
}
