import { useState } from 'react';

import { useRunFileAction } from '@/components/requests/use-run-file-action';
import { useRuntime } from '@/contexts/runtime';
import { useRunAction } from '@/hooks/use-run-action';
import type { PlanStep } from '@/lib/ai/language-model/plan-steps';
import type { FileInfo } from '@/lib/files/file-info';

interface StepResult {
  sourcePaths: string[];
  outputPaths: string[];
}

export interface PlanExecution {
  doneCount: number;
  isRunning: boolean;
  /** Runs the next step, behind its own Confirm sheet. A cancelled or failed step stays the next one. */
  runNextStep(): void;
}

export function usePlanExecution(steps: PlanStep[]): PlanExecution {
  const { fileWriter } = useRuntime().services;
  const runFileAction = useRunFileAction();
  const runAction = useRunAction();
  const [results, setResults] = useState<StepResult[]>([]);
  const [isRunning, setIsRunning] = useState(false);

  async function findInputFiles(stepIndex: number): Promise<FileInfo[] | undefined> {
    const { input } = steps[stepIndex];
    if (input === 'search') return undefined;
    const { sourcePaths, outputPaths } = results[stepIndex - 1];
    // Moved files are the same files, at new paths.
    const usesOutput = input === 'result' || steps[stepIndex - 1].intent.action === 'move';
    return (await fileWriter.statPaths(usesOutput ? outputPaths : sourcePaths)).filter((file) => file !== null);
  }

  async function runStep(stepIndex: number): Promise<void> {
    const result = await runFileAction(steps[stepIndex].intent, await findInputFiles(stepIndex));
    if (result) setResults([...results, result]);
  }

  return {
    doneCount: results.length,
    isRunning,
    runNextStep() {
      setIsRunning(true);
      runAction(() => runStep(results.length).finally(() => setIsRunning(false)));
    },
  };
}
