import { startOfToday } from 'date-fns/startOfToday';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFileActions } from '@/components/files/use-file-actions';
import { SectionHeader } from '@/components/ui/section-header';
import { Column } from '@/components/ui/stack';
import { useRuntime } from '@/contexts/runtime';
import { useIndexQuery } from '@/hooks/use-file-index';
import { EMPTY_FILTERS } from '@/lib/files/file-filters';
import { FILE_TYPES } from '@/lib/files/file-types';

import { THUMBNAIL_COLUMN_COUNT, ThumbnailGrid } from './thumbnail-grid';

export function NewToday(): ReactElement | null {
  const { t } = useTranslation('ask');
  const { fileIndex } = useRuntime();
  const { openFile, showFileMenu } = useFileActions();
  const { data: page } = useIndexQuery(['newToday'], () =>
    fileIndex.searchFiles(
      { filters: { ...EMPTY_FILTERS, types: [...FILE_TYPES] }, modifiedAfter: startOfToday().getTime() },
      { sort: { field: 'date', isDescending: true }, limit: THUMBNAIL_COLUMN_COUNT },
    ),
  );
  if (!page?.files.length) return null;
  return (
    <Column gap="sm">
      <SectionHeader title={t('newToday')} />
      <ThumbnailGrid files={page.files} onOpen={(file) => openFile(file, page.files)} onShowMenu={showFileMenu} />
    </Column>
  );
}
