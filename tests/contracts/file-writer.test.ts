import type { FileInfo } from '@/lib/files/file-info';
import type { BatchErrors, FileWriter } from '@/lib/services/operations/file-writer';
import { createMemoryFileWriter } from '@/tests/fault-injection/memory-file-writer';
import { MemoryVolume } from '@/tests/fault-injection/memory-volume';
import { createTestPhone, SD_ROOT } from '@/tests/utilities/test-phone';

import contractCases from './file-writer.json';

/** FileWriterContractTest.kt runs the same cases on the Kotlin core. */
interface ContractCase {
  title: string;
  /** A key that ends in '/' is an empty directory. */
  files: Record<string, string>;
  method: string;
  inputs: (string | string[])[];
  expected: (string | null)[];
  /** Without it, nothing may change. */
  expectedFiles?: Record<string, string>;
}

interface Subject {
  writer: FileWriter;
  readText(path: string): string;
}

const resolvePath = (relativePath: unknown): string => `${SD_ROOT}/${relativePath}`;
const getRelativePath = (file: FileInfo | null): string | null => file?.path.slice(SD_ROOT.length + 1) ?? null;

const SUBJECT_FACTORIES: Record<string, (files: ContractCase['files']) => Promise<Subject>> = {
  async 'the stand-in'(files) {
    const phone = await createTestPhone(
      Object.fromEntries(Object.entries(files).map(([key, text]) => [resolvePath(key), text])),
    );
    return { writer: phone.services.fileWriter, readText: phone.readText };
  },
  async 'the fault-injection model'(files) {
    const volume = new MemoryVolume(SD_ROOT);
    for (const [key, text] of Object.entries(files)) volume.addEntry(resolvePath(key), text);
    return {
      writer: createMemoryFileWriter([volume], () => undefined),
      readText: (path) => volume.getInode(path).content,
    };
  },
};

async function callMethod(writer: FileWriter, { method, inputs }: ContractCase): Promise<(string | null)[]> {
  const paths = inputs.map(resolvePath);
  if (method === 'statPaths') return (await writer.statPaths(paths)).map(getRelativePath);
  if (method === 'listTree') return (await writer.listTree(paths[0])).map(getRelativePath);
  const pairs = inputs.map(([source, target, mode]) => ({
    sourcePath: resolvePath(source),
    targetPath: resolvePath(target),
    isResumed: mode === 'resumed',
  }));
  const calls: Record<string, () => Promise<BatchErrors>> = {
    createDirectories: () => writer.createDirectories(paths),
    copyFiles: () => writer.copyFiles(pairs, {}),
    createTextFiles: () => writer.createTextFiles(inputs.map(([name, text]) => ({ path: resolvePath(name), text }))),
    renamePaths: () => writer.renamePaths(pairs),
    deletePaths: () => writer.deletePaths(paths),
    deleteTrees: () => writer.deleteTrees(paths, {}),
  };
  return (await calls[method]()).map((error) => error?.code ?? null);
}

async function readFiles({ writer, readText }: Subject): Promise<ContractCase['files']> {
  const files = await writer.listTree(SD_ROOT);
  const leaves = files.filter((file) => !files.some((other) => other.path.startsWith(`${file.path}/`)));
  return Object.fromEntries(
    leaves.map((file) =>
      file.isDirectory ? [`${getRelativePath(file)}/`, ''] : [getRelativePath(file), readText(file.path)],
    ),
  );
}

describe.each(Object.entries(SUBJECT_FACTORIES))('%s', (_name, createSubject) => {
  test.each(contractCases as unknown as ContractCase[])('$title', async (contractCase) => {
    const subject = await createSubject(contractCase.files);

    expect(await callMethod(subject.writer, contractCase)).toEqual(contractCase.expected);
    expect(await readFiles(subject)).toEqual(contractCase.expectedFiles ?? contractCase.files);
  });
});
