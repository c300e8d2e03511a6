import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import nodePath from 'node:path';

import { computeSha256 } from '@/dev/stand-ins/sha256';
import { INTERNAL_ROOT } from '@/dev/stand-ins/storage/simulated-storage';
import { getArchiveProblem } from '@/lib/archives/archive';
import { planExtraction } from '@/lib/archives/extraction-plan';
import { getErrorDetails } from '@/lib/errors';
import { openArchivePhone, type ArchivePhone } from '@/tests/archives/archive-phone';
import { extractFile } from '@/tests/archives/extract-file';

interface Tree {
  entries: { path: string; size: number; sha256: string }[];
  emptyDirectories: string[];
}

interface ManifestRecord {
  file: string;
  format: string;
  password?: string;
  expected: Partial<Tree> & { error?: 'damaged'; symlinks?: unknown[] };
}

/** What the npm libraries of the preview's stand-in cannot read. */
const STAND_IN_GAPS = ['commons-pax_gnu_sparse.tar', 'commons-bzip2-zip.zip'];

function sortTree({ entries = [], emptyDirectories = [] }: Partial<Tree>): Tree {
  return {
    entries: entries.toSorted((left, right) => (left.path < right.path ? -1 : 1)),
    emptyDirectories: emptyDirectories.toSorted(),
  };
}

function readTree(directory: string): Tree {
  const tree: Tree = { entries: [], emptyDirectories: [] };
  for (const path of fs.readdirSync(directory, { recursive: true, encoding: 'utf8' })) {
    const hostPath = nodePath.join(directory, path);
    const stat = fs.lstatSync(hostPath);
    assert(!stat.isSymbolicLink(), `${path} is a link`);
    if (stat.isFile()) {
      tree.entries.push({
        path,
        size: stat.size,
        sha256: computeSha256(fs.readFileSync(hostPath)),
      });
    } else if (fs.readdirSync(hostPath).length === 0) {
      tree.emptyDirectories.push(path);
    }
  }
  return sortTree(tree);
}

async function checkArchive({ runtime, storage }: ArchivePhone, corpusDirectory: string, record: ManifestRecord) {
  const { file, password, expected } = record;
  const [path, destinationDirectory] = [`${INTERNAL_ROOT}/${file}`, `${INTERNAL_ROOT}/${file}.output`];
  const hostDirectory = storage.resolveHostPath(destinationDirectory);
  fs.copyFileSync(nodePath.join(corpusDirectory, file), storage.resolveHostPath(path));
  fs.mkdirSync(hostDirectory);
  const error = await extractFile(runtime, path, { destinationDirectory, password }).then(
    (operation) => operation.error,
    getErrorDetails,
  );
  if (expected.error) {
    assert.equal(error && getArchiveProblem(error.code), expected.error);
    return assert.deepEqual(fs.readdirSync(hostDirectory), []);
  }
  assert.equal(error, null);
  const archive = await runtime.archives.openArchive(path);
  assert.equal(archive.listing.format, record.format);
  assert.equal(archive.skippedCount, expected.symlinks?.length ?? 0);
  assert.deepEqual(readTree(nodePath.join(hostDirectory, planExtraction(archive).wrapperName)), sortTree(expected));
  if (password)
    await assert.rejects(runtime.archives.verifyPassword(archive, 'wrong'), { code: 'archive_wrong_password' });
}

/** Zips a tree, and expects `command` to reproduce it in its working directory. */
async function checkCreatedZip({ runtime, storage }: ArchivePhone, command: string[], password?: string) {
  const directoryPath = `${INTERNAL_ROOT}/created-${command[0]}-${password}`;
  const hostDirectory = storage.resolveHostPath(directoryPath);
  const [sourceDirectory, outputDirectory] = ['source', 'output'].map((name) => nodePath.join(hostDirectory, name));
  for (const path of ['source/Trip 🏖️/sub', 'source/Trip 🏖️/empty', 'output']) {
    fs.mkdirSync(nodePath.join(hostDirectory, path), { recursive: true });
  }
  const contents = { 'sub/बिल.pdf': 'bill '.repeat(50_000), 'photo.jpg': 'photo '.repeat(50_000), 'empty.txt': '' };
  for (const [path, content] of Object.entries(contents))
    fs.writeFileSync(`${sourceDirectory}/Trip 🏖️/${path}`, content);
  const files = await runtime.services.fileSystem.listDirectory(`${directoryPath}/source`);
  const options = { name: 'new.zip', destinationDirectory: directoryPath, password };
  await runtime.operationEngine.runOperation(await runtime.archives.createZipRequest(files, options));
  const env = { ...process.env, LC_ALL: 'C.UTF-8' };
  execFileSync(command[0], [...command.slice(1), '../new.zip'], { cwd: outputDirectory, env });
  assert.deepEqual(readTree(outputDirectory), readTree(sourceDirectory));
  const { entries } = (await runtime.archives.openArchive(`${directoryPath}/new.zip`)).listing;
  assert(
    entries.every((entry) => entry.zip?.isNameUtf8),
    'An entry lacks the UTF-8 flag',
  );
}

async function checkCodec(
  codec: 'jvm' | 'stand-in',
  corpusDirectory: string,
  records: ManifestRecord[],
): Promise<number> {
  const directory = fs.mkdtempSync(nodePath.join(os.tmpdir(), 'almari-corpus-'));
  const phone = await openArchivePhone(directory, codec);
  let failureCount = 0;
  try {
    for (const record of records) {
      await checkArchive(phone, corpusDirectory, record).catch((error: Error) => {
        failureCount += 1;
        console.log(`${codec}: ${record.file}: ${error.message}`);
      });
    }
    const libraryCount = phone.jvmCalls.filter((method) => method === 'extractZip').length;
    const routing = codec === 'jvm' ? `, ${libraryCount} of them extracted by zip4j` : '';
    console.log(`${codec}: ${records.length - failureCount} of ${records.length} archives match${routing}`);
    await checkCreatedZip(phone, ['unzip', '-q']);
    await checkCreatedZip(phone, ['7z', 'x']);
    await checkCreatedZip(phone, ['7z', 'x', '-pGhar@2024'], 'Ghar@2024');
    console.log(`${codec}: unzip and 7z read the created ZIPs`);
  } finally {
    await phone.disposePhone();
    fs.rmSync(directory, { recursive: true });
  }
  return failureCount;
}

export async function checkCorpus(dataDirectory: string): Promise<void> {
  const corpusDirectory = nodePath.join(dataDirectory, 'archives');
  const records: ManifestRecord[] = JSON.parse(fs.readFileSync(`${corpusDirectory}/manifest.json`, 'utf8')).archives;
  const standInRecords = records.filter(({ file }) => !STAND_IN_GAPS.includes(file));
  const failureCount =
    (await checkCodec('jvm', corpusDirectory, records)) +
    (await checkCodec('stand-in', corpusDirectory, standInRecords));
  assert.equal(failureCount, 0, `${failureCount} archives differ from the manifest`);
}
