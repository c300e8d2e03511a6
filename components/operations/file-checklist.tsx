import type { ReactElement } from 'react';

import { FileThumbnail } from '@/components/files/file-thumbnail';
import { useFormatParentName } from '@/components/files/use-file-description';
import { CheckMark } from '@/components/ui/check-mark';
import { ListRow } from '@/components/ui/list-row';
import { LongList } from '@/components/ui/long-list';
import { useFormatters } from '@/hooks/use-locale';
import type { FileInfo } from '@/lib/files/file-info';

interface FileChecklistProps {
  files: readonly FileInfo[];
  deselectedPaths: ReadonlySet<string>;
  onChange(files: readonly FileInfo[], isSelected: boolean): void;
}

export function FileChecklist({ files, deselectedPaths, onChange }: FileChecklistProps): ReactElement {
  const { formatBytes } = useFormatters();
  const formatParentName = useFormatParentName();
  return (
    <LongList
      items={files}
      getKey={(file) => file.path}
      renderItem={(file) => {
        const isSelected = !deselectedPaths.has(file.path);
        return (
          <ListRow
            role="checkbox"
            aria-checked={isSelected}
            title={file.name}
            subtitle={`${formatParentName(file.path)} · ${formatBytes(file.sizeBytes)}`}
            leading={<FileThumbnail file={file} />}
            trailing={<CheckMark isChecked={isSelected} />}
            onPress={() => onChange([file], !isSelected)}
          />
        );
      }}
    />
  );
}
