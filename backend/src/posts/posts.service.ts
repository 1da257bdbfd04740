import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type {
  FeedPage,
  FeedQuery,
  NewPost,
  NewReply,
  Post,
  RepliesPage,
  Reply,
} from '@sulear/core/contract';
import { Refusal } from '../http/refusal.ts';
import { PostingLimitRepository } from './posting-limit.repository.ts';
import { PostsRepository } from './posts.repository.ts';
import { RepliesRepository } from './replies.repository.ts';
import { ReportsRepository } from './reports.repository.ts';
import type { WritingTable } from './writing.repository.ts';

function found<Item>(item: Item | undefined): Item {
  if (!item) {
    throw new Refusal('not_found', 'This post or reply is gone, or hidden pending review.');
  }
  return item;
}

function own<Item extends Post | Reply>(userId: string, item: Item | undefined): Item {
  if (item && item.authorId !== userId) {
    throw new Refusal('forbidden', "This post or reply is someone else's.");
  }
  return found(item);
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
    await this.limit.within({ table: 'replies', userId: authorId, id }, sql =>
      this.replies.put(sql, { id, postId, authorId, body }),
    );
    return own(authorId, await this.replies.find(postId, id));
  }

  async removeReply(userId: string, postId: string, id: string): Promise<void> {
    own(userId, await this.replies.find(postId, id));
    await this.replies.remove(id);
  }

  async report(userId: string, id: string): Promise<void> {
    await this.addReport(userId, 'posts', found(await this.posts.find(id, { orHidden: true })));
  }

  async reportReply(userId: string, postId: string, id: string): Promise<void> {
    await this.addReport(userId, 'replies', found(await this.replies.find(postId, id)));
  }

  private async addReport(
    userId: string,
    table: WritingTable,
    { id, authorId }: Post | Reply,
  ): Promise<void> {
    if (authorId === userId) {
      throw new Refusal('forbidden', 'An author can delete a post or reply, but not report it.');
    }
    await this.limit.within({ table: 'reports', userId, id }, sql =>
      this.reports.add(sql, table, id, userId),
    );
  }

  private async readOwn(userId: string, id: string): Promise<Post> {
    return own(userId, await this.posts.find(id, { orHidden: true }));
  }
}
