import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { SectionHeader } from '@/components/ui/section-header';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { LANGUAGE_NAMES } from '@/constants/languages';
import { RADIUS, SPACING } from '@/constants/theme';
import { useRuntime } from '@/contexts/runtime';
import { useShowSnackbar } from '@/contexts/snackbar';
import { createThemedStyles } from '@/contexts/theme';
import { useFormatters } from '@/hooks/use-locale';
import { useIsRecording } from '@/hooks/use-recorder';
import { useRunAction } from '@/hooks/use-run-action';
import type { Recording } from '@/lib/recorder/recordings';
import type { TranscriptionProgress } from '@/lib/recorder/transcriber';

import { useTranscribe } from './use-transcribe';

const EXCERPT_LENGTH = 400;

function TranscriptionStatus({ progress }: { progress: TranscriptionProgress }): ReactElement {
  const { t } = useTranslation(['recorder', 'common']);
  const { transcriber } = useRuntime().recorder;
  const { formatPercent } = useFormatters();
  return (
    <>
      <SectionHeader
        title={t('transcribing')}
        control={<Text variant="labelStrong">{formatPercent(progress.ratio)}</Text>}
      />
      <ProgressBar ratio={progress.ratio} label={t('transcribing')} />
      <Text color="onSurfaceVariant" numberOfLines={3}>
        {progress.latestText || t('languageHint')}
      </Text>
      <Button label={t('common:cancel')} variant="outlined" onPress={transcriber.cancelTranscription} />
    </>
  );
}

export function TranscriptSection({ recording }: { recording: Recording }): ReactElement {
  const { t } = useTranslation(['recorder', 'common']);
  const styles = useStyles();
  const { recorder, services } = useRuntime();
  const { progress } = useStore(recorder.transcriber.store);
  const isBusy = useIsRecording() || progress !== null;
  const transcribe = useTranscribe();
  const runAction = useRunAction();
  const showSnackbar = useShowSnackbar();
  const [isExpanded, setIsExpanded] = useState(false);
  const { transcript, language } = recording;
  const startTranscription = (): void => transcribe(recording);

  if (progress?.recordingId === recording.id) return <TranscriptionStatus progress={progress} />;
  if (!transcript || !language) {
    return (
      <Button
        label={t('transcribe')}
        icon="subtitles"
        variant="outlined"
        isDisabled={isBusy}
        onPress={startTranscription}
      />
    );
  }

  const copyTranscript = (): void =>
    runAction(() => services.clipboard.copyText(transcript).then(() => showSnackbar({ text: t('copied') })));
  const isShortened = !isExpanded && transcript.length > EXCERPT_LENGTH;
  return (
    <Column style={styles.transcript}>
      <SectionHeader
        title={LANGUAGE_NAMES[language]}
        control={
          <Row style={styles.controls}>
            <IconButton icon="refresh" label={t('transcribeAgain')} isDisabled={isBusy} onPress={startTranscription} />
            <IconButton icon="content-copy" label={t('copy')} onPress={copyTranscript} />
          </Row>
        }
      />
      <Text selectable>{isShortened ? `${transcript.slice(0, EXCERPT_LENGTH)}…` : transcript}</Text>
      {isShortened && <Button label={t('common:seeAll')} variant="text" onPress={() => setIsExpanded(true)} />}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  transcript: { padding: SPACING.ms, paddingTop: 0, borderRadius: RADIUS.card, backgroundColor: colors.surfaceVariant },
  controls: { marginRight: -SPACING.ms },
}));
