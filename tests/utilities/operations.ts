import type { ConflictResolution, FileOperation } from '@/lib/operations/operation';
import type { OperationEngine } from '@/lib/operations/operation-engine';
import { resolveConflicts } from '@/lib/operations/operation-plan';
import type { OperationRequest } from '@/lib/operations/operation-request';
import type { Runtime } from '@/lib/runtime/runtime';

import { createTestPhone, INTERNAL_ROOT, type FileSpec, type TestPhone } from './test-phone';

export const DOWNLOAD = `${INTERNAL_ROOT}/Download`;

export interface EngineFixture {
  phone: TestPhone;
  runtime: Runtime;
  engine: OperationEngine;
  /** Runs `request` to its end, with `resolution` for every conflict. */
  runRequest(request: OperationRequest, resolution?: ConflictResolution): Promise<FileOperation>;
  /** Starts `request` and returns the operation id. */
  startRequest(request: OperationRequest): Promise<string>;
  /** Returns the text of each file below `directoryPath`, by relative path. */
  readFiles(directoryPath: string): Record<string, string>;
}

export function createTransferRequest(kind: 'copy' | 'move', sourcePaths: string[], destinationDirectory: string) {
  return { kind, sourcePaths, destinationDirectory };
}

export async function createEngineFixture(files: Record<string, FileSpec> = {}): Promise<EngineFixture> {
  const phone = await createTestPhone(files);
  const runtime = await phone.startTestRuntime();
  const engine = runtime.operationEngine;
  return {
    phone,
    runtime,
    engine,
    async runRequest(request, resolution = 'keep_both') {
      const plan = await engine.planOperation(request);
      const resolutions = plan.conflicts.map(() => resolution);
      return engine.waitForOperation(await engine.executePlan(await resolveConflicts(plan, resolutions)));
    },
    startRequest: async (request) => engine.executePlan(await engine.planOperation(request)),
    readFiles: (directoryPath) =>
      Object.fromEntries(
        phone.listFiles(directoryPath).map((path) => [path, phone.readText(`${directoryPath}/${path}`)]),
      ),
  };
}

/** Holds every copy after its first chunk. `held` resolves once one is waiting. */
export function holdCopies({ services }: TestPhone): { held: Promise<void>; releaseCopies(): void } {
  let resolveRelease: () => void;
  const released = new Promise<void>((resolve) => (resolveRelease = resolve));
  const held = new Promise<void>((resolve) => {
    services.fileWriter.onCopyChunk = () => {
      resolve();
      return released;
    };
  });
  return { held, releaseCopies: () => resolveRelease() };
}
