import type { i18n as I18n } from 'i18next';

import type { Formatters } from '@/lib/i18n/formatters';
import { parseEntryName } from '@/lib/trash/trash-item';
import { findVolumeOfPath, type Volume } from '@/lib/volumes/volume';

import { isOperationActive, type FileOperation } from './operation';

const PART_SEPARATOR = ' · ';

/** The words for an operation, shared by Transfers, the snackbar and notifications. */
export interface OperationDescriber {
  /** "Copying Wedding.mp4", "Moved 12 files", "Copy of Tax 2026". */
  getTitle(operation: FileOperation): string;
  /** "To SD card › Movies", or '' when it has no destination. */
  getDestination(operation: FileOperation, volumes: readonly Volume[]): string;
  /** "819 MB of 2 GB · 62 MB/s · 20 s left". */
  getProgress(operation: FileOperation): string;
  /** "48 files · 96 MB · 9:20 am", without the count where the title has it. */
  getSummary(operation: FileOperation): string;
  /** What a stopped operation did, and what it left untouched. */
  getOutcome(operation: FileOperation): string;
  /** The cause of a failure or of skipped files, then the outcome. */
  getProblem(operation: FileOperation): string;
}

function hasOnlyFiles({ subject, itemCount, fileCount }: FileOperation): boolean {
  return itemCount === fileCount && !subject.isDirectory;
}

export function createOperationDescriber(i18n: I18n, formatters: Formatters): OperationDescriber {
  const t = i18n.getFixedT(null, ['transfers', 'common']);
  const { formatBytes, formatDirectory, formatDuration, formatErrorDetails } = formatters;

  function getSubject(operation: FileOperation): string {
    const { subject, itemCount } = operation;
    if (itemCount === 1) return parseEntryName(subject.name)?.originalName ?? subject.name;
    return t(hasOnlyFiles(operation) ? 'common:fileCount' : 'common:itemCount', { count: itemCount });
  }

  function getOutcome({ state, fileCount, doneFileCount, skippedFileCount }: FileOperation): string {
    if (state === 'done') return t('skippedCount', { count: skippedFileCount });
    if (doneFileCount === 0) return t(state === 'cancelled' ? 'nothingLeftBehind' : 'nothingChanged');
    const doneText = t('doneCount', { done: doneFileCount, count: fileCount });
    const count = fileCount - doneFileCount;
    return count > 0 ? `${doneText} ${t('untouchedCount', { count })}` : doneText;
  }

  return {
    getTitle(operation) {
      const kind = operation.kind === 'write' ? 'zip' : operation.kind;
      const stoppedTense = operation.state === 'done' ? 'done' : 'stopped';
      return t(`${isOperationActive(operation) ? 'active' : stoppedTense}_${kind}`, { subject: getSubject(operation) });
    },
    getDestination({ kind, peerName, destinationDirectory }, volumes) {
      if (peerName) return t(kind === 'send' ? 'toPeer' : 'fromPeer', { peer: peerName });
      if (!destinationDirectory) return '';
      if (!findVolumeOfPath(volumes, destinationDirectory)) return t('toAbsentDrive');
      return t('toDirectory', { directory: formatDirectory(destinationDirectory, volumes) });
    },
    getProgress({ state, doneBytes, totalBytes, bytesPerSecond, writesBytes }) {
      const parts = [t('progressBytes', { done: formatBytes(doneBytes), total: formatBytes(totalBytes) })];
      if (state === 'queued' || state === 'paused') parts.push(t(`state_${state}`));
      else if (bytesPerSecond && writesBytes) {
        const duration = formatDuration(Math.ceil(Math.max(totalBytes - doneBytes, 0) / bytesPerSecond));
        parts.push(t('speed', { size: formatBytes(bytesPerSecond) }), t('timeLeft', { duration }));
      }
      return parts.join(PART_SEPARATOR);
    },
    getSummary(operation) {
      const { doneFileCount, doneBytes, finishedAt, createdAt } = operation;
      const parts = [formatBytes(doneBytes), formatters.formatRecentDate(finishedAt ?? createdAt)];
      if (!hasOnlyFiles(operation)) parts.unshift(t('common:fileCount', { count: doneFileCount }));
      return parts.join(PART_SEPARATOR);
    },
    getOutcome,
    getProblem: (operation) =>
      [operation.error && formatErrorDetails(operation.error), getOutcome(operation)].filter(Boolean).join(' '),
  };
}
