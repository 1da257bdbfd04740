import { randomUUID } from 'node:crypto';
import { feedPageSchema, postSchema, repliesPageSchema, type Post } from '@sulear/core/contract';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { startApi, type TestApi, type TestUser } from '../support/api.ts';

let api: TestApi;
let author: TestUser;
let readers: TestUser[];
beforeAll(async () => {
  api = await startApi();
  [author, ...readers] = await Promise.all(Array.from({ length: 4 }, () => api.signIn()));
});
afterAll(() => api?.stop());
beforeEach(async () => void (await api.sql('DELETE FROM posts')));

const TIP = { kind: 'tip', title: 'Paso Jama', body: 'Abasteça em Susques.', countryCode: 'AR' };
const publish = async (change = {}, by = author): Promise<Post> =>
  (await by.post('/posts', { ...TIP, ...change })).body;

async function readFeed(filter = {}) {
  const posts = [];
  let cursor: string | null = '';
  while (cursor !== null) {
    const page = feedPageSchema.parse((await author.get('/posts', { ...filter, cursor })).body);
    posts.push(...page.posts);
    cursor = page.cursor;
  }
  return posts;
}

describe('a post', () => {
  it("shows its author's name and counts a reply from a second account", async () => {
    const { id } = await publish();
    expect((await readers[0].post(`/posts/${id}/replies`, { body: 'Valeu!' })).status).toBe(201);
    expect(postSchema.strict().parse((await readers[0].get(`/posts/${id}`)).body)).toMatchObject({
      ...TIP,
      authorId: author.user.id,
      authorName: author.user.displayName,
      replyCount: 1,
    });
  });

  it('is deleted by its author alone', async () => {
    const path = `/posts/${(await publish()).id}`;
    expect((await readers[0].delete(path)).status).toBe(403);
    expect((await author.delete(path)).status).toBe(204);
    const after = await Promise.all([
      author.get(path),
      author.delete(path),
      author.get(`${path}/replies`),
      author.post(`${path}/replies`, { body: 'Oi' }),
      readers[0].post(`${path}/report`),
    ]);
    expect(after.map(({ status }) => status)).toEqual([404, 404, 404, 404, 404]);
  });

  it('is not doubled by a resend, and nor is a reply', async () => {
    const [id, replyId] = [randomUUID(), randomUUID()];
    await Promise.all([publish({ id }), publish({ id })]);
    await publish({ id, title: 'Paso de Jama' });
    await author.post(`/posts/${id}/replies`, { id: replyId, body: 'Oi' });
    await author.post(`/posts/${id}/replies`, { id: replyId, body: 'Oi' });
    expect(await readFeed()).toMatchObject([{ id, title: 'Paso de Jama', replyCount: 1 }]);
  });

  it('cannot be overwritten through its id by someone else, and nor can a reply', async () => {
    const { id } = await publish();
    const replies = `/posts/${id}/replies`;
    const { body: reply } = await author.post(replies, { body: 'Oi' });
    expect(await publish({ id, title: 'Mine' }, readers[0])).toMatchObject({ code: 'forbidden' });
    await readers[0].post(replies, { id: reply.id, body: 'Mine' });
    expect(await readFeed()).toMatchObject([TIP]);
    expect((await author.get(replies)).body.replies).toEqual([reply]);
  });

  it.each([
    [{ title: 'a'.repeat(101) }, 'title: tooLong:100'],
    [{ body: 'a'.repeat(5001) }, 'body: tooLong:5000'],
    [{ body: ' \n' }, 'body: required'],
    [{ body: 'a\0' }, 'body: badCharacter'],
    [{ countryCode: 'Chile' }, 'countryCode: unknownCountry'],
  ])('with bad text is refused: %#', async (change, message) => {
    expect(await publish(change)).toEqual({ code: 'invalid_request', message });
  });

  it('may fill its limits with emoji, and keeps no coordinates', async () => {
    const text = { title: '🦙'.repeat(100), body: '🏔'.repeat(5000), countryCode: null };
    const post = await publish({ ...text, lat: -23.2, lon: -67.0 });
    expect(postSchema.strict().parse(post)).toMatchObject(text);
  });

  it('loses the replies of a deleted account from its count', async () => {
    const { id } = await publish();
    const leaver = await api.signIn();
    await publish({}, leaver);
    for (const user of [leaver, leaver, readers[0]]) {
      await user.post(`/posts/${id}/replies`, { body: 'Oi' });
    }
    await leaver.delete('/account');
    expect(await readFeed()).toMatchObject([{ id, replyCount: 1 }]);
  });
});

