import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useRuntime } from '@/contexts/runtime';
import type { RecipientSearch } from '@/lib/assistant/contacts';
import type { ListedFile } from '@/lib/files/file-info';
import type { LaunchableApp } from '@/lib/services/assistant/installed-apps';

// A reply acts on the first data that it gets, so none of these queries is served from an earlier screen's cache.

export function useRecipientSearch(contactQuery: string): UseQueryResult<RecipientSearch> {
  const { contacts } = useRuntime().assistant;
  return useQuery({
    queryKey: ['recipients', contactQuery],
    queryFn: () => contacts.findRecipients(contactQuery),
    gcTime: 0,
  });
}

export function useLaunchableApps(): UseQueryResult<LaunchableApp[]> {
  const { installedApps } = useRuntime().services;
  return useQuery({ queryKey: ['launchableApps'], queryFn: () => installedApps.listLaunchableApps(), gcTime: 0 });
}

export function useTracks(musicQuery: string | null): UseQueryResult<ListedFile[]> {
  const { assistant } = useRuntime();
  return useQuery({ queryKey: ['tracks', musicQuery], queryFn: () => assistant.findTracks(musicQuery), gcTime: 0 });
}
