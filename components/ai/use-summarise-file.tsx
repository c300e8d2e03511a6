import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui/sheet';
import { useOpenSheet } from '@/contexts/sheets';
import { useRequestLanguage } from '@/hooks/use-locale';
import { createId } from '@/lib/create-id';
import type { FileInfo } from '@/lib/files/file-info';

import { SummaryCard } from './summary-card';
import { TierGate } from './tier-gate';

/** Returns a function that shows the summary of a file in a sheet, and resolves when the sheet closes. */
export function useSummariseFile(): (file: FileInfo) => Promise<void> {
  const { t } = useTranslation('answers');
  const language = useRequestLanguage();
  const openSheet = useOpenSheet();
  return async (file) => {
    const query = { id: createId(), text: `${t('summaryOf')} ${file.name}` };
    await openSheet((closeSheet) => (
      <Sheet title={file.name} isFileName onDismiss={closeSheet}>
        <TierGate feature="summary" onLeave={closeSheet}>
          <SummaryCard query={query} file={file} language={language} />
        </TierGate>
      </Sheet>
    ));
  };
}
