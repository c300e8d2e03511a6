import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { RequestLanguage } from '@/constants/languages';
import { useRuntime } from '@/contexts/runtime';
import { getSpeechReadiness, type SpeechReadiness } from '@/lib/speech/speech-readiness';

const LANGUAGE_PACK_POLL_MS = 3000;

/** Polls while the language pack is missing, since Android reports no end of a download that it runs by itself. */
export function useSpeechReadiness(language: RequestLanguage): UseQueryResult<SpeechReadiness> {
  const { services } = useRuntime();
  return useQuery({
    queryKey: ['speechReadiness', language],
    queryFn: () => getSpeechReadiness(services, language),
    gcTime: 0,
    refetchInterval: ({ state }) => (state.data?.status === 'languagePackMissing' ? LANGUAGE_PACK_POLL_MS : false),
  });
}
