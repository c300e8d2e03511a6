import type { ReactElement } from 'react';

import { getFileAppearance, type FileAppearance } from '@/components/files/file-appearance';
import { FileThumbnail } from '@/components/files/file-thumbnail';
import { IconTile } from '@/components/ui/icon-tile';
import type { ErrorCode } from '@/lib/errors';
import type { FileOperation, OperationKind } from '@/lib/operations/operation';

const KIND_APPEARANCES: Partial<Record<OperationKind, FileAppearance>> = {
  trash: { icon: 'delete', accent: 'orange' },
  restore: { icon: 'restore-from-trash', accent: 'green' },
  delete: { icon: 'delete-forever', accent: 'grey' },
  send: { icon: 'wifi-tethering', accent: 'cyan' },
  receive: { icon: 'wifi-tethering', accent: 'cyan' },
};

const ERROR_ICONS: Partial<Record<ErrorCode, FileAppearance['icon']>> = {
  volume_removed: 'usb-off',
  storage_full: 'disc-full',
  not_enough_space: 'disc-full',
  read_only: 'lock',
};

export function OperationTile({ operation }: { operation: FileOperation }): ReactElement {
  const { kind, state, error, subject } = operation;
  if (state === 'failed') return <IconTile icon={(error && ERROR_ICONS[error.code]) ?? 'priority-high'} accent="red" />;
  // Only a copy is sure to leave its subject where a thumbnail can be read.
  if (kind === 'copy' || (kind === 'move' && state !== 'done')) return <FileThumbnail file={subject} />;
  return <IconTile {...(KIND_APPEARANCES[kind] ?? getFileAppearance(subject))} />;
}
