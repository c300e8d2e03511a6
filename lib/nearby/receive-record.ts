import { z } from 'zod';

import { DAY_MS } from '@/constants/limits';
import { joinPath } from '@/lib/files/paths';
import type { TreeNode } from '@/lib/files/untrusted-tree';
import type { Services } from '@/lib/services';
import type { PathPair } from '@/lib/services/operations/file-writer';

const STAGING_DIRECTORY_NAME = '.almari-receive';
/** Written in turn, so that a crash during one write leaves the other whole. */
const RECORD_NAMES = ['record-0.json', 'record-1.json'];
const STAGING_RETENTION_MS = DAY_MS;

/** What an attempt leaves for a retry of the same transfer. */
export interface ReceiveRecord {
  revision: number;
  /** The name chosen in the receiving directory for each offered top-level name. */
  topNames: Map<string, string>;
  /** By file key: the rename that saves the file. It has not happened while its partial file exists. */
  renames: Map<string, PathPair>;
  /** By partial name: the file that it holds, and the length that is verified and synced. */
  verifiedOffsets: Map<string, { fileKey: string; offsetBytes: number }>;
}

function createMapSchema<Value>(valueSchema: z.ZodType<Value>): z.ZodType<Map<string, Value>> {
  return z.array(z.tuple([z.string(), valueSchema])).transform((entries) => new Map(entries));
}

const recordSchema = z.object({
  revision: z.int(),
  topNames: createMapSchema(z.string()),
  renames: createMapSchema(z.object({ sourcePath: z.string(), targetPath: z.string() })),
  verifiedOffsets: createMapSchema(z.object({ fileKey: z.string(), offsetBytes: z.int().nonnegative() })),
});

/** A source that changed between attempts has another key. */
export function getFileKey({ path, sizeBytes, modifiedAt }: TreeNode): string {
  return `${sizeBytes}-${modifiedAt}-${path}`;
}

export function getPartialFileName({ itemIndex, sizeBytes, modifiedAt }: TreeNode): string {
  return `${itemIndex}-${sizeBytes}-${modifiedAt}.partial`;
}

export function getStagingDirectory(rootPath: string, transferId: string): string {
  return joinPath(rootPath, STAGING_DIRECTORY_NAME, transferId);
}

/** Returns the newest whole record. Without one, the record is empty and every file is sent again. */
export async function readRecord({ fileSystem }: Services, stagingDirectory: string): Promise<ReceiveRecord> {
  let newest: ReceiveRecord = { revision: 0, topNames: new Map(), renames: new Map(), verifiedOffsets: new Map() };
  for (const name of RECORD_NAMES) {
    const record = await fileSystem
      .readTextFile(joinPath(stagingDirectory, name))
      .then((text) => recordSchema.parse(JSON.parse(text)))
      .catch(() => null);
    if (record && record.revision > newest.revision) newest = record;
  }
  return newest;
}

export async function writeRecord(
  { fileSystem }: Services,
  stagingDirectory: string,
  record: ReceiveRecord,
): Promise<void> {
  const { topNames, renames, verifiedOffsets } = record;
  const revision = record.revision + 1;
  await fileSystem.writeTextFile(
    joinPath(stagingDirectory, RECORD_NAMES[revision % RECORD_NAMES.length]),
    JSON.stringify({
      revision,
      topNames: [...topNames],
      renames: [...renames],
      verifiedOffsets: [...verifiedOffsets],
    }),
  );
  record.revision = revision;
}

export async function removeExpiredStaging({ fileSystem, fileWriter }: Services, rootPath: string): Promise<void> {
  const parentPath = joinPath(rootPath, STAGING_DIRECTORY_NAME);
  if (!(await fileSystem.getFileInfo(parentPath))) return;
  const directories = await fileSystem.listDirectory(parentPath);
  const expiredDirectories = directories.filter(({ modifiedAt }) => Date.now() - modifiedAt > STAGING_RETENTION_MS);
  await fileWriter.deleteTrees(
    expiredDirectories.map(({ path }) => path),
    {},
  );
}
