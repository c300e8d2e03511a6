import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { LANGUAGE_NAMES, type RequestLanguage } from '@/constants/languages';
import { useRuntime } from '@/contexts/runtime';
import { useFormatters } from '@/hooks/use-locale';
import { useRunAction } from '@/hooks/use-run-action';
import { useSpeechReadiness } from '@/hooks/use-speech-readiness';

import { SpeechNoticeSheet } from './speech-notice-sheet';

export type DismissLabelKey = 'typeInstead' | 'common:notNow';

interface SpeechGateProps {
  language: RequestLanguage;
  dismissLabelKey: DismissLabelKey;
  onDismiss(): void;
  /** Called once speech in `language` can be recognised on the device. */
  onReady(locale: string): void;
}

/** Explains what keeps speech from being recognised, and offers the permission or the language pack. */
export function SpeechGate({ language, dismissLabelKey, onDismiss, onReady }: SpeechGateProps): ReactElement | null {
  const { t } = useTranslation(['voice', 'common']);
  const { microphone, speechRecognizer, appEnvironment } = useRuntime().services;
  const { formatError } = useFormatters();
  const runAction = useRunAction();
  const { data: readiness, error, refetch } = useSpeechReadiness(language);
  const permission = useMutation({ mutationFn: () => microphone.requestPermission(), onSettled: () => refetch() });
  const download = useMutation({
    mutationFn: (locale: string) => speechRecognizer.downloadLanguagePack(locale),
    onSettled: () => refetch(),
  });
  const hasPrompted = useRef(false);

  useEffect(() => {
    if (readiness?.status === 'ready') onReady(readiness.locale);
    if (readiness?.status !== 'permissionDenied' || hasPrompted.current) return;
    hasPrompted.current = true;
    permission.mutate();
  }, [readiness, onReady, permission]);

  const sheetProps = { dismissButton: { label: t(dismissLabelKey), onPress: onDismiss }, icon: 'mic' } as const;
  const languageName = { language: LANGUAGE_NAMES[language] };
  if (error) {
    const action = { label: t('common:retry'), onPress: () => void refetch() };
    return <SpeechNoticeSheet {...sheetProps} title={t('failedTitle')} message={formatError(error)} action={action} />;
  }
  switch (readiness?.status) {
    case undefined:
    case 'ready':
      return null;
    case 'unavailable':
    case 'languageUnsupported':
      return (
        <SpeechNoticeSheet
          {...sheetProps}
          cornerIcon="cloud-off"
          title={t(`${readiness.status}Title`)}
          message={t(`${readiness.status}Message`, languageName)}
        />
      );
    case 'permissionDenied':
    case 'permissionBlocked':
      return (
        <SpeechNoticeSheet
          {...sheetProps}
          cornerIcon="lock"
          title={t('permissionTitle')}
          message={t('permissionMessage')}
          action={
            readiness.status === 'permissionDenied'
              ? { label: t('common:allow'), onPress: permission.mutate }
              : { label: t('common:openSettings'), onPress: () => runAction(() => appEnvironment.openAppSettings()) }
          }
        />
      );
    case 'languagePackMissing':
      return (
        <SpeechNoticeSheet
          {...sheetProps}
          icon="translate"
          cornerIcon="download"
          title={t('languagePackTitle')}
          message={t('languagePackMessage', languageName)}
          action={{
            label: t('download'),
            isLoading: download.isPending,
            onPress: () => download.mutate(readiness.locale),
          }}
        >
          {download.data === 'pending' && <Notice icon="hourglass-top" accent="cyan" text={t('downloadPending')} />}
          {download.error && <Notice icon="error-outline" accent="red" text={formatError(download.error)} />}
        </SpeechNoticeSheet>
      );
  }
}
