import fs from 'node:fs';
import os from 'node:os';
import nodePath from 'node:path';

import { DAY_MS } from '@/constants/limits';
import { setOnboarded } from '@/dev/scenarios/scenario';
import { createSimulatedPhone, type SimulatedPhone } from '@/dev/stand-ins/simulated-phone';
import { createRuntime, type Runtime } from '@/lib/runtime/runtime';

export { APP_ROOT, INTERNAL_ROOT, SD_ROOT, USB_ROOT } from '@/dev/stand-ins/storage/simulated-storage';

/** Content, or content with attributes. `sizeBytes` extends the file sparsely. */
export type FileSpec =
  string | { content?: string | Uint8Array; sizeBytes?: number; ageDays?: number; modifiedAt?: Date };

export interface TestPhone extends SimulatedPhone {
  rootDirectory: string;
  /** Keys are Android paths; one that ends in '/' is a directory. */
  writeFiles(files: Record<string, FileSpec>): void;
  readText(path: string): string;
  /** Returns the sorted relative paths of all files below `directoryPath`. */
  listFiles(directoryPath: string): string[];
  /** Creates a runtime, as a process start does. Start-up tasks wait for `lifecycle.startRuntime`. */
  createTestRuntime(): Promise<Runtime>;
  /** Creates a runtime, runs its start-up tasks and waits for them. */
  startTestRuntime(): Promise<Runtime>;
}

const cleanUpTasks: (() => Promise<unknown>)[] = [];

afterEach(async () => {
  for (const cleanUp of cleanUpTasks.splice(0).reverse()) await cleanUp();
});

function writeFile(hostPath: string, spec: FileSpec): void {
  const { content = '', sizeBytes, ageDays = 0, modifiedAt } = typeof spec === 'string' ? { content: spec } : spec;
  fs.mkdirSync(nodePath.dirname(hostPath), { recursive: true });
  fs.writeFileSync(hostPath, content);
  if (sizeBytes !== undefined) fs.truncateSync(hostPath, sizeBytes);
  const mtime = modifiedAt ?? new Date(Date.now() - ageDays * DAY_MS);
  fs.utimesSync(hostPath, mtime, mtime);
}

/** Returns an onboarded phone with internal storage and an SD card in a temporary directory, removed after the test. */
export async function createTestPhone(files: Record<string, FileSpec> = {}): Promise<TestPhone> {
  const rootDirectory = fs.mkdtempSync(nodePath.join(os.tmpdir(), 'almari-test-'));
  const phone = createSimulatedPhone({
    stateDirectory: nodePath.join(rootDirectory, 'state'),
    internalDirectory: nodePath.join(rootDirectory, 'internal'),
    sdDirectory: nodePath.join(rootDirectory, 'sd'),
  });
  cleanUpTasks.push(async () => {
    await phone.disposePhone();
    fs.rmSync(rootDirectory, { recursive: true, force: true });
  });

  function writeFiles(specs: Record<string, FileSpec>): void {
    for (const [path, spec] of Object.entries(specs)) {
      const hostPath = phone.storage.resolveHostPath(path.replace(/\/$/, ''));
      if (path.endsWith('/')) fs.mkdirSync(hostPath, { recursive: true });
      else writeFile(hostPath, spec);
    }
  }

  function listFiles(directoryPath: string): string[] {
    const hostDirectory = phone.storage.resolveHostPath(directoryPath);
    if (!fs.existsSync(hostDirectory)) return [];
    return fs
      .readdirSync(hostDirectory, { recursive: true, encoding: 'utf8' })
      .filter((relativePath) => fs.lstatSync(nodePath.join(hostDirectory, relativePath)).isFile())
      .sort();
  }

  async function createTestRuntime(): Promise<Runtime> {
    const runtime = await createRuntime(phone.services);
    cleanUpTasks.push(runtime.lifecycle.stopRuntime);
    return runtime;
  }

  async function startTestRuntime(): Promise<Runtime> {
    const runtime = await createTestRuntime();
    runtime.lifecycle.startRuntime();
    await runtime.lifecycle.waitUntilIdle();
    return runtime;
  }

  await setOnboarded(phone, true);
  writeFiles(files);
  const readText = (path: string) => fs.readFileSync(phone.storage.resolveHostPath(path), 'utf8');
  return { ...phone, rootDirectory, writeFiles, readText, listFiles, createTestRuntime, startTestRuntime };
}
