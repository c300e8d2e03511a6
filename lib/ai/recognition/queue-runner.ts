import { createStore, type StoreApi } from 'zustand/vanilla';

import { linkAbortController } from '@/lib/abort-signals';
import { isTierReady } from '@/lib/ai/models/ai-model';
import type { ModelManager } from '@/lib/ai/models/model-manager';
import { ProgressNotification } from '@/lib/ai/progress-notification';
import { getErrorDetails, hasErrorCode, type ErrorDetails } from '@/lib/errors';
import type { CoreRuntime } from '@/lib/runtime/core-runtime';
import type { BatteryStatus } from '@/lib/services/device/device-sensors';
import { isVolumeReadable } from '@/lib/volumes/volume';

import { JOB_STAGES, type JobCounts } from './job-queue';
import { runJob, type JobContext } from './run-job';

const PAUSED_STORAGE_KEY = 'recognition-paused';
const MIN_BATTERY_LEVEL = 0.2;
const MAX_TEMPERATURE_CELSIUS = 41;
const RECHECK_INTERVAL_MS = 60_000;
/** A queue with fewer pending jobs starts no foreground service. */
const MIN_NOTIFIED_JOB_COUNT = 20;

export type PauseReason = 'user' | 'battery' | 'heat';

export interface RecognitionState extends JobCounts {
  pauseReason: PauseReason | null;
  /** A failure of the engines or the database, which stops the queue until it is resumed. */
  error: ErrorDetails | null;
}

export type RunnerContext = CoreRuntime & Omit<JobContext, 'signal'> & { modelManager: ModelManager };

function findPauseReason({ level, isCharging, temperatureCelsius }: BatteryStatus): PauseReason | null {
  if (temperatureCelsius !== null && temperatureCelsius >= MAX_TEMPERATURE_CELSIUS) return 'heat';
  return level !== null && level < MIN_BATTERY_LEVEL && !isCharging ? 'battery' : null;
}

/** Runs the jobs of the JobQueue one at a time, while Basic is ready and no PauseReason applies. */
export class QueueRunner {
  readonly store: StoreApi<RecognitionState> = createStore<RecognitionState>(() => ({
    totalCount: 0,
    doneCount: 0,
    failedCount: 0,
    truncatedCount: 0,
    pauseReason: null,
    error: null,
  }));
  private readonly notification: ProgressNotification;
  private currentRun: { controller: AbortController; completion: Promise<void> } | null = null;
  private hasNewWork = false;
  private recheckTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly context: RunnerContext) {
    this.notification = new ProgressNotification(context, 'recognition');
    context.lifecycle.stopSignal.addEventListener('abort', () => clearTimeout(this.recheckTimer));
  }

  /** Starts a run, or makes the current one look for new files. */
  requestRun(): void {
    const { lifecycle } = this.context;
    this.hasNewWork = true;
    if (this.currentRun || !this.isBasicReady() || this.store.getState().error || lifecycle.stopSignal.aborted) return;
    clearTimeout(this.recheckTimer);
    const { controller, unlink } = linkAbortController(lifecycle.stopSignal);
    const completion = this.runQueue(controller.signal).finally(() => {
      unlink();
      this.currentRun = null;
      if (this.hasNewWork) this.requestRun();
    });
    this.currentRun = { controller, completion };
    lifecycle.runInBackground(() => completion);
  }

  /** Resolves when the current page has been read. */
  async interruptRun(): Promise<void> {
    this.hasNewWork = false;
    this.currentRun?.controller.abort();
    await this.currentRun?.completion;
  }

  async setPaused(isPaused: boolean): Promise<void> {
    await this.context.services.keyValueStore.setItem(PAUSED_STORAGE_KEY, String(isPaused));
    this.store.setState({ pauseReason: isPaused ? 'user' : null, error: null });
    if (isPaused) this.currentRun?.controller.abort();
    else this.requestRun();
  }

  private isBasicReady(): boolean {
    return isTierReady(this.context.modelManager.store.getState().models, 'basic');
  }

  private getVolumeIds(): string[] {
    const { hasAllFilesAccess, volumes } = this.context.storageMonitor.store.getState();
    return hasAllFilesAccess ? volumes.filter(isVolumeReadable).map((volume) => volume.id) : [];
  }

  private async runQueue(signal: AbortSignal): Promise<void> {
    try {
      let hasRunJob = true;
      while (hasRunJob && !signal.aborted && this.isBasicReady()) hasRunJob = await this.runNextJob(signal);
    } catch (error) {
      if (!hasErrorCode(error, 'cancelled') && this.isBasicReady())
        this.store.setState({ error: getErrorDetails(error) });
    }
    await this.notification.releaseService();
    await this.context.contentReader.releaseEngines();
  }

  /** Returns false when the queue is empty or paused. */
  private async runNextJob(signal: AbortSignal): Promise<boolean> {
    const { jobQueue, services } = this.context;
    if (this.hasNewWork) {
      this.hasNewWork = false;
      await jobQueue.enqueueNewFiles();
      this.store.setState(await jobQueue.countJobs(this.getVolumeIds()));
    }
    const job = await jobQueue.findNextJob(this.getVolumeIds());
    if (!job) return false;

    const battery = await services.deviceSensors.getBatteryStatus();
    const isPausedByUser = (await services.keyValueStore.getItem(PAUSED_STORAGE_KEY)) === 'true';
    const pauseReason = isPausedByUser ? 'user' : findPauseReason(battery);
    this.store.setState({ pauseReason });
    if (pauseReason && pauseReason !== 'user' && !signal.aborted) {
      this.recheckTimer = setTimeout(() => this.requestRun(), RECHECK_INTERVAL_MS);
    }
    if (pauseReason) return false;

    await this.updateNotification(battery.isCharging);
    const stage = await runJob({ ...this.context, signal }, job);
    this.store.setState(({ doneCount, failedCount, truncatedCount }) => ({
      doneCount: doneCount + Number(stage >= JOB_STAGES.read),
      failedCount: failedCount + Number(stage === JOB_STAGES.failed),
      truncatedCount: truncatedCount + Number(stage === JOB_STAGES.truncated),
    }));
    return true;
  }

  /** Only a charging phone is kept awake. Android lets a foreground service start only while the app is visible. */
  private async updateNotification(isCharging: boolean): Promise<void> {
    if (!isCharging) return this.notification.releaseService();
    const { doneCount, totalCount } = this.store.getState();
    const canStart =
      totalCount - doneCount >= MIN_NOTIFIED_JOB_COUNT && (await this.context.services.appEnvironment.isInForeground());
    if (!canStart && !this.notification.isShown) return;
    this.notification.showProgress(doneCount / totalCount, (t) => ({
      title: t('reading'),
      body: t('readProgress', { doneCount, count: totalCount }),
    }));
  }
}
