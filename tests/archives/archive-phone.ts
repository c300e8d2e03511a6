import { spawn } from 'node:child_process';
import nodePath from 'node:path';
import { createInterface } from 'node:readline';

import { createSimulatedPhone, type SimulatedPhone } from '@/dev/stand-ins/simulated-phone';
import { AppError } from '@/lib/errors';
import { createRuntime, type Runtime } from '@/lib/runtime/runtime';
import type { ArchivesServices } from '@/lib/services/archives';
import type { ExtractionRequest } from '@/lib/services/archives/archive-codec';
import { compileModule } from '@/tests/native/kotlin-toolchain';

export interface ArchivePhone extends SimulatedPhone {
  runtime: Runtime;
  /** The methods that the JVM has served, in order. */
  jvmCalls: string[];
}

/** Serves the archive services from the Kotlin core and zip4j, in a JVM with a 128 MB heap. */
function startJvmServices(
  { storage, addDisposer }: SimulatedPhone,
  jvmCalls: string[],
): Omit<ArchivesServices, 'archivePicker'> {
  const javaArguments = ['-Xmx128m', '-cp', compileModule('almari-archives'), 'app.almari.archives.core.CoreDriverKt'];
  const jvm = spawn('java', javaArguments, {
    stdio: ['pipe', 'pipe', 'inherit'],
    env: { ...process.env, LC_ALL: 'C.UTF-8' },
  });
  const outputLines = createInterface(jvm.stdout)[Symbol.asyncIterator]();
  addDisposer(() => void jvm.stdin.end());

  async function callJvm(method: string, path: string, fields: object) {
    jvmCalls.push(method);
    jvm.stdin.write(`${JSON.stringify({ method, path: storage.resolveHostPath(path), ...fields })}\n`);
    const { value: line, done } = await outputLines.next();
    if (done) throw new Error(`The JVM exited during ${method} of ${path}`);
    const { value, errorCode, errorParameters } = JSON.parse(line);
    if (errorCode) throw new AppError(errorCode, errorParameters);
    return value;
  }

  const createExtractor = (method: string) => (request: ExtractionRequest) =>
    callJvm(method, request.archivePath, {
      ...request,
      outputDirectory: storage.resolveHostPath(request.outputDirectory),
    });

  return {
    archiveCodec: {
      listArchive: (path, limits) => callJvm('listArchive', path, { limits }),
      verifyPassword: (path, entryIndex, password) => callJvm('verifyPassword', path, { entryIndex, password }),
      extractArchive: createExtractor('extractArchive'),
      createZip: ({ outputPath, sources, password }) =>
        callJvm('createZip', outputPath, {
          password,
          sources: sources.map((source) => ({ ...source, path: storage.resolveHostPath(source.path) })),
        }),
    },
    zipExtractor: { extractZip: createExtractor('extractZip') },
  };
}

/** Returns the app on a phone in `directory`, with the shipping archive code or with the Node stand-in. */
export async function openArchivePhone(directory: string, codec: 'jvm' | 'stand-in'): Promise<ArchivePhone> {
  const phone = createSimulatedPhone({
    stateDirectory: nodePath.join(directory, 'state'),
    internalDirectory: nodePath.join(directory, 'internal'),
  });
  phone.services.storageAccess.setAllFilesAccess(true);
  const jvmCalls: string[] = [];
  const runtime = await createRuntime({ ...phone.services, ...(codec === 'jvm' && startJvmServices(phone, jvmCalls)) });
  phone.addDisposer(runtime.lifecycle.stopRuntime);
  return { ...phone, runtime, jvmCalls };
}
