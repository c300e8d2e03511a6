import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useAiModels, useRecognitionState } from '@/hooks/use-ai-models';
import { useStackNavigation } from '@/hooks/use-navigation';
import { isTierReady } from '@/lib/ai/models/ai-model';
import type { FileFilters } from '@/lib/files/file-filters';
import type { FileType } from '@/lib/files/file-types';

const READABLE_TYPES: FileType[] = ['image', 'document', 'pdf'];

function dependsOnContent({ docKind, text, types }: FileFilters): boolean {
  const includesReadableType = types.length === 0 || types.some((type) => READABLE_TYPES.includes(type));
  return includesReadableType && (docKind !== null || text !== null);
}

/** Says why a search by content may be incomplete, or renders nothing. */
export function ContentSearchNotice({ filters }: { filters: FileFilters }): ReactElement | null {
  const { t } = useTranslation('models');
  const navigation = useStackNavigation();
  const { models } = useAiModels();
  const { doneCount, totalCount } = useRecognitionState();
  const onPress = (): void => navigation.navigate('AiModels');

  if (models.length === 0 || !dependsOnContent(filters)) return null;
  if (!isTierReady(models, 'basic')) {
    const label = t('getTier', { tier: t('tier_basic') });
    return <Notice icon="auto-awesome" accent="violet" text={t('namesOnly')} action={{ label, onPress }} />;
  }
  if (doneCount >= totalCount) return null;
  const text = t('partlyRead', { progress: t('readProgress', { doneCount, count: totalCount }) });
  return <Notice icon="document-scanner" accent="violet" text={text} action={{ label: t('details'), onPress }} />;
}
