import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { SENTENCE_LANGUAGES, type RequestLanguage, type SentenceLanguage } from '@/constants/languages';
import { hasErrorCode } from '@/lib/errors';
import type { CoreRuntime } from '@/lib/runtime/core-runtime';

import type { BackgroundAccess } from './background-access';
import { hasWakePhrase } from './detect-wake-phrase';
import type { MicrophoneArbiter } from './microphone-arbiter';
import { getSpeechReadiness } from './speech-readiness';

const NOTIFICATION_ID = 'wake-phrase-heard';
const BIASING_PHRASES = ['Hey Almari', 'Almari'];
/** The recogniser ends a session after a stretch of silence. */
const RESTART_DELAY_MS = 250;
const MAX_RETRY_DELAY_MS = 60_000;
const FAILURE_COUNT_TO_REPORT = 3;

/**
 * `yielding`: another owner has the microphone. `blocked`: a permission or the language pack is missing.
 * `failed`: sessions keep failing, and are retried ever more slowly.
 */
export type WakePhraseStatus = 'off' | 'listening' | 'yielding' | 'blocked' | 'failed';

export interface WakePhraseState {
  status: WakePhraseStatus;
  /** Set when the phrase should open Ask. The UI clears it. */
  isTriggered: boolean;
}

export interface WakePhrase {
  store: StoreApi<WakePhraseState>;
  /** Starts, stops or restarts listening to suit the setting, the permissions and the microphone's owner. */
  updateListening(): Promise<void>;
}

type Dependencies = CoreRuntime & { arbiter: MicrophoneArbiter; backgroundAccess: BackgroundAccess };

/** hasWakePhrase knows how the recognisers of the sentence languages spell the phrase. */
export function getWakeLanguage(requestLanguage: RequestLanguage): SentenceLanguage {
  return SENTENCE_LANGUAGES.find((language) => language === requestLanguage) ?? 'en';
}

export function createWakePhrase(dependencies: Dependencies): WakePhrase {
  const { services, settings, lifecycle, localization, arbiter, backgroundAccess } = dependencies;
  const { speechRecognizer, microphone, notifications, appEnvironment } = services;
  const { t } = localization.i18n;
  const store = createStore<WakePhraseState>(() => ({ status: 'off', isTriggered: false }));
  const mutex = new Mutex();
  let listener: { locale: string; controller: AbortController } | null = null;

  function scheduleUpdate(): void {
    lifecycle.runInBackground(updateListening);
  }

  /** Android lets no background app open an activity, so there a notification asks for a tap. */
  async function announceDetection(): Promise<void> {
    if (await appEnvironment.isInForeground()) return store.setState({ isTriggered: true });
    await notifications.showNotification({
      id: NOTIFICATION_ID,
      channel: { id: 'wake-phrase', name: t('voice:wakeTitle'), importance: 'high' },
      title: t('voice:wakeHeardTitle'),
      body: t('voice:wakeHeardBody'),
    });
  }

  function runSession(locale: string, signal: AbortSignal): Promise<void> {
    let hasAnnouncedSegment = false;
    return speechRecognizer.recognizeSpeech({
      locale,
      signal,
      source: 'continuous',
      biasingPhrases: BIASING_PHRASES,
      onResult({ text, isFinal }) {
        if (signal.aborted) return;
        if (store.getState().status === 'failed') store.setState({ status: 'listening' });
        if (!hasAnnouncedSegment && hasWakePhrase(text)) {
          hasAnnouncedSegment = true;
          lifecycle.runInBackground(announceDetection);
        }
        if (isFinal) hasAnnouncedSegment = false;
      },
    });
  }

  async function listenUntilAborted(locale: string, signal: AbortSignal): Promise<void> {
    let failureCount = 0;
    while (!signal.aborted) {
      try {
        await arbiter.runPreemptibly(async () => (signal.aborted ? undefined : runSession(locale, signal)));
        failureCount = 0;
      } catch (error) {
        failureCount += 1;
        if (hasErrorCode(error, 'microphone_denied', 'language_pack_missing')) scheduleUpdate();
      }
      if (signal.aborted) return;
      store.setState({ status: failureCount >= FAILURE_COUNT_TO_REPORT ? 'failed' : 'listening' });
      await microphone.waitForDelay(Math.min(RESTART_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS), signal);
    }
  }

  function stopListener(): void {
    listener?.controller.abort();
    listener = null;
  }

  async function enterIdleStatus(status: 'off' | 'blocked' | 'yielding'): Promise<void> {
    stopListener();
    if (status !== 'yielding') await backgroundAccess.releaseService('wakePhrase');
    store.setState({ status });
  }

  async function startListener(locale: string): Promise<void> {
    stopListener();
    await backgroundAccess.holdService('wakePhrase', {
      title: t('voice:wakeNotificationTitle'),
      body: t('voice:wake_listening'),
      onStop: () => lifecycle.runInBackground(() => settings.updateSettings({ wakeWord: false })),
    });
    if (lifecycle.stopSignal.aborted) return;
    listener = { locale, controller: new AbortController() };
    store.setState({ status: 'listening' });
    // Not a lifecycle task, since those must end by themselves.
    void listenUntilAborted(locale, listener.controller.signal);
  }

  /** Without the notification permission, Android would hide that the microphone is on. */
  async function findLocale(): Promise<string | null> {
    const language = settings.store.getState().requestLanguage ?? localization.store.getState().language;
    const readiness = await getSpeechReadiness(services, getWakeLanguage(language));
    const isVisible = (await notifications.getPermissionStatus()) === 'granted';
    return readiness.status === 'ready' && isVisible ? readiness.locale : null;
  }

  function updateListening(): Promise<void> {
    return mutex.runExclusive(async () => {
      if (!settings.store.getState().wakeWord) return enterIdleStatus('off');
      if (arbiter.store.getState().owner) return enterIdleStatus('yielding');
      try {
        const locale = await findLocale();
        if (!locale) await enterIdleStatus('blocked');
        else if (listener?.locale !== locale) await startListener(locale);
      } catch (error) {
        await enterIdleStatus('blocked');
        throw error;
      }
    });
  }

  lifecycle.addStartupTask(updateListening);
  lifecycle.stopSignal.addEventListener('abort', stopListener);
  arbiter.store.subscribe(scheduleUpdate);
  localization.store.subscribe(scheduleUpdate);
  settings.store.subscribe(({ wakeWord, requestLanguage }, previous) => {
    if (wakeWord !== previous.wakeWord || requestLanguage !== previous.requestLanguage) scheduleUpdate();
  });
  appEnvironment.subscribeToForegroundChanges((isInForeground) => {
    if (!isInForeground || !settings.store.getState().wakeWord) return;
    scheduleUpdate();
    lifecycle.runInBackground(() => notifications.cancelNotification(NOTIFICATION_ID));
  });
  notifications.subscribeToNotificationEvents(({ notificationId, type }) => {
    if (notificationId === NOTIFICATION_ID && type === 'press') store.setState({ isTriggered: true });
  });
  return { store, updateListening };
}
