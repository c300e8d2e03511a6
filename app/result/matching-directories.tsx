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
import type { FileFilters } from '@/lib/files/file-filters';
import type { FileInfo } from '@/lib/files/file-info';
import { selectNamedDirectories } from '@/lib/requests/source-directories';

const MAX_DIRECTORY_COUNT = 3;

interface DirectoryMatches {
  directories: FileInfo[];
  /** `filters.directoryName`, when no directory has that name. */
  missingDirectoryName: string | null;
}

/** Finds the directories whose names hold the requested directory name, or else the name words. */
export function useMatchingDirectories({ directoryName, text }: FileFilters): DirectoryMatches {
  const { fileIndex } = useRuntime();
  const name = directoryName ?? text;
  const findDirectories = async (): Promise<FileInfo[]> => (name ? fileIndex.findDirectories(name) : []);
  const { data } = useIndexQuery(['matchingDirectories', name], findDirectories, useIsFocused());
  if (!data) return { directories: [], missingDirectoryName: null };
  const namedDirectories = directoryName === null ? [] : selectNamedDirectories(data, directoryName);
  const isNameFound = namedDirectories.length > 0;
  return {
    directories: (isNameFound ? namedDirectories : data).slice(0, MAX_DIRECTORY_COUNT),
    missingDirectoryName: isNameFound ? null : directoryName,
  };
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
