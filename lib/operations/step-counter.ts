import { forEachInSlices } from '@/lib/time-slices';

import type { FileOperation } from './operation';
import type { Step, StepState } from './step';

type StepTotals = Pick<FileOperation, 'totalBytes' | 'doneBytes' | 'fileCount' | 'doneFileCount' | 'skippedFileCount'>;

/** The totals of an operation's steps. Counting a step again replaces its share, so a batch costs only its length. */
export class StepCounter {
  readonly totals: StepTotals = { totalBytes: 0, doneBytes: 0, fileCount: 0, doneFileCount: 0, skippedFileCount: 0 };
  /** Both by step index. The size of a document is known only once it is copied. */
  private readonly countedStates: (StepState | undefined)[] = [];
  private readonly countedSizes: number[] = [];

  countStep({ index, state, source, fileCount }: Step): void {
    const countedState = this.countedStates[index];
    if (countedState) this.addShare(countedState, -this.countedSizes[index], -fileCount);
    this.addShare(state, source.sizeBytes, fileCount);
    this.countedStates[index] = state;
    this.countedSizes[index] = source.sizeBytes;
  }

  async countSteps(steps: readonly Step[]): Promise<StepTotals> {
    await forEachInSlices(steps, (step) => this.countStep(step));
    return this.totals;
  }

  private addShare(state: StepState, sizeBytes: number, fileCount: number): void {
    const { totals } = this;
    totals.fileCount += fileCount;
    if (state === 'skipped') totals.skippedFileCount += fileCount;
    else totals.totalBytes += sizeBytes;
    if (state !== 'done' && state !== 'copied') return;
    totals.doneBytes += sizeBytes;
    totals.doneFileCount += fileCount;
  }
}
