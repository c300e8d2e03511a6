import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FileRow } from '@/components/files/file-row';
import { useFileActions } from '@/components/files/use-file-actions';
import { FullBleed } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { Column } from '@/components/ui/stack';
import { useRuntime } from '@/contexts/runtime';
import { useIndexQuery } from '@/hooks/use-file-index';
import type { FileInfo } from '@/lib/files/file-info';

const MAX_DIRECTORY_COUNT = 3;

/** Filters match the names of files only, so "files in the Taxes folder" is answered with the directory itself. */
export function useMatchingDirectories(name: string | null): FileInfo[] {
  const { fileIndex } = useRuntime();
  const findDirectories = async (): Promise<FileInfo[]> => (name ? fileIndex.findDirectories(name) : []);
  const { data } = useIndexQuery(['matchingDirectories', name], findDirectories, useIsFocused());
  return data?.slice(0, MAX_DIRECTORY_COUNT) ?? [];
}

interface MatchingDirectoriesProps {
  directories: FileInfo[];
  searchText?: string;
}

export function MatchingDirectories({ directories, searchText }: MatchingDirectoriesProps): ReactElement | null {
  const { t } = useTranslation('result');
  const { openFile, showFileMenu } = useFileActions();
  if (directories.length === 0) return null;
  return (
    <Column>
      <SectionHeader title={t('matchingDirectories')} />
      <FullBleed>
        {directories.map((directory) => (
          <FileRow
            key={directory.path}
            file={directory}
            searchText={searchText}
            onOpen={(file) => openFile(file)}
            onShowMenu={showFileMenu}
          />
        ))}
      </FullBleed>
    </Column>
  );
}
