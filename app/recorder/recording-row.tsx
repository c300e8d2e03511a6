import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FileRow } from '@/components/files/file-row';
import { useFileActions } from '@/components/files/use-file-actions';
import type { FileSelection } from '@/components/files/use-file-selection';
import { AudioPlayer } from '@/components/preview/audio-player';
import { Card } from '@/components/ui/card';
import { SPACING } from '@/constants/theme';
import { useIsRecording } from '@/hooks/use-recorder';
import type { Recording } from '@/lib/recorder/recordings';

import { TranscriptSection } from './transcript-section';

const SNIPPET_LENGTH = 160;

interface RecordingRowProps {
  recording: Recording;
  selection: FileSelection;
  isExpanded: boolean;
  onToggleExpansion(): void;
}

/** A recording, which expands to its player and transcript. */
export function RecordingRow({ recording, selection, isExpanded, onToggleExpansion }: RecordingRowProps): ReactElement {
  const { showFileMenu } = useFileActions();
  const isRecording = useIsRecording();
  const { file, transcript } = recording;
  const showsCard = isExpanded && !selection.isActive;
  return (
    <>
      <FileRow
        file={showsCard ? file : { ...file, snippet: transcript?.slice(0, SNIPPET_LENGTH) }}
        showsDirectory={false}
        isSelected={selection.isActive ? selection.isSelected(file) : undefined}
        onOpen={onToggleExpansion}
        onToggle={selection.toggleFile}
        onShowMenu={showFileMenu}
      />
      {showsCard && (
        <Card key={recording.id} style={styles.details}>
          {!isRecording && <AudioPlayer path={file.path} />}
          <TranscriptSection recording={recording} />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({ details: { marginHorizontal: SPACING.md, marginVertical: SPACING.sm } });
