import type { FeedQuery, NewPost, NewReply, Post, Reply } from '@sulear/core/contract';
import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { create } from 'zustand';
import { ApiError } from '../../data/api/client';
import { queryClient } from '../../data/server-data';
import type { Attach } from '../../data/workspace';
import { newId } from '../../platform/ids';
import { fetchFeed, fetchPost, fetchReplies, removePost, sendPost, sendReply } from './api';

export { reportPost } from './api';

const PAGING = {
  initialPageParam: '',
  getNextPageParam: (page: { cursor: string | null }) => page.cursor,
};

export const useFeedFilter = create<Omit<FeedQuery, 'cursor'>>(() => ({}));

export function useFeed(): UseInfiniteQueryResult<Post[]> {
  const filter = useFeedFilter();
  return useInfiniteQuery({
    queryKey: ['community', 'feed', filter],
    queryFn: ({ pageParam }) => fetchFeed({ ...filter, cursor: pageParam }),
    ...PAGING,
    select: ({ pages }) => pages.flatMap(page => page.posts),
  });
}

function isGone(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'not_found';
}

/** Null once the post is deleted or hidden. */
export function usePost(id: string): UseQueryResult<Post | null> {
  return useQuery({
    queryKey: ['community', 'post', id],
    queryFn: () => fetchPost(id).catch(error => (isGone(error) ? null : Promise.reject(error))),
  });
}

export function useReplies(id: string): UseInfiniteQueryResult<Reply[]> {
  return useInfiniteQuery({
    queryKey: ['community', 'replies', id],
    queryFn: ({ pageParam }) => fetchReplies(id, pageParam),
    ...PAGING,
    select: ({ pages }) => pages.flatMap(page => page.replies),
  });
}

export function refreshCommunity(): void {
  void queryClient.invalidateQueries({ queryKey: ['community'] });
}

let unanswered: { content: string; id: string } | null = null;

export const attachCommunity: Attach = () => () => {
  unanswered = null;
  useFeedFilter.setState({}, true);
};

/** The same text sent again after a failure keeps its id, in case the first one did arrive. */
async function sendOnce(text: unknown, send: (id: string) => Promise<unknown>): Promise<void> {
  const content = JSON.stringify(text);
  unanswered = unanswered?.content === content ? unanswered : { content, id: newId() };
  await send(unanswered.id).finally(refreshCommunity);
  unanswered = null;
}

export async function publishPost(post: NewPost): Promise<void> {
  await sendOnce(post, id => sendPost({ ...post, id }));
  // A filter must not hide the new post from its author.
  useFeedFilter.setState({}, true);
}

export function publishReply(postId: string, reply: NewReply): Promise<void> {
  return sendOnce([postId, reply], id => sendReply(postId, { ...reply, id }));
}

export async function deletePost(id: string): Promise<void> {
  await removePost(id);
  await queryClient.invalidateQueries({ queryKey: ['community', 'feed'] });
}
