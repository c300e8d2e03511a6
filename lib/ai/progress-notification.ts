import type { TFunction } from 'i18next';

import type { Formatters } from '@/lib/i18n/formatters';
import type { CoreRuntime } from '@/lib/runtime/core-runtime';

const UPDATE_INTERVAL_MS = 1000;

type DescribeProgress = (t: TFunction<'models'>, formatters: Formatters) => { title: string; body: string };

/** Holds the foreground service from the first showProgress, so that work continues when the user leaves the app. */
export class ProgressNotification {
  private updatedAt = 0;
  private lastUpdate: Promise<void> | null = null;

  constructor(
    private readonly core: CoreRuntime,
    private readonly id: string,
  ) {}

  get isShown(): boolean {
    return this.lastUpdate !== null;
  }

  showProgress(progressRatio: number, describeProgress: DescribeProgress): void {
    if (Date.now() - this.updatedAt < UPDATE_INTERVAL_MS) return;
    this.updatedAt = Date.now();
    const { services, localization, lifecycle } = this.core;
    const t = localization.i18n.getFixedT(null, 'models');
    const update = services.foregroundService.holdService({
      ...describeProgress(t, localization.store.getState().formatters),
      id: this.id,
      channel: { id: 'ai-models', name: t('title'), importance: 'low' },
      progressRatio,
      screen: 'AiModels',
    });
    this.lastUpdate = update;
    lifecycle.runInBackground(() => update);
  }

  async releaseService(): Promise<void> {
    if (!this.isShown) return;
    await Promise.allSettled([this.lastUpdate]);
    this.lastUpdate = null;
    await this.core.services.foregroundService.releaseService(this.id);
  }
}
