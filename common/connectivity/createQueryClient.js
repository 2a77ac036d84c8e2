import { QueryClient } from '@tanstack/react-query';

export function createQueryClient() {
  // networkMode 'always' makes an offline request fail with a message instead of pausing silently.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false, staleTime: 5_000 },
      mutations: { networkMode: 'always' },
    },
  });
}
