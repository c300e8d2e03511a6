import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TierGate } from '@/components/ai/tier-gate';
import { Notice } from '@/components/ui/notice';
import { CONFIDENCE_THRESHOLD } from '@/constants/limits';
import type { FileFilters } from '@/lib/files/file-filters';
import type { Intent } from '@/lib/intent/intent';
import { getOfferedAction } from '@/lib/requests/file-actions';

import { RefineCard } from './refine-card';

interface NextStepProps {
  intent: Intent;
  filters: FileFilters;
  hasFiles: boolean;
  onChangeFilters(filters: FileFilters): void;
}

/** Says how to go on when the list of files is not all that the request asked for. */
export function NextStep({ intent, filters, hasFiles, onChangeFilters }: NextStepProps): ReactElement | null {
  const { t } = useTranslation('result');
  if (intent.hasSeveralSteps) return <TierGate feature="plan">{null}</TierGate>;
  if (getOfferedAction(intent))
    return hasFiles ? <Notice icon="help" accent="yellow" text={t('checkFilesHint')} /> : null;
  if (intent.action === 'free_space') {
    return hasFiles ? <Notice icon="touch-app" accent="yellow" text={t('cleanUpHint')} /> : null;
  }
  if (intent.confidence >= CONFIDENCE_THRESHOLD) return null;
  return <RefineCard filters={filters} isRejectedAction={intent.isActionRejected} onChangeFilters={onChangeFilters} />;
}
