import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import {
  REPORTS_TO_HIDE,
  type FeedPage,
  type FeedQuery,
  type NewPost,
  type NewReply,
  type Post,
  type RepliesPage,
  type Reply,
} from '@sulear/core/contract';
import { Refusal } from '../http/refusal.ts';
import { PostingLimitRepository } from './posting-limit.repository.ts';
import { PostsRepository } from './posts.repository.ts';
import { RepliesRepository } from './replies.repository.ts';
import { ReportsRepository } from './reports.repository.ts';

function found<Item>(item: Item | undefined): Item {
  if (!item) {
    throw new Refusal('not_found', 'This post is gone, or hidden pending review.');
  }
  return item;
}

@Injectable()
export class PostsService {
  constructor(
    private readonly posts: PostsRepository,
    private readonly replies: RepliesRepository,
    private readonly reports: ReportsRepository,
    private readonly limit: PostingLimitRepository,
  ) {}

  async feed(query: FeedQuery): Promise<FeedPage> {
    const { items, cursor } = await this.posts.list(query);
    return { posts: items, cursor };
  }

  async read(id: string): Promise<Post> {
    return found(await this.posts.find(id));
  }

  async publish(userId: string, post: NewPost): Promise<Post> {
    const id = post.id ?? randomUUID();
    await this.limit.within({ table: 'posts', userId, id }, sql =>
      this.posts.put(sql, id, userId, post),
    );
    return this.readOwn(userId, id);
  }

  async remove(userId: string, id: string): Promise<void> {
    await this.readOwn(userId, id);
    await this.posts.remove(id);
  }

  async listReplies(postId: string, after?: string): Promise<RepliesPage> {
    const [{ items, cursor }] = await Promise.all([
      this.replies.list(postId, after),
      this.read(postId),
    ]);
    return { replies: items, cursor };
  }

  async reply(
    authorId: string,
    postId: string,
    { id = randomUUID(), body }: NewReply,
  ): Promise<Reply> {
    const reply = await this.limit.within({ table: 'replies', userId: authorId, id }, sql =>
      this.replies.put(sql, { id, postId, authorId, body }),
    );
    return found(reply);
  }

  async report(userId: string, id: string): Promise<void> {
    const post = found(await this.posts.find(id, { orHidden: true }));
    if (post.authorId === userId) {
      throw new Refusal('forbidden', 'An author can delete a post, but not report it.');
    }
    await this.limit.within({ table: 'reports', userId, id }, sql =>
      this.reports.add(sql, id, userId, REPORTS_TO_HIDE),
    );
  }

  private async readOwn(userId: string, id: string): Promise<Post> {
    const post = found(await this.posts.find(id, { orHidden: true }));
    if (post.authorId !== userId) {
      throw new Refusal('forbidden', "This post is someone else's.");
    }
    return post;
  }
}
