import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { COMMAND_ICONS } from '@/components/files/command-icons';
import { FileFacts } from '@/components/files/file-facts';
import { useFileActions } from '@/components/files/use-file-actions';
import { useFormatParentName } from '@/components/files/use-file-description';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/stack';
import { BORDER_WIDTH, SPACING } from '@/constants/theme';
import { useRuntime } from '@/contexts/runtime';
import { createThemedStyles } from '@/contexts/theme';
import { useFormatters } from '@/hooks/use-locale';
import { useRunAction } from '@/hooks/use-run-action';
import type { FileCommand } from '@/lib/browse/file-commands';
import { AppError } from '@/lib/errors';
import type { FileInfo } from '@/lib/files/file-info';
import type { Volume } from '@/lib/volumes/volume';

interface PreviewFooterProps {
  path: string;
  /** `undefined` while it is being read, so that the footer keeps its height during a swipe. */
  file: FileInfo | undefined;
  /** The volume of the file, or `undefined` for a picked copy, which can only be shared. */
  volume: Volume | undefined;
}

export function PreviewFooter({ path, file, volume }: PreviewFooterProps): ReactElement {
  const { t } = useTranslation('fileActions');
  const styles = useStyles();
  const { formatBytes, formatDateTime } = useFormatters();
  const formatParentName = useFormatParentName();
  const { runCommand } = useFileActions();
  const { fileSystem } = useRuntime().services;
  const runAction = useRunAction();
  const facts = file ? [formatBytes(file.sizeBytes), volume && formatDateTime(file.modifiedAt)] : ['\u00a0'];

  function runOnFile(command: FileCommand): void {
    runAction(async () => {
      const currentFile = file ?? (await fileSystem.getFileInfo(path));
      if (!currentFile) throw new AppError('not_found', { path });
      runCommand(command, [currentFile]);
    });
  }

  return (
    <Column gap="sm" style={styles.footer}>
      <FileFacts
        directoryName={file && volume && formatParentName(file.path)}
        facts={facts.filter(Boolean).join(' · ')}
      />
      <Row gap="ms">
        <Button label={t('action_share')} onPress={() => runOnFile('share')} style={styles.shareButton} />
        {volume && (
          <>
            <Button
              label={t('action_openWith')}
              variant="outlined"
              onPress={() => runOnFile('openWith')}
              style={styles.openButton}
            />
            <IconButton
              icon={COMMAND_ICONS.trash}
              label={t('action_trash')}
              isDisabled={volume.readOnly}
              onPress={() => runOnFile('trash')}
            />
          </>
        )}
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    padding: SPACING.md,
    paddingTop: SPACING.sm,
    borderTopWidth: BORDER_WIDTH.rule,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  shareButton: { flexGrow: 1, alignSelf: 'stretch' },
  openButton: { flexGrow: 1, flexShrink: 1 },
}));
