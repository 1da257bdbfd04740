import { randomUUID } from 'node:crypto';
import { ownWritingPageSchema } from '@sulear/core/contract';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startApi, type TestApi, type TestUser } from '../support/api.ts';

const TIP = { kind: 'tip', title: 'Paso Jama', body: 'Abasteça em Susques.' };

let api: TestApi;
beforeAll(async () => void (api = await startApi({ env: { POSTS_PER_EMAIL_PER_DAY: '3' } })));
afterAll(() => api?.stop());

/** Posts of earlier days, oldest first. */
async function seedPosts({ user }: TestUser, count: number, body = 'Vento.'): Promise<string[]> {
  const rows = await api.sql(
    `INSERT INTO posts (id, author_id, kind, title, body, created_at)
     SELECT gen_random_uuid(), $1, 'tip', 'Dica', $3, now() - interval '2 days'
     FROM generate_series(1, $2) RETURNING id`,
    [user.id, count, body],
  );
  return rows.map(row => row.id);
}

describe('the posting limit', () => {
  it.each([
    ['posts', (by, _post, id) => by.post('/posts', { ...TIP, id })],
    ['replies', (by, post, id) => by.post(`/posts/${post}/replies`, { body: 'Oi', id })],
    ['reports', (by, post) => by.post(`/posts/${post}/report`)],
  ])("holds a mailbox's %s for a day, and lets a resend through", async (limit, send) => {
    const aliases = [await api.signIn(`${limit}@a.test`), await api.signIn(`${limit}+2@a.test`)];
    const posts = await seedPosts(await api.signIn(), 12);
    const ids = posts.map(() => randomUUID());
    const sendAt = (at: number, by = aliases[at % 2]) => send(by, posts[at], ids[at]);

    const answers = await Promise.all(posts.map((_, at) => sendAt(at)));
    expect(answers.filter(({ status }) => status < 300)).toHaveLength(3);
    const taken = answers.findIndex(({ status }) => status < 300);
    const [refused, alsoRefused] = [...answers.keys()].filter(at => answers[at].status === 429);
    expect(answers[refused].body).toMatchObject({ code: 'rate_limited', limit });
    expect(answers[refused].headers.get('retry-after') / 3600).toBeCloseTo(24, 0);

    expect((await sendAt(taken)).status).toBeLessThan(300);
    expect((await sendAt(alsoRefused, await api.signIn())).status).toBeLessThan(300);
    await api.sql(`UPDATE ${limit} SET created_at = created_at - interval '24 hours'`);
    expect((await sendAt(refused)).status).toBeLessThan(300);
  });

  it('counts reports of replies with those of posts', async () => {
    const [author, reader] = [await api.signIn(), await api.signIn()];
    const post = `/posts/${(await seedPosts(author, 1))[0]}`;
    const statuses = [(await reader.post(`${post}/report`)).status];
    for (const body of ['Um', 'Dois', 'Três']) {
      const { id } = (await author.post(`${post}/replies`, { body })).body;
      statuses.push((await reader.post(`${post}/replies/${id}/report`)).status);
    }
    expect(statuses).toEqual([204, 204, 204, 429]);
  });

  it('lets someone who has used up their replies still ask for help', async () => {
    const user = await api.signIn();
    const [post] = await seedPosts(user, 1);
    await Promise.all([1, 2, 3].map(() => user.post(`/posts/${post}/replies`, { body: 'Oi' })));
    expect((await user.post('/posts', { ...TIP, kind: 'help' })).status).toBe(201);
  });
});

describe("an author's own writing", () => {
  const idsOf = (items: { id: string }[]) => items.map(item => item.id);

  async function readPages(user: TestUser) {
    const all = { posts: [], replies: [] };
    for (let cursor: string | null = ''; cursor !== null;) {
      const page = ownWritingPageSchema.parse((await user.get('/posts/mine', { cursor })).body);
      expect(Buffer.byteLength(JSON.stringify(page))).toBeLessThan(1e6);
      all.posts.push(...page.posts);
      all.replies.push(...page.replies);
      cursor = page.cursor;
    }
    return all;
  }

  it.each([
    [0, 0],
    [20, 50],
    [130, 7],
    [3, 260],
  ])('of %i posts and %i replies is the same whole as in pages', async (postCount, replyCount) => {
    const user = await api.signIn();
    const posts = await seedPosts(user, postCount);
    const replies = await api.sql(
      `INSERT INTO replies (id, post_id, author_id, body)
       SELECT gen_random_uuid(), $1, $2, 'Oi' FROM generate_series(1, $3) RETURNING id`,
      [posts[0], user.user.id, replyCount],
    );
    await api.sql('UPDATE posts SET hidden = true WHERE id = $1', [posts[0]]);
    const { body: whole } = await user.get('/posts/mine');
    expect([idsOf(whole.posts), idsOf(whole.replies)]).toEqual([posts, idsOf(replies)]);
    expect({ ...(await readPages(user)), cursor: null }).toEqual(whole);
  });

  it.each([
    [120, '🏔'.repeat(5000)],
    [5001, 'a'],
  ])('of %i posts is refused in one answer, and whole in pages', async (count, body) => {
    const user = await api.signIn();
    const posts = await seedPosts(user, count, body);
    expect((await user.get('/posts/mine')).body.code).toBe('too_large');
    expect(idsOf((await readPages(user)).posts)).toEqual(posts);
  });

  it.each(['x', '1', '1-', `${'9'.repeat(30)}-1`])('has no page %j', async cursor => {
    expect((await (await api.signIn()).get('/posts/mine', { cursor })).status).toBe(400);
  });
});

describe('a mailbox', () => {
  async function isHiddenBy(emails: string[], post?: string) {
    const author = await api.signIn();
    post ??= (await seedPosts(author, 1))[0];
    const reporters = await Promise.all(emails.map(email => api.signIn(email)));
    expect(reporters.map(({ user }) => user.email)).toEqual(emails);
    expect(new Set(reporters.map(({ user }) => user.id)).size).toBe(emails.length);
    await Promise.all(reporters.map(reporter => reporter.post(`/posts/${post}/report`)));
    return (await author.get(`/posts/${post}`)).status === 404;
  }

  it.each([
    ['a+1@b.test', 'a+2+3@b.test', true],
    ['ana.lu@gmail.com', 'a.nalu+x@googlemail.com', true],
    ['ana@icloud.com', 'ana@me.com', true],
    ['ana_lu@proton.me', 'ana.lu@protonmail.com', true],
    ['ana-1@yahoo.com.br', 'ana-2@yahoo.com.br', true],
    ['ana.lu@b.test', 'analu@b.test', false],
    ['ana-1@b.test', 'ana-2@b.test', false],
    ['ana@b.test', 'ana@c.test', false],
  ])('of %s and %s is one reporter: %s', async (one, other, same) => {
    expect(await isHiddenBy([one, other, `${randomUUID()}@b.test`])).toBe(!same);
  });

  it('whose report was dismissed does not count again under a new alias', async () => {
    const [post] = await seedPosts(await api.signIn(), 1);
    await isHiddenBy(['d@b.test'], post);
    await api.sql('UPDATE reports SET dismissed = true WHERE post_id = $1', [post]);
    expect(await isHiddenBy(['d+2@b.test', 'e@b.test', 'f@b.test'], post)).toBe(false);
    expect(await isHiddenBy(['g@b.test'], post)).toBe(true);
  });
});
