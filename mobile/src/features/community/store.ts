import type { FeedPage, FeedQuery, NewPost, NewReply, Post, Reply } from '@sulear/core/contract';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { create } from 'zustand';
import { ApiError } from '../../data/api/client';
import { queryClient } from '../../data/server-data';
import type { Attach } from '../../data/workspace';
import { newId } from '../../platform/ids';
import {
  fetchFeed,
  fetchHiddenWriting,
  fetchPost,
  fetchReplies,
  sendDelete,
  sendPost,
  sendReply,
  sendReport,
} from './api';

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

function nullIfGone(error: unknown): null {
  if (error instanceof ApiError && error.code === 'not_found') {
    return null;
  }
  throw error;
}

function postInFeed(id: string): Post | undefined {
  return queryClient
    .getQueriesData<InfiniteData<FeedPage>>({ queryKey: ['community', 'feed'], type: 'active' })
    .flatMap(([, feed]) => feed?.pages.flatMap(page => page.posts) ?? [])
    .find(post => post.id === id);
}

/** Null once the post is deleted or hidden. The feed's copy shows first, and with no signal. */
export function usePost(id: string): UseQueryResult<Post | null> {
  return useQuery({
    queryKey: ['community', 'post', id],
    queryFn: () => fetchPost(id).catch(nullIfGone),
    initialData: () => postInFeed(id),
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

/** The traveller's own posts and replies that reports have hidden. */
export function useHiddenWriting(): (Post | Reply)[] {
  const { data } = useQuery({ queryKey: ['community', 'hidden'], queryFn: fetchHiddenWriting });
  return data ? [...data.posts, ...data.replies] : [];
}

export function refreshCommunity(): void {
  void queryClient.invalidateQueries({ queryKey: ['community'] });
}

let unanswered: { form: string; content: string; id: string } | null = null;

export const attachCommunity: Attach = () => () => {
  unanswered = null;
  useFeedFilter.setState({}, true);
};

/**
 * A try after a failure keeps the id, in case the first one did arrive: from the same opening of a
 * form whatever was mended, and from another if the text is the same.
 */
async function sendOnce(
  form: string,
  text: unknown,
  send: (id: string) => Promise<unknown>,
): Promise<void> {
  const content = JSON.stringify(text);
  const isResend = unanswered?.form === form || unanswered?.content === content;
  unanswered = { form, content, id: isResend ? unanswered!.id : newId() };
  await send(unanswered.id).finally(refreshCommunity);
  unanswered = null;
}

export async function publishPost(form: string, post: NewPost): Promise<void> {
  await sendOnce(form, post, id => sendPost({ ...post, id }));
  // A filter must not hide the new post from its author.
  useFeedFilter.setState({}, true);
}

export function publishReply(form: string, postId: string, reply: NewReply): Promise<void> {
  return sendOnce(form, [postId, reply], id => sendReply(postId, { ...reply, id }));
}

/** One that is gone already, as after a lost answer, counts as deleted. */
export async function deleteWriting(item: Post | Reply): Promise<void> {
  await sendDelete(item).catch(nullIfGone).finally(refreshCommunity);
}

export function reportWriting(item: Post | Reply): Promise<void> {
  return sendReport(item).finally(refreshCommunity);
}
