import type { ReactElement } from 'react';

import { getFileAppearance } from './file-appearance';

import { IconTile } from '@/components/ui/icon-tile';
import type { FileInfo } from '@/lib/files/file-info';

interface FileThumbnailProps {
  file: FileInfo;
  /** The side length. `fill` is a square as wide as its parent. */
  size?: number | 'fill';
}

export function FileThumbnail({ file, size }: FileThumbnailProps): ReactElement {
  if (size !== 'fill') return <IconTile {...getFileAppearance(file)} size={size} />;
  return <IconTile {...getFileAppearance(file)} size={64} style={{ width: '100%', height: 'auto', aspectRatio: 1 }} />;
}
