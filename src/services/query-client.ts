import { QueryClient } from '@tanstack/react-query';

// Screens offer Retry themselves, and some queries read files, so none retries or waits for a network.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, networkMode: 'always' },
    mutations: { networkMode: 'always' },
  },
});
