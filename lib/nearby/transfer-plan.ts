import { MIB } from '@/constants/limits';
import { groupBy, sumBy } from '@/lib/collections';
import { AppError } from '@/lib/errors';
import { buildSafeTree, flattenTree, type TreeNode, type UntrustedItem } from '@/lib/files/untrusted-tree';
import type { TaskRequest } from '@/lib/operations/operation-request';

import { MAX_OFFER_FILE_COUNT, type AcceptedFile } from './messages';

/** The unit of verification: an interrupted file resumes from its last whole range. */
export const RANGE_BYTES = 16 * MIB;
const MAX_BATCH_RANGE_COUNT = 128;
const MAX_OFFER_NODE_COUNT = 5 * MAX_OFFER_FILE_COUNT;

export interface PlannedRange {
  file: TreeNode;
  offsetBytes: number;
  byteCount: number;
  isLast: boolean;
}

/** A top-level file or directory. Its content is the `byteCount` bytes that follow `startBytes` of the transfer. */
export interface TransferRow {
  node: TreeNode;
  startBytes: number;
  byteCount: number;
  /** The row is saved when this many files of the transfer are. */
  endFileCount: number;
}

export interface TransferPlan {
  /** Each is one socket call on either side; no reply is awaited between them. */
  batches: PlannedRange[][];
  rows: TransferRow[];
  /** These count only what is still to be sent. */
  fileCount: number;
  totalBytes: number;
}

/** Returns the top-level files and directories of an offer. */
export function buildOfferTree(items: readonly UntrustedItem[]): TreeNode[] {
  return buildSafeTree(items, MAX_OFFER_NODE_COUNT).children;
}

export function listFiles(nodes: readonly TreeNode[]): TreeNode[] {
  return nodes.flatMap((topNode) => flattenTree([topNode]).filter((node) => !node.isDirectory));
}

function splitIntoRanges(file: TreeNode, startOffset: number): PlannedRange[] {
  const rangeCount = Math.max(Math.ceil((file.sizeBytes - startOffset) / RANGE_BYTES), 1);
  return Array.from({ length: rangeCount }, (_, rangeIndex) => {
    const offsetBytes = startOffset + rangeIndex * RANGE_BYTES;
    const byteCount = Math.min(RANGE_BYTES, file.sizeBytes - offsetBytes);
    return { file, offsetBytes, byteCount, isLast: rangeIndex === rangeCount - 1 };
  });
}

function splitIntoBatches(ranges: readonly PlannedRange[]): PlannedRange[][] {
  const batches: PlannedRange[][] = [];
  let batchBytes = Infinity;
  for (const range of ranges) {
    if (batchBytes + range.byteCount > RANGE_BYTES || batches.at(-1)?.length === MAX_BATCH_RANGE_COUNT) {
      batches.push([]);
      batchBytes = 0;
    }
    batches[batches.length - 1].push(range);
    batchBytes += range.byteCount;
  }
  return batches;
}

/** Derives, identically on both phones, the ranges that follow an `accept` message. */
export function planTransfer(topNodes: readonly TreeNode[], acceptedFiles: readonly AcceptedFile[]): TransferPlan {
  const unclaimedFiles = new Map(
    topNodes.flatMap((topNode) => listFiles([topNode]).map((file) => [file.itemIndex, { file, topNode }] as const)),
  );
  const claims = acceptedFiles.map((acceptedFile) => {
    const match = unclaimedFiles.get(acceptedFile.itemIndex);
    if (!match || acceptedFile.offsetBytes > match.file.sizeBytes) throw new AppError('nearby_protocol_error');
    unclaimedFiles.delete(acceptedFile.itemIndex);
    return { ...match, ranges: acceptedFile.isSaved ? [] : splitIntoRanges(match.file, acceptedFile.offsetBytes) };
  });

  let [totalBytes, fileCount] = [0, 0];
  const rows = [...groupBy(claims, (claim) => claim.topNode)].map(([node, rowClaims]) => {
    const ranges = rowClaims.flatMap((claim) => claim.ranges);
    const [startBytes, byteCount] = [totalBytes, sumBy(ranges, (range) => range.byteCount)];
    totalBytes += byteCount;
    fileCount += ranges.filter((range) => range.isLast).length;
    return { node, startBytes, byteCount, endFileCount: ranges.length > 0 ? fileCount : 0 };
  });
  return { batches: splitIntoBatches(claims.flatMap((claim) => claim.ranges)), rows, fileCount, totalBytes };
}

/** Includes what an earlier attempt transferred. */
export function getRowDoneBytes({ node, startBytes, byteCount }: TransferRow, doneBytes: number): number {
  return node.sizeBytes - byteCount + Math.min(Math.max(doneBytes - startBytes, 0), byteCount);
}

/** Returns the fields by which Transfers lists an operation on `topNodes`. */
export function describeNodes(
  topNodes: readonly TreeNode[],
): Pick<TaskRequest, 'subject' | 'itemCount' | 'totalBytes' | 'fileCount'> {
  const [{ name, isDirectory, sizeBytes, modifiedAt }] = topNodes;
  return {
    subject: { path: '', name, isDirectory, sizeBytes, modifiedAt },
    itemCount: topNodes.length,
    totalBytes: sumBy(topNodes, (node) => node.sizeBytes),
    fileCount: sumBy(topNodes, (node) => node.fileCount),
  };
}
