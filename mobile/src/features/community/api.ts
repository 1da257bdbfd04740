import {
  feedPageSchema,
  ownWritingSchema,
  postSchema,
  repliesPageSchema,
  replySchema,
  type FeedPage,
  type FeedQuery,
  type NewPost,
  type NewReply,
  type OwnWriting,
  type Post,
  type RepliesPage,
  type Reply,
} from '@sulear/core/contract';
import { z } from 'zod';
import { request } from '../../data/api/client';

export function fetchFeed(params: FeedQuery): Promise<FeedPage> {
  return request(feedPageSchema, { url: '/posts', params });
}

export function fetchPost(id: string): Promise<Post> {
  return request(postSchema, { url: `/posts/${id}` });
}

export function fetchReplies(id: string, cursor?: string): Promise<RepliesPage> {
  return request(repliesPageSchema, { url: `/posts/${id}/replies`, params: { cursor } });
}

export function sendPost(data: NewPost): Promise<Post> {
  return request(postSchema, { method: 'POST', url: '/posts', data });
}

export function sendReply(id: string, data: NewReply): Promise<Reply> {
  return request(replySchema, { method: 'POST', url: `/posts/${id}/replies`, data });
}

export function fetchHiddenWriting(): Promise<OwnWriting> {
  return request(ownWritingSchema, { url: '/posts/mine/hidden' });
}

function pathOf(item: Post | Reply): string {
  return 'postId' in item ? `/posts/${item.postId}/replies/${item.id}` : `/posts/${item.id}`;
}

export function sendDelete(item: Post | Reply): Promise<void> {
  return request(z.void(), { method: 'DELETE', url: pathOf(item) });
}

export function sendReport(item: Post | Reply): Promise<void> {
  return request(z.void(), { method: 'POST', url: `${pathOf(item)}/report`, data: {} });
}
