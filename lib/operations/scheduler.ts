import { AppError } from '@/lib/errors';

import type { PathSet } from './path-set';

export interface LockRequest {
  paths: PathSet;
  /** Bulk writers run one at a time: in parallel they would only slow each other down. */
  isBulkWriter?: boolean;
  /** Aborting it ends the wait. */
  signal?: AbortSignal;
}

export interface Scheduler {
  /** Runs `work` once no running or earlier job overlaps `paths`. */
  runExclusive<Result>(request: LockRequest, work: () => Promise<Result>): Promise<Result>;
}

interface Job {
  paths: PathSet;
  isBulkWriter: boolean;
  isRunning: boolean;
  startJob(): void;
}

export function createScheduler(): Scheduler {
  let jobs: Job[] = [];

  function startReadyJobs(): void {
    jobs.forEach((job, jobIndex) => {
      if (job.isRunning) return;
      const isBlocked = jobs
        .slice(0, jobIndex)
        .some((earlierJob) => (job.isBulkWriter && earlierJob.isBulkWriter) || job.paths.overlapsSet(earlierJob.paths));
      if (isBlocked) return;
      job.isRunning = true;
      job.startJob();
    });
  }

  return {
    async runExclusive({ paths, isBulkWriter = false, signal }, work) {
      const job: Job = { paths, isBulkWriter, isRunning: false, startJob: () => undefined };
      try {
        await new Promise<void>((resolve, reject) => {
          const endWait = (): void => reject(new AppError('cancelled'));
          if (signal?.aborted) return endWait();
          signal?.addEventListener('abort', endWait);
          job.startJob = () => {
            // The signal outlives a failed operation, and its listener would keep all of that run in memory.
            signal?.removeEventListener('abort', endWait);
            resolve();
          };
          jobs.push(job);
          startReadyJobs();
        });
        return await work();
      } finally {
        jobs = jobs.filter((otherJob) => otherJob !== job);
        startReadyJobs();
      }
    },
  };
}
