import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FILE_APPEARANCES } from '@/components/files/file-appearance';
import { useFileActions } from '@/components/files/use-file-actions';
import { AudioPlayer } from '@/components/preview/audio-player';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-locale';
import { useIsRecording } from '@/hooks/use-recorder';
import { formatClock } from '@/lib/preview/format-clock';
import type { Recording } from '@/lib/recorder/recordings';

import { TranscriptSection } from './transcript-section';

interface RecordingRowProps {
  recording: Recording;
  isExpanded: boolean;
  onToggle(): void;
}

/** A recording, which expands to its player and transcript. */
export function RecordingRow({ recording, isExpanded, onToggle }: RecordingRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatBytes, formatRecentDate } = useFormatters();
  const { showFileMenu } = useFileActions();
  const isRecording = useIsRecording();
  const { file, durationSeconds, transcript } = recording;
  return (
    <>
      <ListRow
        aria-expanded={isExpanded}
        title={file.name}
        subtitle={[formatClock(durationSeconds), formatBytes(file.sizeBytes), formatRecentDate(file.modifiedAt)].join(
          ' · ',
        )}
        leading={<IconTile icon={transcript ? 'subtitles' : 'graphic-eq'} accent={FILE_APPEARANCES.audio.accent} />}
        lineCount={2}
        hasDivider={!isExpanded}
        onPress={onToggle}
        control={
          <IconButton
            icon="more-vert"
            color="onSurfaceVariant"
            label={t('moreActionsFor', { name: file.name })}
            onPress={() => showFileMenu(file)}
          />
        }
      />
      {isExpanded && (
        <Card key={recording.id} style={styles.details}>
          {!isRecording && <AudioPlayer path={file.path} />}
          <TranscriptSection recording={recording} />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({ details: { marginHorizontal: SPACING.md, marginBottom: SPACING.sm } });
