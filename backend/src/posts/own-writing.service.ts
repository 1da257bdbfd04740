import { Injectable } from '@nestjs/common';
import type { OwnWriting, OwnWritingPage } from '@sulear/core/contract';
import { Refusal } from '../http/refusal.ts';
import { PostsRepository } from './posts.repository.ts';
import { RepliesRepository } from './replies.repository.ts';

/** The most that is answered without pages: some 400 posts of full length, or 4,000 short replies. */
const MAX_WHOLE_BYTES = 2_000_000;
/** About what a post or reply weighs in an answer, beside its body. */
const BYTES_BESIDE_BODY = 400;
const MAX_WHOLE_ITEMS = MAX_WHOLE_BYTES / BYTES_BESIDE_BODY;

/** An author's posts and replies, hidden ones too, oldest first. */
@Injectable()
export class OwnWritingService {
  constructor(
    private readonly posts: PostsRepository,
    private readonly replies: RepliesRepository,
  ) {}

  /** The cursor holds how far each of the two lists has been read. */
  async page(userId: string, cursor: string, size?: number): Promise<OwnWritingPage> {
    const [lastPost = '0', lastReply = '0'] = cursor ? cursor.split('-') : [];
    const posts = await this.posts.listBy(userId, lastPost, size);
    const replies = await this.replies.listBy(userId, lastReply, size);
    const next = `${posts.last ?? lastPost}-${replies.last ?? lastReply}`;
    return {
      posts: posts.items,
      replies: replies.items,
      cursor: posts.cursor || replies.cursor ? next : null,
    };
  }

  async hidden(userId: string): Promise<OwnWriting> {
    return {
      posts: await this.posts.listHiddenBy(userId),
      replies: await this.replies.listHiddenBy(userId),
    };
  }

  /** A caller that knows no pages would take a part for the whole, so it gets all or a refusal. */
  async whole(userId: string): Promise<OwnWritingPage> {
    const { items, bodyBytes } = await this.posts.measureWriting(userId, MAX_WHOLE_ITEMS);
    const fits = bodyBytes + items * BYTES_BESIDE_BODY <= MAX_WHOLE_BYTES;
    const page = fits && (await this.page(userId, '', MAX_WHOLE_ITEMS));
    if (!page || page.cursor) {
      throw new Refusal('too_large', 'This is too much for one answer. Ask for pages: "?cursor=".');
    }
    return page;
  }
}
