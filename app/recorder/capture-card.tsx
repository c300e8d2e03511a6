import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ReplyCard } from '@/components/assistant/reply-card';
import { Badge } from '@/components/ui/badge';
import type { ButtonProps } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { LevelMeter } from '@/components/voice/level-meter';
import { useRuntime } from '@/contexts/runtime';
import { useFormatters } from '@/hooks/use-locale';
import { useRunAction } from '@/hooks/use-run-action';
import { formatClock } from '@/lib/preview/format-clock';

import { useStartRecording } from './use-start-recording';

const PHASE_ACCENTS = { idle: 'grey', recording: 'red', paused: 'yellow', saving: 'cyan' } as const;

/** The timer, level meter and controls of the current recording. */
export function CaptureCard(): ReactElement {
  const { t } = useTranslation(['recorder', 'common', 'voice']);
  const { recorder, services } = useRuntime();
  const { capture } = recorder;
  const { phase, durationSeconds, levels, isSilenced, interruption, savedRecordingId } = useStore(capture.store);
  const { formatErrorDetails } = useFormatters();
  const { refusal, startRecording } = useStartRecording();
  const runAction = useRunAction();

  if (refusal) {
    const openSettings = (): void => runAction(() => services.appEnvironment.openAppSettings());
    return (
      <ReplyCard
        variant="dashed"
        icon="mic-off"
        accent="yellow"
        title={t('voice:permissionTitle')}
        message={t('permissionMessage')}
        buttons={[
          refusal === 'denied'
            ? { label: t('common:allow'), onPress: startRecording }
            : { label: t('common:openSettings'), onPress: openSettings },
        ]}
      />
    );
  }

  const isSaving = phase === 'saving';
  const pauseButton: ButtonProps =
    phase === 'paused'
      ? { label: t('resume'), icon: 'mic', onPress: capture.resumeRecording }
      : { label: t('common:pause'), icon: 'pause', onPress: capture.pauseRecording };
  const buttons: ButtonProps[] =
    phase === 'idle'
      ? [{ label: t('record'), icon: 'mic', onPress: startRecording }]
      : [
          { ...pauseButton, variant: 'outlined', isDisabled: isSaving },
          { label: t('stop'), icon: 'stop', variant: 'danger', isLoading: isSaving, onPress: capture.stopRecording },
        ];
  const reason = interruption && formatErrorDetails(interruption);
  return (
    <>
      <Card variant="primary">
        <Row gap="sm" justify="space-between" wraps>
          <Text role="timer" variant="display" style={{ fontVariant: ['tabular-nums'] }}>
            {formatClock(durationSeconds)}
          </Text>
          <Row aria-live="polite">
            <Badge label={t(`phase_${phase}`)} accent={PHASE_ACCENTS[phase]} />
          </Row>
        </Row>
        <LevelMeter levels={levels} isActive={phase === 'recording'} />
        {isSilenced && <Notice icon="phone-in-talk" accent="yellow" text={t('silenced')} />}
        <ButtonRow buttons={buttons.map((button) => ({ ...button, size: 'large' }))} />
      </Card>
      {phase === 'recording' && <Notice icon="screen-lock-portrait" accent="cyan" text={t('continuesInBackground')} />}
      {reason && (
        <Notice icon="error-outline" text={savedRecordingId === null ? reason : t('interrupted', { reason })} />
      )}
    </>
  );
}
