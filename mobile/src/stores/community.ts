import type { FeedQuery, NewPost, NewReply, Post, Reply } from '@sulear/core/contract';
import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { create } from 'zustand';
import { fetchFeed, fetchPost, fetchReplies, removePost, sendPost, sendReply } from '../api/posts';
import { newId } from '../platform/ids';
import { queryClient } from './server-data';

export { reportPost } from '../api/posts';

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

export function usePost(id: string): UseQueryResult<Post> {
  return useQuery({ queryKey: ['community', 'post', id], queryFn: () => fetchPost(id) });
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

/** The same text sent again after a failure keeps its id, in case the first one did arrive. */
async function sendOnce(text: unknown, send: (id: string) => Promise<unknown>): Promise<void> {
  const content = JSON.stringify(text);
  unanswered = unanswered?.content === content ? unanswered : { content, id: newId() };
  await send(unanswered.id);
  unanswered = null;
  refreshCommunity();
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
