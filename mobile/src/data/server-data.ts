import { QueryClient } from '@tanstack/react-query';
import type { Attach } from './workspace';

/** What lives only on the server, such as posts and searches. */
export const queryClient = new QueryClient({
  // Fail at once with no signal, so that the screen can say so instead of spinning.
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
    mutations: { networkMode: 'always' },
  },
});

export const attachServerData: Attach = () => () => queryClient.clear();
