import { randomUUID } from 'node:crypto';
import {
  feedQuerySchema,
  newPostSchema,
  newReplySchema,
  REPORTS_TO_HIDE,
  type OwnWriting,
  type Post,
  type Reply,
} from '@sulear/core/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { AccountOf, FakeAccount } from './accounts.ts';
import { refuse } from './refusals.ts';

type Byline = Pick<Post, 'id' | 'authorId' | 'authorName' | 'createdAt'>;

export function servePosts(server: FastifyInstance, accountOf: AccountOf): void {
  const authors = new Map<string, FakeAccount>();
  const allPosts = new Map<string, Omit<Post, 'replyCount'>>();
  const allReplies = new Map<string, Reply>();
  const reporters = new Map<string, Set<FakeAccount>>();

  const hasAuthor = ({ authorId }: Byline): boolean => !authors.get(authorId)?.deleted;
  const isShown = ({ id }: Byline): boolean => (reporters.get(id)?.size ?? 0) < REPORTS_TO_HIDE;
  const replies = (): Reply[] =>
    [...allReplies.values()].filter(reply => hasAuthor(reply) && allPosts.has(reply.postId));
  const repliesTo = ({ id }: Byline): Reply[] =>
    replies().filter(reply => reply.postId === id && isShown(reply));
  const posts = (): Post[] =>
    [...allPosts.values()]
      .filter(hasAuthor)
      .map(post => ({ ...post, replyCount: repliesTo(post).length }))
      .reverse();
  const named = <Item extends Byline>(items: Item[], { params }: FastifyRequest): Item =>
    items.find(({ id }) => id === (params as Byline).id) ?? refuse('not_found');
  const postOf = (request: FastifyRequest): Post => named(posts().filter(isShown), request);

  function writingOf(request: FastifyRequest, onlyHidden: boolean): OwnWriting {
    const fits = (item: Byline): boolean =>
      item.authorId === accountOf(request).user.id && !(onlyHidden && isShown(item));
    return { posts: posts().filter(fits), replies: replies().filter(fits) };
  }

  function sign(request: FastifyRequest, id: string = randomUUID()): Byline {
    const { id: authorId, displayName: authorName } = accountOf(request).user;
    authors.set(authorId, accountOf(request));
    return { id, authorId, authorName, createdAt: new Date().toISOString() };
  }

  server.get('/posts', ({ query }) => {
    const { kind, country } = feedQuerySchema.parse(query);
    const fits = (post: Post): boolean =>
      (!kind || post.kind === kind) && (!country || post.countryCode === country);
    return { posts: posts().filter(isShown).filter(fits), cursor: null };
  });
  server.get('/posts/mine', request => ({ ...writingOf(request, false), cursor: null }));
  server.get('/posts/mine/hidden', request => writingOf(request, true));
  server.post('/posts', (request, answer) => {
    const typed = newPostSchema.parse(request.body);
    const post = { ...typed, ...sign(request, typed.id) };
    allPosts.set(post.id, post);
    return answer.code(201).send({ ...post, replyCount: 0 });
  });
  server.get('/posts/:id', postOf);
  server.get('/posts/:id/replies', request => ({
    replies: repliesTo(postOf(request)),
    cursor: null,
  }));
  server.post('/posts/:id/replies', (request, answer) => {
    const { id, body } = newReplySchema.parse(request.body);
    const reply = { ...sign(request, id), body, postId: postOf(request).id };
    allReplies.set(reply.id, reply);
    return answer.code(201).send(reply);
  });
  for (const [path, all] of [
    ['/posts/:id', allPosts],
    ['/posts/:postId/replies/:id', allReplies],
  ] as const) {
    server.delete(path, (request, answer) => {
      const { id, authorId } = named([...all.values()], request);
      all.delete(authorId === accountOf(request).user.id ? id : refuse('forbidden'));
      return answer.code(204).send();
    });
    server.post(`${path}/report`, (request, answer) => {
      const { id } = named([...all.values()], request);
      reporters.set(id, new Set(reporters.get(id)).add(accountOf(request)));
      return answer.code(204).send();
    });
  }
}
