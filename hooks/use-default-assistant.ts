import { useQuery } from '@tanstack/react-query';

import { useRuntime } from '@/contexts/runtime';

/** Read again each time the app returns to the foreground. */
export function useIsDefaultAssistant(): boolean {
  const { systemShortcuts } = useRuntime().services;
  return (
    useQuery({ queryKey: ['defaultAssistant'], queryFn: () => systemShortcuts.isDefaultAssistant() }).data ?? false
  );
}