describe('paging', () => {
  it('gives each post once, newest first, under every filter', async () => {
    const posts: Post[] = [];
    for (let at = 0; at < 80; at++) {
      posts.unshift(
        await publish({ kind: at % 2 ? 'tip' : 'help', countryCode: at % 3 ? 'CL' : null }),
      );
    }
    const tips = posts.filter(post => post.kind === 'tip');
    const inChile = (post: Post) => post.countryCode === 'CL';
    expect(await readFeed({ kind: '', country: '' })).toEqual(posts);
    expect(await readFeed({ kind: 'tip' })).toEqual(tips);
    expect(await readFeed({ country: 'cl' })).toEqual(posts.filter(inChile));
    expect(await readFeed({ kind: 'tip', country: 'CL' })).toEqual(tips.filter(inChile));
  });

  it('gives replies oldest first', async () => {
    const path = `/posts/${(await publish()).id}/replies`;
    const replies = [];
    for (let at = 0; at < 60; at++) {
      replies.push((await author.post(path, { body: `${at}` })).body);
    }
    const first = repliesPageSchema.parse((await author.get(path)).body);
    const { body: second } = await author.get(path, { cursor: first.cursor });
    expect([...first.replies, ...second.replies]).toEqual(replies);
    expect(second.cursor).toBeNull();
  });

  it.each(['?cursor=x', `?cursor=${'9'.repeat(30)}`, '?kind=ad', '?kind=tip&kind=help', '/1'])(
    'refuses /posts%s',
    async rest => expect((await author.get(`/posts${rest}`)).status).toBe(400),
  );
});

describe('reports', () => {
  const report = (id: string, by: TestUser[]) =>
    Promise.all(by.map(async user => (await user.post(`/posts/${id}/report`)).status));

  it('count each reader once, and never the author', async () => {
    const { id } = await publish();
    const [one, two] = readers;
    expect(await report(id, [one, one, one, two, author])).toEqual([204, 204, 204, 204, 403]);
    expect(await readFeed()).toHaveLength(1);
  });

  it('from three readers at once hide a post', async () => {
    for (let round = 0; round < 10; round++) {
      const { id } = await publish();
      await report(id, readers);
      expect((await readers[0].get(`/posts/${id}`)).status).toBe(404);
    }
    expect(await readFeed()).toEqual([]);
  });

  it('close a hidden post to replies and changes, though its author is told and can delete it', async () => {
    const { id } = await publish();
    await report(id, readers);
    expect((await readers[0].get(`/posts/${id}/replies`)).status).toBe(404);
    expect((await readers[0].post(`/posts/${id}/replies`, { body: 'Oi' })).status).toBe(404);
    expect(await publish({ id, body: 'Harmless' })).toMatchObject(TIP);
    expect((await author.get('/posts/mine/hidden')).body.posts).toMatchObject([{ id }]);
    expect((await author.delete(`/posts/${id}`)).status).toBe(204);
  });
});

describe('a reply', () => {
  let post, reply, path;
  const PHONE = 'Liga: 11 91234-5678';
  const shown = async () => (await readers[0].get(`/posts/${post.id}/replies`)).body.replies;
  beforeEach(async () => {
    post = await publish({}, readers[0]);
    reply = (await author.post(`/posts/${post.id}/replies`, { body: PHONE })).body;
    path = `/posts/${post.id}/replies/${reply.id}`;
  });

  it('is deleted by its author alone', async () => {
    expect((await readers[0].delete(path)).status).toBe(403);
    expect((await author.delete(path)).status).toBe(204);
    expect((await author.delete(path)).status).toBe(404);
    expect(await shown()).toEqual([]);
    expect(await readFeed()).toMatchObject([{ replyCount: 0 }]);
  });

  it('is hidden by three readers, but stays for its author to export and delete', async () => {
    expect((await author.post(`${path}/report`)).status).toBe(403);
    await Promise.all([0, 0, 1].map(at => readers[at].post(`${path}/report`)));
    expect(await shown()).toEqual([reply]);
    await readers[2].post(`${path}/report`);
    await author.post(`/posts/${post.id}/replies`, { id: reply.id, body: 'Harmless' });
    expect(await shown()).toEqual([]);
    expect(await readFeed()).toMatchObject([{ id: post.id, replyCount: 0 }]);
    expect((await readers[0].get('/posts/mine/hidden')).body).toEqual({ posts: [], replies: [] });
    for (const list of ['/posts/mine', '/posts/mine/hidden']) {
      expect((await author.get(list)).body.replies).toEqual([reply]);
    }
    expect((await author.delete(path)).status).toBe(204);
  });

  it('never shares an id with a post, which an operator might remove in its place', async () => {
    await author.post(`/posts/${post.id}/replies`, { id: post.id, body: 'Oi' });
    await publish({ id: reply.id });
    expect(await readFeed()).toMatchObject([{ id: post.id, replyCount: 1 }]);
  });
});
