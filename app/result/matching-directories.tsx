import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FileRow } from '@/components/files/file-row';
import { useFileActions } from '@/components/files/use-file-actions';
import { FullBleed } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { Column } from '@/components/ui/stack';
import { useRuntime } from '@/contexts/runtime';
import { useIndexQuery } from '@/hooks/use-file-index';

const MAX_DIRECTORY_COUNT = 3;

/** Filters match the names of files only, so "files in the Taxes folder" is answered with the directory itself. */
export function MatchingDirectories({ name }: { name: string }): ReactElement | null {
  const { t } = useTranslation('result');
  const { fileIndex } = useRuntime();
  const { openFile, showFileMenu } = useFileActions();
  const { data: directories } = useIndexQuery(['matchingDirectories', name], () => fileIndex.findDirectories(name));
  if (!directories?.length) return null;
  return (
    <Column>
      <SectionHeader title={t('matchingDirectories')} />
      <FullBleed>
        {directories.slice(0, MAX_DIRECTORY_COUNT).map((directory) => (
          <FileRow
            key={directory.path}
            file={directory}
            searchText={name}
            onOpen={(file) => openFile(file)}
            onShowMenu={showFileMenu}
          />
        ))}
      </FullBleed>
    </Column>
  );
}
