import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { IconTile } from '@/components/ui/icon-tile';
import { Notice } from '@/components/ui/notice';
import { Padded } from '@/components/ui/screen';
import { SwitchRow } from '@/components/ui/switch-row';
import { useRuntime } from '@/contexts/runtime';
import { useShowSnackbar } from '@/contexts/snackbar';
import { useRequestLanguage } from '@/hooks/use-locale';
import { useRunAction } from '@/hooks/use-run-action';
import { useSettings, useUpdateSettings } from '@/hooks/use-settings';
import { getWakeLanguage } from '@/lib/speech/wake-phrase';

import { usePrepareSpeech } from './use-prepare-speech';

/** A full-width row that switches the wake phrase, and asks for what it needs first. */
export function WakePhraseSetting(): ReactElement {
  const { t } = useTranslation(['voice', 'common']);
  const { services, settings, speech } = useRuntime();
  const status = useStore(speech.wakePhrase.store, (state) => state.status);
  const { wakeWord } = useSettings();
  const language = getWakeLanguage(useRequestLanguage());
  const updateSettings = useUpdateSettings();
  const prepareSpeech = usePrepareSpeech();
  const runAction = useRunAction();
  const showSnackbar = useShowSnackbar();

  async function enableWakePhrase(): Promise<void> {
    if (!(await prepareSpeech(language, 'common:notNow'))) return;
    if ((await services.notifications.requestPermission()) !== 'granted') {
      const openSettings = (): void => runAction(() => services.appEnvironment.openAppSettings());
      return showSnackbar({
        text: t('wakeNeedsNotifications'),
        action: { label: t('common:allow'), onPress: openSettings },
      });
    }
    await settings.updateSettings({ wakeWord: true });
    await speech.wakePhrase.updateListening();
  }

  const isBlocked = status === 'blocked';
  return (
    <>
      <SwitchRow
        title={t('wakeTitle')}
        subtitle={t(`wake_${isBlocked ? 'off' : status}`)}
        leading={<IconTile icon="record-voice-over" accent="cyan" />}
        hasDivider={!isBlocked}
        isOn={wakeWord}
        onChange={(isOn) => (isOn ? runAction(enableWakePhrase) : updateSettings({ wakeWord: false }))}
      />
      {isBlocked && (
        <Padded>
          <Notice
            icon="mic-off"
            text={t('wake_blocked')}
            action={{ label: t('wakeFix'), onPress: () => runAction(enableWakePhrase) }}
          />
        </Padded>
      )}
    </>
  );
}
