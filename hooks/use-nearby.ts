import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/contexts/runtime';
import type { TreeNode } from '@/lib/files/untrusted-tree';
import type { SendSources } from '@/lib/nearby/send-files';
import type { Session } from '@/lib/nearby/session';
import type { WifiDirectStatus } from '@/lib/services/nearby/wifi-direct';

export function useNearbySession(): Session | null {
  return useStore(useRuntime().nearbyShare.store, (state) => state.session);
}

/** Keeps sharing open while the caller is mounted. Unmounting declines an unanswered offer. */
export function useOpenSharing(): WifiDirectStatus | null {
  const { nearbyShare } = useRuntime();
  useEffect(() => {
    const closeSharing = nearbyShare.openSharing();
    return () => {
      nearbyShare.answerOffer([]);
      nearbyShare.dismissSession();
      closeSharing();
    };
  }, [nearbyShare]);
  return useStore(nearbyShare.store, (state) => state.status);
}

/** The top-level files and directories that `sources` would offer. */
export function useOfferPreview(sources: SendSources): UseQueryResult<TreeNode[]> {
  const { nearbyShare } = useRuntime();
  return useQuery({
    queryKey: ['nearbyOffer', sources],
    queryFn: () => nearbyShare.previewOffer(sources),
    gcTime: 0,
    structuralSharing: false,
  });
}
