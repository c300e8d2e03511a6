import { sumBy } from '@/lib/collections';
import { AppError } from '@/lib/errors';
import type { TreeNode } from '@/lib/files/untrusted-tree';

import { CLOSE_TIMEOUT_MS, SILENCE_TIMEOUT_MS, type Channel } from './channel';
import type { Inbox } from './inbox';
import type { UpdateSession } from './session';
import { listFiles, planTransfer, type PlannedRange } from './transfer-plan';

/** Well below SILENCE_TIMEOUT_MS, which a slow drive can exceed while it flushes one batch. */
export const HEARTBEAT_INTERVAL_MS = 5000;

export interface AcceptedOffer {
  channel: Channel;
  inbox: Inbox;
  topNodes: TreeNode[];
  /** The read that has been watching for the sender's cancellation since the offer arrived. */
  startMessage: Promise<unknown>;
}

/** Throws unless everything of `topNodes` that is still missing fits in `freeBytes`. */
export async function checkFreeSpace(inbox: Inbox, topNodes: readonly TreeNode[], freeBytes: number): Promise<void> {
  const files = listFiles(topNodes);
  const descriptions = await inbox.describeFiles(topNodes);
  const missingSizes = descriptions.map(({ isSaved, offsetBytes }, index) =>
    isSaved ? 0 : files[index].sizeBytes - offsetBytes,
  );
  const requiredBytes = sumBy(missingSizes, Number);
  if (requiredBytes > freeBytes) throw new AppError('nearby_no_space', { requiredBytes, freeBytes });
}

/** The receiver's side after its user has accepted. Resolves when every file is saved. */
export async function receiveFiles(
  { channel, inbox, topNodes, startMessage }: AcceptedOffer,
  updateSession: UpdateSession,
): Promise<void> {
  const files = await inbox.describeFiles(topNodes);
  const { batches, rows, totalBytes, fileCount } = planTransfer(topNodes, files);
  await inbox.prepareDirectories(topNodes);
  const namedRows = rows.map((row) => ({ ...row, node: { ...row.node, name: inbox.getSavedName(row.node) } }));
  updateSession({ phase: 'transferring', rows: namedRows, totalBytes, fileCount });
  await channel.writeMessage({ type: 'accept', files });
  await startMessage;

  let [verifiedBytes, doneBytes, savedCount] = [0, 0, 0];

  /** Also shows the sender that this phone is not silent. A failure to write shows in the next read. */
  function reportProgress(receivedBytes = doneBytes): Promise<unknown> {
    doneBytes = receivedBytes;
    updateSession({ doneBytes, savedCount });
    return Promise.allSettled([channel.writeMessage({ type: 'progress', doneBytes, savedCount })]);
  }

  async function receiveBatch(batch: PlannedRange[]): Promise<void> {
    const { verifiedCount, error } = await channel.sockets.receiveRanges(
      channel.connectionId,
      batch.map(({ file, offsetBytes, byteCount }) => ({
        path: inbox.getPartialPath(file),
        modifiedAt: file.modifiedAt,
        offsetBytes,
        byteCount,
      })),
      SILENCE_TIMEOUT_MS,
      (batchBytes) => void reportProgress(verifiedBytes + batchBytes),
    );
    const verifiedRanges = batch.slice(0, verifiedCount);
    savedCount += await inbox.commitRanges(verifiedRanges);
    verifiedBytes += sumBy(verifiedRanges, (range) => range.byteCount);
    await reportProgress(verifiedBytes);
    if (error) throw new AppError(error.code, error.parameters);
    // Only `abort` may interrupt the ranges, so this read always rejects.
    if (verifiedCount < batch.length) await channel.readMessage([]);
  }

  const heartbeat = setInterval(() => void reportProgress(), HEARTBEAT_INTERVAL_MS);
  try {
    for (const batch of batches) await receiveBatch(batch);
    await inbox.finishDirectories(topNodes);
  } finally {
    clearInterval(heartbeat);
  }

  // The files are saved whatever happens now. Until the sender confirms that it knows, a retry needs the record.
  const [confirmation] = await Promise.allSettled([
    channel.writeMessage({ type: 'complete' }).then(() => channel.readMessage(['finish'], CLOSE_TIMEOUT_MS)),
  ]);
  if (confirmation.status === 'fulfilled') await inbox.removeStaging();
}
