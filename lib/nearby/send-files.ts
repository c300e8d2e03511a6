import { AppError, hasErrorCode } from '@/lib/errors';
import type { FileInfo } from '@/lib/files/file-info';
import { listSourceTree, type SourceFile } from '@/lib/files/source-tree';
import { makeNameValid } from '@/lib/operations/names';
import type { FileWriter } from '@/lib/services/operations/file-writer';

import { ANSWER_TIMEOUT_MS, CLOSE_TIMEOUT_MS, SILENCE_TIMEOUT_MS, type Channel } from './channel';
import { isOfferWithinLimits, MAX_OFFER_FILE_COUNT, MAX_TIMESTAMP, type MessageOf } from './messages';
import type { UpdateSession } from './session';
import { buildOfferTree, planTransfer, type TransferPlan } from './transfer-plan';

/** Paths on this phone, or documents that another app shared. */
export type SendSources = { paths: string[] } | { documents: FileInfo[] };

export interface Offer {
  message: MessageOf<'offer'>;
  /** In the order of `message.items`. */
  sources: SourceFile[];
}

export async function createOffer(
  fileWriter: FileWriter,
  sendSources: SendSources,
  transferId: string,
): Promise<Offer> {
  const sources =
    'paths' in sendSources
      ? await listSourceTree(fileWriter, sendSources.paths)
      : sendSources.documents.map((document) => ({ ...document, relativePath: makeNameValid(document.name) }));
  const items = sources.map(({ relativePath, isDirectory, sizeBytes, modifiedAt }) => ({
    path: relativePath,
    isDirectory,
    sizeBytes,
    modifiedAt: Math.min(Math.max(modifiedAt, 0), MAX_TIMESTAMP),
  }));
  const message = { type: 'offer', transferId, items } as const;
  if (!isOfferWithinLimits(message)) throw new AppError('nearby_offer_too_large', { maxCount: MAX_OFFER_FILE_COUNT });
  return { message, sources };
}

async function sendBatches(channel: Channel, { batches }: TransferPlan, sources: readonly SourceFile[]): Promise<void> {
  try {
    await channel.writeMessage({ type: 'start' });
    for (const batch of batches) {
      const ranges = batch.map(({ file, offsetBytes, byteCount }) => {
        const { path, modifiedAt } = sources[file.itemIndex];
        return { path, modifiedAt, offsetBytes, byteCount };
      });
      await channel.sockets.sendRanges(channel.connectionId, ranges);
    }
  } catch (error) {
    // The reader reports a lost link too, unless the peer gave a reason before it closed.
    if (!hasErrorCode(error, 'nearby_link_lost')) throw error;
  }
}

async function waitForCompletion(channel: Channel, updateSession: UpdateSession): Promise<void> {
  let [doneBytes, savedCount] = [0, 0];
  for (;;) {
    const message = await channel.readMessage(['progress', 'complete']);
    if (message.type === 'complete') return;
    [doneBytes, savedCount] = [Math.max(doneBytes, message.doneBytes), Math.max(savedCount, message.savedCount)];
    updateSession({ doneBytes, savedCount });
  }
}

/** The sender's side after `hello`. Resolves when the receiver has saved every file that it accepted. */
export async function sendFiles(
  channel: Channel,
  { message, sources }: Offer,
  updateSession: UpdateSession,
): Promise<void> {
  await channel.writeMessage(message);
  const { files } = await channel.readMessage(['accept'], ANSWER_TIMEOUT_MS + SILENCE_TIMEOUT_MS);
  const plan = planTransfer(buildOfferTree(message.items), files);
  updateSession({ phase: 'transferring', rows: plan.rows, totalBytes: plan.totalBytes, fileCount: plan.fileCount });
  const sending = sendBatches(channel, plan, sources);
  try {
    await Promise.all([sending, waitForCompletion(channel, updateSession)]);
  } catch (error) {
    // Closing ends a blocked write, so that this attempt has stopped before a retry can start.
    await channel.close(error);
    await Promise.allSettled([sending]);
    throw error;
  }
  updateSession({ doneBytes: plan.totalBytes, savedCount: plan.fileCount });
  // Leaving the group before the receiver has closed could lose `finish`, which lets it drop its record early.
  await Promise.allSettled([
    channel.writeMessage({ type: 'finish' }).then(() => channel.readMessage([], CLOSE_TIMEOUT_MS)),
  ]);
}
