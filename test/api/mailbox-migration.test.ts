import { randomUUID } from 'node:crypto';
import { digest } from '@sulear/backend/auth/digest.ts';
import { packagePath } from '@sulear/backend/settings/package-path.ts';
import { runner } from 'node-pg-migrate';
import { expect, it, onTestFinished } from 'vitest';
import { startApi } from '../support/api.ts';
import { createDatabase, query } from '../support/database.ts';

it("keeps the first release's alias accounts apart, and its code in the mail working", async () => {
  const { url: databaseUrl } = await createDatabase();
  const dir = packagePath('migrations');
  await runner({
    databaseUrl,
    dir,
    direction: 'up',
    count: 5,
    migrationsTable: 'migrations',
    log() {},
  });
  const emails = ['ana.lu@gmail.com', 'analu@gmail.com', 'analu+2@gmail.com'];
  const ids = emails.map(() => randomUUID());
  for (const [at, email] of emails.entries()) {
    await query(
      databaseUrl,
      `WITH account AS (INSERT INTO users VALUES ($1, $2, $3, 'Ana')),
            code AS (INSERT INTO sign_in_codes VALUES ($2, $4, 5, now() + interval '9 minutes'))
       INSERT INTO posts (id, author_id, kind, title, body) VALUES ($1, $1, 'tip', 'Dica', $3)`,
      [ids[at], digest(email), email, digest(`${email}123456`)],
    );
  }

  const api = await startApi({ databaseUrl });
  onTestFinished(api.stop);
  for (const [at, email] of emails.entries()) {
    expect((await api.post('/auth/session', { email, code: '123456' })).body.user.id).toBe(ids[at]);
    const { body } = await (await api.signIn(email)).get('/posts/mine');
    expect(body.posts).toMatchObject([{ body: email }]);
  }
});
