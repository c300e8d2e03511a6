import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FILE_APPEARANCES } from '@/components/files/file-appearance';
import { useFileActions } from '@/components/files/use-file-actions';
import { AudioPlayer } from '@/components/preview/audio-player';
import { Card } from '@/components/ui/card';
import { Illustration } from '@/components/ui/empty-state';
import { ScrollContent } from '@/components/ui/screen';
import { SkeletonRows } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useFileInfo } from '@/hooks/use-file-previews';
import type { FileInfo } from '@/lib/files/file-info';
import { getPreviewKind } from '@/lib/preview/preview-kind';

import { AppPackageView } from './app-package-view';
import { PdfView } from './pdf-view';
import { NoPreview } from './preview-states';
import { TextView } from './text-view';

function AudioView({ file }: { file: FileInfo }): ReactElement {
  return (
    <ScrollContent contentContainerStyle={styles.audio}>
      <Illustration {...FILE_APPEARANCES.audio} cornerIcon="graphic-eq" cornerAccent="yellow" />
      <Card variant="primary">
        <Text variant="leadStrong" isCentered numberOfLines={3}>
          {file.name.slice(0, file.name.lastIndexOf('.'))}
        </Text>
        <AudioPlayer path={file.path} startsPlaying />
      </Card>
    </ScrollContent>
  );
}

function UnsupportedView({ file }: { file: FileInfo }): ReactElement {
  const { t } = useTranslation();
  const { runCommand } = useFileActions();
  return (
    <NoPreview
      path={file.path}
      reason="unsupported"
      action={{ label: t('open'), icon: 'open-in-new', onPress: () => runCommand('openWith', [file]) }}
    />
  );
}

/** Shows any file but a photo or a video. */
export function FileContent({ path }: { path: string }): ReactElement {
  const { data: file } = useFileInfo(path);
  if (file === undefined) return <SkeletonRows />;
  if (file === null) return <NoPreview path={path} reason="gone" />;
  if (file.sizeBytes === 0) return <NoPreview path={path} reason="empty" />;
  switch (getPreviewKind(file.name)) {
    case 'audio':
      return <AudioView file={file} />;
    case 'pdf':
      return <PdfView path={path} />;
    case 'app':
      return <AppPackageView file={file} />;
    case 'text':
      return <TextView file={file} />;
    default:
      return <UnsupportedView file={file} />;
  }
}

const styles = StyleSheet.create({ audio: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg } });
