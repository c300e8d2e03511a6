import { z } from 'zod';

import { DAY_MS } from '@/constants/limits';
import { joinPath } from '@/lib/files/paths';
import type { TreeNode } from '@/lib/files/untrusted-tree';
import type { Services } from '@/lib/services';

const STAGING_DIRECTORY_NAME = '.almari-receive';
const RECORD_NAME = 'record.json';
const STAGING_RETENTION_MS = DAY_MS;

/** What an attempt leaves for a retry of the same transfer. */
export interface ReceiveRecord {
  /** The name chosen in the receiving directory for each offered top-level name. */
  topNames: Map<string, string>;
  /** By file key. */
  savedPaths: Map<string, string>;
  /** By partial name: the file that it holds, and the length that is verified and synced. */
  verifiedOffsets: Map<string, { fileKey: string; offsetBytes: number }>;
}

function createMapSchema<Value>(valueSchema: z.ZodType<Value>): z.ZodType<Map<string, Value>> {
  return z.array(z.tuple([z.string(), valueSchema])).transform((entries) => new Map(entries));
}

const recordSchema = z.object({
  topNames: createMapSchema(z.string()),
  savedPaths: createMapSchema(z.string()),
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

/** A record that is absent, or torn by a crash, is empty: its files are sent again. */
export function readRecord({ fileSystem }: Services, stagingDirectory: string): Promise<ReceiveRecord> {
  return fileSystem
    .readTextFile(joinPath(stagingDirectory, RECORD_NAME))
    .then((text) => recordSchema.parse(JSON.parse(text)))
    .catch(() => ({ topNames: new Map(), savedPaths: new Map(), verifiedOffsets: new Map() }));
}

export function writeRecord({ fileSystem }: Services, stagingDirectory: string, record: ReceiveRecord): Promise<void> {
  const text = JSON.stringify(record, (_key, value: unknown) => (value instanceof Map ? [...value] : value));
  return fileSystem.writeTextFile(joinPath(stagingDirectory, RECORD_NAME), text);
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
