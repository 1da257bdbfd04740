import { randomUUID } from 'node:crypto';
import {
  feedQuerySchema,
  newPostSchema,
  newReplySchema,
  REPORTS_TO_HIDE,
  type Post,
  type Reply,
} from '@sulear/core/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { AccountOf, FakeAccount } from './accounts.ts';
import { refuse } from './refusals.ts';

type Byline = Pick<Post, 'id' | 'authorId' | 'authorName' | 'createdAt'>;

export function servePosts(server: FastifyInstance, accountOf: AccountOf): void {
  const authors = new Map<string, FakeAccount>();
  const allPosts = new Map<string, Omit<Post, 'replyCount'> & { reporters: Set<FakeAccount> }>();
  const allReplies = new Map<string, Reply>();

  const hasAuthor = ({ authorId }: Byline): boolean => !authors.get(authorId)?.deleted;
  const replies = (): Reply[] => [...allReplies.values()].filter(hasAuthor);
  const repliesTo = ({ id }: Byline): Reply[] => replies().filter(reply => reply.postId === id);
  const posts = (): Post[] =>
    [...allPosts.values()]
      .filter(post => hasAuthor(post) && post.reporters.size < REPORTS_TO_HIDE)
      .map(({ reporters, ...post }) => ({ ...post, replyCount: repliesTo(post).length }))
      .reverse();
  const postOf = ({ params }: FastifyRequest): Post =>
    posts().find(post => post.id === (params as Byline).id) ?? refuse('not_found');

  function sign(request: FastifyRequest, id: string = randomUUID()): Byline {
    const { id: authorId, displayName: authorName } = accountOf(request).user;
    authors.set(authorId, accountOf(request));
    return { id, authorId, authorName, createdAt: new Date().toISOString() };
  }

  server.get('/posts', ({ query }) => {
    const { kind, country } = feedQuerySchema.parse(query);
    const fits = (post: Post): boolean =>
      (!kind || post.kind === kind) && (!country || post.countryCode === country);
    return { posts: posts().filter(fits), cursor: null };
  });
  server.get('/posts/mine', request => {
    const isMine = ({ authorId }: Byline): boolean => authorId === accountOf(request).user.id;
    return { posts: posts().filter(isMine), replies: replies().filter(isMine), cursor: null };
  });
  server.post('/posts', (request, answer) => {
    const typed = newPostSchema.parse(request.body);
    const post = { ...typed, ...sign(request, typed.id) };
    allPosts.set(post.id, { ...post, reporters: new Set() });
    return answer.code(201).send({ ...post, replyCount: 0 });
  });
  server.get('/posts/:id', postOf);
  server.delete('/posts/:id', (request, answer) => {
    const { id, authorId } = postOf(request);
    allPosts.delete(authorId === accountOf(request).user.id ? id : refuse('forbidden'));
    return answer.code(204).send();
  });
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
  server.post('/posts/:id/report', (request, answer) => {
    allPosts.get(postOf(request).id)!.reporters.add(accountOf(request));
    return answer.code(204).send();
  });
}
