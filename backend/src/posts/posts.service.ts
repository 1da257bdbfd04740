import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import {
  REPORTS_TO_HIDE,
  type FeedPage,
  type FeedQuery,
  type NewPost,
  type NewReply,
  type OwnWriting,
  type Post,
  type RepliesPage,
  type Reply,
} from '@sulear/core/contract';
import { Refusal } from '../http/refusal.ts';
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
  ) {}

  async feed(query: FeedQuery): Promise<FeedPage> {
    const { items, cursor } = await this.posts.list(query);
    return { posts: items, cursor };
  }

  async writtenBy(userId: string): Promise<OwnWriting> {
    return { posts: await this.posts.listBy(userId), replies: await this.replies.listBy(userId) };
  }

  async read(id: string): Promise<Post> {
    return found(await this.posts.find(id));
  }

  async publish(userId: string, post: NewPost): Promise<Post> {
    const id = post.id ?? randomUUID();
    await this.posts.put(id, userId, post);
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
    return found(await this.replies.put({ id, postId, authorId, body }));
  }

  async report(userId: string, id: string): Promise<void> {
    const post = found(await this.posts.find(id, { orHidden: true }));
    if (post.authorId === userId) {
      throw new Refusal('forbidden', 'An author can delete a post, but not report it.');
    }
    await this.reports.add(id, userId, REPORTS_TO_HIDE);
  }

  private async readOwn(userId: string, id: string): Promise<Post> {
    const post = found(await this.posts.find(id, { orHidden: true }));
    if (post.authorId !== userId) {
      throw new Refusal('forbidden', "This post is someone else's.");
    }
    return post;
  }
}
