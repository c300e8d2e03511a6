import type { Query } from '@/lib/history/query';

export type RequestRoutes = {
  Result: { query: Query };
};
